import type { Tones } from '../color';
import { createCrescent, mirrorPath, repeatPath, samplePath, transformPath, unitePaths } from '../geometry/path';
import { createStripes, scatterPoints, stampPath, type ScatterOptions } from '../geometry/patterns';
import { createBlob, createDots, createEllipse, createScallop } from '../geometry/shapes';
import { createDryBrush } from '../geometry/texture';
import { fillPath, strokePath, type SceneNode } from '../nodes';
import { createRandom } from '../random';

const CONFETTI_SHAPES = ['M-12,-6H12V6H-12Z', 'M-10,8L0,-11L11,8Z', 'M-16,4Q0,-16 16,2L11,8Q0,-4 -10,10Z'];

/** Striped party hat with the centre of its brim at the origin and a height of 200. */
export function drawPartyCone({
  tones,
  stripeColor,
  trimColor,
}: {
  tones: Tones;
  stripeColor: string;
  trimColor: string;
}): SceneNode[] {
  const cone = 'M-62,0L0,-170L62,0Q0,24 -62,0Z';
  return [
    fillPath(cone, tones[1]),
    fillPath(createStripes(cone, { width: 20, rotation: 62 }), stripeColor),
    fillPath(createCrescent(cone, { x: -18 }), tones[0], { opacity: 0.4 }),
    strokePath(createDots(samplePath('M-58,2Q0,24 58,2', { count: 7 })), trimColor, { width: 24 }),
    fillPath(createScallop({ y: -174, radius: 25, lobeCount: 9, depth: 0.3 }), trimColor),
  ];
}

/** Paper pieces scattered over `region`, one path per colour. */
export function drawConfettiPieces(
  region: string,
  { colors, ...options }: ScatterOptions & { colors: string[] },
): SceneNode[] {
  const points = scatterPoints(region, { minDistance: 40, ...options });
  return colors.map((color, colorIndex) =>
    fillPath(
      stampPath(
        CONFETTI_SHAPES[colorIndex % CONFETTI_SHAPES.length],
        points.filter((_, index) => index % colors.length === colorIndex),
      ),
      color,
    ),
  );
}

/** Triangular flags that hang from `cord`, which runs from left to right. */
export function drawPennantString(
  cord: string,
  { count, colors, cordColor, scale = 1 }: { count: number; colors: string[]; cordColor: string; scale?: number },
): SceneNode[] {
  const placements = samplePath(cord, { count, start: 0.05, end: 0.95 }).map(({ x, y, angle }) => ({
    x,
    y,
    rotation: angle,
    scale,
  }));
  return [
    ...colors.map((color, colorIndex) =>
      fillPath(
        repeatPath(
          'M-30,0H30L0,72Z',
          placements.filter((_, index) => index % colors.length === colorIndex),
        ),
        color,
      ),
    ),
    fillPath(repeatPath('M14,0H30L0,72Z', placements), '#3a1a40', { opacity: 0.16 }),
    strokePath(cord, cordColor, { width: 4 }),
  ];
}

/** Overlapping billows along `spine`: cloud, smoke, foam or a hedge. */
export function drawCloudBank(
  spine: string,
  { count, radius, tones: [dark, base, light] }: { count: number; radius: number; tones: Tones },
): SceneNode[] {
  const random = createRandom(spine);
  const billows = samplePath(spine, { count }).map(({ x, y, index }) => ({
    x,
    y: y + random.getJitter(radius * 0.16),
    radius: radius * (index % 2 ? 1.05 : 0.75) * random.getBetween(0.88, 1.12),
  }));
  const outline = unitePaths(billows.map(createEllipse).join(''));
  const arcs = billows
    .filter((_, index) => index % 2)
    .map(({ x, y, radius: size }) => transformPath('M-76,4C-76,-44 -36,-80 22,-74', { x, y, scale: size / 100 }));
  return [
    fillPath(outline, base),
    fillPath(createCrescent(outline, { x: -radius * 0.12, y: -radius * 0.26 }), dark),
    fillPath(
      createDryBrush(arcs.join(''), { spread: radius * 0.26, count: 5, length: radius * 0.8, width: 3 + radius / 22 }),
      light,
    ),
  ];
}

/** Ribbon bow with its knot at the origin and a width of 200. */
export const drawRibbonBow = ([dark, base, light]: Tones): SceneNode[] => [
  fillPath(
    'M-4,0C-30,30 -50,60 -76,84L-48,82L-40,108C-20,70 -4,40 6,4C20,40 30,70 52,100L60,74L86,74C60,50 34,24 10,-2Z',
    dark,
  ),
  fillPath(mirrorPath('M0,0C-20,-44 -78,-74 -96,-42C-112,0 -70,36 0,6Z'), base),
  fillPath(mirrorPath('M-8,2C-36,-16 -68,-22 -78,-6C-66,10 -36,8 -8,2Z'), dark),
  fillPath(mirrorPath('M-26,-22Q-60,-58 -86,-40Q-58,-44 -26,-22Z') + createBlob({ radius: 16, radiusY: 19 }), light),
];
