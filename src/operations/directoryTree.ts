import type { CancellationToken } from '@/lib/cancellation';
import { getChildLocation, type FileLocation } from '@/model/fileLocation';
import type { EntryStat, FileSource } from '@/services';

import { OperationError, throwIfCancelled } from './operationError';

const DIRECTORIES_PER_CALL = 32;

/**
 * A directory's live contents, hidden and excluded entries included. An operation works through
 * a tree that it read beforehand, so it never meets its own output or a file that arrived later.
 */
export interface DirectoryTree {
  location: FileLocation;
  /** False where the listing was not complete; the directory then has no children here. */
  isListed: boolean;
  /** Symbolic links are among these, and are never followed. */
  files: EntryStat[];
  subdirectories: DirectoryTree[];
}

export interface DirectoryMeasurement {
  fileCount: number;
  byteCount: number;
  /** False where a directory could not be listed, which makes both counts lower bounds. */
  isComplete: boolean;
}

function createUnlistedTree(location: FileLocation): DirectoryTree {
  return { location, isListed: false, files: [], subdirectories: [] };
}

export async function readDirectoryTree(
  fileSource: FileSource,
  location: FileLocation,
  cancellation: CancellationToken,
): Promise<DirectoryTree> {
  const tree = createUnlistedTree(location);
  const pendingTrees = [tree];
  while (pendingTrees.length > 0) {
    throwIfCancelled(cancellation);
    const parents = pendingTrees.splice(-DIRECTORIES_PER_CALL);
    const listings = await fileSource.listDirectories(parents.map((parent) => parent.location));
    parents.forEach((parent, index) => {
      const listing = listings[index];
      if (listing?.status !== 'complete') return;
      parent.isListed = true;
      parent.files = listing.children.filter((child) => child.type !== 'directory');
      parent.subdirectories = listing.children
        .filter((child) => child.type === 'directory')
        .map((child) => createUnlistedTree(getChildLocation(parent.location, child)));
      parent.subdirectories.forEach((subdirectory) => pendingTrees.push(subdirectory));
    });
  }
  return tree;
}

/** Returns `tree` and all the directories below it. */
export function flattenTree(tree: DirectoryTree): DirectoryTree[] {
  const trees = [tree];
  for (let index = 0; index < trees.length; index++) {
    trees[index]!.subdirectories.forEach((subdirectory) => trees.push(subdirectory));
  }
  return trees;
}

export function countDescendants(tree: DirectoryTree): number {
  return flattenTree(tree).reduce(
    (count, { files, subdirectories }) => count + files.length + subdirectories.length,
    0,
  );
}

export function measureTree(tree: DirectoryTree): DirectoryMeasurement {
  const measurement = { fileCount: 0, byteCount: 0, isComplete: true };
  for (const { files, isListed } of flattenTree(tree)) {
    measurement.fileCount += files.length;
    measurement.byteCount += files.reduce((sum, file) => sum + (file.size ?? 0), 0);
    if (!isListed) measurement.isComplete = false;
  }
  return measurement;
}

/** Rejects unless `tree` was listed and is still a directory: a path through a link leaves it. */
export async function assertTreeUsable(fileSource: FileSource, tree: DirectoryTree): Promise<void> {
  const { relativePath } = tree.location;
  if (!tree.isListed) {
    throw new OperationError('unreadableDirectory', `"${relativePath}" has no complete listing.`);
  }
  const stat = await fileSource.statEntry(tree.location);
  if (stat?.type === 'directory') return;
  const reason = stat === null ? 'notFound' : 'sourceChanged';
  throw new OperationError(reason, `"${relativePath}" is no longer a directory.`);
}

/** A document provider deletes recursively, so only a complete, empty listing permits the call. */
export async function removeEmptyDirectory(
  fileSource: FileSource,
  location: FileLocation,
): Promise<void> {
  const [listing] = await fileSource.listDirectories([location]);
  if (listing?.status !== 'complete') {
    const message = `The listing of "${location.relativePath}" is ${listing?.status}.`;
    throw new OperationError('unreadableDirectory', message);
  }
  if (listing.children.length > 0) {
    throw new OperationError('notEmpty', `"${location.relativePath}" has new children.`);
  }
  await fileSource.removeEntry(location);
}
