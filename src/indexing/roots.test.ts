import { createFakeServices } from '@test/fakes/fakeServices';
import { SHARED_STORAGE_PATH } from '@test/fakes/fakeStorageAccess';
import {
  holdListing,
  indexFiles,
  pickDirectory,
  ROOT_PATH,
  startIndexer,
  stopIndexers,
} from '@test/indexingFixture';

afterEach(stopIndexers);

const listDisplayNames = (indexer) => indexer.getStatus().volumes.map((v) => v.displayName);
const listReleasedPaths = ({ services }) =>
  services.directoryPicker.releasedRoots.map(({ canonicalPath }) => canonicalPath);

describe('overlapping roots', () => {
  test('a root inside an indexed one is already indexed, and its grant is released', async () => {
    const indexer = await indexFiles(['Tax/a.pdf']);
    const outcome = await indexer.indexDirectory(`${ROOT_PATH}/Tax`);
    expect(outcome).toMatchObject({ type: 'alreadyIndexed', volume: { displayName: 'Docs' } });
    expect(listReleasedPaths(indexer)).toEqual([`${ROOT_PATH}/Tax`]);
  });

  test('the same directory picked twice keeps one volume and its grant', async () => {
    const indexer = await indexFiles(['a.pdf']);
    expect(await indexer.indexDirectory(ROOT_PATH)).toMatchObject({ type: 'alreadyIndexed' });
    expect(indexer.getStatus().volumes).toMatchObject([{ state: 'ready', fileCount: 1 }]);
  });

  test('a sibling whose name starts like the root is its own volume', async () => {
    const indexer = await indexFiles([]);
    expect(await indexer.indexDirectory(`${ROOT_PATH}2`)).toEqual({ type: 'added' });
  });

  test('an outer root takes over the inner one and its exclusions', async () => {
    const indexer = await indexFiles(['Tax/a.pdf', 'b.txt']);
    await indexer.manager.excludeDirectory({
      volumeId: indexer.getVolume().id,
      relativePath: 'Tax',
    });
    await indexer.indexDirectory('/storage');
    expect(indexer.listPaths()).toEqual(['storage/Docs', 'storage/Docs/b.txt']);
    expect(indexer.getStatus().excludedDirectories).toMatchObject([{ relativePath: 'Docs/Tax' }]);
    expect(listReleasedPaths(indexer)).toEqual([ROOT_PATH]);
  });

  test('a root under a hidden directory stays, and is never listed twice', async () => {
    const indexer = await indexFiles(['.config/Notes/a.md']);
    await indexer.indexDirectory(`${ROOT_PATH}/.config/Notes`);
    indexer.settings.setState({ includeHidden: true });
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(['Docs/.config', 'Notes/a.md']);
  });

  test('a root under an excluded directory is its own volume', async () => {
    const indexer = await indexFiles(['Tax/2025/a.pdf']);
    await indexer.manager.excludeDirectory({
      volumeId: indexer.getVolume().id,
      relativePath: 'Tax',
    });
    await indexer.indexDirectory(`${ROOT_PATH}/Tax/2025`);
    expect(indexer.listPaths()).toEqual(['2025/a.pdf']);
  });

  test('a root inside a volume whose access is lost replaces its stale entries', async () => {
    const indexer = await indexFiles(['Tax/a.pdf', 'b.txt']);
    indexer.services.fileSource.revokeAccess(indexer.getVolume().root);
    await indexer.manager.syncVolumes();
    await indexer.indexDirectory(`${ROOT_PATH}/Tax`);
    expect(indexer.listPaths()).toEqual(['Docs/b.txt', 'Tax/a.pdf']);
  });

  test('all-files access takes over a picked root and is never released', async () => {
    const indexer = await startIndexer(createFakeServices());
    await indexer.indexDirectory(`${SHARED_STORAGE_PATH}/DCIM`);
    await indexer.manager.addRoot(
      await indexer.services.allFilesAccess.requestAccess(),
      'allFiles',
    );
    expect(listDisplayNames(indexer)).toEqual(['Internal storage']);
    await indexer.manager.removeVolume(indexer.getVolume().id);
    expect(listReleasedPaths(indexer)).toEqual([`${SHARED_STORAGE_PATH}/DCIM`]);
  });
});

describe('display names', () => {
  test.each([
    [
      ['/Home/Docs', '/Work/Docs'],
      ['Docs', 'Docs (Work)'],
    ],
    [
      ['/Home/Old/Docs', '/Work/Old/docs'],
      ['Docs', 'docs (Work)'],
    ],
    [
      ['/users/10/Docs', '/users/11/Docs'],
      ['Docs', 'Docs (2)'],
    ],
    [['/Docs/Docs', '/Docs'], ['Docs']],
  ])('the roots %j are named %j', async (paths, displayNames) => {
    const indexer = await startIndexer(createFakeServices());
    for (const path of paths) await indexer.indexDirectory(path);
    expect(listDisplayNames(indexer)).toEqual(displayNames);
  });
});

describe('changing and removing roots', () => {
  test('replaceRoot during a traversal leaves no entry of the old root', async () => {
    const indexer = await indexFiles(['Tax/a.pdf']);
    indexer.disk.writeFile(`${ROOT_PATH}/Tax/late.pdf`);
    indexer.disk.writeFile('/storage/Music/song.mp3');
    const { isHeld, releaseListing } = holdListing(indexer, `${ROOT_PATH}/Tax`);
    void indexer.manager.syncVolumes();
    await isHeld;
    const root = await pickDirectory(indexer.services, '/storage/Music');
    await indexer.manager.replaceRoot(indexer.getVolume().id, root);
    releaseListing();
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(['Music/song.mp3']);
    expect(await indexer.listStoredPaths()).toEqual(['song.mp3']);
    expect(listReleasedPaths(indexer)).toEqual([ROOT_PATH]);
  });

  test('replaceRoot with a subdirectory of the old root indexes that subdirectory', async () => {
    const indexer = await indexFiles(['Tax/a.pdf', 'b.txt']);
    const root = await pickDirectory(indexer.services, `${ROOT_PATH}/Tax`);
    await indexer.manager.replaceRoot(indexer.getVolume().id, root);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(['Tax/a.pdf']);
  });

  test('a kill between the two databases leaves no entry of a removed volume', async () => {
    const indexer = await indexFiles(['a.pdf']);
    await indexer.indexDirectory('/storage/Music');
    await new Promise((resolve) => {
      indexer.services.databases.interceptCall = ({ sql }) =>
        sql.includes('DELETE FROM entries') && new Promise(() => resolve());
      void indexer.manager.removeVolume(indexer.getVolume().id);
    });
    indexer.killIndexer();
    indexer.services.databases.interceptCall = () => {};
    const restarted = await startIndexer(indexer.services);
    expect(restarted.listPaths()).toEqual([]);
    await restarted.manager.syncVolumes();
    expect(await restarted.listStoredPaths()).toEqual([]);
  });

  test('releaseUnusedRoot releases a destination and keeps the grant of a volume', async () => {
    const indexer = await indexFiles([]);
    for (const path of [ROOT_PATH, '/storage/Backup']) {
      await indexer.manager.releaseUnusedRoot(await pickDirectory(indexer.services, path));
    }
    expect(listReleasedPaths(indexer)).toEqual(['/storage/Backup']);
  });
});
