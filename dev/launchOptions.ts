import type { FakePlatform } from '@test/fakes/fakeServices';

/** The preview's URL parameters. */
export interface LaunchOptions {
  /** `off` lets the app fill a window of any size. */
  frame?: 'off';
  /** `on` draws the status bar and the gesture bar, with their insets, outside the frame too. */
  systemBars?: 'on';
  /** Not named `platform`: the dev server answers that parameter with an app manifest. */
  os?: FakePlatform;
  /** An ISO 8601 time at which the app's clock stands still. */
  now?: string;
}

export function parseLaunchOptions(search: string): LaunchOptions {
  const parameters = new URLSearchParams(search);
  const now = parameters.get('now') ?? '';
  return {
    frame: parameters.get('frame') === 'off' ? 'off' : undefined,
    systemBars: parameters.get('systemBars') === 'on' ? 'on' : undefined,
    os: (['android', 'ios'] as const).find((name) => name === parameters.get('os')),
    now: Number.isNaN(Date.parse(now)) ? undefined : now,
  };
}
