import type { FileLocation } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type { AccessStatus, DirectoryListing, FileSource } from '@/services';
import type { VolumeRecord } from '@/storage';

import type { IndexRules } from './indexRules';
import type { IndexingServices } from './types';

/** A mounted volume that was never granted, and a check that fails, both count as revoked. */
export async function checkVolumeAccess(
  { externalVolumes, fileSource }: IndexingServices,
  { root, uuid }: VolumeRecord,
): Promise<AccessStatus> {
  if (uuid !== null) {
    const mountedVolumes = await externalVolumes.listMountedVolumes();
    if (!mountedVolumes.some((volume) => volume.uuid === uuid)) return 'unmounted';
  }
  if (root === null) return 'revoked';
  try {
    return await fileSource.checkAccess(root);
  } catch (error) {
    if (!(error instanceof FileSourceError)) throw error;
    return error.code === 'unmounted' ? 'unmounted' : 'revoked';
  }
}

/**
 * Returns one listing for each directory, also if the whole call fails. A directory whose contents
 * the rules leave out is not read, and lists as empty.
 */
export async function listIncludedDirectories(
  fileSource: FileSource,
  directories: readonly FileLocation[],
  rules: IndexRules,
): Promise<DirectoryListing[]> {
  const includedDirectories = directories.filter(({ relativePath }) =>
    rules.includesContents(relativePath),
  );
  let listings: DirectoryListing[];
  try {
    listings =
      includedDirectories.length === 0 ? [] : await fileSource.listDirectories(includedDirectories);
  } catch (error) {
    if (!(error instanceof FileSourceError)) throw error;
    const status = error.code === 'accessDenied' ? 'denied' : 'failed';
    listings = includedDirectories.map(() => ({ status, children: [] }));
  }
  return directories.map(
    (directory) =>
      listings[includedDirectories.indexOf(directory)] ?? { status: 'complete', children: [] },
  );
}

/** False if `location` exists, and if the check fails. */
export async function isKnownAbsent(
  fileSource: FileSource,
  location: FileLocation,
): Promise<boolean> {
  try {
    return (await fileSource.statEntry(location)) === null;
  } catch (error) {
    if (!(error instanceof FileSourceError)) throw error;
    return false;
  }
}
