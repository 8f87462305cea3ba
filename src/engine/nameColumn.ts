import type { NumberRange } from '@/query/types';

import { BLOCK_LENGTH, type Bitset } from './bitset';
import { ensureLength } from './typedArrays';

/** No name contains it, so a hit never spans two names and can be anchored to either end. */
export const NAME_SEPARATOR = '/';

/**
 * One name per row, without a string per row. The names of a block are joined as `/a/b/c/`: one
 * `indexOf` then skips many names, and a non-ASCII name doubles the bytes of its own block only.
 */
export class NameColumn {
  constructor(
    readonly blockTexts: string[] = [],
    /** By row, the offset in its block's text of the separator that follows the name. */
    public endOffsets: Uint32Array = new Uint32Array(0),
    private rowCount = 0,
  ) {}

  appendName(name: string): void {
    const row = this.rowCount++;
    const block = Math.floor(row / BLOCK_LENGTH);
    // `+` would leave spare capacity in each long string on Hermes; `join` does not.
    const text = [this.blockTexts[block] ?? NAME_SEPARATOR, name, NAME_SEPARATOR].join('');
    this.blockTexts[block] = text;
    this.endOffsets = ensureLength(this.endOffsets, this.rowCount);
    this.endOffsets[row] = text.length - 1;
  }

  getName(row: number): string {
    const { endOffsets } = this;
    const startOffset = (row & 31) === 0 ? 0 : endOffsets[row - 1]!;
    return this.blockTexts[row >> 5]!.slice(startOffset + 1, endOffsets[row]);
  }

  /** Removes from the given blocks of `candidates` each row whose name has another length. */
  retainRowsOfLength(
    { start, end }: NumberRange,
    candidates: Bitset,
    startBlock: number,
    endBlock: number,
  ): void {
    const { endOffsets } = this;
    const { words } = candidates;
    for (let block = startBlock; block < endBlock; block++) {
      let word = words[block]!;
      if (word === 0) continue;
      for (let bit = 0, startOffset = 1; bit < 32; bit++) {
        const length = endOffsets[(block << 5) + bit]! - startOffset;
        if (length < start || length >= end) word &= ~(1 << bit);
        startOffset += length + 1;
      }
      words[block] = word;
    }
  }

  /**
   * Removes from the given blocks of `candidates` each row whose name lacks `substring`. A leading
   * or trailing `NAME_SEPARATOR` anchors `substring`; it contains no other.
   */
  retainRowsContaining(
    substring: string,
    candidates: Bitset,
    startBlock: number,
    endBlock: number,
  ): void {
    const { blockTexts, endOffsets } = this;
    const { words } = candidates;
    const { clz32 } = Math;
    for (let block = startBlock; block < endBlock; block++) {
      let uncheckedBits = words[block]!;
      if (uncheckedBits === 0) continue;
      const text = blockTexts[block]!;
      const firstRow = block << 5;
      let matchedBits = 0;
      while (uncheckedBits !== 0) {
        let bit = 31 - clz32(uncheckedBits & -uncheckedBits);
        const hitOffset = text.indexOf(substring, bit === 0 ? 0 : endOffsets[firstRow + bit - 1]);
        if (hitOffset < 0) break;
        while (endOffsets[firstRow + bit]! <= hitOffset) bit++;
        matchedBits |= uncheckedBits & (1 << bit);
        uncheckedBits &= -2 << bit;
      }
      words[block] = matchedBits;
    }
  }
}
