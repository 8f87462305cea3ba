import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getBaseName, getParentPath, joinPath } from '@/lib/path';
import type { ExcludedDirectory } from '@/model/volume';
import { useIndexStatus } from '@/state';
import { AppIcon, AppText, GroupedRow, GroupedSection, IconButton } from '@/ui';

import { useSettingsActions } from '../useSettingsActions';

export function ExclusionsSection() {
  const directories = useIndexStatus(useShallow((status) => status.excludedDirectories));

  return (
    <GroupedSection title="Excluded folders">
      {directories.map((directory) => (
        <ExclusionRow
          key={`${directory.volumeId}/${directory.relativePath}`}
          directory={directory}
        />
      ))}
      {directories.length === 0 && (
        <GroupedRow
          icon="ban-outline"
          label="None"
          detail="To leave a folder out, tap a result and choose “Exclude this folder”."
        />
      )}
    </GroupedSection>
  );
}

function ExclusionRow({ directory }: { directory: ExcludedDirectory }) {
  const { removeExclusion } = useSettingsActions();
  const volumeName = useIndexStatus(
    ({ volumes }) => volumes.find(({ id }) => id === directory.volumeId)?.displayName ?? '',
  );
  const name = getBaseName(directory.relativePath);

  return (
    <View className="flex-row items-center pe-1 ps-4">
      <AppIcon name="ban-outline" />
      <View accessible className="ms-3 flex-1 gap-0.5 py-3">
        <AppText numberOfLines={1} className="text-left">
          {name}
        </AppText>
        <AppText
          size="note"
          color="foregroundSecondary"
          numberOfLines={1}
          ellipsizeMode="head"
          className="text-left"
        >
          {joinPath(volumeName, getParentPath(directory.relativePath))}
        </AppText>
      </View>
      <IconButton
        icon="remove-circle-outline"
        label={`Stop excluding ${name}`}
        onPress={() => removeExclusion(directory, name)}
      />
    </View>
  );
}
