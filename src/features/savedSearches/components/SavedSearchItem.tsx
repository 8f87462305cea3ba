import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import type { SavedSearch } from '@/model/savedSearch';
import { parseQueryText } from '@/query';
import { useRunSearch } from '@/state';
import { AppIcon, AppText, RowDivider, TintedIcon } from '@/ui';

import { getQueryAppearance } from '../queryAppearance';
import { useSavedSearchActions } from '../useSavedSearchActions';
import { SwipeAction } from './SwipeAction';

const DIVIDER_INSET = 64;

interface SavedSearchItemProps {
  savedSearch: SavedSearch;
  itemCount: number;
  onRename: (savedSearch: SavedSearch) => void;
  onSwipeStart: (item: SwipeableMethods | null) => void;
}

export function SavedSearchItem({
  savedSearch,
  itemCount,
  onRename,
  onSwipeStart,
}: SavedSearchItemProps) {
  const { name, query, sortOrder, position, createdAt } = savedSearch;
  const runSearch = useRunSearch();
  const { deleteSavedSearch, moveSavedSearch } = useSavedSearchActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  function handleSwipeStart(): void {
    isSwipedRef.current = true;
    onSwipeStart(swipeableRef.current);
  }

  function handlePress(): void {
    // The release that ends or undoes a swipe is not a request to search.
    if (!isSwipedRef.current) runSearch(query, sortOrder);
  }

  function handleRename(): void {
    swipeableRef.current?.close();
    onRename(savedSearch);
  }

  function handleAccessibilityAction(actionName: string): void {
    if (actionName === 'rename') handleRename();
    if (actionName === 'delete') deleteSavedSearch(savedSearch);
    if (actionName === 'moveUp') void moveSavedSearch(savedSearch, position - 1);
    if (actionName === 'moveDown') void moveSavedSearch(savedSearch, position + 1);
  }

  return (
    <View className="bg-container">
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={() => (isSwipedRef.current = false)}
        renderRightActions={() => (
          <View aria-hidden className="flex-row">
            <SwipeAction label="Rename" icon="pencil" onPress={handleRename} />
            <SwipeAction
              label="Delete"
              icon="trash"
              isDestructive
              onPress={() => deleteSavedSearch(savedSearch)}
            />
          </View>
        )}
      >
        <View className="flex-row bg-container">
          <Pressable
            role="button"
            aria-label={name}
            aria-valuetext={query}
            accessibilityActions={listAccessibilityActions(position, itemCount)}
            onAccessibilityAction={(event) =>
              handleAccessibilityAction(event.nativeEvent.actionName)
            }
            onPress={handlePress}
            className="flex-1 flex-row items-center gap-3 py-3 ps-3 active:opacity-60"
          >
            <TintedIcon diameter={40} {...getQueryAppearance(parseQueryText(query, createdAt))} />
            <View className="flex-1 gap-0.5">
              <AppText weight="medium" numberOfLines={2} className="text-left">
                {name}
              </AppText>
              <AppText
                isMonospace
                size="note"
                color="foregroundSecondary"
                numberOfLines={1}
                className="text-left"
              >
                {query}
              </AppText>
            </View>
          </Pressable>
          <Sortable.Handle>
            <View
              aria-hidden
              testID={`drag-handle-${name}`}
              className="w-14 grow items-center justify-center"
            >
              <AppIcon name="reorder-two-outline" size={24} color="outline" />
            </View>
          </Sortable.Handle>
        </View>
      </ReanimatedSwipeable>
      <RowDivider inset={DIVIDER_INSET} />
    </View>
  );
}

/** What the swipe and the drag do, for users of a screen reader. */
function listAccessibilityActions(position: number, itemCount: number) {
  return [
    { name: 'rename', label: 'Rename' },
    { name: 'delete', label: 'Delete' },
    ...(position > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(position < itemCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
}
