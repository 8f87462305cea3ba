import { getBaseName } from '@/lib/path';
import { getFileKind } from '@/model/fileKind';
import type { RootDirectory } from '@/model/fileLocation';
import { createAndroidContext } from '@/native/android/androidContext';
import { createAndroidFileSource } from '@/native/android/androidFileSource';
import { createPathRoot } from '@/native/android/storageLayout';
import { createDirectoryPicker } from '@/native/ios/bookmarkRoots';
import { createIosFileSource } from '@/native/ios/iosFileSource';

import { FakeAppLifecycle } from '../fakes/fakeSystem';
import {
  FakeAndroidFileAccess,
  getOpaqueTreeUri,
  getStorageTreeUri,
  OPAQUE_PATH,
  PRIMARY_PATH,
} from './fakeAndroidFileAccess';
import type { FakeFileAccess } from './fakeFileAccess';
import { FakeIosFileAccess } from './fakeIosFileAccess';

const fakesToRemove: FakeFileAccess[] = [];

afterEach(() => fakesToRemove.splice(0).forEach((fileAccess) => fileAccess.removePath('/')));

export function createAndroidDevice() {
  const fileAccess = new FakeAndroidFileAccess();
  fakesToRemove.push(fileAccess);
  const appLifecycle = new FakeAppLifecycle();
  const context = createAndroidContext(fileAccess, appLifecycle);

  function grantTreeUri(treeUri: string, devicePath?: string) {
    const root = context.layout.createTreeRoot(treeUri, 'Root');
    fileAccess.grantedTrees.push(treeUri);
    fileAccess.addDirectory(devicePath ?? root.canonicalPath);
    return root;
  }

  return {
    fileAccess,
    appLifecycle,
    context,
    fileSource: createAndroidFileSource(context),
    grantTree: (treeId: string) => grantTreeUri(getStorageTreeUri(treeId)),
    grantOpaqueTree: (devicePath = OPAQUE_PATH) =>
      grantTreeUri(getOpaqueTreeUri(devicePath), devicePath),
    grantAllFiles() {
      fileAccess.isAllFilesAccessGranted = true;
      fileAccess.addDirectory(PRIMARY_PATH);
      return createPathRoot('Phone', PRIMARY_PATH);
    },
  };
}

export function createIosDevice() {
  const fileAccess = new FakeIosFileAccess();
  fakesToRemove.push(fileAccess);
  const directoryPicker = createDirectoryPicker(fileAccess);

  return {
    fileAccess,
    directoryPicker,
    fileSource: createIosFileSource(fileAccess),
    async pickRoot(path: string, { isOnDevice = true } = {}) {
      const name = getBaseName(path);
      fileAccess.addDirectory(path);
      fileAccess.pickedDirectory = { bookmarkId: `id-${name}`, name, path, isOnDevice };
      return (await directoryPicker.pickDirectory())!;
    },
  };
}

/** The fields of a `FileEntry` that the adapters read. */
export function createEntry(root: RootDirectory, relativePath: string, overrides = {}) {
  const name = getBaseName(relativePath);
  const kind = getFileKind(name, false);
  return { root, relativePath, name, kind, isDirectory: false, ...overrides };
}
