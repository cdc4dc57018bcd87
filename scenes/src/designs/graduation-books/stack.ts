import {
  createEllipse,
  createGroup,
  createHop,
  createRectangle,
  createStar,
  drawBrushedShape,
  fillPath,
  mirrorPath,
  strokePath,
  type Placement,
  type SceneNode,
  type Timeline,
  type Tones,
} from '../../kit';
import { BLUE, CHARCOAL, CREAM, FUR, INK, LAUREL, MUSTARD, PINK, TEAL, TOMATO, WALNUT } from './palette';
import { drawMortarboard, drawTassel, TASSEL_GOLD } from '../graduation-shared/mortarboard';

export const TURN_FRAME = 50;
const BOOK_HEIGHT = 88;

function drawSpineOut(width: number, tones: Tones): SceneNode[] {
  const half = width / 2;
  return [
    ...drawBrushedShape(createRectangle({ x: -half, y: -BOOK_HEIGHT, width, height: BOOK_HEIGHT, cornerRadius: 14 }), {
      tones,
      shadeWidth: 20,
    }),
    strokePath(mirrorPath(`M${half - 40},-86V-2M${half - 56},-86V-2`), MUSTARD[2], { width: 6, cap: 'butt' }),
    fillPath(createRectangle({ x: -90, y: -68, width: 180, height: 44, cornerRadius: 22 }), tones[0]),
    fillPath(
      createStar({ y: -45, radius: 15 }) +
        mirrorPath('M24,-46Q46,-58 70,-46Q46,-34 24,-46ZM116,-46l14,-12l14,12l-14,12Z'),
      MUSTARD[2],
    ),
  ];
}

function drawPagesOut(width: number, tones: Tones): SceneNode[] {
  const half = width / 2;
  const cover = `M${half},-81H${30 - half}C${-half - 8},-81 ${-half - 8},-7 ${30 - half},-7H${half}`;
  return [
    fillPath(`${cover}q-26,-37 0,-74Z`, CREAM),
    strokePath(
      `M${40 - half},-60H${half - 80}M${80 - half},-45H${half - 20}M${30 - half},-30H${half - 40}`,
      '#d8bc90',
      { width: 3 },
    ),
    strokePath(cover, tones[1], { width: 14 }),
    fillPath(`M${half - 130},-46h30v76l-15,-14l-15,14Z`, TOMATO[1]),
  ];
}

/** The tassel swings from the right of the cap to the left, as it does at the ceremony, and back. */
function drawCap(): SceneNode {
  const createTurn = (pose: Placement, restPose: Placement): Timeline => ({
    keyframes: [
      { frame: TURN_FRAME, ...restPose },
      { frame: TURN_FRAME + 36, ...pose },
      { frame: 200, ...pose },
      { frame: 236, ...restPose },
    ],
  });
  return createGroup(
    {
      x: 536,
      y: 862,
      scale: 1.36,
      enter: { delay: 62, duration: 44, y: -200, rotation: -30, scale: 0, easing: 'overshoot' },
    },
    fillPath('M-122,124H122L0,162Z', INK, { opacity: 0.3 }),
    drawMortarboard(CHARCOAL),
    createGroup(
      { timeline: createTurn({ scaleX: -1 }, { scaleX: 1 }) },
      strokePath('M0,0Q70,6 136,26', TASSEL_GOLD[1], { width: 6 }),
    ),
    createGroup(
      { x: 136, y: 26, timeline: createTurn({ x: -272 }, { x: 0 }), oscillate: { rotation: 6, cycles: 2 } },
      drawTassel(),
    ),
  );
}

export function drawBookStack(): SceneNode[] {
  const books = [
    drawSpineOut(600, BLUE),
    drawPagesOut(520, MUSTARD),
    drawSpineOut(500, TOMATO),
    drawPagesOut(450, LAUREL),
    drawSpineOut(420, TEAL),
  ];
  return [
    ...books.map((book, index) =>
      createGroup(
        {
          x: 540 + [0, 18, -16, 14, -6][index],
          y: 1476 - index * BOOK_HEIGHT,
          enter: { delay: 8 + index * 10, duration: 26, x: index % 2 ? 900 : -900, fade: false },
        },
        book,
      ),
    ),
    drawCap(),
  ];
}

export function drawMouse(): SceneNode {
  return createGroup(
    {
      x: 930,
      y: 1570,
      scale: 1.12,
      enter: { delay: 70, duration: 30, scale: 0 },
      timeline: {
        keyframes: [
          ...createHop({ startFrame: TURN_FRAME + 36, height: 60 }),
          ...createHop({ startFrame: TURN_FRAME + 84, height: 36 }),
        ],
      },
    },
    strokePath('M40,-20C110,0 130,-60 100,-80S110,-130 130,-120M-16,-2h-24M26,0h-22', PINK, { width: 8 }),
    drawBrushedShape('M-26,-124C-70,-60 -56,-4 0,-4C66,-4 62,-80 22,-124Z', { tones: FUR, shadeWidth: 12 }),
    strokePath('M-20,-194h1', FUR[0], { width: 56 }),
    fillPath('M-78,-156C-50,-170 -30,-192 4,-184C50,-170 40,-112 -4,-112C-36,-112 -60,-134 -78,-156Z', FUR[1]),
    strokePath('M36,-184h1', FUR[1], { width: 68 }),
    strokePath('M34,-183h1', PINK, { width: 44 }),
    strokePath('M-78,-156h1', PINK, { width: 15 }),
    strokePath(`${createEllipse({ x: -26, y: -156, radius: 16 })}M-10,-158l20,-2M-54,-140q10,10 22,8`, INK, {
      width: 3,
    }),
    strokePath('M-28,-157v2', INK, { width: 10 }),
    fillPath('M-8,-108L-34,-122V-94ZM-8,-108L18,-122V-94Z', TOMATO[1]),
    strokePath('M-30,-84L-70,-104M30,-90L66,-112', FUR[1], { width: 14 }),
    strokePath('M-70,-104L-108,-290', WALNUT[2], { width: 5 }),
    fillPath('M-108,-290L-10,-290L-92,-226Z', TOMATO[1]),
    fillPath(createStar({ x: -78, y: -268, radius: 14 }), CREAM),
  );
}
