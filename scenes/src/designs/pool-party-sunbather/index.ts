import {
  createBlob,
  createBurst,
  createDryBrush,
  createEllipse,
  createGroup,
  createRectangle,
  createStripes,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawShadedShape,
  fillPath,
  getContours,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  subtractPaths,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { AQUA, CREAM, INK, LEAF, LIME, PINK, RED, YELLOW } from '../pool-party-shared/palette';
import { createWaterCells, drawBeachBall, drawFrond, drawHibiscus, drawMonstera } from '../pool-party-shared/motifs';
import { drawCitrusSlice, drawDogOnMattress, drawSunbather } from './swimmers';

const DEEP_WATER = '#0c5a96';
const DECK: Tones = ['#eea488', '#f9c6aa', '#fde4cc'];
const POOL =
  'M540,110C800,110 980,200 980,440C980,620 930,700 960,860C1000,1040 1020,1180 950,1330C880,1480 700,1520 520,1520C280,1520 90,1440 90,1180C90,1000 150,900 130,720C116,600 96,520 100,420C110,190 300,110 540,110Z';
const CANVAS = 'M-10,-10H1090V1630H-10Z';

const drawWater = (): SceneNode[] => [
  drawPaintedBand('M-20,620Q540,540 1100,640', { color: '#1074ac', markCount: 20 }),
  drawPaintedBand('M-20,800Q540,860 1100,760', { color: '#2cb0d4', markCount: 20 }),
  drawPaintedBand('M-20,1130Q540,1060 1100,1160', { color: '#62dce0', markCount: 20 }),
  createGroup(
    { x: 90, y: 660, oscillate: { x: 14, y: 8 } },
    fillPath(createWaterCells({ columnCount: 6, rowCount: 7 }), '#0a84b4', { opacity: 0.36 }),
  ),
  fillPath(
    createDryBrush('M150,170Q400,120 620,160M160,560Q300,540 420,566M700,550Q820,530 950,560', {
      spread: 26,
      count: 8,
      length: 140,
      width: 7,
    }),
    '#1c7cb8',
  ),
];

function drawDeck(): SceneNode[] {
  const tiles = joinRange(18 * 12, (index) => {
    const row = Math.floor(index / 12);
    const column = index % 12;
    return (row + column) % 2 ? createRectangle({ x: column * 90, y: row * 90, width: 90, height: 90 }) : '';
  });
  return [
    strokePath(transformPath(POOL, { x: 12, y: 16 }), INK, { width: 60, opacity: 0.2 }),
    fillPath(CANVAS, DECK[2], { holes: POOL }),
    fillPath(
      getContours(tiles)
        .map(({ pathData }) => subtractPaths(pathData, POOL))
        .join(''),
      DECK[1],
    ),
    strokePath(POOL, DECK[0], { width: 58 }),
    strokePath(POOL, CREAM, { width: 48 }),
    strokePath(
      repeatPath(
        'M0,-23V23',
        samplePath(POOL, { count: 56 }).map(({ x, y, angle }) => ({ x, y, rotation: angle })),
      ),
      DECK[1],
      { width: 4 },
    ),
  ];
}

const drawUmbrella = (placement: Placement, [dark, base]: Tones): SceneNode =>
  createGroup(
    { ...placement, enter: { delay: 14, duration: 60, scale: 0, rotation: -90 } },
    fillPath(createEllipse({ x: 16, y: 24, radius: 200 }), INK, { opacity: 0.2 }),
    createGroup(
      { spin: 45 },
      fillPath(repeatRadially('M0,0L190,-38Q226,0 190,38Z', { count: 16, error: 0 }), CREAM),
      fillPath(repeatRadially('M0,0L190,-38Q226,0 190,38Z', { count: 8, error: 0 }), base),
      fillPath(repeatRadially('M0,0L204,18L190,38Z', { count: 8, error: 0 }), dark),
    ),
    strokePath(createEllipse({ radius: 170 }), CREAM, { width: 5 }),
    fillPath(createEllipse({ radius: 15 }), dark),
  );

const drawLadder = (): SceneNode[] => [
  strokePath('M176,640v84M204,640v84', AQUA[2], { width: 14, cap: 'butt' }),
  strokePath('M66,644H216M66,728H216', '#6884a8', { width: 17 }),
  strokePath('M66,640H214M66,724H214', '#eef6fa', { width: 11 }),
];

const drawTowel = (): SceneNode =>
  createGroup(
    { x: 500, y: 1590, rotation: -6, enter: { delay: 30, y: 160, fade: false } },
    strokePath(
      joinRange(12, (index) => `M-216,${index * 12 - 66}H216`),
      CREAM,
      { width: 5 },
    ),
    fillPath('M-200,-72H200V80H-200Z', CREAM),
    fillPath(createStripes('M-200,-72H200V80H-200Z', { width: 26 }), '#2468c8'),
    [60, 124].map((x, index) =>
      createGroup(
        { x, y: -22, rotation: index * 20 - 6 },
        fillPath('M0,-62C40,-62 28,-10 22,20C28,70 -26,70 -20,20C-20,0 -40,-62 0,-62Z', YELLOW[1]),
        strokePath('M-20,10Q-16,-20 0,-36Q20,-20 22,10', RED[1], { width: 9 }),
      ),
    ),
  );

function drawPlants(placement: Placement): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 24, duration: 60, scale: 0 }, oscillate: { rotation: 1.5 } },
    [6, 84].map((rotation) => createGroup({ rotation, scale: 1.3 }, drawFrond(LIME))),
    [8, 70].map((rotation) => createGroup({ rotation, x: 10, scale: 1.05 }, drawMonstera(LEAF))),
    createGroup({ x: 104, y: 104, scale: 0.76 }, drawHibiscus(PINK)),
  );
}

const drawPottedAgave = (placement: Placement): SceneNode =>
  createGroup(
    { ...placement, enter: { delay: 40, scale: 0, rotation: 60 } },
    drawShadedShape(createEllipse({ radius: 84 }), { tones: ['#a84830', '#d8704a', DECK[1]], shadeWidth: 10 }),
    [LEAF, LIME].map((tones, layer) =>
      drawLeaves(
        mapRange(9, (index) => ({ rotation: index * 40 + layer * 20, scale: 1.2 - layer * 0.44 })),
        { tones, width: 18 },
      ),
    ),
  );

const drawFloat = (placement: Placement, radius: number, nodes: SceneChild[]): SceneNode =>
  createGroup(
    {
      ...placement,
      enter: { delay: 20 + radius / 10, duration: 60, scale: 0, rotation: -50, easing: 'overshoot' },
      oscillate: { x: 10, y: 8, phase: radius / 100 },
    },
    fillPath(createEllipse({ x: radius / 9, y: radius / 7, radius }), '#083c74', { opacity: 0.4 }),
    createGroup(
      { timeline: { keyframes: createBurst({ duration: 240 }), delay: radius / 2 } },
      strokePath(createBlob({ radius: radius * 1.3, error: 0.02 }), AQUA[2], { width: 6 }),
    ),
    createGroup({ oscillate: { rotation: 6 } }, nodes),
  );

export const design: DesignSource = {
  occasionId: 'pool-party',
  name: 'Just floating',
  description:
    'Seen from above, a sunbather holds her hat and lifts a drink as she drifts on a watermelon ring beside a dachshund on an air mattress.',
  titleColor: CREAM,
  accentColor: '#ffe58c',
  backgroundColor: DEEP_WATER,
  focusY: 880,
  posterFrame: 110,
  drawScene: () => [
    drawWater(),
    createGroup(
      {
        x: 480,
        y: 1370,
        rotation: 6,
        scale: 1.12,
        enter: { delay: 20, duration: 90, x: -640, fade: false },
        oscillate: { x: 24, rotation: 5 },
      },
      drawDogOnMattress(),
    ),
    drawDeck(),
    createGroup({ x: -30, y: 470 }, drawLadder()),
    drawFloat({ x: 530, y: 930, rotation: -42 }, 290, drawSunbather()),
    drawFloat({ x: 826, y: 640, scale: 0.86 }, 100, drawCitrusSlice(YELLOW)),
    drawFloat({ x: 866, y: 840, scale: 0.8 }, 70, drawBeachBall()),
    drawPottedAgave({ x: 1064, y: 700 }),
    drawPottedAgave({ x: 1070, y: 470, scale: 0.7 }),
    drawPottedAgave({ x: 10, y: 920, scale: 0.95 }),
    [
      { x: 250, y: 1170, scale: 0.36 },
      { x: 790, y: 1400, scale: 0.42 },
    ].map((placement) => createGroup({ ...placement, oscillate: { rotation: 16, y: 8 } }, drawHibiscus(PINK))),
    drawFlorets(
      [
        [420, 40],
        [470, 64],
        [690, 34],
        [1050, 900],
        [1030, 950],
        [40, 520],
      ],
      { radius: 20, color: PINK[1], centerColor: YELLOW[2] },
    ),
    drawTowel(),
    drawPlants({ x: -20, y: -20 }),
    drawPlants({ x: 1100, y: 1640, rotation: 180 }),
    drawUmbrella({ x: 1000, y: 80 }, RED),
    drawUmbrella({ x: 70, y: 1530 }, YELLOW),
  ],
};
