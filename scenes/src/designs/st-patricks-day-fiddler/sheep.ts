import {
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createScallop,
  createStripes,
  createTaper,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  mirrorPath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FOREST, GOLD, GREEN, INK, ORANGE } from '../st-patricks-day-shared/palette';
import { drawTopHat } from '../st-patricks-day-shared/motifs';

const WOOL: Tones = ['#dcc8a0', CREAM, '#ffffff'];
const FACE: Tones = ['#221c24', '#40363c', '#74666c'];

function drawFleece(placement: { x?: number; y: number; radius: number; lobeCount: number }): SceneNode[] {
  const { x = 0, y, radius } = placement;
  return [
    ...drawShadedShape(createScallop({ ...placement, depth: 0.12, error: 0.03 }), {
      tones: WOOL,
      shadeWidth: radius / 8,
    }),
    strokePath(
      stampPath(
        'M-12,4C-16,-16 16,-16 13,2Q10,12 0,6',
        scatterPoints(createEllipse({ x, y, radius: radius * 0.78 }), {
          count: Math.round(radius / 8),
          minDistance: 52,
        }),
      ),
      WOOL[0],
      { width: 5 },
    ),
  ];
}

const drawHead = (): SceneChild[] => [
  [-1, 1].map((side) =>
    createGroup(
      { scaleX: side },
      createGroup(
        { x: 60, y: -30, oscillate: { rotation: 10, cycles: 4 } },
        fillPath('M0,-14Q70,-30 112,30Q40,56 0,16Z', FACE[1]),
        fillPath('M24,0Q64,-8 90,24Q50,30 24,0Z', '#f0a098'),
      ),
    ),
  ),
  drawBrushedShape('M0,-80C70,-80 84,-30 74,20C66,80 40,108 0,108C-40,108 -66,80 -74,20C-84,-30 -70,-80 0,-80Z', {
    tones: FACE,
    shadeWidth: 11,
  }),
  strokePath(mirrorPath('M20,4Q34,-14 50,4') + mirrorPath('M0,58V68Q14,86 32,66'), CREAM, { width: 6 }),
  fillPath(
    'M-17,42Q0,36 17,42Q10,58 0,60Q-10,58 -17,42Z' +
      mirrorPath(createEllipse({ x: 50, y: 32, radius: 13, radiusY: 9 })),
    '#f0a098',
  ),
  fillPath(transformPath(createScallop({ radius: 84, lobeCount: 9, depth: 0.22 }), { y: -66, scaleY: 0.52 }), CREAM),
];

/** Fiddle along +x with its lower bout at the origin. */
const drawFiddle = (): SceneNode[] => [
  ...drawBrushedShape(
    'M-60,0C-60,-80 20,-84 34,-48Q56,-26 80,-46C110,-74 152,-50 152,0C152,50 110,74 80,46Q56,26 34,48C20,84 -60,80 -60,0Z',
    { tones: ORANGE, shadeWidth: 11 },
  ),
  strokePath('M232,0H262', ORANGE[0], { width: 20 }),
  strokePath(createEllipse({ x: 276, radius: 10 }), ORANGE[1], { width: 14 }),
  fillPath('M66,-14L236,-9V9L66,14ZM-54,-6L-4,-15V15L-54,6Z', INK),
  strokePath('M6,-34q8,-10 18,0t20,4M6,34q8,10 18,0t20,-4M244,-22V22M258,-22V22', INK, { width: 5 }),
  strokePath('M-6,-9L236,-5M-6,0H236M-6,9L236,5M22,-16V16', GOLD[2], { width: 2.5 }),
];

const drawLeg = (side: number): SceneNode =>
  createGroup(
    {
      x: side * 70,
      y: -190,
      scaleX: side,
      timeline: {
        keyframes: [
          { frame: 0, rotation: 0 },
          { frame: 26, rotation: -42 },
          { frame: 54, rotation: 0 },
        ],
        cycles: 2,
        delay: side > 0 ? 0 : 60,
      },
    },
    fillPath(createTaper('M0,0Q10,80 0,164', { startWidth: 52, endWidth: 30 }), FACE[1]),
    fillPath('M-22,152H18Q70,160 72,190H-24Z', INK),
    strokePath('M4,158h22v18h-22Z', GOLD[1], { width: 6 }),
  );

/** The origin is on the floor. */
export function drawFiddler(): SceneNode {
  const waistcoat = mirrorPath('M22,-300L60,-470Q130,-460 158,-400Q140,-320 176,-250Q110,-196 60,-186Z');
  return createGroup(
    {
      x: 500,
      y: 1462,
      scale: 1.06,
      enter: { delay: 26, duration: 46, scale: 0, easing: 'overshoot' },
      timeline: { keyframes: createHop({ height: 26, squash: 0.03, duration: 56 }), cycles: 4 },
    },
    [-1, 1].map(drawLeg),
    drawFleece({ y: -310, radius: 190, lobeCount: 17 }),
    fillPath(waistcoat, GREEN[1]),
    [0, 90].map((rotation) =>
      fillPath(createStripes(waistcoat, { width: 14, gap: 26, rotation }), FOREST[1], { opacity: 0.45 }),
    ),
    strokePath(
      createDots([
        [-48, -290],
        [-60, -246],
      ]),
      GOLD[1],
      { width: 17 },
    ),
    fillPath(createTaper('M160,-380Q260,-330 296,-452', { startWidth: 50, endWidth: 32 }), FACE[1]),
    createGroup({ x: 96, y: -420, rotation: -12 }, drawFiddle()),
    strokePath('M300,-440l-4,-22', FACE[1], { width: 32 }),
    createGroup(
      { x: -14, y: -530, rotation: 10, oscillate: { rotation: 3, cycles: 2 } },
      drawHead(),
      createGroup({ x: -10, y: -86, rotation: -12, scale: 0.85 }, drawTopHat()),
    ),
    createGroup(
      { pivot: [-150, -390], oscillate: { rotation: 7, cycles: 6 } },
      strokePath('M24,-290L222,-560', ORANGE[0], { width: 8 }),
      strokePath('M38,-286L226,-548', GOLD[2], { width: 4 }),
      fillPath(createTaper('M-150,-380Q-110,-270 36,-304', { startWidth: 52, endWidth: 34 }), FACE[1]),
      drawFleece({ x: -152, y: -392, radius: 52, lobeCount: 8 }),
    ),
  );
}

export const drawLamb = (placement: Placement, delay: number): SceneNode =>
  createGroup(
    {
      ...placement,
      enter: { delay: 60, duration: 40, scale: 0, easing: 'overshoot' },
      timeline: { keyframes: createHop({ height: 110 }), cycles: 2, delay },
    },
    strokePath('M-60,-110L-70,-10M60,-110L70,-10M-130,-230q-60,-10 -70,-70M130,-230q60,-10 70,-70', FACE[1], {
      width: 36,
    }),
    drawFleece({ y: -220, radius: 150, lobeCount: 13 }),
    fillPath(mirrorPath('M0,-250L70,-286V-214Z'), GREEN[1]),
    createGroup({ y: -380, rotation: -8 }, drawHead()),
  );
