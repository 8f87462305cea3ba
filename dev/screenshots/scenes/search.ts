import type { PreviewSession } from '../../driver/previewSession';
import { VOLUME_PATHS } from '../../device/volumePaths';
import type { Scene } from '../scene';

const UNUSUAL_NAMES = [
  'Unusual names/Minutes of the annual general meeting, with all appendices (final, signed) v12.docx',
  'Unusual names/二〇二六年度第三季度财务报表与审计说明（最终版）.xlsx',
  'Unusual names/عقد إيجار الشقة مع الملاحق والتوقيعات النهائية.pdf',
  'Unusual names/חשבונית מס 2026.pdf',
  'Unusual names/🏖 Beach day.png',
  'Unusual names/Archive/2019/Projects/Kitchen renovation/Quotes and plans/Second round/plan.dwg',
];

function createQueryScene(name: string, queryText: string, expectedText?: string | RegExp): Scene {
  return {
    name: `search-${name}`,
    async arrange(preview) {
      await preview.typeQuery(queryText);
      if (expectedText) await preview.waitForText(expectedText);
    },
  };
}

async function showGrid(preview: PreviewSession, queryText: string): Promise<void> {
  await preview.typeQuery(queryText);
  await preview.pressButton('Show as grid');
}

async function selectFirstResults(preview: PreviewSession): Promise<void> {
  await preview.longPress(preview.getResults().nth(0));
  await preview.getResults().nth(2).click();
  await preview.getResults().nth(3).click();
  await preview.waitForText('3 selected');
}

async function showUnusualNames(preview: PreviewSession): Promise<void> {
  for (const name of UNUSUAL_NAMES) {
    await preview.device.createFile(`${VOLUME_PATHS.samplePhone}/${name}`);
  }
  await preview.device.leaveAndReturn();
  await preview.typeQuery('unusual*/ kind:files');
  await preview.waitForText('plan.dwg');
}

export default [
  {
    name: 'search-no-directory',
    rootPath: null,
    arrange: (preview) => preview.pressButton('Not now'),
  },
  {
    name: 'search-indexing',
    rootPath: null,
    async arrange(preview) {
      await preview.device.setDeviceState({ isDiskSlow: true });
      await preview.device.queuePick(VOLUME_PATHS.samplePhone);
      await preview.pressButton('Choose folder');
      await preview.waitForText(/^Indexing… [1-9]/);
    },
  },
  { name: 'search-empty-root', rootPath: `${VOLUME_PATHS.samplePhone}/New folder` },
  { name: 'search-start' },
  {
    name: 'search-start-with-history',
    async arrange(preview) {
      for (const queryText of ['boarding pass', 'kind:videos size:>500mb', 'invoice']) {
        await preview.typeQuery(queryText);
        await preview.page.keyboard.press('Enter');
      }
      await preview.pressButton('Clear search');
    },
  },
  createQueryScene('results', 'invoice'),
  createQueryScene('results-mixed', '20'),
  createQueryScene('results-path', 'Documents/'),
  createQueryScene('suggestions-kind', 'img kind:'),
  createQueryScene('suggestions-date', 'pdf modified:'),
  createQueryScene('no-matches', 'zzqzzq', 'No matches'),
  createQueryScene('no-matches-hints', 'invocie', 'Nearest spelling'),
  createQueryScene('no-matches-period', 'invoice last month', 'By the date'),
  createQueryScene('invalid-token', 'invoice size:>big'),
  {
    name: 'search-invalid-regex',
    async arrange(preview) {
      await preview.typeQuery('regex:IMG_');
      await preview.typeQuery('regex:IMG_(');
    },
  },
  { name: 'search-grid', arrange: (preview) => showGrid(preview, 'kind:images') },
  { name: 'search-grid-mixed', arrange: (preview) => showGrid(preview, 'Download/') },
  {
    name: 'search-selection',
    async arrange(preview) {
      await preview.typeQuery('kind:videos');
      await selectFirstResults(preview);
    },
  },
  {
    name: 'search-selection-grid',
    async arrange(preview) {
      await showGrid(preview, 'Camera/');
      await selectFirstResults(preview);
    },
  },
  { name: 'search-unusual-names', arrange: showUnusualNames },
  {
    name: 'search-unusual-names-grid',
    async arrange(preview) {
      await showUnusualNames(preview);
      await preview.pressButton('Show as grid');
    },
  },
  {
    name: 'search-access-lost',
    async arrange(preview) {
      await preview.typeQuery('invoice');
      await preview.device.revokeAccess();
      await preview.device.leaveAndReturn();
      await preview.waitForText('Stale');
    },
  },
  {
    name: 'search-storage-full',
    async arrange(preview) {
      await preview.device.createFile(`${VOLUME_PATHS.samplePhone}/new.txt`);
      await preview.device.setDeviceState({ isDiskFull: true });
      await preview.device.leaveAndReturn();
      await preview.waitForText('Retry');
    },
  },
  {
    name: 'search-index-limit',
    async arrange(preview) {
      await preview.device.setDeviceState({ isIndexFull: true });
      await preview.device.createFile(`${VOLUME_PATHS.samplePhone}/new.txt`);
      await preview.restartApp();
      await preview.waitForText('Index limit reached');
    },
  },
  { name: 'search-crash', arrange: (preview) => preview.crashApp() },
  {
    name: 'search-no-matches-drive',
    async arrange(preview) {
      await preview.connectDrive();
      await preview.typeQuery('handout');
      await preview.device.setDeviceState({ isDriveConnected: false });
      await preview.waitForText('(not connected)');
    },
  },
] satisfies Scene[];
