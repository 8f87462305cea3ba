import * as fc from 'fast-check';

import { createIndexWith, findPaths, NOW, parseTokens } from '@test/engine/indexFixtures';

import { parseQueryText } from '../parser';

const LONG_NAME = 'a'.repeat(255);
const index = createIndexWith([
  'DSC_0042.jpg',
  'scan 7.pdf',
  'scan\u202f8 draft.pdf',
  'Cafe\u0301',
  'cafe',
  'Λίστα',
  '🌋.png',
  'x{y}',
  'scans/book',
  LONG_NAME,
]);

test.each([
  ['regex:^dsc_\\d{4}\\.', ['DSC_0042.jpg']],
  ['regex:^s\\D', ['scan 7.pdf', 'scan\u202f8 draft.pdf']],
  ['regex:"^scan \\d"', ['scan 7.pdf']],
  ['regex:“^scan \\d', ['scan 7.pdf']],
  ['regex:jpg$|^book', ['DSC_0042.jpg', 'scans/book']],
  ['regex:scans/book', []],
  ['regex:^caf.$', ['cafe', 'Cafe\u0301']],
  ['regex:cafe', ['cafe']],
  ['regex:CAFE\u0301', ['Cafe\u0301']],
  ['regex:^λ', ['Λίστα']],
  ['regex:^.\\.png', ['🌋.png']],
  ['regex:\\p{Script=Greek}{5}', ['Λίστα']],
  ['regex:x{y', ['x{y}']],
  ['regex:c\\_0', ['DSC_0042.jpg']],
  ['regex:^(?!.*draft).*\\.pdf$', ['scan 7.pdf']],
  ['regex:(?=.*draft)(?=.*scan)', ['scan\u202f8 draft.pdf']],
  ['regex:(?<=_)\\d+', ['DSC_0042.jpg']],
  ['regex:(b)(?<letter>o)\\k<letter>', ['scans/book']],
  ['regex:(\\d)\\1', ['DSC_0042.jpg']],
  ['regex:(.*)*x', ['x{y}']],
  ['regex:^(a+)+$', [LONG_NAME]],
  ['regex:^(a|aa)+[bc]$', []],
  ['regex:(\\w+)+\\s\\d', ['scan 7.pdf', 'scan\u202f8 draft.pdf']],
])('%j finds %j', (query, expected) => {
  expect(findPaths(index, query).sort()).toEqual([...expected].sort());
});

test.each([
  ['regex:DSC_(', 'unterminated group'],
  ['regex:[a', 'unterminated character class'],
  ['regex:*.jpg', 'nothing to repeat'],
  ['regex:a\\', 'not a valid regex'],
  ['regex:(a{999}){999}', 'too slow'],
  ['regex:.*.*a.{200}', 'too slow'],
  ['regex:(a+)+(?=b)', 'lookaround or backreference'],
  ['regex:(.*)*\\1x', 'lookaround or backreference'],
  ['regex:(?:){99999999}', 'not supported'],
  ['regex:\\p{L}\\p{L}\\p{L}\\p{L}', 'more than 3 Unicode properties'],
  [`regex:${'('.repeat(41)}${')'.repeat(41)}`, 'more than 40 groups'],
])('%p is an invalid regex, with the reason %p', (text, reason) => {
  expect(parseQueryText(text, NOW)).toMatchObject({
    tokens: [],
    invalidTokens: [{ text, isRegex: true, message: expect.stringContaining(reason) }],
  });
});

test.each([
  ['^IMG_\\d+\\.jpg$', [['^img_', '.jpg$']]],
  ['(in)voice?', [['invoic']]],
  ['tax|^vat', [['tax'], ['^vat']]],
  ['tax|\\d', [[]]],
  ['(tax|vat)é', [[]]],
])('the pattern %p is prefiltered by %j', (pattern, expected) => {
  const formatLiteral = ({ text, isAtStart, isAtEnd }) =>
    (isAtStart ? '^' : '') + text + (isAtEnd ? '$' : '');
  const { alternatives } = parseTokens(`regex:${pattern}`)[0].filter;
  expect(alternatives.map(({ nameLiterals }) => nameLiterals.map(formatLiteral))).toEqual(expected);
});

test.each(['^', '.', '.*', '^.+'])(
  'the pattern %p matches every name without a predicate',
  (pattern) => {
    const { alternatives } = parseTokens(`regex:${pattern}`)[0].filter;
    expect(alternatives).toMatchObject([{ nameLiterals: [], matchName: null }]);
  },
);

test('a re2js pattern matches where Int32Array.from reads a Set as empty, as on Hermes', () => {
  const spy = jest.spyOn(Int32Array, 'from');
  spy.mockImplementation((source) => new Int32Array(Array.prototype.slice.call(source)));
  const paths = findPaths(index, 'regex:(.*)*[y]');
  spy.mockRestore();
  expect(paths).toEqual(['x{y}']);
});

test('an accepted pattern finds what RegExp finds in the composed names', () => {
  const atoms = String.raw`a B s k é ß . \. \* \d \s \S [^a] [] [^] (a|s) (ab) (a*) (?=s)s 🌋`;
  const terms = fc
    .tuple(fc.constantFrom(...atoms.split(' ')), fc.constantFrom('', '', '', '*', '+', '?', '{2}'))
    .map((parts) => parts.join(''));
  const patterns = fc
    .array(fc.oneof(terms, terms, terms, fc.constantFrom('^', '$', '|')), {
      minLength: 1,
      maxLength: 5,
    })
    .map((parts) => parts.join(''));
  const characters = [...'aAbsSſkKß.*1 \u00a0é🌋', 'e\u0301', 's\u0323'];
  const names = fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 5 });
  const sampledNames = [...new Set(fc.sample(names, { seed: 4, numRuns: 400 }))];
  const sampledIndex = createIndexWith(sampledNames);
  fc.assert(
    fc.property(patterns, (pattern) => {
      fc.pre(parseTokens(`regex:${pattern}`).length === 1);
      const regex = new RegExp(pattern, 'iu');
      const expected = sampledNames.filter((name) => regex.test(name.normalize('NFC')));
      expect(findPaths(sampledIndex, `regex:${pattern}`).sort()).toEqual(expected.sort());
    }),
    { seed: 4, numRuns: 600 },
  );
});
