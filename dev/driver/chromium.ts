import fs from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findOnPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => fs.existsSync(candidate));
}

/** Uses CHROME_PATH, else a browser on PATH, else Google Chrome at its standard location. */
export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROME_PATH || findOnPath();
  return chromium.launch(executablePath ? { executablePath } : { channel: 'chrome' });
}
