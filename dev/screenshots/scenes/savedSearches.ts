import type { PreviewSession } from '../../driver/previewSession';
import {
  dragSavedSearch,
  pressSwipeAction,
  saveSearches,
  swipeSavedSearch,
} from '../../driver/savedSearches';
import type { Scene } from '../scene';

const SAVED_SEARCHES = {
  Today: 'modified:today',
  'Big videos': 'kind:videos size:>500mb',
  Invoices: 'invoice|receipt ext:pdf',
  'Photos this month': 'kind:images modified:month',
  'Old downloads': 'Download/ size:>50mb',
};

const LONG_NAMED_SEARCHES = {
  'Signed contracts and all appendices from the last two years':
    '"lease agreement"|contract|policy ext:pdf,docx modified:2024..2026 !draft',
  京都旅行の写真と動画: '京都 kind:images,videos',
  'تقارير المبيعات السنوية': 'تقرير',
};

async function saveSampleSearches(
  preview: PreviewSession,
  searches: Record<string, string> = SAVED_SEARCHES,
) {
  await saveSearches(preview, searches);
  await preview.page.getByText(/^Saved “/).waitFor({ state: 'hidden' });
}

async function openSaveSheet(preview: PreviewSession): Promise<void> {
  await preview.typeQuery('kind:videos size:>500mb');
  await preview.pressButton('Save search');
}

export default [
  { name: 'saved-empty', arrange: (preview) => preview.openTab('Saved') },
  { name: 'saved-list', arrange: (preview) => saveSampleSearches(preview) },
  {
    name: 'saved-long-names',
    arrange: (preview) => saveSampleSearches(preview, LONG_NAMED_SEARCHES),
  },
  {
    name: 'saved-swipe',
    async arrange(preview) {
      await saveSampleSearches(preview);
      await swipeSavedSearch(preview, 'Big videos');
    },
  },
  {
    name: 'saved-drag',
    async arrange(preview) {
      await saveSampleSearches(preview);
      await dragSavedSearch(preview, 'Big videos', 110);
    },
  },
  {
    name: 'saved-undo',
    async arrange(preview) {
      await saveSampleSearches(preview);
      await swipeSavedSearch(preview, 'Today');
      await pressSwipeAction(preview, 'Delete', 0);
    },
  },
  {
    name: 'saved-rename',
    async arrange(preview) {
      await saveSampleSearches(preview);
      await swipeSavedSearch(preview, 'Today');
      await pressSwipeAction(preview, 'Rename', 0);
    },
  },
  { name: 'saved-save-sheet', arrange: openSaveSheet },
  {
    name: 'saved-save-failure',
    async arrange(preview) {
      await openSaveSheet(preview);
      await preview.device.setDeviceState({ isDiskFull: true });
      await preview.pressButton('Save');
    },
  },
] satisfies Scene[];
