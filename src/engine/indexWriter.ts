import type { Task } from '@/lib/task';
import type { DirectoryChange, IndexedEntry } from '@/model/fileEntry';

import { Bitset } from './bitset';
import { appendToRowRanges, DirectoryTree, renameRootDirectories } from './directoryTable';
import { findVolumeIndex, type IndexState, type VolumeRecord } from './indexState';
import { HEAVY_SLICE_LENGTH, runInRangeSlices } from './slices';
import { INSERTION_SLICE_LENGTH, SortOrders } from './sortOrders';
import type { IndexVolume } from './types';

/** Changes an `IndexState`, and calls `onChange` before any pause that follows a change. */
export class IndexWriter {
  private constructor(
    private readonly state: IndexState,
    private tree: DirectoryTree,
    private readonly onChange: () => void,
  ) {}

  static *createForState(state: IndexState, onChange: () => void): Task<IndexWriter> {
    const tree = yield* DirectoryTree.createFromColumns(state.directories);
    return new IndexWriter(state, tree, onChange);
  }

  addVolume(volume: IndexVolume): void {
    const record = { volume, isRemoved: false, liveRows: Bitset.createEmpty(), fileCount: 0 };
    this.tree.addRootDirectory(this.state.volumes.push(record) - 1, volume.displayName);
    this.onChange();
  }

  /** A display name is part of every path, so the orders are rebuilt aside and then swapped in. */
  *renameVolumes(displayNames: readonly string[]): Task<void> {
    const directories = yield* renameRootDirectories(this.state.directories, displayNames);
    const orders = yield* SortOrders.createFromEntries(this.state.entries, directories);
    this.tree = yield* DirectoryTree.createFromColumns(directories);
    this.state.directories = directories;
    this.state.orders = orders;
    this.onChange();
  }

  *applyChanges(changes: readonly DirectoryChange[]): Task<void> {
    for (const change of changes) {
      yield* this.applyChange(change);
      yield;
    }
    yield* this.state.substrings.indexNewRows();
  }

  *listChildren(volumeId: string, directoryPath: string): Task<IndexedEntry[]> {
    const volumeIndex = findVolumeIndex(this.state, volumeId);
    const directoryId = this.tree.findDirectory(volumeIndex, directoryPath);
    const children: IndexedEntry[] = [];
    if (directoryId === undefined) return children;
    yield* this.visitLiveChildren(directoryId, (row) => {
      children.push(this.state.entries.getIndexedEntry(row));
    });
    return children;
  }

  private *applyChange(change: DirectoryChange): Task<void> {
    const { volumeId, directoryPath, removedNames, upsertedEntries } = change;
    const volumeIndex = findVolumeIndex(this.state, volumeId);
    if (volumeIndex < 0) throw new Error(`volumeId ${volumeId} was not added with setVolumes`);
    const directoryId = this.tree.internDirectory(volumeIndex, directoryPath);
    for (const name of removedNames) {
      yield* this.removeChild(directoryId, name);
      yield;
    }
    for (let index = 0; index < upsertedEntries.length; index++) {
      const entry = upsertedEntries[index]!;
      if (!this.upsertChild(directoryId, entry)) {
        yield* this.removeChild(directoryId, entry.name);
        this.appendChild(directoryId, entry);
      }
      if (index % INSERTION_SLICE_LENGTH === INSERTION_SLICE_LENGTH - 1) yield;
    }
  }

  /** Returns false, and changes nothing, where a file would replace a directory or the reverse. */
  private upsertChild(directoryId: number, entry: IndexedEntry): boolean {
    const { entries } = this.state;
    const row = this.findLiveChild(directoryId, entry.name);
    if (row === undefined) this.appendChild(directoryId, entry);
    else if (entries.isDirectoryRow(row) !== entry.isDirectory) return false;
    else this.updateChild(row, entry);
    return true;
  }

  /** A rebuild updates every entry, and nearly all of them keep their positions. */
  private updateChild(row: number, entry: IndexedEntry): void {
    const { entries, orders } = this.state;
    const { size, modifiedAt } = entries.getIndexedEntry(row);
    if (size === entry.size && modifiedAt === entry.modifiedAt) entries.updateEntry(row, entry);
    else orders.repositionRow(row, () => entries.updateEntry(row, entry));
    this.onChange();
  }

  private appendChild(directoryId: number, entry: IndexedEntry): void {
    const { entries, directories, orders } = this.state;
    const record = this.getVolumeRecord(directoryId);
    const row = entries.appendEntry(directoryId, entry);
    appendToRowRanges(directories.rowRanges[directoryId]!, row);
    orders.insertRow(row);
    record.liveRows.addRow(row);
    if (!entry.isDirectory) record.fileCount++;
    this.onChange();
  }

  private *removeChild(parentId: number, name: string): Task<void> {
    const record = this.getVolumeRecord(parentId);
    const removeRow = (row: number) => {
      record.liveRows.removeRow(row);
      if (!this.state.entries.isDirectoryRow(row)) record.fileCount--;
      this.onChange();
    };
    const row = this.findLiveChild(parentId, name);
    if (row !== undefined) removeRow(row);
    // Descendants can be indexed without the directory's own entry.
    const directoryId = this.tree.findChild(parentId, name);
    const pendingIds = directoryId === undefined ? [] : [directoryId];
    for (let id = pendingIds.pop(); id !== undefined; id = pendingIds.pop()) {
      yield* this.visitLiveChildren(id, removeRow);
      this.tree.visitChildren(id, (childId) => pendingIds.push(childId));
      yield;
    }
  }

  private findLiveChild(directoryId: number, name: string): number | undefined {
    const row = this.state.orders.findChildRow(directoryId, name);
    const { liveRows } = this.getVolumeRecord(directoryId);
    return row !== undefined && liveRows.hasRow(row) ? row : undefined;
  }

  private *visitLiveChildren(directoryId: number, visitRow: (row: number) => void): Task<void> {
    const { liveRows } = this.getVolumeRecord(directoryId);
    const rowRanges = this.state.directories.rowRanges[directoryId]!;
    for (let index = 0; index < rowRanges.length; index += 2) {
      if (index > 0) yield;
      const [startRow, endRow] = [rowRanges[index]!, rowRanges[index + 1]!];
      yield* runInRangeSlices(startRow, endRow, HEAVY_SLICE_LENGTH, (start, end) => {
        for (let row = start; row < end; row++) {
          if (liveRows.hasRow(row)) visitRow(row);
        }
      });
    }
  }

  private getVolumeRecord(directoryId: number): VolumeRecord {
    return this.state.volumes[this.state.directories.volumeIndexes[directoryId]!]!;
  }
}
