export type SqlValue = string | number | null;

/** One connection to one SQLite file. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement, and returns each row as the values of its columns. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Deletes the file, however damaged, and connects to a new, empty one. */
  recreate(): Promise<void>;
}
