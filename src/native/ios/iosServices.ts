import type { FileLocation } from '@/model/fileLocation';

import type { IosFileAccess } from '../../../modules/file-access/FileAccessModule';
import type { PlatformServices } from '../platformServices';
import { createDirectoryPicker, getIosPath, isOnExternalVolume } from './bookmarkRoots';
import { CalendarModal } from './CalendarModal';
import { createFileLauncher } from './fileLauncher';
import { createIosFileSource } from './iosFileSource';

/** The services for which iOS has no counterpart. `capabilities` keeps them off the screen. */
const ABSENT_SERVICES = {
  allFilesAccess: { requestAccess: async () => null },
  externalVolumes: {
    listMountedVolumes: async () => [],
    subscribe: () => () => {},
    requestAccess: async () => null,
  },
  ongoingNotification: {
    requestPermission: async () => false,
    openSettings: async () => {},
    setVisible: async () => {},
    subscribeToTap: () => () => {},
  },
  setStartOnBoot: async () => {},
} satisfies Partial<PlatformServices>;

export function createIosServices(fileAccess: IosFileAccess): PlatformServices {
  const getPath = (location: FileLocation) => getIosPath(fileAccess, location);

  /** A thumbnail or a drag of a dataless file would start its download. */
  function getLocalContentPath(location: FileLocation): string | null {
    const path = getPath(location);
    // The call is synchronous, so it must not wait for a network volume.
    return !isOnExternalVolume(location.root) && fileAccess.isDataless(path) ? null : path;
  }

  return {
    ...ABSENT_SERVICES,
    capabilities: {
      hasAllFilesAccess: false,
      detectsExternalVolumes: false,
      hasStartOnBoot: false,
      hasOngoingNotification: false,
      hasDragSource: true,
      // The share sheet inspects every file on the main thread before it appears.
      maxSharedFileCount: 200,
    },
    fileSource: createIosFileSource(fileAccess),
    directoryPicker: createDirectoryPicker(fileAccess),
    fileLauncher: createFileLauncher(fileAccess),
    shareFiles: (entries) => fileAccess.showShareSheet(entries.map(getPath)),
    getAddress: getLocalContentPath,
    thumbnailKinds: ['image'],
    DatePicker: CalendarModal,
  };
}
