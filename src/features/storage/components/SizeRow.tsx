import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatSize } from '@/lib/format';
import type { ColorRole } from '@/theme';
import { AppText, ProportionBar, useIsLargeText } from '@/ui';

import { useRunSearchBySize } from '../useRunSearchBySize';

interface SizeRowProps {
  tile: ReactNode;
  name: string;
  parentPath: string;
  /** Shown under the size. */
  detail?: string;
  size: number;
  /** The size that fills the bar. */
  largestSize: number;
  query: string;
  barColor?: ColorRole;
}

export function SizeRow({
  tile,
  name,
  parentPath,
  detail,
  size,
  largestSize,
  query,
  barColor,
}: SizeRowProps) {
  const runSearchBySize = useRunSearchBySize();
  const isStacked = useIsLargeText();

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${formatSize(size)}`}
      aria-valuetext={parentPath}
      onPress={() => runSearchBySize(query)}
      className="flex-row items-center gap-3 py-3 pe-4 ps-3 active:bg-recessed"
    >
      {tile}
      <View className="flex-1">
        <View className={isStacked ? '' : 'flex-row items-center justify-between gap-3'}>
          <AppText
            size="compact"
            weight="medium"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink text-left"
          >
            {name}
          </AppText>
          <AppText size="label" weight="semibold" className="shrink-0">
            {formatSize(size)}
          </AppText>
        </View>
        <View className="mb-1.5 flex-row gap-3">
          <AppText
            size="fine"
            color="foregroundSecondary"
            numberOfLines={1}
            ellipsizeMode="head"
            className="flex-1 text-left"
          >
            {parentPath}
          </AppText>
          {detail !== undefined && (
            <AppText size="fine" color="foregroundSecondary">
              {detail}
            </AppText>
          )}
        </View>
        <ProportionBar fraction={size / largestSize} color={barColor} />
      </View>
    </Pressable>
  );
}
