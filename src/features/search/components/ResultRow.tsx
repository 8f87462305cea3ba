import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { formatDate, formatSize } from '@/lib/format';
import { READABLE_WIDTH } from '@/theme';
import { AppText, FileTile, StateBadge, useIsLargeText } from '@/ui';

import { useResultItem } from '../hooks/useResultItem';
import { AVERAGE_CHARACTER_WIDTH, getPathEndingOffset } from '../truncation';
import { EntryDragSource } from './EntryDragSource';
import { EntryName } from './EntryName';
import { HighlightedText } from './HighlightedText';
import { SelectionMark } from './SelectionMark';

/** The margins, the tile and the gaps of a row. */
const FIXED_WIDTH = 120;
/** The room of the date, in characters. */
const DATE_LENGTH = 13;

/** An estimate, to cut a path between its segments. The text's own ellipsis covers the error. */
function useLineLength(): number {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = Math.min(width, READABLE_WIDTH) - FIXED_WIDTH;
  return Math.floor(textWidth / (AVERAGE_CHARACTER_WIDTH * fontScale));
}

interface ResultRowProps {
  row: number;
  isFirst: boolean;
  isLast: boolean;
}

/** The size stands beside the name and the date beside the path; in large text, below them. */
export const ResultRow = memo(function ResultRow({ row, isFirst, isLast }: ResultRowProps) {
  const { entry, highlights, isSelected, pressableProps, tileProps } = useResultItem(row);
  const isStacked = useIsLargeText();
  const maxPathLength = useLineLength() - (isStacked ? 0 : DATE_LENGTH);
  const pathOffset = getPathEndingOffset(entry.parentPath, maxPathLength);
  const cornerClassName = `${isFirst ? 'rounded-t-block' : ''} ${isLast ? 'rounded-b-block' : ''}`;

  const sizeText = (
    <AppText size="note" color="foregroundSecondary" className="shrink-0">
      {formatSize(entry.size)}
    </AppText>
  );
  const dateText = (
    <AppText size="fine" color="foregroundTertiary" className="shrink-0">
      {formatDate(entry.modifiedAt)}
    </AppText>
  );

  return (
    <EntryDragSource isSelected={isSelected}>
      <Pressable
        {...pressableProps}
        className={`min-h-14 flex-row items-center gap-3 px-3 py-[7px] active:bg-recessed ${isSelected ? 'bg-primaryTint' : 'bg-container'} ${cornerClassName}`}
      >
        <View>
          <FileTile {...tileProps} isOnTint={isSelected} />
          {isSelected && <SelectionMark />}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center justify-between gap-3">
            <EntryName
              name={entry.name}
              ranges={highlights.name}
              size="compact"
              endingLength={isStacked ? 'short' : 'long'}
            />
            {!isStacked && sizeText}
          </View>
          <View className="flex-row items-center gap-2">
            {entry.isStale && <StateBadge label="Stale" color="caution" />}
            <HighlightedText
              text={entry.parentPath}
              ranges={highlights.parentPath}
              start={pathOffset}
              prefix={pathOffset > 0 ? '…' : ''}
              ellipsizeMode="head"
              size="fine"
              color="foregroundTertiary"
              className="flex-1"
            />
            {!isStacked && dateText}
          </View>
          {isStacked && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              {sizeText}
              {dateText}
            </View>
          )}
        </View>
      </Pressable>
    </EntryDragSource>
  );
});
