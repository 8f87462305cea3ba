import { Directory } from 'expo-file-system';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid } from 'react-native';

import type { RootDirectory } from '@/model/fileLocation';
import type { AllFilesAccess, DirectoryPicker, ExternalVolumes } from '@/services';

import { parseEntry } from '../entryLocator';
import { getNativeErrorCode } from '../nativeErrors';
import { listGrantedTrees, type AndroidContext } from './androidContext';
import {
  createPathRoot,
  getTreeRootAddress,
  getVolumeDocumentUri,
  getVolumePath,
  normalizeTreeUri,
} from './storageLayout';

const SHARED_STORAGE_NAME = 'Phone';
/** Android 11, which replaced the storage permissions by the all-files settings page. */
const ALL_FILES_API_LEVEL = 30;
/** A USB volume mounts some seconds after it is attached, on some devices with no further event. */
const VOLUME_RECHECK_DELAY_MS = 5000;

/** The picker persists the grant. Returns null when the user cancels. */
async function pickTreeUri(initialUri: string | null): Promise<string | null> {
  try {
    return normalizeTreeUri((await Directory.pickDirectoryAsync(initialUri ?? undefined)).uri);
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export function createDirectoryPicker(context: AndroidContext): DirectoryPicker {
  const { fileAccess, layout } = context;
  return {
    async pickDirectory(initialRoot) {
      const treeUri = await pickTreeUri(
        initialRoot ? layout.getBrowserUri({ root: initialRoot, relativePath: '' }) : null,
      );
      if (treeUri === null) return null;
      const { name } = parseEntry(await fileAccess.statEntry(getTreeRootAddress(treeUri)));
      return layout.createTreeRoot(treeUri, name);
    },

    async releaseDirectory(root) {
      // The system throws for a grant that the app no longer holds.
      if ((await listGrantedTrees(context)).includes(root.uri)) {
        await fileAccess.releaseTree(root.uri);
      }
    },
  };
}

export function createAllFilesAccess(
  { fileAccess, layout }: AndroidContext,
  { apiLevel, packageName }: { apiLevel: number; packageName: string },
): AllFilesAccess {
  async function requestPermission(): Promise<void> {
    if (apiLevel >= ALL_FILES_API_LEVEL) {
      await startActivityAsync(ActivityAction.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION, {
        data: `package:${packageName}`,
      });
    } else {
      await PermissionsAndroid.requestMultiple([
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]);
    }
  }

  return {
    async requestAccess() {
      if (!(await fileAccess.hasAllFilesAccess())) await requestPermission();
      const isGranted = await fileAccess.hasAllFilesAccess();
      return isGranted ? createPathRoot(SHARED_STORAGE_NAME, layout.primaryPath) : null;
    },
  };
}

export function createExternalVolumes(context: AndroidContext): ExternalVolumes {
  const { fileAccess, layout } = context;

  async function findReadablePath(uuid: string): Promise<string | null> {
    if (!(await fileAccess.hasAllFilesAccess())) return null;
    const volume = (await fileAccess.listMountedVolumes()).find((mount) => mount.uuid === uuid);
    if (!volume?.path) return null;
    // Some devices mount a USB volume where even all-files access cannot read it.
    const root = createPathRoot(volume.label, volume.path);
    const [listing] = await context.locator.listDirectories([{ root, relativePath: '' }]);
    return listing?.status === 'complete' ? volume.path : null;
  }

  /** The user may pick a directory of the volume: from Android 11 an SD card's root is refused. */
  async function requestTree(uuid: string, label: string): Promise<RootDirectory | null> {
    const grantedUris = await listGrantedTrees(context);
    const grantedRoot = grantedUris
      .map((treeUri) => layout.createTreeRoot(treeUri, label))
      .find((root) => root.canonicalPath === getVolumePath(uuid));
    if (grantedRoot !== undefined) return grantedRoot;

    const treeUri = await pickTreeUri(getVolumeDocumentUri({ volume: uuid, path: '' }));
    if (treeUri === null) return null;
    const root = layout.createTreeRoot(treeUri, label);
    if (layout.getExternalUuid(root) === uuid) return root;
    if (!grantedUris.includes(treeUri)) await fileAccess.releaseTree(treeUri);
    return null;
  }

  return {
    listMountedVolumes: async () =>
      (await fileAccess.listMountedVolumes()).map(({ uuid, label }) => ({ uuid, label })),

    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const subscription = fileAccess.addListener('onVolumesChanged', () => {
        clearTimeout(timer);
        timer = setTimeout(listener, VOLUME_RECHECK_DELAY_MS);
        listener();
      });
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },

    async requestAccess({ uuid, label }) {
      const path = await findReadablePath(uuid);
      if (path === null) return requestTree(uuid, label);
      return createPathRoot(label, path, getVolumePath(uuid));
    },
  };
}
