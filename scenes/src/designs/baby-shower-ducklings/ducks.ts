import {
  createBlob,
  createDots,
  createGroup,
  createHop,
  createPopIn,
  createWobble,
  drawBlinkingEyes,
  drawBrushedShape,
  drawFlorets,
  drawRibbonBow,
  drawShadedShape,
  fillPath,
  mirrorPath,
  samplePath,
  strokePath,
  type Placement,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BILL, BLUE, CREAM, INK, PEACH, WHITE, WOOD, YOLK } from './palette';

const CANOPY =
  'M-340,0Q-272,34 -204,6Q-136,44 -68,10Q0,48 68,10Q136,44 204,6Q272,34 340,0C320,170 160,240 0,240C-160,240 -320,170 -340,0Z';

/** Faces right, with the origin under its body and a height of 300. */
const drawDuckling = (index: number, hat: SceneNode[] = []): SceneChild[] => [
  drawBrushedShape('M60,-150C20,-160 -70,-120 -130,-176C-160,-60 -90,0 0,0C96,0 124,-100 60,-150Z', {
    tones: YOLK,
    shadeWidth: 16,
  }),
  createGroup(
    { x: 20, y: -100, timeline: { keyframes: createWobble({ startFrame: 40 + index * 50, rotation: 30 }) } },
    drawShadedShape('M0,-10C-20,-34 -70,-20 -104,-44Q-108,-20 -94,-12Q-100,8 -82,12C-60,54 16,46 0,-10Z', {
      tones: [YOLK[0], YOLK[2], CREAM],
      shadeWidth: 7,
    }),
  ),
  createGroup(
    { x: 36, y: -206, oscillate: { rotation: 5, cycles: 2, phase: index / 3 } },
    fillPath('M56,14Q90,22 112,16Q96,48 52,38Z', '#d05c24'),
    fillPath('M-14,-68q-22,-30 -6,-44q12,12 16,32q6,-30 28,-30q2,22 -10,44Z', YOLK[1]),
    drawBrushedShape(createBlob({ radius: 78, radiusY: 74, error: 0.015 }), { tones: YOLK, shadeWidth: 9 }),
    fillPath('M60,-12C78,-14 88,4 124,-4C124,24 80,32 52,24Q48,2 60,-12Z', BILL),
    strokePath('M4,26h4', PEACH[1], { width: 30 }),
    drawBlinkingEyes([[30, -14]], { diameter: 20, color: INK, startFrame: 10 + index * 80 }),
    hat,
  ),
];

const drawBonnet = (): SceneNode[] => [
  ...drawShadedShape('M-66,56C-130,-20 -60,-116 34,-84C-10,-60 -30,0 -22,70Z', { tones: BLUE, shadeWidth: 8 }),
  strokePath(createDots(samplePath('M36,-82C-10,-60 -30,0 -22,62', { count: 8 })), CREAM, { width: 26 }),
  strokePath('M-20,72L20,80c40,-26 50,22 2,2c20,40 -28,46 -2,0', BLUE[1], { width: 10 }),
];

const drawEggshell = (): SceneNode[] => [
  createGroup(
    { x: -14, y: -40, rotation: -18 },
    drawShadedShape('M-78,6C-76,-112 76,-112 78,6L54,-16L30,6L4,-18L-24,6L-50,-16Z', { tones: WHITE, shadeWidth: 10 }),
  ),
];

function drawPassenger(placement: Placement, index: number, hat?: SceneNode[]): SceneNode {
  return createGroup(
    {
      ...placement,
      enter: createPopIn(50 + index * 12),
      timeline: { keyframes: createHop({ startFrame: 30 + index * 50, height: 40 }) },
    },
    drawDuckling(index, hat),
  );
}

/** An upturned umbrella with three ducklings aboard. */
export const drawUmbrellaBoat = (): SceneNode =>
  createGroup(
    { x: 540, y: 1140, enter: createPopIn(14), oscillate: { rotation: 2.5, y: 6 } },
    fillPath('M-340,0Q-270,-20 -210,-60Q-100,-44 0,-80Q100,-44 210,-60Q270,-20 340,0L0,120Z', '#c85450'),
    strokePath('M-210,-60L0,120L210,-60M0,-80V120', CREAM, { width: 5 }),
    strokePath('M0,40V-300', WOOD[0], { width: 13 }),
    strokePath('M0,-290V-340C0,-420 104,-420 104,-346', WOOD[1], { width: 28 }),
    createGroup({ y: -290, scale: 0.62, oscillate: { rotation: 6, cycles: 2 } }, drawRibbonBow(BLUE)),
    drawPassenger({ x: -190, y: 52, scale: 1.1 }, 0, drawBonnet()),
    drawPassenger({ x: 190, y: 52, scale: 1.1, scaleX: -1 }, 1),
    drawPassenger({ x: 50, y: -404, scale: 0.5 }, 2, drawEggshell()),
    drawBrushedShape(CANOPY, {
      tones: ['#b4443c', '#ec7c68', PEACH[2]],
      shadeWidth: 24,
      pattern: [
        fillPath(mirrorPath('M68,10Q136,44 204,6C190,140 100,226 0,240C44,190 66,100 68,10Z'), CREAM),
        ...drawFlorets(
          [
            [-262, 70],
            [-200, 150],
            [0, 76],
            [0, 160],
            [262, 70],
            [200, 150],
          ],
          { radius: 21, color: CREAM, centerColor: YOLK[1] },
        ),
      ],
    }),
    strokePath('M-340,0h1M-204,6h1M-68,10h1M68,10h1M204,6h1M340,0h1', WOOD[0], { width: 15 }),
  );
