import { countDiffItems, type DirectoryDiff } from './directoryDiff';

/** Serializing one chunk for SQLite stays within a frame on Hermes. */
const MAX_CHUNK_ITEM_COUNT = 2000;

/** Takes items `start` to `end` of the removals, updates and additions, counted in that order. */
function sliceDiff(diff: DirectoryDiff, start: number, end: number): DirectoryDiff {
  const sliceItems = <Item>(items: readonly Item[], offset: number) =>
    items.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
  const { directoryPath, removedNames, updatedEntries, addedEntries } = diff;
  return {
    directoryPath,
    removedNames: sliceItems(removedNames, 0),
    updatedEntries: sliceItems(updatedEntries, removedNames.length),
    addedEntries: sliceItems(addedEntries, removedNames.length + updatedEntries.length),
  };
}

/** Regroups `diffs` into transactions of bounded size, in order and without the empty ones. */
export function splitIntoChunks(
  diffs: readonly DirectoryDiff[],
  maxItemCount = MAX_CHUNK_ITEM_COUNT,
): DirectoryDiff[][] {
  const chunks: DirectoryDiff[][] = [];
  let freeItemCount = 0;
  for (const diff of diffs) {
    const itemCount = countDiffItems(diff);
    for (let start = 0; start < itemCount;) {
      if (freeItemCount === 0) {
        chunks.push([]);
        freeItemCount = maxItemCount;
      }
      const end = Math.min(start + freeItemCount, itemCount);
      chunks[chunks.length - 1]!.push(sliceDiff(diff, start, end));
      freeItemCount -= end - start;
      start = end;
    }
  }
  return chunks;
}
