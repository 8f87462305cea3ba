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

export function AppText({
  size = 'paragraph',
  color = 'foreground',
  weight,
  isMonospace = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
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
}
