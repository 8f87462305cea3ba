import { runTask } from '@/lib/task';
import type { FileEntry } from '@/model/fileEntry';
import { readEntries, type EntryFailure, type OperationContext } from '@/operations';
import { getSortOrder, type AppContainer } from '@/state';

import type { DialogController } from '../dialogController';

/** A flow is one user action from its first tap to its toast. */
export interface FlowContext {
  container: AppContainer;
  operations: OperationContext;
  dialogs: DialogController;
}

export function listSelectedRows(container: AppContainer): Promise<readonly number[]> {
  const { index, selection, settings } = container;
  const sortOrder = getSortOrder(settings.getState());
  return runTask(index.listRows(selection.getState().selectedRows, sortOrder));
}

export async function listSelectedEntries(container: AppContainer): Promise<FileEntry[]> {
  return runTask(readEntries(container.index, await listSelectedRows(container)));
}

/** A sync marks the entries of a lost volume as stale or hides them, without waiting for its timer. */
export function syncIfVolumeLost(container: AppContainer, failures: readonly EntryFailure[]): void {
  if (!failures.some(({ reason }) => reason === 'revoked' || reason === 'unmounted')) return;
  container.indexManager.syncVolumes().catch(container.reportCrash);
}
