import {
  brushPath,
  createBlob,
  createCrescent,
  createGroup,
  createRandom,
  createWobble,
  drawLeaves,
  drawMarigold,
  fillPath,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
} from '../../kit';
import { CREAM, GOLD, LEAF, MAGENTA, ORANGE, PEACOCK, YELLOW } from './palette';

const MARIGOLDS = [drawMarigold(ORANGE), drawMarigold(YELLOW)];

function drawBell(): SceneNode[] {
  const body = 'M0,16C20,16 20,40 23,56C25,66 32,68 33,75Q0,86 -33,75C-32,68 -25,66 -23,56C-20,40 -20,16 0,16Z';
  return [
    strokePath('M0,-10V90', GOLD, { width: 4 }),
    fillPath(createBlob({ y: 88, radius: 8 }), YELLOW[0]),
    fillPath(body, GOLD),
    fillPath(createCrescent(body, { x: -12 }), '#bd7420'),
    brushPath('M-24,62Q0,70 24,62M-20,53Q0,60 20,53', '#8a4a18', { width: 3 }),
    brushPath('M-6,23Q-15,32 -15,48', CREAM, { width: 5 }),
  ];
}

export function drawLotus(): SceneNode[] {
  const createPetals = (rotations: number[], scale: number, data: string): string =>
    rotations.map((rotation) => transformPath(data, { rotation, scale })).join('');
  const petal = 'M0,0C-46,-24 -38,-80 2,-122C38,-80 46,-24 0,0Z';
  const veins =
    'M0,-14Q-20,-50 -10,-84Q-16,-50 0,-14ZM1,-16Q-3,-60 2,-100Q4,-60 1,-16ZM2,-14Q22,-50 13,-84Q17,-50 2,-14Z';
  return [
    ...drawLeaves(
      [
        { rotation: -172, scale: 1.6 },
        { rotation: -6, scale: 1.6 },
      ],
      { tones: PEACOCK, width: 24, veinCount: 4 },
    ),
    ...(
      [
        [[-72, -24, 24, 72], 1.04, MAGENTA],
        [[-48, 48], 0.96, '#f56f93'],
        [[0], 1, '#ffb3bb'],
      ] as [number[], number, string][]
    ).flatMap(([rotations, scale, color]) => [
      fillPath(createPetals(rotations, scale, petal), color),
      fillPath(createPetals(rotations, scale, veins), color === '#ffb3bb' ? MAGENTA : '#ffd0cc', { opacity: 0.8 }),
    ]),
  ];
}

function drawGarland(
  path: string,
  { count, scale, runLength }: { count: number; scale: number; runLength: number },
): SceneNode[] {
  const random = createRandom(path);
  return samplePath(path, { count }).map(({ x, y, index }) =>
    createGroup(
      { x: x + random.getJitter(2), y, scale: scale * random.getBetween(0.92, 1.1), rotation: random.getJitter(50) },
      MARIGOLDS[Math.floor(index / runLength) % 2],
    ),
  );
}

export function drawStrand(x: number, phase: number): SceneNode {
  return createGroup(
    { x, y: 70, enter: { delay: 16 + phase * 20, duration: 70, y: -160 }, oscillate: { rotation: 0.9, phase } },
    createGroup(
      { y: 558, timeline: { keyframes: createWobble({ startFrame: 30 + phase * 220, duration: 90, rotation: 20 }) } },
      drawBell(),
    ),
    drawGarland('M0,540V0', { count: 12, scale: 0.9, runLength: 3 }),
  );
}

export function drawToran(): SceneNode {
  const random = createRandom('toran');
  const swags = ['M-10,10Q130,150 300,0', 'M290,0Q540,110 790,0', 'M780,0Q950,150 1090,10'];
  return createGroup(
    { enter: { delay: 6, duration: 60, y: -140 } },
    drawLeaves(
      swags.flatMap((swag) =>
        samplePath(swag, { count: 6, start: 0.1, end: 0.9 }).map(({ x, y, angle }) => ({
          x,
          y,
          rotation: 90 + angle * 0.3 + random.getJitter(8),
          scale: random.getBetween(0.85, 1.05) * (Math.abs(x - 540) < 160 ? 0.78 : 1),
        })),
      ),
      { tones: LEAF, width: 19, veinCount: 3 },
    ),
    swags.flatMap((swag, index) => drawGarland(swag, { count: index === 1 ? 12 : 9, scale: 1, runLength: 2 })),
  );
}
