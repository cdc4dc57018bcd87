import {
  createCrescent,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  drawBerrySprig,
  drawCloudBank,
  drawMapleLeaves,
  drawOakLeaves,
  drawPaintedBand,
  drawPaintedShape,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  strokePath,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
  type Timeline,
  type Tones,
} from '../../kit';
import {
  CHESTNUT,
  CRANBERRY,
  CREAM,
  drawLeafPile,
  GOLD,
  IVORY,
  OLIVE,
  ORANGE,
  SAGE,
} from '../thanksgiving-shared/harvest';

function drawBarn(): SceneNode {
  return createGroup(
    { x: 870, y: 950, scale: 0.9 },
    drawShadedShape('M56,0V-130C56,-170 110,-170 110,-130V0Z', { tones: IVORY, shadeWidth: 12 }),
    drawShadedShape('M-70,0V-70L-50,-116L0,-142L50,-116L70,-70V0Z', { tones: CRANBERRY, shadeWidth: 12 }),
    strokePath(
      'M-78,-62L-54,-120L0,-148L54,-120L78,-62M-28,0V-56H28V0L-28,-56M28,-56L-28,0M-9,-104h18v20h-18Z',
      CREAM,
      { width: 6 },
    ),
  );
}

function drawGrove(points: Point[], tones: Tones): SceneNode[] {
  const crown = 'M0,-100C30,-96 44,-20 0,-14C-44,-20 -30,-96 0,-100Z';
  const placements = points.map(([x, y], index) => ({ x, y, scale: 1 + (index % 3) * 0.2 }));
  return [
    fillPath(repeatPath(crown, placements), tones[1]),
    fillPath(repeatPath(createCrescent(crown, { x: -14 }), placements), tones[0]),
    strokePath(repeatPath('M0,8V-64M0,-30l-12,-14M0,-42l11,-12', placements), CHESTNUT[0], { width: 4 }),
  ];
}

export const SKY = '#d8ebe0';

export function drawFields(): SceneChild[] {
  const furrows = joinRange(
    16,
    (index) => `M${560 + index * 34},${1040 - index * 3}Q${520 + index * 56},1120 ${400 + index * 84},1300`,
  );
  return [
    drawPaintedBand('M-20,590Q540,550 1100,600', { color: '#f8ecc8', markCount: 22 }),
    drawPaintedBand('M-20,740Q540,700 1100,730', { color: '#fad09c', markCount: 22 }),
    drawPaintedShape(createEllipse({ x: 790, y: 820, radius: 120 }), { color: '#fffbe8', markCount: 14 }),
    drawPaintedBand('M-20,860Q200,790 480,880Q800,940 1100,820', { color: '#c08878', markCount: 4 }),
    drawGrove(
      [
        [130, 960],
        [950, 900],
        [790, 940],
      ],
      ORANGE,
    ),
    drawPaintedBand('M-20,930Q300,1020 620,960Q860,900 1100,930', { color: '#9ca04c', markCount: 6 }),
    drawBarn(),
    drawGrove([[120, 1040]], CRANBERRY),
    drawPaintedBand('M-20,1080Q540,1060 1100,980', { color: GOLD[1], markCount: 6 }),
    strokePath(furrows, GOLD[0], { width: 7 }),
    drawPaintedBand('M-20,1250H1100', { color: OLIVE[1], markCount: 10 }),
  ];
}

export function drawRoad(): SceneNode[] {
  const postSpacing = 180;
  const scroll = {
    keyframes: [
      { frame: 0, x: 0, easing: 'linear' },
      { frame: 40, x: -postSpacing },
    ],
    cycles: 6,
    playsInIntro: true,
  } satisfies Timeline;
  return [
    drawPaintedBand('M-20,1340H1100', { color: '#dca468', markCount: 12 }),
    fillPath(createDryBrush('M90,1370H990M90,1450H990', { spread: 50, count: 18, length: 150, width: 5 }), '#c88c54'),
    createGroup(
      { timeline: scroll },
      strokePath(`M-20,1220H1300M-20,1266H1300${joinRange(8, (index) => `M${index * postSpacing},1190V1310`)}`, CREAM, {
        width: 14,
      }),
      strokePath(
        joinRange(8, (index) => `M${index * postSpacing},1380h50m30,96h70m-120,30h20`),
        '#f0c890',
        { width: 7 },
      ),
    ),
    drawPaintedBand('M-20,1476Q540,1500 1100,1476', { color: OLIVE[0], markCount: 12 }),
  ];
}

/** Border of pieced quilt blocks, 90 wide, that alternate between a leaf and a pinwheel. */
export function drawQuiltBorder(): SceneNode[] {
  const blocks = mapRange(12 * 18, (index) => ({ column: index % 12, row: Math.floor(index / 12) }))
    .filter(({ column, row }) => column % 11 === 0 || row % 17 === 0)
    .map(({ column, row }) => ({ x: column * 90 + 45, y: row * 90 + 45, variant: (column + row) % 4 }));
  const getBlocks = (...variants: number[]): Placement[] => blocks.filter(({ variant }) => variants.includes(variant));
  const square = 'M-45,-45H45V45H-45Z';
  const pinwheel = repeatRadially('M0,0V-45H45Z', { count: 4, error: 0 });
  const star = 'M-19,-38L0,-19L19,-38V-19H38L19,0L38,19H19V38L0,19L-19,38V19H-38L-19,0L-38,-19H-19Z';
  const binding = 'M90,90H990V1530H90Z';
  return [
    fillPath(repeatPath(square, getBlocks(0)), CRANBERRY[0]),
    fillPath(repeatPath(square, getBlocks(2)), SAGE[0]),
    fillPath(repeatPath(square, getBlocks(1, 3)), '#f8dca4'),
    fillPath(repeatPath(pinwheel, getBlocks(1)), ORANGE[1]),
    fillPath(repeatPath(pinwheel, getBlocks(3)), CRANBERRY[1]),
    fillPath(repeatPath(star, getBlocks(0)), GOLD[1]),
    fillPath(repeatPath(star, getBlocks(2)), CREAM),
    fillPath(repeatPath('M0,-14L14,0L0,14L-14,0Z', getBlocks(0, 2)), ORANGE[0]),
    strokePath(binding, CHESTNUT[0], { width: 18 }),
    strokePath(
      joinRange(30, (index) => `M${98 + index * 30},90h14m-14,1440h14`) +
        joinRange(48, (index) => `M90,${98 + index * 30}v14M990,${98 + index * 30}v14`),
      CREAM,
      { width: 4 },
    ),
  ];
}

export const drawCornerLeaves = (side: 1 | -1): SceneNode =>
  createGroup(
    {
      x: 540 - side * 450,
      y: 90,
      scaleX: side,
      enter: createPopIn(20 + side * 8, { duration: 44 }),
    },
    drawOakLeaves(
      [
        { rotation: 8, scale: 1.9 },
        { rotation: 84, scale: 1.7 },
      ],
      OLIVE,
    ),
    drawBerrySprig('M0,0Q130,70 230,44', { berryCount: 6, stemColor: CHESTNUT[1], color: CRANBERRY[1] }),
    drawMapleLeaves([{ x: -10, y: -10, rotation: 45 + side * 8, scale: 1.3 }], side === 1 ? CRANBERRY : ORANGE),
  );

export const drawVerge = (): SceneNode[] =>
  drawLeafPile('M90,1480L220,1530H860L990,1480V1560H90Z', {
    count: 26,
    scale: 0.7,
    rotation: -90,
    layers: [GOLD, CRANBERRY, OLIVE, ORANGE],
  });

export const drawClouds = (): SceneNode[] =>
  ['M60,610Q170,570 290,616', 'M790,650Q900,600 1020,630'].map((spine, index) =>
    createGroup(
      { oscillate: { x: 12, phase: index / 2 } },
      drawCloudBank(spine, { count: 5, radius: 46, tones: ['#f4dcb8', '#fffaec', '#ffffff'] }),
    ),
  );

export const drawBlowingLeaves = (): SceneNode[] =>
  [ORANGE, CRANBERRY, GOLD, CRANBERRY].map((tones, index) =>
    createGroup(
      {
        x: 980 - (index % 2) * 100,
        y: 540 + index * 30,
        timeline: {
          keyframes: createDrift({ x: -300, y: 170, rotation: -300, vanish: 'scale' }),
          delay: index * 60,
          playsInIntro: true,
        },
      },
      (index % 2 ? drawOakLeaves : drawMapleLeaves)([{ x: -26, scale: 0.56 }], tones),
    ),
  );
