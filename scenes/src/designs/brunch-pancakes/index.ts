import {
  createBlob,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createPopIn,
  createScallop,
  createStar,
  createStripes,
  drawBrushedShape,
  drawFlorets,
  drawLeaves,
  drawPaintedShape,
  drawShadedShape,
  drawSprig,
  fillPath,
  joinRange,
  repeatRadially,
  strokePath,
  transformPath,
  type DesignSource,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, LEAF, ORANGE, RED, YELLOW } from '../brunch-shared/palette';
import { drawBlueberries, drawCoffeeCup, drawCroissant, drawOrangeHalf, drawStrawberries } from '../brunch-shared/food';
import { drawBees, drawPancakeStack } from './pancakes';

const BLUSH: Tones = ['#f0a098', '#f9c4b8', '#ffe6d8'];
const SAGE: Tones = ['#3c8c68', '#78b884', '#d0e8ac'];

const drawTerrace = (): SceneNode[] => [
  fillPath('M0,0H1080V1620H0Z', BLUSH[1]),
  strokePath(
    joinRange(22, (index) => `M${index * 90 - 900},0l1240,1240M${index * 90},0l-1240,1240`),
    BLUSH[0],
    { width: 7 },
  ),
  drawPaintedShape('M150,60H930V1300H150Z', { color: BLUSH[2], markCount: 40 }),
  createGroup(
    { x: 540, y: 990, enter: { delay: 4, scale: 0, rotation: -30 } },
    fillPath(createScallop({ radius: 420, lobeCount: 36, depth: 0.05, error: 0.002 }), CREAM),
    strokePath(repeatRadially('M398,0h1', { count: 72, error: 0 }), BLUSH[0], { width: 9 }),
    fillPath(createEllipse({ radius: 376 }), '#84c8c0'),
    fillPath(repeatRadially('M300,0Q326,-16 356,0Q326,16 300,0Z', { count: 36, error: 0 }), '#c4e8dc'),
    drawPaintedShape(createEllipse({ radius: 276 }), { color: '#a4d8cc', markCount: 30 }),
  ),
];

function drawAwning(): SceneNode {
  const createPanels = (parity: number, shape: (left: number, top: number) => string): string =>
    joinRange(11, (index) => (index % 2 === parity ? shape(index * 100 - 10, 540 + (index - 5.5) * 84) : ''));
  const createRoof = (left: number, top: number): string => `M${top},0h84L${left + 100},96H${left}Z`;
  const createValance = (left: number): string => `M${left},94h100v26a50,46 0 0 1 -100,0Z`;
  return createGroup(
    { enter: { delay: 0, duration: 44, y: -200, fade: false } },
    fillPath(
      transformPath(createPanels(0, createValance) + createPanels(1, createValance), { y: 16, x: 6 }),
      BLUSH[0],
      { opacity: 0.6 },
    ),
    fillPath('M0,0H1080V96H0Z', CREAM),
    fillPath(createPanels(1, createRoof), SAGE[0]),
    fillPath(createPanels(0, createValance), '#f4ead0'),
    fillPath(createPanels(1, createValance), LEAF[1]),
    strokePath('M0,96H1080', LEAF[0], { width: 5 }),
  );
}

function drawOrangeBranches(side: number, fruit: Placement[]): SceneNode {
  const orange = [
    ...drawBrushedShape(createBlob({ radius: 60, error: 0.02 }), { tones: ORANGE, shadeWidth: 14 }),
    fillPath(createStar({ x: -6, y: -44, radius: 11 }), LEAF[0]),
  ];
  return createGroup(
    {
      x: 540 - side * 540,
      scaleX: side,
      enter: { delay: 14, duration: 60, x: -260, fade: false },
      oscillate: { rotation: 0.7, phase: side / 5 },
    },
    drawSprig(`M-10,300Q${70 + side * 14},620 20,${960 + side * 40}`, { leafCount: 13, leafLength: 120, tones: SAGE }),
    drawSprig(`M-20,40Q110,260 70,${620 - side * 40}`, { leafCount: 13, leafLength: 124, tones: LEAF }),
    fruit.map((placement) => createGroup(placement, orange)),
    drawFlorets(
      fruit.map(({ x = 0, y = 0 }, index) => [x + (index % 2 ? -50 : 54), y + 76]),
      { radius: 28, color: CREAM, centerColor: YELLOW[1] },
    ),
  );
}

function drawTable(): SceneNode[] {
  const cloth = 'M-20,1220Q540,1130 1100,1220V1620H-20Z';
  return [
    fillPath(cloth, CREAM),
    ...[60, -60].map((rotation) =>
      fillPath(createStripes(cloth, { width: 44, rotation }), YELLOW[1], { opacity: 0.42 }),
    ),
  ];
}

const drawMimosa = (placement: Placement): SceneNode =>
  createGroup(
    { ...placement, enter: createPopIn(48, { duration: 36 }) },
    fillPath(
      'M-42,-400H42C58,-260 44,-190 7,-160V-20Q20,-8 54,0Q0,20 -54,0Q-20,-8 -7,-20V-160C-44,-190 -58,-260 -42,-400Z',
      '#ffffff',
    ),
    strokePath(
      'M-42,-400H42C58,-260 44,-190 7,-160V-20Q20,-8 54,0Q0,20 -54,0Q-20,-8 -7,-20V-160C-44,-190 -58,-260 -42,-400Z',
      BLUE[2],
      { width: 4 },
    ),
    drawShadedShape('M-39,-356H39C48,-260 36,-196 0,-172C-36,-196 -48,-260 -39,-356Z', {
      tones: [ORANGE[1], '#ffb838', YELLOW[2]],
      shadeWidth: 14,
      highlight: 'M-26,-340Q-30,-260 -14,-210',
    }),
    createGroup(
      { timeline: { keyframes: createDrift({ y: -60, duration: 120 }), cycles: 2, delay: 40 } },
      strokePath(
        createDots([
          [0, -210],
          [14, -240],
          [-6, -262],
          [10, -286],
        ]),
        CREAM,
        { width: 8 },
      ),
    ),
    createGroup({ x: -42, y: -400, scale: 0.5 }, drawOrangeHalf()),
  );

export const design: DesignSource = {
  occasionId: 'brunch',
  name: 'Pancakes and honey',
  description:
    'Bees drizzle honey on a tall stack of pancakes under a striped awning, between orange trees, mimosas and coffee.',
  titleColor: RED[0],
  accentColor: LEAF[0],
  backgroundColor: BLUSH[2],
  isCover: true,
  focusY: 1130,
  posterFrame: 100,
  drawScene: () => [
    drawTerrace(),
    drawOrangeBranches(1, [
      { x: 96, y: 250 },
      { x: 60, y: 520, scale: 1.1 },
      { x: 70, y: 790, scale: 0.85 },
    ]),
    drawOrangeBranches(-1, [
      { x: 60, y: 240, scale: 0.9 },
      { x: 104, y: 440 },
      { x: 40, y: 690, scale: 1.05 },
    ]),
    drawAwning(),
    drawTable(),
    drawMimosa({ x: 970, y: 1350, scale: 1.05 }),
    drawMimosa({ x: 116, y: 1320 }),
    drawPancakeStack(),
    drawBees(),
    createGroup(
      { enter: { delay: 36, y: 320, fade: false } },
      createGroup({ x: 130, y: 1570, scale: 1.1 }, drawCoffeeCup(RED)),
      fillPath(createScallop({ x: 940, y: 1600, radius: 170, lobeCount: 22, depth: 0.05, error: 0.002 }), BLUE[1]),
      fillPath(createEllipse({ x: 940, y: 1600, radius: 146 }), CREAM),
      createGroup({ x: 930, y: 1530, rotation: -16, scale: 1.05 }, drawCroissant()),
      drawLeaves(
        [-160, -20, -130].map((rotation) => ({ x: 530, y: 1590, rotation, scale: 1.5 })),
        { tones: LEAF },
      ),
      createGroup({ x: 530, y: 1590 }, drawOrangeHalf()),
      drawStrawberries([
        { x: 370, y: 1590, rotation: 70 },
        { x: 710, y: 1580, rotation: -40, scale: 1.1 },
      ]),
      drawBlueberries([
        [630, 1600],
        [436, 1610],
      ]),
    ),
  ],
};
