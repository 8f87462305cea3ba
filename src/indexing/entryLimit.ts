import type { DirectoryDiff } from './directoryDiff';

export const DEFAULT_MAX_ENTRY_COUNT = 2_000_000;

/** Counts the stored entries only when an upper bound says that the limit may be near. */
export class EntryLimit {
  private upperBound = Infinity;
  private isBoundExact = false;

  constructor(
    private readonly maxEntryCount: number,
    private readonly countEntries: () => Promise<number>,
  ) {}

  /** Drops the additions that do not fit. Call `recordWrite` if anything is then written. */
  async truncateAdditions(diffs: readonly DirectoryDiff[]) {
    const additionCount = diffs.reduce((sum, diff) => sum + diff.addedEntries.length, 0);
    if (additionCount === 0) return { diffs, isTruncated: false };
    if (this.upperBound + additionCount > this.maxEntryCount && !this.isBoundExact) {
      this.upperBound = await this.countEntries();
      this.isBoundExact = true;
    }
    let freeCount = Math.max(this.maxEntryCount - this.upperBound, 0);
    const isTruncated = additionCount > freeCount;
    this.upperBound += Math.min(additionCount, freeCount);
    const truncatedDiffs = diffs.map((diff) => {
      const addedEntries = diff.addedEntries.slice(0, freeCount);
      freeCount -= addedEntries.length;
      return { ...diff, addedEntries };
    });
    return { diffs: truncatedDiffs, isTruncated };
  }

  /** A write can fail or remove entries, after which the bound may exceed the count. */
  recordWrite(): void {
    this.isBoundExact = false;
  }
}
