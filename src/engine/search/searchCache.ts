import type { Bitset } from '../bitset';
import type { BitsetRowSet } from '../rowSet';

/** Enough to delete a long query key by key. Each entry costs one bit per row. */
const MAX_ENTRY_COUNT = 32;

interface SubstringResult {
  text: string;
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
  private substringResults: SubstringResult[] = [];

  constructor(readonly visibleRows: BitsetRowSet) {}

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

  /** Returns the result among the same `candidates` for the longest part of `text`. */
  findSubstringResult(text: string, candidates: Bitset): SubstringResult | undefined {
    return this.substringResults
      .filter((result) => result.candidates === candidates && text.includes(result.text))
      .sort((first, second) => second.text.length - first.text.length)[0];
  }

  storeSubstringResult(result: SubstringResult): void {
    this.substringResults = [result, ...this.substringResults.slice(0, MAX_ENTRY_COUNT / 4)];
  }
}
