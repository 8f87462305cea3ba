import type { RootDirectory } from '@/model/fileLocation';
import type { AllFilesAccess, DirectoryPicker, ExternalVolumes, MountedVolume } from '@/services';

import type { InMemoryFileSource } from './inMemoryFileSource';
import type { VolumeOptions } from './memoryVolume';

export const SHARED_STORAGE_PATH = '/storage/emulated/0';

function grantRoot(fileSource: InMemoryFileSource, root: RootDirectory): RootDirectory {
  fileSource.grantAccess(root);
  return root;
}

export class FakeDirectoryPicker implements DirectoryPicker {
  /** The `initialRoot` of each time that the picker opened. */
  readonly requests: (RootDirectory | undefined)[] = [];
  readonly releasedRoots: RootDirectory[] = [];
  /** Answers when no path is queued. By default the user cancels. */
  choosePath: (initialRoot?: RootDirectory) => Promise<string | null> = async () => null;
  private readonly queuedPaths: (string | null)[] = [];

  constructor(private readonly fileSource: InMemoryFileSource) {}

  /** Queues the user's next answer: a canonical path, or null to cancel. */
  queuePick(path: string | null): void {
    this.queuedPaths.push(path);
  }

  async pickDirectory(initialRoot?: RootDirectory): Promise<RootDirectory | null> {
    this.requests.push(initialRoot);
    const queuedPath = this.queuedPaths.shift();
    const path = queuedPath === undefined ? await this.choosePath(initialRoot) : queuedPath;
    return path === null ? null : grantRoot(this.fileSource, this.fileSource.getRoot(path));
  }

  /** Two picks of one directory share a grant, so a release revokes both. */
  async releaseDirectory(root: RootDirectory): Promise<void> {
    this.releasedRoots.push(root);
    this.fileSource.revokeAccess(root);
  }
}

export class FakeAllFilesAccess implements AllFilesAccess {
  /** The user's answer on the permission page. */
  isAllowed = true;
  requestCount = 0;

  constructor(private readonly fileSource: InMemoryFileSource) {}

  getRoot(): RootDirectory {
    const uri = `file://${SHARED_STORAGE_PATH}`;
    return { ...this.fileSource.getRoot(SHARED_STORAGE_PATH), uri, name: 'Internal storage' };
  }

  async requestAccess(): Promise<RootDirectory | null> {
    this.requestCount += 1;
    return this.isAllowed ? grantRoot(this.fileSource, this.getRoot()) : null;
  }
}

export class FakeExternalVolumes implements ExternalVolumes {
  /** The user's answer to a request for access. */
  isAllowed = true;
  readonly accessRequests: MountedVolume[] = [];

  constructor(
    private readonly fileSource: InMemoryFileSource,
    private readonly detectsVolumes: boolean,
  ) {}

  /** Adds an empty, unplugged volume and returns its canonical path. */
  addVolume({ uuid, label }: MountedVolume, options: VolumeOptions = {}): string {
    const path = getMountPath(uuid);
    this.fileSource.disk.addVolume(path, { ...options, uuid, label, isMounted: false });
    return path;
  }

  connectVolume(uuid: string): void {
    this.setVolumeMounted(uuid, true);
  }

  disconnectVolume(uuid: string): void {
    this.setVolumeMounted(uuid, false);
  }

  async listMountedVolumes(): Promise<MountedVolume[]> {
    if (!this.detectsVolumes) return [];
    return this.fileSource.disk.volumes.flatMap(({ uuid, label, isMounted }) =>
      isMounted && uuid !== null ? [{ uuid, label: label ?? uuid }] : [],
    );
  }

  subscribe(listener: () => void): () => void {
    return this.fileSource.disk.mountEvents.subscribe(() => {
      if (this.detectsVolumes) listener();
    });
  }

  async requestAccess(volume: MountedVolume): Promise<RootDirectory | null> {
    this.accessRequests.push(volume);
    if (!this.isAllowed) return null;
    return grantRoot(this.fileSource, this.fileSource.getRoot(this.getVolumePath(volume.uuid)));
  }

  private setVolumeMounted(uuid: string, isMounted: boolean): void {
    this.fileSource.disk.setVolumeMounted(this.getVolumePath(uuid), isMounted);
  }

  private getVolumePath(uuid: string): string {
    const volume = this.fileSource.disk.volumes.find((candidate) => candidate.uuid === uuid);
    if (!volume) throw new Error(`No volume has uuid ${uuid}`);
    return volume.path;
  }
}

function getMountPath(uuid: string): string {
  return `/storage/${uuid}`;
}
