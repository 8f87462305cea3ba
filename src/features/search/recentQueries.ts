import type { AppContainer } from '@/state';
import { isQuerySavable } from '@/state';

const MAX_RECENT_QUERY_COUNT = 8;

/** Records the query once the user has submitted it or acted on one of its results. */
export function recordRecentQuery({ search, settings }: AppContainer): void {
  if (!isQuerySavable(search.getState())) return;
  const queryText = search.getState().query.text.trim();
  const { recentQueries } = settings.getState();
  if (recentQueries[0] === queryText) return;
  const otherQueries = recentQueries.filter((recentQuery) => recentQuery !== queryText);
  settings.setState({
    recentQueries: [queryText, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT),
  });
}
