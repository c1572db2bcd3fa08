import { format } from 'date-fns/format';
import { listReports, type Report } from '../../history/reports/reports';
import { countOf } from '../../model/quantities';
import { type Clock, wallClockDate } from '../../model/time';
import { useAnswer } from '../shell/answers';

/** "14 Sep – 21 Sep 2021". */
export function datesOf({ firstAt, lastAt }: Report, clock: Clock): string {
  const dateOf = (at: number, pattern = 'd MMM yyyy') => format(wallClockDate(clock, at), pattern);
  const last = dateOf(lastAt);
  return dateOf(firstAt) === last ? last : `${dateOf(firstAt, 'd MMM')} – ${last}`;
}

/** The reports on the phone in words, the latest first. */
export const useReports = () =>
  useAnswer(['reportsInWords'], async (history) =>
    (await listReports(history)).map((report) => {
      const imported = format(wallClockDate(history.clock, report.importedAt), 'd MMM');
      return {
        id: report.id,
        period: datesOf(report, history.clock),
        detail: `${countOf(report.contacts, 'contact')}\nImported on ${imported}`,
      };
    }),
  );
