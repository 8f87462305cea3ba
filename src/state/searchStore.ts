import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RowSet, SearchIndexReader, SearchResults } from '@/engine/types';
import { createRefreshableTask } from '@/lib/refreshableTask';
import type { Task } from '@/lib/task';
import type { Settings } from '@/model/settings';
import type { SortOrder } from '@/model/sortOrder';
import { MAX_QUERY_LENGTH, parseQueryText } from '@/query';
import type { ParsedQuery } from '@/query/types';
import type { Clock } from '@/services';

import { getSortOrder, setSortOrder } from './sortOrder';

const PAGE_SIZE = 500;

interface ShownResults {
  query: ParsedQuery;
  sortOrder: SortOrder;
  rows: readonly number[];
  /** Null while a slow search is still counting. */
  matches: RowSet | null;
}

export interface SearchState {
  /** The text in the field, parsed. */
  query: ParsedQuery;
  /** Null for a query with no effective token. They may belong to an earlier query. */
  results: ShownResults | null;
  setQueryText(text: string): void;
  runQuery(text: string, sortOrder?: SortOrder): void;
  loadNextPage(): void;
  /** Searches again in the present sort order, from the first page. */
  restartSearch(): void;
  /** Searches again after a change in the index, keeping the pages that are loaded. */
  refreshResults(): void;
  /** Evaluates relative dates such as `modified:today` again. */
  refreshDates(): void;
  cancelSearch(): void;
}

interface SearchStoreDependencies {
  index: SearchIndexReader;
  settings: StoreApi<Settings>;
  clock: Clock;
  reportCrash: (error: unknown) => void;
}

export function createSearchStore({
  index,
  settings,
  clock,
  reportCrash,
}: SearchStoreDependencies) {
  return createStore<SearchState>()((set, get) => {
    const parseText = (text: string) =>
      parseQueryText(text.slice(0, MAX_QUERY_LENGTH), clock.getTime());

    /** Differs from the field's query only while an invalid regex stands. */
    let effectiveQuery = parseText('');
    let searchResults: SearchResults | null = null;
    let rowLimit = PAGE_SIZE;

    function* searchEffectiveQuery(): Task<ShownResults | null> {
      const query = effectiveQuery;
      if (query.tokens.length === 0) return null;
      const sortOrder = getSortOrder(settings.getState());
      const isRefresh = searchResults !== null;
      const showFirstRows = (rows: readonly number[]) =>
        set({ results: { query, sortOrder, rows, matches: null } });

      searchResults = yield* index.search({
        tokens: query.tokens,
        sortOrder,
        onFirstRows: isRefresh ? undefined : showFirstRows,
      });
      const rows = searchResults.getRows(rowLimit);
      return { query, sortOrder, rows, matches: searchResults.matches };
    }

    const searchTask = createRefreshableTask({
      createTask: searchEffectiveQuery,
      onResult: (results) => set({ results: keepEqualRows(results, get().results) }),
      onError: reportCrash,
    });

    function restartSearch(): void {
      searchResults = null;
      rowLimit = PAGE_SIZE;
      searchTask.restartRun();
    }

    function applyQuery(query: ParsedQuery): void {
      effectiveQuery = query;
      restartSearch();
    }

    return {
      query: effectiveQuery,
      results: null,
      restartSearch,
      refreshResults: searchTask.refreshRun,
      cancelSearch: searchTask.cancelRun,

      setQueryText(text) {
        const query = parseText(text);
        set({ query });
        const hasInvalidRegex = query.invalidTokens.some((token) => token.isRegex);
        const keepsPreviousResults = hasInvalidRegex && effectiveQuery.tokens.length > 0;
        if (!keepsPreviousResults) applyQuery(query);
      },

      runQuery(text, sortOrder) {
        const query = parseText(text);
        set({ query });
        if (sortOrder) setSortOrder(settings, sortOrder);
        applyQuery(query);
      },

      loadNextPage() {
        const { results } = get();
        if (!results || !searchResults || results.rows.length >= searchResults.matches.count)
          return;
        rowLimit += PAGE_SIZE;
        set({ results: { ...results, rows: searchResults.getRows(rowLimit) } });
      },

      refreshDates() {
        if (!effectiveQuery.tokens.some((token) => token.filter.type === 'modified')) return;
        effectiveQuery = parseText(effectiveQuery.text);
        searchTask.refreshRun();
      },
    };
  });
}

/** Keeps the identity of an unchanged row list, so that the list does not render again. */
function keepEqualRows(
  results: ShownResults | null,
  previous: ShownResults | null,
): ShownResults | null {
  if (!results || !previous || results.rows.length !== previous.rows.length) return results;
  const hasEqualRows = results.rows.every((row, position) => row === previous.rows[position]);
  return hasEqualRows ? { ...results, rows: previous.rows } : results;
}

/** Every match of the text in the field, or null while they are not final or a token is invalid. */
export function getFinalMatches({ query, results }: SearchState): RowSet | null {
  const isFinal = results?.query.text === query.text && query.invalidTokens.length === 0;
  return isFinal ? results.matches : null;
}

export function isQuerySavable({ query }: SearchState): boolean {
  return query.tokens.length > 0 && query.invalidTokens.length === 0;
}
