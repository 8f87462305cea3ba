import { PALETTES } from './palette';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textRoles = ['foreground', 'foregroundSecondary', 'foregroundTertiary', 'primary', 'error'];
const surfaceRoles = ['page', 'container', 'recessed', 'primaryTint'];
const tintRoles = Object.keys(PALETTES.light).filter((role) => role.endsWith('Tint'));
const rolePairs = [
  ...textRoles.flatMap((textRole) => surfaceRoles.map((surfaceRole) => [textRole, surfaceRole])),
  ...tintRoles.map((tintRole) => [tintRole.replace('Tint', ''), tintRole]),
  ['onFill', 'primary'],
  ['onFill', 'error'],
];

describe.each(['light', 'dark'])('%s palette', (paletteName) => {
  const palette = PALETTES[paletteName];

  test.each(rolePairs)('%s on %s has a contrast ratio of at least 4.5', (textRole, surfaceRole) => {
    expect(getContrastRatio(palette[textRole], palette[surfaceRole])).toBeGreaterThanOrEqual(4.5);
  });
});
