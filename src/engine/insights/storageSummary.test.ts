import {
  applyChanges,
  createIndexWith,
  createRemoval,
  createUpsert,
  createVolume,
  searchIndex,
} from '@test/engine/indexFixtures';

import { runTaskSynchronously } from '@/lib/task';

import { summarizeStorage } from './storageSummary';

function createSampleIndex() {
  return createIndexWith([
    'Media/',
    createUpsert('Media/Camera/Roll/a.mp4', { size: 900 }),
    createUpsert('Media/Camera/Roll/b.jpg', { size: 100 }),
    createUpsert('Media/cover.jpg', { size: 5 }),
    createUpsert('My "Docs"/c*.pdf', { size: 50 }),
    createUpsert('My "Docs"/Old/d.bin', { size: 40 }),
    createUpsert('cloud.pdf', { size: null }),
  ]);
}

const summarizeIndex = (index) => runTaskSynchronously(summarizeStorage(index));

test('an empty index has no size and empty lists', () => {
  expect(summarizeIndex(createIndexWith([]))).toEqual({
    size: 0,
    fileCount: 0,
    kinds: [],
    directories: [],
    files: [],
  });
});

test('the totals count a file of unknown size and no directory', () => {
  expect(summarizeIndex(createSampleIndex())).toMatchObject({ size: 1095, fileCount: 6 });
});

test('the kinds that have files are listed by size', () => {
  expect(summarizeIndex(createSampleIndex()).kinds).toEqual([
    { kind: 'video', size: 900, fileCount: 1, query: 'kind:videos' },
    { kind: 'image', size: 105, fileCount: 2, query: 'kind:images' },
    { kind: 'document', size: 50, fileCount: 2, query: 'kind:documents' },
    { kind: 'other', size: 40, fileCount: 1, query: 'kind:other' },
  ]);
});

test('the ancestors that only repeat one large directory are left out', () => {
  expect(summarizeIndex(createSampleIndex()).directories).toMatchObject([
    { path: 'Phone/Media/Camera/Roll', size: 1000, fileCount: 2 },
    { path: 'Phone/My "Docs"', size: 90, fileCount: 2 },
    { path: 'Phone/My "Docs"/Old', size: 40, fileCount: 1 },
  ]);
});

test('the query of each item finds entries of its size', () => {
  const index = createSampleIndex();
  const { kinds, directories, files } = summarizeIndex(index);
  const fileItems = files.map(({ entry, query }) => ({ size: entry.size, query }));
  const items = [...kinds, ...directories, ...fileItems];
  const sumMatches = ({ query }) =>
    runTaskSynchronously(index.sumSizes(searchIndex(index, query).matches));
  expect(items.map(sumMatches)).toEqual(items.map(({ size }) => size));
});

test('of 30 files, the 10 largest are listed in descending order', () => {
  const sizes = Array.from({ length: 30 }, (_, position) => ((position * 7) % 30) + 1);
  const index = createIndexWith(sizes.map((size) => createUpsert(`${size}.bin`, { size })));
  const listedSizes = summarizeIndex(index).files.map(({ entry }) => entry.size);
  expect(listedSizes).toEqual([30, 29, 28, 27, 26, 25, 24, 23, 22, 21]);
});

test('a removed directory is not counted', () => {
  const index = createSampleIndex();
  applyChanges(index, [createRemoval('Media')]);
  expect(summarizeIndex(index)).toMatchObject({ size: 90, fileCount: 3 });
});

test('a disconnected volume is not counted', () => {
  const index = createSampleIndex();
  runTaskSynchronously(index.setVolumes([createVolume('Phone', { visibility: 'hidden' })]));
  expect(summarizeIndex(index)).toMatchObject({ size: 0, directories: [], files: [] });
});
