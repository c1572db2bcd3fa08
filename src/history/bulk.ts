import { getTableColumns, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './connection';

// Each statement and each parameter crosses to another thread, so many rows travel as one JSON text.

export const jsonRows = (rows: readonly unknown[]): SQL => sql`json_each(${JSON.stringify(rows)})`;

export const isAmong = (column: SQLWrapper, values: readonly (string | number)[]): SQL =>
  sql`${column} in (select value from ${jsonRows(values)})`;

export function insertMany<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
) {
  const keys = Object.keys(getTableColumns(table));
  const values = rows.map((row: Record<string, unknown>) => keys.map((key) => row[key]));
  const columns = sql.raw(keys.map((_, at) => `value->>${at}`).join());
  // Without `where`, SQLite would read a following `on conflict` as a join's `on`.
  return db.insert(table).select(sql`select ${columns} from ${jsonRows(values)} where true`);
}

/** In an upsert, the value that the new row has for this column. */
export const incoming = (column: SQLiteColumn): SQL =>
  sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;

/** An upsert's `set` that adds the new row's values to the stored ones. */
export const adding = (...columns: SQLiteColumn[]): Record<string, SQL> =>
  Object.fromEntries(columns.map((column) => [column.name, sql`${column} + ${incoming(column)}`]));

/** An upsert's `set` that puts the new row's values in place of the stored ones. */
export const replacing = (...columns: SQLiteColumn[]): Record<string, SQL> =>
  Object.fromEntries(columns.map((column) => [column.name, incoming(column)]));
