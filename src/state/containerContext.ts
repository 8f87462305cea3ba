import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { IndexStatus } from '@/indexing/types';
import type { Settings } from '@/model/settings';

import type { AppContainer } from './createAppContainer';
import type { OverlayState } from './overlayStore';
import type { SavedSearchState } from './savedSearchStore';
import type { SearchState } from './searchStore';
import type { SelectionState } from './selectionStore';

export const ContainerContext = createContext<AppContainer | null>(null);

export function useContainer(): AppContainer {
  const container = use(ContainerContext);
  if (!container) throw new Error('useContainer was called outside ContainerContext');
  return container;
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useContainer().settings, selector);
}

export function useIndexStatus<Value>(selector: (status: IndexStatus) => Value): Value {
  return useStore(useContainer().indexStatus, selector);
}

export function useSearch<Value>(selector: (state: SearchState) => Value): Value {
  return useStore(useContainer().search, selector);
}

export function useSelection<Value>(selector: (state: SelectionState) => Value): Value {
  return useStore(useContainer().selection, selector);
}

export function useSavedSearchState<Value>(selector: (state: SavedSearchState) => Value): Value {
  return useStore(useContainer().savedSearches, selector);
}

export function useOverlays<Value>(selector: (state: OverlayState) => Value): Value {
  return useStore(useContainer().overlays, selector);
}

export function useIsSelecting(): boolean {
  return useSelection((state) => state.selectedRows.count > 0);
}
