import { and, desc, eq, sum } from 'drizzle-orm';
import { fetchMany } from '../bulk';
import type { History } from '../history';
import { routes } from '../schema';
import { contains } from './route-filter';

const mostContactedFirst = desc(sum(routes.contacts));

/** For pickers: the id of every app in any source, the busiest first. */
export async function seenApps(history: History): Promise<string[]> {
  const rows = await history.connection.borrow((db) =>
    fetchMany(
      db,
      db
        .select({ appId: routes.appId })
        .from(routes)
        .groupBy(routes.appId)
        .orderBy(mostContactedFirst, routes.appId),
    ),
  );
  return rows.map(({ appId }) => appId);
}

/** For pickers: the most contacted hosts in any source that contain `text`. */
export async function seenHosts(history: History, text = '', limit = 50): Promise<string[]> {
  const rows = await history.connection.borrow((db) =>
    db
      .select({ host: routes.destination })
      .from(routes)
      .where(and(eq(routes.kind, 'host'), contains(routes.destination, text)))
      .groupBy(routes.destination)
      .orderBy(mostContactedFirst, routes.destination)
      .limit(limit),
  );
  return rows.map(({ host }) => host);
}
