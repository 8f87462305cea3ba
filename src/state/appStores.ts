import type { StoreApi } from 'zustand/vanilla';

import type { IndexManager } from '@/indexing/types';
import type { Settings } from '@/model/settings';

import type { OverlayState } from './overlayStore';
import type { SavedSearchState } from './savedSearchStore';
import type { SearchState } from './searchStore';
import type { SelectionState } from './selectionStore';

export interface AppStores {
  /** `setState` persists. */
  settings: StoreApi<Settings>;
  indexStatus: IndexManager['status'];
  search: StoreApi<SearchState>;
  selection: StoreApi<SelectionState>;
  savedSearches: StoreApi<SavedSearchState>;
  overlays: StoreApi<OverlayState>;
}
