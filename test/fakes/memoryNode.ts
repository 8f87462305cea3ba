import type { EntryStat } from '@/services';

import { countUtf8Bytes, type MemoryVolume } from './memoryVolume';

export interface FileOptions {
  /** Defaults to the byte length of `contents`. No memory is allocated for it. */
  size?: number | null;
  /** Defaults to the clock's time. */
  modifiedAt?: number;
  contents?: string;
  /** For an iCloud placeholder, the file that a download puts in its place. */
  remoteFile?: FileOptions;
}

interface NodeIdentity {
  name: string;
  modifiedAt: number;
  documentId?: string;
}

export interface FileNode extends NodeIdentity {
  type: 'file' | 'symlink';
  size: number | null;
  /** For a symbolic link, its target. */
  contents: string;
  remoteFile?: FileOptions;
}

export interface DirectoryNode extends NodeIdentity {
  type: 'directory';
  volume: MemoryVolume;
  /** Keyed by `getNameKey`. */
  children: Map<string, MemoryNode>;
}

export type MemoryNode = FileNode | DirectoryNode;

export function createFileNode(name: string, options: FileOptions, now: number): FileNode {
  const contents = options.contents ?? '';
  const size = options.size === undefined ? countUtf8Bytes(contents) : options.size;
  const { modifiedAt = now, remoteFile } = options;
  return { type: 'file', name, size, modifiedAt, contents, remoteFile };
}

export function createDirectoryNode(
  name: string,
  volume: MemoryVolume,
  modifiedAt: number,
): DirectoryNode {
  return { type: 'directory', name, modifiedAt, volume, children: new Map() };
}

export function getNameKey(parent: DirectoryNode, name: string): string {
  return parent.volume.isCaseSensitive ? name : name.toLowerCase();
}

export function findChild(parent: DirectoryNode, name: string): MemoryNode | undefined {
  return parent.children.get(getNameKey(parent, name));
}

export function getPlaceholderName(name: string): string {
  return `.${name}.icloud`;
}

export function getEntryStat(node: MemoryNode): EntryStat {
  const size = node.type === 'directory' ? null : node.size;
  const stat: EntryStat = { name: node.name, type: node.type, size, modifiedAt: node.modifiedAt };
  if (node.documentId !== undefined) stat.documentId = node.documentId;
  return stat;
}
