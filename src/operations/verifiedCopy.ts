import type { CancellationToken } from '@/lib/cancellation';
import { getChildLocation, type FileLocation } from '@/model/fileLocation';
import { TEMPORARY_NAME_PREFIX } from '@/model/temporaryName';
import type { EntryStat, FileSource } from '@/services';

import type { OperationContext } from './context';
import { findLiveEntry, type LiveEntry } from './liveEntry';
import { getFailureReason, OperationError } from './operationError';
import type { TargetDirectory } from './targetDirectory';

async function assertSourceUnchanged(fileSource: FileSource, source: LiveEntry): Promise<void> {
  const { stat } = await findLiveEntry(fileSource, source.location);
  if (stat.size === source.stat.size && stat.modifiedAt === source.stat.modifiedAt) return;
  const message = `"${source.location.relativePath}" changed while it was copied.`;
  throw new OperationError('sourceChanged', message);
}

/**
 * The failure that led here is the one to report. This removal fails where nothing was written,
 * or where the destination is gone, and the source is intact either way.
 */
async function discardTemporaryFile(fileSource: FileSource, location: FileLocation): Promise<void> {
  await fileSource.removeEntry(location).catch(getFailureReason);
}

/** Copies under a temporary name, so that the final name only ever holds a verified copy. */
export async function createVerifiedCopy(
  { fileSource, createId }: OperationContext,
  source: LiveEntry,
  directory: TargetDirectory,
  cancellation: CancellationToken,
): Promise<EntryStat> {
  const target = { parent: directory.location, name: TEMPORARY_NAME_PREFIX + createId() };
  let copy: EntryStat;
  try {
    copy = await fileSource.copyFile(source.location, target, cancellation);
  } catch (error) {
    // After `alreadyExists`, the file at `target` is not this operation's.
    if (getFailureReason(error) !== 'alreadyExists') {
      await discardTemporaryFile(fileSource, getChildLocation(target.parent, target));
    }
    throw error;
  }

  const copyLocation = getChildLocation(target.parent, copy);
  try {
    await assertSourceUnchanged(fileSource, source);
    if (source.stat.size !== null && copy.size !== source.stat.size) {
      const message = `The copy has ${copy.size} bytes; expected ${source.stat.size}.`;
      throw new OperationError('sizeMismatch', message);
    }
    return await directory.createChild(source.stat, ({ name }) =>
      fileSource.renameEntry(copyLocation, name),
    );
  } catch (error) {
    await discardTemporaryFile(fileSource, copyLocation);
    throw error;
  }
}

/** Completes a move after `createVerifiedCopy`. On any failure, both files remain. */
export async function removeCopiedSource(fileSource: FileSource, source: LiveEntry): Promise<void> {
  const { relativePath } = source.location;
  if (source.stat.size === null) {
    throw new OperationError('sizeUnknown', `"${relativePath}" has no size to verify a copy by.`);
  }
  try {
    await assertSourceUnchanged(fileSource, source);
    await fileSource.removeEntry(source.location);
  } catch (error) {
    const message = `"${relativePath}" was copied but not removed: ${getFailureReason(error)}.`;
    throw new OperationError('sourceNotRemoved', message);
  }
}
