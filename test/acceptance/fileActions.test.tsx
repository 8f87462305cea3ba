import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderIndexedApp, ROOT_PATH } from '../renderApp';
import { getResult, pressButton, selectResults, typeQuery, waitForResults } from '../searchScreen';

test('check 9: two results move into X, show paths in X, and export as a header and 2 rows', async () => {
  const { services } = await renderIndexedApp({
    'Docs/note a.txt': 'first',
    'note b.txt': 'second',
    'X/other.pdf': 'other',
  });
  typeQuery('note');
  await waitForResults(['Phone/Docs/note a.txt', 'Phone/note b.txt']);

  selectResults('Phone/Docs/note a.txt', 'Phone/note b.txt');
  services.directoryPicker.queuePick(`${ROOT_PATH}/X`);
  pressButton('Move to…');
  await screen.findByText('Moved 2 items to X');
  await waitForResults(['Phone/X/note a.txt', 'Phone/X/note b.txt']);
  expect(services.fileSource.disk.readFiles(ROOT_PATH)).toEqual({
    'X/note a.txt': 'first',
    'X/note b.txt': 'second',
    'X/other.pdf': 'other',
  });

  selectResults('Phone/X/note a.txt', 'Phone/X/note b.txt');
  pressButton('Export CSV');
  await waitFor(() => expect(services.sharing.csvFiles).toHaveLength(1));
  const [header, ...records] = services.sharing.csvFiles[0].text.trimEnd().split('\r\n');
  expect(header).toBe('\ufeffname,path,size_bytes,modified_iso,kind');
  expect(records.sort()).toEqual([
    expect.stringMatching(/^note a\.txt,Phone\/X\/note a\.txt,5,[^,]+,document$/),
    expect.stringMatching(/^note b\.txt,Phone\/X\/note b\.txt,6,[^,]+,document$/),
  ]);
});

test('check 12: a confirmed Move to trash removes the result from the list and the disk', async () => {
  const { services } = await renderIndexedApp({ 'old.jpg': 'old', 'new.jpg': 'new' });
  typeQuery('jpg');
  await waitForResults(['Phone/old.jpg', 'Phone/new.jpg']);

  fireEvent.press(getResult('Phone/old.jpg'));
  await screen.findByRole('button', { name: 'Move to trash' });
  pressButton('Move to trash');
  await screen.findByText('Move to trash?');
  expect(services.fileSource.disk.hasPath(`${ROOT_PATH}/old.jpg`)).toBe(true);
  pressButton('Move to trash');

  await screen.findByText('Moved to trash');
  await waitForResults(['Phone/new.jpg']);
  expect(services.fileSource.disk.listPaths(ROOT_PATH)).toEqual(['new.jpg']);
});
