import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { getPercentile } from '../../bench/timing';
import { VOLUME_PATHS } from '../device/volumePaths';
import { PreviewDriver } from '../driver/previewDriver';
import type { PreviewSession } from '../driver/previewSession';

declare global {
  interface Window {
    renderCounts: Record<string, number> | null;
    keystrokeDurationsMs: number[];
  }
}

const CPU_SLOWDOWNS = [1, 4];
/** At full speed. Long enough for one keystroke's work to end before the next. */
const KEY_INTERVAL_MS = 250;
const IDLE_DELAY_MS = 1500;
const QUERIES = ['invoice 2025', 'img_20', '*.pdf', 'camera/', 'kind:videos size:>50mb'];
const SOURCE_DIRECTORIES = ['../../app', '../../src/features'];

function readFeatureComponentNames(): Set<string> {
  const sourceText = SOURCE_DIRECTORIES.map((directory) => path.resolve(__dirname, directory))
    .flatMap((directory) => fs.readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter(({ name }) => name.endsWith('.tsx'))
    .map(({ parentPath, name }) => fs.readFileSync(path.join(parentPath, name), 'utf8'))
    .join('\n');
  return new Set(sourceText.match(/(?<=function )[A-Z]\w+/g));
}

/** The dev server leaves the style sheet out of a production bundle. */
function compileStyleSheet(): string {
  return execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

async function printRenders(
  { page }: PreviewSession,
  title: string,
  action: () => Promise<unknown>,
): Promise<void> {
  await page.evaluate(() => (window.renderCounts = {}));
  await action();
  await page.waitForTimeout(IDLE_DELAY_MS);
  const renderCounts = await page.evaluate(() => window.renderCounts ?? {});
  await page.evaluate(() => (window.renderCounts = null));

  const featureComponentNames = readFeatureComponentNames();
  const descriptions = Object.entries(renderCounts)
    .filter(([name]) => featureComponentNames.has(name))
    .map(([name, count]) => `${name} ×${count}`);
  console.log(`${title} renders: ${descriptions.join(', ')}`);
}

async function printKeystrokeDurations({ page }: PreviewSession, slowdown: number): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: slowdown });
  await page.evaluate(() => (window.keystrokeDurationsMs = []));
  for (const queryText of QUERIES) {
    await page.getByLabel('Search files').fill('');
    await page.waitForTimeout(KEY_INTERVAL_MS * slowdown);
    await page.keyboard.type(queryText, { delay: KEY_INTERVAL_MS * slowdown });
  }
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  const durationsMs = await page.evaluate(() => window.keystrokeDurationsMs);
  const [p50, p99] = [50, 99].map((percent) => getPercentile(durationsMs, percent).toFixed(0));
  console.log(`Key to painted rows, CPU slowed ${slowdown}×: p50 ${p50} ms, p99 ${p99} ms`);
}

async function profilePreview(preview: PreviewSession): Promise<void> {
  const { page } = preview;
  await page.addInitScript({ path: path.join(__dirname, 'pageProbes.js') });
  await preview.launchApp();
  await page.addStyleTag({ content: compileStyleSheet() });

  await preview.device.queuePick(VOLUME_PATHS.largePhone);
  await preview.pressButton('Choose folder');
  await preview.waitForText(/^Indexing… [1-9]/);
  // The root's own directories are indexed first, so these rows no longer change.
  await preview.typeQuery('kind:folders !//*/*/');
  await page.waitForTimeout(IDLE_DELAY_MS);
  await printRenders(preview, 'Indexing', () => page.waitForTimeout(IDLE_DELAY_MS));
  await preview.waitUntilIndexed();
  await page.waitForTimeout(4 * IDLE_DELAY_MS);

  for (const slowdown of CPU_SLOWDOWNS) await printKeystrokeDurations(preview, slowdown);

  await preview.typeQuery('img_');
  await page.waitForTimeout(IDLE_DELAY_MS);
  await printRenders(preview, 'A keystroke', () => page.keyboard.type('2'));
  console.log(`Rows mounted: ${await preview.getResults().count()}`);

  await preview.longPress(preview.getResults().nth(0));
  await page.waitForTimeout(IDLE_DELAY_MS);
  await printRenders(preview, 'A selection tap', () => preview.getResults().nth(1).click());
}

/** Times keystrokes and counts renders in the preview's production bundle, at 200,000 entries. */
async function runProfile(): Promise<void> {
  const driver = await PreviewDriver.start(['--no-dev']);
  try {
    await profilePreview(await driver.openSession());
  } finally {
    await driver.stop();
  }
}

void runProfile();
