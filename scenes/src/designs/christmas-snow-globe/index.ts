import {
  brushPath,
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPathMotion,
  createRectangle,
  createStar,
  drawBerryClusters,
  drawPoinsettia,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  repeatRadially,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawBoughs, drawHollySprigs } from '../christmas-shared/ornaments';
import { CREAM, FIR, GOLD, IVORY, LIT_FIR, RED } from '../christmas-shared/palette';
import { drawSleigh, drawVillage } from './village';

const NIGHT = '#152c58';
const WALL: Tones = ['#7c1424', '#a31e2e', '#c8444a'];
const GLOBE = { x: 540, y: 612, radius: 488 };

/** The flakes repeat every `period` pixels, so one loop's fall ends on the picture that it began with. */
function drawSnowfall(period: number, diameter: number): SceneNode {
  const flakes = scatterPoints(createRectangle({ x: 60, width: 960, height: period }), {
    count: period / 15,
    minDistance: 64,
  });
  const rows = mapRange(Math.ceil(1100 / period) + 1, (row) =>
    flakes.map(([x, y]): Point => [x, y + (row - 1) * period]),
  );
  return createGroup(
    {
      timeline: {
        keyframes: [
          { frame: 0, y: 0, easing: 'linear' },
          { frame: 240, y: period },
        ],
        playsInIntro: true,
      },
      oscillate: { x: 12, phase: period / 500 },
    },
    strokePath(createDots(rows.flat()), '#ffffff', { width: diameter, opacity: 0.85 }),
  );
}

/** Covers everything outside the glass, in place of a mask. */
function drawWall(): SceneNode[] {
  const snowflake = repeatRadially('M0,0V-30M-9,-25L0,-16L9,-25', { count: 6, error: 0 });
  const outside = scatterPoints('M0,0H1080V1320H0Z', { count: 220, minDistance: 84 }).filter(
    ([x, y]) => Math.hypot(x - GLOBE.x, y - GLOBE.y) > GLOBE.radius + 40,
  );
  return [
    fillPath('M0,0H1080V1620H0Z', WALL[1], { holes: createEllipse(GLOBE) }),
    fillPath(
      createDryBrush(createEllipse({ ...GLOBE, radius: GLOBE.radius + 36 }), {
        spread: 44,
        count: 50,
        length: 190,
        width: 10,
      }),
      WALL[0],
    ),
    strokePath(
      stampPath(
        snowflake,
        outside.filter((_, index) => index % 2 === 0),
      ),
      WALL[2],
      { width: 4 },
    ),
    strokePath(createDots(outside.filter((_, index) => index % 2 === 1)), GOLD[1], { width: 9 }),
  ];
}

function drawTartan(): SceneNode[] {
  const createGrid = (offset: number): string =>
    joinRange(9, (index) => `M${index * 130 + offset},1290L${(index * 130 + offset - 540) * 1.4 + 540},1630`) +
    joinRange(3, (index) => `M0,${1326 + index * 104 + offset * 0.8}H1080`);
  return [
    fillPath('M0,1290H1080V1620H0Z', IVORY[1]),
    strokePath(createGrid(20), FIR[2], { width: 48, opacity: 0.5, cap: 'butt' }),
    strokePath(createGrid(85), RED[1], { width: 6, opacity: 0.8, cap: 'butt' }),
  ];
}

const drawGlass = (): SceneNode[] => [
  strokePath(createEllipse({ ...GLOBE, radius: GLOBE.radius - 12 }), '#9fd0f0', { width: 24, opacity: 0.22 }),
  strokePath(createEllipse(GLOBE), '#dcefff', { width: 7 }),
  brushPath('M92,580Q104,420 190,310M988,600Q986,700 950,790', '#dcefff', { width: 15 }),
];

function drawBase(): SceneNode[] {
  const body = 'M262,1050Q540,1130 818,1050C822,1170 860,1260 892,1340Q540,1460 188,1340C220,1260 258,1170 262,1050Z';
  const swagPoints = samplePath('M256,1130Q540,1214 824,1130', { count: 6 });
  return [
    fillPath(createBlob({ x: 560, y: 1400, radius: 420, radiusY: 70, error: 0.02 }), FIR[0], { opacity: 0.35 }),
    ...drawShadedShape(body, { tones: FIR, shadeWidth: 56 }),
    fillPath(createDryBrush('M310,1120Q296,1240 256,1330', { spread: 56, count: 16, length: 110, width: 6 }), FIR[2]),
    fillPath(createDryBrush('M300,1106Q540,1170 780,1106', { spread: 40, count: 22, length: 140, width: 8 }), FIR[0]),
    strokePath(
      swagPoints
        .slice(1)
        .map(({ x, y }, index) =>
          createDots(
            samplePath(`M${swagPoints[index].x},${swagPoints[index].y}Q${x - 56},${y + 70} ${x},${y}`, { count: 10 }),
          ),
        )
        .join(''),
      CREAM,
      { width: 9 },
    ),
    fillPath(
      samplePath('M290,1262Q540,1340 790,1262', { count: 7 })
        .map(({ x, y, index }) => createStar({ x, y, radius: index % 2 ? 32 : 18, pointCount: 8 }))
        .join(''),
      GOLD[1],
    ),
    strokePath('M258,1040Q540,1124 822,1040M190,1342Q540,1458 890,1342', GOLD[0], { width: 54 }),
    strokePath('M256,1033Q540,1117 816,1033M188,1335Q540,1451 884,1335', GOLD[1], { width: 38 }),
    strokePath(
      createDots([
        ...samplePath('M262,1035Q540,1117 812,1035', { count: 20 }),
        ...samplePath('M194,1337Q540,1451 880,1337', { count: 24 }),
      ]),
      GOLD[2],
      { width: 12 },
    ),
    createGroup(
      { x: 850, y: 1200, rotation: -16 },
      strokePath('M-10,0H44', GOLD[0], { width: 15 }),
      createGroup(
        { x: 60, oscillate: { scaleY: 0.3, cycles: 3 } },
        fillPath('M-24,-12C-34,-76 46,-76 30,-24Q20,0 30,24C46,76 -34,76 -24,12Z', GOLD[1], {
          holes: createEllipse({ x: 4, y: -36, radius: 10 }) + createEllipse({ x: 4, y: 36, radius: 10 }),
        }),
      ),
    ),
  ];
}

function drawGreenery(): SceneNode[] {
  const topSprigs: Point[] = [
    [56, 120],
    [190, 44],
    [1010, 70],
    [1050, 210],
  ];
  const bottomSprigs: Point[] = [
    [310, 1570],
    [40, 1320],
    [790, 1580],
    [1044, 1330],
  ];
  const redFlower = drawPoinsettia(RED, GOLD[2]);
  const whiteFlower = drawPoinsettia(IVORY, GOLD[0]);
  return [
    createGroup(
      { enter: { delay: 10, y: -200, fade: false } },
      drawBoughs(
        [
          [-20, 20, 76, 1.4],
          [0, 0, 8, 1.6],
          [1100, 0, 104, 1.5],
          [1080, 0, 170, 1.5],
          [-10, -10, 42, 1],
          [1090, -10, 136, 1],
        ],
        FIR,
      ),
      drawHollySprigs(topSprigs, LIT_FIR),
      drawBerryClusters(topSprigs, IVORY),
    ),
    createGroup(
      { enter: { delay: 18, duration: 60, y: 300, fade: false } },
      drawBoughs(
        [
          [10, 1480, -80, 1.7],
          [1080, 1480, -98, 1.6],
          [60, 1540, -46, 1.3],
          [1030, 1560, -134, 1.3],
          [200, 1620, -10, 1.5],
          [900, 1630, -172, 1.5],
        ],
        FIR,
      ),
      drawBoughs(
        [
          [0, 1420, -62, 1],
          [1090, 1440, -120, 0.95],
          [380, 1630, -16, 0.8],
          [730, 1640, -160, 0.8],
        ],
        LIT_FIR,
      ),
      drawHollySprigs(bottomSprigs, LIT_FIR),
      createGroup({ x: 116, y: 1500, scale: 1.6, rotation: 12 }, redFlower),
      createGroup({ x: 1050, y: 1450, scale: 0.95 }, whiteFlower),
      createGroup({ x: 944, y: 1556, scale: 1.35, rotation: 40 }, redFlower),
      drawBerryClusters(bottomSprigs, RED),
    ),
  ];
}

function drawScene(): SceneNode[] {
  return [
    ...drawVillage(),
    drawSnowfall(190, 5),
    drawSnowfall(340, 10),
    // Dims the flakes behind the title.
    fillPath('M0,0H1080V590H0Z', {
      type: 'linear',
      start: [0, 490],
      end: [0, 590],
      stops: [
        [0, NIGHT, 0.8],
        [1, NIGHT, 0],
      ],
    }),
    createGroup(
      {
        timeline: {
          keyframes: createPathMotion('M-120,740C200,620 700,590 1280,660', { orient: true, sampleCount: 12 }),
        },
      },
      drawSleigh(),
    ),
    ...drawWall(),
    ...drawTartan(),
    ...drawGlass(),
    ...drawBase(),
    ...drawGreenery(),
  ];
}

export const design: DesignSource = {
  occasionId: 'christmas',
  name: 'Snow globe',
  description: 'A sleigh flies over a snowy village inside a snow globe set among poinsettias and holly.',
  titleColor: CREAM,
  accentColor: '#f7d58a',
  backgroundColor: NIGHT,
  focusY: 830,
  posterFrame: 80,
  drawScene,
};
