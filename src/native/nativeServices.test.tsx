import { createEntry } from '@test/native/devices';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createNativeServices, defineBackgroundTask } from '.';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: () => 'NativeView',
  requireNativeModule: (name) =>
    name === 'FileAccess'
      ? { getPrimaryStoragePath: () => '/storage/emulated/0', getRootPath: () => '/root' }
      : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: () => ({}) }));

const isAndroid = Platform.OS === 'android';

test('appVersion is the version of the app config', () => {
  expect(createNativeServices().appVersion).toBe(require('../../app.json').expo.version);
});

test('only Android offers all-files access, start on boot and the ongoing notification', () => {
  expect(createNativeServices().capabilities).toMatchObject({
    hasAllFilesAccess: isAndroid,
    hasStartOnBoot: isAndroid,
    hasOngoingNotification: isAndroid,
  });
});

test('only Android has thumbnails of videos', () => {
  const entry = createEntry({ uri: 'file:///root', fileSystemPath: '/root' }, 'a.mp4', {
    modifiedAt: 7,
  });
  expect(createNativeServices().thumbnails.getThumbnailUri(entry)).toBe(
    isAndroid ? 'file:///root/a.mp4#7' : null,
  );
});

test('the task that schedulePeriodicSync registers runs the given sync', async () => {
  const runSync = jest.fn();
  defineBackgroundTask(runSync);
  await createNativeServices().backgroundSync.schedulePeriodicSync();
  const [registeredName] = registerTaskAsync.mock.lastCall;
  const [, runTask] = defineTask.mock.calls.find(([name]) => name === registeredName);
  await runTask();
  expect(runSync).toHaveBeenCalledTimes(1);
});
