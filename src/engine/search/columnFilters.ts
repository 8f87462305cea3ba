import type { Task } from '@/lib/task';
import type { FileKind } from '@/model/fileKind';
import { foldText } from '@/query';
import type { TokenFilter } from '@/query/types';

import { Bitset } from '../bitset';
import { UNKNOWN_SIZE, UNKNOWN_TIME } from '../entryTable';
import type { IndexState } from '../indexState';
import { retainRowsInSlices } from '../rowSet';
import { LIGHT_SLICE_LENGTH, runInSlices } from '../slices';
import { findLowerBound } from '../sortedRowList';
import type { SearchCache } from './searchCache';
import { matchNameLiteral } from './textFilter';

type ColumnFilter = Exclude<TokenFilter, { type: 'text' }>;
type RangeFilter = Extract<TokenFilter, { type: 'size' | 'modified' }>;

function* markListedRows(rowCount: number, rowLists: Uint32Array[]): Task<Bitset> {
  const rows = Bitset.createEmpty(rowCount);
  for (const rowList of rowLists) {
    yield* runInSlices(rowList.length, LIGHT_SLICE_LENGTH, (start, end) =>
      rows.addListedRows(rowList, start, end),
    );
  }
  return rows;
}

/** The values of a range are adjacent in their sort order, so only the smaller side is marked. */
function* matchRange(
  { entries, orders }: IndexState,
  { type, range }: RangeFilter,
  candidates: Bitset,
): Task<Bitset> {
  const values = type === 'size' ? entries.sizes : entries.modifiedTimes;
  const unknownValue = type === 'size' ? UNKNOWN_SIZE : UNKNOWN_TIME;
  const sortedRows = orders.listSortedRows(type);
  const rowCount = sortedRows.length;
  const findRank = (value: number) =>
    findLowerBound(sortedRows, 0, rowCount, (row) => values[row]! - value);
  const start = findRank(Math.max(range.start, unknownValue + 1));
  const end = Math.max(start, findRank(range.end));
  if (end - start < rowCount / 2) {
    const insideRows = yield* markListedRows(rowCount, [sortedRows.subarray(start, end)]);
    return insideRows.intersectWith(candidates);
  }
  const outsideLists = [sortedRows.subarray(0, start), sortedRows.subarray(end)];
  return candidates.createCopy().subtractRows(yield* markListedRows(rowCount, outsideLists));
}

/** The end of the name narrows the rows; the column then rules out directories and `.env`. */
function* matchExtensions(
  state: IndexState,
  cache: SearchCache,
  extensions: readonly string[],
  candidates: Bitset,
): Task<Bitset> {
  const { entries } = state;
  const { extensionIds } = entries;
  const rows = Bitset.createEmpty(entries.rowCount);
  for (const extension of extensions) {
    const extensionId = entries.findExtensionId(extension);
    if (extensionId === undefined) continue;
    const literal = { text: foldText(`.${extension}`), isAtStart: false, isAtEnd: true };
    const extensionRows = (yield* matchNameLiteral(state, cache, literal, candidates)).createCopy();
    yield* retainRowsInSlices(extensionRows, (row) => extensionIds[row] === extensionId);
    rows.uniteWith(extensionRows);
    yield;
  }
  return rows;
}

function matchKinds({ entries }: IndexState, kinds: FileKind[], candidates: Bitset): Bitset {
  const rows = Bitset.createEmpty(entries.rowCount);
  kinds.forEach((kind) => rows.uniteWith(entries.getKindRows(kind)));
  return rows.intersectWith(candidates);
}

/** Returns those of `candidates` that pass `filter`. */
export function* matchColumnFilter(
  state: IndexState,
  cache: SearchCache,
  filter: ColumnFilter,
  candidates: Bitset,
): Task<Bitset> {
  if (filter.type === 'kind') return matchKinds(state, filter.kinds, candidates);
  if (filter.type !== 'extension') return yield* matchRange(state, filter, candidates);
  return yield* matchExtensions(state, cache, filter.extensions, candidates);
}
