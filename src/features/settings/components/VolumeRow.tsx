import { View } from 'react-native';

import type { Volume } from '@/model/volume';
import { useContainer, useRootActions } from '@/state';
import { AppIcon, AppText, IconButton, OptionChip, StateBadge, useIsLargeText } from '@/ui';

import { useVolume } from '../useVolumes';
import {
  describeSkippedDirectories,
  describeVolumeContents,
  getVolumeBadge,
  VOLUME_ICONS,
} from '../volumeDescription';

interface VolumeRowProps {
  volumeId: string;
  onRemove: (volume: Volume) => void;
}

export function VolumeRow({ volumeId, onRemove }: VolumeRowProps) {
  const volume = useVolume(volumeId);
  const isStacked = useIsLargeText();
  if (!volume) return null;

  const removalVerb = volume.origin === 'external' ? 'Forget' : 'Remove';
  return (
    <View className="flex-row items-center pe-1 ps-4">
      <AppIcon name={VOLUME_ICONS[volume.origin]} />
      <View
        className={`ms-3 flex-1 py-3 ${isStacked ? 'items-start gap-1' : 'flex-row items-center justify-between gap-2'}`}
      >
        <VolumeSummary volume={volume} />
        <VolumeAction volume={volume} />
      </View>
      <IconButton
        icon="remove-circle-outline"
        label={`${removalVerb} ${volume.displayName}`}
        onPress={() => onRemove(volume)}
      />
    </View>
  );
}

function VolumeSummary({ volume }: { volume: Volume }) {
  const { clock } = useContainer().services;
  const badge = getVolumeBadge(volume);
  const skippedDirectories = describeSkippedDirectories(volume);

  return (
    <View accessible className="shrink gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText weight="medium" numberOfLines={2} className="shrink">
          {volume.displayName}
        </AppText>
        {badge && <StateBadge {...badge} />}
      </View>
      <AppText size="note" color="foregroundSecondary">
        {describeVolumeContents(volume, clock.getTime())}
      </AppText>
      {skippedDirectories !== null && (
        <AppText size="note" color="caution">
          {skippedDirectories}
        </AppText>
      )}
    </View>
  );
}

function VolumeAction({ volume }: { volume: Volume }) {
  const { changeDirectory, requestVolumeAccess } = useRootActions();

  if (volume.state === 'accessLost' || volume.state === 'accessNeeded') {
    const label = volume.state === 'accessLost' ? 'Re-grant' : 'Allow';
    return (
      <OptionChip
        label={label}
        accessibilityLabel={`${label} access to ${volume.displayName}`}
        appearance="active"
        onPress={() => void requestVolumeAccess(volume)}
      />
    );
  }
  if (volume.origin !== 'picked') return null;
  return (
    <OptionChip
      label="Change"
      accessibilityLabel={`Change ${volume.displayName}`}
      onPress={() => void changeDirectory(volume)}
    />
  );
}
