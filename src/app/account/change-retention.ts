import { dailyTotals } from '../../history/queries/dashboard';
import { listReports } from '../../history/reports/reports';
import { wholeScope } from '../../history/scope';
import { sum } from '../../model/quantities';
import { firstOfLastDays, type LocalDay } from '../../model/time';
import type { App } from '../app';
import { enforceRetention } from '../retention';

export interface RetentionLoss {
  firstKeptDay: LocalDay;
  /** Days with traffic. */
  days: number;
  contacts: number;
  reports: number;
}

/** What keeping only the last `retentionDays` would delete now. */
export async function lossOfRetention(app: App, retentionDays: number): Promise<RetentionLoss> {
  const history = await app.history();
  const firstKeptDay = firstOfLastDays(app.state.moment.day, retentionDays);
  const days = await dailyTotals(history, { ...wholeScope(), toDay: firstKeptDay - 1 });
  const reports = await listReports(history);
  return {
    firstKeptDay,
    days: days.length,
    contacts: sum(days.map(({ contacts }) => contacts)),
    reports: reports.filter(({ importedDay }) => importedDay < firstKeptDay).length,
  };
}

export async function changeRetention(app: App, retentionDays: number): Promise<void> {
  await app.edit((setup) => ({ ...setup, settings: { ...setup.settings, retentionDays } }));
  await enforceRetention(app);
}
