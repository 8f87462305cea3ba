import { createRefreshableTask } from './refreshableTask';

/** Each run takes several slices and returns its own run number. */
function createSlowTask() {
  const results = [];
  let runCount = 0;
  const task = createRefreshableTask({
    *createTask() {
      const runNumber = ++runCount;
      for (let step = 0; step < 3; step++) {
        jest.setSystemTime(Date.now() + 20);
        yield;
      }
      return runNumber;
    },
    onResult: (result) => results.push(result),
    onError: jest.fn(),
  });
  return { task, results };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restartRun drops the result of the running task', () => {
  const { task, results } = createSlowTask();
  task.restartRun();
  task.restartRun();
  jest.runAllTimers();
  expect(results).toEqual([2]);
});

test('several refreshes during a run let it finish and add one more run', () => {
  const { task, results } = createSlowTask();
  task.restartRun();
  task.refreshRun();
  task.refreshRun();
  jest.runAllTimers();
  expect(results).toEqual([1, 2]);
});

test('cancelRun drops the running task and the pending refresh', () => {
  const { task, results } = createSlowTask();
  task.restartRun();
  task.refreshRun();
  task.cancelRun();
  jest.runAllTimers();
  expect(results).toEqual([]);
});
