import { and, between, eq, getTableColumns, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { LocalDay } from '../../model/time';
import { fetchMany, type PlainRow, type Select } from '../bulk';
import type { Db } from '../connection';
import type { History } from '../history';
import { type placeDays, routeDays, routes } from '../schema';
import { LIVE, type Scope } from '../scope';

/** A report knows neither verdicts nor bytes, so there those two are null. */
export interface Counts {
  contacts: number;
  blocked: number | null;
  bytes: number | null;
}

/** For the tables that hold only live traffic. */
export const isLiveIn = ({ source, fromDay, toDay }: Scope, day: SQLiteColumn): SQL =>
  source === LIVE ? between(day, fromDay, toDay) : sql`false`;

const withCounts = (countOf: (name: keyof Counts) => SQL) => ({
  ...getTableColumns(routes),
  contacts: sql<number>`${countOf('contacts')}`.as('contacts'),
  blocked: sql<number | null>`${countOf('blocked')}`.as('blocked'),
  bytes: sql<number | null>`${countOf('bytes')}`.as('bytes'),
});

const runningTotals = (db: Db, scope: Scope, only?: SQL) =>
  db
    .select(withCounts((name) => sql`${routes[name]}`))
    .from(routes)
    .where(and(eq(routes.source, scope.source), only))
    .as('totals');

/** The routes, with their counts within a scope. */
export type Totals = ReturnType<typeof runningTotals>;

function sumsByRoute(db: Db, onDays: SQL, only?: SQL) {
  const wanted = db
    .select({ id: routes.id })
    .from(routes)
    .where(and(eq(routes.source, LIVE), only));
  const { contacts, blocked, bytes } = sumsOf(routeDays);
  return db
    .select({
      routeId: routeDays.routeId,
      contacts: contacts.as('summed_contacts'),
      blocked: blocked.as('summed_blocked'),
      bytes: bytes.as('summed_bytes'),
    })
    .from(routeDays)
    .where(and(onDays, only && inArray(routeDays.routeId, wanted)))
    .groupBy(routeDays.routeId)
    .as('sums');
}

function summedDays(db: Db, scope: Scope, only?: SQL): Totals {
  const inside = sumsByRoute(db, isLiveIn(scope, routeDays.day), only);
  return db
    .select(withCounts((name) => sql`${inside[name]}`))
    .from(inside)
    .crossJoin(routes)
    .where(eq(routes.id, inside.routeId))
    .as('totals');
}

function withoutOtherDays(db: Db, { fromDay, toDay }: Scope, only?: SQL): Totals {
  const isOutside = sql`(${routeDays.day} < ${fromDay} or ${routeDays.day} > ${toDay})`;
  const outside = sumsByRoute(db, isOutside, only);
  const rest = (name: keyof Counts) => sql`${routes[name]} - coalesce(${outside[name]}, 0)`;
  const hasRest = or(ne(rest('contacts'), 0), ne(rest('bytes'), 0));
  return db
    .select(withCounts(rest))
    .from(routes)
    .leftJoin(outside, eq(routes.id, outside.routeId))
    .where(and(eq(routes.source, LIVE), only, hasRest))
    .as('totals');
}

/** The way to a scope's totals that reads the fewest days. */
async function quickestTotalsFor(db: Db, { source, fromDay, toDay }: Scope) {
  if (source !== LIVE) return runningTotals;
  const [[first, last] = []] = await db.values<(LocalDay | null)[]>(
    sql`select (select min(day) from route_days), (select max(day) from route_days)`,
  );
  if (first == null || last == null) return runningTotals;
  const daysKept = last - first + 1;
  const daysInside = Math.min(last, toDay) - Math.max(first, fromDay) + 1;
  if (daysInside === daysKept) return runningTotals;
  return daysInside > daysKept / 2 ? withoutOtherDays : summedDays;
}

/** Runs a query over the routes in a scope that meet `only`. */
export function queryTotals<Row extends PlainRow>(
  history: History,
  { scope, only }: { scope: Scope; only?: SQL },
  query: (db: Db, totals: Totals) => Select<Row>,
): Promise<Row[]> {
  return history.connection.borrow(async (db) => {
    const totalsOf = await quickestTotalsFor(db, scope);
    return fetchMany(db, query(db, totalsOf(db, scope, only)));
  });
}

export const sumsOf = (table: Totals | typeof placeDays | typeof routeDays) => ({
  contacts: sql<number>`sum(${table.contacts})`,
  blocked: sql<number>`sum(${table.blocked})`,
  bytes: sql<number>`sum(${table.bytes})`,
});
