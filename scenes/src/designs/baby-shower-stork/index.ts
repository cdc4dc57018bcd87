import {
  createBlob,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createHeart,
  createRectangle,
  createStar,
  drawAnemone,
  drawBrushedShape,
  drawCloudBank,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawRose,
  drawShadedShape,
  drawSprig,
  drawTwinkle,
  fillPath,
  mixColors,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CLOUD, CORAL, CREAM, INK, MINT, MOON, NIGHT, PLUMAGE, ROSE } from './palette';
import { drawStork } from './stork';

const OPENING = createRectangle({ x: 70, y: 66, width: 940, height: 1490, cornerRadius: 390 });

function drawHangingStars(): SceneNode[] {
  return [
    [140, 440],
    [940, 500],
    [390, 66],
    [690, 66],
  ].map(([x, length]) =>
    createGroup(
      { x, y: 70, enter: { delay: 30, y: -length }, oscillate: { rotation: 2, phase: x / 700 } },
      strokePath(`M0,0V${length}`, CLOUD[1], { width: 3 }),
      drawShadedShape(createStar({ y: length + 20, radius: 30, innerRatio: 0.52 }), { tones: MOON, shadeWidth: 7 }),
    ),
  );
}

function drawSky(): SceneChild[] {
  const stars = scatterPoints('M80,620H1000V1300H80Z', { count: 90, minDistance: 50 });
  return [
    drawPaintedBand('M-20,640Q540,560 1100,660', { color: '#38487e' }),
    drawPaintedBand('M-20,900Q540,960 1100,880', { color: '#535a9a' }),
    drawPaintedBand('M-20,1160Q540,1120 1100,1170', { color: '#8c78ac' }),
    strokePath(createDots(stars.filter((_, index) => index % 4)), CLOUD[2], { width: 6 }),
    fillPath(
      stampPath(
        createStar({ radius: 14 }),
        stars.filter((_, index) => index % 4 === 0),
      ),
      MOON[2],
    ),
    createGroup(
      { x: 560, y: 930, enter: { delay: 0, duration: 70, y: 200, scale: 0 } },
      drawBrushedShape(createEllipse({ radius: 330 }), { tones: MOON, shadeWidth: 40 }),
      fillPath(
        [
          [60, -250, 34],
          [-90, 210, 44],
          [40, 250, 22],
          [10, 170, 16],
        ]
          .map(([x, y, radius]) => createBlob({ x, y, radius }))
          .join(''),
        MOON[0],
        { opacity: 0.6 },
      ),
    ),
    [
      [810, 600],
      [130, 820],
      [540, 136],
      [950, 720],
    ].map(([x, y]) => drawTwinkle({ x, y, radius: 24, color: MOON[2] })),
    createGroup(
      { oscillate: { x: 22 } },
      drawCloudBank('M20,1290Q200,1250 400,1300', { count: 7, radius: 62, tones: CLOUD }),
    ),
    createGroup(
      { oscillate: { x: -18 } },
      drawCloudBank('M660,1290Q860,1270 1060,1220', { count: 7, radius: 66, tones: CLOUD }),
    ),
  ];
}

function drawCottage(placement: Placement, wall: string, roof: string): SceneNode {
  return createGroup(
    placement,
    fillPath('M-54,40V-80L0,-130L54,-80V40Z', wall),
    fillPath('M54,40V-80H120V40Z', mixColors(wall, INK, 0.3)),
    fillPath('M-68,-70L0,-142H80V-164H98V-134L134,-72H54L0,-124L-58,-66Z', roof),
    strokePath('M-24,-56v26M24,-56v26M88,-54v24M0,-98v14', MOON[2], { width: 18, cap: 'butt' }),
  );
}

/** Hearts rise from the chimney of the house that expects the baby. */
function drawVillage(): SceneNode {
  return createGroup(
    { enter: { delay: 6, y: 240, fade: false } },
    drawPaintedBand('M-20,1370C240,1300 600,1420 1100,1340', { color: '#3c5480', markCount: 12 }),
    drawLeaves(
      [
        [180, 1430],
        [212, 1410],
        [470, 1400],
        [706, 1410],
        [860, 1420],
        [896, 1410],
      ].map(([x, y]) => ({ x, y, rotation: -90, scale: 1.2 })),
      { tones: ['#1c3a50', '#2a5866', MINT[0]], width: 22, veinCount: 2 },
    ),
    drawCottage({ x: 250, y: 1420, scale: 0.7 }, CLOUD[1], INK),
    drawCottage({ x: 740, y: 1430, scale: 0.72 }, MINT[0], INK),
    drawCottage({ x: 370, y: 1460, scale: 0.8 }, MINT[1], CORAL[0]),
    drawCottage({ x: 540, y: 1470, scale: 1.1 }, ROSE[1], INK),
    [30, 110, 190].map((delay) =>
      createGroup(
        {
          x: 638,
          y: 1280,
          timeline: { keyframes: createDrift({ x: -20, y: -190, vanish: 'scale' }), delay, playsInIntro: true },
        },
        fillPath(createHeart({ radius: 20 }), CORAL[1]),
      ),
    ),
    drawCloudBank('M100,1450Q540,1620 980,1450', { count: 15, radius: 56, tones: ['#1c3a50', '#2a5866', MINT[0]] }),
  );
}

function drawLaceMat(): SceneNode[] {
  const sheet = 'M-10,-10H1090V1630H-10Z';
  const eyelets = samplePath(createRectangle({ x: 48, y: 44, width: 984, height: 1534, cornerRadius: 412 }), {
    count: 91,
  });
  return [
    fillPath(sheet, ROSE[1], { holes: OPENING }),
    strokePath(
      createDots(
        scatterPoints(
          'M0,0H400Q60,60 0,400ZM1080,0H680Q1020,60 1080,400ZM0,1620H400Q60,1560 0,1220ZM1080,1620H680Q1020,1560 1080,1220Z',
          { count: 90, minDistance: 30 },
        ),
      ),
      ROSE[0],
      { width: 8 },
    ),
    strokePath(createDots(eyelets), CREAM, { width: 50 }),
    strokePath(createDots(eyelets), ROSE[0], { width: 11 }),
    strokePath(OPENING, CREAM, { width: 22 }),
    strokePath(createRectangle({ x: 80, y: 76, width: 920, height: 1470, cornerRadius: 380 }), MOON[1], { width: 6 }),
  ];
}

function drawPosy(placement: Placement, tones: Tones): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 20, scale: 0 }, oscillate: { rotation: 1.2 } },
    ['M0,0Q110,-80 250,-70', 'M0,0Q-80,110 -64,270'].map((stem) =>
      drawSprig(stem, { leafCount: 10, leafLength: 80, tones: ['#2c6c6c', MINT[0], MINT[2]], width: 30, veinCount: 1 }),
    ),
    createGroup({ x: 96, y: -50, scale: 0.5 }, drawAnemone({ tones: PLUMAGE, centerColor: NIGHT })),
    createGroup({ x: -50, y: 104, scale: 0.48 }, drawRose({ tones: MOON, centerColor: CREAM })),
    createGroup({ scale: 0.82 }, drawRose({ tones, centerColor: CREAM })),
    drawFlorets(
      [
        [-70, -60],
        [-36, -84],
        [-88, -22],
        [170, -84],
        [-80, 180],
      ],
      { radius: 20, color: '#6c8cd0', centerColor: CREAM },
    ),
  );
}

export const design: DesignSource = {
  occasionId: 'baby-shower',
  name: 'Special delivery',
  description: 'A stork carries a sleeping baby past a golden moon to a village, inside a frame of lace and roses.',
  titleColor: CREAM,
  accentColor: MOON[2],
  backgroundColor: NIGHT,
  focusY: 940,
  drawScene: () => [
    drawSky(),
    drawHangingStars(),
    drawVillage(),
    drawLaceMat(),
    drawPosy({ x: 110, y: 110 }, CORAL),
    drawPosy({ x: 990, y: 90, rotation: 90, scale: 0.8 }, ROSE),
    drawPosy({ x: 966, y: 1500, rotation: 180, scale: 1.1 }, CORAL),
    drawPosy({ x: 100, y: 1524, rotation: 270, scale: 0.9 }, ROSE),
    drawStork(),
  ],
};
