import {
  createGroup,
  createRandom,
  drawRoundFruit,
  drawShadedShape,
  fillPath,
  intersectPaths,
  mapRange,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CORAL, CREAM, GOLD, GRAPE, PEAR, SAGE, VINE } from './palette';

const VINE_LEAF =
  'M0,0C-20,24 -60,20 -74,-8L-58,-20C-84,-36 -92,-60 -88,-84C-64,-88 -50,-80 -36,-70C-36,-104 -20,-124 0,-142C20,-124 36,-104 36,-70C50,-80 64,-88 88,-84C92,-60 84,-36 58,-20L74,-8C60,20 20,24 0,0Z';

function drawVineLeaves(placements: Placement[], [dark, base, light]: Tones): SceneNode[] {
  const leaf = [
    fillPath(VINE_LEAF, base),
    fillPath(intersectPaths('M0,40V-150H100V40Z', VINE_LEAF), dark),
    strokePath('M0,0V-116M0,-6L-68,-68M0,-6L68,-68M0,-4L-52,-2M0,-4L52,-2M0,-60l-16,-22M0,-60l16,-22', light, {
      width: 2.5,
    }),
  ];
  return placements.map((placement) => createGroup(placement, leaf));
}

/** The bunch hangs from the origin. */
export function drawGrapes(placement: Placement, tones: Tones): SceneNode {
  const random = createRandom(placement);
  const berries = [3, 4, 3, 3, 2, 1].flatMap((count, row) =>
    mapRange(count, (column): Point => [
      (column - (count - 1) / 2) * 37 + random.getJitter(5),
      26 + row * 31 + random.getJitter(4),
    ]),
  );
  return createGroup(placement, drawRoundFruit(berries, { tones, diameters: [44, 32, 8], offsets: [3, 8] }));
}

export function drawVine(side: 1 | -1): SceneNode {
  const stem =
    side === 1 ? 'M10,660C70,480 20,300 90,160S300,40 500,30' : 'M20,560C60,440 20,280 100,150S300,60 460,10';
  const leaves = samplePath(stem, { count: 11 }).map(({ x, y, angle, index }) => ({
    x,
    y,
    rotation: angle + (index % 2 ? 150 : 40) + side * 10,
    scale: 0.62 + ((index * 7) % 5) * 0.07,
  }));
  return createGroup(
    { x: 540 - side * 540, scaleX: side, enter: { delay: 6 - side * 6, duration: 64, x: -240, y: -220, fade: false } },
    drawVineLeaves(
      [
        { x: 0, y: 0, rotation: 130, scale: 1.3 },
        { x: 150, y: -30, rotation: 170 },
        { x: -30, y: 200, rotation: 100 },
      ],
      VINE,
    ),
    strokePath(
      `${stem}M60,560c50,10 80,50 56,66s-30,-30 10,-26s40,40 24,64M380,44c20,60 70,80 80,56s-36,-20 -14,14s50,26 66,14`,
      GOLD[0],
      { width: 5 },
    ),
    drawVineLeaves(
      leaves.filter((_, index) => index % 3),
      VINE,
    ),
    createGroup(
      { x: 120, y: 170 + side * 30, oscillate: { rotation: 2.5, phase: side * 0.2 } },
      drawGrapes({}, side === 1 ? GRAPE : PEAR),
    ),
    drawGrapes({ x: 50, y: 470 + side * 60, scale: 0.8 }, side === 1 ? PEAR : GRAPE),
    drawVineLeaves(
      leaves.filter((_, index) => index % 3 === 0),
      SAGE,
    ),
  );
}

export function drawPear(placement: Placement): SceneNode {
  return createGroup(
    placement,
    strokePath('M0,-136q2,-20 14,-30', GOLD[0], { width: 7 }),
    drawShadedShape('M0,-142C30,-142 26,-104 46,-78C76,-40 58,4 0,4C-58,4 -76,-40 -46,-78C-26,-104 -30,-142 0,-142Z', {
      tones: PEAR,
      shadeWidth: 14,
      highlight: 'M-12,-120Q-20,-80 -42,-44',
    }),
  );
}

export function drawFig(placement: Placement): SceneNode {
  const fig = 'M0,-96C10,-70 54,-62 54,-24C54,16 -54,16 -54,-24C-54,-62 -10,-70 0,-96Z';
  return createGroup(
    placement,
    fillPath(fig, CREAM),
    strokePath(fig, GRAPE[1], { width: 9 }),
    fillPath(transformPath(fig, { scale: 0.68, y: -10 }), CORAL[1]),
    strokePath(transformPath(repeatRadially('M10,0h3M22,6h3', { count: 8 }), { y: -30 }), GOLD[2], { width: 3 }),
  );
}
