import type { Task } from '@/lib/task';
import type { DirectoryChange, FileEntry, IndexedEntry } from '@/model/fileEntry';
import type { RootDirectory } from '@/model/fileLocation';
import type { SortOrder } from '@/model/sortOrder';
import type { QueryToken } from '@/query/types';

/**
 * An immutable set of rows. A row is an entry's number: it stays with that entry for the life of
 * the index and is never reused, so it serves as identity in lists and selections.
 */
export interface RowSet {
  readonly count: number;
  hasRow(row: number): boolean;
  toggleRow(row: number): RowSet;
}

export interface SearchResults {
  readonly matches: RowSet;
  /** The first `rowCount` matches in order. A later call continues where the last one stopped. */
  getRows(rowCount: number): readonly number[];
}

export interface SearchRequest {
  /** With no tokens, every visible entry matches. */
  tokens: readonly QueryToken[];
  sortOrder: SortOrder;
  /** A slow search reports the leading rows of its final order, early and at most once. */
  onFirstRows?: (rows: readonly number[]) => void;
}

export interface IndexVolume {
  id: string;
  displayName: string;
  root: RootDirectory;
  /** Hidden entries are kept, and neither found nor counted. */
  visibility: 'visible' | 'stale' | 'hidden';
}

/** One named part of a serialized index, small enough to read or write within a frame. */
export interface SnapshotPart {
  key: string;
  data: string | Uint8Array;
}

/** A paused task stays valid while the index changes; its result may then omit those changes. */
export interface SearchIndexReader {
  search(request: SearchRequest): Task<SearchResults>;
  /** Also answers for a removed row, with its last values. */
  getEntry(row: number): FileEntry;
  /** The files (not directories) of one volume, or of all volumes that are not hidden. */
  getFileCount(volumeId?: string): number;
  sumSizes(rows: RowSet): Task<number>;
  listRows(rows: RowSet, sortOrder: SortOrder): Task<readonly number[]>;
  /** Drops the rows that have been removed or hidden since `rows` was made. */
  retainVisibleRows(rows: RowSet): RowSet;
}

/** At most one of these tasks runs at a time. The index is searchable wherever one pauses. */
export interface SearchIndexWriter {
  /** Adds and updates volumes. A volume that is left out loses its entries. */
  setVolumes(volumes: readonly IndexVolume[]): Task<void>;
  setDirectoriesVisible(isVisible: boolean): void;
  applyChanges(changes: readonly DirectoryChange[]): Task<void>;
  /** The indexed children of a directory, whatever their visibility. */
  listChildren(volumeId: string, directoryPath: string): Task<IndexedEntry[]>;
  createSnapshot(): Task<SnapshotPart[]>;
  /** Fills an empty index; call `setVolumes` next. False, and still empty, if `parts` is damaged. */
  restoreSnapshot(parts: readonly SnapshotPart[]): Task<boolean>;
}
