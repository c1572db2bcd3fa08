import { countDistinct, desc, isNotNull, sql } from 'drizzle-orm';
import { CATEGORIES, type Category } from '../../model/category';
import type { LocalDay } from '../../model/time';
import type { History } from '../history';
import { placeDays, routes } from '../schema';
import { LIVE, type Scope } from '../scope';
import { type Counts, isLiveIn, queryTotals, sumsOf, type Totals } from './totals';

export interface Overview extends Counts {
  appCount: number;
  companyCount: number;
  /** Contacts in each category. */
  byCategory: Record<Category, number>;
}

export interface CompanyTotal extends Omit<Overview, 'companyCount'> {
  companyId: string;
}

export interface DayTotal {
  day: LocalDay;
  contacts: number;
  blocked: number;
  bytes: number;
}

function summaryOf(totals: Totals) {
  const entries = CATEGORIES.map(
    (category) =>
      sql`${category}, total(${totals.contacts}) filter (where ${totals.category} = ${category})`,
  );
  return {
    ...sumsOf(totals),
    appCount: countDistinct(totals.appId),
    byCategory: sql`json_object(${sql.join(entries, sql`, `)})`.mapWith(JSON.parse),
  };
}

export async function overview(history: History, scope: Scope): Promise<Overview> {
  const [sums] = await queryTotals(history, { scope }, (db, totals) =>
    db.select({ ...summaryOf(totals), companyCount: countDistinct(totals.companyId) }).from(totals),
  );
  if (!sums) throw new Error('An aggregate gave no row');
  const none = scope.source === LIVE ? 0 : null;
  return sums.appCount > 0 ? sums : { ...sums, contacts: 0, blocked: none, bytes: none };
}

/** The most contacted first. */
export const listCompanies = (history: History, scope: Scope): Promise<CompanyTotal[]> =>
  queryTotals(history, { scope, only: isNotNull(routes.companyId) }, (db, totals) =>
    db
      .select({ companyId: sql<string>`${totals.companyId}`, ...summaryOf(totals) })
      .from(totals)
      .groupBy(totals.companyId)
      .orderBy(({ contacts, companyId }) => [desc(contacts), companyId]),
  );

/** One row for each day with traffic, oldest first. A report has none. */
export const dailyTotals = (history: History, scope: Scope): Promise<DayTotal[]> =>
  history.connection.borrow((db) =>
    db
      .select({ day: placeDays.day, ...sumsOf(placeDays) })
      .from(placeDays)
      .where(isLiveIn(scope, placeDays.day))
      .groupBy(placeDays.day)
      .orderBy(placeDays.day),
  );
