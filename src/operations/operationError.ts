import type { CancellationToken } from '@/lib/cancellation';
import type { RootDirectory } from '@/model/fileLocation';
import { FileSourceError, type FileSourceErrorCode } from '@/model/fileSourceError';
import type { FileSource } from '@/services';

export type FailureReason =
  | FileSourceErrorCode
  /** The entry is confirmed not to exist, on a volume that is available. */
  | 'missing'
  | 'revoked'
  | 'intoItself'
  | 'sourceChanged'
  | 'sourceNotRemoved'
  | 'sizeUnknown'
  | 'sizeMismatch'
  | 'unreadableDirectory'
  | 'unreadableDestination';

export class OperationError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.name = 'OperationError';
    this.reason = reason;
  }
}

/** The reasons that a revoked or unmounted volume also produces. */
const AMBIGUOUS_REASONS: readonly FailureReason[] = [
  'notFound',
  'accessDenied',
  'ioError',
  'unreadableDirectory',
  'unreadableDestination',
];

/** Rethrows any error that is a defect rather than a failed operation. */
export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof OperationError) return error.reason;
  if (error instanceof FileSourceError) return error.code;
  throw error;
}

/** Like `getFailureReason`, but names the loss of one of `roots` where that is the cause. */
export async function diagnoseFailure(
  fileSource: FileSource,
  error: unknown,
  roots: readonly RootDirectory[],
): Promise<FailureReason> {
  const reason = getFailureReason(error);
  if (!AMBIGUOUS_REASONS.includes(reason)) return reason;
  for (const root of roots) {
    const status = await fileSource.checkAccess(root).catch(getFailureReason);
    if (status === 'revoked' || status === 'unmounted') return status;
  }
  return reason;
}

export async function assertRootAvailable(
  fileSource: FileSource,
  root: RootDirectory,
): Promise<void> {
  const status = await fileSource.checkAccess(root);
  if (status !== 'available') throw new OperationError(status, `Root ${root.uri} is ${status}.`);
}

export function createCancellationError(): OperationError {
  return new OperationError('cancelled', 'The operation was cancelled.');
}

export function throwIfCancelled(cancellation: CancellationToken): void {
  if (cancellation.isCancelled) throw createCancellationError();
}
