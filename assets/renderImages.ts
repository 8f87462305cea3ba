import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

interface ImageSpecification {
  fileName: string;
  size: number;
  /** The mark's width as a fraction of `size`. */
  markScale: number;
  /** CSS for the square that holds the mark. */
  style: string;
}

const BLUE_BACKGROUND = 'background: linear-gradient(160deg, #3B74F5, #1D4ED8 55%, #1A3FB5);';
const COLOR_MARK = 'color: #FFFFFF; --spot: #FCD34D;';
const SILHOUETTE_MARK = 'color: #FFFFFF;';
const ROUNDED_TILE = `${BLUE_BACKGROUND} ${COLOR_MARK} border-radius: 23%;`;
/** Keeps the mark inside the 66 dp circle that no launcher mask crops from the 108 dp layer. */
const ADAPTIVE_MARK_SCALE = 0.44;

const IMAGES: ImageSpecification[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.62, style: BLUE_BACKGROUND + COLOR_MARK },
  { fileName: 'mark.png', size: 192, markScale: 0.62, style: ROUNDED_TILE },
  { fileName: 'adaptive-background.png', size: 432, markScale: 0, style: BLUE_BACKGROUND },
  {
    fileName: 'adaptive-foreground.png',
    size: 432,
    markScale: ADAPTIVE_MARK_SCALE,
    style: COLOR_MARK,
  },
  {
    fileName: 'adaptive-monochrome.png',
    size: 432,
    markScale: ADAPTIVE_MARK_SCALE,
    style: SILHOUETTE_MARK,
  },
  { fileName: 'splash.png', size: 512, markScale: 0.62, style: ROUNDED_TILE },
  { fileName: 'notification.png', size: 96, markScale: 0.92, style: SILHOUETTE_MARK },
];

/** Renders `mark.svg` into each PNG file of this directory. */
async function renderImages(): Promise<void> {
  const markSvg = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage();
  for (const { fileName, size, markScale, style } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; ${style} }
        svg { width: ${markScale * size}px; }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderImages();
