import { startTask, type Task } from './task';

interface RefreshableTaskOptions<Result> {
  createTask: () => Task<Result>;
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
}

export interface RefreshableTask {
  /** Drops the running task and starts another: the question has changed. */
  restartRun(): void;
  /**
   * Runs the task again once the running one has ended: the data has changed. Restarting instead
   * would starve a slow task while the data changes continuously.
   */
  refreshRun(): void;
  cancelRun(): void;
}

export function createRefreshableTask<Result>({
  createTask,
  onResult,
  onError,
}: RefreshableTaskOptions<Result>): RefreshableTask {
  let isRunning = false;
  let isRefreshPending = false;
  let cancelRunningTask = () => {};

  function cancelRun(): void {
    cancelRunningTask();
    isRunning = false;
    isRefreshPending = false;
  }

  function restartRun(): void {
    cancelRun();
    isRunning = true;
    let hasEnded = false;
    const cancelStartedTask = startTask(createTask(), {
      onResult(result) {
        hasEnded = true;
        isRunning = false;
        onResult(result);
        if (isRefreshPending) restartRun();
      },
      onError(error) {
        hasEnded = true;
        isRunning = false;
        onError(error);
      },
    });
    // A task that ended synchronously may already have started its successor.
    if (!hasEnded) cancelRunningTask = cancelStartedTask;
  }

  function refreshRun(): void {
    if (isRunning) isRefreshPending = true;
    else restartRun();
  }

  return { restartRun, refreshRun, cancelRun };
}
