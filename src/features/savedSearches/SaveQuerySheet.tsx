import { useState } from 'react';

import { getSortOrder, useContainer, useOverlays } from '@/state';
import { ModalSheet, showToast } from '@/ui';

import { NameForm } from './components/NameForm';
import { suggestName } from './savedSearchName';

/** Saves the query of Search. Open while `overlays.isSaveSheetOpen`. */
export function SaveQuerySheet() {
  const { overlays } = useContainer();
  const isOpen = useOverlays((state) => state.isSaveSheetOpen);
  const closeSheet = () => overlays.setState({ isSaveSheetOpen: false });

  return (
    <ModalSheet isOpen={isOpen} onClose={closeSheet}>
      <SaveQueryForm onClose={closeSheet} />
    </ModalSheet>
  );
}

function SaveQueryForm({ onClose }: { onClose: () => void }) {
  const { search, savedSearches, settings, services } = useContainer();
  const [query] = useState(() => search.getState().query);
  const queryText = query.text.trim();

  async function saveQuery(name: string): Promise<void> {
    const sortOrder = getSortOrder(settings.getState());
    await savedSearches.getState().addSavedSearch({ name, query: queryText, sortOrder });
    services.haptics.playFeedback('success');
    showToast({ message: `Saved “${name}”` });
  }

  return (
    <NameForm
      title="Save this search"
      queryText={queryText}
      initialName={suggestName(query)}
      saveName={saveQuery}
      onClose={onClose}
    />
  );
}
