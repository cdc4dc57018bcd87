import {
  createDryBrush,
  createRandom,
  createRectangle,
  fillPath,
  mapRange,
  repeatPath,
  strokePath,
  type Point,
  type SceneNode,
} from '../../kit';
import { BLUE, CREAM, INK, LAUREL, MUSTARD, OXBLOOD, PINK, TEAL, TOMATO, WALNUT } from './palette';

const SPINE_COLORS = [TEAL[1], TOMATO[1], CREAM, BLUE[1], MUSTARD[1], LAUREL[0], PINK];
const SHELF_HEIGHT = 200;

interface Spine {
  x: number;
  y: number;
  width: number;
  height: number;
}

function createShelfRow(left: number, right: number, y: number): Spine[] {
  const random = createRandom(left, y);
  const spines: Spine[] = [];
  for (let x = left; x < right;) {
    const width = Math.round(random.getBetween(26, 46));
    const height = Math.round(random.getBetween(112, 166));
    spines.push({ x, y: y - height, width, height });
    x += width + 3;
  }
  return spines;
}

export function drawBookcase(): SceneNode[] {
  const shelfPositions = mapRange(7, (index) => 190 + index * SHELF_HEIGHT);
  const spines = [
    ...createShelfRow(-10, 1080, 190),
    ...shelfPositions.slice(1).flatMap((y) => [...createShelfRow(-8, 140, y), ...createShelfRow(936, 1080, y)]),
  ];
  const alcove = 'M156,1420V290Q156,210 236,200Q250,150 320,150H760Q830,150 844,200Q924,210 924,290V1420Z';
  const wallpaper = mapRange(110, (index): Point => [
    200 + (index % 10) * 76 - (Math.floor(index / 10) % 2) * 19,
    580 + Math.floor(index / 10) * 76,
  ]);
  return [
    fillPath('M0,0H1080V1620H0Z', INK),
    ...SPINE_COLORS.map((color, colorIndex) =>
      fillPath(
        spines
          .filter((_, index) => (index * 3) % SPINE_COLORS.length === colorIndex)
          .map(createRectangle)
          .join(''),
        color,
      ),
    ),
    strokePath(spines.map(({ x, y, width, height }) => `M${x + width - 4},${y}v${height}`).join(''), INK, {
      width: 8,
      opacity: 0.25,
      cap: 'butt',
    }),
    strokePath(
      spines
        .map(({ x, y, width, height }) => `M${x},${y + 14}h${width}m0,9h${-width}m0,${height - 40}h${width}`)
        .join(''),
      MUSTARD[2],
      { width: 3, cap: 'butt' },
    ),
    strokePath(
      spines
        .filter((_, index) => index % 2)
        .map(({ x, y, width }) => `M${x + width / 2 - 2},${y + 46}v30`)
        .join(''),
      INK,
      { width: 11, opacity: 0.4 },
    ),
    strokePath(shelfPositions.map((y) => `M0,${y + 10}H1080`).join(''), WALNUT[1], { width: 22 }),
    strokePath(shelfPositions.map((y) => `M0,${y + 2}H1080`).join(''), WALNUT[2], { width: 4 }),
    strokePath(alcove, WALNUT[1], { width: 44 }),
    fillPath(alcove, OXBLOOD),
    fillPath(
      repeatPath(
        'M0,-14L9,0L0,14L-9,0Z',
        wallpaper.map(([x, y]) => ({ x, y })),
      ),
      '#742434',
    ),
    strokePath(alcove, MUSTARD[1], { width: 6 }),
    fillPath('M0,1400H1080V1620H0Z', WALNUT[1]),
    fillPath(createDryBrush('M0,1440H1080M0,1570H1080', { spread: 80, count: 22, length: 280, width: 5 }), WALNUT[2]),
    fillPath(createDryBrush('M200,1480H900', { spread: 40, count: 30, length: 240, width: 14 }), WALNUT[0]),
  ];
}
