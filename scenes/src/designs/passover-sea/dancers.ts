import {
  brushPath,
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createStar,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  mapRange,
  samplePath,
  strokePath,
  transformPath,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawArm, drawHead, TAN_SKIN, TORSO, type Appearance } from '../people-shared/body';
import { BRASS, CORAL, HAIR, LINEN, OCHRE, PLUM } from './palette';

const SKIRT =
  'M-38,-300H40C90,-240 150,-200 196,-170C176,-104 124,-124 92,-84C44,-52 0,-92 -48,-66C-96,-58 -116,-92 -150,-100C-104,-160 -76,-230 -38,-300Z';
const HEM = 'M-132,-124C-70,-70 -20,-112 30,-100S120,-150 172,-186';

const drawTimbrel = (): SceneNode[] => [
  brushPath('M-30,-30C-70,-70 -90,-10 -140,-44M-40,-10C-80,-30 -90,26 -136,4', LINEN, { width: 15 }),
  ...drawShadedShape(createEllipse({ radius: 50 }), { tones: [OCHRE[2], LINEN, LINEN], shadeWidth: 14 }),
  strokePath(createEllipse({ radius: 50 }), PLUM[1], { width: 13 }),
  strokePath(createDots(mapRange(8, (index) => getPolarPoint(52, index * 45))), BRASS, { width: 17 }),
  fillPath(createStar({ radius: 26, pointCount: 6, innerRatio: 0.57 }), CORAL[1]),
];

interface DancerOptions {
  appearance: Appearance;
  dress: Tones;
  sashColor: string;
  /** Fraction of a dance step by which this dancer is offset. */
  phase: number;
  raisedItem: SceneNode[];
}

/** Faces +x, 560 high, with the origin under the standing foot. */
function drawDancer({ appearance, dress, sashColor, phase, raisedItem }: DancerOptions): SceneChild[] {
  const { skin } = appearance;
  return [
    fillPath('M-16,-100H18L10,-26Q22,-10 42,-4Q40,4 -10,2Q-16,-10 -10,-28Z', skin[1]),
    fillPath('M-100,-110L-70,-90L-124,-50Q-130,-24 -122,-6Q-142,-6 -152,-52Z', skin[0]),
    createGroup(
      { pivot: [0, -300], oscillate: { rotation: -7, cycles: 4, phase } },
      drawBrushedShape(SKIRT, { tones: dress, shadeWidth: 16 }),
      brushPath('M-14,-280Q-30,-180 -60,-110M10,-280Q30,-190 30,-120M30,-280Q80,-210 116,-160', dress[0], { width: 9 }),
      strokePath(HEM, BRASS, { width: 12 }),
      strokePath(createDots(samplePath(transformPath(HEM, { y: -36, scale: 0.88 }), { count: 11 })), LINEN, {
        width: 10,
      }),
    ),
    createGroup(
      { y: -300, rotation: -7, oscillate: { rotation: 7, cycles: 4, phase } },
      drawArm({
        joints: [
          [-42, -108],
          [-112, -82],
          [-164, -130],
        ],
        skin,
        sleeveColor: dress[0],
      }),
      createGroup(
        { pivot: [42, -108], oscillate: { rotation: 10, cycles: 8, phase } },
        createGroup({ x: 122, y: -296 }, raisedItem),
        drawArm({
          joints: [
            [42, -108],
            [104, -156],
            [112, -226],
          ],
          skin,
          sleeveColor: dress[1],
        }),
      ),
      drawShadedShape(TORSO, { tones: dress, shadeWidth: 12 }),
      brushPath('M-30,0C-80,-10 -90,50 -150,30M-30,2C-60,30 -60,70 -104,84', sashColor, { width: 22 }),
      strokePath('M-34,0Q0,8 36,0M-28,-120Q0,-78 30,-120', sashColor, { width: 14 }),
      drawHead(
        appearance,
        { y: -126, rotation: -8, scale: 0.94 },
        brushPath('M-48,-84Q-14,-126 42,-120', sashColor, { width: 16 }),
      ),
    ),
  ];
}

export const drawMiriam = (): SceneNode =>
  createGroup(
    {
      x: 690,
      y: 1580,
      scaleX: -1,
      enter: { delay: 56, duration: 60, y: 720, fade: false },
      timeline: { keyframes: createHop({ height: 26, duration: 56, squash: 0.03 }), cycles: 4 },
    },
    drawDancer({
      appearance: { skin: TAN_SKIN, hairColor: HAIR, hairstyle: 'long' },
      dress: CORAL,
      sashColor: OCHRE[2],
      phase: 0,
      raisedItem: drawTimbrel(),
    }),
  );

export const drawChild = (): SceneNode =>
  createGroup(
    {
      x: 340,
      y: 1570,
      scale: 0.62,
      scaleY: 0.92,
      enter: { delay: 76, duration: 40, y: 720, fade: false },
      timeline: { keyframes: createHop({ height: 70, duration: 56, squash: 0.05 }), cycles: 4, delay: 30 },
    },
    drawDancer({
      appearance: { skin: TAN_SKIN, hairColor: HAIR, hairstyle: 'curls' },
      dress: PLUM,
      sashColor: LINEN,
      phase: 0.5,
      raisedItem: [],
    }),
  );
