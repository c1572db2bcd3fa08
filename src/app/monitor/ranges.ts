import { firstOfLastDays } from '../../model/time';
import { retentionDaysOf } from '../../policy/tiers';
import { measuredDays } from '../daily-totals';
import type { AppState } from '../state';

export const keptDaysOf = ({ setup, tier }: AppState): number => retentionDaysOf(setup, tier);

/**
 * Lengths in days to choose from: those of `usual` that the retention holds, then the retention.
 * On the free tier it goes on to the length that Pro would keep.
 */
export function rangesOf(state: AppState, usual: readonly number[]): number[] {
  const longest = state.setup.settings.retentionDays;
  const lengths = new Set([...usual, keptDaysOf(state), longest]);
  return [...lengths].filter((days) => days <= longest).sort((a, b) => a - b);
}

/** So that a screen does not open empty just after midnight. */
export function shortestRangeWithTraffic(state: AppState, usual: readonly number[]): number {
  const today = state.moment.day;
  const latest = measuredDays(state).at(-1)?.day ?? today;
  const reachesIt = (days: number) => firstOfLastDays(today, days) <= latest;
  return rangesOf(state, usual).find(reachesIt) ?? keptDaysOf(state);
}
