import { Keyboard, type PressableProps } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatDate, formatSize } from '@/lib/format';
import type { FileEntry } from '@/model/fileEntry';
import { getHighlightRanges } from '@/query';
import { useContainer, useIndexStatus, useSearch, useSelection, useTileProps } from '@/state';

import { recordRecentQuery } from '../recentQueries';

function describeEntry(entry: FileEntry): string {
  return [
    entry.isDirectory && 'Folder',
    entry.size !== null && formatSize(entry.size),
    entry.modifiedAt !== 0 && formatDate(entry.modifiedAt),
    `in ${entry.parentPath}`,
    entry.isStale && 'stale',
  ]
    .filter(Boolean)
    .join(', ');
}

/** What a list row and a grid cell share. It renders again only when its own row changes. */
export function useResultItem(row: number) {
  const container = useContainer();
  const { index, overlays, selection, services } = container;
  const entry = useIndexStatus(useShallow(() => index.getEntry(row)));
  const tileProps = useTileProps(entry);
  const tokens = useSearch((state) => state.results?.query.tokens);
  const isSelected = useSelection((state) => state.selectedRows.hasRow(row));

  function toggleSelection(feedback: 'longPress' | 'selection'): void {
    services.haptics.playFeedback(feedback);
    selection.getState().toggleRow(row);
  }

  function handlePress(): void {
    if (selection.getState().selectedRows.count > 0) return toggleSelection('selection');
    recordRecentQuery(container);
    overlays.setState({ actionSheetEntry: entry });
  }

  function handleLongPress(): void {
    // A long press on a selected row belongs to the drag source.
    if (isSelected) return;
    Keyboard.dismiss();
    recordRecentQuery(container);
    toggleSelection('longPress');
  }

  const pressableProps: PressableProps = {
    testID: `result:${entry.path}`,
    role: 'button',
    'aria-label': entry.name,
    'aria-valuetext': describeEntry(entry),
    'aria-selected': isSelected,
    accessibilityActions: [{ name: 'longpress', label: 'Select' }],
    onAccessibilityAction: handleLongPress,
    onPress: handlePress,
    onLongPress: handleLongPress,
    delayLongPress: 350,
  };

  return {
    entry,
    isSelected,
    pressableProps,
    highlights: getHighlightRanges(entry, tokens ?? []),
    tileProps,
  };
}
