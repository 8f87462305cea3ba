import type { Task } from '@/lib/task';
import type { SortOrder } from '@/model/sortOrder';
import type { QueryToken } from '@/query/types';

import { HEAVY_SLICE_LENGTH, runInSlices } from '../slices';
import type { SearchIndexReader } from '../types';
import { findApproximateMatch } from './approximateMatch';

/** Any order gives the same counts. */
export const NEWEST_FIRST: SortOrder = { field: 'modified', direction: 'desc' };

const MIN_LETTER_COUNT = 3;
const MAX_TERM_LENGTH = 32;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** Comparing an excerpt takes some microseconds per character of the term. */
const MAX_COMPARED_CHARACTER_COUNT = 40_000;
/** A prime above any row count: stepping by it visits each row once, and samples them evenly. */
const SAMPLING_STRIDE = 15_485_863;

const LETTER = /[a-z\u00aa-\u1fff\u3040-\ud7ff]/g;
const FIRST_TO_LAST_LETTER = new RegExp(`${LETTER.source}(?:.*${LETTER.source})?`);

interface TermPiece {
  text: string;
  offset: number;
}

function countLetters(text: string): number {
  return text.match(LETTER)?.length ?? 0;
}

/**
 * Returns one piece more than there can be edits, so a near spelling holds one of them unchanged.
 * A character is left out between pieces, so that no swap touches two.
 */
function splitIntoPieces(term: string, maxEditCount: number): TermPiece[] {
  const stride = (term.length + 1) / (maxEditCount + 1);
  return Array.from({ length: maxEditCount + 1 }, (_, index) => {
    const offset = Math.round(index * stride);
    return { text: term.slice(offset, Math.round((index + 1) * stride) - 1), offset };
  });
}

function createPieceToken(pieces: TermPiece[]): QueryToken {
  const alternatives = pieces.map(({ text }) => ({
    directoryLiterals: [],
    matchDirectory: null,
    simpleNameRule: null,
    nameLiterals: [{ text, isAtStart: false, isAtEnd: false }],
    matchName: null,
  }));
  const cacheKey = `pieces:${JSON.stringify(pieces)}`;
  const filter = { type: 'text', alternatives } as const;
  return { text: '', start: 0, end: 0, isNegated: false, filter, cacheKey };
}

/** Counts the distinct excerpts of names around a piece, which are far fewer than the names. */
function* countExcerpts(
  index: SearchIndexReader,
  term: string,
  maxEditCount: number,
  otherTokens: readonly QueryToken[],
): Task<Map<string, number>> {
  const pieces = splitIntoPieces(term, maxEditCount);
  const tokens = [...otherTokens, createPieceToken(pieces)];
  const { matches } = yield* index.search({ tokens, sortOrder: NEWEST_FIRST });
  const rows = yield* index.listRows(matches, NEWEST_FIRST);
  const view = index.getView();
  const maxExcerptCount = MAX_COMPARED_CHARACTER_COUNT / term.length;
  const countByExcerpt = new Map<string, number>();

  function addExcerpts(name: string, { text, offset }: TermPiece): void {
    for (let hit = name.indexOf(text); hit >= 0; hit = name.indexOf(text, hit + 1)) {
      const start = hit - offset;
      const end = start + term.length + maxEditCount;
      const excerpt = name.slice(Math.max(start - maxEditCount, 0), end);
      countByExcerpt.set(excerpt, (countByExcerpt.get(excerpt) ?? 0) + 1);
    }
  }

  yield* runInSlices(rows.length, HEAVY_SLICE_LENGTH / 4, (start, end) => {
    for (let position = start; position < end; position++) {
      if (countByExcerpt.size >= maxExcerptCount) return;
      const name = view.getFoldedName(rows[(position * SAMPLING_STRIDE) % rows.length]!);
      for (let piece = 0; piece < pieces.length; piece++) addExcerpts(name, pieces[piece]!);
    }
  });
  return countByExcerpt;
}

/** An edit at either end may pick up the punctuation next to a word: `invoicee` → `invoice_`. */
function trimSpelling(spelling: string, term: string): string {
  const isWord = FIRST_TO_LAST_LETTER.exec(term)?.[0] === term;
  return isWord ? (FIRST_TO_LAST_LETTER.exec(spelling)?.[0] ?? '') : spelling;
}

/**
 * Returns the text nearest to the folded `term` in the names that match `otherTokens`, or null.
 * Of equally near ones, the most frequent wins. Numbers have no spelling.
 */
export function* findNearestSpelling(
  index: SearchIndexReader,
  term: string,
  otherTokens: readonly QueryToken[],
): Task<string | null> {
  if (countLetters(term) < MIN_LETTER_COUNT || term.length > MAX_TERM_LENGTH) return null;
  const maxEditCount = term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const excerpts = Array.from(yield* countExcerpts(index, term, maxEditCount, otherTokens));
  const countBySpelling = new Map<string, number>();
  let best = { spelling: null as string | null, editCount: maxEditCount, count: 0 };

  function compareExcerpt([excerpt, excerptCount]: [string, number]): void {
    const { text, editCount } = findApproximateMatch(term, excerpt);
    if (editCount > best.editCount) return;
    const spelling = trimSpelling(text, term);
    if (countLetters(spelling) < MIN_LETTER_COUNT) return;
    const count = (countBySpelling.get(spelling) ?? 0) + excerptCount;
    countBySpelling.set(spelling, count);
    if (editCount < best.editCount || count > best.count) best = { spelling, editCount, count };
  }

  yield* runInSlices(excerpts.length, 16, (start, end) =>
    excerpts.slice(start, end).forEach(compareExcerpt),
  );
  return best.spelling;
}
