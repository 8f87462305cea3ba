import type { Browser } from 'playwright-core';

import type { FakePlatform } from '@test/fakes/fakeServices';

import type { LaunchOptions } from '../launchOptions';
import { launchChromium } from './chromium';
import { startDevServer, type DevServer } from './devServer';
import { PreviewSession } from './previewSession';

const ACTION_TIMEOUT_MS = 30_000;

/** A Thursday, so that "today", "this week" and "this month" all differ. */
const FIXED_TIME = '2026-05-14T14:32:00Z';

export const VIEWPORTS = {
  small: { width: 360, height: 740 },
  large: { width: 412, height: 915 },
  tablet: { width: 820, height: 1180 },
};

interface SessionOptions {
  viewport?: { width: number; height: number };
  platform?: FakePlatform;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** Shows the phone's frame and the control panel if `viewport` is wide enough. */
  hasFrame?: boolean;
}

/** A dev server and a browser, shared by any number of sessions. */
export class PreviewDriver {
  private constructor(
    private readonly server: DevServer,
    private readonly browser: Browser,
  ) {}

  /** `expoArguments` go to `expo start`. */
  static async start(expoArguments: readonly string[] = []): Promise<PreviewDriver> {
    const server = await startDevServer(expoArguments);
    try {
      return new PreviewDriver(server, await launchChromium());
    } catch (error) {
      await server.stop();
      throw error;
    }
  }

  /** Launches a freshly installed app, whose clock stands at `FIXED_TIME` in UTC. */
  async openSession(options: SessionOptions = {}): Promise<PreviewSession> {
    const { viewport = VIEWPORTS.large, platform = 'android', hasFrame, ...emulation } = options;
    const context = await this.browser.newContext({
      viewport,
      locale: 'en-US',
      timezoneId: 'UTC',
      ...emulation,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // An edit must not reload the page in mid-run, so Metro's update sockets get no server.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

    const launchOptions = {
      os: platform,
      now: FIXED_TIME,
      ...(!hasFrame && { frame: 'off', systemBars: 'on' }),
    } satisfies LaunchOptions;
    const url = `${this.server.url}/?${new URLSearchParams(launchOptions)}`;
    const session = new PreviewSession(await context.newPage(), url);
    await session.launchApp();
    return session;
  }

  async stop(): Promise<void> {
    await this.browser.close();
    await this.server.stop();
  }
}
