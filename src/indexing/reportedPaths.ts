import { getParentPath, joinPath } from '@/lib/path';
import type { IndexedEntry } from '@/model/fileEntry';

import { createDirectoryDiff, type DirectoryDiff } from './directoryDiff';

/**
 * The paths that file operations have reported since one traversal began. Its listings may be
 * older than those operations, so it leaves these paths and their descendants to the reports.
 */
export class ReportedPaths {
  private readonly paths = new Set<string>();
  /** Each existed at the time of a report, whatever an older listing says. */
  private readonly ancestorPaths = new Set<string>();

  addPath(path: string): void {
    this.paths.add(path);
    for (let parent = getParentPath(path); parent !== ''; parent = getParentPath(parent)) {
      this.ancestorPaths.add(parent);
    }
  }

  filterDiff(diff: DirectoryDiff): DirectoryDiff {
    if (this.paths.size === 0) return diff;
    const { directoryPath } = diff;
    for (let path = directoryPath; path !== ''; path = getParentPath(path)) {
      if (this.paths.has(path)) return createDirectoryDiff(directoryPath, {});
    }
    const isUnreported = ({ name }: IndexedEntry) => !this.paths.has(joinPath(directoryPath, name));
    return {
      directoryPath,
      removedNames: diff.removedNames.filter((name) => {
        const path = joinPath(directoryPath, name);
        return !this.paths.has(path) && !this.ancestorPaths.has(path);
      }),
      updatedEntries: diff.updatedEntries.filter(isUnreported),
      addedEntries: diff.addedEntries.filter(isUnreported),
    };
  }
}

/** Passes each reported path to the traversals that are running on its volume. */
export class ReportLog {
  private readonly volumeIds = new Map<ReportedPaths, string>();

  recordPath(volumeId: string, path: string): void {
    this.volumeIds.forEach((id, reportedPaths) => {
      if (id === volumeId) reportedPaths.addPath(path);
    });
  }

  async collectDuring<Result>(
    volumeId: string,
    job: (reportedPaths: ReportedPaths) => Promise<Result>,
  ): Promise<Result> {
    const reportedPaths = new ReportedPaths();
    this.volumeIds.set(reportedPaths, volumeId);
    try {
      return await job(reportedPaths);
    } finally {
      this.volumeIds.delete(reportedPaths);
    }
  }
}
