import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SearchIndexReader } from '@/engine/types';
import type { Settings } from '@/model/settings';
import type { Volume, VolumeState } from '@/model/volume';
import type { VolumeRecord } from '@/storage';

import {
  getRuntime,
  isVolumeEnabled,
  listIndexVolumes,
  type IndexStateStore,
  type VolumeRuntime,
} from './indexState';
import type { IndexStatus } from './types';

/** Each new `changeCount` makes the screen search again. */
const THROTTLE_INTERVAL_MS = 200;

function getVolumeState(
  volume: VolumeRecord,
  runtime: VolumeRuntime,
  settings: Settings,
): VolumeState {
  if (!isVolumeEnabled(volume, settings)) return 'disabled';
  if (runtime.access === 'unmounted') return 'disconnected';
  if (volume.root === null) return 'accessNeeded';
  if (runtime.access === 'revoked') return 'accessLost';
  if (runtime.isSyncing && (runtime.lastSyncAt === null || runtime.needsRebuild)) return 'indexing';
  return runtime.lastSyncAt === null ? 'connected' : 'ready';
}

/** Derives `IndexStatus`: at once from the state, and throttled from changes to entries. */
export class StatusPublisher {
  readonly status = createStore<IndexStatus>(() => ({
    isLoaded: false,
    volumes: [],
    excludedDirectories: [],
    fileCount: 0,
    isIndexing: false,
    lastSyncAt: null,
    problem: null,
    changeCount: 0,
  }));
  private changeCount = 0;
  private throttleTimer: ReturnType<typeof setTimeout> | undefined;
  private lastPublishedAt = 0;

  constructor(
    private readonly state: IndexStateStore,
    private readonly settings: StoreApi<Settings>,
    private readonly index: Pick<SearchIndexReader, 'getFileCount'>,
  ) {
    state.subscribe(() => this.publishStatus());
  }

  recordIndexChange(): void {
    this.changeCount++;
    if (Math.abs(Date.now() - this.lastPublishedAt) >= THROTTLE_INTERVAL_MS) this.publishStatus();
    else this.throttleTimer ??= setTimeout(() => this.publishStatus(), THROTTLE_INTERVAL_MS);
  }

  publishStatus(): void {
    if (this.throttleTimer !== undefined) clearTimeout(this.throttleTimer);
    this.throttleTimer = undefined;
    this.lastPublishedAt = Date.now();
    const status = this.createStatus();
    if (!shallow(status, this.status.getState())) this.status.setState(status);
  }

  private createStatus(): IndexStatus {
    const state = this.state.getState();
    const volumes = this.listVolumes();
    const syncTimes = volumes.flatMap(({ lastSyncAt }) => lastSyncAt ?? []);
    const problems = state.configuration.volumes.flatMap(
      (volume) => getRuntime(state, volume).problem ?? [],
    );
    return {
      isLoaded: state.isLoaded,
      volumes,
      excludedDirectories: state.configuration.excludedDirectories,
      fileCount: this.index.getFileCount(),
      isIndexing: state.isRebuildStarting || volumes.some((volume) => volume.state === 'indexing'),
      lastSyncAt: syncTimes.length === 0 ? null : Math.max(...syncTimes),
      problem: state.problem ?? problems[0] ?? null,
      changeCount: this.changeCount,
    };
  }

  /** Returns the previous array if nothing in it changed, so that its subscribers stay idle. */
  private listVolumes(): readonly Volume[] {
    const state = this.state.getState();
    const settings = this.settings.getState();
    const indexedIds = listIndexVolumes(state, settings).map(({ id }) => id);
    const volumes = state.configuration.volumes.map((volume): Volume => {
      const runtime = getRuntime(state, volume);
      return {
        ...volume,
        state: getVolumeState(volume, runtime, settings),
        fileCount: indexedIds.includes(volume.id) ? this.index.getFileCount(volume.id) : 0,
        skippedDirectoryCount: runtime.skippedDirectoryCount,
        lastSyncAt: runtime.lastSyncAt,
      };
    });
    const previousVolumes = this.status.getState().volumes;
    const isUnchanged =
      volumes.length === previousVolumes.length &&
      volumes.every((volume, position) => shallow(volume, previousVolumes[position]));
    return isUnchanged ? previousVolumes : volumes;
  }
}
