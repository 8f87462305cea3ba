import type { CancellationToken } from '@/lib/cancellation';
import type { AccessStatus, DirectoryListing } from '@/services';
import type { StoredDirectory, VolumeRecord } from '@/storage';

import type { IndexingContext } from './context';
import { checkVolumeAccess } from './deviceReads';
import { getRuntime, updateRuntime } from './indexState';
import { pruneExcludedEntries } from './pruning';
import { Traversal } from './traversal';

const ROOT_DIRECTORY: StoredDirectory = { relativePath: '' };
const RECENT_DIRECTORY_COUNT = 16;
/** Bounds one read. A pending directory past it is still reached through its parent. */
const RESUMED_DIRECTORY_COUNT = 2000;

async function setVolumeAccess(
  { state, writer, publisher }: IndexingContext,
  volume: VolumeRecord,
  access: AccessStatus,
): Promise<void> {
  if (getRuntime(state.getState(), volume).access === access) return;
  updateRuntime(state, volume.id, { access, problem: null });
  await writer.updateVolumes();
  publisher.publishStatus();
}

/** A provider that is still starting can answer with an empty root, so that is asked twice. */
async function listRoot(traversal: Traversal): Promise<DirectoryListing> {
  const listOnce = async () => (await traversal.listDirectories([ROOT_DIRECTORY]))[0]!;
  const listing = await listOnce();
  return listing.status === 'complete' && listing.children.length === 0 ? listOnce() : listing;
}

async function queueStoredDirectories(
  { storage }: IndexingContext,
  volumeId: string,
  traversal: Traversal,
): Promise<void> {
  const recent = await storage.syncs.listRecentDirectories(volumeId, RECENT_DIRECTORY_COUNT);
  recent.forEach((directory) => traversal.addDirectory('recent', directory));
  const pending = await storage.syncs.listPendingDirectories(volumeId, RESUMED_DIRECTORY_COUNT);
  pending.forEach((directory) => traversal.addDirectory('resumed', directory));
}

async function recordCompletion(
  { services, storage, state }: IndexingContext,
  volumeId: string,
  { skippedDirectoryCount, isLimitReached }: Traversal,
): Promise<void> {
  const lastSyncAt = services.clock.getTime();
  await storage.syncs.recordCompletedSync({ id: volumeId, lastSyncAt, skippedDirectoryCount });
  const problem = isLimitReached ? 'entryLimit' : null;
  updateRuntime(state, volumeId, { lastSyncAt, skippedDirectoryCount, problem });
}

async function traverseFromRoot(
  context: IndexingContext,
  volume: VolumeRecord,
  traversal: Traversal,
  cancellation: CancellationToken,
): Promise<void> {
  const rootListing = await listRoot(traversal);
  if (rootListing.status === 'denied' || rootListing.status === 'missing') {
    const access = await checkVolumeAccess(context.services, volume);
    if (cancellation.isCancelled) return;
    return setVolumeAccess(context, volume, access === 'available' ? 'revoked' : access);
  }
  if (cancellation.isCancelled) return;
  await setVolumeAccess(context, volume, 'available');
  await traversal.applyListings([ROOT_DIRECTORY], [rootListing]);
  if (!traversal.isInterrupted) await queueStoredDirectories(context, volume.id, traversal);
  await traversal.syncQueuedDirectories();
  if (cancellation.isCancelled) return;

  if (traversal.access !== 'available') return setVolumeAccess(context, volume, traversal.access);
  if (rootListing.status === 'failed') {
    const { skippedDirectoryCount } = traversal;
    return updateRuntime(context.state, volume.id, { skippedDirectoryCount });
  }
  updateRuntime(context.state, volume.id, { needsRebuild: false });
  await recordCompletion(context, volume.id, traversal);
}

/** Checks the access to one volume and, if it is available, traverses it. */
export async function syncVolume(
  context: IndexingContext,
  volume: VolumeRecord,
  cancellation: CancellationToken,
): Promise<void> {
  const { services, state, reportLog } = context;
  const { root } = volume;
  const runtime = getRuntime(state.getState(), volume);
  if (runtime.needsPruning && root !== null) {
    await pruneExcludedEntries(context, volume, () => cancellation.isCancelled);
    if (cancellation.isCancelled) return;
    updateRuntime(state, volume.id, { needsPruning: false });
  }

  const access = await checkVolumeAccess(services, volume);
  if (cancellation.isCancelled) return;
  // A reconnected volume shows at once. Lost access is restored only by a listing of the root.
  const isRestorationUnproven = access === 'available' && runtime.access === 'revoked';
  if (!isRestorationUnproven) await setVolumeAccess(context, volume, access);
  if (access !== 'available' || root === null) return;

  await reportLog.collectDuring(volume.id, (reportedPaths) => {
    const options = { volume, root, cancellation, reportedPaths, isRebuild: runtime.needsRebuild };
    return traverseFromRoot(context, volume, new Traversal(context, options), cancellation);
  });
}
