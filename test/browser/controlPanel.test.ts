import assert from 'node:assert/strict';
import fs from 'node:fs';

import { testPreview } from './previewTest';

const DESKTOP = { hasFrame: true, viewport: { width: 1280, height: 920 } };

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Returns the frame that holds the app, with the sample phone indexed and `queryText` typed. */
async function searchSamplePhone({ page }, queryText) {
  const phone = page.frameLocator('iframe');
  for (const name of ['Choose folder', /^Sample phone/, 'Use this folder']) {
    await getButton(phone, name).click();
  }
  await phone.getByText(/files indexed/).waitFor();
  await phone.getByLabel('Search files').fill(queryText);
  return phone;
}

function testControlPanel(title, runTest) {
  testPreview(title, runTest, DESKTOP);
}

testControlPanel('"Create file", then "Leave and return", lists the file', async (preview) => {
  const phone = await searchSamplePhone(preview, 'new.txt');
  await preview.pressButton('Create file');
  await preview.pressButton('Leave and return');
  await phone.getByTestId('result:Internal storage/new.txt').waitFor();
});

testControlPanel("a drive's file is listed only while the drive is plugged in", async (preview) => {
  const phone = await searchSamplePhone(preview, 'handout');
  const driveSwitch = preview.page.getByLabel('USB drive plugged in');
  const result = phone.getByTestId('result:USB drive/Presentation/Handout.pdf');
  await driveSwitch.check();
  await getButton(phone, 'Allow').click();
  await result.waitFor();
  await driveSwitch.uncheck();
  await result.waitFor({ state: 'detached' });
});

testControlPanel('opening a result adds its path to the log', async (preview) => {
  const phone = await searchSamplePhone(preview, 'lease');
  await phone.getByTestId(/^result:.*Lease/).click();
  await getButton(phone, 'Open').click();
  await preview.waitForText('Internal storage/Documents/Home/Lease agreement (signed).pdf');
});

testControlPanel('an exported CSV file can be downloaded from the log', async (preview) => {
  const phone = await searchSamplePhone(preview, 'lease');
  await preview.longPress(phone.getByTestId(/^result:.*Lease/));
  await getButton(phone, 'Export CSV').click();
  const download = preview.page.waitForEvent('download');
  await preview.page.getByRole('link', { name: 'search-export-20260514-1432.csv' }).click();
  const text = fs.readFileSync(await (await download).path(), 'utf8');
  assert.match(text, /^\uFEFFname,path,size_bytes,modified_iso,kind\r\nLease agreement/);
});

testControlPanel(
  '"Reset device" leads to the welcome screen and an empty index',
  async (preview) => {
    const phone = await searchSamplePhone(preview, 'lease');
    await preview.pressButton('Reset device');
    await getButton(phone, 'Not now').click();
    await phone.getByText('No folder chosen').waitFor();
  },
);

testControlPanel('switching to iOS removes "Search the whole phone"', async (preview) => {
  const phone = preview.page.frameLocator('iframe');
  await getButton(phone, 'Search the whole phone').waitFor();
  await preview.pressButton('iOS');
  await preview.page.getByRole('button', { name: 'iOS', pressed: true }).waitFor();
  await getButton(phone, 'Choose folder').waitFor();
  assert.equal(await getButton(phone, 'Search the whole phone').count(), 0);
});

testControlPanel('with "Index limit reached" on, a new file shows the notice', async (preview) => {
  const phone = await searchSamplePhone(preview, 'lease');
  const restart = preview.page.waitForEvent('framenavigated');
  await preview.page.getByLabel('Index limit reached').click();
  await restart;
  await phone.getByText(/files indexed/).waitFor();
  await preview.pressButton('Create file');
  await preview.pressButton('Leave and return');
  await phone.getByText(/indexing stopped at 2,000,000/).waitFor();
});
