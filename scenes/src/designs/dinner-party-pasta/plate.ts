import {
  brushPath,
  createBlob,
  createCrescent,
  createEllipse,
  createGroup,
  createRandom,
  createScallop,
  createStar,
  drawLeaves,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  repeatRadially,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type Keyframe,
  type Placement,
  type Point,
  type SceneNode,
} from '../../kit';
import { BASIL, BLUE, CHINA, drawShadow, LEAF, LEMON, PASTA, SILVER, TOMATO } from './palette';

function drawPlate(): SceneNode[] {
  const rim = createScallop({ radius: 392, lobeCount: 28, depth: 0.03, error: 0.002 });
  const repeat = (data: string, phase = 0): string => repeatRadially(data, { count: 14, phase, error: 0.4 });
  return [
    drawShadow(rim),
    fillPath(rim, CHINA),
    strokePath(rim, BLUE[1], { width: 11 }),
    fillPath(
      repeat(
        'M304,0Q334,-20 368,0Q334,20 304,0ZM304,-6Q306,-44 342,-52Q340,-20 304,-6ZM304,6Q306,44 342,52Q340,20 304,6Z',
      ),
      BLUE[1],
    ),
    strokePath(repeat('M352,0h1', 180 / 14), LEMON[1], { width: 22 }),
    strokePath(repeat('M320,0h1', 180 / 14), BLUE[0], { width: 10 }),
    strokePath(createEllipse({ radius: 290 }), BLUE[1], { width: 7 }),
    fillPath(createCrescent(createEllipse({ radius: 282 }), { x: 18, y: 22 }), '#e8dcc4'),
  ];
}

function drawStrands(data: string): SceneNode[] {
  return [
    strokePath(data, PASTA[0], { width: 17 }),
    strokePath(data, PASTA[1], { width: 11 }),
    strokePath(transformPath(data, { x: -1, y: -2 }), PASTA[2], { width: 3 }),
  ];
}

/** Parallel strands that curve around `center`. */
function createBundle(center: Point, radius: number, startAngle: number): string {
  return joinRange(4, (index) => {
    const strandRadius = radius - index * 14;
    const [start, end] = [startAngle + index * 7, startAngle + 200 + index * 11].map((angle) =>
      getPolarPoint(strandRadius, angle).map((value, axis) => value + center[axis]),
    );
    return `M${start}A${strandRadius},${strandRadius} 0 1 1 ${end}`;
  });
}

function drawNest(): SceneNode[] {
  const random = createRandom('nest');
  const bundles = mapRange(20, (index) => {
    const angle = index * 137.5;
    return createBundle(
      getPolarPoint(160 - index * 4, angle),
      random.getBetween(80, 104),
      angle - 110 + random.getJitter(30),
    );
  });
  return [fillPath(createBlob({ radius: 196 }), PASTA[0]), ...bundles.flatMap(drawStrands)];
}

function drawSauce(): SceneNode[] {
  const pool = createScallop({ radius: 146, lobeCount: 9, depth: 0.16, error: 0.14 });
  return [
    ...drawShadedShape(pool, { tones: TOMATO, shadeWidth: 12, highlight: 'M-116,10Q-100,-90 0,-112' }),
    strokePath(stampPath('M-4,0H4', scatterPoints(pool, { count: 34, minDistance: 22 })), LEAF[0], { width: 5 }),
  ];
}

export function drawTomato(placement: Placement): SceneNode {
  return createGroup(
    placement,
    drawShadedShape(createBlob({ radius: 50, error: 0.03 }), { tones: TOMATO, shadeWidth: 11 }),
    brushPath('M-36,-4Q-32,-30 -8,-37', TOMATO[2], { width: 10 }),
    fillPath(createStar({ radius: 27, innerRatio: 0.3 }), LEAF[1]),
  );
}

/** The fork lies with its tines at the origin, and winds up the strands at the centre. */
function drawTwirl(): SceneNode[] {
  const fork =
    'M0,-30H96C130,-30 140,-10 176,-9L400,-22C440,-22 440,22 400,22L176,9C140,10 130,30 96,30H0V22H90V13H0V4H90V-4H0V-13H90V-22H0Z';
  const keyframes: Keyframe[] = [
    { frame: 20, rotation: 0, scale: 1 },
    { frame: 150, rotation: 720, scale: 1.3 },
    { frame: 180, scale: 1.3 },
    { frame: 220, scale: 1 },
  ];
  return [
    createGroup(
      { enter: { delay: 50, duration: 40, scale: 0 }, timeline: { keyframes } },
      fillPath(createEllipse({ radius: 78 }), PASTA[0]),
      [0, 130, 250].map((angle) => drawStrands(createBundle(getPolarPoint(12, angle), 74, angle))),
      drawStrands('M60,40C40,110 -50,120 -104,76'),
    ),
    createGroup(
      { rotation: 38, scale: 0.92, enter: { delay: 60, duration: 44, x: 260 }, oscillate: { rotation: 5, cycles: 3 } },
      drawShadow(fork),
      fillPath(fork, SILVER[1]),
      strokePath(fork, SILVER[0], { width: 2.5 }),
      brushPath('M110,-16Q150,0 400,-10', SILVER[2], { width: 7 }),
    ),
  ];
}

function drawParmesan(): SceneNode[] {
  return mapRange(3, (index) => {
    const startFrame = 110 + index * 16;
    const fadeOut: Keyframe[] = [
      { frame: 30, opacity: 1 },
      { frame: 70, opacity: 0, scale: 1 },
    ];
    const sprinkle: Keyframe[] = [
      { frame: startFrame, scale: 1.8, opacity: 0, easing: 'out' },
      { frame: startFrame + 14, opacity: 1 },
      { frame: startFrame + 40, scale: 1 },
    ];
    const flakes = stampPath(
      'M-9,-3L7,-6L10,3L-6,6Z',
      scatterPoints(createEllipse({ radius: 190 }), { count: 12, minDistance: 40, seed: index }),
    );
    return createGroup({ timeline: { keyframes: [...fadeOut, ...sprinkle] } }, fillPath(flakes, CHINA));
  });
}

export function drawPastaPlate(): SceneNode {
  const drawBasil = (x: number, y: number, rotation: number): SceneNode[] =>
    drawLeaves(
      [0, 70, 150].map((angle, index) => ({ x, y, rotation: rotation + angle, scale: 0.95 - index * 0.14 })),
      { tones: BASIL, width: 32, veinCount: 2 },
    );
  return createGroup(
    { x: 540, y: 1040, enter: { delay: 6, duration: 56, scale: 0, rotation: -50 } },
    drawPlate(),
    createGroup(
      { scale: 1.14 },
      drawNest(),
      drawSauce(),
      [
        [-176, 60],
        [40, -186],
        [-30, 190],
      ].map(([x, y]) => drawTomato({ x, y, scale: 0.66, rotation: x })),
      drawBasil(-104, -100, 150),
      drawBasil(150, -60, -110),
      drawParmesan(),
      drawTwirl(),
    ),
  );
}
