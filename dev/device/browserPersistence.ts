import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseProvider, KeyValueStorage } from '@/services';

export const browserKeyValueStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(`app:${key}`) ?? undefined,
  setString: (key, value) => localStorage.setItem(`app:${key}`, value),
};

/** expo-sqlite's web build: SQLite in a worker, on the origin's private file system. */
export async function createBrowserDatabaseProvider(): Promise<DatabaseProvider> {
  // The worker initializes on its first call, and fails if a second one overlaps that.
  await (await openDatabaseAsync(':memory:')).closeAsync();

  return {
    async openDatabase(name) {
      const database = await openDatabaseAsync(name);
      return {
        executeScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
          await database.runAsync(sql, [...parameters]);
        },
        selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },
    deleteDatabase: (name) => deleteDatabaseAsync(name),
  };
}
