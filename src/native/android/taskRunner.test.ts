import { FakeAppLifecycle } from '@test/fakes/fakeSystem';

import { createTaskRunner } from './taskRunner';

let appLifecycle, runTask;

/** Each step outlasts a time slice. The fake timers fire only on request, as in the background. */
function* countSteps(stepCount) {
  let finishedCount = 0;
  for (; finishedCount < stepCount; finishedCount++) {
    jest.setSystemTime(Date.now() + 100);
    yield;
  }
  return finishedCount;
}

beforeEach(() => {
  jest.useFakeTimers();
  appLifecycle = new FakeAppLifecycle();
  runTask = createTaskRunner(appLifecycle);
});

afterEach(() => jest.useRealTimers());

test('a task in the foreground continues on a timer', async () => {
  const result = runTask(countSteps(3));
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  expect(await result).toBe(3);
});

test('a task that starts in the background ends without a timer', async () => {
  appLifecycle.setForeground(false);
  expect(await runTask(countSteps(3))).toBe(3);
});

test('a task that is paused when the app leaves the foreground ends without a timer', async () => {
  const result = runTask(countSteps(3));
  appLifecycle.setForeground(false);
  expect(await result).toBe(3);
  expect(jest.getTimerCount()).toBe(0);
});
