import type { Locator, Page } from 'playwright-core';

import type { DeviceControls } from '../device/deviceControls';

/** Covers the first request to a dev server, which compiles the whole app. */
const LAUNCH_TIMEOUT_MS = 300_000;
const INDEXING_TIMEOUT_MS = 180_000;
const LONG_PRESS_DURATION_MS = 700;
const CRASH_MESSAGE = 'Crash requested by the driver';

type RemoteControls = {
  [Name in keyof DeviceControls]: (
    ...parameters: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: keyof DeviceControls) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          (call) => Reflect.apply(window.deviceControls![call.name], undefined, call.parameters),
          { name, parameters },
        ),
  });
}

/** One browser tab with a device of its own. */
export class PreviewSession {
  /** The controls in dev/device/deviceControls.ts. */
  readonly device: RemoteControls;
  /** Console warnings, console errors and uncaught errors. */
  readonly consoleProblems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {
    this.device = createRemoteControls(page);
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      // React logs each error that reaches a boundary.
      if (isProblem && !message.text().includes(CRASH_MESSAGE))
        this.consoleProblems.push(message.text());
    });
  }

  async launchApp(): Promise<void> {
    await this.page.goto(this.url, { timeout: LAUNCH_TIMEOUT_MS });
    await Promise.race([
      this.page.waitForFunction(
        () => (document.querySelector('iframe')?.contentWindow ?? window).deviceControls,
        undefined,
        { timeout: LAUNCH_TIMEOUT_MS },
      ),
      this.page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
    ]);
  }

  async restartApp(): Promise<void> {
    await this.device.saveVolumes();
    await this.launchApp();
  }

  async crashApp(): Promise<void> {
    await this.device.crashApp(CRASH_MESSAGE);
    await this.waitForText('Something went wrong');
  }

  /** Plugs in the drive, allows access and waits until its files are in the index. */
  async connectDrive(): Promise<void> {
    await this.device.setDeviceState({ isDriveConnected: true });
    await this.pressButton('Allow');
    await this.typeQuery('"USB drive/Presentation/Handout.pdf"');
    await this.page.getByTestId('result:USB drive/Presentation/Handout.pdf').waitFor();
    await this.waitUntilIndexed();
  }

  /** From the welcome screen, picks the directory at canonical `path` and waits for its index. */
  async indexDirectory(path: string): Promise<void> {
    await this.device.queuePick(path);
    await this.pressButton('Choose folder');
    await this.waitUntilIndexed();
  }

  async waitUntilIndexed(): Promise<void> {
    await this.page.getByText(/files? indexed/).waitFor({ timeout: INDEXING_TIMEOUT_MS });
  }

  async typeQuery(text: string): Promise<void> {
    await this.page.getByLabel('Search files').fill(text);
  }

  /** In DOM order, which differs from list order once rows are recycled. A result's test id is `result:` and its display path. */
  getResults(): Locator {
    return this.page.getByTestId(/^result:/);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async longPress(target: Locator): Promise<void> {
    await target.click({ delay: LONG_PRESS_DURATION_MS });
  }

  /** Waits for the results of `queryText` and selects every match. */
  async selectAllMatches(queryText: string): Promise<void> {
    await this.typeQuery(queryText);
    await this.longPress(this.getResults().first());
    await this.pressButton('Select all');
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }
}
