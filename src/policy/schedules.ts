import type { Schedule } from '../model/setup';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '../model/time';

/** A stretch of the week in minutes since Sunday 00:00, `to` excluded. */
export interface Window {
  from: number;
  to: number;
  /** Below zero for the part of Saturday's window that runs into Sunday. */
  startedAt: number;
}

function minuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function windowsOf({
  days,
  start,
  end,
}: Pick<Schedule, 'days' | 'start' | 'end'>): Window[] {
  const difference = minuteOfDay(end) - minuteOfDay(start);
  const length = difference > 0 ? difference : difference + MINUTES_PER_DAY;
  return days.flatMap((day) => {
    const from = day * MINUTES_PER_DAY + minuteOfDay(start);
    const overflow = from + length - MINUTES_PER_WEEK;
    if (overflow <= 0) return { from, to: from + length, startedAt: from };
    return [
      { from, to: MINUTES_PER_WEEK, startedAt: from },
      { from: 0, to: overflow, startedAt: from - MINUTES_PER_WEEK },
    ];
  });
}

export const enabledSchedules = (schedules: Schedule[], action: Schedule['action']): Schedule[] =>
  schedules.filter((schedule) => schedule.enabled && schedule.action === action);
