/** Each weight of DM Sans is its own family. */
export const FONT_FAMILIES = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semibold: 'DMSans-SemiBold',
  bold: 'DMSans-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
  weight: FontWeight,
) {
  return { fontSize, lineHeight, letterSpacing, fontFamily: FONT_FAMILIES[weight] };
}

export const TEXT_STYLES = {
  hero: createTextStyle(34, 38, -0.7, 'bold'),
  heading: createTextStyle(28, 33, -0.5, 'bold'),
  title: createTextStyle(22, 27, -0.3, 'semibold'),
  subtitle: createTextStyle(18, 23, -0.2, 'semibold'),
  paragraph: createTextStyle(16, 24, 0, 'regular'),
  compact: createTextStyle(15, 22, 0, 'regular'),
  label: createTextStyle(14, 20, 0.1, 'regular'),
  note: createTextStyle(13, 18, 0.2, 'regular'),
  fine: createTextStyle(12, 16, 0.3, 'regular'),
  micro: createTextStyle(11, 14, 0.6, 'semibold'),
};

export type TextStyleName = keyof typeof TEXT_STYLES;
