import { DrizzleQueryError } from 'drizzle-orm';
import { messageOf } from '../model/errors';
import { BOOKINGS_VIEW } from './book';
import type { Db } from './connection';
import { type Database, transact } from './database';
import { MIGRATIONS } from './migrations';
import * as schema from './schema';

const PROBLEMS = {
  damaged: 'The stored history is damaged.',
  newer: 'The stored history was written by a newer version of this app.',
};

/** The file is left as it is. `eraseHistory` clears it, if the user so chooses. */
export class UnreadableHistoryError extends Error {
  override name = 'UnreadableHistoryError';
  readonly problem: keyof typeof PROBLEMS;

  constructor(problem: keyof typeof PROBLEMS, cause?: unknown) {
    super(PROBLEMS[problem], { cause });
    this.problem = problem;
  }
}

// `synchronous` stays full, because a log segment is deleted once its lines are committed.
// The cache may grow to 64 MB, which holds a heavy user's history or a very large report.
const SETTINGS = `
  pragma auto_vacuum = incremental;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -64000;
`;

// SQLite's own words. Other failures, such as a full disk or a locked phone, pass with time.
const CORRUPTION = /disk image is malformed|malformed database schema|file is not a database/;
const WRONG_TABLES = /no such (table|column)|already exists/;

/** The error to throw for one that a statement raised. */
export function explainFailure(error: unknown, signsOfDamage = CORRUPTION): unknown {
  // Drizzle's message spells out the parameters, which are the user's activity.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return signsOfDamage.test(messageOf(cause))
    ? new UnreadableHistoryError('damaged', cause)
    : cause;
}

async function migrate(database: Database): Promise<void> {
  const [row] = await database.query('select user_version from pragma_user_version', []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new UnreadableHistoryError('newer');

  await database.exec(SETTINGS);
  for (const [done, step] of MIGRATIONS.entries()) {
    if (done < version) continue;
    await transact(database, () => database.exec(`${step} pragma user_version = ${done + 1}`));
  }
}

/** Brings the file to the current version, and checks that each table can be read. */
export async function prepareDatabase(database: Database, db: Db): Promise<void> {
  try {
    await migrate(database);
    for (const table of Object.values(schema)) await db.select().from(table).limit(1);
    await database.exec(BOOKINGS_VIEW);
  } catch (error) {
    throw explainFailure(error, WRONG_TABLES);
  }
}
