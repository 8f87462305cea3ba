import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBottomOffset } from './useBottomOffset';

/** Keeps a screen clear of the status bar and of cutouts at the sides. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** Centers its children at a readable width, inside the page margin. */
export function ReadableColumn({
  className = '',
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  return <View className={`w-full max-w-readable self-center px-4 ${className}`}>{children}</View>;
}

export function ScreenTitle({ title, onBack }: { title: string; onBack?: () => void }) {
  return (
    <ReadableColumn className="min-h-16 flex-row items-center">
      {onBack && (
        <View className="-ms-3">
          <IconButton icon="chevron-back" label="Back" color="foreground" onPress={onBack} />
        </View>
      )}
      <AppText role="heading" size={onBack ? 'title' : 'heading'} className="shrink">
        {title}
      </AppText>
    </ReadableColumn>
  );
}

/** A scrolling column of sections that ends above whatever holds the bottom edge. */
export function ScrollingPage({ children, ...scrollViewProps }: ScrollViewProps) {
  const bottomOffset = useBottomOffset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomOffset }}
      {...scrollViewProps}
    >
      <ReadableColumn className="grow gap-6 pt-1">{children}</ReadableColumn>
    </ScrollView>
  );
}
