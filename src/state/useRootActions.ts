import type { RootChangeOutcome } from '@/indexing/types';
import type { RootDirectory } from '@/model/fileLocation';
import type { Volume } from '@/model/volume';
import { showToast } from '@/ui';

import { useContainer } from './containerContext';

/** The ways to grant a directory. Each reports its own failure and resolves to whether it worked. */
export function useRootActions() {
  const { services, indexManager } = useContainer();

  function grantRoot(
    requestRoot: () => Promise<RootDirectory | null>,
    applyRoot: (root: RootDirectory) => Promise<RootChangeOutcome>,
  ): Promise<boolean> {
    return reportFailure(async () => {
      const root = await requestRoot();
      if (!root) return false;
      const outcome = await applyRoot(root);
      if (outcome.type === 'alreadyIndexed') {
        showToast({ type: 'info', message: `Already indexed in ${outcome.volume.displayName}` });
      }
      return true;
    });
  }

  const pickDirectory = () => services.directoryPicker.pickDirectory();

  return {
    addDirectory: () => grantRoot(pickDirectory, (root) => indexManager.addRoot(root, 'picked')),

    addExternalVolume: () =>
      grantRoot(pickDirectory, (root) => indexManager.addRoot(root, 'external')),

    changeDirectory: (volume: Volume) =>
      grantRoot(pickDirectory, (root) => indexManager.replaceRoot(volume.id, root)),

    addSharedStorage: () =>
      grantRoot(
        () => services.allFilesAccess.requestAccess(),
        (root) => indexManager.addRoot(root, 'allFiles'),
      ),

    requestVolumeAccess: (volume: Pick<Volume, 'id' | 'displayName'>) =>
      reportFailure(async () => {
        const outcome = await indexManager.requestVolumeAccess(volume.id);
        if (outcome === 'differentDirectory') {
          showToast({
            type: 'error',
            message: `That’s a different folder. Choose ${volume.displayName} to restore access.`,
          });
        }
        return outcome === 'granted';
      }),
  };
}

async function reportFailure(action: () => Promise<boolean>): Promise<boolean> {
  try {
    return await action();
  } catch {
    showToast({ type: 'error', message: 'Couldn’t get access to that folder. Try again.' });
    return false;
  }
}
