import assert from 'node:assert/strict';

import { VOLUME_PATHS } from '../../dev/device/volumePaths';
import {
  dragSavedSearch,
  pressSwipeAction,
  saveSearches,
  swipeSavedSearch,
} from '../../dev/driver/savedSearches';
import { testPreview } from './previewTest';

const ITEM_HEIGHT = 69;
const BACKDROP_POINT = { x: 200, y: 120 };
const ANIMATION_DURATION_MS = 600;

function getItem({ page }, name) {
  return page.getByRole('button', { name, exact: true });
}

async function openSavedSearches(preview) {
  await preview.indexDirectory(`${VOLUME_PATHS.samplePhone}/Documents`);
  await saveSearches(preview, { A: 'report', B: 'lease', C: 'tax' });
}

/** The grid positions its items absolutely, so the order on screen is that of their offsets. */
async function getNamesFromTop(preview) {
  const items = [];
  for (const name of ['A', 'B', 'C']) {
    items.push({ name, top: (await getItem(preview, name).boundingBox()).y });
  }
  return items.sort((left, right) => left.top - right.top).map(({ name }) => name);
}

async function dragFirstItemToEnd(preview) {
  await dragSavedSearch(preview, 'A', 2 * ITEM_HEIGHT);
  await preview.page.mouse.up();
  await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
}

testPreview('an order set by dragging is kept after a restart', async (preview) => {
  await openSavedSearches(preview);

  await dragFirstItemToEnd(preview);
  await preview.restartApp();
  await preview.openTab('Saved');

  assert.deepEqual(await getNamesFromTop(preview), ['B', 'C', 'A']);
});

testPreview('a dragged order that cannot be stored is reverted', async (preview) => {
  await openSavedSearches(preview);
  await preview.device.setDeviceState({ isDiskFull: true });

  await dragFirstItemToEnd(preview);
  await preview.waitForText('Couldn’t save the new order');

  assert.deepEqual(await getNamesFromTop(preview), ['A', 'B', 'C']);
});

testPreview('a swipe reveals Delete, and Undo restores the search', async (preview) => {
  await openSavedSearches(preview);

  await swipeSavedSearch(preview, 'B');
  await pressSwipeAction(preview, 'Delete', 1);
  await getItem(preview, 'B').waitFor({ state: 'detached' });
  await preview.pressButton('Undo');
  await getItem(preview, 'B').hover();

  assert.deepEqual(await getNamesFromTop(preview), ['A', 'B', 'C']);
});

testPreview('a tap on the backdrop keeps a typed name', async (preview) => {
  await preview.indexDirectory(`${VOLUME_PATHS.samplePhone}/Documents`);
  await preview.typeQuery('tax');
  await preview.pressButton('Save search');
  await preview.page.getByLabel('Name', { exact: true }).fill('Tax papers');
  await preview.page
    .getByLabel('Close', { exact: true })
    .and(preview.page.locator(':disabled'))
    .waitFor();

  await preview.page.mouse.click(BACKDROP_POINT.x, BACKDROP_POINT.y);
  await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
  await preview.pressButton('Save');

  await preview.waitForText('Saved “Tax papers”');
});

testPreview('a search renamed through a swipe runs on the next tap', async (preview) => {
  await openSavedSearches(preview);
  const nameField = preview.page.getByLabel('Name', { exact: true });

  await swipeSavedSearch(preview, 'B');
  await pressSwipeAction(preview, 'Rename', 1);
  await nameField.fill('Lease');
  await nameField.press('Enter');
  await preview.pressButton('Lease');

  assert.equal(await preview.page.getByLabel('Search files').inputValue(), 'lease');
});
