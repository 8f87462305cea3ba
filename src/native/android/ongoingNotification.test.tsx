import * as Notifications from 'expo-notifications';

import { createOngoingNotification } from './ongoingNotification';

let mockLastResponse = null;
let mockEmitResponse;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: false }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse() {
    mockLastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    mockEmitResponse = listener;
    return { remove() {} };
  },
}));

const storeBootNotification = jest.fn();
const notification = createOngoingNotification({ storeBootNotification });

beforeEach(() => jest.clearAllMocks());

test('a refused permission gives false', async () => {
  expect(await notification.requestPermission()).toBe(false);
});

test('setVisible(true) posts a sticky notification from the fields stored for boot', async () => {
  await notification.setVisible(true);
  const { identifier, channelId, title, body } = JSON.parse(storeBootNotification.mock.calls[0][0]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier,
    content: { title, body, sticky: true, autoDismiss: false },
    trigger: { channelId },
  });
});

test('setVisible(false) dismisses the notification and clears it for boot', async () => {
  await notification.setVisible(false);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('quick-search');
  expect(storeBootNotification).toHaveBeenCalledWith(null);
});

test('a launching tap that is both stored and emitted calls the listener once', () => {
  const listener = jest.fn();
  mockLastResponse = {};
  notification.subscribeToTap(listener);
  mockEmitResponse();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('two later taps call the listener twice', () => {
  const listener = jest.fn();
  notification.subscribeToTap(listener);
  for (const response of [{}, {}]) {
    mockLastResponse = response;
    mockEmitResponse();
  }
  expect(listener).toHaveBeenCalledTimes(2);
});
