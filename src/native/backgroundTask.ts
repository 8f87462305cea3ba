import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync-index';
/** A lower bound: the system chooses the time. Each run traverses every volume. */
const MINIMUM_INTERVAL_MINUTES = 60;

/** Has to be called at module scope, because a background launch mounts no component. */
export function defineBackgroundTask(runSync: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await runSync();
    return BackgroundTaskResult.Success;
  });
}

export function schedulePeriodicSync(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
