import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { TRACKER_CATEGORIES, type TrackerCategory } from '../../model/category';
import type { History } from '../history';
import { routes } from '../schema';
import type { Scope } from '../scope';
import { type Counts, queryTotals, sumsOf } from './totals';

export interface AppTotal extends Counts {
  appId: string;
  /** Distinct hosts with a tracker category. */
  trackerCount: number;
  /** May lie after the scope's last day. */
  lastSeenAt: number;
}

export interface TrackerHost {
  host: string;
  category: TrackerCategory;
  /** Reached only from pages that the user opened, which leave a non-browser's grade alone. */
  pageOnly: boolean;
}

const appTotals = (history: History, scope: Scope, only?: SQL): Promise<AppTotal[]> =>
  queryTotals(history, { scope, only }, (db, totals) =>
    db
      .select({
        appId: totals.appId,
        ...sumsOf(totals),
        trackerCount: sql<number>`count(distinct ${totals.destination})
          filter (where ${inArray(totals.category, TRACKER_CATEGORIES)})`,
        lastSeenAt: sql<number>`max(${totals.lastSeenAt})`,
      })
      .from(totals)
      .groupBy(totals.appId)
      .orderBy(({ contacts, appId }) => [desc(contacts), appId]),
  );

/** The app with the most contacts first. */
export const listApps = (history: History, scope: Scope): Promise<AppTotal[]> =>
  appTotals(history, scope);

/** Null if the app has no traffic in the scope. */
export async function appTotal(
  history: History,
  scope: Scope,
  appId: string,
): Promise<AppTotal | null> {
  const [total = null] = await appTotals(history, scope, eq(routes.appId, appId));
  return total;
}

/** The apps that reach a company, counting only their traffic with it. */
export const companyApps = (
  history: History,
  scope: Scope,
  companyId: string,
): Promise<AppTotal[]> => appTotals(history, scope, eq(routes.companyId, companyId));

/** What grades are made of, by app id, for one app or for all. An app with no tracker is left out. */
export async function trackerHosts(
  history: History,
  scope: Scope,
  appId?: string,
): Promise<Map<string, TrackerHost[]>> {
  const only = and(
    inArray(routes.category, TRACKER_CATEGORIES),
    appId === undefined ? undefined : eq(routes.appId, appId),
  );
  const rows = await queryTotals(history, { scope, only }, (db, totals) =>
    db
      .select({
        appId: totals.appId,
        host: totals.destination,
        category: sql<TrackerCategory>`${totals.category}`,
        pageOnly: sql<number>`min(${totals.pageOnly})`,
      })
      .from(totals)
      .groupBy(totals.appId, totals.destination),
  );
  const hostsByApp = new Map<string, TrackerHost[]>();
  for (const row of rows) {
    const hosts = hostsByApp.get(row.appId) ?? [];
    hosts.push({ host: row.host, category: row.category, pageOnly: row.pageOnly === 1 });
    hostsByApp.set(row.appId, hosts);
  }
  return hostsByApp;
}
