import { escapeWildcardsAndQuotes, writeTerm } from '../writeTerm';
import { FILTER_DEFINITIONS } from '../filters/filterTable';
import { MODIFIED_FILTER } from '../filters/modifiedFilter';
import { splitLastOperand } from '../filters/rangeSyntax';
import { isRejection } from '../filters/types';
import {
  isOpenEnded,
  NEGATION,
  splitIntoLexemes,
  type FilterLexeme,
  type Lexeme,
  type TermLexeme,
} from '../lexer';
import { MAX_QUERY_LENGTH } from '../parser';
import { foldText } from '../text/foldText';
import { hasWildcard } from '../textTerm';
import { applySuggestion, completeDateSuggestion } from './applySuggestion';
import type { Suggestion, SuggestionRequest } from './types';

/** Phone keyboards keep these on a second or third page. */
const SYMBOLS = ['*', '?', '"', '/'];
const PREFIXES = FILTER_DEFINITIONS.flatMap(({ prefix, suggestedOperators = [''] }) =>
  suggestedOperators.map((operator) => prefix + operator),
);
/** One letter fits too many values and directories to be a hint of any. */
const MIN_COMPLETED_TERM_LENGTH = 2;

function isUnfinishedFilter(lexeme: Lexeme, now: number): boolean {
  return lexeme.type === 'filter' && isRejection(lexeme.definition.parseValue(lexeme.value, now));
}

function findLexemeAtCursor({ text, cursor, now }: SuggestionRequest): Lexeme | undefined {
  // A prefix that was put in front of a word reads that word as its value, but must not replace it.
  const typedLexeme = text[cursor] === ' ' ? splitIntoLexemes(text.slice(0, cursor)).pop() : null;
  const lexeme =
    typedLexeme && canAppendToken(typedLexeme) && isUnfinishedFilter(typedLexeme, now)
      ? typedLexeme
      : splitIntoLexemes(text)
          .filter(({ start }) => start <= cursor)
          .pop();
  if (lexeme === undefined || cursor <= lexeme.end) return lexeme;
  return isOpenEnded(lexeme, cursor) ? { ...lexeme, end: cursor } : undefined;
}

function createTokenSuggestion(
  { isNegated, start, end }: Lexeme,
  type: Suggestion['type'],
  label: string,
  token = label,
): Suggestion {
  return { type, label, replacement: (isNegated ? NEGATION : '') + token, start, end };
}

/** Offers `prefixes` as a new token, after `lexeme` or else at the cursor. */
function suggestNewTokens(
  prefixes: string[],
  lexeme: Lexeme | undefined,
  request: SuggestionRequest,
) {
  const start = lexeme?.end ?? request.cursor;
  const separator = /\S/.test(request.text.charAt(start - 1)) ? ' ' : '';
  return prefixes.map((label): Suggestion => {
    return { type: 'prefix', label, replacement: separator + label, start, end: start };
  });
}

/** False while a quote is open, since a space then belongs to the token. */
function canAppendToken({ text }: Lexeme): boolean {
  return splitIntoLexemes(`${text} ${NEGATION}`).length > 1;
}

function suggestForFilter(lexeme: FilterLexeme, request: SuggestionRequest): Suggestion[] {
  const { definition } = lexeme;
  const value = foldText(lexeme.value);
  const suggestions = definition
    .suggestValues(value, request)
    .filter((completion) => !isRejection(definition.parseValue(completion, request.now)))
    .map((completion) =>
      createTokenSuggestion(lexeme, 'value', completion, definition.prefix + completion),
    );
  if (definition === MODIFIED_FILTER) {
    const [head] = splitLastOperand(value);
    suggestions.push(
      createTokenSuggestion(lexeme, 'date', 'Pick a date…', definition.prefix + head),
    );
  }
  const isFinished = !isUnfinishedFilter(lexeme, request.now) && canAppendToken(lexeme);
  return suggestions.concat(suggestNewTokens(isFinished ? PREFIXES : [], lexeme, request));
}

/** `vid` fits `kind:videos`, and `.pd` fits `ext:pdf`. */
function suggestFiltersForWord(lexeme: TermLexeme, word: string, request: SuggestionRequest) {
  if (word.length < MIN_COMPLETED_TERM_LENGTH || !/^\.?[a-z]/.test(word)) return [];
  return FILTER_DEFINITIONS.flatMap((definition) =>
    definition
      .suggestValues(word, request)
      .filter((value) => !isRejection(definition.parseValue(value, request.now)))
      .map((value) => createTokenSuggestion(lexeme, 'value', definition.prefix + value)),
  );
}

/** Completes the alternative that holds the cursor, and keeps the others. */
function suggestDirectories(lexeme: TermLexeme, request: SuggestionRequest): Suggestion[] {
  const [typedPart] = splitIntoLexemes(request.text.slice(lexeme.start, request.cursor));
  const activeIndex = typedPart?.type === 'term' ? typedPart.alternatives.length - 1 : 0;
  const fragment = lexeme.alternatives[activeIndex] ?? '';
  const isTooShort = fragment.length < MIN_COMPLETED_TERM_LENGTH && fragment !== '/';
  if (isTooShort || hasWildcard(fragment)) return [];
  const parentFragment = fragment.slice(0, fragment.lastIndexOf('/') + 1);
  return request.completeDirectory(fragment).map((name) => {
    const alternatives = lexeme.alternatives.map((alternative, index) =>
      index === activeIndex ? `${parentFragment}${escapeWildcardsAndQuotes(name)}/` : alternative,
    );
    return createTokenSuggestion(lexeme, 'directory', `${name}/`, writeTerm(alternatives));
  });
}

function suggestForTerm(lexeme: TermLexeme, request: SuggestionRequest): Suggestion[] {
  // Quotes and `|` stay in the word, so a term that has them fits no filter.
  const word = foldText(lexeme.isNegated ? lexeme.text.slice(1) : lexeme.text);
  const fittingPrefixes = PREFIXES.filter((prefix) => prefix.startsWith(word));
  const otherPrefixes = PREFIXES.filter((prefix) => !prefix.startsWith(word));
  const newTokens = canAppendToken(lexeme) ? suggestNewTokens(otherPrefixes, lexeme, request) : [];
  const directories = suggestDirectories(lexeme, request);
  return [
    ...fittingPrefixes.map((prefix) => createTokenSuggestion(lexeme, 'prefix', prefix)),
    ...suggestFiltersForWord(lexeme, word, request),
    ...(word.includes('/') ? [...directories, ...newTokens] : [...newTokens, ...directories]),
  ];
}

function suggestForLexeme(lexeme: Lexeme | undefined, request: SuggestionRequest): Suggestion[] {
  const { cursor } = request;
  const symbols = SYMBOLS.map((label): Suggestion => {
    return { type: 'symbol', label, replacement: label, start: cursor, end: cursor };
  });
  if (lexeme === undefined) return [...suggestNewTokens(PREFIXES, lexeme, request), ...symbols];
  if (lexeme.type === 'term') return [...suggestForTerm(lexeme, request), ...symbols];
  const suggestions = suggestForFilter(lexeme, request);
  return lexeme.definition.isVerbatim ? [...symbols, ...suggestions] : suggestions;
}

/** Returns what can complete or follow the token at the cursor, the best fit first. */
export function getSuggestions(request: SuggestionRequest): Suggestion[] {
  const { text, now } = request;
  return suggestForLexeme(findLexemeAtCursor(request), request).filter((suggestion) => {
    const finalSuggestion =
      suggestion.type === 'date' ? completeDateSuggestion(suggestion, new Date(now)) : suggestion;
    return applySuggestion(text, finalSuggestion).text.length <= MAX_QUERY_LENGTH;
  });
}
