import type { FileEntry } from '@/model/fileEntry';

import type { NumberRange, QueryToken, TextPattern } from './types';

type HighlightedEntry = Pick<FileEntry, 'name' | 'parentPath'>;

/** Offsets in the original strings: sorted, disjoint, and never inside a character. */
export interface HighlightRanges {
  name: NumberRange[];
  parentPath: NumberRange[];
}

function mergeRanges(ranges: NumberRange[]): NumberRange[] {
  const mergedRanges: NumberRange[] = [];
  for (const { start, end } of ranges.sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous !== undefined && start <= previous.end) previous.end = Math.max(previous.end, end);
    else if (start < end) mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Returns null unless both the directory part and the name part of `pattern` match. */
function locatePattern(
  { locateInDirectory, locateInName }: TextPattern,
  { name, parentPath }: HighlightedEntry,
): HighlightRanges | null {
  const nameRanges = locateInName ? locateInName(name) : [];
  const directoryRanges = locateInDirectory ? locateInDirectory(`/${parentPath}/`) : [];
  if (nameRanges === null || directoryRanges === null) return null;
  return {
    name: nameRanges,
    // The slashes around `parentPath` are not drawn.
    parentPath: directoryRanges.map(({ start, end }) => ({
      start: Math.max(start - 1, 0),
      end: Math.min(end - 1, parentPath.length),
    })),
  };
}

/** Returns what the text tokens matched in `entry`. Meant for the rows on screen only. */
export function getHighlightRanges(
  entry: HighlightedEntry,
  tokens: readonly QueryToken[],
): HighlightRanges {
  const matches = tokens
    .flatMap(({ filter, isNegated }) =>
      filter.type === 'text' && !isNegated ? filter.alternatives : [],
    )
    .flatMap((pattern) => locatePattern(pattern, entry) ?? []);
  return {
    name: mergeRanges(matches.flatMap((match) => match.name)),
    parentPath: mergeRanges(matches.flatMap((match) => match.parentPath)),
  };
}
