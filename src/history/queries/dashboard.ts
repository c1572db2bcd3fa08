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

const perCategory = <Value>(valueFor: (category: Category) => Value) =>
  Object.fromEntries(CATEGORIES.map((name) => [name, valueFor(name)])) as Record<Category, Value>;

const selectSummary = (totals: Totals) => ({
  ...sumsOf(totals),
  appCount: countDistinct(totals.appId),
  ...perCategory(
    (name) => sql<number>`total(${totals.contacts}) filter (where ${totals.category} = ${name})`,
  ),
});

function summaryOf(row: Counts & Record<Category | 'appCount', number>) {
  const { contacts, blocked, bytes, appCount } = row;
  return { contacts, blocked, bytes, appCount, byCategory: perCategory((name) => row[name]) };
}

function emptyOverview({ source }: Scope): Overview {
  const none = source === LIVE ? 0 : null;
  const byCategory = perCategory(() => 0);
  return { contacts: 0, blocked: none, bytes: none, appCount: 0, companyCount: 0, byCategory };
}

export async function overview(history: History, scope: Scope): Promise<Overview> {
  const [row] = await queryTotals(history, { scope }, (db, totals) =>
    db
      .select({ ...selectSummary(totals), companyCount: countDistinct(totals.companyId) })
      .from(totals),
  );
  return row?.appCount
    ? { ...summaryOf(row), companyCount: row.companyCount }
    : emptyOverview(scope);
}

/** The most contacted first. */
export async function listCompanies(history: History, scope: Scope): Promise<CompanyTotal[]> {
  const only = isNotNull(routes.companyId);
  const rows = await queryTotals(history, { scope, only }, (db, totals) =>
    db
      .select({ companyId: sql<string>`${totals.companyId}`, ...selectSummary(totals) })
      .from(totals)
      .groupBy(totals.companyId)
      .orderBy(({ contacts, companyId }) => [desc(contacts), companyId]),
  );
  return rows.map((row) => ({ companyId: row.companyId, ...summaryOf(row) }));
}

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
