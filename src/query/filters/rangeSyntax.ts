import type { NumberRange } from '../types';
import { isRejection, type Rejection } from './types';

/** An operand is itself a range: a date covers a day, a size one byte count. */
type OperandParser = (text: string) => NumberRange | Rejection;

const RANGE_SEPARATOR = '..';
const COMPARISON = /^[<>]=?/;

function applyComparison(operator: string, { start, end }: NumberRange): NumberRange {
  if (operator === '>') return { start: end, end: Infinity };
  if (operator === '>=') return { start, end: Infinity };
  return { start: -Infinity, end: operator === '<' ? start : end };
}

/** True when `value` has a comparison or both bounds, and so is more than one operand. */
export function hasRangeOperator(value: string): boolean {
  return COMPARISON.test(value) || value.includes(RANGE_SEPARATOR);
}

/** Splits `value` before the operand that is being typed: `1mb..5` gives `1mb..` and `5`. */
export function splitLastOperand(value: string): [head: string, operand: string] {
  const head = /^(?:.*\.\.|[<>]=?)?/.exec(value)?.[0] ?? '';
  return [head, value.slice(head.length)];
}

/** True when a space splits `value` and `word` at an operator, as in `> 5mb` or `1mb ..5mb`. */
export function isSplitAtOperator(
  value: string,
  word: string,
  isOperandStart: (word: string) => boolean,
): boolean {
  if (splitLastOperand(value)[1] === '') return word === '' || isOperandStart(word);
  return word.startsWith(RANGE_SEPARATOR) && !hasRangeOperator(value);
}

function parseBounds(
  firstText: string,
  lastText: string,
  parseOperand: OperandParser,
): NumberRange | Rejection {
  const first = parseOperand(firstText);
  if (isRejection(first)) return { ...first, isIncomplete: false };
  const last = parseOperand(lastText);
  if (isRejection(last)) return last;
  if (first.start < last.end || firstText === lastText) {
    return { start: first.start, end: last.end };
  }
  // A bare number can still grow by a digit or a unit.
  return { reason: 'ends before it starts', isIncomplete: /^[\d.,]+$/.test(lastText) };
}

/** Parses `a`, `>a`, `>=a`, `<a`, `<=a` and `a..b`, which includes both operands. */
export function parseRange(value: string, parseOperand: OperandParser): NumberRange | Rejection {
  const operator = COMPARISON.exec(value)?.[0];
  if (operator !== undefined) {
    const operand = parseOperand(value.slice(operator.length));
    return isRejection(operand) ? operand : applyComparison(operator, operand);
  }
  const separatorIndex = value.indexOf(RANGE_SEPARATOR);
  if (separatorIndex >= 0) {
    const lastText = value.slice(separatorIndex + RANGE_SEPARATOR.length);
    return parseBounds(value.slice(0, separatorIndex), lastText, parseOperand);
  }
  const operand = parseOperand(value);
  const endsWithHalfSeparator =
    value.endsWith('.') && !isRejection(parseOperand(value.slice(0, -1)));
  return isRejection(operand) && endsWithHalfSeparator
    ? { ...operand, isIncomplete: true }
    : operand;
}
