import { createIndexWith, findPaths } from '@test/engine/indexFixtures';

import { createDirectoryTerm } from './writeTerm';

const NAMES = [
  'ab',
  'a b',
  'a"b',
  'a*',
  'a?',
  'a|b',
  '!a',
  'kind:x',
  '«a» „b“',
  'a\n\tb',
  'Café',
  'a',
];
const index = createIndexWith(
  NAMES.flatMap((name) => [`${name}/`, `${name}/x/1.txt`, `Copy/Phone/${name}/2.txt`]),
);

test.each(NAMES)('the term for the directory %j finds its descendants only', (name) => {
  expect(findPaths(index, createDirectoryTerm(`Phone/${name}`))).toEqual([`${name}/x/1.txt`]);
});

test.each([
  ['Phone/Docs', '//Phone/Docs/'],
  ['Phone/My Docs', '"//Phone/My Docs/"'],
])('the term for %p is %p', (displayPath, expected) => {
  expect(createDirectoryTerm(displayPath)).toBe(expected);
});
