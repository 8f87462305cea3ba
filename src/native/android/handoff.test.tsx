import { createAndroidDevice, createEntry } from '@test/native/devices';
import { PRIMARY_PATH } from '@test/native/fakeAndroidFileAccess';
import { startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid, ToastAndroid } from 'react-native';

import { createFileLauncher, createShareFiles } from './handoff';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  default: { show: jest.fn() },
}));
jest.spyOn(PermissionsAndroid, 'request');

const VIEW_ACTION = 'android.intent.action.VIEW';
const DIRECTORY_TYPE = 'vnd.android.document/directory';

let device, fileAccess, launcher, root, lifecycleListeners;

beforeEach(() => {
  startActivityAsync.mockReset().mockResolvedValue({ resultCode: 0 });
  ToastAndroid.show.mockClear();
  device = createAndroidDevice();
  ({ fileAccess } = device);
  root = device.grantAllFiles();
  lifecycleListeners = new Set();
  launcher = createFileLauncher(device.context, {
    subscribe(listener) {
      lifecycleListeners.add(listener);
      return () => lifecycleListeners.delete(listener);
    },
  });
});

describe('openEntry', () => {
  test('a file is viewed through its content URI, with its type and a grant', async () => {
    await launcher.openEntry(createEntry(root, 'a.pdf'));
    expect(startActivityAsync).toHaveBeenCalledWith(VIEW_ACTION, {
      data: `content://shared${PRIMARY_PATH}/a.pdf`,
      type: 'application/pdf',
      flags: 3,
    });
  });

  test('a viewer that stays open gives launched once the app has left the foreground', async () => {
    startActivityAsync.mockImplementation(() => {
      lifecycleListeners.forEach((listener) => listener(false));
      return new Promise(() => {});
    });
    expect(await launcher.openEntry(createEntry(root, 'a.pdf'))).toBe('launched');
  });

  test('a type without a viewer gives noApp', async () => {
    startActivityAsync.mockRejectedValue(new Error('android.content.ActivityNotFoundException'));
    expect(await launcher.openEntry(createEntry(root, 'a.pdf'))).toBe('noApp');
  });

  test('an APK opens its directory in the file browser, with a toast on how to install', async () => {
    await launcher.openEntry(createEntry(root, 'Download/notes.apk'));
    expect(startActivityAsync.mock.calls).toEqual([
      [VIEW_ACTION, { data: expect.stringMatching(/primary%3ADownload$/), type: DIRECTORY_TYPE }],
    ]);
    expect(ToastAndroid.show.mock.calls[0][0]).toBe('To install it, tap notes.apk here');
  });

  test('an APK without a file browser gives noApp and no toast', async () => {
    startActivityAsync.mockRejectedValue(new Error('android.content.ActivityNotFoundException'));
    expect(await launcher.openEntry(createEntry(root, 'notes.apk'))).toBe('noApp');
    expect(ToastAndroid.show).not.toHaveBeenCalled();
  });

  test('any other failure rejects', async () => {
    startActivityAsync.mockRejectedValue(new Error('SecurityException'));
    await expect(launcher.openEntry(createEntry(root, 'a.pdf'))).rejects.toThrow('Security');
  });
});

test.each([
  ['a.pdf', 'application/pdf'],
  ['a.xyz', '*/*'],
  ['a.apk', 'application/zip'],
])('openEntryWithChooser offers %s as %s', async (name, mimeType) => {
  await launcher.openEntryWithChooser(createEntry(root, name));
  expect(fileAccess.showOpenChooser).toHaveBeenCalledWith(`${PRIMARY_PATH}/${name}`, mimeType);
});

test("showInFileBrowser views the parent's document URI without a grant", async () => {
  await launcher.showInFileBrowser(createEntry(root, 'Docs/Tax/a.pdf'));
  expect(startActivityAsync).toHaveBeenCalledWith(VIEW_ACTION, {
    data: 'content://com.android.externalstorage.documents/document/primary%3ADocs%2FTax',
    type: DIRECTORY_TYPE,
  });
});

describe('openInShell', () => {
  const openInShell = () => launcher.openInShell(createEntry(root, '$(x); y/a.pdf'));

  test("Termux receives the file's parent path unchanged", async () => {
    fileAccess.hasTermuxService.mockResolvedValue(true);
    PermissionsAndroid.request.mockResolvedValue('granted');
    await openInShell();
    expect(fileAccess.startTermuxSession).toHaveBeenCalledWith(`${PRIMARY_PATH}/$(x); y`);
  });

  test('a refused Termux permission gives permissionDenied', async () => {
    fileAccess.hasTermuxService.mockResolvedValue(true);
    PermissionsAndroid.request.mockResolvedValue('denied');
    expect(await openInShell()).toBe('permissionDenied');
  });

  test('a TermHere terminal gives launched', async () => {
    fileAccess.startTermHereActivity.mockResolvedValue(true);
    expect(await openInShell()).toBe('launched');
  });

  test('no terminal gives noApp', async () => {
    expect(await openInShell()).toBe('noApp');
  });

  test('a provider without paths gives noFileSystemPath', async () => {
    root = device.grantOpaqueTree();
    expect(await openInShell()).toBe('noFileSystemPath');
  });
});

test.each([
  [['a.jpg', 'b.jpg'], 'image/jpeg'],
  [['a.jpg', 'b.png'], 'image/*'],
  [['a.jpg', 'b.pdf'], '*/*'],
])('sharing %j uses the type %s', async (names, mimeType) => {
  await createShareFiles(device.context)(names.map((name) => createEntry(root, name)));
  const paths = names.map((name) => `${PRIMARY_PATH}/${name}`);
  expect(fileAccess.showShareChooser).toHaveBeenCalledWith(paths, mimeType);
});
