import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';

import { PreviewDriver } from '../../dev/driver/previewDriver';
import type { PreviewSession } from '../../dev/driver/previewSession';

let driver: PreviewDriver;

before(async () => {
  driver = await PreviewDriver.start();
});

after(() => driver?.stop());

/** A test on a freshly installed app. It also fails on any console warning or error. */
export function testPreview(
  title: string,
  runTest: (preview: PreviewSession, context: TestContext) => Promise<void>,
  options?: Parameters<PreviewDriver['openSession']>[0],
): void {
  test(title, async (context) => {
    const preview = await driver.openSession(options);
    context.after(() => preview.close());
    await runTest(preview, context);
    assert.deepEqual(preview.consoleProblems, []);
  });
}

/** Waits until the results are exactly `expectedPaths`, in any order. */
export async function expectResults(preview: PreviewSession, expectedPaths: string[]) {
  for (const path of expectedPaths) await preview.page.getByTestId(`result:${path}`).waitFor();
  await preview.getResults().nth(expectedPaths.length).waitFor({ state: 'detached' });
}
