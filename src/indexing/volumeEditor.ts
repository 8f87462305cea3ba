import { createSerialQueue } from '@/lib/serialQueue';
import type { RootDirectory } from '@/model/fileLocation';
import type { ExcludedDirectory, VolumeOrigin } from '@/model/volume';
import type { MountedVolume } from '@/services';
import type { VolumeConfiguration, VolumeRecord } from '@/storage';

import type { IndexingContext } from './context';
import { createDisplayName } from './displayName';
import { findVolume, getRuntime, isVolumeEnabled, updateRuntime } from './indexState';
import { removeExcludedDirectories } from './pruning';
import { planRootAddition, withoutVolume, withVolume, type NewVolume } from './rootPlanning';
import type { SyncScheduler } from './syncScheduler';
import type { RootChangeOutcome } from './types';

function isSameExclusion(left: ExcludedDirectory, right: ExcludedDirectory): boolean {
  return left.volumeId === right.volumeId && left.relativePath === right.relativePath;
}

/** Changes the volumes and exclusions, one change at a time. A call rejects if it is not stored. */
export class VolumeEditor {
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly context: IndexingContext,
    private readonly scheduler: SyncScheduler,
  ) {}

  private get configuration(): VolumeConfiguration {
    return this.context.state.getState().configuration;
  }

  addRoot(root: RootDirectory, origin: VolumeOrigin): Promise<RootChangeOutcome> {
    const volume = { id: this.context.services.createId(), root, origin, uuid: null };
    return this.enqueue(() => this.addVolume(this.configuration, volume));
  }

  /** The new root gets a new volume id, so no entry of the old root can pass for one of its own. */
  replaceRoot(volumeId: string, root: RootDirectory): Promise<RootChangeOutcome> {
    const id = this.context.services.createId();
    return this.enqueue(() => {
      const isSameDirectory = this.getVolume(volumeId).root?.canonicalPath === root.canonicalPath;
      const base = isSameDirectory
        ? this.configuration
        : withoutVolume(this.configuration, volumeId);
      return this.addVolume(base, { id, root, origin: 'picked', uuid: null });
    });
  }

  /** Gives an existing volume its first grant, or a new grant of the same directory. */
  grantVolume(volumeId: string, root: RootDirectory): Promise<RootChangeOutcome> {
    return this.enqueue(() =>
      this.addVolume(this.configuration, { ...this.getVolume(volumeId), root }),
    );
  }

  /** Records a drive that has no grant yet, and returns its volume id. */
  addUngrantedVolume({ uuid, label }: MountedVolume): Promise<string> {
    const id = this.context.services.createId();
    return this.enqueue(async () => {
      const displayName = createDisplayName(label, null, this.configuration.volumes);
      const volume: VolumeRecord = { id, displayName, root: null, origin: 'external', uuid };
      await this.commitConfiguration(withVolume(this.configuration, volume));
      return id;
    });
  }

  removeVolume(volumeId: string): Promise<void> {
    return this.enqueue(() =>
      this.commitConfiguration(withoutVolume(this.configuration, volumeId)),
    );
  }

  setExcluded(directory: ExcludedDirectory, isExcluded: boolean): Promise<void> {
    return this.enqueue(async () => {
      const { id } = this.getVolume(directory.volumeId);
      if (directory.relativePath === '') {
        throw new Error(`relativePath is empty: the root of volume ${id} cannot be excluded`);
      }
      const others = this.configuration.excludedDirectories.filter(
        (other) => !isSameExclusion(other, directory),
      );
      const excludedDirectories = isExcluded ? [...others, directory] : others;
      await this.commitConfiguration({ ...this.configuration, excludedDirectories });
    });
  }

  releaseUnusedRoot(root: RootDirectory): Promise<void> {
    return this.enqueue(() => this.releaseUnusedGrants([{ root, origin: 'picked' }]));
  }

  getVolume(volumeId: string): VolumeRecord {
    const volume = findVolume(this.context.state.getState(), volumeId);
    if (!volume) throw new Error(`No volume has volumeId ${volumeId}`);
    return volume;
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  private async addVolume(base: VolumeConfiguration, added: NewVolume): Promise<RootChangeOutcome> {
    const { state, publisher } = this.context;
    const settings = this.context.settings.getState();
    const { configuration, volumeId, isAlreadyIndexed } = planRootAddition(base, added, {
      settings,
      isAvailable: (volume) =>
        isVolumeEnabled(volume, settings) &&
        getRuntime(state.getState(), volume).access === 'available',
    });
    try {
      await this.commitConfiguration(configuration, volumeId);
    } finally {
      await this.releaseUnusedGrants([added]);
    }
    if (!isAlreadyIndexed) return { type: 'added' };
    const volume = publisher.status.getState().volumes.find(({ id }) => id === volumeId)!;
    return { type: 'alreadyIndexed', volume };
  }

  /** user.db decides which volumes exist. What index.db holds of any other is deleted later on. */
  private async commitConfiguration(
    configuration: VolumeConfiguration,
    grantedVolumeId?: string,
  ): Promise<void> {
    const { storage, state, writer, publisher } = this.context;
    const previousConfiguration = this.configuration;
    await storage.volumes.replaceConfiguration(configuration);
    if (grantedVolumeId !== undefined) {
      updateRuntime(state, grantedVolumeId, { access: 'available' });
    }
    state.setState({ configuration });
    // Queued before the syncs start, so that these find their volumes in the engine.
    const indexUpdate = writer.updateVolumes();
    this.scheduler.restartSyncs();
    await indexUpdate
      .then(() => removeExcludedDirectories(this.context, previousConfiguration))
      .catch((error) => this.scheduler.handleFailure(error));
    publisher.publishStatus();
    await this.releaseUnusedGrants(previousConfiguration.volumes);
  }

  private async releaseUnusedGrants(
    volumes: readonly Pick<VolumeRecord, 'root' | 'origin'>[],
  ): Promise<void> {
    for (const { root, origin } of volumes) {
      // All-files access is a permission of the app, not a grant of one directory.
      if (root === null || origin === 'allFiles') continue;
      if (this.configuration.volumes.some((volume) => volume.root?.uri === root.uri)) continue;
      await this.context.services.directoryPicker.releaseDirectory(root);
    }
  }
}
