import { coveredBy } from '../catalog/covered-by';
import { firstPartyGrants } from '../catalog/first-party';
import { KNOWN_TO_BREAK_APPS, type NeededDomain } from '../catalog/needed';
import { spelledDomain } from '../model/app-id';
import { domainsCovering, isPublicSuffix } from '../model/host';
import type { AppDomain } from '../model/setup';
import { browserIdsOf } from '../policy/apps';
import { type NeededFacts, neededKindOf } from './needed';

/** A block that the user is about to make, for one app or, without `appId`, for all. */
export interface ProposedBlock {
  domains: readonly string[];
  appId?: string;
}

export interface SeenApps {
  appIds: readonly string[];
  /** The first-party hosts that they have contacted. */
  ownHosts: readonly AppDomain[];
}

export interface Breakage {
  /** The apps that would lose a first-party or learned domain. */
  appIds: string[];
  /** The domains known to break apps that the block would reach. */
  known: NeededDomain[];
  /** The domains that the allowlist keeps open in spite of the block. */
  overridden: string[];
}

/** A test of whether blocking `domains` would cut off all or part of another domain. */
export function overlapWith(domains: readonly string[]): (other: string) => boolean {
  const isBelow = coveredBy(domains);
  const above = new Set(domains.flatMap(domainsCovering));
  return (other) => isBelow(other) || above.has(other);
}

/** Narrows a long group down, so that not every domain has to be tried with every app. */
const mayBelongTo = (appIds: readonly string[]) =>
  coveredBy([
    ...appIds.flatMap((appId) => spelledDomain(appId, isPublicSuffix) ?? []),
    ...firstPartyGrants().flatMap(({ domains }) => domains),
  ]);

export function breakageOf(facts: NeededFacts, seen: SeenApps, block: ProposedBlock): Breakage {
  const isAllowed = coveredBy(facts.setup.allowlist);
  const effective = block.domains.filter((domain) => !isAllowed(domain));
  const overlaps = overlapWith(effective);
  const isHit = ({ domain }: { domain: string }) => overlaps(domain) && !isAllowed(domain);

  const appIds = block.appId === undefined ? seen.appIds : [block.appId];
  const ownable = effective.filter(mayBelongTo(appIds));
  const owners = appIds.filter((appId) =>
    ownable.some((domain) => neededKindOf(facts, appId, domain) === 'firstParty'),
  );
  const dependants = [...seen.ownHosts, ...facts.findings.learnedNeeded]
    .filter((need) => need.appId === (block.appId ?? need.appId) && isHit(need))
    .filter(({ appId, domain }) => neededKindOf(facts, appId, domain) !== null)
    .map(({ appId }) => appId);
  const isForBrowser = browserIdsOf(facts.setup).some((id) => id === block.appId);
  return {
    appIds: [...new Set([...owners, ...dependants])],
    known: isForBrowser ? [] : KNOWN_TO_BREAK_APPS.filter(isHit),
    overridden: block.domains.filter(isAllowed),
  };
}
