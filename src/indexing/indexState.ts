import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IndexVolume } from '@/engine/types';
import type { Settings } from '@/model/settings';
import type { AccessStatus } from '@/services';
import type { VolumeConfiguration, VolumeRecord } from '@/storage';

import type { IndexProblem } from './types';

/** What this process knows about a volume, beyond the user's choices. */
export interface VolumeRuntime {
  access: AccessStatus;
  isSyncing: boolean;
  /** Set until a traversal has rewritten every entry. */
  needsRebuild: boolean;
  /** Set until the entries that an include setting now leaves out are removed. */
  needsPruning: boolean;
  lastSyncAt: number | null;
  skippedDirectoryCount: number;
  problem: IndexProblem | null;
}

export interface IndexState {
  isLoaded: boolean;
  isStopped: boolean;
  /** True while a rebuild reads the stored entries, before its traversals start. */
  isRebuildStarting: boolean;
  configuration: VolumeConfiguration;
  runtimes: Readonly<Record<string, Partial<VolumeRuntime>>>;
  /** A problem that belongs to no single volume. */
  problem: IndexProblem | null;
}

export type IndexStateStore = StoreApi<IndexState>;

export function createIndexStateStore(): IndexStateStore {
  return createStore<IndexState>(() => ({
    isLoaded: false,
    isStopped: false,
    isRebuildStarting: false,
    configuration: { volumes: [], excludedDirectories: [] },
    runtimes: {},
    problem: null,
  }));
}

export function getRuntime(state: IndexState, volume: VolumeRecord): VolumeRuntime {
  return {
    // Until its first check, a removable volume is hidden and any other is searchable.
    access: volume.origin === 'external' || volume.uuid !== null ? 'unmounted' : 'available',
    isSyncing: false,
    needsRebuild: false,
    needsPruning: false,
    lastSyncAt: null,
    skippedDirectoryCount: 0,
    problem: null,
    ...state.runtimes[volume.id],
  };
}

export function updateRuntime(
  store: IndexStateStore,
  volumeId: string,
  changes: Partial<VolumeRuntime>,
): void {
  store.setState(({ runtimes }) => ({
    runtimes: { ...runtimes, [volumeId]: { ...runtimes[volumeId], ...changes } },
  }));
}

export function findVolume(state: IndexState, volumeId: string): VolumeRecord | undefined {
  return state.configuration.volumes.find(({ id }) => id === volumeId);
}

export function isVolumeEnabled(volume: VolumeRecord, { indexExternal }: Settings): boolean {
  return indexExternal || volume.origin !== 'external';
}

const VISIBILITIES: Record<AccessStatus, IndexVolume['visibility']> = {
  available: 'visible',
  revoked: 'stale',
  unmounted: 'hidden',
};

/** The volumes that may have entries: those that are granted and not disabled. */
export function listIndexVolumes(state: IndexState, settings: Settings): IndexVolume[] {
  return state.configuration.volumes.flatMap((volume) => {
    const { id, displayName, root } = volume;
    if (root === null || !isVolumeEnabled(volume, settings)) return [];
    return [{ id, displayName, root, visibility: VISIBILITIES[getRuntime(state, volume).access] }];
  });
}
