import { CancellationSource } from '@/lib/cancellation';
import { isCorruptionError, isDiskFullError, type VolumeRecord } from '@/storage';

import type { IndexingContext } from './context';
import { isVolumeEnabled, updateRuntime } from './indexState';
import { syncVolume } from './volumeSync';

/** Runs at most one sync for each volume, and deals with the failures of background work. */
export class SyncScheduler {
  private readonly runningSyncs = new Map<string, CancellationSource>();
  private idleListeners: (() => void)[] = [];
  /** Cleared when the new index has held up, so that a failing device cannot cause a loop. */
  private hasClearedIndex = false;
  private recovery: Promise<void> | null = null;
  private lastCompletion = Promise.resolve();

  constructor(private readonly context: IndexingContext) {}

  /**
   * Starts every volume again from its root, where new files are likeliest. A cancelled sync writes
   * nothing more, and its successor resumes at the directories that it left pending.
   */
  restartSyncs(): void {
    const supersededIds = Array.from(this.runningSyncs.keys());
    this.runningSyncs.forEach((cancellation) => cancellation.cancel());
    this.runningSyncs.clear();
    this.startIdleSyncs();
    for (const id of supersededIds) {
      if (!this.runningSyncs.has(id)) updateRuntime(this.context.state, id, { isSyncing: false });
    }
    this.completeIfIdle();
  }

  /** Leaves running syncs alone. Starts nothing while the manager is stopped. */
  startIdleSyncs(): void {
    const { configuration, isStopped } = this.context.state.getState();
    if (isStopped || this.recovery) return;
    for (const volume of configuration.volumes) {
      const isEnabled = isVolumeEnabled(volume, this.context.settings.getState());
      if (isEnabled && !this.runningSyncs.has(volume.id)) void this.runSync(volume);
    }
  }

  /** Resolves once no sync is running and the snapshot is saved. */
  async waitUntilIdle(): Promise<void> {
    if (!this.isIdle()) await new Promise<void>((resolve) => this.idleListeners.push(resolve));
    await this.lastCompletion;
  }

  async saveSnapshot(): Promise<void> {
    await this.context.writer.saveSnapshot().catch((error) => this.handleFailure(error));
  }

  /** Rebuilds a damaged index, and shows any other failure as the status's `problem`. */
  handleFailure(error: unknown, volumeId?: string): void {
    if (this.recovery) return;
    if (isCorruptionError(error) && !this.hasClearedIndex) {
      this.hasClearedIndex = true;
      this.recovery = this.context.writer.clearIndex();
      this.restartSyncs();
      void this.finishRecovery(this.recovery);
      return;
    }
    const problem = isDiskFullError(error) ? 'storageFull' : 'writeFailed';
    if (volumeId === undefined) this.context.state.setState({ problem });
    else updateRuntime(this.context.state, volumeId, { problem });
  }

  private async finishRecovery(recovery: Promise<void>): Promise<void> {
    const { state } = this.context;
    try {
      await recovery.finally(() => (this.recovery = null));
      for (const { id } of state.getState().configuration.volumes) {
        updateRuntime(state, id, { lastSyncAt: null });
      }
    } catch (error) {
      this.handleFailure(error);
    }
    this.restartSyncs();
  }

  private async runSync(volume: VolumeRecord): Promise<void> {
    const { state } = this.context;
    const cancellation = new CancellationSource();
    this.runningSyncs.set(volume.id, cancellation);
    updateRuntime(state, volume.id, { isSyncing: true });
    try {
      await syncVolume(this.context, volume, cancellation);
    } catch (error) {
      // The successor of a cancelled sync meets the same failure, if it still matters.
      if (!cancellation.isCancelled) this.handleFailure(error, volume.id);
    }
    if (cancellation.isCancelled) return;
    this.runningSyncs.delete(volume.id);
    updateRuntime(state, volume.id, { isSyncing: false });
    this.completeIfIdle();
  }

  private completeIfIdle(): void {
    if (this.context.state.getState().isStopped) this.notifyIfIdle();
    else if (this.isIdle()) this.lastCompletion = this.completeSyncs();
  }

  /** Saving the snapshot also retries the deletions that failed, so it ends a general problem. */
  private async completeSyncs(): Promise<void> {
    const { state, writer, publisher } = this.context;
    try {
      await writer.saveSnapshot();
      state.setState({ problem: null });
      const isHealthy = this.isIdle() && publisher.status.getState().problem === null;
      if (isHealthy) this.hasClearedIndex = false;
    } catch (error) {
      this.handleFailure(error);
    }
    this.notifyIfIdle();
  }

  private isIdle(): boolean {
    return this.runningSyncs.size === 0 && this.recovery === null;
  }

  private notifyIfIdle(): void {
    if (!this.isIdle()) return;
    const listeners = this.idleListeners;
    this.idleListeners = [];
    listeners.forEach((listener) => listener());
  }
}
