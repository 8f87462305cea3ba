import { View } from 'react-native';

import { usePalette, type TintedRole } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';

interface TintedIconProps {
  icon: IconName;
  color?: TintedRole;
  diameter?: number;
}

/** An icon on a circle of its color's tint. */
export function TintedIcon({ icon, color = 'primary', diameter = 72 }: TintedIconProps) {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: palette[`${color}Tint`] }}
    >
      <AppIcon name={icon} size={Math.min(30, diameter / 2)} color={color} />
    </View>
  );
}
