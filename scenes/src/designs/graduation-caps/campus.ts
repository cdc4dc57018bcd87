import {
  createDots,
  createGroup,
  createStar,
  createTaper,
  drawBrushedShape,
  drawCloudBank,
  drawLeaves,
  drawPaintedBand,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  scatterPoints,
  strokePath,
  type SceneNode,
} from '../../kit';
import { BRICK, COPPER, CREAM, NAVY, STONE, TREE } from './palette';

function drawTree(spine: string): SceneNode[] {
  const leaves = scatterPoints(createTaper(spine, { startWidth: 170, endWidth: 190 }), {
    count: 96,
    minDistance: 24,
  }).map(([x, y]) => ({ x, y, rotation: -90 + Math.sin(x * y) * 80, scale: 0.56 }));
  return [
    strokePath(spine, TREE[0], { width: 170 }),
    ...drawLeaves(
      leaves.filter((_, index) => index % 3),
      { tones: TREE, width: 30 },
    ),
    ...drawLeaves(
      leaves.filter((_, index) => index % 3 === 0),
      { tones: ['#68a860', TREE[2], CREAM], width: 28 },
    ),
  ];
}

function drawDome(): SceneNode[] {
  const dome = 'M440,1030C440,900 640,900 640,1030Z';
  return [
    ...drawBrushedShape(dome, { tones: COPPER, shadeWidth: 18 }),
    strokePath('M540,934Q490,960 486,1030M540,934V1030M540,934Q590,960 594,1030', COPPER[0], { width: 3 }),
    fillPath('M440,1024H640V1100H440Z', BRICK[1]),
    strokePath('M432,1026H648', STONE[0], { width: 12 }),
    strokePath(
      joinRange(7, (index) => `M${456 + index * 28},1048v30`),
      CREAM,
      { width: 12 },
    ),
  ];
}

export function drawCampus(): SceneNode {
  const windows = [170, 240, 310, 770, 840, 910].flatMap((x) => [
    { x, y: 1190 },
    { x, y: 1280 },
  ]);
  const columns = mapRange(6, (index) => ({ x: 390 + index * 60 }));
  return createGroup(
    { y: 170, enter: { delay: 0, y: 300, fade: false } },
    drawDome(),
    fillPath('M110,1140H970V1400H110Z', BRICK[1]),
    strokePath(
      createDots(scatterPoints('M110,1160H950V1380H110Z', { count: 120, minDistance: 24 }), { deltaX: 16 }),
      BRICK[0],
      { width: 6, cap: 'butt' },
    ),
    fillPath('M96,1146L140,1096H940L984,1146Z', COPPER[0]),
    strokePath('M100,1148H980', CREAM, { width: 12 }),
    fillPath(repeatPath('M-18,54V0A18,18 0 0 1 18,0V54Z', windows), NAVY[1]),
    strokePath(repeatPath('M-18,54V0A18,18 0 0 1 18,0V54ZM0,-18V54M-18,16H18', windows), CREAM, { width: 4 }),
    fillPath('M370,1160H710V1400H370Z', '#6c2c34'),
    fillPath(
      `M346,1176V1146L540,1066L734,1146V1176Z${repeatPath('M-20,1176H20L14,1194V1400H-14V1194Z', columns)}`,
      CREAM,
    ),
    fillPath(`M410,1144L540,1090L670,1144Z${repeatPath('M5,1194H14V1400H5Z', columns)}`, STONE[0]),
    strokePath('M346,1148L540,1068L734,1148M346,1174H734', STONE[0], { width: 5 }),
    fillPath(createStar({ x: 540, y: 1122, radius: 20 }), BRICK[1]),
    drawTree('M0,1030Q50,1200 40,1380'),
    drawTree('M1084,990Q1030,1200 1040,1380'),
    drawCloudBank('M60,1370H1020', { count: 17, radius: 44, tones: TREE }),
    drawPaintedBand('M-20,1390H1100', { color: TREE[1], markCount: 0 }),
    fillPath('M470,1340H610L720,1470H360Z', STONE[0]),
    strokePath('M466,1346H614M450,1366H630M434,1388H646', CREAM, { width: 11, cap: 'butt' }),
  );
}
