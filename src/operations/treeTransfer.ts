import type { CancellationToken } from '@/lib/cancellation';
import { getBaseName } from '@/lib/path';
import { getChildLocation, type FileLocation } from '@/model/fileLocation';
import { parsePlaceholderName } from '@/model/placeholder';
import type { EntryStat, FileSource } from '@/services';

import type { BatchItem } from './batch';
import type { OperationContext } from './context';
import {
  assertTreeUsable,
  flattenTree,
  removeEmptyDirectory,
  type DirectoryTree,
} from './directoryTree';
import { downloadIfRemote, findLiveEntry, type LiveEntry } from './liveEntry';
import { TargetDirectory } from './targetDirectory';
import { createVerifiedCopy, removeCopiedSource } from './verifiedCopy';

export type TransferMode = 'copy' | 'move';

export interface ItemTransfer {
  context: OperationContext;
  mode: TransferMode;
  item: BatchItem;
}

function getContentLocation(parent: FileLocation, file: EntryStat): FileLocation {
  const downloadedName = parsePlaceholderName(file.name);
  return getChildLocation(parent, downloadedName === null ? file : { name: downloadedName });
}

async function prepareFile(
  fileSource: FileSource,
  location: FileLocation,
  cancellation: CancellationToken,
): Promise<LiveEntry> {
  const found = await findLiveEntry(fileSource, location);
  return downloadIfRemote(fileSource, location, found, cancellation);
}

/** A placeholder that is renamed out of iCloud no longer leads to its content. */
export async function downloadPlaceholders(
  fileSource: FileSource,
  tree: DirectoryTree,
  cancellation: CancellationToken,
): Promise<void> {
  for (const { location, files } of flattenTree(tree)) {
    for (const file of files.filter(({ name }) => parsePlaceholderName(name) !== null)) {
      await prepareFile(fileSource, getContentLocation(location, file), cancellation);
    }
  }
}

export async function createTargetSubdirectory(
  fileSource: FileSource,
  tree: DirectoryTree,
  parent: TargetDirectory,
): Promise<EntryStat> {
  await assertTreeUsable(fileSource, tree);
  const name = getBaseName(tree.location.relativePath);
  return parent.createChild({ name, type: 'directory' }, (target) =>
    fileSource.createDirectory(target),
  );
}

/**
 * Copies the contents of `tree` into the new directory `targetLocation`, file by file. A move
 * removes each source after its copy. Returns whether `tree`'s own directory was removed.
 */
export async function transferTree(
  transfer: ItemTransfer,
  tree: DirectoryTree,
  targetLocation: FileLocation,
): Promise<boolean> {
  const { context, mode, item } = transfer;
  const { fileSource } = context;
  const target = new TargetDirectory(targetLocation);
  let isComplete = true;

  for (const file of tree.files) {
    const location = getContentLocation(tree.location, file);
    const isTransferred = await item.runStep(location, async () => {
      const source = await prepareFile(fileSource, location, item.cancellation);
      await createVerifiedCopy(context, source, target, item.cancellation);
      if (mode === 'move') await removeCopiedSource(fileSource, source);
    });
    if (!isTransferred) isComplete = false;
  }
  for (const subdirectory of tree.subdirectories) {
    const isTransferred = await item.runStep(subdirectory.location, async () => {
      const created = await createTargetSubdirectory(fileSource, subdirectory, target);
      await transferTree(transfer, subdirectory, getChildLocation(targetLocation, created));
    });
    if (!isTransferred) isComplete = false;
  }

  if (mode === 'copy' || !isComplete) return false;
  await removeEmptyDirectory(fileSource, tree.location);
  return true;
}
