import type { Task } from '@/lib/task';

import { Bitset, BLOCK_LENGTH } from './bitset';
import { findCommonSubstrings } from './commonSubstrings';
import type { EntryTable } from './entryTable';
import { BLOCK_SLICE_LENGTH } from './rowSet';
import { runInRangeSlices } from './slices';

interface IndexedSubstring {
  text: string;
  rows: Bitset;
}

export interface SubstringTable {
  /** Commonest first. */
  substrings: IndexedSubstring[];
  /** The bitsets are exact for the rows of this many blocks; past them, they may omit rows. */
  blockCount: number;
  /** The size of the index when the substrings were selected. */
  sampledRowCount: number;
}

/** Each costs one bit per row. */
const MAX_SUBSTRING_COUNT = 144;
const SAMPLE_LENGTH = 1024;
/** A small index is quick to scan anyway, so selecting its substrings must be quick too. */
const MIN_ROWS_PER_SAMPLE = 32;
/** The substrings are selected again each time that the index has grown by this factor. */
const RESAMPLING_GROWTH = 1.25;
/** Up to this many of the newest blocks stay unindexed, so that a small change costs nothing. */
const MAX_UNINDEXED_BLOCK_COUNT = 16;
/** Further intersections cost more than scanning the candidates that they would remove. */
const MAX_INTERSECTION_COUNT = 3;
/** Its multiples spread evenly over an interval without following any period of the rows. */
const GOLDEN_RATIO = 0.618033988749895;

/**
 * Finds the names that contain a substring. A scan costs time for each hit, so the substrings with
 * the most hits in this index (`e`, `20`, `.jpg/`, `/img_202`) have their rows precomputed. Which
 * ones those are affects only the speed, never a result.
 */
export class SubstringIndex {
  constructor(
    private readonly entries: EntryTable,
    public table: SubstringTable = { substrings: [], blockCount: 0, sampledRowCount: 0 },
  ) {}

  /** Removes from `candidates` each row whose folded name lacks `text`; all contain `heldText`. */
  *retainRowsContaining(text: string, candidates: Bitset, heldText = ''): Task<void> {
    const { substrings, blockCount } = this.table;
    const equal = substrings.find((substring) => substring.text === text);
    if (equal !== undefined) {
      candidates.intersectWith(equal.rows, blockCount);
      yield* this.scanBlocks(text, candidates, blockCount);
      return;
    }
    // A name that contains `text` contains each part of it.
    selectRarestParts(substrings, text)
      .filter((part) => !heldText.includes(part.text))
      .forEach(({ rows }) => candidates.intersectWith(rows, blockCount));
    // A name that contains a longer substring around `text` needs no scan.
    const longer = substrings.find((substring) => substring.text.includes(text));
    const certainRows = longer && candidates.createCopy().intersectWith(longer.rows);
    if (certainRows) candidates.subtractRows(certainRows);
    yield* this.scanBlocks(text, candidates, 0);
    if (certainRows) candidates.uniteWith(certainRows);
  }

  /** Brings the bitsets up to date after rows were appended. */
  *indexNewRows(): Task<void> {
    const { rowCount } = this.entries;
    const blockCount = Math.floor(rowCount / BLOCK_LENGTH);
    if (blockCount - this.table.blockCount <= MAX_UNINDEXED_BLOCK_COUNT) return;
    const isSampleOutdated = rowCount > this.table.sampledRowCount * RESAMPLING_GROWTH;
    const texts = isSampleOutdated
      ? (yield* findCommonSubstrings(this.sampleNames())).slice(0, MAX_SUBSTRING_COUNT)
      : this.table.substrings.map(({ text }) => text);
    const indexedRowsByText = new Map(this.table.substrings.map(({ text, rows }) => [text, rows]));
    const substrings: IndexedSubstring[] = [];
    for (const text of texts) {
      const indexedRows = indexedRowsByText.get(text);
      const rows = indexedRows ?? Bitset.createEmpty();
      yield* this.indexBlocks(text, rows, indexedRows ? this.table.blockCount : 0, blockCount);
      substrings.push({ text, rows });
      yield;
    }
    const sampledRowCount = isSampleOutdated ? rowCount : this.table.sampledRowCount;
    this.table = { substrings, blockCount, sampledRowCount };
  }

  private indexBlocks(
    text: string,
    rows: Bitset,
    startBlock: number,
    endBlock: number,
  ): Task<void> {
    rows.reserveRows(endBlock * BLOCK_LENGTH);
    return runInRangeSlices(startBlock, endBlock, BLOCK_SLICE_LENGTH, (start, end) => {
      rows.addRange(start * BLOCK_LENGTH, end * BLOCK_LENGTH);
      this.entries.foldedNames.retainRowsContaining(text, rows, start, end);
    });
  }

  private scanBlocks(text: string, candidates: Bitset, startBlock: number): Task<void> {
    return runInRangeSlices(startBlock, candidates.blockCount, BLOCK_SLICE_LENGTH, (start, end) =>
      this.entries.foldedNames.retainRowsContaining(text, candidates, start, end),
    );
  }

  private sampleNames(): string[] {
    const { foldedNames, rowCount } = this.entries;
    return Array.from(
      { length: Math.min(SAMPLE_LENGTH, Math.floor(rowCount / MIN_ROWS_PER_SAMPLE)) },
      (_, index) => foldedNames.getName(Math.floor(((index * GOLDEN_RATIO) % 1) * rowCount)),
    );
  }
}

/** Returns the rarest indexed substrings of `text`, none of which contains another. */
function selectRarestParts(substrings: IndexedSubstring[], text: string): IndexedSubstring[] {
  const parts: IndexedSubstring[] = [];
  for (let index = substrings.length - 1; index >= 0; index--) {
    const substring = substrings[index]!;
    if (!text.includes(substring.text)) continue;
    if (parts.some((part) => part.text.includes(substring.text))) continue;
    if (parts.push(substring) === MAX_INTERSECTION_COUNT) break;
  }
  return parts;
}
