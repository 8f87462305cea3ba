import type { DatabaseProvider } from '@/services';

import { createConnection } from './connection';
import { createEntryRepository, type EntryRepository } from './entryRepository';
import { createSavedSearchRepository, type SavedSearchRepository } from './savedSearchRepository';
import { INDEX_SCHEMA, USER_SCHEMA } from './schemas';
import { createSnapshotRepository, type SnapshotRepository } from './snapshotRepository';
import { createSyncRepository, type SyncRepository } from './syncRepository';
import { createVolumeRepository, type VolumeRepository } from './volumeRepository';

export interface Storage {
  savedSearches: SavedSearchRepository;
  volumes: VolumeRepository;
  entries: EntryRepository;
  syncs: SyncRepository;
  snapshots: SnapshotRepository;
  /** Deletes index.db, and so the entries, syncs and snapshot. user.db is untouched. */
  deleteIndex(): Promise<void>;
  close(): Promise<void>;
}

/** Each database opens on its first use. */
export function createStorage(databases: DatabaseProvider): Storage {
  const userConnection = createConnection(databases, USER_SCHEMA);
  const indexConnection = createConnection(databases, INDEX_SCHEMA);
  return {
    savedSearches: createSavedSearchRepository(userConnection),
    volumes: createVolumeRepository(userConnection),
    entries: createEntryRepository(indexConnection),
    syncs: createSyncRepository(indexConnection),
    snapshots: createSnapshotRepository(indexConnection),
    deleteIndex: indexConnection.deleteDatabase,
    async close() {
      await Promise.all([userConnection.close(), indexConnection.close()]);
    },
  };
}
