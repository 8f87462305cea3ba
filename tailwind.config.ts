import type { Config } from 'tailwindcss';

import { CORNER_RADII, PAGE_MARGIN, READABLE_WIDTH } from './src/theme/metrics';
import { getColorVariableName, PALETTES } from './src/theme/palette';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- its declaration file is not a module
const nativewindPreset: Config = require('nativewind/preset');

const colors = Object.keys(PALETTES.light).map((role) => [
  role,
  `var(${getColorVariableName(role)})`,
]);
const radii = Object.entries(CORNER_RADII).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  theme: {
    extend: {
      colors: Object.fromEntries(colors),
      borderRadius: Object.fromEntries(radii),
      maxWidth: {
        readable: `${READABLE_WIDTH}px`,
        content: `${READABLE_WIDTH - 2 * PAGE_MARGIN}px`,
      },
    },
  },
} satisfies Config;
