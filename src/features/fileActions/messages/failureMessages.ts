import { getBaseName } from '@/lib/path';
import {
  MAX_NAME_BYTE_COUNT,
  type EntryFailure,
  type FailureReason,
  type RenameOutcome,
} from '@/operations';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  missing: 'It no longer exists',
  notFound: 'It or the destination is no longer there',
  alreadyExists: 'That name is already taken',
  notEmpty: 'New files arrived in it, so the folder was kept',
  accessDenied: 'Filespot isn’t allowed to do that here',
  revoked: 'Access to the folder was lost',
  unmounted: 'The drive isn’t connected',
  readOnly: 'The location is read-only',
  noSpace: 'There isn’t enough free space',
  fileTooLarge: 'It’s too large for that drive’s format',
  invalidName: 'The destination doesn’t accept this name',
  notDownloaded: 'Not downloaded from iCloud',
  cancelled: 'Cancelled',
  ioError: 'The storage reported an error',
  intoItself: 'A folder can’t go inside itself',
  sourceChanged: 'It changed meanwhile, so it was left alone',
  sourceNotRemoved: 'Copied, but the original couldn’t be removed',
  sizeUnknown: 'Copied, but not verifiable, so the original was kept',
  sizeMismatch: 'The copy came out incomplete and was discarded',
  unreadableDirectory: 'The folder couldn’t be read in full',
  unreadableDestination: 'The destination folder couldn’t be read',
};

/** Explains why an action on one entry failed. `verb` completes "Couldn’t … it". */
export function describeEntryFailure(verb: string, { path, reason }: EntryFailure): string {
  return reason === 'missing'
    ? `${getBaseName(path)} no longer exists`
    : `Couldn’t ${verb} it. ${FAILURE_MESSAGES[reason]}.`;
}

type RenameProblem = Extract<RenameOutcome, { type: 'refused' }>['problem'];

export const RENAME_PROBLEM_MESSAGES: Record<RenameProblem, string> = {
  empty: 'Enter a name',
  illegalCharacter: 'A name can’t contain / or line breaks',
  tooLong: `That name is too long. The limit is ${MAX_NAME_BYTE_COUNT} bytes.`,
  reserved: 'That name is reserved by the system',
  alreadyExists: 'Something in this folder already has that name',
  invalidName: 'This storage doesn’t accept that name. Try it without \\ : * ? " < > |',
};
