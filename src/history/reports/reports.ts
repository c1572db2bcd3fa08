import { desc, eq } from 'drizzle-orm';
import type { Db } from '../connection';
import type { History } from '../history';
import { reports, routes } from '../schema';
import { LIVE, type Source } from '../scope';

/** An imported App Privacy Report. Its `id` is the `source` of a scope. */
export type Report = typeof reports.$inferSelect;

/** The latest first, by the time that each covers. */
export const listReports = (history: History): Promise<Report[]> =>
  history.connection.borrow((db) =>
    db.select().from(reports).orderBy(desc(reports.lastAt), desc(reports.id)),
  );

export async function dropReport(db: Db, id: Source): Promise<void> {
  await db.delete(routes).where(eq(routes.source, id));
  await db.delete(reports).where(eq(reports.id, id));
}

export async function deleteReport({ connection }: History, id: Source): Promise<void> {
  if (id === LIVE) throw new RangeError('Live traffic is not a report');
  await connection.transaction((db) => dropReport(db, id));
  await connection.scrub();
}
