import {
  createDots,
  createEllipse,
  createGroup,
  createPoseHold,
  createScallop,
  createStar,
  createStripes,
  drawBlinkingEyes,
  drawBrushedShape,
  drawFlame,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  intersectPaths,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
} from '../../kit';
import { CREAM, HULL, INK, PINK, RED, SKIN, TEAL, VIOLET, YELLOW } from './palette';

const FUSELAGE =
  'M0,-440C120,-340 180,-190 176,-40C174,70 148,170 112,240Q0,270 -112,240C-148,170 -174,70 -176,-40C-180,-190 -120,-340 0,-440Z';
const FIN = 'M150,20C250,70 290,190 262,340C230,270 180,230 104,216Z';

function drawPilot(): SceneNode[] {
  return [
    fillPath(intersectPaths(createEllipse({ y: 104, radius: 70, radiusY: 62 }), createEllipse({ radius: 98 })), RED[1]),
    createGroup(
      { pivot: [0, 50], rotation: -14, oscillate: { rotation: 5, cycles: 2 } },
      fillPath(createScallop({ y: -22, radius: 62, lobeCount: 11, depth: 0.16 }), INK),
      fillPath(
        'M-46,-14Q-14,-16 4,-40Q22,-16 46,-14C64,-14 62,14 46,14C36,66 -36,66 -46,14C-62,14 -64,-14 -46,-14Z',
        SKIN,
      ),
      strokePath('M-31,20h1M31,20h1', RED[1], { width: 16, opacity: 0.6 }),
      fillPath('M-16,22H16Q14,42 0,42Q-14,42 -16,22Z', CREAM),
      drawBlinkingEyes(
        [
          [-19, 1],
          [19, 1],
        ],
        { diameter: 12, color: INK },
      ),
    ),
    createGroup(
      { x: 66, y: 66, oscillate: { rotation: 16, cycles: 5 } },
      strokePath('M0,-4V-26l-12,-8M0,-26l-3,-18M2,-26l7,-16', SKIN, { width: 13 }),
      strokePath('M0,0v-8', RED[1], { width: 24 }),
    ),
  ];
}

function drawPorthole(): SceneNode {
  return createGroup(
    { y: -84 },
    fillPath(createEllipse({ radius: 98 }), TEAL[2]),
    drawPilot(),
    strokePath(createEllipse({ x: 3, y: 4, radius: 110 }), YELLOW[0], { width: 30 }),
    strokePath(createEllipse({ radius: 108 }), YELLOW[1], { width: 24 }),
    strokePath(createDots(mapRange(12, (index) => getPolarPoint(108, index * 30))), RED[0], { width: 8 }),
  );
}

function drawExhaust(): SceneNode {
  return createGroup(
    {
      y: 280,
      rotation: 180,
      scaleX: 3.3,
      scaleY: 3.4,
      timeline: { keyframes: createPoseHold({ startFrame: 50, duration: 110, scale: 1.3 }) },
      oscillate: { scaleY: 0.08, cycles: 10 },
    },
    createGroup({ x: -12, rotation: -20, scale: 0.7 }, drawFlame([RED[0], RED[1], YELLOW[0]])),
    createGroup({ x: 12, rotation: 18, scale: 0.74 }, drawFlame([RED[0], RED[1], YELLOW[0]])),
    drawFlame([YELLOW[0], YELLOW[1], CREAM]),
  );
}

export function drawRocket(): SceneNode {
  const band = intersectPaths('M-200,70Q0,130 200,70V170Q0,230 -200,170Z', FUSELAGE);
  const nose = intersectPaths('M-200,-460H200V-270Q0,-200 -200,-270Z', FUSELAGE);
  return createGroup(
    { x: 540, y: 990, rotation: 26, scale: 0.98 },
    createGroup(
      {
        enter: { delay: 16, duration: 76, y: 1100, fade: false },
        timeline: { keyframes: createPoseHold({ startFrame: 54, duration: 130, y: -64 }) },
        oscillate: { rotation: 1.2, cycles: 2 },
      },
      drawExhaust(),
      drawShadedShape('M-84,230H84L100,296Q0,322 -100,296Z', { tones: VIOLET }),
      drawBrushedShape(FIN, { tones: RED, shadeWidth: 20 }),
      drawBrushedShape(transformPath(FIN, { scaleX: -1 }), { tones: RED, shadeWidth: 20 }),
      drawBrushedShape(FUSELAGE, {
        tones: [VIOLET[2], HULL[1], HULL[2]],
        shadeWidth: 38,
        pattern: [
          fillPath(nose, RED[1]),
          fillPath(createStripes(nose, { width: 24, rotation: 64 }), YELLOW[1]),
          fillPath(band, TEAL[1]),
          fillPath(repeatPath(createStar({ radius: 22 }), samplePath('M-116,140Q0,162 116,140', { count: 5 })), CREAM),
        ],
      }),
      strokePath(createDots(samplePath('M-124,-246Q0,-216 124,-246', { count: 10 })), TEAL[1], { width: 26 }),
      fillPath(createScallop({ y: -440, radius: 32, lobeCount: 10, depth: 0.3 }), PINK[1]),
      drawShadedShape('M0,110C30,170 26,290 0,372C-26,290 -30,170 0,110Z', { tones: RED, shadeWidth: 14 }),
      drawPorthole(),
    ),
  );
}
