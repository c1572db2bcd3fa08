import { and, count, desc, eq, gte, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import type { Category } from '../../model/category';
import type { BlockReason } from '../../model/flow';
import { MINUTE } from '../../model/time';
import { isAmong } from '../bulk';
import type { Db } from '../connection';
import type { Destination, Place } from '../destination';
import type { History } from '../history';
import { flows, routes } from '../schema';
import { LIVE, type Scope } from '../scope';
import { contains } from './seen';
import { isLiveIn } from './totals';

const PAGE_SIZE = 100;
/** Like connections fold within fixed spans of the clock, so a row never straddles two pages. */
const FOLD_SPAN = 10 * MINUTE;

export interface ActivityFilter {
  /** Part of a destination, an app's id or a company's id. */
  text?: string;
  /** Apps that also count as matching `text`, since history does not know their names. */
  textAppIds?: readonly string[];
  appId?: string;
  verdict?: 'allowed' | 'blocked';
  category?: Category;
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

function matchesText({ text = '', textAppIds = [] }: ActivityFilter): SQL | undefined {
  if (text.trim() === '') return undefined;
  const columns = [routes.destination, routes.appId, routes.companyId];
  return or(...columns.map((column) => contains(column, text)), isAmong(routes.appId, textAppIds));
}

function matches(db: Db, scope: Scope, filter: ActivityFilter): SQL | undefined {
  const { appId, category, verdict } = filter;
  const ofRoute = and(
    appId === undefined ? undefined : eq(routes.appId, appId),
    category && eq(routes.category, category),
    matchesText(filter),
  );
  const routeIds = db
    .select({ id: routes.id })
    .from(routes)
    .where(and(eq(routes.source, LIVE), ofRoute));
  return and(
    ofRoute && inArray(flows.routeId, routeIds),
    verdict && eq(flows.blocked, verdict === 'blocked'),
    eq(flows.counted, true),
    isLiveIn(scope, flows.day),
  );
}

/** When the flow began that has `newer` such flows after it. */
async function startOfNewest(db: Db, where: SQL | undefined, newer: number) {
  const [flow] = await db
    .select({ startedAt: flows.startedAt })
    .from(flows)
    .where(where)
    .orderBy(desc(flows.startedAt))
    .limit(1)
    .offset(newer);
  return flow?.startedAt;
}

function foldedRows(db: Db, where: SQL | undefined) {
  const { appId, destination, kind, companyId, category, place } = routes;
  const { ip, networkId, blocked, blockReason, rule } = flows;
  const shared = { appId, destination, networkId, blocked, blockReason, rule };
  const fold = [sql`cast(${flows.startedAt} / ${FOLD_SPAN} as integer)`, ...Object.values(shared)];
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
    .from(flows)
    .crossJoin(routes)
    .where(and(eq(routes.id, flows.routeId), where))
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
    const matchingBefore = (time: number) =>
      and(matches(db, scope, filter), lt(flows.startedAt, time));

    // Fold only the spans that hold a page's worth of connections, not all of history.
    const reach = (await startOfNewest(db, matchingBefore(before), PAGE_SIZE)) ?? 0;
    const from = reach - (reach % FOLD_SPAN);
    const rows = await foldedRows(db, and(matchingBefore(before), gte(flows.startedAt, from)))
      .limit(PAGE_SIZE + 1)
      .offset(skip);

    if (rows.length > PAGE_SIZE) {
      return { rows: rows.slice(0, PAGE_SIZE), next: { before, skip: skip + PAGE_SIZE } };
    }
    const hasOlder = (await startOfNewest(db, matchingBefore(from), 0)) !== undefined;
    return { rows, next: hasOlder ? { before: from, skip: 0 } : null };
  });
}
