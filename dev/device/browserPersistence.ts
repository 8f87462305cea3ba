import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseProvider, KeyValueStorage } from '@/services';

/**
 * Each page read or written is a call into the browser, so these keep such calls few. Without
 * shared memory, SQLite allows the write-ahead log only under an exclusive lock.
 */
const BROWSER_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 65536;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;`;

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
      await database.execAsync(BROWSER_PRAGMAS);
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
