import { act, screen, waitFor } from '@testing-library/react-native';

import { renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { pressButton, selectResults, typeQuery, waitForResults } from '@test/searchScreen';

const FILES = { 'a.txt': { size: 1024 }, 'b.txt': { size: 2048 }, 'c.txt': { size: 4096 } };

async function renderWithSelection(files = FILES, options = {}) {
  const app = await renderIndexedApp(files, options);
  typeQuery('txt');
  selectResults('Phone/a.txt', 'Phone/b.txt');
  return app;
}

test('the header shows the count and the total size of the selection', async () => {
  await renderWithSelection();
  expect(await screen.findByText('2 selected · 3 KB')).toBeOnTheScreen();
});

test('the tab bar is hidden while rows are selected', async () => {
  await renderWithSelection();
  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
});

test('Select all selects every match, past the loaded page', async () => {
  const olderFiles = Array.from({ length: 700 }, (_, n) => [`old${n}.txt`, { modifiedAt: 1 }]);
  await renderWithSelection({ ...FILES, ...Object.fromEntries(olderFiles) });
  pressButton('Select all');
  expect(await screen.findByText(/^703 selected/)).toBeOnTheScreen();
});

test('Select all is disabled while a token is invalid', async () => {
  await renderIndexedApp(FILES);
  typeQuery('txt size:>big');
  selectResults('Phone/a.txt');
  expect(screen.getByRole('button', { name: 'Select all' })).toBeDisabled();
});

test('a sync that adds a file keeps the selection', async () => {
  const { services } = await renderWithSelection();
  services.fileSource.disk.writeFile(`${ROOT_PATH}/0.txt`, { size: 1 });
  act(() => services.appLifecycle.leaveAndReturn());
  await waitForResults(['Phone/0.txt', 'Phone/a.txt', 'Phone/b.txt', 'Phone/c.txt']);
  const selectedNames = screen
    .getAllByRole('button', { name: /\.txt$/, selected: true })
    .map((row) => row.props.testID);
  expect(selectedNames.sort()).toEqual(['result:Phone/a.txt', 'result:Phone/b.txt']);
});

test('a file that a sync finds deleted leaves the selection', async () => {
  const { services } = await renderWithSelection();
  services.fileSource.disk.removePath(`${ROOT_PATH}/a.txt`);
  act(() => services.appLifecycle.leaveAndReturn());
  expect(await screen.findByText('1 selected · 2 KB')).toBeOnTheScreen();
});

test('a new query clears the selection', async () => {
  const { container } = await renderWithSelection();
  act(() => container.search.getState().runQuery('a.'));
  expect(screen.queryByText(/selected/)).toBeNull();
});

test('where the platform can drag, a selected row drags the selected files', async () => {
  const { services } = await renderWithSelection(FILES, { capabilities: { hasDragSource: true } });
  await waitFor(() => {
    const names = services.views
      .getDraggableEntries()
      .flat()
      .map((entry) => entry.name);
    expect(new Set(names)).toEqual(new Set(['a.txt', 'b.txt']));
  });
});
