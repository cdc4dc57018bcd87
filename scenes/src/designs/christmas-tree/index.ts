import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  createSparkle,
  createStar,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawBaubles, drawBoughs, drawRibbonBow } from '../christmas-shared/ornaments';
import { CREAM, FIR, GOLD, LIT_FIR, PINK, RED } from '../christmas-shared/palette';
import { drawCat, drawGift, drawTrain } from './toys';

const WALL = '#fadbcf';
const WALL_PATTERN = '#f4bfb4';
const VELVET: Tones = ['#6e1222', '#a51f30', '#cf4446'];
const RUG: Tones = ['#78b0ac', '#a6d2c8', CREAM];
const FLOOR = '#8c4a34';
const TIERS = [
  { top: 1010, bottom: 1250, halfWidth: 340 },
  { top: 900, bottom: 1116, halfWidth: 280 },
  { top: 800, bottom: 990, halfWidth: 218 },
  { top: 710, bottom: 874, halfWidth: 156 },
  { top: 626, bottom: 768, halfWidth: 94 },
];

function drawRoom(): SceneNode[] {
  const diamonds = mapRange(81, (index) => ({ x: 100 + (index % 9) * 110, y: 10 + Math.floor(index / 9) * 160 }));
  const rug = { x: 540, y: 1500 };
  return [
    fillPath(repeatPath('M0,-80L55,0L0,80L-55,0Z', diamonds), {
      type: 'linear',
      start: [0, 380],
      end: [0, 900],
      stops: [
        [0, '#f9d5c9'],
        [1, WALL_PATTERN],
      ],
    }),
    fillPath(
      repeatPath(
        createSparkle({ radius: 15 }),
        diamonds.filter(({ y }) => y > 560).map(({ x, y }) => ({ x: x + 55, y })),
      ),
      GOLD[0],
    ),
    fillPath('M0,1270H1080V1330H0Z', CREAM),
    fillPath('M0,1322H1080V1620H0Z', FLOOR),
    fillPath(createDryBrush('M0,1350H1080M0,1400H1080', { spread: 40, count: 14, length: 160 }), '#b56c48'),
    fillPath(createEllipse({ ...rug, radius: 760, radiusY: 160 }), RUG[1]),
    strokePath(createEllipse({ ...rug, radius: 720, radiusY: 138 }), RUG[2], { width: 14 }),
    fillPath(createDryBrush('M90,1410H680M780,1454H1020', { spread: 44, count: 24, length: 170, width: 10 }), RUG[0]),
    strokePath(createDots(samplePath(createEllipse({ ...rug, radius: 680, radiusY: 114 }), { count: 90 })), RUG[2], {
      width: 9,
    }),
    strokePath(
      joinRange(28, (index) => `M${index * 40},1552l-6,30`),
      FLOOR,
      { width: 13, cap: 'butt' },
    ),
    strokePath('M0,1558H1080M0,1574H1080', '#4a3a40', { width: 5 }),
  ];
}

function drawCurtain(): SceneNode[] {
  const drape = 'M-20,-20H210C200,300 170,640 56,880C96,1040 120,1220 116,1370Q84,1392 56,1372Q20,1394 -20,1376Z';
  return [
    fillPath(drape + 'M-220,0H0V1376H-220Z', VELVET[1]),
    brushPath(
      'M50,0C54,300 44,620 10,880M124,0C120,300 100,620 30,880M184,0C176,300 146,640 48,880M14,890Q16,1140 10,1380M36,890Q66,1140 60,1376',
      VELVET[0],
      { width: 26 },
    ),
    fillPath(
      createDryBrush('M88,80C84,330 70,620 26,840M156,80C148,330 120,620 50,830M56,940Q94,1160 92,1350', {
        spread: 16,
        count: 9,
        length: 210,
        width: 7,
      }),
      VELVET[2],
    ),
    strokePath('M210,-20C200,300 170,640 56,880C96,1040 120,1220 116,1366', GOLD[1], { width: 7 }),
    strokePath(createDots(samplePath('M222,0C212,300 182,640 70,878', { count: 28 })), GOLD[0], { width: 14 }),
    strokePath('M-10,866Q30,900 62,878M34,890V940', GOLD[1], { width: 13 }),
    fillPath(createEllipse({ x: 34, y: 946, radius: 14 }) + 'M24,954H44L56,1020Q34,1030 12,1020Z', GOLD[1]),
    strokePath('M22,960H46M28,970l-4,48M40,970l4,48', GOLD[0], { width: 4 }),
  ];
}

function drawTier({ top, bottom, halfWidth }: (typeof TIERS)[number]): SceneNode[] {
  const random = createRandom(top);
  const tips = samplePath(`M${halfWidth},${bottom - 26}Q0,${bottom + halfWidth * 0.3} ${-halfWidth},${bottom - 26}`, {
    count: Math.round(halfWidth / 26) + 2,
  });
  const hem = tips.slice(1).map(({ x, y }, index) => {
    const notchX = (x + tips[index].x) * 0.46;
    const notchY = y - random.getBetween(24, 40);
    return `Q${notchX + 10},${y - 6} ${notchX},${notchY}Q${notchX - 8},${y - 6} ${x},${y}`;
  });
  const outline = `M0,${top - 24}Q${halfWidth * 0.42},${bottom - 60} ${halfWidth},${bottom - 26}${hem.join('')}Q${-halfWidth * 0.42},${bottom - 60} 0,${top - 24}Z`;
  const bristles = tips
    .map(({ x, y }) => `M${x * 0.66},${y - 70}Q${x * 0.74},${y - 40} ${x * 0.94},${y - 12}`)
    .join('');
  return [
    fillPath(transformPath(outline, { y: 26 + bottom * 0.06, scale: 0.94 }), FIR[0]),
    fillPath(outline, FIR[1]),
    fillPath(intersectPaths(createDryBrush(bristles, { spread: 34, count: 6, length: 60, width: 7 }), outline), FIR[2]),
  ];
}

function drawDecorations(): SceneNode[] {
  const swags = [
    'M-60,780Q10,830 88,812',
    'M-116,916Q-10,960 112,896',
    'M-150,1024Q30,1106 206,1054',
    'M-270,1194Q0,1250 204,1140',
  ];
  const lights = scatterPoints('M0,670L290,1230H-290Z', { count: 36, minDistance: 56 });
  const place = (points: Point[]): Placement[] => points.map(([x, y]) => ({ x, y, scale: 0.3 + (y - 600) / 2300 }));
  return [
    createGroup(
      { enter: { delay: 44, duration: 30 } },
      strokePath(swags.map((swag, index) => createDots(samplePath(swag, { count: 11 + index * 7 }))).join(''), CREAM, {
        width: 13,
      }),
    ),
    mapRange(3, (phase) => {
      const dots = createDots(lights.filter((_, index) => index % 3 === phase));
      return createGroup(
        { enter: { delay: 66 + phase * 10, duration: 20 }, oscillate: { opacity: 0.75, cycles: 2, phase: phase / 3 } },
        strokePath(dots, GOLD[1], { width: 28, opacity: 0.35 }),
        strokePath(dots, GOLD[2], { width: 12 }),
      );
    }),
    createGroup(
      { enter: { delay: 48, y: -40, easing: 'overshoot' } },
      drawBaubles(
        place([
          [26, 748],
          [-84, 862],
          [96, 982],
          [-130, 1116],
          [44, 1268],
          [-272, 1244],
        ]),
        RED,
      ),
      drawBaubles(
        place([
          [70, 862],
          [-40, 1000],
          [130, 1126],
          [-90, 1270],
        ]),
        GOLD,
      ),
      drawBaubles(
        place([
          [-36, 736],
          [-4, 884],
          [-160, 984],
          [4, 1146],
          [-228, 1124],
          [180, 986],
          [160, 1244],
        ]),
        PINK,
      ),
    ),
  ];
}

function drawTree(): SceneNode {
  const star = createStar({ radius: 62, innerRatio: 0.5 });
  return createGroup(
    { x: 530 },
    fillPath('M-34,1240H34V1380H-34Z', '#5a3024'),
    TIERS.map((tier, index) =>
      createGroup(
        { pivot: [0, tier.bottom], enter: { delay: 6 + index * 7, duration: 36, scale: 0, easing: 'overshoot' } },
        drawTier(tier),
      ),
    ),
    drawDecorations(),
    createGroup(
      { y: 612, enter: { delay: 76, duration: 40, scale: 0, rotation: -140 }, oscillate: { scale: 0.05, cycles: 2 } },
      strokePath(repeatRadially('M0,50V72', { count: 5, error: 0 }), GOLD[0], { width: 5 }),
      fillPath(star, GOLD[1]),
      fillPath(repeatRadially('M0,0V-62L18,-25Z', { count: 5, error: 0 }), GOLD[0]),
    ),
  );
}

function drawGarland(): SceneNode {
  return createGroup(
    { enter: { delay: 4, y: -160, fade: false } },
    drawBoughs(
      [
        [-20, 60, 60, 1.2],
        [1100, 50, 122, 1.2],
        [0, 30, 12, 1.2],
        [1080, 40, 170, 1.2],
        [190, 50, 6, 1],
        [890, 56, 178, 1],
        [540, 40, 172, 1],
        [540, 36, 12, 1],
      ],
      FIR,
    ),
    drawBoughs(
      [
        [20, 20, 38, 0.9],
        [1060, 10, 140, 0.9],
        [220, 10, 22, 0.75],
        [860, 10, 160, 0.75],
        [540, 30, 184, 0.7],
        [540, 30, -4, 0.7],
      ],
      LIT_FIR,
    ),
    drawBaubles(
      [
        { x: 70, y: 96, scale: 0.9, rotation: 10 },
        { x: 812, y: 82, scale: 0.6 },
        { x: 340, y: 66, scale: 0.5 },
      ],
      GOLD,
    ),
    drawBaubles(
      [
        { x: 1004, y: 110, scale: 0.84, rotation: -12 },
        { x: 200, y: 72, scale: 0.62 },
        { x: 920, y: 44, scale: 0.5 },
      ],
      PINK,
    ),
    createGroup({ x: 540, y: 62, scale: 0.95 }, drawRibbonBow(RED)),
  );
}

function drawScene(): SceneNode[] {
  const curtain = drawCurtain();
  return [
    ...drawRoom(),
    createGroup({ enter: { delay: 0, duration: 70, x: 200, fade: false } }, curtain),
    createGroup({ x: 1080, scaleX: -1, enter: { delay: 0, duration: 70, x: 200, fade: false } }, curtain),
    drawTree(),
    createGroup(
      { y: -26, enter: { delay: 36, y: 50 } },
      createGroup(
        { x: 190, y: 1420 },
        drawGift({ width: 150, height: 190, paper: LIT_FIR, ribbon: GOLD, pattern: 'dots' }),
      ),
      createGroup(
        { x: 560, y: 1424 },
        drawGift({ width: 150, height: 100, paper: GOLD, ribbon: RED, pattern: 'dots' }),
      ),
      createGroup(
        { x: 370, y: 1440 },
        drawGift({ width: 210, height: 120, paper: [RED[0], RED[1], CREAM], ribbon: LIT_FIR, pattern: 'stripes' }),
      ),
    ),
    createGroup({ x: 900, y: 1452, enter: { delay: 44, x: 360, fade: false } }, drawCat()),
    drawGarland(),
    createGroup(
      {
        y: 1566,
        timeline: {
          keyframes: [
            { frame: 0, x: -150, easing: 'linear' },
            { frame: 240, x: 1520 },
          ],
        },
      },
      drawTrain(),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'christmas',
  name: 'Trim the tree',
  description: 'A toy train circles a lit Christmas tree between red curtains while a ginger cat bats at a bauble.',
  titleColor: '#9c1c2a',
  accentColor: '#17503c',
  backgroundColor: WALL,
  isCover: true,
  focusY: 1060,
  posterFrame: 122,
  drawScene,
};
