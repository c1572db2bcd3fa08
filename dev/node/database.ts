import loadSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../src/history/database';

const ignore = () => {};
let loading: Promise<Sqlite3Static> | undefined;

/** SQLite in memory. It prints nothing, since `replay` owns the standard streams. */
export async function openNodeDatabase(): Promise<Database> {
  loading ??= loadSqlite({ print: ignore, printErr: ignore });
  const sqlite = await loading;
  sqlite.config.warn = ignore;
  let connection = new sqlite.oo1.DB();
  return {
    async exec(script) {
      connection.exec(script);
    },
    async query(sql, parameters) {
      const bind = parameters.length > 0 ? parameters : undefined;
      return connection.selectArrays(sql, bind) as SqlValue[][];
    },
    async recreate() {
      connection.close();
      connection = new sqlite.oo1.DB();
    },
  };
}
