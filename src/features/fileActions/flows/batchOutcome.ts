import type { BatchResult, EntryFailure } from '@/operations';
import { showToast } from '@/ui';

import type { FailureReport } from '../dialogController';
import { describeIncompleteBatch } from '../messages/batchMessages';
import { describeEntryFailure, FAILURE_MESSAGES } from '../messages/failureMessages';
import { syncIfVolumeLost, type FlowContext } from './flowContext';

/**
 * Shows `message` in a toast whose action opens the list of failures. The toast is persistent,
 * because the user may be away when a long batch ends.
 */
export function announceFailures(
  { container, dialogs }: FlowContext,
  report: FailureReport,
  message = report.title,
): void {
  container.services.haptics.playFeedback('failure');
  const action = { label: 'Details', onPress: () => dialogs.showFailures(report) };
  showToast({ type: 'error', message, action, isPersistent: true });
  syncIfVolumeLost(container, report.failures);
}

export function announceEntryFailure(
  { container }: FlowContext,
  verb: string,
  failure: EntryFailure,
): void {
  container.services.haptics.playFeedback('failure');
  showToast({ type: 'error', message: describeEntryFailure(verb, failure) });
  syncIfVolumeLost(container, [failure]);
}

interface BatchWording {
  verbs: { base: string; past: string };
  successMessage: string;
  /** Shown above the list of failures. */
  note?: string;
}

export function announceBatchResult(
  context: FlowContext,
  result: BatchResult,
  { verbs, successMessage, note }: BatchWording,
): void {
  const { failures, totalCount, isCancelled } = result;
  const title = describeIncompleteBatch(verbs.past, result);
  if (failures[0]) {
    const { reason } = failures[0];
    let message = title;
    if (totalCount === 1 && failures.length === 1) {
      message = describeEntryFailure(verbs.base, failures[0]);
    } else if (failures.length > 1 && failures.every((failure) => failure.reason === reason)) {
      message = `${title}. ${FAILURE_MESSAGES[reason]}.`;
    }
    announceFailures(context, { title, note, failures }, message);
  } else if (isCancelled) {
    showToast({ type: 'info', message: title });
  } else {
    context.container.services.haptics.playFeedback('success');
    showToast({ message: successMessage });
  }
}
