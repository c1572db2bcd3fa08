import { entriesUnder } from '../catalog/companies';
import { canBecomeNeeded } from '../catalog/needed';
import { covers } from '../model/host';
import type { AppDomain, Setup } from '../model/setup';

/**
 * The parts of a learned domain, perhaps all of it, that stay with the lists: what the user has sent
 * back to them, and the worst trackers.
 */
export function notLearnedWithin({ notNeeded }: Setup, { appId, domain }: AppDomain): string[] {
  const undone = notNeeded.filter((pair) => pair.appId === appId && covers(domain, pair.domain));
  const worst = [{ domain }, ...entriesUnder(domain)].filter(
    (part) => !canBecomeNeeded(part.domain),
  );
  return [...undone, ...worst].map((part) => part.domain);
}
