import { createAndroidDevice } from '@test/native/devices';
import { getStorageTreeUri, PRIMARY_PATH } from '@test/native/fakeAndroidFileAccess';
import { createNativeError } from '@test/native/fakeFileAccess';
import { Directory } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid } from 'react-native';

import {
  createAllFilesAccess,
  createDirectoryPicker,
  createExternalVolumes,
} from './storageAccess';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { MANAGE_APP_ALL_FILES_ACCESS_PERMISSION: 'allFilesSettings' },
  startActivityAsync: jest.fn(),
}));
jest.spyOn(PermissionsAndroid, 'requestMultiple');

let device, fileAccess;

function queuePick(treeId) {
  Directory.pickDirectoryAsync.mockImplementation(async () => ({
    uri: `${device.grantTree(treeId).uri}/`,
  }));
}

beforeEach(() => {
  Directory.pickDirectoryAsync.mockReset();
  startActivityAsync.mockReset();
  device = createAndroidDevice();
  ({ fileAccess } = device);
});

describe('directoryPicker', () => {
  test('a picked tree gives a root with its name and path', async () => {
    queuePick('primary:My Docs');
    expect(await createDirectoryPicker(device.context).pickDirectory()).toEqual({
      uri: getStorageTreeUri('primary:My Docs'),
      name: 'My Docs',
      canonicalPath: `${PRIMARY_PATH}/My Docs`,
      fileSystemPath: `${PRIMARY_PATH}/My Docs`,
    });
  });

  test('a cancelled picker gives null', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));
    expect(await createDirectoryPicker(device.context).pickDirectory()).toBeNull();
  });

  test('releasing a root twice gives up its grant and does not reject', async () => {
    const root = device.grantTree('primary:Docs');
    await createDirectoryPicker(device.context).releaseDirectory(root);
    await createDirectoryPicker(device.context).releaseDirectory(root);
    expect(fileAccess.grantedTrees).toEqual([]);
  });
});

describe('allFilesAccess', () => {
  const requestAccess = (apiLevel) =>
    createAllFilesAccess(device.context, { apiLevel, packageName: 'app.example' }).requestAccess();

  test("API 30 opens the app's own settings page, and a refusal gives null", async () => {
    expect(await requestAccess(30)).toBeNull();
    expect(startActivityAsync).toHaveBeenCalledWith('allFilesSettings', {
      data: 'package:app.example',
    });
  });

  test('API 29 requests the storage permissions, and a grant gives the shared storage', async () => {
    PermissionsAndroid.requestMultiple.mockImplementation(async () => device.grantAllFiles());
    expect(await requestAccess(29)).toMatchObject({ canonicalPath: PRIMARY_PATH });
  });

  test('an existing grant opens no page', async () => {
    device.grantAllFiles();
    await requestAccess(30);
    expect(startActivityAsync).not.toHaveBeenCalled();
  });
});

describe('externalVolumes', () => {
  const VOLUME = { uuid: '1A2B-3C4D', label: 'USB drive', path: '/mnt/media_rw/1A2B-3C4D' };
  const requestAccess = () => createExternalVolumes(device.context).requestAccess(VOLUME);

  beforeEach(() => {
    fileAccess.volumes = [VOLUME];
  });

  test('a volume that all-files access can read gives a path root', async () => {
    device.grantAllFiles();
    fileAccess.addDirectory(VOLUME.path);
    expect(await requestAccess()).toMatchObject({
      canonicalPath: '/storage/1A2B-3C4D',
      fileSystemPath: VOLUME.path,
    });
  });

  test('a volume that all-files access cannot read gives the picked tree', async () => {
    device.grantAllFiles();
    queuePick('1A2B-3C4D:Photos');
    expect(await requestAccess()).toMatchObject({ canonicalPath: '/storage/1A2B-3C4D/Photos' });
  });

  test('a volume that is granted already opens no picker', async () => {
    const { uri } = device.grantTree('1A2B-3C4D:');
    expect(await requestAccess()).toMatchObject({ uri, name: 'USB drive' });
    expect(Directory.pickDirectoryAsync).not.toHaveBeenCalled();
  });

  test('a pick on another volume gives null and releases its new grant', async () => {
    queuePick('primary:Docs');
    expect([await requestAccess(), fileAccess.grantedTrees]).toEqual([null, []]);
  });

  test('a pick of an indexed root on another volume keeps that grant', async () => {
    const { uri } = device.grantTree('primary:Docs');
    queuePick('primary:Docs');
    await requestAccess();
    expect(fileAccess.grantedTrees).toContain(uri);
  });

  test('one event calls the listener at once and again after the mount delay', () => {
    jest.useFakeTimers();
    const listener = jest.fn();
    createExternalVolumes(device.context).subscribe(listener);
    fileAccess.volumeListeners.forEach((emitEvent) => emitEvent());
    expect(listener).toHaveBeenCalledTimes(1);
    jest.runAllTimers();
    jest.useRealTimers();
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
