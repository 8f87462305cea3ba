import type { IndexVolume } from '@/engine';
import { getParentPath, getRelativePath, joinPath } from '@/lib/path';
import type { DirectoryChange, IndexedEntry } from '@/model/fileEntry';
import { getExtension, getFileKind } from '@/model/fileKind';
import type { SortOrder } from '@/model/sortOrder';
import { createSortKey, foldText } from '@/query';
import type { NameLiteral, QueryToken, TextPattern, TokenFilter } from '@/query/types';

export interface NaiveEntry extends IndexedEntry {
  volumeId: string;
  relativePath: string;
  path: string;
}

function holdsLiteral(foldedText: string, { text, isAtStart, isAtEnd }: NameLiteral): boolean {
  if (isAtStart && isAtEnd) return foldedText === text;
  if (isAtStart) return foldedText.startsWith(text);
  return isAtEnd ? foldedText.endsWith(text) : foldedText.includes(text);
}

function matchPattern({ name, path }: NaiveEntry, pattern: TextPattern): boolean {
  const directoryPath = `/${getParentPath(path)}/`;
  return (
    pattern.directoryLiterals.every((literal) => holdsLiteral(foldText(directoryPath), literal)) &&
    (pattern.matchDirectory?.(directoryPath, foldText(directoryPath)) ?? true) &&
    pattern.nameLiterals.every((literal) => holdsLiteral(foldText(name), literal)) &&
    (pattern.matchName?.(name, foldText(name)) ?? true)
  );
}

function matchFilter(entry: NaiveEntry, filter: TokenFilter): boolean {
  const { name, isDirectory, size, modifiedAt } = entry;
  switch (filter.type) {
    case 'text':
      return filter.alternatives.some((pattern) => matchPattern(entry, pattern));
    case 'kind':
      return filter.kinds.includes(getFileKind(name, isDirectory));
    case 'extension':
      return !isDirectory && filter.extensions.includes(getExtension(name));
    case 'size':
      return size !== null && size >= filter.range.start && size < filter.range.end;
    case 'modified':
      return modifiedAt !== 0 && modifiedAt >= filter.range.start && modifiedAt < filter.range.end;
  }
}

function listSortValues(entry: NaiveEntry, field: SortOrder['field']): (string | number)[] {
  const pathKey = entry.path.split('/').map(createSortKey).join('\0');
  const values = {
    name: createSortKey(entry.name),
    path: pathKey,
    size: entry.size ?? -1,
    modified: entry.modifiedAt || -Infinity,
  };
  return [values[field], pathKey, entry.path];
}

function compareValues(first: (string | number)[], second: (string | number)[]): number {
  const index = first.findIndex((value, position) => value !== second[position]);
  if (index < 0) return 0;
  return first[index]! < second[index]! ? -1 : 1;
}

/** The reference for the engine: a list of entry objects, `filter` and `sort`. */
export class NaiveIndex {
  areDirectoriesVisible = true;
  private volumes: readonly IndexVolume[] = [];
  private entries: Omit<NaiveEntry, 'path'>[] = [];

  setVolumes(volumes: readonly IndexVolume[]): void {
    this.volumes = volumes;
    this.entries = this.entries.filter(({ volumeId }) => volumes.some(({ id }) => id === volumeId));
  }

  applyChanges(changes: readonly DirectoryChange[]): void {
    for (const { volumeId, directoryPath, removedNames, upsertedEntries } of changes) {
      removedNames.forEach((name) => this.removeSubtree(volumeId, joinPath(directoryPath, name)));
      for (const entry of upsertedEntries) {
        const relativePath = joinPath(directoryPath, entry.name);
        const existing = this.entries.find(
          (other) => other.relativePath === relativePath && other.volumeId === volumeId,
        );
        if (existing?.isDirectory === entry.isDirectory) {
          Object.assign(existing, entry, { documentId: entry.documentId });
          continue;
        }
        if (existing !== undefined) this.removeSubtree(volumeId, relativePath);
        this.entries.push({ ...entry, volumeId, relativePath });
      }
    }
  }

  findEntries(tokens: readonly QueryToken[], { field, direction }: SortOrder): NaiveEntry[] {
    const matches = this.listVisibleEntries()
      .filter((entry) =>
        tokens.every(({ filter, isNegated }) => matchFilter(entry, filter) !== isNegated),
      )
      .map((entry) => ({ entry, values: listSortValues(entry, field) }))
      .sort((first, second) => compareValues(first.values, second.values))
      .map(({ entry }) => entry);
    return direction === 'asc' ? matches : matches.reverse();
  }

  private listVisibleEntries(): NaiveEntry[] {
    return this.entries.flatMap((entry) => {
      const { displayName, visibility } = this.volumes.find(({ id }) => id === entry.volumeId)!;
      if (visibility === 'hidden' || (entry.isDirectory && !this.areDirectoriesVisible)) return [];
      return { ...entry, path: `${displayName}/${entry.relativePath}` };
    });
  }

  private removeSubtree(volumeId: string, path: string): void {
    this.entries = this.entries.filter(
      (entry) => entry.volumeId !== volumeId || getRelativePath(path, entry.relativePath) === null,
    );
  }
}
