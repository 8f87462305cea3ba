import type { Task } from '@/lib/task';
import type { NameLiteral, TextPattern, TextPredicate } from '@/query/types';

import { Bitset } from '../bitset';
import { addDirectoryRows } from '../directoryTable';
import type { IndexState } from '../indexState';
import { NAME_SEPARATOR } from '../nameColumn';
import { runInSlices } from '../slices';
import type { SearchCache } from './searchCache';

const DIRECTORIES_PER_SLICE = 256;

/** Rows that match if `matchName` accepts them. */
export interface PendingRows {
  rows: Bitset;
  matchName: TextPredicate;
}

export interface TextMatches {
  certainRows: Bitset;
  pending: PendingRows[];
}

function* matchDirectories(state: IndexState, matchDirectory: TextPredicate): Task<Bitset> {
  const { directories } = state;
  const { paths, foldedPaths } = directories;
  const rows = Bitset.createEmpty();
  yield* runInSlices(paths.length, DIRECTORIES_PER_SLICE, (start, end) => {
    rows.reserveRows(state.entries.rowCount);
    for (let id = start; id < end; id++) {
      if (matchDirectory(paths[id]!, foldedPaths[id]!)) addDirectoryRows(directories, id, rows);
    }
  });
  return rows;
}

function* matchLiteral(
  state: IndexState,
  cache: SearchCache,
  literal: NameLiteral,
  candidates: Bitset,
): Task<Bitset> {
  if (literal.text.includes(NAME_SEPARATOR)) return Bitset.createEmpty();
  const prefix = literal.isAtStart ? NAME_SEPARATOR : '';
  const text = prefix + literal.text + (literal.isAtEnd ? NAME_SEPARATOR : '');
  const earlier = cache.findSubstringResult(text, candidates);
  if (earlier?.text === text) return earlier.rows;
  const rows = (earlier?.rows ?? candidates).createCopy();
  yield* state.substrings.retainRowsContaining(text, rows);
  cache.storeSubstringResult({ text, candidates, rows });
  return rows;
}

/** The result may be cached or be `candidates` itself, so it must not be changed. */
function* matchPattern(
  state: IndexState,
  cache: SearchCache,
  { matchDirectory, nameLiterals }: TextPattern,
  candidates: Bitset,
): Task<Bitset> {
  let rows = candidates;
  if (matchDirectory !== null) {
    rows = rows.createCopy().intersectWith(yield* matchDirectories(state, matchDirectory));
  }
  for (const literal of nameLiterals) rows = yield* matchLiteral(state, cache, literal, rows);
  return rows;
}

/** Decides `candidates` as far as that is possible without a call of `matchName`. */
export function* matchTextFilter(
  state: IndexState,
  cache: SearchCache,
  alternatives: readonly TextPattern[],
  candidates: Bitset,
): Task<TextMatches> {
  let certainRows: Bitset | undefined;
  const pending: PendingRows[] = [];
  for (const pattern of alternatives) {
    const rows = yield* matchPattern(state, cache, pattern, candidates);
    if (pattern.matchName !== null) pending.push({ rows, matchName: pattern.matchName });
    else certainRows = certainRows === undefined ? rows : certainRows.createUnion(rows);
  }
  return { certainRows: certainRows ?? Bitset.createEmpty(), pending };
}
