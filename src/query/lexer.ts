import { findFilterAt } from './filters/filterTable';
import type { FilterDefinition } from './filters/types';
import { QUOTE_CHARACTERS } from './text/foldText';
import type { TokenSpan } from './types';

export interface TermLexeme extends TokenSpan {
  type: 'term';
  isNegated: boolean;
  /** The parts between unquoted `|`, without quotes. Any may be empty. */
  alternatives: string[];
}

export interface FilterLexeme extends TokenSpan {
  type: 'filter';
  isNegated: boolean;
  definition: FilterDefinition;
  value: string;
}

export type Lexeme = TermLexeme | FilterLexeme;

export const NEGATION = '!';
export const ALTERNATION = '|';

/** Includes the zero-width space and the direction marks, which pasted text carries unseen. */
export const WHITESPACE = /[\s\u0085\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/;

function isWhitespaceAt(text: string, offset: number): boolean {
  return WHITESPACE.test(text.charAt(offset));
}

function isQuoteAt(text: string, offset: number): boolean {
  return offset < text.length && QUOTE_CHARACTERS.includes(text.charAt(offset));
}

function isWordEnd(text: string, offset: number): boolean {
  return offset >= text.length || isWhitespaceAt(text, offset);
}

function skipWhitespace(text: string, start: number): number {
  let offset = start;
  while (isWhitespaceAt(text, offset)) offset++;
  return offset;
}

/** Reads up to the first whitespace outside quotes. */
function readWord(text: string, start: number): { alternatives: string[]; end: number } {
  const alternatives = [''];
  let isQuoted = false;
  let end = start;
  for (; isQuoted ? end < text.length : !isWordEnd(text, end); end++) {
    if (isQuoteAt(text, end)) isQuoted = !isQuoted;
    else if (text[end] === ALTERNATION && !isQuoted) alternatives.push('');
    else alternatives[alternatives.length - 1] += text.charAt(end);
  }
  return { alternatives, end };
}

/** Only a quote at the start opens, and only one at the end of a word closes. */
function readVerbatimWord(text: string, start: number): { word: string; end: number } {
  let end = start;
  if (!isQuoteAt(text, start)) {
    while (!isWordEnd(text, end)) end++;
    return { word: text.slice(start, end), end };
  }
  do end++;
  while (end < text.length && !(isQuoteAt(text, end) && isWordEnd(text, end + 1)));
  return { word: text.slice(start + 1, end), end: Math.min(end + 1, text.length) };
}

function readValueWord(text: string, start: number, definition: FilterDefinition) {
  if (definition.isVerbatim) return readVerbatimWord(text, start);
  const { alternatives, end } = readWord(text, start);
  return { word: alternatives.join(ALTERNATION), end };
}

/** Reads a filter's value, across the spaces that keyboards insert into one. */
function readFilterValue(text: string, start: number, definition: FilterDefinition) {
  let { word: value, end } = readValueWord(text, start, definition);
  for (;;) {
    const nextStart = skipWhitespace(text, end);
    const canBeValue =
      nextStart < text.length && text[nextStart] !== NEGATION && !findFilterAt(text, nextStart);
    if (!canBeValue) break;
    const next = readValueWord(text, nextStart, definition);
    if (end > start && !definition.isContinuedBy(value, next.word)) break;
    value += next.word;
    end = next.end;
  }
  return { value, end };
}

function readLexeme(text: string, start: number): Lexeme {
  const isNegated = text[start] === NEGATION;
  const bodyStart = isNegated ? start + 1 : start;
  const definition = findFilterAt(text, bodyStart);
  if (definition === undefined) {
    const { alternatives, end } = readWord(text, bodyStart);
    return { type: 'term', text: text.slice(start, end), start, end, isNegated, alternatives };
  }
  const { value, end } = readFilterValue(text, bodyStart + definition.prefix.length, definition);
  return { type: 'filter', text: text.slice(start, end), start, end, isNegated, definition, value };
}

export function splitIntoLexemes(text: string): Lexeme[] {
  const lexemes: Lexeme[] = [];
  let offset = skipWhitespace(text, 0);
  while (offset < text.length) {
    const lexeme = readLexeme(text, offset);
    lexemes.push(lexeme);
    offset = skipWhitespace(text, lexeme.end);
  }
  return lexemes;
}

/** True when text typed at the end of the query would still belong to `lexeme`, its last one. */
export function isOpenEnded(lexeme: Lexeme, queryLength: number): boolean {
  if (lexeme.end === queryLength) return true;
  if (lexeme.type === 'term') return false;
  return lexeme.value === '' || lexeme.definition.isContinuedBy(lexeme.value, '');
}
