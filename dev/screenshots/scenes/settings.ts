import { VOLUME_PATHS } from '../../device/volumePaths';
import type { PreviewSession } from '../../driver/previewSession';
import type { Scene } from '../scene';

const DOCUMENTS_PATH = `${VOLUME_PATHS.samplePhone}/Documents`;
const LONG_DIRECTORY_NAMES = [
  'Scans of letters and receipts from the old apartment, to be sorted',
  '京都旅行の写真と動画',
  'صور العطلة الصيفية',
];

/** Scrolls to the end by default. */
async function scrollSettings({ page }: PreviewSession, offset = 2000): Promise<void> {
  await page.getByText('What to index').hover();
  await page.mouse.wheel(0, offset);
}

async function connectDrive(preview: PreviewSession, answer: string): Promise<void> {
  await preview.openTab('Settings');
  await preview.device.setDeviceState({ isDriveConnected: true });
  await preview.pressButton(answer);
  await preview.waitForText(answer === 'Allow' ? 'Ready' : 'Needs access');
  await scrollSettings(preview);
}

function pressSwitch({ page }: PreviewSession, name: string): Promise<void> {
  return page.getByRole('switch', { name }).click();
}

export default [
  {
    name: 'settings-top',
    rootPath: DOCUMENTS_PATH,
    arrange: (preview) => preview.openTab('Settings'),
  },
  {
    name: 'settings-no-root',
    rootPath: null,
    async arrange(preview) {
      await preview.pressButton('Not now');
      await preview.openTab('Settings');
    },
  },
  {
    name: 'settings-long-names',
    rootPath: DOCUMENTS_PATH,
    async arrange(preview) {
      await preview.device.setListingStatus(`${DOCUMENTS_PATH}/Work`, 'denied');
      await preview.device.leaveAndReturn();
      await preview.openTab('Settings');
      for (const name of LONG_DIRECTORY_NAMES) {
        await preview.device.createFile(`${VOLUME_PATHS.samplePhone}/${name}/scan.pdf`);
        await preview.device.queuePick(`${VOLUME_PATHS.samplePhone}/${name}`);
        await preview.pressButton('Add folder');
        await preview.waitForText(name);
      }
    },
  },
  {
    name: 'settings-access-lost',
    rootPath: DOCUMENTS_PATH,
    async arrange(preview) {
      await preview.device.revokeAccess();
      await preview.device.leaveAndReturn();
      await preview.openTab('Settings');
    },
  },
  {
    name: 'settings-exclusions',
    async arrange(preview) {
      for (const query of ['Lisbon itinerary', 'customer interviews']) {
        await preview.typeQuery(query);
        await preview.getResults().first().click();
        await preview.pressButton('Exclude this folder');
        await preview.waitForText('No matches');
      }
      await preview.openTab('Settings');
      await preview.page.getByText(/^Excluded .* from search/).waitFor({ state: 'hidden' });
      await scrollSettings(preview, 300);
    },
  },
  {
    name: 'settings-rebuilding',
    async arrange(preview) {
      await preview.openTab('Settings');
      await preview.device.setDeviceState({ isDiskSlow: true });
      await preview.pressButton('Rebuild index');
      await preview.page.mouse.wheel(0, -2000);
    },
  },
  {
    name: 'settings-remove-root',
    rootPath: DOCUMENTS_PATH,
    async arrange(preview) {
      await preview.openTab('Settings');
      await preview.pressButton('Remove Documents');
    },
  },
  {
    name: 'settings-whole-phone',
    rootPath: DOCUMENTS_PATH,
    async arrange(preview) {
      await preview.openTab('Settings');
      await preview.pressButton('Whole phone');
    },
  },
  { name: 'settings-drive-ready', arrange: (preview) => connectDrive(preview, 'Allow') },
  { name: 'settings-drive-refused', arrange: (preview) => connectDrive(preview, 'Don’t allow') },
  {
    name: 'settings-drive-switch-off',
    async arrange(preview) {
      await connectDrive(preview, 'Allow');
      await pressSwitch(preview, 'Index external drives');
    },
  },
  {
    name: 'settings-notification-refused',
    async arrange(preview) {
      await preview.openTab('Settings');
      await pressSwitch(preview, 'Show persistent bar entry');
      await preview.pressButton('Don’t allow');
    },
  },
  {
    name: 'settings-ios',
    platform: 'ios',
    async arrange(preview) {
      await preview.openTab('Settings');
      await scrollSettings(preview);
    },
  },
] satisfies Scene[];
