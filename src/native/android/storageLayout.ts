import { getRelativePath, joinPath } from '@/lib/path';
import {
  getCanonicalPath,
  getFileSystemPath,
  type FileLocation,
  type RootDirectory,
} from '@/model/fileLocation';

import { convertAddressToUri, isFileUri } from '../fileUri';

/** Its document ids are `<volume>:<path>`. The ids of every other provider are opaque. */
const EXTERNAL_STORAGE_AUTHORITY = 'com.android.externalstorage.documents';
const DOWNLOADS_AUTHORITY = 'com.android.providers.downloads.documents';
const TREE_URI_PATTERN = /^content:\/\/([^/]+)\/tree\/([^/]+)/;
const VOLUMES_DIRECTORY = '/storage';

interface DocumentTree {
  authority: string;
  treeId: string;
}

/** `primary`, or the UUID of an external volume; and the path inside that volume. */
interface VolumePosition {
  volume: string;
  path: string;
}

function parseTreeUri(uri: string): DocumentTree {
  const [, authority, treeId] = TREE_URI_PATTERN.exec(uri) ?? [];
  if (authority === undefined || treeId === undefined) throw new Error('uri is not a tree URI');
  return { authority, treeId: decodeURIComponent(treeId) };
}

function formatDocumentUri(authority: string, documentId: string): string {
  return `content://${authority}/document/${encodeURIComponent(documentId)}`;
}

/** Drops what follows the tree's id, so that one grant has one URI. */
export function normalizeTreeUri(uri: string): string {
  const { authority, treeId } = parseTreeUri(uri);
  return `content://${authority}/tree/${encodeURIComponent(treeId)}`;
}

export function getVolumeDocumentUri({ volume, path }: VolumePosition): string {
  return formatDocumentUri(EXTERNAL_STORAGE_AUTHORITY, `${volume}:${path}`);
}

export function getVolumePath(uuid: string): string {
  return joinPath(VOLUMES_DIRECTORY, uuid);
}

export function isPathRoot(root: RootDirectory): boolean {
  return isFileUri(root.uri);
}

export function hasDerivedDocumentIds(root: RootDirectory): boolean {
  return !isPathRoot(root) && parseTreeUri(root.uri).authority === EXTERNAL_STORAGE_AUTHORITY;
}

export function createPathRoot(name: string, path: string, canonicalPath = path): RootDirectory {
  return { uri: convertAddressToUri(path), name, canonicalPath, fileSystemPath: path };
}

export function getTreeRootAddress(treeUri: string): string {
  return `${treeUri}/document/${encodeURIComponent(parseTreeUri(treeUri).treeId)}`;
}

function getDocumentId({ root, relativePath, documentId }: FileLocation): string | undefined {
  const { treeId } = parseTreeUri(root.uri);
  if (relativePath === '') return treeId;
  if (!hasDerivedDocumentIds(root)) return documentId;
  const isVolumeRoot = treeId.indexOf(':') === treeId.length - 1;
  return isVolumeRoot ? treeId + relativePath : joinPath(treeId, relativePath);
}

/** Null where the address needs a `documentId` that `location` lacks. */
export function getAndroidAddress(location: FileLocation): string | null {
  if (isPathRoot(location.root)) return getFileSystemPath(location);
  const documentId = getDocumentId(location);
  if (documentId === undefined) return null;
  return `${location.root.uri}/document/${encodeURIComponent(documentId)}`;
}

/** Relates document ids to file system paths, given where this user's shared storage is mounted. */
export class StorageLayout {
  constructor(readonly primaryPath: string) {}

  createTreeRoot(treeUri: string, name: string): RootDirectory {
    const tree = parseTreeUri(treeUri);
    const fileSystemPath = this.getTreePath(tree);
    // Many providers use paths as ids, and those nest as canonical paths have to.
    const idSegments = tree.treeId.split('/').filter((segment) => segment !== '');
    const canonicalPath = fileSystemPath ?? ['/documents', tree.authority, ...idSegments].join('/');
    const root = { uri: treeUri, name, canonicalPath, fileSystemPath };
    return hasDerivedDocumentIds(root) ? root : { ...root, documentId: tree.treeId };
  }

  /** Null for a location that only its provider can place. */
  getVolumePosition(location: FileLocation): VolumePosition | null {
    const canonicalPath = getCanonicalPath(location);
    const primaryRelativePath = getRelativePath(this.primaryPath, canonicalPath);
    if (primaryRelativePath !== null) return { volume: 'primary', path: primaryRelativePath };
    const [volume, ...names] = getRelativePath(VOLUMES_DIRECTORY, canonicalPath)?.split('/') ?? [];
    return volume === undefined ? null : { volume, path: names.join('/') };
  }

  /** The UUID of the external volume that holds `root`, else null. */
  getExternalUuid(root: RootDirectory): string | null {
    const volume = this.getVolumePosition({ root, relativePath: '' })?.volume;
    return volume === undefined || volume === 'primary' ? null : volume;
  }

  /** The URI by which the system's file browser knows the directory. It carries no grant. */
  getBrowserUri(location: FileLocation): string | null {
    const position = this.getVolumePosition(location);
    if (position !== null) return getVolumeDocumentUri(position);
    const documentId = getDocumentId(location);
    if (documentId === undefined) return null;
    return formatDocumentUri(parseTreeUri(location.root.uri).authority, documentId);
  }

  private getTreePath({ authority, treeId }: DocumentTree): string | null {
    const separatorIndex = treeId.indexOf(':');
    const prefix = treeId.slice(0, separatorIndex);
    const path = treeId.slice(separatorIndex + 1);
    if (authority === DOWNLOADS_AUTHORITY) {
      if (treeId === 'downloads') return joinPath(this.primaryPath, 'Download');
      return prefix === 'raw' ? path : null;
    }
    if (authority !== EXTERNAL_STORAGE_AUTHORITY) return null;
    if (prefix === 'primary') return joinPath(this.primaryPath, path);
    if (prefix === 'home') return joinPath(`${this.primaryPath}/Documents`, path);
    return joinPath(getVolumePath(prefix), path);
  }
}
