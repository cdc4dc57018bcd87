import {
  brushPath,
  createBlob,
  createEllipse,
  createGroup,
  createHop,
  createPopIn,
  createRectangle,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatRadially,
  strokePath,
  transformPath,
  type Keyframe,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CLUB, DIAMOND, drawCardBack, drawPlayingCard, HEART, SPADE } from '../game-night-shared/cards';
import { createPips } from './dice';
import { BLUE, CREAM, GOLD, INK, IVORY, MINT, RED, WOOD } from './palette';

function drawPawn(tones: Tones): SceneNode[] {
  const body = 'M-14,-104C-16,-60 -30,-40 -48,-22C-60,-10 -56,14 0,14C56,14 60,-10 48,-22C30,-40 16,-60 14,-104Z';
  const head = createEllipse({ y: -134, radius: 37 });
  return [
    strokePath(body + head, INK, { width: 10 }),
    strokePath('M-22,-98H22', INK, { width: 24 }),
    ...drawShadedShape(body, { tones, shadeWidth: 13 }),
    strokePath('M-22,-98H22', tones[0], { width: 14 }),
    ...drawShadedShape(head, { tones, shadeWidth: 11 }),
    brushPath('M-22,-132Q-22,-152 -4,-158M-12,-72Q-18,-40 -38,-14', tones[2], { width: 9 }),
  ];
}

/** The pawn advances three spaces after the roll, then is sent back. */
function drawMovingPawn(): SceneNode {
  const advance = mapRange(3, (index): Keyframe[] => [
    { frame: 96 + index * 26, x: index * 102, easing: 'linear' },
    { frame: 116 + index * 26, x: (index + 1) * 102 },
  ]).flat();
  const hops = mapRange(3, (index) => createHop({ startFrame: 92 + index * 26, duration: 26, height: 70 })).flat();
  return createGroup(
    {
      x: 330,
      y: 1330,
      enter: createPopIn(70, { duration: 30 }),
      timeline: { keyframes: [...advance, { frame: 200, x: 306 }, { frame: 232, x: 0 }] },
    },
    createGroup(
      { scale: 1.2, timeline: { keyframes: [...hops, ...createHop({ startFrame: 194, duration: 44, height: 110 })] } },
      drawPawn(MINT),
    ),
  );
}

export function drawPawns(): SceneNode[] {
  const pawns: [x: number, y: number, tones: Tones][] = [
    [128, 1090, BLUE],
    [868, 1300, RED],
    [966, 600, GOLD],
  ];
  return [
    ...pawns.map(([x, y, tones], index) =>
      createGroup({ x, y, enter: createPopIn(50 + index * 8, { duration: 30 }) }, drawPawn(tones)),
    ),
    drawMovingPawn(),
  ];
}

export function drawCardFan(): SceneNode {
  const cards = [drawCardBack(BLUE), ...[CLUB, DIAMOND, SPADE, HEART].map(drawPlayingCard)].map((card, index) =>
    createGroup(
      { rotation: index * 22 - 52, enter: { delay: 40, rotation: -index * 22, fade: false } },
      createGroup({ y: -130 }, card),
    ),
  );
  return createGroup({ x: 130, y: 1650, enter: { delay: 10, y: 360, fade: false }, oscillate: { rotation: 2 } }, cards);
}

export function drawPopcorn(): SceneNode {
  const kernel = [
    fillPath(createBlob({ x: 2, y: 6, radius: 25, radiusY: 21 }), GOLD[1]),
    strokePath('M-13,3h1M12,6h1M1,-12h1', IVORY[0], { width: 29 }),
    strokePath('M-14,0h1M12,3h1M0,-13h1M16,-12h1', IVORY[2], { width: 23 }),
  ];
  const drawKernels = (points: Point[]): SceneNode[] =>
    points.map(([x, y], index) =>
      createGroup({ x, y, rotation: index * 77, scale: 1.05 + (index % 3) * 0.12 }, kernel),
    );
  return createGroup(
    { x: 950, y: 1540, enter: { delay: 18, x: 420, fade: false } },
    fillPath(createEllipse({ x: 8, y: 12, radius: 186 }), WOOD[0]),
    fillPath(createEllipse({ radius: 182 }), CREAM),
    fillPath(repeatRadially('M0,0L181,-20V20Z', { count: 14, error: 0 }), RED[1]),
    fillPath(createEllipse({ radius: 148 }), GOLD[0]),
    drawKernels([
      ...mapRange(38, (index) => getPolarPoint(21 * Math.sqrt(37 - index), index * 137.5)),
      [-226, -40],
      [-240, 40],
      [-300, -20],
    ]),
  );
}

export function drawDomino(placement: Placement, values: [number, number]): SceneNode {
  const tile = createRectangle({ x: -88, y: -44, width: 176, height: 88, cornerRadius: 12 });
  return createGroup(
    placement,
    fillPath(transformPath(tile, { y: 10 }), IVORY[0]),
    fillPath(tile, IVORY[2]),
    strokePath('M0,-32V32', INK, { width: 4 }),
    values.map((value, index) =>
      fillPath(
        transformPath(createPips(value, { pitch: 23, radius: 8 }), { x: index * 88 - 44 }),
        index ? RED[1] : INK,
      ),
    ),
  );
}
