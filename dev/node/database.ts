import loadSqlite, { type PreparedStatement, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../src/history/database';

const ignore = () => {};
let loading: Promise<Sqlite3Static> | undefined;

/** SQLite in memory, empty or as a copy of `file`. It prints nothing: `replay` owns the streams. */
export async function openNodeDatabase(file?: Uint8Array): Promise<Database> {
  loading ??= loadSqlite({ print: ignore, printErr: ignore });
  const sqlite = await loading;
  sqlite.config.warn = ignore;
  const name = file ? crypto.randomUUID() : ':memory:';
  if (file) sqlite.capi.sqlite3_js_posix_create_file(name, file);
  let connection = new sqlite.oo1.DB(name);
  const statements = new Map<string, PreparedStatement>();
  return {
    async exec(script) {
      connection.exec(script);
    },
    async query(sql, parameters) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      try {
        if (parameters.length > 0) statement.bind(parameters);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get([]) as SqlValue[]);
        statement.reset(true);
        return rows;
      } catch (error) {
        statements.delete(sql);
        statement.finalize();
        throw error;
      }
    },
    async recreate() {
      statements.clear();
      connection.close();
      connection = new sqlite.oo1.DB();
    },
  };
}
