import { createHash } from 'node:crypto';
import { allEntries } from '../src/catalog/companies';
import { BROWSERS } from '../src/catalog/data/apps/browsers';
import { firstPartyGrants } from '../src/catalog/first-party';

/** A digest of all that decides a classification. Rewording a name or a sentence leaves it alone. */
export function buildCatalogVersion(): string {
  const entries = allEntries().map(({ domain, company, category }) => [
    domain,
    company.id,
    category,
  ]);
  const facts = JSON.stringify([entries, firstPartyGrants(), Object.keys(BROWSERS)]);
  return JSON.stringify({ digest: createHash('sha256').update(facts).digest('hex').slice(0, 16) });
}
