import { memo } from 'react';
import { View } from 'react-native';

import {
  isQuerySavable,
  useContainer,
  useIsSelecting,
  useSavedSearchState,
  useSearch,
} from '@/state';
import { IconButton, ReadableColumn } from '@/ui';

import { useQueryInput } from '../hooks/useQueryInput';
import { QueryField } from './QueryField';
import { SelectionHeader } from './SelectionHeader';
import { SuggestionStrip } from './SuggestionStrip';

const SaveQueryButton = memo(function SaveQueryButton() {
  const { overlays } = useContainer();
  const savedSearches = useSavedSearchState((state) => state.savedSearches);
  const isSavable = useSearch(isQuerySavable);
  const isSaved = useSearch(
    ({ query }) => savedSearches?.some((saved) => saved.query === query.text.trim()) ?? false,
  );
  return (
    <IconButton
      isRaised
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? 'primary' : 'foregroundSecondary'}
      label="Save search"
      isDisabled={!isSavable}
      onPress={() => overlays.setState({ isSaveSheetOpen: true })}
    />
  );
});

/** The field with its suggestions. While rows are selected, their header takes the field's row. */
export function QueryEditor() {
  const { text, cursor, inputRef, inputProps, applyEdit } = useQueryInput();
  const isSelecting = useIsSelecting();

  return (
    <>
      <ReadableColumn className="pb-1 pt-2">
        {isSelecting ? (
          <SelectionHeader />
        ) : (
          <View className="flex-row items-center gap-2">
            <QueryField
              ref={inputRef}
              onClear={() => applyEdit({ text: '', cursor: 0 })}
              {...inputProps}
            />
            <SaveQueryButton />
          </View>
        )}
      </ReadableColumn>
      <SuggestionStrip text={text} cursor={cursor} isDisabled={isSelecting} onEdit={applyEdit} />
    </>
  );
}
