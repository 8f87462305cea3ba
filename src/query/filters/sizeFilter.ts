import { SIZE_HELP } from '../help/filterHelp';
import { foldText } from '../text/foldText';
import type { NumberRange } from '../types';
import { hasRangeOperator, isSplitAtOperator, parseRange, splitLastOperand } from './rangeSyntax';
import { acceptFilter, isRejection, type FilterDefinition, type Rejection } from './types';

const UNIT = '(?:[kmg]b?|tb|b)';
const SIZE = new RegExp(`^(\\d+|\\d*[.,]\\d+)(${UNIT}?)$`);
const SIZE_PREFIX = /^(?:\d*[.,]?|(?:\d+|\d*[.,]\d+)t)$/;
const UNIT_WORD = new RegExp(`^${UNIT}(?:$|\\.$|\\.\\.)`, 'i');
/** The comma in `1,500` is a decimal mark in some countries and groups digits in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2},\d{3}(?!\d)/;
/** A unit's first letter, at the index of its power of 1024. */
const UNIT_INITIALS = 'bkmgt';

const SUGGESTED_OPERATORS = ['>', '<'];
const SUGGESTED_SIZES = ['100kb', '1mb', '10mb', '100mb', '500mb', '1gb'];
const SUGGESTED_UNITS = ['kb', 'mb', 'gb'];

function parseSize(text: string): NumberRange | Rejection {
  if (AMBIGUOUS_NUMBER.test(text)) {
    return { reason: 'has a comma that can be read two ways', isIncomplete: false };
  }
  const [, number, unit = ''] = SIZE.exec(text) ?? [];
  if (number === undefined) {
    return { reason: 'is not a size', isIncomplete: SIZE_PREFIX.test(text) };
  }
  const exponent = UNIT_INITIALS.indexOf(unit.charAt(0) || 'b');
  const byteCount = Number(number.replace(',', '.')) * 1024 ** exponent;
  return { start: Math.ceil(byteCount), end: Math.floor(byteCount) + 1 };
}

function suggestSizes(value: string): string[] {
  const [head, operand] = splitLastOperand(value);
  const number = /^[\d.,]+/.exec(operand)?.[0];
  const candidates = number ? SUGGESTED_UNITS.map((unit) => number + unit) : SUGGESTED_SIZES;
  const sizes = candidates.filter((size) => size.startsWith(operand));
  const heads = head === '' ? SUGGESTED_OPERATORS : [head];
  return heads.flatMap((operator) => sizes.map((size) => operator + size));
}

export const SIZE_FILTER: FilterDefinition = {
  prefix: 'size:',
  example: 'size:>500mb',
  help: SIZE_HELP,
  suggestedOperators: SUGGESTED_OPERATORS,
  suggestValues: suggestSizes,
  parseValue(value) {
    const foldedValue = foldText(value);
    const range = parseRange(foldedValue, parseSize);
    if (isRejection(range)) return range;
    if (!hasRangeOperator(foldedValue)) return { reason: 'needs > or <', isIncomplete: true };
    return acceptFilter({ type: 'size', range: { ...range, start: Math.max(range.start, 0) } });
  },
  isContinuedBy(value, word) {
    if (/\d$/.test(value) && (word === '' || UNIT_WORD.test(word))) return true;
    return isSplitAtOperator(value, word, (text) => /^\d/.test(text));
  },
};
