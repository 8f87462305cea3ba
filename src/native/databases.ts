import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { joinPath } from '@/lib/path';
import type { DatabaseName, DatabaseProvider } from '@/services';

import type { CommonFileAccess } from '../../modules/file-access/FileAccessModule';
import { getNativeErrorCode } from './nativeErrors';

/** The journals go first: one that outlived its database would be applied to the next. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function createDatabaseProvider(fileAccess: CommonFileAccess): DatabaseProvider {
  /** The index names every file, so it stays out of backups. */
  async function getDirectory(name: DatabaseName): Promise<string> {
    return name === 'index.db' ? fileAccess.getNoBackupDirectory() : defaultDatabaseDirectory;
  }

  return {
    async openDatabase(name) {
      const database = await openDatabaseAsync(name, {}, await getDirectory(name));
      return {
        executeScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
          await database.runAsync(sql, [...parameters]);
        },
        selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },

    // expo-sqlite's own deletion leaves the journals, and rejects when the file is absent.
    async deleteDatabase(name) {
      const path = joinPath(await getDirectory(name), name);
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        await fileAccess.removeEntry(path + suffix).catch((error: unknown) => {
          if (getNativeErrorCode(error) !== 'ENOENT') throw error;
        });
      }
    },
  };
}
