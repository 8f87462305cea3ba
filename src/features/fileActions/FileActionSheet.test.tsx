import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InMemoryFileSource } from '@test/fakes/inMemoryFileSource';
import { openActionSheet, renderActionSheet, renderAllResults } from '@test/fileActionsScreen';
import { ROOT_PATH } from '@test/renderApp';
import { getQueryField, pressButton, waitForResults } from '@test/searchScreen';

const FILES = { 'Docs/Report.pdf': 'report', 'top.txt': 'top' };
const REPORT = 'Phone/Docs/Report.pdf';
const ALL_RESULTS = ['Phone/Docs', REPORT, 'Phone/top.txt'];

const queryButton = (name) => screen.queryByRole('button', { name });

describe('handing a file to another app', () => {
  test.each([
    ['Open', 'openEntry', 'Opening Report.pdf'],
    ['Open with…', 'openEntryWithChooser', 'Opening Report.pdf'],
    ['Show in file browser', 'showInFileBrowser', 'Opening the file browser'],
    ['Open in shell', 'openInShell', 'Opened in shell'],
  ])('%s calls %s and shows "%s"', async (label, method, message) => {
    const { services } = await renderActionSheet(FILES, REPORT);
    pressButton(label);
    await screen.findByText(message);
    expect(services.fileLauncher.launches).toMatchObject([{ method, entry: { path: REPORT } }]);
  });

  test.each([
    ['Open', 'No installed app can open this kind of file'],
    ['Open in shell', 'No shell app installed'],
  ])('%s without an app shows "%s"', async (label, message) => {
    const { services } = await renderActionSheet(FILES, REPORT);
    Object.assign(services.fileLauncher, { outcome: 'noApp', shellOutcome: 'noApp' });
    pressButton(label);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('Show in file browser without an app copies the path and says so', async () => {
    const { services } = await renderActionSheet(FILES, REPORT);
    services.fileLauncher.outcome = 'noApp';
    pressButton('Show in file browser');
    await screen.findByText(/the path was copied/);
    expect(services.clipboard.text).toBe(`${ROOT_PATH}/Docs/Report.pdf`);
  });

  test('Share passes the file to the share sheet', async () => {
    const { services } = await renderActionSheet(FILES, REPORT);
    pressButton('Share');
    await screen.findByText('Sharing 1 file');
    expect(services.sharing.sharedFiles).toMatchObject([[{ path: REPORT }]]);
  });

  test('Open on a deleted file says so, launches nothing and drops the result', async () => {
    const { services, disk } = await renderActionSheet(FILES, REPORT);
    disk.removePath(`${ROOT_PATH}/Docs/Report.pdf`);
    pressButton('Open');
    await screen.findByText('Report.pdf no longer exists');
    await waitForResults(['Phone/Docs', 'Phone/top.txt']);
    expect(services.fileLauncher.launches).toEqual([]);
  });

  test('Open after a revocation keeps the results and offers Re-grant', async () => {
    const { services } = await renderActionSheet(FILES, REPORT);
    services.fileSource.revokeAccess(services.fileSource.getRoot(ROOT_PATH));
    pressButton('Open');
    await screen.findByText('Couldn’t open it. Access to the folder was lost.');
    await screen.findByText('Access to Phone lost');
    await waitForResults(ALL_RESULTS);
  });

  test('Open on a file that was evicted to iCloud downloads it first', async () => {
    const { services, disk } = await renderActionSheet(FILES, REPORT);
    disk.removePath(`${ROOT_PATH}/Docs/Report.pdf`);
    disk.addPlaceholder(`${ROOT_PATH}/Docs/Report.pdf`, { contents: 'report' });
    pressButton('Open');
    await screen.findByText('Opening Report.pdf');
    expect(disk.readFiles(ROOT_PATH)).toEqual(FILES);
    expect(services.fileLauncher.launches).toHaveLength(1);
  });
});

describe('Copy path', () => {
  test('gives the file system path', async () => {
    const { services } = await renderActionSheet(FILES, REPORT);
    pressButton('Copy path');
    await screen.findByText('Path copied');
    expect(services.clipboard.text).toBe(`${ROOT_PATH}/Docs/Report.pdf`);
  });

  test('gives the display path where the provider has no file system path', async () => {
    const fileSource = new InMemoryFileSource({ volume: { hasDocumentIds: true } });
    const { services } = await renderActionSheet(FILES, REPORT, { fileSource });
    pressButton('Copy path');
    await screen.findByText('Path copied');
    expect(services.clipboard.text).toBe(REPORT);
  });
});

describe('directory actions', () => {
  test('a directory offers neither Open with… nor Share', async () => {
    await renderActionSheet(FILES, 'Phone/Docs');
    expect(queryButton('Open')).toBeOnTheScreen();
    expect(queryButton('Open with…')).toBeNull();
    expect(queryButton('Share')).toBeNull();
  });

  test.each([REPORT, 'Phone/Docs'])('Search in this folder on %s lists Docs', async (path) => {
    await renderActionSheet(FILES, path);
    pressButton('Search in this folder');
    await waitForResults([REPORT]);
    expect(getQueryField().props.value).toBe('//Phone/Docs/ ');
  });

  test('Exclude this folder drops its results and no file, and Undo restores them', async () => {
    const { disk } = await renderActionSheet(FILES, REPORT);
    pressButton('Exclude this folder');
    await screen.findByText('Excluded Docs from search');
    await waitForResults(['Phone/top.txt']);
    expect(disk.readFiles(ROOT_PATH)).toEqual(FILES);
    pressButton('Undo');
    await waitForResults(ALL_RESULTS);
  });

  test('Exclude this folder is disabled for a file in the root', async () => {
    await renderActionSheet(FILES, 'Phone/top.txt');
    expect(queryButton('Exclude this folder')).toBeDisabled();
  });
});

test('a stale entry offers only Copy path and Re-grant, which restores access', async () => {
  const { container, services } = await renderAllResults(FILES);
  services.fileSource.revokeAccess(services.fileSource.getRoot(ROOT_PATH));
  await act(() => container.indexManager.syncVolumes());
  await openActionSheet(REPORT);
  for (const name of ['Open', 'Share', 'Rename', 'Move to trash']) {
    expect(queryButton(name)).toBeNull();
  }

  services.directoryPicker.queuePick(ROOT_PATH);
  fireEvent.press(screen.getByText(/needs access to Phone again/));
  await waitFor(() => expect(screen.queryByText('Access to Phone lost')).toBeNull());
});
