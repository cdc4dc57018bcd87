import {
  createBurst,
  createDryBrush,
  createEllipse,
  createGroup,
  createPathMotion,
  createPopIn,
  createRandom,
  createScallop,
  createTaper,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawPaintedShape,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { AQUA, CREAM, LEAF, LIME, RED, YELLOW } from '../pool-party-shared/palette';
import { createWaterCells, drawBeachBall, drawFrond, drawHibiscus, drawMonstera } from '../pool-party-shared/motifs';
import { drawFlamingo } from './flamingo';

const SUN = '#ffeaa8';
const CORAL: Tones = ['#e8705e', '#ff9a78', '#ffbd8a'];
const TRUNK: Tones = ['#5e3048', '#94524e', '#d8906c'];
const MOUNTAIN: Tones = ['#c97c9c', '#e9a0a4', '#fbc9ac'];

const drawSky = (): SceneChild[] => [
  fillPath('M0,0H1080V1000H0Z', CORAL[1]),
  drawPaintedShape(createEllipse({ x: 540, y: 580, radius: 570 }), { color: CORAL[2], markCount: 30 }),
  createGroup(
    { enter: { delay: 0, duration: 60, y: 380, fade: false } },
    drawPaintedShape(createEllipse({ x: 540, y: 580, radius: 486 }), { color: SUN, markCount: 40 }),
  ),
  drawPaintedBand('M-20,620Q540,600 1100,630', { color: '#ffd88c', bottom: 1000, markCount: 20 }),
  drawPaintedBand('M-20,740Q540,760 1100,730', { color: CORAL[2], bottom: 1000, markCount: 20 }),
  fillPath('M0,850L130,770L250,880L420,900L640,850L800,740L900,810L980,770L1080,840V1000H0Z', MOUNTAIN[1]),
  fillPath(
    'M130,770L250,880L300,960H170L186,880L140,840ZM800,740L900,810L980,770L1080,840V960H800L846,870L796,810Z',
    MOUNTAIN[0],
  ),
];

function drawBreezeBlocks(): SceneNode[] {
  const cells = mapRange(26, (index) => ({ x: (index % 13) * 84 + 36, y: 968 + Math.floor(index / 13) * 80 }));
  return [
    fillPath('M0,916H1080V1130H0Z', CREAM),
    fillPath(repeatPath(repeatRadially('M3,3Q34,2 35,34Q2,34 3,3Z', { count: 4, error: 0 }), cells), '#e9b496'),
    fillPath('M0,1094H1080V1116H0Z', CORAL[1]),
    strokePath('M0,1146H1080', '#17568e', { width: 36 }),
    strokePath(
      joinRange(27, (index) => `M${index * 42},1146h20`),
      AQUA[2],
      { width: 20, cap: 'butt' },
    ),
  ];
}

const drawClouds = (): SceneNode[] =>
  [
    { x: 190, y: 650 },
    { x: 900, y: 600, scale: 0.75 },
  ].map((placement) =>
    createGroup(
      { ...placement, oscillate: { x: 18 } },
      fillPath(
        'M-120,0Q-110,-36 -70,-30Q-50,-80 6,-62Q36,-56 44,-30Q100,-44 116,0Z' +
          createDryBrush('M-170,0H170', { spread: 16, count: 9, length: 160, width: 8 }),
        CREAM,
      ),
    ),
  );

function drawBougainvillea(spine: string): SceneNode[] {
  const samples = samplePath(spine, { count: 26 });
  const random = createRandom(spine);
  const scatterBracts = (): Point[] => samples.map(({ x, y }) => [x + random.getJitter(44), y + random.getJitter(40)]);
  return [
    ...drawLeaves(
      samples.map(({ x, y, index }) => ({ x, y, rotation: index * 137, scale: 0.85 })),
      { tones: LEAF, width: 28 },
    ),
    ...drawFlorets(scatterBracts().slice(6), { radius: 20, color: '#c42a84', centerColor: YELLOW[2] }),
    ...drawFlorets(
      scatterBracts().filter((_, index) => index % 2),
      { radius: 18, color: '#f470b4', centerColor: CREAM },
    ),
  ];
}

const drawWater = (): SceneNode[] => [
  fillPath('M0,1164H1080V1620H0Z', AQUA[2]),
  createGroup(
    { x: -30, y: 1190, scaleY: 0.42, scaleX: 1.15, oscillate: { x: 16 } },
    fillPath(createWaterCells({ columnCount: 7, rowCount: 9 }), AQUA[1]),
  ),
  fillPath('M0,1164H1080V1620H0Z', AQUA[1], { opacity: 0.45 }),
];

const drawRipples = (): SceneNode[] => [
  createGroup(
    { x: 570, y: 1380, enter: { delay: 40, scale: 0 } },
    fillPath(
      createEllipse({ y: 20, radius: 350, radiusY: 84 }) +
        createDryBrush('M-360,90H360', { spread: 70, count: 22, length: 200, width: 9 }),
      AQUA[0],
    ),
    [0, 120].map((delay) =>
      createGroup(
        { timeline: { keyframes: createBurst({ duration: 240 }), delay } },
        strokePath(createEllipse({ radius: 480, radiusY: 140 }), CREAM, { width: 6 }),
      ),
    ),
  ),
];

function drawPalm(trunk: string, crown: Placement, phase: number): SceneNode {
  const frond = drawFrond(LEAF);
  return createGroup(
    {
      pivot: [crown.x ?? 0, 1000],
      enter: { delay: 8, duration: 60, x: (crown.x ?? 0) < 540 ? -340 : 340, fade: false },
      oscillate: { rotation: 0.8, phase },
    },
    drawShadedShape(createTaper(trunk, { startWidth: 62, endWidth: 34 }), { tones: TRUNK, shadeWidth: 14 }),
    strokePath(
      repeatPath(
        'M-16,0l16,9l16,-9',
        samplePath(trunk, { count: 22 }).map(({ x, y }) => ({ x, y })),
      ),
      TRUNK[2],
      { width: 5 },
    ),
    createGroup(
      crown,
      [-110, -58, -14, 30, 84].map((rotation) =>
        createGroup({ rotation, scale: rotation === 30 ? 0.7 : 1 }, rotation === 30 ? drawFrond(LIME) : frond),
      ),
      createGroup({ scaleX: -1, rotation: -50 }, frond),
      drawShadedShape(createScallop({ y: 16, radius: 44, lobeCount: 4, depth: 0.4 }), {
        tones: TRUNK,
        shadeWidth: 10,
        highlight: 'M-24,16Q-20,-10 4,-10',
      }),
    ),
  );
}

function drawBorder(): SceneNode {
  const darkLeaf = drawMonstera(LEAF);
  const lightLeaf = drawMonstera(LIME);
  return createGroup(
    { enter: { delay: 24, duration: 60, y: 420, fade: false } },
    createGroup({ x: -10, y: 1560, rotation: -76 }, drawFrond(LIME)),
    createGroup({ x: 1100, y: 1600, rotation: 72, scaleX: -1 }, drawFrond(LEAF)),
    createGroup({ x: 170, y: 1660, rotation: -24 }, lightLeaf),
    createGroup({ x: -10, y: 1600, rotation: -42, scale: 1.15 }, darkLeaf),
    createGroup({ x: 930, y: 1680, rotation: -150 }, darkLeaf),
    createGroup({ x: 1110, y: 1620, rotation: -134, scale: 1.05 }, lightLeaf),
    createGroup({ x: 176, y: 1570, scale: 0.85 }, drawHibiscus(RED)),
    createGroup({ x: 900, y: 1570, scale: 0.72, rotation: -70 }, drawHibiscus(YELLOW)),
    createGroup({ x: 1040, y: 1596, scale: 0.7, rotation: -110 }, drawHibiscus(RED)),
  );
}

function drawBouncingBall(): SceneNode {
  const keyframes = [
    ...createPathMotion('M900,1030C860,620 620,550 440,650', { duration: 54, easing: 'linear' }),
    ...createPathMotion('M440,650C620,550 860,620 900,1030', { startFrame: 56, duration: 64, easing: 'linear' }),
  ];
  return createGroup(
    { timeline: { keyframes, cycles: 2 } },
    createGroup({ enter: createPopIn(86, { duration: 30 }), spin: 720 }, drawBeachBall()),
  );
}

export const design: DesignSource = {
  occasionId: 'pool-party',
  name: 'Flamingo float',
  description:
    'A pink flamingo float bounces a beach ball and carries a pineapple in sunglasses across a pool, between palms and a huge sun.',
  titleColor: '#b01c50',
  accentColor: '#0d4a44',
  backgroundColor: SUN,
  isCover: true,
  focusY: 950,
  posterFrame: 30,
  drawScene: () => [
    drawSky(),
    drawClouds(),
    drawPalm('M90,1000Q10,600 64,90', { x: 64, y: 70, scale: 0.95 }, 0),
    drawPalm('M1000,1000Q1076,600 1030,120', { x: 1030, y: 100, scaleX: -0.9, scaleY: 0.9 }, 0.4),
    drawWater(),
    drawBreezeBlocks(),
    drawBougainvillea('M-10,800Q90,890 110,930Q40,960 30,1090'),
    drawBougainvillea('M1090,790Q990,880 900,920Q1040,940 1060,1080'),
    drawRipples(),
    drawFlamingo(),
    drawBouncingBall(),
    drawBorder(),
  ],
};
