import type { FileEntry } from '@/model/fileEntry';
import { useContainer } from '@/state';
import { FileTile } from '@/ui';

export function EntryTile({ entry, size }: { entry: FileEntry; size?: number }) {
  const { thumbnails } = useContainer().services;
  return (
    <FileTile
      kind={entry.kind}
      size={size}
      thumbnailUri={entry.isStale ? null : thumbnails.getThumbnailUri(entry)}
      modifiedAt={entry.modifiedAt}
    />
  );
}
