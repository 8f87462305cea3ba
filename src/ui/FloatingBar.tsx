import { View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FLOATING_SHADOW } from '@/theme';

import { overlayStyles } from './overlayStyles';
import { useFloatingBarMargin } from './useBottomOffset';

/** A centered pill at the bottom edge, at most 60 dp high. It gives way to the keyboard. */
export function FloatingBar({ className = '', ...viewProps }: ViewProps) {
  const bottom = useFloatingBarMargin();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      className="absolute inset-x-3 items-center"
      style={[overlayStyles.passThrough, { bottom }]}
    >
      <View
        {...viewProps}
        className={`flex-row items-center rounded-full border border-divider bg-container ${className}`}
        style={{ boxShadow: FLOATING_SHADOW }}
      />
    </View>
  );
}
