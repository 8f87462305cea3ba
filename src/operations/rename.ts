import type { CancellationToken } from '@/lib/cancellation';
import type { FileEntry } from '@/model/fileEntry';
import { getChildLocation, getParentLocation } from '@/model/fileLocation';
import type { EntryStat } from '@/services';

import type { OperationContext } from './context';
import { createNumberedName, findNameProblem, getConflictKey, type NameProblem } from './fileName';
import { prepareEntry } from './liveEntry';
import {
  diagnoseFailure,
  getFailureReason,
  throwIfCancelled,
  type FailureReason,
} from './operationError';
import { readTargetDirectory } from './targetDirectory';

export type RenameOutcome =
  /** `name` is the one that the device really gave. */
  | { type: 'renamed'; name: string }
  | { type: 'unchanged' }
  | { type: 'refused'; problem: NameProblem | 'alreadyExists' | 'invalidName' }
  | { type: 'failed'; reason: FailureReason };

async function applyName(
  context: OperationContext,
  entry: FileEntry,
  name: string,
  cancellation: CancellationToken,
): Promise<RenameOutcome> {
  const { fileSource, reporter } = context;
  const original = (await prepareEntry(context, entry, cancellation)).stat;
  const parent = getParentLocation(entry);
  const siblings = await readTargetDirectory(context, parent, original.name);
  if (siblings.hasName(name)) return { type: 'refused', problem: 'alreadyExists' };
  throwIfCancelled(cancellation);
  let current = original;

  async function renameTo(nextName: string): Promise<EntryStat> {
    current = await fileSource.renameEntry(getChildLocation(parent, current), nextName);
    return current;
  }

  /** The intermediate name is an ordinary one, so an interrupted rename leaves a visible file. */
  async function renameInTwoSteps(): Promise<void> {
    const intermediateName = createNumberedName(name, entry.isDirectory, 2);
    await siblings.createChild({ ...original, name: intermediateName }, (target) =>
      renameTo(target.name),
    );
    try {
      await renameTo(name);
    } catch (error) {
      await renameTo(original.name);
      throw error;
    }
  }

  try {
    await renameTo(name);
  } catch (error) {
    const isOwnName = getConflictKey(name) === getConflictKey(original.name);
    if (!isOwnName || getFailureReason(error) !== 'alreadyExists') throw error;
    await renameInTwoSteps();
  } finally {
    if (current !== original) {
      await reporter.reportRemoval(entry);
      await reporter.reportAddition(parent, current);
    }
  }
  return { type: 'renamed', name: current.name };
}

/** Renames `entry` to `typedName` without the whitespace at its ends. */
export async function renameEntry(
  context: OperationContext,
  entry: FileEntry,
  typedName: string,
  cancellation: CancellationToken,
): Promise<RenameOutcome> {
  const name = typedName.trim();
  if (typedName === entry.name || name === entry.name) return { type: 'unchanged' };
  const problem = findNameProblem(name);
  if (problem !== null) return { type: 'refused', problem };
  try {
    return await applyName(context, entry, name, cancellation);
  } catch (error) {
    const reason = await diagnoseFailure(context.fileSource, error, [entry.root]);
    return reason === 'alreadyExists' || reason === 'invalidName'
      ? { type: 'refused', problem: reason }
      : { type: 'failed', reason };
  }
}
