import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import type { SavedSearch } from '@/model/savedSearch';
import { useContainer } from '@/state';
import { FADE_DURATION_MS } from '@/theme';
import { AppText, ReadableColumn, useBottomOffset } from '@/ui';

import { useSavedSearchActions } from '../useSavedSearchActions';
import { SavedSearchItem } from './SavedSearchItem';

/** The handle does nothing but drag, so it needs no long press; this only lets a scroll start. */
const DRAG_ACTIVATION_DELAY_MS = 60;

interface SavedSearchListProps {
  savedSearches: readonly SavedSearch[];
  onRename: (savedSearch: SavedSearch) => void;
}

export function SavedSearchList({ savedSearches, onRename }: SavedSearchListProps) {
  const { haptics } = useContainer().services;
  const { moveSavedSearch } = useSavedSearchActions();
  const bottomOffset = useBottomOffset();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const openItemRef = useRef<SwipeableMethods | null>(null);
  // The grid keeps a dragged order by itself, so it is remounted when that order was not stored.
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  /** At most one item shows its swipe actions. */
  function setOpenItem(item: SwipeableMethods | null): void {
    if (openItemRef.current !== item) openItemRef.current?.close();
    openItemRef.current = item;
  }

  function handleDragStart(): void {
    setOpenItem(null);
    haptics.playFeedback('longPress');
  }

  async function handleDragEnd({
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<SavedSearch>): Promise<void> {
    const savedSearch = savedSearches[fromIndex];
    if (!savedSearch || fromIndex === toIndex) return;
    if (!(await moveSavedSearch(savedSearch, toIndex))) setFailedMoveCount((count) => count + 1);
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ paddingBottom: bottomOffset }}
    >
      <ReadableColumn className="pt-1">
        <View className="overflow-hidden rounded-block bg-container">
          {/* The negative margin clips the divider of whichever item is last. */}
          <View testID="saved-search-list" className="-mb-px">
            <Sortable.Grid
              key={failedMoveCount}
              data={[...savedSearches]}
              renderItem={({ item }) => (
                <SavedSearchItem
                  savedSearch={item}
                  itemCount={savedSearches.length}
                  onRename={onRename}
                  onSwipeStart={setOpenItem}
                />
              )}
              customHandle
              scrollableRef={scrollViewRef}
              overDrag="none"
              enableActiveItemSnap={false}
              activeItemScale={1}
              dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
              activationAnimationDuration={FADE_DURATION_MS}
              onDragStart={handleDragStart}
              onOrderChange={() => haptics.playFeedback('selection')}
              onDragEnd={(params) => void handleDragEnd(params)}
            />
          </View>
        </View>
        <AppText size="note" color="foregroundTertiary" className="px-1 pt-2">
          Swipe left to rename or delete. Drag to reorder.
        </AppText>
      </ReadableColumn>
    </Animated.ScrollView>
  );
}
