import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { NumberRange } from '@/query/types';
import { FONT_FAMILIES, usePalette } from '@/theme';
import { AppText, type AppTextProps } from '@/ui';

const NO_BREAK_SPACE = '\u00a0';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  /** Sorted, and not overlapping. */
  ranges: readonly NumberRange[];
  /** Only the part of `text` from `start` to `end` is drawn. */
  start?: number;
  end?: number;
  prefix?: string;
}

export function HighlightedText({
  text,
  ranges,
  start = 0,
  end = text.length,
  prefix = '',
  ...textProps
}: HighlightedTextProps) {
  const highlightStyle = { color: usePalette().primary, fontFamily: FONT_FAMILIES.bold };
  // A line break would hide the rest of the text, and a plain space at either end takes no room.
  const singleLineText = text.replace(/\s/g, NO_BREAK_SPACE);
  const parts: ReactNode[] = [];
  let offset = start;

  for (const range of ranges) {
    const rangeStart = Math.max(range.start, start);
    const rangeEnd = Math.min(range.end, end);
    if (rangeStart >= rangeEnd) continue;
    parts.push(
      singleLineText.slice(offset, rangeStart),
      <Text key={rangeStart} style={highlightStyle}>
        {singleLineText.slice(rangeStart, rangeEnd)}
      </Text>,
    );
    offset = rangeEnd;
  }
  const remainingText = singleLineText.slice(offset, end);

  return (
    <AppText numberOfLines={1} {...textProps}>
      {/* With a plain string as its child, the text skips a render that changes nothing. */}
      {parts.length === 0 ? prefix + remainingText : [prefix, ...parts, remainingText]}
    </AppText>
  );
}
