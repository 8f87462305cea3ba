import type { SortField } from '@/model/sortOrder';
import { createSortKey } from '@/query';

import { getDirectoryName, NO_PARENT, type DirectoryColumns } from './directoryTable';
import type { EntryTable } from './entryTable';
import type { RowProbe } from './sortedRowList';

/** Below every character of a sort key, so that a directory's descendants directly follow it. */
const SEGMENT_SEPARATOR = '\0';

/** Keys are kept in pages, so that no array of every row has to grow or be allocated at once. */
const KEY_PAGE_BITS = 8;
const KEY_PAGE_LENGTH = 1 << KEY_PAGE_BITS;

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Computes a sort key on its first use and keeps it. */
class SortKeyCache {
  private pages: (string | undefined)[][] = [];

  constructor(private readonly createKey: (id: number) => string) {}

  getKey(id: number): string {
    const page = (this.pages[id >> KEY_PAGE_BITS] ??= new Array(KEY_PAGE_LENGTH));
    return (page[id & (KEY_PAGE_LENGTH - 1)] ??= this.createKey(id));
  }

  releaseKeys(): void {
    this.pages = [];
  }
}

/**
 * Defines the four orders. Each ends in the path order, which is total: by sort key, then by exact
 * spelling, then by directory id (two volumes may share a name), then the highest row first (a
 * removed row stays in the orders, behind any later entry of its path).
 */
export class RowComparison {
  private lastName = { name: '', key: '' };
  private readonly nameKeys = new SortKeyCache((row) =>
    this.createNameKey(this.entries.names.getName(row)),
  );
  private readonly directoryKeys: SortKeyCache = new SortKeyCache((id) => {
    const parentId = this.directories.parentIds[id]!;
    const parentKey = parentId === NO_PARENT ? '' : this.directoryKeys.getKey(parentId);
    const name = getDirectoryName(this.directories.paths[id]!);
    return parentKey + createSortKey(name) + SEGMENT_SEPARATOR;
  });

  constructor(
    private readonly entries: EntryTable,
    private readonly directories: DirectoryColumns,
  ) {}

  /** Each probe seeks `row` by the values that it has now. */
  createProbes(row: number): Record<SortField, RowProbe> {
    const { entries, nameKeys } = this;
    const { sizes, modifiedTimes } = entries;
    const nameKey = nameKeys.getKey(row);
    const size = sizes[row]!;
    const modifiedTime = modifiedTimes[row]!;
    const name = entries.names.getName(row);
    const probePath = this.createPathProbe(entries.directoryIds[row]!, name, nameKey, row);
    return {
      path: probePath,
      name: (otherRow) => compareText(nameKeys.getKey(otherRow), nameKey) || probePath(otherRow),
      size: (otherRow) => sizes[otherRow]! - size || probePath(otherRow),
      modified: (otherRow) => modifiedTimes[otherRow]! - modifiedTime || probePath(otherRow),
    };
  }

  /** Seeks, in the path order, the position before every row of that directory and name. */
  createChildProbe(directoryId: number, name: string): RowProbe {
    return this.createPathProbe(directoryId, name, this.createNameKey(name), Infinity);
  }

  /** The keys take as much memory as the names, and only a series of insertions reuses them. */
  releaseKeys(): void {
    this.nameKeys.releaseKeys();
    this.directoryKeys.releaseKeys();
  }

  /** An insertion follows the search for its name, so the last key is needed again. */
  private createNameKey(name: string): string {
    if (name !== this.lastName.name) this.lastName = { name, key: createSortKey(name) };
    return this.lastName.key;
  }

  private createPathProbe(
    directoryId: number,
    name: string,
    nameKey: string,
    row: number,
  ): RowProbe {
    const { nameKeys, directoryKeys } = this;
    const { directoryIds, names } = this.entries;
    const { paths } = this.directories;
    const pathKey = directoryKeys.getKey(directoryId) + nameKey;

    function breakTie(otherRow: number, otherDirectoryId: number): number {
      return (
        compareText(paths[otherDirectoryId] + names.getName(otherRow), paths[directoryId] + name) ||
        otherDirectoryId - directoryId ||
        row - otherRow
      );
    }

    return (otherRow) => {
      const otherDirectoryId = directoryIds[otherRow]!;
      if (otherDirectoryId === directoryId) {
        return compareText(nameKeys.getKey(otherRow), nameKey) || breakTie(otherRow, directoryId);
      }
      const otherDirectoryKey = directoryKeys.getKey(otherDirectoryId);
      // Only in an ancestor directory does the other row's own name take part.
      if (!pathKey.startsWith(otherDirectoryKey)) return otherDirectoryKey < pathKey ? -1 : 1;
      const otherPathKey = otherDirectoryKey + nameKeys.getKey(otherRow);
      return compareText(otherPathKey, pathKey) || breakTie(otherRow, otherDirectoryId);
    };
  }
}
