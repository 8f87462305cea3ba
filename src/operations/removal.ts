import { CancellationSource } from '@/lib/cancellation';
import { getChildLocation, getParentLocation, type FileLocation } from '@/model/fileLocation';
import type { FileSource, TrashOutcome } from '@/services';

import { runBatch, type BatchItem } from './batch';
import type { OperationContext } from './context';
import {
  assertTreeUsable,
  countDescendants,
  removeEmptyDirectory,
  type DirectoryTree,
} from './directoryTree';
import { verifyEntry } from './liveEntry';
import { assertRootAvailable, getFailureReason, OperationError } from './operationError';
import type { RemovalPlan, RemovalTarget } from './removalPlan';
import type { BatchControl, BatchResult } from './types';

export interface RemovalResult extends BatchResult {
  /** The succeeded entries that are in the system trash. The others were deleted permanently. */
  trashedCount: number;
  /** Untouched, because the trash did not take them after all. They need a new confirmation. */
  unsupportedTargets: RemovalTarget[];
}

async function removeFileIfPresent(fileSource: FileSource, location: FileLocation): Promise<void> {
  try {
    await fileSource.removeEntry(location);
  } catch (error) {
    if (getFailureReason(error) !== 'notFound') throw error;
    await assertRootAvailable(fileSource, location.root);
  }
}

/** Returns whether `tree`'s own directory was removed. */
async function deleteTree(
  fileSource: FileSource,
  tree: DirectoryTree,
  item: BatchItem,
): Promise<boolean> {
  await assertTreeUsable(fileSource, tree);
  let isComplete = true;
  for (const file of tree.files) {
    const location = getChildLocation(tree.location, file);
    const isDeleted = await item.runStep(location, () => removeFileIfPresent(fileSource, location));
    if (!isDeleted) isComplete = false;
  }
  for (const subdirectory of tree.subdirectories) {
    const isDeleted = await item.runStep(subdirectory.location, async () => {
      await deleteTree(fileSource, subdirectory, item);
    });
    if (!isDeleted) isComplete = false;
  }
  if (isComplete) await removeEmptyDirectory(fileSource, tree.location);
  return isComplete;
}

async function deleteTarget(
  context: OperationContext,
  { entry, contents }: RemovalTarget,
  item: BatchItem,
): Promise<void> {
  const { fileSource, reporter } = context;
  const { location, stat } = await verifyEntry(context, entry);
  if (contents === null) {
    await fileSource.removeEntry(location);
    await reporter.reportRemoval(entry);
    return;
  }
  let isRemoved = false;
  try {
    item.setStepCount(countDescendants(contents.tree));
    isRemoved = await deleteTree(fileSource, contents.tree, item);
  } finally {
    if (isRemoved) await reporter.reportRemoval(entry);
    else await reporter.reportAddition(getParentLocation(entry), stat);
  }
}

/** Makes one `trashEntries` call, so that the system shows its own dialog once. */
async function trashTargets(
  context: OperationContext,
  targets: readonly RemovalTarget[],
  { onProgress }: BatchControl,
): Promise<RemovalResult> {
  const { fileSource, reporter } = context;
  const locations = targets.map(({ location }) => location);
  let outcomes: Promise<TrashOutcome[]> | undefined;
  const unsupportedTargets: RemovalTarget[] = [];
  let trashedCount = 0;
  let isCancelled = false;

  // The system acts on all entries at once, so a cancellation must not keep any from the index.
  const options = { onProgress, cancellation: new CancellationSource() };
  const entries = targets.map(({ entry }) => entry);
  const result = await runBatch(context, entries, options, async ({ entry, index }) => {
    outcomes ??= fileSource.trashEntries(locations);
    const outcome = (await outcomes)[index];
    if (outcome === 'cancelled') {
      isCancelled = true;
      return;
    }
    if (outcome === 'trashed') {
      trashedCount++;
      await reporter.reportRemoval(entry);
      return;
    }
    await verifyEntry(context, entry);
    if (outcome === 'unsupported') unsupportedTargets.push(targets[index]!);
    else throw new OperationError('ioError', `The trash rejected "${entry.relativePath}".`);
  });
  isCancelled ||= result.isCancelled;
  return { ...result, succeededCount: trashedCount, isCancelled, trashedCount, unsupportedTargets };
}

/** Carries out a confirmed plan. Declining the system's trash dialog also stops the deletions. */
export async function removeEntries(
  context: OperationContext,
  plan: RemovalPlan,
  control: BatchControl,
): Promise<RemovalResult> {
  const trash = await trashTargets(context, plan.trashTargets, control);
  const deletion = await runBatch(
    context,
    trash.isCancelled ? [] : plan.permanentTargets.map(({ entry }) => entry),
    control,
    (item) => deleteTarget(context, plan.permanentTargets[item.index]!, item),
  );
  return {
    ...trash,
    totalCount: plan.trashTargets.length + plan.permanentTargets.length + plan.failures.length,
    succeededCount: trash.succeededCount + deletion.succeededCount,
    failedCount: plan.failures.length + trash.failedCount + deletion.failedCount,
    failures: plan.failures.concat(trash.failures, deletion.failures),
    isCancelled: trash.isCancelled || deletion.isCancelled,
  };
}

/** The result of a removal whose `unsupportedTargets` were then handled as `second`. */
export function mergeRemovalResults(first: RemovalResult, second: RemovalResult): RemovalResult {
  return {
    ...second,
    totalCount: first.totalCount,
    succeededCount: first.succeededCount + second.succeededCount,
    trashedCount: first.trashedCount + second.trashedCount,
    failedCount: first.failedCount + second.failedCount,
    failures: first.failures.concat(second.failures),
  };
}
