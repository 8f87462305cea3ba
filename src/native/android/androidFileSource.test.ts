import { createAndroidDevice } from '@test/native/devices';
import { OPAQUE_PATH, PRIMARY_PATH } from '@test/native/fakeAndroidFileAccess';
import { createNativeError } from '@test/native/fakeFileAccess';

const VOLUME = { uuid: '1A2B-3C4D', label: 'USB drive', path: null };

let device;

beforeEach(() => {
  device = createAndroidDevice();
  device.fileAccess.volumes = [VOLUME];
  device.fileAccess.writeFile(`${PRIMARY_PATH}/a.txt`, 'first');
});

describe('checkAccess', () => {
  test('a tree whose grant is gone gives revoked', async () => {
    const root = device.grantTree('primary:Docs');
    device.fileAccess.grantedTrees = [];
    expect(await device.fileSource.checkAccess(root)).toBe('revoked');
  });

  test('a readable path without all-files access gives revoked', async () => {
    const root = device.grantAllFiles();
    device.fileAccess.isAllFilesAccessGranted = false;
    expect(await device.fileSource.checkAccess(root)).toBe('revoked');
  });

  test('a tree on an absent volume gives unmounted', async () => {
    const root = device.grantTree(`${VOLUME.uuid}:`);
    device.fileAccess.volumes = [];
    expect(await device.fileSource.checkAccess(root)).toBe('unmounted');
  });
});

test('a failure on a volume that was just unplugged rejects with unmounted', async () => {
  const location = { root: device.grantTree(`${VOLUME.uuid}:`), relativePath: 'a.txt' };
  device.fileAccess.volumes = [];
  await expect(device.fileSource.removeEntry(location)).rejects.toMatchObject({
    code: 'unmounted',
  });
});

test('statEntry of a document whose id outlasted a rename gives null', async () => {
  device.fileAccess.writeFile(`${OPAQUE_PATH}/new.txt`);
  const root = device.grantOpaqueTree();
  const { documentId } = await device.fileSource.statEntry({ root, relativePath: 'new.txt' });
  const location = { root, relativePath: 'old.txt', documentId };
  expect(await device.fileSource.statEntry(location)).toBeNull();
});

describe('renameEntry on a provider that throws', () => {
  function renameFile(changeFiles) {
    jest.spyOn(device.fileAccess, 'renameEntry').mockImplementation(async () => {
      changeFiles(device.fileAccess);
      throw createNativeError('EIO');
    });
    const location = { root: device.grantTree('primary:'), relativePath: 'a.txt' };
    return device.fileSource.renameEntry(location, 'b.txt');
  }

  const addTarget = (fileAccess) => fileAccess.writeFile(`${PRIMARY_PATH}/b.txt`, 'first');
  const removeSource = (fileAccess) => fileAccess.removePath(`${PRIMARY_PATH}/a.txt`);

  test('after the rename gives the renamed entry', async () => {
    const stat = await renameFile((fileAccess) => {
      addTarget(fileAccess);
      removeSource(fileAccess);
    });
    expect(stat).toMatchObject({ name: 'b.txt', size: 5 });
  });

  test.each([
    ['both names', addTarget],
    ['neither name', removeSource],
  ])('with %s present rejects with ioError', (_state, changeFiles) =>
    expect(renameFile(changeFiles)).rejects.toMatchObject({ code: 'ioError' }),
  );
});

describe('moveEntry', () => {
  const moveFile = (sourceRoot, targetRoot, name = 'a.txt') =>
    device.fileSource.moveEntry(
      { root: sourceRoot, relativePath: 'a.txt' },
      { parent: { root: targetRoot, relativePath: '' }, name },
    );

  test('from all-files access into a picked tree of that volume renames by path', async () => {
    await moveFile(device.grantAllFiles(), device.grantTree('primary:Docs'), 'a (2).txt');
    expect(device.fileAccess.readFile(`${PRIMARY_PATH}/Docs/a (2).txt`)).toBe('first');
  });

  test('between two trees of one volume moves the document', async () => {
    await moveFile(device.grantTree('primary:'), device.grantTree('primary:Docs'));
    expect(device.fileAccess.readFile(`${PRIMARY_PATH}/Docs/a.txt`)).toBe('first');
  });

  test('onto an existing name rejects and overwrites nothing', async () => {
    device.fileAccess.writeFile(`${PRIMARY_PATH}/Docs/a.txt`, 'second');
    const move = moveFile(device.grantTree('primary:'), device.grantTree('primary:Docs'));
    await expect(move).rejects.toMatchObject({ code: 'alreadyExists' });
    expect(device.fileAccess.readFile(`${PRIMARY_PATH}/Docs/a.txt`)).toBe('second');
  });

  test('of a document to another name gives null', async () => {
    const move = moveFile(device.grantTree('primary:'), device.grantTree('primary:Docs'), 'b.txt');
    expect(await move).toBeNull();
  });

  test.each([
    ['a path', () => device.grantAllFiles()],
    ['a tree', () => device.grantTree('primary:')],
  ])('from %s to another volume gives null', async (_name, grantSource) => {
    expect(await moveFile(grantSource(), device.grantTree(`${VOLUME.uuid}:`))).toBeNull();
  });

  test('into a provider with opaque ids gives null', async () => {
    expect(await moveFile(device.grantTree('primary:'), device.grantOpaqueTree())).toBeNull();
  });

  test('that fails with EXDEV gives null', async () => {
    jest.spyOn(device.fileAccess, 'moveEntry').mockRejectedValue(createNativeError('EXDEV'));
    expect(await moveFile(device.grantAllFiles(), device.grantTree('primary:Docs'))).toBeNull();
  });
});
