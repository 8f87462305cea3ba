import type { FileEntry } from '@/model/fileEntry';
import { getExtension } from '@/model/fileKind';

import { useContainer } from './containerContext';

/** The props of the `FileTile` that shows `entry`. */
export function useTileProps(entry: FileEntry) {
  const { thumbnails } = useContainer().services;
  return {
    kind: entry.kind,
    extension: entry.isDirectory ? '' : getExtension(entry.name),
    thumbnailUri: entry.isStale ? null : thumbnails.getThumbnailUri(entry),
    modifiedAt: entry.modifiedAt,
  };
}
