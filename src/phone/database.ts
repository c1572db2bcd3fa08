import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlValue } from '../history/database';

export const FILE_NAME = 'history.db';

export async function openDatabase(directory?: string): Promise<Database> {
  const connect = () => openDatabaseAsync(FILE_NAME, {}, directory);
  let connection = await connect();
  return {
    exec: (script) => connection.execAsync(script),
    async query(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    async recreate() {
      await connection.closeAsync();
      try {
        await deleteDatabaseAsync(FILE_NAME, directory);
      } finally {
        connection = await connect();
      }
    },
  };
}
