import {
  createDots,
  createDryBrush,
  createGroup,
  createHeart,
  drawBerrySprig,
  drawBrushedShape,
  drawPaintedBand,
  drawPeony,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type Point,
  type SceneNode,
} from '../../kit';
import { CREAM, CRIMSON, GOLD, LEAF, PEACH, PINK, RED, WINE } from './palette';

const HEART =
  'M540,176C620,20 1000,30 1006,430C1010,800 760,1100 540,1320C320,1100 70,800 74,430C80,30 460,20 540,176Z';

export function drawLaceHeart(): SceneNode[] {
  const print = mapRange(150, (index) => ({
    x: (index % 10) * 116 + (Math.floor(index / 10) % 2) * 58,
    y: Math.floor(index / 10) * 84,
  }));
  const edge = samplePath(HEART, { count: 65 });
  const getOffsetPoints = (distance: number): Point[] =>
    edge.map(({ x, y, angle }) => {
      const [offsetX, offsetY] = getPolarPoint(distance, angle - 90);
      return [x + offsetX, y + offsetY];
    });
  return [
    fillPath('M0,0H1080V1620H0Z', WINE),
    fillPath(
      repeatPath(
        createHeart({ radius: 15 }),
        print.filter(({ x, y }) => y < 120 || Math.abs(x - 540) > 240),
      ),
      '#842040',
    ),
    createGroup(
      {
        pivot: [540, 640],
        intro: [
          { frame: 0, scale: 0.2, easing: 'settle' },
          { frame: 56, scale: 1 },
        ],
      },
      strokePath(createDots(getOffsetPoints(26)), '#f8b0b8', { width: 62 }),
      strokePath(HEART, '#f8b0b8', { width: 50 }),
      strokePath(createDots(getOffsetPoints(36)), WINE, { width: 17 }),
      strokePath(createDots(getOffsetPoints(15)), CREAM, { width: 8 }),
      drawBrushedShape(HEART, { tones: ['#a01838', CRIMSON, '#dc4858'], shadeWidth: 40 }),
      [
        'M330,900Q200,760 190,560',
        'M750,900Q880,760 890,570',
        'M420,800Q320,700 310,590',
        'M660,800Q760,700 776,590',
      ].map((stem) => drawSprig(stem, { leafCount: 9, leafLength: 68, tones: ['#d8445c', '#e4606c', CRIMSON] })),
      drawShadedShape(createHeart({ x: 540, y: 104, radius: 42 }), { tones: ['#e89c40', GOLD, CREAM], shadeWidth: 8 }),
      strokePath(createDots(samplePath(transformPath(HEART, { scale: 0.95, x: 27, y: 32 }), { count: 120 })), GOLD, {
        width: 6,
      }),
    ),
  ];
}

export const drawLake = (): SceneNode[] => [
  drawPaintedBand('M-20,1200H1100', { color: '#9c2c58', markCount: 12 }),
  drawPaintedBand('M-20,1300H1100', { color: '#742050', markCount: 20 }),
  drawPaintedBand('M-20,1470H1100', { color: '#4c1844', markCount: 20 }),
  fillPath(
    createDryBrush('M60,1240H1020M300,1480H780M400,1530H680', { spread: 40, count: 12, length: 160, width: 6 }),
    PINK[0],
  ),
];

export function drawWaterLily(): SceneNode {
  const createPetals = (angles: number[], scale: number): string =>
    repeatPath(
      'M0,0C-26,-20 -20,-56 0,-78C20,-56 26,-20 0,0Z',
      angles.map((rotation) => ({ rotation, scale })),
    );
  return createGroup(
    { x: 590, y: 1556, oscillate: { y: 5, rotation: 2 } },
    drawShadedShape('M0,4L70,28C-40,50 -140,20 -110,-8S120,-30 116,12Z', { tones: LEAF, shadeWidth: 8 }),
    fillPath(createPetals([-50, -17, 17, 50], 1), PINK[0]),
    fillPath(createPetals([-76, -34, 34, 76], 0.9), PINK[1]),
    fillPath(createPetals([0], 0.85), PINK[2]),
  );
}

export function drawRoseBank(side: 1 | -1): SceneNode {
  const stems =
    side === 1
      ? ['M0,1500Q60,1200 20,900', 'M0,1560Q130,1460 220,1450', 'M60,1640Q280,1540 440,1596']
      : ['M20,1500Q0,1240 70,1000', 'M0,1540Q110,1440 180,1420', 'M60,1640Q220,1560 340,1620'];
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 10, duration: 60, x: -200, y: 420, fade: false } },
    stems.map((stem) =>
      drawSprig(transformPath(stem, { y: side * 12 }), { leafCount: 9, leafLength: 88, width: 28, tones: LEAF }),
    ),
    drawBerrySprig('M100,1600Q280,1540 340,1480', { berryCount: 7, stemColor: LEAF[2], color: GOLD, diameter: 16 }),
    createGroup(
      { x: 44 - side * 14, y: 960 - side * 60, scale: 0.5 },
      drawRose({ tones: side === 1 ? RED : PINK, centerColor: GOLD }),
    ),
    createGroup(
      { x: 56, y: 1410 + side * 16, scale: 0.74, rotation: 20 },
      drawPeony({ tones: side === 1 ? PEACH : PINK, centerColor: GOLD }),
    ),
    createGroup({ x: 250, y: 1590, scale: 0.7 }, drawRose({ tones: side === 1 ? PINK : PEACH, centerColor: GOLD })),
    createGroup(
      { x: 100, y: 1550, scale: 1.1, rotation: side * 20 },
      (side === 1 ? drawRose : drawPeony)({ tones: RED, centerColor: GOLD }),
    ),
  );
}

export const drawCornerRoses = (side: 1 | -1): SceneNode =>
  createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 30, duration: 50, x: -240, y: -240, fade: false } },
    ['M0,40Q150,10 300,24', 'M20,0Q50,180 16,340'].map((stem) =>
      drawSprig(transformPath(stem, { x: side * 6 }), { leafCount: 7, leafLength: 80, width: 28, tones: LEAF }),
    ),
    createGroup(
      { x: 70, y: 70, scale: 0.9, rotation: side * 30 },
      drawRose({ tones: side === 1 ? PINK : PEACH, centerColor: GOLD }),
    ),
  );
