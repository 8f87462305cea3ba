import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { RefreshControl, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSearch, useSettings } from '@/state';
import { PAGE_MARGIN, READABLE_WIDTH } from '@/theme';
import { useBottomOffset } from '@/ui';

import { useScrollAnchor } from '../hooks/useScrollAnchor';
import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { NoMatchesState } from './NoMatchesState';
import { ResultCell } from './ResultCell';
import { ResultRow } from './ResultRow';
import { SortBar } from './SortBar';

const NO_ROWS: readonly number[] = [];
/** Leaves room for a few characters and the extension below a small icon. */
const MIN_CELL_WIDTH = 80;
const CELL_GAP = 4;
/** In dp. Rows beyond the viewport keep scrolling smooth, but each keystroke would draw them too. */
const DRAW_DISTANCES = { atTop: 28, scrolled: 250 };

function useListLayout(isGrid: boolean, iconSize: number) {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  if (!isGrid) {
    const sideMargin = PAGE_MARGIN + Math.max(0, (width - READABLE_WIDTH) / 2);
    return { columnCount: 1, sideMargin, cellWidth: width - 2 * sideMargin };
  }
  const gridWidth = width - 2 * PAGE_MARGIN;
  const minCellWidth = Math.max(iconSize + CELL_GAP, MIN_CELL_WIDTH);
  const columnCount = Math.max(1, Math.floor(gridWidth / minCellWidth));
  return { columnCount, sideMargin: PAGE_MARGIN, cellWidth: gridWidth / columnCount };
}

export function ResultList() {
  const rows = useSearch((state) => state.results?.rows ?? NO_ROWS);
  const loadNextPage = useSearch((state) => state.loadNextPage);
  const isGrid = useSettings((settings) => settings.viewMode === 'grid');
  const iconSize = useSettings((settings) => settings.gridIconSize);
  const { columnCount, sideMargin, cellWidth } = useListLayout(isGrid, iconSize);
  const listRef = useScrollAnchor(rows, columnCount);
  const bottomOffset = useBottomOffset();
  const refreshProps = useSyncRefresh();
  const [isScrolled, setIsScrolled] = useState(false);
  const lastIndex = rows.length - 1;

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<number>) =>
      isGrid ? (
        <ResultCell row={item} iconSize={iconSize} width={cellWidth} />
      ) : (
        <ResultRow row={item} isFirst={index === 0} isLast={index === lastIndex} />
      ),
    [isGrid, iconSize, cellWidth, lastIndex],
  );

  return (
    <FlashList
      key={isGrid ? 'grid' : 'list'}
      ref={listRef}
      testID="result-list"
      data={rows}
      renderItem={renderItem}
      numColumns={columnCount}
      ListHeaderComponent={rows.length > 0 ? SortBar : null}
      ListEmptyComponent={NoMatchesState}
      drawDistance={isScrolled ? DRAW_DISTANCES.scrolled : DRAW_DISTANCES.atTop}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingHorizontal: sideMargin, paddingBottom: bottomOffset }}
    />
  );
}
