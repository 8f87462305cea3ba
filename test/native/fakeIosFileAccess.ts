import type { IosFileAccess, PickedIosDirectory } from '../../modules/file-access/FileAccessModule';
import { createNativeError, FakeFileAccess } from './fakeFileAccess';

export class FakeIosFileAccess extends FakeFileAccess implements IosFileAccess {
  readonly pathByBookmarkId = new Map<string, string>();
  /** What the next `pickDirectory` call returns. */
  pickedDirectory: PickedIosDirectory | null = null;

  trashEntry = jest.fn(async (path: string) => this.removePath(path));
  downloadFile = jest.fn(async () => {});
  isDataless = jest.fn(() => false);
  showPreview = jest.fn(async () => true);
  showOpenInMenu = jest.fn(async () => true);
  showShareSheet = jest.fn(async () => {});

  async pickDirectory() {
    const directory = this.pickedDirectory;
    if (directory !== null) this.pathByBookmarkId.set(directory.bookmarkId, directory.path);
    return directory;
  }

  async openRoot(bookmarkId: string) {
    const path = this.getRootPath(bookmarkId);
    if (path === null || !this.hasPath(path)) throw createNativeError('ENOENT');
    return path;
  }

  getRootPath(bookmarkId: string) {
    return this.pathByBookmarkId.get(bookmarkId) ?? null;
  }

  async releaseRoot(bookmarkId: string) {
    this.pathByBookmarkId.delete(bookmarkId);
  }
}
