import type { CancellationToken } from '@/lib/cancellation';
import { getBaseName } from '@/lib/path';
import type { FileEntry } from '@/model/fileEntry';
import type { FileLocation, RootDirectory } from '@/model/fileLocation';

import type { OperationContext } from './context';
import { diagnoseFailure, getFailureReason, throwIfCancelled } from './operationError';
import type { BatchControl, BatchResult } from './types';

/** The handling of one selected entry. */
export interface BatchItem {
  entry: FileEntry;
  /** The position of `entry` in the batch. */
  index: number;
  cancellation: CancellationToken;
  /** Spreads the entry's share of the progress over the next `stepCount` steps. */
  setStepCount(stepCount: number): void;
  /**
   * Runs `step` for `location`, which is the entry or lies below it. A failure is recorded and
   * does not reject; a cancellation rejects. False if `step` or a step nested in it failed.
   */
  runStep(location: FileLocation, step: () => Promise<void>): Promise<boolean>;
}

interface BatchOptions extends BatchControl {
  /** Checked, after the entry's own root, for the cause of a failure. */
  destinationRoot?: RootDirectory;
}

/** Handles `entries` one at a time. A failure does not stop the others; a cancellation does. */
export async function runBatch(
  { fileSource, timeSlicer }: OperationContext,
  entries: readonly FileEntry[],
  { destinationRoot, cancellation, onProgress }: BatchOptions,
  handleItem: (item: BatchItem) => Promise<void>,
): Promise<BatchResult> {
  const totalCount = entries.length;
  const result: BatchResult = {
    totalCount,
    succeededCount: 0,
    failedCount: 0,
    failures: [],
    isCancelled: false,
  };

  function createItem(entry: FileEntry, index: number): BatchItem {
    const roots = destinationRoot ? [entry.root, destinationRoot] : [entry.root];
    let stepCount = 1;
    let startedStepCount = 0;

    return {
      entry,
      index,
      cancellation,
      setStepCount(count) {
        stepCount = count;
        startedStepCount = 0;
      },
      async runStep(location, step) {
        const fraction = (index + startedStepCount++ / stepCount) / totalCount;
        const currentName = getBaseName(location.relativePath);
        onProgress?.({ finishedCount: index, totalCount, fraction, currentName });
        await timeSlicer.pauseIfBusy();
        throwIfCancelled(cancellation);
        const failureCount = result.failures.length;
        try {
          await step();
        } catch (error) {
          const reason = await diagnoseFailure(fileSource, error, roots);
          if (reason === 'cancelled') throw error;
          const path = entry.path + location.relativePath.slice(entry.relativePath.length);
          result.failures.push({ path, reason });
        }
        return result.failures.length === failureCount;
      },
    };
  }

  try {
    for (let index = 0; index < totalCount; index++) {
      const item = createItem(entries[index]!, index);
      if (await item.runStep(item.entry, () => handleItem(item))) result.succeededCount++;
      else result.failedCount++;
    }
  } catch (error) {
    if (getFailureReason(error) !== 'cancelled') throw error;
    result.isCancelled = true;
  }
  return result;
}
