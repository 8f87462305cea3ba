import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { FileTile, StateBadge } from '@/ui';

import { useResultItem } from '../hooks/useResultItem';
import { EntryDragSource } from './EntryDragSource';
import { EntryName } from './EntryName';
import { SelectionMark } from './SelectionMark';

interface ResultCellProps {
  row: number;
  iconSize: number;
}

export const ResultCell = memo(function ResultCell({ row, iconSize }: ResultCellProps) {
  const { entry, highlights, isSelected, pressableProps, thumbnailUri } = useResultItem(row);

  return (
    <EntryDragSource isSelected={isSelected}>
      <Pressable
        {...pressableProps}
        className={`m-px items-center gap-1.5 overflow-hidden rounded-block px-0.5 py-1.5 active:opacity-70 ${isSelected ? 'bg-primaryTint' : ''}`}
      >
        <View>
          <FileTile
            kind={entry.kind}
            size={iconSize}
            thumbnailUri={thumbnailUri}
            modifiedAt={entry.modifiedAt}
          />
          {entry.isStale && (
            <View className="absolute start-0.5 top-0.5">
              <StateBadge label="Stale" color="caution" />
            </View>
          )}
          {isSelected && <SelectionMark />}
        </View>
        <EntryName name={entry.name} ranges={highlights.name} size="fine" />
      </Pressable>
    </EntryDragSource>
  );
});
