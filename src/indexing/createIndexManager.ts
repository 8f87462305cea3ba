import type { StoreApi } from 'zustand/vanilla';

import type { SearchIndexReader, SearchIndexWriter } from '@/engine/types';
import { TimeSlicer } from '@/lib/timeSlicer';
import type { Settings } from '@/model/settings';
import type { Storage } from '@/storage';

import { AccessRequests } from './accessRequests';
import { ChangeReporter } from './changeReporter';
import type { IndexingContext } from './context';
import { DEFAULT_MAX_ENTRY_COUNT } from './entryLimit';
import { createIndexStateStore, listIndexVolumes } from './indexState';
import { IndexWriter } from './indexWriter';
import { ManagerLifecycle } from './managerLifecycle';
import { ReportLog } from './reportedPaths';
import { StatusPublisher } from './statusPublisher';
import { SyncScheduler } from './syncScheduler';
import type { IndexingServices, IndexManager } from './types';
import { VolumeEditor } from './volumeEditor';

interface IndexManagerOptions {
  services: IndexingServices;
  storage: Storage;
  settings: StoreApi<Settings>;
  index: SearchIndexWriter & Pick<SearchIndexReader, 'getFileCount'>;
  /** The files and directories of all volumes together. */
  maxEntryCount?: number;
}

function createContext(options: IndexManagerOptions): IndexingContext {
  const { services, storage, settings, index, maxEntryCount = DEFAULT_MAX_ENTRY_COUNT } = options;
  const state = createIndexStateStore();
  const publisher = new StatusPublisher(state, settings, index);
  const writer = new IndexWriter({
    storage,
    index,
    timeSlicer: new TimeSlicer(services.appLifecycle),
    maxEntryCount,
    listIndexVolumes: () => listIndexVolumes(state.getState(), settings.getState()),
    onChange: () => publisher.recordIndexChange(),
  });
  return { services, storage, settings, state, writer, publisher, reportLog: new ReportLog() };
}

export function createIndexManager(options: IndexManagerOptions): IndexManager {
  const context = createContext(options);
  const scheduler = new SyncScheduler(context);
  const editor = new VolumeEditor(context, scheduler);
  const accessRequests = new AccessRequests(context, editor);
  const reporter = new ChangeReporter(context, scheduler);
  const lifecycle = new ManagerLifecycle(context, { scheduler, editor, accessRequests });

  return {
    status: context.publisher.status,
    start: () => lifecycle.start(),
    stop: () => lifecycle.stop(),
    syncVolumes: () => lifecycle.syncVolumes(),
    rebuildIndex: () => lifecycle.rebuildIndex(),
    addRoot: (root, origin) =>
      lifecycle.runWhenLoaded(async () => {
        const outcome = await editor.addRoot(root, origin);
        // A drive that was mounted before the first root may be asked for now.
        void lifecycle.requestNewVolumes();
        return outcome;
      }),
    replaceRoot: (volumeId, root) =>
      lifecycle.runWhenLoaded(() => editor.replaceRoot(volumeId, root)),
    removeVolume: (volumeId) =>
      lifecycle.runWhenLoaded(async () => {
        await accessRequests.rememberForgottenVolume(editor.getVolume(volumeId));
        await editor.removeVolume(volumeId);
      }),
    requestVolumeAccess: (volumeId) =>
      lifecycle.runWhenLoaded(() => accessRequests.requestVolumeAccess(volumeId)),
    releaseUnusedRoot: (root) => lifecycle.runWhenLoaded(() => editor.releaseUnusedRoot(root)),
    excludeDirectory: (directory) =>
      lifecycle.runWhenLoaded(() => editor.setExcluded(directory, true)),
    removeExclusion: (directory) =>
      lifecycle.runWhenLoaded(() => editor.setExcluded(directory, false)),
    reportRemoval: (location) => lifecycle.runWhenLoaded(() => reporter.reportRemoval(location)),
    reportAddition: (parent, child) =>
      lifecycle.runWhenLoaded(() => reporter.reportAddition(parent, child)),
    syncPossibleAncestors: (root) => reporter.syncPossibleAncestors(root),
  };
}
