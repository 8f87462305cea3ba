import { useCallback } from 'react';

import type { RowSet } from '@/engine/types';
import { formatSize } from '@/lib/format';
import { useContainer, useIndexTask } from '@/state';

interface RowTotals {
  count: number;
  /** Such as ` · 48 MB`. Empty where the rows add up to nothing, as directories do. */
  sizeSuffix: string;
}

/** Sums `rows` after the frame that shows them. Null for no rows. */
export function useRowTotals(rows: RowSet | null): RowTotals | null {
  const { index } = useContainer();
  const totals = useIndexTask(
    useCallback(
      function* sumRows() {
        if (!rows) return null;
        const size = yield* index.sumSizes(rows);
        return { count: rows.count, sizeSuffix: size > 0 ? ` · ${formatSize(size)}` : '' };
      },
      [index, rows],
    ),
  );
  return rows && totals;
}
