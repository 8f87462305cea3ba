import { splitIntoChunks } from './diffChunks';
import { createDirectoryDiff } from './directoryDiff';

test('empty diffs give no chunk', () => {
  expect(splitIntoChunks([createDirectoryDiff('a', {})])).toEqual([]);
});

test('5 items in chunks of 2 keep their order, removals first', () => {
  const diffs = [
    createDirectoryDiff('a', { addedEntries: [3], updatedEntries: [2], removedNames: [1] }),
    createDirectoryDiff('b', { addedEntries: [4, 5] }),
  ];
  expect(splitIntoChunks(diffs, 2)).toEqual([
    [createDirectoryDiff('a', { removedNames: [1], updatedEntries: [2] })],
    [
      createDirectoryDiff('a', { addedEntries: [3] }),
      createDirectoryDiff('b', { addedEntries: [4] }),
    ],
    [createDirectoryDiff('b', { addedEntries: [5] })],
  ]);
});
