import {
  clipLines,
  createBlob,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPoseHold,
  createRectangle,
  drawBrushedShape,
  drawCloudBank,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawPennantString,
  drawShadedShape,
  drawSpike,
  drawSprig,
  drawTwinkle,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  samplePath,
  scatterPoints,
  strokePath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, BLUSH, CREAM, MUSTARD, NIGHT, ROOF, TEAL, TREE, WOOD } from './palette';
import { drawMovers } from './people';
import { createWall, drawBedroom, drawKitchen, drawLivingRoom, drawStudy } from './rooms';
import { FOLIAGE } from '../housewarming-shared/belongings';

const ROOMS = [
  { x: 170, y: 1450, width: 420, drawRoom: drawLivingRoom },
  { x: 610, y: 1450, width: 300, drawRoom: drawKitchen },
  { x: 170, y: 1140, width: 320, drawRoom: drawStudy },
  { x: 510, y: 1140, width: 400, drawRoom: drawBedroom },
];

function drawDusk(): SceneChild[] {
  const stars = scatterPoints('M0,0H1080V800H0V540H890V170H190V539H0Z', { count: 70, minDistance: 50 });
  return [
    drawPaintedBand('M-20,620Q540,560 1100,600', { color: '#1f5460' }),
    drawPaintedBand('M-20,800Q540,760 1100,790', { color: '#4c7878' }),
    drawPaintedBand('M-20,980Q540,960 1100,970', { color: '#d89878', markCount: 24 }),
    strokePath(createDots(stars), MUSTARD[2], { width: 6 }),
    [
      [460, 130],
      [270, 620],
      [640, 100],
    ].map(([x, y]) => drawTwinkle({ x, y, radius: 22, color: CREAM })),
    drawCloudBank('M-20,1240Q540,1500 1100,1200', { count: 11, radius: 130, tones: TREE }),
    drawLeaves(
      [
        [30, 4.4],
        [110, 3.2],
        [980, 1.6],
        [1056, 2],
      ].map(([x, scale]) => ({ x, y: 1460, rotation: -90, scale })),
      { tones: [TREE[1], TREE[2], TEAL[1]], width: 15, veinCount: 4 },
    ),
    drawPaintedBand('M-20,1450H1100', { color: '#24604c', markCount: 10 }),
  ];
}

function drawRoof(): SceneChild[] {
  const gable = 'M130,850L540,590L950,850Z';
  const shingles = joinRange(7, (row) => `M${100 + (row % 2) * 22},${620 + row * 34}${'a22,22 0 0 0 44,0'.repeat(20)}`);
  return [
    drawShadedShape('M740,760V640H730V616H826V640H816V800Z', { tones: BLUSH, shadeWidth: 16 }),
    strokePath('M742,664h40M776,686h38M742,708h30M730,640h96', BLUSH[0], { width: 4 }),
    [0, 80, 160].map((delay) =>
      createGroup(
        {
          x: 790,
          y: 600,
          timeline: {
            keyframes: createDrift({ x: 170, y: -70, rotation: 24, vanish: 'scale' }),
            delay: delay + 50,
            playsInIntro: true,
          },
        },
        fillPath(createHeart({ radius: 26 }), BLUSH[1]),
      ),
    ),
    drawBrushedShape(gable, { tones: ROOF, pattern: [strokePath(clipLines(shingles, gable), ROOF[0], { width: 4 })] }),
    strokePath('M116,856L540,586L964,856', CREAM, { width: 22 }),
    strokePath(
      createDots([...samplePath('M150,852L530,612', { count: 15 }), ...samplePath('M930,852L550,612', { count: 15 })]),
      CREAM,
      { width: 22 },
    ),
    fillPath(createEllipse({ x: 544, y: 752, radius: 64 }), ROOF[0]),
    drawBrushedShape(createEllipse({ x: 540, y: 744, radius: 56 }), { tones: MUSTARD, shadeWidth: 16 }),
    strokePath(`${createEllipse({ x: 540, y: 744, radius: 56 })}M484,744H596M540,688V800`, CREAM, { width: 9 }),
  ];
}

/** The lights come on one room at a time. */
function drawRooms(): SceneNode[] {
  return ROOMS.map(({ x, y, width, drawRoom }, index) =>
    createGroup(
      { x, y },
      drawRoom(),
      createGroup(
        {
          intro: [
            { frame: 26 + index * 20, opacity: 0.85 },
            { frame: 38 + index * 20, opacity: 0 },
          ],
        },
        fillPath(createWall(width), NIGHT),
      ),
    ),
  );
}

function drawHoist(): SceneNode[] {
  return [
    strokePath('M910,880H1010M924,950L984,880', WOOD[1], { width: 14 }),
    createGroup(
      {
        x: 996,
        y: 900,
        timeline: {
          keyframes: [
            { frame: 0, scaleY: 1 },
            { frame: 60, scaleY: 0.3 },
            { frame: 180, scaleY: 0.3 },
            { frame: 240, scaleY: 1 },
          ],
        },
      },
      strokePath('M0,0V200', CREAM, { width: 4, cap: 'butt' }),
    ),
    createGroup(
      {
        x: 996,
        y: 1100,
        timeline: { keyframes: createPoseHold({ duration: 240, y: -140 }) },
        oscillate: { rotation: 4, cycles: 2 },
      },
      strokePath('M-50,80L0,0L50,80', CREAM, { width: 4 }),
      fillPath(createRectangle({ x: -44, y: 44, width: 88, height: 90, cornerRadius: 30 }), BLUE[0]),
      strokePath('M-20,60V104M0,56V104M20,60V104', BLUE[1], { width: 3 }),
      strokePath('M-48,96V134H48V96', BLUE[1], { width: 26 }),
      strokePath('M-20,116H20', BLUE[2], { width: 18 }),
      strokePath('M-40,148l-4,16M40,148l4,16', WOOD[2], { width: 8 }),
    ),
    strokePath(createEllipse({ x: 990, y: 898, radius: 11 }), MUSTARD[1], { width: 9 }),
  ];
}

/** Paper lanterns hang from the branches. */
function drawLanterns(): SceneNode[] {
  const lanterns: [Placement, number, Tones][] = [
    [{ x: 120, y: 200 }, 330, MUSTARD],
    [{ x: 50, y: 500, scale: 0.8 }, 250, BLUSH],
    [{ x: 960, y: 80, scale: 1.05 }, 230, ROOF],
    [{ x: 1020, y: 340, scale: 0.8 }, 290, MUSTARD],
    [{ x: 330, y: 20, scale: 0.66 }, 160, BLUSH],
    [{ x: 790, y: 20, scale: 0.6 }, 180, MUSTARD],
  ];
  return lanterns.map(([placement, length, tones]) =>
    createGroup(
      { ...placement, enter: { delay: 40, scale: 0 }, oscillate: { rotation: 2, phase: length / 130 } },
      strokePath(`M0,0V${length}`, TEAL[2], { width: 3 }),
      createGroup(
        { y: length },
        drawShadedShape(createEllipse({ radius: 54, radiusY: 50 }), { tones, shadeWidth: 12 }),
        strokePath('M-42,-28Q0,-18 42,-28M-52,-4Q0,8 52,-4M-46,22Q0,34 46,22', tones[2], { width: 3 }),
        strokePath('M-14,-50H14M-14,50H14', WOOD[0], { width: 10 }),
      ),
    ),
  );
}

function drawGarden(): SceneChild[] {
  const pickets = mapRange(24, (index) => ({ x: index * 47, y: 1620 })).filter(({ x }) => x < 200 || x > 840);
  const leafTones: Tones = [TREE[1], TREE[2], TEAL[2]];
  return [
    fillPath(
      joinRange(5, (index) =>
        createBlob({ x: 690 + index * 46, y: 1496 + index * 28, radius: 44 + index * 6, radiusY: 11 }),
      ),
      '#a89c84',
    ),
    strokePath('M0,1560H190M846,1560H1080', '#c8c0b0', { width: 12 }),
    fillPath(repeatPath('M-14,0V-90L0,-108L14,-90V0Z', pickets), CREAM),
    createGroup(
      { enter: { delay: 0, y: -300, fade: false }, oscillate: { x: 5 } },
      [
        'M-20,0Q200,40 420,20',
        'M-20,20Q130,140 130,330',
        'M-20,200Q70,380 40,640',
        'M1100,0Q940,70 760,20',
        'M1100,40Q980,180 1020,420',
      ].map((stem, index) =>
        drawSprig(stem, {
          leafCount: 13,
          leafLength: 96,
          tones: index % 2 ? leafTones : [TREE[0], TREE[2], TEAL[2]],
          width: 30,
          veinCount: 1,
        }),
      ),
    ),
    createGroup(
      { enter: { delay: 14, y: 420, fade: false } },
      ['M50,1620Q30,1400 60,1200', 'M116,1620Q126,1460 110,1330', 'M1030,1620Q1050,1480 1030,1340'].map((stem, index) =>
        drawSpike(stem, { rowCount: 11, floretLength: 40, tones: index % 2 ? BLUE : BLUSH, stemColor: TREE[2] }),
      ),
      drawLeaves(
        [0, 70, 150, 860, 940, 1010, 1080].map((x) => ({
          x,
          y: 1650,
          rotation: -90 + Math.sin(x) * 40,
          scale: 1.2,
        })),
        { tones: FOLIAGE },
      ),
      drawFlorets(
        [
          [60, 1570],
          [150, 1596],
          [870, 1596],
          [950, 1576],
          [1020, 1590],
        ],
        { radius: 34, color: ROOF[2], centerColor: MUSTARD[2] },
      ),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'housewarming',
  name: 'Lights on',
  description:
    'A house at dusk, open like a dollhouse. A couple carries in a rolled rug while a wall gets painted and a child bounces on the bed.',
  titleColor: CREAM,
  accentColor: MUSTARD[1],
  backgroundColor: NIGHT,
  focusY: 1150,
  posterFrame: 105,
  drawScene: () => [
    drawDusk(),
    drawHoist(),
    fillPath('M150,836H930V1474H150Z', CREAM),
    drawRooms(),
    fillPath(createDryBrush('M150,1486H930', { spread: 24, count: 22, length: 160, width: 8 }), MUSTARD[1], {
      opacity: 0.4,
    }),
    strokePath('M170,1148H910M170,1458H910', WOOD[1], { width: 16, cap: 'butt' }),
    drawRoof(),
    drawPennantString('M170,1160Q380,1196 590,1160', {
      count: 10,
      colors: [ROOF[1], CREAM, TEAL[1]],
      cordColor: WOOD[0],
      scale: 0.42,
    }),
    drawGarden(),
    drawMovers(),
    drawLanterns(),
  ],
};
