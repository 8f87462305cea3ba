import { getBaseName, getParentPath } from '@/lib/path';
import type { Task } from '@/lib/task';
import { foldText } from '@/query';

import type { Bitset } from './bitset';
import { HEAVY_SLICE_LENGTH, runInSlices } from './slices';

export const NO_PARENT = -1;

/** The directories that have held entries, by id. A parent's id is lower than its children's. */
export interface DirectoryColumns {
  volumeIndexes: number[];
  parentIds: number[];
  /** `/` + display path + `/`, as path terms see it. */
  paths: string[];
  foldedPaths: string[];
  /** The rows of the children, removed ones included, as half-open `start, end` pairs. */
  rowRanges: number[][];
}

export function createDirectoryColumns(): DirectoryColumns {
  return { volumeIndexes: [], parentIds: [], paths: [], foldedPaths: [], rowRanges: [] };
}

/** Records `row`, which is above every recorded row, as a child of a directory. */
export function appendToRowRanges(rowRanges: number[], row: number): void {
  const lastIndex = rowRanges.length - 1;
  if (lastIndex > 0 && rowRanges[lastIndex] === row) rowRanges[lastIndex] = row + 1;
  else rowRanges.push(row, row + 1);
}

/** Adds the rows of a directory's children, which must be reserved, to `rows`. */
export function addDirectoryRows({ rowRanges }: DirectoryColumns, id: number, rows: Bitset): void {
  const ranges = rowRanges[id]!;
  for (let index = 0; index < ranges.length; index += 2) {
    rows.addRange(ranges[index]!, ranges[index + 1]!);
  }
}

/** Returns the last segment of a path of the form `/a/b/`. */
export function getDirectoryName(path: string): string {
  return getBaseName(path.slice(0, -1));
}

/** Returns a copy of `directories` in which the root of each volume has its new display name. */
export function* renameRootDirectories(
  directories: DirectoryColumns,
  displayNames: readonly string[],
): Task<DirectoryColumns> {
  const { volumeIndexes, parentIds } = directories;
  const paths: string[] = [];
  const foldedPaths: string[] = [];
  yield* runInSlices(parentIds.length, HEAVY_SLICE_LENGTH / 4, (start, end) => {
    for (let id = start; id < end; id++) {
      const parentId = parentIds[id]!;
      const path =
        parentId === NO_PARENT
          ? `/${displayNames[volumeIndexes[id]!]}/`
          : `${paths[parentId]}${getDirectoryName(directories.paths[id]!)}/`;
      paths.push(path);
      foldedPaths.push(foldText(path));
    }
  });
  return { ...directories, paths, foldedPaths };
}

/** Finds and adds directories by path. Only writers need it, so a launch does not wait for it. */
export class DirectoryTree {
  private readonly rootIdsByVolumeIndex: number[] = [];
  /** By directory id; absent for a directory without subdirectories. */
  private readonly childIdsByName: (Map<string, number> | undefined)[] = [];

  private constructor(private readonly directories: DirectoryColumns) {}

  static *createFromColumns(directories: DirectoryColumns): Task<DirectoryTree> {
    const tree = new DirectoryTree(directories);
    yield* runInSlices(directories.paths.length, HEAVY_SLICE_LENGTH, (start, end) => {
      for (let id = start; id < end; id++) tree.linkToParent(id);
    });
    return tree;
  }

  addRootDirectory(volumeIndex: number, displayName: string): void {
    this.appendDirectory(volumeIndex, NO_PARENT, displayName);
  }

  findDirectory(volumeIndex: number, relativePath: string): number | undefined {
    if (relativePath === '') return this.rootIdsByVolumeIndex[volumeIndex];
    const parentId = this.findDirectory(volumeIndex, getParentPath(relativePath));
    return parentId === undefined ? undefined : this.findChild(parentId, getBaseName(relativePath));
  }

  /** Returns the id of the directory, after adding it and its ancestors where they are missing. */
  internDirectory(volumeIndex: number, relativePath: string): number {
    let id = this.rootIdsByVolumeIndex[volumeIndex]!;
    for (const name of relativePath === '' ? [] : relativePath.split('/')) {
      id = this.findChild(id, name) ?? this.appendDirectory(volumeIndex, id, name);
    }
    return id;
  }

  findChild(parentId: number, name: string): number | undefined {
    return this.childIdsByName[parentId]?.get(name);
  }

  visitChildren(parentId: number, visitChild: (childId: number) => void): void {
    this.childIdsByName[parentId]?.forEach((childId) => visitChild(childId));
  }

  private appendDirectory(volumeIndex: number, parentId: number, name: string): number {
    const { volumeIndexes, parentIds, paths, foldedPaths, rowRanges } = this.directories;
    const id = paths.length;
    volumeIndexes.push(volumeIndex);
    parentIds.push(parentId);
    paths.push(`${paths[parentId] ?? '/'}${name}/`);
    foldedPaths.push(`${foldedPaths[parentId] ?? '/'}${foldText(name)}/`);
    rowRanges.push([]);
    this.linkToParent(id);
    return id;
  }

  private linkToParent(id: number): void {
    const { volumeIndexes, parentIds, paths } = this.directories;
    const parentId = parentIds[id]!;
    this.childIdsByName.push(undefined);
    if (parentId === NO_PARENT) this.rootIdsByVolumeIndex[volumeIndexes[id]!] = id;
    else (this.childIdsByName[parentId] ??= new Map()).set(getDirectoryName(paths[id]!), id);
  }
}
