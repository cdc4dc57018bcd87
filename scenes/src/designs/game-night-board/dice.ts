import {
  brushPath,
  createBlob,
  createDryBrush,
  createEllipse,
  createGroup,
  createPolygon,
  createRectangle,
  fillPath,
  getPolarPoint,
  mapRange,
  mixColors,
  strokePath,
  transformPath,
  type Keyframe,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, INK, IVORY, RED } from './palette';

const PIP_CELLS = [[4], [0, 8], [0, 4, 8], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 1, 2, 6, 7, 8]];
const EDGE = 200;

/** Pips of `value` on a 3 by 3 grid around the origin. */
export function createPips(value: number, { pitch, radius }: { pitch: number; radius: number }): string {
  return PIP_CELLS[value - 1]
    .map((cell) => createEllipse({ x: ((cell % 3) - 1) * pitch, y: (Math.floor(cell / 3) - 1) * pitch, radius }))
    .join('');
}

/** Isometric projection onto the top (0), right (1) or left (2) face of the cube. */
function projectOntoFace(data: string, faceIndex: number): string {
  const top = transformPath(transformPath(data, { rotation: 45 }), { y: -EDGE * 0.408, scaleY: 0.577 });
  return transformPath(top, { rotation: faceIndex * 120 });
}

function drawDie(values: number[], [dark, base, light]: Tones, pipColor: string): SceneNode[] {
  const face = createRectangle({ x: -94, y: -94, width: 188, height: 188, cornerRadius: 40 });
  const silhouette = createPolygon(mapRange(6, (index) => getPolarPoint(132, index * 60 + 30)));
  const edgeColor = mixColors(base, dark, 0.3);
  return [
    fillPath(silhouette, edgeColor),
    strokePath(silhouette, edgeColor, { width: 56 }),
    ...[light, dark, base].map((color, index) => fillPath(projectOntoFace(face, index), color)),
    fillPath(
      projectOntoFace(createDryBrush('M-74,-70V70M-70,-76H70', { spread: 22, count: 9, length: 80, width: 5 }), 2),
      light,
    ),
    fillPath(
      values.map((value, index) => projectOntoFace(createPips(value, { pitch: 52, radius: 20 }), index)).join(''),
      pipColor,
    ),
    brushPath('M-124,-68L-10,-2M0,12V130', '#ffffff', { width: 7, opacity: 0.8 }),
  ];
}

/** The die is thrown, turns once in the air and bounces. */
function drawRollingDie(
  placement: Placement,
  { direction, delay }: { direction: 1 | -1; delay: number },
  die: SceneNode[],
): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 10, x: 0, y: 0, easing: 'out' },
    { frame: 32, x: direction * 30, y: -100, easing: 'in' },
    { frame: 54, x: direction * 24, y: 0, easing: 'out' },
    { frame: 65, x: direction * 10, y: -40, easing: 'in' },
    { frame: 76, x: 0, y: 0 },
    { frame: 10, rotation: 0, easing: 'out' },
    { frame: 82, rotation: direction * 360 },
  ];
  return createGroup(
    {
      ...placement,
      enter: { delay: 36 + delay, duration: 60, x: direction * 760, y: -160, rotation: direction * 400, fade: false },
    },
    createGroup({ timeline: { keyframes, delay } }, die),
  );
}

export function drawDice(): SceneNode[] {
  return [
    createGroup(
      { enter: { delay: 64, duration: 40 } },
      fillPath(
        createBlob({ x: 430, y: 1004, radius: 140, radiusY: 44 }) +
          createBlob({ x: 650, y: 1096, radius: 120, radiusY: 40 }),
        '#a85c14',
        { opacity: 0.6 },
      ),
    ),
    drawRollingDie(
      { x: 400, y: 812, rotation: -14, scale: 1.2 },
      { direction: -1, delay: 0 },
      drawDie([5, 3, 6], IVORY, INK),
    ),
    drawRollingDie(
      { x: 668, y: 950, rotation: 16, scale: 1.06 },
      { direction: 1, delay: 8 },
      drawDie([4, 6, 2], [RED[0], '#d63e32', '#f4684c'], CREAM),
    ),
  ];
}
