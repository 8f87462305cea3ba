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

/**
 * Read-only access to the columns, for summaries over the whole index. Every array has an element
 * for each row of `listVisibleRows`, and may have more. A view stays usable while the index changes.
 */
export interface IndexView {
  /** Differs between two views whenever their entries or the visibility of those may differ. */
  readonly version: number;
  /** By row, in bytes. Negative for a directory and where the size is unknown. */
  readonly sizes: ArrayLike<number>;
  /** By row, an index into `FILE_KINDS`. */
  readonly kindIds: ArrayLike<number>;
  /** By row, an index into `extensions`. Directories have the empty extension. */
  readonly extensionIds: ArrayLike<number>;
  readonly extensions: readonly string[];
  /** By row, the id of the parent directory. */
  readonly directoryIds: ArrayLike<number>;
  /** By directory id, `/` + display path + `/`. A directory stays here after its removal. */
  readonly directoryPaths: readonly string[];
  readonly foldedDirectoryPaths: readonly string[];
  /** By directory id, the id of its parent, which is lower; -1 for the root of a volume. */
  readonly parentDirectoryIds: readonly number[];
  getName(row: number): string;
  getFoldedName(row: number): string;
  /** In ascending order. */
  listVisibleRows(): Task<Uint32Array>;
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
  /** Counts the matches on one volume as if it were visible. */
  countVolumeMatches(tokens: readonly QueryToken[], volumeId: string): Task<number>;
  getView(): IndexView;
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

export interface SearchIndex extends SearchIndexReader, SearchIndexWriter {}
