import catalogVersion from '../../generated/catalog-version.json';
import type { Category } from '../model/category';
import { lookUp } from './companies';
import { isFirstParty } from './first-party';

export type Classify = (
  appId: string,
  host: string | null,
) => { companyId: string | null; category: Category };

/** Changes with the catalog, so that stored classifications can be made again. */
export const CATALOG_VERSION: string = catalogVersion.digest;

export function createClassifier(isBrowser: (appId: string) => boolean): Classify {
  return (appId, host) => {
    if (host === null) return { companyId: null, category: 'unknown' };
    const entry = lookUp(host);
    // A browser's traffic is its pages', so its maker gets no pass.
    const isOwn = !isBrowser(appId) && isFirstParty(appId, host);
    return {
      companyId: entry?.company.id ?? null,
      category: isOwn ? 'firstParty' : (entry?.category ?? 'unknown'),
    };
  };
}
