import {
  indexFiles,
  restartIndexer,
  ROOT_PATH,
  stopIndexers,
  waitUntil,
} from '@test/indexingFixture';

afterEach(stopIndexers);

const INCLUDE_ALL = { settings: { includeHidden: true, includePackages: true } };

describe('the default rules', () => {
  test.each([
    ['.env', []],
    ['.thumbnails/a.jpg', []],
    ['Game.app/Contents/a', ['Game.app']],
    ['Trip.PhotosLibrary/a.jpg', ['Trip.PhotosLibrary']],
    ['Game.app', ['Game.app']],
    ['.Scan.pdf.icloud', ['Scan.pdf']],
    ['..env.icloud', []],
  ])('the file %s gives the entries %j', async (path, expectedPaths) => {
    expect(await (await indexFiles([path])).listStoredPaths()).toEqual(expectedPaths);
  });

  test('a directory directly under Android/media is not a package', async () => {
    const indexer = await indexFiles(['Android/media/com.example.app/a.jpg']);
    expect(indexer.listPaths()).toContain('Docs/Android/media/com.example.app/a.jpg');
  });

  test('.nomedia excludes nothing', async () => {
    const indexer = await indexFiles(['Voice/.nomedia', 'Voice/a.ogg']);
    expect(await indexer.listStoredPaths()).toEqual(['Voice', 'Voice/a.ogg']);
  });

  test('hidden directories and packages are never listed', async () => {
    const { faults } = await indexFiles(['.git/a', 'Game.app/b']);
    expect(new Set(faults.calls.flatMap(({ paths }) => paths))).toEqual(new Set([ROOT_PATH]));
  });

  test('a placeholder has an unknown size until its file is downloaded', async () => {
    const indexer = await indexFiles(['.Scan.pdf.icloud']);
    expect(indexer.listEntries()).toMatchObject([{ size: null, isPlaceholder: true }]);
    indexer.disk.writeFile(`${ROOT_PATH}/Scan.pdf`, { size: 9 });
    await indexer.manager.syncVolumes();
    expect(indexer.listEntries()).toMatchObject([{ size: 9, isPlaceholder: false }]);
  });

  test('names that a provider repeats, or that no path can address, are left out', async () => {
    const indexer = await indexFiles([]);
    const children = ['a', 'a', 'b/c', '', 'd\0'].map((name, size) => ({
      name,
      type: 'file',
      size,
      modifiedAt: 1,
    }));
    indexer.services.fileSource.listDirectories = async () => [{ status: 'complete', children }];
    await indexer.manager.syncVolumes();
    expect(indexer.listEntries()).toMatchObject([{ name: 'a', size: 0 }]);
  });
});

test.each([
  '.trashed-17-a.jpg',
  '.pending-17-a.jpg',
  '.Trash/a',
  '.Trashes/a',
  '.filespot-partial-1',
])('%s is left out even with hidden files included', async (path) => {
  expect((await indexFiles([path], INCLUDE_ALL)).listPaths()).toEqual([]);
});

test.each(['two\nlines', `"it's"`, '🏖', '__proto__', 'a'.repeat(255), 'x\ud83c', '\ufeffa', '%_'])(
  'the name %j survives a restart, as a directory and as a file',
  async (name) => {
    const indexer = await indexFiles([`${name}/${name}`]);
    expect(await indexer.listStoredPaths()).toEqual([name, `${name}/${name}`]);
    indexer.faults.hangCalls(() => true);
    const restarted = await restartIndexer(indexer);
    expect(restarted.listPaths()).toEqual([`Docs/${name}`, `Docs/${name}/${name}`]);
  },
);

describe('changing a setting', () => {
  test.each([
    ['includeHidden', '.git/a'],
    ['includePackages', 'Game.app/a'],
  ])('%s on indexes %s by itself', async (name, path) => {
    const indexer = await indexFiles([path]);
    indexer.settings.setState({ [name]: true });
    await waitUntil(() => indexer.getStatus().fileCount === 1);
    expect(indexer.listPaths()).toContain(`Docs/${path}`);
  });

  test.each([
    ['includeHidden', 'Code/.git/a'],
    ['includePackages', 'Code/Game.app/a'],
  ])('%s off removes %s even while access is lost', async (name, path) => {
    const indexer = await indexFiles([path, 'b.txt'], INCLUDE_ALL);
    indexer.services.fileSource.revokeAccess(indexer.getVolume().root);
    indexer.settings.setState({ [name]: false });
    await waitUntil(() => indexer.getStatus().fileCount === 1);
    expect(await indexer.listStoredPaths()).not.toContain(path);
  });

  test('includeDirectories off hides directories at once and keeps their files', async () => {
    const indexer = await indexFiles(['Tax/a.pdf']);
    const { changeCount } = indexer.getStatus();
    indexer.settings.setState({ includeDirectories: false });
    expect(indexer.listPaths()).toEqual(['Docs/Tax/a.pdf']);
    expect(indexer.getStatus().changeCount).toBeGreaterThan(changeCount);
  });
});

describe('exclusions', () => {
  async function excludeTaxDirectory() {
    const indexer = await indexFiles(['Tax/2025/a.pdf', 'b.txt']);
    const exclusion = { volumeId: indexer.getVolume().id, relativePath: 'Tax' };
    await indexer.manager.excludeDirectory(exclusion);
    return { indexer, exclusion };
  }

  test('an excluded directory leaves the index before the call resolves', async () => {
    const { indexer } = await excludeTaxDirectory();
    expect(indexer.listPaths()).toEqual(['Docs/b.txt']);
  });

  test('an exclusion holds after a restart and a sync', async () => {
    const { indexer, exclusion } = await excludeTaxDirectory();
    const restarted = await restartIndexer(indexer);
    await restarted.manager.syncVolumes();
    expect(restarted.listPaths()).toEqual(['Docs/b.txt']);
    expect(restarted.getStatus().excludedDirectories).toEqual([exclusion]);
  });

  test('removing an exclusion indexes the directory again', async () => {
    const { indexer, exclusion } = await excludeTaxDirectory();
    await indexer.manager.removeExclusion(exclusion);
    await waitUntil(() => indexer.getStatus().fileCount === 2);
    expect(indexer.listPaths()).toContain('Docs/Tax/2025/a.pdf');
  });

  test('excluding the root is refused', async () => {
    const { indexer, exclusion } = await excludeTaxDirectory();
    await expect(
      indexer.manager.excludeDirectory({ ...exclusion, relativePath: '' }),
    ).rejects.toThrow('relativePath is empty');
  });
});
