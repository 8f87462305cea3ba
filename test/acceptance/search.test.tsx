import { act, screen } from '@testing-library/react-native';

import { createDevice, renderApp, renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import {
  getResultPaths,
  pressButton,
  typeKeys,
  typeQuery,
  waitForResults,
} from '@test/searchScreen';

const MEGABYTE = 1024 ** 2;

test('check 1: choosing a directory of 3 files on the first run indexes them', async () => {
  const services = createDevice({ 'a.txt': 'a', 'b.txt': 'b', 'Docs/c.txt': 'c' });
  services.directoryPicker.queuePick(ROOT_PATH);
  await renderApp(services);

  pressButton('Choose folder');

  expect(await screen.findByText(/^3 files indexed/)).toBeOnTheScreen();
  expect(screen.getByText('Type to search 3 files')).toBeOnTheScreen();
});

test('check 2: every keystroke of "repo" lists Report.PDF without waiting', async () => {
  await renderIndexedApp({ 'Report.PDF': '', 'list.txt': '' });

  for (const key of 'repo') {
    typeKeys(key);
    expect(getResultPaths()).toEqual(['Phone/Report.PDF']);
  }
});

test('check 3: IMG_????.jpg returns only the name with four digits', async () => {
  await renderIndexedApp({ 'IMG_1234.jpg': '', 'IMG_12345.jpg': '' });

  typeQuery('IMG_????.jpg');

  await waitForResults(['Phone/IMG_1234.jpg']);
});

test('check 4: kind:videos size:>500mb returns only the 600 MB video', async () => {
  await renderIndexedApp({
    'long.mp4': { size: 600 * MEGABYTE },
    'short.mp4': { size: 10 * MEGABYTE },
    'backup.zip': { size: 700 * MEGABYTE },
  });

  typeQuery('kind:videos size:>500mb');

  await waitForResults(['Phone/long.mp4']);
});

test('check 5: regex:IMG_( shows the inline error and leaves the results unchanged', async () => {
  await renderIndexedApp({ 'IMG_1234.jpg': '', 'notes.txt': '' });
  typeQuery('regex:IMG_');
  await waitForResults(['Phone/IMG_1234.jpg']);

  typeKeys('(');

  expect(screen.getByRole('alert')).toHaveTextContent(/regex:IMG_\(/);
  expect(getResultPaths()).toEqual(['Phone/IMG_1234.jpg']);
});

test('check 6: Docs/Invoices returns only the Invoices subtree', async () => {
  await renderIndexedApp({
    'Docs/Invoices/a.pdf': '',
    'Docs/Invoices/2025/b.pdf': '',
    'Docs/Other/c.pdf': '',
  });

  typeQuery('Docs/Invoices');

  await waitForResults([
    'Phone/Docs/Invoices',
    'Phone/Docs/Invoices/a.pdf',
    'Phone/Docs/Invoices/2025',
    'Phone/Docs/Invoices/2025/b.pdf',
  ]);
});

test('check 7: a file that another app creates is found after returning', async () => {
  const { services } = await renderIndexedApp({ 'old.txt': '' });

  act(() => services.appLifecycle.setForeground(false));
  services.fileSource.disk.writeFile(`${ROOT_PATH}/new.txt`, { contents: 'new' });
  act(() => services.appLifecycle.setForeground(true));
  typeQuery('new.txt');

  await waitForResults(['Phone/new.txt']);
});
