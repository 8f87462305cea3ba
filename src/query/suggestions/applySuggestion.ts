import { formatISO } from 'date-fns/formatISO';

import type { Suggestion } from './types';

/** A value finishes its token, so the cursor moves past one space. Anything else is typed on. */
export function applySuggestion(
  text: string,
  { type, replacement, start, end }: Suggestion,
): { text: string; cursor: number } {
  const head = text.slice(0, start) + replacement;
  const tail = text.slice(end);
  if (type !== 'value') return { text: head + tail, cursor: head.length };
  return { text: `${head} ${tail.replace(/^\s/, '')}`, cursor: head.length + 1 };
}

/** Turns the `date` suggestion into a value for the local day of `date`. */
export function completeDateSuggestion(suggestion: Suggestion, date: Date): Suggestion {
  const label = formatISO(date, { representation: 'date' });
  return { ...suggestion, type: 'value', label, replacement: suggestion.replacement + label };
}
