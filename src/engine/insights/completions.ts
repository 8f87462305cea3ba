import type { Task } from '@/lib/task';
import type { IndexCompletions } from '@/query';

import { runInSlices } from '../slices';
import type { IndexView, SearchIndexReader } from '../types';
import { createDirectoryCompleter } from './directoryCompleter';
import { accumulateSubtreeTotals, MEDIUM_SLICE_LENGTH } from './subtreeTotals';
import { TopItems } from './topItems';

const COMMON_EXTENSION_COUNT = 100;

export const EMPTY_COMPLETIONS: IndexCompletions = {
  getCommonExtensions: () => [],
  completeDirectory: () => [],
};

const cacheByIndex = new WeakMap<
  SearchIndexReader,
  { version: number; completions: IndexCompletions }
>();

function* countEntries(view: IndexView) {
  const { extensionIds, directoryIds } = view;
  const countsByExtension = new Uint32Array(view.extensions.length);
  const countsByDirectory = new Float64Array(view.directoryPaths.length);
  const rows = yield* view.listVisibleRows();
  yield* runInSlices(rows.length, MEDIUM_SLICE_LENGTH, (start, end) => {
    for (let index = start; index < end; index++) {
      const row = rows[index]!;
      countsByExtension[extensionIds[row]!]!++;
      countsByDirectory[directoryIds[row]!]!++;
    }
  });
  yield* accumulateSubtreeTotals(view, countsByDirectory);
  return { countsByExtension, countsByDirectory };
}

function* findCommonExtensions(names: readonly string[], counts: Uint32Array): Task<string[]> {
  const commonExtensions = new TopItems(COMMON_EXTENSION_COUNT);
  yield* runInSlices(counts.length, MEDIUM_SLICE_LENGTH, (start, end) => {
    for (let id = start; id < end; id++) {
      if (names[id] !== '') commonExtensions.offerItem(id, counts[id]!);
    }
  });
  return commonExtensions.ids.map((id) => names[id]!);
}

/**
 * Reads the whole index once, so that the returned functions are fast enough for a keystroke. They
 * describe the index as it was; an unchanged index gives the same object again, without work.
 */
export function* buildCompletions(index: SearchIndexReader): Task<IndexCompletions> {
  const view = index.getView();
  const cached = cacheByIndex.get(index);
  if (cached?.version === view.version) return cached.completions;

  const { countsByExtension, countsByDirectory } = yield* countEntries(view);
  const extensions = yield* findCommonExtensions(view.extensions, countsByExtension);
  const completions: IndexCompletions = {
    getCommonExtensions: () => extensions,
    completeDirectory: yield* createDirectoryCompleter(view, countsByDirectory),
  };
  cacheByIndex.set(index, { version: view.version, completions });
  return completions;
}
