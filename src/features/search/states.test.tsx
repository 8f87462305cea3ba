import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createDevice, renderApp, renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { getQueryField, pressButton, typeQuery, waitForResults } from '@test/searchScreen';

const FILES = { 'invoice.pdf': '', 'photo.jpg': '' };

describe('without files', () => {
  test('with no root the screen says "No folder chosen"', async () => {
    await renderApp(createDevice(), { welcomeSeen: true });
    expect(screen.getByText('No folder chosen')).toBeOnTheScreen();
  });

  test('"Choose folder" indexes the picked directory', async () => {
    const { services } = await renderApp(createDevice(FILES), { welcomeSeen: true });
    services.directoryPicker.queuePick(ROOT_PATH);
    pressButton('Choose folder');
    expect(await screen.findByText('Type to search 2 files')).toBeOnTheScreen();
  });

  test('a slow first traversal shows its progress', async () => {
    const { services } = await renderApp(createDevice({ ...FILES, 'a/b/c/d.txt': '' }), {
      welcomeSeen: true,
    });
    services.fileSource.faults.listingDelayMs = 300;
    services.directoryPicker.queuePick(ROOT_PATH);
    pressButton('Choose folder');
    expect(await screen.findByText('Indexing… 2 files')).toBeOnTheScreen();
  });

  test('an empty root says that it has no files', async () => {
    await renderIndexedApp();
    expect(await screen.findByText('No files here yet')).toBeOnTheScreen();
  });
});

describe('start page', () => {
  test('a quick filter runs its query', async () => {
    await renderIndexedApp(FILES);
    pressButton('Images');
    await waitForResults(['Phone/photo.jpg']);
  });

  test('it lists recently changed files, without those dated in the future', async () => {
    await renderIndexedApp({ 'now.txt': '', 'future.txt': { modifiedAt: Date.UTC(2099, 0) } });
    await screen.findByRole('button', { name: 'now.txt' });
    expect(screen.queryByRole('button', { name: 'future.txt' })).toBeNull();
  });

  test('a submitted query is offered after a restart', async () => {
    const { services } = await renderIndexedApp(FILES);
    typeQuery('invoice');
    fireEvent(getQueryField(), 'submitEditing');
    await renderApp(services);
    pressButton('Search again for invoice');
    await waitForResults(['Phone/invoice.pdf']);
  });

  test('Clear removes the recent searches', async () => {
    await renderIndexedApp(FILES, { settings: { recentQueries: ['invoice'] } });
    pressButton('Clear recent searches');
    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});

describe('no matches', () => {
  test('a query with no matches says so', async () => {
    await renderIndexedApp(FILES);
    typeQuery('zzz');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('tapping the nearest spelling runs it', async () => {
    await renderIndexedApp(FILES);
    typeQuery('invocie');
    fireEvent.press(await screen.findByRole('button', { name: 'invoice' }));
    await waitForResults(['Phone/invoice.pdf']);
  });

  test('matches on a disconnected volume are counted', async () => {
    const { container, services } = await renderIndexedApp(FILES);
    const volumePath = services.externalVolumes.addVolume({ uuid: 'A1', label: 'USB-A' });
    services.fileSource.disk.writeFiles(volumePath, { 'trip 1.mov': '', 'trip 2.mov': '' });
    await act(async () => {
      services.fileSource.disk.setVolumeMounted(volumePath, true);
      await container.indexManager.addRoot(services.fileSource.getRoot(volumePath), 'external');
      await container.indexManager.syncVolumes();
      services.fileSource.disk.setVolumeMounted(volumePath, false);
      await container.indexManager.syncVolumes();
    });
    typeQuery('trip');
    expect(await screen.findByText('2 matches on USB-A (not connected)')).toBeOnTheScreen();
  });
});

describe('lost access', () => {
  async function renderWithLostAccess() {
    const { services } = await renderIndexedApp(FILES);
    services.fileSource.revokeAccess(services.fileSource.getRoot(ROOT_PATH));
    act(() => services.appLifecycle.leaveAndReturn());
    await screen.findByText('Access to Phone lost');
    typeQuery('invoice');
    return services;
  }

  test('search goes on over entries marked stale', async () => {
    await renderWithLostAccess();
    expect(screen.getByTestId('result:Phone/invoice.pdf')).toHaveTextContent(/Stale/);
  });

  test('Re-grant removes the stale mark', async () => {
    const services = await renderWithLostAccess();
    services.directoryPicker.queuePick(ROOT_PATH);
    pressButton('Re-grant');
    await waitForElementToBeRemoved(() => screen.queryByText('Stale'));
    expect(screen.queryByText('Access to Phone lost')).toBeNull();
  });
});

test('a full disk during a sync shows a notice', async () => {
  const { services } = await renderIndexedApp(FILES);
  services.fileSource.disk.writeFile(`${ROOT_PATH}/new.txt`, { size: 1 });
  services.databases.isDiskFull = true;
  act(() => services.appLifecycle.leaveAndReturn());
  expect(await screen.findByText(/Your phone is full/)).toBeOnTheScreen();
});
