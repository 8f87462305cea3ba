import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { MODIFIED_HELP } from '../help/filterHelp';
import { foldText } from '../text/foldText';
import type { NumberRange } from '../types';
import { isSplitAtOperator, parseRange, splitLastOperand } from './rangeSyntax';
import { acceptFilter, isRejection, type FilterDefinition, type Rejection } from './types';

/** Both ends are taken to the start of their day, which a clock change can move off midnight. */
function createPeriod(firstDay: Date, dayAfterLast: Date): NumberRange {
  return { start: startOfDay(firstDay).getTime(), end: startOfDay(dayAfterLast).getTime() };
}

function createDayPeriod(firstDay: Date, dayCount: number): NumberRange {
  return createPeriod(firstDay, addDays(firstDay, dayCount));
}

function createMonthPeriod(firstDay: Date, monthCount: number): NumberRange {
  return createPeriod(firstDay, addMonths(firstDay, monthCount));
}

const NAMED_PERIODS = new Map<string, (today: Date) => NumberRange>([
  ['today', (today) => createDayPeriod(today, 1)],
  ['yesterday', (today) => createDayPeriod(addDays(today, -1), 1)],
  ['week', (today) => createDayPeriod(startOfISOWeek(today), 7)],
  ['month', (today) => createMonthPeriod(startOfMonth(today), 1)],
  ['lastmonth', (today) => createMonthPeriod(addMonths(startOfMonth(today), -1), 1)],
  ['year', (today) => createMonthPeriod(startOfYear(today), 12)],
]);

const PERIOD_NAMES = Array.from(NAMED_PERIODS.keys());

const RECENT_DAYS = /^([1-9]\d{0,3})d$/;
const CALENDAR_DATE = /^([1-9]\d{3})(?:-(\d\d)(?:-(\d\d))?)?$/;
/** Appended to a partly typed year, month or day, one of these completes it if anything can. */
const DATE_COMPLETIONS = ['d', '0', '1', '01'];

function parseCalendarPeriod(text: string): NumberRange | undefined {
  const [, year, month, day] = CALENDAR_DATE.exec(text) ?? [];
  if (year === undefined) return undefined;
  const fields = [Number(year), Number(month ?? 1) - 1, Number(day ?? 1)] as const;
  if (!isExists(...fields)) return undefined;
  const firstDay = new Date(...fields);
  if (day !== undefined) return createDayPeriod(firstDay, 1);
  return createMonthPeriod(firstDay, month === undefined ? 12 : 1);
}

function findPeriod(text: string, today: Date): NumberRange | undefined {
  const dayCount = Number(RECENT_DAYS.exec(text)?.[1] ?? 0);
  if (dayCount > 0) return createDayPeriod(addDays(today, 1 - dayCount), dayCount);
  return NAMED_PERIODS.get(text)?.(today) ?? parseCalendarPeriod(text);
}

function isPeriodNamePrefix(text: string): boolean {
  return PERIOD_NAMES.some((name) => name.startsWith(text));
}

function parsePeriod(text: string, today: Date): NumberRange | Rejection {
  return (
    findPeriod(text, today) ?? {
      reason: 'is not a date',
      isIncomplete:
        isPeriodNamePrefix(text) ||
        DATE_COMPLETIONS.some((completion) => findPeriod(text + completion, today) !== undefined),
    }
  );
}

function suggestPeriods(value: string, now: number): string[] {
  const [head, operand] = splitLastOperand(value);
  const year = new Date(now).getFullYear();
  return [...PERIOD_NAMES, '7d', '30d', String(year), String(year - 1)]
    .filter((period) => period.startsWith(operand))
    .map((period) => head + period);
}

export const MODIFIED_FILTER: FilterDefinition = {
  prefix: 'modified:',
  example: 'modified:2026-03-15',
  help: MODIFIED_HELP,
  suggestValues: (value, { now }) => suggestPeriods(value, now),
  parseValue(value, now) {
    const today = startOfDay(now);
    const range = parseRange(foldText(value), (text) => parsePeriod(text, today));
    return isRejection(range) ? range : acceptFilter({ type: 'modified', range });
  },
  isContinuedBy: (value, word) =>
    isSplitAtOperator(
      value,
      word,
      (text) => /^\d/.test(text) || isPeriodNamePrefix(foldText(text)),
    ),
};
