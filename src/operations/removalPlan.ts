import type { FileEntry } from '@/model/fileEntry';
import type { FileLocation } from '@/model/fileLocation';

import { runBatch } from './batch';
import type { OperationContext } from './context';
import {
  measureTree,
  readDirectoryTree,
  type DirectoryMeasurement,
  type DirectoryTree,
} from './directoryTree';
import { verifyEntry } from './liveEntry';
import { omitNestedEntries } from './selection';
import type { BatchControl, EntryFailure } from './types';

const LOCATIONS_PER_CALL = 500;

export interface RemovalTarget {
  entry: FileEntry;
  /** The entry's own location, or that of its iCloud placeholder. */
  location: FileLocation;
  /** Null for a file. A permanent deletion removes only what this tree holds. */
  contents: (DirectoryMeasurement & { tree: DirectoryTree }) | null;
}

/** What the user is asked to confirm. Making it changes no file. */
export interface RemovalPlan {
  trashTargets: RemovalTarget[];
  permanentTargets: RemovalTarget[];
  /** One for each entry that is missing or unreachable, and so in neither list. */
  failures: EntryFailure[];
}

/** Verifies and measures `entries` on the device. Null if it is cancelled. */
export async function planRemoval(
  context: OperationContext,
  entries: readonly FileEntry[],
  control: BatchControl,
): Promise<RemovalPlan | null> {
  const { fileSource, timeSlicer } = context;
  const targets: RemovalTarget[] = [];
  const { failures } = await runBatch(
    context,
    await timeSlicer.runTask(omitNestedEntries(entries)),
    control,
    async ({ entry, cancellation }) => {
      const { location } = await verifyEntry(context, entry);
      const tree = entry.isDirectory
        ? await readDirectoryTree(fileSource, location, cancellation)
        : null;
      targets.push({ entry, location, contents: tree && { ...measureTree(tree), tree } });
    },
  );

  const plan: RemovalPlan = { trashTargets: [], permanentTargets: [], failures };
  for (let start = 0; start < targets.length; start += LOCATIONS_PER_CALL) {
    if (control.cancellation.isCancelled) break;
    const group = targets.slice(start, start + LOCATIONS_PER_CALL);
    const support = await fileSource.getTrashSupport(group.map(({ location }) => location));
    group.forEach((target, index) => {
      (support[index] ? plan.trashTargets : plan.permanentTargets).push(target);
    });
  }
  return control.cancellation.isCancelled ? null : plan;
}
