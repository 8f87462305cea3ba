import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getBaseName, getParentPath, joinPath } from '@/lib/path';
import type { ExcludedDirectory } from '@/model/volume';
import { useIndexStatus } from '@/state';
import { GroupedRow, GroupedSection, IconButton } from '@/ui';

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
    <GroupedRow
      icon="ban-outline"
      label={name}
      detail={joinPath(volumeName, getParentPath(directory.relativePath))}
      trailing={
        <View className="-me-3">
          <IconButton
            icon="remove-circle-outline"
            label={`Stop excluding ${name}`}
            onPress={() => removeExclusion(directory, name)}
          />
        </View>
      }
    />
  );
}
