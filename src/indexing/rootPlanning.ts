import { getRelativePath, joinPath } from '@/lib/path';
import type { RootDirectory } from '@/model/fileLocation';
import type { VolumeConfiguration, VolumeRecord } from '@/storage';

import { createDisplayName } from './displayName';
import { createIndexRules, type IncludeSettings } from './indexRules';

export type NewVolume = Omit<VolumeRecord, 'displayName' | 'root'> & { root: RootDirectory };

export interface RootPlan {
  configuration: VolumeConfiguration;
  /** The volume that indexes the root in `configuration`. */
  volumeId: string;
  isAlreadyIndexed: boolean;
}

interface PlanOptions {
  settings: IncludeSettings;
  /** True for an existing volume that is enabled and can be read now. */
  isAvailable: (volume: VolumeRecord) => boolean;
}

export function withoutVolume(
  { volumes, excludedDirectories }: VolumeConfiguration,
  volumeId: string,
): VolumeConfiguration {
  return {
    volumes: volumes.filter(({ id }) => id !== volumeId),
    excludedDirectories: excludedDirectories.filter((excluded) => excluded.volumeId !== volumeId),
  };
}

export function withVolume(
  configuration: VolumeConfiguration,
  volume: VolumeRecord,
): VolumeConfiguration {
  const { volumes } = configuration;
  return {
    ...configuration,
    volumes: volumes.some(({ id }) => id === volume.id)
      ? volumes.map((other) => (other.id === volume.id ? volume : other))
      : [...volumes, volume],
  };
}

/**
 * Returns the path of `inner` within `outer` if `outer` can take over its entries, or else null.
 * A detected drive keeps its record, so that access is asked once. A picked root stays out of an
 * external volume, so that it outlasts `indexExternal`.
 */
function findMergePath(
  outer: VolumeRecord,
  inner: Omit<VolumeRecord, 'displayName'>,
  configuration: VolumeConfiguration,
  settings: IncludeSettings,
): string | null {
  if (outer.root === null || inner.root === null || inner.uuid !== null) return null;
  if (outer.origin === 'external' && inner.origin !== 'external') return null;
  const path = getRelativePath(outer.root.canonicalPath, inner.root.canonicalPath);
  const rules = createIndexRules(outer, withoutVolume(configuration, inner.id), settings);
  return path !== null && rules.includesContents(path) ? path : null;
}

/** Outer roots go first, because one that stays keeps the roots inside it separate too. */
function mergeInnerVolumes(
  outer: VolumeRecord,
  configuration: VolumeConfiguration,
  settings: IncludeSettings,
): VolumeConfiguration {
  const getPathLength = ({ root }: VolumeRecord) => root?.canonicalPath.length ?? 0;
  const candidates = configuration.volumes
    .filter(({ id }) => id !== outer.id)
    .sort((left, right) => getPathLength(left) - getPathLength(right));
  return candidates.reduce((merged, inner) => {
    const path = findMergePath(outer, inner, merged, settings);
    if (path === null) return merged;
    return {
      volumes: merged.volumes.filter(({ id }) => id !== inner.id),
      excludedDirectories: merged.excludedDirectories.map((excluded) =>
        excluded.volumeId === inner.id
          ? { volumeId: outer.id, relativePath: joinPath(path, excluded.relativePath) }
          : excluded,
      ),
    };
  }, configuration);
}

/** Two drives can be mounted at one path in turn. */
function isSameDirectory({ root, uuid }: VolumeRecord, added: NewVolume): boolean {
  const isOtherDrive = uuid !== null && added.uuid !== null && uuid !== added.uuid;
  return root?.canonicalPath === added.root.canonicalPath && !isOtherDrive;
}

/** One directory granted twice stays one volume, with its entries and the grant that works. */
function planRepeatedRoot(
  configuration: VolumeConfiguration,
  existing: VolumeRecord,
  added: NewVolume,
  isAvailable: boolean,
): RootPlan {
  const origin = added.origin === 'external' ? existing.origin : added.origin;
  const keepsGrant = isAvailable && existing.origin !== 'external';
  const uuid = existing.uuid ?? added.uuid;
  const volume = keepsGrant
    ? { ...existing, uuid }
    : { ...existing, uuid, origin, root: added.root };
  return {
    configuration: withVolume(withoutVolume(configuration, added.id), volume),
    volumeId: existing.id,
    isAlreadyIndexed: isAvailable,
  };
}

/** Decides how a granted root joins the volumes, so that no file is indexed twice. */
export function planRootAddition(
  configuration: VolumeConfiguration,
  added: NewVolume,
  { settings, isAvailable }: PlanOptions,
): RootPlan {
  const { root } = added;
  const otherVolumes = configuration.volumes.filter(({ id }) => id !== added.id);
  const equalVolume = otherVolumes.find((other) => isSameDirectory(other, added));
  if (equalVolume) {
    return planRepeatedRoot(configuration, equalVolume, added, isAvailable(equalVolume));
  }

  const regrantedVolume = configuration.volumes.find(({ id }) => id === added.id);
  const outerVolume = otherVolumes.find(
    (other) => isAvailable(other) && findMergePath(other, added, configuration, settings) !== null,
  );
  if (outerVolume && !regrantedVolume) {
    return { configuration, volumeId: outerVolume.id, isAlreadyIndexed: true };
  }

  // The name is chosen last, so that a merged volume does not take it.
  const unnamedVolume = { ...added, displayName: '' };
  const merged = mergeInnerVolumes(
    unnamedVolume,
    withVolume(configuration, unnamedVolume),
    settings,
  );
  const displayName =
    regrantedVolume?.displayName ?? createDisplayName(root.name, root, merged.volumes);
  return {
    configuration: withVolume(merged, { ...added, displayName }),
    volumeId: added.id,
    isAlreadyIndexed: false,
  };
}
