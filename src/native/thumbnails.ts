import type { Thumbnails } from '@/services';

import { convertAddressToUri } from './fileUri';
import type { PlatformServices } from './platformServices';

export function createThumbnails({
  getAddress,
  thumbnailKinds,
}: Pick<PlatformServices, 'getAddress' | 'thumbnailKinds'>): Thumbnails {
  return {
    getThumbnailUri(entry) {
      if (entry.isStale || entry.isPlaceholder || !thumbnailKinds.includes(entry.kind)) return null;
      const address = getAddress(entry);
      return address === null ? null : convertAddressToUri(address);
    },
  };
}
