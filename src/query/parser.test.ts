import { NOW } from '@test/engine/indexFixtures';

import { FILTER_DEFINITIONS } from './filters/filterTable';
import { MAX_QUERY_LENGTH, parseQueryText } from './parser';

const parseText = (text) => parseQueryText(text, NOW);
const listTexts = (tokens) => tokens.map(({ text }) => text);

test.each(['', '  ', '!', '|', '""', '"', '!""'])('%j has no token of either sort', (text) => {
  expect(parseText(text)).toEqual({ text, tokens: [], invalidTokens: [] });
});

test.each([
  ['kind: images', 'kind:images'],
  ['KIND:Images', 'kind:images'],
  ['kind:"images"', 'kind:images'],
  ['kind:images, videos', 'kind:images,videos'],
  ['ext: pdf, .DOCX', 'ext:pdf,docx'],
  ['size: >5mb', 'size:>5mb'],
  ['size:>500 MB', 'size:>500mb'],
  ['size: >= 5 k', 'size:>=5kb'],
  ['size:1 mb .. 5 mb', 'size:1mb..5mb'],
  ['modified: > yesterday', 'modified:>yesterday'],
  ['modified:2025.. 2026', 'modified:2025..2026'],
  ['regex: ^a', 'regex:^a'],
])('%p is one token, equal to %p', (text, equivalentText) => {
  const { cacheKey } = parseText(equivalentText).tokens[0];
  expect(parseText(text).tokens).toMatchObject([{ text, cacheKey }]);
});

test.each([
  ['size:>500 music', ['size:>500', 'music']],
  ['size:>5 10', ['size:>5', '10']],
  ['size:>5mb b', ['size:>5mb', 'b']],
  ['modified:2026 03', ['modified:2026', '03']],
  ['regex:[^"]+ a', ['regex:[^"]+', 'a']],
  ['regex:"a"b c" d', ['regex:"a"b c"', 'd']],
])('%p has the tokens %j', (text, expected) => {
  expect(listTexts(parseText(text).tokens)).toEqual(expected);
});

describe.each([
  'kind:',
  'kind:im',
  'kind:images,',
  'kind:images,vi',
  '!kind:',
  'ext:',
  'ext:.',
  'ext:pdf,',
  'size:',
  'size:>',
  'size:<=',
  'size:>1.',
  'size:>5t',
  'size:5mb',
  'size:1mb.',
  'size:1mb..',
  'size:5mb..1',
  'modified:',
  'modified:tod',
  'modified:>',
  'modified:7',
  'modified:2026-',
  'modified:2026-0',
  'modified:2026-02-2',
  'modified:2026.',
  'modified:2026..',
  'regex:',
])('the unfinished filter %p', (filterText) => {
  test('is ignored at the end of the text', () => {
    expect(parseText(`memo ${filterText}`)).toMatchObject({
      tokens: [{ text: 'memo' }],
      invalidTokens: [],
    });
  });

  test('is invalid before another filter', () => {
    expect(parseText(`${filterText} ext:txt`)).toMatchObject({
      tokens: [{ text: 'ext:txt' }],
      invalidTokens: [{ text: filterText, isRegex: false }],
    });
  });
});

test.each(['kind: ', 'size:> ', 'size:5 ', 'kind:images, ', 'regex:""'])(
  '%p can still be continued and is not invalid',
  (text) => {
    expect(parseText(text).invalidTokens).toEqual([]);
  },
);

test('"kind:im " cannot be continued and is invalid', () => {
  expect(listTexts(parseText('kind:im ').invalidTokens)).toEqual(['kind:im']);
});

test('"size:> memo" keeps the term that cannot be a size', () => {
  expect(parseText('size:> memo')).toMatchObject({
    tokens: [{ text: 'memo' }],
    invalidTokens: [{ text: 'size:>' }],
  });
});

test.each([
  'kind:movies',
  'kind:x,images',
  'kind:images|videos',
  'kind:constructor',
  'ext:tar.gz',
  'ext:*.pdf',
  'ext:,pdf',
  'size:>huge',
  'size: >huge',
  'size:>-1',
  'size:>5pb',
  'size:>1e3',
  'size:>1.2.3',
  'size:>2,000kb',
  'size:..5mb',
  'size:5mb..1mb',
  'size:>1mb..5mb',
  'modified:soon',
  'modified:0d',
  'modified:2026-13',
  'modified:2026-2',
  'modified:2026-02-3',
  'modified:2025-02-29',
  'modified:2026-05..2026-04',
  'modified:constructor',
])('%p is invalid, and its message quotes it and gives an example', (text) => {
  const { example } = FILTER_DEFINITIONS.find(({ prefix }) => text.startsWith(prefix));
  const { tokens, invalidTokens } = parseText(text);
  expect(tokens).toEqual([]);
  expect(invalidTokens).toMatchObject([{ text, isRegex: false }]);
  expect(invalidTokens[0].message).toContain(`“${text}”`);
  expect(invalidTokens[0].message).toContain(example);
});

test.each(FILTER_DEFINITIONS)('the example $example is valid', ({ example }) => {
  expect(listTexts(parseText(example).tokens)).toEqual([example]);
});

test('a token records its span and its negation', () => {
  expect(parseText(' a  !size:>1 kb').tokens).toMatchObject([
    { start: 1, end: 2, isNegated: false },
    { start: 4, end: 15, isNegated: true },
  ]);
});

test.each([
  ['a|b', '"a|b"'],
  ['cafe', 'café'],
  ['regex:\\d', 'regex:\\D'],
  ['regex:a', '"regex:a"'],
  ['size:>1', 'size:<1'],
])('%p and %p have different cache keys', (first, second) => {
  expect(parseText(first).tokens[0].cacheKey).not.toBe(parseText(second).tokens[0].cacheKey);
});

test('modified:today has another cache key on the next day', () => {
  const getCacheKey = (now) => parseQueryText('modified:today', now).tokens[0].cacheKey;
  expect(getCacheKey(NOW + 24 * 3600_000)).not.toBe(getCacheKey(NOW));
});

test('a text of the maximum length is parsed', () => {
  expect(parseText('a'.repeat(MAX_QUERY_LENGTH)).tokens).toHaveLength(1);
});

test('a longer text is refused with the limit', () => {
  expect(parseText('a'.repeat(MAX_QUERY_LENGTH + 1))).toMatchObject({
    tokens: [],
    invalidTokens: [{ message: expect.stringContaining('500') }],
  });
});
