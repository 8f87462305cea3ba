import type { CancellationToken } from '@/lib/cancellation';
import { getBaseName, getParentPath, getRelativePath, joinPath } from '@/lib/path';
import { getCanonicalPath, type FileLocation, type RootDirectory } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type {
  AccessStatus,
  Clock,
  DirectoryListing,
  EntryStat,
  FileSource,
  NewEntryTarget,
  TrashOutcome,
} from '@/services';

import { FakeClock } from './fakeClock';
import { FileSourceFaults } from './fileSourceFaults';
import { InMemoryDisk } from './inMemoryDisk';
import { LocationResolver } from './locationResolver';
import {
  createDirectoryNode,
  createFileNode,
  findChild,
  getEntryStat,
  getPlaceholderName,
  type FileNode,
} from './memoryNode';
import { assertWritable, reserveSpace, type VolumeOptions } from './memoryVolume';

interface FakeTrash {
  supportsPath: (canonicalPath: string) => boolean;
  /** The outcome for a supported entry. Any value but `trashed` leaves the entry in place. */
  outcome: TrashOutcome;
  readonly trashedPaths: string[];
}

function waitForDelay(delayMs: number): Promise<void> {
  return delayMs > 0 ? new Promise((resolve) => setTimeout(resolve, delayMs)) : Promise.resolve();
}

function getTargetPath({ parent, name }: NewEntryTarget): string {
  return joinPath(getCanonicalPath(parent), name);
}

function createPartialCopy({ type, size, contents }: FileNode, name: string, now: number) {
  const options = {
    size: size && Math.floor(size / 2),
    contents: contents.slice(0, contents.length / 2),
  };
  return { ...createFileNode(name, options, now), type };
}

/** A device in memory. Tests arrange it through `disk`, `faults` and `trash`. */
export class InMemoryFileSource implements FileSource {
  readonly disk: InMemoryDisk;
  readonly faults = new FileSourceFaults();
  readonly trash: FakeTrash = { supportsPath: () => true, outcome: 'trashed', trashedPaths: [] };
  private readonly resolver: LocationResolver;

  /** `volume` describes the volume at `/`, which holds every path outside an added volume. */
  constructor(options: { clock?: Clock; volume?: VolumeOptions } = {}) {
    this.disk = new InMemoryDisk(options.clock ?? new FakeClock(), options.volume ?? {});
    this.resolver = new LocationResolver(this.disk);
  }

  /** Returns the directory as the picker would, and creates it if it is missing. */
  getRoot(path: string): RootDirectory {
    const { volume } = this.disk.addDirectory(path);
    return {
      uri: `memory://${path}`,
      name: (volume.path === path ? volume.label : null) ?? getBaseName(path),
      canonicalPath: path,
      fileSystemPath: volume.hasDocumentIds ? null : path,
    };
  }

  revokeAccess(root: RootDirectory): void {
    this.resolver.revokedUris.add(root.uri);
  }

  grantAccess(root: RootDirectory): void {
    this.resolver.revokedUris.delete(root.uri);
  }

  async checkAccess(root: RootDirectory): Promise<AccessStatus> {
    await this.enterCall('checkAccess', [root.canonicalPath]);
    return this.resolver.getAccessStatus(root);
  }

  async listDirectories(directories: readonly FileLocation[]): Promise<DirectoryListing[]> {
    await this.enterCall('listDirectories', directories.map(getCanonicalPath));
    await waitForDelay(this.faults.listingDelayMs * directories.length);
    return directories.map((directory) => this.listDirectory(directory));
  }

  async statEntry(location: FileLocation): Promise<EntryStat | null> {
    await this.enterCall('statEntry', [getCanonicalPath(location)]);
    const node = this.resolver.findNode(location);
    return node ? getEntryStat(node) : null;
  }

  async createDirectory(target: NewEntryTarget): Promise<EntryStat> {
    await this.enterCall('createDirectory', [getTargetPath(target)]);
    const { parent, name } = this.resolver.resolveTarget(target);
    const directory = createDirectoryNode(name, parent.volume, this.disk.getTime());
    return getEntryStat(this.disk.attachNode(parent, directory));
  }

  async copyFile(
    source: FileLocation,
    target: NewEntryTarget,
    cancellation: CancellationToken,
  ): Promise<EntryStat> {
    const paths = [getCanonicalPath(source), getTargetPath(target)];
    const call = await this.faults.recordCall('copyFile', paths);
    const { node: file } = this.resolver.resolveEntry(source);
    if (file.type === 'directory') throw new FileSourceError('ioError', 'source is a directory');
    const { parent, name } = this.resolver.resolveTarget(target);
    const copy = this.disk.attachNode(parent, createPartialCopy(file, name, this.disk.getTime()));

    await this.faults.injectFault(call);
    await waitForDelay(this.faults.copyDelayMs);
    if (cancellation.isCancelled) throw new FileSourceError('cancelled', 'copyFile was cancelled');
    this.resolver.assertAccess(source.root);
    this.resolver.assertAccess(target.parent.root);
    reserveSpace(parent.volume, file.size ?? 0);

    copy.size = file.size;
    copy.contents = file.contents;
    if (parent.volume.keepsModificationTime) copy.modifiedAt = file.modifiedAt;
    return getEntryStat(copy);
  }

  async moveEntry(source: FileLocation, target: NewEntryTarget): Promise<EntryStat | null> {
    const sourcePath = getCanonicalPath(source);
    await this.enterCall('moveEntry', [sourcePath, getTargetPath(target)]);
    const { volume } = this.resolver.resolveEntry(source).parent;
    const parentPath = getCanonicalPath(target.parent);
    if (!volume.supportsMove || volume !== this.disk.getVolume(parentPath)) return null;
    if (getRelativePath(sourcePath, parentPath) !== null) {
      throw new FileSourceError('ioError', `target ${parentPath} is inside source ${sourcePath}`);
    }
    return this.relinkEntry(source, target);
  }

  async renameEntry(location: FileLocation, name: string): Promise<EntryStat> {
    const parent = { root: location.root, relativePath: getParentPath(location.relativePath) };
    const target = { parent, name };
    await this.enterCall('renameEntry', [getCanonicalPath(location), getTargetPath(target)]);
    return this.relinkEntry(location, target);
  }

  async removeEntry(location: FileLocation): Promise<void> {
    await this.enterCall('removeEntry', [getCanonicalPath(location)]);
    const { parent, node } = this.resolver.resolveEntry(location);
    assertWritable(parent.volume);
    if (node.type === 'directory' && node.children.size > 0) {
      throw new FileSourceError('notEmpty', `${getCanonicalPath(location)} is not empty`);
    }
    this.disk.detachNode(parent, node);
  }

  async downloadFile(location: FileLocation): Promise<void> {
    const path = getCanonicalPath(location);
    await this.enterCall('downloadFile', [path]);
    if (this.resolver.findNode(location)) return;
    const parent = this.disk.findNode(getParentPath(path));
    const placeholder =
      parent?.type === 'directory' && findChild(parent, getPlaceholderName(getBaseName(path)));
    if (!placeholder || placeholder.type === 'directory') {
      throw new FileSourceError('notFound', `${path} has no placeholder`);
    }
    this.disk.detachNode(parent, placeholder);
    this.disk.writeFile(path, { modifiedAt: placeholder.modifiedAt, ...placeholder.remoteFile });
  }

  async getTrashSupport(locations: readonly FileLocation[]): Promise<boolean[]> {
    const paths = locations.map(getCanonicalPath);
    await this.enterCall('getTrashSupport', paths);
    return paths.map((path) => this.trash.supportsPath(path));
  }

  async trashEntries(locations: readonly FileLocation[]): Promise<TrashOutcome[]> {
    await this.enterCall('trashEntries', locations.map(getCanonicalPath));
    return locations.map((location) => this.trashEntry(location));
  }

  private async enterCall(method: keyof FileSource, paths: readonly string[]): Promise<void> {
    await this.faults.injectFault(await this.faults.recordCall(method, paths));
  }

  private listDirectory(location: FileLocation): DirectoryListing {
    const access = this.resolver.getAccessStatus(location.root);
    if (access !== 'available') {
      return { status: access === 'revoked' ? 'denied' : 'failed', children: [] };
    }
    const directory = this.resolver.findNode(location);
    if (directory?.type !== 'directory') return { status: 'missing', children: [] };

    const status = this.faults.getListingStatus(getCanonicalPath(location));
    const children: EntryStat[] = [];
    directory.children.forEach((child) => children.push(getEntryStat(child)));
    if (status === 'complete') return { status, children };
    return { status, children: status === 'partial' ? children.slice(0, children.length / 2) : [] };
  }

  private relinkEntry(source: FileLocation, target: NewEntryTarget): EntryStat {
    const { parent: sourceParent, node } = this.resolver.resolveEntry(source);
    const { parent, name } = this.resolver.resolveTarget(target);
    this.disk.detachNode(sourceParent, node);
    node.name = name;
    return getEntryStat(this.disk.attachNode(parent, node));
  }

  private trashEntry(location: FileLocation): TrashOutcome {
    const path = getCanonicalPath(location);
    if (!this.trash.supportsPath(path)) return 'unsupported';
    if (this.trash.outcome !== 'trashed') return this.trash.outcome;
    const isRemovable =
      this.resolver.getAccessStatus(location.root) === 'available' &&
      !this.disk.getVolume(path).isReadOnly &&
      this.resolver.findNode(location) !== undefined;
    if (!isRemovable) return 'failed';
    this.disk.removePath(path);
    this.trash.trashedPaths.push(path);
    return 'trashed';
  }
}
