import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { getColorVariableName, PALETTES, type Palette, type PaletteName } from './palette';

const PaletteContext = createContext<Palette>(PALETTES.light);

interface PaletteScopeProps {
  /** Follows the system when omitted. */
  paletteName?: PaletteName;
  children: ReactNode;
}

/** Fills its parent with the page color and gives one palette to `usePalette` and to class names. */
export function PaletteScope({ paletteName, children }: PaletteScopeProps) {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[paletteName ?? systemPaletteName];
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([role, color]) => [getColorVariableName(role), color]),
        ),
      ),
    [palette],
  );

  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-page">{children}</View>
      </View>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
