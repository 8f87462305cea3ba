import type { Services } from '@/services';
import { showToast } from '@/ui';

import type { AppStores } from './appStores';

/**
 * Keeps the ongoing notification and the boot receiver in step with the settings, and schedules
 * the periodic background sync. Returns the function that unsubscribes.
 */
export function connectQuickAccess(
  { settings, overlays }: AppStores,
  { capabilities, backgroundSync, ongoingNotification }: Services,
): () => void {
  function applyStartOnBoot(): void {
    if (!capabilities.hasStartOnBoot) return;
    backgroundSync
      .setStartOnBoot(settings.getState().startOnBoot)
      .catch(() => showToast({ type: 'error', message: 'Couldn’t apply “Start with device”' }));
  }

  function applyOngoingNotification(): void {
    if (!capabilities.hasOngoingNotification) return;
    ongoingNotification
      .setVisible(settings.getState().showOngoingNotification)
      .catch(() =>
        showToast({ type: 'error', message: 'Couldn’t update the persistent bar entry' }),
      );
  }

  applyStartOnBoot();
  applyOngoingNotification();
  backgroundSync
    .schedulePeriodicSync()
    .catch(() =>
      showToast({ type: 'info', message: 'The index will update only while Filespot is open' }),
    );

  const unsubscribeFromSettings = settings.subscribe((current, previous) => {
    if (current.startOnBoot !== previous.startOnBoot) applyStartOnBoot();
    if (current.showOngoingNotification !== previous.showOngoingNotification) {
      applyOngoingNotification();
    }
  });
  const unsubscribeFromTaps = ongoingNotification.subscribeToTap(() =>
    overlays.setState({
      isQueryFocusRequested: true,
      actionSheetEntry: null,
      isSaveSheetOpen: false,
    }),
  );

  return () => {
    unsubscribeFromSettings();
    unsubscribeFromTaps();
  };
}
