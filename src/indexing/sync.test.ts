import { createFakeServices } from '@test/fakes/fakeServices';
import {
  holdListing,
  indexFiles,
  pickDirectory,
  restartIndexer,
  ROOT_PATH,
  START_TIME,
  startIndexer,
  stopIndexers,
  waitUntil,
} from '@test/indexingFixture';

afterEach(stopIndexers);

const listListedPaths = ({ faults }) =>
  faults.calls.filter(({ method }) => method === 'listDirectories').flatMap(({ paths }) => paths);

describe('a first traversal', () => {
  test('nested files are stored and searchable, and only files are counted', async () => {
    const indexer = await indexFiles(['a.txt', 'Tax/2025/b.pdf']);
    const paths = ['Tax', 'Tax/2025', 'Tax/2025/b.pdf', 'a.txt'];
    expect(await indexer.listStoredPaths()).toEqual(paths);
    expect(indexer.listPaths()).toEqual(paths.map((path) => `Docs/${path}`));
    expect(indexer.getStatus()).toMatchObject({
      fileCount: 2,
      isIndexing: false,
      lastSyncAt: START_TIME,
      problem: null,
      volumes: [{ displayName: 'Docs', state: 'ready', fileCount: 2 }],
    });
  });

  test('while it runs, the status is indexing and what it has found is searchable', async () => {
    const indexer = await startIndexer(createFakeServices());
    indexer.disk.writeFiles(ROOT_PATH, { 'a.txt': '', 'Tax/b.pdf': '' });
    const { isHeld } = holdListing(indexer, `${ROOT_PATH}/Tax`);
    await indexer.manager.addRoot(await pickDirectory(indexer.services, ROOT_PATH), 'picked');
    await isHeld;
    expect(indexer.getStatus().isIndexing).toBe(true);
    expect(indexer.listPaths()).toEqual(['Docs/Tax', 'Docs/a.txt']);
  });

  test('a directory of 4,500 files is stored whole across transactions and pages', async () => {
    const names = Array.from({ length: 4500 }, (_, number) => `IMG_${number}.jpg`);
    const indexer = await indexFiles(names);
    expect(await indexer.listStoredPaths()).toEqual(names.sort());
    expect(indexer.getStatus().fileCount).toBe(4500);
  });

  test('a symbolic link to its own ancestor is one entry', async () => {
    const indexer = await indexFiles([]);
    indexer.disk.addSymlink(`${ROOT_PATH}/loop`, ROOT_PATH);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(['Docs/loop']);
  });

  test('an interrupted one resumes at its pending directories after a restart', async () => {
    const indexer = await startIndexer(createFakeServices({ now: START_TIME }));
    for (let number = 0; number < 40; number++) indexer.disk.addDirectory(`${ROOT_PATH}/${number}`);
    indexer.disk.writeFile(`${ROOT_PATH}/39/a/b/deep.txt`);
    indexer.disk.setModificationTime(`${ROOT_PATH}/39/a/b`, 1);
    const { isHeld } = holdListing(indexer, `${ROOT_PATH}/39/a/b`);
    await indexer.manager.addRoot(await pickDirectory(indexer.services, ROOT_PATH), 'picked');
    await isHeld;
    indexer.killIndexer();

    indexer.faults.clearFaults();
    const restarted = await startIndexer(indexer.services);
    await waitUntil(() => restarted.getVolume().state === 'ready');
    const listedPaths = listListedPaths(restarted);
    expect(listedPaths.indexOf(`${ROOT_PATH}/39/a/b`)).toBeLessThan(20);
    expect(restarted.listPaths()).toContain('Docs/39/a/b/deep.txt');
  });
});

describe('a later sync', () => {
  test('a deleted directory leaves with its descendants, and its namesakes stay', async () => {
    const indexer = await indexFiles(['Tax/a/b.pdf', 'Tax.old/c.pdf', 'Tax0/d.pdf']);
    indexer.disk.removePath(`${ROOT_PATH}/Tax`);
    await indexer.manager.syncVolumes();
    const paths = ['Tax.old', 'Tax.old/c.pdf', 'Tax0', 'Tax0/d.pdf'];
    expect(await indexer.listStoredPaths()).toEqual(paths);
    expect(indexer.listPaths()).toEqual(paths.map((path) => `Docs/${path}`));
  });

  test('an edit below directories whose times are unchanged updates the size', async () => {
    const indexer = await indexFiles(['a/b/c.txt']);
    indexer.disk.writeFile(`${ROOT_PATH}/a/b/c.txt`, { size: 7 });
    await indexer.manager.syncVolumes();
    expect(indexer.listEntries().find(({ name }) => name === 'c.txt').size).toBe(7);
  });

  test('a directory replaced by a file loses its descendants', async () => {
    const indexer = await indexFiles(['notes/a.txt']);
    indexer.disk.removePath(`${ROOT_PATH}/notes`);
    indexer.disk.writeFile(`${ROOT_PATH}/notes`);
    await indexer.manager.syncVolumes();
    expect(indexer.listEntries()).toMatchObject([{ name: 'notes', isDirectory: false }]);
    expect(await indexer.listStoredPaths()).toEqual(['notes']);
  });

  test('no change on disk writes no entry and keeps the snapshot and changeCount', async () => {
    const indexer = await indexFiles(['a.txt', 'Tax/b.pdf', 'Game.app/c']);
    const { changeCount } = indexer.getStatus();
    const writes = [];
    indexer.services.databases.interceptCall = ({ sql, isWrite }) => isWrite && writes.push(sql);
    await indexer.manager.syncVolumes();
    expect(writes.filter((sql) => /entries|revisions|snapshot/.test(sql))).toEqual([]);
    expect(await indexer.storage.snapshots.readSnapshot()).not.toBeNull();
    expect(indexer.getStatus().changeCount).toBe(changeCount);
  });

  test('the root and the most recently modified directory are listed first', async () => {
    const indexer = await indexFiles(['a/1.txt', 'b/2.txt', 'z/DCIM/Camera/3.jpg']);
    indexer.disk.setModificationTime(`${ROOT_PATH}/z/DCIM/Camera`, START_TIME + 1);
    await indexer.manager.syncVolumes();
    indexer.faults.clearFaults();
    await indexer.manager.syncVolumes();
    const listedPaths = listListedPaths(indexer);
    expect(listedPaths.slice(0, 2)).toEqual([ROOT_PATH, `${ROOT_PATH}/z/DCIM/Camera`]);
    expect(listedPaths).toHaveLength(6);
  });

  test('the stored index is searchable after a restart while no listing answers', async () => {
    const indexer = await indexFiles(['Tax/b.pdf']);
    indexer.faults.hangCalls(() => true);
    const restarted = await restartIndexer(indexer);
    expect(restarted.listPaths()).toEqual(['Docs/Tax', 'Docs/Tax/b.pdf']);
    expect(restarted.getStatus()).toMatchObject({ isLoaded: true, isIndexing: false });
  });
});

describe('triggers', () => {
  afterEach(() => jest.useRealTimers());

  test('a return to the foreground during a traversal finds a new file in the root', async () => {
    const indexer = await indexFiles(['Tax/b.pdf']);
    const { isHeld } = holdListing(indexer, `${ROOT_PATH}/Tax`);
    void indexer.manager.syncVolumes();
    await isHeld;
    indexer.disk.writeFile(`${ROOT_PATH}/new.txt`);
    indexer.services.appLifecycle.leaveAndReturn();
    await waitUntil(() => indexer.getStatus().fileCount === 2);
    expect(indexer.listPaths()).toContain('Docs/new.txt');
  });

  test.each([
    ['foreground', true, 2],
    ['background', false, 1],
  ])('5 minutes in the %s (syncs: %s) leave %i files', async (_, isInForeground, fileCount) => {
    jest.useFakeTimers({ advanceTimers: true });
    const indexer = await indexFiles(['a.txt']);
    indexer.services.appLifecycle.setForeground(isInForeground);
    indexer.disk.writeFile(`${ROOT_PATH}/new.txt`);
    await jest.advanceTimersByTimeAsync(5 * 60 * 1000 + 1000);
    expect(indexer.getStatus().fileCount).toBe(fileCount);
    await indexer.stopIndexer();
  });

  test('after stop, a return to the foreground reads nothing', async () => {
    const indexer = await indexFiles(['a.txt']);
    await indexer.manager.stop();
    indexer.faults.clearFaults();
    indexer.services.appLifecycle.leaveAndReturn();
    await indexer.manager.syncVolumes();
    expect(indexer.faults.calls).toEqual([]);
  });
});

describe('rebuildIndex', () => {
  test('the entries stay searchable while the status is indexing', async () => {
    const indexer = await indexFiles(['Tax/b.pdf']);
    const { isHeld } = holdListing(indexer, `${ROOT_PATH}/Tax`);
    void indexer.manager.rebuildIndex();
    await isHeld;
    expect(indexer.getStatus()).toMatchObject({ isIndexing: true, fileCount: 1 });
  });

  test('rows that differ from the engine end equal to the disk', async () => {
    const indexer = await indexFiles(['a.txt']);
    const [stored] = await indexer.listStoredEntries();
    await indexer.storage.entries.writeChanges(stored.volumeId, [
      { directoryPath: '', removedNames: ['a.txt'], upsertedEntries: [{ ...stored, name: 'x' }] },
    ]);
    await indexer.manager.rebuildIndex();
    expect(await indexer.listStoredPaths()).toEqual(['a.txt']);
    expect(indexer.listPaths()).toEqual(['Docs/a.txt']);
  });
});

describe('the entry limit', () => {
  test('5 entries against a limit of 3 keep 3 and report entryLimit', async () => {
    const indexer = await indexFiles(['a', 'b', 'c/d', 'c/e'], { maxEntryCount: 3 });
    expect(await indexer.listStoredPaths()).toEqual(['a', 'b', 'c']);
    expect(indexer.getStatus().problem).toBe('entryLimit');
  });

  test('deleting files until the rest fits indexes the rest and clears the problem', async () => {
    const indexer = await indexFiles(['a', 'b', 'c/d', 'c/e'], { maxEntryCount: 3 });
    indexer.disk.removePath(`${ROOT_PATH}/a`);
    indexer.disk.removePath(`${ROOT_PATH}/b`);
    await indexer.manager.syncVolumes();
    expect(await indexer.listStoredPaths()).toEqual(['c', 'c/d', 'c/e']);
    expect(indexer.getStatus().problem).toBeNull();
  });
});
