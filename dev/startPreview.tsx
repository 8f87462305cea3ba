import '@expo/metro-runtime';

import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { App } from '@/App';
import { createAppContainer } from '@/state';

import { createDeviceControls } from './device/deviceControls';
import { createPreviewDevice } from './device/previewDevice';
import type { LaunchOptions } from './launchOptions';
import { ControlPanel } from './shell/ControlPanel';
import { getPanelElement, isInsideFrame } from './shell/frame';
import { installFocusApi } from './system/installFocusApi';
import { mountElement } from './system/mountElement';
import { SystemBars } from './system/SystemBars';

/** The phone build embeds these fonts under the same family names. */
const EMBEDDED_FONTS = {
  'DMSans-Regular': DMSans_400Regular,
  'DMSans-Medium': DMSans_500Medium,
  'DMSans-SemiBold': DMSans_600SemiBold,
  'DMSans-Bold': DMSans_700Bold,
  ...Ionicons.font,
};

/** Only one tab can open the databases. The lock is held until the page unloads. */
async function acquireDeviceLock(): Promise<void> {
  const unmountNotice = mountElement(
    <p className="system-notice">The preview is open in another tab. Close it to continue here.</p>,
  );
  await new Promise<void>((resolve) => {
    void navigator.locks.request('preview-device', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
  unmountNotice();
}

export async function startPreview(options: LaunchOptions): Promise<void> {
  await Promise.all([acquireDeviceLock(), loadAsync(EMBEDDED_FONTS)]);
  const device = await createPreviewDevice(options);
  const container = createAppContainer(device.services);
  const controls = createDeviceControls(device, container);

  if (isInsideFrame()) {
    mountElement(<ControlPanel device={device} controls={controls} />, getPanelElement());
  }
  if (isInsideFrame() || options.systemBars) {
    mountElement(<SystemBars clock={device.services.clock} />);
  }
  installFocusApi();
  registerRootComponent(() => <App container={container} />);
  window.deviceControls = controls;
}
