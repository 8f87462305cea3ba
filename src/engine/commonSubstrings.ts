import type { Task } from '@/lib/task';

import { NAME_SEPARATOR } from './nameColumn';
import { runInSlices } from './slices';

/** A substring that fewer of the sampled names contain is cheap enough to scan for. */
const MIN_NAME_SHARE = 0.03;
const MIN_NAME_COUNT = 3;

/** A substring is left out when a longer one that contains it finds this share of its names. */
const REDUNDANT_SHARE = 0.95;

/** Bounds the work on a sample of long, equal names. */
const MAX_SUBSTRING_LENGTH = 24;

const NAMES_PER_SLICE = 32;

/** Counts the names that contain each substring of `length` whose prefix is in `commonPrefixes`. */
function* countSubstrings(
  texts: readonly string[],
  startOffsetsByText: number[][],
  length: number,
  commonPrefixes: ReadonlyMap<string, number>,
): Task<Map<string, number>> {
  const counts = new Map<string, number>();
  yield* runInSlices(texts.length, NAMES_PER_SLICE, (start, end) => {
    for (let index = start; index < end; index++) {
      const text = texts[index]!;
      const offsets = startOffsetsByText[index]!.filter(
        (offset) =>
          offset + length <= text.length &&
          commonPrefixes.has(text.slice(offset, offset + length - 1)),
      );
      startOffsetsByText[index] = offsets;
      offsets.forEach((offset) => {
        const substring = text.slice(offset, offset + length);
        const isFirstOccurrence = text.indexOf(substring) === offset;
        if (isFirstOccurrence) counts.set(substring, (counts.get(substring) ?? 0) + 1);
      });
    }
  });
  return counts;
}

/**
 * Returns the substrings that the most `names` contain, commonest first. One that starts or ends
 * with `NAME_SEPARATOR` is a prefix or suffix. Only a common substring can be extended to a common
 * one, so each length builds on the one before (the Apriori algorithm).
 */
export function* findCommonSubstrings(names: readonly string[]): Task<string[]> {
  const texts = names.map((name) => NAME_SEPARATOR + name + NAME_SEPARATOR);
  const startOffsetsByText: number[][] = [];
  yield* runInSlices(texts.length, NAMES_PER_SLICE, (start, end) => {
    texts.slice(start, end).forEach((text) => {
      startOffsetsByText.push(text.split('').map((_, offset) => offset));
    });
  });

  const minCount = Math.max(names.length * MIN_NAME_SHARE, MIN_NAME_COUNT);
  const selectedCounts = new Map<string, number>();
  let shorterCounts = new Map([['', names.length]]);
  for (let length = 1; length <= MAX_SUBSTRING_LENGTH && shorterCounts.size > 0; length++) {
    const counts = yield* countSubstrings(texts, startOffsetsByText, length, shorterCounts);
    shorterCounts = new Map();
    counts.forEach((count, substring) => {
      if (count < minCount) return;
      shorterCounts.set(substring, count);
      selectedCounts.set(substring, count);
      // Single characters stay: they narrow the candidates of every other term.
      if (length <= 2) return;
      [substring.slice(1), substring.slice(0, -1)].forEach((part) => {
        if (count >= (selectedCounts.get(part) ?? 0) * REDUNDANT_SHARE) selectedCounts.delete(part);
      });
    });
    yield;
  }
  selectedCounts.delete(NAME_SEPARATOR);
  return Array.from(selectedCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([substring]) => substring);
}
