/** Joins two `/`-separated paths, either of which may be empty. */
export function joinPath(parentPath: string, childPath: string): string {
  if (parentPath === '' || childPath === '') return parentPath + childPath;
  return parentPath.endsWith('/') ? parentPath + childPath : `${parentPath}/${childPath}`;
}

/** Returns the empty string for a path of one segment. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns `path` relative to `ancestorPath`: empty when they are equal, null when it is outside. */
export function getRelativePath(ancestorPath: string, path: string): string | null {
  if (path === ancestorPath) return '';
  const prefix =
    ancestorPath === '' || ancestorPath.endsWith('/') ? ancestorPath : `${ancestorPath}/`;
  return path.startsWith(prefix) ? path.slice(prefix.length) : null;
}
