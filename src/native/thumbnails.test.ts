import { createEntry } from '@test/native/devices';

import { createPathRoot, getAndroidAddress } from './android/storageLayout';
import { createThumbnails } from './thumbnails';

const root = createPathRoot('Phone', '/storage/emulated/0');
const thumbnails = createThumbnails({ getAddress: getAndroidAddress, thumbnailKinds: ['image'] });

test('an image with # ? % in its name gives an escaped file URI', () => {
  expect(thumbnails.getThumbnailUri(createEntry(root, 'DCIM/#1 50%?.jpg'))).toBe(
    'file:///storage/emulated/0/DCIM/%231%2050%25%3F.jpg',
  );
});

test('a cache keyed by URI gets the modification time as the fragment', () => {
  const { getThumbnailUri } = createThumbnails({
    getAddress: getAndroidAddress,
    thumbnailKinds: ['image'],
    cachesThumbnailsByUri: true,
  });
  expect(getThumbnailUri(createEntry(root, 'a.jpg', { modifiedAt: 7 }))).toBe(
    'file:///storage/emulated/0/a.jpg#7',
  );
});

test.each([
  ['a kind that the platform cannot draw', createEntry(root, 'a.mp4')],
  ['a placeholder', createEntry(root, 'a.jpg', { isPlaceholder: true })],
  ['a stale entry', createEntry(root, 'a.jpg', { isStale: true })],
])('%s gives null', (_name, entry) => {
  expect(thumbnails.getThumbnailUri(entry)).toBeNull();
});
