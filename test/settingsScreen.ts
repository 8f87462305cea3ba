import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppContainer } from '@/state';

import type { FakeServices } from './fakes/fakeServices';

export const USB_VOLUME = { uuid: '4A21-9C0E', label: 'USB-A' };

export function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

export function pressSwitch(name: string) {
  fireEvent.press(getSwitch(name));
}

interface RunningApp {
  container: AppContainer;
  services: FakeServices;
}

/** Waits for the traversals that are running, and for one more. */
export function syncVolumes({ container }: RunningApp) {
  return act(() => container.indexManager.syncVolumes());
}

/** Plugs in `USB_VOLUME`, which holds `files`, and returns its canonical path. */
export function connectUsbVolume({ services }: RunningApp, files = {}): string {
  const volumePath = services.externalVolumes.addVolume(USB_VOLUME);
  act(() => {
    services.externalVolumes.connectVolume(USB_VOLUME.uuid);
    services.fileSource.disk.writeFiles(volumePath, files);
  });
  return volumePath;
}
