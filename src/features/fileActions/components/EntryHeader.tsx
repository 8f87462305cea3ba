import { View } from 'react-native';

import { formatDateTime, formatSize } from '@/lib/format';
import type { FileEntry } from '@/model/fileEntry';
import { AppText, StateBadge } from '@/ui';

import { EntryTile } from './EntryTile';

function describeEntry({ isDirectory, isPlaceholder, size, modifiedAt }: FileEntry): string {
  const fileSummary = isPlaceholder ? 'In iCloud' : formatSize(size);
  const summary = isDirectory ? 'Folder' : fileSummary;
  return modifiedAt === 0 ? summary : `${summary} · ${formatDateTime(modifiedAt)}`;
}

export function EntryHeader({ entry }: { entry: FileEntry }) {
  return (
    <View className="flex-row items-start gap-3.5 px-4 pb-4 pt-1">
      <EntryTile entry={entry} size={64} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" size="subtitle">
          {entry.name}
        </AppText>
        <AppText size="note" color="foregroundSecondary">
          {entry.path}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText size="note" color="foregroundTertiary">
            {describeEntry(entry)}
          </AppText>
          {entry.isStale && <StateBadge label="Stale" color="caution" />}
        </View>
      </View>
    </View>
  );
}
