import { purge } from '../history/retention';
import type { Scope } from '../history/scope';
import { firstOfLastDays, type LocalDay } from '../model/time';
import { retentionDaysOf } from '../policy/tiers';
import { followPurchase } from './account/entitlements';
import type { App } from './app';
import type { AppState } from './state';

export const oldestDayOf = ({ setup, tier, moment }: AppState): LocalDay =>
  firstOfLastDays(moment.day, retentionDaysOf(setup, tier));

/** The last `days` days of the source on show, as far as the retention reaches. */
export function scopeOf(state: AppState, days = Number.POSITIVE_INFINITY): Scope {
  const today = state.moment.day;
  return {
    source: state.source,
    fromDay: Math.max(oldestDayOf(state), firstOfLastDays(today, days)),
    toDay: today,
  };
}

/** Purges when the day or the retention has changed. */
export async function enforceRetention(app: App): Promise<void> {
  // After a fresh start over kept history, the purchase is not known again yet.
  if (app.state.install.trial === null) return;
  // A purchase may have been approved while the app was closed.
  await followPurchase(app);
  const oldestDay = oldestDayOf(app.state);
  if (oldestDay === app.state.findings.purgedBefore) return;
  await purge(await app.history(), oldestDay);
  app.changeFindings({ purgedBefore: oldestDay });
  app.noteHistoryChange();
}
