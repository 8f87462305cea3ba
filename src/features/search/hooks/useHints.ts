import { useCallback } from 'react';

import { findHints, type Hints } from '@/engine/insights';
import { useContainer, useIndexTask, useSearch } from '@/state';

/** The hints for the query whose results are shown. Null until they are worked out. */
export function useHints(): Hints | null {
  const { index, indexStatus, services } = useContainer();
  const query = useSearch((state) => state.results?.query);
  const outcome = useIndexTask(
    useCallback(
      function* findQueryHints() {
        if (!query) return null;
        const disconnectedVolumeIds = indexStatus
          .getState()
          .volumes.filter((volume) => volume.state === 'disconnected')
          .map((volume) => volume.id);
        const now = services.clock.getTime();
        return { query, hints: yield* findHints(index, query, now, disconnectedVolumeIds) };
      },
      [index, indexStatus, query, services],
    ),
  );
  return outcome && outcome.query === query ? outcome.hints : null;
}
