import { and, countDistinct, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Category } from '../../model/category';
import { isAmong } from '../bulk';
import type { Destination, Place } from '../destination';
import type { History } from '../history';
import { isJudgementOf, type LearnedState } from '../learned';
import { judgements, routes } from '../schema';
import { LIVE, type Scope } from '../scope';
import { type Counts, queryTotals, sumsOf, type Totals } from './totals';

interface DestinationTotal extends Destination, Counts {
  companyId: string | null;
  category: Category;
}

export interface AppDestination extends DestinationTotal {
  learned: LearnedState | null;
  /** Reached only from pages that the user opened. */
  pageOnly: boolean;
  lastSeenAt: number;
}

/** A destination over all apps. It is first-party only if it is so for each of them. */
export interface SharedDestination extends DestinationTotal {
  appCount: number;
}

export interface HostContacts extends Omit<Counts, 'bytes'> {
  host: string;
  category: Category;
}

const destinationOf = (totals: Totals) => ({
  destination: totals.destination,
  kind: totals.kind,
  companyId: totals.companyId,
  ...sumsOf(totals),
});

/** The most contacted first. */
export async function appDestinations(
  history: History,
  scope: Scope,
  appId: string,
): Promise<AppDestination[]> {
  const rows = await queryTotals(history, { scope, only: eq(routes.appId, appId) }, (db, totals) =>
    db
      .select({
        ...destinationOf(totals),
        category: totals.category,
        learned: judgements.state,
        pageOnly: sql<number>`min(${totals.pageOnly})`,
        lastSeenAt: sql<number>`max(${totals.lastSeenAt})`,
      })
      .from(totals)
      .leftJoin(judgements, and(eq(totals.source, LIVE), isJudgementOf(totals)))
      .groupBy(totals.destination)
      .orderBy(({ contacts, destination }) => [desc(contacts), destination]),
  );
  return rows.map((row) => ({ ...row, pageOnly: row.pageOnly === 1 }));
}

const sharedDestinations = (history: History, scope: Scope, only: SQL) =>
  queryTotals(history, { scope, only }, (db, totals) =>
    db
      .select({
        ...destinationOf(totals),
        category: sql<Category>`coalesce(min(nullif(${totals.category}, 'firstParty')), 'firstParty')`,
        appCount: countDistinct(totals.appId),
      })
      .from(totals)
      .groupBy(totals.destination)
      .orderBy(({ contacts, destination }) => [desc(contacts), destination]),
  );

/** The most contacted first. */
export const companyDestinations = (
  history: History,
  scope: Scope,
  companyId: string,
): Promise<SharedDestination[]> =>
  sharedDestinations(history, scope, eq(routes.companyId, companyId));

/** The most contacted first. */
export const placeDestinations = (
  history: History,
  scope: Scope,
  place: Place,
): Promise<SharedDestination[]> => sharedDestinations(history, scope, eq(routes.place, place));

/**
 * Contacts with each named host by these apps together, or by all, in no order. A host has a
 * second row where it is first-party to some of them.
 */
export function hostContacts(
  history: History,
  scope: Scope,
  appIds?: readonly string[],
): Promise<HostContacts[]> {
  const only = and(eq(routes.kind, 'host'), appIds && isAmong(routes.appId, appIds));
  return queryTotals(history, { scope, only }, (db, totals) => {
    const { contacts, blocked } = sumsOf(totals);
    return db
      .select({ host: totals.destination, category: totals.category, contacts, blocked })
      .from(totals)
      .groupBy(totals.destination, totals.category);
  });
}
