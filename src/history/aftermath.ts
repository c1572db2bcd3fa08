import { type SQL, sql } from 'drizzle-orm';
import { HOUR, SECOND } from '../model/time';
import { isAmong } from './bulk';
import { routes } from './schema';
import { LIVE } from './scope';

/** How long an app is watched after a block. */
export const WATCH_TIME = 60 * SECOND;
/** Attempts closer together than this are one try. */
const TRY_GAP = 5 * SECOND;
/** A close line can be lost, so an older connection no longer shows that its app is working. */
const LONGEST_CONNECTION = 6 * HOUR;

/**
 * A subquery of these apps' blocked flows since `since`, with what followed each within 60 s:
 * - `went_quiet`: the app had no allowed connection, new or still open;
 * - `went_elsewhere`: it made an allowed connection to another destination;
 * - `kept_trying`: it tried this destination three times, at least 5 s apart.
 *
 * Window functions do this in a few sorted passes, however often an app retries.
 */
export const blocksWithAftermath = (appIds: readonly string[], since: number): SQL => sql`(
  select * from (
    select flows.id, app_id, destination, kind, company_id, category,
      started_at, flows.blocked, block_reason, rule, unjudged,
      coalesce(
        max(coalesce(ended_at, started_at + ${LONGEST_CONNECTION}))
          filter (where not flows.blocked) over app_so_far < started_at,
        true
      ) as went_quiet,
      sum(not flows.blocked) over app_next
        > sum(not flows.blocked) over destination_next as went_elsewhere,
      coalesce(
        max(started_at) over later_tries - min(started_at) over later_tries >= ${TRY_GAP},
        false
      ) as kept_trying
    from flows cross join routes on routes.id = route_id
    where route_id in (
        select id from routes where source = ${LIVE} and ${isAmong(routes.appId, appIds)}
      )
      and started_at >= ${since - LONGEST_CONNECTION}
      and (ended_at is null or max(started_at, ended_at) >= ${since})
    window
      by_app as (partition by app_id order by started_at),
      by_destination as (partition by app_id, destination order by started_at),
      app_so_far as (by_app range between unbounded preceding and ${WATCH_TIME} following),
      app_next as (by_app range between current row and ${WATCH_TIME} following),
      destination_next as (by_destination range between current row and ${WATCH_TIME} following),
      later_tries as (by_destination range between ${TRY_GAP} following and ${WATCH_TIME} following)
  )
  where blocked and started_at >= ${since}
)`;
