import type { AllowRow, BlockRow } from '../../filter/snapshot';
import type { Setup } from '../../model/setup';
import { LISTS } from '../../model/tracker-list';
import { ruleId } from '../rule-id';
import { isPaidList } from '../tiers';
import { type CompileFacts, paidIf } from './facts';
import { allow, block } from './rows';

export const pauseRows = ({ overrides }: CompileFacts): AllowRow[] =>
  overrides.pauses.map(({ appId, from, until }) =>
    allow({ ...(appId !== null && { apps: [appId] }), from, until }, ruleId('pause')),
  );

export const listRows = ({ enabledLists }: Setup, facts: CompileFacts): BlockRow[] =>
  LISTS.flatMap((id) => {
    const index = facts.listIndexes[id];
    if (!index || !enabledLists.includes(id)) return [];
    return paidIf(isPaidList(id), facts, [block({ index }, 'tracker', ruleId('list', id))]);
  });
