import {
  createDryBrush,
  createEllipse,
  createGroup,
  createHop,
  createPopIn,
  createScallop,
  drawCloudBank,
  drawDaisy,
  drawPaintedBand,
  drawShadedShape,
  drawTwinkle,
  fillPath,
  mixColors,
  repeatPath,
  repeatRadially,
  scatterPoints,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FOREST, GOLD, GREEN, INK, LIME } from '../st-patricks-day-shared/palette';
import { drawShamrocks, drawTopHat } from '../st-patricks-day-shared/motifs';
import { drawCoins, drawFlyingCoins, drawPotOfGold } from './treasure';

const SKY = '#e4f4e4';
const RAINBOW = ['#e8544c', '#f8943c', '#ffd050', '#68bc60', '#4c9cd4', '#8868bc'];
const CLOUD: Tones = ['#a8cce0', '#e8f4f8', '#ffffff'];

/** Rises behind the hills on the left, arches over the title and ends in the pot. */
const drawRainbow = (): SceneNode[] =>
  RAINBOW.flatMap((color, index) => {
    const inset = index * 30;
    const right = 1090 - inset;
    const top = inset - 4;
    const footX = 660 - index * 46;
    const arch =
      `M${inset - 10},1060V440C${inset - 10},${top + 120} ${160 + inset * 0.6},${top} 540,${top}` +
      `C${920 - inset * 0.6},${top} ${right},${top + 120} ${right},420` +
      `C${right},${840 - index * 46} ${footX},${700 - index * 26} ${footX},1060`;
    return [
      strokePath(arch, color, {
        width: index === RAINBOW.length - 1 ? 36 : 54,
        cap: 'butt',
        drawOn: { delay: index * 3, duration: 60 },
      }),
      createGroup(
        { enter: { delay: 76, duration: 30 } },
        fillPath(createDryBrush(arch, { spread: 22, count: 18, length: 130, width: 4 }), mixColors(color, CREAM, 0.5)),
      ),
    ];
  });

const drawSky = (): SceneChild[] => [
  fillPath('M0,0H1080V480C1080,130 920,0 540,0C160,0 0,130 0,480Z', FOREST[1]),
  drawPaintedBand('M-20,640Q540,600 1100,640', { color: '#f4f6d4', markCount: 20 }),
  drawPaintedBand('M-20,840Q540,820 1100,840', { color: '#ffeeb0', markCount: 20 }),
  createGroup(
    { x: 540, y: 1000, enter: { delay: 50, scale: 0 }, spin: 20 },
    fillPath(repeatRadially('M0,0L460,-42V42Z', { count: 18, error: 0 }), {
      type: 'radial',
      start: [0, 0],
      end: [450, 0],
      stops: [
        [0, GOLD[1], 1],
        [0.6, '#ffd860', 0.9],
        [1, '#ffd860', 0],
      ],
    }),
  ),
];

const drawCottage = (): SceneNode =>
  createGroup(
    { x: 170, y: 1100, scale: 0.9 },
    fillPath('M-76,0V-64H76V0ZM36,-100V-130H56V-100Z', CREAM),
    drawShadedShape('M-90,-56Q-84,-108 -56,-112H56Q84,-108 90,-56Z', { tones: GOLD, shadeWidth: 9 }),
    fillPath('M-12,0V-44H12V0Z', RAINBOW[0]),
    strokePath('M-46,-42v22M46,-42v22', FOREST[1], { width: 20, cap: 'butt' }),
  );

const drawGrazingSheep = (placement: Placement): SceneNode =>
  createGroup(
    placement,
    strokePath('M-10,0v24M10,0v24', INK, { width: 5 }),
    fillPath(transformPath(createScallop({ radius: 25, lobeCount: 9, depth: 0.2 }), { scaleY: 0.74 }), CREAM),
    fillPath(createEllipse({ x: 26, radius: 9, radiusY: 12 }), INK),
  );

const drawFields = (): SceneChild[] => [
  fillPath('M0,1010Q200,930 440,1030Q800,930 1080,1000V1300H0Z', '#9cd0a0'),

  drawPaintedBand('M-20,1110Q260,1060 540,1130Q820,1080 1100,1110', { color: LIME[1], markCount: 8 }),
  fillPath(
    'M0,1110Q100,1084 200,1090Q150,1150 0,1180ZM120,1270Q200,1180 320,1150V1270ZM800,1190Q960,1150 1080,1190V1290H800Z',
    LIME[0],
  ),
  ['M-10,1186Q150,1150 200,1092', 'M780,1196Q960,1146 1090,1190'].map((hedge) =>
    drawCloudBank(hedge, { count: 11, radius: 19, tones: [FOREST[1], GREEN[0], GREEN[1]] }),
  ),
  drawCottage(),
  drawPaintedBand('M-20,1290Q540,1190 1100,1290', { color: GREEN[1], markCount: 16 }),
  drawPaintedBand('M-20,1500Q540,1440 1100,1500', { color: GREEN[0], markCount: 16 }),
  drawGrazingSheep({ x: 100, y: 1220 }),
  drawGrazingSheep({ x: 190, y: 1184, scale: 0.8 }),
  drawGrazingSheep({ x: 930, y: 1230, scaleX: -1 }),
  drawGrazingSheep({ x: 990, y: 1110, scaleX: -0.7, scaleY: 0.7 }),
  strokePath(
    repeatPath(
      'M-12,-18L-4,0M0,-26V0M13,-18L5,0',
      scatterPoints('M100,1290H980V1520H100Z', { count: 40, minDistance: 60 }).map(([x, y]) => ({ x, y })),
    ),
    LIME[1],
    { width: 4 },
  ),
  fillPath(createEllipse({ x: 550, y: 1450, radius: 290, radiusY: 36 }), FOREST[1]),
];

const drawClover = (side: number): SceneNode =>
  createGroup(
    {
      x: 540 - side * 540,
      y: 1620,
      scaleX: side,
      enter: { delay: 20, y: 420, fade: false },
      oscillate: { rotation: 1.2, phase: side / 5 },
    },
    drawShamrocks(
      [
        { x: 30, y: -290 + side * 24, rotation: 14, scale: 0.8 },
        { x: 170, y: -110, rotation: 30, scale: 0.85 },
        { x: 400, y: -10, rotation: side * 20, scale: 0.7 },
      ],
      [FOREST[0], FOREST[1], FOREST[2]],
    ),
    drawShamrocks(
      [
        { x: 50, y: -130, rotation: side * 16, scale: 1.05 },
        { x: 270, y: -30, rotation: -20, scale: 0.8 },
        { x: 500, y: -30 + side * 20, rotation: 40, scale: 0.5 },
      ],
      LIME,
    ),
    [
      { x: 150, y: -20, scale: 0.5 },
      { x: 130, y: -240, scale: 0.34 },
    ].map((placement) =>
      createGroup(placement, drawDaisy({ petalColor: CREAM, centerColor: GOLD[1], shadeColor: LIME[2] })),
    ),
  );

const drawCornerShamrocks = (side: number): SceneNode =>
  createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 40, scale: 0 }, oscillate: { rotation: 2 } },
    drawShamrocks(
      [
        { x: 180, y: 24, rotation: 70, scale: 0.55 },
        { x: 24, y: 186, rotation: -20, scale: 0.55 },
      ],
      GREEN,
    ),
    drawShamrocks([{ x: 74, y: 76, rotation: -40 + side * 12, scale: 0.85 }], LIME),
  );

export const design: DesignSource = {
  occasionId: 'st-patricks-day',
  name: 'Pot of gold',
  description: 'A rainbow pours into a pot of gold and sends coins flying, in green fields of sheep and shamrocks.',
  titleColor: FOREST[1],
  accentColor: '#9c3c10',
  backgroundColor: SKY,
  isCover: true,
  focusY: 1080,
  posterFrame: 10,
  drawScene: () => [
    drawSky(),
    drawRainbow(),
    createGroup(
      { oscillate: { x: 8 } },
      ['M-20,880Q110,850 220,960', 'M-20,970H160', 'M880,970Q990,880 1110,890'].map((spine) =>
        drawCloudBank(spine, { count: 5, radius: 70, tones: CLOUD }),
      ),
    ),
    drawFields(),
    [1, -1].map(drawCornerShamrocks),
    createGroup({ pivot: [540, 1100], enter: { delay: 76, duration: 40, scale: 0 } }, drawFlyingCoins()),
    drawPotOfGold(),
    drawCoins([
      { x: 300, y: 1470, rotation: -14 },
      { x: 366, y: 1496 },
      { x: 640, y: 1510, rotation: 12 },
      { x: 810, y: 1450, rotation: -8 },
    ]),
    [1, -1].map(drawClover),
    [
      [290, 690, 30],
      [400, 780, 20],
      [520, 640, 22],
      [250, 820, 16],
    ].map(([x, y, radius]) => drawTwinkle({ x, y, radius, color: GOLD[0] })),
    createGroup(
      {
        x: 770,
        y: 1060,
        rotation: 22,
        scale: 1.05,
        enter: createPopIn(84, { duration: 32 }),
        timeline: { keyframes: createHop({ startFrame: 140, height: 40 }) },
      },
      drawTopHat(),
    ),
  ],
};
