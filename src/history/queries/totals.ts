import { and, between, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { fetchMany, type PlainRow, type Select } from '../bulk';
import type { Db } from '../connection';
import type { History } from '../history';
import { placeDays, routeDays, routes } from '../schema';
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

async function coversSource(db: Db, { source, fromDay, toDay }: Scope): Promise<boolean> {
  if (source !== LIVE) return true;
  const outside = await db
    .select({ day: placeDays.day })
    .from(placeDays)
    .where(sql`${placeDays.day} < ${fromDay} or ${placeDays.day} > ${toDay}`)
    .limit(1);
  return outside.length === 0;
}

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

function summedDays(db: Db, scope: Scope, only?: SQL): Totals {
  return db
    .select(withCounts((name) => sql`sum(${routeDays[name]})`))
    .from(routeDays)
    .crossJoin(routes)
    .where(and(isLiveIn(scope, routeDays.day), eq(routes.id, routeDays.routeId), only))
    .groupBy(routeDays.routeId)
    .as('totals');
}

/** The routes, with their counts within a scope. */
export type Totals = ReturnType<typeof runningTotals>;

/**
 * Runs a query over the routes in a scope that meet `only`. The longest range is the quickest,
 * since a scope that covers all of its source needs no adding up of days.
 */
export function queryTotals<Row extends PlainRow>(
  history: History,
  { scope, only }: { scope: Scope; only?: SQL },
  query: (db: Db, totals: Totals) => Select<Row>,
): Promise<Row[]> {
  return history.connection.borrow(async (db) => {
    const totalsOf = (await coversSource(db, scope)) ? runningTotals : summedDays;
    return fetchMany(db, query(db, totalsOf(db, scope, only)));
  });
}

export const sumsOf = (table: Totals | typeof placeDays) => ({
  contacts: sql<number>`sum(${table.contacts})`,
  blocked: sql<number>`sum(${table.blocked})`,
  bytes: sql<number>`sum(${table.bytes})`,
});
