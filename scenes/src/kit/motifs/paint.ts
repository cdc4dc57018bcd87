import { CANVAS_HEIGHT } from '../../format';
import type { Tones } from '../color';
import { createCrescent, transformPath } from '../geometry/path';
import { createDryBrush, roughenPath } from '../geometry/texture';
import { fillPath, type SceneNode } from '../nodes';

/** Flat colour band below `edge`, which runs from x -20 to x 1100, with bristle marks across the boundary. */
export const drawPaintedBand = (
  edge: string,
  { color, bottom = CANVAS_HEIGHT, markCount = 36 }: { color: string; bottom?: number; markCount?: number },
): SceneNode =>
  fillPath(
    `${roughenPath(edge, { amplitude: 2.5, step: 26 })}V${bottom}H-20Z` +
      createDryBrush(transformPath(edge, { y: -14 }), { spread: 42, count: markCount, length: 190, width: 8 }),
    color,
  );

/** Large closed shape with a rough edge and bristle marks around it. */
export const drawPaintedShape = (
  outline: string,
  { color, markCount = 60 }: { color: string; markCount?: number },
): SceneNode =>
  fillPath(
    roughenPath(outline, { amplitude: 3, step: 30 }) +
      createDryBrush(outline, { spread: 34, count: markCount, length: 170, width: 7 }),
    color,
  );

export interface ShadedShapeOptions {
  tones: Tones;
  /** Width of the crescent of shade at the lower right. */
  shadeWidth?: number;
  /** Line along which the dry-brush highlight runs. */
  highlight?: string;
}

/** Object in three tones: base, a crescent of shade and a dry-brush highlight. */
export const drawShadedShape = (
  outline: string,
  { tones: [dark, base, light], shadeWidth = 18, highlight = '' }: ShadedShapeOptions,
): SceneNode[] => [
  fillPath(outline, base),
  fillPath(createCrescent(outline, { x: -shadeWidth, y: -shadeWidth * 0.6 }), dark),
  fillPath(
    createDryBrush(highlight, {
      spread: shadeWidth * 1.2,
      count: 10,
      length: shadeWidth * 4,
      width: 3 + shadeWidth / 7,
    }),
    light,
  ),
];
