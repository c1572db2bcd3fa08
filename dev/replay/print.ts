import type { App } from '../../src/app/app';
import { gradedApps } from '../../src/app/grades';
import { companyById } from '../../src/catalog/companies';
import { hostOf } from '../../src/history/destination';
import { listApps } from '../../src/history/queries/apps';
import { appDestinations } from '../../src/history/queries/destinations';
import { allFlows } from '../../src/history/queries/flows';
import { LIVE, type Source, wholeScope } from '../../src/history/scope';
import { UNNAMED_NETWORKS } from '../../src/model/network';
import type { Options } from './options';

const companyNameOf = (id: string | null) => companyById(id ?? '')?.name ?? null;

async function* liveFlows(app: App) {
  for await (const { companyId, ...flow } of allFlows(await app.history())) {
    yield {
      ...flow,
      networkId: flow.networkId === UNNAMED_NETWORKS.wifi.id ? null : flow.networkId,
      startedAt: new Date(flow.startedAt).toISOString(),
      company: companyNameOf(companyId),
    };
  }
}

/** A report has no single connections, only hits for each app and destination. */
async function* reportedContacts(app: App, source: Source) {
  const [history, scope] = [await app.history(), wholeScope(source)];
  for (const { appId } of await listApps(history, scope)) {
    for (const row of await appDestinations(history, scope, appId)) {
      yield {
        appId,
        domain: hostOf(row),
        ip: row.kind === 'address' ? row.destination : null,
        hits: row.contacts,
        company: companyNameOf(row.companyId),
        category: row.category,
      };
    }
  }
}

async function* apps(app: App, source: Source) {
  for (const { id, name, grade, contacts, bytes } of await gradedApps(app, wholeScope(source))) {
    yield { id, name, grade, contacts, bytes };
  }
}

export async function* printedLines(app: App, source: Source, print: Options['print']) {
  const flows = source === LIVE ? liveFlows : reportedContacts;
  for await (const row of (print === 'apps' ? apps : flows)(app, source)) {
    yield `${JSON.stringify(row)}\n`;
  }
}
