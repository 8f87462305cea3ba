import fs from 'node:fs';
import path from 'node:path';

import type { CancellationToken } from '@/lib/cancellation';
import { getParentPath, joinPath } from '@/lib/path';
import { getCanonicalPath, type FileLocation, type RootDirectory } from '@/model/fileLocation';
import { FileSourceError, type FileSourceErrorCode } from '@/model/fileSourceError';
import type {
  AccessStatus,
  DirectoryListing,
  EntryStat,
  FileSource,
  NewEntryTarget,
  TrashOutcome,
} from '@/services';

import { isSinglePathSegment } from './memoryVolume';

const ERROR_CODES: Record<string, FileSourceErrorCode> = {
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EEXIST: 'alreadyExists',
  ENOTEMPTY: 'notEmpty',
  EACCES: 'accessDenied',
  EPERM: 'accessDenied',
  EROFS: 'readOnly',
  ENOSPC: 'noSpace',
  EDQUOT: 'noSpace',
  EFBIG: 'fileTooLarge',
  ENAMETOOLONG: 'invalidName',
  EILSEQ: 'invalidName',
};

const LISTING_STATUSES: Partial<Record<FileSourceErrorCode, DirectoryListing['status']>> = {
  notFound: 'missing',
  accessDenied: 'denied',
};

function convertError(error: unknown): FileSourceError {
  if (error instanceof FileSourceError) return error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return new FileSourceError(ERROR_CODES[code] ?? 'ioError', message);
}

async function runFileOperation<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw convertError(error);
  }
}

function readStat(entryPath: string, name = path.basename(entryPath)): EntryStat {
  const stats = fs.lstatSync(entryPath);
  const modifiedAt = Math.floor(stats.mtimeMs);
  if (stats.isDirectory()) return { name, type: 'directory', size: null, modifiedAt };
  return { name, type: stats.isSymbolicLink() ? 'symlink' : 'file', size: stats.size, modifiedAt };
}

function findStat(entryPath: string): EntryStat | null {
  try {
    return readStat(entryPath);
  } catch (error) {
    if (convertError(error).code === 'notFound') return null;
    throw error;
  }
}

function listDirectory(directoryPath: string): DirectoryListing {
  let names: string[];
  try {
    if (readStat(directoryPath).type !== 'directory') return { status: 'missing', children: [] };
    names = fs.readdirSync(directoryPath);
  } catch (error) {
    return { status: LISTING_STATUSES[convertError(error).code] ?? 'failed', children: [] };
  }
  const listing: DirectoryListing = { status: 'complete', children: [] };
  for (const name of names) {
    try {
      listing.children.push(readStat(joinPath(directoryPath, name), name));
    } catch {
      // The entry vanished, cannot be read, or has a name that is not UTF-8.
      listing.status = 'partial';
    }
  }
  return listing;
}

function getUnusedPath({ parent, name }: NewEntryTarget): string {
  if (!isSinglePathSegment(name)) throw new FileSourceError('invalidName', `name "${name}"`);
  const targetPath = joinPath(getCanonicalPath(parent), name);
  if (findStat(targetPath)) throw new FileSourceError('alreadyExists', `${targetPath} exists`);
  return targetPath;
}

function flushFile(filePath: string): void {
  const descriptor = fs.openSync(filePath, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

function copyEntry(sourcePath: string, targetPath: string): EntryStat {
  const { type, modifiedAt } = readStat(sourcePath);
  if (type === 'directory') throw new FileSourceError('ioError', `${sourcePath} is a directory`);
  if (type === 'symlink') fs.symlinkSync(fs.readlinkSync(sourcePath), targetPath);
  else fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
  // The half millisecond keeps the conversion to seconds from rounding the time down.
  const seconds = (modifiedAt + 0.5) / 1000;
  fs.lutimesSync(targetPath, seconds, seconds);
  if (type === 'file') flushFile(targetPath);
  return readStat(targetPath);
}

/** Node has no `RENAME_NOREPLACE`; no other JavaScript runs between the check and the rename. */
function renameWithoutOverwrite(source: FileLocation, target: NewEntryTarget): EntryStat {
  const targetPath = getUnusedPath(target);
  fs.renameSync(getCanonicalPath(source), targetPath);
  return readStat(targetPath);
}

/** Real directories, through synchronous calls, which list several times faster. Has no trash. */
export class NodeFileSource implements FileSource {
  getRoot(directoryPath: string): RootDirectory {
    const realPath = fs.realpathSync(directoryPath);
    return {
      uri: `file://${realPath}`,
      name: path.basename(realPath) || realPath,
      canonicalPath: realPath,
      fileSystemPath: realPath,
    };
  }

  async checkAccess(root: RootDirectory): Promise<AccessStatus> {
    return fs.existsSync(root.canonicalPath) ? 'available' : 'revoked';
  }

  async listDirectories(directories: readonly FileLocation[]): Promise<DirectoryListing[]> {
    return directories.map((directory) => listDirectory(getCanonicalPath(directory)));
  }

  statEntry(location: FileLocation): Promise<EntryStat | null> {
    return runFileOperation(() => findStat(getCanonicalPath(location)));
  }

  createDirectory(target: NewEntryTarget): Promise<EntryStat> {
    return runFileOperation(() => {
      const targetPath = getUnusedPath(target);
      fs.mkdirSync(targetPath);
      return readStat(targetPath);
    });
  }

  copyFile(
    source: FileLocation,
    target: NewEntryTarget,
    cancellation: CancellationToken,
  ): Promise<EntryStat> {
    return runFileOperation(() => {
      if (cancellation.isCancelled)
        throw new FileSourceError('cancelled', 'copyFile was cancelled');
      return copyEntry(getCanonicalPath(source), getUnusedPath(target));
    });
  }

  moveEntry(source: FileLocation, target: NewEntryTarget): Promise<EntryStat | null> {
    return runFileOperation(() => {
      const sourceDevice = fs.lstatSync(getCanonicalPath(source)).dev;
      const targetDevice = fs.lstatSync(getCanonicalPath(target.parent)).dev;
      return sourceDevice === targetDevice ? renameWithoutOverwrite(source, target) : null;
    });
  }

  renameEntry(location: FileLocation, name: string): Promise<EntryStat> {
    const parent = { root: location.root, relativePath: getParentPath(location.relativePath) };
    return runFileOperation(() => renameWithoutOverwrite(location, { parent, name }));
  }

  removeEntry(location: FileLocation): Promise<void> {
    return runFileOperation(() => {
      const entryPath = getCanonicalPath(location);
      if (readStat(entryPath).type === 'directory') fs.rmdirSync(entryPath);
      else fs.unlinkSync(entryPath);
    });
  }

  /** Every file is local, so this only confirms that the file exists. */
  downloadFile(location: FileLocation): Promise<void> {
    return runFileOperation(() => fs.accessSync(getCanonicalPath(location)));
  }

  async getTrashSupport(locations: readonly FileLocation[]): Promise<boolean[]> {
    return locations.map(() => false);
  }

  async trashEntries(locations: readonly FileLocation[]): Promise<TrashOutcome[]> {
    return locations.map(() => 'unsupported');
  }
}
