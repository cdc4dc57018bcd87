import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPoseHold,
  createScallop,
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
const FAIR_SKIN: Tones = ['#e09a78', '#f8c4a0', '#ffe0c8'];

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
    ...drawLimb('M-58,-132C-120,-110 -150,-50 -290,-30', 44, 24),
    fillPath('M-280,-44Q-304,-46 -318,-60Q-328,-54 -314,-40L-346,-32Q-352,-14 -330,-12L-280,-18Z', SKIN[1]),
    strokePath('M-268,-48l3,30', YELLOW[1], { width: 8 }),
    fillPath('M-70,-146L0,-166L70,-146L60,-80H-60Z', SKIN[1]),
    createGroup(
      { pivot: [58, -132], timeline: { keyframes: createPoseHold({ startFrame: 40, rotation: -18 }) } },
      drawLimb('M58,-132C120,-90 150,-40 226,-110', 44, 26),
      createGroup(
        { x: 236, y: -130 },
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

/** Child who swims along +x. */
export const drawSwimmer = (): SceneChild[] => [
  [-1, 1].map((side) => [
    createGroup(
      { x: -50, y: side * 16, oscillate: { rotation: 9, cycles: 6, phase: side * 0.25 } },
      fillPath(createTaper('M0,0Q-60,6 -120,0', { startWidth: 36, endWidth: 18 }), FAIR_SKIN[side > 0 ? 0 : 1]),
      fillPath('M-110,-10L-180,-24L-170,0L-180,24L-110,10Z', YELLOW[1]),
    ),
    createGroup(
      { x: 36, y: side * 26, scaleY: side, rotation: side * 44, oscillate: { rotation: side * 34, cycles: 3 } },
      fillPath(createTaper('M0,0Q50,18 108,0', { startWidth: 25, endWidth: 17 }), FAIR_SKIN[1]),
    ),
  ]),
  fillPath('M-30,-28L40,-38Q66,0 40,38L-30,28Z', FAIR_SKIN[1]),
  fillPath('M34,-38L-84,-36V36L34,38Z', RED[1]),
  strokePath('M14,-37V37M-12,-37V37M-38,-36V36M-62,-36V36', CREAM, { width: 9, cap: 'butt' }),
  brushPath('M60,-56Q170,0 60,56M-200,-40l-70,-14M-200,0h-90M-200,40l-70,14', CREAM, { width: 9 }),
  drawShadedShape(createEllipse({ x: 80, radius: 35, radiusY: 31 }), { tones: PINK, shadeWidth: 7 }),
  strokePath('M84,-30Q70,0 84,30', CREAM, { width: 6 }),
];
