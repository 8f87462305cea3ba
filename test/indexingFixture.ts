import { createSearchIndex } from '@/engine';
import { createIndexManager } from '@/indexing';
import { joinPath } from '@/lib/path';
import { runTaskSynchronously } from '@/lib/task';
import type { FileEntry } from '@/model/fileEntry';
import type { Settings } from '@/model/settings';
import { createSettingsStore, createStorage, type EntryCursor } from '@/storage';

import { createFakeServices, type FakeServices } from './fakes/fakeServices';

export const ROOT_PATH = '/storage/Docs';
export const START_TIME = new Date(2026, 2, 12, 9, 30).getTime();

interface IndexerOptions {
  settings?: Partial<Settings>;
  maxEntryCount?: number;
}

export type Indexer = ReturnType<typeof createIndexer>;

const createdIndexers = new Set<{ stopIndexer(): Promise<void> }>();

/** Stops the timers of every indexer, for `afterEach`. */
export async function stopIndexers(): Promise<void> {
  await Promise.all(Array.from(createdIndexers, (indexer) => indexer.stopIndexer()));
}

/** One process of the app, without screens: the real manager, SQL and engine on a fake device. */
export function createIndexer(services: FakeServices, options: IndexerOptions = {}) {
  const settings = createSettingsStore(services.keyValueStorage);
  settings.setState(options.settings ?? {});
  const storage = createStorage(services.databases);
  const index = createSearchIndex();
  const { maxEntryCount } = options;
  const manager = createIndexManager({ services, storage, settings, index, maxEntryCount });

  function listEntries(): FileEntry[] {
    const sortOrder = { field: 'path', direction: 'asc' } as const;
    const results = runTaskSynchronously(index.search({ tokens: [], sortOrder }));
    return results.getRows(results.matches.count).map((row) => index.getEntry(row));
  }

  async function listStoredEntries() {
    const changes = [];
    for (let cursor: EntryCursor | null | undefined; cursor !== null;) {
      const page = await storage.entries.readPage(cursor);
      changes.push(...page.changes);
      cursor = page.nextCursor;
    }
    return changes.flatMap(({ volumeId, directoryPath, upsertedEntries }) =>
      upsertedEntries.map((entry) => ({
        ...entry,
        volumeId,
        relativePath: joinPath(directoryPath, entry.name),
      })),
    );
  }

  const indexer = {
    services,
    disk: services.fileSource.disk,
    faults: services.fileSource.faults,
    settings,
    storage,
    manager,
    getStatus: manager.status.getState,
    getVolume: (position = 0) => manager.status.getState().volumes[position]!,
    listEntries,
    listStoredEntries,
    /** The display paths that a search can find, in code unit order. */
    listPaths: () =>
      listEntries()
        .map(({ path }) => path)
        .sort(),
    listStoredPaths: async () =>
      (await listStoredEntries()).map(({ relativePath }) => relativePath).sort(),

    /** Picks the directory, adds it and waits for its traversal. */
    async indexDirectory(path: string) {
      const outcome = await manager.addRoot(await pickDirectory(services, path), 'picked');
      await manager.syncVolumes();
      return outcome;
    },

    async stopIndexer(): Promise<void> {
      createdIndexers.delete(indexer);
      await manager.stop();
      await storage.close();
    },

    /** As when the process dies: no further statement of this indexer reaches a database. */
    killIndexer(): void {
      createdIndexers.delete(indexer);
      void manager.stop();
      services.databases.killConnections();
    },
  };
  createdIndexers.add(indexer);
  return indexer;
}

export async function pickDirectory({ directoryPicker }: FakeServices, path: string) {
  directoryPicker.queuePick(path);
  return (await directoryPicker.pickDirectory())!;
}

export async function startIndexer(services: FakeServices, options?: IndexerOptions) {
  const indexer = createIndexer(services, options);
  await indexer.manager.start();
  return indexer;
}

export async function restartIndexer(indexer: Indexer): Promise<Indexer> {
  await indexer.stopIndexer();
  return startIndexer(indexer.services);
}

/** Returns a running indexer that has indexed `ROOT_PATH`, which holds empty files at `paths`. */
export async function indexFiles(paths: readonly string[], options?: IndexerOptions) {
  const services = createFakeServices({ now: START_TIME });
  for (const path of paths) services.fileSource.disk.writeFile(joinPath(ROOT_PATH, path));
  const indexer = await startIndexer(services, options);
  await indexer.indexDirectory(ROOT_PATH);
  return indexer;
}

export async function waitUntil(isMet: () => boolean): Promise<void> {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 1));
}

/** Lets the next listing of `path` read the disk, and holds its answer until `releaseListing`. */
export function holdListing({ services: { fileSource } }: Indexer, path: string) {
  const listDirectories = fileSource.listDirectories.bind(fileSource);
  let releaseListing!: () => void;
  const released = new Promise<void>((resolve) => (releaseListing = resolve));
  const isHeld = new Promise<void>((resolve) => {
    fileSource.listDirectories = async (directories) => {
      const listings = await listDirectories(directories);
      const paths = directories.map(({ root, relativePath }) =>
        joinPath(root.canonicalPath, relativePath),
      );
      if (!paths.includes(path)) return listings;
      fileSource.listDirectories = listDirectories;
      resolve();
      await released;
      return listings;
    };
  });
  return { isHeld, releaseListing };
}
