import type { FileEntry } from '@/model/fileEntry';
import { getCanonicalPath } from '@/model/fileLocation';
import type { Capabilities, Services } from '@/services';

import { FakeClock } from './fakeClock';
import { FakeClipboard, FakeFileLauncher, FakeSharing } from './fakeHandoff';
import { FakeKeyValueStorage } from './fakeKeyValueStorage';
import { FakeAllFilesAccess, FakeDirectoryPicker, FakeExternalVolumes } from './fakeStorageAccess';
import {
  FakeAppLifecycle,
  FakeBackgroundSync,
  FakeHaptics,
  FakeOngoingNotification,
} from './fakeSystem';
import { createFakeViews } from './fakeViews';
import { InMemoryFileSource } from './inMemoryFileSource';
import { createSqlJsDatabaseProvider } from './sqlJsDatabaseProvider';

export type FakePlatform = 'android' | 'ios';

const PLATFORM_CAPABILITIES: Record<FakePlatform, Capabilities> = {
  android: {
    hasAllFilesAccess: true,
    detectsExternalVolumes: true,
    hasStartOnBoot: true,
    hasOngoingNotification: true,
    hasDragSource: false,
    maxSharedFileCount: 200,
  },
  ios: {
    hasAllFilesAccess: false,
    detectsExternalVolumes: false,
    hasStartOnBoot: false,
    hasOngoingNotification: false,
    hasDragSource: false,
    maxSharedFileCount: 200,
  },
};

interface FakeServicesOptions {
  /** Defaults to `android`. */
  platform?: FakePlatform;
  capabilities?: Partial<Capabilities>;
  /** Stops the clock at this time. By default it follows `Date.now`. */
  now?: number;
  fileSource?: InMemoryFileSource;
}

function getThumbnailUri(entry: FileEntry): string | null {
  return entry.kind === 'image' && !entry.isPlaceholder
    ? `file://${getCanonicalPath(entry)}`
    : null;
}

/** A whole device. Passing the same object to a new container simulates an app restart. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const capabilities = {
    ...PLATFORM_CAPABILITIES[options.platform ?? 'android'],
    ...options.capabilities,
  };
  const clock = new FakeClock(options.now);
  const fileSource = options.fileSource ?? new InMemoryFileSource({ clock });
  let idCount = 0;

  return {
    appVersion: '1.0.0',
    capabilities,
    clock,
    createId: () => `id-${++idCount}`,
    fileSource,
    directoryPicker: new FakeDirectoryPicker(fileSource),
    allFilesAccess: new FakeAllFilesAccess(fileSource),
    externalVolumes: new FakeExternalVolumes(fileSource, capabilities.detectsExternalVolumes),
    appLifecycle: new FakeAppLifecycle(),
    databases: createSqlJsDatabaseProvider(),
    keyValueStorage: new FakeKeyValueStorage(),
    fileLauncher: new FakeFileLauncher(),
    sharing: new FakeSharing(capabilities.maxSharedFileCount),
    clipboard: new FakeClipboard(),
    thumbnails: { getThumbnailUri },
    views: createFakeViews(),
    ongoingNotification: new FakeOngoingNotification(),
    backgroundSync: new FakeBackgroundSync(),
    haptics: new FakeHaptics(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
