import { View } from 'react-native';

import { usePalette, type TintedRole } from '@/theme';

import { AppText } from './AppText';

export function StateBadge({ label, color }: { label: string; color: TintedRole }) {
  const palette = usePalette();
  return (
    <View className="rounded-tag px-1.5 py-px" style={{ backgroundColor: palette[`${color}Tint`] }}>
      <AppText size="micro" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
