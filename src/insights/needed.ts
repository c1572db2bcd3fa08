import { coveredBy } from '../catalog/covered-by';
import { isFirstParty } from '../catalog/first-party';
import { breaksApps } from '../catalog/needed';
import type { LearnedState } from '../history/learned';
import { covers } from '../model/host';
import type { AppDomain, Setup } from '../model/setup';
import { browserIdsOf } from '../policy/apps';
import { notLearnedWithin } from '../policy/learned';

/** Why no list blocks a host for an app. */
export type NeededKind = 'firstParty' | 'breaksApps' | 'learned';

/** A host that `maybe` is needed stays blocked. */
export type NeededStatus = NeededKind | 'maybe' | null;

/** The app's state has this shape. */
export interface NeededFacts {
  setup: Setup;
  findings: { learnedNeeded: readonly AppDomain[] };
}

export function neededKindOf(
  { setup, findings }: NeededFacts,
  appId: string,
  host: string,
): NeededKind | null {
  if (browserIdsOf(setup).includes(appId)) return null;
  if (isFirstParty(appId, host)) return 'firstParty';
  if (breaksApps(host)) return 'breaksApps';
  const isLearned = findings.learnedNeeded
    .filter((learned) => learned.appId === appId && covers(learned.domain, host))
    .some((learned) => !coveredBy(notLearnedWithin(setup, learned))(host));
  return isLearned ? 'learned' : null;
}

/** `judged` is what history's 60-second rule found for this app and host. */
export const neededStatusOf = (
  facts: NeededFacts,
  appId: string,
  host: string,
  judged: LearnedState | null,
): NeededStatus => neededKindOf(facts, appId, host) ?? (judged === 'maybe' ? 'maybe' : null);
