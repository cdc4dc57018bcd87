import {
  brushPath,
  createDots,
  createEllipse,
  createGroup,
  createPopIn,
  createRectangle,
  createStripes,
  drawAnemone,
  drawBrushedShape,
  drawCloudBank,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawPeony,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  toPoint,
  transformPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, CRUST, INK, LEAF, ORANGE, RED, YELLOW } from '../brunch-shared/palette';
import { drawBlueberries, drawCoffeeCup, drawCroissant, drawOrangeHalf, drawStrawberries } from '../brunch-shared/food';
import { drawEggCup, drawMokaPot, drawToaster } from './toaster';

const WINDOW = 'M130,1240V420C130,170 320,76 540,76C760,76 950,170 950,420V1240Z';
const SKY = '#fff0c8';

const MINT: Tones = ['#3c9c88', '#7ccfb4', '#d0f2dc'];

function drawTiles(): SceneNode[] {
  const centers = [
    ...mapRange(10, (row) => [40, 1040].map((x) => ({ x, y: row * 140 + 10 }))).flat(),
    ...mapRange(6, (column) => ({ x: 183 + column * 143, y: 10 })),
  ];
  return [
    fillPath('M0,0H1080V1620H0Z', BLUE[1], { holes: WINDOW }),
    strokePath(repeatPath('M-70,-70H70V70H-70Z', centers), BLUE[0], { width: 5 }),
    fillPath(repeatPath(repeatRadially('M10,0Q34,-26 56,0Q34,26 10,0Z', { count: 4, error: 0 }), centers), BLUE[2]),
    strokePath(repeatPath(repeatRadially('M30,30l14,14', { count: 4, error: 0 }), centers), CREAM, { width: 8 }),
    strokePath(createDots(centers.map(toPoint)), YELLOW[1], { width: 20 }),
  ];
}

const drawSunrise = (): SceneChild[] => [
  drawPaintedBand('M-20,566H1100', { color: '#84ccdc', markCount: 0 }),
  drawPaintedBand('M-20,800Q540,760 1100,800', { color: '#54acd4', markCount: 22 }),
  createGroup(
    { x: 540, y: 1110, enter: { delay: 4, duration: 80, scale: 0 } },
    createGroup(
      { spin: 20 },
      fillPath(repeatRadially('M0,0L540,-36V36Z', { count: 18, error: 0 }), CREAM, { opacity: 0.4 }),
    ),
  ),
  drawCloudBank('M100,1090Q540,1260 980,1090', { count: 11, radius: 84, tones: ['#c4e0ec', CREAM, '#ffffff'] }),
  drawPaintedBand('M-20,1170H1100', { color: CREAM, markCount: 0 }),
];

function drawCurtain(side: number): SceneNode {
  const drape = 'M110,560H300C290,760 250,900 160,990C200,1070 220,1150 216,1240H110Z';
  return createGroup(
    { x: 540 - side * 540, scaleX: side },
    fillPath(drape, CREAM),
    [0, 90].map((rotation) => fillPath(createStripes(drape, { width: 24, rotation }), RED[1], { opacity: 0.45 })),
    brushPath('M180,570Q180,820 130,990M244,570Q234,820 146,990M146,1000Q176,1120 170,1236', RED[0], {
      width: 12,
      opacity: 0.4,
    }),
    strokePath('M110,984Q140,1006 168,990', YELLOW[1], { width: 16 }),
  );
}

/** The lowered blind is the background of the title. */
const drawBlindHem = (): SceneNode[] => [
  fillPath(`M120,550V572${'a30,30 0 0 0 60,0'.repeat(14)}V550Z`, RED[1]),
  strokePath(createDots(mapRange(14, (index) => [150 + index * 60, 578])), CREAM, { width: 12 }),
];

const drawWindowFrame = (): SceneNode[] => [
  strokePath(WINDOW, BLUE[0], { width: 56 }),
  strokePath(WINDOW, CREAM, { width: 40 }),
  strokePath(WINDOW, MINT[1], { width: 8 }),
  fillPath(createRectangle({ x: 80, y: 1220, width: 920, height: 44, cornerRadius: 12 }), CREAM),
];

const drawTrailingPlant = (side: number): SceneNode =>
  createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 20, scale: 0 }, oscillate: { rotation: 1, phase: side / 4 } },
    [
      `M40,-20Q130,260 80,${560 + side * 50}`,
      'M0,20Q220,110 420,40',
      'M20,0Q170,120 150,330',
      'M0,60Q50,240 20,420',
    ].map((stem, index) =>
      drawSprig(stem, {
        leafCount: 9,
        leafLength: 96 - index * 6,
        width: 32,
        tones: index % 2 ? ['#3c8c58', '#78bc6c', '#d8f0a8'] : LEAF,
      }),
    ),
  );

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

export const design: DesignSource = {
  occasionId: 'brunch',
  name: 'Rise and shine',
  description:
    'Two slices of toast leap from a red toaster in front of a sunny kitchen window with gingham curtains and blue tiles.',
  titleColor: BLUE[0],
  accentColor: RED[0],
  backgroundColor: SKY,
  focusY: 960,
  posterFrame: 124,
  drawScene: () => [
    drawSunrise(),
    [1, -1].map(drawCurtain),
    drawBlindHem(),
    drawTiles(),
    drawWindowFrame(),
    [1, -1].map(drawTrailingPlant),
    drawCounter(),
    createGroup({ x: 150, y: 1410, enter: createPopIn(34) }, drawMokaPot()),
    createGroup({ x: 970, y: 1400, enter: createPopIn(40) }, drawFlowerJug()),
    drawToaster(),
    createGroup({ x: 150, y: 1580, scale: 1.05, enter: createPopIn(48) }, drawCoffeeCup(BLUE)),
    createGroup({ x: 880, y: 1580, scale: 0.85, enter: createPopIn(54) }, drawEggCup()),
    createGroup({ x: 1030, y: 1550, rotation: 24, enter: createPopIn(60) }, drawAvocado()),
    createGroup({ x: 550, y: 1570, enter: createPopIn(64) }, drawBreakfastPlate()),
  ],
};
