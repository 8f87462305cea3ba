import { useCallback } from 'react';

import { buildCompletions, EMPTY_COMPLETIONS } from '@/engine/insights';
import { getSuggestions, type Suggestion } from '@/query';
import { useContainer, useIndexStatus, useIndexTask } from '@/state';

export function useTokenSuggestions(text: string, cursor: number): Suggestion[] {
  const { index, services } = useContainer();
  const isIndexing = useIndexStatus((status) => status.isIndexing);
  const completions = useIndexTask(
    useCallback(
      function* readCompletions() {
        // A first traversal would outdate them several times a second.
        return isIndexing ? EMPTY_COMPLETIONS : yield* buildCompletions(index);
      },
      [index, isIndexing],
    ),
  );
  const now = services.clock.getTime();
  return getSuggestions({ text, cursor, now, ...(completions ?? EMPTY_COMPLETIONS) });
}
