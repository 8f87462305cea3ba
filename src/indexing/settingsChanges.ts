import type { Settings } from '@/model/settings';

import type { IndexingContext } from './context';
import { isVolumeEnabled, updateRuntime } from './indexState';

/** Records what the next sync of each volume has to do. Returns whether a sync is needed. */
export function recordSettingsChange(
  { state }: IndexingContext,
  settings: Settings,
  previousSettings: Settings,
): boolean {
  const hasChanged = (name: keyof Settings) => settings[name] !== previousSettings[name];
  const changedIncludes = (['includeHidden', 'includePackages'] as const).filter(hasChanged);
  const needsPruning = changedIncludes.some((name) => !settings[name]);

  for (const volume of state.getState().configuration.volumes) {
    if (needsPruning) updateRuntime(state, volume.id, { needsPruning });
    if (hasChanged('indexExternal') && !isVolumeEnabled(volume, settings)) {
      updateRuntime(state, volume.id, {
        lastSyncAt: null,
        skippedDirectoryCount: 0,
        problem: null,
      });
    }
  }
  return changedIncludes.length > 0 || hasChanged('indexExternal');
}
