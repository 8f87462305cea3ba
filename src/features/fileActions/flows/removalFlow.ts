import { formatCount } from '@/lib/format';
import type { FileEntry } from '@/model/fileEntry';
import {
  mergeRemovalResults,
  planRemoval,
  removeEntries,
  type RemovalPlan,
  type RemovalResult,
} from '@/operations';

import { describeRemoval } from '../messages/batchMessages';
import { announceBatchResult, announceEntryFailure, announceFailures } from './batchOutcome';
import type { FlowContext } from './flowContext';

function executePlan({ operations, dialogs }: FlowContext, plan: RemovalPlan) {
  const title = plan.permanentTargets.length === 0 ? 'Moving to trash' : 'Deleting';
  return dialogs.runWithProgress(title, (control) => removeEntries(operations, plan, control));
}

/** A confirmation of the trash is no consent to a permanent deletion, so the user is asked again. */
async function deleteRefusedTargets(
  context: FlowContext,
  result: RemovalResult,
): Promise<RemovalResult> {
  if (result.unsupportedTargets.length === 0 || result.isCancelled) return result;
  const plan = { trashTargets: [], permanentTargets: result.unsupportedTargets, failures: [] };
  const isConfirmed = await context.dialogs.confirmRemoval({ plan, isTrashRefused: true });
  if (!isConfirmed) return { ...result, isCancelled: true };
  return mergeRemovalResults(result, await executePlan(context, plan));
}

function announceUnreachableEntries(context: FlowContext, { failures }: RemovalPlan): void {
  const [firstFailure] = failures;
  if (failures.length > 1) {
    const title = `Couldn’t remove ${formatCount(failures.length, 'item')}`;
    announceFailures(context, { title, failures });
  } else if (firstFailure) {
    announceEntryFailure(context, 'remove', firstFailure);
  }
}

/** Measures the entries, asks for a confirmation, and trashes or deletes them. */
export async function confirmAndRemove(
  context: FlowContext,
  listEntries: () => Promise<readonly FileEntry[]>,
): Promise<void> {
  const { container, operations, dialogs } = context;
  const plan = await dialogs.runWithProgress('Counting files', async (control) =>
    planRemoval(operations, await listEntries(), control),
  );
  if (plan === null) return;
  const hasTargets = plan.trashTargets.length + plan.permanentTargets.length > 0;
  if (hasTargets && !(await dialogs.confirmRemoval({ plan, isTrashRefused: false }))) return;
  container.overlays.setState({ actionSheetEntry: null });
  if (!hasTargets) {
    announceUnreachableEntries(context, plan);
    return;
  }

  const result = await deleteRefusedTargets(context, await executePlan(context, plan));
  announceBatchResult(context, result, {
    verbs: { base: 'remove', past: 'Removed' },
    successMessage: describeRemoval(result),
  });
}
