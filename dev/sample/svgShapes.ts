/** SVG fragments on a canvas of 100 by 100 units. */

export function getHslColor(hue: number, saturation: number, lightness: number): string {
  return `hsl(${hue},${saturation}%,${lightness}%)`;
}

export function drawRectangle(
  [x, y, width, height]: readonly [number, number, number, number],
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawPath(commands: string, fill: string): string {
  return `<path d="${commands}" fill="${fill}"/>`;
}

export function drawLine(commands: string, color: string, width: number): string {
  return `<path d="${commands}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Fills the canvas from `top` downwards with a vertical gradient. */
export function drawGradient(colors: readonly string[], top = 0): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="g${top}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + drawRectangle([0, top, 100, 100 - top], `url(#g${top})`);
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}
