import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

import { useSearch } from '@/state';

/**
 * Returns the list's ref. Another query or sort order scrolls to the top, and a change in the index
 * keeps the first visible row where it is. FlashList's own anchoring cannot tell the two apart.
 */
export function useScrollAnchor(rows: readonly number[], columnCount: number) {
  const listRef = useRef<FlashListRef<number>>(null);
  const searchKey = useSearch(
    ({ results }) =>
      `${results?.sortOrder.field} ${results?.sortOrder.direction} ${results?.query.text}`,
  );
  const shownRef = useRef({ searchKey, rows });

  useLayoutEffect(() => {
    const list = listRef.current;
    const previous = shownRef.current;
    shownRef.current = { searchKey, rows };
    if (!list) return;
    if (previous.searchKey !== searchKey) {
      list.scrollToOffset({ offset: 0, animated: false });
      return;
    }
    if (previous.rows === rows) return;

    const previousPosition = list.getFirstVisibleIndex();
    const anchorRow = previous.rows[previousPosition];
    // At the top of the list, new rows are meant to come into view.
    if (anchorRow === undefined || previousPosition === 0 || !rows.includes(anchorRow)) return;
    const getLine = (position: number) => Math.floor(position / columnCount);
    const lineShift = getLine(rows.indexOf(anchorRow)) - getLine(previousPosition);
    if (lineShift === 0) return;
    const lineHeight = list.getLayout(previousPosition)?.height ?? 0;
    const offset = list.getAbsoluteLastScrollOffset() + lineShift * lineHeight;
    list.scrollToOffset({ offset, animated: false });
  }, [searchKey, rows, columnCount]);

  return listRef;
}
