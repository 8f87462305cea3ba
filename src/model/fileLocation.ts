import { getParentPath, joinPath } from '@/lib/path';

/** A directory that the user has granted: an index root, or the destination of a copy or move. */
export interface RootDirectory {
  /** How `FileSource` reaches it in any later process: a tree URI, a file URI or a bookmark key. */
  uri: string;
  /** The name that the device shows for it. */
  name: string;
  /**
   * A `/`-separated path that is equal for one directory however it was granted, and that starts
   * with the canonical path of each ancestor. A provider with opaque document ids reveals no
   * ancestor of a root, so two of its roots can be nested while their canonical paths are not.
   */
  canonicalPath: string;
  /** Null where the provider exposes no file system path. */
  fileSystemPath: string | null;
  /** Present where the provider's ids are opaque. It identifies this root inside another root. */
  documentId?: string;
}

export interface FileLocation {
  root: RootDirectory;
  /** `/`-separated names, exactly as the device gave them. Empty for the root itself. */
  relativePath: string;
  /** The provider's id, present only where it cannot be derived from the path. */
  documentId?: string;
}

export function getChildLocation(
  parent: FileLocation,
  child: { name: string; documentId?: string },
): FileLocation {
  return {
    root: parent.root,
    relativePath: joinPath(parent.relativePath, child.name),
    documentId: child.documentId,
  };
}

export function getParentLocation({ root, relativePath }: FileLocation): FileLocation {
  return { root, relativePath: getParentPath(relativePath) };
}

export function getCanonicalPath({ root, relativePath }: FileLocation): string {
  return joinPath(root.canonicalPath, relativePath);
}

export function getFileSystemPath({ root, relativePath }: FileLocation): string | null {
  return root.fileSystemPath === null ? null : joinPath(root.fileSystemPath, relativePath);
}

/** A `documentId` is unique only within its provider, which is the authority of the root's URI. */
export function isSameProvider(left: RootDirectory, right: RootDirectory): boolean {
  const getAuthority = ({ uri }: RootDirectory) => uri.split('/')[2];
  return getAuthority(left) === getAuthority(right);
}
