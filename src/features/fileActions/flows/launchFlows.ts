import type { FileEntry } from '@/model/fileEntry';
import { getFileSystemPath } from '@/model/fileLocation';
import { prepareEntries, verifyEntries } from '@/operations';
import { showToast } from '@/ui';

import { announceEntryFailure } from './batchOutcome';
import type { FlowContext } from './flowContext';
import { openShareSheet } from './sharingFlows';

const SHELL_TOASTS = {
  launched: { type: 'success', message: 'Opened in shell' },
  noApp: { type: 'error', message: 'No shell app installed' },
  noFileSystemPath: { type: 'error', message: 'This location has no path that a shell can open' },
  permissionDenied: {
    type: 'error',
    message: 'Allow Filespot to run commands in your shell app, then try again',
  },
} as const;

/**
 * Returns whether `entry` passes `checkEntries`. If not, and the user did not cancel, a toast says
 * why; `verb` completes its "Couldn’t … it".
 */
async function isEntryUsable(
  context: FlowContext,
  entry: FileEntry,
  checkEntries: typeof verifyEntries,
  verb: string,
): Promise<boolean> {
  const title = entry.isPlaceholder ? 'Getting it from iCloud' : 'Checking the file';
  const { failures, succeededCount } = await context.dialogs.runWithProgress(title, (control) =>
    checkEntries(context.operations, [entry], control),
  );
  if (failures[0]) announceEntryFailure(context, verb, failures[0]);
  return succeededCount === 1;
}

function writePathToClipboard({ container }: FlowContext, entry: FileEntry): Promise<void> {
  return container.services.clipboard.copyText(getFileSystemPath(entry) ?? entry.path);
}

export async function copyEntryPath(context: FlowContext, entry: FileEntry): Promise<void> {
  await writePathToClipboard(context, entry);
  showToast({ message: 'Path copied' });
}

async function launchViewer(
  context: FlowContext,
  entry: FileEntry,
  method: 'openEntry' | 'openEntryWithChooser',
): Promise<void> {
  if (!(await isEntryUsable(context, entry, prepareEntries, 'open'))) return;
  const outcome = await context.container.services.fileLauncher[method](entry);
  const subject = entry.isDirectory ? 'folders' : 'this kind of file';
  if (outcome === 'launched') showToast({ message: `Opening ${entry.name}` });
  else showToast({ type: 'error', message: `No installed app can open ${subject}` });
}

export function openEntry(context: FlowContext, entry: FileEntry): Promise<void> {
  return launchViewer(context, entry, 'openEntry');
}

export function openEntryWithChooser(context: FlowContext, entry: FileEntry): Promise<void> {
  return launchViewer(context, entry, 'openEntryWithChooser');
}

export async function showInFileBrowser(context: FlowContext, entry: FileEntry): Promise<void> {
  if (!(await isEntryUsable(context, entry, verifyEntries, 'show'))) return;
  if ((await context.container.services.fileLauncher.showInFileBrowser(entry)) === 'launched') {
    showToast({ message: 'Opening the file browser' });
    return;
  }
  await writePathToClipboard(context, entry);
  showToast({ type: 'info', message: 'No file browser can show it, so the path was copied' });
}

export async function openInShell(context: FlowContext, entry: FileEntry): Promise<void> {
  if (!(await isEntryUsable(context, entry, verifyEntries, 'open'))) return;
  showToast(SHELL_TOASTS[await context.container.services.fileLauncher.openInShell(entry)]);
}

export async function shareEntry(context: FlowContext, entry: FileEntry): Promise<void> {
  if (!(await isEntryUsable(context, entry, prepareEntries, 'share'))) return;
  openShareSheet(context, [entry]);
}
