import { and, between, count, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import type { Category } from '../../model/category';
import type { BlockReason } from '../../model/flow';
import { MINUTE } from '../../model/time';
import { fetchMany, isAmong } from '../bulk';
import type { Db } from '../connection';
import type { Destination, Place } from '../destination';
import type { History } from '../history';
import { flows, routes } from '../schema';
import { LIVE, type Scope } from '../scope';
import { matchesRoute, type RouteFilter } from './route-filter';
import { isLiveIn } from './totals';

const PAGE_SIZE = 100;
/** Like connections fold within fixed spans of the clock, so a row never straddles two pages. */
const FOLD_SPAN = 10 * MINUTE;

export interface ActivityFilter extends RouteFilter {
  verdict?: 'allowed' | 'blocked';
}

/** Connections of one app to one destination with one verdict, close together in time. */
export interface ActivityRow extends Destination {
  /** Stays the same as further connections fold into the row. */
  key: string;
  appId: string;
  companyId: string | null;
  category: Category;
  /** The address, place and time are the newest connection's. */
  ip: string | null;
  place: Place;
  startedAt: number;
  networkId: string | null;
  blocked: boolean;
  blockReason: BlockReason | null;
  /** The id of the rule that decided, if one did. */
  rule: string | null;
  count: number;
  bytes: number;
}

export interface ActivityCursor {
  before: number;
  skip: number;
}

export interface ActivityPage {
  rows: ActivityRow[];
  /** Null on the last page. */
  next: ActivityCursor | null;
}

async function conditionFor(db: Db, scope: Scope, filter: ActivityFilter) {
  const ofRoute = matchesRoute(filter);
  const matching = db
    .select({ id: routes.id })
    .from(routes)
    .where(and(eq(routes.source, LIVE), ofRoute));
  const routeIds = ofRoute && (await fetchMany(db, matching)).map(({ id }) => id);
  if (routeIds?.length === 0) return sql`false`;
  return and(
    routeIds && isAmong(flows.routeId, routeIds),
    filter.verdict && eq(flows.blocked, filter.verdict === 'blocked'),
    eq(flows.counted, true),
    isLiveIn(scope, flows.day),
  );
}

function foldedRows(db: Db, spanStarts: number[], where: SQL | undefined) {
  const spanStart = sql`spans.value`;
  const { appId, destination, kind, companyId, category, place } = routes;
  const { ip, networkId, blocked, blockReason, rule } = flows;
  const shared = { appId, destination, networkId, blocked, blockReason, rule };
  const fold = [spanStart, ...Object.values(shared)];
  // With one `max` in a query, SQLite takes the plain columns from the row that has it.
  const startedAt = sql<number>`max(${flows.startedAt})`;
  return db
    .select({
      key: sql<string>`json_array(${sql.join(fold, sql`, `)})`,
      ...shared,
      kind,
      companyId,
      category,
      ip,
      place,
      startedAt,
      count: count(),
      bytes: sql<number>`sum(${flows.bytesIn} + ${flows.bytesOut})`,
    })
    .from(sql`json_each(${JSON.stringify(spanStarts)}) as spans`)
    .crossJoin(flows)
    .crossJoin(routes)
    .where(
      and(
        between(flows.startedAt, spanStart, sql`${spanStart} + ${FOLD_SPAN - 1}`),
        eq(routes.id, flows.routeId),
        where,
      ),
    )
    .groupBy(...fold)
    .orderBy(desc(startedAt), desc(flows.id));
}

/** The newest connections first, up to 100 rows a page. A report has none. */
export function listActivity(
  history: History,
  scope: Scope,
  filter: ActivityFilter = {},
  cursor: ActivityCursor | null = null,
): Promise<ActivityPage> {
  const { before, skip } = cursor ?? { before: Number.MAX_SAFE_INTEGER, skip: 0 };
  return history.connection.borrow(async (db) => {
    const where = await conditionFor(db, scope, filter);

    // Fold only the spans that hold a page's worth of connections, not all of history.
    const newest = await db
      .select({ at: flows.startedAt })
      .from(flows)
      .where(and(where, lt(flows.startedAt, before)))
      .orderBy(desc(flows.startedAt))
      .limit(PAGE_SIZE);
    const spanStarts = [...new Set(newest.map(({ at }) => at - (at % FOLD_SPAN)))];
    const rows = await foldedRows(db, spanStarts, where)
      .limit(PAGE_SIZE + 1)
      .offset(skip);

    if (rows.length > PAGE_SIZE) {
      return { rows: rows.slice(0, PAGE_SIZE), next: { before, skip: skip + PAGE_SIZE } };
    }
    const mayHaveOlder = newest.length === PAGE_SIZE;
    return { rows, next: mayHaveOlder ? { before: Math.min(...spanStarts), skip: 0 } : null };
  });
}
