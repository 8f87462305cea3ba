import { useState } from 'react';
import { View } from 'react-native';

import type { SavedSearch } from '@/model/savedSearch';
import { navigateToSearch, useSavedSearchState } from '@/state';
import { ActionButton, EmptyStateView, ScreenFrame, ScreenTitle, ScrollingPage } from '@/ui';

import { NameSheet } from './components/NameSheet';
import { SavedSearchList } from './components/SavedSearchList';

export function SavedSearchesScreen() {
  const savedSearches = useSavedSearchState((state) => state.savedSearches);
  const renameSavedSearch = useSavedSearchState((state) => state.renameSavedSearch);
  const [itemToRename, setItemToRename] = useState<SavedSearch | null>(null);

  return (
    <ScreenFrame>
      <ScreenTitle title="Saved searches" />
      {savedSearches?.length === 0 && <NoSavedSearches />}
      {savedSearches && savedSearches.length > 0 && (
        <SavedSearchList savedSearches={savedSearches} onRename={setItemToRename} />
      )}
      <NameSheet
        title="Rename search"
        request={
          itemToRename && {
            queryText: itemToRename.query,
            initialName: itemToRename.name,
            saveName: (name) => renameSavedSearch(itemToRename.id, name),
          }
        }
        onClose={() => setItemToRename(null)}
      />
    </ScreenFrame>
  );
}

function NoSavedSearches() {
  return (
    <ScrollingPage>
      <View className="grow justify-center pb-16">
        <EmptyStateView
          icon="star-outline"
          title="No saved searches yet"
          message="Tap the star beside a search to keep it here, then run it again with one tap."
        >
          <ActionButton label="Start a search" icon="search" onPress={navigateToSearch} />
        </EmptyStateView>
      </View>
    </ScrollingPage>
  );
}
