import { FileSourceError, type FileSourceErrorCode } from '@/model/fileSourceError';

const ERROR_CODE_BY_POSIX_NAME = new Map<string, FileSourceErrorCode>([
  ['ENOENT', 'notFound'],
  ['ENOTDIR', 'notFound'],
  ['EEXIST', 'alreadyExists'],
  ['ENOTEMPTY', 'notEmpty'],
  ['EACCES', 'accessDenied'],
  ['EPERM', 'accessDenied'],
  ['EROFS', 'readOnly'],
  ['ENOSPC', 'noSpace'],
  ['EDQUOT', 'noSpace'],
  ['EFBIG', 'fileTooLarge'],
  ['ENAMETOOLONG', 'invalidName'],
  ['EINVAL', 'invalidName'],
  ['ECANCELED', 'cancelled'],
]);

/** The characters that FAT forbids. Android's shared storage refuses them with `EPERM`. */
const RESERVED_CHARACTER_PATTERN = /["*:<>?\\|]/;

/** Returns the `code` with which a native call rejected. */
export function getNativeErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : null;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function convertPosixName(posixName: string | null): FileSourceErrorCode {
  return ERROR_CODE_BY_POSIX_NAME.get(posixName ?? '') ?? 'ioError';
}

/** `newName` is the name that the failed call was to give an entry. */
export function toFileSourceError(error: unknown, newName = ''): FileSourceError {
  if (error instanceof FileSourceError) return error;
  const posixName = getNativeErrorCode(error);
  const isNameRefused = posixName === 'EPERM' && RESERVED_CHARACTER_PATTERN.test(newName);
  const code = isNameRefused ? 'invalidName' : convertPosixName(posixName);
  return new FileSourceError(code, getErrorMessage(error));
}
