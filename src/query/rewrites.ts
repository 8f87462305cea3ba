import { splitIntoLexemes, type Lexeme } from './lexer';
import { foldText } from './text/foldText';
import { hasWildcard } from './textTerm';
import type { TokenSpan } from './types';
import { escapeWildcardsAndQuotes, writeTerm } from './writeTerm';

export interface QueryRewrite {
  kind: 'period' | 'directory' | 'wildcard' | 'withoutFilter';
  query: string;
}

/** A term that is not negated and has no wildcard, slash or alternative. */
export interface PlainTerm extends TokenSpan {
  /** Without quotes. */
  value: string;
}

const PERIOD_FILTERS = new Map([
  ['today', 'modified:today'],
  ['yesterday', 'modified:yesterday'],
  ['this week', 'modified:week'],
  ['this month', 'modified:month'],
  ['last month', 'modified:lastmonth'],
  ['this year', 'modified:year'],
]);

function replaceSpan(
  text: string,
  { start, end }: Omit<TokenSpan, 'text'>,
  replacement: string,
): string {
  const tail = text.slice(end);
  return (text.slice(0, start) + replacement + (replacement ? tail : tail.trimStart())).trim();
}

export function listPlainTerms(text: string): PlainTerm[] {
  return splitIntoLexemes(text).flatMap((lexeme) => {
    if (lexeme.type !== 'term' || lexeme.isNegated || lexeme.alternatives.length > 1) return [];
    const [value = ''] = lexeme.alternatives;
    const isPlain = value !== '' && !hasWildcard(value) && !value.includes('/');
    return isPlain ? [{ text: lexeme.text, start: lexeme.start, end: lexeme.end, value }] : [];
  });
}

/** Puts the literal `value` where `term` stands. Earlier terms keep their offsets. */
export function replacePlainTerm(text: string, term: PlainTerm, value: string): string {
  const replacement = writeTerm([escapeWildcardsAndQuotes(value)]);
  return text.slice(0, term.start) + replacement + text.slice(term.end);
}

function openWildcardEnds(term: string): string {
  if (!hasWildcard(term) || term.endsWith('/')) return term;
  const nameStart = term.lastIndexOf('/') + 1;
  return `${term.slice(0, nameStart)}*${term.slice(nameStart)}*`.replace(/\*+/g, '*');
}

function rewriteWildcard(text: string, lexeme: Lexeme): QueryRewrite[] {
  if (lexeme.type !== 'term' || lexeme.isNegated) return [];
  const openedTerm = writeTerm(lexeme.alternatives.map(openWildcardEnds));
  if (openedTerm === writeTerm(lexeme.alternatives)) return [];
  return [{ kind: 'wildcard', query: replaceSpan(text, lexeme, openedTerm) }];
}

/** `invoice last month` becomes `invoice modified:lastmonth`. */
function rewritePeriods(text: string): QueryRewrite[] {
  const terms = listPlainTerms(text);
  return terms.flatMap(({ start }, index) =>
    terms.slice(index, index + 2).flatMap(({ end }): QueryRewrite[] => {
      const filter = PERIOD_FILTERS.get(foldText(text.slice(start, end)).replace(/\s+/g, ' '));
      return filter ? [{ kind: 'period', query: replaceSpan(text, { start, end }, filter) }] : [];
    }),
  );
}

/** Returns the queries that loosen one token of `text`, the likeliest intention first. */
export function listRewrites(text: string): QueryRewrite[] {
  const lexemes = splitIntoLexemes(text);
  return [
    ...rewritePeriods(text),
    ...listPlainTerms(text).map((term): QueryRewrite => {
      return { kind: 'directory', query: replaceSpan(text, term, writeTerm([`*${term.value}*/`])) };
    }),
    ...lexemes.flatMap((lexeme) => rewriteWildcard(text, lexeme)),
    ...lexemes
      .filter(({ type }) => type === 'filter')
      .map((lexeme): QueryRewrite => {
        return { kind: 'withoutFilter', query: replaceSpan(text, lexeme, '') };
      }),
  ];
}
