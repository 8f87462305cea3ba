import { getRelativePath } from '@/lib/path';
import type { FileEntry } from '@/model/fileEntry';
import {
  getCanonicalPath,
  getChildLocation,
  getParentLocation,
  type FileLocation,
} from '@/model/fileLocation';
import type { EntryStat } from '@/services';

import { runBatch } from './batch';
import type { OperationContext } from './context';
import { assertDestinationOutsideTree } from './destinationCheck';
import { countDescendants, readDirectoryTree } from './directoryTree';
import { prepareEntry } from './liveEntry';
import { OperationError } from './operationError';
import { omitNestedEntries } from './selection';
import { readTargetDirectory, type TargetDirectory } from './targetDirectory';
import {
  createTargetSubdirectory,
  downloadPlaceholders,
  transferTree,
  type ItemTransfer,
  type TransferMode,
} from './treeTransfer';
import type { BatchControl, BatchResult } from './types';
import { createVerifiedCopy, removeCopiedSource } from './verifiedCopy';

export interface TransferRequest {
  mode: TransferMode;
  entries: readonly FileEntry[];
  destination: FileLocation;
}

export interface TransferResult extends BatchResult {
  /** The succeeded entries of a move that were in the destination already. */
  unchangedCount: number;
  /** True if something arrived where the index does not reach. */
  isOutsideIndex: boolean;
  /** True where only the sync that has started can tell. `isOutsideIndex` is then false. */
  mayBeOutsideIndex: boolean;
}

/** Calls `onCreated` for the entry's counterpart in `destination`, also after a partial failure. */
async function transferEntry(
  transfer: ItemTransfer,
  destination: TargetDirectory,
  onCreated: (created: EntryStat) => Promise<void>,
): Promise<void> {
  const { context, mode, item } = transfer;
  const { fileSource, reporter } = context;
  const { entry, cancellation } = item;
  const source = await prepareEntry(context, entry, cancellation);
  const tree = entry.isDirectory
    ? await readDirectoryTree(fileSource, source.location, cancellation)
    : null;
  if (tree !== null) await assertDestinationOutsideTree(fileSource, destination.location, tree);
  let created: EntryStat | null = null;
  let isSourceRemoved = false;

  try {
    if (mode === 'move') {
      if (tree !== null) await downloadPlaceholders(fileSource, tree, cancellation);
      created = await destination.createChild(source.stat, (target) =>
        fileSource.moveEntry(source.location, target),
      );
      isSourceRemoved = created !== null;
      if (isSourceRemoved) return;
    }
    if (tree !== null) {
      item.setStepCount(countDescendants(tree));
      created = await createTargetSubdirectory(fileSource, tree, destination);
      const targetLocation = getChildLocation(destination.location, created);
      isSourceRemoved = await transferTree(transfer, tree, targetLocation);
    } else {
      created = await createVerifiedCopy(context, source, destination, cancellation);
      if (mode === 'move') await removeCopiedSource(fileSource, source);
      isSourceRemoved = mode === 'move';
    }
  } finally {
    if (isSourceRemoved) await reporter.reportRemoval(entry);
    else if (mode === 'move' && tree !== null && created !== null) {
      // Some descendants have left, so the index reads the directory again.
      await reporter.reportAddition(getParentLocation(entry), source.stat);
    }
    if (created !== null) await onCreated(created);
  }
}

/** Copies or moves `entries` into `destination`, and updates the index after each one. */
export async function transferEntries(
  context: OperationContext,
  { mode, entries, destination }: TransferRequest,
  control: BatchControl,
): Promise<TransferResult> {
  const { reporter, timeSlicer } = context;
  const destinationPath = getCanonicalPath(destination);
  let targetDirectory: Promise<TargetDirectory> | undefined;
  let unchangedCount = 0;
  let hasUnindexedEntry = false;

  async function reportCreated(created: EntryStat): Promise<void> {
    if (!(await reporter.reportAddition(destination, created))) hasUnindexedEntry = true;
  }

  const result = await runBatch(
    context,
    await timeSlicer.runTask(omitNestedEntries(entries)),
    { ...control, destinationRoot: destination.root },
    async (item) => {
      const { entry } = item;
      if (getRelativePath(getCanonicalPath(entry), destinationPath) !== null) {
        const message = `Destination "${destinationPath}" is inside "${entry.relativePath}".`;
        throw new OperationError('intoItself', message);
      }
      if (mode === 'move' && getCanonicalPath(getParentLocation(entry)) === destinationPath) {
        unchangedCount++;
        return;
      }
      targetDirectory ??= readTargetDirectory(context, destination);
      const directory = await targetDirectory;
      if (mode === 'move' && directory.hasDocument(entry)) unchangedCount++;
      else await transferEntry({ context, mode, item }, directory, reportCreated);
    },
  );
  const mayBeOutsideIndex = hasUnindexedEntry && reporter.syncPossibleAncestors(destination.root);
  const isOutsideIndex = hasUnindexedEntry && !mayBeOutsideIndex;
  return { ...result, unchangedCount, isOutsideIndex, mayBeOutsideIndex };
}
