import {
  brushPath,
  createBurst,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPoseHold,
  createRectangle,
  createScallop,
  createStripes,
  createTaper,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  mirrorPath,
  repeatRadially,
  scatterPoints,
  strokePath,
  transformPath,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { createLimb } from '../people-shared/body';
import { CREAM, INK, LEAF, LIME, PINK, RED, YELLOW } from '../pool-party-shared/palette';

const SKIN: Tones = ['#9a5634', '#c47c4e', '#e8a878'];

const drawWatermelonRing = (): SceneNode[] => [
  fillPath(createEllipse({ radius: 290 }), LIME[1], { holes: createEllipse({ radius: 120 }) }),
  fillPath(repeatRadially('M250,-20L289,-26L290,14L250,20Z', { count: 18 }), LEAF[1]),
  strokePath(createEllipse({ radius: 254 }), '#f2f8c8', { width: 22 }),
  strokePath(createEllipse({ radius: 180 }), RED[1], { width: 130 }),
  strokePath(createEllipse({ radius: 126 }), RED[0], { width: 24 }),
  fillPath(
    createDryBrush('M-214,40A218,218 0 0 1 -20,-216M200,80A216,216 0 0 1 110,186', { spread: 36, count: 18, width: 7 }),
    RED[2],
  ),
  fillPath(
    repeatRadially('M160,0Q194,-18 194,0Q194,18 160,0Z', { count: 9, error: 5 }) +
      repeatRadially('M196,0Q228,-17 228,0Q228,17 196,0Z', { count: 9, phase: 20, error: 5 }),
    INK,
  ),
];

const drawSkin = (outline: string): SceneNode[] => drawShadedShape(outline, { tones: SKIN, shadeWidth: 9 });

/** Along +x from the wrist. */
const drawHand = (): SceneNode[] => [
  strokePath('M0,0H20', SKIN[1], { width: 28 }),
  strokePath('M20,-9Q40,-16 54,-12M20,-3Q44,-6 60,0M20,4Q42,4 55,12M18,9Q34,12 44,22M8,-8Q16,-24 30,-28', SKIN[1], {
    width: 10,
  }),
];

/** The straight leg trails in the water; the bent one crosses it and kicks from the knee. */
const drawLegs = (): SceneChild[] => [
  [0, 60].map((delay) =>
    createGroup(
      { x: -26, y: 440, timeline: { keyframes: createBurst({ duration: 120 }), cycles: 2, delay } },
      strokePath(createEllipse({ radius: 76, radiusY: 60 }), CREAM, { width: 6 }),
    ),
  ),
  drawSkin(
    'M-72,40C-96,110 -66,180 -54,232C-66,290 -40,340 -36,386C-46,410 -46,456 -28,462C-4,456 -4,414 -10,384C-6,330 6,280 0,232C14,170 24,120 20,70Z',
  ),
  brushPath('M-56,100Q-54,160 -36,216M-38,256Q-38,300 -26,350', SKIN[2], { width: 9 }),
  createGroup(
    { pivot: [136, 190], oscillate: { rotation: 9, cycles: 2 } },
    drawSkin('M114,172C84,210 60,280 36,314C14,322 -6,352 -16,380C6,394 44,358 62,336C100,300 152,262 164,200Z'),
    strokePath('M38,308l26,20', CREAM, { width: 7 }),
    strokePath('M-10,376h1M0,380h1', RED[1], { width: 8 }),
  ),
  fillPath('M0,84C30,140 80,180 112,210C140,232 176,206 162,176C146,120 120,60 84,26Z', SKIN[1]),
  brushPath('M14,104Q50,160 108,204', SKIN[0], { width: 10 }),
  brushPath('M92,76Q126,124 144,180', SKIN[2], { width: 11 }),
];

const drawHat = (): SceneNode[] => [
  fillPath(createScallop({ radius: 128, lobeCount: 22, depth: 0.04, error: 0.01 }), '#ffe6ac'),
  strokePath([114, 94].map((radius) => createEllipse({ radius })).join(''), INK, { width: 9 }),
];

const drawFace = (): SceneNode[] => [
  fillPath(createScallop({ y: 16, radius: 72, lobeCount: 11, depth: 0.16 }), '#3c2028'),
  strokePath('M0,60V96', SKIN[0], { width: 34 }),
  fillPath('M-46,6Q-10,-4 8,-30Q24,0 46,6C50,60 20,78 0,78C-20,78 -50,60 -46,6Z', SKIN[1]),
  fillPath(mirrorPath('M0,12L54,2C56,46 8,48 4,22H0Z'), CREAM),
  fillPath(mirrorPath('M11,17L45,11C43,36 15,38 11,17Z'), INK),
  fillPath('M-17,51Q0,55 17,51C12,70 -12,70 -17,51Z', RED[0]),
  fillPath('M-11,54H11Q0,63 -11,54Z', CREAM),
];

export function drawSunbather(): SceneChild[] {
  const swimsuit =
    'M-80,-100Q-52,-124 -18,-100Q8,-132 42,-118C56,-80 38,-52 42,-26C48,0 80,6 90,36Q40,60 24,102L2,104Q-24,66 -74,60C-70,30 -48,12 -50,-14C-52,-44 -82,-64 -80,-100Z';
  return [
    ...drawWatermelonRing(),
    drawLegs(),
    fillPath('M-92,-128Q-70,-150 -44,-156L-8,-162Q20,-160 50,-154L44,-80H-72Z', SKIN[1]),
    createGroup({ x: -42, y: -240 }, drawHat()),
    drawSkin(
      createLimb([
        [-74, -124, 24],
        [-186, -160, 18],
        [-166, -250, 12],
      ]),
    ),
    createGroup({ x: -166, y: -250, rotation: -58 }, drawHand()),
    strokePath('M-182,-240l26,6', CREAM, { width: 8 }),
    createGroup(
      { pivot: [36, -136], timeline: { keyframes: createPoseHold({ startFrame: 40, rotation: -18 }) } },
      drawSkin(
        createLimb([
          [36, -136, 23],
          [132, -72, 18],
          [190, -136, 12],
        ]),
      ),
      createGroup({ x: 188, y: -132, rotation: -40, scale: 1.1 }, drawHand()),
      createGroup(
        { x: 196, y: -190 },
        fillPath(createEllipse({ radius: 42 }), CREAM),
        fillPath(createEllipse({ radius: 33 }), YELLOW[0]),
        createGroup({ x: 26, y: -28, scale: 0.3 }, drawCitrusSlice(LIME)),
        strokePath('M0,4L-50,-36', PINK[0], { width: 8 }),
      ),
    ),
    ...drawBrushedShape(swimsuit, {
      tones: YELLOW,
      shadeWidth: 13,
      pattern: [
        strokePath(
          createDots(scatterPoints(transformPath(swimsuit, { scale: 0.86 }), { count: 22, minDistance: 27 })),
          CREAM,
          { width: 13 },
        ),
      ],
    }),
    strokePath('M-60,-106L-48,-152M22,-118L2,-158', YELLOW[1], { width: 9 }),
    createGroup({ x: -36, y: -230, rotation: -4 }, drawFace()),
  ];
}

/** Citrus slice with a radius of 100. */
export const drawCitrusSlice = ([dark, base, light]: Tones): SceneNode[] => [
  fillPath(createEllipse({ radius: 100 }), dark),
  fillPath(createEllipse({ radius: 90 }), CREAM),
  fillPath(repeatRadially('M10,0L74,-25Q88,0 74,25Z', { count: 8 }), base),
  brushPath(repeatRadially('M40,-4L72,-12', { count: 8 }), light, { width: 7 }),
];

/** A dog on an air mattress, which drifts along +x. */
export function drawDogOnMattress(): SceneChild[] {
  const fur: Tones = ['#8c401c', '#c06c30', '#eca864'];
  const mattress = createRectangle({ x: -190, y: -84, width: 380, height: 168, cornerRadius: 40 });
  return [
    fillPath(transformPath(mattress, { x: 12, y: 18 }), '#083c74', { opacity: 0.4 }),
    drawBrushedShape(mattress, {
      tones: [YELLOW[0], YELLOW[2], CREAM],
      shadeWidth: 10,
      pattern: [fillPath(createStripes(mattress, { width: 28, rotation: 90 }), YELLOW[1])],
    }),
    createGroup(
      { x: -110, oscillate: { rotation: 24, cycles: 8 } },
      fillPath(createTaper('M0,0Q-30,4 -62,-10', { startWidth: 18, endWidth: 6 }), fur[0]),
    ),
    strokePath('M-86,-20l-30,-30M-86,20l-30,30M36,-20l24,-36M36,20l24,36', fur[0], { width: 22 }),
    drawBrushedShape(createRectangle({ x: -124, y: -36, width: 200, height: 72, cornerRadius: 36 }), {
      tones: fur,
      shadeWidth: 9,
    }),
    fillPath('M-50,-39H30V39H-50Z', CREAM),
    strokePath('M-34,-38V38M-10,-38V38M14,-38V38', '#2468c8', { width: 10, cap: 'butt' }),
    fillPath('M62,0C62,-50 116,-38 130,-18Q170,-14 170,0Q170,14 130,18C116,38 62,50 62,0Z', fur[1]),
    fillPath('M104,-26C112,-72 62,-86 66,-50Q72,-30 104,-26ZM104,26C112,72 62,86 66,50Q72,30 104,26Z', fur[0]),
    strokePath('M116,-14h1M116,14h1M166,0h2', INK, { width: 13 }),
  ];
}
