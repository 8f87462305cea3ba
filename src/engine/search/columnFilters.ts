import type { Task } from '@/lib/task';
import type { NumberRange, TokenFilter } from '@/query/types';

import { Bitset } from '../bitset';
import { UNKNOWN_SIZE } from '../entryTable';
import type { IndexState } from '../indexState';
import { retainRowsInSlices } from '../rowSet';
import { LIGHT_SLICE_LENGTH, runInSlices } from '../slices';
import { findLowerBound } from '../sortedRowList';

const UNKNOWN_TIME = 0;

type ColumnFilter = Exclude<TokenFilter, { type: 'text' }>;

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
function* retainRowsInRange(
  { entries, orders }: IndexState,
  field: 'size' | 'modified',
  range: NumberRange,
  rows: Bitset,
): Task<void> {
  const values = field === 'size' ? entries.sizes : entries.modifiedTimes;
  const unknownValue = field === 'size' ? UNKNOWN_SIZE : UNKNOWN_TIME;
  const sortedRows = orders.listSortedRows(field);
  const rowCount = sortedRows.length;
  const findRank = (isBefore: (value: number) => boolean) =>
    findLowerBound(sortedRows, 0, rowCount, (row) => (isBefore(values[row]!) ? -1 : 1));
  const start = findRank((value) => value < range.start);
  const end = Math.max(
    start,
    findRank((value) => value < range.end),
  );
  const unknownRows = sortedRows.subarray(
    Math.max(
      start,
      findRank((value) => value < unknownValue),
    ),
    Math.min(
      end,
      findRank((value) => value <= unknownValue),
    ),
  );
  const excludedLists = unknownRows.length > 0 ? [unknownRows] : [];
  if (end - start > rowCount / 2) {
    excludedLists.push(sortedRows.subarray(0, start), sortedRows.subarray(end));
  } else rows.intersectWith(yield* markListedRows(rowCount, [sortedRows.subarray(start, end)]));
  if (excludedLists.length > 0) rows.subtractRows(yield* markListedRows(rowCount, excludedLists));
}

function* retainRowsWithExtension(
  { entries }: IndexState,
  extensions: readonly string[],
  rows: Bitset,
): Task<void> {
  const { extensionIds } = entries;
  const isAcceptedById = new Uint8Array(entries.extensions.length);
  extensions.forEach((extension) => {
    const extensionId = entries.findExtensionId(extension);
    if (extensionId !== undefined) isAcceptedById[extensionId] = 1;
  });
  yield* retainRowsInSlices(rows, (row) => isAcceptedById[extensionIds[row]!] === 1);
}

/** Returns those of `candidates` that pass `filter`. */
export function* matchColumnFilter(
  state: IndexState,
  filter: ColumnFilter,
  candidates: Bitset,
): Task<Bitset> {
  const rows = candidates.createCopy();
  if (filter.type === 'kind') {
    const kindRows = Bitset.createEmpty(state.entries.rowCount);
    filter.kinds.forEach((kind) => kindRows.uniteWith(state.entries.getKindRows(kind)));
    rows.intersectWith(kindRows);
  } else if (filter.type === 'extension') {
    yield* retainRowsWithExtension(state, filter.extensions, rows);
  } else yield* retainRowsInRange(state, filter.type, filter.range, rows);
  return rows;
}
