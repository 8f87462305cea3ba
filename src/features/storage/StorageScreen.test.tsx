import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { getResultPaths, pressButton } from '@test/searchScreen';
import { connectUsbVolume, syncVolumes } from '@test/settingsScreen';

const MEGABYTE = 1024 ** 2;
const FILES = {
  'Movies/short.mp4': { size: 100 * MEGABYTE, modifiedAt: 3000 },
  'Movies/long.mp4': { size: 600 * MEGABYTE, modifiedAt: 2000 },
  'My docs/scan.pdf': { size: 50 * MEGABYTE, modifiedAt: 1000 },
};

async function renderStorage(options = {}) {
  const app = await renderIndexedApp(FILES, options);
  pressButton('Storage');
  await screen.findByText('Largest files');
  return app;
}

test('shows the total and each kind with its size and file count', async () => {
  await renderStorage();

  expect(screen.getByText('750 MB')).toBeOnTheScreen();
  expect(screen.getByText('in 3 indexed files')).toBeOnTheScreen();
  expect(screen.getByLabelText('Videos, 700 MB, 2 files')).toBeOnTheScreen();
  expect(screen.getByLabelText('Documents, 50 MB, 1 file')).toBeOnTheScreen();
});

test('says that the system trash still takes space', async () => {
  await renderStorage();

  expect(screen.getByText(/system trash.*still take space/)).toBeOnTheScreen();
});

test('a connected external volume adds to the total, and a note says so', async () => {
  const app = await renderStorage({ platform: 'android' });

  connectUsbVolume(app, { 'backup.zip': { size: 50 * MEGABYTE } });
  await syncVolumes(app);

  expect(await screen.findByText('800 MB')).toBeOnTheScreen();
  expect(screen.getByText(/^Includes connected drives/)).toBeOnTheScreen();
});

test.each([
  ['Videos, 700 MB, 2 files', ['Phone/Movies/long.mp4', 'Phone/Movies/short.mp4']],
  ['Movies, 700 MB', ['Phone/Movies/long.mp4', 'Phone/Movies/short.mp4']],
  ['My docs, 50 MB', ['Phone/My docs/scan.pdf']],
  ['long.mp4, 600 MB', ['Phone/Movies/long.mp4']],
])('the row "%s" opens Search with %j, largest first', async (rowName, expectedPaths) => {
  await renderStorage();

  pressButton(rowName);

  await waitFor(() => expect(getResultPaths()).toEqual(expectedPaths));
  expect(screen.queryByText('Largest files')).toBeNull();
});

test('the figures follow a change in the index', async () => {
  const app = await renderStorage();
  app.services.fileSource.disk.removePath(`${ROOT_PATH}/Movies/short.mp4`);

  await syncVolumes(app);

  expect(await screen.findByText('650 MB')).toBeOnTheScreen();
});

test('Back returns to the start page', async () => {
  await renderStorage();

  pressButton('Back');

  expect(screen.getByText('Type to search 3 files')).toBeOnTheScreen();
});

test('an index without any bytes shows the empty state', async () => {
  await renderIndexedApp({ 'empty.txt': '' });

  act(() => router.push('/storage'));

  expect(await screen.findByText('Nothing to measure yet')).toBeOnTheScreen();
});
