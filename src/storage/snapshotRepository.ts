import type { SnapshotPart } from '@/engine/types';

import type { Connection } from './connection';
import { decodeSqlText, encodeSqlText } from './sqlText';

/** The serialized engine: a cache that is valid only at the index revision stamped on it. */
export interface SnapshotRepository {
  /** Null if there is none, or if an entry has been written since. */
  readSnapshot(): Promise<SnapshotPart[] | null>;
  /** The caller makes sure that no entry is written between creating `parts` and this call. */
  replaceSnapshot(parts: readonly SnapshotPart[]): Promise<void>;
}

export function createSnapshotRepository(connection: Connection): SnapshotRepository {
  return {
    async readSnapshot() {
      const positions = await connection.selectRows<{ position: number }>(
        `SELECT position FROM snapshot_parts, revisions WHERE snapshot_revision = index_revision
         ORDER BY position`,
      );
      if (positions.length === 0) return null;
      const parts: SnapshotPart[] = [];
      // One part a call, because the driver converts a whole result in one JS task.
      for (const { position } of positions) {
        const [part] = await connection.selectRows<SnapshotPart>(
          'SELECT key, data FROM snapshot_parts WHERE position = ?',
          [position],
        );
        const { key, data } = part!;
        parts.push({ key, data: typeof data === 'string' ? decodeSqlText(data) : data });
      }
      return parts;
    },

    replaceSnapshot: (parts) =>
      connection.runTransaction(async (database) => {
        await database.runStatement('DELETE FROM snapshot_parts');
        for (const { key, data } of parts) {
          await database.runStatement('INSERT INTO snapshot_parts (key, data) VALUES (?, ?)', [
            key,
            typeof data === 'string' ? encodeSqlText(data) : data,
          ]);
        }
        await database.runStatement('UPDATE revisions SET snapshot_revision = index_revision');
      }),
  };
}
