import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  drawPaintedBand,
  drawPaintedShape,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  joinRange,
  mirrorPath,
  roughenPath,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type Placement,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CANDLELIGHT, drawBat, drawSmallLantern, ORANGE } from '../halloween-shared/motifs';
import { BERRY, IRON, STONE, THORN, WALL } from './palette';

export function drawSunset(): SceneChild[] {
  const branches =
    'M150,1260C170,1100 120,1000 150,860M150,1060Q220,1000 230,920M144,980Q90,930 84,850M950,1260C930,1140 970,1060 950,950M950,1120Q890,1070 884,1000M956,1060Q1010,1020 1016,950';
  return [
    drawPaintedBand('M-20,600Q540,540 1100,620', { color: '#f89040', markCount: 26 }),
    drawPaintedBand('M-20,800Q540,760 1100,780', { color: '#f06c40', markCount: 26 }),
    drawPaintedBand('M-20,1000Q540,960 1100,1020', { color: '#d44858', markCount: 26 }),
    createGroup(
      { x: 430, y: 850, enter: { delay: 0, duration: 70, y: 300, fade: false } },
      drawPaintedShape(createEllipse({ radius: 270 }), { color: '#ffe49c', markCount: 26 }),
    ),
    fillPath(
      createDryBrush('M60,130Q540,190 1020,120M60,560H300M760,550H1020', {
        spread: 60,
        count: 12,
        length: 220,
        width: 9,
      }),
      '#fdc870',
    ),
    fillPath(createDryBrush('M60,790H340M760,900H1030', { spread: 44, count: 12, length: 200, width: 12 }), '#e05c54'),
    brushPath(branches, '#7c2c5c', { width: 22, peak: 0.1 }),
    drawPaintedBand('M-20,1170Q200,1110 540,1220Q860,1120 1100,1180', { color: '#7c2c5c', markCount: 8 }),
  ];
}

export function drawHill(): SceneNode[] {
  const path =
    'M490,1262H590C620,1320 760,1350 740,1440C726,1510 680,1560 760,1620H230C220,1500 420,1460 500,1400C560,1350 490,1310 490,1262Z';
  const cobbles = scatterPoints(path, { count: 30, minDistance: 46 });
  return [
    drawPaintedBand('M-20,1340Q540,1170 1100,1340', { color: '#35204c', markCount: 8 }),
    fillPath(
      createDryBrush('M-20,1450Q540,1300 1100,1450', { spread: 170, count: 40, length: 140, width: 6 }),
      WALL[0],
    ),
    fillPath(roughenPath(path, { amplitude: 3, step: 26 }), '#c8607c'),
    strokePath(createDots(cobbles, { deltaX: 22 }), '#e88c88', { width: 13 }),
    fillPath('M500,1262H580L610,1340H496Z', CANDLELIGHT[1], { opacity: 0.5 }),
    fillPath(
      createDryBrush('M70,1380Q200,1340 400,1330M660,1310Q860,1300 1010,1340', {
        spread: 44,
        count: 14,
        length: 170,
        width: 9,
      }),
      STONE[0],
    ),
    drawTombstone({ x: 190, y: 1300, rotation: -9 }),
    drawTombstone({ x: 810, y: 1380, rotation: 8, scale: 0.9 }),
    drawTombstone({ x: 910, y: 1290, rotation: -5, scale: 0.7 }),
  ];
}

function drawIronwork(): SceneNode[] {
  const arch = 'M62,700V420C62,200 260,96 540,96M24,700V400C24,160 240,56 540,56';
  const scrolls = 'M62,520c70,-10 100,-70 70,-100s-62,20 -28,32M62,540c50,10 64,50 42,66s-36,-12 -16,-20';
  const rings = samplePath('M43,680V410C43,180 250,76 540,76', { count: 18 });
  return [
    fillPath(mirrorPath('M0,0H540V56C240,56 24,160 24,400V700H0Z', { axisX: 540 }), WALL[0]),
    strokePath(mirrorPath('M43,700V410C43,180 250,76 540,76', { axisX: 540 }), '#f06c40', { width: 38 }),
    strokePath(mirrorPath(arch + scrolls, { axisX: 540 }), IRON, { width: 10 }),
    strokePath(
      mirrorPath(rings.map(({ x, y }) => createEllipse({ x, y, radius: 17 })).join(''), { axisX: 540 }),
      IRON,
      { width: 5 },
    ),
  ];
}

function drawPillar(side: 1 | -1): SceneNode {
  const bars = joinRange(4, (index) => `M${30 + index * 40},1600V${1290 + index * 30}l-9,0l9,-24l9,24h-9`);
  return createGroup(
    { x: 540 - side * 540, scaleX: side },
    createGroup(
      { x: 70, enter: { delay: 20, duration: 80, scaleX: 3, easing: 'inOut', fade: false } },
      strokePath(`${bars}M0,1310L160,1430M0,1540H160`, IRON, { width: 8 }),
    ),
    drawShadedShape('M-20,720H78V1620H-20Z', { tones: STONE, shadeWidth: 20, highlight: 'M16,740V1300' }),
    strokePath(
      joinRange(13, (row) => `M0,${780 + row * 62}H78M${row % 2 ? 22 : 46},${780 + row * 62}v-62`),
      WALL[0],
      { width: 4 },
    ),
    fillPath('M-20,690H100V716L84,734H-20Z', IRON),
    drawSprig(side === 1 ? 'M20,1500C110,1300 -10,1100 70,880' : 'M40,1500C-10,1340 100,1200 40,1000', {
      leafCount: 12,
      leafLength: 62,
      width: 32,
      tones: THORN,
    }),
  );
}

function drawBriar(side: 1 | -1): SceneNode {
  const stems = ['M-10,60Q40,250 30,420', 'M20,0Q200,20 370,40', 'M0,0Q110,90 140,230', 'M60,-20Q180,60 250,120'];
  const rose = drawRose({ tones: side === 1 ? ['#8c1c48', BERRY, '#f8a0a0'] : ORANGE, centerColor: CANDLELIGHT[1] });
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 4, duration: 56, x: -260, y: -260, fade: false } },
    stems.map((stem) =>
      drawSprig(transformPath(stem, { rotation: side * 3 }), { leafCount: 8, leafLength: 78, width: 30, tones: THORN }),
    ),
    createGroup({ x: 76, y: 80, scale: 0.8 }, rose),
    createGroup({ x: 200, y: 44, scale: 0.46, rotation: 50 }, rose),
    createGroup({ x: 48, y: 220 + side * 20, scale: 0.42, rotation: -30 }, rose),
  );
}

const drawTombstone = (placement: Placement): SceneNode =>
  createGroup(
    placement,
    drawShadedShape('M-44,0V-84H-34C-34,-134 34,-134 34,-84H44V0Z', {
      tones: STONE,
      shadeWidth: 11,
      highlight: 'M-30,-80V-10',
    }),
    strokePath('M-18,-78H14M-22,-58H18M-14,-38H10', STONE[0], { width: 6 }),
    brushPath('M-40,8l-16,-36M-30,8l0,-30M34,8l14,-38M24,8l-2,-26', THORN[2], { width: 8, peak: 0.15 }),
  );

export const drawGate = (): SceneChild[] => [
  drawIronwork(),
  drawPillar(1),
  drawPillar(-1),
  drawBriar(1),
  drawBriar(-1),
  createGroup({ x: 540, y: 96, scale: 1.4 }, drawBat(IRON)),
];

export function drawForeground(): SceneNode {
  const stems = [
    'M0,1640Q40,1520 20,1420',
    'M60,1650Q200,1570 300,1610',
    'M1080,1640Q1040,1520 1060,1420',
    'M1000,1650Q860,1570 740,1614',
  ];
  return createGroup(
    { enter: { delay: 16, duration: 56, y: 260, fade: false } },
    stems.map((stem) => drawSprig(stem, { leafCount: 7, leafLength: 86, tones: THORN })),
    drawSmallLantern({ x: 130, y: 1530, scale: 0.52, rotation: -6 }),
    drawSmallLantern({ x: 950, y: 1520, scale: 0.56, scaleY: 1.1, rotation: 6 }),
    drawSmallLantern({ x: 810, y: 1570, scale: 0.3, rotation: -8 }),
  );
}
