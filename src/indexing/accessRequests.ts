import { createSerialQueue } from '@/lib/serialQueue';
import type { RootDirectory } from '@/model/fileLocation';
import type { VolumeRecord } from '@/storage';

import type { IndexingContext } from './context';
import type { IndexManager } from './types';
import type { VolumeEditor } from './volumeEditor';

/** Asks the user for access: by itself for a new drive, and on request for any volume. */
export class AccessRequests {
  private readonly enqueue = createSerialQueue();
  /** Drives that were forgotten while mounted. Each counts as new once it has been unplugged. */
  private forgottenUuids: string[] = [];

  constructor(
    private readonly context: IndexingContext,
    private readonly editor: VolumeEditor,
  ) {}

  /** A drive is recorded before the prompt, so it is asked for once even if the process dies. */
  requestNewVolumes(): Promise<void> {
    const { externalVolumes } = this.context.services;
    return this.enqueue(async () => {
      const mountedVolumes = await externalVolumes.listMountedVolumes();
      this.forgottenUuids = this.forgottenUuids.filter((uuid) =>
        mountedVolumes.some((volume) => volume.uuid === uuid),
      );
      for (const mountedVolume of mountedVolumes) {
        if (!this.shouldRequestVolume(mountedVolume.uuid)) continue;
        const volumeId = await this.editor.addUngrantedVolume(mountedVolume);
        const root = await externalVolumes.requestAccess(mountedVolume);
        if (root !== null) await this.editor.grantVolume(volumeId, root);
      }
    });
  }

  /** Call it before the volume is removed. */
  async rememberForgottenVolume({ uuid }: VolumeRecord): Promise<void> {
    const mountedVolumes = await this.context.services.externalVolumes.listMountedVolumes();
    const mountedVolume = mountedVolumes.find((volume) => volume.uuid === uuid);
    if (mountedVolume) this.forgottenUuids.push(mountedVolume.uuid);
  }

  async requestVolumeAccess(volumeId: string): ReturnType<IndexManager['requestVolumeAccess']> {
    const volume = this.editor.getVolume(volumeId);
    const root = await this.requestRoot(volume);
    if (root === null) return 'refused';
    if (volume.root !== null && volume.root.canonicalPath !== root.canonicalPath) {
      await this.editor.releaseUnusedRoot(root);
      return 'differentDirectory';
    }
    await this.editor.grantVolume(volumeId, root);
    return 'granted';
  }

  private requestRoot({
    origin,
    uuid,
    root,
    displayName,
  }: VolumeRecord): Promise<RootDirectory | null> {
    const { allFilesAccess, directoryPicker, externalVolumes } = this.context.services;
    if (origin === 'allFiles') return allFilesAccess.requestAccess();
    if (uuid !== null) return externalVolumes.requestAccess({ uuid, label: displayName });
    return directoryPicker.pickDirectory(root ?? undefined);
  }

  private shouldRequestVolume(uuid: string): boolean {
    const { configuration, isStopped } = this.context.state.getState();
    const { indexExternal, welcomeSeen } = this.context.settings.getState();
    // A system prompt needs a screen, and must not cover the first-run welcome.
    const canPrompt =
      !isStopped &&
      this.context.services.appLifecycle.isInForeground() &&
      (welcomeSeen || configuration.volumes.length > 0);
    const isKnown =
      this.forgottenUuids.includes(uuid) ||
      configuration.volumes.some((volume) => volume.uuid === uuid);
    return indexExternal && canPrompt && !isKnown;
  }
}
