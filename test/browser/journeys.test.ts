import assert from 'node:assert/strict';

import { VOLUME_PATHS } from '../../dev/device/volumePaths';
import { expectResults, testPreview } from './previewTest';

const { samplePhone: PHONE_PATH, drive: DRIVE_PATH } = VOLUME_PATHS;
const SOURCE_PATH = `${PHONE_PATH}/Holiday`;
const DESTINATION_PATH = `${DRIVE_PATH}/Backups`;
const INVOICE_PATH = 'Internal storage/Documents/Invoices/2026/Internet invoice 2026-04.pdf';
const MOVE_TIMEOUT_MS = 180_000;

async function typeKeys({ page }, text) {
  await page.getByLabel('Search files').pressSequentially(text);
}

async function listPhotoNames(preview, directoryPath) {
  return (await preview.device.listPaths(directoryPath)).filter((name) => name.endsWith('.jpg'));
}

async function moveSelectionToDrive(preview, expectedMessage) {
  await preview.device.queuePick(DESTINATION_PATH);
  await preview.pressButton('Move to…');
  await preview.page.getByText(expectedMessage).first().waitFor({ timeout: MOVE_TIMEOUT_MS });
}

/** Moves `photoCount` photos to the drive, which is unplugged half-way. Returns their names. */
async function interruptPhotoMove(preview, photoCount) {
  const names = Array.from({ length: photoCount }, (_, index) => `IMG_${1000 + index}.jpg`);
  await Promise.all(names.map((name) => preview.device.createFile(`${SOURCE_PATH}/${name}`)));
  await preview.indexDirectory(SOURCE_PATH);
  await preview.connectDrive();
  await preview.selectAllMatches('Holiday/');
  const halfCount = photoCount / 2;
  await preview.device.unplugDriveAfterCopies(halfCount);
  await moveSelectionToDrive(preview, `Moved ${halfCount} of ${photoCount}; ${halfCount} failed`);
  await preview.device.setDeviceState({ isDriveConnected: true });
  return names;
}

testPreview('"internet invoice" and two suggestions list last month’s invoice', async (preview) => {
  await preview.indexDirectory(PHONE_PATH);

  await typeKeys(preview, 'internet invoice ');
  await preview.pressButton('modified:');
  await preview.pressButton('lastmonth');

  await expectResults(preview, [INVOICE_PATH]);
});

testPreview('the hint for "internet invoice last month" lists that invoice', async (preview) => {
  await preview.indexDirectory(PHONE_PATH);

  await typeKeys(preview, 'internet invoice last month');
  await preview.pressButton(/^internet invoice modified:lastmonth/);

  await expectResults(preview, [INVOICE_PATH]);
});

testPreview('trashing the two largest videos from Storage frees 5 GB', async (preview) => {
  await preview.indexDirectory(PHONE_PATH);
  await preview.pressButton('Storage');
  await preview.pressButton(/^Videos, 20 GB/);

  await preview.longPress(preview.page.getByTestId(/^result:.*Wedding speeches/));
  await preview.page.getByTestId(/^result:.*Dolomites drone/).click();
  await preview.pressButton('Trash');
  await preview.pressButton('Move to trash');
  await preview.waitForText('3,197 files indexed');
  await preview.pressButton('Clear search');
  await preview.pressButton('Storage');

  await preview.page.getByRole('button', { name: /^Videos, 15 GB/ }).waitFor();
});

testPreview('the hint for "whatsapp pdf" lists the messenger’s 36 PDF files', async (preview) => {
  await preview.indexDirectory(PHONE_PATH);

  await typeKeys(preview, 'whatsapp pdf');
  await preview.pressButton(/^\*whatsapp\*\/ pdf/);

  await preview.page.getByLabel(/^36 matches/).waitFor();
  await preview.page
    .getByTestId(/^result:.*WhatsApp Documents\/.*\.pdf$/)
    .first()
    .waitFor();
});

testPreview('unplugging the drive half-way through 300 photos loses none', async (preview) => {
  const expectedNames = await interruptPhotoMove(preview, 300);

  const sourceNames = await listPhotoNames(preview, SOURCE_PATH);
  const destinationNames = await listPhotoNames(preview, DESTINATION_PATH);

  assert.deepEqual([...sourceNames, ...destinationNames].sort(), expectedNames);
});

testPreview('a second move after plugging the drive in again takes the rest', async (preview) => {
  const expectedNames = await interruptPhotoMove(preview, 6);

  await moveSelectionToDrive(preview, 'Moved 3 items to Backups');

  assert.deepEqual(await listPhotoNames(preview, DESTINATION_PATH), expectedNames);
});

testPreview('exporting 1,150 selected photos gives a header and 1,150 rows', async (preview) => {
  await preview.indexDirectory(PHONE_PATH);
  await preview.selectAllMatches('Camera/ kind:images');

  await preview.pressButton('Export CSV');
  await preview.waitForText('Exported 1,150 results');
  const [{ downloadUri }] = await preview.device.getHandoffRecords();
  const text = await preview.page.evaluate(async (uri) => (await fetch(uri)).text(), downloadUri);

  assert.equal(text.trimEnd().split('\r\n').length, 1 + 1150);
});
