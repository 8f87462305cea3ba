import type { SnapshotPart } from '@/engine/types';

import type { Connection } from './connection';
import { decodeSqlText, encodeSqlText } from './sqlText';

/** The driver converts a whole result in one JS task, and each query costs several native calls. */
const PAGE_BYTE_COUNT = 2 ** 20;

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
      const pages = await connection.selectRows<{ first: number; last: number }>(
        `SELECT min(position) AS first, max(position) AS last
         FROM (
           SELECT position, sum(octet_length(data)) OVER (ORDER BY position) / ${PAGE_BYTE_COUNT} AS page
           FROM snapshot_parts, revisions WHERE snapshot_revision = index_revision
         )
         GROUP BY page ORDER BY page`,
      );
      if (pages.length === 0) return null;
      const parts: SnapshotPart[] = [];
      for (const { first, last } of pages) {
        const storedParts = await connection.selectRows<SnapshotPart>(
          'SELECT key, data FROM snapshot_parts WHERE position BETWEEN ? AND ? ORDER BY position',
          [first, last],
        );
        for (const { key, data } of storedParts) {
          parts.push({ key, data: typeof data === 'string' ? decodeSqlText(data) : data });
        }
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
