import { act, screen, waitFor } from '@testing-library/react-native';

import { findAndPressButton, renderSelection } from '@test/fileActionsScreen';
import { ROOT_PATH } from '@test/renderApp';
import { pressButton, waitForResults } from '@test/searchScreen';

const FILES = { 'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c', 'd?.txt': 'd' };
const ALL_RESULTS = Object.keys(FILES).map((name) => `Phone/${name}`);
const OUTSIDE_PATH = '/storage/emulated/0/Backup';

function startTransfer({ services }, label, destinationPath) {
  services.directoryPicker.queuePick(destinationPath);
  pressButton(label);
}

test('a copy into the root numbers the duplicate and ends the selection', async () => {
  const app = await renderSelection(FILES, ['Phone/a.txt']);
  startTransfer(app, 'Copy to…', ROOT_PATH);
  await screen.findByText('Copied 1 item to Phone');
  await waitForResults([...ALL_RESULTS, 'Phone/a (2).txt']);
  expect(screen.getByRole('tab', { name: 'Search' })).toBeOnTheScreen();
  expect(app.services.haptics.events.at(-1)).toBe('success');
  expect(app.services.directoryPicker.releasedRoots).toEqual([]);
});

test('a move outside the index drops the result, says so and releases the grant', async () => {
  const app = await renderSelection(FILES, ['Phone/a.txt']);
  startTransfer(app, 'Move to…', OUTSIDE_PATH);
  await screen.findByText('Moved 1 item outside the indexed folders, so it left the results');
  await waitForResults(ALL_RESULTS.slice(1));
  expect(app.disk.readFiles(OUTSIDE_PATH)).toEqual({ 'a.txt': 'a' });
  expect(app.services.directoryPicker.releasedRoots).toMatchObject([{ name: 'Backup' }]);
});

test('a moved directory shows its descendants under the new path', async () => {
  const app = await renderSelection({ 'Trip/Day/a.jpg': 'a' }, ['Phone/Trip']);
  startTransfer(app, 'Move to…', `${ROOT_PATH}/X`);
  await waitForResults(['Phone/X', 'Phone/X/Trip', 'Phone/X/Trip/Day', 'Phone/X/Trip/Day/a.jpg']);
});

test('a move into the current directory says that the file is already there', async () => {
  const app = await renderSelection(FILES, ['Phone/a.txt']);
  startTransfer(app, 'Move to…', ROOT_PATH);
  await screen.findByText('Already in Phone');
  expect(app.disk.readFiles(ROOT_PATH)).toEqual(FILES);
});

test('a cancelled picker keeps the selection and the files', async () => {
  const app = await renderSelection(FILES, ['Phone/a.txt']);
  startTransfer(app, 'Move to…', null);
  await waitFor(() => expect(app.services.directoryPicker.requests).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Move to…' })).toBeOnTheScreen();
  expect(app.disk.readFiles(ROOT_PATH)).toEqual(FILES);
});

test('a double tap opens one picker', async () => {
  const app = await renderSelection(FILES, ['Phone/a.txt']);
  startTransfer(app, 'Copy to…', OUTSIDE_PATH);
  pressButton('Copy to…');
  await screen.findByText('Copied 1 item to Backup, which isn’t indexed');
  expect(app.services.directoryPicker.requests).toHaveLength(1);
});

test('one rejected name gives "Moved 3 of 4; 1 failed" and a list with its reason', async () => {
  const app = await renderSelection(FILES, ALL_RESULTS);
  app.disk.addVolume(OUTSIDE_PATH, { forbiddenNamePattern: /\?/ });
  startTransfer(app, 'Move to…', OUTSIDE_PATH);
  await screen.findByText('Moved 3 of 4; 1 failed');
  expect(app.services.haptics.events.at(-1)).toBe('failure');
  await waitForResults(['Phone/d?.txt']);

  pressButton('Details');
  expect(await screen.findByText('The destination doesn’t accept this name')).toBeOnTheScreen();
  expect(screen.getByText(/Backup isn’t indexed/)).toBeOnTheScreen();
});

test('opening a sheet hides the toast of a failed batch', async () => {
  const app = await renderSelection(FILES, ALL_RESULTS);
  app.disk.addVolume(OUTSIDE_PATH, { forbiddenNamePattern: /\?/ });
  startTransfer(app, 'Move to…', OUTSIDE_PATH);
  await screen.findByText('Moved 3 of 4; 1 failed');

  pressButton('Trash');
  await screen.findByRole('button', { name: 'Cancel' });

  expect(screen.queryByText('Moved 3 of 4; 1 failed')).not.toBeOnTheScreen();
});

test('a full destination keeps the source and says why', async () => {
  const app = await renderSelection(FILES, ['Phone/a.txt']);
  app.disk.addVolume(OUTSIDE_PATH, { freeByteCount: 0 });
  startTransfer(app, 'Move to…', OUTSIDE_PATH);
  await screen.findByText('Couldn’t move it. There isn’t enough free space.');
  expect(app.disk.readFiles(ROOT_PATH)).toEqual(FILES);
});

test('four failures with one reason give a toast with that reason, which Dismiss closes', async () => {
  const app = await renderSelection(FILES, ALL_RESULTS);
  app.disk.addVolume(OUTSIDE_PATH, { freeByteCount: 0 });
  startTransfer(app, 'Move to…', OUTSIDE_PATH);
  await screen.findByText('Moved 0 of 4; 4 failed. There isn’t enough free space.');
  pressButton('Dismiss');
  await waitFor(() => expect(screen.queryByText(/4 failed/)).toBeNull());
});

test('Cancel in the progress sheet stops a copy after the finished files', async () => {
  const app = await renderSelection(FILES, ALL_RESULTS);
  let resumeCopy;
  let copyCount = 0;
  app.faults.interceptCalls(async ({ method }) => {
    if (method !== 'copyFile' || ++copyCount < 2) return;
    await new Promise((resolve) => (resumeCopy = resolve));
  });
  startTransfer(app, 'Copy to…', OUTSIDE_PATH);
  const progressBar = await screen.findByRole('progressbar', { name: 'Copying to Backup' });
  expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();

  await findAndPressButton('Cancel');
  await act(async () => resumeCopy());
  await screen.findByText('Copied 1 of 4; cancelled');
  expect(app.disk.listPaths(OUTSIDE_PATH)).toHaveLength(1);
});
