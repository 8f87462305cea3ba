import { View } from 'react-native';

import { useRootActions } from '@/state';
import { ActionButton, EmptyStateView, ScrollingPage } from '@/ui';

export function NoRootState() {
  const { addDirectory } = useRootActions();
  return (
    <ScrollingPage>
      <View className="grow justify-center">
        <EmptyStateView
          icon="folder-open-outline"
          title="No folder chosen"
          message="Choose a folder, and every file in it is a few letters away."
        >
          <ActionButton label="Choose folder" onPress={() => void addDirectory()} />
        </EmptyStateView>
      </View>
    </ScrollingPage>
  );
}
