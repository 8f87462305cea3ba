import { readEntries, transferEntries, type TransferMode } from '@/operations';

import { describeTransfer, TRANSFER_VERBS } from '../messages/batchMessages';
import { announceBatchResult } from './batchOutcome';
import { listSelectedRows, type FlowContext } from './flowContext';

/** Asks for a destination, and copies or moves the selection into it. */
export async function transferSelection(context: FlowContext, mode: TransferMode): Promise<void> {
  const { container, operations, dialogs } = context;
  // The sync that follows the return from the picker may drop rows from the selection.
  const rows = await listSelectedRows(container);
  const root = await container.services.directoryPicker.pickDirectory();
  if (root === null) return;
  const verbs = TRANSFER_VERBS[mode];

  try {
    const result = await dialogs.runWithProgress(
      `${verbs.progressive} to ${root.name}`,
      async (control) => {
        const entries = await operations.timeSlicer.runTask(readEntries(container.index, rows));
        const destination = { root, relativePath: '' };
        return transferEntries(operations, { mode, entries, destination }, control);
      },
    );
    if (result.succeededCount === result.totalCount) {
      container.selection.getState().clearSelection();
    }
    announceBatchResult(context, result, {
      verbs,
      successMessage: describeTransfer(mode, result, root.name),
      note: result.isOutsideIndex
        ? `${root.name} isn’t indexed, so what arrived there won’t show in results.`
        : undefined,
    });
  } finally {
    await container.indexManager.releaseUnusedRoot(root);
  }
}
