import { isSameProvider, type FileLocation } from '@/model/fileLocation';
import type { FileSource } from '@/services';

import { flattenTree, type DirectoryTree } from './directoryTree';
import { OperationError } from './operationError';

/**
 * Rejects if `destination` is a directory of `tree`. Canonical paths do not show that where a
 * provider's document ids are opaque, so this compares the ids.
 */
export async function assertDestinationOutsideTree(
  fileSource: FileSource,
  destination: FileLocation,
  tree: DirectoryTree,
): Promise<void> {
  const { root, relativePath, documentId } = tree.location;
  if (documentId === undefined || !isSameProvider(root, destination.root)) return;
  const destinationId = (await fileSource.statEntry(destination))?.documentId;
  if (destinationId === undefined) return;

  const directories = flattenTree(tree);
  if (directories.some(({ location }) => location.documentId === destinationId)) {
    const message = `The destination's documentId is that of a directory in "${relativePath}".`;
    throw new OperationError('intoItself', message);
  }
  if (directories.some(({ isListed }) => !isListed)) {
    const message = `The destination may be below an unlisted directory of "${relativePath}".`;
    throw new OperationError('unreadableDirectory', message);
  }
}
