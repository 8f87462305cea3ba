import type { FileLocation } from '@/model/fileLocation';
import type { Volume } from '@/model/volume';

import type { Connection } from './connection';
import { decodeSqlText, encodeSqlText } from './sqlText';

type SyncRecord = Pick<Volume, 'id' | 'lastSyncAt' | 'skippedDirectoryCount'>;

export type StoredDirectory = Omit<FileLocation, 'root'>;

/**
 * The progress of traversals. A directory is pending from when its entry is written until it is
 * listed. Nothing here changes an entry, so nothing here increments the index revision.
 */
export interface SyncRepository {
  /** One record for each volume that has anything in the index. */
  listSyncRecords(): Promise<SyncRecord[]>;
  listPendingDirectories(volumeId: string, limit: number): Promise<StoredDirectory[]>;
  /** The most recently modified come first. */
  listRecentDirectories(volumeId: string, limit: number): Promise<StoredDirectory[]>;
  markDirectoriesListed(volumeId: string, paths: readonly string[]): Promise<void>;
  recordCompletedSync(record: SyncRecord): Promise<void>;
}

export function createSyncRepository(connection: Connection): SyncRepository {
  async function selectDirectories(clauses: string, volumeId: string, limit: number) {
    const rows = await connection.selectRows<{ path: string; documentId: string | null }>(
      `SELECT path, document_id AS documentId FROM directories
       WHERE volume_id = ? AND path <> '' ${clauses} LIMIT ?`,
      [volumeId, limit],
    );
    return rows.map(({ path, documentId }) => ({
      relativePath: decodeSqlText(path),
      documentId: documentId === null ? undefined : decodeSqlText(documentId),
    }));
  }

  return {
    listSyncRecords: () =>
      connection.selectRows<SyncRecord>(
        `SELECT id, last_sync_at AS lastSyncAt, skipped_directory_count AS skippedDirectoryCount
         FROM volumes`,
      ),

    listPendingDirectories: (volumeId, limit) =>
      selectDirectories('AND is_pending ORDER BY id', volumeId, limit),

    listRecentDirectories: (volumeId, limit) =>
      selectDirectories('ORDER BY modified_at DESC', volumeId, limit),

    markDirectoriesListed: (volumeId, paths) =>
      connection.runTransaction((database) =>
        database.runStatement(
          `UPDATE directories SET is_pending = FALSE
           WHERE volume_id = ? AND path IN (SELECT value FROM json_each(?))`,
          [volumeId, JSON.stringify(paths.map(encodeSqlText))],
        ),
      ),

    recordCompletedSync: ({ id, lastSyncAt, skippedDirectoryCount }) =>
      connection.runTransaction(async (database) => {
        await database.runStatement(
          'UPDATE directories SET is_pending = FALSE WHERE volume_id = ? AND is_pending',
          [id],
        );
        await database.runStatement(
          `INSERT OR REPLACE INTO volumes (id, last_sync_at, skipped_directory_count)
           VALUES (?, ?, ?)`,
          [id, lastSyncAt, skippedDirectoryCount],
        );
      }),
  };
}
