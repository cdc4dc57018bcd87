import {
  brushPath,
  createDots,
  createEllipse,
  createGroup,
  createPopIn,
  createPoseHold,
  createStripes,
  drawShadedShape,
  fillPath,
  samplePath,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { GOLD, RED_WINE, TEAL, WHITE_WINE } from './palette';

const BOWL = 'M-50,-290C-74,-230 -80,-146 -6,-122H6C80,-146 74,-230 50,-290Z';
/** Scale of each row of seats; 1 is the front edge of the canvas. */
const SEAT_DEPTHS = [0.37, 0.52, 0.76];

/** One-point perspective. `offset` runs from -1 to 1 across the table. */
export const getTablePlacement = (depth: number, offset = 0): { x: number; y: number; scale: number } => ({
  x: 540 + offset * depth * 620,
  y: 760 + depth * 860,
  scale: depth,
});

/** The origin is the centre of the foot. */
const drawGlass = (wine: Tones): SceneNode[] => [
  fillPath(BOWL, '#ffffff', { opacity: 0.55 }),
  ...drawShadedShape('M-60,-216H60C60,-170 44,-140 0,-129C-44,-140 -60,-170 -60,-216Z', {
    tones: wine,
    shadeWidth: 12,
  }),
  fillPath(createEllipse({ y: -216, radius: 60, radiusY: 11 }), wine[2]),
  strokePath(`${BOWL}M0,-122V-8`, GOLD[0], { width: 6 }),
  fillPath('M0,-26Q6,-10 52,0Q0,20 -52,0Q-6,-10 0,-26Z', GOLD[0]),
  brushPath('M-40,-270Q-56,-200 -34,-160', '#ffffff', { width: 11 }),
];

const drawPlate = (): SceneNode[] => [
  fillPath(createEllipse({ radius: 160, radiusY: 72 }), TEAL[1]),
  strokePath(createDots(samplePath(createEllipse({ radius: 140, radiusY: 61 }), { count: 22 })), GOLD[2], { width: 9 }),
  fillPath(createEllipse({ radius: 116, radiusY: 48 }), '#ffffff'),
  strokePath(createEllipse({ y: 4, radius: 74, radiusY: 28 }), GOLD[1], { width: 6 }),
];

function drawChair(): SceneNode[] {
  const back = 'M0,120V-150C0,-330 130,-300 130,-130V420M130,200L0,130';
  const cane = 'M0,-40V-150C0,-330 130,-300 130,-130V0Z';
  return [
    fillPath(cane, GOLD[0]),
    fillPath([40, -40].map((rotation) => createStripes(cane, { width: 5, gap: 16, rotation })).join(''), GOLD[1]),
    strokePath(`${back}M0,-40L130,0`, '#c8642c', { width: 20 }),
  ];
}

/** Calls `drawSeat` for every seat, from the back row to the front. `side` is 1 on the right. */
const mapSeats = (drawSeat: (depth: number, side: number, row: number) => SceneNode): SceneNode[] =>
  SEAT_DEPTHS.flatMap((depth, row) => [1, -1].map((side) => drawSeat(depth, side, row)));

export const drawChairs = (): SceneNode[] =>
  mapSeats((depth, side) =>
    createGroup({ ...getTablePlacement(depth, side * 1.02), scaleX: side * 1.6, scaleY: 1.1 }, drawChair()),
  );

export const drawPlates = (): SceneNode[] =>
  mapSeats((depth, side, row) =>
    createGroup(
      { ...getTablePlacement(depth, side * 0.72), scaleX: side, enter: createPopIn(14 + row * 10) },
      drawPlate(),
    ),
  );

/** The glasses of each row rise and meet above the table, one row after another. */
export const drawGlasses = (): SceneNode[] =>
  mapSeats((depth, side, row) =>
    createGroup(
      { ...getTablePlacement(depth * 0.94, side * 0.38), scaleX: side, enter: createPopIn(40 + row * 10) },
      createGroup(
        {
          timeline: {
            keyframes: createPoseHold({
              startFrame: 140 - row * 66,
              duration: 100,
              x: -110,
              y: -330,
              rotation: -14,
            }),
          },
        },
        drawGlass((row + (side + 1) / 2) % 2 ? RED_WINE : WHITE_WINE),
      ),
    ),
  );
