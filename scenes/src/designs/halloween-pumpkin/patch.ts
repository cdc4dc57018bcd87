import {
  brushPath,
  createBlink,
  createBlob,
  createBrush,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  createPoseHold,
  createRandom,
  drawBerrySprig,
  drawMapleLeaves,
  drawOakLeaves,
  drawPaintedBand,
  drawPaintedShape,
  drawPumpkin,
  drawShadedShape,
  fillPath,
  joinRange,
  scatterPoints,
  strokePath,
  transformPath,
  type Placement,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CANDLELIGHT, drawSmallLantern, ORANGE, STEM } from '../halloween-shared/motifs';
import { BARK, GHOST_WHITE, INK, MOON, PLUM, RUST, SLATE, VINE } from './palette';

export function drawSky(): SceneChild[] {
  const moon = createEllipse({ radius: 420 });
  const craters = [
    [-250, 230, 46],
    [-160, 300, 24],
    [270, 190, 34],
    [120, -320, 38],
    [190, -280, 18],
    [-110, -340, 20],
  ];
  return [
    drawPaintedBand('M-20,560Q540,640 1100,540', { color: '#45246c', markCount: 24 }),
    drawPaintedBand('M-20,760Q540,820 1100,740', { color: '#73307c', markCount: 24 }),
    drawPaintedBand('M-20,930Q540,960 1100,900', { color: '#b04878', markCount: 24 }),
    strokePath(createDots(scatterPoints('M0,0H1080V760H0Z', { count: 70, minDistance: 60 })), MOON[0], { width: 5 }),
    createGroup(
      { x: 540, y: 430 },
      fillPath(
        createDryBrush(createEllipse({ radius: 446 }), { spread: 40, count: 40, length: 200, width: 8 }),
        '#8c5ca8',
      ),
      drawPaintedShape(moon, { color: MOON[1], markCount: 26 }),
      fillPath(
        createDryBrush('M-330,180Q-200,390 40,370T380,-40', { spread: 60, count: 26, length: 170, width: 7 }),
        MOON[0],
      ),
      fillPath(
        createCrescent(moon, { x: -34, y: -40 }) +
          craters.map(([x, y, radius]) => createBlob({ x, y, radius })).join(''),
        MOON[0],
      ),
    ),
  ];
}

export function drawField(): SceneNode[] {
  const pickets = joinRange(19, (index) =>
    transformPath('M-17,0V-150L0,-182L17,-150V0Z', {
      x: index * 60,
      y: 1200 + ((index * 7) % 4) * 9,
      rotation: ((index * 5) % 7) * 2 - 6,
    }),
  );
  return [
    fillPath(`${pickets}M0,1084L1080,1096v16L0,1100Z`, '#341a54'),
    fillPath(createDryBrush('M60,1000Q540,1040 1020,980', { spread: 50, count: 24, length: 160, width: 8 }), '#e87868'),
    drawPaintedBand('M-20,1190Q540,1130 1100,1200', { color: '#201440', markCount: 10 }),
    fillPath(createDryBrush('M200,1450H880', { spread: 110, count: 44, length: 240, width: 11 }), '#7c3440'),
    fillPath(createDryBrush('M340,1470H740', { spread: 60, count: 20, length: 160, width: 7 }), ORANGE[1]),
  ];
}

export function drawTree(side: 1 | -1): SceneNode {
  const trunk = 'M-20,1330V-20H60C40,140 96,260 70,420C50,560 110,700 76,860C56,1000 90,1200 170,1330Z';
  const boughs =
    side === 1
      ? 'M20,300C110,220 110,110 250,100C340,92 380,40 470,70M20,800C100,740 130,700 230,720C280,730 300,690 280,670'
      : 'M20,240C90,150 150,160 210,80C260,20 350,70 420,20M20,770C100,720 170,750 290,716';
  const twigs =
    'M150,140C140,80 190,50 170,10M250,96c30,40 80,50 96,22s-30,-36 -28,-10M66,560c50,-10 90,-50 76,-86s-52,-6 -30,20M70,940c50,-10 80,-50 60,-76s-44,4 -22,16';
  const random = createRandom('crown', side);
  const leaves = scatterPoints('M-30,-40H430C300,20 130,60 70,220L20,480H-30Z', {
    count: 34,
    minDistance: 46,
    seed: side,
  }).map(([x, y]) => ({
    x,
    y,
    rotation: 50 + random.getJitter(70),
    scale: random.getBetween(0.65, 1.05),
  }));
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 0, duration: 56, x: -260, fade: false } },
    fillPath(trunk + createBrush(boughs, { width: 46, peak: 0.12 }), BARK[0]),
    strokePath(twigs, BARK[0], { width: 9 }),
    fillPath(
      createDryBrush('M30,200C70,400 20,520 50,700S20,1040 80,1280', { spread: 44, count: 26, length: 150, width: 5 }),
      BARK[2],
    ),
    drawOakLeaves(
      leaves.filter((_, index) => index % 2 === 0),
      PLUM,
    ),
    drawMapleLeaves(
      leaves.filter((_, index) => index % 4 === 1),
      RUST,
    ),
    drawMapleLeaves(
      leaves.filter((_, index) => index % 4 === 3),
      ORANGE,
    ),
  );
}

export function drawOwl(): SceneNode {
  const body = 'M-56,-178L-24,-156H24L56,-178C84,-110 84,0 0,4C-84,0 -84,-110 -56,-178Z';
  return createGroup(
    {
      x: 912,
      y: 722,
      enter: createPopIn(60, { duration: 36 }),
      timeline: { keyframes: createPoseHold({ startFrame: 50, duration: 140, rotation: -10 }) },
    },
    drawShadedShape(body, { tones: PLUM, shadeWidth: 14 }),
    fillPath(createEllipse({ y: -44, radius: 38, radiusY: 44 }), PLUM[2]),
    strokePath(
      'M-24,-60q8,12 16,0q8,12 16,0q8,12 16,0M-24,-40q8,12 16,0q8,12 16,0q8,12 16,0M-16,-20q8,12 16,0q8,12 16,0',
      PLUM[0],
      { width: 3.5 },
    ),
    brushPath('M-62,-96Q-76,-40 -40,-8M62,-96Q76,-40 40,-8', PLUM[0], { width: 26 }),
    strokePath('M-28,-118h1M28,-118h1', MOON[2], { width: 62 }),
    createGroup(
      { y: -118, timeline: { keyframes: [...createBlink({ startFrame: 30 }), ...createBlink({ startFrame: 200 })] } },
      strokePath('M-28,0h1M28,0h1', CANDLELIGHT[0], { width: 42 }),
      strokePath('M-33,2h1M23,2h1', INK, { width: 25 }),
      strokePath('M-37,-3h1M19,-3h1', '#ffffff', { width: 7 }),
    ),
    fillPath('M0,-110L10,-98L0,-78L-10,-98Z', ORANGE[1]),
    strokePath('M-26,0v12M-15,0v13M15,0v12M26,0v10', ORANGE[1], { width: 8 }),
  );
}

export function drawPatch(): SceneNode {
  const getLeaves = (rows: number[][]): Placement[] =>
    rows.map(([x, y, rotation, scale]) => ({ x, y, rotation, scale }));
  return createGroup(
    { enter: { delay: 10, duration: 60, y: 380, fade: false } },
    strokePath(
      'M40,1400C60,1280 170,1260 160,1200s-70,-20 -30,10M1060,1400C1030,1290 950,1270 970,1210s60,-10 26,14M300,1580C380,1500 470,1600 520,1540s-40,-60 -30,-20s110,80 260,50',
      VINE[2],
      { width: 6 },
    ),
    drawMapleLeaves(
      getLeaves([
        [40, 1400, -80, 1.5],
        [150, 1470, -24, 1.5],
        [1050, 1390, -104, 1.5],
        [930, 1490, -150, 1.5],
        [340, 1630, -40, 1.4],
        [740, 1640, -140, 1.4],
      ]),
      VINE,
    ),
    ['M20,1400Q90,1260 60,1100', 'M1060,1400Q1000,1260 1030,1080'].map((stem) =>
      drawBerrySprig(stem, { berryCount: 9, stemColor: VINE[2], color: ORANGE[1], diameter: 24 }),
    ),
    createGroup({ x: 110, y: 1470, scale: 0.66, rotation: -8 }, drawPumpkin(GHOST_WHITE, STEM)),
    createGroup({ x: 990, y: 1460, scale: 0.56, scaleY: 1.2, rotation: 8 }, drawPumpkin(SLATE, STEM)),
    drawSmallLantern({ x: 850, y: 1545, scale: 0.48, rotation: 7 }),
    createGroup({ x: 270, y: 1570, scale: 0.4, rotation: 10 }, drawPumpkin(ORANGE, STEM)),
    drawOakLeaves(
      getLeaves([
        [0, 1620, -30, 1.4],
        [90, 1650, -50, 1.2],
        [1080, 1620, -150, 1.3],
        [600, 1640, -40, 0.9],
      ]),
      PLUM,
    ),
    drawMapleLeaves(
      getLeaves([
        [520, 1630, -130, 0.8],
        [1000, 1660, -110, 0.9],
      ]),
      RUST,
    ),
  );
}
