import { getBaseName } from '@/lib/path';
import type { Task } from '@/lib/task';
import { foldText, type IndexCompletions } from '@/query';

import { getDirectoryName, NO_PARENT } from '../directoryTable';
import { HEAVY_SLICE_LENGTH, runInSlices } from '../slices';
import type { IndexView } from '../types';

const MAX_COMPLETION_COUNT = 6;
/** Bounds a keystroke where thousands of directories share a name, such as `src`. */
const MAX_EXAMINED_HIT_COUNT = 100;
/** No folded text contains it. */
const FIELD_SEPARATOR = '\0';

type DirectoryView = Pick<
  IndexView,
  'directoryPaths' | 'foldedDirectoryPaths' | 'parentDirectoryIds'
>;

function getFoldedParentPath(view: DirectoryView, id: number): string {
  const parentId = view.parentDirectoryIds[id]!;
  return parentId === NO_PARENT ? '/' : view.foldedDirectoryPaths[parentId]!;
}

/**
 * Joins a record `parentName/name`, id for each directory that holds entries, so that one native
 * `indexOf` finds completions. Records are bucketed by the magnitude of their entry count, which
 * puts large directories first without a sort.
 */
function* joinRecords(view: DirectoryView, entryCounts: Float64Array): Task<string> {
  const buckets = Array.from({ length: 32 }, (): string[] => []);
  yield* runInSlices(entryCounts.length, HEAVY_SLICE_LENGTH, (start, end) => {
    for (let id = start; id < end; id++) {
      if (entryCounts[id] === 0) continue;
      const parentName = getDirectoryName(getFoldedParentPath(view, id));
      const name = getDirectoryName(view.foldedDirectoryPaths[id]!);
      const record = `${parentName}/${name}${FIELD_SEPARATOR}${id}${FIELD_SEPARATOR}`;
      buckets[Math.clz32(entryCounts[id]!)]!.push(record);
    }
  });
  const bucketTexts: string[] = [];
  yield* runInSlices(buckets.length, 1, (index) => bucketTexts.push(buckets[index]!.join('')));
  return bucketTexts.join('');
}

function findCompletions(view: DirectoryView, records: string, pathFragment: string): string[] {
  const fragment = foldText(pathFragment);
  const namePrefix = getBaseName(fragment);
  const parentFragment = fragment.slice(0, fragment.length - namePrefix.length);
  const substring = `${getDirectoryName(parentFragment)}/${namePrefix}`;
  const names = new Set<string>();
  let offset = 0;
  for (let hitCount = 0; hitCount < MAX_EXAMINED_HIT_COUNT; hitCount++) {
    const hitOffset = records.indexOf(substring, offset);
    if (hitOffset < 0) break;
    const idStart = records.indexOf(FIELD_SEPARATOR, hitOffset) + 1;
    offset = records.indexOf(FIELD_SEPARATOR, idStart);
    const id = Number(records.slice(idStart, offset));
    // The extra slash lets a fragment that starts with `//` match at the root only.
    if (!`/${getFoldedParentPath(view, id)}`.endsWith(parentFragment)) continue;
    names.add(getDirectoryName(view.directoryPaths[id]!));
    if (names.size === MAX_COMPLETION_COUNT) break;
  }
  return Array.from(names);
}

/** `entryCounts` gives, by directory id, the number of visible descendants. */
export function* createDirectoryCompleter(
  view: DirectoryView,
  entryCounts: Float64Array,
): Task<IndexCompletions['completeDirectory']> {
  const records = yield* joinRecords(view, entryCounts);
  return (pathFragment) => findCompletions(view, records, pathFragment);
}
