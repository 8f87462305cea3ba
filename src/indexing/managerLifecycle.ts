import type { Settings } from '@/model/settings';

import type { AccessRequests } from './accessRequests';
import type { IndexingContext } from './context';
import { loadStoredIndex } from './indexLoading';
import { updateRuntime } from './indexState';
import { recordSettingsChange } from './settingsChanges';
import type { SyncScheduler } from './syncScheduler';
import { subscribeToSyncTriggers } from './syncTriggers';
import type { VolumeEditor } from './volumeEditor';

interface ManagerParts {
  scheduler: SyncScheduler;
  editor: VolumeEditor;
  accessRequests: AccessRequests;
}

/** Loads the index, and turns the events of the device and the settings into syncs. */
export class ManagerLifecycle {
  private loading: Promise<void> | null = null;
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly context: IndexingContext,
    private readonly parts: ManagerParts,
  ) {}

  async start(): Promise<void> {
    if (this.subscriptions.length === 0) {
      this.context.state.setState({ isStopped: false });
      this.subscribeToEvents();
      this.applyDirectoryVisibility();
      void this.syncVolumes();
    }
    await this.tryLoading();
  }

  async stop(): Promise<void> {
    const { state, writer, publisher } = this.context;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    state.setState({ isStopped: true });
    this.parts.scheduler.restartSyncs();
    if (this.loading) await this.tryLoading();
    await this.parts.editor.waitUntilIdle();
    await writer.waitUntilIdle();
    publisher.publishStatus();
  }

  async syncVolumes(): Promise<void> {
    if (!(await this.tryLoading())) return;
    this.parts.scheduler.restartSyncs();
    await this.requestNewVolumes();
    await this.parts.scheduler.waitUntilIdle();
  }

  /**
   * Reading every row finds damage, and gives the engine whatever only SQLite has. The traversal
   * then rewrites every entry, so both end equal to the disk without ever being empty.
   */
  async rebuildIndex(): Promise<void> {
    if (!(await this.tryLoading())) return;
    const { state, writer } = this.context;
    const { scheduler } = this.parts;
    state.setState({ isRebuildStarting: true });
    await writer.loadEntryRows().catch((error) => scheduler.handleFailure(error));
    for (const { id } of state.getState().configuration.volumes) {
      updateRuntime(state, id, { needsRebuild: true });
    }
    scheduler.restartSyncs();
    state.setState({ isRebuildStarting: false });
    await scheduler.waitUntilIdle();
  }

  async requestNewVolumes(): Promise<void> {
    const { accessRequests, scheduler } = this.parts;
    await accessRequests.requestNewVolumes().catch((error) => scheduler.handleFailure(error));
  }

  /** Rejects if the index cannot be loaded. Each later call then tries to load it again. */
  async runWhenLoaded<Result>(job: () => Promise<Result>): Promise<Result> {
    this.loading ??= loadStoredIndex(this.context).catch((error) => {
      this.loading = null;
      throw error;
    });
    await this.loading;
    return job();
  }

  /** A failure shows as the problem `loadFailed`. */
  private tryLoading(): Promise<boolean> {
    return this.runWhenLoaded(() => Promise.resolve(true)).catch(() => false);
  }

  private subscribeToEvents(): void {
    const { services, settings } = this.context;
    const { scheduler } = this.parts;
    const runIfLoaded = async (job: () => unknown) => (await this.tryLoading()) && job();
    this.subscriptions = [
      settings.subscribe((next, previous) => void this.applySettings(next, previous)),
      subscribeToSyncTriggers(services, {
        onDeviceChange: () => void this.syncVolumes(),
        onInterval: () => void runIfLoaded(() => scheduler.startIdleSyncs()),
        onBackground: () => void runIfLoaded(() => scheduler.saveSnapshot()),
      }),
    ];
  }

  private applyDirectoryVisibility(): void {
    this.context.writer.setDirectoriesVisible(this.context.settings.getState().includeDirectories);
    this.context.publisher.publishStatus();
  }

  private async applySettings(settings: Settings, previous: Settings): Promise<void> {
    const { scheduler } = this.parts;
    if (settings.includeDirectories !== previous.includeDirectories)
      this.applyDirectoryVisibility();
    if (!(await this.tryLoading())) return;
    const needsSync = recordSettingsChange(this.context, settings, previous);
    if (settings.indexExternal !== previous.indexExternal) {
      // Queued before the syncs start, so that these find their volumes in the engine.
      this.context.writer
        .updateVolumes()
        .catch((error) => scheduler.handleFailure(error))
        .finally(() => this.context.publisher.publishStatus());
    }
    if (needsSync) await this.syncVolumes();
    else if (settings.welcomeSeen && !previous.welcomeSeen) await this.requestNewVolumes();
  }
}
