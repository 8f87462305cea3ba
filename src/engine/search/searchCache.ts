import type { Task } from '@/lib/task';
import type { NameLiteral } from '@/query/types';

import type { Bitset } from '../bitset';
import type { BitsetRowSet } from '../rowSet';
import { impliesLiteral } from './literals';

/** Enough to delete a long query key by key. Each entry costs one bit per row. */
const MAX_ENTRY_COUNT = 32;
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

  /**
   * Returns those of `candidates` that hold `literal`. `removeMismatches` gets only the ones that
   * held a part of it, so each further character of a term has less to scan.
   */
  *matchLiteral(
    literal: NameLiteral,
    candidates: Bitset,
    removeMismatches: (rows: Bitset) => Task<void>,
  ): Task<Bitset> {
    const [closest] = this.literalResults
      .filter((result) => result.candidates === candidates)
      .filter((result) => impliesLiteral(literal, result.literal))
      .sort((first, second) => second.literal.text.length - first.literal.text.length);
    if (closest !== undefined && impliesLiteral(closest.literal, literal)) return closest.rows;
    const rows = (closest?.rows ?? candidates).createCopy();
    yield* removeMismatches(rows);
    this.literalResults.unshift({ literal, candidates, rows });
    this.literalResults.splice(MAX_LITERAL_RESULT_COUNT);
    return rows;
  }
}
