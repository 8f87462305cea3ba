import assert from 'node:assert/strict';

import { VOLUME_PATHS } from '../../dev/device/volumePaths';
import { testPreview } from './previewTest';

const DIRECTORY_PATH = `${VOLUME_PATHS.samplePhone}/Pages`;
const ROW_HEIGHT = 56;
const SETTLE_DURATION_MS = 500;

function createPages({ device }, prefix, count) {
  const paths = Array.from(
    { length: count },
    (_, index) => `${DIRECTORY_PATH}/${prefix}${index}.txt`,
  );
  return Promise.all(paths.map((path) => device.createFile(path)));
}

/** Lists `b0.txt` to `b699.txt` by name, and scrolls until `b600.txt` is drawn. Returns its row. */
async function scrollIntoSecondPage(preview) {
  const { page } = preview;
  await createPages(preview, 'b', 700);
  await preview.indexDirectory(DIRECTORY_PATH);
  await preview.typeQuery('.txt');
  await preview.pressButton('Sort by Name');
  await page.getByTestId('result:Pages/b0.txt').waitFor();

  const list = await page.getByTestId('result-list').elementHandle();
  const offset = 597 * ROW_HEIGHT;
  // The first attempts stop at the end of the first page, which loads the second.
  await page.waitForFunction(
    ([element, top]) => {
      element.scrollTop = top;
      return element.scrollTop === top;
    },
    [list, offset],
  );
  const row = page.getByTestId('result:Pages/b600.txt');
  await row.waitFor();
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return row;
}

testPreview('a sync that adds 30 rows above row 600 leaves that row in place', async (preview) => {
  const row = await scrollIntoSecondPage(preview);
  const expectedBox = await row.boundingBox();

  await createPages(preview, 'a', 30);
  await preview.device.leaveAndReturn();
  await preview.page.getByLabel(/^730 matches/).waitFor();
  await preview.page.waitForTimeout(SETTLE_DURATION_MS);

  assert.deepEqual(await row.boundingBox(), expectedBox);
});
