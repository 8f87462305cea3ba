import { View } from 'react-native';

import type { FileEntry } from '@/model/fileEntry';
import { useIndexStatus, useRootActions } from '@/state';
import { GroupedRow, RowDivider } from '@/ui';

import { copyEntryPath } from '../flows/launchFlows';
import type { RunFlow } from '../useFlowRunner';
import { EntryHeader } from './EntryHeader';

interface StaleEntryMenuProps {
  entry: FileEntry;
  runFlow: RunFlow;
  onClose: () => void;
}

export function StaleEntryMenu({ entry, runFlow, onClose }: StaleEntryMenuProps) {
  const { requestVolumeAccess } = useRootActions();
  const volume = useIndexStatus(({ volumes }) => volumes.find(({ id }) => id === entry.volumeId));

  return (
    <View>
      <EntryHeader entry={entry} />
      <RowDivider inset={0} />
      <View className="pt-1">
        <GroupedRow
          label="Copy path"
          icon="clipboard-outline"
          onPress={() => {
            onClose();
            runFlow((context) => copyEntryPath(context, entry), 'Couldn’t copy the path');
          }}
        />
        {volume && (
          <GroupedRow
            label="Re-grant"
            detail={`Filespot needs access to ${volume.displayName} again to do anything else`}
            icon="key-outline"
            color="primary"
            onPress={() => {
              onClose();
              void requestVolumeAccess(volume);
            }}
          />
        )}
      </View>
    </View>
  );
}
