import { and, eq, lte, type SQLWrapper, sql } from 'drizzle-orm';
import type { AppDomain } from '../model/setup';
import { blocksWithAftermath, WATCH_TIME } from './aftermath';
import { insertMany, replacing } from './bulk';
import type { Db } from './connection';
import type { History } from './history';
import { flows, judgements, routes } from './schema';

/** What the 60-second rule found for an app and a host. Only `maybe` can still change. */
export type LearnedState = (typeof judgements.$inferSelect)['state'];

export const isJudgementOf = (route: { appId: SQLWrapper; destination: SQLWrapper }) =>
  and(eq(judgements.appId, route.appId), eq(judgements.host, route.destination));

const isDue = (now: number) => and(sql`${flows.unjudged}`, lte(flows.startedAt, now - WATCH_TIME));

/** Each app with due blocks, and when the first began whose host is not settled yet. */
const findDueApps = (db: Db, now: number) =>
  db
    .select({
      appId: routes.appId,
      since: sql<number | null>`min(${flows.startedAt})
        filter (where coalesce(${judgements.state}, 'maybe') = 'maybe')`,
    })
    .from(flows)
    .innerJoin(routes, eq(routes.id, flows.routeId))
    .leftJoin(judgements, isJudgementOf(routes))
    .where(isDue(now))
    .groupBy(routes.appId);

type Evidence = [
  appId: string,
  host: string,
  known: 'maybe' | null,
  carriedOnAt: number | null,
  stalledAt: number | null,
];

const gatherEvidence = (db: Db, appIds: string[], since: number, now: number) =>
  db.values<Evidence>(sql`
    select blocks.app_id, destination, state,
      min(started_at) filter (where went_elsewhere),
      min(started_at) filter (where went_quiet and kept_trying)
    from ${blocksWithAftermath(appIds, since)} as blocks
    left join judgements on judgements.app_id = blocks.app_id and host = destination
    where unjudged and started_at <= ${now - WATCH_TIME} and kind = 'host'
      and (went_quiet or went_elsewhere) and coalesce(state, 'maybe') = 'maybe'
    group by blocks.app_id, destination`);

/** The earlier finding stands, as it would have if each block had been judged at once. */
function weigh(carriedOnAt: number | null, stalledAt: number | null): LearnedState {
  if (stalledAt !== null && stalledAt < (carriedOnAt ?? Number.POSITIVE_INFINITY)) return 'needed';
  return carriedOnAt === null ? 'maybe' : 'harmless';
}

function findChanges(evidence: Evidence[], canBeNeeded: History['canBeNeeded']) {
  return evidence.flatMap(([appId, host, known, carriedOnAt, stalledAt]) => {
    const mayCount = stalledAt !== null && canBeNeeded(appId, host);
    const state = weigh(carriedOnAt, mayCount ? stalledAt : null);
    return state === known ? [] : { appId, host, state };
  });
}

/**
 * Applies the 60-second rule to the lists' blocks whose time is up, and says whether it learned
 * anything. The log must have been ingested up to `now`, or a busy app would look stalled.
 */
export function judgeBlocks(history: History, now: number): Promise<boolean> {
  return history.jobs.runExclusive(async () => {
    const due = await history.connection.borrow((db) => findDueApps(db, now));
    if (due.length === 0) return false;
    const appIds = due.filter((app) => app.since !== null).map(({ appId }) => appId);
    const since = due.reduce((earliest, app) => Math.min(earliest, app.since ?? now), now);

    return history.connection.transaction(async (db) => {
      const evidence = appIds.length > 0 ? await gatherEvidence(db, appIds, since, now) : [];
      const changes = findChanges(evidence, history.canBeNeeded);
      await insertMany(db, judgements, changes).onConflictDoUpdate({
        target: [judgements.appId, judgements.host],
        set: replacing(judgements.state),
      });
      await db.update(flows).set({ unjudged: false }).where(isDue(now));
      return changes.length > 0;
    });
  });
}

export const learnedNeeded = (history: History): Promise<AppDomain[]> =>
  history.connection.borrow((db) =>
    db
      .select({ appId: judgements.appId, domain: judgements.host })
      .from(judgements)
      .where(eq(judgements.state, 'needed'))
      .orderBy(judgements.appId, judgements.host),
  );
