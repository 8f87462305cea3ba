import type { Task } from '@/lib/task';
import type { FileEntry } from '@/model/fileEntry';
import { FILE_KINDS, type FileKind } from '@/model/fileKind';
import { createDirectoryTerm, createKindToken, createPathTerm } from '@/query';

import { NO_PARENT } from '../directoryTable';
import { runInSlices } from '../slices';
import type { IndexView, SearchIndexReader } from '../types';
import { accumulateSubtreeTotals, MEDIUM_SLICE_LENGTH } from './subtreeTotals';
import { TopItems } from './topItems';

interface Usage {
  /** In bytes. A file of unknown size adds nothing. */
  size: number;
  fileCount: number;
}

/** Each list is sorted by size, descending, and each `query` lists what its item stands for. */
export interface StorageSummary extends Usage {
  kinds: (Usage & { kind: FileKind; query: string })[];
  /** The size of a directory includes all its descendants. */
  directories: (Usage & { path: string; query: string })[];
  files: { entry: FileEntry; query: string }[];
}

/** By kind id or by directory id. */
interface UsageColumns {
  sizes: Float64Array;
  fileCounts: Float64Array;
}

const LIST_LENGTH = 10;
/** A directory with less of its size outside its largest subdirectory only repeats that one. */
const MIN_DISTINCT_SHARE = 0.2;
const DIRECTORY_KIND_ID = FILE_KINDS.indexOf('directory');

function createUsageColumns(length: number): UsageColumns {
  return { sizes: new Float64Array(length), fileCounts: new Float64Array(length) };
}

function getUsage({ sizes, fileCounts }: UsageColumns, id: number): Usage {
  return { size: sizes[id]!, fileCount: fileCounts[id]! };
}

function sortBySize<Item extends Usage>(items: Item[]): Item[] {
  return items.sort((left, right) => right.size - left.size);
}

function* tallyFiles(view: IndexView) {
  const { sizes, kindIds, directoryIds } = view;
  const byKind = createUsageColumns(FILE_KINDS.length);
  const byDirectory = createUsageColumns(view.directoryPaths.length);
  const largestRows = new TopItems(LIST_LENGTH);
  const rows = yield* view.listVisibleRows();
  yield* runInSlices(rows.length, MEDIUM_SLICE_LENGTH, (start, end) => {
    for (let index = start; index < end; index++) {
      const row = rows[index]!;
      const kindId = kindIds[row]!;
      if (kindId === DIRECTORY_KIND_ID) continue;
      const size = Math.max(sizes[row]!, 0);
      const directoryId = directoryIds[row]!;
      byKind.sizes[kindId]! += size;
      byKind.fileCounts[kindId]!++;
      byDirectory.sizes[directoryId]! += size;
      byDirectory.fileCounts[directoryId]!++;
      largestRows.offerItem(row, size);
    }
  });
  yield* accumulateSubtreeTotals(view, byDirectory.sizes);
  yield* accumulateSubtreeTotals(view, byDirectory.fileCounts);
  return { byKind, byDirectory, largestRows: largestRows.ids };
}

/**
 * Ranks each directory by the bytes outside its largest subdirectory. Ranking by total size would
 * fill the list with the ancestors of one large directory. Roots are left out.
 */
function* findLargestDirectories(view: IndexView, sizes: Float64Array): Task<number[]> {
  const largestChildSizes = new Float64Array(sizes.length);
  const largestDirectories = new TopItems(LIST_LENGTH);
  const lastId = sizes.length - 1;
  yield* runInSlices(sizes.length, MEDIUM_SLICE_LENGTH, (start, end) => {
    for (let id = lastId - start; id > lastId - end; id--) {
      const parentId = view.parentDirectoryIds[id]!;
      if (parentId === NO_PARENT) continue;
      const size = sizes[id]!;
      largestChildSizes[parentId] = Math.max(largestChildSizes[parentId]!, size);
      const distinctSize = size - largestChildSizes[id]!;
      if (distinctSize >= size * MIN_DISTINCT_SHARE) largestDirectories.offerItem(id, distinctSize);
    }
  });
  return largestDirectories.ids;
}

/** Covers the files that a search can find: those of disconnected volumes are left out. */
export function* summarizeStorage(index: SearchIndexReader): Task<StorageSummary> {
  const view = index.getView();
  const { byKind, byDirectory, largestRows } = yield* tallyFiles(view);
  const directoryIds = yield* findLargestDirectories(view, byDirectory.sizes);
  const kinds = FILE_KINDS.map((kind, kindId) => {
    return { kind, query: createKindToken(kind), ...getUsage(byKind, kindId) };
  }).filter(({ fileCount }) => fileCount > 0);
  const directories = directoryIds.map((id) => {
    const path = view.directoryPaths[id]!.slice(1, -1);
    return { path, query: createDirectoryTerm(path), ...getUsage(byDirectory, id) };
  });
  return {
    size: kinds.reduce((sum, { size }) => sum + size, 0),
    fileCount: kinds.reduce((sum, { fileCount }) => sum + fileCount, 0),
    kinds: sortBySize(kinds),
    directories: sortBySize(directories),
    files: largestRows.map((row) => {
      const entry = index.getEntry(row);
      return { entry, query: createPathTerm(entry.path) };
    }),
  };
}
