import { useEffect, useState } from 'react';

import { createRefreshableTask } from '@/lib/refreshableTask';
import type { Task } from '@/lib/task';

import { useContainer } from './containerContext';

/**
 * Runs a task over the index after the render, and again whenever the index changes. `createTask`
 * has to be memoized: a new one cancels the old task. Returns the latest result, which may be that
 * of an earlier `createTask`, or null before the first.
 */
export function useIndexTask<Result>(createTask: () => Task<Result>): Result | null {
  const { indexStatus, reportCrash } = useContainer();
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const task = createRefreshableTask({ createTask, onResult: setResult, onError: reportCrash });
    // An effect that follows a keystroke runs before the frame is drawn; a timer runs after it.
    const startTimer = setTimeout(task.restartRun, 0);
    const unsubscribe = indexStatus.subscribe((status, previous) => {
      if (status.changeCount !== previous.changeCount) task.refreshRun();
    });
    return () => {
      clearTimeout(startTimer);
      unsubscribe();
      task.cancelRun();
    };
  }, [createTask, indexStatus, reportCrash]);

  return result;
}
