import { isCorruptionError } from '@/storage';

import type { IndexingContext } from './context';
import { listIndexVolumes, updateRuntime } from './indexState';

async function loadEntries({ storage, settings, state, writer }: IndexingContext): Promise<void> {
  const syncRecords = await storage.syncs.listSyncRecords();
  await writer.loadIndex(syncRecords.map(({ id }) => id));
  const indexVolumes = listIndexVolumes(state.getState(), settings.getState());
  for (const { id, ...syncRecord } of syncRecords) {
    if (indexVolumes.some((volume) => volume.id === id)) updateRuntime(state, id, syncRecord);
  }
}

/** Makes the stored index searchable. Safe to call again after it has rejected. */
export async function loadStoredIndex(context: IndexingContext): Promise<void> {
  const { storage, state, writer } = context;
  try {
    state.setState({ configuration: await storage.volumes.readConfiguration() });
    await loadEntries(context).catch((error) => {
      if (!isCorruptionError(error)) throw error;
      return writer.clearIndex();
    });
    state.setState({ isLoaded: true, problem: null });
  } catch (error) {
    state.setState({ isLoaded: true, problem: 'loadFailed' });
    throw error;
  }
}
