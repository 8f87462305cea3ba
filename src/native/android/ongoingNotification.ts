import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { OngoingNotification } from '@/services';

import type { AndroidFileAccess } from '../../../modules/file-access/FileAccessModule';

/** The boot receiver posts the notification from these same fields. */
const NOTIFICATION = {
  identifier: 'quick-search',
  channelId: 'quick-search',
  title: 'Search files',
  body: 'Tap to find a file by name',
};

function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(NOTIFICATION.channelId, {
    name: 'Search shortcut',
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
}

async function postNotification(): Promise<void> {
  const { identifier, channelId, title, body } = NOTIFICATION;
  // Without a handler, a notification posted while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sticky: true, autoDismiss: false },
    trigger: { channelId },
  });
}

export function createOngoingNotification(fileAccess: AndroidFileAccess): OngoingNotification {
  return {
    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    openSettings: () => Linking.openSettings(),

    async setVisible(isVisible) {
      await fileAccess.storeBootNotification(isVisible ? JSON.stringify(NOTIFICATION) : null);
      if (isVisible) await postNotification();
      else await Notifications.dismissNotificationAsync(NOTIFICATION.identifier);
    },

    subscribeToTap(listener) {
      // The tap that launches the app can be both stored and emitted. Taking the stored one on
      // either occasion delivers it once.
      function deliverStoredTap(): void {
        if (!Notifications.getLastNotificationResponse()) return;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverStoredTap);
      deliverStoredTap();
      return () => subscription.remove();
    },
  };
}
