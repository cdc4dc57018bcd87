import {
  brushPath,
  createBlob,
  createEllipse,
  createGroup,
  createPopIn,
  createRectangle,
  createStripes,
  drawFlorets,
  drawShadedShape,
  drawSprig,
  fillPath,
  getPolarPoint,
  intersectPaths,
  mapRange,
  repeatPath,
  repeatRadially,
  roughenPath,
  scatterPoints,
  stampPath,
  strokePath,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BASIL, BLUE, CHINA, CRUST, drawShadow, LEAF, LEMON, LINEN, TOMATO, WINE } from './palette';

const LEMON_FRUIT: SceneNode[] = [
  ...drawShadedShape(
    'M-88,0C-84,-12 -76,-14 -72,-22C-46,-74 40,-74 70,-24C76,-14 90,-12 92,0C90,12 78,14 72,24C42,74 -46,74 -72,22C-76,14 -84,12 -88,0Z',
    { tones: LEMON, shadeWidth: 15, highlight: 'M-54,-16Q-20,-50 34,-36' },
  ),
  strokePath('M20,20h1M38,8h1M4,32h1M44,24h1M-16,26h1', LEMON[0], { width: 4 }),
];

export function drawLemonBranch(stems: string[], lemons: Placement[], blossoms: Point[]): SceneChild[] {
  return [
    stems.map((stem, index) =>
      drawSprig(stem, { leafCount: 10, leafLength: 124, tones: index % 2 ? BASIL : LEAF, width: 23, veinCount: 2 }),
    ),
    lemons.map((placement) => createGroup(placement, LEMON_FRUIT)),
    drawFlorets(blossoms, { radius: 27, color: CHINA, centerColor: LEMON[0] }),
  ];
}

export function drawWineGlass(placement: Placement): SceneNode {
  const rim = createEllipse({ radius: 68, radiusY: 24 });
  const bowl = 'M-68,0C-100,70 -60,128 0,130C60,128 100,70 68,0Z';
  const foot = createEllipse({ y: 200, radius: 54, radiusY: 22 });
  return createGroup(
    { ...placement, enter: createPopIn(40, { duration: 36 }) },
    drawShadow(foot),
    fillPath(foot, '#dce8f4'),
    strokePath(foot, BLUE[0], { width: 3 }),
    strokePath('M0,120V200', BLUE[0], { width: 15 }),
    strokePath('M0,120V202', CHINA, { width: 9 }),
    fillPath(bowl + rim, '#e8f0f6'),
    fillPath(intersectPaths('M-90,62H90V140H-90Z', bowl), WINE[0]),
    createGroup(
      { y: 62, oscillate: { rotation: 5, cycles: 2 } },
      fillPath(createEllipse({ radius: 74, radiusY: 24 }), WINE[1]),
      brushPath('M-44,4Q-20,-12 30,-8', WINE[2], { width: 7 }),
    ),
    strokePath(bowl.replace(/Z$/, '') + rim, BLUE[0], { width: 3 }),
    brushPath('M-62,60Q-56,98 -24,112', CHINA, { width: 9 }),
  );
}

export function drawNapkin(): SceneNode {
  const napkin = createRectangle({ x: -300, y: -300, width: 600, height: 600 });
  return createGroup(
    { x: 430, y: 1150, rotation: 24 },
    drawShadow(napkin),
    fillPath(roughenPath(napkin, { step: 30 }), CHINA),
    [0, 90].map((rotation) => fillPath(createStripes(napkin, { width: 34, rotation }), TOMATO[1], { opacity: 0.55 })),
  );
}

export function drawBreadSlice(placement: Placement): SceneNode {
  const slice = createBlob({ radius: 96, radiusY: 58, error: 0.06 });
  return createGroup(
    placement,
    drawShadow(slice),
    fillPath(slice, CRUST[2]),
    strokePath(slice, CRUST[1], { width: 13 }),
    fillPath(
      stampPath(
        createBlob({ radius: 7, radiusY: 4 }),
        scatterPoints(createEllipse({ radius: 72, radiusY: 38 }), { count: 12, minDistance: 20 }),
      ),
      '#dcb878',
    ),
  );
}

export function drawOliveBowl(): SceneNode[] {
  const olives = mapRange(9, (index) => {
    const [x, y] = getPolarPoint(21 * Math.sqrt(index), index * 137.5);
    return { x, y, rotation: index * 50 };
  });
  const olive = createEllipse({ radius: 22, radiusY: 16 });
  return [
    drawShadow(createEllipse({ radius: 106 })),
    fillPath(createEllipse({ radius: 106 }), TOMATO[1]),
    strokePath(repeatRadially('M94,0h1', { count: 22 }), CHINA, { width: 8 }),
    fillPath(createEllipse({ radius: 82 }), LINEN),
    ...['#8c9c34', '#48283c'].map((color, parity) =>
      fillPath(
        repeatPath(
          olive,
          olives.filter((_, index) => index % 2 === parity),
        ),
        color,
      ),
    ),
    strokePath(repeatPath('M-9,-6Q0,-10 7,-7', olives), CHINA, { width: 3, opacity: 0.7 }),
  ];
}
