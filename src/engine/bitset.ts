import { ensureLength } from './typedArrays';

/** A block is the rows of one word: row `r` is bit `r & 31` of word `r >> 5`. */
export const BLOCK_LENGTH = 32;

export function getBlockCount(rowCount: number): number {
  return Math.ceil(rowCount / BLOCK_LENGTH);
}

const BIT_COUNTS_BY_HALF_WORD = new Uint8Array(0x10000);
for (let value = 1; value < 0x10000; value++) {
  BIT_COUNTS_BY_HALF_WORD[value] = BIT_COUNTS_BY_HALF_WORD[value >> 1]! + (value & 1);
}

/**
 * A set of rows, one bit each. Rows past the last word are absent.
 *
 * The loops keep `words` and its length in locals and repeat the bit arithmetic inline: on Hermes a
 * call costs four times as much as an element read, and `length` of a typed array eight times.
 */
export class Bitset {
  constructor(public words: Int32Array) {}

  static createEmpty(rowCount = 0): Bitset {
    return new Bitset(new Int32Array(getBlockCount(rowCount)));
  }

  static createFull(rowCount: number): Bitset {
    const bitset = Bitset.createEmpty(rowCount);
    if (rowCount > 0) bitset.addRange(0, rowCount);
    return bitset;
  }

  get blockCount(): number {
    return this.words.length;
  }

  hasRow(row: number): boolean {
    return ((this.words[row >> 5] ?? 0) & (1 << (row & 31))) !== 0;
  }

  addRow(row: number): void {
    this.reserveRows(row + 1);
    this.words[row >> 5]! |= 1 << (row & 31);
  }

  removeRow(row: number): void {
    this.words[row >> 5]! &= ~(1 << (row & 31));
  }

  reserveRows(rowCount: number): void {
    this.words = ensureLength(this.words, (rowCount + 31) >> 5);
  }

  /** Adds the rows of `[start, end)`, which must be reserved and not empty. */
  addRange(start: number, end: number): void {
    const { words } = this;
    const firstBlock = start >> 5;
    const lastBlock = (end - 1) >> 5;
    const firstMask = -1 << (start & 31);
    const lastMask = -1 >>> (31 - ((end - 1) & 31));
    if (firstBlock === lastBlock) {
      words[firstBlock]! |= firstMask & lastMask;
      return;
    }
    words[firstBlock]! |= firstMask;
    for (let block = firstBlock + 1; block < lastBlock; block++) words[block] = -1;
    words[lastBlock]! |= lastMask;
  }

  /** Adds `rows[start]` to `rows[end - 1]`, which must be reserved. */
  addListedRows(rows: ArrayLike<number>, start: number, end: number): void {
    const { words } = this;
    for (let index = start; index < end; index++) {
      const row = rows[index]!;
      words[row >> 5]! |= 1 << (row & 31);
    }
  }

  /** Adds `mapping[row]`, which must be reserved, for each row of `source` in the given blocks. */
  addMappedRows(source: Bitset, mapping: Uint32Array, startBlock: number, endBlock: number): void {
    const { words } = this;
    const sourceWords = source.words;
    const { clz32 } = Math;
    for (let block = startBlock; block < endBlock; block++) {
      for (let word = sourceWords[block]!; word !== 0; word &= word - 1) {
        const mappedRow = mapping[(block << 5) + 31 - clz32(word & -word)]!;
        words[mappedRow >> 5]! |= 1 << (mappedRow & 31);
      }
    }
  }

  createCopy(): Bitset {
    return new Bitset(this.words.slice());
  }

  /** Keeps only the rows that `other` has too, and all those from `endBlock` on. */
  intersectWith(other: Bitset, endBlock = Infinity): this {
    const { words } = this;
    const otherWords = other.words;
    const sharedCount = Math.min(words.length, otherWords.length, endBlock);
    for (let block = 0; block < sharedCount; block++) {
      const word = words[block]!;
      if (word !== 0) words[block] = word & otherWords[block]!;
    }
    words.fill(0, sharedCount, endBlock);
    return this;
  }

  /** Adds the reserved rows that `other` has. */
  uniteWith(other: Bitset): this {
    const { words } = this;
    const otherWords = other.words;
    const sharedCount = Math.min(words.length, otherWords.length);
    for (let block = 0; block < sharedCount; block++) {
      const otherWord = otherWords[block]!;
      if (otherWord !== 0) words[block]! |= otherWord;
    }
    return this;
  }

  createUnion(other: Bitset): Bitset {
    const isLonger = this.blockCount > other.blockCount;
    return isLonger ? this.createCopy().uniteWith(other) : other.createCopy().uniteWith(this);
  }

  subtractRows(other: Bitset): this {
    const { words } = this;
    const otherWords = other.words;
    const sharedCount = Math.min(words.length, otherWords.length);
    for (let block = 0; block < sharedCount; block++) {
      const otherWord = otherWords[block]!;
      if (otherWord !== 0) words[block]! &= ~otherWord;
    }
    return this;
  }

  isEmpty(): boolean {
    const { words, blockCount } = this;
    for (let block = 0; block < blockCount; block++) if (words[block] !== 0) return false;
    return true;
  }

  isSubsetOf(other: Bitset): boolean {
    const { words, blockCount } = this;
    const otherWords = other.words;
    for (let block = 0; block < blockCount; block++) {
      const word = words[block]!;
      if (word !== 0 && (word & otherWords[block]!) !== word) return false;
    }
    return true;
  }

  countRows(): number {
    const { words, blockCount } = this;
    const bitCounts = BIT_COUNTS_BY_HALF_WORD;
    let rowCount = 0;
    for (let block = 0; block < blockCount; block++) {
      const word = words[block]!;
      if (word !== 0) rowCount += bitCounts[word & 0xffff]! + bitCounts[word >>> 16]!;
    }
    return rowCount;
  }

  /** Calls `visitRow` for each row of the given blocks, in ascending order. */
  visitRows(startBlock: number, endBlock: number, visitRow: (row: number) => void): void {
    const { words } = this;
    const { clz32 } = Math;
    for (let block = startBlock; block < endBlock; block++) {
      for (let word = words[block]!; word !== 0; word &= word - 1) {
        visitRow((block << 5) + 31 - clz32(word & -word));
      }
    }
  }

  /** Removes each row of the given blocks for which `isRetained` is false. */
  retainRows(startBlock: number, endBlock: number, isRetained: (row: number) => boolean): void {
    const { words } = this;
    const { clz32 } = Math;
    for (let block = startBlock; block < endBlock; block++) {
      for (let word = words[block]!; word !== 0; word &= word - 1) {
        const lowestBit = word & -word;
        if (!isRetained((block << 5) + 31 - clz32(lowestBit))) words[block]! &= ~lowestBit;
      }
    }
  }

  /** Appends to `output` those of `rows[start]` to `rows[end - 1]` that this set has. */
  collectListedRows(rows: Uint32Array, start: number, end: number, output: number[]): void {
    const { words } = this;
    for (let index = start; index < end; index++) {
      const row = rows[index]!;
      if ((words[row >> 5]! & (1 << (row & 31))) !== 0) output.push(row);
    }
  }

  /** Returns this set after the rows that `keptRows` lacks are deleted and the rest renumbered. */
  createCompacted(keptRows: Bitset, keptRowCount: number): Bitset {
    const { words } = this;
    const keptWords = keptRows.words;
    const compacted = Bitset.createEmpty(keptRowCount);
    const compactedWords = compacted.words;
    const sharedCount = Math.min(words.length, keptWords.length);
    let nextRow = 0;
    for (let block = 0; block < sharedCount; block++) {
      const word = words[block]!;
      const keptWord = keptWords[block]!;
      if (keptWord === -1) {
        const shift = nextRow & 31;
        compactedWords[nextRow >> 5]! |= word << shift;
        if (shift !== 0) compactedWords[(nextRow >> 5) + 1] = word >>> (32 - shift);
        nextRow += BLOCK_LENGTH;
        continue;
      }
      for (let rest = keptWord; rest !== 0; rest &= rest - 1, nextRow++) {
        if ((word & rest & -rest) !== 0) compactedWords[nextRow >> 5]! |= 1 << (nextRow & 31);
      }
    }
    return compacted;
  }
}
