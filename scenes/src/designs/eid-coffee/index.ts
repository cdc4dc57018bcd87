import {
  brushPath,
  clipLines,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createStar,
  drawFlorets,
  drawPaintedBand,
  drawRose,
  drawSprig,
  fillPath,
  joinRange,
  mapRange,
  mirrorPath,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  type DesignSource,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BRASS, CREAM, DATE, drawCoffeeTray, EMERALD, ROSE } from './tray';

const SKY = '#fde6d4';
const PLASTER = '#ee9c8c';
const PALM: Tones = ['#1c6a54', '#4c9a68', '#a8d08c'];
const RUG: Tones = ['#6e1838', '#9c2648', '#e8a050'];

function drawCourtyard(): SceneNode[] {
  const arch = 'M-44,0V-120C-84,-170 -40,-226 0,-250C40,-226 84,-170 44,-120V0Z';
  const arches = mapRange(7, (index) => ({ x: 30 + index * 170, y: 1090 }));
  const tiles = mapRange(30, (index) => ({ x: (index % 15) * 78, y: 1110 + Math.floor(index / 15) * 78 }));
  return [
    drawPaintedBand('M-20,640Q540,580 1100,640', { color: '#fbd4b8', bottom: 900 }),
    fillPath(
      'M0,770H1080V1240H0Z' + joinRange(19, (index) => `M${index * 60 - 26},772v-16h9v-14h9l8,-14l8,14h9v14h9v16Z`),
      PLASTER,
    ),
    fillPath(createDryBrush('M0,812H1080', { spread: 70, count: 36, length: 130, width: 6 }), '#f8c0a8'),
    strokePath(repeatPath(arch, arches), CREAM, { width: 20 }),
    fillPath(repeatPath(arch, arches), EMERALD[0]),
    strokePath(
      repeatPath(
        clipLines(
          joinRange(9, (index) => mirrorPath(`M-80,${index * 40 - 360}l160,160`)),
          arch,
        ),
        arches,
      ),
      EMERALD[1],
      { width: 4 },
    ),
    fillPath('M0,1066H1080V1240H0Z', '#3c9c88'),
    fillPath(repeatPath(createStar({ radius: 39, pointCount: 8, innerRatio: 0.76 }), tiles), EMERALD[0]),
    fillPath(repeatPath(createStar({ radius: 22, pointCount: 8, innerRatio: 0.5 }), tiles), EMERALD[2]),
    fillPath(repeatPath('M39,26L52,39L39,52L26,39Z', tiles), ROSE[1]),
    strokePath('M0,1064H1080', CREAM, { width: 14 }),
  ];
}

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

/** Along +x, drooping clockwise, with a length of 400. */
function drawFrond([dark, base, light]: Tones): SceneNode[] {
  const rib = 'M0,0Q220,-70 390,40';
  const createLeaflets = (side: number): string =>
    repeatPath(
      'M0,0Q46,-13 100,0Q46,9 0,0Z',
      samplePath(rib, { count: 20, start: 0.12 }).map(({ x, y, angle, t }) => ({
        x,
        y,
        rotation: angle + side * (52 - t * 40),
        scale: 0.55 + 0.5 * Math.sin(Math.PI * t * 0.9),
      })),
    );
  return [
    fillPath(createLeaflets(1), dark),
    fillPath(createLeaflets(-1), base),
    brushPath(rib, light, { width: 7, peak: 0.2 }),
  ];
}

function drawDateCluster(): SceneNode[] {
  const dates = scatterPoints('M-10,60H20C70,110 60,190 10,220C-50,190 -60,110 -10,60Z', {
    count: 30,
    minDistance: 19,
  });
  return [
    strokePath('M-30,0Q0,10 0,90M-30,0Q30,0 26,100', BRASS[1], { width: 6 }),
    strokePath(createDots(dates, { deltaX: 0, deltaY: 10 }), '#b8501e', { width: 25 }),
    strokePath(
      createDots(
        dates.map(([x, y]) => [x - 2, y - 3]),
        { deltaX: 0, deltaY: 8 },
      ),
      '#f09a30',
      { width: 15 },
    ),
  ];
}

/** Drawn for the left edge. */
function drawPalm(crownY: number, rotations: number[]): SceneNode[] {
  const trunk = `M10,1260Q0,640 64,${crownY}`;
  const fronds = [drawFrond(EMERALD), drawFrond(PALM)];
  return [
    strokePath(trunk, DATE[1], { width: 62 }),
    fillPath(
      repeatPath(
        'M-30,-16L-15,8L0,-14L15,8L30,-16L15,22L0,2L-15,22Z',
        samplePath(trunk, { count: 26 }).map(({ x, y, angle }) => ({ x, y, rotation: angle + 90 })),
      ),
      DATE[2],
    ),
    createGroup(
      {
        x: 64,
        y: crownY,
        enter: { delay: 6, duration: 70, scale: 0 },
        oscillate: { rotation: 1.5, phase: crownY / 100 },
      },
      rotations.map((rotation, index) =>
        createGroup(
          { rotation, scaleY: rotation > 60 ? -1 : 1, scale: rotation > 0 && rotation < 60 ? 0.5 : 1 },
          fronds[index % 2],
        ),
      ),
      createGroup({ x: 40, y: 10 }, drawDateCluster()),
      [-20, 16, 120].map((rotation) => createGroup({ x: -50, y: -20, rotation, scale: 0.62 }, fronds[1])),
    ),
  ];
}

/** Crescents and stars on a cord between the palms. */
function drawGarland(): SceneNode {
  const cord = 'M40,560Q540,610 1040,560';
  const hooks = samplePath(cord, { count: 11, start: 0.08, end: 0.92 });
  const crescent = createCrescent(createEllipse({ y: 44, radius: 29 }), { x: 12, y: -7 });
  return createGroup(
    { enter: { delay: 50, y: -30 }, oscillate: { y: 4 } },
    strokePath(cord + repeatPath('M0,0V20', hooks), BRASS[0], { width: 3 }),
    fillPath(
      repeatPath(
        crescent,
        hooks.filter(({ index }) => index % 2 === 1),
      ),
      BRASS[1],
    ),
    fillPath(
      repeatPath(
        createStar({ y: 38, radius: 22, pointCount: 8, innerRatio: 0.55 }),
        hooks.filter(({ index }) => index % 2 === 0),
      ),
      EMERALD[1],
    ),
  );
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

const drawScene = (): SceneNode[] => [
  ...drawCourtyard(),
  drawGarland(),
  ...drawPalm(110, [-70, -34, -8, 100, 78, 36, 150, -130]),
  createGroup({ x: 1080, scaleX: -1 }, drawPalm(90, [-40, -80, 82, -6, 40, 108, -140, 160])),
  ...drawRug(),
  ...drawCoffeeTray(),
  drawRoses(),
];

export const design: DesignSource = {
  occasionId: 'eid',
  name: 'Coffee and sweets',
  description: 'A brass dallah pours coffee beside dates and ma’amoul in a tiled courtyard between two date palms.',
  titleColor: EMERALD[0],
  accentColor: ROSE[0],
  backgroundColor: SKY,
  focusY: 1060,
  posterFrame: 110,
  drawScene,
};
