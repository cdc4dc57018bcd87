import {
  createDots,
  createDryBrush,
  createGroup,
  createRectangle,
  fillPath,
  joinRange,
  roughenPath,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BLUE, CHINA, LINEN, TOMATO } from './palette';
import { drawPastaPlate, drawTomato } from './plate';
import { drawBreadSlice, drawLemonBranch, drawNapkin, drawOliveBowl, drawWineGlass } from './sides';

function drawTablecloth(): SceneNode[] {
  const stripes = joinRange(9, (index) => createRectangle({ x: index * 128 - 2, y: -10, width: 60, height: 1640 }));
  return [
    fillPath('M0,0H1080V1620H0Z', LINEN),
    fillPath(roughenPath(stripes, { amplitude: 2.2, step: 70 }), '#7ca0d8'),
    fillPath(
      createDryBrush(
        joinRange(9, (index) => `M${index * 128 + 28},0V1620`),
        { spread: 70, count: 9, length: 200, width: 4 },
      ),
      BLUE[2],
    ),
  ];
}

function drawMenuCard(): SceneNode[] {
  const card = createRectangle({ x: 172, y: 160, width: 736, height: 396, cornerRadius: 24 });
  const scallops = createDots(samplePath(card, { count: 53 }));
  return [
    strokePath(transformPath(scallops, { x: 8, y: 12 }), BLUE[0], { width: 48, opacity: 0.28 }),
    strokePath(scallops, TOMATO[1], { width: 52 }),
    strokePath(scallops, CHINA, { width: 40 }),
    fillPath(card, CHINA),
  ];
}

function drawScene(): SceneChild[] {
  return [
    drawTablecloth(),
    drawNapkin(),
    drawMenuCard(),
    drawPastaPlate(),
    drawWineGlass({ x: 990, y: 620, rotation: 6 }),
    createGroup(
      { enter: { delay: 0, duration: 60, x: -200, y: -260, fade: false }, oscillate: { rotation: 0.6 } },
      drawLemonBranch(
        ['M-20,60Q70,300 40,560', 'M20,-10Q220,70 420,30', 'M-30,500Q60,620 60,760'],
        [
          { x: 96, y: 110, rotation: 40, scale: 1.1 },
          { x: 50, y: 430, rotation: 100, scale: 0.9 },
          { x: 96, y: 690, rotation: 60, scale: 0.8 },
        ],
        [
          [220, 56],
          [64, 262],
          [270, 80],
          [24, 580],
        ],
      ),
    ),
    createGroup(
      { enter: { delay: 10, duration: 60, x: 200, y: -260, fade: false } },
      drawLemonBranch(
        ['M1090,20Q900,70 700,30', 'M1100,100Q1010,260 1040,440'],
        [
          { x: 1000, y: 84, rotation: -30 },
          { x: 1036, y: 240, rotation: 80, scale: 0.8 },
        ],
        [
          [870, 50],
          [1040, 370],
        ],
      ),
    ),
    createGroup(
      { enter: { delay: 24, duration: 60, y: 340, fade: false } },
      drawLemonBranch(
        ['M1100,1560Q1030,1400 1060,1220', 'M1060,1640Q900,1560 740,1590'],
        [{ x: 990, y: 1520, rotation: -40, scale: 1.15 }],
        [
          [1040, 1390],
          [860, 1580],
        ],
      ),
      drawBreadSlice({ x: 70, y: 1540, rotation: 50 }),
      drawBreadSlice({ x: 170, y: 1570, rotation: 66 }),
      createGroup({ x: 380, y: 1560 }, drawOliveBowl()),
      drawTomato({ x: 566, y: 1540 }),
      drawTomato({ x: 634, y: 1596, rotation: 30, scale: 0.85 }),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'dinner-party',
  name: 'Pasta and lemons',
  description:
    'A fork twirls spaghetti on a painted plate, seen from above on a blue striped cloth with lemons, olives and red wine.',
  titleColor: BLUE[0],
  accentColor: TOMATO[0],
  backgroundColor: CHINA,
  focusY: 1040,
  drawScene,
};
