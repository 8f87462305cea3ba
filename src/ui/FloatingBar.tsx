import { View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FLOATING_SHADOW, usePalette } from '@/theme';

import { overlayStyles } from './overlayStyles';
import { useFloatingBarMargin } from './useBottomOffset';

/** A centered pill at the bottom edge, at most 60 dp high. It gives way to the keyboard. */
export function FloatingBar({ className = '', ...viewProps }: ViewProps) {
  const { page } = usePalette();
  const bottom = useFloatingBarMargin();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-3"
      style={[overlayStyles.passThrough, { paddingBottom: bottom }]}
    >
      {/* Fades the content out before it reaches the home indicator. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-page"
        style={{ height: bottom, pointerEvents: 'none', boxShadow: `0px 0px 24px 24px ${page}` }}
      />
      <View
        {...viewProps}
        className={`flex-row items-center rounded-full border border-divider bg-container ${className}`}
        style={{ boxShadow: FLOATING_SHADOW }}
      />
    </View>
  );
}
