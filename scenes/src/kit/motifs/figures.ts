import type { Tones } from '../color';
import {
  clipLines,
  createCrescent,
  createSpline,
  getContours,
  getPolarPoint,
  mirrorPath,
  samplePath,
  transformPath,
  type Point,
} from '../geometry/path';
import { createDots } from '../geometry/shapes';
import { createDryBrush } from '../geometry/texture';
import { createBlink } from '../motion/beats';
import { createGroup, fillPath, strokePath, type SceneNode } from '../nodes';

export interface BrushedShapeOptions {
  tones: Tones;
  /** Width of the crescent of shade at the lower right. */
  shadeWidth?: number;
  /** Painted over the base colour and under the shade, which is then translucent. */
  pattern?: SceneNode[];
}

/** Bristle marks along the part of `outline` that lies inside it after a shift by `offset`. */
function createInnerMarks(outline: string, offset: number): string {
  const depth = Math.abs(offset);
  return getContours(clipLines(transformPath(outline, { x: offset, y: offset * 0.6 }), outline))
    .filter((contour) => contour.length > depth * 4)
    .map((contour) => {
      const samples = samplePath(contour.pathData, { count: 12, start: 0.14, end: 0.86 });
      const line = createSpline(
        samples.map(({ x, y }) => [x, y]),
        { closed: false },
      );
      return createDryBrush(line, {
        spread: depth * 0.9,
        count: Math.ceil(contour.length / 26),
        length: 24 + depth * 1.6,
        width: 3 + depth / 8,
      });
    })
    .join('');
}

/** Like drawShadedShape, with a bristled edge on the shade and a highlight that follows the outline. */
export const drawBrushedShape = (
  outline: string,
  { tones: [dark, base, light], shadeWidth = 24, pattern = [] }: BrushedShapeOptions,
): SceneNode[] => [
  fillPath(outline, base),
  ...pattern,
  fillPath(
    createCrescent(outline, { x: -shadeWidth, y: -shadeWidth * 0.6 }) + createInnerMarks(outline, -shadeWidth * 1.1),
    dark,
    { opacity: pattern.length > 0 ? 0.55 : 1 },
  ),
  fillPath(createInnerMarks(outline, shadeWidth), light),
];

/** Outline of a limb along `spine` whose width changes linearly, with round ends: a neck, a trunk, a tentacle. */
export function createTaper(spine: string, { startWidth, endWidth }: { startWidth: number; endWidth: number }): string {
  const samples = samplePath(spine, { count: 16 });
  const getEdgePoint = (index: number, degrees: number): Point => {
    const { x, y, angle, t } = samples[index];
    const [offsetX, offsetY] = getPolarPoint((startWidth + (endWidth - startWidth) * t) / 2, angle + degrees);
    return [x + offsetX, y + offsetY];
  };
  return createSpline([
    getEdgePoint(0, 180),
    ...samples.map(({ index }) => getEdgePoint(index, -90)),
    getEdgePoint(samples.length - 1, 0),
    ...samples.map(({ index }) => getEdgePoint(index, 90)).reverse(),
  ]);
}

/** Butterfly seen from above, with a wingspan of 130. */
export const drawFlutteringButterfly = ([dark, base, light]: Tones): SceneNode[] => [
  createGroup(
    { oscillate: { scaleX: 0.28, cycles: 6 } },
    fillPath(mirrorPath('M0,0C44,-6 62,26 40,48C22,60 6,34 0,0Z'), dark),
    fillPath(mirrorPath('M0,2C10,-40 52,-64 66,-48C74,-14 44,10 0,2Z'), base),
    strokePath(mirrorPath('M46,-32h1M30,-14h1M30,28h1'), light, { width: 11 }),
  ),
  strokePath('M0,-14V28', '#4a3038', { width: 8 }),
  strokePath(mirrorPath('M0,-16Q4,-36 14,-42'), '#4a3038', { width: 3 }),
];

export interface EyeOptions {
  diameter: number;
  color: string;
  /** Draws a white around each pupil. */
  hasSclera?: boolean;
  /** Loop frame at which the blink starts. */
  startFrame?: number;
}

/** Oval eyes with a catchlight. They close towards the y of the first point. */
export const drawBlinkingEyes = (
  points: Point[],
  { diameter, color, hasSclera = false, startFrame = 200 }: EyeOptions,
): SceneNode =>
  createGroup(
    { pivot: points[0], timeline: { keyframes: createBlink({ startFrame }) } },
    hasSclera
      ? strokePath(
          createDots(
            points.map(([x, y]) => [x - diameter / 8, y]),
            { deltaX: 0, deltaY: 4 },
          ),
          '#fff8ea',
          { width: diameter * 1.5 },
        )
      : [],
    strokePath(createDots(points, { deltaX: 0, deltaY: Math.ceil(diameter / 6) }), color, { width: diameter }),
    strokePath(createDots(points.map(([x, y]) => [x - diameter / 7, y - diameter / 7])), '#ffffff', {
      width: diameter / 3,
    }),
  );
