import { createSearchIndex } from '@/engine';
import type { IndexVolume, SearchIndex } from '@/engine';
import { getBaseName, getParentPath } from '@/lib/path';
import { runTaskSynchronously } from '@/lib/task';
import type { DirectoryChange, IndexedEntry } from '@/model/fileEntry';
import type { SortOrder } from '@/model/sortOrder';
import { parseQueryText } from '@/query';

export const NOW = new Date(2026, 5, 15, 12).getTime();
export const BY_PATH: SortOrder = { field: 'path', direction: 'asc' };

export function createVolume(id: string, overrides: Partial<IndexVolume> = {}): IndexVolume {
  const root = { uri: `file:///${id}`, name: id, canonicalPath: `/${id}`, fileSystemPath: null };
  return { id, displayName: id, root, visibility: 'visible', ...overrides };
}

export function createEntry(name: string, overrides: Partial<IndexedEntry> = {}): IndexedEntry {
  return { name, isDirectory: false, size: 1, modifiedAt: NOW, isPlaceholder: false, ...overrides };
}

/** A `path` that ends in `/` is a directory. */
export function createUpsert(
  path: string,
  overrides: Partial<IndexedEntry> = {},
  volumeId = 'Phone',
): DirectoryChange {
  const isDirectory = path.endsWith('/');
  const entryPath = isDirectory ? path.slice(0, -1) : path;
  const fields = isDirectory ? { isDirectory, size: null, ...overrides } : overrides;
  const upsertedEntries = [createEntry(getBaseName(entryPath), fields)];
  return { volumeId, directoryPath: getParentPath(entryPath), upsertedEntries, removedNames: [] };
}

export function createRemoval(path: string, volumeId = 'Phone'): DirectoryChange {
  const removedNames = [getBaseName(path)];
  return { volumeId, directoryPath: getParentPath(path), upsertedEntries: [], removedNames };
}

/** The index has the one volume `Phone`. A string stands for `createUpsert` of that path. */
export function createIndexWith(changes: (string | DirectoryChange)[]): SearchIndex {
  const index = createSearchIndex();
  runTaskSynchronously(index.setVolumes([createVolume('Phone')]));
  applyChanges(index, changes);
  return index;
}

export function applyChanges(index: SearchIndex, changes: (string | DirectoryChange)[]): void {
  const expanded = changes.map((item) => (typeof item === 'string' ? createUpsert(item) : item));
  runTaskSynchronously(index.applyChanges(expanded));
}

export function parseTokens(queryText: string) {
  return parseQueryText(queryText, NOW).tokens;
}

export function searchIndex(index: SearchIndex, queryText: string, sortOrder = BY_PATH) {
  return runTaskSynchronously(index.search({ tokens: parseTokens(queryText), sortOrder }));
}

export function findPaths(index: SearchIndex, queryText: string, sortOrder = BY_PATH): string[] {
  const rows = searchIndex(index, queryText, sortOrder).getRows(Infinity);
  return rows.map((row) => index.getEntry(row).relativePath);
}
