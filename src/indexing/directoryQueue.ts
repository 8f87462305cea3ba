import type { StoredDirectory } from '@/storage';

/**
 * Highest first. `recent` has a late modification time, `changed` is new or has a new time, and
 * `resumed` was left pending by an interrupted traversal.
 */
const PRIORITIES = ['recent', 'changed', 'resumed', 'unchanged'] as const;

export type DirectoryPriority = (typeof PRIORITIES)[number];

/** The directories that one traversal has yet to list. It gives out each of them once. */
export class DirectoryQueue {
  private readonly lanes = PRIORITIES.map(() => ({ items: [] as StoredDirectory[], nextIndex: 0 }));
  private readonly takenKeys = new Set<string>();

  addDirectory(priority: DirectoryPriority, directory: StoredDirectory): void {
    this.lanes[PRIORITIES.indexOf(priority)]!.items.push(directory);
  }

  takeDirectories(maxCount: number): StoredDirectory[] {
    const directories: StoredDirectory[] = [];
    for (const lane of this.lanes) {
      while (directories.length < maxCount && lane.nextIndex < lane.items.length) {
        const directory = lane.items[lane.nextIndex++]!;
        // A stored document id may be outdated, so the path is listed again under its new one.
        const key = `${directory.relativePath}\0${directory.documentId ?? ''}`;
        if (this.takenKeys.has(key)) continue;
        this.takenKeys.add(key);
        directories.push(directory);
      }
    }
    return directories;
  }
}
