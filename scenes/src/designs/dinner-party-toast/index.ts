import {
  createCrescent,
  createDryBrush,
  createEllipse,
  createGroup,
  createSparkle,
  createStripes,
  drawPaintedBand,
  fillPath,
  intersectPaths,
  repeatPath,
  strokePath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawVine } from './harvest';
import { CREAM, GOLD, OXBLOOD, TEAL } from './palette';
import { drawCenterpiece, drawCloth, drawCornerArrangements, drawRoast, drawTaper } from './table';
import { drawChairs, drawGlasses, drawPlates, getTablePlacement } from './toast';

const WINDOW = 'M-230,0V-250C-230,-560 230,-560 230,-250V0Z';

/** The origin is the centre of the sill. */
function drawWindow(): SceneNode[] {
  const drawBand = (top: number, color: string): SceneNode =>
    fillPath(
      intersectPaths(
        `M-300,${top}H300V0H-300Z` +
          createDryBrush(`M-260,${top - 8}H260`, { spread: 30, count: 12, length: 130, width: 7 }),
        WINDOW,
      ),
      color,
    );
  return [
    fillPath(WINDOW, '#4c3474'),
    drawBand(-360, '#8c4484'),
    drawBand(-260, '#dc6470'),
    drawBand(-170, '#f8a060'),
    fillPath('M-230,-110Q-100,-150 20,-80Q130,-130 230,-100V0H-230Z', '#6c2c5c'),
    fillPath(
      repeatPath('M0,0C-30,-20 -16,-110 0,-150C16,-110 30,-20 0,0Z', [
        { x: -190, y: -70 },
        { x: -152, y: -70, scale: 0.7 },
        { x: 180, y: -60, scale: 0.9 },
      ]),
      OXBLOOD,
    ),
    strokePath(WINDOW, GOLD[0], { width: 22 }),
    strokePath(WINDOW, GOLD[2], { width: 5 }),
  ];
}

function drawRoom(): SceneNode[] {
  const window = drawWindow();
  return [
    fillPath(createStripes('M0,0H1080V1080H0Z', { width: 44, gap: 46 }), '#4e132b'),
    drawPaintedBand('M-20,700Q540,600 1100,700', { color: '#681830', markCount: 24 }),
    fillPath('M0,1080H1080V1620H0Z', TEAL[0]),
    strokePath('M0,1080H1080', GOLD[0], { width: 10 }),
    ...[130, 950].map((x) => createGroup({ x, y: 1030, scale: 0.58 }, window)),
    createGroup({ x: 540, y: 1050 }, window),
    fillPath(
      createCrescent(createEllipse({ x: 640, y: 670, radius: 34 }), { x: -14, y: -8 }) +
        createSparkle({ x: 450, y: 660, radius: 13 }) +
        createSparkle({ x: 530, y: 620, radius: 9 }),
      CREAM,
    ),
  ];
}

function drawScene(): SceneChild[] {
  return [
    drawRoom(),
    drawChairs(),
    drawCloth(),
    drawPlates(),
    drawTaper({ ...getTablePlacement(0.36, 0), scale: 0.62 }, 500),
    drawTaper({ ...getTablePlacement(0.42, -0.19), scale: 0.7 }, 440),
    drawTaper({ ...getTablePlacement(0.42, 0.19), scale: 0.7 }, 400),
    drawCenterpiece(),
    drawGlasses(),
    drawRoast(),
    drawVine(1),
    drawVine(-1),
    drawCornerArrangements(),
  ];
}

export const design: DesignSource = {
  occasionId: 'dinner-party',
  name: 'Raise a glass',
  description:
    'Six glasses rise in a toast over a long candlelit table, set before arched windows at dusk and under hanging grapevines.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: OXBLOOD,
  isCover: true,
  focusY: 990,
  drawScene,
};
