import { execFileSync } from 'node:child_process';

import { MODIFIED_FILTER } from './modifiedFilter';

const getMidnight = (isoDate) => new Date(`${isoDate}T00:00`).getTime();

test.each([
  ['today', '2024-03-31', '2024-03-31', '2024-04-01'],
  ['yesterday', '2024-03-01', '2024-02-29', '2024-03-01'],
  ['week', '2024-03-31', '2024-03-25', '2024-04-01'],
  ['week', '2024-04-01', '2024-04-01', '2024-04-08'],
  ['month', '2024-12-31', '2024-12-01', '2025-01-01'],
  ['lastmonth', '2024-03-31', '2024-02-01', '2024-03-01'],
  ['lastmonth', '2024-01-10', '2023-12-01', '2024-01-01'],
  ['year', '2024-03-31', '2024-01-01', '2025-01-01'],
  ['1d', '2024-03-31', '2024-03-31', '2024-04-01'],
  ['7d', '2024-03-31', '2024-03-25', '2024-04-01'],
  ['2020-02-29', '2024-03-31', '2020-02-29', '2020-03-01'],
  ['2020-02', '2024-03-31', '2020-02-01', '2020-03-01'],
  ['2020', '2024-03-31', '2020-01-01', '2021-01-01'],
  ['2020-11..2021', '2024-03-31', '2020-11-01', '2022-01-01'],
  ['lastmonth..yesterday', '2024-03-31', '2024-02-01', '2024-03-31'],
])('%p on %s runs from %s to the start of %s', (value, today, firstDay, dayAfterLast) => {
  const now = new Date(`${today}T15:30`).getTime();
  expect(MODIFIED_FILTER.parseValue(value, now).filter.range).toEqual({
    start: getMidnight(firstDay),
    end: getMidnight(dayAfterLast),
  });
});

test.each([
  ['>2020', { start: getMidnight('2021-01-01'), end: Infinity }],
  ['>=2020', { start: getMidnight('2020-01-01'), end: Infinity }],
  ['<2020', { start: -Infinity, end: getMidnight('2020-01-01') }],
  ['<=2020', { start: -Infinity, end: getMidnight('2021-01-01') }],
])('%p is the range %p', (value, expected) => {
  expect(MODIFIED_FILTER.parseValue(value, 0).filter.range).toEqual(expected);
});

/** Jest's copy of `process.env` cannot change the time zone, so another process parses. */
function parseInTimeZone(timeZone, value, now) {
  const script = `
    const { MODIFIED_FILTER } = require(${JSON.stringify(require.resolve('./modifiedFilter'))});
    const result = MODIFIED_FILTER.parseValue(process.argv[1], Date.parse(process.argv[2]));
    console.log(JSON.stringify(result.filter.range));`;
  const output = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script, value, now], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

test.each([
  ['today', 'Europe/Berlin', '2026-03-29T00:00+01:00', '2026-03-30T00:00+02:00'],
  ['2026-10-25', 'Europe/Berlin', '2026-10-25T00:00+02:00', '2026-10-26T00:00+01:00'],
  ['week', 'America/Chicago', '2026-03-02T00:00-06:00', '2026-03-09T00:00-05:00'],
  ['today', 'America/Sao_Paulo', '2018-11-04T01:00-02:00', '2018-11-05T00:00-02:00'],
])('%p across a clock change in %s runs from %s to %s', (value, timeZone, start, end) => {
  expect(parseInTimeZone(timeZone, value, start)).toEqual({
    start: Date.parse(start),
    end: Date.parse(end),
  });
});
