import { useCallback } from 'react';

import type { RowSet } from '@/engine/types';
import { useContainer, useIndexTask } from '@/state';

/** The count and size of `rows`, summed after the frame that shows them. Null for no rows. */
export function useRowTotals(rows: RowSet | null): { count: number; size: number } | null {
  const { index } = useContainer();
  const totals = useIndexTask(
    useCallback(
      function* sumRows() {
        return rows && { count: rows.count, size: yield* index.sumSizes(rows) };
      },
      [index, rows],
    ),
  );
  return rows && totals;
}
