import type { Db } from './connection';
import type { Database } from './database';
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
const SETTINGS = `
  pragma auto_vacuum = incremental;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -16000;
`;

function reportDamage(cause: unknown): never {
  throw new UnreadableHistoryError('damaged', cause);
}

/** Brings the file to the current version, and checks that each table can be read. */
export async function prepareDatabase(database: Database, db: Db): Promise<void> {
  const [row] = await database.query('pragma user_version', []).catch(reportDamage);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new UnreadableHistoryError('newer');

  await database.exec(SETTINGS);
  for (const [done, step] of MIGRATIONS.entries()) {
    if (done < version) continue;
    await database.exec(`begin; ${step} pragma user_version = ${done + 1}; commit`);
  }
  for (const table of Object.values(schema)) {
    await db.select().from(table).limit(1).catch(reportDamage);
  }
}
