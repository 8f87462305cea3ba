import type { SearchIndexReader } from '@/engine/types';
import { getParentPath } from '@/lib/path';
import type { Task } from '@/lib/task';
import type { FileEntry } from '@/model/fileEntry';
import { getCanonicalPath } from '@/model/fileLocation';

const ENTRIES_PER_STEP = 200;

export function* readEntries(
  index: Pick<SearchIndexReader, 'getEntry'>,
  rows: readonly number[],
): Task<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (let position = 0; position < rows.length; position++) {
    entries.push(index.getEntry(rows[position]!));
    if (position % ENTRIES_PER_STEP === 0) yield;
  }
  return entries;
}

function hasAncestor(path: string, directoryPaths: ReadonlySet<string>): boolean {
  for (let parent = getParentPath(path); parent !== ''; parent = getParentPath(parent)) {
    if (directoryPaths.has(parent)) return true;
  }
  return false;
}

/** Drops each entry that lies below another, since it is handled with that directory. */
export function* omitNestedEntries(entries: readonly FileEntry[]): Task<FileEntry[]> {
  const directoryPaths = new Set<string>();
  for (let position = 0; position < entries.length; position++) {
    const entry = entries[position]!;
    if (entry.isDirectory) directoryPaths.add(getCanonicalPath(entry));
    if (position % ENTRIES_PER_STEP === 0) yield;
  }
  const outermostEntries: FileEntry[] = [];
  for (let position = 0; position < entries.length; position++) {
    const entry = entries[position]!;
    if (!hasAncestor(getCanonicalPath(entry), directoryPaths)) outermostEntries.push(entry);
    if (position % ENTRIES_PER_STEP === 0) yield;
  }
  return outermostEntries;
}
