import {
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  createStar,
  drawBerryClusters,
  drawFlame,
  drawLeaves,
  drawPaintedShape,
  drawPoinsettia,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawBoughs, drawHollySprigs } from '../christmas-shared/ornaments';
import { CREAM, FIR, FIRE, GOLD, INK, IVORY, LIT_FIR, PINK, RED } from '../christmas-shared/palette';
import { drawDog, drawMilkAndCookies } from './fireside';
import { drawMantel } from './mantel';

const WALL = '#12392f';
const BRICK: Tones = ['#8e3a2c', '#b9553c', '#d67a54'];
const WOOD: Tones = ['#4a281c', '#74432a', '#a86c40'];
const FIREBOX = 'M310,1330V1060C310,900 770,900 770,1060V1330Z';
const PANEL =
  'M222,130H858A44,44 0 0 0 902,174V546A44,44 0 0 0 858,590H222A44,44 0 0 0 178,546V174A44,44 0 0 0 222,130Z';

function drawWall(): SceneNode[] {
  const sprigs = mapRange(28, (index) => ({ x: index % 2 ? 1030 : 50, y: Math.floor(index / 2) * 100 }));
  return [
    fillPath('M0,0H1080V1400H0Z', WALL),
    strokePath('M6,0V1400M94,0V1400M986,0V1400M1074,0V1400', FIR[1], { width: 12 }),
    fillPath(repeatPath(createStar({ radius: 20, pointCount: 4, innerRatio: 0.35 }), sprigs), GOLD[0]),
  ];
}

function drawChimney(): SceneNode[] {
  const random = createRandom('bricks');
  const bricks = mapRange(30, (row) =>
    mapRange(10, (column) => {
      const left = Math.max(122, 122 + column * 93.5 - (row % 2) * 47);
      const right = Math.min(958, 209 + column * 93.5 - (row % 2) * 47);
      return {
        data: right > left ? `M${left},${row * 46}H${right}v39H${left}Z` : '',
        tone: random.pickItem([0, 1, 1, 1, 2]),
      };
    }),
  ).flat();
  return [
    fillPath('M116,0H964V1380H116Z', '#6e2e26'),
    ...BRICK.map((color, tone) =>
      fillPath(
        bricks
          .filter((brick) => brick.tone === tone)
          .map(({ data }) => data)
          .join(''),
        color,
      ),
    ),
    fillPath(
      createDryBrush('M130,60H950M130,860H950M130,1150H950M130,1260H950', {
        spread: 150,
        count: 18,
        length: 60,
        width: 5,
      }),
      '#eba47c',
      { opacity: 0.7 },
    ),
    strokePath(transformPath(PANEL, { x: 6, y: 12 }), INK, { width: 26, opacity: 0.35 }),
    fillPath(PANEL, CREAM),
    strokePath(PANEL, GOLD[0], { width: 26 }),
    strokePath(PANEL, GOLD[1], { width: 15 }),
    strokePath(createDots(samplePath(PANEL, { count: 96 })), GOLD[2], { width: 7 }),
  ];
}

function drawFire(): SceneNode[] {
  const flame = drawFlame(FIRE);
  const flames = [
    [440, 1.5, -14],
    [640, 1.6, 14],
    [496, 2.2, -5],
    [590, 2, 7],
    [540, 2.6, 0],
  ];
  return [
    strokePath(FIREBOX, IVORY[1], { width: 64, cap: 'butt' }),
    strokePath(
      samplePath('M310,1300V1060C310,900 770,900 770,1060V1300', { count: 16 })
        .map((sample) => transformPath('M0,0V-31', { ...sample, rotation: sample.angle }))
        .join(''),
      IVORY[0],
      { width: 5 },
    ),
    fillPath(FIREBOX, INK),
    createGroup(
      { x: 540, y: 1290, enter: { delay: 40, scale: 0 }, oscillate: { scale: 0.03, cycles: 3 } },
      drawPaintedShape('M-200,20C-220,-380 220,-380 200,20Z', { color: '#5e2420', markCount: 24 }),
    ),
    ...flames.map(([x, scale, rotation], index) =>
      createGroup(
        {
          x,
          y: 1276,
          scale,
          rotation,
          enter: { delay: 44 + index * 6, scale: 0 },
          oscillate: { scaleY: 0.12, rotation: 4, cycles: 4 + (index % 3), phase: index * 0.3 },
        },
        flame,
      ),
    ),
    ...[-50, 10, 60].map((x, index) =>
      createGroup(
        {
          x: 540 + x,
          y: 1110,
          enter: { delay: 80, duration: 30, scale: 0 },
          timeline: {
            keyframes: createDrift({ duration: 120, x, y: -130, vanish: 'scale' }),
            cycles: 2,
            delay: index * 40,
          },
        },
        strokePath('M0,0h1M-30,30h1', FIRE[1], { width: 8 }),
      ),
    ),
    strokePath('M400,1304L660,1262', WOOD[1], { width: 50 }),
    strokePath('M430,1262L682,1306', WOOD[2], { width: 50 }),
    fillPath(createDryBrush('M430,1262L660,1302', { spread: 46, count: 14, length: 80, width: 5 }), WOOD[0]),
    strokePath('M398,1304h1M684,1306h1', '#efc088', { width: 44 }),
    strokePath(
      createEllipse({ x: 398, y: 1304, radius: 11 }) + createEllipse({ x: 684, y: 1306, radius: 11 }),
      WOOD[2],
      { width: 4 },
    ),
  ];
}

function drawFloor(): SceneNode[] {
  const createRing = (inset: number): string =>
    createEllipse({ x: 540, y: 1540, radius: 560 - inset * 1.6, radiusY: 146 - inset });
  return [
    fillPath('M0,1350H1080V1620H0Z', WOOD[1]),
    fillPath(createDryBrush('M0,1420H1080', { spread: 110, count: 40, length: 170, width: 5 }), WOOD[0]),
    fillPath('M100,1328H980L1010,1362V1386H70V1362Z', IVORY[0]),
    fillPath('M100,1328H980L1010,1362H70Z', IVORY[1]),
    fillPath(createRing(0), RED[1]),
    strokePath(createRing(12), CREAM, { width: 13 }),
    strokePath(createDots(samplePath(createRing(12), { count: 80 }), { deltaX: 6, deltaY: -5 }), FIR[1], { width: 6 }),
    strokePath(createRing(38) + createRing(66), RED[0], { width: 7 }),
  ];
}

function drawPottedPoinsettia(): SceneNode[] {
  const pot = 'M-58,-110H58L44,0H-44Z';
  const flower = drawPoinsettia([IVORY[0], IVORY[1], '#ffffff'], GOLD[0]);
  return [
    ...drawShadedShape(pot, { tones: GOLD, shadeWidth: 16, highlight: 'M-36,-96L-28,-10' }),
    strokePath('M-52,-50H52', RED[1], { width: 16, cap: 'butt' }),
    ...drawLeaves(
      [-200, -165, -130, -90, -50, -15, 20].map((rotation) => ({ y: -130, rotation, scale: 1.3 })),
      { tones: FIR, veinCount: 2 },
    ),
    createGroup({ x: 34, y: -186, scale: 0.62, rotation: 20 }, drawPoinsettia(PINK, GOLD[2])),
    createGroup({ x: -30, y: -150, scale: 0.76 }, flower),
  ];
}

function drawScene(): SceneNode[] {
  const crest: Point[] = [
    [540, 112],
    [330, 118],
    [750, 114],
  ];
  return [
    ...drawWall(),
    ...drawChimney(),
    ...drawBoughs(
      [
        [400, 116, 180, 1],
        [680, 116, -4, 1],
        [540, 108, 186, 1],
        [540, 108, -10, 1],
      ],
      FIR,
    ),
    ...drawHollySprigs([[500, 110], [584, 106], ...crest.slice(1)], LIT_FIR, 0.66),
    ...drawBerryClusters(crest, RED),
    ...drawFire(),
    ...drawFloor(),
    ...drawMantel(),
    createGroup({ x: 150, y: 1354, enter: { delay: 34, scale: 0 } }, drawPottedPoinsettia()),
    createGroup({ x: 890, y: 1490, enter: { delay: 40, x: 80 } }, drawMilkAndCookies()),
    createGroup({ x: 450, y: 1564, scale: 1.22, enter: { delay: 30, scale: 0 } }, drawDog()),
  ];
}

export const design: DesignSource = {
  occasionId: 'christmas',
  name: 'By the fire',
  description: 'A dachshund naps by a brick fireplace while a mouse peeks out of one of four knitted stockings.',
  titleColor: '#9c1c2a',
  accentColor: '#17503c',
  backgroundColor: CREAM,
  focusY: 1080,
  posterFrame: 110,
  drawScene,
};
