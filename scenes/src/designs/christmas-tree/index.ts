import {
  brushPath,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  drawPaintedBand,
  drawRibbonBow,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawBaubles, drawBoughs } from '../christmas-shared/ornaments';
import { CREAM, FIR, GOLD, LIT_FIR, PINK, RED } from '../christmas-shared/palette';
import { drawCat, drawGift, drawTrain } from './toys';
import { drawTree } from './tree';

const NIGHT = '#123c4c';

const VELVET: Tones = ['#6e1222', '#a51f30', '#cf4446'];
const RUG: Tones = ['#dcb890', '#f6e2c0', RED[1]];
const FLOOR = '#8c4a34';

function drawWindowView(): SceneChild[] {
  const pines = [150, 215, 280, 800, 870, 935].map((x, index) => ({
    x,
    y: 1130 + (index % 3) * 14,
    scale: 0.8 + (index % 2) * 0.4,
  }));
  return [
    drawPaintedBand('M-20,690Q540,640 1100,690', { color: '#246078', markCount: 20 }),
    drawPaintedBand('M-20,800Q540,760 1100,800', { color: '#4c90a8', markCount: 20 }),
    drawPaintedBand('M-20,960Q540,930 1100,960', { color: '#94c4d0', markCount: 20 }),
    fillPath(repeatPath('M0,-130L26,-78H14L38,-36H22L48,6H-48L-22,-36H-38L-14,-78H-26Z', pines), '#4c90a8'),
    drawPaintedBand('M-20,1110Q540,1190 1100,1110', { color: '#eef6f8', markCount: 0 }),
    mapRange(3, (index) =>
      createGroup(
        {
          timeline: {
            keyframes: createDrift({ x: 20 - index * 20, y: 150, vanish: 'opacity' }),
            delay: index * 80,
            playsInIntro: true,
          },
        },
        strokePath(
          createDots(scatterPoints('M120,540H960V1000H120Z', { count: 26, minDistance: 70, seed: index })),
          '#ffffff',
          { width: 7 + index * 3 },
        ),
      ),
    ),
    strokePath('M0,610H1080M0,940H1080M300,610V1280M780,610V1280', CREAM, { width: 11, cap: 'butt' }),
  ];
}

function drawRoom(): SceneNode[] {
  const rug = { x: 540, y: 1500 };
  return [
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

function drawScene(): SceneChild[] {
  const curtain = drawCurtain();
  return [
    ...drawWindowView(),
    drawRoom(),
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
    createGroup({ x: 900, y: 1452, enter: { delay: 44, x: 440, fade: false } }, drawCat()),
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
  description: 'A toy train circles a lit Christmas tree at a snowy window while a ginger cat bats at a bauble.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: NIGHT,
  isCover: true,
  focusY: 820,
  posterFrame: 122,
  drawScene,
};
