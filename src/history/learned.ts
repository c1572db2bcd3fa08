import { and, eq, type SQLWrapper, sql } from 'drizzle-orm';
import type { AppDomain } from '../model/setup';
import { blocksWithAftermath, WATCH_TIME } from './aftermath';
import { tableOf } from './bulk';
import type { Db } from './connection';
import type { History } from './history';
import { judgements } from './schema';

/** Of the filter's rules, which are limited. It comes to about 1,300 domains. */
export const MAX_LEARNED_BYTES = 150_000;
/** Beside the app's id and the host. */
const BYTES_PER_RULE = 75;

/** What the 60-second rule found for an app and a host. Only `maybe` can still change. */
export type LearnedState = (typeof judgements.$inferSelect)['state'];

export const isJudgementOf = (route: { appId: SQLWrapper; destination: SQLWrapper }) =>
  and(eq(judgements.appId, route.appId), eq(judgements.host, route.destination));

const isDue = (now: number) => sql`unjudged and started_at <= ${now - WATCH_TIME}`;
const isUnsettled = sql`coalesce(state, 'maybe') = 'maybe'`;

/** Each app with due blocks, and when the first began whose host is not settled yet. */
const findDueApps = (db: Db, now: number) =>
  db.values<[appId: string, since: number | null]>(sql`
    select routes.app_id, min(started_at) filter (where ${isUnsettled})
    from flows indexed by flows_to_judge
    cross join routes on routes.id = route_id
    left join judgements on judgements.app_id = routes.app_id and host = destination
    where ${isDue(now)}
    group by routes.app_id`);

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
    where ${isDue(now)} and ${isUnsettled} and kind = 'host' and (went_quiet or went_elsewhere)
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
    return state === known ? [] : [[appId, host, state]];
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
    const appIds = due.flatMap(([appId, first]) => (first === null ? [] : appId));
    const since = due.reduce((earliest, [, first]) => Math.min(earliest, first ?? now), now);

    return history.connection.transaction(async (db) => {
      const evidence = appIds.length > 0 ? await gatherEvidence(db, appIds, since, now) : [];
      const changes = findChanges(evidence, history.canBeNeeded);
      await db.run(
        sql`replace into judgements select * from ${tableOf('app_id, host, state', changes)}`,
      );
      await db.run(
        sql`update flows indexed by flows_to_judge set unjudged = false where ${isDue(now)}`,
      );
      return changes.length > 0;
    });
  });
}

/** As many as fit `MAX_LEARNED_BYTES`. Apps take turns, so that none can crowd out the others. */
export async function learnedNeeded(history: History): Promise<AppDomain[]> {
  const rows = await history.connection.borrow((db) =>
    db.values<[string, string]>(sql`
      with needed as (
        select app_id, host, row_number() over (partition by app_id order by host) as turn
        from judgements where state = 'needed'
      ), weighed as (
        select app_id, host, sum(octet_length(app_id || host) + ${BYTES_PER_RULE})
          over (order by turn, app_id) as bytes_so_far
        from needed
      )
      select app_id, host from weighed where bytes_so_far <= ${MAX_LEARNED_BYTES}
      order by app_id, host`),
  );
  return rows.map(([appId, domain]) => ({ appId, domain }));
}
