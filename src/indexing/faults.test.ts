import {
  indexFiles,
  pickDirectory,
  restartIndexer,
  ROOT_PATH,
  startIndexer,
  stopIndexers,
} from '@test/indexingFixture';

afterEach(stopIndexers);

const FILES = ['Tax/a.pdf', 'Tax/b.pdf', 'c.txt'];
const PATHS = ['Docs/Tax', 'Docs/Tax/a.pdf', 'Docs/Tax/b.pdf', 'Docs/c.txt'];

async function runScript({ services }, name, sql) {
  const database = await services.databases.openDatabase(name);
  await database.executeScript(sql);
  await database.close();
}

/** Answers the next `count` listing calls with complete, empty listings. */
function answerEmpty({ services: { fileSource } }, count, onAnswer = () => {}) {
  const spy = jest.spyOn(fileSource, 'listDirectories');
  for (let call = 0; call < count; call++) {
    spy.mockImplementationOnce(async (directories) => {
      onAnswer();
      return directories.map(() => ({ status: 'complete', children: [] }));
    });
  }
}

describe('listings', () => {
  test.each(['partial', 'denied', 'failed'])(
    'a %s listing deletes nothing and counts as skipped',
    async (status) => {
      const indexer = await indexFiles(FILES);
      indexer.faults.setListingStatus(`${ROOT_PATH}/Tax`, status);
      await indexer.manager.syncVolumes();
      expect(indexer.listPaths()).toEqual(PATHS);
      expect(indexer.getVolume()).toMatchObject({ state: 'ready', skippedDirectoryCount: 1 });
    },
  );

  test('a rejected listing call deletes nothing and keeps lastSyncAt', async () => {
    const indexer = await indexFiles(FILES);
    const { lastSyncAt } = indexer.getStatus();
    indexer.services.clock.advanceTime(1000);
    indexer.faults.failCalls('listDirectories');
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(PATHS);
    expect(indexer.getStatus().lastSyncAt).toBe(lastSyncAt);
  });

  test('a root that lists as empty once keeps its entries', async () => {
    const indexer = await indexFiles(FILES);
    answerEmpty(indexer, 1);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(PATHS);
  });

  test('a root that really is empty loses its entries', async () => {
    const indexer = await indexFiles(['c.txt']);
    indexer.disk.removePath(`${ROOT_PATH}/c.txt`);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual([]);
  });

  test('empty listings from a volume that is being unplugged delete nothing', async () => {
    const indexer = await indexFiles(FILES);
    answerEmpty(indexer, 2, () => (indexer.disk.getVolume(ROOT_PATH).isMounted = false));
    await indexer.manager.syncVolumes();
    expect(indexer.getVolume().state).toBe('disconnected');
    expect(await indexer.listStoredPaths()).toHaveLength(PATHS.length);
  });
});

describe('lost access', () => {
  async function loseAccess() {
    const indexer = await indexFiles(FILES);
    indexer.services.fileSource.revokeAccess(indexer.getVolume().root);
    await indexer.manager.syncVolumes();
    return indexer;
  }

  test('a revoked grant leaves every entry searchable and stale', async () => {
    const indexer = await loseAccess();
    expect(indexer.getVolume().state).toBe('accessLost');
    expect(indexer.listEntries().map(({ isStale }) => isStale)).toEqual(PATHS.map(() => true));
  });

  test('a denied root listing counts as lost access although checkAccess passes', async () => {
    const indexer = await indexFiles(FILES);
    indexer.faults.setListingStatus(ROOT_PATH, 'denied');
    await indexer.manager.syncVolumes();
    expect(indexer.getVolume()).toMatchObject({ state: 'accessLost', fileCount: 3 });
  });

  test.each([
    [ROOT_PATH, 'granted', 'ready'],
    ['/storage/Other', 'differentDirectory', 'accessLost'],
    [null, 'refused', 'accessLost'],
  ])('picking %s again gives %s and the state %s', async (path, outcome, state) => {
    const indexer = await loseAccess();
    indexer.services.directoryPicker.queuePick(path);
    expect(await indexer.manager.requestVolumeAccess(indexer.getVolume().id)).toBe(outcome);
    expect(indexer.getStatus().volumes).toMatchObject([{ state, fileCount: 3 }]);
  });
});

describe('a full disk', () => {
  test('a failed write leaves the previous index whole and reports storageFull', async () => {
    const indexer = await indexFiles(FILES);
    indexer.disk.removePath(`${ROOT_PATH}/c.txt`);
    indexer.disk.writeFile(`${ROOT_PATH}/new.txt`);
    indexer.services.databases.interceptCall = ({ sql }) => {
      if (sql.includes('INTO entries')) throw new Error('database or disk is full');
    };
    await indexer.manager.syncVolumes();
    expect(indexer.getStatus().problem).toBe('storageFull');
    expect(indexer.listPaths()).toEqual(PATHS);
    expect(await indexer.listStoredPaths()).toEqual(['Tax', ...FILES]);
  });

  test('a sync after space is freed catches up and clears the problem', async () => {
    const indexer = await indexFiles(FILES);
    indexer.disk.writeFile(`${ROOT_PATH}/new.txt`);
    indexer.services.databases.isDiskFull = true;
    await indexer.manager.syncVolumes();
    indexer.services.databases.isDiskFull = false;
    await indexer.manager.syncVolumes();
    expect(indexer.getStatus()).toMatchObject({ problem: null, fileCount: 4 });
  });

  test('with no volume left, a sync after space is freed deletes the entries', async () => {
    const indexer = await indexFiles(FILES);
    indexer.services.databases.interceptCall = ({ databaseName, isWrite }) => {
      if (isWrite && databaseName === 'index.db') throw new Error('database or disk is full');
    };
    await indexer.manager.removeVolume(indexer.getVolume().id);
    indexer.services.databases.interceptCall = () => {};
    await indexer.manager.syncVolumes();
    expect(await indexer.listStoredPaths()).toEqual([]);
    expect(indexer.getStatus().problem).toBeNull();
  });

  test('a launch still loads the stored index', async () => {
    const indexer = await indexFiles(FILES);
    indexer.services.databases.isDiskFull = true;
    expect((await restartIndexer(indexer)).listPaths()).toEqual(PATHS);
  });

  test('addRoot rejects, keeps the volumes and releases the new grant', async () => {
    const indexer = await indexFiles(FILES);
    const root = await pickDirectory(indexer.services, '/storage/Music');
    indexer.services.databases.isDiskFull = true;
    await expect(indexer.manager.addRoot(root, 'picked')).rejects.toThrow('disk is full');
    expect(indexer.getStatus().volumes).toHaveLength(1);
    expect(indexer.services.directoryPicker.releasedRoots).toEqual([root]);
  });
});

describe('damaged databases', () => {
  test.each(['header', 'pages'])(
    'index.db with bad %s is rebuilt, and user.db kept',
    async (part) => {
      const indexer = await indexFiles(FILES);
      await indexer.manager.excludeDirectory({
        volumeId: indexer.getVolume().id,
        relativePath: 'Tax',
      });
      await indexer.stopIndexer();
      indexer.services.databases.damageDatabase('index.db', part);
      const restarted = await startIndexer(indexer.services);
      await restarted.manager.syncVolumes();
      expect(restarted.listPaths()).toEqual(['Docs/c.txt']);
      expect(restarted.getStatus().problem).toBeNull();
    },
  );

  test('damage that a write finds is repaired in the same sync', async () => {
    const indexer = await indexFiles(FILES);
    await runScript(indexer, 'index.db', 'DROP TABLE entries');
    indexer.disk.writeFile(`${ROOT_PATH}/new.txt`);
    await indexer.manager.syncVolumes();
    expect(await indexer.listStoredPaths()).toEqual(['Tax', ...FILES, 'new.txt']);
    expect(indexer.getStatus()).toMatchObject({ problem: null, fileCount: 4 });
  });

  test('damage that recurs in the new file ends as writeFailed', async () => {
    const indexer = await indexFiles(FILES);
    indexer.disk.writeFile(`${ROOT_PATH}/new.txt`);
    indexer.services.databases.interceptCall = ({ sql }) => {
      if (sql.includes('INTO entries')) throw new Error('database disk image is malformed');
    };
    await indexer.manager.syncVolumes();
    expect(indexer.getStatus().problem).toBe('writeFailed');
  });

  test.each([
    ['a missing part', 'DELETE FROM snapshot_parts WHERE position = 2'],
    ['garbled parts', "UPDATE snapshot_parts SET data = 'x'"],
  ])('a snapshot with %s is replaced by loading the entry rows', async (_, sql) => {
    const indexer = await indexFiles(FILES);
    await runScript(indexer, 'index.db', sql);
    indexer.faults.hangCalls(() => true);
    expect((await restartIndexer(indexer)).listPaths()).toEqual(PATHS);
  });

  test('user.db of a newer version gives loadFailed and loses nothing', async () => {
    const indexer = await indexFiles(FILES);
    await runScript(indexer, 'user.db', 'PRAGMA user_version = 99');
    const restarted = await restartIndexer(indexer);
    expect(restarted.getStatus()).toMatchObject({ isLoaded: true, problem: 'loadFailed' });

    await runScript(indexer, 'user.db', 'PRAGMA user_version = 1');
    indexer.faults.failCalls('listDirectories');
    await restarted.manager.syncVolumes();
    expect(restarted.getStatus()).toMatchObject({ problem: null, fileCount: 3 });
  });
});
