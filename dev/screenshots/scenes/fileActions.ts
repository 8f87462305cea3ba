import { VOLUME_PATHS } from '../../device/volumePaths';
import type { PreviewSession } from '../../driver/previewSession';
import type { Scene } from '../scene';

const REPORT_QUERY = 'Documents/Report.PDF';
const PHOTO_QUERY = '"Beach day"';
const TRAVEL_QUERY = 'Documents/Travel/';

async function openActionSheet(preview: PreviewSession, queryText: string): Promise<void> {
  await preview.typeQuery(queryText);
  await preview.getResults().first().click();
  await preview.waitForText('Copy path');
}

async function startTransfer(preview: PreviewSession, label: string): Promise<void> {
  await preview.device.queuePick(`${VOLUME_PATHS.samplePhone}/Backup`);
  await preview.pressButton(label);
}

async function moveWithFailures(preview: PreviewSession): Promise<void> {
  await preview.selectAllMatches(TRAVEL_QUERY);
  const directoryPath = `${VOLUME_PATHS.samplePhone}/Documents/Travel`;
  await preview.device.removePath(`${directoryPath}/Lisbon itinerary.pdf`);
  await startTransfer(preview, 'Move to…');
  await preview.waitForText(/1 failed/);
}

/** Opens the action sheet of the first result, presses `labels` in turn and waits for a text. */
function createSheetScene(
  name: string,
  queryText: string,
  labels: string[] = [],
  expectedText?: string,
): Scene {
  return {
    name: `actions-${name}`,
    async arrange(preview) {
      await openActionSheet(preview, queryText);
      for (const label of labels) await preview.pressButton(label);
      if (expectedText) await preview.waitForText(expectedText);
    },
  };
}

/** Selects every result, presses `label` in the selection bar and waits for a text. */
function createSelectionScene(
  name: string,
  queryText: string,
  label: string,
  expectedText: string | RegExp,
): Scene {
  return {
    name: `actions-${name}`,
    async arrange(preview) {
      await preview.selectAllMatches(queryText);
      await preview.pressButton(label);
      await preview.waitForText(expectedText);
    },
  };
}

export default [
  createSheetScene('sheet-document', REPORT_QUERY),
  createSheetScene('sheet-photo', PHOTO_QUERY),
  createSheetScene('sheet-directory', 'Travel kind:folders'),
  createSheetScene('sheet-long-name', '"really final"'),
  {
    name: 'actions-sheet-stale',
    async arrange(preview) {
      await preview.device.revokeAccess();
      await preview.device.leaveAndReturn();
      await preview.typeQuery(REPORT_QUERY);
      await preview.waitForText('Stale');
      await openActionSheet(preview, REPORT_QUERY);
    },
  },
  createSheetScene('rename', REPORT_QUERY, ['Rename'], 'Rename file'),
  {
    name: 'actions-rename-refused',
    async arrange(preview) {
      await openActionSheet(preview, REPORT_QUERY);
      await preview.pressButton('Rename');
      await preview.page.getByRole('textbox', { name: 'Name' }).fill('Shopping list.txt');
      await preview.pressButton('Rename');
      await preview.waitForText('already has that name');
    },
  },
  createSheetScene('toast-no-shell', REPORT_QUERY, ['Open in shell'], 'No shell app installed'),
  createSheetScene('toast-excluded', PHOTO_QUERY, ['Exclude this folder'], 'Undo'),
  createSheetScene('confirm-trash', PHOTO_QUERY, ['Move to trash'], 'Move to trash?'),
  createSheetScene('confirm-permanent', REPORT_QUERY, ['Move to trash'], 'Delete permanently?'),
  createSheetScene('confirm-directory', 'Travel kind:folders', ['Move to trash'], 'Folder with'),
  {
    name: 'actions-confirm-again',
    async arrange(preview) {
      await preview.device.setTrashOutcome('unsupported');
      await openActionSheet(preview, PHOTO_QUERY);
      await preview.pressButton('Move to trash');
      await preview.waitForText('Move to trash?');
      await preview.pressButton('Move to trash');
      await preview.waitForText('after all');
    },
  },
  createSelectionScene('confirm-many', 'kind:videos size:>500mb', 'Trash', /items to trash\?/),
  createSelectionScene('confirm-mixed', '/Personal*/|Travel|Pictures/Beach', 'Trash', /and delete/),
  { name: 'actions-selection', arrange: (preview) => preview.selectAllMatches(TRAVEL_QUERY) },
  createSelectionScene('toast-share-limit', 'kind:images', 'Share', /share up to/),
  createSelectionScene('toast-exported', TRAVEL_QUERY, 'Export CSV', /^Exported/),
  {
    name: 'actions-progress',
    async arrange(preview) {
      await preview.selectAllMatches('Documents/ ext:pdf size:>1mb');
      await preview.device.setDeviceState({ isDiskSlow: true });
      await startTransfer(preview, 'Copy to…');
      await preview.waitForText(/^2 of /);
    },
  },
  {
    name: 'actions-toast-outside-index',
    rootPath: `${VOLUME_PATHS.samplePhone}/Documents`,
    async arrange(preview) {
      await preview.selectAllMatches(TRAVEL_QUERY);
      await startTransfer(preview, 'Move to…');
      await preview.waitForText(/left the results/);
    },
  },
  { name: 'actions-toast-failures', arrange: moveWithFailures },
  {
    name: 'actions-failures',
    async arrange(preview) {
      await moveWithFailures(preview);
      await preview.pressButton('Details');
      await preview.waitForText('It no longer exists');
    },
  },
  {
    name: 'actions-toast-unplugged',
    async arrange(preview) {
      await preview.connectDrive();
      await preview.selectAllMatches('Pictures/Lisbon/');
      await preview.device.unplugDriveAfterCopies(3);
      await preview.device.queuePick(`${VOLUME_PATHS.drive}/Backups`);
      await preview.pressButton('Move to…');
      await preview.waitForText(/^Moved 3 of/);
    },
  },
] satisfies Scene[];
