import { UTCDate } from '@date-fns/utc';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

const THURSDAY = 4;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Minutes by which the phone's time zone is ahead of UTC at that instant. */
  utcOffset(at: number): number;
}

/** A date on the phone's wall clock, as days since Thursday 1 January 1970. */
export type LocalDay = number;

/** An instant, with what the wall clock showed. */
export interface Moment {
  at: number;
  day: LocalDay;
  /** Minutes since Sunday 00:00. */
  minuteOfWeek: number;
}

export function momentOf(clock: Clock, at = clock.now()): Moment {
  const minutes = Math.floor(at / MINUTE) + clock.utcOffset(at);
  return {
    at,
    day: Math.floor(minutes / MINUTES_PER_DAY),
    minuteOfWeek: (minutes + THURSDAY * MINUTES_PER_DAY) % MINUTES_PER_WEEK,
  };
}

/** For date-fns: a date whose fields read as the phone's wall clock did at `at`. */
export const wallClockDate = (clock: Clock, at: number): Date =>
  new UTCDate(at + clock.utcOffset(at) * MINUTE);

export const dateOfDay = (day: LocalDay): Date => new UTCDate(day * DAY);

export const dayOfDate = (date: Date): LocalDay => Math.floor(date.getTime() / DAY);

/** The first of the last `days` days, today included. */
export const firstOfLastDays = (today: LocalDay, days: number): LocalDay => today - days + 1;

/** Both ends are included. */
export const daysBetween = (first: LocalDay, last: LocalDay): LocalDay[] =>
  Array.from({ length: last - first + 1 }, (_, position) => first + position);

/** The start of a day's week. */
export const mondayOf = (day: LocalDay): LocalDay => day - ((day + THURSDAY - 1) % DAYS_PER_WEEK);
