import type { Task } from '@/lib/task';
import type { NameLiteral, SimpleNameRule, TextPattern, TextPredicate } from '@/query/types';

import { Bitset } from '../bitset';
import { addDirectoryRows } from '../directoryTable';
import type { IndexState } from '../indexState';
import { NAME_SEPARATOR } from '../nameColumn';
import { BLOCK_SLICE_LENGTH, retainRowsInSlices, visitRowsInSlices } from '../rowSet';
import { runInSlices } from '../slices';
import { createLiteralMatcher } from './literals';
import type { SearchCache } from './searchCache';

/** A predicate takes microseconds for one path, and a block has 32 of them. */
const PREDICATE_BLOCKS_PER_SLICE = 8;

/** Rows that match if `matchName` accepts them. */
interface PendingRows {
  rows: Bitset;
  matchName: TextPredicate;
}

/** The bitsets may be cached, so they must not be changed. */
export interface TextMatches {
  certainRows: Bitset;
  pending: PendingRows[];
}

/** Returns the rows whose parent directory `pattern` accepts. */
function* matchDirectories(
  { directories, entries }: IndexState,
  cache: SearchCache,
  { directoryLiterals, matchDirectory }: TextPattern,
): Task<Bitset> {
  const { paths, foldedPaths } = directories;
  let ids = cache.directoryIds;
  for (const literal of directoryLiterals) {
    const holdsLiteral = createLiteralMatcher(literal);
    ids = yield* cache.matchLiteral(literal, ids, (candidateIds) =>
      retainRowsInSlices(candidateIds, (id) => holdsLiteral(foldedPaths[id]!)),
    );
  }
  if (matchDirectory !== null) {
    const acceptedIds = (ids = ids.createCopy());
    yield* runInSlices(ids.blockCount, PREDICATE_BLOCKS_PER_SLICE, (start, end) =>
      acceptedIds.retainRows(start, end, (id) => matchDirectory(paths[id]!, foldedPaths[id]!)),
    );
  }
  const rows = Bitset.createEmpty(entries.rowCount);
  yield* visitRowsInSlices(ids, (id) => addDirectoryRows(directories, id, rows));
  return rows;
}

function getAnchoredText({ text, isAtStart, isAtEnd }: NameLiteral): string {
  return (isAtStart ? NAME_SEPARATOR : '') + text + (isAtEnd ? NAME_SEPARATOR : '');
}

export function* matchNameLiteral(
  { substrings }: IndexState,
  cache: SearchCache,
  literal: NameLiteral,
  candidates: Bitset,
): Task<Bitset> {
  if (literal.text.includes(NAME_SEPARATOR)) return Bitset.createEmpty();
  return yield* cache.matchLiteral(literal, candidates, (rows, heldLiteral) =>
    substrings.retainRowsContaining(
      getAnchoredText(literal),
      rows,
      heldLiteral && getAnchoredText(heldLiteral),
    ),
  );
}

function* applySimpleNameRule(
  { entries }: IndexState,
  { length, isSufficient }: SimpleNameRule,
  { rows, matchName }: PendingRows,
): Task<TextMatches> {
  const otherRows = rows.createCopy().intersectWith(entries.nonSimpleNameRows);
  const simpleRows = rows.createCopy().subtractRows(otherRows);
  yield* runInSlices(simpleRows.blockCount, BLOCK_SLICE_LENGTH, (start, end) =>
    entries.names.retainRowsOfLength(length, simpleRows, start, end),
  );
  if (isSufficient) return { certainRows: simpleRows, pending: [{ rows: otherRows, matchName }] };
  const pending = [{ rows: simpleRows.uniteWith(otherRows), matchName }];
  return { certainRows: Bitset.createEmpty(), pending };
}

function* matchPattern(
  state: IndexState,
  cache: SearchCache,
  pattern: TextPattern,
  candidates: Bitset,
): Task<TextMatches> {
  const { directoryLiterals, matchDirectory, nameLiterals, matchName, simpleNameRule } = pattern;
  let rows = candidates;
  if (directoryLiterals.length > 0 || matchDirectory !== null) {
    rows = rows.createCopy().intersectWith(yield* matchDirectories(state, cache, pattern));
  }
  for (const literal of nameLiterals) rows = yield* matchNameLiteral(state, cache, literal, rows);
  if (matchName === null) return { certainRows: rows, pending: [] };
  if (simpleNameRule !== null) {
    return yield* applySimpleNameRule(state, simpleNameRule, { rows, matchName });
  }
  return { certainRows: Bitset.createEmpty(), pending: [{ rows, matchName }] };
}

/** Decides `candidates` as far as that is possible without a call of `matchName`. */
export function* matchTextFilter(
  state: IndexState,
  cache: SearchCache,
  alternatives: readonly TextPattern[],
  candidates: Bitset,
): Task<TextMatches> {
  let certainRows = Bitset.createEmpty();
  const pending: PendingRows[] = [];
  for (const [index, pattern] of alternatives.entries()) {
    if (index > 0) yield;
    const matches = yield* matchPattern(state, cache, pattern, candidates);
    certainRows = index === 0 ? matches.certainRows : certainRows.createUnion(matches.certainRows);
    pending.push(...matches.pending.filter(({ rows }) => !rows.isEmpty()));
  }
  return { certainRows, pending };
}
