import type { Task } from '@/lib/task';
import type { NameLiteral } from '@/query/types';

import type { Bitset } from '../bitset';
import { OrderedRows } from '../orderedRows';
import type { Permutation } from '../permutation';
import type { BitsetRowSet } from '../rowSet';
import { impliesLiteral } from './literals';

/** Enough to delete a long query key by key. Each entry costs one bit per row. */
const MAX_ENTRY_COUNT = 24;
const MAX_ORDERED_RESULT_COUNT = 4;
const MAX_LITERAL_RESULT_COUNT = 12;

interface LiteralResult {
  literal: NameLiteral;
  candidates: Bitset;
  rows: Bitset;
}

/**
 * What recent searches found, for one version of the index. Typing repeats its earlier tokens and
 * extends its last one, and a backspace returns to an earlier query. No bitset in here changes.
 */
export class SearchCache {
  private readonly matchesByKey = new Map<string, BitsetRowSet>();
  /** Newest first. */
  private readonly literalResults: LiteralResult[] = [];

  private orderedResults: OrderedRows[] = [];

  constructor(
    readonly visibleRows: BitsetRowSet,
    readonly directoryIds: Bitset,
  ) {}

  getMatches(tokenListKey: string): BitsetRowSet | undefined {
    const matches = this.matchesByKey.get(tokenListKey);
    if (matches !== undefined) this.storeMatches(tokenListKey, matches);
    return matches;
  }

  /** A `Map` keeps insertion order, so its first key is the least recently used. */
  storeMatches(tokenListKey: string, matches: BitsetRowSet): void {
    const { matchesByKey } = this;
    matchesByKey.delete(tokenListKey);
    matchesByKey.set(tokenListKey, matches);
    if (matchesByKey.size > MAX_ENTRY_COUNT) matchesByKey.delete(matchesByKey.keys().next().value!);
  }

  /** The last letters of a word, a space or a backspace often leave the matches as they were. */
  getOrderedRows(matches: BitsetRowSet, permutation: Permutation): OrderedRows {
    const results = this.orderedResults.filter((result) => result.permutation === permutation);
    const equalResult = results.find(
      ({ rowSet }) =>
        rowSet === matches ||
        (rowSet.count === matches.count && matches.bitset.isSubsetOf(rowSet.bitset)),
    );
    if (equalResult !== undefined) return equalResult;
    const result = new OrderedRows(matches, permutation);
    this.orderedResults = [result, ...results].slice(0, MAX_ORDERED_RESULT_COUNT);
    return result;
  }

  /**
   * Returns those of `candidates` that hold `literal`. `removeMismatches` gets only the ones that
   * held a part of it, `heldLiteral`, so each further character of a term has less to scan.
   */
  *matchLiteral(
    literal: NameLiteral,
    candidates: Bitset,
    removeMismatches: (rows: Bitset, heldLiteral?: NameLiteral) => Task<void>,
  ): Task<Bitset> {
    const [closest] = this.literalResults
      .filter((result) => result.candidates === candidates)
      .filter((result) => impliesLiteral(literal, result.literal))
      .sort((first, second) => second.literal.text.length - first.literal.text.length);
    if (closest !== undefined && impliesLiteral(closest.literal, literal)) return closest.rows;
    const rows = (closest?.rows ?? candidates).createCopy();
    yield* removeMismatches(rows, closest?.literal);
    this.literalResults.unshift({ literal, candidates, rows });
    this.literalResults.splice(MAX_LITERAL_RESULT_COUNT);
    return rows;
  }
}
