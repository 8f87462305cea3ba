import { useShallow } from 'zustand/react/shallow';

import type { Volume } from '@/model/volume';
import { useIndexStatus } from '@/state';

/** Changes only when a volume comes or goes, and not with the progress of a traversal. */
export function useVolumeIds(isIncluded: (volume: Volume) => boolean): string[] {
  return useIndexStatus(
    useShallow(({ volumes }) => volumes.filter(isIncluded).map(({ id }) => id)),
  );
}

/** Changes only when a field of this volume does. */
export function useVolume(volumeId: string): Volume | undefined {
  return useIndexStatus(useShallow(({ volumes }) => volumes.find(({ id }) => id === volumeId)));
}
