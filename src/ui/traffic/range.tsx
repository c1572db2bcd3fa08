import { useState } from 'react';
import { keptDaysOf, rangesOf, shortestRangeWithTraffic } from '../../app/monitor/ranges';
import type { Scope } from '../../history/scope';
import { DAYS_PER_WEEK } from '../../model/time';
import { Segmented } from '../kit/segmented';
import { useAppState } from '../shell/app-context';
import { usePaid } from '../shell/paid';
import { periodOf } from './words';

const TODAY_AND_WEEK = [1, DAYS_PER_WEEK];

export const usePeriod = (scope: Scope): string =>
  useAppState(({ moment }) => periodOf(scope, moment.day));

/** How many days a screen shows: as chosen, or else the fewest that hold any traffic. */
export function useRange(): [days: number, choose: (days: number) => void] {
  const [chosen, choose] = useState<number | null>(null);
  const days = useAppState((state) =>
    Math.min(chosen ?? shortestRangeWithTraffic(state, TODAY_AND_WEEK), keptDaysOf(state)),
  );
  return [days, choose];
}

interface RangePickerProps {
  days: number;
  onChange(days: number): void;
  /** The lengths to offer below the retention. */
  usual?: readonly number[];
  /** An option to put before them. */
  first?: { value: number; label: string };
}

/** A range beyond the free tier's leads to Upgrade. */
export function RangePicker({ days, onChange, usual = TODAY_AND_WEEK, first }: RangePickerProps) {
  const { offerUpgrade } = usePaid('history');
  const ranges = useAppState((state) => rangesOf(state, usual));
  const keptDays = useAppState(keptDaysOf);
  const options = ranges.map((value) => ({
    value,
    label: value === 1 ? 'Today' : `${value} days`,
  }));
  return (
    <Segmented
      label="Range"
      options={first ? [first, ...options] : options}
      value={days}
      onChange={(chosen) => (chosen > keptDays ? offerUpgrade() : onChange(chosen))}
    />
  );
}
