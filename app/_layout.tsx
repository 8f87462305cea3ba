import { DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useContainer, useOverlays } from '@/state';
import { PaletteScope, usePalette } from '@/theme';
import { CrashScreen, SheetHost, ToastHost } from '@/ui';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const container = useContainer();
  return <CrashScreen onRetry={() => void container.start().then(retry)} />;
}

/** The navigators draw their theme's background behind a transition and a tab's first frame. */
function RootStack() {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}

export default function RootLayout() {
  const crash = useOverlays((state) => state.crash);
  if (crash) throw crash.error;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaletteScope>
          <StatusBar style="auto" />
          <SheetHost>
            <RootStack />
          </SheetHost>
          <ToastHost />
        </PaletteScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
