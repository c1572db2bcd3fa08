import type { Schedule } from '../model/setup';
import { MINUTE, MINUTES_PER_DAY, MINUTES_PER_WEEK, type Moment } from '../model/time';
import { windowsOf } from './schedules';

/** As schedules number them, in the order in which a week is shown. */
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export type Times = Pick<Schedule, 'days' | 'start' | 'end'>;

/** The moment at which the wall clock has moved on by `minutes`. */
export const minutesLater = ({ at, day, minuteOfWeek }: Moment, minutes: number): Moment => ({
  at: at + minutes * MINUTE,
  day: day + Math.floor(((minuteOfWeek % MINUTES_PER_DAY) + minutes) / MINUTES_PER_DAY),
  minuteOfWeek: (minuteOfWeek + minutes) % MINUTES_PER_WEEK,
});

/** How long it is until each of these minutes of the week comes next. */
export const minutesToEdges = ({ minuteOfWeek }: Moment, edges: readonly number[]): number[] =>
  edges.map((edge) => edge - minuteOfWeek + (edge > minuteOfWeek ? 0 : MINUTES_PER_WEEK));

export const isWithin = (times: Times, { minuteOfWeek }: Moment): boolean =>
  windowsOf(times).some(({ from, to }) => from <= minuteOfWeek && minuteOfWeek < to);

/** When the schedule next starts or ends. One that fills the whole week does neither. */
export function nextTurnOf(times: Times, now: Moment): Moment | undefined {
  const edges = windowsOf(times).flatMap(({ from, to }) => [from, to]);
  return minutesToEdges(now, edges)
    .sort((a, b) => a - b)
    .map((wait) => minutesLater(now, wait))
    .find((moment) => isWithin(times, moment) !== isWithin(times, now));
}

/** A part of one day in minutes, `to` excluded. Stretches that overlap share `lanes` between them. */
interface Stretch<Timed> {
  schedule: Timed;
  from: number;
  to: number;
  lane: number;
  lanes: number;
}

export function stretchesOn<Timed extends Times>(
  day: number,
  schedules: readonly Timed[],
): Stretch<Timed>[] {
  const midnight = day * MINUTES_PER_DAY;
  const parts = schedules
    .flatMap((schedule) =>
      windowsOf(schedule).map(({ from, to }) => ({
        schedule,
        from: Math.max(0, from - midnight),
        to: Math.min(MINUTES_PER_DAY, to - midnight),
      })),
    )
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);

  const overlapping: (typeof parts)[] = [];
  for (const part of parts) {
    const last = overlapping.at(-1);
    if (last?.some(({ to }) => to > part.from)) last.push(part);
    else overlapping.push([part]);
  }
  return overlapping.flatMap((together) =>
    together.map((part, lane) => ({ ...part, lane, lanes: together.length })),
  );
}
