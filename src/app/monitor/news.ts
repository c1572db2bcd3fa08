import { indexBy } from '../../catalog/index-by';
import { dailyTotals } from '../../history/queries/dashboard';
import { newTrackers } from '../../history/queries/new-trackers';
import { DAYS_PER_WEEK } from '../../model/time';
import type { App } from '../app';
import { scopeOf } from '../retention';

export interface AppNews {
  appId: string;
  /** The tracker companies that the app began to contact, the most contacted first. */
  companyIds: string[];
}

/** What is new in the last seven days, or in the report on show since the one before it. */
export async function newsOf(app: App): Promise<AppNews[]> {
  const history = await app.history();
  const week = scopeOf(app.state, DAYS_PER_WEEK);
  // Where history is no longer than a week, its first day is what the others are compared with.
  const [first] = await dailyTotals(history, scopeOf(app.state));
  const fromDay = first ? Math.max(week.fromDay, first.day + 1) : week.fromDay;
  const byApp = indexBy(await newTrackers(history, { ...week, fromDay }), ({ appId }) => [appId]);
  return [...byApp].map(([appId, news]) => ({
    appId,
    companyIds: news.map(({ companyId }) => companyId),
  }));
}
