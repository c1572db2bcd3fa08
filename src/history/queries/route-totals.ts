import { desc } from 'drizzle-orm';
import type { Category } from '../../model/category';
import type { Destination, Place } from '../destination';
import type { History } from '../history';
import type { Scope } from '../scope';
import { matchesRoute, type RouteFilter } from './route-filter';
import { type Counts, queryTotals } from './totals';

/** All contacts of one app with one destination in one place. */
export interface RouteTotal extends Destination, Counts {
  appId: string;
  companyId: string | null;
  category: Category;
  place: Place;
  lastSeenAt: number;
}

/** The most recently contacted first. */
export const routeTotals = (
  history: History,
  scope: Scope,
  filter: RouteFilter = {},
  { skip = 0, limit = -1 } = {},
): Promise<RouteTotal[]> =>
  queryTotals(history, { scope, only: matchesRoute(filter) }, (db, totals) =>
    db
      .select({
        appId: totals.appId,
        destination: totals.destination,
        kind: totals.kind,
        companyId: totals.companyId,
        category: totals.category,
        place: totals.place,
        lastSeenAt: totals.lastSeenAt,
        contacts: totals.contacts,
        blocked: totals.blocked,
        bytes: totals.bytes,
      })
      .from(totals)
      .orderBy(desc(totals.lastSeenAt), totals.id)
      .limit(limit)
      .offset(skip),
  );
