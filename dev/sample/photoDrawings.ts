import type { SeededRandom } from './random';
import {
  drawCircle,
  drawGradient,
  drawLine,
  drawPath,
  drawRectangle,
  drawRepeated,
  getHslColor,
} from './svgShapes';

const SKIES = [
  ['#2f7fd6', '#9fd0f5', '#eef7fb'],
  ['#39306b', '#e8707a', '#ffd08a'],
  ['#f59e6b', '#fbd3a0', '#fff3d6'],
  ['#5b7fb8', '#d9b8d4', '#ffe0c2'],
  ['#7fa6bd', '#cfdfe6', '#f3f5f0'],
];

function drawSky(random: SeededRandom, sunY: number): string {
  const sunX = random.getInteger(18, 82);
  return (
    drawGradient(random.pickItem(SKIES)) +
    drawRepeated(3, (index) =>
      drawCircle(sunX, sunY, 6 + index * 5, '#fff8e1', 0.9 / (1 + index * 4)),
    )
  );
}

export function drawMountains(random: SeededRandom): string {
  const hue = random.getInteger(170, 260);
  const ridges = drawRepeated(4, (layer) => {
    const peaks = drawRepeated(
      9,
      (index) => `L${index * 13 - 2} ${44 + layer * 14 - random.getInteger(0, index % 2 ? 20 : 6)}`,
    );
    return drawPath(`M-2 100${peaks}V100z`, getHslColor(hue, 28, 68 - layer * 16));
  });
  return drawSky(random, random.getInteger(16, 30)) + ridges;
}

export function drawSea(random: SeededRandom): string {
  const horizon = random.getInteger(48, 62);
  const hue = random.getInteger(180, 215);
  const boatX = random.getInteger(15, 75);
  const shoreY = random.getInteger(74, 90);
  return (
    drawSky(random, horizon - random.getInteger(4, 30)) +
    drawGradient([getHslColor(hue + 12, 60, 36), getHslColor(hue - 10, 62, 60)], horizon) +
    drawRepeated(9, () =>
      drawLine(
        `M${random.getInteger(0, 90)} ${random.getInteger(horizon + 3, 88)}h10`,
        '#ffffff55',
        0.8,
      ),
    ) +
    drawPath(`M${boatX} ${horizon + 4}v-17l9 17zm-1 0v-12l-6 12zm-7 1h18l-3 3h-12z`, '#fff') +
    drawPath(`M0 ${shoreY}Q45 ${shoreY - 2} 100 98V100H0z`, '#ffffffbb') +
    drawPath(`M0 ${shoreY + 3}Q45 ${shoreY} 96 100H0z`, '#ecd3a0')
  );
}

function drawHills(random: SeededRandom): string {
  const hue = random.pickItem([38, 80, 105, 140]);
  const hills = drawRepeated(3, (layer) => {
    const y = 50 + layer * 14;
    const curve = `M0 ${y}C30 ${y - random.getInteger(0, 24)} 60 ${y + random.getInteger(0, 18)} 100 ${y - 6}V100H0z`;
    return drawPath(curve, getHslColor(hue, 42, 62 - layer * 12));
  });
  const trees = drawRepeated(random.getInteger(2, 6), () => {
    const top = `M${random.getInteger(5, 95)} ${random.getInteger(48, 72)}`;
    return drawPath(
      `${top}l6 13h-3l6 12h-8v4h-2v-4h-8l6-12h-3z`,
      getHslColor(150, 40, random.getInteger(14, 26)),
    );
  });
  return drawSky(random, random.getInteger(14, 34)) + hills + trees;
}

function drawCity(random: SeededRandom): string {
  const towers = drawRepeated(7, (index) => {
    const x = index * 15 - 2;
    const top = random.getInteger(28, 68);
    const windows = drawRepeated(18, (cell) =>
      random.getFraction() < 0.5
        ? ''
        : drawRectangle(
            [x + 2 + (cell % 3) * 4, top + 4 + Math.floor(cell / 3) * 7, 2, 3],
            '#ffd98a',
          ),
    );
    return (
      drawRectangle([x, top, 14, 100], getHslColor(232, 35, random.getInteger(10, 22))) + windows
    );
  });
  const glow = random.pickItem(['#f08a6c', '#c86b98', '#4f8fc9']);
  return (
    drawGradient(['#141a45', glow, '#ffd08a']) +
    drawCircle(random.getInteger(12, 88), 16, 4, '#fff6dc') +
    towers
  );
}

function drawFlower(random: SeededRandom): string {
  const [x, y] = [random.getInteger(38, 62), random.getInteger(36, 52)];
  const hue = random.pickItem([335, 350, 20, 48, 275]);
  const petalCount = random.pickItem([6, 8, 12]);
  const petals = drawRepeated(petalCount, (index) => {
    const petal = drawPath(
      `M0 0Q${-130 / petalCount} -26 0 -32Q${130 / petalCount} -26 0 0`,
      getHslColor(hue, 85, 68 + (index % 2) * 9),
    );
    return `<g transform="translate(${x} ${y}) rotate(${(index * 360) / petalCount})">${petal}</g>`;
  });
  return (
    drawGradient(['#7fae62', '#1f4d33']) +
    drawRepeated(10, () =>
      drawCircle(
        random.getInteger(0, 100),
        random.getInteger(0, 100),
        random.getInteger(5, 14),
        '#eaf7b8',
        0.16,
      ),
    ) +
    drawLine(`M${x} ${y}q-6 30 2 66`, '#8cc063', 2.5) +
    petals +
    drawCircle(x, y, 7, '#f2b01e')
  );
}

function drawMeal(random: SeededRandom): string {
  const colors = ['#d9482f', '#5b9a3c', '#f3c04d', '#fbf1d9', '#3f7a35'];
  return (
    drawGradient(
      random.pickItem([
        ['#b9875a', '#86583a'],
        ['#41505c', '#252d35'],
        ['#e6ddd0', '#c9bba8'],
      ]),
    ) +
    drawCircle(50, 55, 39, '#000', 0.2) +
    drawCircle(48, 52, 38, '#fbfaf7') +
    drawCircle(48, 52, 29, random.pickItem(['#e8a84c', '#a7c957', '#d9673b'])) +
    drawRepeated(18, () =>
      drawCircle(
        random.getInteger(31, 65),
        random.getInteger(35, 69),
        random.getInteger(2, 5),
        random.pickItem(colors),
      ),
    ) +
    drawCircle(92, 10, 14, '#fbfaf7') +
    drawCircle(92, 10, 10, '#5a3620')
  );
}

export const PHOTO_DRAWINGS = [
  drawMountains,
  drawMountains,
  drawSea,
  drawSea,
  drawHills,
  drawHills,
  drawCity,
  drawFlower,
  drawMeal,
];
