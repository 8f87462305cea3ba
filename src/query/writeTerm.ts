import { ALTERNATION, WHITESPACE } from './lexer';
import { QUOTE_CHARACTERS } from './text/foldText';
import { ROOT_ANCHOR } from './textTerm';

const QUOTE = new RegExp(`[${QUOTE_CHARACTERS}]`, 'g');
const NEEDS_QUOTES = /[|:]|^!/;

/**
 * Quoting does not disarm `*`, `?` or a quote, so those become their full-width forms, which have
 * no syntax and fold to the plain ones.
 */
export function escapeWildcardsAndQuotes(text: string): string {
  return text.replace(/\*/g, '＊').replace(/\?/g, '？').replace(QUOTE, '＂');
}

function writeAlternative(alternative: string): string {
  // The query field holds one line, and all whitespace folds to a space.
  const text = alternative.replace(/[\s\u0085]/g, ' ');
  return WHITESPACE.test(text) || NEEDS_QUOTES.test(text) ? `"${text}"` : text;
}

/** The inverse of the lexer for one term: quotes the alternatives that need it and joins them. */
export function writeTerm(alternatives: readonly string[]): string {
  return alternatives.map(writeAlternative).join(ALTERNATION);
}

/** Returns the term for the entries whose display path starts with `pathPrefix`. */
export function createPathTerm(pathPrefix: string): string {
  return writeTerm([ROOT_ANCHOR + escapeWildcardsAndQuotes(pathPrefix)]);
}

/** Returns the term for everything below the directory at `displayPath`. */
export function createDirectoryTerm(displayPath: string): string {
  return createPathTerm(`${displayPath}/`);
}
