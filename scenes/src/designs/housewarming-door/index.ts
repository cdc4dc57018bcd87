import {
  createBurst,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPopIn,
  createRandom,
  drawBrushedShape,
  drawConfettiPieces,
  drawFlame,
  drawFlorets,
  drawLeaves,
  drawRose,
  drawSprig,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  scatterPoints,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type Point,
  type SceneNode,
} from '../../kit';
import { drawDoorway, OPEN_FRAME } from './doorway';
import { BLOSSOM, BLUE, BRASS, BRICK, CREAM, DOOR, INK, ORANGE } from './palette';
import { drawFlowerPot, drawHouseplant, drawMovingBox, FOLIAGE, TERRACOTTA } from '../housewarming-shared/belongings';

function drawBrickWall(): SceneNode[] {
  const bricks = mapRange(35 * 12, (index): Point => [
    (index % 12) * 96 - (Math.floor(index / 12) % 2) * 48,
    Math.floor(index / 12) * 40 + 20,
  ]).filter(([x, y]) => x < 290 || x > 720 || y < 160);
  return [
    fillPath('M0,0H1080V1400H0Z', '#f8dcc8'),
    ...BRICK.map((color, toneIndex) =>
      strokePath(
        createDots(
          bricks.filter(([x, y]) => Math.floor(createRandom(x, y).getBetween(0.5, 2.5)) === toneIndex),
          { deltaX: 90 },
        ),
        color,
        { width: 34, cap: 'butt' },
      ),
    ),
    fillPath(
      createDryBrush(
        joinRange(9, (index) => `M0,${580 + index * 90}H270M810,${620 + index * 90}H1080`),
        { spread: 60, count: 6, length: 70, width: 4 },
      ),
      '#fce8d8',
      { opacity: 0.7 },
    ),
  ];
}

function drawSteps(): SceneNode[] {
  const tiles = mapRange(28, (index) => ({ x: (index % 14) * 84, y: 1552 + Math.floor(index / 14) * 52 }));
  return [
    fillPath('M0,1380H1080V1620H0Z', '#94806c'),
    fillPath('M0,1526H1080V1620H0Z', CREAM),
    fillPath(repeatPath('M0,-26L42,0L0,26L-42,0Z', tiles), DOOR[0]),
    fillPath('M240,1378H840L870,1456H210ZM170,1484H910L920,1506H160Z', '#f0e4d0'),
    fillPath('M210,1456H870V1484H210ZM160,1506H920V1530H160Z', '#c0a88c'),
    fillPath(createDryBrush('M220,1470H860M170,1518H910', { spread: 16, count: 12, length: 120 }), '#94806c'),
    fillPath('M390,1388H690L712,1448H368Z', '#b8783c'),
    strokePath('M400,1397H680L696,1439H384Z', '#6c4024', { width: 4 }),
    fillPath(
      transformPath(repeatPath(createHeart({ radius: 22 }), [{ x: -60 }, {}, { x: 60 }]), {
        x: 540,
        y: 1418,
        scaleY: 0.66,
      }),
      CREAM,
    ),
  ];
}

function drawLantern(x: number): SceneNode {
  return createGroup(
    { x, y: 740 },
    fillPath('M-36,-40H36L24,50H-24Z', '#fcd070'),
    createGroup(
      { y: 44, scale: 0.6, enter: { delay: 80, duration: 24, scale: 0 }, oscillate: { rotation: 5, cycles: 5 } },
      drawFlame([ORANGE, BRASS[2], CREAM]),
    ),
    strokePath(`M-36,-40H36L24,50H-24ZM0,52v14M0,-70V-100H${x < 540 ? 76 : -76}`, INK, { width: 7 }),
    fillPath('M-48,-38L-10,-76H10L48,-38Z', INK),
  );
}

function drawOrangeTree(): SceneNode {
  const crown = createEllipse({ y: -390, radius: 104 });
  const leaves = scatterPoints(crown, { count: 44, minDistance: 24 }).map(([x, y]) => ({
    x,
    y,
    rotation: (Math.atan2(y + 390, x) * 180) / Math.PI + 20,
    scale: 0.52,
  }));
  const fruit = scatterPoints(crown, { count: 9, minDistance: 58 });
  return createGroup(
    { x: 150, y: 1480, enter: createPopIn(20, { duration: 44 }) },
    strokePath('M0,-120Q-12,-220 0,-320', '#6c4024', { width: 15 }),
    fillPath(crown, FOLIAGE[0]),
    drawLeaves(leaves, { tones: FOLIAGE }),
    strokePath(createDots(fruit), '#d86418', { width: 36 }),
    strokePath(createDots(fruit.map(([x, y]) => [x - 3, y - 3])), ORANGE, { width: 28 }),
    drawBrushedShape('M-78,-150H78C96,-80 70,-30 52,0H-52C-70,-30 -96,-80 -78,-150Z', {
      tones: [BLUE[2], CREAM, '#ffffff'],
      shadeWidth: 18,
      pattern: drawFlorets(
        [
          [-44, -84],
          [8, -70],
          [54, -94],
          [-20, -32],
          [34, -28],
        ],
        { radius: 20, color: BLUE[0], centerColor: CREAM },
      ),
    }),
    strokePath('M-80,-146H80M-52,-2H52', BLUE[0], { width: 16 }),
  );
}

function drawClimbingRose(stems: string[], blooms: number[][], pivot: Point): SceneNode {
  const rose = drawRose({ tones: BLOSSOM, centerColor: BRASS[2] });
  return createGroup(
    { pivot, enter: { delay: 4, duration: 70, scale: 0 }, oscillate: { rotation: 0.4 } },
    stems.map((stem) => drawSprig(stem, { leafCount: 15, leafLength: 80, tones: FOLIAGE, width: 30 })),
    blooms.map(([x, y, scale]) => createGroup({ x, y, scale, rotation: x }, rose)),
  );
}

function drawGeraniums(): SceneNode[] {
  return [
    { x: 290, y: 1590, scale: 0.9 },
    { x: 20, y: 1690, scale: 1.1 },
    { x: 1040, y: 1670, scale: 1.1 },
  ].map((placement) =>
    createGroup(
      { ...placement, enter: { delay: 44, duration: 30, scale: 0 } },
      drawLeaves(
        [-176, -146, -118, -90, -62, -34, -4].map((rotation) => ({ y: -76, rotation, scale: 0.9 })),
        { tones: FOLIAGE, width: 30 },
      ),
      drawFlowerPot(TERRACOTTA),
      drawFlorets(
        [
          [-48, -112],
          [-8, -146],
          [38, -120],
          [-6, -100],
          [26, -166],
        ],
        { radius: 24, color: BRASS[1], centerColor: BLOSSOM[0] },
      ),
    ),
  );
}

function drawBoxPile(): SceneNode[] {
  const items: [Placement, SceneNode[]][] = [
    [{ x: 930, y: 1510, scale: 1.3 }, drawMovingBox()],
    [{ x: 950, y: 1322, rotation: -4, scale: 0.92 }, drawMovingBox()],
    [{ x: 940, y: 1194, rotation: -4, scale: 1.05 }, drawHouseplant(TERRACOTTA)],
  ];
  return items.map(([placement, item], index) =>
    createGroup({ ...placement, enter: createPopIn(36 + index * 14, { duration: 30 }) }, item),
  );
}

export const design: DesignSource = {
  occasionId: 'housewarming',
  name: 'Come on in',
  description:
    'A teal front door with a wreath swings open on a warm hallway with balloons, between climbing roses, an orange tree and moving boxes.',
  titleColor: DOOR[0],
  accentColor: BLOSSOM[0],
  backgroundColor: CREAM,
  isCover: true,
  posterFrame: 60,
  drawScene: () => [
    drawBrickWall(),
    drawDoorway(),
    drawSteps(),
    fillPath(createDryBrush('M60,1486H250M790,1514H1060', { spread: 16, count: 10, length: 130, width: 9 }), INK, {
      opacity: 0.25,
    }),
    [196, 884].map(drawLantern),
    drawClimbingRose(
      ['M-20,1040Q100,720 40,420', 'M30,560Q130,340 80,100', 'M0,180Q130,30 380,30'],
      [
        [110, 120, 0.66],
        [230, 50, 0.44],
        [50, 290, 0.48],
        [110, 470, 0.42],
        [44, 720, 0.4],
      ],
      [0, 900],
    ),
    drawClimbingRose(
      ['M1110,860Q1000,600 1040,300', 'M1070,400Q960,240 990,90', 'M1090,110Q940,10 740,30'],
      [
        [990, 90, 0.56],
        [1020, 260, 0.64],
        [1030, 560, 0.42],
        [860, 40, 0.36],
      ],
      [1080, 800],
    ),
    createGroup(
      { x: 560, y: 1040, timeline: { keyframes: createBurst({ startFrame: OPEN_FRAME + 36, duration: 100, y: 110 }) } },
      drawConfettiPieces(createEllipse({ radius: 360 }), {
        colors: [BLOSSOM[1], BLUE[1], BRASS[1], DOOR[1]],
        count: 56,
      }),
    ),
    drawOrangeTree(),
    drawGeraniums(),
    drawBoxPile(),
  ],
};
