import { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';

// Screen readers present the library's own background and handle as sliders that do nothing.

export function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-modal bg-container" style={[style, { pointerEvents }]} />;
}

/** The way out of a sheet for users who cannot drag it. */
export function SheetHandle({ isDismissible }: { isDismissible: boolean }) {
  const { close } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Close"
      disabled={!isDismissible}
      onPress={() => close()}
      className="items-center py-2.5"
    >
      <View className="h-1 w-9 rounded-full bg-outline" />
    </Pressable>
  );
}
