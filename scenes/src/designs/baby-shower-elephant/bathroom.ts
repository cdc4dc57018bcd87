import {
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createRectangle,
  createStar,
  createStripes,
  drawBrushedShape,
  drawCloudBank,
  drawDaisy,
  drawFlorets,
  drawPeony,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  unitePaths,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUSH, BRASS, BUTTER, CREAM, FOAM, LEAF, WALL, WATER } from './palette';

export function drawRoom(): SceneNode[] {
  const sprigPoints = mapRange(96, (index): Point => [
    (index % 8) * 144 + 36,
    Math.floor(index / 8) * 90 + (index % 2) * 45,
  ]);
  const createTileRow = (row: number): string =>
    `M${row % 2 ? -45 : 0},${1090 + row * 48}${'a45,45 0 0 0 90,0'.repeat(13)}`;
  const rug = createEllipse({ x: 540, y: 1510, radius: 430, radiusY: 74 });
  return [
    fillPath('M0,0H1080V1100H0Z', WALL),
    strokePath(
      joinRange(8, (index) => `M${index * 144 + 108},0V1100`),
      '#b4d6c0',
      { width: 58, cap: 'butt' },
    ),
    fillPath(
      repeatPath(
        'M0,0Q-22,-2 -20,-20Q-2,-20 0,0Q2,-20 20,-20Q22,-2 0,0Z',
        sprigPoints.map(([x, y]) => ({ x, y: y + 14 })),
      ),
      '#6fa58c',
    ),
    strokePath(createDots(sprigPoints.map(([x, y]) => [x, y - 12])), CREAM, { width: 13 }),
    fillPath('M0,1070H1080V1440H0Z', '#8cb8d4'),
    strokePath(joinRange(7, createTileRow), '#d2e6f0', { width: 5 }),
    strokePath('M0,1074H1080', '#5c8cb4', { width: 30 }),
    fillPath('M0,1430H1080V1620H0Z', '#e2b888'),
    fillPath(createDryBrush('M0,1470H1080M0,1560H1080', { spread: 90, count: 16, length: 260, width: 6 }), '#c4925e'),
    strokePath(createDots(samplePath(rug, { count: 56 })), CREAM, { width: 34 }),
    fillPath(rug, BUTTER[1]),
    fillPath(createStripes(rug, { width: 30, rotation: 20 }), BUTTER[2]),
    fillPath(createDryBrush('M240,1490H860', { spread: 40, count: 30, length: 220, width: 14 }), BRASS[0], {
      opacity: 0.45,
    }),
  ];
}

function drawCharm(
  placement: Placement,
  { length, outline, tones }: { length: number; outline: string; tones: Tones },
): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 40, scale: 0 }, oscillate: { rotation: 3, phase: length / 170 } },
    strokePath(`M0,0V${length}`, CREAM, { width: 4 }),
    createGroup({ y: length }, drawShadedShape(outline, { tones, shadeWidth: 9 })),
  );
}

/** A cloud of foam holds the title, and a nursery mobile hangs from it. */
export function drawTitleCloud(): SceneNode[] {
  const drop = 'M0,-34C40,20 26,42 0,42S-40,20 0,-34Z';
  const billows = samplePath(createRectangle({ x: 170, y: 170, width: 740, height: 320, cornerRadius: 160 }), {
    count: 15,
    end: 14 / 15,
  });
  const cloud = unitePaths(
    'M190,190H890V480H190Z' +
      billows.map(({ x, y, index }) => createEllipse({ x, y, radius: [104, 78, 92][index % 3] })).join(''),
  );
  return [
    drawCharm(
      { x: 110, y: 400 },
      { length: 270, outline: createStar({ radius: 46, innerRatio: 0.55 }), tones: BUTTER },
    ),
    drawCharm({ x: 216, y: 480 }, { length: 150, outline: drop, tones: WATER }),
    drawCharm({ x: 350, y: 500 }, { length: 144, outline: createHeart({ radius: 32 }), tones: BLUSH }),
    drawCharm(
      { x: 610, y: 500 },
      { length: 150, outline: createStar({ radius: 38, innerRatio: 0.55 }), tones: BUTTER },
    ),
    drawCharm({ x: 984, y: 360 }, { length: 250, outline: createHeart({ radius: 42 }), tones: BLUSH }),
    ...drawBrushedShape(cloud, { tones: [FOAM[0], CREAM, '#ffffff'], shadeWidth: 20 }),
  ];
}

export function drawTub(): SceneNode[] {
  const basin = 'M150,1150H930C920,1330 860,1440 700,1440H380C220,1440 160,1330 150,1150Z';
  const foot = 'M-46,-20C-60,30 -10,40 -24,70C-60,74 -56,100 -24,100C30,100 14,50 46,-10Z';
  return [
    ...drawCloudBank('M180,1090Q260,1060 330,1130', { count: 4, radius: 50, tones: [FOAM[0], '#e6f2f8', CREAM] }),
    ...drawCloudBank('M190,1120Q560,1170 900,1120', { count: 14, radius: 50, tones: FOAM }),
    createGroup({ x: 320, y: 1410 }, drawBrushedShape(foot, { tones: BRASS, shadeWidth: 12 })),
    createGroup({ x: 760, y: 1410, scaleX: -1 }, drawBrushedShape(foot, { tones: BRASS, shadeWidth: 12 })),
    ...drawBrushedShape(basin, {
      tones: ['#cc6a70', BLUSH[1], BLUSH[2]],
      shadeWidth: 40,
      pattern: [
        ...drawSprig('M520,1340Q400,1350 290,1280', { leafCount: 8, leafLength: 52, tones: LEAF }),
        ...drawSprig('M560,1340Q690,1346 780,1284', { leafCount: 7, leafLength: 54, tones: LEAF }),
        ...drawFlorets(
          [
            [540, 1326],
            [470, 1320],
            [612, 1330],
            [380, 1290],
            [706, 1292],
          ],
          { radius: 30, color: CREAM, centerColor: BUTTER[0] },
        ),
      ],
    }),
    strokePath('M160,1180H920', BLUSH[0], { width: 20 }),
    ...drawShadedShape(createRectangle({ x: 116, y: 1130, width: 848, height: 48, cornerRadius: 24 }), {
      tones: BRASS,
      highlight: 'M240,1144H900',
    }),
    ...drawCloudBank('M140,1130Q220,1110 216,1200', { count: 5, radius: 42, tones: FOAM }),
    ...drawCloudBank('M640,1140Q700,1170 750,1134', { count: 4, radius: 34, tones: FOAM }),
    strokePath(
      createEllipse({ x: 226, y: 1262, radius: 14 }) +
        createEllipse({ x: 700, y: 1220, radius: 11 }) +
        createEllipse({ x: 730, y: 1244, radius: 6 }),
      CREAM,
      { width: 4 },
    ),
  ];
}

export const drawPlants = (): SceneNode[] => [
  createGroup(
    { enter: { delay: 10, y: -260, fade: false }, oscillate: { x: 4 } },
    ['M-20,-10Q70,140 30,400', 'M0,-10Q150,70 330,30', 'M1100,0Q1010,120 1050,330', 'M1090,0Q940,80 760,26'].map(
      (stem) => drawSprig(stem, { leafCount: 11, leafLength: 84, tones: LEAF, width: 36 }),
    ),
  ),
  createGroup(
    { enter: { delay: 16, y: 400, fade: false } },
    [
      'M20,1620Q-10,1400 60,1220',
      'M40,1640Q130,1500 250,1560',
      'M1060,1620Q1090,1400 1020,1160',
      'M1060,1640Q960,1540 850,1590',
    ].map((stem) => drawSprig(stem, { leafCount: 9, leafLength: 104, tones: LEAF, width: 32, veinCount: 1 })),
    createGroup({ x: 70, y: 1530, scale: 1.05, rotation: 16 }, drawPeony({ tones: BLUSH, centerColor: BUTTER[1] })),
    createGroup({ x: 1020, y: 1550, scale: 0.85 }, drawRose({ tones: BUTTER, centerColor: CREAM })),
    createGroup(
      { x: 1030, y: 1420, scale: 0.5 },
      drawDaisy({ petalColor: CREAM, centerColor: BUTTER[1], shadeColor: BUTTER[0] }),
    ),
  ),
];
