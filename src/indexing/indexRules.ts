import { getRelativePath, joinPath } from '@/lib/path';
import type { IndexedEntry } from '@/model/fileEntry';
import { isSameProvider, type RootDirectory } from '@/model/fileLocation';
import type { Settings } from '@/model/settings';
import { TEMPORARY_NAME_PREFIX } from '@/model/temporaryName';
import type { VolumeConfiguration, VolumeRecord } from '@/storage';

const TRASH_OR_PENDING_NAME = /^\.(trashed-|pending-|Trash$|Trashes$)/;

const PACKAGE_NAME =
  /.\.(app|appex|band|bundle|fcpbundle|framework|imovielibrary|kext|key|logicx|musiclibrary|numbers|pages|photoslibrary|playground|playgroundbook|plugin|rtfd|swiftpm|xcarchive|xcodeproj|xcworkspace)$/i;

/** The directories in these are named after application ids, such as `com.example.app`. */
const ANDROID_APPLICATION_DIRECTORY = /(^|\/)Android\/(media|data|obb)\/[^/]+$/;

export type IncludeSettings = Pick<Settings, 'includeHidden' | 'includePackages'>;

/** What belongs in the index of one volume. Paths are relative to its root. */
export interface IndexRules {
  /** Assumes that `includesContents(directoryPath)` holds. */
  includesChild(
    directoryPath: string,
    child: Pick<IndexedEntry, 'name' | 'isDirectory' | 'documentId'>,
  ): boolean;
  /** False for a directory that is, or lies inside, a package or a directory that is left out. */
  includesContents(directoryPath: string): boolean;
}

/** The user's exclusions, and the roots of other volumes, which index their own contents. */
export function listExcludedPaths(
  { id, root }: VolumeRecord,
  { volumes, excludedDirectories }: VolumeConfiguration,
): string[] {
  const nestedRootPaths = volumes.flatMap((other) => {
    const path =
      root && other.root && getRelativePath(root.canonicalPath, other.root.canonicalPath);
    return path ? [path] : [];
  });
  return excludedDirectories
    .filter(({ volumeId }) => volumeId === id)
    .map(({ relativePath }) => relativePath)
    .concat(nestedRootPaths);
}

/** True for two roots of one provider with opaque ids, whose paths do not show their nesting. */
export function canBeNested(left: RootDirectory, right: RootDirectory): boolean {
  return (
    left.documentId !== undefined &&
    right.documentId !== undefined &&
    left.documentId !== right.documentId &&
    isSameProvider(left, right)
  );
}

/** The document ids of the other roots that may lie inside this one. */
export function listExcludedDocumentIds(
  { root }: VolumeRecord,
  { volumes }: VolumeConfiguration,
): string[] {
  return volumes.flatMap((other) =>
    root && other.root && canBeNested(root, other.root) ? other.root.documentId! : [],
  );
}

export function createIndexRules(
  volume: VolumeRecord,
  configuration: VolumeConfiguration,
  { includeHidden, includePackages }: IncludeSettings,
): IndexRules {
  const excludedPaths = new Set(listExcludedPaths(volume, configuration));
  const excludedDocumentIds = new Set(listExcludedDocumentIds(volume, configuration));
  const rootPath = volume.root?.canonicalPath ?? '';

  function includesDotName(name: string): boolean {
    return (
      includeHidden && !TRASH_OR_PENDING_NAME.test(name) && !name.startsWith(TEMPORARY_NAME_PREFIX)
    );
  }

  function isPackage(name: string, path: string): boolean {
    return PACKAGE_NAME.test(name) && !ANDROID_APPLICATION_DIRECTORY.test(joinPath(rootPath, path));
  }

  const includesChild: IndexRules['includesChild'] = (directoryPath, child) => {
    const { name, isDirectory, documentId } = child;
    if (name[0] === '.' && !includesDotName(name)) return false;
    if (!isDirectory) return true;
    if (documentId !== undefined && excludedDocumentIds.has(documentId)) return false;
    return !excludedPaths.has(joinPath(directoryPath, name));
  };

  function includesContents(directoryPath: string): boolean {
    if (directoryPath === '') return true;
    let path = '';
    return directoryPath.split('/').every((name) => {
      if (!includesChild(path, { name, isDirectory: true })) return false;
      path = joinPath(path, name);
      return includePackages || !isPackage(name, path);
    });
  }

  return { includesChild, includesContents };
}
