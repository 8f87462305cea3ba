import { createAndroidDevice } from '@test/native/devices';
import { PRIMARY_PATH } from '@test/native/fakeAndroidFileAccess';
import { createNativeError } from '@test/native/fakeFileAccess';

let device, fileAccess, fileSource, root;

const getLocations = (names) => names.map((relativePath) => ({ root, relativePath }));
const MANY_NAMES = Array.from({ length: 2001 }, (_, index) => `${index}.jpg`);

beforeEach(() => {
  device = createAndroidDevice();
  ({ fileAccess, fileSource } = device);
  root = device.grantAllFiles();
  for (const name of ['a.jpg', 'b.pdf', 'c.mp4']) fileAccess.writeFile(`${PRIMARY_PATH}/${name}`);
});

test('only media files have trash support', async () => {
  const locations = getLocations(['a.jpg', 'b.pdf', 'c.mp4']);
  expect(await fileSource.getTrashSupport(locations)).toEqual([true, false, true]);
});

test('an image of a provider with opaque ids has no trash support', async () => {
  root = device.grantOpaqueTree();
  expect(await fileSource.getTrashSupport(getLocations(['a.jpg']))).toEqual([false]);
});

test('an image that MediaStore rejects has no trash support', async () => {
  jest.spyOn(fileAccess, 'findMediaUri').mockRejectedValue(createNativeError('EIO'));
  expect(await fileSource.getTrashSupport(getLocations(['a.jpg']))).toEqual([false]);
});

test('a mixed batch shows one dialog and leaves the other file unsupported', async () => {
  const outcomes = await fileSource.trashEntries(getLocations(['a.jpg', 'b.pdf', 'c.mp4']));
  expect(outcomes).toEqual(['trashed', 'unsupported', 'trashed']);
  expect(fileAccess.requestTrash).toHaveBeenCalledTimes(1);
});

test('a file that remains after a confirmed dialog is unsupported', async () => {
  fileAccess.requestTrash.mockResolvedValue(true);
  expect(await fileSource.trashEntries(getLocations(['a.jpg']))).toEqual(['unsupported']);
});

test('a request that the system rejects is unsupported', async () => {
  fileAccess.requestTrash.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));
  expect(await fileSource.trashEntries(getLocations(['a.jpg']))).toEqual(['unsupported']);
});

test('2,001 files go in requests of 2,000 and 1', async () => {
  fileAccess.requestTrash.mockResolvedValue(true);
  await fileSource.trashEntries(getLocations(MANY_NAMES));
  expect(fileAccess.requestTrash.mock.calls.map(([uris]) => uris.length)).toEqual([2000, 1]);
});

test('refusing the first of two dialogs cancels every file', async () => {
  fileAccess.requestTrash.mockResolvedValueOnce(false);
  const outcomes = await fileSource.trashEntries(getLocations(MANY_NAMES));
  expect(new Set(outcomes)).toEqual(new Set(['cancelled']));
});
