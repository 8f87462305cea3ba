import type { Task } from '@/lib/task';

import { Bitset, BLOCK_LENGTH, getBlockCount } from '../bitset';
import { addDirectoryRows, type DirectoryColumns } from '../directoryTable';
import { EntryTable } from '../entryTable';
import type { IndexState, VolumeRecord } from '../indexState';
import { NameColumn } from '../nameColumn';
import { HEAVY_SLICE_LENGTH, runInSlices } from '../slices';
import { SortedRowList } from '../sortedRowList';
import { SortOrders } from '../sortOrders';
import { SubstringIndex } from '../substringIndex';
import type { SnapshotPart } from '../types';
import { BLOCKS_PER_PART, type SnapshotHeader } from './format';
import { PartReader } from './partCodec';

function* readNames(reader: PartReader, section: string, rowCount: number): Task<NameColumn> {
  const endOffsets = new Uint32Array(yield* reader.readBuffer(`${section}Offsets`));
  const partTexts = reader.readTexts(section);
  const blockTexts: string[] = [];
  yield* runInSlices(getBlockCount(rowCount), BLOCKS_PER_PART, (startBlock, endBlock) => {
    const partText = partTexts[startBlock / BLOCKS_PER_PART]!;
    for (let block = startBlock, offset = 0; block < endBlock; block++) {
      const lastRow = Math.min((block + 1) * BLOCK_LENGTH, rowCount) - 1;
      const endOffset = offset + endOffsets[lastRow]! + 1;
      blockTexts.push(partText.slice(offset, endOffset));
      offset = endOffset;
    }
  });
  return new NameColumn(blockTexts, endOffsets, rowCount);
}

function* readBitsets(reader: PartReader, section: string, bitsetCount: number): Task<Bitset[]> {
  const bitsets: Bitset[] = [];
  for (let index = 0; index < bitsetCount; index++) {
    bitsets.push(new Bitset(new Int32Array(yield* reader.readBuffer(`${section}${index}`))));
  }
  return bitsets;
}

function* readEntries(reader: PartReader, rowCount: number): Task<EntryTable> {
  const entries = new EntryTable();
  entries.rowCount = rowCount;
  entries.names = yield* readNames(reader, 'names', rowCount);
  entries.foldedNames = yield* readNames(reader, 'foldedNames', rowCount);
  entries.sizes = new Float64Array(yield* reader.readBuffer('sizes'));
  entries.modifiedTimes = new Float64Array(yield* reader.readBuffer('modifiedTimes'));
  entries.directoryIds = new Uint32Array(yield* reader.readBuffer('directoryIds'));
  entries.kindIds = new Uint8Array(yield* reader.readBuffer('kindIds'));
  entries.extensionIds = new Uint32Array(yield* reader.readBuffer('extensionIds'));
  entries.rowsByKindId = yield* readBitsets(reader, 'kindRows', entries.rowsByKindId.length);
  entries.placeholderRows = (yield* readBitsets(reader, 'placeholderRows', 1))[0]!;
  entries.nonSimpleNameRows = (yield* readBitsets(reader, 'nonSimpleNameRows', 1))[0]!;
  entries.documentIdsByRow = yield* reader.readList('documentIds');
  const extensions = yield* reader.readList<string>('extensions');
  yield* runInSlices(extensions.length, HEAVY_SLICE_LENGTH, (start, end) =>
    extensions.slice(start, end).forEach((extension) => entries.internExtension(extension)),
  );
  return entries;
}

function* readVolumes(header: SnapshotHeader, directories: DirectoryColumns): Task<VolumeRecord[]> {
  const volumes = header.volumes.map<VolumeRecord>(({ volume, fileCount }) => ({
    volume: { ...volume, visibility: 'hidden' },
    isRemoved: false,
    liveRows: Bitset.createEmpty(header.rowCount),
    fileCount,
  }));
  yield* runInSlices(directories.paths.length, HEAVY_SLICE_LENGTH, (start, end) => {
    for (let id = start; id < end; id++) {
      addDirectoryRows(directories, id, volumes[directories.volumeIndexes[id]!]!.liveRows);
    }
  });
  return volumes;
}

function* readOrder(reader: PartReader, section: string): Task<SortedRowList> {
  return new SortedRowList(new Uint32Array(yield* reader.readBuffer(section)));
}

/** Returns null if `parts` is damaged. Every volume of the result is hidden. */
export function* readSnapshot(parts: readonly SnapshotPart[]): Task<IndexState | null> {
  const reader = yield* PartReader.openParts(parts);
  if (reader === null) return null;
  const header = (yield* reader.readList<SnapshotHeader>('header'))[0]!;
  const entries = yield* readEntries(reader, header.rowCount);
  const directories: DirectoryColumns = {
    volumeIndexes: yield* reader.readList('volumeIndexes'),
    parentIds: yield* reader.readList('parentIds'),
    paths: yield* reader.readList('paths'),
    foldedPaths: yield* reader.readList('foldedPaths'),
    rowRanges: yield* reader.readList('rowRanges'),
  };
  const orders = new SortOrders(entries, directories, {
    name: yield* readOrder(reader, 'nameOrder'),
    path: yield* readOrder(reader, 'pathOrder'),
    size: yield* readOrder(reader, 'sizeOrder'),
    modified: yield* readOrder(reader, 'modifiedOrder'),
  });
  const { substringTexts } = header;
  const substringRows = yield* readBitsets(reader, 'substringRows', substringTexts.length);
  const substrings = new SubstringIndex(entries, {
    substrings: substringTexts.map((text, index) => ({ text, rows: substringRows[index]! })),
    blockCount: header.substringBlockCount,
    sampledRowCount: header.sampledRowCount,
  });
  const volumes = yield* readVolumes(header, directories);
  return { volumes, entries, directories, orders, substrings };
}
