import type { SeededRandom } from './random';
import {
  drawCircle,
  drawGradient,
  drawLine,
  drawRectangle,
  drawRepeated,
  getHslColor,
} from './svgShapes';

function drawChat(random: SeededRandom): string {
  const [page, incoming, outgoing] = random.pickItem([
    ['#efe7dd', '#ffffff', '#8fdc9a'],
    ['#ffffff', '#e5e7eb', '#3b82f6'],
    ['#111827', '#374151', '#8b5cf6'],
  ] as const);
  const bubbles = drawRepeated(6, (index) => {
    const width = random.getInteger(30, 64);
    const isOutgoing = random.getFraction() < 0.5;
    return drawRectangle(
      [isOutgoing ? 94 - width : 6, 21 + index * 14, width, 11],
      isOutgoing ? outgoing : incoming,
      5,
    );
  });
  return (
    drawRectangle([0, 0, 100, 100], page) +
    drawRectangle([0, 0, 100, 16], incoming) +
    drawCircle(12, 8, 5, outgoing) +
    drawLine('M22 8h30', '#9ca3af', 3) +
    bubbles
  );
}

function drawMap(random: SeededRandom): string {
  const [x, y] = [random.getInteger(55, 82), random.getInteger(26, 44)];
  return (
    drawRectangle([0, 0, 100, 100], '#e9e7e1') +
    drawRectangle([random.getInteger(0, 40), random.getInteger(10, 40), 34, 28], '#bfe3b4', 5) +
    drawLine(`M-5 ${random.getInteger(60, 95)}Q50 55 105 92`, '#a5d3f2', 13) +
    drawRepeated(5, (index) =>
      drawLine(
        `M${index * 23} 0l${random.getInteger(-9, 9)} 100M0 ${index * 23}l100 ${random.getInteger(-9, 9)}`,
        '#fff',
        2.5,
      ),
    ) +
    drawLine(`M22 88V58H${x}V${y}`, '#2563eb', 3.5) +
    drawCircle(x, y, 6, '#ef4444') +
    drawCircle(x, y, 2, '#fff') +
    drawRectangle([8, 5, 84, 12], '#fff', 6)
  );
}

function drawChart(random: SeededRandom): string {
  const hue = random.pickItem([160, 215, 260, 20]);
  const bars = drawRepeated(7, (index) => {
    const height = random.getInteger(12, 46);
    return drawRectangle([10 + index * 12, 88 - height, 8, height], getHslColor(hue, 75, 60), 2);
  });
  return (
    drawRectangle([0, 0, 100, 100], random.pickItem(['#f8fafc', '#0f172a'])) +
    drawLine('M12 14h22', '#94a3b8', 3) +
    drawLine('M14 26h36', getHslColor(hue, 70, 52), 7) +
    bars
  );
}

export function drawScannedPage(random: SeededRandom): string {
  const lines = drawRepeated(9, (index) =>
    drawLine(`M28 ${30 + index * 7}h${random.getInteger(22, 44)}`, '#a8a29e', 1.6),
  );
  const page =
    drawRectangle([20, 7, 60, 88], '#fdfcf8', 1) + drawLine('M29 18h20', '#44403c', 4) + lines;
  return `${drawGradient(['#8a7663', '#5c4b3d'])}<g transform="rotate(${random.getInteger(-5, 5)} 50 50)">${page}</g>`;
}

export const SCREEN_DRAWINGS = [drawChat, drawChat, drawMap, drawChart];
