import type { HelpSection } from '../help/types';
import type { SuggestionRequest } from '../suggestions/types';
import type { TokenFilter } from '../types';

export interface Rejection {
  /** For the user: a phrase that follows the quoted token, such as "is not a date". */
  reason: string;
  /** True when typing more could make the value valid. */
  isIncomplete: boolean;
}

export interface AcceptedFilter {
  filter: TokenFilter;
  cacheKey: string;
}

type FilterResult = AcceptedFilter | Rejection;

export interface FilterDefinition {
  /** Lower case, with the colon. */
  prefix: string;
  /** A valid token, shown in error messages. */
  example: string;
  help: HelpSection;
  /** The prefix is suggested once with each of these. */
  suggestedOperators?: string[];
  /** True when quotes inside the value are part of it, and only the outer ones delimit it. */
  isVerbatim?: boolean;
  /** `value` has no quotes, and none of the spaces that `isContinuedBy` accepted. */
  parseValue(value: string, now: number): FilterResult;
  /**
   * True when a keyboard's space stands between the non-empty `value` and its continuation
   * `word`. With an empty `word`: true when some word could continue `value`.
   */
  isContinuedBy(value: string, word: string): boolean;
  /** Returns whole values that complete the folded `value`. Invalid ones are dropped later. */
  suggestValues(value: string, request: SuggestionRequest): string[];
}

export function isRejection(result: object): result is Rejection {
  return 'reason' in result;
}

/** For the filters that are plain data, and so their own cache key. */
export function acceptFilter(filter: Exclude<TokenFilter, { type: 'text' }>): AcceptedFilter {
  return { filter, cacheKey: JSON.stringify(filter) };
}
