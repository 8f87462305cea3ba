import type { SavedSearch } from '@/model/savedSearch';
import { useContainer } from '@/state';
import { showToast } from '@/ui';

/** Each action reports its own failure. */
export function useSavedSearchActions() {
  const { savedSearches } = useContainer();
  const { placeSavedSearch, removeSavedSearch } = savedSearches.getState();

  function restoreSavedSearch(savedSearch: SavedSearch): void {
    placeSavedSearch(savedSearch, savedSearch.position).catch(() =>
      showToast({
        type: 'error',
        message: `Couldn’t restore “${savedSearch.name}”`,
        action: { label: 'Try again', onPress: () => restoreSavedSearch(savedSearch) },
      }),
    );
  }

  return {
    deleteSavedSearch(savedSearch: SavedSearch): void {
      removeSavedSearch(savedSearch.id).then(
        () =>
          showToast({
            message: `Deleted “${savedSearch.name}”`,
            action: { label: 'Undo', onPress: () => restoreSavedSearch(savedSearch) },
          }),
        () => showToast({ type: 'error', message: `Couldn’t delete “${savedSearch.name}”` }),
      );
    },

    /** Resolves to whether the new order was stored. */
    async moveSavedSearch(savedSearch: SavedSearch, position: number): Promise<boolean> {
      try {
        await placeSavedSearch(savedSearch, position);
        return true;
      } catch {
        showToast({ type: 'error', message: 'Couldn’t save the new order' });
        return false;
      }
    },
  };
}
