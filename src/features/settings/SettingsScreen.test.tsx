import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { openTab, pressButton, typeQuery, waitForResults } from '@test/searchScreen';
import { getSwitch, pressSwitch } from '@test/settingsScreen';

async function renderSettings(files = {}, options = {}) {
  const app = await renderIndexedApp(files, options);
  openTab('Settings');
  return app;
}

async function expectResults(queryText, expectedPaths) {
  openTab('Search');
  typeQuery(queryText);
  await waitForResults(expectedPaths);
}

describe('what to index', () => {
  test.each([
    ['Include hidden files', ['Phone/.notes', 'Phone/Notes.app', 'Phone/notes.txt']],
    ['Include package contents', ['Phone/Notes.app', 'Phone/Notes.app/notes', 'Phone/notes.txt']],
    ['Include folders', ['Phone/notes.txt']],
  ])('toggling "%s" gives %j without a rebuild', async (switchName, expectedPaths) => {
    await renderSettings({ 'notes.txt': '', '.notes': '', 'Notes.app/notes': '' });

    pressSwitch(switchName);

    await expectResults('notes', expectedPaths);
  });

  test('a switch keeps its value after a restart', async () => {
    const { services } = await renderSettings();
    pressSwitch('Include hidden files');

    await renderApp(services);
    openTab('Settings');

    expect(getSwitch('Include hidden files')).toBeChecked();
  });

  test('removing an exclusion indexes its directory again', async () => {
    const { container } = await renderSettings({ 'Docs/Old/a.txt': '' });
    const volumeId = container.indexStatus.getState().volumes[0].id;
    await act(() =>
      container.indexManager.excludeDirectory({ volumeId, relativePath: 'Docs/Old' }),
    );
    expect(screen.getByText('Phone/Docs')).toBeOnTheScreen();

    pressButton('Stop excluding Old');

    await screen.findByText('Old will be indexed again');
    await expectResults('a.txt', ['Phone/Docs/Old/a.txt']);
  });
});

describe('quick access', () => {
  const NOTIFICATION_SWITCH_NAME = 'Show persistent bar entry';
  const renderAndroidSettings = (settings = {}) =>
    renderSettings({}, { platform: 'android', settings });

  test('is hidden on a platform that has neither capability', async () => {
    await renderSettings({}, { platform: 'ios' });

    expect(screen.queryByText('Quick access')).toBeNull();
  });

  test('"Start with device" enables the boot receiver', async () => {
    const { services } = await renderAndroidSettings();

    pressSwitch('Start with device');

    expect(services.backgroundSync.startsOnBoot).toBe(true);
  });

  test('a granted notification permission turns the switch on and posts the notification', async () => {
    const { services } = await renderAndroidSettings();

    pressSwitch(NOTIFICATION_SWITCH_NAME);

    await waitFor(() => expect(getSwitch(NOTIFICATION_SWITCH_NAME)).toBeChecked());
    expect(services.ongoingNotification.isVisible).toBe(true);
  });

  test('a refused notification permission leaves the switch off and says why', async () => {
    const { services } = await renderAndroidSettings();
    services.ongoingNotification.isAllowed = false;

    pressSwitch(NOTIFICATION_SWITCH_NAME);

    expect(await screen.findByText(/Allow notifications/)).toBeOnTheScreen();
    expect(getSwitch(NOTIFICATION_SWITCH_NAME)).not.toBeChecked();
  });

  test('"Open settings" after a refused notification permission opens the system settings', async () => {
    const { services } = await renderAndroidSettings();
    services.ongoingNotification.isAllowed = false;
    pressSwitch(NOTIFICATION_SWITCH_NAME);
    await screen.findByText(/Allow notifications/);

    pressButton('Open settings');

    expect(services.ongoingNotification.settingsOpenCount).toBe(1);
  });

  test('switching the notification off removes it', async () => {
    const { services } = await renderAndroidSettings({ showOngoingNotification: true });

    pressSwitch(NOTIFICATION_SWITCH_NAME);

    expect(services.ongoingNotification.isVisible).toBe(false);
  });
});

describe('"Rebuild index"', () => {
  test('finds a file that was added since the last sync', async () => {
    const { services } = await renderSettings({ 'a.txt': '' });
    services.fileSource.disk.writeFile(`${ROOT_PATH}/b.txt`);

    pressButton('Rebuild index');

    await expectResults('*.txt', ['Phone/a.txt', 'Phone/b.txt']);
  });

  test('shows the progress while the traversal runs', async () => {
    const { services } = await renderSettings({ 'a.txt': '' });
    let releaseListings;
    const listingsReleased = new Promise((resolve) => (releaseListings = resolve));
    services.fileSource.faults.interceptCalls(({ method }) =>
      method === 'listDirectories' ? listingsReleased : undefined,
    );

    pressButton('Rebuild index');

    expect(await screen.findByText('Indexing… 1 file')).toBeOnTheScreen();
    releaseListings();
    expect(await screen.findByText('Read every folder again')).toBeOnTheScreen();
  });
});

test('the footer states the privacy promise and the version', async () => {
  await renderSettings();

  expect(screen.getByText('Filespot works offline and collects no data')).toBeOnTheScreen();
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});
