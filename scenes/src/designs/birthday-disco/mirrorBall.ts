import {
  brushPath,
  createEllipse,
  createGroup,
  createHop,
  createPolygon,
  createPopIn,
  createRandom,
  createRectangle,
  createStripes,
  drawFlame,
  drawShadedShape,
  drawTwinkle,
  fillPath,
  getPolarPoint,
  intersectPaths,
  mapRange,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type Point,
  type SceneNode,
} from '../../kit';
import { AQUA, CREAM, GOLD, MIRROR, ORANGE, PINK, VIOLET } from './palette';

const RADIUS = 270;
const BAND_COUNT = 16;
const BALL = createEllipse({ radius: RADIUS });

function projectTile(row: number, column: number): string {
  const getCorner = (down: number, across: number): Point => {
    const [ringRadius, y] = getPolarPoint(RADIUS, ((row + down) / BAND_COUNT) * 180 - 90);
    const [depth, x] = getPolarPoint(ringRadius, ((column + across) / BAND_COUNT) * 200 - 100);
    return [x, y * 0.97 + depth * 0.24];
  };
  return createPolygon([getCorner(0.06, 0.06), getCorner(0.06, 0.94), getCorner(0.94, 0.94), getCorner(0.94, 0.06)]);
}

function drawTiles(): SceneNode[] {
  const random = createRandom('tiles');
  const tiles = mapRange((BAND_COUNT - 4) * BAND_COUNT, (index) => {
    const row = Math.floor(index / BAND_COUNT) + 2;
    const column = index % BAND_COUNT;
    const brightness = 5.4 - Math.hypot(row - 6, column - 5) * 0.58 + random.getJitter(1.2);
    return {
      data: projectTile(row, column),
      toneIndex: Math.max(0, Math.min(5, Math.round(brightness))),
      flashIndex: Math.floor(random.getBetween(0, 16)),
    };
  });
  const joinTiles = (subset: typeof tiles): string => subset.map(({ data }) => data).join('');
  return [
    fillPath(BALL, MIRROR[0]),
    ...MIRROR.map((color, index) => fillPath(joinTiles(tiles.filter(({ toneIndex }) => toneIndex === index)), color)),
    ...[PINK[1], GOLD[1], AQUA[2], PINK[2]].map((color, index) =>
      createGroup(
        { oscillate: { opacity: 1, cycles: 2, phase: index / 4 } },
        fillPath(joinTiles(tiles.filter(({ flashIndex }) => flashIndex === index)), color),
      ),
    ),
  ];
}

function drawIcing(): SceneNode[] {
  const icing =
    'M-226,-156C-170,-250 -80,-282 0,-282C80,-282 170,-250 228,-154C236,-120 240,-86 222,-84C202,-84 208,-132 188,-128C168,-124 186,-40 158,-38C128,-38 146,-124 118,-122C96,-120 104,-84 80,-84C54,-84 64,-126 38,-124C10,-122 30,-10 -4,-10C-40,-10 -18,-118 -48,-120C-74,-122 -62,-72 -90,-72C-118,-72 -104,-130 -128,-132C-152,-134 -140,-56 -168,-56C-196,-58 -178,-132 -198,-136C-214,-136 -232,-112 -226,-156Z';
  const points = scatterPoints('M-180,-166Q0,-340 180,-166Q0,-130 -180,-166Z', { count: 27, minDistance: 28 });
  return [
    fillPath(intersectPaths(transformPath(icing, { x: 6, y: 14 }), BALL), VIOLET[0], { opacity: 0.5 }),
    ...drawShadedShape(icing, { tones: PINK, shadeWidth: 9 }),
    brushPath(
      'M-196,-170Q-150,-236 -80,-258M-12,-84Q-18,-50 -10,-28M-172,-100Q-178,-84 -172,-70M154,-90Q148,-66 154,-52',
      PINK[2],
      { width: 10 },
    ),
    ...[CREAM, GOLD[1], AQUA[2]].map((color, colorIndex) =>
      strokePath(
        stampPath(
          'M-6,0H6',
          points.filter((_, index) => index % 3 === colorIndex),
        ),
        color,
        { width: 7 },
      ),
    ),
  ];
}

function drawCandle(index: number): SceneNode {
  const body = createRectangle({ x: -11, y: -116, width: 22, height: 116, cornerRadius: 5 });
  const offset = index - 2;
  return createGroup(
    { x: offset * 62, y: -246 + offset ** 2 * 9, rotation: offset * 7 },
    fillPath(body, CREAM),
    fillPath(createStripes(body, { width: 11, rotation: 55 }), [AQUA, ORANGE, VIOLET][index % 3][1]),
    createGroup(
      {
        y: -120,
        scale: 0.66,
        enter: { delay: 70 + index * 6, duration: 22, scale: 0 },
        oscillate: { rotation: 8, scaleY: 0.1, cycles: 4, phase: index * 0.15 },
      },
      drawFlame([ORANGE[1], GOLD[1], CREAM]),
    ),
  );
}

export function drawMirrorBall(): SceneNode {
  return createGroup(
    {
      x: 540,
      y: 1070,
      pivot: [0, RADIUS],
      enter: createPopIn(14, { duration: 50 }),
      timeline: { keyframes: createHop({ duration: 56, height: 44, squash: 0.04 }), cycles: 4 },
      oscillate: { rotation: 3, cycles: 2, phase: 0.25 },
    },
    drawTiles(),
    drawIcing(),
    mapRange(5, drawCandle),
    drawTwinkle({ x: -170, y: 40, radius: 62, color: '#ffffff' }),
    drawTwinkle({ x: 226, y: 110, radius: 44, color: '#ffffff' }),
  );
}
