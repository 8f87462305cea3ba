import type { FileLocation, RootDirectory } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type { AccessStatus, FileSource, TrashOutcome } from '@/services';

import type { IosFileAccess } from '../../../modules/file-access/FileAccessModule';
import { EntryLocator } from '../entryLocator';
import { createFileSource } from '../fileSource';
import { getErrorMessage, getNativeErrorCode } from '../nativeErrors';
import { getBookmarkId, getIosPath, isOnExternalVolume } from './bookmarkRoots';

/** A provider without a trash gives the first; one whose trash is outside the grant, the others. */
const NO_TRASH_ERROR_CODES = ['ENOTSUP', 'EACCES', 'EPERM'];
const TRASH_PATH_PATTERN = /\/\.Trash(es)?\//;

export function createIosFileSource(fileAccess: IosFileAccess): FileSource {
  const getPath = (location: FileLocation) => getIosPath(fileAccess, location);

  /** A bookmark fails alike for a deleted directory and for an absent volume. */
  function checkAccess(root: RootDirectory): Promise<AccessStatus> {
    return fileAccess.openRoot(getBookmarkId(root)).then(
      // A bookmark follows its directory into Recently Deleted.
      (path) => (TRASH_PATH_PATTERN.test(path) ? 'revoked' : 'available'),
      () => (isOnExternalVolume(root) ? 'unmounted' : 'revoked'),
    );
  }

  function trashEntry(location: FileLocation): Promise<TrashOutcome> {
    return fileAccess.trashEntry(getPath(location)).then(
      () => 'trashed',
      (error: unknown) =>
        NO_TRASH_ERROR_CODES.includes(getNativeErrorCode(error) ?? '') ? 'unsupported' : 'failed',
    );
  }

  return createFileSource(fileAccess, new EntryLocator(fileAccess, getPath), {
    checkAccess,

    getRenameParent: (_source, target) => target.parent,

    downloadFile: (location) =>
      fileAccess.downloadFile(getPath(location)).catch((error: unknown) => {
        throw new FileSourceError('notDownloaded', getErrorMessage(error));
      }),

    // iOS cannot be asked in advance whether a provider has a trash.
    getTrashSupport: async (locations) => locations.map(({ root }) => !isOnExternalVolume(root)),

    async trashEntries(locations) {
      const outcomes: TrashOutcome[] = [];
      for (const location of locations) outcomes.push(await trashEntry(location));
      return outcomes;
    },
  });
}
