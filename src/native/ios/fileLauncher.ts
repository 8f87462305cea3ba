import { Linking } from 'react-native';

import type { FileEntry } from '@/model/fileEntry';
import { getParentLocation, type FileLocation } from '@/model/fileLocation';
import type { FileLauncher, LaunchOutcome } from '@/services';

import type { IosFileAccess } from '../../../modules/file-access/FileAccessModule';
import { encodePath } from '../fileUri';
import { getIosPath } from './bookmarkRoots';

export function createFileLauncher(fileAccess: IosFileAccess): FileLauncher {
  /** `openURL` rejects when the Files app has been removed. */
  function showDirectory(directory: FileLocation): Promise<LaunchOutcome> {
    const url = `shareddocuments://${encodePath(getIosPath(fileAccess, directory))}`;
    return Linking.openURL(url).then(
      () => 'launched',
      () => 'noApp',
    );
  }

  async function openEntryWithChooser(entry: FileEntry): Promise<LaunchOutcome> {
    return (await fileAccess.showOpenInMenu(getIosPath(fileAccess, entry))) ? 'launched' : 'noApp';
  }

  return {
    async openEntry(entry) {
      if (entry.isDirectory) return showDirectory(entry);
      const isShown = await fileAccess.showPreview(getIosPath(fileAccess, entry));
      return isShown ? 'launched' : openEntryWithChooser(entry);
    },

    openEntryWithChooser,

    showInFileBrowser: (entry) => showDirectory(getParentLocation(entry)),

    // The sandbox lets no terminal app enter a directory by its path.
    openInShell: async () => 'noApp',
  };
}
