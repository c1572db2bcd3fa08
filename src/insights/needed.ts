import { lookUp } from '../catalog/companies';
import { isFirstParty } from '../catalog/first-party';
import { breaksApps } from '../catalog/needed';
import { isOnTop50 } from '../catalog/trackers';
import type { LearnedState } from '../history/learned';
import { covers } from '../model/host';
import type { AppDomain, Setup } from '../model/setup';
import { browserIdsOf } from '../policy/apps';

/** Why no list blocks a host for an app. */
export type NeededKind = 'firstParty' | 'breaksApps' | 'learned';

/** A host that `maybe` is needed stays blocked. */
export type NeededStatus = NeededKind | 'maybe' | null;

/** The app's state has this shape. */
export interface NeededFacts {
  setup: Setup;
  findings: { learnedNeeded: readonly AppDomain[] };
}

/** Retrying must not be a way past the shield for the worst trackers. */
export function canBecomeNeeded(host: string): boolean {
  const category = lookUp(host)?.category;
  return category !== 'advertising' && category !== 'fingerprinting' && !isOnTop50(host);
}

export function neededKindOf(
  { setup, findings }: NeededFacts,
  appId: string,
  host: string,
): NeededKind | null {
  if (browserIdsOf(setup).includes(appId)) return null;
  if (isFirstParty(appId, host)) return 'firstParty';
  if (breaksApps(host)) return 'breaksApps';
  const covering = (pairs: readonly AppDomain[]) =>
    pairs.flatMap((pair) => (pair.appId === appId && covers(pair.domain, host) ? pair.domain : []));
  const undone = covering(setup.notNeeded);
  const isLearned = covering(findings.learnedNeeded).some((domain) => !undone.includes(domain));
  return isLearned ? 'learned' : null;
}

/** `judged` is what history's 60-second rule found for this app and host. */
export const neededStatusOf = (
  facts: NeededFacts,
  appId: string,
  host: string,
  judged: LearnedState | null,
): NeededStatus => neededKindOf(facts, appId, host) ?? (judged === 'maybe' ? 'maybe' : null);
