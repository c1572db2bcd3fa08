import { SAFARI_ID } from '../../catalog/apps';
import { breaksApps } from '../../catalog/needed';
import { listApps } from '../../history/queries/apps';
import { hostContacts } from '../../history/queries/destinations';
import { LIVE, type Scope } from '../../history/scope';
import { type ContactedHost, type Coverage, coverageOf } from '../../insights/coverage';
import { neededKindOf } from '../../insights/needed';
import { appNameOf, browserIdsOf } from '../../policy/apps';
import type { App } from '../app';
import { activeLists } from './lists';
import { checkSafariBlocker } from './safari';

export interface BrowserReport {
  id: string;
  name: string;
  /** All of them, to trackers or not. */
  contacts: number;
  coverage: Coverage;
  /** This app's Safari blocker stopped trackers before they could be measured. */
  wasHelped: boolean;
}

const measure = ({ state }: App, hosts: ContactedHost[]) =>
  coverageOf(hosts, state.lists, activeLists(state));

/** Every browser with traffic, the busiest first, and Safari, which each iPhone has. */
export async function browserReports(app: App, scope: Scope): Promise<BrowserReport[]> {
  const history = await app.history();
  // If iOS does not answer, what it said last stands.
  await checkSafariBlocker(app).catch(() => false);
  const { setup, safari } = app.state;
  const since = scope.source === LIVE ? scope.fromDay : 0;
  const wasBlockerOn = safari.lastOnDay !== null && safari.lastOnDay >= since;
  const apps = await listApps(history, scope);
  const contactsByApp = new Map(apps.map(({ appId, contacts }) => [appId, contacts]));
  const reports = browserIdsOf(setup)
    .filter((id) => id === SAFARI_ID || contactsByApp.has(id))
    .map(async (id) => ({
      id,
      name: appNameOf(setup, id),
      contacts: contactsByApp.get(id) ?? 0,
      coverage: await measure(app, await hostContacts(history, scope, [id])),
      wasHelped: id === SAFARI_ID && wasBlockerOn,
    }));
  return (await Promise.all(reports)).sort((a, b) => b.contacts - a.contacts);
}

/** What the lists catch over all apps. */
export async function protectionReport(app: App, scope: Scope): Promise<Coverage> {
  const history = await app.history();
  const { state } = app;
  const appIds = (await listApps(history, scope)).map(({ appId }) => appId);
  // Beyond their own hosts, all other apps need the same ones, and can be asked about together.
  const particular = new Set([
    ...browserIdsOf(state.setup),
    ...state.findings.learnedNeeded.map(({ appId }) => appId),
  ]);
  const hostsOf = async (ids: string[], isNeeded: (host: string) => boolean) =>
    (await hostContacts(history, scope, ids)).map((row) => ({
      ...row,
      isNeeded: isNeeded(row.host),
    }));
  const others = appIds.filter((id) => !particular.has(id));
  const groups = await Promise.all([
    hostsOf(others, breaksApps),
    ...appIds
      .filter((id) => particular.has(id))
      .map((id) => hostsOf([id], (host) => neededKindOf(state, id, host) !== null)),
  ]);
  return measure(app, groups.flat());
}
