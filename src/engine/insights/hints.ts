import type { Task } from '@/lib/task';
import {
  foldText,
  listPlainTerms,
  listRewrites,
  parseQueryText,
  replacePlainTerm,
  type QueryRewrite,
} from '@/query';
import type { ParsedQuery, QueryToken } from '@/query/types';

import type { SearchIndexReader } from '../types';
import { findNearestSpelling, NEWEST_FIRST } from './nearestSpelling';

export interface Replacement {
  kind: 'spelling' | QueryRewrite['kind'];
  query: string;
  /** Never 0. */
  count: number;
}

export interface Hints {
  replacements: Replacement[];
  disconnectedMatches: { volumeId: string; count: number }[];
}

const MAX_REPLACEMENT_COUNT = 3;
/** Each rewrite costs a search, and each correction a scan of names. */
const MAX_TRIED_REWRITE_COUNT = 16;
const MAX_CORRECTED_TERM_COUNT = 2;

function* countMatches(index: SearchIndexReader, tokens: readonly QueryToken[]): Task<number> {
  yield;
  // Without tokens the app shows its start page, not every entry.
  if (tokens.length === 0) return 0;
  return (yield* index.search({ tokens, sortOrder: NEWEST_FIRST })).matches.count;
}

/** Returns the query with each plain term that no name contains respelled, or null. */
function* correctSpelling(index: SearchIndexReader, query: ParsedQuery): Task<string | null> {
  const absentTerms = [];
  for (const term of listPlainTerms(query.text)) {
    const tokens = query.tokens.filter(({ start }) => start === term.start);
    if ((yield* countMatches(index, tokens)) === 0) absentTerms.push(term);
    if (absentTerms.length > MAX_CORRECTED_TERM_COUNT) return null;
  }
  const absentStarts = absentTerms.map(({ start }) => start);
  const otherTokens = query.tokens.filter(({ start }) => !absentStarts.includes(start));
  let { text } = query;
  for (const term of absentTerms.reverse()) {
    const spelling = yield* findNearestSpelling(index, foldText(term.value), otherTokens);
    if (spelling === null) return null;
    text = replacePlainTerm(text, term, spelling);
  }
  return absentTerms.length > 0 ? text.trim() : null;
}

function* findReplacements(index: SearchIndexReader, query: ParsedQuery, now: number) {
  const correctedText = yield* correctSpelling(index, query);
  const candidates: Omit<Replacement, 'count'>[] = [
    ...(correctedText === null ? [] : [{ kind: 'spelling', query: correctedText } as const]),
    ...listRewrites(query.text).slice(0, MAX_TRIED_REWRITE_COUNT),
  ];
  const replacements: Replacement[] = [];
  for (const candidate of candidates) {
    if (replacements.length === MAX_REPLACEMENT_COUNT) break;
    const count = yield* countMatches(index, parseQueryText(candidate.query, now).tokens);
    if (count > 0) replacements.push({ ...candidate, count });
  }
  return replacements;
}

/** Finds ways on from `query`, which has no matches. */
export function* findHints(
  index: SearchIndexReader,
  query: ParsedQuery,
  now: number,
  disconnectedVolumeIds: readonly string[] = [],
): Task<Hints> {
  const hints: Hints = { replacements: [], disconnectedMatches: [] };
  if (query.tokens.length === 0) return hints;
  hints.replacements = yield* findReplacements(index, query, now);
  for (const volumeId of disconnectedVolumeIds) {
    yield;
    const count = yield* index.countVolumeMatches(query.tokens, volumeId);
    if (count > 0) hints.disconnectedMatches.push({ volumeId, count });
  }
  return hints;
}
