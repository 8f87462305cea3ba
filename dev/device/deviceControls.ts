import type { DirectoryListing, TrashOutcome } from '@/services';
import type { AppContainer } from '@/state';
import type { FakeServices } from '@test/fakes/fakeServices';

import type { DeviceState } from './deviceState';
import type { PreviewDevice } from './previewDevice';

const DEFAULT_FILE_SIZE = 1200;

/**
 * What the control panel and the browser driver can do to the device. Arguments and results are
 * serializable, because the driver calls these from another process.
 */
export function createDeviceControls(
  { fakes, store, storage, log }: PreviewDevice,
  container: Pick<AppContainer, 'runBackgroundSync' | 'reportCrash'>,
) {
  const { fileSource } = fakes;
  return {
    setDeviceState(changes: Partial<DeviceState>) {
      store.setState(changes);
    },
    /** Answers the next directory picker without showing it. Null cancels it. */
    queuePick(path: string | null) {
      if (path !== null) storage.prepareDirectory(path);
      fakes.directoryPicker.queuePick(path);
    },
    createFile(path: string, size: number = DEFAULT_FILE_SIZE) {
      fileSource.disk.writeFile(path, { size });
      storage.snapshots.scheduleSave(path);
    },
    removePath(path: string) {
      fileSource.disk.removePath(path);
      storage.snapshots.scheduleSave(path);
    },
    listPaths: (directoryPath: string) => fileSource.disk.listPaths(directoryPath),
    hasPath: (path: string) => fileSource.disk.hasPath(path),
    setListingStatus(path: string, status: DirectoryListing['status']) {
      fileSource.faults.setListingStatus(path, status);
    },
    failCalls(...parameters: Parameters<FakeServices['fileSource']['faults']['failCalls']>) {
      fileSource.faults.failCalls(...parameters);
    },
    /** Unplugs the drive when the copy after the next `copyCount` starts. */
    unplugDriveAfterCopies(copyCount: number) {
      let remainingCount = copyCount;
      fileSource.faults.interceptCalls(({ method }) => {
        if (method === 'copyFile' && remainingCount-- === 0)
          store.setState({ isDriveConnected: false });
      });
    },
    setTrashOutcome(outcome: TrashOutcome) {
      fileSource.trash.outcome = outcome;
    },
    revokeAccess() {
      for (const { root } of Object.values(store.getState().grants)) fileSource.revokeAccess(root);
    },
    leaveAndReturn: () => fakes.appLifecycle.leaveAndReturn(),
    tapNotification: () => fakes.ongoingNotification.tapNotification(),
    runBackgroundSync: () => container.runBackgroundSync(),
    crashApp: (message: string) => container.reportCrash(new Error(message)),
    getHandoffRecords: () => log.records.getState(),
    saveVolumes: () => storage.snapshots.saveChanges(),
  };
}

export type DeviceControls = ReturnType<typeof createDeviceControls>;

declare global {
  interface Window {
    /** Set once the app is mounted. */
    deviceControls?: DeviceControls;
  }
}
