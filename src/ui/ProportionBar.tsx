import { View } from 'react-native';

import { usePalette, type ColorRole } from '@/theme';

interface ProportionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
  height?: number;
}

export function ProportionBar({ fraction, color = 'primary', height = 4 }: ProportionBarProps) {
  const palette = usePalette();
  return (
    <View className="overflow-hidden rounded-full bg-divider" style={{ height }}>
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, minWidth: height, backgroundColor: palette[color] }}
      />
    </View>
  );
}
