import type { StoreApi } from 'zustand/vanilla';

import type { FileLocation, RootDirectory } from '@/model/fileLocation';
import type { ExcludedDirectory, Volume } from '@/model/volume';
import type { EntryStat, Services } from '@/services';

/** `loadFailed`: a database could not be read, so the volumes or their entries may be absent. */
export type IndexProblem = 'entryLimit' | 'storageFull' | 'writeFailed' | 'loadFailed';

export type IndexingServices = Pick<
  Services,
  | 'allFilesAccess'
  | 'appLifecycle'
  | 'clock'
  | 'createId'
  | 'directoryPicker'
  | 'externalVolumes'
  | 'fileSource'
>;

export interface IndexStatus {
  /** False until the volumes are read and the stored index is searchable, or loading failed. */
  isLoaded: boolean;
  volumes: readonly Volume[];
  excludedDirectories: readonly ExcludedDirectory[];
  /** The searchable files, without directories and disconnected volumes. */
  fileCount: number;
  /** True during a first traversal or a rebuild, and false during a routine sync. */
  isIndexing: boolean;
  lastSyncAt: number | null;
  problem: IndexProblem | null;
  /** Increases whenever a search could give another result. */
  changeCount: number;
}

export type RemovedLocation = FileLocation & { isDirectory: boolean };

/** How a file operation tells the index what it did. Locations may be under any granted root. */
export interface FileChangeReporter {
  /** Removes the entry and its descendants. */
  reportRemoval(location: RemovedLocation): Promise<void>;
  /** Adds the entry, and a directory's descendants. False if `parent` is not found in the index. */
  reportAddition(parent: FileLocation, child: EntryStat): Promise<boolean>;
  /**
   * With opaque document ids, only a traversal shows whether an indexed root holds `root`. Starts
   * a sync if one may, and returns whether it did.
   */
  syncPossibleAncestors(root: RootDirectory): boolean;
}

export type RootChangeOutcome =
  | { type: 'added' }
  /** The directory lies inside `volume`, so nothing was added. */
  | { type: 'alreadyIndexed'; volume: Volume };

/**
 * The only writer of the index. A call that changes the volumes resolves once the change is
 * stored; the traversal that it starts goes on behind it.
 */
export interface IndexManager extends FileChangeReporter {
  readonly status: Pick<StoreApi<IndexStatus>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Loads the stored index, then syncs now and on every later trigger. Idempotent. */
  start(): Promise<void>;
  /** Cancels traversals, timers and subscriptions, and waits for the pending write. */
  stop(): Promise<void>;
  /** Resolves when every reachable volume has been traversed. */
  syncVolumes(): Promise<void>;
  rebuildIndex(): Promise<void>;
  addRoot(root: RootDirectory, origin: Volume['origin']): Promise<RootChangeOutcome>;
  replaceRoot(volumeId: string, root: RootDirectory): Promise<RootChangeOutcome>;
  removeVolume(volumeId: string): Promise<void>;
  /** Asks the user again for a volume whose access is lost or was refused. */
  requestVolumeAccess(volumeId: string): Promise<'granted' | 'refused' | 'differentDirectory'>;
  /** Releases the grant of a picked directory, unless a volume uses the same grant. */
  releaseUnusedRoot(root: RootDirectory): Promise<void>;
  excludeDirectory(directory: ExcludedDirectory): Promise<void>;
  removeExclusion(directory: ExcludedDirectory): Promise<void>;
}
