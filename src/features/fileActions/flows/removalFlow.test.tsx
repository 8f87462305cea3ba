import { screen } from '@testing-library/react-native';

import { findAndPressButton, renderActionSheet, renderSelection } from '@test/fileActionsScreen';
import { ROOT_PATH } from '@test/renderApp';
import { pressButton, waitForResults } from '@test/searchScreen';

const FILES = { 'a.jpg': 'a', 'b.jpg': 'b', 'c.pdf': 'c' };
const ALL_RESULTS = ['Phone/a.jpg', 'Phone/b.jpg', 'Phone/c.pdf'];

const isImagePath = (path) => path.endsWith('.jpg');

test('Cancel in the confirmation returns to the actions and keeps the file', async () => {
  const { disk } = await renderActionSheet(FILES, 'Phone/a.jpg');
  pressButton('Move to trash');
  await findAndPressButton('Cancel');
  await screen.findByRole('button', { name: 'Copy path' });
  expect(disk.readFiles(ROOT_PATH)).toEqual(FILES);
});

test('a file that no trash takes is confirmed as a permanent deletion', async () => {
  const { disk, trash } = await renderActionSheet(FILES, 'Phone/c.pdf');
  trash.supportsPath = isImagePath;
  pressButton('Move to trash');
  await screen.findByText(/This can’t be undone/);
  expect(screen.queryByRole('button', { name: 'Move to trash' })).toBeNull();
  pressButton('Delete permanently');
  await screen.findByText('Deleted permanently');
  expect(disk.listPaths(ROOT_PATH)).toEqual(['a.jpg', 'b.jpg']);
});

test('a directory is named with its live file count and size, hidden files included', async () => {
  const files = { 'Trip/a.jpg': { size: 1024 }, 'Trip/.cache/b': { size: 1024 } };
  const { disk } = await renderActionSheet(files, 'Phone/Trip');
  disk.writeFile(`${ROOT_PATH}/Trip/new.jpg`, { size: 1024 });
  pressButton('Move to trash');
  await screen.findByText('Folder with 3 files · 3 KB');
  pressButton('Move to trash');
  await screen.findByText('Moved to trash');
  await waitForResults([]);
});

test('a mixed selection confirms both counts, then trashes and deletes', async () => {
  const { services, disk, trash } = await renderSelection(FILES, ALL_RESULTS);
  trash.supportsPath = isImagePath;
  pressButton('Trash');
  await screen.findByText('Move 2 to trash and delete 1 permanently?');
  pressButton('Trash and delete permanently');
  await screen.findByText('Moved 2 to trash and deleted 1 permanently');
  expect(trash.trashedPaths).toHaveLength(2);
  expect(disk.listPaths(ROOT_PATH)).toEqual([]);
  expect(services.haptics.events.at(-1)).toBe('success');
});

describe('a trash that turns out unsupported asks again', () => {
  async function renderSecondConfirmation() {
    const app = await renderActionSheet(FILES, 'Phone/a.jpg');
    app.trash.outcome = 'unsupported';
    pressButton('Move to trash');
    await screen.findByText('Move to trash?');
    pressButton('Move to trash');
    await screen.findByText(/didn’t take it after all/);
    return app;
  }

  test('and Cancel keeps the file', async () => {
    const { disk } = await renderSecondConfirmation();
    pressButton('Cancel');
    await screen.findByText('Removed 0 of 1; cancelled');
    expect(disk.readFiles(ROOT_PATH)).toEqual(FILES);
    await waitForResults(ALL_RESULTS);
  });

  test('and Delete permanently deletes it', async () => {
    const { disk } = await renderSecondConfirmation();
    pressButton('Delete permanently');
    await screen.findByText('Deleted permanently');
    expect(disk.listPaths(ROOT_PATH)).toEqual(['b.jpg', 'c.pdf']);
  });
});

test('a file that is already gone says so without a confirmation', async () => {
  const { disk } = await renderActionSheet(FILES, 'Phone/a.jpg');
  disk.removePath(`${ROOT_PATH}/a.jpg`);
  pressButton('Move to trash');
  await screen.findByText('a.jpg no longer exists');
  await waitForResults(['Phone/b.jpg', 'Phone/c.pdf']);
});

test('a failed trash keeps the result and says why', async () => {
  const { trash } = await renderActionSheet(FILES, 'Phone/a.jpg');
  trash.outcome = 'failed';
  pressButton('Move to trash');
  await screen.findByText('Move to trash?');
  pressButton('Move to trash');
  await screen.findByText('Couldn’t remove it. The storage reported an error.');
  await waitForResults(ALL_RESULTS);
});
