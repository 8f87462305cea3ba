import type { Task } from '@/lib/task';

import { Bitset } from '../bitset';
import { NO_PARENT } from '../directoryTable';
import { collectLiveRows, type IndexState } from '../indexState';
import { listRowsAscending, visitRowsInSlices } from '../rowSet';
import { LIGHT_SLICE_LENGTH, runInSlices } from '../slices';
import type { NumberColumn } from '../typedArrays';

/** Numbers the kept ids consecutively, in their old order. */
export interface Renumbering {
  keptIds: Bitset;
  /** By new id. */
  oldIds: Uint32Array;
  /** By kept old id. */
  newIds: Uint32Array;
}

export interface Compaction {
  rows: Renumbering;
  directories: Renumbering;
  extensions: Renumbering;
}

function* createRenumbering(keptIds: Bitset, oldIdCount: number): Task<Renumbering> {
  const oldIds = yield* listRowsAscending(keptIds);
  const newIds = new Uint32Array(oldIdCount);
  yield* runInSlices(oldIds.length, LIGHT_SLICE_LENGTH, (start, end) => {
    for (let id = start; id < end; id++) newIds[oldIds[id]!] = id;
  });
  return { keptIds, oldIds, newIds };
}

/** Keeps the live rows, their extensions and ancestors, and the root of each present volume. */
export function* planCompaction(state: IndexState): Task<Compaction> {
  const { entries, volumes } = state;
  const { parentIds, volumeIndexes } = state.directories;
  const keptRows = collectLiveRows(state, volumes);
  const keptDirectoryIds = Bitset.createEmpty(parentIds.length);
  const keptExtensionIds = Bitset.createEmpty(entries.extensions.length);
  yield* runInSlices(parentIds.length, LIGHT_SLICE_LENGTH, (start, end) => {
    for (let id = start; id < end; id++) {
      const isRoot = parentIds[id] === NO_PARENT;
      if (isRoot && !volumes[volumeIndexes[id]!]!.isRemoved) keptDirectoryIds.addRow(id);
    }
  });
  const keepReferences = (row: number) => {
    const extensionId = entries.extensionIds[row]!;
    if (!keptExtensionIds.hasRow(extensionId)) keptExtensionIds.addRow(extensionId);
    for (let id = entries.directoryIds[row]!; !keptDirectoryIds.hasRow(id); id = parentIds[id]!) {
      keptDirectoryIds.addRow(id);
    }
  };
  yield* visitRowsInSlices(keptRows, keepReferences);
  return {
    rows: yield* createRenumbering(keptRows, entries.rowCount),
    directories: yield* createRenumbering(keptDirectoryIds, parentIds.length),
    extensions: yield* createRenumbering(keptExtensionIds, entries.extensions.length),
  };
}

/** Returns `column[indexes[0]]`, `column[indexes[1]]` and so on. */
export function* gatherValues<Column extends NumberColumn>(
  column: Column,
  indexes: ArrayLike<number>,
): Task<Column> {
  const values = new (column.constructor as new (length: number) => Column)(indexes.length);
  yield* runInSlices(indexes.length, LIGHT_SLICE_LENGTH, (start, end) => {
    for (let index = start; index < end; index++) values[index] = column[indexes[index]!]!;
  });
  return values;
}

/** Returns `getItem(oldIds[0])`, `getItem(oldIds[1])` and so on. */
export function* gatherItems<Item>(
  { oldIds }: Renumbering,
  getItem: (oldId: number) => Item,
): Task<Item[]> {
  const items: Item[] = [];
  yield* runInSlices(oldIds.length, LIGHT_SLICE_LENGTH / 4, (start, end) => {
    for (let id = start; id < end; id++) items.push(getItem(oldIds[id]!));
  });
  return items;
}
