import {
  createBlob,
  createDots,
  createDryBrush,
  createGroup,
  createScallop,
  drawLeaves,
  drawPaintedBand,
  fillPath,
  getSpiralPoints,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type Placement,
  type SceneNode,
} from '../../kit';
import { BLUE, BUN, CREAM, LEAF, PATTY, RED, YELLOW } from './palette';

const SUNFLOWER: SceneNode[] = [
  fillPath(repeatRadially('M36,0Q70,-24 106,0Q70,24 36,0Z', { count: 15, phase: 12, error: 3 }), YELLOW[0]),
  fillPath(repeatRadially('M30,0Q64,-24 98,0Q64,24 30,0Z', { count: 15, error: 3 }), YELLOW[1]),
  strokePath(repeatRadially('M50,0H74', { count: 15 }), YELLOW[2], { width: 3 }),
  fillPath(createBlob({ radius: 44, error: 0.03 }), PATTY[1]),
  fillPath(createBlob({ radius: 24 }), PATTY[0]),
  strokePath(createDots(getSpiralPoints(36, { spacing: 6.3, firstRing: 1 })), BUN[0], {
    width: 4.5,
  }),
];

export function drawSunflowers(side: 1 | -1, heads: Placement[]): SceneNode {
  const stems = heads.map(({ x = 0, y = 0 }) => `M${x / 3},1200Q${x / 3 - 10},${y + 200} ${x},${y}`);
  return createGroup(
    {
      x: 540 - side * 540,
      scaleX: side,
      pivot: [0, 1200],
      enter: { delay: side * 6 + 6, duration: 64, x: -280, fade: false },
      oscillate: { rotation: 0.7, phase: side * 0.2 },
    },
    strokePath(stems.join(''), LEAF[0], { width: 12 }),
    drawLeaves(
      samplePath(stems[0], { count: 14, start: 0.03, end: 0.9 }).map(({ x, y, index }) => ({
        x,
        y,
        rotation: index % 2 ? -120 : -50 + (index % 3) * 26,
        scale: 1.55 - index * 0.03,
      })),
      { tones: LEAF, width: 32, veinCount: 3 },
    ),
    heads.map((placement) => createGroup(placement, SUNFLOWER)),
  );
}

function drawCloud(placement: Placement): SceneNode {
  return createGroup(
    { ...placement, oscillate: { x: 16 } },
    fillPath(
      `M-130,0C-130,-40 -90,-50 -70,-38C-60,-96 30,-104 46,-46C80,-64 124,-40 122,0Z${createDryBrush('M-190,0H190', { spread: 14, count: 9, length: 180, width: 8 })}`,
      CREAM,
    ),
  );
}

export function drawYard(): SceneNode[] {
  const hedge = mapRange(8, (index) =>
    createScallop({ x: index * 156, y: 1090 + (index % 3) * 22, radius: 116, lobeCount: 13, depth: 0.1 }),
  ).join('');
  return [
    drawPaintedBand('M-20,600Q540,560 1100,610', { color: '#c4e8ec', markCount: 22 }),
    drawPaintedBand('M-20,800Q540,770 1100,810', { color: '#fbf0c4', markCount: 22 }),
    drawCloud({ x: 290, y: 690 }),
    drawCloud({ x: 830, y: 620, scale: 0.75 }),
    fillPath(transformPath(hedge, { x: 70, y: -70 }), '#9ccc84'),
    fillPath(hedge, '#5ca860'),
    fillPath(
      stampPath(
        'M-13,0Q0,-12 13,0Q0,12 -13,0Z',
        scatterPoints('M100,1010H300V1160H100ZM780,1010H1000V1160H780Z', { count: 24, minDistance: 34 }),
        { rotation: -60, rotationError: 40 },
      ),
      LEAF[2],
    ),
  ];
}

export function drawPennants(): SceneNode {
  const cord = 'M-10,30Q540,150 1090,20';
  const anchors = samplePath(cord, { count: 12, start: 0.05, end: 0.95 }).map(({ x, y, angle }) => ({
    x,
    y,
    rotation: angle,
  }));
  return createGroup(
    { enter: { delay: 20, duration: 50, y: -190, fade: false }, oscillate: { scaleY: 0.03, cycles: 2 } },
    [RED[1], CREAM, BLUE[1]].map((color, colorIndex) =>
      fillPath(
        repeatPath(
          'M-36,0H36V78L0,56L-36,78Z',
          anchors.filter((_, index) => index % 3 === colorIndex),
        ),
        color,
      ),
    ),
    strokePath(repeatPath('M-28,14H28', anchors), YELLOW[1], { width: 5 }),
    strokePath(cord, BLUE[0], { width: 4 }),
  );
}
