import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, Services } from '@/services';

import { DragSourceView, requireFileAccess } from '../../modules/file-access';
import { createAndroidServices } from './android/androidServices';
import { appLifecycle } from './appLifecycle';
import { schedulePeriodicSync } from './backgroundTask';
import { shareCsvFile } from './csvSharing';
import { createDatabaseProvider } from './databases';
import { createDragSource } from './dragSource';
import { haptics } from './haptics';
import { createIosServices } from './ios/iosServices';
import { createThumbnails } from './thumbnails';

function createKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV();
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
  };
}

export function createNativeServices(): Services {
  const platform =
    Platform.OS === 'android'
      ? createAndroidServices(requireFileAccess())
      : createIosServices(requireFileAccess());

  return {
    appVersion: Constants.expoConfig!.version!,
    capabilities: platform.capabilities,
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    fileSource: platform.fileSource,
    directoryPicker: platform.directoryPicker,
    allFilesAccess: platform.allFilesAccess,
    externalVolumes: platform.externalVolumes,
    appLifecycle,
    databases: createDatabaseProvider(requireFileAccess()),
    keyValueStorage: createKeyValueStorage(),
    fileLauncher: platform.fileLauncher,
    sharing: { shareFiles: platform.shareFiles, shareCsvFile },
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    thumbnails: createThumbnails(platform),
    views: {
      DatePicker: platform.DatePicker,
      DragSource: createDragSource(DragSourceView, platform),
    },
    ongoingNotification: platform.ongoingNotification,
    backgroundSync: { schedulePeriodicSync, setStartOnBoot: platform.setStartOnBoot },
    haptics,
  };
}
