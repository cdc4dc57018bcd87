import {
  clipLines,
  createBrush,
  createBurst,
  createDots,
  createGroup,
  createRandom,
  createStar,
  drawConfettiPieces,
  drawPaintedBand,
  fillPath,
  getPolarPoint,
  mapRange,
  mixColors,
  scatterPoints,
  strokePath,
  transformPath,
  type Keyframe,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { AQUA, CREAM, GOLD, PINK, STRIKE_FRAME, VIOLET } from './palette';

interface FireworkOptions {
  x: number;
  y: number;
  radius: number;
  colors: [outer: string, inner: string];
}

const FIREWORKS: FireworkOptions[] = [
  { x: 76, y: 90, radius: 180, colors: [GOLD[1], CREAM] },
  { x: 1010, y: 100, radius: 176, colors: [PINK, GOLD[2]] },
  { x: 190, y: 720, radius: 190, colors: [PINK, CREAM] },
  { x: 890, y: 720, radius: 200, colors: [GOLD[1], AQUA] },
  { x: 1020, y: 400, radius: 124, colors: [AQUA, CREAM] },
  { x: 56, y: 410, radius: 118, colors: [VIOLET, GOLD[2]] },
  { x: 400, y: 40, radius: 116, colors: [AQUA, VIOLET] },
  { x: 690, y: 56, radius: 106, colors: [GOLD[2], PINK] },
  { x: 130, y: 1000, radius: 110, colors: [GOLD[2], AQUA] },
  { x: 950, y: 1020, radius: 104, colors: [CREAM, PINK] },
];

/** Rays that thicken towards their tips and sag under gravity. */
function createRays({ radius, count, phase }: { radius: number; count: number; phase: number }): {
  rays: string;
  tips: Point[];
} {
  const random = createRandom(radius, count);
  const ends = mapRange(count, (index) =>
    getPolarPoint(radius * random.getBetween(0.8, 1), phase + (index * 360) / count),
  );
  const sag = radius * 0.12;
  const lines = ends.map(([x, y]) => `M${x * 0.24},${y * 0.24}Q${x * 0.62},${y * 0.62} ${x * 0.9},${y * 0.9 + sag}`);
  return {
    rays: createBrush(lines.join(''), { width: 5 + radius / 30, peak: 0.8 }),
    tips: ends.map(([x, y]) => [x, y + sag * 1.4]),
  };
}

function drawFirework({ x, y, radius, colors }: FireworkOptions, index: number): SceneNode {
  const outer = createRays({ radius, count: Math.round(radius / 12) + 6, phase: 0 });
  const inner = createRays({ radius: radius * 0.6, count: 12, phase: 11 });
  const keyframes: Keyframe[] = [
    { frame: 0, scale: 0, opacity: 1, y: 0, easing: 'settle' },
    { frame: 50, scale: 0.96, easing: 'linear' },
    { frame: 190, opacity: 1 },
    { frame: 202, scale: 1.04, opacity: 0, y: 16 },
  ];
  return createGroup(
    { x, y, timeline: { keyframes, delay: STRIKE_FRAME - 4 + ((index * 3) % 10) * 4, playsInIntro: true } },
    createGroup({ scale: 0.8, rotation: 8 }, fillPath(outer.rays, mixColors(colors[0], '#7444a0', 0.5))),
    fillPath(outer.rays, colors[0]),
    fillPath(inner.rays + createStar({ radius: radius * 0.1, pointCount: 8 }), colors[1]),
    strokePath(createDots(outer.tips), colors[0], { width: 8 }),
  );
}

export const drawSky = (): SceneChild[] => [
  drawPaintedBand('M-20,600Q540,660 1100,590', { color: '#242868', markCount: 22 }),
  drawPaintedBand('M-20,860Q540,900 1100,850', { color: '#40348c', markCount: 22 }),
  drawPaintedBand('M-20,1100Q540,1130 1100,1090', { color: '#7444a0', markCount: 22 }),
  strokePath(
    createDots(scatterPoints('M0,0H1080V1100H0V540H920V160H160V540H0Z', { count: 50, minDistance: 44 })),
    GOLD[2],
    { width: 4 },
  ),
  FIREWORKS.map(drawFirework),
];

function drawHouses(
  houses: [x: number, top: number][],
  { color, windowColor }: { color: string; windowColor: string },
): SceneNode[] {
  const gables = [
    'M-56,500V40H-38V20H-20V0H20V20H38V40H56V500Z',
    'M-56,500V50L0,-10L56,50V500Z',
    'M-56,500V50Q-24,44 -24,10Q0,-20 24,10Q24,44 56,50V500Z',
  ];
  const outlines = houses.map(([x, y], index) => transformPath(gables[index % 3], { x, y }));
  const windows = houses.flatMap(([x, top]) =>
    mapRange(15, (index): Point => [x + ((index % 3) - 1) * 30, top + 66 + Math.floor(index / 3) * 50]).filter(
      (_, index) => (index * 7 + x) % 5 > 0,
    ),
  );
  return [
    fillPath(outlines.join(''), color),
    strokePath(
      houses
        .map(([x, y], index) =>
          clipLines(transformPath(gables[index % 3], { x, y }), `M${x - 70},${y - 30}h140v86h-140Z`),
        )
        .join(''),
      '#a890d8',
      { width: 8 },
    ),
    strokePath(createDots(windows, { deltaX: 0, deltaY: 24 }), windowColor, { width: 15, cap: 'butt' }),
  ];
}

export const drawTown = (): SceneNode[] =>
  drawHouses(
    [
      [30, 1170],
      [146, 1130],
      [256, 1200],
      [366, 1240],
      [720, 1230],
      [830, 1190],
      [942, 1140],
      [1056, 1180],
    ],
    { color: '#48348c', windowColor: '#7c58ac' },
  );

export const drawConfetti = (): SceneNode[] =>
  [1, -1].map((side) =>
    createGroup(
      {
        x: 540 + side * 170,
        y: 1340,
        scaleX: side,
        timeline: { keyframes: createBurst({ startFrame: STRIKE_FRAME, duration: 164, y: 50 }) },
      },
      drawConfettiPieces('M10,-40L130,-340L320,-260L300,-40Z', {
        count: 12,
        minDistance: 60,
        seed: side,
        colors: [GOLD[1], PINK, AQUA],
      }),
    ),
  );
