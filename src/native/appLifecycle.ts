import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services';

/** iOS is `inactive` at launch and under a system dialog, while the app is still on screen. */
function isForegroundState(state: string): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let isInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = !isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
