import type { CancellationToken } from '@/lib/cancellation';
import { getBaseName } from '@/lib/path';
import type { FileEntry } from '@/model/fileEntry';
import { getChildLocation, getParentLocation, type FileLocation } from '@/model/fileLocation';
import type { EntryStat, FileSource } from '@/services';

import type { OperationContext } from './context';
import { getByteCount, MAX_NAME_BYTE_COUNT } from './fileName';
import {
  assertRootAvailable,
  createCancellationError,
  getFailureReason,
  OperationError,
  throwIfCancelled,
} from './operationError';

/** An entry as it is on the device now, which the index may not know yet. */
export interface LiveEntry {
  location: FileLocation;
  stat: EntryStat;
}

function getPlaceholderLocation(location: FileLocation): FileLocation {
  const name = `.${getBaseName(location.relativePath)}.icloud`;
  return getChildLocation(getParentLocation(location), { name });
}

async function statPlaceholder(
  fileSource: FileSource,
  location: FileLocation,
): Promise<LiveEntry | null> {
  const placeholder = getPlaceholderLocation(location);
  const canExist =
    location.documentId === undefined &&
    getByteCount(getBaseName(placeholder.relativePath)) <= MAX_NAME_BYTE_COUNT;
  const stat = canExist ? await fileSource.statEntry(placeholder) : null;
  return stat === null ? null : { location: placeholder, stat };
}

/** Finds `location` or its iCloud placeholder. Rejects with `missing` only on an available root. */
export async function findLiveEntry(
  fileSource: FileSource,
  location: FileLocation,
): Promise<LiveEntry> {
  const stat = await fileSource.statEntry(location);
  const liveEntry =
    stat === null ? await statPlaceholder(fileSource, location) : { location, stat };
  if (liveEntry !== null) return liveEntry;
  await assertRootAvailable(fileSource, location.root);
  throw new OperationError('missing', `"${location.relativePath}" does not exist.`);
}

/** Like `findLiveEntry` for a search result. A result that is missing leaves the index. */
export async function verifyEntry(
  { fileSource, reporter }: OperationContext,
  entry: FileEntry,
): Promise<LiveEntry> {
  if (entry.isStale) throw new OperationError('revoked', `"${entry.relativePath}" is stale.`);
  const { root, relativePath, documentId } = entry;
  let liveEntry: LiveEntry;
  try {
    liveEntry = await findLiveEntry(fileSource, { root, relativePath, documentId });
  } catch (error) {
    if (getFailureReason(error) === 'missing') await reporter.reportRemoval(entry);
    throw error;
  }
  // The user chose, and may have confirmed, an action on the type that the index showed.
  if ((liveEntry.stat.type === 'directory') !== entry.isDirectory) {
    await reporter.reportAddition(getParentLocation(entry), liveEntry.stat);
    throw new OperationError('sourceChanged', `"${relativePath}" is a ${liveEntry.stat.type} now.`);
  }
  return liveEntry;
}

/** A download cannot be stopped, so a cancellation only ends the wait for it. */
function waitForDownload(
  fileSource: FileSource,
  location: FileLocation,
  cancellation: CancellationToken,
): Promise<void> {
  throwIfCancelled(cancellation);
  return new Promise((resolve, reject) => {
    const unsubscribe = cancellation.subscribe(() => reject(createCancellationError()));
    fileSource.downloadFile(location).then(resolve, reject).finally(unsubscribe);
  });
}

/** Returns the entry at `location`, downloaded first if `found` is a placeholder or dataless. */
export async function downloadIfRemote(
  fileSource: FileSource,
  location: FileLocation,
  found: LiveEntry,
  cancellation: CancellationToken,
): Promise<LiveEntry> {
  const isPlaceholder = found.location.relativePath !== location.relativePath;
  if (!isPlaceholder && !found.stat.isDataless) return found;
  await waitForDownload(fileSource, location, cancellation);
  const stat = await fileSource.statEntry(location);
  if (stat !== null && !stat.isDataless) return { location, stat };
  throw new OperationError('notDownloaded', `"${location.relativePath}" has no local content.`);
}

/** Verifies `entry` and makes its content available, as opening, sharing and copying need. */
export async function prepareEntry(
  context: OperationContext,
  entry: FileEntry,
  cancellation: CancellationToken,
): Promise<LiveEntry> {
  const found = await verifyEntry(context, entry);
  const liveEntry = await downloadIfRemote(context.fileSource, entry, found, cancellation);
  if (liveEntry !== found) {
    await context.reporter.reportAddition(getParentLocation(entry), liveEntry.stat);
  }
  return liveEntry;
}
