import { foldText } from './foldText';

const DIGIT_RUN = /0*(\d+)/g;

/**
 * Prefixes `digits` with their count, so that a longer number compares greater. A count of 9 or
 * more is written as `9` and then encoded the same way.
 */
function encodeNumber(digits: string): string {
  const { length } = digits;
  return (length < 9 ? length : `9${encodeNumber(String(length))}`) + digits;
}

function encodeDigitRun(_run: string, significantDigits: string): string {
  return encodeNumber(significantDigits);
}

/** Keys compared with `<` order names without regard to case or accents, and digits by value. */
export function createSortKey(name: string): string {
  return foldText(name).replace(DIGIT_RUN, encodeDigitRun);
}
