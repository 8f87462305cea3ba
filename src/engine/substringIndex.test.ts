import { runTaskSynchronously } from '@/lib/task';
import {
  applyChanges,
  createIndexWith,
  createRemoval,
  createVolume,
  searchIndex,
} from '@test/engine/indexFixtures';

import { createSearchIndex } from '.';

const PATTERNS_BY_QUERY = {
  g: /g/,
  '.jp': /\.jp/,
  img_1: /img_1/,
  'img*': /^img/,
  '*.jpg': /\.jpg$/,
  '77': /77/,
};

/** The commonest substrings change at number 4,000. */
function createName(number) {
  if (number % 7 === 0) return `my img_${number}.jpg.txt`;
  return number < 4000 ? `img_${number}.jpg` : `scan ${number}.pdf`;
}

function listNames(start, end) {
  return Array.from({ length: end - start }, (_, index) => createName(start + index));
}

function expectExactCounts(index, names) {
  for (const [queryText, pattern] of Object.entries(PATTERNS_BY_QUERY)) {
    const expectedCount = names.filter((name) => pattern.test(name)).length;
    const { count } = searchIndex(index, queryText).matches;
    expect([queryText, count]).toEqual([queryText, expectedCount]);
  }
}

describe('substring bitsets', () => {
  it('give exact counts after each batch while the index grows to 9,000 rows', () => {
    const index = createIndexWith([]);
    for (let rowCount = 300; rowCount <= 9000; rowCount += 300) {
      applyChanges(index, listNames(rowCount - 300, rowCount));
      expectExactCounts(index, listNames(0, rowCount));
    }
  });

  it('give exact counts when rows are added to a snapshot that dropped removed ones', () => {
    const removals = listNames(10, 45).map((name) => createRemoval(name));
    const original = createIndexWith([...listNames(0, 3500), ...removals]);
    const index = createSearchIndex();
    runTaskSynchronously(index.restoreSnapshot(runTaskSynchronously(original.createSnapshot())));
    runTaskSynchronously(index.setVolumes([createVolume('Phone')]));
    applyChanges(index, listNames(3500, 4100));
    expectExactCounts(index, [...listNames(0, 10), ...listNames(45, 4100)]);
  });
});
