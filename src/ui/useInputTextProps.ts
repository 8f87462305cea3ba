import type { TextInputProps } from 'react-native';

import { TEXT_STYLES, usePalette } from '@/theme';

/** The font and colors of a text input. A line height is left out: it offsets the text on iOS. */
export function useInputTextProps() {
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_STYLES.paragraph;
  return {
    placeholderTextColor: palette.foregroundTertiary,
    cursorColor: palette.primary,
    style: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily,
      fontSize,
      color: palette.foreground,
    },
  } satisfies TextInputProps;
}
