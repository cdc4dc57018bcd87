import {
  clipLines,
  createGroup,
  createHop,
  createPolygon,
  createWobble,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  strokePath,
  type Point,
  type SceneNode,
} from '../../kit';
import { CLUB, DIAMOND, HEART, SPADE } from '../game-night-shared/cards';
import { BLUE, CREAM, INK, IVORY, RED, TAP_FRAME } from './palette';

const HALF_SPAN = 68;
const TIER_HEIGHT = 226;
/** Offset from the near edge of a card to its far edge. */
const DEPTH: Point = [104, -16];

/** Maps a point of the card (0 to 1 across and down) onto the leaning face on `side`. */
const getFacePoint = (side: number, across: number, down: number): Point => [
  side * HALF_SPAN * down + DEPTH[0] * across,
  (down - 1) * TIER_HEIGHT + DEPTH[1] * across,
];

const createFace = (side: number, inset = 0): string =>
  createPolygon(
    [
      [inset * 2, inset],
      [1 - inset * 2, inset],
      [1 - inset * 2, 1 - inset],
      [inset * 2, 1 - inset],
    ].map(([across, down]) => getFacePoint(side, across, down)),
  );

/** Two cards that lean together; the origin is on the table below their near corners. */
function drawCardPair(index: number): SceneNode[] {
  const { data, color } = [HEART, SPADE, DIAMOND, CLUB][index % 4];
  const back = createFace(-1, 0.05);
  const pips = [
    [0.5, 0.5, 0.34],
    [0.2, 0.12, 0.13],
    [0.8, 0.88, 0.13],
  ].map(([across, down, scale]) => {
    const [x, y] = getFacePoint(1, across, down);
    return { x, y, scale, rotation: -15 };
  });
  return [
    fillPath(createFace(-1), IVORY[1]),
    fillPath(back, index % 2 ? RED[0] : BLUE[0]),
    strokePath(
      clipLines(
        joinRange(12, (row) => `M-80,${-row * 26}l200,70M-80,${-row * 26 + 70}l200,-110`),
        back,
      ),
      index % 2 ? RED[2] : BLUE[2],
      { width: 2 },
    ),
    strokePath(createFace(-1), INK[1], { width: 3.5 }),
    fillPath(createFace(1), CREAM),
    strokePath(createFace(1), INK[1], { width: 3.5 }),
    fillPath(repeatPath(data, pips), color),
  ];
}

function drawTier(tierIndex: number): SceneNode {
  const pairCount = 3 - tierIndex;
  const getX = (index: number): number => (index - (pairCount - 1) / 2) * (HALF_SPAN * 2 + 14);
  const shelf = `M${getX(0) - 20},${-TIER_HEIGHT}H${getX(pairCount - 1) + 20}l${DEPTH}H${getX(0) - 20 + DEPTH[0]}Z`;
  const jolt = tierIndex === 2 ? createHop({ startFrame: TAP_FRAME, duration: 50, height: 70, squash: 0.03 }) : [];
  return createGroup(
    {
      y: -tierIndex * (TIER_HEIGHT + 2),
      enter: { delay: 14 + tierIndex * 22, duration: 34, y: -90 },
      timeline: {
        keyframes: [...jolt, ...createWobble({ startFrame: TAP_FRAME, duration: 100, rotation: -1 - tierIndex * 4 })],
      },
    },
    mapRange(pairCount, (index) => createGroup({ x: getX(index) }, drawCardPair(tierIndex * 3 + index))).reverse(),
    pairCount > 1 ? [fillPath(shelf, RED[1]), strokePath(shelf, INK[1], { width: 3.5 })] : [],
  );
}

export const drawCardHouse = (): SceneNode => createGroup({ x: 392, y: 1380, scale: 1.12 }, mapRange(3, drawTier));
