import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { NO_OVERSHOOT_SPRING, PRESSED_SCALE } from '@/theme';

interface SpringPressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  /** Styles the visible surface. `className` styles the touch target around it. */
  surfaceClassName?: string;
  children: ReactNode;
}

/** A button whose surface shrinks under the finger, or only fades under reduced motion. */
export function SpringPressable({
  className = '',
  surfaceClassName,
  children,
  ...pressableProps
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={`active:opacity-80 ${pressableProps.disabled ? 'opacity-40' : ''} ${className}`}
      onPressIn={() => scale.set(withSpring(pressedScale, NO_OVERSHOOT_SPRING))}
      onPressOut={() => scale.set(withSpring(1, NO_OVERSHOOT_SPRING))}
    >
      <Animated.View style={scaleStyle}>
        <View className={surfaceClassName}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
