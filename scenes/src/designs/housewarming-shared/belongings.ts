import {
  createDryBrush,
  createHeart,
  drawLeaves,
  drawShadedShape,
  fillPath,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';

const CARDBOARD: Tones = ['#b0743c', '#dca464', '#f4d09c'];
export const TERRACOTTA: Tones = ['#a8482c', '#d8744c', '#f4a87c'];
export const FOLIAGE: Tones = ['#1f5c48', '#3c8c5c', '#a0d08c'];

/** A taped box, 180 wide and 140 high, with the centre of its bottom edge at the origin. */
export const drawMovingBox = (): SceneNode[] => [
  fillPath('M-90,-140H90V0H-90Z', CARDBOARD[1]),
  fillPath(`M54,-140H90V0H54Z${createDryBrush('M50,-136V-4', { spread: 18, count: 7, length: 60 })}`, CARDBOARD[0]),
  strokePath('M-90,-140H90V0H-90Z', '#8c582c', { width: 3 }),
  fillPath('M-34,-140H-2V-88l-8,-6l-8,6l-8,-6l-8,6Z', CARDBOARD[2]),
  strokePath('M-68,-18v-30m-8,9l8,-9l8,9M-44,-18v-30m-8,9l8,-9l8,9', '#6c4024', { width: 4 }),
  fillPath(createHeart({ x: 14, y: -38, radius: 20 }), '#d04838'),
];

export const drawFlowerPot = (tones: Tones): SceneNode[] =>
  drawShadedShape('M-48,-76H48V-56H42L32,0H-32L-42,-56H-48Z', { tones, shadeWidth: 12 });

/** A potted plant, 230 high, with its base at the origin. */
export const drawHouseplant = (pot: Tones): SceneNode[] => [
  ...drawLeaves(
    [-148, -32, -124, -58, -104, -80].map((rotation, index) => ({ y: -64, rotation, scale: 1.05 + index * 0.12 })),
    { tones: FOLIAGE, width: 18, veinCount: 1 },
  ),
  ...drawFlowerPot(pot),
];
