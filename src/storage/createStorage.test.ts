import * as fc from 'fast-check';

import { createSqlJsDatabaseProvider } from '@test/fakes/sqlJsDatabaseProvider';

import { createStorage } from './createStorage';

const createEntry = (name, isDirectory = false) => ({
  name,
  isDirectory,
  size: isDirectory ? null : 2 ** 40,
  modifiedAt: 1773304200123,
  isPlaceholder: false,
});

const createChange = (directoryPath, upsertedEntries, removedNames = []) => ({
  volumeId: 'volume',
  directoryPath,
  upsertedEntries,
  removedNames,
});

let storage;
beforeEach(() => (storage = createStorage(createSqlJsDatabaseProvider())));
afterEach(() => storage.close());

const writeChanges = (...changes) => storage.entries.writeChanges('volume', changes);

test('saved searches come back in position order, and outlast deleteIndex', async () => {
  const sortOrder = { field: 'size', direction: 'desc' };
  const first = { id: 'b', name: '2026', query: "'); --", sortOrder, position: 0, createdAt: 5 };
  const second = { ...first, id: 'a', name: 'Cut \ud83c', position: 1 };
  await storage.savedSearches.replaceSavedSearches([second, first]);
  await storage.deleteIndex();
  expect(await storage.savedSearches.listSavedSearches()).toEqual([first, second]);
});

test('a volume configuration comes back as it was written', async () => {
  const root = { uri: 'content://a%3Ab', name: 'Docs', canonicalPath: '/a', fileSystemPath: null };
  const configuration = {
    volumes: [
      { id: 'z', displayName: 'Docs', origin: 'picked', uuid: null, root },
      { id: 'a', displayName: 'USB', origin: 'external', uuid: '1234', root: null },
    ],
    excludedDirectories: [{ volumeId: 'z', relativePath: '2025' }],
  };
  await storage.volumes.replaceConfiguration(configuration);
  expect(await storage.volumes.readConfiguration()).toEqual(configuration);
});

describe('entries', () => {
  test('any name and document id comes back unchanged and can be removed', () => {
    const unit = fc.constantFrom(...'\0\ud83c|\udfd6\ufeff\uffff"\\\n0a%é'.split(''));
    const property = fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (name) => {
      const changes = [
        createChange('', [createEntry(name, true)]),
        createChange(name, [{ ...createEntry(name), documentId: name }]),
      ];
      for (const change of changes) await writeChanges(change);
      expect((await storage.entries.readPage()).changes).toEqual(changes);
      await writeChanges(createChange('', [], [name]));
      expect(await storage.entries.countEntries()).toBe(0);
    });
    return fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a change under a directory that is not stored is dropped', async () => {
    expect(await writeChanges(createChange('Tax', [createEntry('a.pdf')]))).toEqual([]);
    expect(await storage.entries.countEntries()).toBe(0);
  });

  test('a change under a directory that the same batch removes is dropped', async () => {
    await writeChanges(createChange('', [createEntry('Tax', true)]));
    const removal = createChange('', [], ['Tax']);
    expect(await writeChanges(createChange('Tax', [createEntry('a')]), removal)).toEqual([removal]);
  });
});

describe('the snapshot', () => {
  const parts = [
    { key: 'names', data: '\ufeffa\0b\ud83c' },
    { key: 'sizes', data: new Uint8Array([0, 255]) },
  ];

  test('text and bytes come back unchanged, also after a sync is recorded', async () => {
    await storage.snapshots.replaceSnapshot(parts);
    await storage.syncs.recordCompletedSync({
      id: 'volume',
      lastSyncAt: 1,
      skippedDirectoryCount: 0,
    });
    expect(await storage.snapshots.readSnapshot()).toEqual(parts);
  });

  test('parts that fill several pages come back complete and in order', async () => {
    const largeParts = [700_000, 10, 3_000_000, 0, 700_000].map((length, position) => ({
      key: `part ${position}`,
      data: 'x'.repeat(length),
    }));
    await storage.snapshots.replaceSnapshot(largeParts);
    expect(await storage.snapshots.readSnapshot()).toEqual(largeParts);
  });

  test.each([
    ['writeChanges', () => writeChanges(createChange('', [createEntry('a')]))],
    ['deleteVolume', () => storage.entries.deleteVolume('volume')],
  ])('%s makes it outdated', async (_, write) => {
    await storage.snapshots.replaceSnapshot(parts);
    await write();
    expect(await storage.snapshots.readSnapshot()).toBeNull();
  });
});
