import {
  brushPath,
  createBlob,
  createCrescent,
  createDryBrush,
  createEllipse,
  createGroup,
  createHop,
  createPopIn,
  createScallop,
  drawLeaves,
  drawPaintedShape,
  drawSprig,
  fillPath,
  joinRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  type DesignSource,
  type SceneNode,
  type StrokeOptions,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, createStarOfDavid, GOLD, ICE } from '../hanukkah-shared/symbols';
import { drawDreidel } from './dreidel';
import { drawCoin, drawCoinStack, drawDoughnuts, drawLatkes } from './treats';

const CLOTH: Tones = [BLUE[1], ICE[1], '#ffffff'];
const POMEGRANATE: Tones = ['#a82c3c', '#e4544c', '#ffd8b8'];
const TEAL = '#0e5060';

const TABLE_EDGE = 'M-20,1220Q540,1170 1100,1220';

const drawSwirl = (): SceneNode =>
  createGroup(
    { x: 540, y: 980, enter: { delay: 6, scale: 0 } },
    drawPaintedShape(createEllipse({ radius: 420 }), { color: '#187484', markCount: 30 }),
    createGroup(
      { spin: 72 },
      brushPath(repeatRadially('M130,0C260,-40 380,60 330,200', { count: 10, error: 0 }), '#34a0a8', { width: 46 }),
      strokePath(repeatRadially('M396,0h1', { count: 40, error: 0 }), ICE[1], { width: 9 }),
    ),
  );

/** White vines with pomegranates, as in a Jewish papercut. */
function drawPapercut(side: number): SceneNode {
  const vine = 'M70,1240C130,1050 20,900 76,720S30,400 90,230C130,110 300,70 470,86';
  const leaves = samplePath(vine, { count: 40 }).map(({ x, y, angle, index }) => ({
    x,
    y,
    rotation: angle + (index % 2 ? 48 : -48),
    scale: index % 3 ? 0.8 : 0.6,
  }));
  const fruits = samplePath(vine, { count: 5, start: 0.2, end: 0.86 }).map(({ x, y, index }) => ({
    x,
    y,
    rotation: index % 2 ? 16 : -10,
    scale: index === 3 ? 1.3 : 0.95,
  }));
  const fruit = 'M-12,-42L-22,-68L-6,-58L0,-74L6,-58L22,-68L12,-42C66,-26 56,46 0,46C-56,46 -66,-26 -12,-42Z';
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 10, x: -160 } },
    ['M0,330Q20,140 110,20', 'M-10,20Q170,50 400,6', 'M0,800Q30,560 6,340', 'M0,1240Q30,1020 4,810'].map((stem) =>
      drawSprig(stem, { leafCount: 11, leafLength: 96, tones: ['#187484', '#34a0a8', ICE[1]] }),
    ),
    strokePath(vine, ICE[1], { width: 7 }),
    drawLeaves(leaves, { tones: [BLUE[2], ICE[2], TEAL], width: 22, veinCount: 2 }),
    fillPath(repeatPath(fruit, fruits), POMEGRANATE[1]),
    fillPath(repeatPath(createCrescent(fruit, { x: -10, y: -6 }), fruits), POMEGRANATE[0]),
    brushPath(repeatPath('M-14,-30Q-42,-14 -34,16M-14,-14Q-26,-4 -22,10', fruits), POMEGRANATE[2], { width: 7 }),
  );
}

const drawStarMedallion = (): SceneNode =>
  createGroup(
    { x: 540, y: 92, enter: createPopIn(50) },
    fillPath(createScallop({ radius: 78, lobeCount: 18, depth: 0.1, error: 0 }), ICE[2]),
    strokePath(createStarOfDavid(50), BLUE[1], { width: 8 }),
  );

function drawTable(): SceneNode[] {
  const weave: StrokeOptions = { width: 42, cap: 'butt', opacity: 0.42 };
  return [
    fillPath(`${TABLE_EDGE}V1620H-20Z`, CLOTH[1]),
    strokePath(
      joinRange(13, (index) => `M${index * 90},${1196 + (index - 6) ** 2 * 0.6}L${(index - 6) * 140 + 540},1640`),
      CLOTH[0],
      weave,
    ),
    strokePath(
      joinRange(5, (index) => `M-20,${1256 + index * 88}q560,-44 1120,0`),
      CLOTH[0],
      weave,
    ),
    strokePath(TABLE_EDGE, CLOTH[0], { width: 12 }),
    fillPath(createBlob({ x: 560, y: 1346, radius: 130, radiusY: 24 }), BLUE[0], { opacity: 0.3 }),
    fillPath(
      createDryBrush(createEllipse({ x: 530, y: 1330, radius: 160, radiusY: 44 }), {
        spread: 26,
        count: 26,
        length: 130,
        width: 7,
      }),
      ICE[2],
    ),
  ];
}

function drawGelt(): SceneNode[] {
  const coin = drawCoin();
  const looseCoins = [
    [420, 1560, -8],
    [506, 1590, 6],
    [760, 1590, -5],
    [990, 1590, 8],
    [60, 1590, 4],
    [310, 1604, 10],
    [870, 1556, 4],
  ];
  return [
    ...looseCoins.map(([x, y, rotation]) => createGroup({ x, y, rotation, scaleY: 0.56 }, coin)),
    createGroup({ x: 690, y: 1500 }, drawCoinStack(5)),
    createGroup({ x: 612, y: 1534 }, drawCoinStack(3)),
    ...[
      [486, 1470, 150],
      [190, 1574, 172],
    ].map(([x, y, delay]) =>
      createGroup(
        {
          x,
          y,
          timeline: {
            keyframes: [
              ...createHop({ duration: 60, height: 130, squash: 0 }),
              { frame: 8, rotation: 0 },
              { frame: 48, rotation: 360 },
            ],
            delay,
          },
        },
        createGroup({ scaleY: 0.7 }, coin),
      ),
    ),
  ];
}

function drawScene(): SceneNode[] {
  return [
    drawSwirl(),
    drawPapercut(1),
    drawPapercut(-1),
    drawStarMedallion(),
    ...drawTable(),
    createGroup(
      {
        x: 510,
        y: 1366,
        scale: 1.24,
        rotation: 5,
        enter: { delay: 0, duration: 80, x: -760, rotation: -20, fade: false },
        oscillate: { rotation: 5, x: 16, cycles: 2 },
      },
      drawDreidel(),
    ),
    createGroup({ x: 170, y: 1420, scale: 1.08, enter: { delay: 30, x: -380, fade: false } }, drawDoughnuts()),
    createGroup({ x: 910, y: 1400, scale: 1.1, enter: { delay: 38, x: 380, fade: false } }, drawLatkes()),
    createGroup({ enter: { delay: 46, y: 240, fade: false } }, drawGelt()),
  ];
}

export const design: DesignSource = {
  occasionId: 'hanukkah',
  name: 'Spin the dreidel',
  description:
    'A white and gold dreidel spins between jam doughnuts, latkes and chocolate coins, inside a papercut border of pomegranate vines.',
  titleColor: CREAM,
  accentColor: GOLD[2],
  backgroundColor: TEAL,
  focusY: 1010,
  drawScene,
};
