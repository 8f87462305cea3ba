import { joinPath } from '@/lib/path';
import type { Task } from '@/lib/task';
import type { DirectoryChange, FileEntry, IndexedEntry } from '@/model/fileEntry';
import { FILE_KINDS } from '@/model/fileKind';
import type { SortOrder } from '@/model/sortOrder';
import type { QueryToken } from '@/query/types';

import { Bitset } from './bitset';
import { UNKNOWN_SIZE } from './entryTable';
import {
  collectLiveRows,
  createIndexState,
  findVolumeIndex,
  type VolumeRecord,
} from './indexState';
import { IndexWriter } from './indexWriter';
import { OrderedRows } from './orderedRows';
import { BitsetRowSet, getBitset, listRowsAscending, visitRowsInSlices } from './rowSet';
import { runSearch } from './search/runSearch';
import { SearchCache } from './search/searchCache';
import { readSnapshot } from './snapshot/readSnapshot';
import { writeSnapshot } from './snapshot/writeSnapshot';
import type {
  IndexView,
  IndexVolume,
  RowSet,
  SearchIndex,
  SearchRequest,
  SearchResults,
  SnapshotPart,
} from './types';

class ColumnarIndex implements SearchIndex {
  private state = createIndexState();
  private areDirectoriesVisible = true;
  private version = 0;
  private cache?: SearchCache;
  private writer?: IndexWriter;

  *search(request: SearchRequest): Task<SearchResults> {
    return yield* runSearch(this.state, this.getCache(), request);
  }

  getEntry(row: number): FileEntry {
    const { entries, directories, volumes } = this.state;
    if (!(row >= 0 && row < entries.rowCount)) {
      throw new RangeError(`row ${row} is outside the index of ${entries.rowCount} rows`);
    }
    const entry = entries.getIndexedEntry(row);
    const directoryId = entries.directoryIds[row]!;
    const { volume } = volumes[directories.volumeIndexes[directoryId]!]!;
    const parentPath = directories.paths[directoryId]!.slice(1, -1);
    return Object.assign(entry, {
      volumeId: volume.id,
      root: volume.root,
      relativePath: joinPath(parentPath.slice(volume.displayName.length + 1), entry.name),
      kind: FILE_KINDS[entries.kindIds[row]!]!,
      parentPath,
      path: `${parentPath}/${entry.name}`,
      isStale: volume.visibility === 'stale',
    });
  }

  getFileCount(volumeId?: string): number {
    const records =
      volumeId === undefined ? this.listVisibleVolumes() : this.listVolumesWithId(volumeId);
    return records.reduce((sum, { fileCount }) => sum + fileCount, 0);
  }

  *sumSizes(rows: RowSet): Task<number> {
    const { sizes } = this.state.entries;
    let totalSize = 0;
    yield* visitRowsInSlices(getBitset(rows), (row) => {
      const size = sizes[row]!;
      if (size !== UNKNOWN_SIZE) totalSize += size;
    });
    return totalSize;
  }

  *listRows(rows: RowSet, sortOrder: SortOrder): Task<readonly number[]> {
    const rowSet = new BitsetRowSet(getBitset(rows), rows.count);
    const permutation = this.state.orders.getPermutation(sortOrder);
    return yield* new OrderedRows(rowSet, permutation).findRows(rows.count);
  }

  retainVisibleRows(rows: RowSet): RowSet {
    const visibleRows = this.getCache().visibleRows.bitset;
    const retainedRows = new BitsetRowSet(getBitset(rows).createCopy().intersectWith(visibleRows));
    return retainedRows.count === rows.count ? rows : retainedRows;
  }

  *countVolumeMatches(tokens: readonly QueryToken[], volumeId: string): Task<number> {
    const cache = this.createCache(this.listVolumesWithId(volumeId));
    const sortOrder: SortOrder = { field: 'modified', direction: 'desc' };
    return (yield* runSearch(this.state, cache, { tokens, sortOrder })).matches.count;
  }

  getView(): IndexView {
    const { entries, directories } = this.state;
    const visibleRows = this.getCache().visibleRows.bitset;
    return {
      version: this.version,
      sizes: entries.sizes,
      kindIds: entries.kindIds,
      extensionIds: entries.extensionIds,
      extensions: entries.extensions,
      directoryIds: entries.directoryIds,
      directoryPaths: directories.paths,
      foldedDirectoryPaths: directories.foldedPaths,
      parentDirectoryIds: directories.parentIds,
      getName: (row) => entries.names.getName(row),
      getFoldedName: (row) => entries.foldedNames.getName(row),
      listVisibleRows: () => listRowsAscending(visibleRows),
    };
  }

  *setVolumes(volumes: readonly IndexVolume[]): Task<void> {
    const records = this.state.volumes;
    const findUpdate = ({ volume, isRemoved }: VolumeRecord) =>
      isRemoved ? undefined : volumes.find(({ id }) => id === volume.id);
    const displayNames = records.map((record) => (findUpdate(record) ?? record.volume).displayName);
    if (records.some(({ volume }, index) => volume.displayName !== displayNames[index])) {
      yield* (yield* this.getWriter()).renameVolumes(displayNames);
    }
    records.forEach((record) => this.updateVolume(record, findUpdate(record)));
    for (const volume of volumes) {
      if (findVolumeIndex(this.state, volume.id) < 0) (yield* this.getWriter()).addVolume(volume);
    }
  }

  setDirectoriesVisible(isVisible: boolean): void {
    if (isVisible !== this.areDirectoriesVisible) this.invalidateResults();
    this.areDirectoriesVisible = isVisible;
  }

  *applyChanges(changes: readonly DirectoryChange[]): Task<void> {
    yield* (yield* this.getWriter()).applyChanges(changes);
  }

  *listChildren(volumeId: string, directoryPath: string): Task<IndexedEntry[]> {
    return yield* (yield* this.getWriter()).listChildren(volumeId, directoryPath);
  }

  *createSnapshot(): Task<SnapshotPart[]> {
    // A snapshot marks the end of a series of changes.
    yield* this.state.orders.releaseMemory();
    return yield* writeSnapshot(this.state);
  }

  *restoreSnapshot(parts: readonly SnapshotPart[]): Task<boolean> {
    const { rowCount } = this.state.entries;
    if (rowCount > 0) throw new Error(`restoreSnapshot needs an empty index, not ${rowCount} rows`);
    const state = yield* readSnapshot(parts);
    if (state === null) return false;
    this.state = state;
    this.writer = undefined;
    this.invalidateResults();
    return true;
  }

  /** Removes the volume where `update` is undefined. */
  private updateVolume(record: VolumeRecord, update: IndexVolume | undefined): void {
    if (record.isRemoved) return;
    if (update?.visibility !== record.volume.visibility) this.invalidateResults();
    if (update !== undefined) record.volume = update;
    else Object.assign(record, { isRemoved: true, liveRows: Bitset.createEmpty(), fileCount: 0 });
  }

  private listVisibleVolumes(): VolumeRecord[] {
    return this.state.volumes.filter(({ volume }) => volume.visibility !== 'hidden');
  }

  private listVolumesWithId(volumeId: string): VolumeRecord[] {
    return this.state.volumes.filter(({ volume }) => volume.id === volumeId);
  }

  private getCache(): SearchCache {
    return (this.cache ??= this.createCache(this.listVisibleVolumes()));
  }

  private createCache(volumes: VolumeRecord[]): SearchCache {
    const rows = collectLiveRows(this.state, volumes);
    if (!this.areDirectoriesVisible) rows.subtractRows(this.state.entries.getKindRows('directory'));
    return new SearchCache(
      new BitsetRowSet(rows),
      Bitset.createFull(this.state.directories.paths.length),
    );
  }

  /** A paused search keeps the old cache, so what it stores later reaches no other search. */
  private invalidateResults(): void {
    this.version++;
    this.cache = undefined;
  }

  private *getWriter(): Task<IndexWriter> {
    this.writer ??= yield* IndexWriter.createForState(this.state, () => this.invalidateResults());
    return this.writer;
  }
}

export function createSearchIndex(): SearchIndex {
  return new ColumnarIndex();
}
