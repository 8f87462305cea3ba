import { getParentPath, getRelativePath, joinPath } from '@/lib/path';
import type { IndexedEntry } from '@/model/fileEntry';

import type { Indexer } from '../indexingFixture';

export type LocatedEntry = IndexedEntry & { volumeId: string; relativePath: string };

export function getEntryKey({ volumeId, relativePath, isDirectory }: LocatedEntry): string {
  return `${volumeId}:${relativePath}${isDirectory ? '/' : ''}`;
}

/** Sorted lines that hold everything the index records about each entry. */
export function formatEntries(entries: readonly LocatedEntry[]): string[] {
  return entries
    .map((entry) => [getEntryKey(entry), entry.size, entry.modifiedAt, entry.documentId].join())
    .sort();
}

/** What the index should hold, read straight from the disk without the indexer's rules module. */
export function listExpectedEntries({ disk, settings, getStatus }: Indexer): LocatedEntry[] {
  const { includeHidden, includePackages, indexExternal } = settings.getState();
  const { volumes, excludedDirectories } = getStatus();
  return volumes.flatMap(({ id: volumeId, root, origin }) => {
    if (!root || !disk.hasPath(root.canonicalPath)) return [];
    if (origin === 'external' && !indexExternal) return [];
    const closedPaths = [
      ...excludedDirectories
        .filter((excluded) => excluded.volumeId === volumeId)
        .map(({ relativePath }) => joinPath(root.canonicalPath, relativePath)),
      ...volumes.flatMap((other) => other.root?.canonicalPath ?? []),
    ].filter(
      (path) =>
        getRelativePath(root.canonicalPath, path) && disk.findNode(path)?.type === 'directory',
    );
    return disk.listPaths(root.canonicalPath).flatMap((relativePath) => {
      const path = joinPath(root.canonicalPath, relativePath);
      const isLeftOut =
        (!includeHidden && `/${relativePath}`.includes('/.')) ||
        (!includePackages && getParentPath(relativePath).includes('.app')) ||
        closedPaths.some((closedPath) => getRelativePath(closedPath, path) !== null);
      if (isLeftOut) return [];
      const { type, ...stat } = disk.getStat(path);
      const isDirectory = type === 'directory';
      return [{ ...stat, isDirectory, isPlaceholder: false, volumeId, relativePath }];
    });
  });
}
