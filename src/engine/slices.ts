import type { Task } from '@/lib/task';

type SliceProcessor = (start: number, end: number) => void;

/** Calls `processSlice` on consecutive parts of `[start, end)` and yields between them. */
export function* runInRangeSlices(
  start: number,
  end: number,
  sliceLength: number,
  processSlice: SliceProcessor,
): Task<void> {
  for (let sliceStart = start; sliceStart < end; sliceStart += sliceLength) {
    if (sliceStart > start) yield;
    processSlice(sliceStart, Math.min(sliceStart + sliceLength, end));
  }
}

export function runInSlices(
  itemCount: number,
  sliceLength: number,
  processSlice: SliceProcessor,
): Task<void> {
  return runInRangeSlices(0, itemCount, sliceLength, processSlice);
}

/** A slice length for loops that spend about 50 ns on an item on Hermes. */
export const LIGHT_SLICE_LENGTH = 32_768;

/** A slice length for loops that spend up to a few microseconds on an item on Hermes. */
export const HEAVY_SLICE_LENGTH = 1024;
