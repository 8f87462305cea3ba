import { getBaseName, getParentPath } from '@/lib/path';
import type { FileEntry } from '@/model/fileEntry';
import { createDirectoryTerm, MAX_QUERY_LENGTH } from '@/query';
import { showToast } from '@/ui';

import type { FlowContext } from './flowContext';

/** The directory that the sheet's directory actions apply to: `entry` itself, or its parent. */
function getSubjectDirectory(entry: FileEntry): { path: string; relativePath: string } {
  if (entry.isDirectory) return entry;
  return { path: entry.parentPath, relativePath: getParentPath(entry.relativePath) };
}

/** A root cannot be excluded: Settings removes it instead. */
export function canExcludeDirectory(entry: FileEntry): boolean {
  return getSubjectDirectory(entry).relativePath !== '';
}

export async function searchInDirectory({ container }: FlowContext, entry: FileEntry) {
  // The space lets the user type the next term at once.
  const queryText = `${createDirectoryTerm(getSubjectDirectory(entry).path)} `;
  if (queryText.length > MAX_QUERY_LENGTH) {
    showToast({ type: 'error', message: 'This folder’s path is too long for a search' });
    return;
  }
  container.search.getState().runQuery(queryText);
}

export async function excludeDirectory({ container }: FlowContext, entry: FileEntry) {
  const { indexManager } = container;
  const { relativePath } = getSubjectDirectory(entry);
  const directory = { volumeId: entry.volumeId, relativePath };
  await indexManager.excludeDirectory(directory);

  function undoExclusion(): void {
    indexManager
      .removeExclusion(directory)
      .catch(() => showToast({ type: 'error', message: 'Couldn’t undo. Try it in Settings.' }));
  }
  showToast({
    message: `Excluded ${getBaseName(relativePath)} from search`,
    action: { label: 'Undo', onPress: undoExclusion },
  });
}
