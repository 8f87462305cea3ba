import * as fc from 'fast-check';

import { createIndexWith, NOW, searchIndex } from '@test/engine/indexFixtures';

import { buildCompletions, findHints } from '@/engine/insights';
import { runTaskSynchronously } from '@/lib/task';

import { applySuggestion, getHighlightRanges, getSuggestions, parseQueryText } from '.';

const FRAGMENTS = [
  ...'kind: size: modified: regex: ext: images pdf today 7d 2026-02 -30 1,5 mb Docs img'.split(' '),
  ...String.raw`.. >= (?= (?<n> \d \1 \p{L} {2} {99999} .* __proto__`.split(' '),
  ...'    "“»!|/*?<>.,:()[]^$+\\0éßİ🌋\u0301\n\0',
  '\ud83c',
];
const queries = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 14, size: 'max' });
const index = createIndexWith(['Docs/', 'Docs/Été ß.pdf', 'My "Docs"/IMG 🌋.jpg', '__proto__']);
const completions = runTaskSynchronously(buildCompletions(index));

function assertForEachKeystroke(checkText) {
  fc.assert(
    fc.property(queries, (query) => {
      for (let length = 1; length <= query.length; length++) checkText(query.slice(0, length));
    }),
    { seed: 5, numRuns: 150 },
  );
}

function isOrderedWithin(ranges, length) {
  const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end]), length];
  return offsets.every((offset, position) => position === 0 || offset >= offsets[position - 1]);
}

test('every keystroke gives tokens that are disjoint slices of the text', () => {
  assertForEachKeystroke((text) => {
    const { tokens, invalidTokens } = parseQueryText(text, NOW);
    const spans = [...tokens, ...invalidTokens].sort((left, right) => left.start - right.start);
    expect(isOrderedWithin(spans, text.length)).toBe(true);
    for (const span of spans) expect(span.text).toBe(text.slice(span.start, span.end));
  });
});

test('every keystroke gives results whose highlights lie inside their texts', () => {
  assertForEachKeystroke((text) => {
    const { tokens } = parseQueryText(text, NOW);
    for (const row of searchIndex(index, text).getRows(Infinity)) {
      const entry = index.getEntry(row);
      const ranges = getHighlightRanges(entry, tokens);
      expect(isOrderedWithin(ranges.name, entry.name.length)).toBe(true);
      expect(isOrderedWithin(ranges.parentPath, entry.parentPath.length)).toBe(true);
    }
  });
});

test('every keystroke gives suggestions with unique labels, none adding an invalid value', () => {
  assertForEachKeystroke((text) => {
    const suggestions = getSuggestions({ text, cursor: text.length, now: NOW, ...completions });
    expect(new Set(suggestions.map(({ label }) => label)).size).toBe(suggestions.length);
    for (const suggestion of suggestions.filter(({ type }) => type === 'value')) {
      const { tokens } = parseQueryText(applySuggestion(text, suggestion).text, NOW);
      expect(tokens.at(-1).text).toBe(suggestion.replacement);
    }
  });
});

test('every keystroke gives hints whose counts are those of their queries', () => {
  assertForEachKeystroke((text) => {
    const hints = runTaskSynchronously(findHints(index, parseQueryText(text, NOW), NOW));
    for (const { query, count } of hints.replacements) {
      expect(searchIndex(index, query).matches.count).toBe(count);
    }
  });
});
