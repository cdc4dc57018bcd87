import {
  brushPath,
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createSpline,
  drawAnemone,
  drawBrushedShape,
  drawFlorets,
  drawLeaves,
  drawPeony,
  drawRose,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, CRUMB, CRUST, INK, LEAF, ORANGE, RED, YELLOW } from '../brunch-shared/palette';
import { drawBlueberries, drawCoffeeCup, drawCroissant, drawOrangeHalf, drawStrawberries } from '../brunch-shared/food';
import { drawEggCup, drawMokaPot, drawToaster } from './toaster';

const BREAD =
  'M116,1340V470Q116,430 92,400C20,300 70,96 320,84Q450,80 540,116Q630,80 760,84C1010,96 1060,300 988,400Q964,430 964,470V1340Z';
const EGG_WHITE = createSpline([
  [540, 570],
  [720, 580],
  [820, 690],
  [906, 820],
  [880, 980],
  [890, 1160],
  [740, 1290],
  [540, 1300],
  [300, 1280],
  [190, 1130],
  [204, 960],
  [176, 790],
  [290, 690],
  [380, 580],
]);
const MINT: Tones = ['#3c9c88', '#7ccfb4', '#d0f2dc'];

function drawTiles(): SceneNode[] {
  const centers = mapRange(80, (index) => ({ x: (index % 8) * 144 + 36, y: Math.floor(index / 8) * 144 + 40 })).filter(
    ({ x, y }) => x < 200 || x > 880 || y < 200,
  );
  return [
    fillPath('M0,0H1080V1620H0Z', BLUE[1]),
    strokePath(
      joinRange(10, (index) => `M${index * 144 - 36},0V1400M0,${index * 144 - 32}H1080`),
      BLUE[0],
      { width: 6 },
    ),
    fillPath(repeatPath(repeatRadially('M10,0Q34,-26 56,0Q34,26 10,0Z', { count: 4, error: 0 }), centers), BLUE[2]),
    strokePath(repeatPath(repeatRadially('M30,30l14,14', { count: 4, error: 0 }), centers), CREAM, { width: 8 }),
    strokePath(createDots(centers.map(({ x, y }) => [x, y])), YELLOW[1], { width: 20 }),
  ];
}

const drawBread = (): SceneNode[] => [
  strokePath(transformPath(BREAD, { x: 14, y: 18 }), BLUE[0], { width: 50 }),
  fillPath(BREAD, CRUMB[2]),

  fillPath(
    createDryBrush(transformPath(BREAD, { x: 43, y: 40, scaleX: 0.92, scaleY: 0.98 }), {
      spread: 44,
      count: 110,
      length: 120,
      width: 8,
    }),
    CRUMB[1],
  ),
  strokePath(BREAD, CRUST[1], { width: 48 }),
  fillPath(createDryBrush(BREAD, { spread: 36, count: 80, length: 120, width: 7 }), CRUST[0]),
];

/** The yolk rises like the sun. */
const drawFriedEgg = (): SceneNode[] => [
  createGroup(
    { pivot: [540, 1100], enter: { delay: 0, scale: 0 } },
    strokePath(transformPath(EGG_WHITE, { x: 3, y: 5 }), CRUMB[0], { width: 14 }),
    fillPath(EGG_WHITE, '#ffffff'),
  ),
  createGroup(
    { x: 540, y: 950, scale: 0.84, enter: { delay: 4, duration: 70, y: 300, scale: 0.3, fade: false } },
    createGroup(
      { spin: 30 },
      fillPath(repeatRadially('M322,-20L404,0L322,20Z', { count: 12, error: 0 }), YELLOW[1]),
      fillPath(repeatRadially('M322,-14L376,0L322,14Z', { count: 12, phase: 15, error: 0 }), ORANGE[1]),
    ),
    drawBrushedShape(createBlob({ radius: 304, error: 0.01 }), { tones: YELLOW, shadeWidth: 36 }),
    brushPath('M-244,-90Q-210,-200 -110,-240', CREAM, { width: 26 }),
  ),
];

const drawCounter = (): SceneNode[] => [
  fillPath('M0,1300H1080V1620H0Z', MINT[2]),
  fillPath(
    joinRange(9, (index) => `M${540 + (index - 4) * 130 - 32},1300h64L${540 + (index - 4) * 190 + 47},1620h-94Z`),
    MINT[1],
  ),
  strokePath('M0,1300H1080', MINT[0], { width: 8 }),
  fillPath(
    createEllipse({ x: 550, y: 1414, radius: 300, radiusY: 28 }) +
      createEllipse({ x: 150, y: 1400, radius: 106, radiusY: 18 }),
    MINT[0],
    { opacity: 0.7 },
  ),
];

const drawFlowerJug = (): SceneNode[] => [
  createGroup(
    { y: -180, oscillate: { rotation: 2 } },
    strokePath('M0,0Q-10,-140 -50,-240M0,0Q30,-200 40,-380M0,0Q40,-80 76,-170', LEAF[1], { width: 8 }),
    drawLeaves(
      [
        { rotation: -140, scale: 1.3 },
        { rotation: -80, scale: 1.7 },
        { x: 24, y: -200, rotation: -50, scale: 1.1 },
        { x: 30, y: -250, rotation: -130 },
      ],
      { tones: LEAF, width: 18 },
    ),
    createGroup(
      { x: 40, y: -400, scale: 0.78 },
      drawPeony({ tones: ['#dc6078', '#f898a4', '#ffd4d0'], centerColor: YELLOW[1] }),
    ),
    createGroup({ x: -50, y: -230, scale: 0.66 }, drawAnemone({ tones: RED, centerColor: INK })),
    createGroup({ x: 80, y: -160, scale: 0.6 }, drawRose({ tones: ORANGE, centerColor: RED[0] })),
  ),
  ...drawBrushedShape('M-46,-200H46Q34,-160 66,-110C96,-50 70,4 0,4C-70,4 -96,-50 -66,-110Q-34,-160 -46,-200Z', {
    tones: YELLOW,
    shadeWidth: 16,
  }),
  ...drawFlorets([[-4, -66]], { radius: 32, color: CREAM, centerColor: RED[1] }),
];

function drawAvocado(): SceneNode[] {
  const outline = 'M0,-110C46,-110 50,-50 72,-6C104,70 50,104 0,104C-50,104 -104,70 -72,-6C-50,-50 -46,-110 0,-110Z';
  return [
    fillPath(transformPath(outline, { x: 8, y: 8, scale: 1.04 }), LEAF[0]),
    fillPath(outline, LEAF[2]),
    fillPath(transformPath(outline, { scale: 0.8, y: 4 }), '#eef0a4'),
    ...drawShadedShape(createEllipse({ y: 32, radius: 38 }), {
      tones: ['#6c3018', CRUST[0], CRUST[2]],
      shadeWidth: 8,
      highlight: 'M-24,30Q-20,8 0,6',
    }),
  ];
}

const drawBreakfastPlate = (): SceneNode[] => [
  fillPath(createEllipse({ y: 4, radius: 256, radiusY: 104 }), BLUE[1]),
  strokePath(createDots(samplePath(createEllipse({ y: 4, radius: 238, radiusY: 90 }), { count: 40 })), CREAM, {
    width: 7,
  }),
  fillPath(createEllipse({ y: 6, radius: 220, radiusY: 78 }), CREAM),
  createGroup({ x: 120, y: -36, scale: 0.8 }, drawOrangeHalf()),
  createGroup({ x: -70, y: -46, rotation: -8, scale: 0.95 }, drawCroissant()),
  ...drawStrawberries([{ x: 60, y: 0, rotation: -30 }]),
  ...drawBlueberries([
    [-60, 22],
    [-14, 26],
    [176, 16],
  ]),
];

const drawPopIn = (placement: Placement, delay: number, nodes: SceneNode[]): SceneNode =>
  createGroup({ ...placement, enter: { delay, duration: 40, scale: 0, easing: 'overshoot' } }, nodes);

export const design: DesignSource = {
  occasionId: 'brunch',
  name: 'Sunny side up',
  description:
    'Two slices of toast leap from a red toaster as a fried egg rises like the sun on a giant slice of bread, against blue kitchen tiles.',
  titleColor: BLUE[0],
  accentColor: RED[0],
  backgroundColor: CRUMB[2],
  focusY: 1020,
  posterFrame: 124,
  drawScene: () => [
    drawTiles(),
    drawBread(),
    drawFriedEgg(),
    drawCounter(),
    drawPopIn({ x: 164, y: 1396 }, 34, drawMokaPot()),
    drawPopIn({ x: 970, y: 1390 }, 40, drawFlowerJug()),
    drawToaster(),
    drawPopIn({ x: 130, y: 1580, scale: 1.05 }, 48, drawCoffeeCup(BLUE)),
    drawPopIn({ x: 880, y: 1560, scale: 0.85 }, 54, drawEggCup()),
    drawPopIn({ x: 1030, y: 1550, rotation: 24 }, 60, drawAvocado()),
    drawPopIn({ x: 550, y: 1590 }, 64, drawBreakfastPlate()),
  ],
};
