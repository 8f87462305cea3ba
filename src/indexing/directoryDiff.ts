import type { Task } from '@/lib/task';
import type { IndexedEntry } from '@/model/fileEntry';
import { parsePlaceholderName } from '@/model/placeholder';
import type { DirectoryListing, EntryStat } from '@/services';

import type { IndexRules } from './indexRules';
import { SegmentedMap } from './segmentedMap';

/** A few milliseconds of work on Hermes. */
export const ENTRIES_PER_YIELD = 1000;

/** Additions are told from updates because only they count against the entry limit. */
export interface DirectoryDiff {
  directoryPath: string;
  removedNames: readonly string[];
  updatedEntries: readonly IndexedEntry[];
  addedEntries: readonly IndexedEntry[];
}

export interface DiffRequest {
  directoryPath: string;
  listing: DirectoryListing;
  indexedEntries: readonly IndexedEntry[];
  rules: IndexRules;
  /** Reports unchanged entries as updated too. */
  isRebuild: boolean;
}

export interface DiffResult {
  diff: DirectoryDiff;
  unchangedDirectories: IndexedEntry[];
}

export function createDirectoryDiff(
  directoryPath: string,
  changes: Partial<DirectoryDiff>,
): DirectoryDiff {
  return { directoryPath, removedNames: [], updatedEntries: [], addedEntries: [], ...changes };
}

export function countDiffItems(diff: DirectoryDiff): number {
  return diff.removedNames.length + diff.updatedEntries.length + diff.addedEntries.length;
}

export function createIndexedEntry(stat: EntryStat): IndexedEntry {
  const isDirectory = stat.type === 'directory';
  const downloadedName = stat.name[0] === '.' && !isDirectory && parsePlaceholderName(stat.name);
  return {
    name: downloadedName || stat.name,
    isDirectory,
    size: isDirectory || downloadedName ? null : stat.size,
    modifiedAt: stat.modifiedAt,
    isPlaceholder: Boolean(downloadedName),
    documentId: stat.documentId,
  };
}

/** A document provider can return a name that no path can address. */
export function isPathSegment(name: string): boolean {
  return (
    name !== '' && name !== '.' && name !== '..' && !name.includes('/') && !name.includes('\0')
  );
}

function hasEqualMetadata(left: IndexedEntry, right: IndexedEntry): boolean {
  return (
    left.modifiedAt === right.modifiedAt &&
    left.size === right.size &&
    left.isPlaceholder === right.isPlaceholder &&
    left.documentId === right.documentId
  );
}

/** Placeholders come last, so that a downloaded file takes precedence over its placeholder. */
function* listIncludedEntries({
  directoryPath,
  listing,
  rules,
}: DiffRequest): Task<IndexedEntry[]> {
  const entries: IndexedEntry[] = [];
  const placeholders: IndexedEntry[] = [];
  for (let i = 0; i < listing.children.length; i++) {
    if (i % ENTRIES_PER_YIELD === 0) yield;
    const entry = createIndexedEntry(listing.children[i]!);
    if (!rules.includesChild(directoryPath, entry)) continue;
    (entry.isPlaceholder ? placeholders : entries).push(entry);
  }
  return placeholders.length === 0 ? entries : entries.concat(placeholders);
}

export function* diffDirectory(request: DiffRequest): Task<DiffResult> {
  const { directoryPath, listing, indexedEntries, isRebuild } = request;
  const removedNames: string[] = [];
  const updatedEntries: IndexedEntry[] = [];
  const addedEntries: IndexedEntry[] = [];
  const unchangedDirectories: IndexedEntry[] = [];

  // Null marks a name that the listing has given, so a repeated name is indexed once.
  const unlistedEntries = new SegmentedMap<IndexedEntry | null>();
  for (let i = 0; i < indexedEntries.length; i++) {
    if (i % ENTRIES_PER_YIELD === 0) yield;
    unlistedEntries.setValue(indexedEntries[i]!.name, indexedEntries[i]!);
  }

  const listedEntries = yield* listIncludedEntries(request);
  let matchedCount = 0;
  for (let i = 0; i < listedEntries.length; i++) {
    if (i % ENTRIES_PER_YIELD === 0) yield;
    const entry = listedEntries[i]!;
    const indexedEntry = unlistedEntries.getValue(entry.name);
    if (indexedEntry === null) continue;
    unlistedEntries.setValue(entry.name, null);
    if (indexedEntry === undefined) {
      if (isPathSegment(entry.name)) addedEntries.push(entry);
      continue;
    }
    matchedCount++;
    if (indexedEntry.isDirectory !== entry.isDirectory) {
      removedNames.push(entry.name);
      addedEntries.push(entry);
    } else if (isRebuild || !hasEqualMetadata(indexedEntry, entry)) updatedEntries.push(entry);
    else if (entry.isDirectory) unchangedDirectories.push(entry);
  }

  if (listing.status === 'complete' && matchedCount < indexedEntries.length) {
    for (let i = 0; i < indexedEntries.length; i++) {
      if (i % ENTRIES_PER_YIELD === 0) yield;
      const { name } = indexedEntries[i]!;
      if (unlistedEntries.getValue(name) !== null) removedNames.push(name);
    }
  }
  return {
    diff: { directoryPath, removedNames, updatedEntries, addedEntries },
    unchangedDirectories,
  };
}
