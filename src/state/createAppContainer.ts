import { createSearchIndex } from '@/engine';
import { createIndexManager } from '@/indexing';
import type { Services } from '@/services';
import { createSettingsStore, createStorage } from '@/storage';

import type { AppStores } from './appStores';
import { createOverlayStore } from './overlayStore';
import { connectQuickAccess } from './quickAccess';
import { createSavedSearchStore } from './savedSearchStore';
import { createSearchStore } from './searchStore';
import { connectSearchTriggers } from './searchTriggers';
import { createSelectionStore } from './selectionStore';

export type AppContainer = ReturnType<typeof createAppContainer>;

/** Builds the app's objects, once per JS runtime: the screens and the background task share them. */
export function createAppContainer(services: Services) {
  const settings = createSettingsStore(services.keyValueStorage);
  const storage = createStorage(services.databases);
  const index = createSearchIndex();
  const indexManager = createIndexManager({ services, storage, settings, index });
  const overlays = createOverlayStore();
  const reportCrash = (error: unknown) => overlays.setState({ crash: { error } });

  const stores: AppStores = {
    settings,
    overlays,
    indexStatus: indexManager.status,
    search: createSearchStore({ index, settings, clock: services.clock, reportCrash }),
    selection: createSelectionStore(index),
    savedSearches: createSavedSearchStore(storage.savedSearches, services),
  };
  let disconnectFunctions: (() => void)[] = [];

  function disconnectStores(): void {
    disconnectFunctions.forEach((disconnect) => disconnect());
    disconnectFunctions = [];
  }

  return {
    ...stores,
    services,
    index,
    indexManager,
    reportCrash,

    /** Starts what the screens need. A failure shows the crash screen, which calls this again. */
    async start(): Promise<void> {
      disconnectStores();
      overlays.setState({ crash: null });
      disconnectFunctions = [
        connectSearchTriggers(stores, services),
        connectQuickAccess(stores, services),
      ];
      try {
        await Promise.all([
          indexManager.start(),
          stores.savedSearches.getState().loadSavedSearches(),
        ]);
      } catch (error) {
        reportCrash(error);
      }
    },

    async stop(): Promise<void> {
      disconnectStores();
      await indexManager.stop();
      await storage.close();
    },

    async runBackgroundSync(): Promise<void> {
      await indexManager.start();
      await indexManager.syncVolumes();
    },
  };
}
