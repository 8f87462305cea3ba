/** CPU-bound work that yields wherever it may pause, at least every few milliseconds. */
export type Task<Result> = Generator<void, Result, void>;

/** Leaves part of a 16 ms frame for input and rendering. */
export const SLICE_DURATION_MS = 10;

interface TaskCallbacks<Result> {
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
}

/**
 * Runs `task` in time slices and returns the function that cancels it. The first slice runs
 * synchronously, so a short task delivers its result before this function returns.
 */
export function startTask<Result>(
  task: Task<Result>,
  { onResult, onError }: TaskCallbacks<Result>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSlice(): void {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step: IteratorResult<void, Result>;
    try {
      do {
        step = task.next();
      } while (!step.done && Date.now() < deadline);
    } catch (error) {
      onError(error);
      return;
    }
    if (step.done) onResult(step.value);
    else timer = setTimeout(runSlice, 0);
  }

  runSlice();
  return () => clearTimeout(timer);
}

/**
 * Runs `task` to its end in time slices. It waits on timers, which Android suspends in the
 * background, so work that has to finish there uses a `TimeSlicer`.
 */
export function runTask<Result>(task: Task<Result>): Promise<Result> {
  return new Promise((onResult, onError) => startTask(task, { onResult, onError }));
}

/** Runs `task` to its end without pausing. */
export function runTaskSynchronously<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
