import { type DayTotal, dailyTotals } from '../history/queries/dashboard';
import { LIVE } from '../history/scope';
import { daysBetween } from '../model/time';
import type { App } from './app';
import { keepIfEqual } from './keep-if-equal';
import { dailyTotalsRecord } from './records';
import { oldestDayOf, scopeOf } from './retention';
import type { AppState } from './state';

const lastCopied = new WeakMap<App, string>();

/** Copies each day's totals out of history, so that the Dashboard can paint before it is open. */
export const followDailyTotals = (app: App): Promise<void> =>
  app.historyTurn.runExclusive(async () => {
    const { historyRevision, install, dailyTotals: before } = app.state;
    const scope = { ...scopeOf(app.state), source: LIVE };
    const stamp = [historyRevision, install.wipeCount, scope.fromDay, scope.toDay].join();
    if (lastCopied.get(app) === stamp) return;

    const days = await dailyTotals(await app.history(), scope);
    const copy = keepIfEqual(before, { ...before, wipeCount: install.wipeCount, days });
    dailyTotalsRecord.save(app.ports.derived, copy);
    app.update({ dailyTotals: copy });
    lastCopied.set(app, stamp);
  });

/** The days with live traffic, oldest first. The copy may be older than the last wipe or purge. */
export function measuredDays(state: AppState): DayTotal[] {
  const { wipeCount, days } = state.dailyTotals;
  if (wipeCount !== state.install.wipeCount) return [];
  const oldestDay = oldestDayOf(state);
  return days.filter(({ day }) => day >= oldestDay && day <= state.moment.day);
}

/** Blocked connections on each of the last `days` days that are kept. Today comes last. */
export function blockedByDay(state: AppState, days: number): number[] {
  const blockedOn = new Map(measuredDays(state).map(({ day, blocked }) => [day, blocked]));
  const { fromDay, toDay } = scopeOf(state, days);
  return daysBetween(fromDay, toDay).map((day) => blockedOn.get(day) ?? 0);
}
