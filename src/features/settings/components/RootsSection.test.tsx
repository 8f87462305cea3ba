import { act, screen } from '@testing-library/react-native';

import { renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { openTab, pressButton, typeQuery, waitForResults } from '@test/searchScreen';
import { syncVolumes } from '@test/settingsScreen';

const NOW = new Date(2026, 2, 12, 14, 32).getTime();
const MUSIC_PATH = '/storage/emulated/0/Music';

async function renderSettings(options = {}) {
  const app = await renderIndexedApp({ 'a.txt': '', 'Docs/b.txt': '' }, { now: NOW, ...options });
  app.services.fileSource.disk.writeFiles(MUSIC_PATH, { 'c.txt': '' });
  openTab('Settings');
  return app;
}

async function expectIndexedFiles(expectedPaths) {
  openTab('Search');
  typeQuery('*.txt');
  await waitForResults(expectedPaths);
}

test('a root shows its name, file count and last sync', async () => {
  await renderSettings();

  expect(screen.getByText('Phone')).toBeOnTheScreen();
  expect(screen.getByText('2 files · Synced 14:32')).toBeOnTheScreen();
});

test('a denied directory is counted on its root', async () => {
  const app = await renderSettings();
  app.services.fileSource.faults.setListingStatus(`${ROOT_PATH}/Docs`, 'denied');

  await syncVolumes(app);

  expect(screen.getByText('1 unreadable folder')).toBeOnTheScreen();
});

test('"Add folder" indexes a second root beside the first', async () => {
  const { services } = await renderSettings();
  services.directoryPicker.queuePick(MUSIC_PATH);

  pressButton('Add folder');

  await screen.findByText('Music');
  await expectIndexedFiles(['Phone/a.txt', 'Phone/Docs/b.txt', 'Music/c.txt']);
});

test('"Change" replaces the root and its entries', async () => {
  const { services } = await renderSettings();
  services.directoryPicker.queuePick(MUSIC_PATH);

  pressButton('Change Phone');

  await screen.findByText('Music');
  await expectIndexedFiles(['Music/c.txt']);
});

test('a confirmed removal drops the root and leaves its files on disk', async () => {
  const { services } = await renderSettings();

  pressButton('Remove Phone');
  await screen.findByText('Stop searching Phone?');
  pressButton('Remove');

  expect(await screen.findByText('Choose where Filespot searches')).toBeOnTheScreen();
  expect(services.fileSource.disk.hasPath(`${ROOT_PATH}/a.txt`)).toBe(true);
});

test('a cancelled removal keeps the root', async () => {
  await renderSettings();

  pressButton('Remove Phone');
  await screen.findByText('Stop searching Phone?');
  pressButton('Cancel');

  await expectIndexedFiles(['Phone/a.txt', 'Phone/Docs/b.txt']);
});

test('a removal that cannot be stored shows an error', async () => {
  const { services } = await renderSettings();
  services.databases.isDiskFull = true;

  pressButton('Remove Phone');
  await screen.findByText('Stop searching Phone?');
  pressButton('Remove');

  expect(await screen.findByText('Couldn’t remove Phone. Try again.')).toBeOnTheScreen();
});

test('"Re-grant" restores a root whose access was revoked', async () => {
  const app = await renderSettings();
  const { fileSource, directoryPicker } = app.services;
  act(() => fileSource.revokeAccess(fileSource.getRoot(ROOT_PATH)));
  await syncVolumes(app);
  expect(screen.getByText('Access lost')).toBeOnTheScreen();
  directoryPicker.queuePick(ROOT_PATH);

  pressButton('Re-grant access to Phone');

  await screen.findByRole('button', { name: 'Change Phone' });
  expect(screen.queryByText('Access lost')).toBeNull();
});

test('"Whole phone" merges the roots into the shared storage and is not offered again', async () => {
  await renderSettings({ platform: 'android' });

  pressButton('Whole phone');
  await screen.findByText('Search the whole phone?');
  pressButton('Continue');

  expect(await screen.findByText('3 files · Synced 14:32')).toBeOnTheScreen();
  expect(screen.queryByText('Phone')).toBeNull();
  expect(screen.queryByText('Whole phone')).toBeNull();
});
