import {
  brushPath,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRectangle,
  createScallop,
  createStar,
  drawShadedShape,
  fillPath,
  joinRange,
  roughenPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneNode,
} from '../../kit';
import { BUN, CREAM, LETTUCE, ONION, PATTY, RED, YELLOW } from './palette';

export const LIFT_FRAME = 30;

function drawBottomBun(): SceneNode[] {
  return drawShadedShape('M-226,-74H226C240,-10 200,8 0,8C-200,8 -240,-10 -226,-74Z', {
    tones: BUN,
    shadeWidth: 24,
    highlight: 'M-204,-40Q-150,-14 -20,-20',
  });
}

function drawLettuce(seed: number): SceneNode[] {
  const createFrill = (radius: number, y: number): string =>
    transformPath(createScallop({ radius, lobeCount: 19, depth: 0.2, error: 0.05, seed }), { y, scaleY: 0.19 });
  const ruffles = samplePath('M-236,2Q0,50 236,2', { count: 10 })
    .map(({ x, y, index }) => createScallop({ x, y: y - (index % 2) * 8, radius: 32, lobeCount: 6, depth: 0.25, seed }))
    .join('');
  return [
    fillPath(createFrill(250, 4) + transformPath(ruffles, { y: 6 }), LETTUCE[0]),
    fillPath(createFrill(244, -6) + transformPath(ruffles, { y: -4 }), LETTUCE[1]),
    brushPath(
      joinRange(
        9,
        (index) => `M${index * 50 - 200},-4q${index * 2 - 8},14 ${index * 4 - 16},${34 - Math.abs(index - 4) * 5}`,
      ),
      LETTUCE[2],
      { width: 7 },
    ),
  ];
}

function drawPatty(seed: number): SceneNode[] {
  const outline = roughenPath('M-200,-44Q0,-66 200,-44C256,-40 256,36 200,40Q0,66 -200,40C-256,36 -256,-40 -200,-44Z', {
    amplitude: 4,
    step: 16,
    seed,
  });
  const cheese =
    'M-222,-46Q0,-76 222,-46Q232,-30 214,-26Q176,-24 160,14Q150,30 138,12Q120,-20 76,-16Q30,-6 -22,44Q-34,54 -44,42Q-80,-10 -130,-18Q-166,-20 -178,4Q-190,18 -198,0Q-204,-24 -222,-28Z';
  return [
    ...drawShadedShape(outline, { tones: PATTY, shadeWidth: 20 }),
    strokePath(
      createDots(scatterPoints('M-226,-14H220V30H-220Z', { count: 34, minDistance: 18, seed }), { deltaX: 7 }),
      PATTY[2],
      { width: 6 },
    ),
    createGroup(
      { scaleX: seed % 2 ? 1 : -1 },
      drawShadedShape(cheese, { tones: YELLOW, shadeWidth: 7, highlight: 'M-170,-38Q-40,-30 90,-42' }),
    ),
  ];
}

function drawTomatoes(): SceneNode[] {
  return [-1, 1].flatMap((side) =>
    drawShadedShape(
      createRectangle({ x: side * 108 - 122, y: -22 + side * 3, width: 244, height: 46, cornerRadius: 20 }),
      { tones: RED, shadeWidth: 12, highlight: `M${side * 108 - 96},-4h130` },
    ),
  );
}

function drawOnions(): SceneNode[] {
  const rings = [-120, 110, -6].map((x, index) => createEllipse({ x, y: index * 4, radius: 92, radiusY: 13 })).join('');
  return [
    strokePath(rings, ONION[1], { width: 20 }),
    strokePath(transformPath(rings, { y: -5 }), ONION[2], { width: 7 }),
  ];
}

function drawTopBun(): SceneNode[] {
  const outline = 'M-236,-16C-240,-130 -130,-192 0,-192C130,-192 240,-130 236,-16C234,22 -234,22 -236,-16Z';
  const seeds = stampPath(
    'M-10,0Q2,-10 11,0Q2,9 -10,0Z',
    scatterPoints('M-190,-60C-150,-210 150,-210 190,-60Z', { count: 26, minDistance: 36 }),
    { rotationError: 60 },
  );
  return [
    strokePath('M0,-180L8,-270', CREAM, { width: 7 }),
    createGroup(
      { x: 8, y: -240, oscillate: { rotation: 4, scaleX: 0.06, cycles: 3 } },
      fillPath('M0,-30Q50,-34 112,-8Q56,6 -2,30Z', RED[1]),
      fillPath(createStar({ x: 30, y: -5, radius: 16 }), CREAM),
    ),
    fillPath(roughenPath(outline), BUN[1]),
    fillPath(
      createCrescent(outline, { x: -26, y: -22 }) +
        createDryBrush('M-120,-20Q170,-6 196,-90', { spread: 34, count: 24, width: 6 }),
      BUN[0],
    ),
    fillPath(createDryBrush('M-200,-60Q-170,-150 -30,-168', { spread: 40, count: 22, width: 6 }), BUN[2]),
    fillPath(transformPath(seeds, { x: 2, y: 3 }), BUN[0]),
    fillPath(seeds, CREAM),
  ];
}

/** The origin is on the plate. The layers lift apart for the mustard and drop back. */
export function drawBurger(): SceneNode[] {
  const layers: [y: number, lift: number, nodes: SceneNode[]][] = [
    [0, 0, drawBottomBun()],
    [-88, 6, drawLettuce(1)],
    [-134, 10, drawPatty(1)],
    [-208, 16, drawTomatoes()],
    [-262, 22, drawPatty(2)],
    [-326, 28, drawOnions()],
    [-366, 34, drawLettuce(2)],
    [-384, 110, drawTopBun()],
  ];
  return layers.map(([y, lift, nodes], index) => {
    const keyframes: Keyframe[] = [
      { frame: LIFT_FRAME, y: 0, rotation: 0, easing: 'overshoot' },
      { frame: LIFT_FRAME + 30, y: -lift, rotation: lift > 100 ? -9 : (-1) ** index * lift * 0.04 },
      { frame: 140 + index * 2, y: -lift, rotation: lift > 100 ? -9 : 0, easing: 'in' },
      { frame: 152 + index * 3, y: 0, rotation: 0 },
    ];
    return createGroup({ y, enter: { delay: 10 + index * 10, duration: 30, y: -160 }, timeline: { keyframes } }, nodes);
  });
}
