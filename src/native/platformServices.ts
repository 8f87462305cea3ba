import type { FileKind } from '@/model/fileKind';
import type { BackgroundSync, PlatformViews, Services, Sharing } from '@/services';

import type { AddressGetter } from './entryLocator';

/** The part of `Services` that each platform supplies. */
export interface PlatformServices extends Pick<
  Services,
  | 'capabilities'
  | 'fileSource'
  | 'directoryPicker'
  | 'allFilesAccess'
  | 'externalVolumes'
  | 'fileLauncher'
  | 'ongoingNotification'
> {
  shareFiles: Sharing['shareFiles'];
  setStartOnBoot: BackgroundSync['setStartOnBoot'];
  getAddress: AddressGetter;
  /** Absent where a drag carries no MIME types. */
  getMimeType?: (fileName: string) => string;
  /** The kinds that expo-image can draw. */
  thumbnailKinds: FileKind[];
  /** True where expo-image caches a local image by its URI alone, and ignores `cacheKey`. */
  cachesThumbnailsByUri?: boolean;
  DatePicker: PlatformViews['DatePicker'];
}
