import {
  createDots,
  createEllipse,
  createGroup,
  createHeart,
  createRectangle,
  createScallop,
  createStripes,
  drawBrushedShape,
  fillPath,
  intersectPaths,
  joinRange,
  mirrorPath,
  samplePath,
  strokePath,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, PEACH, SAGE, WOOD, YOLK } from './palette';

const drawPegs = (positions: number[]): SceneNode[] => [
  strokePath(positions.map((x) => `M${x},-24V28`).join(''), WOOD[1], { width: 15 }),
  strokePath(positions.map((x) => `M${x},-26V-6M${x},10V30`).join(''), WOOD[0], { width: 3 }),
];

function drawOnesie(): SceneNode[] {
  const outline =
    'M-56,0Q0,50 56,0L116,6L196,92L150,142L116,112C116,190 132,250 126,300Q60,320 44,396H-44Q-60,320 -126,300C-132,250 -116,190 -116,112L-150,142L-196,92L-116,6Z';
  return [
    fillPath('M-58,0Q0,14 58,0V50H-58Z', PEACH[2]),
    ...drawBrushedShape(outline, {
      tones: [PEACH[1], CREAM, '#ffffff'],
      shadeWidth: 20,
      pattern: [fillPath(createStripes(outline, { width: 15, gap: 21, rotation: 90 }), YOLK[1])],
    }),
    strokePath('M-192,94L-152,138M192,94L152,138M-124,302Q-60,322 -44,392H44Q60,322 124,302', BLUE[1], { width: 13 }),
    fillPath(mirrorPath('M0,30C-6,84 -92,70 -74,2L-54,0Q-30,26 0,30Z'), BLUE[1]),
    fillPath(createHeart({ y: 176, radius: 62 }), PEACH[0]),
    strokePath(createDots(samplePath(createHeart({ y: 176, radius: 48 }), { count: 21 })), CREAM, { width: 5 }),
    strokePath('M-24,374h1M0,374h1M24,374h1', BLUE[0], { width: 11 }),
    ...drawPegs([-98, 98]),
  ];
}

function drawSock(tones: Tones): SceneNode[] {
  const outline = 'M-26,0H26V84C50,96 76,112 62,138C46,160 0,140 -18,126Q-32,114 -26,84Z';
  return [
    ...drawBrushedShape(outline, { tones, shadeWidth: 9 }),
    fillPath(
      intersectPaths(
        `M-40,-4H40V26H-40Z${createEllipse({ x: 66, y: 136, radius: 30 })}${createEllipse({ x: -30, y: 116, radius: 24 })}`,
        outline,
      ),
      CREAM,
    ),
    strokePath('M-14,48l6,8l6,-8l6,8l6,-8M-14,68l6,8l6,-8l6,8l6,-8', CREAM, { width: 4 }),
    ...drawPegs([0]),
  ];
}

function drawKnittedHat(): SceneNode[] {
  return [
    fillPath(createScallop({ y: 150, radius: 28, lobeCount: 10, depth: 0.3 }), CREAM),
    ...drawBrushedShape('M-62,20C-76,166 76,166 62,20Z', { tones: SAGE, shadeWidth: 12 }),
    strokePath(
      createDots([
        [-36, 62],
        [-2, 66],
        [32, 62],
        [-20, 94],
        [16, 94],
      ]),
      CREAM,
      { width: 10 },
    ),
    fillPath(createRectangle({ x: -68, width: 136, height: 38, cornerRadius: 10 }), SAGE[2]),
    strokePath(
      joinRange(8, (index) => `M${index * 15 - 53},7v24`),
      SAGE[1],
      { width: 4 },
    ),
    ...drawPegs([-40, 40]),
  ];
}

export function drawLaundry(): SceneNode[] {
  const garments: [Placement, SceneNode[]][] = [
    [{ x: 208, y: 590, rotation: 2 }, drawSock(PEACH)],
    [{ x: 292, y: 608, rotation: 2 }, drawSock(PEACH)],
    [{ x: 846, y: 598, rotation: -12 }, drawKnittedHat()],
    [{ x: 566, y: 622, scale: 1.02 }, drawOnesie()],
  ];
  return [
    strokePath('M135,570Q340,628 448,622H664Q780,620 945,570', WOOD[0], {
      width: 5,
      drawOn: { delay: 0, duration: 30 },
    }),
    ...garments.map(([placement, garment], index) =>
      createGroup(
        {
          ...placement,
          enter: { delay: 20 + index * 7, duration: 40, scaleY: 0, easing: 'overshoot' },
          oscillate: { rotation: index < 2 ? 7 : 1.5, scaleY: 0.02, cycles: 2, phase: index / 6 },
        },
        garment,
      ),
    ),
  ];
}
