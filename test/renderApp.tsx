import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createAppContainer, type AppContainer } from '@/state';

import { createFakeServices, type FakeServices } from './fakes/fakeServices';

/** The directory that `renderIndexedApp` indexes. Its display name is `Phone`. */
export const ROOT_PATH = '/storage/emulated/0/Phone';

// The router loads routes during the first render. With an empty Babel cache that takes a minute,
// which would count against the first test's timeout.
const routes = require.context('../app');
routes.keys().forEach((routePath) => routes(routePath));

let runningContainer: AppContainer | null = null;

async function stopApp() {
  if (!runningContainer) return;
  const container = runningContainer;
  runningContainer = null;
  await act(() => container.stop());
}

afterEach(stopApp);

/** A device of the platform under test, with `files` (relative path → contents or options). */
export function createDevice(files = {}, options = {}): FakeServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const services = createFakeServices({ platform, ...options });
  services.fileSource.disk.addDirectory(ROOT_PATH);
  services.fileSource.disk.writeFiles(ROOT_PATH, files);
  return services;
}

/** Launches the app on `services`. A second call with the same services is a restart. */
export async function renderApp(services: FakeServices, settings = {}) {
  if (runningContainer) {
    screen.unmount();
    await stopApp();
  }
  const container = createAppContainer(services);
  runningContainer = container;
  container.settings.setState(settings);
  render(<App container={container} />);
  await waitFor(() => expect(container.indexStatus.getState().isLoaded).toBe(true));
  return { container, services };
}

/** Launches the app past the welcome, on Search, with `files` indexed under `ROOT_PATH`. */
export async function renderIndexedApp(files = {}, { settings = {}, ...deviceOptions } = {}) {
  const services = createDevice(files, deviceOptions);
  const { container } = await renderApp(services, { welcomeSeen: true, ...settings });
  await act(async () => {
    await container.indexManager.addRoot(services.fileSource.getRoot(ROOT_PATH), 'picked');
    await container.indexManager.syncVolumes();
  });
  return { container, services };
}
