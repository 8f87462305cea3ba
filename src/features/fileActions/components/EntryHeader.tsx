import { View } from 'react-native';

import { formatDateTime, formatSize } from '@/lib/format';
import type { FileEntry } from '@/model/fileEntry';
import { useTileProps } from '@/state';
import { AppText, FileTile, StateBadge } from '@/ui';

function describeEntry({ isDirectory, isPlaceholder, size, modifiedAt }: FileEntry): string {
  const fileSummary = isPlaceholder ? 'In iCloud' : formatSize(size);
  const summary = isDirectory ? 'Folder' : fileSummary;
  return modifiedAt === 0 ? summary : `${summary} · ${formatDateTime(modifiedAt)}`;
}

/** A long name is cut beside the tile, since the path below shows all of it. */
export function EntryHeader({ entry }: { entry: FileEntry }) {
  return (
    <View className="gap-2.5 px-4 pb-3 pt-1">
      <View className="flex-row items-center gap-3">
        <FileTile {...useTileProps(entry)} size={56} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" size="subtitle" numberOfLines={2}>
            {entry.name}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText size="label" color="foregroundSecondary">
              {describeEntry(entry)}
            </AppText>
            {entry.isStale && <StateBadge label="Stale" color="caution" />}
          </View>
        </View>
      </View>
      <AppText size="note" color="foregroundTertiary">
        {entry.path}
      </AppText>
    </View>
  );
}
