import {
  brushPath,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPathMotion,
  createRandom,
  createStar,
  drawPaintedBand,
  drawShadedShape,
  drawSprig,
  fillPath,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  unitePaths,
  type DesignSource,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawProcession } from './procession';

const SKY = '#fcdcb4';
const FOAM = '#fffaf0';
const SAND: Tones = ['#dca562', '#f0c684', '#fbe2ae'];
const CORAL: Tones = ['#c2404a', '#ee7460', '#fdc0a0'];
const REED: Tones = ['#1c5c4c', '#4f9468', '#b4d48c'];
const WAVE =
  'M40,0C-80,-180 -190,-400 -170,-620C-160,-740 -70,-790 -10,-740C20,-712 14,-670 -16,-660C60,-630 120,-730 70,-830C10,-950 -200,-960 -330,-850C-480,-720 -700,-680 -2200,-660V900H-700Q-160,300 40,0Z';
const SHORELINE = 'M40,0Q-160,300 -700,900';
const CREST = 'M-16,-660C60,-630 120,-730 70,-830C10,-950 -200,-960 -330,-850C-400,-790 -480,-750 -620,-720';

interface WaveLayer {
  x: number;
  y: number;
  scale: number;
  tones: Tones;
}

/** From the horizon to the foreground; `x` is the foot of the left wall. */
const WAVE_LAYERS: WaveLayer[] = [
  { x: 470, y: 1030, scale: 0.24, tones: ['#6cbcc0', '#93d4cc', '#d4f0e0'] },
  { x: 400, y: 1190, scale: 0.48, tones: ['#2f94ac', '#4cb0bc', '#a4e0d8'] },
  { x: 290, y: 1430, scale: 0.86, tones: ['#19648f', '#2482a8', '#74c4d0'] },
  { x: 40, y: 1720, scale: 1.42, tones: ['#10305e', '#17487e', '#3f8cb8'] },
];

function drawCloud(placement: Placement): SceneNode {
  const cloud = 'M-220,50C-230,0 -170,-20 -136,4C-140,-70 -30,-96 10,-30C50,-66 124,-40 120,8C160,-6 210,16 214,50Z';
  return createGroup(
    placement,
    fillPath(cloud + createDryBrush('M-260,58H290', { spread: 30, count: 14, length: 170, width: 9 }), '#f3a088'),
    fillPath(createCrescent(cloud, { x: 10, y: 26 }), FOAM),
  );
}

function drawSky(): SceneNode[] {
  const gull = 'M-30,0Q-14,-16 0,2Q14,-18 32,-6Q14,-8 0,9Q-14,-6 -30,0Z';
  return [
    fillPath(
      transformPath(repeatRadially('M0,0L-90,-1200H90Z', { count: 22, error: 0 }), { x: 540, y: 900 }),
      '#fde8c6',
    ),
    drawPaintedBand('M-20,690Q540,650 1100,690', { color: '#f9bf90', bottom: 1020, markCount: 22 }),
    drawPaintedBand('M-20,830Q540,800 1100,830', { color: '#f39a7c', bottom: 1020, markCount: 22 }),
    createGroup(
      { x: 540, y: 850, enter: { delay: 20, duration: 90, y: 220, fade: false } },
      createGroup({ spin: 20 }, fillPath(createStar({ radius: 190, pointCount: 18, innerRatio: 0.68 }), '#fde4a0')),
      drawShadedShape(createEllipse({ radius: 118 }), {
        tones: ['#f2962e', '#f9bc40', '#fff0b8'],
        shadeWidth: 14,
        highlight: 'M-92,0Q-80,-80 0,-94',
      }),
    ),
    fillPath('M200,1020L420,950L480,920L540,956L610,930L880,1020Z', '#c4707c'),
    ...[
      [110, 90, 1.2],
      [1000, 130, -1.05],
      [690, 30, 0.8],
    ].map(([x, y, scaleX]) => drawCloud({ x, y, scaleX })),
    fillPath(
      repeatPath(gull, [
        { x: 420, y: 120, scale: 1.1 },
        { x: 490, y: 84, scale: 0.7 },
      ]),
      '#8a4a5c',
    ),
  ];
}

function drawSeabed(): SceneNode[] {
  const pebbles = scatterPoints('M500,1040H580L960,1620H120Z', { count: 46, minDistance: 44 });
  return [
    fillPath('M0,986Q540,968 1080,986V1620H0Z', SAND[1]),
    fillPath(
      createDryBrush('M400,1100H680M300,1280H780M160,1480H920M100,1580H980', {
        spread: 150,
        count: 14,
        length: 130,
        width: 8,
      }),
      SAND[2],
    ),
    strokePath(createDots(pebbles, { deltaX: 7 }), SAND[0], { width: 6 }),
  ];
}

/** Faces right. */
function drawFish([dark, base, light]: Tones): SceneNode[] {
  return [
    fillPath('M-34,0L-72,-26Q-60,0 -72,26ZM-16,-20Q-10,-46 18,-24ZM-10,20Q-6,40 12,22Z', dark),
    fillPath('M-44,0C-16,-36 34,-34 56,0C34,32 -16,34 -44,0Z', base),
    strokePath('M18,-18Q8,0 18,18M0,-18Q-9,0 0,18M-17,-13Q-23,0 -17,13', light, { width: 4.5 }),
    strokePath('M36,-4h1', '#10305e', { width: 7 }),
  ];
}

function drawWave({ tones: [dark, base, light] }: WaveLayer): SceneNode[] {
  const flowLines = mapRange(5, (index) => {
    const inset = 44 + index * 62;
    return (
      `M${40 - inset},0C${-80 - inset},-180 ${-190 - inset},-400 ${-170 - inset * 0.9},-620` +
      (index < 2
        ? `C${-160 - inset * 0.8},${-760 - inset * 0.7} -50,${-820 - inset * 0.6} ${20 + index * 24},-760`
        : '')
    );
  });
  const random = createRandom(CREST);
  const foam = samplePath(CREST, { count: 26 }).map(({ x, y, t }) =>
    createEllipse({ x, y, radius: (14 + 26 * Math.sin(Math.PI * t ** 0.7)) * random.getBetween(0.75, 1.15) }),
  );
  const claws = repeatPath(
    'M-20,0C-18,-34 -30,-52 -52,-56C-10,-76 24,-44 22,0Z',
    samplePath(CREST, { count: 9, start: 0.1, end: 0.62 }).map(({ x, y, angle }) => ({
      x,
      y,
      rotation: angle + 180,
      scaleX: -1,
      scale: random.getBetween(0.8, 1.05),
    })),
  );
  const crest = unitePaths(foam.join('') + claws);
  return [
    fillPath(WAVE, base),
    brushPath(flowLines.join(''), dark, { width: 30 }),
    fillPath(
      createDryBrush(transformPath(flowLines.slice(0, 4).join(''), { x: 24 }), {
        spread: 20,
        count: 6,
        length: 190,
        width: 7,
      }),
      light,
    ),
    brushPath('M40,0C-80,-180 -190,-400 -170,-620C-160,-740 -70,-790 -10,-740', FOAM, { width: 12 }),
    strokePath(createDots(samplePath(SHORELINE, { count: 30 })), FOAM, { width: 44 }),
    strokePath(crest, base, { width: 12 }),
    strokePath(
      createDots(samplePath(CREST, { count: 16, start: 0.14, end: 0.9 }).map(({ x, y }) => [x - 14, y + 30])),
      light,
      { width: 56 },
    ),
    fillPath(crest, FOAM),
    strokePath(
      stampPath('M-14,6C-14,-14 14,-14 12,4Q8,12 0,6', samplePath(CREST, { count: 11, start: 0.2, end: 0.8 }), {
        rotationError: 50,
      }),
      light,
      { width: 4 },
    ),
  ];
}

/** `side` is 1 for the left wall and -1 for the right. */
function drawWall(side: number): SceneNode {
  const fish = [drawFish(CORAL), drawFish(['#d08420', '#f6bc44', '#fff0b8'])];
  const schools: Point[][] = [
    [],
    [[-260, -400]],
    [
      [-220, -150],
      [-290, -300],
      [-270, -470],
    ],
    [],
  ];
  return createGroup(
    { x: side > 0 ? 0 : 1080, scaleX: side, y: side > 0 ? 0 : -24 },
    WAVE_LAYERS.map((layer, index) =>
      createGroup(
        {
          x: layer.x,
          y: layer.y + (side > 0 ? 0 : 24),
          scale: layer.scale,
          scaleY: side > 0 ? 1 : 1.05,
          enter: {
            delay: 4 + (3 - index) * 6,
            duration: 70,
            x: ((540 - layer.x) * 0.8) / layer.scale,
            scaleY: 0.3,
            easing: 'inOut',
            fade: false,
          },
          oscillate: { scaleY: 0.04, cycles: 2, phase: index * 0.2 + side * 0.25 },
        },
        drawWave(layer),
        schools[index].map(([x, y], order) =>
          createGroup(
            {
              x: x + 60,
              y,
              rotation: -14,
              scale: 0.72 / layer.scale ** 0.7,
              oscillate: { x: 22, phase: order * 0.4 + side * 0.2 },
            },
            fish[(order + index + (side > 0 ? 0 : 1)) % 2],
          ),
        ),
      ),
    ),
  );
}

/** Three fish leap from the left wall to the right one. */
const drawLeapingFish = (): SceneNode[] =>
  [0, 19, 36].map((delay, index) =>
    createGroup(
      {
        timeline: {
          keyframes: createPathMotion('M160,900C340,480 740,480 920,900', {
            duration: 150,
            orient: true,
            easing: 'linear',
          }),
          delay,
        },
      },
      createGroup(
        { scale: 0.9 - index * 0.14, enter: { delay: 80, duration: 20, scale: 0 } },
        drawFish(index % 2 ? REED : CORAL),
      ),
    ),
  );

function drawShore(): SceneNode {
  const shell = 'M0,30L-40,-6C-44,-52 44,-52 40,-6Z';
  const shells = [
    { x: 290, y: 1586, rotation: -20, scale: 0.8 },
    { x: 850, y: 1540, rotation: 24, scale: 0.7 },
  ];
  const coral = 'M0,0V-70M0,-30Q-40,-40 -44,-96M-36,-58L-68,-76M0,-46Q36,-60 34,-116M28,-74L60,-92M0,-70L-8,-124';
  return createGroup(
    { enter: { delay: 50, y: 260, fade: false } },
    ['M30,1640Q70,1480 20,1330', 'M1050,1640Q1000,1500 1060,1370'].map((stem) =>
      drawSprig(stem, { leafCount: 11, leafLength: 100, tones: REED, width: 14 }),
    ),
    strokePath(
      repeatPath(coral, [
        { x: 170, y: 1630, rotation: 10 },
        { x: 940, y: 1634, scaleX: -1.1, scaleY: 1.1 },
      ]),
      CORAL[1],
      { width: 16 },
    ),
    fillPath(repeatPath(shell, shells), FOAM),
    strokePath(repeatPath('M-28,-18L0,26L-10,-32M10,-32L0,26L28,-18', shells), CORAL[2], { width: 4 }),
    fillPath(createStar({ x: 520, y: 1584, radius: 32, innerRatio: 0.4, rotation: 14 }), CORAL[0]),
  );
}

const drawScene = (): SceneNode[] => [
  ...drawSky(),
  ...drawSeabed(),
  ...drawLeapingFish(),
  drawWall(1),
  drawWall(-1),
  ...drawProcession(),
  drawShore(),
];

export const design: DesignSource = {
  occasionId: 'passover',
  name: 'The sea parts',
  description:
    'The sea parts into two curling walls, fish leap between them, and Miriam dances with her timbrel beside a child as families walk towards the sunrise.',
  titleColor: '#17487e',
  accentColor: '#8e2838',
  backgroundColor: SKY,
  focusY: 1120,
  posterFrame: 92,
  drawScene,
};
