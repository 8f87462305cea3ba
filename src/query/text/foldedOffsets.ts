import type { NumberRange } from '../types';
import { composeText, splitIntoClusters } from './clusters';
import type { FoldFunction } from './foldText';

/**
 * Maps the offset in `fold(text)` at which a code point of the composed text starts to the offset
 * at which it ends. An offset inside one code point's folding (ß is ss) has no value.
 */
export function mapCodePointEnds(text: string, fold: FoldFunction): (number | undefined)[] {
  const codePointEnds: (number | undefined)[] = [];
  let offset = 0;
  for (const cluster of splitIntoClusters(composeText(text))) {
    const clusterStart = offset;
    let prefix = '';
    for (const codePoint of Array.from(cluster)) {
      prefix += codePoint;
      const end = clusterStart + fold(prefix).length;
      if (end > offset) {
        codePointEnds[offset] = end;
        offset = end;
      }
    }
  }
  return codePointEnds;
}

/** Maps ranges in `transform(text)` to the whole clusters of `text` that they touch. */
export function mapToOriginalRanges(
  text: string,
  transform: (text: string) => string,
  ranges: readonly NumberRange[],
): NumberRange[] {
  const originalRanges: NumberRange[] = [];
  let originalStart = 0;
  let start = 0;
  for (const cluster of splitIntoClusters(text)) {
    const end = start + transform(cluster).length;
    if (ranges.some((range) => Math.max(range.start, start) < Math.min(range.end, end))) {
      originalRanges.push({ start: originalStart, end: originalStart + cluster.length });
    }
    originalStart += cluster.length;
    start = end;
  }
  return originalRanges;
}
