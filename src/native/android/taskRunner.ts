import { runTaskSynchronously, startTask, type runTask, type Task } from '@/lib/task';
import type { AppLifecycle } from '@/services';

/**
 * Returns a `runTask` that also ends in the background. Android suspends timers there, so the
 * rest of a task then runs without pausing.
 */
export function createTaskRunner(appLifecycle: AppLifecycle): typeof runTask {
  /** Resolves with null, and leaves `task` unfinished, when the app leaves the foreground. */
  function runInForeground<Result>(task: Task<Result>): Promise<{ result: Result } | null> {
    let unsubscribe: () => void;
    return new Promise<{ result: Result } | null>((resolve, onError) => {
      const cancelTask = startTask(task, { onResult: (result) => resolve({ result }), onError });
      unsubscribe = appLifecycle.subscribe(() => {
        cancelTask();
        resolve(null);
      });
    }).finally(() => unsubscribe());
  }

  return async (task) => {
    const outcome = appLifecycle.isInForeground() ? await runInForeground(task) : null;
    return outcome === null ? runTaskSynchronously(task) : outcome.result;
  };
}
