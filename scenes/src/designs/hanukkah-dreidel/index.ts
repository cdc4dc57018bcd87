import {
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHop,
  createStar,
  drawPaintedShape,
  drawSprig,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  toPoint,
  transformPath,
  type DesignSource,
  type SceneNode,
  type StrokeOptions,
  type Tones,
} from '../../kit';
import { BLUE, createStarOfDavid, CREAM, GOLD, ICE, NAVY, OLIVE } from '../hanukkah-shared/symbols';
import { drawDreidel } from './dreidel';
import { drawCoin, drawCoinStack, drawDoughnuts, drawLatkes } from './treats';

const CLOTH: Tones = ['#2a9aa8', '#a9e0dc', '#ffffff'];
const PANEL = 'M540,50L960,210V1300H120V210Z';
const TABLE_EDGE = 'M-20,1220Q540,1170 1100,1220';

function drawTiledWall(): SceneNode[] {
  const centers = mapRange(182, (index) => {
    const row = Math.floor(index / 13);
    return { x: (index % 13) * 104 - 84 + (row % 2) * 52, y: row * 90 };
  }).filter(({ x, y }) => x < 170 || x > 910 || y < 220);
  return [
    fillPath('M0,0H1080V1300H0Z', '#8dbbe8'),
    fillPath(repeatPath(createStar({ radius: 52, pointCount: 6, innerRatio: 0.577, rotation: 30 }), centers), BLUE[1]),
    fillPath(repeatPath(createStar({ radius: 24, pointCount: 6, innerRatio: 0.577, rotation: 30 }), centers), ICE[1]),
    strokePath(createDots(centers.map(toPoint)), GOLD[1], { width: 13 }),
    strokePath(PANEL, NAVY, { width: 44 }),
    fillPath(PANEL, CREAM),
    strokePath(createDots(samplePath('M109,1220V202L540,38L971,202V1220', { count: 110 })), GOLD[1], { width: 9 }),
    createGroup(
      { x: 540, y: 960, enter: { delay: 6, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 370 }), { color: '#fbe2a6' }),
    ),
  ];
}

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

/** Paper stars that hang from the sloping top of the panel. */
function drawHangingStars(): SceneNode[] {
  const stars = [
    [190, 190, 450, 44],
    [886, 186, 470, 52],
  ];
  return stars.map(([x, y, length, radius], index) =>
    createGroup(
      { x, y, enter: { delay: 20 + index * 8, scale: 0 }, oscillate: { rotation: 1.6, phase: index * 0.3 } },
      strokePath(`M0,0V${length - radius}`, GOLD[0], { width: 3 }),
      createGroup(
        { y: length },
        fillPath(createStarOfDavid(radius), ICE[1]),
        strokePath(createStarOfDavid(radius), index % 2 ? BLUE[1] : CLOTH[0], { width: radius / 6.5 }),
      ),
    ),
  );
}

function drawBunting(): SceneNode {
  const cords = ['M130,200Q370,170 540,62', 'M540,62Q710,170 950,200'];
  const flags = cords
    .flatMap((cord) => samplePath(cord, { count: 7, start: 0.08, end: 0.92 }))
    .map(({ x, y, angle }) => ({ x, y: y - 10, rotation: angle }));
  return createGroup(
    { enter: { delay: 14, y: -30 } },
    [BLUE[1], GOLD[1], CLOTH[0]].map((color, tone) =>
      fillPath(
        repeatPath(
          'M-28,0H28L0,46Z',
          flags.filter((_, index) => index % 3 === tone),
        ),
        color,
      ),
    ),
    strokePath(transformPath(cords.join(''), { y: -10 }), NAVY, { width: 4 }),
  );
}

const drawOliveBranches = (): SceneNode[] =>
  [
    'M110,1260Q130,1000 210,800',
    'M40,1260Q110,1120 250,1060',
    'M990,1260Q960,1040 890,860',
    'M1050,1260Q1040,1100 990,980',
  ].map((stem, index) =>
    createGroup(
      {
        pivot: [index < 2 ? 100 : 1000, 1260],
        enter: { delay: 24 + index * 5, scale: 0 },
        oscillate: { rotation: 1.2, phase: index * 0.3 },
      },
      drawSprig(stem, { leafCount: 12, leafLength: 96, tones: OLIVE, width: 16 }),
    ),
  );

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
    ...drawTiledWall(),
    ...drawHangingStars(),
    drawBunting(),
    ...drawOliveBranches(),
    ...drawTable(),
    createGroup(
      {
        x: 510,
        y: 1336,
        scale: 1.17,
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
    'A blue dreidel spins between jam doughnuts, latkes and chocolate coins, in front of star-patterned tiles.',
  titleColor: BLUE[0],
  accentColor: '#86560e',
  backgroundColor: CREAM,
  focusY: 1010,
  drawScene,
};
