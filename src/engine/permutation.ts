import type { Task } from '@/lib/task';

import { LIGHT_SLICE_LENGTH, runInSlices } from './slices';

/** All rows in one sort order, as of one moment. A row's rank is its index in that order. */
export class Permutation {
  private ranksByRow?: Uint32Array;

  constructor(readonly rowsByRank: Uint32Array) {}

  *getRanksByRow(): Task<Uint32Array> {
    if (this.ranksByRow !== undefined) return this.ranksByRow;
    const { rowsByRank } = this;
    const ranksByRow = new Uint32Array(rowsByRank.length);
    yield* runInSlices(rowsByRank.length, LIGHT_SLICE_LENGTH, (start, end) =>
      writeRanks(rowsByRank, ranksByRow, start, end),
    );
    return (this.ranksByRow = ranksByRow);
  }
}

function writeRanks(
  rowsByRank: Uint32Array,
  ranksByRow: Uint32Array,
  startRank: number,
  endRank: number,
): void {
  for (let rank = startRank; rank < endRank; rank++) ranksByRow[rowsByRank[rank]!] = rank;
}
