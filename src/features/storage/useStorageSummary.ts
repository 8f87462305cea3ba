import { useCallback } from 'react';

import { summarizeStorage, type StorageSummary } from '@/engine/insights';
import { useContainer, useIndexTask } from '@/state';

/** Follows the index. Null until the first summary is ready. */
export function useStorageSummary(): StorageSummary | null {
  const { index } = useContainer();
  return useIndexTask(useCallback(() => summarizeStorage(index), [index]));
}
