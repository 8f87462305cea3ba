import path from 'node:path';

import type {
  AndroidFileAccess,
  AndroidVolume,
  MediaCollection,
} from '../../modules/file-access/FileAccessModule';
import { createNativeError, FakeFileAccess } from './fakeFileAccess';

export const PRIMARY_PATH = '/storage/emulated/0';
/** Where the provider with opaque document ids keeps its files. */
export const OPAQUE_PATH = '/opaque';

const EXTERNAL_STORAGE_AUTHORITY = 'com.android.externalstorage.documents';
const DOCUMENT_URI_PATTERN = /^content:\/\/([^/]+)\/tree\/[^/]+\/document\/([^/]+)$/;
const MIME_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.mp4': 'video/mp4',
  '.apk': 'application/vnd.android.package-archive',
  '.pdf': 'application/pdf',
};

const encodeOpaqueId = (devicePath: string) => Buffer.from(devicePath).toString('hex');

export function getStorageTreeUri(treeId: string): string {
  return `content://${EXTERNAL_STORAGE_AUTHORITY}/tree/${encodeURIComponent(treeId)}`;
}

export function getOpaqueTreeUri(devicePath: string): string {
  return `content://org.example.cloud/tree/${encodeOpaqueId(devicePath)}`;
}

export class FakeAndroidFileAccess extends FakeFileAccess implements AndroidFileAccess {
  isAllFilesAccessGranted = false;
  grantedTrees: string[] = [];
  volumes: AndroidVolume[] = [];
  readonly volumeListeners = new Set<() => void>();

  requestTrash = jest.fn(async (mediaUris: string[]) => {
    mediaUris.forEach((uri) => this.removePath(uri.replace(/^media:\w+:/, '')));
    return true;
  });
  showOpenChooser = jest.fn(async () => true);
  showShareChooser = jest.fn(async () => {});
  hasTermuxService = jest.fn(async () => false);
  startTermuxSession = jest.fn(async () => {});
  startTermHereActivity = jest.fn(async () => false);
  storeStartOnBoot = jest.fn(async () => {});
  storeBootNotification = jest.fn(async () => {});

  addListener(_eventName: 'onVolumesChanged', listener: () => void) {
    this.volumeListeners.add(listener);
    return { remove: () => this.volumeListeners.delete(listener) };
  }

  getPrimaryStoragePath() {
    return PRIMARY_PATH;
  }

  async hasAllFilesAccess() {
    return this.isAllFilesAccessGranted;
  }

  async listGrantedTrees() {
    return this.grantedTrees;
  }

  async releaseTree(treeUri: string) {
    if (!this.grantedTrees.includes(treeUri)) throw createNativeError('ERR_UNEXPECTED');
    this.grantedTrees = this.grantedTrees.filter((uri) => uri !== treeUri);
  }

  async listMountedVolumes() {
    return this.volumes;
  }

  async findMediaUri(address: string, collection: MediaCollection) {
    return `media:${collection}:${this.getDevicePath(address)}`;
  }

  getMimeType(fileName: string) {
    return MIME_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
  }

  async getContentUri(address: string) {
    return address.startsWith('/') ? `content://shared${address}` : address;
  }

  protected override getDevicePath(address: string): string {
    if (address.startsWith('/')) return address;
    const [, authority, encodedId = ''] = DOCUMENT_URI_PATTERN.exec(address)!;
    const documentId = decodeURIComponent(encodedId);
    if (authority === EXTERNAL_STORAGE_AUTHORITY) {
      const [, volume, relativePath = ''] = /^([^:]+):(.*)$/s.exec(documentId)!;
      return path.join(volume === 'primary' ? PRIMARY_PATH : `/storage/${volume}`, relativePath);
    }
    const devicePath = Buffer.from(documentId, 'hex').toString();
    // Such a provider returns no cursor for a missing document.
    if (!this.hasPath(devicePath)) throw createNativeError('EIO');
    return devicePath;
  }

  protected override getDocumentId(devicePath: string): string | undefined {
    return devicePath.startsWith(OPAQUE_PATH) ? encodeOpaqueId(devicePath) : undefined;
  }
}
