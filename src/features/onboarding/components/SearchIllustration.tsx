import { useState } from 'react';
import { View } from 'react-native';

import type { FileKind } from '@/model/fileKind';
import { usePalette } from '@/theme';
import { AppIcon, AppText, FileTile, type AppTextProps } from '@/ui';

interface IllustratedResult {
  kind: FileKind;
  /** The name before, in and after the match. */
  nameParts: [string, string, string];
  parentPath: string;
  size: string;
}

const QUERY_TEXT = 'trip';
const RESULTS: IllustratedResult[] = [
  {
    kind: 'document',
    nameParts: ['Lisbon ', 'trip', ' tickets.pdf'],
    parentPath: 'Documents/Travel',
    size: '412 KB',
  },
  {
    kind: 'video',
    nameParts: ['Road ', 'trip', ' day 2.mp4'],
    parentPath: 'DCIM/Camera',
    size: '1.4 GB',
  },
  {
    kind: 'image',
    nameParts: ['', 'Trip', ' sunset.heic'],
    parentPath: 'Pictures/Summer',
    size: '3.1 MB',
  },
  {
    kind: 'audio',
    nameParts: ['Field ', 'trip', ' notes.m4a'],
    parentPath: 'Recordings',
    size: '18 MB',
  },
  {
    kind: 'archive',
    nameParts: ['Ski ', 'trip', ' photos.zip'],
    parentPath: 'Download',
    size: '640 MB',
  },
];

const MIN_ROW_COUNT = 2;
const ROW_HEIGHT = 56;
const ROW_GAP = 6;
/** The field and the margins around the drawing. */
const FIXED_HEIGHT = 52 + 8 + 28;
/** Each row is this much narrower on either side, and fainter, than the one above it. */
const ROW_INSET_STEP = 6;
const ROW_OPACITY_STEP = 0.15;
/** Shows that this is a picture, and not a field to type in. */
const TILT = '-4deg';

function getIllustrationHeight(rowCount: number): number {
  return FIXED_HEIGHT + rowCount * (ROW_HEIGHT + ROW_GAP);
}

/** A decorative search. It takes the free height of its parent and draws as many rows as fit. */
export function SearchIllustration() {
  const palette = usePalette();
  const [availableHeight, setAvailableHeight] = useState(0);
  const results = RESULTS.filter(
    (_, index) => index < MIN_ROW_COUNT || getIllustrationHeight(index + 1) <= availableHeight,
  );

  return (
    <View
      aria-hidden
      className="grow"
      style={{ minHeight: getIllustrationHeight(MIN_ROW_COUNT) }}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View
        className="absolute inset-x-2 inset-y-0 justify-center pb-3"
        style={{ gap: ROW_GAP, transform: [{ rotate: TILT }] }}
      >
        <View
          className="mb-2 h-[52px] flex-row items-center rounded-full border-2 border-primary bg-page px-4"
          style={{ boxShadow: `0px 24px 96px 24px ${palette.primaryTint}` }}
        >
          <AppIcon name="search" size={20} color="primary" />
          <UnscaledText size="subtitle" weight="medium" className="ms-3">
            {QUERY_TEXT}
          </UnscaledText>
          <View className="me-auto ms-0.5 h-6 w-0.5 rounded-full bg-primary" />
          <AppIcon name="close-circle" size={20} color="outline" />
        </View>
        {results.map((result, index) => (
          <IllustratedRow key={result.kind} result={result} depth={index} />
        ))}
      </View>
    </View>
  );
}

function IllustratedRow({ result, depth }: { result: IllustratedResult; depth: number }) {
  const [textBefore, matchedText, textAfter] = result.nameParts;
  return (
    <View
      className="flex-row items-center gap-3 rounded-block bg-neutralTint pe-4 ps-2"
      style={{
        height: ROW_HEIGHT,
        marginHorizontal: (depth + 1) * ROW_INSET_STEP,
        opacity: 1 - depth * ROW_OPACITY_STEP,
      }}
    >
      <FileTile kind={result.kind} />
      <View className="flex-1">
        <UnscaledText size="compact" weight="medium">
          {textBefore}
          <UnscaledText size="compact" weight="bold" color="primary">
            {matchedText}
          </UnscaledText>
          {textAfter}
        </UnscaledText>
        <UnscaledText size="fine" color="foregroundSecondary">
          {result.parentPath}
        </UnscaledText>
      </View>
      <UnscaledText size="fine" color="foregroundSecondary">
        {result.size}
      </UnscaledText>
    </View>
  );
}

/** Part of a picture, so it does not follow the font scale. */
function UnscaledText(textProps: AppTextProps) {
  return <AppText allowFontScaling={false} numberOfLines={1} {...textProps} />;
}
