import { createSearchIndex } from '@/engine';
import type { SearchIndexReader } from '@/engine/types';
import { createIndexManager, type IndexStatus } from '@/indexing';
import { createSettingsStore, createStorage } from '@/storage';
import { createFakeServices } from '@test/fakes/fakeServices';
import { NodeFileSource } from '@test/fakes/nodeFileSource';

import type { SearchOptions } from './options';

/** Runs the app's indexer over a real directory, with its databases in memory. */
export async function indexDirectory({
  rootPath,
  includeHidden,
  includePackages,
}: Pick<SearchOptions, 'rootPath' | 'includeHidden' | 'includePackages'>): Promise<{
  index: SearchIndexReader;
  status: IndexStatus;
}> {
  const services = { ...createFakeServices(), fileSource: new NodeFileSource() };
  // As in the background task, there is no screen to pause for.
  services.appLifecycle.setForeground(false);
  const settings = createSettingsStore(services.keyValueStorage);
  settings.setState({ includeHidden, includePackages });
  const storage = createStorage(services.databases);
  const index = createSearchIndex();
  const manager = createIndexManager({ services, storage, settings, index });

  await manager.addRoot(services.fileSource.getRoot(rootPath), 'picked');
  await manager.syncVolumes();
  await manager.stop();
  return { index, status: manager.status.getState() };
}
