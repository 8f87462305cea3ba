import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '@/lib/serialQueue';
import type { SavedSearch } from '@/model/savedSearch';
import type { Services } from '@/services';
import type { Storage } from '@/storage';

/** Each change shows once it is stored. It rejects, with nothing changed, if storing fails. */
export interface SavedSearchState {
  /** In the user's order. Null until loaded. */
  savedSearches: readonly SavedSearch[] | null;
  loadSavedSearches(): Promise<void>;
  addSavedSearch(draft: Pick<SavedSearch, 'name' | 'query' | 'sortOrder'>): Promise<void>;
  renameSavedSearch(id: string, name: string): Promise<void>;
  removeSavedSearch(id: string): Promise<void>;
  /** Puts `savedSearch` at `position`, whether it is in the list or was removed from it. */
  placeSavedSearch(savedSearch: SavedSearch, position: number): Promise<void>;
}

export function createSavedSearchStore(
  repository: Storage['savedSearches'],
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
) {
  return createStore<SavedSearchState>()((set) => {
    const runSerially = createSerialQueue();

    /** Runs operations one at a time, so that none overwrites the change of another. */
    function enqueueOperation(operation: () => Promise<SavedSearch[]>): Promise<void> {
      return runSerially(async () => set({ savedSearches: await operation() }));
    }

    function updateList(getNextList: (list: SavedSearch[]) => SavedSearch[]): Promise<void> {
      return enqueueOperation(async () => {
        const nextList = getNextList(await repository.listSavedSearches());
        const numberedList = nextList.map((item, position) => ({ ...item, position }));
        await repository.replaceSavedSearches(numberedList);
        return numberedList;
      });
    }

    return {
      savedSearches: null,
      loadSavedSearches: () => enqueueOperation(() => repository.listSavedSearches()),

      addSavedSearch: (draft) =>
        updateList((list) => [
          ...list,
          { ...draft, id: createId(), position: list.length, createdAt: clock.getTime() },
        ]),

      renameSavedSearch: (id, name) =>
        updateList((list) => list.map((item) => (item.id === id ? { ...item, name } : item))),

      removeSavedSearch: (id) => updateList((list) => list.filter((item) => item.id !== id)),

      placeSavedSearch: (savedSearch, position) =>
        updateList((list) => {
          const otherItems = list.filter((item) => item.id !== savedSearch.id);
          return [...otherItems.slice(0, position), savedSearch, ...otherItems.slice(position)];
        }),
    };
  });
}
