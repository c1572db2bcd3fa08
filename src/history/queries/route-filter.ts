import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Category } from '../../model/category';
import { isAmong } from '../bulk';
import { routes } from '../schema';

export interface RouteFilter {
  /** Part of a destination, an app's id or a company's id. */
  text?: string;
  /** Apps that also count as matching `text`, since history does not know their names. */
  textAppIds?: readonly string[];
  appId?: string;
  category?: Category;
}

/** Longer than any stored name, and far below the longest pattern that SQLite takes. */
const MAX_SEARCH_LENGTH = 300;

/** Ignores case, and takes `%` and `_` as they are. */
export function contains(column: SQLiteColumn, text: string): SQL {
  const literal = text.trim().slice(0, MAX_SEARCH_LENGTH).replace(/[%_!]/g, '!$&');
  return sql`${column} like ${`%${literal}%`} escape '!'`;
}

function matchesText({ text = '', textAppIds = [] }: RouteFilter): SQL | undefined {
  if (text.trim() === '') return undefined;
  const columns = [routes.destination, routes.appId, routes.companyId];
  return or(...columns.map((column) => contains(column, text)), isAmong(routes.appId, textAppIds));
}

/** Undefined for a filter that lets every route through. */
export const matchesRoute = (filter: RouteFilter): SQL | undefined =>
  and(
    filter.appId === undefined ? undefined : eq(routes.appId, filter.appId),
    filter.category && eq(routes.category, filter.category),
    matchesText(filter),
  );
