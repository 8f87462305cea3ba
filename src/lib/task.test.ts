import { runTask, runTaskSynchronously, startTask } from './task';

function* countSteps(stepCount, stepDurationMs = 0) {
  for (let step = 0; step < stepCount; step++) {
    jest.advanceTimersByTime(stepDurationMs);
    yield;
  }
  return stepCount;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('startTask delivers the result of a short task synchronously', () => {
  const onResult = jest.fn();
  startTask(countSteps(3), { onResult, onError: jest.fn() });
  expect(onResult).toHaveBeenCalledWith(3);
});

test('startTask pauses a task that outlasts one slice', () => {
  const onResult = jest.fn();
  startTask(countSteps(3, 20), { onResult, onError: jest.fn() });
  expect(onResult).not.toHaveBeenCalled();
});

test('a cancelled task delivers no result', () => {
  const onResult = jest.fn();
  const cancelTask = startTask(countSteps(3, 20), { onResult, onError: jest.fn() });
  cancelTask();
  jest.runAllTimers();
  expect(onResult).not.toHaveBeenCalled();
});

test('runTask resolves with the result of a task of several slices', async () => {
  const result = runTask(countSteps(3, 20));
  jest.runAllTimers();
  await expect(result).resolves.toBe(3);
});

test('runTask rejects with the error that the task throws', async () => {
  function* throwError() {
    yield;
    throw new Error('task failed');
  }
  await expect(runTask(throwError())).rejects.toThrow('task failed');
});

test('runTaskSynchronously returns the result of a task of several slices', () => {
  expect(runTaskSynchronously(countSteps(3, 20))).toBe(3);
});
