import { applyChanges, createIndexWith, createRemoval } from '@test/engine/indexFixtures';

import { runTaskSynchronously } from '@/lib/task';

import { buildCompletions } from './completions';

const PATHS = [
  'Downloads/',
  'Downloads/a.jpg',
  'Docs/Invoices/b.pdf',
  'Docs/Invoices/c.PDF',
  'Docs/Invoices/d.pdf',
  'Docs/Invoices/README',
  'Docs/Été/e.jpg',
  'Old/Docs/Inbox/f.txt',
];

const getCompletions = (index) => runTaskSynchronously(buildCompletions(index));

test('extensions are listed by frequency, without the empty one', () => {
  const { getCommonExtensions } = getCompletions(createIndexWith(PATHS));
  expect(getCommonExtensions()).toEqual(['pdf', 'jpg', 'txt']);
});

test.each([
  ['do', ['Docs', 'Downloads']],
  ['ete', ['Été']],
  ['voices', []],
  ['docs/', ['Invoices', 'Été', 'Inbox']],
  ['ocs/in', ['Invoices', 'Inbox']],
  ['Old/Docs/in', ['Inbox']],
  ['//', ['Phone']],
  ['//Phone/Docs/In', ['Invoices']],
  ['//Docs/', []],
])('%p completes to %j, the largest first', (fragment, expected) => {
  expect(getCompletions(createIndexWith(PATHS)).completeDirectory(fragment)).toEqual(expected);
});

test('of 20 fitting directories, 6 are offered', () => {
  const index = createIndexWith(Array.from({ length: 20 }, (_, number) => `Trip ${number}/a.jpg`));
  expect(getCompletions(index).completeDirectory('trip')).toHaveLength(6);
});

test('an unchanged index gives the same completions object', () => {
  const index = createIndexWith(PATHS);
  expect(getCompletions(index)).toBe(getCompletions(index));
});

test('a directory that is removed after a build is absent from the next', () => {
  const index = createIndexWith(PATHS);
  getCompletions(index);
  applyChanges(index, [createRemoval('Downloads')]);
  expect(getCompletions(index).completeDirectory('do')).toEqual(['Docs']);
});
