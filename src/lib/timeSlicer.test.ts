import { FakeAppLifecycle } from '@test/fakes/fakeSystem';

import { TimeSlicer } from './timeSlicer';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Starts a task of 10 steps that take 4 ms each. */
function startSlowTask({ isInForeground = true } = {}) {
  const appLifecycle = new FakeAppLifecycle();
  appLifecycle.setForeground(isInForeground);
  const progress = { stepCount: 0 };
  function* runSteps() {
    while (++progress.stepCount < 10) {
      jest.setSystemTime(Date.now() + 4);
      yield;
    }
  }
  return { appLifecycle, progress, done: new TimeSlicer(appLifecycle).runTask(runSteps()) };
}

test('a task in the foreground pauses after 10 ms until a timer fires', async () => {
  const { progress } = startSlowTask();
  await flushPromises();
  expect(progress.stepCount).toBe(3);
  jest.runOnlyPendingTimers();
  await flushPromises();
  expect(progress.stepCount).toBe(6);
});

test('a paused task ends without any timer once the app is in the background', async () => {
  const { appLifecycle, progress, done } = startSlowTask();
  await flushPromises();
  appLifecycle.setForeground(false);
  await done;
  expect(progress.stepCount).toBe(10);
});

test('a task that starts in the background ends without any timer', async () => {
  const { progress, done } = startSlowTask({ isInForeground: false });
  await done;
  expect(progress.stepCount).toBe(10);
});
