import type { Task } from '@/lib/task';

import { Bitset, BLOCK_LENGTH, getBlockCount } from './bitset';
import type { Permutation } from './permutation';
import { BLOCK_SLICE_LENGTH, type BitsetRowSet } from './rowSet';
import { LIGHT_SLICE_LENGTH, runInSlices } from './slices';

/** The rows that a search puts in order before it returns. */
export const FIRST_PAGE_LENGTH = 500;

/** Marking the rank of one row takes about as long as scanning this many ranks. */
const MARKING_COST = 3;

const SAMPLE_STRIDE = 64;

/** The ranks read between two checks of whether enough rows have been found. */
const STEP_LENGTH = 16 * BLOCK_LENGTH;

/**
 * Lists a set of rows in sort order, on demand and without sorting. A large set is found by scanning
 * the permutation for its rows, and a small one by marking the ranks of its rows in a bitset.
 */
export class OrderedRows {
  private readonly rows: number[] = [];
  private nextRank = 0;
  private markedRanks?: Bitset;

  constructor(
    readonly rowSet: BitsetRowSet,
    readonly permutation: Permutation,
  ) {}

  /** Returns the rows found so far, which start with the first `rowCount` of the set. */
  *findRows(rowCount: number): Task<readonly number[]> {
    const expectedCount = Math.min(rowCount, this.rowSet.count);
    const firstRank = this.nextRank;
    while (this.rows.length < expectedCount && this.nextRank < this.permutation.rowsByRank.length) {
      if (this.nextRank > firstRank) yield;
      if (this.markedRanks === undefined && !this.isScanCheaper(expectedCount - this.rows.length)) {
        this.markedRanks = yield* this.markRanks();
      }
      // A scan is judged again by the time that it has cost as much as marking.
      const maxLength = this.markedRanks ? Infinity : this.rowSet.count * MARKING_COST;
      this.readRanks(expectedCount, this.nextRank + Math.min(maxLength, LIGHT_SLICE_LENGTH));
    }
    return this.rows;
  }

  /** Judges by a sample of the ranks ahead, since a set often clusters in one part of the order. */
  private isScanCheaper(missingCount: number): boolean {
    const { rowsByRank } = this.permutation;
    const rankCount = rowsByRank.length;
    const endRank = this.nextRank + this.rowSet.count * MARKING_COST;
    if (endRank >= rankCount) return true;
    let estimatedCount = 0;
    for (let rank = this.nextRank; rank < endRank; rank += SAMPLE_STRIDE) {
      if (this.rowSet.bitset.hasRow(rowsByRank[rank]!)) estimatedCount += SAMPLE_STRIDE;
      if (estimatedCount >= missingCount) return true;
    }
    return false;
  }

  private *markRanks(): Task<Bitset> {
    const { bitset } = this.rowSet;
    const ranksByRow = yield* this.permutation.getRanksByRow();
    const markedRanks = Bitset.createEmpty(ranksByRow.length);
    yield* runInSlices(bitset.blockCount, BLOCK_SLICE_LENGTH, (startBlock, endBlock) =>
      markedRanks.addMappedRows(bitset, ranksByRow, startBlock, endBlock),
    );
    return markedRanks;
  }

  private readRanks(expectedCount: number, endRank: number): void {
    const { rows, markedRanks } = this;
    const { rowsByRank } = this.permutation;
    const rankCount = rowsByRank.length;
    const appendRank = (rank: number) => rows.push(rowsByRank[rank]!);
    while (rows.length < expectedCount && this.nextRank < endRank) {
      const start = this.nextRank;
      const end = Math.min(start + STEP_LENGTH, rankCount);
      if (markedRanks === undefined) {
        this.rowSet.bitset.collectListedRows(rowsByRank, start, end, rows);
      } else markedRanks.visitRows(start / BLOCK_LENGTH, getBlockCount(end), appendRank);
      this.nextRank = start + STEP_LENGTH;
    }
  }
}
