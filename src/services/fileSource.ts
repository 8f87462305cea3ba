import type { CancellationToken } from '@/lib/cancellation';
import type { FileLocation, RootDirectory } from '@/model/fileLocation';

export type AccessStatus = 'available' | 'revoked' | 'unmounted';

export interface EntryStat {
  /** Exactly as the device gives it. */
  name: string;
  /** A symbolic link is never followed: its size and time are the link's own. */
  type: 'file' | 'directory' | 'symlink';
  /** In bytes. Null for a directory and where the size is unknown. */
  size: number | null;
  /** In whole milliseconds since the epoch. 0 means unknown. */
  modifiedAt: number;
  documentId?: string;
  /** From `statEntry` only: a cloud file under its own name whose content is not on the device. */
  isDataless?: boolean;
}

export interface DirectoryListing {
  /** Only `complete` proves that a name absent from `children` does not exist. */
  status: 'complete' | 'partial' | 'missing' | 'denied' | 'failed';
  children: EntryStat[];
}

/** A name that does not exist yet in the directory `parent`. */
export interface NewEntryTarget {
  parent: FileLocation;
  name: string;
}

export type TrashOutcome = 'trashed' | 'unsupported' | 'cancelled' | 'failed';

/**
 * Single-step file primitives. None recurses and none overwrites. A call that creates or renames
 * returns the entry as the destination really named it. Failures reject with `FileSourceError`.
 */
export interface FileSource {
  checkAccess(root: RootDirectory): Promise<AccessStatus>;
  /** One listing per directory, in order. A directory that cannot be read has a status. */
  listDirectories(directories: readonly FileLocation[]): Promise<DirectoryListing[]>;
  /** Null only when the entry is known not to exist. */
  statEntry(location: FileLocation): Promise<EntryStat | null>;
  createDirectory(target: NewEntryTarget): Promise<EntryStat>;
  /**
   * Copies one file (or link), keeps its modification time where the destination allows it, and
   * flushes it to the device. After a failure, the caller removes what is left at `target`.
   */
  copyFile(
    source: FileLocation,
    target: NewEntryTarget,
    cancellation: CancellationToken,
  ): Promise<EntryStat>;
  /** Moves by renaming. Returns null, with nothing changed, where the platform cannot. */
  moveEntry(source: FileLocation, target: NewEntryTarget): Promise<EntryStat | null>;
  /** Rejects with `alreadyExists` also where only the case changes on a case-insensitive volume. */
  renameEntry(location: FileLocation, name: string): Promise<EntryStat>;
  /** Removes a file, a link or an empty directory. */
  removeEntry(location: FileLocation): Promise<void>;
  /** Downloads a dataless file or a placeholder. `location` has the name once downloaded. */
  downloadFile(location: FileLocation): Promise<void>;
  /** For each location, whether the system trash is expected to take it. */
  getTrashSupport(locations: readonly FileLocation[]): Promise<boolean[]>;
  /** Never deletes: an entry whose outcome is not `trashed` is unchanged. */
  trashEntries(locations: readonly FileLocation[]): Promise<TrashOutcome[]>;
}
