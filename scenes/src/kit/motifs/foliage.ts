import type { Tones } from '../color';
import {
  getPolarPoint,
  repeatPath,
  samplePath,
  transformPath,
  type PathSample,
  type Placement,
  type Point,
} from '../geometry/path';
import { createDots } from '../geometry/shapes';
import { fillPath, strokePath, type SceneNode } from '../nodes';
import { createRandom } from '../random';

export interface LeafOptions {
  tones: Tones;
  /** Half-width of a leaf of length 100. */
  width?: number;
  veinCount?: number;
}

/** Two-tone leaves along +x with length 100 at scale 1, merged into one compound path per colour. */
export function drawLeaves(
  placements: Placement[],
  { tones: [dark, base, light], width = 26, veinCount = 0 }: LeafOptions,
): SceneNode[] {
  let outlines = '';
  let halves = '';
  let veins = '';
  for (const placement of placements) {
    const random = createRandom(placement);
    const bend = random.getJitter(14);
    const size = width * random.getBetween(0.85, 1.2);
    const midrib = `M0,0Q55,${-bend} 100,${bend}`;
    const lowerEdge = `C70,${size * 0.8} 22,${size * 1.45} 0,0Z`;
    outlines += transformPath(
      `M0,0C15,${-size * 1.4} 68,${-size * 1.1 - bend * 0.4} 100,${bend}${lowerEdge}`,
      placement,
    );
    if (dark !== base) halves += transformPath(midrib + lowerEdge, placement);
    if (veinCount > 0) {
      const sideVeins = samplePath(midrib, { count: veinCount, start: 0.12, end: 0.56 }).map(
        ({ x, y, t }) => `M${x + 14},${y - size * (0.6 - t * 0.32)}L${x},${y}l14,${size * (0.5 - t * 0.32)}`,
      );
      veins += transformPath(`M0,0Q48,${-bend * 0.8} 86,${bend * 0.5}${sideVeins.join('')}`, placement);
    }
  }
  return [fillPath(outlines, base), fillPath(halves, dark), strokePath(veins, light, { width: 2.2, opacity: 0.8 })];
}

export interface SprigOptions extends LeafOptions {
  leafCount: number;
  leafLength: number;
}

/** Alternating leaves that decrease in size along `stem`. */
export function drawSprig(
  stem: string,
  { leafCount, leafLength, tones, width = 24, veinCount }: SprigOptions,
): SceneNode[] {
  const random = createRandom(stem);
  const placements = samplePath(stem, { count: leafCount, start: 0.12 }).map(({ x, y, angle, t, index }) => ({
    x,
    y,
    rotation: angle + (t === 1 ? 0 : (index % 2 ? 1 : -1) * random.getBetween(34, 56)),
    scale: (leafLength / 100) * (1.08 - t * 0.42) * random.getBetween(0.88, 1.1),
  }));
  return [
    strokePath(stem, tones[0], { width: 2 + leafLength / 45 }),
    ...drawLeaves(placements, { tones, width, veinCount }),
  ];
}

export interface BerrySprigOptions {
  berryCount: number;
  stemColor: string;
  color: string;
  diameter?: number;
}

export function drawBerrySprig(
  stem: string,
  { berryCount, stemColor, color, diameter = 20 }: BerrySprigOptions,
): SceneNode[] {
  const random = createRandom(stem);
  const branches = samplePath(stem, { count: berryCount, start: 0.35 }).map(({ x, y, angle, t, index }) => {
    const [offsetX, offsetY] = getPolarPoint(t === 1 ? 4 : random.getBetween(26, 44), angle + (index % 2 ? 42 : -42));
    const tip: Point = [x + offsetX, y + offsetY];
    return { data: `M${x},${y}L${tip}`, tip };
  });
  const tips = branches.map((branch) => branch.tip);
  return [
    strokePath(stem + branches.map((branch) => branch.data).join(''), stemColor, { width: 3 }),
    strokePath(createDots(tips, { deltaY: -2 }), color, { width: diameter }),
    strokePath(createDots(tips.map(([x, y]) => [x - 3, y - 5])), '#fff6e6', { width: diameter / 4, opacity: 0.8 }),
  ];
}

export interface LeafletOptions {
  /** Outline of one leaflet along +x. */
  leaflet: string;
  tones: Tones;
  /** Degrees between the stem and a leaflet, at the base and at the tip. */
  spread: [base: number, tip: number];
  /** Maps the fraction of the stem's length to the scale of a leaflet. */
  getScale: (t: number) => Pick<Placement, 'scale' | 'scaleX'>;
}

/** Paired leaflets of a fern or a palm frond at `samples` of its stem, dark on one side. */
export function drawLeaflets(
  samples: PathSample[],
  { leaflet, tones: [dark, base], spread: [baseAngle, tipAngle], getScale }: LeafletOptions,
): SceneNode[] {
  const createSide = (side: number): string =>
    repeatPath(
      leaflet,
      samples.map(({ x, y, angle, t }) => ({
        x,
        y,
        rotation: angle + side * (baseAngle - t * (baseAngle - tipAngle)),
        ...getScale(t),
      })),
    );
  return [fillPath(createSide(1), dark), fillPath(createSide(-1), base)];
}

/** Round glossy fruit at `points`: grapes or berries. `offsets` shift the base and the highlight to the upper left. */
export const drawRoundFruit = (
  points: Point[],
  {
    tones,
    diameters,
    offsets,
  }: { tones: Tones; diameters: [dark: number, base: number, light: number]; offsets: [base: number, light: number] },
): SceneNode[] =>
  [0, ...offsets].map((offset, index) =>
    strokePath(createDots(points.map(([x, y]) => [x - offset, y - offset])), tones[index], { width: diameters[index] }),
  );
