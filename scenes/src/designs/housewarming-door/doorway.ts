import {
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createRectangle,
  createStripes,
  createWobble,
  drawBrushedShape,
  drawFlorets,
  drawShadedShape,
  drawSprig,
  fillPath,
  getPolarPoint,
  joinRange,
  mirrorPath,
  strokePath,
  type Keyframe,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLOSSOM, BLUE, BRASS, BRICK, CREAM, DOOR, INK, ORANGE, STONE } from './palette';
import { drawHouseplant, drawMovingBox } from '../housewarming-shared/belongings';

export const OPEN_FRAME = 40;

function drawHallway(): SceneChild[] {
  const drawBalloon = ([x, y]: Point, tones: Tones): SceneNode =>
    createGroup(
      { x, y, pivot: [0, 300], oscillate: { rotation: 2.5, phase: x / 100 } },
      strokePath(`M0,50Q10,160 ${640 - x},${1200 - y}`, CREAM, { width: 3 }),
      drawShadedShape('M0,-56C64,-56 60,40 4,58l6,10h-20l6,-10C-60,40 -64,-56 0,-56Z', {
        tones,
        shadeWidth: 10,
        highlight: 'M-32,0Q-34,-34 -8,-42',
      }),
    );
  return [
    fillPath('M350,620H730V1380H350Z', '#fcd070'),
    fillPath(createStripes('M350,620H730V1260H350Z', { width: 22 }), '#fde49c'),
    fillPath('M350,1260H730V1380H350Z', '#c07840'),
    strokePath('M540,740V790', INK, { width: 4 }),
    strokePath('M540,840h1', '#ffffff', { width: 36 }),
    fillPath('M486,838C490,770 590,770 594,838Z', BLOSSOM[1]),
    createGroup({ x: 480, y: 1320, scale: 0.9 }, drawHouseplant(BLUE)),
    drawBalloon([590, 990], BLUE),
    drawBalloon([668, 930], BLOSSOM),
    createGroup({ x: 634, y: 1340, scale: 0.95 }, drawMovingBox()),
  ];
}

function drawWreath(): SceneNode {
  return createGroup(
    { x: 540, y: 924, scale: 1.12 },
    drawSprig('M0,76A76,76 0 0 1 0,-76A76,76 0 0 1 0,76A76,76 0 0 1 -60,46', {
      leafCount: 30,
      leafLength: 52,
      tones: ['#78b064', '#b4d884', CREAM],
      width: 26,
    }),
    drawFlorets(
      [20, 130, 160, 230, 320].map((angle) => getPolarPoint(78, angle)),
      { radius: 18, color: CREAM, centerColor: ORANGE },
    ),
    strokePath('M0,-82C-60,-130 -60,-50 0,-82C60,-130 60,-50 0,-82l-20,46M0,-82l22,44', BLOSSOM[1], { width: 11 }),
  );
}

/** The key turns, and the door swings inwards on its left edge. */
function drawDoor(): SceneNode {
  const panels = [386, 556].flatMap((x) => [
    { x, y: 790, width: 138, height: 270 },
    { x, y: 1170, width: 138, height: 170 },
  ]);
  const keyframes: Keyframe[] = [
    { frame: OPEN_FRAME, scaleX: 1 },
    { frame: OPEN_FRAME + 50, scaleX: 0.2 },
    { frame: 186, scaleX: 0.2 },
    { frame: 232, scaleX: 1 },
  ];
  return createGroup(
    { pivot: [350, 1000], timeline: { keyframes } },
    drawBrushedShape('M350,750H730V1380H350Z', { tones: DOOR, shadeWidth: 14 }),
    strokePath(panels.map(({ x, y, width, height }) => `M${x},${y + height}V${y}h${width}`).join(''), DOOR[0], {
      width: 9,
    }),
    strokePath(panels.map(({ x, y, width, height }) => `M${x},${y + height}h${width}V${y}`).join(''), DOOR[2], {
      width: 5,
    }),
    fillPath(createDryBrush('M450,1190V1330M624,1190V1330', { spread: 70, count: 8, length: 90 }), DOOR[2], {
      opacity: 0.6,
    }),
    drawWreath(),
    drawShadedShape(createRectangle({ x: 470, y: 1096, width: 140, height: 40, cornerRadius: 8 }), {
      tones: BRASS,
      shadeWidth: 8,
    }),
    strokePath('M490,1116H590', BRASS[0], { width: 8 }),
    drawShadedShape(createEllipse({ x: 692, y: 1090, radius: 21 }), { tones: BRASS, shadeWidth: 7 }),
    createGroup(
      { x: 692, y: 1130, timeline: { keyframes: createWobble({ startFrame: 4, duration: 70, rotation: 34 }) } },
      strokePath(`${createEllipse({ y: 6, radius: 11 })}M0,18V48`, BRASS[1], { width: 6 }),
      fillPath(createHeart({ y: 62, radius: 22 }), BLOSSOM[1]),
    ),
  );
}

function drawSurround(): SceneNode[] {
  return [
    fillPath('M810,560h20V1380H810ZM894,184h18V540H894Z', '#a85440', { opacity: 0.35 }),
    fillPath('M270,560H810V1380H730V750H350V1380H270Z', CREAM),
    strokePath(mirrorPath('M292,660V1310M310,660V1310M328,660V1310M270,636h76M270,1334h76', { axisX: 540 }), STONE[0], {
      width: 7,
    }),
    fillPath('M360,736C360,560 720,560 720,736Z', '#fcd070'),
    strokePath(
      'M360,736C360,560 720,560 720,736ZM490,736C490,676 590,676 590,736M540,690V604M506,702L436,630M574,702L644,630M492,722L378,680M588,722L702,680',
      DOOR[0],
      { width: 7 },
    ),
    fillPath('M196,180H884V572H196Z', BRICK[0]),
    fillPath('M186,170H894V530H914V556H166V530H186ZM150,182V150L540,40L930,150V182Z', CREAM),
    fillPath('M290,144L540,70L790,144Z', DOOR[1]),
    fillPath(
      createHeart({ x: 540, y: 114, radius: 24 }) +
        mirrorPath('M572,126Q600,104 632,128Q600,138 572,126ZM642,130Q664,118 690,134Q664,140 642,130Z', {
          axisX: 540,
        }),
      CREAM,
    ),
    strokePath('M196,196V520M884,196V520', BRASS[1], { width: 4 }),
    fillPath(
      `M270,556H810V580H270Z${createDryBrush('M280,582H800', { spread: 12, count: 14, length: 90 })}M350,750H730V742H350Z`,
      STONE[0],
    ),
    strokePath('M166,554H914M150,184H930M540,42L928,150M540,42L152,150', '#b89c7c', { width: 5 }),
    strokePath(`${joinRange(24, (index) => `M${195 + index * 30},166v14`)}`, STONE[0], { width: 14, cap: 'butt' }),
    strokePath('M186,530H894M150,152H930', STONE[0], { width: 5 }),
  ];
}

export const drawDoorway = (): SceneChild[] => [drawHallway(), drawDoor(), drawSurround()];
