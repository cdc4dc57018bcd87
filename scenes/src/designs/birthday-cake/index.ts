import {
  createGroup,
  createRandom,
  drawPaintedShape,
  drawTwinkle,
  fillPath,
  intersectPaths,
  joinRange,
  roughenPath,
  samplePath,
  strokePath,
  transformPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawCake } from './cake';
import { drawConfettiBurst } from './candles';
import { drawLeftBorder, drawRightBorder, drawTopCorners } from './flowers';
import { BLUE, CREAM, FOREST, GOLD, JADE, PINK, RED, YELLOW } from './palette';

function drawRoom(): SceneNode[] {
  const table = 'M-9,1378Q540,1362 1089,1382V1630H-9Z';
  const panel =
    'M130,1480C120,1000 124,800 128,560C134,290 310,130 540,130C770,130 950,290 954,560C958,800 960,1000 950,1480Z';
  return [
    fillPath('M0,0H1080V1620H0Z', '#fbe9d4'),
    drawPaintedShape(panel, { color: '#bfdcda', markCount: 64 }),
    fillPath(table, '#fffaf0'),
    fillPath(
      roughenPath(
        intersectPaths(
          joinRange(13, (index) => {
            const x = (index - 6) * 96;
            return `M${540 + x - 22},1300h44L${540 + x * 1.5 + 34},1640h-68Z`;
          }),
          table,
        ),
        { amplitude: 2.4, step: 40 },
      ),
      PINK[1],
      { opacity: 0.7 },
    ),
  ];
}

/** Two swags of pennants; each swag oscillates as one group. */
function drawBunting(): SceneNode[] {
  const random = createRandom('bunting');
  const colors = [RED[1], BLUE, YELLOW[1], PINK[1], JADE[1]];
  return ['M120,-10Q350,130 550,-8', 'M540,-8Q740,124 950,-14'].map((cord, swagIndex) => {
    const anchors = samplePath(cord, { count: 6, start: 0.14, end: 0.9 }).map(({ x, y, angle }) => ({
      x,
      y,
      rotation: angle + random.getJitter(3),
    }));
    return createGroup(
      { pivot: [540, 0], oscillate: { scaleY: 0.04, phase: swagIndex * 0.3 } },
      anchors.map((placement, index) =>
        fillPath(
          roughenPath(transformPath('M-29,0H29Q16,40 1,76Q-16,40 -29,0Z', placement), { amplitude: 1.1, step: 14 }),
          colors[(index + swagIndex) % 5],
        ),
      ),
      fillPath(
        anchors.map((placement) => transformPath('M14,0H29Q16,40 1,76Q12,36 14,0Z', placement)).join(''),
        RED[0],
        { opacity: 0.16 },
      ),
      strokePath(cord, FOREST[0], { width: 3 }),
    );
  });
}

function drawSparkles(): SceneNode[] {
  const positions = [
    [250, 600],
    [346, 668],
    [300, 790],
    [830, 590],
    [742, 660],
    [800, 760],
  ];
  return [
    strokePath('M300,560h1M214,700h1M370,590h1M330,736h1M262,900h1M772,560h1M868,690h1M736,780h1M812,880h1', CREAM, {
      width: 8,
    }),
    ...positions.map(([x, y], index) =>
      drawTwinkle({ x, y, radius: 15 + ((index * 3) % 8), color: index % 2 ? GOLD : CREAM }),
    ),
  ];
}

function drawScene(): SceneChild[] {
  return [
    drawRoom(),
    createGroup({ enter: { delay: 30, duration: 60, y: -150, fade: false } }, drawBunting()),
    drawSparkles(),
    drawConfettiBurst(),
    drawCake(),
    drawLeftBorder(),
    drawRightBorder(),
    drawTopCorners(),
  ];
}

export const design: DesignSource = {
  occasionId: 'birthday',
  name: 'Garden cake',
  description: 'A three-tier cake with lit candles on a green stand, framed by roses, peonies and bunting.',
  titleColor: '#9e2635',
  accentColor: FOREST[0],
  backgroundColor: '#bfdcda',
  isCover: true,
  focusY: 850,
  drawScene,
};
