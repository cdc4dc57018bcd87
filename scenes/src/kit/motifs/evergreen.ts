import type { Tones } from '../color';
import { getPolarPoint, repeatPath, samplePath, type Placement, type Point } from '../geometry/path';
import { repeatRadially } from '../geometry/patterns';
import { createDots } from '../geometry/shapes';
import { fillPath, strokePath, type SceneNode } from '../nodes';
import { createRandom } from '../random';
import { mapRange } from '../range';

const HOLLY_HALF = 'M0,0Q14,-6 16,-24Q34,-14 46,-32Q58,-14 76,-24Q80,-6 104,0Z';
const HOLLY_LEAF =
  'M0,0Q14,-6 16,-24Q34,-14 46,-32Q58,-14 76,-24Q80,-6 104,0Q80,6 74,24Q58,14 44,32Q34,14 14,23Q14,6 0,0Z';

/** Lines for a stroke, in pairs that close towards the tip of `stem`. */
function createNeedles(stem: string, { count, length }: { count: number; length: number }): string {
  const random = createRandom(stem, count);
  return samplePath(stem, { count })
    .map(({ x, y, angle, t }) => {
      const [left, right] = [-1, 1].map((side) => {
        const [tipX, tipY] = getPolarPoint(
          length * random.getBetween(0.85, 1.1) * (1 - t * 0.3),
          angle + side * (50 - t ** 4 * 42 + random.getJitter(5)),
        );
        return [x + tipX, y + tipY];
      });
      return `M${left}L${x},${y}L${right}`;
    })
    .join('');
}

/** Fir bough along +x with a length of 220. */
export function drawFirBough([dark, base, light]: Tones): SceneNode[] {
  const stem = 'M0,0Q90,-14 180,8';
  return [
    strokePath(stem + createNeedles(stem, { count: 17, length: 62 }), dark, { width: 8 }),
    strokePath(createNeedles(stem, { count: 15, length: 54 }), base, { width: 5 }),
    strokePath(createNeedles(stem, { count: 10, length: 36 }), light, { width: 3 }),
  ];
}

/** Holly leaves along +x with length 104 at scale 1. */
export const drawHollyLeaves = (placements: Placement[], [dark, base, light]: Tones): SceneNode[] => [
  fillPath(repeatPath(HOLLY_LEAF, placements), dark),
  fillPath(repeatPath(HOLLY_HALF, placements), base),
  strokePath(repeatPath('M4,0H88', placements), light, { width: 3 }),
];

/** A cluster of three berries at each point. */
export function drawBerryClusters(points: Point[], [dark, base, light]: Tones): SceneNode[] {
  const berries = points.flatMap(([x, y]) =>
    mapRange(3, (index): Point => {
      const [offsetX, offsetY] = getPolarPoint(16, index * 120 + x);
      return [x + offsetX, y + offsetY];
    }),
  );
  return [
    strokePath(createDots(berries), dark, { width: 29 }),
    strokePath(createDots(berries.map(([x, y]) => [x - 2, y - 2])), base, { width: 23 }),
    strokePath(createDots(berries.map(([x, y]) => [x - 5, y - 6])), light, { width: 7 }),
  ];
}

/** Poinsettia with a radius of 100. */
export function drawPoinsettia([dark, base, light]: Tones, centerColor: string): SceneNode[] {
  const bract = 'M0,0C24,-34 66,-32 104,0C66,30 24,34 0,0Z';
  const halfBract = 'M0,0C24,-34 66,-32 104,0Q50,-5 0,0Z';
  const createRing = (path: string, scale: number, phase: number): string =>
    repeatRadially(repeatPath(path, [{ scale }]), { count: 6, phase, error: 0 });
  return [
    fillPath(createRing(bract, 1, 0), dark),
    fillPath(createRing(halfBract, 1, 0) + createRing(bract, 0.8, 30), base),
    fillPath(createRing(halfBract, 0.8, 30), light),
    fillPath(createRing(bract, 0.4, 2), dark),
    strokePath(createDots([[0, 0], ...mapRange(5, (index) => getPolarPoint(12, index * 72))]), centerColor, {
      width: 9,
    }),
  ];
}
