import { Mutex } from 'async-mutex';
import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { type Database, transact } from './database';
import { explainFailure } from './prepare';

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
        throw explainFailure(error);
      }
    });

  return {
    borrow,
    transaction: (work) => borrow(() => transact(database, () => work(db))),
    scrub: () =>
      borrow(() => database.exec('pragma incremental_vacuum; pragma wal_checkpoint(truncate)')),
  };
}
