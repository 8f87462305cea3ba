import { createFakeServices } from '@test/fakes/fakeServices';
import {
  indexFiles,
  pickDirectory,
  restartIndexer,
  startIndexer,
  stopIndexers,
  waitUntil,
} from '@test/indexingFixture';

afterEach(stopIndexers);

const UUID = '1A2B-3C4D';
const DRIVE_PATH = `/storage/${UUID}`;

function addDrive({ externalVolumes, fileSource }) {
  externalVolumes.addVolume({ uuid: UUID, label: 'USB' });
  fileSource.disk.writeFile(`${DRIVE_PATH}/Films/a.mp4`);
  return externalVolumes;
}

async function prepareDrive(options?) {
  const indexer = await indexFiles([], options);
  return { indexer, drives: addDrive(indexer.services) };
}

async function indexDrive() {
  const { indexer, drives } = await prepareDrive();
  drives.connectVolume(UUID);
  await waitUntil(() => indexer.getVolume(1)?.state === 'ready');
  return { indexer, drives };
}

const DRIVE_PATHS = ['USB/Films', 'USB/Films/a.mp4'];

test('a connected drive is asked for and indexed', async () => {
  const { indexer } = await indexDrive();
  expect(indexer.listPaths()).toEqual(DRIVE_PATHS);
  expect(indexer.getVolume(1)).toMatchObject({ origin: 'external', uuid: UUID, fileCount: 1 });
});

test('a disconnected drive is hidden and its entries are kept', async () => {
  const { indexer, drives } = await indexDrive();
  drives.disconnectVolume(UUID);
  await waitUntil(() => indexer.getStatus().fileCount === 0);
  expect(indexer.getVolume(1)).toMatchObject({ state: 'disconnected', fileCount: 1 });
  expect(await indexer.listStoredPaths()).toHaveLength(2);
});

test('a drive reconnected after a restart shows before any listing, unasked', async () => {
  const { indexer, drives } = await indexDrive();
  drives.disconnectVolume(UUID);
  const restarted = await restartIndexer(indexer);
  expect(restarted.listPaths()).toEqual([]);
  indexer.faults.hangCalls('listDirectories');
  drives.connectVolume(UUID);
  await waitUntil(() => restarted.getStatus().fileCount === 1);
  expect(drives.accessRequests).toHaveLength(1);
});

describe('a refused drive', () => {
  async function refuseDrive() {
    const { indexer, drives } = await prepareDrive();
    drives.isAllowed = false;
    drives.connectVolume(UUID);
    await indexer.manager.syncVolumes();
    return { indexer, drives };
  }

  test('is not asked for again after a restart', async () => {
    const { indexer, drives } = await refuseDrive();
    const restarted = await restartIndexer(indexer);
    await restarted.manager.syncVolumes();
    expect(restarted.getVolume(1)).toMatchObject({ displayName: 'USB', state: 'accessNeeded' });
    expect(drives.accessRequests).toHaveLength(1);
  });

  test('is indexed once requestVolumeAccess is granted', async () => {
    const { indexer, drives } = await refuseDrive();
    drives.isAllowed = true;
    expect(await indexer.manager.requestVolumeAccess(indexer.getVolume(1).id)).toBe('granted');
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(DRIVE_PATHS);
  });
});

test('a drive connected in the background is asked for on the next foreground', async () => {
  const { indexer, drives } = await prepareDrive();
  indexer.services.appLifecycle.setForeground(false);
  drives.connectVolume(UUID);
  await indexer.manager.syncVolumes();
  expect(drives.accessRequests).toEqual([]);
  indexer.services.appLifecycle.setForeground(true);
  await waitUntil(() => indexer.getStatus().fileCount === 1);
});

test('a drive mounted at first launch is asked for after the welcome', async () => {
  const services = createFakeServices();
  addDrive(services).connectVolume(UUID);
  const indexer = await startIndexer(services);
  await indexer.manager.syncVolumes();
  expect(services.externalVolumes.accessRequests).toEqual([]);
  indexer.settings.setState({ welcomeSeen: true });
  await waitUntil(() => indexer.getStatus().fileCount === 1);
});

test('a forgotten drive is asked for again only after it is reconnected', async () => {
  const { indexer, drives } = await indexDrive();
  await indexer.manager.removeVolume(indexer.getVolume(1).id);
  await indexer.manager.syncVolumes();
  expect(await indexer.listStoredPaths()).toEqual([]);
  drives.disconnectVolume(UUID);
  await indexer.manager.syncVolumes();
  drives.connectVolume(UUID);
  await indexer.manager.syncVolumes();
  expect(drives.accessRequests).toHaveLength(2);
});

describe('indexExternal', () => {
  test('off asks for no drive', async () => {
    const { indexer, drives } = await prepareDrive({ settings: { indexExternal: false } });
    drives.connectVolume(UUID);
    await indexer.manager.syncVolumes();
    expect(drives.accessRequests).toEqual([]);
  });

  test('switched off deletes the entries of a drive', async () => {
    const { indexer } = await indexDrive();
    indexer.settings.setState({ indexExternal: false });
    await indexer.manager.syncVolumes();
    expect(await indexer.listStoredPaths()).toEqual([]);
    expect(indexer.getVolume(1)).toMatchObject({ state: 'disabled', fileCount: 0 });
  });

  test('switched on again indexes the drive without asking', async () => {
    const { indexer, drives } = await indexDrive();
    for (const indexExternal of [false, true]) {
      indexer.settings.setState({ indexExternal });
      await indexer.manager.syncVolumes();
    }
    expect(indexer.listPaths()).toEqual(DRIVE_PATHS);
    expect(drives.accessRequests).toHaveLength(1);
  });

  test.each([
    [DRIVE_PATH, DRIVE_PATHS],
    [`${DRIVE_PATH}/Films`, ['Films/a.mp4']],
  ])('switched off keeps the picked root %s', async (path, expectedPaths) => {
    const { indexer } = await indexDrive();
    await indexer.indexDirectory(path);
    expect(indexer.getStatus().fileCount).toBe(1);
    indexer.settings.setState({ indexExternal: false });
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(expectedPaths);
  });
});

test('on iOS a drive added by hand is hidden and found again on foreground', async () => {
  const services = createFakeServices({ platform: 'ios' });
  addDrive(services).connectVolume(UUID);
  const indexer = await startIndexer(services);
  await indexer.manager.addRoot(await pickDirectory(services, DRIVE_PATH), 'external');
  await indexer.manager.syncVolumes();

  services.externalVolumes.disconnectVolume(UUID);
  services.appLifecycle.leaveAndReturn();
  await waitUntil(() => indexer.getStatus().fileCount === 0);
  services.externalVolumes.connectVolume(UUID);
  services.appLifecycle.leaveAndReturn();
  await waitUntil(() => indexer.getStatus().fileCount === 1);
  expect(indexer.listPaths()).toEqual(DRIVE_PATHS);
});
