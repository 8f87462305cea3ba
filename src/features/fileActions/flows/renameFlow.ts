import type { CancellationToken } from '@/lib/cancellation';
import type { FileEntry } from '@/model/fileEntry';
import { renameEntry } from '@/operations';
import { showToast } from '@/ui';

import { describeEntryFailure, RENAME_PROBLEM_MESSAGES } from '../messages/failureMessages';
import { announceEntryFailure } from './batchOutcome';
import { syncIfVolumeLost, type FlowContext } from './flowContext';

/** Returns the message to show under the field, or null when the rename prompt is finished. */
export async function submitRename(
  context: FlowContext,
  entry: FileEntry,
  typedName: string,
  cancellation: CancellationToken,
): Promise<string | null> {
  const outcome = await renameEntry(context.operations, entry, typedName, cancellation);
  if (outcome.type === 'refused') return RENAME_PROBLEM_MESSAGES[outcome.problem];
  if (outcome.type === 'renamed') showToast({ message: `Renamed to ${outcome.name}` });
  if (outcome.type !== 'failed') return null;

  const failure = { path: entry.path, reason: outcome.reason };
  if (failure.reason === 'missing') {
    announceEntryFailure(context, 'rename', failure);
    return null;
  }
  syncIfVolumeLost(context.container, [failure]);
  return describeEntryFailure('rename', failure);
}
