import { getBaseName, getParentPath } from '@/lib/path';
import {
  holdListing,
  indexFiles,
  restartIndexer,
  ROOT_PATH,
  stopIndexers,
} from '@test/indexingFixture';

afterEach(stopIndexers);

/** A grant of the directory that holds the indexed root, as a picked destination can be. */
const locatePath = ({ services }, relativePath) => ({
  root: services.fileSource.getRoot(getParentPath(ROOT_PATH)),
  relativePath,
});

async function moveAndReport(indexer, sourcePath, targetPath) {
  const source = locatePath(indexer, sourcePath);
  const parent = locatePath(indexer, getParentPath(targetPath));
  const target = { parent, name: getBaseName(targetPath) };
  const stat = await indexer.services.fileSource.moveEntry(source, target);
  await indexer.manager.reportRemoval(source);
  return indexer.manager.reportAddition(parent, stat);
}

test('a moved file changes its path with no directory listed', async () => {
  const indexer = await indexFiles(['a.txt', 'Tax/b.pdf']);
  indexer.faults.clearFaults();
  expect(await moveAndReport(indexer, 'Docs/a.txt', 'Docs/Tax/a.txt')).toBe(true);
  expect(indexer.listPaths()).toEqual(['Docs/Tax', 'Docs/Tax/a.txt', 'Docs/Tax/b.pdf']);
  expect(indexer.faults.calls.map(({ method }) => method)).toEqual(['moveEntry']);
});

test('a renamed directory brings its descendants, without the hidden ones', async () => {
  const indexer = await indexFiles(['Tax/2025/b.pdf', 'Tax/.env']);
  await moveAndReport(indexer, 'Docs/Tax', 'Docs/Old');
  expect(await indexer.listStoredPaths()).toEqual(['Old', 'Old/2025', 'Old/2025/b.pdf']);
});

test('a destination that is not indexed yet is added with its ancestors', async () => {
  const indexer = await indexFiles(['a.txt']);
  indexer.disk.addDirectory(`${ROOT_PATH}/New/Inner`);
  await moveAndReport(indexer, 'Docs/a.txt', 'Docs/New/Inner/a.txt');
  expect(await indexer.listStoredPaths()).toEqual(['New', 'New/Inner', 'New/Inner/a.txt']);
});

test.each(['Backup', 'Docs/.private'])('a move to %s returns false', async (directoryPath) => {
  const indexer = await indexFiles(['a.txt']);
  indexer.disk.addDirectory(`/storage/${directoryPath}`);
  expect(await moveAndReport(indexer, 'Docs/a.txt', `${directoryPath}/a.txt`)).toBe(false);
  expect(indexer.listPaths()).toEqual([]);
});

test('a directory that is reported again is synced again', async () => {
  const indexer = await indexFiles(['Tax/a.pdf', 'Tax/b.pdf']);
  indexer.disk.removePath(`${ROOT_PATH}/Tax/a.pdf`);
  const stat = indexer.disk.getStat(`${ROOT_PATH}/Tax`);
  await indexer.manager.reportAddition(locatePath(indexer, 'Docs'), stat);
  expect(indexer.listPaths()).toEqual(['Docs/Tax', 'Docs/Tax/b.pdf']);
});

test.each([
  ['whose grant is revoked', ({ services }, root) => services.fileSource.revokeAccess(root)],
  ['that is unreadable', ({ faults }) => faults.setListingStatus(`${ROOT_PATH}/Tax`, 'denied')],
])('a directory %s keeps its descendants when it is reported again', async (_, injectFault) => {
  const indexer = await indexFiles(['Tax/a.pdf']);
  injectFault(indexer, indexer.getVolume().root);
  const stat = indexer.disk.getStat(`${ROOT_PATH}/Tax`);
  await indexer.manager.reportAddition(locatePath(indexer, 'Docs'), stat);
  expect(indexer.listPaths()).toEqual(['Docs/Tax', 'Docs/Tax/a.pdf']);
});

test('a report that cannot be written resolves and sets the problem', async () => {
  const indexer = await indexFiles(['a.txt']);
  indexer.services.databases.isDiskFull = true;
  await moveAndReport(indexer, 'Docs/a.txt', 'Docs/b.txt');
  expect(indexer.getStatus().problem).toBe('storageFull');
});

describe('during a sync whose listing is older than the operation', () => {
  async function moveDuringListing(indexer, listedPath, sourcePath, targetPath) {
    const { isHeld, releaseListing } = holdListing(indexer, `/storage/${listedPath}`);
    const sync = indexer.manager.syncVolumes();
    await isHeld;
    indexer.disk.addDirectory(`/storage/${getParentPath(targetPath)}`);
    await moveAndReport(indexer, sourcePath, targetPath);
    releaseListing();
    await sync;
    return indexer.listStoredPaths();
  }

  test('a renamed file is neither brought back nor dropped', async () => {
    const indexer = await indexFiles(['a.txt']);
    expect(await moveDuringListing(indexer, 'Docs', 'Docs/a.txt', 'Docs/b.txt')).toEqual(['b.txt']);
  });

  test('the children of a renamed directory are not brought back', async () => {
    const indexer = await indexFiles(['Tax/a.pdf']);
    const paths = await moveDuringListing(indexer, 'Docs/Tax', 'Docs/Tax', 'Docs/Old');
    expect(paths).toEqual(['Old', 'Old/a.pdf']);
  });

  test('a destination that was deleted and created again keeps the moved file', async () => {
    const indexer = await indexFiles(['a.txt', 'Tax/b.pdf']);
    indexer.disk.removePath(`${ROOT_PATH}/Tax`);
    const paths = await moveDuringListing(indexer, 'Docs', 'Docs/a.txt', 'Docs/Tax/a.txt');
    expect(paths).toContain('Tax/a.txt');
  });
});

describe('the snapshot', () => {
  test('a restart after a report loads the change from the entry rows', async () => {
    const indexer = await indexFiles(['a.txt']);
    await moveAndReport(indexer, 'Docs/a.txt', 'Docs/b.txt');
    expect(await indexer.storage.snapshots.readSnapshot()).toBeNull();
    indexer.faults.hangCalls(() => true);
    expect((await restartIndexer(indexer)).listPaths()).toEqual(['Docs/b.txt']);
  });

  test('going to the background after a report saves it', async () => {
    const indexer = await indexFiles(['a.txt']);
    await moveAndReport(indexer, 'Docs/a.txt', 'Docs/b.txt');
    indexer.services.appLifecycle.setForeground(false);
    await new Promise((resolve) => setImmediate(resolve));
    expect(await indexer.storage.snapshots.readSnapshot()).not.toBeNull();
  });
});
