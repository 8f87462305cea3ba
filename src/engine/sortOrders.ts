import type { Task } from '@/lib/task';
import type { SortField, SortOrder } from '@/model/sortOrder';

import type { DirectoryColumns } from './directoryTable';
import type { EntryTable } from './entryTable';
import { Permutation } from './permutation';
import { RowComparison } from './rowComparison';
import { runInSlices } from './slices';
import { SortedRowList } from './sortedRowList';

/** Inserting a row takes up to 100 µs on Hermes while the sort keys are not cached. */
export const INSERTION_SLICE_LENGTH = 32;

/** Every row, removed ones included, in each of the four ascending orders. */
export class SortOrders {
  private readonly comparison: RowComparison;
  private lastPermutation?: { key: string; permutation: Permutation };

  constructor(
    private readonly entries: EntryTable,
    directories: DirectoryColumns,
    private readonly lists: Record<SortField, SortedRowList> = {
      name: new SortedRowList(),
      path: new SortedRowList(),
      size: new SortedRowList(),
      modified: new SortedRowList(),
    },
  ) {
    this.comparison = new RowComparison(entries, directories);
  }

  static *createFromEntries(entries: EntryTable, directories: DirectoryColumns): Task<SortOrders> {
    const orders = new SortOrders(entries, directories);
    yield* runInSlices(entries.rowCount, INSERTION_SLICE_LENGTH, (start, end) => {
      for (let row = start; row < end; row++) orders.insertRow(row);
    });
    return orders;
  }

  insertRow(row: number): void {
    const { lists } = this;
    const probes = this.comparison.createProbes(row);
    lists.name.insertRow(row, probes.name);
    lists.path.insertRow(row, probes.path);
    lists.size.insertRow(row, probes.size);
    lists.modified.insertRow(row, probes.modified);
  }

  /** Keeps `row` in order while `updateValues` changes its size and modification time. */
  repositionRow(row: number, updateValues: () => void): void {
    const { lists } = this;
    const oldProbes = this.comparison.createProbes(row);
    lists.size.removeRow(oldProbes.size);
    lists.modified.removeRow(oldProbes.modified);
    updateValues();
    const newProbes = this.comparison.createProbes(row);
    lists.size.insertRow(row, newProbes.size);
    lists.modified.insertRow(row, newProbes.modified);
  }

  /** Returns the highest row that has had this directory and name. It may have been removed. */
  findChildRow(directoryId: number, name: string): number | undefined {
    const { directoryIds, names } = this.entries;
    const row = this.lists.path.findRow(this.comparison.createChildProbe(directoryId, name));
    const isChild =
      row !== undefined && directoryIds[row] === directoryId && names.getName(row) === name;
    return isChild ? row : undefined;
  }

  listSortedRows(field: SortField): Uint32Array {
    return this.lists[field].listRows();
  }

  /** Only the last one is cached: the screen shows one order at a time. */
  getPermutation({ field, direction }: SortOrder): Permutation {
    const list = this.lists[field];
    const key = `${field} ${direction} ${list.version}`;
    if (this.lastPermutation?.key !== key) {
      const rows = list.listRows();
      const permutation = new Permutation(direction === 'asc' ? rows : rows.reverse());
      this.lastPermutation = { key, permutation };
    }
    return this.lastPermutation.permutation;
  }

  /** Frees what only a series of insertions needs. */
  *releaseMemory(): Task<void> {
    this.comparison.releaseKeys();
    for (const list of Object.values(this.lists)) {
      list.packSegments();
      yield;
    }
  }
}
