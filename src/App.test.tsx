import { act, screen, waitFor } from '@testing-library/react-native';

import { createAppContainer } from '@/state';
import { createDevice, renderApp, renderIndexedApp, ROOT_PATH } from '@test/renderApp';
import { getQueryField, openTab, pressButton, typeQuery, waitForResults } from '@test/searchScreen';

const WITH_NOTIFICATION = { capabilities: { hasOngoingNotification: true } };

test('after a restart the stored index is searchable while the traversal hangs', async () => {
  const { services } = await renderIndexedApp({ 'report.pdf': '' });
  services.fileSource.faults.listingDelayMs = 1000;
  await renderApp(services);
  typeQuery('report');
  await waitForResults(['Phone/report.pdf']);
});

test('a background sync in the live runtime updates the results on screen', async () => {
  const { container, services } = await renderIndexedApp({ 'old.txt': '' });
  typeQuery('txt');
  services.fileSource.disk.writeFile(`${ROOT_PATH}/new.txt`, { size: 1 });
  await act(() => container.runBackgroundSync());
  await waitForResults(['Phone/new.txt', 'Phone/old.txt']);
});

test('a background sync with no screen stores what it finds', async () => {
  const services = createDevice({ 'old.txt': '' });
  const container = createAppContainer(services);
  await container.indexManager.start();
  await container.indexManager.addRoot(services.fileSource.getRoot(ROOT_PATH), 'picked');
  await container.runBackgroundSync();
  await container.stop();
  services.fileSource.faults.setListingStatus(ROOT_PATH, 'failed');

  await renderApp(services, { welcomeSeen: true });

  expect(await screen.findByText('Type to search 1 file')).toBeOnTheScreen();
});

test('the launch schedules the periodic background sync', async () => {
  const { services } = await renderIndexedApp();
  expect(services.backgroundSync.isScheduled).toBe(true);
});

test('the launch posts the ongoing notification again', async () => {
  const services = createDevice({}, WITH_NOTIFICATION);
  await renderApp(services, { showOngoingNotification: true });
  expect(services.ongoingNotification.isVisible).toBe(true);
});

test('a tap on the ongoing notification opens Search and focuses the field', async () => {
  const { services } = await renderIndexedApp({}, WITH_NOTIFICATION);
  const { focus } = getQueryField().parent.instance;
  focus.mockClear();
  openTab('Help');

  act(() => services.ongoingNotification.tapNotification());

  await waitFor(() => expect(focus).toHaveBeenCalled());
  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('"Try again" on the crash screen returns to Search', async () => {
  const { container } = await renderIndexedApp({ 'a.txt': '' });
  // React logs the error that its boundary catches.
  console.error.mockImplementationOnce(() => {});
  act(() => container.reportCrash(new Error('unexpected')));

  pressButton('Try again');

  expect(await screen.findByText('Type to search 1 file')).toBeOnTheScreen();
});
