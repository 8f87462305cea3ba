import type { SearchIndexWriter } from '@/engine/types';
import type { CancellationToken } from '@/lib/cancellation';
import { joinPath } from '@/lib/path';
import type { Task } from '@/lib/task';
import type { IndexedEntry } from '@/model/fileEntry';
import type { RootDirectory } from '@/model/fileLocation';
import type { AccessStatus, DirectoryListing } from '@/services';
import type { StoredDirectory, VolumeRecord } from '@/storage';

import { getIndexRules, type IndexingContext } from './context';
import { checkVolumeAccess, isKnownAbsent, listIncludedDirectories } from './deviceReads';
import { splitIntoChunks } from './diffChunks';
import { diffDirectory, ENTRIES_PER_YIELD, type DirectoryDiff } from './directoryDiff';
import { DirectoryQueue, type DirectoryPriority } from './directoryQueue';
import type { IndexRules } from './indexRules';
import type { ReportedPaths } from './reportedPaths';

/** Spreads the cost of a native call and a transaction, while changes still show early. */
const BATCH_DIRECTORY_COUNT = 32;

interface TraversalOptions {
  volume: VolumeRecord;
  root: RootDirectory;
  cancellation: Pick<CancellationToken, 'isCancelled'>;
  reportedPaths: ReportedPaths;
  isRebuild: boolean;
}

/** One pass that makes the index equal to the disk, for the queued directories and below. */
export class Traversal {
  /** Anything but `available` has ended the traversal early. */
  access: AccessStatus = 'available';
  skippedDirectoryCount = 0;
  isLimitReached = false;
  private readonly queue = new DirectoryQueue();
  /** The queued directories that SQLite marks as pending. */
  private readonly pendingPaths = new Set<string>();
  private readonly rules: IndexRules;

  constructor(
    private readonly context: IndexingContext,
    private readonly options: TraversalOptions,
  ) {
    this.rules = getIndexRules(context, options.volume);
  }

  get isInterrupted(): boolean {
    return this.options.cancellation.isCancelled || this.access !== 'available';
  }

  addDirectory(priority: DirectoryPriority, directory: StoredDirectory): void {
    this.queue.addDirectory(priority, directory);
    if (priority === 'changed' || priority === 'resumed') {
      this.pendingPaths.add(directory.relativePath);
    }
  }

  listDirectories(directories: readonly StoredDirectory[]): Promise<DirectoryListing[]> {
    const locations = directories.map((directory) => ({ ...directory, root: this.options.root }));
    return listIncludedDirectories(this.context.services.fileSource, locations, this.rules);
  }

  async syncQueuedDirectories(): Promise<void> {
    while (!this.isInterrupted) {
      const directories = this.queue.takeDirectories(BATCH_DIRECTORY_COUNT);
      if (directories.length === 0) return;
      await this.applyListings(directories, await this.listDirectories(directories));
    }
  }

  async applyListings(
    directories: readonly StoredDirectory[],
    listings: readonly DirectoryListing[],
  ): Promise<void> {
    if (this.isInterrupted) return;
    const { services, storage, writer } = this.context;
    const { volume } = this.options;
    const paths = directories.map(({ relativePath }) => relativePath);
    const diffs = await writer.runEngineTask((index) => this.diffListings(index, paths, listings));

    // A volume that is unplugged during a listing can answer with an empty one.
    const incompleteListings = listings.filter(({ status }) => status !== 'complete');
    if (incompleteListings.length > 0 || diffs.some((diff) => diff.removedNames.length > 0)) {
      this.access = await checkVolumeAccess(services, volume);
    }
    this.skippedDirectoryCount += incompleteListings.filter(
      ({ status }) => status !== 'missing',
    ).length;

    const confirmedDiffs: DirectoryDiff[] = [];
    for (let i = 0; i < diffs.length && !this.isInterrupted; i++) {
      const isEmpty = listings[i]!.children.length === 0;
      if (isEmpty && !(await this.confirmEmptyListing(diffs[i]!))) this.skippedDirectoryCount++;
      else confirmedDiffs.push(diffs[i]!);
    }

    for (const chunk of splitIntoChunks(confirmedDiffs)) await this.writeChunk(chunk);
    const listedPaths = paths.filter((path) => this.pendingPaths.delete(path));
    if (listedPaths.length > 0 && !this.isInterrupted) {
      await storage.syncs.markDirectoriesListed(volume.id, listedPaths);
    }
  }

  private *diffListings(
    index: SearchIndexWriter,
    paths: readonly string[],
    listings: readonly DirectoryListing[],
  ): Task<DirectoryDiff[]> {
    const diffs: DirectoryDiff[] = [];
    for (let i = 0; i < paths.length && !this.isInterrupted; i++) {
      const directoryPath = paths[i]!;
      const { diff, unchangedDirectories } = yield* diffDirectory({
        directoryPath,
        listing: listings[i]!,
        indexedEntries: yield* index.listChildren(this.options.volume.id, directoryPath),
        rules: this.rules,
        isRebuild: this.options.isRebuild,
      });
      diffs.push(diff);
      for (let start = 0; start < unchangedDirectories.length; start += ENTRIES_PER_YIELD) {
        const entries = unchangedDirectories.slice(start, start + ENTRIES_PER_YIELD);
        this.addSubdirectories('unchanged', directoryPath, entries);
        yield;
      }
    }
    return diffs;
  }

  /**
   * Android's storage provider lists a directory that it cannot read as empty, so one indexed child
   * has to be absent too. It is looked up by path, because a document id can outlast a move.
   */
  private async confirmEmptyListing(diff: DirectoryDiff): Promise<boolean> {
    const [name] = diff.removedNames;
    if (name === undefined || !this.rules.includesContents(diff.directoryPath)) return true;
    const child = { root: this.options.root, relativePath: joinPath(diff.directoryPath, name) };
    return isKnownAbsent(this.context.services.fileSource, child);
  }

  private async writeChunk(chunk: readonly DirectoryDiff[]): Promise<void> {
    const { volume, reportedPaths } = this.options;
    const { storedChanges, isLimitReached } = await this.context.writer.writeDiffs(volume.id, () =>
      this.isInterrupted ? [] : chunk.map((diff) => reportedPaths.filterDiff(diff)),
    );
    this.isLimitReached ||= isLimitReached;
    for (const { directoryPath, upsertedEntries } of storedChanges) {
      this.addSubdirectories('changed', directoryPath, upsertedEntries);
    }
  }

  private addSubdirectories(
    priority: DirectoryPriority,
    parentPath: string,
    entries: readonly IndexedEntry[],
  ): void {
    for (let i = 0; i < entries.length; i++) {
      const { name, isDirectory, documentId } = entries[i]!;
      if (!isDirectory) continue;
      this.addDirectory(priority, { relativePath: joinPath(parentPath, name), documentId });
    }
  }
}
