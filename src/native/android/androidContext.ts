import { TimeSlicer } from '@/lib/timeSlicer';
import type { AppLifecycle } from '@/services';

import type { AndroidFileAccess } from '../../../modules/file-access/FileAccessModule';
import { EntryLocator } from '../entryLocator';
import { getAndroidAddress, normalizeTreeUri, StorageLayout } from './storageLayout';

/** What the Android adapters share. */
export interface AndroidContext {
  fileAccess: AndroidFileAccess;
  layout: StorageLayout;
  locator: EntryLocator;
}

export function createAndroidContext(
  fileAccess: AndroidFileAccess,
  appLifecycle: AppLifecycle,
): AndroidContext {
  const timeSlicer = new TimeSlicer(appLifecycle);
  return {
    fileAccess,
    layout: new StorageLayout(fileAccess.getPrimaryStoragePath()),
    locator: new EntryLocator(fileAccess, getAndroidAddress, (task) => timeSlicer.runTask(task)),
  };
}

export async function listGrantedTrees({ fileAccess }: AndroidContext): Promise<string[]> {
  return (await fileAccess.listGrantedTrees()).map(normalizeTreeUri);
}
