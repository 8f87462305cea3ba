import type { Task } from '@/lib/task';
import { SORT_FIELDS } from '@/model/sortOrder';

import { BLOCK_LENGTH, type Bitset } from '../bitset';
import { appendToRowRanges, NO_PARENT } from '../directoryTable';
import type { IndexState } from '../indexState';
import { NameColumn } from '../nameColumn';
import { HEAVY_SLICE_LENGTH, LIGHT_SLICE_LENGTH, runInSlices } from '../slices';
import { findLowerBound } from '../sortedRowList';
import type { SnapshotPart } from '../types';
import {
  gatherItems,
  gatherValues,
  planCompaction,
  type Compaction,
  type Renumbering,
} from './compaction';
import { BLOCKS_PER_PART, type SnapshotHeader } from './format';
import { PartWriter } from './partCodec';

function* writeNames(
  writer: PartWriter,
  section: string,
  names: NameColumn,
  { oldIds }: Renumbering,
): Task<void> {
  const keptNames = new NameColumn();
  yield* runInSlices(oldIds.length, HEAVY_SLICE_LENGTH, (start, end) => {
    for (let row = start; row < end; row++) keptNames.appendName(names.getName(oldIds[row]!));
  });
  yield* runInSlices(keptNames.blockTexts.length, BLOCKS_PER_PART, (start, end) =>
    writer.appendPart(section, keptNames.blockTexts.slice(start, end).join('')),
  );
  yield* writer.appendColumn(`${section}Offsets`, keptNames.endOffsets.subarray(0, oldIds.length));
}

function* writeBitsets(
  writer: PartWriter,
  section: string,
  bitsets: Bitset[],
  { keptIds, oldIds }: Renumbering,
): Task<void> {
  for (const [index, bitset] of bitsets.entries()) {
    const { words } = bitset.createCompacted(keptIds, oldIds.length);
    yield* writer.appendColumn(`${section}${index}`, words);
  }
}

function* writeEntries(writer: PartWriter, state: IndexState, compaction: Compaction): Task<void> {
  const { entries } = state;
  const { rows, extensions } = compaction;
  yield* writeNames(writer, 'names', entries.names, rows);
  yield* writeNames(writer, 'foldedNames', entries.foldedNames, rows);
  for (const section of ['sizes', 'modifiedTimes', 'kindIds'] as const) {
    yield* writer.appendColumn(section, yield* gatherValues(entries[section], rows.oldIds));
  }
  const extensionIds = yield* gatherValues(entries.extensionIds, rows.oldIds);
  yield* writer.appendColumn('extensionIds', yield* gatherValues(extensions.newIds, extensionIds));
  const keptExtensions = yield* gatherItems(extensions, (id) => entries.extensions[id]);
  yield* writer.appendList('extensions', keptExtensions);
  yield* writeBitsets(writer, 'kindRows', entries.rowsByKindId, rows);
  yield* writeBitsets(writer, 'placeholderRows', [entries.placeholderRows], rows);
  yield* writeBitsets(writer, 'nonSimpleNameRows', [entries.nonSimpleNameRows], rows);
  if (entries.documentIdsByRow.length > 0) {
    const documentIds = yield* gatherItems(rows, (row) => entries.documentIdsByRow[row] ?? null);
    yield* writer.appendList('documentIds', documentIds);
  }
}

function* writeDirectories(
  writer: PartWriter,
  state: IndexState,
  { rows, directories }: Compaction,
): Task<void> {
  const { volumeIndexes, parentIds, paths, foldedPaths } = state.directories;
  const keptVolumes = state.volumes.filter(({ isRemoved }) => !isRemoved);
  const newVolumeIndexes = state.volumes.map((record) => keptVolumes.indexOf(record));
  const itemGetters = {
    volumeIndexes: (id: number) => newVolumeIndexes[volumeIndexes[id]!],
    parentIds: (id: number) =>
      parentIds[id] === NO_PARENT ? NO_PARENT : directories.newIds[parentIds[id]!],
    paths: (id: number) => paths[id],
    foldedPaths: (id: number) => foldedPaths[id],
  };
  for (const [section, getItem] of Object.entries(itemGetters)) {
    yield* writer.appendList(section, yield* gatherItems<unknown>(directories, getItem));
  }

  const oldDirectoryIds = yield* gatherValues(state.entries.directoryIds, rows.oldIds);
  const directoryIds = yield* gatherValues(directories.newIds, oldDirectoryIds);
  const rowRanges = yield* gatherItems<number[]>(directories, () => []);
  yield* runInSlices(directoryIds.length, LIGHT_SLICE_LENGTH / 2, (start, end) => {
    for (let row = start; row < end; row++) appendToRowRanges(rowRanges[directoryIds[row]!]!, row);
  });
  yield* writer.appendColumn('directoryIds', directoryIds);
  yield* writer.appendList('rowRanges', rowRanges);
}

function* writeOrders(writer: PartWriter, state: IndexState, rows: Renumbering): Task<void> {
  for (const field of SORT_FIELDS) {
    const sortedRows = state.orders.listSortedRows(field);
    const keptRows = new Uint32Array(rows.oldIds.length);
    let keptCount = 0;
    yield* runInSlices(sortedRows.length, LIGHT_SLICE_LENGTH / 2, (start, end) => {
      for (let rank = start; rank < end; rank++) {
        const row = sortedRows[rank]!;
        if (rows.keptIds.hasRow(row)) keptRows[keptCount++] = rows.newIds[row]!;
      }
    });
    yield* writer.appendColumn(`${field}Order`, keptRows);
  }
}

/** Serializes `state` without its removed rows. No writer may run until this task ends. */
export function* writeSnapshot(state: IndexState): Task<SnapshotPart[]> {
  const compaction = yield* planCompaction(state);
  const { rows } = compaction;
  const { substrings, blockCount, sampledRowCount } = state.substrings.table;
  const countKeptRows = (endRow: number) =>
    findLowerBound(rows.oldIds, 0, rows.oldIds.length, (row) => row - endRow);
  const header: SnapshotHeader = {
    rowCount: rows.oldIds.length,
    volumes: state.volumes
      .filter(({ isRemoved }) => !isRemoved)
      .map(({ volume, fileCount }) => ({ volume, fileCount })),
    substringTexts: substrings.map(({ text }) => text),
    substringBlockCount: Math.floor(countKeptRows(blockCount * BLOCK_LENGTH) / BLOCK_LENGTH),
    sampledRowCount: countKeptRows(sampledRowCount),
  };

  const writer = new PartWriter();
  yield* writer.appendList('header', [header]);
  yield* writeEntries(writer, state, compaction);
  yield* writeDirectories(writer, state, compaction);
  yield* writeOrders(writer, state, rows);
  const substringRows = substrings.map((substring) => substring.rows);
  yield* writeBitsets(writer, 'substringRows', substringRows, rows);
  return writer.finishParts();
}
