import {
  createEllipse,
  createGroup,
  drawFlorets,
  drawLeaves,
  drawPaintedBand,
  drawPaintedShape,
  drawSpike,
  fillPath,
  intersectPaths,
  mapRange,
  repeatRadially,
  type DesignSource,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import {
  BLUE,
  CORAL,
  CREAM,
  drawButterfly,
  drawDaffodil,
  drawTulip,
  LEAF,
  LILAC,
  PINK,
  YELLOW,
} from '../easter-shared/spring';
import { drawBasket, drawBow, drawClimbingBlossoms, drawEggs, drawGrass, drawHandle } from './basket';
import { drawHatchingEgg } from './chick';

const GARDEN_GREEN = '#1c5c58';

function drawGarden(): SceneChild[] {
  const sprigs = mapRange(120, (index): Point => [
    (index % 10) * 120 + (Math.floor(index / 10) % 2) * 60,
    30 + Math.floor(index / 10) * 110,
  ]).filter(([x, y]) => y < 100 || Math.abs(x - 540) > 400);
  const rays = repeatRadially('M0,0L520,-38V38Z', { count: 20, error: 0 });
  return [
    drawFlorets(sprigs, { radius: 20, color: '#388878', centerColor: YELLOW[2] }),
    createGroup(
      { x: 540, y: 980, enter: { delay: 10, duration: 60, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 420 }), { color: '#2c8074', markCount: 30 }),
      createGroup({ spin: 18 }, fillPath(intersectPaths(rays, createEllipse({ radius: 400 })), '#48a088')),
    ),
    drawPaintedBand('M-20,1420Q540,1380 1100,1420', { color: '#10403c', markCount: 14 }),
  ];
}

function drawBorder(side: 1 | -1): SceneNode {
  const blades = [-92, -80, -62, -40, -14].map((rotation, index) => ({
    x: index * 30,
    y: 1660,
    rotation,
    scale: 4.4 - index * 0.5,
  }));
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 14 + side * 6, duration: 60, y: 800, fade: false } },
    createGroup(
      { pivot: [40, 1620], oscillate: { rotation: 1, phase: side / 4 } },
      drawSpike(`M40,1400Q20,1000 50,${720 + side * 50}`, {
        rowCount: 16,
        floretLength: 44,
        tones: side === 1 ? LILAC : BLUE,
        stemColor: LEAF[1],
      }),
      drawTulip({ x: 74, y: 1230 + side * 30, rotation: 4, scale: 1.1 }, side === 1 ? CORAL : PINK),
    ),
    drawLeaves(blades, { tones: LEAF, width: 8 }),
    drawDaffodil(
      { x: 84, y: 1410 + side * 20, scale: 0.95, rotation: side * 14 },
      side === 1 ? ['#dccca8', '#f4ecd0', CREAM] : YELLOW,
    ),
    drawDaffodil({ x: 200, y: 1550, scale: 0.85, rotation: 30 }, side === 1 ? YELLOW : ['#dccca8', '#f4ecd0', CREAM]),
    drawFlorets(
      [
        [50, 1560],
        [90, 1600],
        [20, 1610],
        [320, 1596],
        [364, 1612],
      ],
      { radius: 30, color: side === 1 ? PINK[1] : LILAC[1], centerColor: CREAM },
    ),
  );
}

export const design: DesignSource = {
  occasionId: 'easter',
  name: 'Just hatched',
  description:
    'A chick pops out of a painted egg in a wicker Easter basket with a pink bow, between daffodils and tulips.',
  titleColor: CREAM,
  accentColor: YELLOW[2],
  backgroundColor: GARDEN_GREEN,
  focusY: 880,
  drawScene: () => [
    drawGarden(),
    drawHandle(),
    drawClimbingBlossoms(),
    drawBow(),
    drawEggs(),
    drawHatchingEgg(),
    drawGrass(),
    drawBasket(),
    drawBorder(1),
    drawBorder(-1),
    drawButterfly({ x: 240, y: 680, rotation: -24, scale: 0.75 }, YELLOW),
  ],
};
