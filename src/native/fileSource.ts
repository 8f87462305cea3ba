import {
  getChildLocation,
  getParentLocation,
  type FileLocation,
  type RootDirectory,
} from '@/model/fileLocation';
import { FileSourceError, type FileSourceErrorCode } from '@/model/fileSourceError';
import type { EntryStat, FileSource, NewEntryTarget } from '@/services';

import type { CommonFileAccess } from '../../modules/file-access/FileAccessModule';
import { parseEntry, type EntryLocator } from './entryLocator';
import { getNativeErrorCode, toFileSourceError } from './nativeErrors';

/** What differs between the platforms. Its calls may reject with native errors. */
export interface PlatformFileSource extends Pick<
  FileSource,
  'checkAccess' | 'downloadFile' | 'getTrashSupport' | 'trashEntries'
> {
  /** The parent into which a rename can move `source`, or null where none can. */
  getRenameParent(source: FileLocation, target: NewEntryTarget): FileLocation | null;
}

/** The failures that a revoked or unmounted root also produces. */
const AMBIGUOUS_ERROR_CODES: FileSourceErrorCode[] = ['notFound', 'accessDenied', 'ioError'];

const NON_SEGMENT_PATTERN = /^\.{0,2}$|[/\0]/;

let nextCopyId = 0;

export function createFileSource(
  fileAccess: CommonFileAccess,
  locator: EntryLocator,
  platform: PlatformFileSource,
): FileSource {
  async function checkAccess(root: RootDirectory) {
    try {
      return await platform.checkAccess(root);
    } catch (error) {
      throw toFileSourceError(error);
    }
  }

  async function assertRootIsAvailable(root: RootDirectory): Promise<void> {
    const status = await checkAccess(root);
    if (status === 'available') return;
    const code = status === 'revoked' ? 'accessDenied' : 'unmounted';
    throw new FileSourceError(code, `The root directory is ${status}`);
  }

  /** Runs `call`, which touches `locations`, and rejects only with `FileSourceError`. */
  async function runCall<Result>(
    { locations, newName }: { locations: FileLocation[]; newName?: string },
    call: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await call();
    } catch (cause) {
      const error = toFileSourceError(cause, newName);
      if (AMBIGUOUS_ERROR_CODES.includes(error.code)) {
        for (const { root } of locations) await assertRootIsAvailable(root);
      }
      throw error;
    }
  }

  async function assertNameIsFree({ parent, name }: NewEntryTarget): Promise<void> {
    if (NON_SEGMENT_PATTERN.test(name)) {
      throw new FileSourceError('invalidName', 'name is not a single path segment');
    }
    // A document provider may overwrite or number an existing name instead of refusing it.
    if ((await locator.findEntry(getChildLocation(parent, { name }))) !== null) {
      throw new FileSourceError('alreadyExists', 'The parent directory already holds name');
    }
  }

  /**
   * Runs `rename`, whose `target` was just found free. Android 9's storage provider throws after
   * it has renamed a document, so an unexplained failure is checked against the two names.
   */
  async function runRename(
    source: FileLocation,
    target: NewEntryTarget,
    rename: () => Promise<string>,
  ): Promise<EntryStat> {
    try {
      return parseEntry(await rename());
    } catch (error) {
      const isSourceGone =
        getNativeErrorCode(error) === 'EIO' && (await locator.findEntry(source)) === null;
      const stat = isSourceGone
        ? await locator.findEntry(getChildLocation(target.parent, target))
        : null;
      if (stat === null) throw error;
      return stat;
    }
  }

  return {
    checkAccess,

    listDirectories: (directories) =>
      runCall({ locations: [] }, () => locator.listDirectories(directories)),

    async statEntry(location) {
      const stat = await runCall({ locations: [location] }, () => locator.findEntry(location));
      if (stat === null) await assertRootIsAvailable(location.root);
      return stat;
    },

    createDirectory: (target) =>
      runCall({ locations: [target.parent], newName: target.name }, async () => {
        await assertNameIsFree(target);
        const parent = await locator.resolveAddress(target.parent);
        return parseEntry(await fileAccess.createDirectory(parent, target.name));
      }),

    copyFile: (source, target, cancellation) =>
      runCall({ locations: [source, target.parent], newName: target.name }, async () => {
        await assertNameIsFree(target);
        const address = await locator.resolveAddress(source);
        const parent = await locator.resolveAddress(target.parent);
        if (cancellation.isCancelled) throw new FileSourceError('cancelled', 'Copy cancelled');
        const copyId = nextCopyId++;
        const unsubscribe = cancellation.subscribe(() => fileAccess.cancelCopy(copyId));
        const copy = fileAccess.copyFile(copyId, address, parent, target.name);
        return parseEntry(await copy.finally(unsubscribe));
      }),

    moveEntry: (source, target) =>
      runCall({ locations: [source, target.parent], newName: target.name }, async () => {
        const parent = platform.getRenameParent(source, target);
        if (parent === null) return null;
        await assertNameIsFree({ parent, name: target.name });
        try {
          const entryJson = await fileAccess.moveEntry(
            await locator.resolveAddress(source),
            await locator.resolveAddress(getParentLocation(source)),
            await locator.resolveAddress(parent),
            target.name,
          );
          return parseEntry(entryJson);
        } catch (error) {
          if (getNativeErrorCode(error) === 'EXDEV') return null;
          throw error;
        }
      }),

    renameEntry: (location, name) =>
      runCall({ locations: [location], newName: name }, async () => {
        const target = { parent: getParentLocation(location), name };
        await assertNameIsFree(target);
        const address = await locator.resolveAddress(location);
        return runRename(location, target, () => fileAccess.renameEntry(address, name));
      }),

    removeEntry: (location) =>
      runCall({ locations: [location] }, async () =>
        fileAccess.removeEntry(await locator.resolveAddress(location)),
      ),

    downloadFile: (location) =>
      runCall({ locations: [location] }, () => platform.downloadFile(location)),

    getTrashSupport: (locations) =>
      runCall({ locations: [] }, () => platform.getTrashSupport(locations)),

    trashEntries: (locations) => runCall({ locations: [] }, () => platform.trashEntries(locations)),
  };
}
