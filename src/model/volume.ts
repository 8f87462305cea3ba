import type { RootDirectory } from './fileLocation';

/** How a volume came to be indexed: the directory picker, all-files access, or as a drive. */
export type VolumeOrigin = 'picked' | 'allFiles' | 'external';

export type VolumeState =
  /** Reachable, and not yet completely traversed. */
  | 'connected'
  /** Its first traversal, or a rebuild, is running. */
  | 'indexing'
  | 'ready'
  /** Unmounted: its entries are kept and hidden. */
  | 'disconnected'
  /** External, while external indexing is off: it has no entries. */
  | 'disabled'
  /** The grant was revoked: its entries are searchable and stale. */
  | 'accessLost'
  /** External and connected, but the user has not granted it. */
  | 'accessNeeded';

export interface Volume {
  id: string;
  /** Unique among volumes; the first segment of each entry's path. */
  displayName: string;
  /** Null for an external volume that was never granted. */
  root: RootDirectory | null;
  origin: VolumeOrigin;
  /** The UUID of an external volume that the system reports. */
  uuid: string | null;
  state: VolumeState;
  fileCount: number;
  /** Directories that the last traversal could not read completely. */
  skippedDirectoryCount: number;
  lastSyncAt: number | null;
}

export interface ExcludedDirectory {
  volumeId: string;
  relativePath: string;
}
