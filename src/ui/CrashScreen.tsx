import { View } from 'react-native';

import { PaletteScope } from '@/theme';

import { ActionButton } from './ActionButton';
import { EmptyStateView } from './EmptyStateView';

/** Brings its own palette, since it replaces the tree that provides one. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <PaletteScope>
      <View className="flex-1 justify-center">
        <EmptyStateView
          icon="bandage-outline"
          color="error"
          title="Something went wrong"
          message="Filespot ran into a problem. Your files and saved searches are safe."
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyStateView>
      </View>
    </PaletteScope>
  );
}
