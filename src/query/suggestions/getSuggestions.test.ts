import { NOW } from '@test/engine/indexFixtures';

import { applySuggestion, completeDateSuggestion } from './applySuggestion';
import { getSuggestions } from './getSuggestions';

const PREFIXES = ['kind:', 'size:>', 'size:<', 'modified:', 'regex:', 'ext:'];
const SYMBOLS = ['*', '?', '"', '/'];
const DIRECTORY_NAMES = ['Invoices', 'In progress', 'In?'];

/** `‸` marks the cursor; without it, the cursor is at the end. */
function createRequest(markedText) {
  const text = markedText.replace('‸', '');
  return {
    text,
    cursor: markedText.includes('‸') ? markedText.indexOf('‸') : text.length,
    now: NOW,
    getCommonExtensions: () => ['jpg', 'pdf', 'png', 'a b'],
    completeDirectory: (fragment) => (/(^|\/)in$/i.test(fragment) ? DIRECTORY_NAMES : []),
  };
}

function applyLabel(markedText, label, transform = (suggestion) => suggestion) {
  const request = createRequest(markedText);
  const suggestion = getSuggestions(request).find((candidate) => candidate.label === label);
  const { text, cursor } = applySuggestion(request.text, transform(suggestion));
  return `${text.slice(0, cursor)}‸${text.slice(cursor)}`;
}

test.each([
  ['', [...PREFIXES, ...SYMBOLS]],
  ['kind:images ', [...PREFIXES, ...SYMBOLS]],
  ['repo', [...PREFIXES, ...SYMBOLS]],
  ['Si', ['size:>', 'size:<', 'kind:', 'modified:', 'regex:', 'ext:', ...SYMBOLS]],
  ['vid', ['kind:videos', ...PREFIXES, ...SYMBOLS]],
  ['.p', ['ext:pdf', 'ext:png', ...PREFIXES, ...SYMBOLS]],
  ['"vid', SYMBOLS],
  ['Docs/in', ['Invoices/', 'In progress/', 'In?/', ...PREFIXES, ...SYMBOLS]],
  ['kind:A', ['audio', 'archives', 'apps']],
  ['kind:audio,a', ['audio,archives', 'audio,apps']],
  ['kind:movies,a', []],
  ['kind:apps', ['apps', ...PREFIXES]],
  ['ext:', ['jpg', 'pdf', 'png']],
  ['size:>', ['>100kb', '>1mb', '>10mb', '>100mb', '>500mb', '>1gb']],
  ['size:<25', ['<25kb', '<25mb', '<25gb', ...PREFIXES]],
  ['size:3g', ['>3gb', '<3gb']],
  ['modified:y', ['yesterday', 'year', 'Pick a date…']],
  ['modified:<20', ['<2026', '<2025', 'Pick a date…']],
  ['regex:', SYMBOLS],
  ['a'.repeat(499), SYMBOLS],
])('%p is offered %j', (markedText, expected) => {
  expect(getSuggestions(createRequest(markedText)).map(({ label }) => label)).toEqual(expected);
});

test.each([
  ['', 'kind:', 'kind:‸'],
  ['ki', 'kind:', 'kind:‸'],
  ['!', 'ext:', '!ext:‸'],
  ['re‸po 2026', 'size:>', 'repo size:>‸ 2026'],
  ['!vid', 'kind:videos', '!kind:videos ‸'],
  ['a !kind:i‸m b', 'images', 'a !kind:images ‸b'],
  ['kind:‸ beach', 'videos', 'kind:videos ‸beach'],
  ['size:>5‸ m', '>5mb', 'size:>5mb ‸'],
  ['kind: ', 'videos', 'kind:videos ‸'],
  ['size:> 5', '>5mb', 'size:>5mb ‸'],
  ['ext:jpg,', 'jpg,pdf', 'ext:jpg,pdf ‸'],
  ['IMG‸.jpg', '*', 'IMG*‸.jpg'],
  ['size:>5 ', 'kind:', 'size:>5 kind:‸'],
  ['in', 'Invoices/', 'Invoices/‸'],
  ['!Docs/in', 'In progress/', '!"Docs/In progress/"‸'],
  ['"My Docs/"in', 'Invoices/', '"My Docs/Invoices/"‸'],
  ['"My Docs/in', 'In?/', '"My Docs/In？/"‸'],
  ['a|in‸|"b c"', 'Invoices/', 'a|Invoices/|"b c"‸'],
])('in %p, the suggestion %p gives %p', (markedText, label, expected) => {
  expect(applyLabel(markedText, label)).toBe(expected);
});

test.each([
  ['modified:', 'modified:2026-03-05 ‸'],
  ['!modified:>to', '!modified:>2026-03-05 ‸'],
  ['modified:2025..', 'modified:2025..2026-03-05 ‸'],
])('in %p, picking 5 March 2026 gives %p', (markedText, expected) => {
  const pickDate = (suggestion) => completeDateSuggestion(suggestion, new Date(2026, 2, 5, 23));
  expect(applyLabel(markedText, 'Pick a date…', pickDate)).toBe(expected);
});
