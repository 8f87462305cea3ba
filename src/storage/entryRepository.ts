import type { DirectoryChange } from '@/model/fileEntry';

import type { Connection } from './connection';
import { readEntryPage, type EntryCursor, type EntryPage } from './entryPages';
import { writeEntryChanges } from './entryWrites';
import { decodeSqlText, encodeSqlText } from './sqlText';

export interface EntryRepository {
  /** Stores the changes of one volume in one transaction. Returns those that took effect. */
  writeChanges(volumeId: string, changes: readonly DirectoryChange[]): Promise<DirectoryChange[]>;
  deleteVolume(volumeId: string): Promise<void>;
  readPage(cursor?: EntryCursor): Promise<EntryPage>;
  /** Counts the files and directories of all volumes, in time linear in their number. */
  countEntries(): Promise<number>;
  hasDirectory(volumeId: string, path: string): Promise<boolean>;
  /** The paths of the directories that have `documentId`, by a scan of the volume's directories. */
  findDirectoryPaths(volumeId: string, documentId: string): Promise<string[]>;
}

const INCREMENT_REVISION = 'UPDATE revisions SET index_revision = index_revision + 1';

export function createEntryRepository(connection: Connection): EntryRepository {
  return {
    writeChanges: (volumeId, changes) =>
      connection.runTransaction(async (database) => {
        const storedChanges = await writeEntryChanges(database, volumeId, changes);
        if (storedChanges.length > 0) await database.runStatement(INCREMENT_REVISION);
        return storedChanges;
      }),

    deleteVolume: (volumeId) =>
      connection.runTransaction(async (database) => {
        await database.runStatement(
          'DELETE FROM entries WHERE directory_id IN (SELECT id FROM directories WHERE volume_id = ?)',
          [volumeId],
        );
        await database.runStatement('DELETE FROM directories WHERE volume_id = ?', [volumeId]);
        await database.runStatement('DELETE FROM volumes WHERE id = ?', [volumeId]);
        await database.runStatement(INCREMENT_REVISION);
      }),

    readPage: (cursor) => readEntryPage(connection, cursor),

    async countEntries() {
      const [row] = await connection.selectRows<{ entryCount: number }>(
        'SELECT count(*) AS entryCount FROM entries',
      );
      return row!.entryCount;
    },

    async hasDirectory(volumeId, path) {
      const rows = await connection.selectRows(
        'SELECT 1 FROM directories WHERE volume_id = ? AND path = ?',
        [volumeId, encodeSqlText(path)],
      );
      return rows.length > 0;
    },

    async findDirectoryPaths(volumeId, documentId) {
      const rows = await connection.selectRows<{ path: string }>(
        'SELECT path FROM directories WHERE volume_id = ? AND document_id = ?',
        [volumeId, encodeSqlText(documentId)],
      );
      return rows.map(({ path }) => decodeSqlText(path));
    },
  };
}
