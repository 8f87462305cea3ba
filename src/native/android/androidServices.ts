import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AndroidFileAccess } from '../../../modules/file-access/FileAccessModule';
import { appLifecycle } from '../appLifecycle';
import type { PlatformServices } from '../platformServices';
import { createAndroidContext } from './androidContext';
import { createAndroidFileSource } from './androidFileSource';
import { DateDialog } from './DateDialog';
import { createFileLauncher, createShareFiles } from './handoff';
import { createOngoingNotification } from './ongoingNotification';
import {
  createAllFilesAccess,
  createDirectoryPicker,
  createExternalVolumes,
} from './storageAccess';
import { getAndroidAddress } from './storageLayout';

export function createAndroidServices(fileAccess: AndroidFileAccess): PlatformServices {
  const context = createAndroidContext(fileAccess, appLifecycle);
  return {
    capabilities: {
      hasAllFilesAccess: true,
      detectsExternalVolumes: true,
      hasStartOnBoot: true,
      hasOngoingNotification: true,
      hasDragSource: true,
      // The URIs travel several times over in one Binder transaction of at most 1 MB.
      maxSharedFileCount: 200,
    },
    fileSource: createAndroidFileSource(context),
    directoryPicker: createDirectoryPicker(context),
    allFilesAccess: createAllFilesAccess(context, {
      apiLevel: Number(Platform.Version),
      packageName: Constants.expoConfig!.android!.package!,
    }),
    externalVolumes: createExternalVolumes(context),
    fileLauncher: createFileLauncher(context, appLifecycle),
    ongoingNotification: createOngoingNotification(fileAccess),
    shareFiles: createShareFiles(context),
    setStartOnBoot: (isEnabled) => fileAccess.storeStartOnBoot(isEnabled),
    getAddress: getAndroidAddress,
    getMimeType: (fileName) => fileAccess.getMimeType(fileName),
    thumbnailKinds: ['image', 'video'],
    cachesThumbnailsByUri: true,
    DatePicker: DateDialog,
  };
}
