import type { FileEntry } from '@/model/fileEntry';

import { runBatch } from './batch';
import { prepareEntry } from './liveEntry';
import type { BatchControl, BatchResult, OperationContext } from './types';

/** Verifies each entry and downloads each placeholder, before they are handed to another app. */
export function prepareEntries(
  context: OperationContext,
  entries: readonly FileEntry[],
  control: BatchControl,
): Promise<BatchResult> {
  return runBatch(entries, { ...control, fileSource: context.fileSource }, async ({ entry }) => {
    await prepareEntry(context, entry);
  });
}
