import { formatCount, formatTimeOrDate } from '@/lib/format';
import type { Volume, VolumeOrigin, VolumeState } from '@/model/volume';
import type { TintedRole } from '@/theme';
import type { IconName } from '@/ui';

interface VolumeBadge {
  label: string;
  color: TintedRole;
}

export const VOLUME_ICONS: Record<VolumeOrigin, IconName> = {
  picked: 'folder-outline',
  allFiles: 'phone-portrait-outline',
  external: 'server-outline',
};

const STATE_BADGES: Record<VolumeState, VolumeBadge> = {
  connected: { label: 'Connected', color: 'primary' },
  indexing: { label: 'Indexing', color: 'primary' },
  ready: { label: 'Ready', color: 'positive' },
  disconnected: { label: 'Not connected', color: 'neutral' },
  disabled: { label: 'Off', color: 'neutral' },
  accessLost: { label: 'Access lost', color: 'caution' },
  accessNeeded: { label: 'Needs access', color: 'caution' },
};

/** A drive always shows its state; any other volume only when that is out of the ordinary. */
export function getVolumeBadge({ origin, state }: Volume): VolumeBadge | null {
  const isOrdinary = origin !== 'external' && (state === 'ready' || state === 'connected');
  return isOrdinary ? null : STATE_BADGES[state];
}

export function describeVolumeContents(volume: Volume, now: number): string {
  if (volume.state === 'disabled' || volume.state === 'accessNeeded') return 'Not indexed';
  const fileCount = formatCount(volume.fileCount, 'file');
  if (volume.state === 'indexing') return `${fileCount} so far`;
  if (volume.lastSyncAt === null) return fileCount;
  // No-break spaces keep the time beside its label where the line wraps.
  const syncText = `Synced ${formatTimeOrDate(volume.lastSyncAt, now)}`.replace(/ /g, '\u00a0');
  return `${fileCount} · ${syncText}`;
}

export function describeSkippedDirectories({
  state,
  skippedDirectoryCount,
}: Volume): string | null {
  if (state !== 'ready' || skippedDirectoryCount === 0) return null;
  return formatCount(skippedDirectoryCount, 'unreadable folder');
}
