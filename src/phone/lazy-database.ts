import type { Database } from '../history/database';

/** Opens at first use and again after a failure, so the app starts without waiting for it. */
export function lazyDatabase(open: () => Promise<Database>): Database {
  let opening: Promise<Database> | undefined;
  function opened(): Promise<Database> {
    opening ??= open().catch((error) => {
      opening = undefined;
      throw error;
    });
    return opening;
  }
  return {
    exec: async (script) => (await opened()).exec(script),
    query: async (sql, parameters) => (await opened()).query(sql, parameters),
    recreate: async () => (await opened()).recreate(),
  };
}
