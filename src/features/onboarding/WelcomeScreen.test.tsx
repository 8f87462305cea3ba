import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SHARED_STORAGE_PATH } from '@test/fakes/fakeStorageAccess';
import { createDevice, renderApp, ROOT_PATH } from '@test/renderApp';
import { pressButton } from '@test/searchScreen';

const HEADLINE = /Find any file/;

async function renderFirstRun(options = {}) {
  const app = await renderApp(createDevice({ 'a.txt': '' }, options));
  await screen.findByText(HEADLINE);
  return app;
}

test('a cancelled picker leads to Search with "No folder chosen"', async () => {
  await renderFirstRun();

  pressButton('Choose folder');

  expect(await screen.findByText('No folder chosen')).toBeOnTheScreen();
});

test('"Not now" leads to Search without opening the picker', async () => {
  const { services } = await renderFirstRun();

  pressButton('Not now');

  expect(await screen.findByText('No folder chosen')).toBeOnTheScreen();
  expect(services.directoryPicker.requests).toEqual([]);
});

test('leaving the first welcome leaves no route to go back to', async () => {
  await renderFirstRun();

  pressButton('Not now');
  await screen.findByText('No folder chosen');

  expect(router.canGoBack()).toBe(false);
});

test('a restart after "Not now" opens Search', async () => {
  const { services } = await renderFirstRun();
  pressButton('Not now');

  await renderApp(services);

  expect(await screen.findByText('No folder chosen')).toBeOnTheScreen();
  expect(screen.queryByText(HEADLINE)).toBeNull();
});

test('a picker that throws shows an error and still leads to Search', async () => {
  const { services } = await renderFirstRun();
  services.directoryPicker.choosePath = () => Promise.reject(new Error('No activity'));

  pressButton('Choose folder');

  expect(await screen.findByText(/Couldn’t get access/)).toBeOnTheScreen();
  expect(screen.getByText('No folder chosen')).toBeOnTheScreen();
});

test('a platform without all-files access offers no whole-phone search', async () => {
  await renderFirstRun({ platform: 'ios' });

  expect(screen.queryByText('Search the whole phone')).toBeNull();
});

describe('all-files access', () => {
  async function openExplanation() {
    const app = await renderFirstRun({ platform: 'android' });
    pressButton('Search the whole phone');
    await screen.findByText('Search the whole phone?');
    return app;
  }

  test('is not requested before the explanation is confirmed', async () => {
    const { services } = await openExplanation();

    expect(services.allFilesAccess.requestCount).toBe(0);
  });

  test('once granted, indexes the shared storage and leads to Search', async () => {
    const { services } = await openExplanation();
    services.fileSource.disk.writeFile(`${SHARED_STORAGE_PATH}/Download/b.pdf`);

    pressButton('Continue');

    expect(await screen.findByText('Type to search 2 files')).toBeOnTheScreen();
  });

  test('once refused, offers the directory picker instead', async () => {
    const { services } = await openExplanation();
    services.allFilesAccess.isAllowed = false;
    services.directoryPicker.queuePick(ROOT_PATH);

    pressButton('Continue');
    await screen.findByText('Access wasn’t turned on');
    pressButton('Choose a folder');

    expect(await screen.findByText('Type to search 1 file')).toBeOnTheScreen();
  });
});
