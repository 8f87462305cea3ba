import type { FileKind } from './fileKind';
import type { FileLocation } from './fileLocation';

/** What the index records about one child of a directory. */
export interface IndexedEntry {
  name: string;
  isDirectory: boolean;
  /** In bytes. Null for a directory and where the size is unknown. */
  size: number | null;
  /** In whole milliseconds since the epoch. 0 means unknown. */
  modifiedAt: number;
  /** True for an iCloud file that is not downloaded; `name` is then its name once downloaded. */
  isPlaceholder: boolean;
  documentId?: string;
}

/** One search result. Built on demand: the index holds no object per entry. */
export interface FileEntry extends IndexedEntry, FileLocation {
  volumeId: string;
  kind: FileKind;
  /** The volume's display name, then the parent's relative path. */
  parentPath: string;
  /** The volume's display name, then the relative path. */
  path: string;
  /** True while access to the entry's volume is lost. */
  isStale: boolean;
}

/** The difference between a directory's indexed children and its present ones. */
export interface DirectoryChange {
  volumeId: string;
  /** Relative to the volume's root. */
  directoryPath: string;
  /** Children to add, or to update where the name is already indexed. */
  upsertedEntries: readonly IndexedEntry[];
  /** Children to remove, each with its descendants. Applied before `upsertedEntries`. */
  removedNames: readonly string[];
}
