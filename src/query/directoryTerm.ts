import { QUOTE_CHARACTERS } from './text/foldText';
import { ROOT_ANCHOR } from './textTerm';

const QUOTE = new RegExp(`[${QUOTE_CHARACTERS}]`, 'g');
const NEEDS_QUOTES = /[ |:]|^!/;

/**
 * Writes `text` so that it matches only itself. Quoting does not disarm `*`, `?` or a quote, so
 * those become their full-width forms, which have no syntax and fold to the plain ones.
 */
export function escapeTerm(text: string): string {
  return quoteTerm(text.replace(/\*/g, '＊').replace(/\?/g, '？').replace(QUOTE, '＂'));
}

/** Writes `term`, which has no quotes, as one term. Its wildcards and slashes stay active. */
export function quoteTerm(term: string): string {
  // The query field holds one line, and all whitespace folds to a space.
  const singleLineTerm = term.replace(/[\s\u0085]/g, ' ');
  return NEEDS_QUOTES.test(singleLineTerm) ? `"${singleLineTerm}"` : singleLineTerm;
}

/** Returns the term for everything below the directory at `displayPath`, and nothing else. */
export function createDirectoryTerm(displayPath: string): string {
  return escapeTerm(`${ROOT_ANCHOR}${displayPath}/`);
}
