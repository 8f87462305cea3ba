export type FileSourceErrorCode =
  | 'notFound'
  | 'alreadyExists'
  | 'notEmpty'
  | 'accessDenied'
  | 'readOnly'
  | 'noSpace'
  | 'fileTooLarge'
  | 'invalidName'
  | 'unmounted'
  | 'notDownloaded'
  | 'cancelled'
  | 'ioError';

/** The only error with which a `FileSource` call rejects. */
export class FileSourceError extends Error {
  readonly code: FileSourceErrorCode;

  constructor(code: FileSourceErrorCode, message: string) {
    super(message);
    this.name = 'FileSourceError';
    this.code = code;
  }
}
