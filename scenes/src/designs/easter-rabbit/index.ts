import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createScallop,
  drawAnemone,
  drawBrushedShape,
  drawCloudBank,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawShadedShape,
  drawSprig,
  fillPath,
  intersectPaths,
  joinRange,
  mixColors,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  subtractPaths,
  type DesignSource,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import {
  BLUE,
  CORAL,
  CREAM,
  drawButterfly,
  drawDaffodil,
  drawEgg,
  drawTulip,
  LEAF,
  LILAC,
  MINT,
  PINK,
  YELLOW,
} from '../easter-shared/spring';
import { drawGiantEgg, drawRabbit } from './rabbit';

const SKY = '#fdf0b8';
const OPENING = 'M540,60C860,60 1026,480 1026,980C1026,1380 820,1590 540,1590S54,1380 54,980C54,480 220,60 540,60Z';

function drawCherryTree(placement: Placement): SceneNode {
  const crown = createScallop({ y: -170, radius: 116, lobeCount: 10, depth: 0.14 });
  return createGroup(
    placement,
    drawBrushedShape(crown, { tones: ['#ec7c9c', '#f8a8bc', PINK[2]], shadeWidth: 20 }),
    brushPath('M0,30Q-8,-90 4,-200M0,-70Q-40,-110 -54,-170M0,-90Q40,-120 56,-180', '#94584c', { width: 18, peak: 0.1 }),
    strokePath(createDots(scatterPoints(crown, { count: 24, minDistance: 30 })), CREAM, { width: 11 }),
  );
}

function drawMeadow(): SceneChild[] {
  const lawn = 'M60,1200H1020V1560H60Z';
  return [
    drawPaintedBand('M-20,660Q540,600 1100,660', { color: '#fde0b8', markCount: 22 }),
    drawPaintedBand('M-20,830Q540,780 1100,820', { color: '#fcccc0', markCount: 22 }),
    [PINK[1], YELLOW[1], MINT[1], BLUE[1]].map((color, index) => {
      const radius = 330 - index * 30;
      const arc = `M${620 - radius},1000A${radius},${radius} 0 0 1 ${620 + radius},1000`;
      return strokePath(arc, mixColors(color, CREAM, 0.3), {
        width: 31,
        drawOn: { delay: 20 + index * 6, duration: 60 },
      });
    }),
    ['M60,700Q150,660 230,700', 'M800,640Q900,590 1020,630'].map((spine) =>
      drawCloudBank(spine, { count: 5, radius: 44, tones: ['#f8dcd4', CREAM, '#ffffff'] }),
    ),
    drawCherryTree({ x: 930, y: 970 }),
    drawCherryTree({ x: 130, y: 990, scale: 0.8, scaleX: -1 }),
    drawPaintedBand('M-20,1000Q300,900 600,970Q860,920 1100,950', { color: '#b4dcac', markCount: 0 }),
    fillPath(`M0,1070H1080v12H0Z${joinRange(24, (index) => `M${index * 46},1170V1046l13,-18l13,18V1170Z`)}`, CREAM),
    drawPaintedBand('M-20,1120Q540,1170 1100,1110', { color: '#88c484', markCount: 14 }),
    strokePath(
      repeatPath(
        'M-10,-16L0,0L2,-22M0,0L13,-14',
        scatterPoints(lawn, { count: 36, minDistance: 60 }).map(([x, y]) => ({ x, y })),
      ),
      LEAF[1],
      { width: 4 },
    ),
    fillPath(createDryBrush('M150,1416H900', { spread: 50, count: 30, length: 240, width: 14 }), LEAF[1]),
  ];
}

function drawFrame(): SceneNode[] {
  const canvas = 'M0,0H1080V1620H0Z';
  const lace = createDots(samplePath(OPENING, { count: 110 }));
  const checks = [
    joinRange(14, (index) => `M${index * 80},0h40V1620h-40Z`),
    joinRange(20, (index) => `M0,${index * 80}v40H1080v-40Z`),
  ];
  return [
    fillPath(canvas, LILAC[2], { holes: OPENING }),
    ...checks.map((stripes) =>
      fillPath(intersectPaths(stripes, subtractPaths(canvas, OPENING)), LILAC[1], { opacity: 0.55 }),
    ),
    strokePath(lace, CREAM, { width: 44 }),
    strokePath(OPENING, LILAC[0], { width: 17 }),
    strokePath(lace, CREAM, { width: 7 }),
  ];
}

function drawBlossoms(side: 1 | -1): SceneNode {
  const blossoms: Point[] = [
    [70, 80],
    [126, 176],
    [44, 240],
    [206, 64],
    [320, 46],
    [40, 370],
  ];
  return createGroup(
    {
      x: 540 - side * 540,
      y: side * 14,
      scaleX: side,
      enter: { delay: 10, duration: 56, x: -300, y: -200, fade: false },
    },
    ['M-10,120Q70,300 40,500', 'M0,110Q180,40 400,50', 'M0,20Q120,110 170,210'].map((stem) =>
      drawSprig(stem, { leafCount: 8, leafLength: 72, tones: LEAF }),
    ),
    drawFlorets(
      [
        [230, 110],
        [262, 86],
        [90, 310],
        [70, 440],
        [160, 30],
      ],
      { radius: 20, color: BLUE[0], centerColor: CREAM },
    ),
    blossoms.map(([x, y], index) =>
      createGroup(
        { x, y, scale: 0.72 - index * 0.05, rotation: x * side },
        drawAnemone({
          tones: (index + side) % 2 ? [PINK[0], PINK[1], '#fbb4c0'] : [PINK[1], '#f8e4dc', CREAM],
          centerColor: YELLOW[1],
          stamenColor: YELLOW[0],
        }),
      ),
    ),
  );
}

function drawFlowerBed(side: 1 | -1): SceneNode {
  const blades = [-96, -76, -54, -28, -10].map((rotation, index) => ({
    x: 10 + index * 26,
    y: 1650,
    rotation,
    scale: 3.6 - index * 0.36,
  }));
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 16 + side * 6, duration: 56, y: 520, fade: false } },
    createGroup(
      { pivot: [40, 1620], oscillate: { rotation: 1.5, phase: side / 4 } },
      drawTulip({ x: 46, y: 1250 + side * 30, rotation: 2 }, side === 1 ? CORAL : LILAC),
      drawTulip({ x: 104, y: 1480 + side * 10, rotation: 12 }, side === 1 ? PINK : CORAL),
    ),
    drawLeaves(blades, { tones: LEAF, width: 9 }),
    drawDaffodil({ x: 60, y: 1540, scale: 0.9, rotation: side * 20 }, YELLOW),
    drawFlorets(
      [
        [180, 1590],
        [216, 1556],
        [236, 1604],
        [160, 1540],
      ],
      { radius: 24, color: BLUE[0], centerColor: CREAM },
    ),
  );
}

const drawPaintPot = (placement: Placement, tones: Tones): SceneNode =>
  createGroup(
    placement,
    drawShadedShape('M-44,-76H44L38,0Q0,14 -38,0Z', { tones: ['#dcd0d8', CREAM, CREAM], shadeWidth: 10 }),
    fillPath(
      'M-46,-78C-40,-98 40,-98 46,-78Q44,-62 24,-60C22,-30 4,-30 4,-56C-10,-50 -8,-16 -22,-20S-24,-58 -46,-66Z',
      tones[1],
    ),
    fillPath(createEllipse({ y: -79, radius: 34, radiusY: 8 }), tones[0]),
  );

const drawSupplies = (): SceneNode =>
  createGroup(
    { enter: { delay: 50, duration: 50, y: 260, fade: false } },
    drawPaintPot({ x: 520, y: 1490 }, PINK),
    drawPaintPot({ x: 430, y: 1540, scale: 0.9 }, YELLOW),
    drawEgg({ x: 660, y: 1510, scale: 0.68, rotation: 70, tones: BLUE, pattern: 'dots', patternColor: CORAL[1] }),
    drawEgg({ x: 780, y: 1480, scale: 0.72, rotation: 12, tones: YELLOW, pattern: 'zigzag', patternColor: CORAL[1] }),
    drawEgg({ x: 310, y: 1530, scale: 0.6, rotation: -20, tones: LILAC, pattern: 'stripes', patternColor: PINK[0] }),
  );

export const design: DesignSource = {
  occasionId: 'easter',
  name: 'The egg painter',
  description:
    'A rabbit in a gingham smock paints flowers on a giant Easter egg, in an egg-shaped lace frame among tulips and daffodils.',
  titleColor: '#5c3890',
  accentColor: '#a82c54',
  backgroundColor: SKY,
  isCover: true,
  focusY: 1000,
  posterFrame: 232,
  drawScene: () => [
    drawMeadow(),
    drawFrame(),
    drawBlossoms(1),
    drawBlossoms(-1),
    drawGiantEgg(),
    drawRabbit(),
    drawFlowerBed(1),
    drawFlowerBed(-1),
    drawSupplies(),
    drawButterfly({ x: 720, y: 600, rotation: 20, scale: 0.85 }, CORAL),
    drawButterfly({ x: 540, y: 610, rotation: -20, scale: 0.65 }, BLUE),
  ],
};
