import { getBaseName, getParentPath, getRelativePath, joinPath } from '@/lib/path';
import type { Clock, EntryStat } from '@/services';

import { ListenerSet } from './listenerSet';
import {
  createDirectoryNode,
  createFileNode,
  findChild,
  getEntryStat,
  getNameKey,
  getPlaceholderName,
  type DirectoryNode,
  type FileNode,
  type FileOptions,
  type MemoryNode,
} from './memoryNode';
import { createMemoryVolume, type MemoryVolume, type VolumeOptions } from './memoryVolume';

const PLACEHOLDER_SIZE = 168;

function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

/**
 * A directory tree addressed by absolute canonical path, as another app would change it: no
 * grant, fault or volume restriction applies here.
 */
export class InMemoryDisk {
  readonly volumes: MemoryVolume[] = [];
  readonly mountEvents = new ListenerSet();
  private readonly clock: Clock;
  private readonly rootNode: DirectoryNode;
  private documentCount = 0;

  constructor(clock: Clock, rootVolumeOptions: VolumeOptions) {
    this.clock = clock;
    this.rootNode = createDirectoryNode('', createMemoryVolume('/', rootVolumeOptions), 0);
  }

  /** Mounts an empty volume at `path`, in place of whatever was there. */
  addVolume(path: string, options: VolumeOptions = {}): MemoryVolume {
    const volume = createMemoryVolume(path, options);
    this.putNode(path, createDirectoryNode(getBaseName(path), volume, this.clock.getTime()));
    this.volumes.push(volume);
    return volume;
  }

  /** Returns the innermost volume that contains `path`. */
  getVolume(path: string): MemoryVolume {
    let innermost = this.rootNode.volume;
    for (const volume of this.volumes) {
      const isInside = getRelativePath(volume.path, path) !== null;
      if (isInside && volume.path.length >= innermost.path.length) innermost = volume;
    }
    return innermost;
  }

  setVolumeMounted(path: string, isMounted: boolean): void {
    this.getVolume(path).isMounted = isMounted;
    this.mountEvents.emitEvent();
  }

  /** Creates the directory and its missing ancestors. */
  addDirectory(path: string): DirectoryNode {
    let directory = this.rootNode;
    for (const name of splitPath(path)) {
      const child =
        findChild(directory, name) ??
        this.attachNode(directory, createDirectoryNode(name, directory.volume, this.getTime()));
      if (child.type !== 'directory') throw new Error(`"${name}" in ${path} is not a directory`);
      directory = child;
    }
    return directory;
  }

  /** Creates or overwrites a file. An overwrite leaves the parent's modification time alone. */
  writeFile(path: string, options: FileOptions = {}): void {
    const file = createFileNode(getBaseName(path), options, this.getTime());
    const parent = this.addDirectory(getParentPath(path));
    const existing = findChild(parent, file.name);
    if (existing?.type === 'file') Object.assign(existing, file, { name: existing.name });
    else this.attachNode(parent, file);
  }

  /** Takes paths relative to `directoryPath`. A string value is the file's contents. */
  writeFiles(directoryPath: string, files: Record<string, FileOptions | string>): void {
    this.addDirectory(directoryPath);
    for (const [relativePath, file] of Object.entries(files)) {
      const options = typeof file === 'string' ? { contents: file } : file;
      this.writeFile(joinPath(directoryPath, relativePath), options);
    }
  }

  addSymlink(path: string, targetPath: string): void {
    const file = createFileNode(getBaseName(path), { contents: targetPath }, this.getTime());
    this.putNode(path, { ...file, type: 'symlink' });
  }

  /** Adds the iCloud placeholder of the file that `path` names once it is downloaded. */
  addPlaceholder(path: string, remoteFile: FileOptions = {}): void {
    const name = getPlaceholderName(getBaseName(path));
    const options = { size: PLACEHOLDER_SIZE, modifiedAt: remoteFile.modifiedAt, remoteFile };
    this.writeFile(joinPath(getParentPath(path), name), options);
  }

  /** Removes the entry with its descendants. */
  removePath(path: string): void {
    this.detachNode(this.addDirectory(getParentPath(path)), this.getNode(path));
  }

  setModificationTime(path: string, modifiedAt: number): void {
    this.getNode(path).modifiedAt = modifiedAt;
  }

  hasPath(path: string): boolean {
    return this.findNode(path) !== undefined;
  }

  getStat(path: string): EntryStat {
    return getEntryStat(this.getNode(path));
  }

  readFile(path: string): string {
    const node = this.getNode(path);
    if (node.type === 'directory') throw new Error(`${path} is a directory`);
    return node.contents;
  }

  /** Returns the sorted relative path of every descendant, directories included. */
  listPaths(directoryPath: string): string[] {
    const paths: string[] = [];
    this.visitDescendants(directoryPath, (relativePath) => paths.push(relativePath));
    return paths.sort();
  }

  /** Returns the contents of every file and link below `directoryPath`, by relative path. */
  readFiles(directoryPath: string): Record<string, string> {
    const files: [string, FileNode['contents']][] = [];
    this.visitDescendants(directoryPath, (relativePath, node) => {
      if (node.type !== 'directory') files.push([relativePath, node.contents]);
    });
    return Object.fromEntries(files);
  }

  visitDescendants(
    directoryPath: string,
    visitNode: (relativePath: string, node: MemoryNode) => void,
  ): void {
    function visitChildren(parent: MemoryNode, parentPath: string): void {
      if (parent.type !== 'directory') return;
      parent.children.forEach((child) => {
        const childPath = joinPath(parentPath, child.name);
        visitNode(childPath, child);
        visitChildren(child, childPath);
      });
    }
    visitChildren(this.getNode(directoryPath), '');
  }

  /** Never follows a symbolic link. */
  findNode(path: string): MemoryNode | undefined {
    let node: MemoryNode | undefined = this.rootNode;
    for (const name of splitPath(path)) {
      node = node?.type === 'directory' ? findChild(node, name) : undefined;
    }
    return node;
  }

  attachNode<Node extends MemoryNode>(parent: DirectoryNode, node: Node): Node {
    if (parent.volume.hasDocumentIds) node.documentId = `document-${++this.documentCount}`;
    parent.children.set(getNameKey(parent, node.name), node);
    parent.modifiedAt = this.getTime();
    return node;
  }

  detachNode(parent: DirectoryNode, node: MemoryNode): void {
    parent.children.delete(getNameKey(parent, node.name));
    parent.modifiedAt = this.getTime();
  }

  getTime(): number {
    return this.clock.getTime();
  }

  private putNode(path: string, node: MemoryNode): void {
    this.attachNode(this.addDirectory(getParentPath(path)), node);
  }

  private getNode(path: string): MemoryNode {
    const node = this.findNode(path);
    if (!node) throw new Error(`${path} does not exist`);
    return node;
  }
}
