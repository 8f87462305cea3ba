import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { NO_OVERSHOOT_SPRING } from '@/theme';

const THUMB_TRAVEL = 18;
const OFF_THUMB_SCALE = 0.7;

/** The picture of a switch. It takes no touch or focus, since the whole row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    marginStart: withSpring(isOn ? THUMB_TRAVEL : 0, NO_OVERSHOOT_SPRING),
    transform: [{ scale: withSpring(isOn ? 1 : OFF_THUMB_SCALE, NO_OVERSHOOT_SPRING) }],
  }));

  return (
    <View
      className={`h-[30px] w-12 flex-row items-center rounded-full border-2 px-0.5 ${isOn ? 'border-primary bg-primary' : 'border-outline bg-recessed'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-onFill' : 'bg-outline'}`} />
      </Animated.View>
    </View>
  );
}
