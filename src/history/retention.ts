import { and, eq, inArray, isNotNull, lt, notExists, sql } from 'drizzle-orm';
import {
  FILTER_STATE_PATH,
  LEDGER_FOLDER,
  LOG_FOLDER,
  removeActivityBefore,
} from '../filter/shared-files';
import { DAY, type LocalDay } from '../model/time';
import type { Db } from './connection';
import type { History } from './history';
import { isJudgementOf } from './learned';
import { forgetRemovedSegments } from './log/ingest';
import { prepareDatabase } from './prepare';
import { flows, judgements, placeDays, reports, routeDays, routes, usageDays } from './schema';
import { LIVE } from './scope';

export const MAX_KEPT_FLOWS = 200_000;
/** No line can still come for a flow that ended this long ago, and ids are a fifth of the file. */
const LOG_ID_LIFETIME = 2 * DAY;

async function purgeLive(db: Db, oldestDay: LocalDay): Promise<void> {
  await db.run(sql`
    update routes set
      contacts = routes.contacts - old.contacts,
      blocked = routes.blocked - old.blocked,
      bytes = routes.bytes - old.bytes
    from (
      select route_id, sum(contacts) as contacts, sum(blocked) as blocked, sum(bytes) as bytes
      from route_days where day < ${oldestDay} group by route_id
    ) as old
    where routes.id = old.route_id`);
  for (const table of [flows, routeDays, placeDays, usageDays]) {
    await db.delete(table).where(lt(table.day, oldestDay));
  }

  const isLive = eq(routes.source, LIVE);
  await db.delete(routes).where(and(isLive, eq(routes.contacts, 0), eq(routes.bytes, 0)));
  await db
    .update(routes)
    .set({ firstDay: oldestDay })
    .where(and(isLive, lt(routes.firstDay, oldestDay)));
  const itsRoutes = db
    .select()
    .from(routes)
    .where(and(isLive, isJudgementOf(routes)));
  await db.delete(judgements).where(notExists(itsRoutes));
}

async function purgeReports(db: Db, oldestDay: LocalDay): Promise<void> {
  const isOld = lt(reports.importedDay, oldestDay);
  const oldIds = db.select({ id: reports.id }).from(reports).where(isOld);
  await db.delete(routes).where(inArray(routes.source, oldIds));
  await db.delete(reports).where(isOld);
}

async function trimFlows(db: Db, now: number): Promise<void> {
  await db.run(sql`
    delete from flows where id in (
      select id from flows order by started_at desc limit -1 offset ${MAX_KEPT_FLOWS}
    )`);
  await db
    .update(flows)
    .set({ logId: null })
    .where(and(isNotNull(flows.logId), lt(flows.endedAt, now - LOG_ID_LIFETIME)));
}

/** Leaves nothing from before `oldestDay`, and only the newest 200,000 single connections. */
export function purge(history: History, oldestDay: LocalDay): Promise<void> {
  const { connection, files } = history;
  return history.jobs.runExclusive(async () => {
    await removeActivityBefore(files, oldestDay);
    await forgetRemovedSegments(history);
    await connection.transaction(async (db) => {
      await purgeLive(db, oldestDay);
      await purgeReports(db, oldestDay);
      await trimFlows(db, history.clock.now());
    });
    await connection.scrub();
  });
}

/** The wipe for a history that cannot be opened. The log goes first, lest it be read in again. */
export async function eraseHistory({
  database,
  files,
}: Pick<History, 'database' | 'files'>): Promise<void> {
  for (const folder of [LOG_FOLDER, LEDGER_FOLDER]) {
    for (const { name } of await files.list(folder)) await files.remove(`${folder}/${name}`);
  }
  await files.remove(FILTER_STATE_PATH);
  await database.recreate();
}

/** Deletes the database file and all that the filter wrote. The handle stays usable. */
export function wipe(history: History): Promise<void> {
  return history.jobs.runExclusive(() =>
    history.connection.borrow(async (db) => {
      history.ingestedListing = null;
      await eraseHistory(history);
      await prepareDatabase(history.database, db);
    }),
  );
}
