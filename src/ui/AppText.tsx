import { memo } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_STYLES,
  usePalette,
  type ColorRole,
  type FontWeight,
  type TextStyleName,
} from '@/theme';

const MONOSPACE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  letterSpacing: 0,
};

export interface AppTextProps extends TextProps {
  size?: TextStyleName;
  color?: ColorRole;
  /** Overrides the weight of `size`. */
  weight?: FontWeight;
  isMonospace?: boolean;
}

export const AppText = memo(function AppText({
  size = 'paragraph',
  color = 'foreground',
  weight,
  isMonospace = false,
  style,
  'aria-live': liveMode,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      // Unlike `View`, `Text` does not translate `aria-live` to the native prop.
      accessibilityLiveRegion={liveMode === 'off' ? 'none' : liveMode}
      {...textProps}
      style={[
        TEXT_STYLES[size],
        { color: palette[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isMonospace && MONOSPACE_STYLE,
        style,
      ]}
    />
  );
});
