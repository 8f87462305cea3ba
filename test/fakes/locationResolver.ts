import { getBaseName, getParentPath } from '@/lib/path';
import { getCanonicalPath, type FileLocation, type RootDirectory } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type { AccessStatus, NewEntryTarget } from '@/services';

import type { InMemoryDisk } from './inMemoryDisk';
import { findChild, getPlaceholderName, type DirectoryNode, type MemoryNode } from './memoryNode';
import { assertValidName, assertWritable } from './memoryVolume';

/** Turns locations into nodes, and throws the `FileSourceError` that a device would give. */
export class LocationResolver {
  readonly revokedUris = new Set<string>();
  private readonly disk: InMemoryDisk;

  constructor(disk: InMemoryDisk) {
    this.disk = disk;
  }

  /** The grant of a deleted directory counts as revoked. */
  getAccessStatus(root: RootDirectory): AccessStatus {
    if (!this.disk.getVolume(root.canonicalPath).isMounted) return 'unmounted';
    const isGranted = !this.revokedUris.has(root.uri) && this.disk.hasPath(root.canonicalPath);
    return isGranted ? 'available' : 'revoked';
  }

  assertAccess(root: RootDirectory): void {
    const status = this.getAccessStatus(root);
    if (status === 'available') return;
    const code = status === 'revoked' ? 'accessDenied' : 'unmounted';
    throw new FileSourceError(code, `root ${root.canonicalPath} is ${status}`);
  }

  /** A location whose `documentId` is outdated names nothing. */
  findNode(location: FileLocation): MemoryNode | undefined {
    this.assertAccess(location.root);
    const node = this.disk.findNode(getCanonicalPath(location));
    const isOutdated =
      location.documentId !== undefined && location.documentId !== node?.documentId;
    return isOutdated ? undefined : node;
  }

  resolveEntry(location: FileLocation): { parent: DirectoryNode; node: MemoryNode } {
    const path = getCanonicalPath(location);
    const node = this.findNode(location);
    const parent = this.disk.findNode(getParentPath(path));
    if (parent?.type === 'directory') {
      if (node) return { parent, node };
      if (findChild(parent, getPlaceholderName(getBaseName(path)))) {
        throw new FileSourceError('notDownloaded', `${path} is an iCloud placeholder`);
      }
    }
    throw new FileSourceError('notFound', `${path} does not exist`);
  }

  /** Returns the directory and the name, adjusted by its volume, under which to add an entry. */
  resolveTarget(target: NewEntryTarget): { parent: DirectoryNode; name: string } {
    const parentPath = getCanonicalPath(target.parent);
    const parent = this.findNode(target.parent);
    if (parent?.type !== 'directory') {
      throw new FileSourceError('notFound', `directory ${parentPath} does not exist`);
    }
    const name = parent.volume.adjustName(target.name);
    assertWritable(parent.volume);
    assertValidName(parent.volume, name);
    if (findChild(parent, name)) {
      throw new FileSourceError('alreadyExists', `"${name}" exists in ${parentPath}`);
    }
    return { parent, name };
  }
}
