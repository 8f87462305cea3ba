const LIGHT_PALETTE = {
  page: '#F1F2F6',
  container: '#FFFFFF',
  recessed: '#F5F5F5',
  divider: '#E5E5E5',
  outline: '#858585',
  foreground: '#171717',
  foregroundSecondary: '#525252',
  foregroundTertiary: '#666666',
  onFill: '#FFFFFF',
  primary: '#1D4ED8',
  primaryTint: '#DBEAFE',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  positive: '#166534',
  positiveTint: '#DCFCE7',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  image: '#0F766E',
  imageTint: '#CCFBF1',
  video: '#6D28D9',
  videoTint: '#EDE9FE',
  audio: '#BE185D',
  audioTint: '#FCE7F3',
  archive: '#C2410C',
  archiveTint: '#FFEDD5',
  app: '#3F6212',
  appTint: '#ECFCCB',
  neutral: '#475569',
  neutralTint: '#E2E8F0',
};

export type ColorRole = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorRole, string>;

/** A role that has a `…Tint` to stand on. */
export type TintedRole = {
  [Role in ColorRole]: `${Role}Tint` extends ColorRole ? Role : never;
}[ColorRole];

const DARK_PALETTE: Palette = {
  page: '#0A0A0A',
  container: '#171717',
  recessed: '#262626',
  divider: '#262626',
  outline: '#737373',
  foreground: '#FAFAFA',
  foregroundSecondary: '#A3A3A3',
  foregroundTertiary: '#949494',
  onFill: '#0A0A0A',
  primary: '#60A5FA',
  primaryTint: '#172554',
  error: '#F87171',
  errorTint: '#450A0A',
  positive: '#22C55E',
  positiveTint: '#052E16',
  caution: '#F59E0B',
  cautionTint: '#451A03',
  image: '#5EEAD4',
  imageTint: '#042F2E',
  video: '#C4B5FD',
  videoTint: '#2E1065',
  audio: '#F9A8D4',
  audioTint: '#500724',
  archive: '#FDBA74',
  archiveTint: '#431407',
  app: '#BEF264',
  appTint: '#1A2E05',
  neutral: '#CBD5E1',
  neutralTint: '#1E293B',
};

export const PALETTES = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
  welcome: { ...DARK_PALETTE, page: '#090C11' },
};

export type PaletteName = keyof typeof PALETTES;

/** The CSS variable behind Tailwind classes such as `bg-container`. */
export function getColorVariableName(role: string): `--${string}` {
  return `--color-${role.toLowerCase()}`;
}
