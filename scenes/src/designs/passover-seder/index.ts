import {
  brushPath,
  createBurst,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPoseHold,
  createRectangle,
  createStripes,
  drawAnemone,
  drawFlorets,
  drawPeony,
  drawShadedShape,
  drawSprig,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatPath,
  roughenPath,
  samplePath,
  scatterPoints,
  strokePath,
  type DesignSource,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { COBALT, drawParsley, drawSederPlate, GOLD, PORCELAIN, SHADOW } from './plate';

const CLOTH: Tones = ['#17596a', '#1f6f80', '#4796a0'];
const MATZAH: Tones = ['#b0702e', '#f0d29a', '#dcae66'];
const WINE: Tones = ['#561230', '#8c1e42', '#e08a9a'];
const LEAF: Tones = ['#4a8a5c', '#8dbb78', '#dcecb8'];
const BLUSH: Tones = ['#d0607a', '#f2a0a4', '#fdd8d0'];
const DIP_FRAMES = [30, 100];

function drawCloth(): SceneNode[] {
  const grid = mapRange(190, (index) => {
    const row = Math.floor(index / 10);
    return { x: (index % 10) * 120 + (row % 2) * 60, y: row * 90 };
  });
  return [
    fillPath('M0,0H1080V1620H0Z', CLOTH[1]),
    fillPath(
      createDryBrush('M60,0V1620M1020,0V1620M540,0V1620', { spread: 240, count: 24, length: 160, width: 4 }),
      CLOTH[0],
    ),
    fillPath(
      repeatPath('M0,20Q-24,14 -24,-6Q-6,-4 0,14Q-12,-10 0,-26Q12,-10 0,14Q6,-4 24,-6Q24,14 0,20Z', grid),
      CLOTH[2],
    ),
  ];
}

/** A square of 300, centred on the origin. */
function drawMatzah(): SceneNode[] {
  const square = roughenPath(createRectangle({ x: -150, y: -150, width: 300, height: 300, cornerRadius: 14 }), {
    amplitude: 2.6,
    step: 18,
  });
  const blisters = scatterPoints('M-136,-136H136V136H-136Z', { count: 60, minDistance: 24 }).map(([x, y]): Point => [
    x,
    Math.round(y / 26) * 26,
  ]);
  return [
    createGroup({ x: 6, y: 9 }, fillPath(square, SHADOW, { opacity: 0.4 })),
    fillPath(square, MATZAH[1]),
    strokePath(createDots(blisters, { deltaX: 14 }), MATZAH[2], { width: 15 }),
    strokePath(
      createDots(
        blisters.filter((_, index) => index % 2 === 0),
        { deltaX: 8 },
      ),
      MATZAH[0],
      { width: 8 },
    ),
    strokePath(
      createDots(
        mapRange(170, (index) => [(index % 17) * 16 - 130, Math.floor(index / 17) * 26 - 117]),
        { deltaX: 5 },
      ),
      MATZAH[0],
      { width: 3 },
    ),
  ];
}

/** The embroidered cover of the three matzot holds the title. */
function drawMatzahCover(): SceneNode[] {
  const cover = createRectangle({ x: 150, y: 110, width: 780, height: 480, cornerRadius: 26 });
  const stitchLine = createRectangle({ x: 182, y: 142, width: 716, height: 416, cornerRadius: 16 });
  const fringe = samplePath(cover, { count: 190 }).map(
    ({ x, y, angle }) => `M${x},${y}l${getPolarPoint(24, angle - 90)}`,
  );
  return [
    createGroup({ x: 16, y: 22 }, fillPath(cover, SHADOW, { opacity: 0.5 })),
    strokePath(fringe.join(''), GOLD[1], { width: 7 }),
    fillPath(cover, PORCELAIN[2]),
    strokePath(cover, WINE[1], { width: 9 }),
    fillPath(
      repeatPath(
        'M0,0q6,-15 22,-13q-6,13 -22,13q16,-1 22,13q-16,2 -22,-13Z',
        samplePath(stitchLine, { count: 62, end: 0.984 }).map(({ x, y, angle }) => ({ x, y, rotation: angle })),
      ),
      COBALT,
    ),
  ];
}

/** Drawn upright, as folk painters show a cup on a table seen from above. */
function drawWineCup(index: number): SceneNode[] {
  const cup =
    'M-56,-70H56C58,-10 40,14 10,26C22,38 18,48 8,54C10,74 30,80 46,90Q0,110 -46,90C-30,80 -10,74 -8,54C-18,48 -22,38 -10,26C-40,14 -58,-10 -56,-70Z';
  return [
    fillPath(createEllipse({ x: 14, y: 98, radius: 56, radiusY: 18 }), SHADOW, { opacity: 0.5 }),
    ...drawShadedShape(cup, { tones: GOLD, shadeWidth: 9, highlight: 'M-44,-44Q-42,-6 -18,12' }),
    strokePath(
      createDots([
        [-14, -30],
        [0, -28],
        [14, -30],
        [-7, -16],
        [7, -16],
        [0, -3],
      ]),
      WINE[1],
      { width: 12 },
    ),
    fillPath(createEllipse({ y: -70, radius: 57, radiusY: 24 }), GOLD[2]),
    fillPath(createEllipse({ y: -70, radius: 50, radiusY: 18 }), GOLD[0]),
    createGroup(
      { y: -69, enter: { delay: 50 + index * 12, duration: 30, scale: 0 } },
      fillPath(createEllipse({ radius: 49, radiusY: 17 }), WINE[1]),
      brushPath('M-34,0Q-20,-11 6,-9', WINE[2], { width: 6 }),
    ),
  ];
}

/** The parsley dips twice into the salt water. */
function drawSaltWater(): SceneNode[] {
  return [
    fillPath(createEllipse({ x: 12, y: 16, radius: 112 }), SHADOW, { opacity: 0.5 }),
    fillPath(createEllipse({ radius: 112 }), PORCELAIN[2]),
    strokePath(createDots(samplePath(createEllipse({ radius: 99 }), { count: 27 })), COBALT, { width: 10 }),
    fillPath(createEllipse({ radius: 86 }), '#7fbfd4'),
    fillPath(createEllipse({ x: 5, y: 7, radius: 77 }), '#aedfe8'),
    ...DIP_FRAMES.map((frame) =>
      createGroup(
        { timeline: { keyframes: createBurst({ startFrame: frame + 16, duration: 70 }) } },
        strokePath(createEllipse({ radius: 76 }) + createEllipse({ radius: 52 }), '#ffffff', { width: 6 }),
      ),
    ),
    createGroup(
      {
        x: -150,
        y: 110,
        rotation: 44,
        scale: 1.25,
        timeline: {
          keyframes: DIP_FRAMES.flatMap((startFrame) =>
            createPoseHold({ startFrame, duration: 60, x: 12, y: -50, rotation: 8, scale: 0.92 }),
          ),
        },
      },
      drawParsley(),
    ),
  ];
}

/** The afikoman slides out of the napkin that hides it. */
function drawAfikoman(matzah: SceneNode[]): SceneNode[] {
  const napkin = 'M-190,-110L170,-120L176,220H-190Z';
  return [
    createGroup(
      {
        y: 6,
        scale: 0.92,
        rotation: 5,
        timeline: { keyframes: createPoseHold({ startFrame: 60, duration: 170, y: -100, rotation: 7 }) },
      },
      matzah,
    ),
    fillPath(napkin, BLUSH[2]),
    ...[0, 90].map((rotation) => fillPath(createStripes(napkin, { width: 22, rotation }), BLUSH[0], { opacity: 0.4 })),
    strokePath(createDots(samplePath('M-190,-110L170,-120L176,220', { count: 32 })), PORCELAIN[2], { width: 24 }),
    strokePath(createDots(samplePath('M-190,-110L170,-120L176,220', { count: 32 })), WINE[1], { width: 7 }),
  ];
}

function drawFlowers(): SceneNode[] {
  const sprig = { leafCount: 10, leafLength: 92, tones: LEAF, width: 21 };
  const peony = drawPeony({ tones: BLUSH, centerColor: GOLD[2] });
  const anemone = drawAnemone({ tones: PORCELAIN, centerColor: WINE[0], stamenColor: GOLD[0] });
  const blossom = { radius: 26, color: BLUSH[2], centerColor: WINE[1] };
  return [
    createGroup(
      { enter: { delay: 14, y: -180, fade: false } },
      ['M10,40Q80,240 40,470', 'M20,50Q200,20 380,40', 'M1070,30Q1010,220 1046,420', 'M1060,40Q900,10 740,36'].map(
        (stem) => drawSprig(stem, sprig),
      ),
      drawFlorets(
        [
          [70, 250],
          [44, 310],
          [250, 46],
          [1020, 260],
          [1050, 320],
          [850, 40],
        ],
        blossom,
      ),
      createGroup({ x: 80, y: 90, rotation: 135, scale: 1.15 }, peony),
      createGroup({ x: 1000, y: 80, scale: 1.05 }, anemone),
    ),
    createGroup(
      { enter: { delay: 22, y: 200, fade: false } },
      ['M1080,1600Q860,1560 660,1610', 'M1070,1620Q1080,1440 1050,1290', 'M380,1640Q440,1540 540,1500'].map((stem) =>
        drawSprig(stem, sprig),
      ),
      drawFlorets(
        [
          [800, 1584],
          [740, 1606],
          [1056, 1400],
          [440, 1540],
        ],
        blossom,
      ),
      createGroup({ x: 1010, y: 1560, rotation: -40, scale: 1.15 }, peony),
      createGroup({ x: 520, y: 1596, scale: 0.75 }, anemone),
    ),
  ];
}

function drawScene(): SceneNode[] {
  const matzah = drawMatzah();
  const cups: Point[] = [
    [80, 870],
    [90, 1120],
    [1000, 880],
    [996, 1130],
  ];
  return [
    ...drawCloth(),
    createGroup(
      { enter: { delay: 20, y: -160, fade: false } },
      [
        [540, 560, -3],
        [250, 600, 28],
        [830, 596, -32],
      ].map(([x, y, rotation]) => createGroup({ x, y, rotation }, matzah)),
    ),
    ...drawMatzahCover(),
    ...cups.map(([x, y], index) => createGroup({ x, y }, drawWineCup(index))),
    createGroup({ x: 150, y: 1520, rotation: 18, enter: { delay: 16, x: -300, fade: false } }, drawAfikoman(matzah)),
    createGroup(
      { x: 540, y: 1060, enter: { delay: 0, duration: 60, scale: 0.6, rotation: -70, fade: false } },
      drawSederPlate(),
    ),
    createGroup({ x: 880, y: 1410, enter: { delay: 24, x: 360, fade: false } }, drawSaltWater()),
    ...drawFlowers(),
  ];
}

export const design: DesignSource = {
  occasionId: 'passover',
  name: 'The seder plate',
  description:
    'A seder plate with its six foods, three matzot and four cups of wine, seen from above as parsley dips into salt water.',
  titleColor: WINE[1],
  accentColor: COBALT,
  backgroundColor: PORCELAIN[2],
  isCover: true,
  focusY: 1050,
  posterFrame: 176,
  drawScene,
};
