import {
  createEllipse,
  createGroup,
  createHop,
  createRectangle,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  strokePath,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawHouseplant } from '../housewarming-shared/belongings';
import {
  createLimb,
  DARK_SKIN,
  drawArm,
  drawHead,
  LIGHT_SKIN,
  TAN_SKIN,
  TORSO,
  type Appearance,
} from '../people-shared/body';
import { BLUE, BLUSH, CREAM, INK, MUSTARD, ROOF, TEAL, WOOD } from './palette';

interface PersonOptions {
  appearance: Appearance;
  shirt: Tones;
  overalls: Tones;
  /** Degrees by which each leg swings; 0 stands still. */
  strideAngle?: number;
}

function drawLeg(side: number, color: string, strideAngle: number): SceneNode {
  return createGroup(
    {
      x: side * 18,
      rotation: side * -4,
      ...(strideAngle > 0 && { oscillate: { rotation: side * strideAngle, cycles: 4 } }),
    },
    fillPath('M-20,160H12Q44,172 42,190H-20Z', CREAM),
    fillPath(
      createLimb([
        [0, 10, 26],
        [8, 86, 21],
        [-4, 152, 18],
      ]),
      color,
    ),
  );
}

/** Faces +x without arms. The origin is at the waist, 190 above the feet. */
const drawPerson = ({ appearance, shirt, overalls, strideAngle = 0 }: PersonOptions): SceneChild[] => [
  drawLeg(1, overalls[0], strideAngle),
  drawLeg(-1, overalls[1], strideAngle),
  drawShadedShape(TORSO, { tones: shirt, shadeWidth: 12 }),
  fillPath('M-44,24L-38,-20Q-26,-30 -24,-80H32Q32,-30 40,-20L44,24Z', overalls[1]),
  strokePath('M-19,-76L-28,-122M27,-76L32,-122', overalls[1], { width: 11 }),
  strokePath('M-10,-58H18V-42Q4,-30 -10,-42Z', overalls[2], { width: 4 }),
  drawHead(appearance, { y: -126, rotation: -5, scale: 1.08 }),
];

/** Faces -x, with the feet at the origin. */
export const drawPainter = (): SceneNode =>
  createGroup(
    { y: -106, scale: 0.56, scaleX: -1 },
    createGroup(
      { pivot: [42, -108], oscillate: { rotation: 18, cycles: 2 } },
      strokePath('M140,-120L152,-190H116V-226', INK, { width: 7 }),
      strokePath('M130,-228H190', '#3c7448', { width: 36 }),
      drawArm({
        joints: [
          [42, -108],
          [96, -84],
          [134, -128],
        ],
        skin: DARK_SKIN,
        sleeveColor: MUSTARD[0],
      }),
    ),
    drawPerson({ appearance: { skin: DARK_SKIN, hairColor: INK, hairstyle: 'bun' }, shirt: MUSTARD, overalls: BLUE }),
    drawArm({
      joints: [
        [-42, -108],
        [-84, -52],
        [-52, -12],
      ],
      skin: DARK_SKIN,
      sleeveColor: MUSTARD[1],
    }),
  );

/** Bounces on a surface at the origin. */
export const drawChild = (): SceneNode =>
  createGroup(
    { timeline: { keyframes: createHop({ height: 26, duration: 58, squash: 0.08 }), cycles: 4 } },
    createGroup(
      { y: -66, scale: 0.37, rotation: -5 },
      [-1, 1].map((side) =>
        drawArm({
          joints: [
            [side * 42, -108],
            [side * 100, -140],
            [side * 128, -200],
          ],
          skin: TAN_SKIN,
          sleeveColor: MUSTARD[1],
        }),
      ),
      drawPerson({
        appearance: { skin: TAN_SKIN, hairColor: WOOD[0], hairstyle: 'curls' },
        shirt: MUSTARD,
        overalls: TEAL,
      }),
    ),
  );

function drawRolledRug(): SceneNode[] {
  const roll = createRectangle({ x: -390, y: -32, width: 720, height: 64, cornerRadius: 20 });
  return [
    ...drawBrushedShape(roll, { tones: BLUSH, shadeWidth: 12 }),
    strokePath(`M-360,12${'l20,-26l20,26'.repeat(16)}`, ROOF[1], { width: 7 }),
    fillPath(createEllipse({ x: 322, radius: 22, radiusY: 32 }), CREAM),
    strokePath('M322,0c8,-10 -10,-18 -11,0s22,26 23,0s-8,-24 -14,-24', ROOF[0], { width: 4 }),
  ];
}

/** A couple carries a rolled rug across the lawn. */
export function drawMovers(): SceneNode {
  const rearMover: Appearance = { skin: LIGHT_SKIN, hairColor: '#8c4424', hairstyle: 'short' };
  const frontMover: Appearance = { skin: TAN_SKIN, hairColor: INK, hairstyle: 'long' };
  const carryingArm: [Point, Point, Point] = [
    [-42, -108],
    [-62, -36],
    [-34, 26],
  ];
  return createGroup(
    {
      x: 490,
      y: 1462,
      scale: 0.8,
      enter: { delay: 20, duration: 96, x: -1100, fade: false },
      oscillate: { y: 4, cycles: 8 },
    },
    createGroup(
      { x: -290 },
      drawArm({
        joints: [
          [42, -108],
          [66, -46],
          [100, 0],
        ],
        skin: rearMover.skin,
        sleeveColor: ROOF[0],
      }),
      drawPerson({ appearance: rearMover, shirt: ROOF, overalls: BLUE, strideAngle: 20 }),
    ),
    createGroup(
      { x: 170 },
      createGroup({ x: 150, y: -104, scale: 0.6 }, drawHouseplant(MUSTARD)),
      drawArm({
        joints: [
          [42, -108],
          [86, -62],
          [132, -92],
        ],
        skin: frontMover.skin,
        sleeveColor: TEAL[0],
      }),
      drawPerson({ appearance: frontMover, shirt: TEAL, overalls: MUSTARD, strideAngle: 20 }),
    ),
    createGroup({ x: -30, y: 34, rotation: 1 }, drawRolledRug()),
    createGroup({ x: -290 }, drawArm({ joints: carryingArm, skin: rearMover.skin, sleeveColor: ROOF[1] })),
    createGroup({ x: 170 }, drawArm({ joints: carryingArm, skin: frontMover.skin, sleeveColor: TEAL[1] })),
  );
}
