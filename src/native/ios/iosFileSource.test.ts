import { createIosDevice } from '@test/native/devices';
import { createNativeError } from '@test/native/fakeFileAccess';

let device, fileAccess, fileSource, root, location;

beforeEach(async () => {
  device = createIosDevice();
  ({ fileAccess, fileSource } = device);
  root = await device.pickRoot('/var/Docs');
  location = { root, relativePath: 'a.txt' };
  fileAccess.writeFile('/var/Docs/a.txt', 'first');
});

test('a released root is revoked', async () => {
  await device.directoryPicker.releaseDirectory(root);
  expect(await fileSource.checkAccess(root)).toBe('revoked');
});

test('a root that was moved to Recently Deleted is revoked', async () => {
  fileAccess.addDirectory('/var/.Trash/Docs');
  fileAccess.pathByBookmarkId.set('id-Docs', '/var/.Trash/Docs');
  expect(await fileSource.checkAccess(root)).toBe('revoked');
});

test('an unreachable root on an external volume is unmounted', async () => {
  const externalRoot = await device.pickRoot('/volumes/USB', { isOnDevice: false });
  fileAccess.removePath('/volumes/USB');
  expect(await fileSource.checkAccess(externalRoot)).toBe('unmounted');
});

test('a root that was renamed is read at its new path', async () => {
  fileAccess.writeFile('/var/Renamed/a.txt', 'renamed');
  fileAccess.pathByBookmarkId.set('id-Docs', '/var/Renamed');
  expect(await fileSource.statEntry(location)).toMatchObject({ size: 7 });
});

test('moveEntry into another root renames the file', async () => {
  const parent = { root: await device.pickRoot('/var/Tax'), relativePath: '' };
  await fileSource.moveEntry(location, { parent, name: 'b.txt' });
  expect(fileAccess.readFile('/var/Tax/b.txt')).toBe('first');
});

test('a failed download rejects with notDownloaded', async () => {
  fileAccess.downloadFile.mockRejectedValue(createNativeError('EIO'));
  await expect(fileSource.downloadFile(location)).rejects.toMatchObject({ code: 'notDownloaded' });
});

test('only a root on the device has trash support', async () => {
  const externalRoot = await device.pickRoot('/volumes/USB', { isOnDevice: false });
  const locations = [location, { ...location, root: externalRoot }];
  expect(await fileSource.getTrashSupport(locations)).toEqual([true, false]);
});

test.each([
  ['ENOTSUP', 'unsupported'],
  ['EIO', 'failed'],
])('trashing two files where the first fails with %s gives %s, trashed', async (code, outcome) => {
  fileAccess.trashEntry.mockRejectedValueOnce(createNativeError(code));
  expect(await fileSource.trashEntries([location, location])).toEqual([outcome, 'trashed']);
});
