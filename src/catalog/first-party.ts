import { spelledDomain } from '../model/app-id';
import { covers, domainsCovering, isPublicSuffix } from '../model/host';
import { allEntries, type CatalogEntry, entriesOf, entriesUnder, lookUp } from './companies';
import { coveredBy } from './covered-by';
import { indexBy } from './index-by';
import { knownApps } from './known-apps';
import { lazy, perApp } from './lazy';
import { isOnTop50 } from './trackers';

/**
 * Makes hosts under `domains`, but not under `except`, first-party to the apps in `appIds` and to
 * those whose id spells one of `appDomains`.
 */
export interface FirstPartyGrant {
  appIds: string[];
  appDomains: string[];
  domains: string[];
  except: string[];
}

interface OwnedApp {
  id: string;
  spelled: string | null;
  domain: string;
}

/** Strangers' apps keep the id of the template that they began as. */
const IN_TEMPLATE_IDS = ['unity.com'];

/** The entries' domains, without those that another of them covers. */
function outermost(entries: CatalogEntry[]): string[] {
  const domains = new Set(entries.map((entry) => entry.domain));
  return [...domains].filter((domain) =>
    domainsCovering(domain).every((above) => above === domain || !domains.has(above)),
  );
}

const ownerOf = (domain: string | null) => (domain && lookUp(domain)?.company.id) || null;

const servesOwnApps = ({ domain, category, hosting }: CatalogEntry) =>
  !hosting && category !== 'advertising' && category !== 'fingerprinting' && !isOnTop50(domain);

/** Whether an app whose id spells this domain can be taken for the company's, as with `shopify.com`. */
const namesCompany = ({ domain, company }: CatalogEntry) =>
  domain === `${company.id}.com` && !IN_TEMPLATE_IDS.includes(domain);

function companyGrant(companyId: string, apps: OwnedApp[] = []): FirstPartyGrant {
  const isGranted = (entry: CatalogEntry) => entry.company.id === companyId && servesOwnApps(entry);
  const domains = outermost(entriesOf(companyId).filter(isGranted));
  const spellsCompany = (app: OwnedApp) => ownerOf(app.spelled) === companyId;
  const spelled = apps.filter(spellsCompany).flatMap((app) => app.spelled ?? []);
  const named = entriesOf(companyId)
    .filter(namesCompany)
    .map((entry) => entry.domain);
  return {
    appIds: apps.filter((app) => !spellsCompany(app)).map((app) => app.id),
    appDomains: [...new Set([...spelled, ...named])],
    domains,
    except: outermost(domains.flatMap(entriesUnder).filter((entry) => !isGranted(entry))),
  };
}

function domainGrant(domain: string, apps: OwnedApp[]): FirstPartyGrant {
  return { appIds: apps.map((app) => app.id), appDomains: [], domains: [domain], except: [] };
}

/** Whether its company's grant already makes all of `domain` first-party. */
function isWhollyGranted(domain: string): boolean {
  const own = lookUp(domain);
  if (!own) return false;
  return [own, ...entriesUnder(domain)].every(
    (entry) => entry.company === own.company && servesOwnApps(entry),
  );
}

const addsToSpelledDomain = ({ appIds, appDomains, domains }: FirstPartyGrant) =>
  domains.some((domain) => appIds.length > 0 || appDomains.some((own) => !covers(own, domain)));

/**
 * What is first-party beyond the domain that an app's id spells. Only a known app or the company's
 * own name ties an id's domain to a company, since strangers use ids such as `com.gmail.…`.
 */
export const firstPartyGrants = lazy((): FirstPartyGrant[] => {
  const apps = knownApps().flatMap((app): OwnedApp[] => {
    const spelled = spelledDomain(app.id, isPublicSuffix);
    const domain = app.domain ?? spelled;
    return domain ? [{ id: app.id, spelled, domain }] : [];
  });
  const byCompany = indexBy(apps, (app) => [ownerOf(app.domain) ?? []].flat());
  const byDomain = indexBy(apps, ({ domain, spelled }) =>
    domain === spelled || isWhollyGranted(domain) ? [] : [domain],
  );
  const named = allEntries()
    .filter(namesCompany)
    .map(({ company }) => company.id);
  const companyIds = new Set([...byCompany.keys(), ...named]);
  return [
    ...[...companyIds].map((companyId) => companyGrant(companyId, byCompany.get(companyId))),
    ...[...byDomain].map(([domain, itsApps]) => domainGrant(domain, itsApps)),
  ].filter(addsToSpelledDomain);
});

const grantIndex = lazy(() => {
  const grants = firstPartyGrants().map((grant) => ({
    ...grant,
    isGranted: coveredBy(grant.domains),
    isExcepted: coveredBy(grant.except),
  }));
  return {
    byAppId: indexBy(grants, (grant) => grant.appIds),
    byAppDomain: indexBy(grants, (grant) => grant.appDomains),
  };
});

const ownHostsOf = perApp((appId) => {
  const { byAppId, byAppDomain } = grantIndex();
  const spelled = spelledDomain(appId, isPublicSuffix);
  const grants = [...(byAppId.get(appId) ?? []), ...(byAppDomain.get(spelled ?? '') ?? [])];
  return (host: string) =>
    (spelled !== null && covers(spelled, host)) ||
    grants.some((grant) => grant.isGranted(host) && !grant.isExcepted(host));
});

/** Whether a host is the app's own. It knows nothing of browsers, to which no host is. */
export const isFirstParty = (appId: string, host: string): boolean => ownHostsOf(appId)(host);
