import type { AndroidFileAccess } from '../../../modules/file-access/FileAccessModule';
import { EntryLocator } from '../entryLocator';
import { getAndroidAddress, normalizeTreeUri, StorageLayout } from './storageLayout';

/** What the Android adapters share. */
export interface AndroidContext {
  fileAccess: AndroidFileAccess;
  layout: StorageLayout;
  locator: EntryLocator;
}

export function createAndroidContext(fileAccess: AndroidFileAccess): AndroidContext {
  return {
    fileAccess,
    layout: new StorageLayout(fileAccess.getPrimaryStoragePath()),
    locator: new EntryLocator(fileAccess, getAndroidAddress),
  };
}

export async function listGrantedTrees({ fileAccess }: AndroidContext): Promise<string[]> {
  return (await fileAccess.listGrantedTrees()).map(normalizeTreeUri);
}
