import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { getResultPaths, pressButton, typeQuery, waitForResults } from '@test/searchScreen';

const FILES = {
  'a.txt': { size: 2048, modifiedAt: 3000 },
  'b.txt': { size: 3072, modifiedAt: 1000 },
  'c.txt': { size: 1024, modifiedAt: 2000 },
};

function toPaths(names) {
  return [...names].map((name) => `Phone/${name}.txt`);
}

test('results are sorted by modification time, descending, by default', async () => {
  await renderIndexedApp(FILES);
  typeQuery('txt');
  expect(getResultPaths()).toEqual(toPaths('acb'));
});

test.each([
  ['Name', 'abc'],
  ['Path', 'abc'],
  ['Size', 'bac'],
  ['Date', 'bca'],
])('tapping the %s chip gives the order %s', async (label, expectedOrder) => {
  await renderIndexedApp(FILES);
  typeQuery('txt');
  pressButton(new RegExp(`^Sort by ${label}`));
  expect(getResultPaths()).toEqual(toPaths(expectedOrder));
});

test('the sort order survives a restart', async () => {
  const { services } = await renderIndexedApp(FILES);
  typeQuery('txt');
  pressButton('Sort by Size');
  await renderApp(services);
  typeQuery('txt');
  expect(getResultPaths()).toEqual(toPaths('bac'));
});

test('the grid and its icon size survive a restart', async () => {
  const { services } = await renderIndexedApp(FILES);
  typeQuery('txt');
  pressButton('Show as grid');
  fireEvent(screen.getByLabelText('Icon size'), 'valueChange', 160);
  await renderApp(services);
  typeQuery('txt');
  expect(screen.getByLabelText('Icon size').props.value).toBe(160);
});

test('the status line shows the match count and the total size', async () => {
  await renderIndexedApp(FILES);
  typeQuery('txt');
  expect(await screen.findByText('3 · 6 KB')).toBeOnTheScreen();
});

test('the matched part of a name is drawn as its own text', async () => {
  await renderIndexedApp({ 'Report.pdf': '' });
  typeQuery('epo');
  expect(screen.getByText('epo')).toBeOnTheScreen();
});

test('reaching the end of the list loads the rows past 500', async () => {
  const files = Object.fromEntries(Array.from({ length: 620 }, (_, n) => [`file${n}.txt`, '']));
  const { container } = await renderIndexedApp(files);
  typeQuery('file');
  fireEvent(screen.getByTestId('result-list'), 'endReached');
  expect(container.search.getState().results.rows).toHaveLength(620);
});

test('pull to refresh drops a file that was deleted', async () => {
  const { services } = await renderIndexedApp(FILES);
  typeQuery('txt');
  services.fileSource.disk.removePath(`${ROOT_PATH}/b.txt`);
  act(() => screen.getByTestId('result-list').props.refreshControl.props.onRefresh());
  await waitForResults(toPaths('ac'));
});

test('modified:today is evaluated again on returning to the app', async () => {
  const now = new Date(2026, 2, 11, 23, 0).getTime();
  const { services } = await renderIndexedApp({ 'a.txt': { modifiedAt: now } }, { now });
  typeQuery('modified:today');
  await waitForResults(toPaths('a'));
  services.clock.advanceTime(2 * 60 * 60 * 1000);
  act(() => services.appLifecycle.leaveAndReturn());
  await waitForResults([]);
});
