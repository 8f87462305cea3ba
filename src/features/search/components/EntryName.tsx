import { View } from 'react-native';

import type { NumberRange } from '@/query/types';
import type { TextStyleName } from '@/theme';

import { getNameEndingOffset, type EndingLength } from '../truncation';
import { HighlightedText } from './HighlightedText';

interface EntryNameProps {
  name: string;
  ranges: readonly NumberRange[];
  size: TextStyleName;
  endingLength: EndingLength;
  /** The part before this offset is left out. */
  start?: number;
}

/** A name on one line, cut in the middle so that its extension stays visible. */
export function EntryName({ name, ranges, size, endingLength, start = 0 }: EntryNameProps) {
  const endingOffset = Math.max(getNameEndingOffset(name, endingLength), start);
  const textProps = { text: name, ranges, size, weight: 'medium' } as const;
  return (
    <View className="max-w-full shrink flex-row">
      <HighlightedText {...textProps} start={start} end={endingOffset} className="shrink" />
      {endingOffset < name.length && (
        <HighlightedText {...textProps} start={endingOffset} className="shrink-0" />
      )}
    </View>
  );
}
