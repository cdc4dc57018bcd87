import {
  createBlob,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createStripes,
  drawBerrySprig,
  drawMapleLeaves,
  drawPaintedShape,
  drawSprig,
  fillPath,
  getSpiralPoints,
  mapRange,
  repeatPath,
  repeatRadially,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneNode,
} from '../../kit';
import {
  CHESTNUT,
  CRANBERRY,
  CREAM,
  drawLeafPile,
  drawPie,
  GOLD,
  OLIVE,
  ORANGE,
  SAGE,
} from '../thanksgiving-shared/harvest';
import { drawCornucopia } from './horn';
import { CATCH_FRAME, drawSquirrel } from './squirrel';

const MULBERRY = '#44182a';

function drawBackdrop(): SceneNode[] {
  const sprigs = mapRange(99, (index) => ({
    x: (index % 9) * 130 + (Math.floor(index / 9) % 2) * 65,
    y: 40 + Math.floor(index / 9) * 120,
  }));
  const cloth = 'M0,1250H1080V1620H0Z';
  return [
    fillPath(
      repeatPath(
        'M0,22Q-26,16 -24,-8Q0,-4 0,22Q0,-4 24,-8Q26,16 0,22ZM0,2Q-14,-14 0,-30Q14,-14 0,2Z',
        sprigs.filter(({ y }) => y > 580),
      ),
      '#682838',
    ),
    drawPaintedShape(createEllipse({ x: 540, y: 1010, radius: 440 }), { color: '#782830', markCount: 40 }),
    fillPath(cloth, '#2c5854'),
    ...[0, 90].flatMap((rotation) => [
      fillPath(createStripes(cloth, { width: 50, gap: 70, rotation }), SAGE[1], { opacity: 0.35 }),
      fillPath(createStripes(cloth, { width: 4, gap: 116, rotation }), GOLD[1], { opacity: 0.7 }),
    ]),
    fillPath(
      createDryBrush('M140,1400Q500,1440 800,1290', { spread: 80, count: 36, length: 240, width: 16 }),
      '#1c3838',
    ),
  ];
}

function drawSunflower(placement: Placement): SceneNode {
  const petal = 'M30,0Q64,-28 104,0Q64,28 30,0Z';
  return createGroup(
    placement,
    fillPath(repeatRadially(petal, { count: 13, error: 3 }), GOLD[0]),
    fillPath(repeatRadially(transformPath(petal, { scale: 0.92 }), { count: 13, phase: 14, error: 3 }), GOLD[1]),
    fillPath(createBlob({ radius: 44, error: 0.03 }), CHESTNUT[0]),
    strokePath(createDots(getSpiralPoints(26, { spacing: 7 })), CHESTNUT[2], {
      width: 6,
    }),
  );
}

function drawGarland(side: 1 | -1): SceneNode {
  const region =
    side === 1 ? 'M-30,-30H520L300,40Q90,60 70,240L20,560H-30Z' : 'M-30,-30H500L280,36Q80,70 76,260L30,480H-30Z';
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 8 + side * 6, duration: 60, x: -300, y: -260, fade: false } },
    drawSprig('M0,380Q70,560 30,740', { leafCount: 9, leafLength: 84, tones: SAGE }),
    drawLeafPile(region, { count: 30, scale: 1, rotation: 50, layers: [OLIVE, CRANBERRY, GOLD, ORANGE] }),
    ['M60,300Q130,420 110,540', 'M220,60Q340,130 450,110'].map((stem) =>
      drawBerrySprig(stem, { berryCount: 7, stemColor: GOLD[0], color: side === 1 ? CREAM : CRANBERRY[2] }),
    ),
    drawSunflower(side === 1 ? { x: 100, y: 100, scale: 1.15 } : { x: 70, y: 190, scale: 0.9 }),
  );
}

const drawFallingLeaves = (): SceneNode[] =>
  [
    { x: 90, tones: ORANGE },
    { x: 1010, tones: GOLD },
    { x: 50, tones: CRANBERRY },
  ].map(({ x, tones }, index) =>
    createGroup(
      {
        x,
        y: 520,
        timeline: {
          keyframes: createDrift({ y: 640, rotation: 200, vanish: 'scale' }),
          delay: index * 80,
          playsInIntro: true,
        },
      },
      drawMapleLeaves([{ x: -30, scale: 0.62 }], tones),
    ),
  );

const drawTableFront = (): SceneNode =>
  createGroup(
    { enter: { delay: 20, duration: 56, y: 300, fade: false } },
    drawLeafPile('M-20,1470L100,1560L340,1620H760L1000,1570L1100,1480V1660H-20Z', {
      count: 26,
      scale: 1,
      rotation: -90,
      layers: [OLIVE, CRANBERRY, GOLD, ORANGE],
    }),
    drawPie({ x: 500, y: 1586, scale: 1.2 }),
    drawSunflower({ x: 90, y: 1540 }),
  );

export const design: DesignSource = {
  occasionId: 'thanksgiving',
  name: 'Horn of plenty',
  description:
    'A wicker cornucopia spills pumpkins, corn and fruit onto a plaid cloth, and a red squirrel catches a falling acorn beside the pie.',
  titleColor: CREAM,
  accentColor: GOLD[1],
  backgroundColor: MULBERRY,
  isCover: true,
  focusY: 1000,
  posterFrame: CATCH_FRAME + 24,
  drawScene: () => [
    drawBackdrop(),
    drawCornucopia(),
    drawFallingLeaves(),
    drawGarland(1),
    drawGarland(-1),
    drawTableFront(),
    drawSquirrel(),
  ],
};
