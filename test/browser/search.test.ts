import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { VOLUME_PATHS } from '../../dev/device/volumePaths';
import { expectResults, testPreview } from './previewTest';

const LEASE_PATH = 'Internal storage/Documents/Home/Lease agreement (signed).pdf';

async function pickComputerDirectory(preview, context) {
  const parentPath = fs.mkdtempSync(path.join(os.tmpdir(), 'preview-'));
  context.after(() => fs.rmSync(parentPath, { recursive: true }));
  const directoryPath = path.join(parentPath, 'Papers');
  fs.mkdirSync(path.join(directoryPath, 'Tax'), { recursive: true });
  fs.writeFileSync(path.join(directoryPath, 'note.txt'), 'short');
  fs.writeFileSync(path.join(directoryPath, 'Tax/return é.pdf'), Buffer.alloc(4096));
  fs.utimesSync(
    path.join(directoryPath, 'Tax/return é.pdf'),
    new Date(),
    new Date('2021-03-04T12:00Z'),
  );

  await preview.pressButton('Choose folder');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton(/^A folder on this computer/);
  await (await fileChooser).setFiles(directoryPath);
  await preview.pressButton('Use this folder');
  await preview.waitForText('2 files indexed');
}

testPreview('picking the sample phone and typing "lease" lists the lease', async (preview) => {
  await preview.pressButton('Choose folder');
  await preview.pressButton(/^Sample phone/);
  await preview.pressButton('Use this folder');
  await preview.waitUntilIndexed();
  await preview.page.getByLabel('Search files').pressSequentially('lease');
  await expectResults(preview, [LEASE_PATH]);
});

testPreview('cancelling the picker shows "No folder chosen"', async (preview) => {
  await preview.pressButton('Choose folder');
  await preview.pressButton('Cancel');
  await preview.waitForText('No folder chosen');
});

testPreview('a real directory is searchable by name, size and date', async (preview, context) => {
  await pickComputerDirectory(preview, context);
  await preview.typeQuery('return size:>3kb modified:2021-03-04');
  await expectResults(preview, ['Papers/Tax/return é.pdf']);
});

testPreview('after a reload the stored index is searchable with no listing', async (preview) => {
  await preview.indexDirectory(VOLUME_PATHS.samplePhone);
  await preview.device.revokeAccess();
  await preview.restartApp();
  await preview.waitForText('Access to Internal storage lost');
  await preview.typeQuery('lease');
  await expectResults(preview, [LEASE_PATH]);
});

testPreview('a file created before a reload is found after it', async (preview) => {
  await preview.indexDirectory(VOLUME_PATHS.samplePhone);
  await preview.device.createFile(`${VOLUME_PATHS.samplePhone}/new.txt`);
  await preview.restartApp();
  await preview.typeQuery('new.txt');
  await expectResults(preview, ['Internal storage/new.txt']);
});

testPreview('the large phone indexes 200,000 files and finds one of them', async (preview) => {
  await preview.indexDirectory(VOLUME_PATHS.largePhone);
  await preview.waitForText('200,000 files indexed');
  await preview.typeQuery('lease agreement');
  await expectResults(preview, ['Large phone/Documents/Home/Lease agreement (signed).pdf']);
});

testPreview(
  'the 200,000 files of the large phone are searchable after a reload',
  async (preview) => {
    await preview.indexDirectory(VOLUME_PATHS.largePhone);
    // A sync ends only once the snapshot is stored.
    await preview.device.runBackgroundSync();
    await preview.restartApp();
    await preview.typeQuery('lease agreement');
    await expectResults(preview, ['Large phone/Documents/Home/Lease agreement (signed).pdf']);
  },
);

testPreview('a day chosen in the date picker becomes a modified: token', async (preview) => {
  await preview.indexDirectory(VOLUME_PATHS.samplePhone);
  await preview.typeQuery('modified:');
  await preview.pressButton(/Pick a date/);
  await preview.pressButton('11 May 2026');
  await preview.pressButton('OK');
  assert.match(await preview.page.getByLabel('Search files').inputValue(), /^modified:2026-05-11/);
});

testPreview(
  '"Try again" on the crash screen returns to the query and its results',
  async (preview) => {
    await preview.indexDirectory(VOLUME_PATHS.samplePhone);
    await preview.typeQuery('lease');
    await preview.crashApp();
    await preview.pressButton('Try again');
    await expectResults(preview, [LEASE_PATH]);
  },
);
