import {
  createCrescent,
  createDots,
  createEllipse,
  createGroup,
  createStar,
  drawFlorets,
  drawPaintedBand,
  drawRose,
  drawSprig,
  drawTwinkle,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  subtractPaths,
  type DesignSource,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BRASS, CREAM, drawCoffeeTray, EMERALD, ROSE } from './tray';

const SKY = '#fde6d4';

const PALM: Tones = ['#1c6a54', '#4c9a68', '#a8d08c'];
const RUG: Tones = ['#6e1838', '#9c2648', '#e8a050'];

const LAPIS: Tones = ['#16286c', '#284ca8', '#88b4e8'];
const ARCH =
  'M130,1300V560C70,400 120,250 290,170C400,120 500,110 540,50C580,110 680,120 790,170C960,250 1010,400 950,560V1300Z';
const WALL = 'M-10,-10H1090V1310H-10Z';

/** Star-and-cross tiles around the arch. */
function drawTiledArch(): SceneNode[] {
  const tiles = mapRange(140, (index) => ({ x: (index % 10) * 120, y: Math.floor(index / 10) * 120 - 60 })).filter(
    ({ x, y }) => x < 200 || x > 880 || y < 200,
  );
  const createStars = (radius: number, innerRatio: number): string =>
    tiles.map((tile) => subtractPaths(createStar({ ...tile, radius, pointCount: 8, innerRatio }), ARCH)).join('');
  return [
    fillPath(WALL, LAPIS[0], { holes: ARCH }),
    fillPath(createStars(58, 0.76), LAPIS[1]),
    fillPath(createStars(40, 0.6), CREAM),
    fillPath(createStars(20, 0.76), EMERALD[1]),
    fillPath(
      tiles
        .map(({ x, y }) =>
          subtractPaths(createStar({ x: x + 60, y: y + 60, radius: 26, pointCount: 4, innerRatio: 0.5 }), ARCH),
        )
        .join(''),
      BRASS[1],
    ),
    strokePath(ARCH, BRASS[1], { width: 44 }),
    strokePath(ARCH, EMERALD[0], { width: 26 }),
    strokePath(createDots(samplePath(ARCH, { count: 130 })), BRASS[2], { width: 9 }),
  ];
}

const drawEveningSky = (): SceneChild[] => [
  drawPaintedBand('M-20,600Q540,550 1100,600', { color: '#f8c0b0', markCount: 20 }),
  drawPaintedBand('M-20,740Q540,700 1100,740', { color: '#e88090', markCount: 20 }),
  drawPaintedBand('M-20,900Q540,870 1100,900', { color: '#a84878', markCount: 20 }),
  drawPaintedBand('M-20,1080Q540,1050 1100,1080', { color: '#5c2c68', markCount: 20 }),
  createGroup(
    { x: 790, y: 700, enter: { delay: 50, y: 80 } },
    fillPath(createCrescent(createEllipse({ radius: 84 }), { x: -34, y: -22 }), CREAM),
  ),
  [
    [700, 640, 20],
    [880, 830, 16],
    [640, 790, 14],
    [240, 700, 22],
    [560, 660, 14],
  ].map(([x, y, radius]) => drawTwinkle({ x, y, radius, color: CREAM })),
];

function drawRug(): SceneNode[] {
  const diamonds = mapRange(10, (index) => ({ x: index * 120, y: 1554 }));
  return [
    fillPath('M0,1226H1080V1620H0Z', RUG[1]),
    strokePath('M0,1260H1080M0,1340H1080M0,1420H1080', RUG[0], { width: 26 }),
    strokePath('M0,1554H1080', EMERALD[0], { width: 88 }),
    strokePath(
      joinRange(3, (row) => `M0,${[1290, 1492, 1606][row]}` + 'l15,10l15,-10'.repeat(36)),
      RUG[2],
      { width: 5 },
    ),
    fillPath(repeatPath('M-52,0L0,-34L52,0L0,34Z', diamonds), RUG[2]),
    fillPath(repeatPath('M-26,0L0,-17L26,0L0,17Z', diamonds), RUG[1]),
  ];
}

function drawRoses(): SceneNode {
  const rose = drawRose({ tones: ROSE, centerColor: BRASS[2] });
  const paleRose = drawRose({ tones: ['#e8907c', '#fcc8b0', CREAM], centerColor: ROSE[0] });
  return createGroup(
    { enter: { delay: 30, y: 240, fade: false } },
    [
      'M20,1580Q50,1460 14,1340',
      'M60,1600Q200,1560 330,1600',
      'M1060,1580Q1030,1470 1070,1370',
      'M1020,1610Q900,1570 790,1606',
    ].map((stem) => drawSprig(stem, { leafCount: 7, leafLength: 96, tones: PALM, veinCount: 2 })),
    drawFlorets(
      [
        [40, 1430],
        [256, 1560],
        [290, 1600],
        [1044, 1440],
        [850, 1580],
      ],
      { radius: 25, color: CREAM, centerColor: BRASS[1] },
    ),
    createGroup({ x: 180, y: 1596, scale: 0.62 }, paleRose),
    createGroup({ x: 64, y: 1550, scale: 0.96 }, rose),
    createGroup({ x: 930, y: 1606, scale: 0.56 }, rose),
    createGroup({ x: 1024, y: 1556, scale: 0.86 }, paleRose),
  );
}

const drawScene = (): SceneChild[] => [...drawEveningSky(), drawTiledArch(), drawRug(), drawCoffeeTray(), drawRoses()];

export const design: DesignSource = {
  occasionId: 'eid',
  name: 'Coffee and sweets',
  description: 'A brass dallah pours coffee beside dates and ma’amoul under a new moon, in an arch of blue star tiles.',
  titleColor: EMERALD[0],
  accentColor: ROSE[0],
  backgroundColor: SKY,
  focusY: 980,
  drawScene,
};
