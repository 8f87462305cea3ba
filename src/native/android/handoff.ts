import { startActivityAsync, type IntentLauncherParams } from 'expo-intent-launcher';
import { PermissionsAndroid, ToastAndroid, type Permission } from 'react-native';

import type { FileEntry } from '@/model/fileEntry';
import { getFileSystemPath, getParentLocation, type FileLocation } from '@/model/fileLocation';
import type { AppLifecycle, FileLauncher, LaunchOutcome, Sharing } from '@/services';

import { getErrorMessage } from '../nativeErrors';
import type { AndroidContext } from './androidContext';

const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const APK_MIME_TYPE = 'application/vnd.android.package-archive';
const ANY_MIME_TYPE = '*/*';
/** `FLAG_GRANT_READ_URI_PERMISSION | FLAG_GRANT_WRITE_URI_PERMISSION`, so an editor can save. */
const GRANT_READ_WRITE_FLAGS = 0x1 | 0x2;
/** React Native's type lists only the system's permissions. */
const TERMUX_PERMISSION = 'com.termux.permission.RUN_COMMAND' as Permission;

/** The types under which the chooser offers a file, where its own type would be of no use. */
const CHOOSER_TYPE_BY_MIME_TYPE = new Map([
  [UNKNOWN_MIME_TYPE, ANY_MIME_TYPE],
  // An APK is a ZIP archive. Its own type would offer the installer; see `showApkForInstall`.
  [APK_MIME_TYPE, 'application/zip'],
]);

/** The narrowest type that covers all of `mimeTypes`. */
function getCommonMimeType(mimeTypes: string[]): string {
  const [first = ANY_MIME_TYPE] = mimeTypes;
  if (mimeTypes.every((mimeType) => mimeType === first)) return first;
  const prefix = first.slice(0, first.indexOf('/') + 1);
  return mimeTypes.every((mimeType) => mimeType.startsWith(prefix)) ? `${prefix}*` : ANY_MIME_TYPE;
}

export function createShareFiles({ fileAccess, locator }: AndroidContext): Sharing['shareFiles'] {
  return async (entries) =>
    fileAccess.showShareChooser(
      await Promise.all(entries.map((entry) => locator.resolveAddress(entry))),
      getCommonMimeType(entries.map((entry) => fileAccess.getMimeType(entry.name))),
    );
}

export function createFileLauncher(
  { fileAccess, layout, locator }: AndroidContext,
  appLifecycle: AppLifecycle,
): FileLauncher {
  /** `startActivityAsync` settles only when the user returns, so leaving the app counts too. */
  function startViewActivity(parameters: IntentLauncherParams): Promise<LaunchOutcome> {
    return new Promise((resolve, reject) => {
      const unsubscribe = appLifecycle.subscribe(() => resolve('launched'));
      void startActivityAsync('android.intent.action.VIEW', parameters)
        .then(
          () => resolve('launched'),
          (error: unknown) =>
            getErrorMessage(error).includes('ActivityNotFoundException')
              ? resolve('noApp')
              : reject(error),
        )
        .finally(unsubscribe);
    });
  }

  async function showDirectory(directory: FileLocation): Promise<LaunchOutcome> {
    const uri =
      layout.getBrowserUri(directory) ??
      layout.getBrowserUri({
        ...directory,
        documentId: (await locator.findEntry(directory))?.documentId,
      });
    return uri === null ? 'noApp' : startViewActivity({ data: uri, type: DIRECTORY_MIME_TYPE });
  }

  /**
   * The installer ignores an app without `REQUEST_INSTALL_PACKAGES`, which Google Play allows only
   * where installing is a core purpose. A system toast stays visible over the file browser.
   */
  async function showApkForInstall(entry: FileEntry): Promise<LaunchOutcome> {
    const outcome = await showDirectory(getParentLocation(entry));
    if (outcome === 'launched') {
      ToastAndroid.show(`To install it, tap ${entry.name} here`, ToastAndroid.LONG);
    }
    return outcome;
  }

  async function openEntry(entry: FileEntry): Promise<LaunchOutcome> {
    if (entry.isDirectory) return showDirectory(entry);
    const mimeType = fileAccess.getMimeType(entry.name);
    if (mimeType === APK_MIME_TYPE) return showApkForInstall(entry);
    return startViewActivity({
      data: await fileAccess.getContentUri(await locator.resolveAddress(entry)),
      type: mimeType,
      flags: GRANT_READ_WRITE_FLAGS,
    });
  }

  return {
    openEntry,

    async openEntryWithChooser(entry) {
      if (entry.isDirectory) return showDirectory(entry);
      const mimeType = fileAccess.getMimeType(entry.name);
      const isShown = await fileAccess.showOpenChooser(
        await locator.resolveAddress(entry),
        CHOOSER_TYPE_BY_MIME_TYPE.get(mimeType) ?? mimeType,
      );
      return isShown ? 'launched' : 'noApp';
    },

    showInFileBrowser: (entry) => showDirectory(getParentLocation(entry)),

    async openInShell(entry) {
      const path = getFileSystemPath(entry.isDirectory ? entry : getParentLocation(entry));
      if (path === null) return 'noFileSystemPath';
      if (!(await fileAccess.hasTermuxService())) {
        return (await fileAccess.startTermHereActivity(path)) ? 'launched' : 'noApp';
      }
      if ((await PermissionsAndroid.request(TERMUX_PERMISSION)) !== 'granted') {
        return 'permissionDenied';
      }
      await fileAccess.startTermuxSession(path);
      return 'launched';
    },
  };
}
