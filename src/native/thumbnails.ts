import type { Thumbnails } from '@/services';

import { convertAddressToUri } from './fileUri';
import type { PlatformServices } from './platformServices';

export function createThumbnails({
  getAddress,
  thumbnailKinds,
  cachesThumbnailsByUri,
}: Pick<PlatformServices, 'getAddress' | 'thumbnailKinds' | 'cachesThumbnailsByUri'>): Thumbnails {
  return {
    getThumbnailUri(entry) {
      if (entry.isStale || entry.isPlaceholder || !thumbnailKinds.includes(entry.kind)) return null;
      const address = getAddress(entry);
      if (address === null) return null;
      const uri = convertAddressToUri(address);
      // The fragment gives an edited file a new cache entry, and is no part of the opened path.
      return cachesThumbnailsByUri ? `${uri}#${entry.modifiedAt}` : uri;
    },
  };
}
