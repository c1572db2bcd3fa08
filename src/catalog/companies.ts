import { TRACKER_CATEGORIES, type TrackerCategory } from '../model/category';
import { domainsCovering } from '../model/host';
import { LISTINGS_BY_THEME } from './data/all-companies';
import { type Listing, words } from './data/listing';
import { indexBy } from './index-by';
import { lazy } from './lazy';

export interface Company {
  /** Stable: users' company blocks store it. */
  id: string;
  name: string;
  about: string | null;
}

export interface CatalogEntry {
  domain: string;
  company: Company;
  category: TrackerCategory | null;
  /** The company serves its customers under this domain, so it is not its own apps' first party. */
  hosting: boolean;
}

function readListing(id: string, listing: Listing): CatalogEntry[] {
  const company = { id, name: listing.name, about: listing.about ?? null };
  const entries = (domains: string[], category: TrackerCategory | null, hosting = false) =>
    domains.map((domain) => ({ domain, company, category, hosting }));
  return [
    ...TRACKER_CATEGORIES.flatMap((category) => entries(words(listing[category]), category)),
    ...entries(words(listing.services), null),
    ...entries(words(listing.hosting), null, true),
  ];
}

const entriesByCompany = lazy(() => {
  const listings = LISTINGS_BY_THEME.flatMap((theme) => Object.entries(theme));
  return new Map(listings.map(([id, listing]) => [id, readListing(id, listing)]));
});

export const allEntries = lazy(() => [...entriesByCompany().values()].flat());

const entryByDomain = lazy(() => new Map(allEntries().map((entry) => [entry.domain, entry])));

const entriesByAncestor = lazy(() =>
  indexBy(allEntries(), (entry) => domainsCovering(entry.domain).slice(1, -1)),
);

/** The most specific entry that covers a normalised host. */
export function lookUp(host: string): CatalogEntry | null {
  for (const domain of domainsCovering(host)) {
    const entry = entryByDomain().get(domain);
    if (entry) return entry;
  }
  return null;
}

export const entriesOf = (companyId: string): CatalogEntry[] =>
  entriesByCompany().get(companyId) ?? [];

export const companyById = (id: string): Company | null => entriesOf(id)[0]?.company ?? null;

/** The entries for subdomains of `domain`, at any depth. */
export const entriesUnder = (domain: string): CatalogEntry[] =>
  entriesByAncestor().get(domain) ?? [];

/** Other companies' domains beneath this company's, which a block on it must leave alone. */
export function foreignDomainsUnder(companyId: string): string[] {
  const foreign = entriesOf(companyId)
    .flatMap((entry) => entriesUnder(entry.domain))
    .filter((entry) => entry.company.id !== companyId);
  return [...new Set(foreign.map((entry) => entry.domain))];
}
