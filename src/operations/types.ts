import type { CancellationToken } from '@/lib/cancellation';

import type { FailureReason } from './operationError';

export interface BatchProgress {
  /** The selected entries that are finished, with or without success. */
  finishedCount: number;
  totalCount: number;
  /** From 0 to 1. It also advances inside a directory. */
  fraction: number;
  currentName: string;
}

export interface BatchControl {
  cancellation: CancellationToken;
  onProgress?: (progress: BatchProgress) => void;
}

export interface EntryFailure {
  /** The display path of a selected entry or of one of its descendants. */
  path: string;
  reason: FailureReason;
}

/** The counts are of selected entries: a directory fails once, however many `failures` it has. */
export interface BatchResult {
  totalCount: number;
  succeededCount: number;
  failedCount: number;
  failures: EntryFailure[];
  isCancelled: boolean;
}
