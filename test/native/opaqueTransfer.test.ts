import { CancellationSource } from '@/lib/cancellation';
import { createOperationContext, transferEntries } from '@/operations';

import { createAndroidDevice, createEntry } from './devices';
import { OPAQUE_PATH } from './fakeAndroidFileAccess';

const reporter = {
  reportRemoval: async () => {},
  reportAddition: async () => false,
  syncPossibleAncestors: () => false,
};

let device, writeSpies;

beforeEach(() => {
  device = createAndroidDevice();
  device.fileAccess.writeFile(`${OPAQUE_PATH}/Trip/Day 1/Raw/a.jpg`, 'first');
  writeSpies = ['createDirectory', 'copyFile', 'moveEntry', 'renameEntry', 'removeEntry'].map(
    (methodName) => jest.spyOn(device.fileAccess, methodName),
  );
});

/** The destination is picked on its own, so its canonical path is unrelated to the source's. */
async function transferDirectory(mode, relativePath, destinationPath) {
  const { fileSource, appLifecycle } = device;
  const root = device.grantOpaqueTree();
  const { documentId } = await fileSource.statEntry({ root, relativePath });
  const overrides = { path: relativePath, isDirectory: true, documentId };
  const destinationRoot = device.grantOpaqueTree(`${OPAQUE_PATH}/${destinationPath}`);
  return transferEntries(
    createOperationContext({ fileSource, appLifecycle, createId: () => 'id' }, reporter),
    {
      mode,
      entries: [createEntry(root, relativePath, overrides)],
      destination: { root: destinationRoot, relativePath: '' },
    },
    { cancellation: new CancellationSource() },
  );
}

const listWriteCalls = () => writeSpies.flatMap((spy) => spy.mock.calls);

describe.each(['copy', 'move'])('a %s of Trip within a provider with opaque ids', (mode) => {
  test.each(['Trip', 'Trip/Day 1/Raw'])('into %s is refused before any write', async (path) => {
    const { failures } = await transferDirectory(mode, 'Trip', path);
    expect(failures).toEqual([{ path: 'Trip', reason: 'intoItself' }]);
    expect(listWriteCalls()).toEqual([]);
  });

  test('into a descendant of an unlisted directory is refused before any write', async () => {
    const { listDirectories } = device.fileSource;
    device.fileSource.listDirectories = (locations) =>
      locations[0].relativePath === 'Trip/Day 1'
        ? Promise.resolve([{ status: 'partial', children: [] }])
        : listDirectories(locations);
    const { failures } = await transferDirectory(mode, 'Trip', 'Trip/Day 1/Raw');
    expect(failures).toEqual([{ path: 'Trip', reason: 'unreadableDirectory' }]);
    expect(listWriteCalls()).toEqual([]);
  });

  test('into a sibling writes its files there', async () => {
    await transferDirectory(mode, 'Trip', 'Archive');
    const copyPath = `${OPAQUE_PATH}/Archive/Trip/Day 1/Raw/a.jpg`;
    expect(device.fileAccess.readFile(copyPath)).toBe('first');
  });
});

test('a move into the current parent, picked on its own, writes nothing', async () => {
  const result = await transferDirectory('move', 'Trip/Day 1', 'Trip');
  expect(result).toMatchObject({ succeededCount: 1, unchangedCount: 1 });
  expect(listWriteCalls()).toEqual([]);
});
