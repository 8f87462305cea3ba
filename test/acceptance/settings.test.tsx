import { act, screen } from '@testing-library/react-native';

import { renderIndexedApp } from '@test/renderApp';
import { openTab, pressButton, typeQuery, waitForResults } from '@test/searchScreen';
import { connectUsbVolume, pressSwitch, USB_VOLUME } from '@test/settingsScreen';

test('check 10: .env is found only after hidden files are included and the index is rebuilt', async () => {
  await renderIndexedApp({ '.env': 'KEY=1', 'notes.txt': '' });
  typeQuery('.env');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();

  openTab('Settings');
  pressSwitch('Include hidden files');
  pressButton('Rebuild index');
  openTab('Search');

  await waitForResults(['Phone/.env']);
});

test('check 11: the files of a connected volume are found until it is disconnected', async () => {
  const app = await renderIndexedApp({ 'report.txt': '' });
  const { capabilities, directoryPicker, externalVolumes, appLifecycle } = app.services;
  const volumePath = connectUsbVolume(app, { 'Backups/report.pdf': '' });
  if (!capabilities.detectsExternalVolumes) {
    directoryPicker.queuePick(volumePath);
    openTab('Settings');
    pressButton('Add drive');
    openTab('Search');
  }
  typeQuery('report');
  await waitForResults(['Phone/report.txt', 'USB-A/Backups/report.pdf']);

  act(() => externalVolumes.disconnectVolume(USB_VOLUME.uuid));
  if (!capabilities.detectsExternalVolumes) act(() => appLifecycle.leaveAndReturn());

  await waitForResults(['Phone/report.txt']);
});
