import { getBaseName, getParentPath, getRelativePath, joinPath } from '@/lib/path';
import type { IndexedEntry } from '@/model/fileEntry';
import { getCanonicalPath, type FileLocation, type RootDirectory } from '@/model/fileLocation';
import { FileSourceError } from '@/model/fileSourceError';
import type { EntryStat } from '@/services';
import type { VolumeRecord } from '@/storage';

import { getIndexRules, type IndexingContext } from './context';
import { createDirectoryDiff, createIndexedEntry, isPathSegment } from './directoryDiff';
import { canBeNested } from './indexRules';
import { isVolumeEnabled, updateRuntime } from './indexState';
import { createRemovalDiff } from './pruning';
import type { SyncScheduler } from './syncScheduler';
import { Traversal } from './traversal';
import type { FileChangeReporter, RemovedLocation } from './types';

/** A path within an indexed volume. */
interface VolumeLocation extends FileLocation {
  volume: VolumeRecord;
}

/**
 * Writes what a file operation did, without reading the entry's siblings. The operation has
 * succeeded by then, so a failed write becomes the status's `problem` and does not reject.
 */
export class ChangeReporter implements FileChangeReporter {
  constructor(
    private readonly context: IndexingContext,
    private readonly scheduler: SyncScheduler,
  ) {}

  async reportRemoval(location: RemovedLocation): Promise<void> {
    const removedPath = getCanonicalPath(location);
    const parent = this.findVolumeLocation(getParentPath(removedPath));
    // A removed root loses its access, which its next sync finds.
    const mayContainRoot = this.listRoots().some(
      ({ root }) =>
        getRelativePath(removedPath, root.canonicalPath) !== null ||
        (location.isDirectory && canBeNested(location.root, root)),
    );
    if (mayContainRoot) this.scheduler.restartSyncs();
    if (!parent) return;
    const volumeId = parent.volume.id;
    const path = joinPath(parent.relativePath, getBaseName(removedPath));
    this.context.reportLog.recordPath(volumeId, path);
    await this.context.writer
      .writeDiffs(volumeId, () => [createRemovalDiff(path)])
      .catch((error) => this.scheduler.handleFailure(error, volumeId));
  }

  async reportAddition(parentLocation: FileLocation, child: EntryStat): Promise<boolean> {
    const parent =
      this.findVolumeLocation(getCanonicalPath(parentLocation)) ??
      (await this.findByDocumentId(parentLocation));
    if (!parent) return false;
    const rules = getIndexRules(this.context, parent.volume);
    if (!rules.includesContents(parent.relativePath)) return false;
    const entry = createIndexedEntry(child);
    if (!isPathSegment(entry.name) || !rules.includesChild(parent.relativePath, entry)) return true;
    try {
      const missingPath = await this.findMissingAncestor(parent);
      if (missingPath === null) await this.addEntry(parent, entry);
      else await this.addAncestor({ ...parent, relativePath: missingPath });
    } catch (error) {
      if (error instanceof FileSourceError) this.scheduler.restartSyncs();
      else this.scheduler.handleFailure(error, parent.volume.id);
    }
    return true;
  }

  syncPossibleAncestors(pickedRoot: RootDirectory): boolean {
    const hasPossibleAncestor = this.listRoots().some(({ root }) => canBeNested(root, pickedRoot));
    if (hasPossibleAncestor) this.scheduler.restartSyncs();
    return hasPossibleAncestor;
  }

  private listRoots(): { volume: VolumeRecord; root: RootDirectory }[] {
    const settings = this.context.settings.getState();
    return this.context.state
      .getState()
      .configuration.volumes.flatMap((volume) =>
        volume.root && isVolumeEnabled(volume, settings) ? [{ volume, root: volume.root }] : [],
      );
  }

  /** Where roots are nested, the innermost one indexes the path. */
  private findVolumeLocation(canonicalPath: string): VolumeLocation | undefined {
    return this.listRoots()
      .flatMap(({ volume, root }) => {
        const relativePath = getRelativePath(root.canonicalPath, canonicalPath);
        return relativePath === null ? [] : [{ volume, root, relativePath }];
      })
      .sort((left, right) => left.relativePath.length - right.relativePath.length)[0];
  }

  /** Finds a separately picked root among the stored directories of its provider's volumes. */
  private async findByDocumentId(location: FileLocation): Promise<VolumeLocation | undefined> {
    for (const { volume, root } of this.listRoots()) {
      if (!canBeNested(root, location.root)) continue;
      const [path] = await this.context.storage.entries
        .findDirectoryPaths(volume.id, location.root.documentId!)
        .catch((error) => {
          this.scheduler.handleFailure(error, volume.id);
          return [];
        });
      if (path === undefined) continue;
      return { volume, root, relativePath: joinPath(path, location.relativePath) };
    }
    return undefined;
  }

  /** A destination that was just created in the system picker is not indexed yet. */
  private async findMissingAncestor({ volume, relativePath }: VolumeLocation) {
    let missingPath: string | null = null;
    for (let path = relativePath; path !== ''; path = getParentPath(path)) {
      if (await this.context.storage.entries.hasDirectory(volume.id, path)) break;
      missingPath = path;
    }
    return missingPath;
  }

  private async addAncestor({ volume, root, relativePath }: VolumeLocation): Promise<void> {
    const stat = await this.context.services.fileSource.statEntry({ root, relativePath });
    if (stat === null) return;
    const parent = { volume, root, relativePath: getParentPath(relativePath) };
    await this.addEntry(parent, createIndexedEntry(stat));
  }

  /**
   * Replaces whatever is indexed under the entry's name, and lists a directory's descendants. A
   * directory that is stored already keeps its descendants, since that listing may fail.
   */
  private async addEntry(parent: VolumeLocation, entry: IndexedEntry): Promise<void> {
    const { state, storage, writer, reportLog } = this.context;
    const { volume, root } = parent;
    const relativePath = joinPath(parent.relativePath, entry.name);
    reportLog.recordPath(volume.id, relativePath);
    // A write that is under way may still change what is stored at `relativePath`.
    await writer.waitUntilIdle();
    const isStoredDirectory =
      entry.isDirectory && (await storage.entries.hasDirectory(volume.id, relativePath));
    const diff = createDirectoryDiff(
      parent.relativePath,
      isStoredDirectory
        ? { updatedEntries: [entry] }
        : { removedNames: [entry.name], addedEntries: [entry] },
    );
    let { isLimitReached } = await writer.writeDiffs(volume.id, () => [diff]);
    if (entry.isDirectory && !isLimitReached) {
      isLimitReached = await reportLog.collectDuring(volume.id, async (reportedPaths) => {
        const cancellation = {
          get isCancelled() {
            return state.getState().isStopped;
          },
        };
        const options = { volume, root, cancellation, reportedPaths, isRebuild: false };
        const traversal = new Traversal(this.context, options);
        traversal.addDirectory('changed', { relativePath, documentId: entry.documentId });
        await traversal.syncQueuedDirectories();
        return traversal.isLimitReached;
      });
    }
    if (isLimitReached) updateRuntime(state, volume.id, { problem: 'entryLimit' });
  }
}
