import type { RootDirectory } from '@/model/fileLocation';
import { foldText } from '@/query';
import type { VolumeRecord } from '@/storage';

/** The nearest ancestor name of `root` that none of the namesakes has at the same height. */
function findDistinctAncestor(
  root: RootDirectory,
  namesakes: readonly VolumeRecord[],
): string | undefined {
  const listAncestors = (path: string) => path.split('/').slice(0, -1).reverse();
  const otherAncestors = namesakes.map((other) => listAncestors(other.root?.canonicalPath ?? ''));
  return listAncestors(root.canonicalPath).find(
    (name, height) => /[^\d]/.test(name) && otherAncestors.every((other) => other[height] !== name),
  );
}

/**
 * Returns a path segment that no other volume has, even to a query: `Docs`, then `Docs (Work)`,
 * then `Docs (2)`. Existing names never change, because saved searches may contain them.
 */
export function createDisplayName(
  deviceName: string,
  root: RootDirectory | null,
  otherVolumes: readonly VolumeRecord[],
): string {
  const takenNames = new Set(otherVolumes.map(({ displayName }) => foldText(displayName)));
  const isFree = (name: string) => !takenNames.has(foldText(name));
  const baseName = deviceName.replace(/[/\0]/g, ' ').trim() || 'Storage';
  if (isFree(baseName)) return baseName;

  const namesakes = otherVolumes.filter(({ displayName }) =>
    foldText(displayName).startsWith(foldText(baseName)),
  );
  const ancestor = root && findDistinctAncestor(root, namesakes);
  if (ancestor && isFree(`${baseName} (${ancestor})`)) return `${baseName} (${ancestor})`;
  let number = 2;
  while (!isFree(`${baseName} (${number})`)) number++;
  return `${baseName} (${number})`;
}
