import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Database } from './database';

export type Db = SqliteRemoteDatabase;
type Work<Result> = (db: Db) => PromiseLike<Result>;

/** Lends the one connection to one caller at a time, so that no read sees half a transaction. */
export interface Connection {
  borrow<Result>(work: Work<Result>): Promise<Result>;
  transaction<Result>(work: Work<Result>): Promise<Result>;
  /** After a deletion: shrinks the file and empties the write-ahead log, which holds old pages. */
  scrub(): Promise<void>;
}

export function connect(database: Database): Connection {
  const turn = new Mutex();
  const run: RemoteCallback = async (sql, values) => ({ rows: await database.query(sql, values) });
  // Drizzle reads `casing` only from its third argument.
  const db = drizzle(run, undefined, { casing: 'snake_case' });

  const borrow = <Result>(work: Work<Result>) =>
    turn.runExclusive(async () => {
      try {
        return await work(db);
      } catch (error) {
        // Drizzle's message spells out the parameters, which are the user's activity.
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    });

  async function transact<Result>(work: Work<Result>): Promise<Result> {
    try {
      await database.exec('begin immediate');
      const result = await work(db);
      await database.exec('commit');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back already and refuses this.
      await database.exec('rollback').catch(() => {});
      throw error;
    }
  }

  return {
    borrow,
    transaction: (work) => borrow(() => transact(work)),
    scrub: () =>
      borrow(() => database.exec('pragma incremental_vacuum; pragma wal_checkpoint(truncate)')),
  };
}
