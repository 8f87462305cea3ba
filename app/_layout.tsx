import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useContainer, useOverlays } from '@/state';
import { PaletteScope } from '@/theme';
import { CrashScreen, ToastHost } from '@/ui';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const container = useContainer();
  return <CrashScreen onRetry={() => void container.start().then(retry)} />;
}

export default function RootLayout() {
  const crash = useOverlays((state) => state.crash);
  if (crash) throw crash.error;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaletteScope>
          <StatusBar style="auto" />
          <BottomSheetModalProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </BottomSheetModalProvider>
          <ToastHost />
        </PaletteScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
