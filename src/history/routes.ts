import { and, eq, sql } from 'drizzle-orm';
import { adding, incoming, insertMany, jsonRows } from './bulk';
import type { Db } from './connection';
import { routes } from './schema';

export type NewRoute = typeof routes.$inferInsert;

/** Adds each row's counts to its route, which is created if it is new. */
export async function addToRoutes(db: Db, rows: readonly NewRoute[]): Promise<void> {
  await insertMany(db, routes, rows).onConflictDoUpdate({
    target: [routes.source, routes.appId, routes.destination, routes.place],
    set: {
      ...adding(routes.contacts, routes.blocked, routes.bytes),
      pageOnly: sql`${routes.pageOnly} and ${incoming(routes.pageOnly)}`,
      firstDay: sql`min(${routes.firstDay}, ${incoming(routes.firstDay)})`,
      lastSeenAt: sql`max(${routes.lastSeenAt}, ${incoming(routes.lastSeenAt)})`,
    },
  });
}

/** The ids of stored routes, in the order of `rows`. */
export async function findRouteIds(db: Db, rows: readonly NewRoute[]): Promise<number[]> {
  const keys = rows.map((row) => [row.source, row.appId, row.destination, row.place]);
  const [found] = await db
    .select({ ids: sql`json_group_array(${routes.id} order by key)`.mapWith(JSON.parse) })
    .from(jsonRows(keys))
    .crossJoin(routes)
    .where(
      and(
        eq(routes.source, sql`value->>0`),
        eq(routes.appId, sql`value->>1`),
        eq(routes.destination, sql`value->>2`),
        eq(routes.place, sql`value->>3`),
      ),
    );
  return found?.ids;
}
