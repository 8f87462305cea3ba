import type { IndexedEntry } from '@/model/fileEntry';

import { drawMountains, drawSea, PHOTO_DRAWINGS } from './photoDrawings';
import { SeededRandom } from './random';
import { drawScannedPage, SCREEN_DRAWINGS } from './screenDrawings';

function getDrawings(name: string): readonly ((random: SeededRandom) => string)[] {
  if (/^screen/i.test(name)) return SCREEN_DRAWINGS;
  if (/scan|plan/i.test(name)) return [drawScannedPage];
  if (/beach|غروب/i.test(name)) return [drawSea];
  return /dolomites|富士山/i.test(name) ? [drawMountains] : PHOTO_DRAWINGS;
}

/** Returns an SVG data URI. It is seeded by the size, so a moved file keeps its picture. */
export function drawThumbnail({ name, size }: IndexedEntry): string {
  const random = new SeededRandom(size ?? 0);
  const shapes = random.pickItem(getDrawings(name))(random);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="320" height="320">${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
