import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../../src/history/database';
import { FILE_NAME, openDatabase } from '../../src/phone/database';

// A browser pays for each write, a private window most of all. Larger pages mean fewer writes, and
// so does the write-ahead log, which without shared memory needs the exclusive lock.
const FOR_A_BROWSER = 'pragma locking_mode = exclusive; pragma page_size = 32768';

/** The phone's own database adapter, set up for a browser's storage. */
export async function openBrowserDatabase(): Promise<Database> {
  const database = await openDatabase();
  await database.exec(FOR_A_BROWSER);
  return {
    ...database,
    async recreate() {
      await database.recreate();
      await database.exec(FOR_A_BROWSER);
    },
  };
}

/** Overwrites the history with a database file whose pages are of the same size. */
export async function replaceHistory(file: Uint8Array): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(file);
  await backupDatabaseAsync({ sourceDatabase, destDatabase: await openDatabaseAsync(FILE_NAME) });
  await sourceDatabase.closeAsync();
}
