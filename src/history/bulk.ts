import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import { inSlices } from '../model/slices';
import type { Db } from './connection';
import type { SqlValue } from './database';

// Every value that goes to or from SQLite crosses to another thread by itself, so many rows travel
// as one JSON text. That is several times quicker in both directions.

export const isAmong = (column: SQLWrapper, values: readonly (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** A subquery with these rows under these comma-separated column names. */
export function tableOf(columns: string, rows: readonly (SqlValue | boolean)[][]): SQL {
  const fields = columns.split(',').map((name, at) => `row->>'$[${at}]' as ${name}`);
  // The offset keeps SQLite from merging the two selects, which would parse a row for each field.
  return sql`(
    select ${sql.raw(fields.join())}
    from (select jsonb(value) as row from json_each(${JSON.stringify(rows)}) limit -1 offset 0)
  )`;
}

/** Values as SQLite has them: no booleans, and nothing nested. */
export type PlainRow = Record<string, SqlValue>;
export type Select<Row> = TypedQueryBuilder<object, Row[]>;

const CHARACTERS_PER_STEP = 100_000;

/** Parses rows of JSON that are each followed by a comma and a line end, except the last. */
function* parsing<Row>(lines: string): Generator<void, Row[]> {
  const rows: Row[] = [];
  for (let start = 0; start < lines.length;) {
    const cut = lines.indexOf(',\n', start + CHARACTERS_PER_STEP);
    const end = cut === -1 ? lines.length : cut;
    rows.push(...JSON.parse(`[${lines.slice(start, end)}]`));
    start = end + 1;
    yield;
  }
  return rows;
}

/** Runs a select that may return thousands of rows. */
export async function fetchMany<Row extends PlainRow>(db: Db, query: Select<Row>): Promise<Row[]> {
  const names = Object.keys(query._.selectedFields);
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const fields = sql.raw(names.map((name) => `'${name}', "${name}"`).join());
  const [[lines] = []] = await db.values<[string | null]>(
    sql`with found(${columns}) as ${query} select group_concat(json_object(${fields}), ',' || char(10)) from found`,
  );
  return inSlices(parsing<Row>(lines ?? ''));
}
