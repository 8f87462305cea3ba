import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FileTile, StateBadge } from '@/ui';

import { useResultItem } from '../hooks/useResultItem';
import { AVERAGE_CHARACTER_WIDTH, getLineBreakOffset } from '../truncation';
import { EntryDragSource } from './EntryDragSource';
import { EntryName } from './EntryName';
import { HighlightedText } from './HighlightedText';
import { SelectionMark } from './SelectionMark';

/** The space between the names of two neighboring cells. */
const NAME_GAP = 12;

interface ResultCellProps {
  row: number;
  iconSize: number;
  width: number;
}

export const ResultCell = memo(function ResultCell({ row, iconSize, width }: ResultCellProps) {
  const { entry, highlights, isSelected, pressableProps, tileProps } = useResultItem(row);
  const { fontScale } = useWindowDimensions();
  const lineLength = Math.floor((width - NAME_GAP) / (AVERAGE_CHARACTER_WIDTH * fontScale));
  const lineBreakOffset = getLineBreakOffset(entry.name, lineLength);

  return (
    <EntryDragSource isSelected={isSelected}>
      <Pressable
        {...pressableProps}
        className={`m-px items-center gap-1.5 rounded-panel px-1 py-1.5 active:opacity-70 ${isSelected ? 'bg-primaryTint' : ''}`}
      >
        <View>
          <FileTile {...tileProps} size={iconSize} isOnTint={isSelected} />
          {entry.isStale && (
            <View className="absolute end-1 top-1">
              <StateBadge label="Stale" color="caution" />
            </View>
          )}
          {isSelected && <SelectionMark />}
        </View>
        <View className="min-h-8 items-center self-stretch">
          <HighlightedText
            text={entry.name}
            ranges={highlights.name}
            end={lineBreakOffset}
            size="fine"
            weight="medium"
          />
          {lineBreakOffset < entry.name.length && (
            <EntryName
              name={entry.name}
              ranges={highlights.name}
              size="fine"
              endingLength="short"
              start={lineBreakOffset}
            />
          )}
        </View>
      </Pressable>
    </EntryDragSource>
  );
});
