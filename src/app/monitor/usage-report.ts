import type { History } from '../../history/history';
import { listPlaces, type PlaceTotal } from '../../history/queries/places';
import { type UsageKey, usageByDay, usageTotals } from '../../history/queries/usage';
import type { Scope } from '../../history/scope';
import { sum } from '../../model/quantities';
import { DAYS_PER_WEEK, daysBetween, type LocalDay, mondayOf } from '../../model/time';
import type { App } from '../app';
import { addUp } from './add-up';

const MOST_SERIES = 5;

export type DaySpan = Pick<Scope, 'fromDay' | 'toDay'>;

interface Breakdown {
  /** How many apps or networks there are. */
  count: number;
  /** The heaviest few, then all others together as id null, with their bytes in each column. */
  series: { id: string | null; values: number[] }[];
}

export interface UsageReport {
  scope: Scope;
  columns: DaySpan[];
  bytes: number;
  contacts: number;
  blocked: number;
  breakdowns: Record<UsageKey, Breakdown>;
  places: PlaceTotal[];
}

/** Monday to Sunday. */
export function weekOf(day: LocalDay): DaySpan {
  const fromDay = mondayOf(day);
  return { fromDay, toDay: fromDay + DAYS_PER_WEEK - 1 };
}

export const overlapOf = (a: DaySpan, b: DaySpan): DaySpan => ({
  fromDay: Math.max(a.fromDay, b.fromDay),
  toDay: Math.min(a.toDay, b.toDay),
});

export const daysOf = ({ fromDay, toDay }: DaySpan): DaySpan[] =>
  daysBetween(fromDay, toDay).map((day) => ({ fromDay: day, toDay: day }));

/** The first and the last week are cut to the span. */
export const weeksOf = (span: DaySpan): DaySpan[] =>
  [...new Set(daysBetween(span.fromDay, span.toDay).map(mondayOf))].map((monday) =>
    overlapOf(weekOf(monday), span),
  );

async function breakdownOf(
  history: History,
  scope: Scope,
  by: UsageKey,
  columns: DaySpan[],
): Promise<Breakdown> {
  const totals = await usageTotals(history, scope, by);
  const named = totals.slice(0, MOST_SERIES).map(({ id }) => id);
  const days = await usageByDay(history, scope, by, named);
  const bytesOf = (id: string | null, { fromDay, toDay }: DaySpan) =>
    sum(
      days.map((row) => (row.id === id && fromDay <= row.day && row.day <= toDay ? row.bytes : 0)),
    );
  const ids = totals.length > named.length ? [...named, null] : named;
  return {
    count: totals.length,
    series: ids.map((id) => ({ id, values: columns.map((column) => bytesOf(id, column)) })),
  };
}

/** No traffic is taken in between its queries, so all its totals agree to the byte. */
export const usageReportOf = (app: App, scope: Scope, columns: DaySpan[]): Promise<UsageReport> =>
  app.historyTurn.runExclusive(async () => {
    const history = await app.history();
    const places = await listPlaces(history, scope);
    return {
      scope,
      columns,
      ...addUp(places),
      breakdowns: {
        app: await breakdownOf(history, scope, 'app', columns),
        network: await breakdownOf(history, scope, 'network', columns),
      },
      places,
    };
  });
