import type { BlockRow, Conditions } from '../../filter/snapshot';
import type { Group, Setup } from '../../model/setup';
import { type RuleKind, ruleId } from '../rule-id';
import { enabledSchedules, windowsOf } from '../schedules';
import { type CompileFacts, paid } from './facts';
import { block } from './rows';

export const membersOf = ({ domains, appIds }: Group): Conditions[] => [
  { hosts: domains },
  { apps: appIds },
];

function rowsOfGroup(setup: Setup, group: Group): BlockRow[] {
  const blockWhile = (when: Conditions, kind: RuleKind) =>
    membersOf(group).map((members) =>
      block({ ...members, ...when }, 'group', ruleId(kind, group.id)),
    );
  const profiles = setup.profiles
    .filter(({ blockedGroupIds }) => blockedGroupIds.includes(group.id))
    .map(({ id }) => id);
  const minutes = enabledSchedules(setup.schedules, 'silenceGroup')
    .filter(({ targetId }) => targetId === group.id)
    .flatMap(windowsOf)
    .map(({ from, to }) => [from, to] as const);
  return [
    ...(profiles.length > 0 ? blockWhile({ profiles }, 'profileGroup') : []),
    ...(minutes.length > 0 ? blockWhile({ minutes }, 'silencedGroup') : []),
  ];
}

export const groupRows = (setup: Setup, facts: CompileFacts): BlockRow[] =>
  paid(
    facts,
    setup.groups.flatMap((group) => rowsOfGroup(setup, group)),
  );
