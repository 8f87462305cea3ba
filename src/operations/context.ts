import type { FileChangeReporter } from '@/indexing/types';
import { TimeSlicer } from '@/lib/timeSlicer';
import type { FileSource, Services } from '@/services';

export interface OperationContext {
  fileSource: FileSource;
  reporter: FileChangeReporter;
  createId: () => string;
  /** Waits for no timer in the background, so a batch goes on when the user switches apps. */
  timeSlicer: TimeSlicer;
}

export function createOperationContext(
  services: Pick<Services, 'appLifecycle' | 'createId' | 'fileSource'>,
  reporter: FileChangeReporter,
): OperationContext {
  const { appLifecycle, createId, fileSource } = services;
  return { fileSource, reporter, createId, timeSlicer: new TimeSlicer(appLifecycle) };
}
