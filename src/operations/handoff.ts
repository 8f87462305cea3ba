import type { FileEntry } from '@/model/fileEntry';

import { runBatch } from './batch';
import type { OperationContext } from './context';
import { prepareEntry, verifyEntry } from './liveEntry';
import type { BatchControl, BatchResult } from './types';

/** Checks that each entry exists, before its location is handed to another app. */
export function verifyEntries(
  context: OperationContext,
  entries: readonly FileEntry[],
  control: BatchControl,
): Promise<BatchResult> {
  return runBatch(context, entries, control, async ({ entry }) => {
    await verifyEntry(context, entry);
  });
}

/** Also downloads each placeholder and dataless file, before the contents are handed to another app. */
export function prepareEntries(
  context: OperationContext,
  entries: readonly FileEntry[],
  control: BatchControl,
): Promise<BatchResult> {
  return runBatch(context, entries, control, async ({ entry, cancellation }) => {
    await prepareEntry(context, entry, cancellation);
  });
}
