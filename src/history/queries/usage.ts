import { and, desc, sql } from 'drizzle-orm';
import type { LocalDay } from '../../model/time';
import { fetchMany, isAmong } from '../bulk';
import type { History } from '../history';
import { usageDays } from '../schema';
import type { Scope } from '../scope';
import { isLiveIn } from './totals';

const KEYS = { app: usageDays.appId, network: usageDays.networkId };
const bytes = sql<number>`sum(${usageDays.bytes})`;

export type UsageKey = keyof typeof KEYS;

export interface Usage {
  /** The id of an app or a network, or `UNKNOWN_NETWORK`. */
  id: string;
  bytes: number;
}

export interface DayUsage {
  day: LocalDay;
  /** Null for all those together that were not asked for by id. */
  id: string | null;
  bytes: number;
}

/** Bytes by app or by network, on these networks or on all. The heaviest first. A report has none. */
export const usageTotals = (
  history: History,
  scope: Scope,
  by: UsageKey,
  networkIds?: readonly string[],
): Promise<Usage[]> =>
  history.connection.borrow((db) =>
    fetchMany(
      db,
      db
        .select({ id: KEYS[by], bytes })
        .from(usageDays)
        .where(
          and(
            isLiveIn(scope, usageDays.day),
            networkIds && isAmong(usageDays.networkId, networkIds),
          ),
        )
        .groupBy(KEYS[by])
        .orderBy(desc(bytes), KEYS[by]),
    ),
  );

/** Bytes by day and app or network, oldest first. A chart names its series in `ids`. */
export function usageByDay(
  history: History,
  scope: Scope,
  by: UsageKey,
  ids?: readonly string[],
): Promise<DayUsage[]> {
  const key = KEYS[by];
  const id = ids
    ? sql<string | null>`iif(${isAmong(key, ids)}, ${key}, null)`
    : sql<string>`${key}`;
  return history.connection.borrow((db) =>
    fetchMany(
      db,
      db
        .select({ day: usageDays.day, id: id.as('series'), bytes })
        .from(usageDays)
        .where(isLiveIn(scope, usageDays.day))
        .groupBy(usageDays.day, sql`series`)
        .orderBy(usageDays.day, sql`series`),
    ),
  );
}
