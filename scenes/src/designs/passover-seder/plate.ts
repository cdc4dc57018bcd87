import {
  createCrescent,
  createDots,
  createEllipse,
  createGroup,
  createPopIn,
  createScallop,
  createStar,
  drawLeaves,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  repeatPath,
  repeatRadially,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';

export const PORCELAIN: Tones = ['#d5cfc4', '#f6efe0', '#fffcf4'];
export const COBALT = '#24549c';
export const GOLD: Tones = ['#b9812e', '#e6b458', '#fbe6ac'];
export const SHADOW = '#0f3c4c';
const HERB: Tones = ['#2a6a3a', '#4f9a48', '#a6d276'];

/** The stems meet at the origin. */
export function drawParsley(): SceneNode[] {
  const tips: Point[] = [
    [-36, -66],
    [0, -98],
    [36, -70],
    [-2, -56],
    [-26, -96],
    [28, -102],
  ];
  const createLeaves = (radius: number): string =>
    tips.map(([x, y]) => createScallop({ x, y, radius, lobeCount: 7, depth: 0.45 })).join('');
  return [
    strokePath(tips.map(([x, y]) => `M${-x * 0.2},14Q0,-30 ${x},${y}`).join(''), HERB[1], { width: 4 }),
    fillPath(createLeaves(26), HERB[0]),
    fillPath(createLeaves(17), HERB[1]),
    strokePath(stampPath('M0,6V-7M0,4l-7,-6M0,4l7,-6', tips, { rotationError: 40 }), HERB[2], { width: 2.5 }),
  ];
}

const drawEgg = (): SceneNode[] => [
  ...drawShadedShape('M0,-60C30,-60 48,-10 46,16C42,66 -42,66 -46,16C-48,-10 -30,-60 0,-60Z', {
    tones: ['#d09c68', '#f3d4a6', '#fffaf0'],
    shadeWidth: 11,
    highlight: 'M-8,-46Q-32,-24 -32,12',
  }),
  strokePath(
    createDots(scatterPoints(createEllipse({ x: 12, y: 18, radius: 24 }), { count: 12, minDistance: 8 })),
    '#a86838',
    { width: 4 },
  ),
];

const drawShankBone = (): SceneNode[] => [
  ...drawShadedShape(
    'M-11,-40C-40,-52 -20,-82 0,-66C20,-84 40,-52 11,-40L12,42C38,54 20,82 0,68C-20,82 -38,54 -12,42Z',
    { tones: ['#cdb08a', '#f8ecd2', '#ffffff'], shadeWidth: 6 },
  ),
  ...drawShadedShape('M-13,-20Q0,-26 13,-20C20,0 38,20 26,44Q0,56 -26,44C-38,20 -20,0 -13,-20Z', {
    tones: ['#7a3c22', '#b0662f', '#e0a05a'],
    shadeWidth: 8,
    highlight: 'M-6,-12Q-22,20 -16,40',
  }),
];

function drawCharoset(): SceneNode[] {
  const mound = createScallop({ radius: 60, lobeCount: 11, depth: 0.1 });
  const pieces = scatterPoints(createEllipse({ radius: 52 }), { count: 36, minDistance: 14 });
  return [
    fillPath(mound, '#8a4a2c'),
    ...['#f4d492', '#c8403c', '#cf8c4c'].map((color, tone) =>
      fillPath(
        stampPath(
          'M-7,-6H8L6,7H-7Z',
          pieces.filter((_, index) => index % 3 === tone),
        ),
        color,
      ),
    ),
  ];
}

const drawHorseradish = (): SceneNode[] => [
  ...drawLeaves(
    [-120, -90, -58].map((rotation) => ({ y: -34, rotation, scale: 0.46 })),
    { tones: HERB },
  ),
  ...drawShadedShape('M-26,-34Q0,-50 26,-34C28,0 14,40 -6,74C-8,40 -30,6 -26,-34Z', {
    tones: ['#c09a62', '#ecd6a4', '#fffaf0'],
    shadeWidth: 8,
  }),
  strokePath('M-22,-18h20M4,-2h16M-16,14h16M-4,34h12', '#a47c48', { width: 3 }),
  strokePath('M36,24h1M34,50h1', '#c09a62', { width: 34 }),
  strokePath('M36,24h1M34,50h1', '#fff6dc', { width: 25 }),
];

const drawRomaine = (): SceneNode[] =>
  [-24, 22, 0].map((rotation) =>
    createGroup(
      { y: 62, rotation },
      fillPath(
        transformPath(createScallop({ radius: 62, lobeCount: 13, depth: 0.12 }), { y: -64, scaleX: 0.54 }),
        rotation ? HERB[1] : '#86c05c',
      ),
      strokePath('M0,2V-108M-18,-50L0,-28L18,-50M-20,-78L0,-54L20,-78M-12,-100L0,-82L12,-100', '#e0f0b8', {
        width: 3.5,
      }),
    ),
  );

/** Shank bone, charoset, romaine, parsley, horseradish and egg, clockwise from the upper right. */
export function drawSederPlate(): SceneNode[] {
  const foods = [
    drawShankBone(),
    drawCharoset(),
    drawRomaine(),
    [createGroup({ y: 54 }, drawParsley())],
    drawHorseradish(),
    drawEgg(),
  ];
  const centers = foods.map((_, index) => getPolarPoint(194, index * 60 - 60));
  const wells = centers.map(([x, y]) => ({ x, y }));
  const rim = createScallop({ radius: 372, lobeCount: 24, depth: 0.035, error: 0 });
  return [
    createGroup({ x: 14, y: 20 }, fillPath(rim, SHADOW, { opacity: 0.55 })),
    fillPath(rim, PORCELAIN[2]),
    strokePath(rim, GOLD[1], { width: 8 }),
    strokePath(createEllipse({ radius: 324 }), COBALT, { width: 52 }),
    fillPath(
      repeatRadially('M0,-324q8,-20 28,-18q-6,18 -28,18q20,-2 28,16q-22,2 -28,-16Z', { count: 40, error: 0 }),
      PORCELAIN[2],
    ),
    strokePath(repeatRadially('M36,-322h1', { count: 40, error: 0 }), GOLD[1], { width: 8 }),
    fillPath(createCrescent(createEllipse({ radius: 298 }), { x: 10, y: 14 }), PORCELAIN[0], { opacity: 0.6 }),
    fillPath(
      repeatRadially(
        'M0,-226C-16,-246 -14,-266 0,-286C14,-266 16,-246 0,-226C8,-250 26,-262 44,-264C38,-244 22,-230 0,-226C-22,-230 -38,-244 -44,-264C-26,-262 -8,-250 0,-226Z',
        { count: 6, error: 0 },
      ),
      COBALT,
    ),
    fillPath(createStar({ radius: 108, pointCount: 6, innerRatio: 0.577 }), COBALT),
    fillPath(repeatRadially('M0,-12C-22,-34 -14,-56 0,-76C14,-56 22,-34 0,-12Z', { count: 6, error: 0 }), GOLD[1]),
    strokePath(repeatRadially('M0,-44h1', { count: 6, phase: 30, error: 0 }) + 'M0,0h1', PORCELAIN[2], { width: 10 }),
    fillPath(repeatPath(createEllipse({ radius: 88 }), wells), '#bfdde4'),
    fillPath(repeatPath(createCrescent(createEllipse({ radius: 88 }), { x: 9, y: 12 }), wells), '#8fbccf'),
    strokePath(repeatPath(createEllipse({ radius: 89 }), wells), GOLD[1], { width: 7 }),
    ...foods.map((food, index) =>
      createGroup(
        {
          ...wells[index],
          rotation: index % 2 ? -18 : 30,
          scale: 1.04,
          enter: createPopIn(40 + index * 9, { duration: 30 }),
        },
        food,
      ),
    ),
  ];
}
