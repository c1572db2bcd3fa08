import { entriesOf, lookUp } from '../../catalog/companies';
import { KNOWN_TO_BREAK_APPS } from '../../catalog/needed';
import { appHosts } from '../../history/queries/app-hosts';
import { neededKindOf } from '../../insights/needed';
import { covers } from '../../model/host';
import type { Setup } from '../../model/setup';
import { mapInSlices } from '../../model/slices';
import type { App } from '../app';
import { scopeOf } from '../retention';

const belongsTo = (companyId: string, host: string) => lookUp(host)?.company.id === companyId;

/** The company's hosts that some app has been seen to need, and those known to break apps. */
export async function neededHostsOf(app: App, companyId: string): Promise<string[]> {
  const { state } = app;
  const pairs = await appHosts(await app.history(), scopeOf(state), companyId);
  const seen = await mapInSlices(pairs, ({ appId, host }) =>
    neededKindOf(state, appId, host) ? [host] : [],
  );
  const known = KNOWN_TO_BREAK_APPS.filter(({ domain }) => belongsTo(companyId, domain));
  return [...new Set([...seen.flat(), ...known.map(({ domain }) => domain)])];
}

/** What gets past a block on the company: allowlisted domains, and apps with an allow of their own. */
export function exceptionsTo(setup: Setup, companyId: string) {
  const overlaps = (domain: string) =>
    belongsTo(companyId, domain) ||
    entriesOf(companyId).some((entry) => covers(domain, entry.domain));
  const allows = setup.appDomainRules.filter(({ blocked, domain }) => !blocked && overlaps(domain));
  return {
    domains: setup.allowlist.filter(overlaps),
    appIds: [...new Set(allows.map(({ appId }) => appId))],
  };
}
