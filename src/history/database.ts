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

/** Keeps all that `work` writes, or none of it. */
export async function transact<Result>(
  database: Database,
  work: () => PromiseLike<Result>,
): Promise<Result> {
  try {
    await database.exec('begin immediate');
    const result = await work();
    await database.exec('commit');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and refuses this.
    await database.exec('rollback').catch(() => {});
    throw error;
  }
}
