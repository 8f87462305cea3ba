import { runTaskSynchronously, type Task } from '@/lib/task';

import { Bitset } from '../bitset';
import type { IndexState } from '../indexState';
import { FIRST_PAGE_LENGTH, OrderedRows } from '../orderedRows';
import type { Permutation } from '../permutation';
import { BitsetRowSet } from '../rowSet';
import type { SearchRequest, SearchResults } from '../types';
import { createTokenListKey, findCandidates, type Candidates } from './matchTokens';
import type { SearchCache } from './searchCache';

/** The cost of a predicate varies a thousandfold, so its slices end by the clock. */
const PREDICATE_SLICE_MS = 2;
/** Also ends a slice where the clock stands still. */
const MAX_PREDICATE_SLICE_LENGTH = 4096;
/** A search that takes longer reports the rows that it has found by then. */
const FIRST_ROWS_DELAY_MS = 16;

/** Appends the accepted rows from `rows[start]` on to `matchedRows`; returns where it stopped. */
function testRowSlice(
  { predicates }: Candidates,
  rows: readonly number[],
  start: number,
  matchedRows: number[],
): number {
  const deadline = Date.now() + PREDICATE_SLICE_MS;
  const end = Math.min(rows.length, start + MAX_PREDICATE_SLICE_LENGTH);
  let index = start;
  while (index < end && (index === start || Date.now() < deadline)) {
    const row = rows[index++]!;
    let isMatch = true;
    for (let position = 0; position < predicates.length && isMatch; position++) {
      isMatch = predicates[position]!(row);
    }
    if (isMatch) matchedRows.push(row);
  }
  return index;
}

/** Tests the candidates in sort order, so that the matches found so far are the leading ones. */
function* testCandidates(
  candidates: Candidates,
  permutation: Permutation,
  onFirstRows: SearchRequest['onFirstRows'],
): Task<BitsetRowSet> {
  const orderedCandidates = new OrderedRows(candidates.rows, permutation);
  const matches = Bitset.createEmpty(permutation.rowsByRank.length);
  const matchedRows: number[] = [];
  const reportTime = Date.now() + FIRST_ROWS_DELAY_MS;
  let reportFirstRows = onFirstRows;
  for (let index = 0; index < candidates.rows.count;) {
    if (reportFirstRows !== undefined && matchedRows.length > 0 && Date.now() >= reportTime) {
      reportFirstRows(matchedRows.slice(0, FIRST_PAGE_LENGTH));
      reportFirstRows = undefined;
    }
    if (index > 0) yield;
    const rows = yield* orderedCandidates.findRows(index + MAX_PREDICATE_SLICE_LENGTH);
    const earlierCount = matchedRows.length;
    index = testRowSlice(candidates, rows, index, matchedRows);
    matches.addListedRows(matchedRows, earlierCount, matchedRows.length);
  }
  return new BitsetRowSet(matches, matchedRows.length);
}

export function* runSearch(
  state: IndexState,
  cache: SearchCache,
  { tokens, sortOrder, onFirstRows }: SearchRequest,
): Task<SearchResults> {
  // Taken before the first pause, so that it holds every row of `cache.visibleRows`.
  const permutation = state.orders.getPermutation(sortOrder);
  const candidates = yield* findCandidates(state, cache, tokens);
  let matches = candidates.rows;
  if (candidates.predicates.length > 0) {
    matches = yield* testCandidates(candidates, permutation, onFirstRows);
    cache.storeMatches(createTokenListKey(tokens), matches);
  }
  const orderedRows = cache.getOrderedRows(matches, permutation);
  yield* orderedRows.findRows(FIRST_PAGE_LENGTH);
  return {
    matches,
    getRows: (rowCount) => runTaskSynchronously(orderedRows.findRows(rowCount)).slice(0, rowCount),
  };
}
