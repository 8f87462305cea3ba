import { CancellationSource } from '@/lib/cancellation';
import { createOperationContext, transferEntries } from '@/operations';

import { createFakeServices } from '../fakes/fakeServices';
import { restartIndexer, startIndexer, stopIndexers } from '../indexingFixture';
import { createAndroidDevice } from './devices';
import { OPAQUE_PATH } from './fakeAndroidFileAccess';

const CLOUD_PATH = `${OPAQUE_PATH}/Cloud`;

let device, indexer;

beforeEach(async () => {
  device = createAndroidDevice();
  device.fileAccess.writeFile(`${CLOUD_PATH}/a.txt`);
  device.fileAccess.writeFile(`${CLOUD_PATH}/Trips/Rome/b.jpg`);
  indexer = await startIndexer({ ...createFakeServices(), fileSource: device.fileSource });
});

afterEach(stopIndexers);

const pickRoot = (path) => ({ ...device.grantOpaqueTree(path), name: path.split('/').pop() });

async function indexRoots(...paths) {
  for (const path of paths) {
    await indexer.manager.addRoot(pickRoot(path), 'picked');
    await indexer.manager.syncVolumes();
  }
}

function moveEntry(name, destinationPath) {
  return transferEntries(
    createOperationContext(indexer.services, indexer.manager),
    {
      mode: 'move',
      entries: indexer.listEntries().filter((entry) => entry.name === name),
      destination: { root: pickRoot(destinationPath), relativePath: '' },
    },
    { cancellation: new CancellationSource() },
  );
}

function waitForStatus(isMet) {
  return new Promise((resolve) => {
    indexer.manager.status.subscribe((status) => isMet(status) && resolve());
  });
}

describe('a pick inside another pick, with opaque document ids', () => {
  const INNER_PATH = `${CLOUD_PATH}/Trips/Rome`;
  const EXPECTED_PATHS = ['Cloud/Trips', 'Cloud/a.txt', 'Rome/b.jpg'];

  test.each([
    [CLOUD_PATH, INNER_PATH],
    [INNER_PATH, CLOUD_PATH],
  ])('adding %s and then %s lists each file once, also after a restart', async (...paths) => {
    await indexRoots(...paths);
    expect(indexer.listPaths()).toEqual(EXPECTED_PATHS);
    indexer = await restartIndexer(indexer);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(EXPECTED_PATHS);
  });

  test('replaces the stale entries of an outer root whose access is lost', async () => {
    await indexRoots(CLOUD_PATH);
    device.fileAccess.grantedTrees = [];
    await indexRoots(INNER_PATH);
    expect(indexer.listPaths()).toEqual(EXPECTED_PATHS);
  });

  test('returns to the outer root when its volume is removed', async () => {
    await indexRoots(CLOUD_PATH, INNER_PATH);
    await indexer.manager.removeVolume(indexer.getVolume(1).id);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toContain('Cloud/Trips/Rome/b.jpg');
  });

  test('loses its access when an ancestor is moved away', async () => {
    await indexRoots(CLOUD_PATH, INNER_PATH);
    device.fileAccess.addDirectory(`${CLOUD_PATH}/Old`);
    await indexer.manager.syncVolumes();
    const accessLoss = waitForStatus(({ volumes }) => volumes[1].state === 'accessLost');
    await moveEntry('Trips', `${CLOUD_PATH}/Old`);
    await accessLoss;
    expect(indexer.listEntries().filter(({ isStale }) => isStale)).toHaveLength(1);
  });
});

describe('a move to a separately picked destination, with opaque document ids', () => {
  test('into an indexed directory lists the file there with no sync', async () => {
    await indexRoots(CLOUD_PATH);
    const result = await moveEntry('a.txt', `${CLOUD_PATH}/Trips/Rome`);
    expect(result).toMatchObject({ isOutsideIndex: false, mayBeOutsideIndex: false });
    expect(indexer.listPaths()).toContain('Cloud/Trips/Rome/a.txt');
  });

  test('into a new directory starts a sync that lists the file there', async () => {
    await indexRoots(CLOUD_PATH);
    const result = await moveEntry('a.txt', `${CLOUD_PATH}/New`);
    expect(result).toMatchObject({ isOutsideIndex: false, mayBeOutsideIndex: true });
    await waitForStatus(() => indexer.listPaths().includes('Cloud/New/a.txt'));
  });

  test('of a provider that has no indexed root is outside the index', async () => {
    const root = device.grantTree('primary:Docs');
    device.fileAccess.writeFile(`${root.canonicalPath}/c.txt`);
    await indexer.manager.addRoot(root, 'picked');
    await indexer.manager.syncVolumes();
    const result = await moveEntry('c.txt', CLOUD_PATH);
    expect(result).toMatchObject({ isOutsideIndex: true, mayBeOutsideIndex: false });
  });
});
