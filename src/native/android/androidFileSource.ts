import { getBaseName, getRelativePath } from '@/lib/path';
import { getCanonicalPath, type FileLocation, type RootDirectory } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type { AccessStatus, FileSource, NewEntryTarget } from '@/services';

import { createFileSource } from '../fileSource';
import { listGrantedTrees, type AndroidContext } from './androidContext';
import { createMediaTrash } from './mediaTrash';
import { hasDerivedDocumentIds, isPathRoot } from './storageLayout';

export function createAndroidFileSource(context: AndroidContext): FileSource {
  const { fileAccess, layout, locator } = context;

  async function isMounted(root: RootDirectory): Promise<boolean> {
    const uuid = layout.getExternalUuid(root);
    if (uuid === null) return true;
    return (await fileAccess.listMountedVolumes()).some((volume) => volume.uuid === uuid);
  }

  /** Without all-files access a path still lists, but leaves out the files of other apps. */
  async function isGranted(root: RootDirectory): Promise<boolean> {
    if (isPathRoot(root)) return fileAccess.hasAllFilesAccess();
    return (await listGrantedTrees(context)).includes(root.uri);
  }

  async function checkAccess(root: RootDirectory): Promise<AccessStatus> {
    if (!(await isMounted(root))) return 'unmounted';
    if (!(await isGranted(root))) return 'revoked';
    // A root that was deleted or renamed, or whose provider is gone, has to be picked again too.
    return fileAccess.statEntry(await locator.resolveAddress({ root, relativePath: '' })).then(
      () => 'available',
      () => 'revoked',
    );
  }

  function getRenameParent(source: FileLocation, target: NewEntryTarget): FileLocation | null {
    if (isPathRoot(source.root)) {
      // The picker always yields a tree, but all-files access reaches that directory by path too.
      const parentPath = getCanonicalPath(target.parent);
      const relativePath = getRelativePath(source.root.canonicalPath, parentPath);
      return relativePath === null ? null : { root: source.root, relativePath };
    }
    const canMoveDocument =
      hasDerivedDocumentIds(source.root) &&
      hasDerivedDocumentIds(target.parent.root) &&
      layout.getExternalUuid(source.root) === layout.getExternalUuid(target.parent.root) &&
      getBaseName(source.relativePath) === target.name;
    return canMoveDocument ? target.parent : null;
  }

  return createFileSource(fileAccess, locator, {
    checkAccess,
    getRenameParent,
    downloadFile: () =>
      Promise.reject(new FileSourceError('notDownloaded', 'Android cannot reach iCloud files')),
    ...createMediaTrash(context),
  });
}
