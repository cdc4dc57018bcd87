import {
  brushPath,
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

const drawLimb = (spine: string, startWidth: number, endWidth: number): SceneNode[] =>
  drawShadedShape(createTaper(spine, { startWidth, endWidth }), { tones: SKIN, shadeWidth: 9 });

/** Along +x from the wrist. */
const drawHand = (): SceneNode[] => [
  strokePath('M0,0H20', SKIN[1], { width: 30 }),
  strokePath('M20,-10L54,-15M20,-3L60,-3M20,4L57,8M18,10L46,19M8,-8L28,-30', SKIN[1], { width: 10 }),
];

const drawLeg = (side: number): SceneNode =>
  createGroup(
    { scaleX: side, pivot: [0, 80], y: 0, oscillate: { rotation: 3, cycles: 2, phase: side * 0.2 } },
    drawShadedShape(
      'M2,70C-2,130 16,190 24,230C18,290 34,340 34,384C26,420 36,456 56,456C84,452 72,414 62,382C70,330 92,280 80,224C92,160 100,100 76,40Z',
      { tones: SKIN, shadeWidth: 9 },
    ),
    brushPath('M34,110Q36,170 46,216M44,250Q42,300 48,350', SKIN[2], { width: 9 }),
    strokePath(
      createDots([
        [44, 444],
        [55, 448],
        [65, 443],
      ]),
      RED[1],
      { width: 8 },
    ),
  );

const drawFace = (): SceneNode[] => [
  fillPath(createScallop({ radius: 128, lobeCount: 22, depth: 0.04, error: 0.01 }), '#ffe6ac'),
  strokePath([114, 94].map((radius) => createEllipse({ radius })).join(''), INK, { width: 9 }),
  fillPath(createScallop({ y: 16, radius: 72, lobeCount: 11, depth: 0.16 }), '#3c2028'),
  strokePath('M0,60V96', SKIN[0], { width: 34 }),
  fillPath('M-46,6Q-10,-4 8,-30Q24,0 46,6C50,60 20,78 0,78C-20,78 -50,60 -46,6Z', SKIN[1]),
  fillPath(mirrorPath('M0,12L54,2C56,46 8,48 4,22H0Z'), CREAM),
  fillPath(mirrorPath('M11,17L45,11C43,36 15,38 11,17Z'), INK),
  fillPath('M-17,51Q0,55 17,51C12,70 -12,70 -17,51Z', RED[0]),
  fillPath('M-11,54H11Q0,63 -11,54Z', CREAM),
];

export function drawSunbather(): SceneNode[] {
  const swimsuit =
    'M-62,-108Q-30,-126 0,-98Q30,-126 62,-108C68,-70 48,-44 50,-14C54,14 74,30 80,52Q30,66 10,104H-10Q-30,66 -80,52C-74,30 -54,14 -50,-14C-48,-44 -68,-70 -62,-108Z';
  return [
    ...drawWatermelonRing(),
    drawLeg(1),
    drawLeg(-1),
    ...drawLimb('M-58,-132L-146,-78Q-160,-68 -166,-54L-196,20', 46, 25),
    createGroup({ x: -196, y: 20, rotation: 100 }, drawHand()),
    strokePath('M-206,6l24,6', CREAM, { width: 8 }),
    fillPath('M-70,-146L0,-166L70,-146L60,-80H-60Z', SKIN[1]),
    createGroup(
      { pivot: [58, -132], timeline: { keyframes: createPoseHold({ startFrame: 40, rotation: -18 }) } },
      drawLimb('M58,-132L136,-62Q150,-52 158,-68L190,-136', 46, 26),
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
    strokePath(mirrorPath('M42,-112L22,-160'), YELLOW[1], { width: 9 }),
    createGroup({ y: -252, rotation: -8 }, drawFace()),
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
