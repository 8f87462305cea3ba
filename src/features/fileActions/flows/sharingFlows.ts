import { formatCount, formatNumber } from '@/lib/format';
import type { FileEntry } from '@/model/fileEntry';
import { createCsvFileName, createCsvReader, prepareEntries, throwIfCancelled } from '@/operations';
import { showToast } from '@/ui';

import { announceFailures } from './batchOutcome';
import { listSelectedEntries, listSelectedRows, type FlowContext } from './flowContext';

/** No flow waits for this: the system's share sheet may stay open, or never report back. */
export function openShareSheet({ container }: FlowContext, entries: readonly FileEntry[]): void {
  showToast({ type: 'info', message: `Sharing ${formatCount(entries.length, 'file')}` });
  container.services.sharing
    .shareFiles(entries)
    .catch(() => showToast({ type: 'error', message: 'Couldn’t share. Try again.' }));
}

/** Shares all of the selection or none of it, since a silent subset would look complete. */
export async function shareSelection(context: FlowContext): Promise<void> {
  const { container, operations, dialogs } = context;
  const { maxSharedFileCount } = container.services.capabilities;
  const { count } = container.selection.getState().selectedRows;
  if (count > maxSharedFileCount) {
    const limit = formatCount(maxSharedFileCount, 'file');
    const message = `You can share up to ${limit} at once; ${formatNumber(count)} are selected`;
    showToast({ type: 'error', message });
    return;
  }
  const entries = await listSelectedEntries(container);
  if (entries.some((entry) => entry.isDirectory)) {
    showToast({ type: 'error', message: 'Folders can’t be shared. Select files only.' });
    return;
  }

  const { failures, isCancelled } = await dialogs.runWithProgress('Preparing to share', (control) =>
    prepareEntries(operations, entries, control),
  );
  if (isCancelled) return;
  if (failures.length === 0) {
    openShareSheet(context, entries);
    return;
  }
  const title = `Nothing shared; ${formatCount(failures.length, 'file')} unavailable`;
  announceFailures(context, { title, failures });
}

export async function exportSelection({ container, dialogs }: FlowContext): Promise<void> {
  const { sharing, clock, haptics } = container.services;
  const fileName = createCsvFileName(clock.getTime());

  await dialogs.runWithProgress('Exporting CSV', async ({ cancellation, onProgress }) => {
    const rows = await listSelectedRows(container);
    const totalCount = rows.length;
    const readChunk = createCsvReader(container.index, rows, (finishedCount) => {
      const fraction = finishedCount / totalCount;
      onProgress?.({ finishedCount, totalCount, fraction, currentName: fileName });
    });

    // The progress ends with the last chunk; `shareCsvFile` goes on while the share sheet is open.
    await new Promise<void>((endProgress) => {
      async function readNextChunk(): Promise<string | null> {
        throwIfCancelled(cancellation);
        const chunk = await readChunk();
        if (chunk !== null) return chunk;
        haptics.playFeedback('success');
        showToast({ message: `Exported ${formatCount(totalCount, 'result')}` });
        endProgress();
        return null;
      }
      sharing.shareCsvFile(fileName, readNextChunk).catch(() => {
        if (cancellation.isCancelled) showToast({ type: 'info', message: 'Export cancelled' });
        else showToast({ type: 'error', message: 'Couldn’t export the CSV file. Try again.' });
        endProgress();
      });
    });
  });
}
