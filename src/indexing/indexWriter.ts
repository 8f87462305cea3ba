import type { IndexVolume, SearchIndexWriter } from '@/engine/types';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Task } from '@/lib/task';
import type { TimeSlicer } from '@/lib/timeSlicer';
import type { DirectoryChange } from '@/model/fileEntry';
import type { EntryCursor, Storage } from '@/storage';

import { countDiffItems, type DirectoryDiff } from './directoryDiff';
import { EntryLimit } from './entryLimit';

interface IndexWriterOptions {
  storage: Storage;
  index: SearchIndexWriter;
  timeSlicer: TimeSlicer;
  maxEntryCount: number;
  /** The volumes that may have entries now. */
  listIndexVolumes: () => IndexVolume[];
  onChange: () => void;
}

type EngineTaskFactory<Result> = (index: SearchIndexWriter) => Task<Result>;

interface WriteResult {
  storedChanges: DirectoryChange[];
  isLimitReached: boolean;
}

/**
 * Keeps SQLite and the engine equal. One job runs at a time, and each writes SQLite first, so a
 * failed write leaves both as they were.
 */
export class IndexWriter {
  private readonly enqueue = createSerialQueue();
  private readonly entryLimit: EntryLimit;
  private volumeIds = new Set<string>();
  /** Gone from the engine. They must leave SQLite before anything else is written. */
  private readonly obsoleteVolumeIds = new Set<string>();
  private isEngineEmpty = true;
  private isSnapshotOutdated = false;

  constructor(private readonly options: IndexWriterOptions) {
    this.entryLimit = new EntryLimit(options.maxEntryCount, options.storage.entries.countEntries);
  }

  /** Fills the engine from the snapshot, or from the entry rows where the snapshot is unusable. */
  async loadIndex(storedVolumeIds: readonly string[]): Promise<void> {
    const isRestored = await this.runJob(async () => {
      const parts = this.isEngineEmpty ? await this.options.storage.snapshots.readSnapshot() : null;
      const isValid =
        parts !== null && (await this.runTask((index) => index.restoreSnapshot(parts)));
      this.volumeIds = new Set(storedVolumeIds);
      await this.setEngineVolumes(this.options.listIndexVolumes());
      return isValid;
    });
    if (!isRestored) await this.loadEntryRows();
  }

  /** Copies every stored entry into the engine, a page at a time. */
  async loadEntryRows(): Promise<void> {
    let cursor: EntryCursor | null | undefined;
    while (cursor !== null) {
      const pageCursor = cursor;
      cursor = await this.runJob(async () => {
        const page = await this.options.storage.entries.readPage(pageCursor);
        await this.applyChanges(
          page.changes.filter(({ volumeId }) => this.volumeIds.has(volumeId)),
        );
        return page.nextCursor;
      });
    }
  }

  /** Applies the present names and visibility, and deletes the entries of the other volumes. */
  updateVolumes(): Promise<void> {
    return this.runJob(async () => {
      await this.setEngineVolumes(this.options.listIndexVolumes());
      await this.deleteObsoleteVolumes();
    });
  }

  setDirectoriesVisible(isVisible: boolean): void {
    this.options.index.setDirectoriesVisible(isVisible);
    this.options.onChange();
  }

  /** Runs a task that reads the engine through its writer interface. */
  runEngineTask<Result>(createTask: EngineTaskFactory<Result>): Promise<Result> {
    return this.runJob(() => this.runTask(createTask));
  }

  /** `getDiffs` is called when the write is next, so that it can drop what has become outdated. */
  writeDiffs(volumeId: string, getDiffs: () => readonly DirectoryDiff[]): Promise<WriteResult> {
    return this.runJob(async () => {
      const requestedDiffs = this.volumeIds.has(volumeId) ? getDiffs() : [];
      if (requestedDiffs.length > 0) await this.deleteObsoleteVolumes();
      const { diffs, isTruncated } = await this.entryLimit.truncateAdditions(requestedDiffs);
      const changes = diffs
        .filter((diff) => countDiffItems(diff) > 0)
        .map(({ directoryPath, removedNames, updatedEntries, addedEntries }) => ({
          volumeId,
          directoryPath,
          removedNames,
          upsertedEntries: updatedEntries.concat(addedEntries),
        }));
      if (changes.length === 0) return { storedChanges: [], isLimitReached: isTruncated };
      this.entryLimit.recordWrite();
      const storedChanges = await this.options.storage.entries.writeChanges(volumeId, changes);
      await this.applyChanges(storedChanges);
      return { storedChanges, isLimitReached: isTruncated };
    });
  }

  /** Does nothing if no entry has changed since the snapshot was saved or restored. */
  saveSnapshot(): Promise<void> {
    return this.runJob(async () => {
      await this.deleteObsoleteVolumes();
      if (!this.isSnapshotOutdated) return;
      const parts = await this.runTask((index) => index.createSnapshot());
      await this.options.storage.snapshots.replaceSnapshot(parts);
      this.isSnapshotOutdated = false;
    });
  }

  /** Replaces a damaged index with an empty one. */
  clearIndex(): Promise<void> {
    return this.runJob(async () => {
      await this.options.storage.deleteIndex();
      this.entryLimit.recordWrite();
      await this.setEngineVolumes([]);
      this.obsoleteVolumeIds.clear();
      await this.setEngineVolumes(this.options.listIndexVolumes());
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  private runJob<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() => this.options.timeSlicer.pauseIfBusy().then(job));
  }

  private runTask<Result>(createTask: EngineTaskFactory<Result>): Promise<Result> {
    return this.options.timeSlicer.runTask(createTask(this.options.index));
  }

  private async applyChanges(changes: readonly DirectoryChange[]): Promise<void> {
    if (changes.length === 0) return;
    this.isSnapshotOutdated = true;
    await this.runTask((index) => index.applyChanges(changes));
    this.options.onChange();
  }

  private async setEngineVolumes(volumes: readonly IndexVolume[]): Promise<void> {
    const volumeIds = new Set(volumes.map(({ id }) => id));
    this.volumeIds.forEach((id) => {
      if (!volumeIds.has(id)) this.obsoleteVolumeIds.add(id);
    });
    this.volumeIds = volumeIds;
    this.isEngineEmpty = false;
    await this.runTask((index) => index.setVolumes(volumes));
    this.options.onChange();
  }

  private async deleteObsoleteVolumes(): Promise<void> {
    for (const volumeId of Array.from(this.obsoleteVolumeIds)) {
      await this.options.storage.entries.deleteVolume(volumeId);
      this.obsoleteVolumeIds.delete(volumeId);
      this.entryLimit.recordWrite();
      this.isSnapshotOutdated = true;
    }
  }
}
