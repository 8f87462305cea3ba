import { View } from 'react-native';

import { AppIcon } from '@/ui';

/** The check on the corner of a selected entry's tile. */
export function SelectionMark() {
  return (
    <View className="absolute -bottom-1 -end-1 h-6 w-6 items-center justify-center rounded-full border-2 border-primaryTint bg-primary">
      <AppIcon name="checkmark" size={14} color="onFill" />
    </View>
  );
}
