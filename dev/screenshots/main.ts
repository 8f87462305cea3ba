import path from 'node:path';
import { parseArgs } from 'node:util';

import { VOLUME_PATHS } from '../device/volumePaths';
import { PreviewDriver, VIEWPORTS } from '../driver/previewDriver';
import { loadScenes, type Scene } from './scene';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as (keyof typeof VIEWPORTS)[];
/** Long enough for a sheet's spring to end, and short enough for a toast to stay. */
const ANIMATION_DELAY_MS = 600;
const REPAINT_DELAY_MS = 200;

function selectValues<Value extends string>(
  option: string,
  values: readonly Value[],
  requested?: string[],
): readonly Value[] {
  const unknownValue = requested?.find((name) => !values.some((value) => value === name));
  if (unknownValue)
    throw new Error(`--${option} is "${unknownValue}"; expected ${values.join(', ')}`);
  return values.filter((value) => requested?.includes(value) ?? true);
}

async function parseOptions() {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', multiple: true, default: [''] },
      scheme: { type: 'string', multiple: true },
      viewport: { type: 'string', multiple: true },
      scale: { type: 'string', default: '2' },
      output: { type: 'string', default: 'screenshots' },
    },
  });
  const allScenes = await loadScenes();
  const scenes = allScenes.filter(({ name }) =>
    values.scene.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0) {
    throw new Error(`--scene matches none of: ${allScenes.map(({ name }) => name).join(', ')}`);
  }
  const deviceScaleFactor = Number(values.scale);
  if (!(deviceScaleFactor > 0))
    throw new Error(`--scale is "${values.scale}"; expected a positive number`);
  return {
    scenes,
    colorSchemes: selectValues('scheme', COLOR_SCHEMES, values.scheme),
    viewportNames: selectValues('viewport', VIEWPORT_NAMES, values.viewport),
    deviceScaleFactor,
    outputDirectory: values.output,
  };
}

async function captureScene(
  driver: PreviewDriver,
  { name, platform, rootPath = VOLUME_PATHS.samplePhone, arrange }: Scene,
  viewportName: keyof typeof VIEWPORTS,
  { colorSchemes, deviceScaleFactor, outputDirectory }: Awaited<ReturnType<typeof parseOptions>>,
): Promise<void> {
  const preview = await driver.openSession({
    viewport: VIEWPORTS[viewportName],
    platform,
    deviceScaleFactor,
  });
  const { page } = preview;

  async function saveScreenshot(suffix: string): Promise<void> {
    const filePath = path.join(outputDirectory, `${name}-${viewportName}-${suffix}.png`);
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }

  try {
    if (rootPath !== null) await preview.indexDirectory(rootPath);
    await arrange?.(preview);
    // A finger leaves no hover state.
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await saveScreenshot(colorScheme);
    }
  } catch (error) {
    reportFailure(`${name}: ${error}`);
    await saveScreenshot('failed');
  }
  for (const problem of new Set(preview.consoleProblems))
    reportFailure(`${name}: console: ${problem}`);
  await preview.close();
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function captureScenes(): Promise<void> {
  const options = await parseOptions();
  const driver = await PreviewDriver.start();
  try {
    for (const scene of options.scenes) {
      for (const viewportName of options.viewportNames) {
        await captureScene(driver, scene, viewportName, options);
      }
    }
  } finally {
    await driver.stop();
  }
}

captureScenes().catch((error: Error) => reportFailure(error.message));
