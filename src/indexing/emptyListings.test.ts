import { indexFiles, ROOT_PATH, stopIndexers } from '@test/indexingFixture';

afterEach(stopIndexers);

const PATHS = ['Docs/Tax', 'Docs/Tax/a.pdf'];

/** As Android's storage provider answers for a directory that it cannot read. */
function listAsEmpty({ services: { fileSource } }, relativePath) {
  const listDirectories = fileSource.listDirectories.bind(fileSource);
  fileSource.listDirectories = async (directories) =>
    (await listDirectories(directories)).map((listing, index) =>
      directories[index].relativePath === relativePath ? { ...listing, children: [] } : listing,
    );
}

test.each(['', 'Tax'])(
  'an empty listing of %j whose child still exists deletes nothing and counts as skipped',
  async (relativePath) => {
    const indexer = await indexFiles(['Tax/a.pdf']);
    listAsEmpty(indexer, relativePath);
    await indexer.manager.syncVolumes();
    expect(indexer.listPaths()).toEqual(PATHS);
    expect(indexer.getVolume().skippedDirectoryCount).toBe(1);
  },
);

test('an empty listing whose child cannot be checked deletes nothing', async () => {
  const indexer = await indexFiles(['Tax/a.pdf']);
  listAsEmpty(indexer, 'Tax');
  indexer.faults.failCalls('statEntry', 'accessDenied');
  await indexer.manager.syncVolumes();
  expect(indexer.listPaths()).toEqual(PATHS);
});

test('an empty listing whose child is gone deletes that child', async () => {
  const indexer = await indexFiles(['Tax/a.pdf']);
  indexer.disk.removePath(`${ROOT_PATH}/Tax/a.pdf`);
  await indexer.manager.syncVolumes();
  expect(indexer.listPaths()).toEqual(['Docs/Tax']);
  expect(indexer.getVolume().skippedDirectoryCount).toBe(0);
});
