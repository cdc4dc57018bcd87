import {
  createDryBrush,
  createGroup,
  createHeart,
  drawCloudBank,
  drawFlorets,
  drawFlutteringButterfly,
  drawLeaves,
  drawPaintedBand,
  drawPaintedShape,
  drawShadedShape,
  drawSpike,
  drawSprig,
  fillPath,
  repeatPath,
  scatterPoints,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawSwing } from './birds';
import { CREAM, GOLD, LEAF, PALE_WISTERIA, ROSE, SKY, WISTERIA } from './palette';

const FLORET = 'M0,-14C26,-22 26,14 0,18C-26,14 -26,-22 0,-14Z';

/** A hanging cluster of wisteria with a length of 320. */
function drawRaceme([dark, base, light]: Tones): SceneNode[] {
  const points = scatterPoints('M-30,0H30Q62,70 34,170L0,320L-34,170Q-62,70 -30,0Z', { count: 44, minDistance: 17 });
  const createFlorets = (remainder: number): string =>
    repeatPath(
      FLORET,
      points
        .filter((_, index) => index % 3 === remainder)
        .map(([x, y]) => ({ x, y, rotation: -x, scale: 1.1 - y / 460 })),
    );
  return [
    fillPath(`M-30,0H30Q50,80 24,170L0,316L-24,170Q-50,80 -30,0Z${createFlorets(0)}`, dark),
    fillPath(createFlorets(1), base),
    fillPath(createFlorets(2), light),
  ];
}

function drawWisteria(): SceneNode[] {
  const drawRow = (clusters: number[][], tones: Tones): SceneNode[] => {
    const raceme = drawRaceme(tones);
    return clusters.map(([x, y, scale]) =>
      createGroup(
        {
          x,
          y,
          scale,
          enter: { delay: 6 + y / 12, duration: 50, scaleY: 0 },
          ...(scale > 1 && { oscillate: { rotation: 2, phase: x / 400 } }),
        },
        raceme,
      ),
    );
  };
  return [
    ...drawRow(
      [
        [30, 420, 1.1],
        [120, 230, 1],
        [1050, 480, 1.05],
        [964, 170, 1],
        [310, 10, 0.58],
        [500, 0, 0.5],
        [700, 0, 0.56],
        [850, 20, 0.6],
      ],
      PALE_WISTERIA,
    ),
    ...drawRow(
      [
        [36, 130, 1.25],
        [1040, 190, 1.2],
        [140, 20, 0.95],
        [226, 10, 0.64],
        [400, -10, 0.52],
        [604, -10, 0.54],
        [780, -10, 0.54],
        [950, 0, 0.85],
      ],
      WISTERIA,
    ),
    ...[
      'M-20,10Q200,60 420,10',
      'M380,0Q560,40 760,0',
      'M1100,20Q920,70 720,14',
      'M0,0Q70,90 40,210',
      'M1080,20Q1010,120 1050,250',
    ].flatMap((stem) => drawSprig(stem, { leafCount: 11, leafLength: 76, tones: LEAF, width: 22 })),
  ];
}

function drawGarden(): SceneChild[] {
  return [
    drawPaintedBand('M-20,520Q540,640 1100,520', { color: '#f9d0c8', markCount: 24 }),
    drawPaintedBand('M-20,880Q540,920 1100,860', { color: '#eeb0bc', markCount: 24 }),
    createGroup(
      { x: 540, y: 930, enter: { delay: 20, duration: 60, scale: 0 } },
      drawPaintedShape(createHeart({ radius: 370, y: -30 }), { color: '#fff4d8', markCount: 44 }),
    ),
    drawCloudBank('M-20,1200Q540,1400 1100,1200', { count: 13, radius: 84, tones: ['#9484bc', '#b0a0d0', '#b0a0d0'] }),
    fillPath('M0,1270H1080V1360H0Z', '#9484bc'),
    drawFlorets(scatterPoints('M0,1262H1080V1326H0Z', { count: 34, minDistance: 30 }), {
      radius: 12,
      color: PALE_WISTERIA[1],
      centerColor: CREAM,
    }),
    drawLeaves(
      [20, 64, 110, 980, 1026, 1066].map((x) => ({ x, y: 1240, rotation: -90, scale: 2.9 + Math.sin(x) * 0.7 })),
      { tones: ['#8470b4', '#9c88c4', PALE_WISTERIA[1]], width: 11 },
    ),
    drawPaintedBand('M-20,1330Q540,1350 1100,1330', { color: '#74acb8', markCount: 10 }),
    drawPaintedBand('M-20,1480Q540,1460 1100,1490', { color: '#44849c', markCount: 16 }),
    fillPath(createDryBrush('M380,1370H700M430,1430H660', { spread: 50, count: 12, length: 130, width: 7 }), '#fff4d8'),
  ];
}

function drawWaterLily(placement: Placement): SceneNode {
  const createPetals = (rotations: number[]): string =>
    repeatPath(
      'M0,0C-40,-30 -26,-80 0,-108C26,-80 40,-30 0,0Z',
      rotations.map((rotation) => ({ rotation })),
    );
  return createGroup(
    { ...placement, enter: { delay: 24, scale: 0 } },
    drawShadedShape('M0,4L150,26C230,-10 120,-46 0,-44C-200,-44 -210,50 0,52Q70,52 110,42Z', {
      tones: LEAF,
      shadeWidth: 12,
      highlight: 'M-130,10Q-90,40 20,38',
    }),
    fillPath(createPetals([-64, -20, 20, 64]), ROSE[1]),
    strokePath('M-22,-50v-16M0,-54v-22M22,-50v-16', GOLD[1], { width: 10 }),
    fillPath(createPetals([-86, -42, 42, 86]), ROSE[2]),
    fillPath(transformPath(createPetals([0]), { scaleY: 0.62, y: 8 }), CREAM),
  );
}

export const design: DesignSource = {
  occasionId: 'engagement',
  name: 'Lovebirds',
  description:
    'On a rose-covered swing under wisteria, one lovebird offers a ring to another, and hearts rise as they kiss.',
  titleColor: '#553490',
  accentColor: '#a83850',
  backgroundColor: SKY,
  posterFrame: 136,
  drawScene: () => [
    drawGarden(),
    drawLeaves(
      [
        [10, -84, 3.4],
        [40, -74, 2.6],
        [-10, -96, 2.8],
        [1070, -98, 3.6],
        [1040, -106, 2.5],
        [1090, -88, 2.8],
      ].map(([x, rotation, scale]) => ({ x, y: 1560, rotation, scale })),
      { tones: LEAF, width: 8 },
    ),
    ['M70,1580Q50,1440 76,1290', 'M1000,1580Q1030,1440 1010,1310', 'M1060,1560Q1050,1400 1070,1240'].map((stem) =>
      drawSpike(stem, { rowCount: 10, floretLength: 40, tones: WISTERIA, stemColor: LEAF[0] }),
    ),
    fillPath(
      repeatPath('M0,0L60,12C90,-14 -70,-30 -70,0C-70,22 20,24 44,18Z', [
        { x: 330, y: 1490 },
        { x: 450, y: 1460, scale: 0.6 },
        { x: 720, y: 1590 },
        { x: 860, y: 1470, scale: 0.7 },
      ]),
      LEAF[1],
    ),
    drawSwing(),
    drawWisteria(),
    [
      { x: 240, y: 640, rotation: 26, scale: 0.6 },
      { x: 846, y: 690, rotation: -24, scale: 0.46 },
    ].map((placement) =>
      createGroup(
        { ...placement, enter: { delay: 70, scale: 0 }, oscillate: { y: 14, cycles: 2 } },
        drawFlutteringButterfly(WISTERIA),
      ),
    ),
    [
      { x: 660, y: 1510, scale: 0.6 },
      { x: 130, y: 1570, scale: 1.2 },
      { x: 440, y: 1600, scale: 0.8 },
      { x: 940, y: 1590, scale: 1.1, scaleX: -1 },
    ].map(drawWaterLily),
  ],
};
