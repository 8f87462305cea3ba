import type { Task } from '@/lib/task';
import type { QueryToken } from '@/query/types';

import type { EntryTable } from '../entryTable';
import type { IndexState } from '../indexState';
import { BitsetRowSet } from '../rowSet';
import { matchColumnFilter } from './columnFilters';
import type { SearchCache } from './searchCache';
import { matchTextFilter, type TextMatches } from './textFilter';

type RowPredicate = (row: number) => boolean;

export interface Candidates {
  rows: BitsetRowSet;
  /** A candidate matches if all of these accept it. They can take milliseconds for one row. */
  predicates: RowPredicate[];
}

export function createTokenListKey(tokens: readonly QueryToken[]): string {
  return JSON.stringify(tokens.map(({ isNegated, cacheKey }) => [isNegated, cacheKey]));
}

function createRowPredicate(
  { names, foldedNames }: EntryTable,
  { certainRows, pending }: TextMatches,
  isNegated: boolean,
): RowPredicate {
  return (row) => {
    let isMatch = certainRows.hasRow(row);
    for (let index = 0; index < pending.length && !isMatch; index++) {
      const { rows, matchName } = pending[index]!;
      isMatch = rows.hasRow(row) && matchName(names.getName(row), foldedNames.getName(row));
    }
    return isMatch !== isNegated;
  };
}

function* applyToken(
  state: IndexState,
  cache: SearchCache,
  { filter, isNegated }: QueryToken,
  { rows, predicates }: Candidates,
): Task<Candidates> {
  const matches =
    filter.type === 'text'
      ? yield* matchTextFilter(state, cache, filter.alternatives, rows.bitset)
      : { certainRows: yield* matchColumnFilter(state, cache, filter, rows.bitset), pending: [] };
  const remainingRows = isNegated
    ? rows.bitset.createCopy().subtractRows(matches.certainRows)
    : matches.pending.reduce((union, { rows }) => union.createUnion(rows), matches.certainRows);
  return {
    rows: new BitsetRowSet(remainingRows),
    predicates:
      matches.pending.length === 0
        ? predicates
        : [...predicates, createRowPredicate(state.entries, matches, isNegated)],
  };
}

/**
 * Narrows the visible rows token by token, starting after the longest cached run of leading tokens.
 * The calls of `matchName` are left for last, when the fewest rows remain.
 */
export function* findCandidates(
  state: IndexState,
  cache: SearchCache,
  tokens: readonly QueryToken[],
): Task<Candidates> {
  const lastToken = tokens[tokens.length - 1];
  if (lastToken === undefined) return { rows: cache.visibleRows, predicates: [] };
  const key = createTokenListKey(tokens);
  const cachedRows = cache.getMatches(key);
  if (cachedRows !== undefined) return { rows: cachedRows, predicates: [] };

  const earlier = yield* findCandidates(state, cache, tokens.slice(0, -1));
  if (earlier.rows.count === 0) return earlier;
  const candidates = yield* applyToken(state, cache, lastToken, earlier);
  if (candidates.predicates.length === 0) cache.storeMatches(key, candidates.rows);
  yield;
  return candidates;
}
