import { act, screen, waitFor } from '@testing-library/react-native';

import { renderIndexedApp } from '@test/renderApp';
import { openTab, pressButton } from '@test/searchScreen';
import {
  connectUsbVolume,
  getSwitch,
  pressSwitch,
  syncVolumes,
  USB_VOLUME,
} from '@test/settingsScreen';

const SWITCH_NAME = 'Index external drives';

async function renderSettings(platform = 'android') {
  const app = await renderIndexedApp({ 'a.txt': '' }, { platform });
  openTab('Settings');
  return { ...app, getFileCount: () => app.container.indexStatus.getState().fileCount };
}

async function renderWithUsbVolume({ isAllowed = true } = {}) {
  const app = await renderSettings();
  app.services.externalVolumes.isAllowed = isAllowed;
  connectUsbVolume(app, { 'b.txt': '', 'c.txt': '' });
  await syncVolumes(app);
  return app;
}

test('a granted volume shows its file count and "Ready"', async () => {
  await renderWithUsbVolume();

  expect(screen.getByText('USB-A')).toBeOnTheScreen();
  expect(screen.getByText(/^2 files/)).toBeOnTheScreen();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('a disconnected volume stays listed as "Not connected"', async () => {
  const { services } = await renderWithUsbVolume();

  act(() => services.externalVolumes.disconnectVolume(USB_VOLUME.uuid));

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  expect(screen.getByText(/^2 files/)).toBeOnTheScreen();
});

test('"Allow" indexes a volume that was refused', async () => {
  const { services } = await renderWithUsbVolume({ isAllowed: false });
  expect(screen.getByText('Needs access')).toBeOnTheScreen();
  services.externalVolumes.isAllowed = true;

  pressButton('Allow access to USB-A');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('"Forget drive" removes the volume and its entries', async () => {
  const { getFileCount } = await renderWithUsbVolume();

  pressButton('Forget USB-A');
  await screen.findByText('Forget USB-A?');
  pressButton('Forget drive');

  await screen.findByText('Removed USB-A from the index');
  expect(screen.queryByText('USB-A')).toBeNull();
  expect(getFileCount()).toBe(1);
});

test('switching off deletes the entries of external volumes once confirmed', async () => {
  const { getFileCount } = await renderWithUsbVolume();

  pressSwitch(SWITCH_NAME);
  await screen.findByText('Stop indexing drives?');
  pressButton('Turn off');

  await waitFor(() => expect(getFileCount()).toBe(1));
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the switch on and the entries indexed', async () => {
  const app = await renderWithUsbVolume();

  pressSwitch(SWITCH_NAME);
  await screen.findByText('Stop indexing drives?');
  pressButton('Cancel');
  await syncVolumes(app);

  expect(app.container.settings.getState().indexExternal).toBe(true);
  expect(app.getFileCount()).toBe(3);
});

test('with no known volume the switch turns off without a confirmation', async () => {
  await renderSettings();

  pressSwitch(SWITCH_NAME);

  expect(getSwitch(SWITCH_NAME)).not.toBeChecked();
});

test.each([
  ['ios', 1],
  ['android', 0],
])('%s shows "Add drive" %i times', async (platform, expectedCount) => {
  await renderSettings(platform);

  expect(screen.queryAllByText('Add drive')).toHaveLength(expectedCount);
});
