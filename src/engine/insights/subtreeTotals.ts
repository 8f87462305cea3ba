import type { Task } from '@/lib/task';

import { NO_PARENT } from '../directoryTable';
import { runInSlices } from '../slices';
import type { IndexView } from '../types';

/** A slice length for loops that spend a few hundred nanoseconds on an item on Hermes. */
export const MEDIUM_SLICE_LENGTH = 4096;

/** Adds the value of each directory to all its ancestors. `totals` is indexed by directory id. */
export function* accumulateSubtreeTotals(view: IndexView, totals: Float64Array): Task<void> {
  const lastId = totals.length - 1;
  // A parent's id is lower than its children's, so descending order completes each child first.
  yield* runInSlices(totals.length, MEDIUM_SLICE_LENGTH, (start, end) => {
    for (let id = lastId - start; id > lastId - end; id--) {
      const parentId = view.parentDirectoryIds[id]!;
      if (parentId !== NO_PARENT) totals[parentId]! += totals[id]!;
    }
  });
}
