import { getSortOrder, useContainer, useOverlays, useSearch } from '@/state';
import { showToast } from '@/ui';

import { NameSheet } from './components/NameSheet';
import { suggestName } from './savedSearchName';

/** Saves the query of Search. Open while `overlays.isSaveSheetOpen`. */
export function SaveQuerySheet() {
  const { overlays, savedSearches, settings, services } = useContainer();
  const isOpen = useOverlays((state) => state.isSaveSheetOpen);
  // Null while closed, so that a keystroke on Search renders nothing here.
  const query = useSearch((state) => (isOpen ? state.query : null));

  async function saveQuery(name: string, queryText: string): Promise<void> {
    const sortOrder = getSortOrder(settings.getState());
    await savedSearches.getState().addSavedSearch({ name, query: queryText, sortOrder });
    services.haptics.playFeedback('success');
    showToast({ message: `Saved “${name}”` });
  }

  return (
    <NameSheet
      title="Save this search"
      request={
        query && {
          queryText: query.text.trim(),
          initialName: suggestName(query),
          saveName: (name) => saveQuery(name, query.text.trim()),
        }
      }
      onClose={() => overlays.setState({ isSaveSheetOpen: false })}
    />
  );
}
