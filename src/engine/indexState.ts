import { Bitset } from './bitset';
import { createDirectoryColumns, type DirectoryColumns } from './directoryTable';
import { EntryTable } from './entryTable';
import { SortOrders } from './sortOrders';
import { SubstringIndex } from './substringIndex';
import type { IndexVolume } from './types';

export interface VolumeRecord {
  volume: IndexVolume;
  /** A removed volume keeps its record, since its rows can still be read. */
  isRemoved: boolean;
  /** The rows that have not been removed. */
  liveRows: Bitset;
  fileCount: number;
}

/** Everything that the index stores. It is consistent wherever a writer pauses. */
export interface IndexState {
  volumes: VolumeRecord[];
  entries: EntryTable;
  directories: DirectoryColumns;
  orders: SortOrders;
  substrings: SubstringIndex;
}

export function createIndexState(): IndexState {
  const entries = new EntryTable();
  const directories = createDirectoryColumns();
  const orders = new SortOrders(entries, directories);
  return { volumes: [], entries, directories, orders, substrings: new SubstringIndex(entries) };
}

/** Returns -1 for a volume that was never added or has been removed. */
export function findVolumeIndex({ volumes }: IndexState, volumeId: string): number {
  return volumes.findIndex(({ volume, isRemoved }) => volume.id === volumeId && !isRemoved);
}

/** Returns the live rows of `volumes`, with every row of the index reserved. */
export function collectLiveRows({ entries }: IndexState, volumes: VolumeRecord[]): Bitset {
  const rows = Bitset.createEmpty(entries.rowCount);
  volumes.forEach(({ liveRows }) => rows.uniteWith(liveRows));
  return rows;
}
