import { count, desc, sql } from 'drizzle-orm';
import type { Category } from '../../model/category';
import type { BlockReason } from '../../model/flow';
import { blocksWithAftermath } from '../aftermath';
import type { Destination, DestinationKind } from '../destination';
import type { History } from '../history';
import { isJudgementOf, type LearnedState } from '../learned';
import { judgements } from '../schema';

const MAX_RECENT_BLOCKS = 200;

export interface RecentBlock extends Destination {
  companyId: string | null;
  category: Category;
  /** Blocked attempts. */
  tries: number;
  /** The time of the latest, which the next three fields describe. */
  lastAt: number;
  blockReason: BlockReason | null;
  rule: string | null;
  /** The app had no allowed connection in the next 60 s, or in as much of them as has passed. */
  wentQuiet: boolean;
  learned: LearnedState | null;
}

/** What an app was kept from since that time, for any reason. The latest first. */
export function recentBlocks(
  history: History,
  appId: string,
  since: number,
): Promise<RecentBlock[]> {
  const destination = sql<string>`destination`;
  const lastAt = sql<number>`max(started_at)`;
  return history.connection.borrow((db) =>
    db
      .select({
        destination,
        kind: sql<DestinationKind>`kind`,
        companyId: sql<string | null>`company_id`,
        category: sql<Category>`category`,
        tries: count(),
        lastAt,
        blockReason: sql<BlockReason | null>`block_reason`,
        rule: sql<string | null>`rule`,
        wentQuiet: sql`went_quiet`.mapWith(Boolean),
        learned: judgements.state,
      })
      .from(sql`${blocksWithAftermath([appId], since)} as blocks`)
      .leftJoin(judgements, isJudgementOf({ appId: sql`blocks.app_id`, destination }))
      .groupBy(destination)
      .orderBy(desc(lastAt))
      .limit(MAX_RECENT_BLOCKS),
  );
}
