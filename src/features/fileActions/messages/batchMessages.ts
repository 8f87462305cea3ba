import { formatCount, formatNumber } from '@/lib/format';
import type { BatchResult, RemovalResult, TransferMode, TransferResult } from '@/operations';

export const TRANSFER_VERBS = {
  copy: { base: 'copy', past: 'Copied', progressive: 'Copying' },
  move: { base: 'move', past: 'Moved', progressive: 'Moving' },
} satisfies Record<TransferMode, object>;

/** `Moved 3 of 4; 1 failed`, for a batch that failed in part or was cancelled. */
export function describeIncompleteBatch(pastVerb: string, result: BatchResult): string {
  const { succeededCount, totalCount, failedCount, isCancelled } = result;
  const parts = [`${pastVerb} ${formatNumber(succeededCount)} of ${formatNumber(totalCount)}`];
  if (failedCount > 0) parts.push(`${formatNumber(failedCount)} failed`);
  if (isCancelled) parts.push('cancelled');
  return parts.join('; ');
}

export function describeTransfer(
  mode: TransferMode,
  { succeededCount, unchangedCount, isOutsideIndex, mayBeOutsideIndex }: TransferResult,
  destinationName: string,
): string {
  const changedCount = succeededCount - unchangedCount;
  if (changedCount === 0) return `Already in ${destinationName}`;
  const summary = `${TRANSFER_VERBS[mode].past} ${formatCount(changedCount, 'item')}`;
  const pronoun = changedCount === 1 ? 'it' : 'they';
  if (mayBeOutsideIndex) {
    return `${summary} to ${destinationName}; ${pronoun} will show in results only if that folder is indexed`;
  }
  if (!isOutsideIndex) return `${summary} to ${destinationName}`;
  if (mode === 'copy') return `${summary} to ${destinationName}, which isn’t indexed`;
  return `${summary} outside the indexed folders, so ${pronoun} left the results`;
}

export function describeRemoval({ succeededCount, trashedCount }: RemovalResult): string {
  const deletedCount = succeededCount - trashedCount;
  if (deletedCount === 0) {
    return trashedCount === 1
      ? 'Moved to trash'
      : `Moved ${formatCount(trashedCount, 'item')} to trash`;
  }
  if (trashedCount === 0) {
    return deletedCount === 1
      ? 'Deleted permanently'
      : `Deleted ${formatCount(deletedCount, 'item')} permanently`;
  }
  return `Moved ${formatNumber(trashedCount)} to trash and deleted ${formatNumber(deletedCount)} permanently`;
}
