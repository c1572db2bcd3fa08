import { firstPartyGrants } from '../../catalog/first-party';
import { lazy } from '../../catalog/lazy';
import { KNOWN_TO_BREAK_APPS } from '../../catalog/needed';
import type { AllowRow, BlockRow, Conditions, VerdictRow } from '../../filter/snapshot';
import type { Setup } from '../../model/setup';
import { browserIdsOf } from '../apps';
import { notLearnedWithin } from '../learned';
import { ruleId } from '../rule-id';
import type { CompileFacts } from './facts';
import { allow, skip } from './rows';

const hostsBut = (hosts: string[], except: string[]): Conditions =>
  except.length > 0 ? { hosts, unless: [{ hosts: except }] } : { hosts };

const firstPartyRows = lazy((): AllowRow[] => {
  const granted = firstPartyGrants().flatMap(({ appIds, appDomains, domains, except }) => {
    const hosts = hostsBut(domains, except);
    return [
      ...(appIds.length > 0 ? [{ ...hosts, apps: appIds }] : []),
      ...(appDomains.length > 0 ? [{ ...hosts, appDomains }] : []),
    ];
  });
  return [{ ownDomain: true } as const, ...granted].map((when) =>
    allow(when, ruleId('firstParty')),
  );
});

const learnedRows = (setup: Setup, { learnedNeeded }: CompileFacts): AllowRow[] =>
  learnedNeeded.map((learned) => {
    const hosts = hostsBut([learned.domain], notLearnedWithin(setup, learned));
    return allow({ ...hosts, apps: [learned.appId] }, ruleId('learned'));
  });

/** The three kinds of needed domain. They hold for all apps but browsers. */
export const neededRows = (setup: Setup, facts: CompileFacts): AllowRow[] => [
  ...firstPartyRows(),
  allow({ hosts: KNOWN_TO_BREAK_APPS.map(({ domain }) => domain) }, ruleId('breaksApps')),
  ...learnedRows(setup, facts),
];

/** Puts `needed` before `blocks`, except for browsers, whose traffic is that of their pages. */
export function sparing(setup: Setup, needed: VerdictRow[], blocks: BlockRow[]): VerdictRow[] {
  const apps = browserIdsOf(setup);
  return [
    ...blocks.map((row) => ({ ...row, when: { ...row.when, apps } })),
    skip({ apps }),
    ...needed,
    ...blocks,
  ];
}
