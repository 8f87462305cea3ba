import { joinPath } from '@/lib/path';
import { getCanonicalPath, type FileLocation, type RootDirectory } from '@/model/fileLocation';
import type { DirectoryPicker } from '@/services';

import type { IosFileAccess } from '../../../modules/file-access/FileAccessModule';

/** A root's URI is one of these, then its bookmark's id. */
const DEVICE_URI_PREFIX = 'bookmark://device/';
const EXTERNAL_URI_PREFIX = 'bookmark://external/';

export function getBookmarkId(root: RootDirectory): string {
  return root.uri.slice(root.uri.lastIndexOf('/') + 1);
}

export function isOnExternalVolume(root: RootDirectory): boolean {
  return root.uri.startsWith(EXTERNAL_URI_PREFIX);
}

/**
 * Follows the bookmark, since a root can move. For a root that cannot be opened it gives the path
 * at the time of the pick, where the sandbox refuses every call.
 */
export function getIosPath(fileAccess: IosFileAccess, location: FileLocation): string {
  const rootPath = fileAccess.getRootPath(getBookmarkId(location.root));
  return rootPath === null ? getCanonicalPath(location) : joinPath(rootPath, location.relativePath);
}

export function createDirectoryPicker(fileAccess: IosFileAccess): DirectoryPicker {
  return {
    async pickDirectory(initialRoot) {
      const directory = await fileAccess.pickDirectory(initialRoot?.fileSystemPath ?? null);
      if (directory === null) return null;
      const { bookmarkId, name, path, isOnDevice } = directory;
      const uri = (isOnDevice ? DEVICE_URI_PREFIX : EXTERNAL_URI_PREFIX) + bookmarkId;
      return { uri, name, canonicalPath: path, fileSystemPath: path };
    },

    releaseDirectory: (root) => fileAccess.releaseRoot(getBookmarkId(root)),
  };
}
