import {
  brushPath,
  createBlob,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createRectangle,
  drawBrushedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, FOREST, GOLD, GREEN, INK, LIME } from '../st-patricks-day-shared/palette';
import { drawShamrocks } from '../st-patricks-day-shared/motifs';
import { drawFiddler, drawLamb } from './sheep';

/** Two-strand plait along +x; each strand passes alternately over and under the other. */
function drawPlait(crossingCount: number): SceneNode[] {
  const pitch = 60;
  const createStrands = (direction: number): string =>
    joinRange(
      crossingCount,
      (index) => `M${index * pitch},${-22 * direction}c26,0 34,${44 * direction} ${pitch},${44 * direction}`,
    );
  return [-1, 1].flatMap((direction) => [
    strokePath(createStrands(direction), FOREST[0], { width: 27, cap: 'butt' }),
    strokePath(createStrands(direction), direction > 0 ? GOLD[1] : GOLD[0], { width: 16, cap: 'butt' }),
    strokePath(createStrands(direction), FOREST[0], { width: 3, cap: 'butt' }),
  ]);
}

const drawTrinityKnot = (x: number, y: number): SceneNode =>
  createGroup(
    { x, y, enter: { delay: 20, scale: 0, rotation: -120 } },
    fillPath(createEllipse({ radius: 78 }), FOREST[0]),
    strokePath(createEllipse({ radius: 74 }), GOLD[1], { width: 7 }),
    strokePath(createEllipse({ radius: 34 }), LIME[1], { width: 6 }),
    strokePath(repeatRadially('M-50,29A51,51 0 0 1 50,29', { count: 3, error: 0 }), GOLD[1], { width: 8 }),
  );

const drawBorder = (): SceneNode[] => [
  strokePath('M46,46H1034V1574H46Z', FOREST[0], { width: 96 }),
  strokePath('M94,94H986V1526H94Z', GOLD[1], { width: 6 }),
  ...[46, 1574].map((y) => createGroup({ x: 90, y }, drawPlait(15))),
  ...[46, 1034].map((x) => createGroup({ x, y: 90, rotation: 90 }, drawPlait(24))),
  ...[76, 1004].flatMap((x) => [76, 1544].map((y) => drawTrinityKnot(x, y))),
];

const PUB: Tones = ['#6c1820', '#a82c2c', '#d8584c'];

const drawPub = (): SceneNode =>
  createGroup(
    { enter: { delay: 4, y: 200 } },
    fillPath('M110,640H970V1350H110Z', PUB[1]),
    fillPath(createDryBrush('M170,740V1320M910,740V1320M200,1280H880', { spread: 70, count: 14, width: 5 }), PUB[2]),
    fillPath('M230,1220V860Q230,730 540,730Q850,730 850,860V1220Z', GOLD[1]),
    fillPath(
      createEllipse({ x: 540, y: 1000, radius: 250, radiusY: 210 }) +
        createDryBrush(createEllipse({ x: 540, y: 1000, radius: 250, radiusY: 200 }), {
          spread: 40,
          count: 36,
          width: 7,
        }),
      '#fcd868',
    ),
    fillPath(
      repeatPath(
        'M-13,0V-46L-5,-58V-80H5V-58L13,-46V0Z',
        [260, 296, 332, 748, 784, 820].flatMap((x) => [
          { x, y: 1216 },
          { x, y: 1096, scale: 0.86 },
        ]),
      ),
      '#dc8c20',
    ),
    strokePath('M354,752V1220M478,732V1220M602,732V1220M726,752V1220M230,860H850M230,980H850M230,1100H850', GOLD[0], {
      width: 6,
    }),
    strokePath(
      'M230,1220V860Q230,730 540,730Q850,730 850,860V1220Z' +
        joinRange(4, (index) => `M${236 + index * 156},1256h140v60h-140Z`),
      PUB[0],
      { width: 12 },
    ),
    fillPath('M100,606H980V690H100Z', INK),
    strokePath('M100,604H980M100,692H980', GOLD[1], { width: 9 }),
    drawShamrocks(
      mapRange(9, (index) => ({ x: 220 + index * 80, y: 648, scale: 0.27 })),
      GOLD,
    ),
  );

const drawBrickwork = (): SceneNode =>
  fillPath(
    joinRange(13 * 9, (index) => {
      const row = Math.floor(index / 9);
      return createRectangle({ x: 50 + (index % 9) * 104 + (row % 2) * 52, y: 96 + row * 40, width: 97, height: 33 });
    }),
    '#185a3b',
  );

const drawCobbles = (): SceneNode[] => [
  fillPath('M60,1340H1020V1560H60Z', '#2c4448'),
  ...['#58787c', '#74948c'].map((color, parity) =>
    fillPath(
      joinRange(44, (index) =>
        (index % 3 === 0) === (parity === 1)
          ? createBlob({
              x: 90 + (index % 11) * 88 + (Math.floor(index / 11) % 2) * 44,
              y: 1364 + Math.floor(index / 11) * 48,
              radius: 42,
              radiusY: 20,
              error: 0.08,
            })
          : '',
      ),
      color,
    ),
  ),
  fillPath(createEllipse({ x: 510, y: 1462, radius: 190, radiusY: 24 }), FOREST[0], { opacity: 0.55 }),
];

function drawShamrockVine(side: number): SceneNode {
  const stem = 'M80,1260C170,1000 90,800 124,560S70,200 230,124Q360,90 480,120';
  const placements = samplePath(stem, { count: 18, start: 0.06 + side * 0.015 }).map(({ x, y, index }) => ({
    x: x + (index % 2 ? 16 : -12),
    y,
    rotation: (index % 2 ? 40 : -36) + side * 14,
    scale: 0.42 + ((index * 3 + side + 1) % 4) * 0.07,
  }));
  return createGroup(
    { x: 540 - side * 540, scaleX: side },
    strokePath(stem, GREEN[1], { width: 6, drawOn: { delay: 0, duration: 60 } }),
    [GREEN, LIME].map((tones, parity) =>
      createGroup(
        { enter: { delay: 24 + parity * 16, x: -40 }, oscillate: { y: 4, cycles: 2, phase: parity / 2 } },
        drawShamrocks(
          placements.filter((_, index) => index % 2 === parity),
          tones,
        ),
      ),
    ),
  );
}

const drawMusic = (): SceneNode[] =>
  [
    [740, 870, 30],
    [680, 860, 10],
    [262, 1010, -10],
    [300, 860, 20],
  ].map(([x, y, driftX], index) =>
    createGroup(
      {
        x,
        y,
        enter: { delay: 80, duration: 36, scale: 0 },
        timeline: {
          keyframes: createDrift({ x: driftX, y: -80, rotation: driftX / 3, vanish: 'scale' }),
          delay: index * 60 + 30,
        },
      },
      fillPath(
        index % 2
          ? createEllipse({ radius: 17, radiusY: 13 }) + 'M10,0V-64Q44,-52 38,-22Q32,-40 17,-42V0Z'
          : createEllipse({ radius: 17, radiusY: 13 }) +
              createEllipse({ x: 46, y: -8, radius: 17, radiusY: 13 }) +
              'M10,0V-60L63,-72V-8H56V-52L17,-43V0Z',
        FOREST[0],
      ),
    ),
  );

const drawPint = (): SceneNode[] => [
  ...drawBrushedShape('M-84,0Q-112,-90 -84,-180H84Q112,-90 84,0Z', {
    tones: ['#6c3418', '#b46c34', '#e0a060'],
    shadeWidth: 18,
    pattern: [
      strokePath('M-44,0Q-58,-90 -44,-180M0,0V-180M44,0Q58,-90 44,-180', '#6c3418', { width: 4 }),
      strokePath('M-94,-40Q0,-24 94,-40M-94,-142Q0,-126 94,-142', INK, { width: 15, cap: 'butt' }),
    ],
  }),
  fillPath(createEllipse({ y: -180, radius: 84, radiusY: 15 }), '#e0a060'),
  fillPath('M-30,-180Q-30,-230 -42,-264V-306H42V-264Q30,-230 30,-180Z', '#2c1810'),
  fillPath('M-43,-284V-310Q0,-326 43,-310V-284Z', CREAM),
  brushPath('M-28,-274Q-20,-230 -18,-190', '#a4745c', { width: 7 }),
  ...drawShamrocks([{ x: 4, y: -244, scale: 0.19 }], GOLD),
];

export const design: DesignSource = {
  occasionId: 'st-patricks-day',
  name: 'The fiddler',
  description:
    'A sheep in a green hat plays the fiddle and dances a jig with a lamb outside a red pub, in a gold Celtic plait wound with shamrocks.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: FOREST[1],
  focusY: 960,
  posterFrame: 24,
  drawScene: () => [
    drawBrickwork(),
    drawPub(),
    drawCobbles(),
    drawBorder(),
    [1, -1].map(drawShamrockVine),
    createGroup({ x: 196, y: 1420, scale: 0.8, enter: { delay: 44, scale: 0, easing: 'overshoot' } }, drawPint()),
    drawFiddler(),
    drawLamb({ x: 846, y: 1496, scale: 0.48 }, 30),
    drawMusic(),
  ],
};
