import { View } from 'react-native';

import type { IndexStatus } from '@/indexing/types';
import { useIndexStatus, useRootActions } from '@/state';
import { ActionButton, EmptyStateView } from '@/ui';

const EMPTY_STATES = {
  indexing: {
    icon: 'hourglass-outline',
    title: 'Looking for your files',
    message: 'You can start typing now. Results appear as files are found.',
  },
  disconnected: {
    icon: 'hardware-chip-outline',
    title: 'Drive not connected',
    message: 'Connect it to search its files again, or add a folder on this device.',
  },
  empty: {
    icon: 'folder-open-outline',
    title: 'No files here yet',
    message: 'Files that you add to this folder will show up by themselves.',
  },
} as const;

function getEmptyCause({ isIndexing, volumes }: IndexStatus): keyof typeof EMPTY_STATES {
  if (isIndexing) return 'indexing';
  return volumes.every((volume) => volume.state === 'disconnected') ? 'disconnected' : 'empty';
}

export function EmptyIndexState() {
  const { addDirectory } = useRootActions();
  const cause = useIndexStatus(getEmptyCause);
  return (
    <View className="grow justify-center">
      <EmptyStateView {...EMPTY_STATES[cause]}>
        {cause !== 'indexing' && (
          <ActionButton label="Add folder" onPress={() => void addDirectory()} />
        )}
      </EmptyStateView>
    </View>
  );
}
