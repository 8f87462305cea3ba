import { createAndroidDevice, createIosDevice } from '@test/native/devices';
import { OPAQUE_PATH } from '@test/native/fakeAndroidFileAccess';
import { createNativeError } from '@test/native/fakeFileAccess';

import { CancellationSource } from '@/lib/cancellation';

function createAndroidFixture(grantRoot, rootPath?) {
  const device = createAndroidDevice();
  const root = grantRoot(device);
  return { ...device, root, rootPath: rootPath ?? root.canonicalPath };
}

async function createIosFixture() {
  const device = createIosDevice();
  return { ...device, root: await device.pickRoot('/var/Docs'), rootPath: '/var/Docs' };
}

describe.each([
  ['an Android path', () => createAndroidFixture((device) => device.grantAllFiles())],
  ['an Android tree', () => createAndroidFixture((device) => device.grantTree('primary:Docs'))],
  [
    'an Android tree with opaque ids',
    () => createAndroidFixture((device) => device.grantOpaqueTree(), OPAQUE_PATH),
  ],
  ['an iOS bookmark', createIosFixture],
])('FileSource on %s', (_name, createFixture) => {
  let fileAccess, fileSource, root, rootPath;

  const getLocation = (relativePath) => ({ root, relativePath });
  const getTarget = (parentPath, name) => ({ parent: getLocation(parentPath), name });
  const readFile = (relativePath) => fileAccess.readFile(`${rootPath}/${relativePath}`);
  const copyFile = (target, cancellation = new CancellationSource()) =>
    fileSource.copyFile(getLocation('tax/2025/b.txt'), target, cancellation);
  const expectErrorCode = (promise, code) =>
    expect(promise).rejects.toMatchObject({ name: 'FileSourceError', code });

  beforeEach(async () => {
    ({ fileAccess, fileSource, root, rootPath } = await createFixture());
    fileAccess.writeFile(`${rootPath}/a.txt`, 'first');
    fileAccess.writeFile(`${rootPath}/tax/2025/b.txt`, 'second');
  });

  test('checkAccess of a granted root gives available', async () => {
    expect(await fileSource.checkAccess(root)).toBe('available');
  });

  test('listDirectories gives one listing per location, in order', async () => {
    const listings = await fileSource.listDirectories(['absent', 'tax/2025', ''].map(getLocation));
    expect(listings).toMatchObject([
      { status: 'missing', children: [] },
      { status: 'complete', children: [{ name: 'b.txt', type: 'file', size: 6 }] },
      { status: 'complete', children: [{ name: 'a.txt' }, { name: 'tax', size: null }] },
    ]);
  });

  test.each(['a+b 50%#?:.txt', '🏖\n.jpg', 'שלום.pdf'])(
    'a file named %j is removed under exactly that name',
    async (name) => {
      fileAccess.writeFile(`${rootPath}/tax/${name}`);
      await fileSource.removeEntry(getLocation(`tax/${name}`));
      expect(readFile(`tax/${name}`)).toBeNull();
    },
  );

  test.each(['absent', 'absent/child'])('statEntry of %s gives null', async (relativePath) => {
    expect(await fileSource.statEntry(getLocation(relativePath))).toBeNull();
  });

  test('statEntry of a listed file that was since removed gives null', async () => {
    const { documentId } = await fileSource.statEntry(getLocation('a.txt'));
    fileAccess.removePath(`${rootPath}/a.txt`);
    expect(await fileSource.statEntry({ ...getLocation('a.txt'), documentId })).toBeNull();
  });

  test('statEntry below a root that is gone rejects instead of giving null', async () => {
    fileAccess.removePath(rootPath);
    await expectErrorCode(fileSource.statEntry(getLocation('a.txt')), 'accessDenied');
  });

  test('createDirectory gives the new directory', async () => {
    const stat = await fileSource.createDirectory(getTarget('tax', '2026'));
    expect(stat).toMatchObject({ name: '2026', type: 'directory' });
  });

  test.each(['', '..', '../a', 'a\0'])('the name %j rejects with invalidName', (name) =>
    expectErrorCode(fileSource.renameEntry(getLocation('a.txt'), name), 'invalidName'),
  );

  test('copyFile writes the contents under the target name', async () => {
    await copyFile(getTarget('tax', 'c.txt'));
    expect(readFile('tax/c.txt')).toBe('second');
  });

  test('copyFile with a cancelled token rejects and writes nothing', async () => {
    const cancellation = new CancellationSource();
    cancellation.cancel();
    await expectErrorCode(copyFile(getTarget('', 'c.txt'), cancellation), 'cancelled');
    expect(readFile('c.txt')).toBeNull();
  });

  test('a cancellation during copyFile reaches that native copy', async () => {
    const cancellation = new CancellationSource();
    const nativeCopy = jest.spyOn(fileAccess, 'copyFile').mockImplementation(async () => {
      cancellation.cancel();
      throw createNativeError('ECANCELED');
    });
    await expectErrorCode(copyFile(getTarget('', 'c.txt'), cancellation), 'cancelled');
    expect(fileAccess.cancelledCopyIds).toEqual([nativeCopy.mock.calls[0][0]]);
  });

  test('a full destination rejects with noSpace', async () => {
    jest.spyOn(fileAccess, 'copyFile').mockRejectedValue(createNativeError('ENOSPC'));
    await expectErrorCode(copyFile(getTarget('', 'c.txt')), 'noSpace');
  });

  test.each([
    ['createDirectory', () => fileSource.createDirectory(getTarget('', 'a.txt'))],
    ['copyFile', () => copyFile(getTarget('', 'a.txt'))],
    ['renameEntry', () => fileSource.renameEntry(getLocation('tax'), 'a.txt')],
  ])('%s onto an existing name rejects and overwrites nothing', async (_method, startCall) => {
    await expectErrorCode(startCall(), 'alreadyExists');
    expect(readFile('a.txt')).toBe('first');
  });

  test('renameEntry gives the entry under its new name', async () => {
    const stat = await fileSource.renameEntry(getLocation('tax/2025/b.txt'), 'c.txt');
    expect([stat.name, readFile('tax/2025/c.txt')]).toEqual(['c.txt', 'second']);
  });

  test('removeEntry of a directory with children rejects with notEmpty', () =>
    expectErrorCode(fileSource.removeEntry(getLocation('tax')), 'notEmpty'));
});
