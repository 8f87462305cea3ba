import type { Task } from '@/lib/task';

import { Bitset, BLOCK_LENGTH } from './bitset';
import { LIGHT_SLICE_LENGTH, runInSlices } from './slices';
import type { RowSet } from './types';

/** A slice length, in blocks, for loops that spend about 100 ns on a row on Hermes. */
export const BLOCK_SLICE_LENGTH = LIGHT_SLICE_LENGTH / BLOCK_LENGTH / 2;

export class BitsetRowSet implements RowSet {
  /** `bitset` must not change afterwards. */
  constructor(
    readonly bitset: Bitset,
    readonly count = bitset.countRows(),
  ) {}

  hasRow(row: number): boolean {
    return this.bitset.hasRow(row);
  }

  toggleRow(row: number): RowSet {
    const bitset = this.bitset.createCopy();
    const hadRow = bitset.hasRow(row);
    if (hadRow) bitset.removeRow(row);
    else bitset.addRow(row);
    return new BitsetRowSet(bitset, this.count + (hadRow ? -1 : 1));
  }
}

export const EMPTY_ROW_SET: RowSet = new BitsetRowSet(Bitset.createEmpty());

export function getBitset(rows: RowSet): Bitset {
  if (rows instanceof BitsetRowSet) return rows.bitset;
  throw new TypeError('rows must derive from a search result or from EMPTY_ROW_SET');
}

export function visitRowsInSlices(rows: Bitset, visitRow: (row: number) => void): Task<void> {
  return runInSlices(rows.blockCount, BLOCK_SLICE_LENGTH, (startBlock, endBlock) =>
    rows.visitRows(startBlock, endBlock, visitRow),
  );
}

export function retainRowsInSlices(rows: Bitset, isRetained: (row: number) => boolean): Task<void> {
  return runInSlices(rows.blockCount, BLOCK_SLICE_LENGTH, (startBlock, endBlock) =>
    rows.retainRows(startBlock, endBlock, isRetained),
  );
}

export function* listRowsAscending(rows: Bitset): Task<Uint32Array> {
  const rowList = new Uint32Array(rows.countRows());
  let rowCount = 0;
  yield* visitRowsInSlices(rows, (row) => {
    rowList[rowCount++] = row;
  });
  return rowList;
}
