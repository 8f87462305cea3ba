import type { Services } from '@/services';
import type { FakeServices } from '@test/fakes/fakeServices';

import { askPermission } from '../system/PermissionDialog';
import type { DeviceStore } from './deviceState';
import type { HandoffLog } from './handoffLog';

/** Wraps the fakes that need the user's consent, so that each asks in a dialog. */
export function createPromptedAccess(
  { allFilesAccess, externalVolumes, ongoingNotification }: FakeServices,
  store: DeviceStore,
  log: HandoffLog,
): Pick<Services, 'allFilesAccess' | 'externalVolumes' | 'ongoingNotification'> {
  return {
    allFilesAccess: {
      async requestAccess() {
        allFilesAccess.isAllowed = await askPermission('Allow Filespot to manage all files?');
        return allFilesAccess.requestAccess();
      },
    },
    externalVolumes: {
      listMountedVolumes: () => externalVolumes.listMountedVolumes(),
      subscribe: (listener) => externalVolumes.subscribe(listener),
      async requestAccess(volume) {
        externalVolumes.isAllowed = await askPermission(
          `Allow Filespot to access ${volume.label}?`,
        );
        return externalVolumes.requestAccess(volume);
      },
    },
    ongoingNotification: {
      requestPermission: () => askPermission('Allow Filespot to send you notifications?'),
      openSettings: async () => log.addRecord({ action: 'Open settings', detail: 'Filespot' }),
      subscribeToTap: (listener) => ongoingNotification.subscribeToTap(listener),
      async setVisible(isNotificationVisible) {
        store.setState({ isNotificationVisible });
      },
    },
  };
}
