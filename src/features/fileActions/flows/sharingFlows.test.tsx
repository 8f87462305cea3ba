import { screen, waitFor } from '@testing-library/react-native';

import { findAndPressButton, renderSelection } from '@test/fileActionsScreen';
import { ROOT_PATH } from '@test/renderApp';
import { pressButton } from '@test/searchScreen';

const FILES = { 'a.txt': 'a', 'b.txt': 'b', 'Docs/c.txt': 'c' };
const TWO_FILES = ['Phone/a.txt', 'Phone/b.txt'];

describe('Share', () => {
  test('passes the selected files in one request', async () => {
    const { services } = await renderSelection(FILES, TWO_FILES);
    pressButton('Share');
    await screen.findByText('Sharing 2 files');
    const [entries] = services.sharing.sharedFiles;
    expect(entries.map(({ path }) => path).sort()).toEqual(TWO_FILES);
  });

  test('of more files than the platform takes is refused with the limit', async () => {
    const options = { capabilities: { maxSharedFileCount: 2 } };
    const { services } = await renderSelection(FILES, [...TWO_FILES, 'Phone/Docs/c.txt'], options);
    pressButton('Share');
    await screen.findByText('You can share up to 2 files at once; 3 are selected');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('of a selection with a directory is refused', async () => {
    const { services } = await renderSelection(FILES, ['Phone/a.txt', 'Phone/Docs']);
    pressButton('Share');
    await screen.findByText(/Folders can’t be shared/);
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('with a deleted file shares nothing and lists that file', async () => {
    const { services, disk } = await renderSelection(FILES, TWO_FILES);
    disk.removePath(`${ROOT_PATH}/a.txt`);
    pressButton('Share');
    await findAndPressButton('Details');
    await screen.findByText('It no longer exists');
    expect(services.sharing.sharedFiles).toEqual([]);
  });
});

describe('Export CSV', () => {
  test('after Select all covers 1,200 matches in order, in a file named by the time', async () => {
    const names = Array.from({ length: 1200 }, (_, index) => `file ${index}.txt`);
    const { services } = await renderSelection(
      Object.fromEntries(names.map((name) => [name, ''])),
      ['Phone/file 0.txt'],
      {
        now: new Date(2026, 2, 5, 9, 7).getTime(),
        settings: { sortField: 'name', sortDirection: 'asc' },
      },
    );
    pressButton('Select all');
    pressButton('Export CSV');
    await screen.findByText('Exported 1,200 results');
    await waitFor(() => expect(services.sharing.csvFiles).toHaveLength(1));
    const [{ fileName, text }] = services.sharing.csvFiles;
    const records = text.trimEnd().split('\r\n').slice(1);
    expect(fileName).toBe('search-export-20260305-0907.csv');
    expect(records.map((record) => record.split(',')[0])).toEqual(names);
  });

  test('that cannot be written says so', async () => {
    const { services } = await renderSelection(FILES, TWO_FILES);
    services.sharing.error = new Error('ENOSPC');
    pressButton('Export CSV');
    expect(await screen.findByText(/Couldn’t export the CSV file/)).toBeOnTheScreen();
  });
});
