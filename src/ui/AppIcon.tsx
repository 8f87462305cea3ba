import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { usePalette, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control that holds it carries the label. */
export const AppIcon = memo(function AppIcon({
  name,
  size = 22,
  color = 'foregroundSecondary',
}: AppIconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
});
