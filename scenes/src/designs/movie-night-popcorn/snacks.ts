import {
  brushPath,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHop,
  createPopIn,
  createRandom,
  createRectangle,
  createScallop,
  createStar,
  createWobble,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  mirrorPath,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type Keyframe,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CORN, CREAM, GOLD, INK, RED, STEEL, TEAL } from './palette';

const KERNEL = 'M-26,-12C-36,-42 6,-50 12,-26C44,-36 52,6 28,12C34,42 -6,48 -12,26C-44,34 -52,-6 -26,-12Z';

/** Popped kernels merged into four paths. */
export function drawKernels(points: Point[], scale = 1): SceneNode[] {
  const placements = points.map(([x, y]) => ({ x, y, scale, rotation: createRandom(x, y).getJitter(180) }));
  const kernels = repeatPath(KERNEL, placements);
  return [
    strokePath(transformPath(kernels, { x: 2, y: 3 }), '#dc9834', { width: 9 }),
    fillPath(kernels, CORN[1]),
    strokePath(createDots(points.map(([x, y]) => [x - 10 * scale, y - 12 * scale])), CORN[2], { width: 32 * scale }),
    strokePath(repeatPath('M-6,14Q12,14 14,-4', placements), CORN[0], { width: 6 * scale }),
  ];
}

const drawGlasses = (): SceneNode =>
  createGroup(
    {
      y: -290,
      rotation: -5,
      enter: createPopIn(76, { duration: 36 }),
      timeline: { keyframes: createWobble({ startFrame: 24, rotation: 6 }) },
    },
    fillPath(mirrorPath('M0,-52H262V-14L204,-6V54Q204,70 188,70H52Q30,70 20,36Q12,22 0,22Z'), INK),
    fillPath(createRectangle({ x: -182, y: -30, width: 144, height: 80, cornerRadius: 16 }), '#ff5c58'),
    fillPath(createRectangle({ x: 38, y: -30, width: 144, height: 80, cornerRadius: 16 }), '#3cd0dc'),
    brushPath('M-160,36l44,-54M-124,36l28,-34M60,36l44,-54M96,36l28,-34', CREAM, { width: 11 }),
  );

/** The origin is at the base of the bucket. */
export function drawBucket(): SceneNode {
  const outline = `M-252,-440${joinRange(9, (index) => `q28,${-34 + (index - 4) * -2} 56,${(4 - index) * 3}`)}L184,-10Q0,26 -184,-10Z`;
  const stripes = intersectPaths(
    joinRange(5, (index) => `M${index * 114.6 - 258},-480h57.4L${index * 80.6 - 141},30h-40Z`),
    outline,
  );
  const heapRows = mapRange(5, (row) =>
    samplePath(`M${-70 - row * 42},${-630 + row * 44}Q0,${-720 + row * 72} ${70 + row * 42},${-630 + row * 44}`, {
      count: 3 + Math.round(row * 1.25),
    }).map(({ x, y }): Point => [x + createRandom(x).getJitter(8), y + createRandom(x, y).getJitter(12)]),
  );
  return createGroup(
    {
      x: 540,
      y: 1460,
      scale: 1.06,
      enter: createPopIn(14, { duration: 46 }),
      timeline: { keyframes: createHop({ height: 22, squash: 0.04 }), cycles: 2 },
    },
    fillPath('M-240,-420Q-200,-600 0,-660Q200,-600 240,-420Z', GOLD[0]),
    heapRows.flatMap((points) =>
      [0, 1].map((parity) =>
        drawKernels(
          points.filter((_, index) => index % 2 === parity),
          1 + parity * 0.1,
        ),
      ),
    ),
    fillPath(outline, CREAM),
    fillPath(stripes, RED[1]),
    fillPath(
      createCrescent(outline, { x: -40, y: -16 }) +
        createDryBrush('M196,-420L140,-30', { spread: 40, count: 18, width: 6 }),
      RED[0],
      { opacity: 0.4 },
    ),
    fillPath(createDryBrush('M-222,-420L-164,-30M-114,-420L-80,-30', { spread: 22, count: 10, width: 5 }), RED[2]),
    drawGlasses(),
    createGroup(
      { y: -112 },
      fillPath(createScallop({ radius: 76, lobeCount: 16, depth: 0.1, error: 0.005 }), GOLD[1]),
      fillPath(createEllipse({ radius: 58 }), TEAL[1]),
      fillPath(createStar({ radius: 46 }), CREAM),
    ),
  );
}

export function drawPoppingKernels(): SceneNode[] {
  const kernel = drawKernels([[0, 0]], 0.9);
  return [-330, 290, -200, 380, -400, 190, -270, 340].map((distance, index) => {
    const timing = { cycles: 2, delay: index * 15 };
    const verticalKeyframes: Keyframe[] = [
      { frame: 0, y: 0, easing: 'out' },
      { frame: 52, y: -190 - (index % 3) * 26, easing: 'in' },
      { frame: 116, y: 130 },
    ];
    const horizontalKeyframes: Keyframe[] = [
      { frame: 0, x: 0, rotation: 0, scale: 0, easing: 'linear' },
      { frame: 10, scale: 1 },
      { frame: 100, scale: 1 },
      { frame: 116, x: distance, rotation: distance, scale: 0 },
    ];
    return createGroup(
      {
        x: 540 + distance * 0.2,
        y: 880,
        enter: { delay: 70, duration: 40, scale: 0 },
        timeline: { keyframes: verticalKeyframes, ...timing },
      },
      createGroup({ timeline: { keyframes: horizontalKeyframes, ...timing } }, kernel),
    );
  });
}

export function drawSoda(): SceneNode[] {
  const cup = 'M-84,-250H84L62,-6Q0,12 -62,-6Z';
  return [
    strokePath('M4,-260L18,-370L76,-396', CREAM, { width: 17 }),
    strokePath('M6,-282l2,-16M11,-320l2,-16M24,-373l14,-6M54,-386l14,-6', RED[1], { width: 17, cap: 'butt' }),
    ...drawBrushedShape(cup, {
      tones: ['#127078', '#36b4b0', '#a8ece0'],
      shadeWidth: 18,
      pattern: [
        fillPath('M-77,-170Q-36,-206 0,-166T77,-170L70,-96Q36,-56 0,-92T-70,-96Z', CREAM),
        fillPath(createStar({ y: -128, radius: 28 }), RED[1]),
      ],
    }),
    ...drawShadedShape('M-96,-240V-262H-78L-70,-282H70L78,-262H96V-240Z', {
      tones: [CORN[0], CREAM, CORN[2]],
      shadeWidth: 9,
    }),
  ];
}

export function drawClapperboard(): SceneNode[] {
  const drawBar = (y: number, slant: number): SceneNode[] => [
    fillPath(createRectangle({ y, width: 240, height: 38, cornerRadius: 4 }), CREAM),
    fillPath(
      joinRange(4, (index) => `M${index * 56 + 16 - slant / 2},${y}h28l${slant},38h-28Z`),
      INK,
    ),
  ];
  return [
    fillPath(createRectangle({ y: -170, width: 240, height: 170, cornerRadius: 10 }), INK),
    strokePath('M16,-84H224M16,-20H224M86,-84V-20M156,-84V-20M0,-130V-8Q0,0 8,0H232Q240,0 240,-8V-130', STEEL[1], {
      width: 4,
    }),
    fillPath([50, 121, 192].map((x) => createStar({ x, y: -50, radius: 21 })).join(''), GOLD[1]),
    ...drawBar(-170, -22),
    createGroup(
      {
        x: 4,
        y: -172,
        rotation: -22,
        timeline: {
          keyframes: [
            { frame: 170, rotation: 0 },
            { frame: 200, rotation: -14, easing: 'in' },
            { frame: 208, rotation: 22 },
            { frame: 222, rotation: 22 },
            { frame: 240, rotation: 0 },
          ],
        },
      },
      drawBar(-38, 22),
    ),
    strokePath(createDots([[14, -172]]), GOLD[1], { width: 22 }),
  ];
}

export const drawTicket = (placement: Placement, [dark, base]: Tones): SceneNode =>
  createGroup(
    placement,
    fillPath(
      'M-94,-56H94Q94,-40 110,-40V-14C92,-14 92,14 110,14V40Q94,40 94,56H-94Q-94,40 -110,40V14C-92,14 -92,-14 -110,-14V-40Q-94,-40 -94,-56Z',
      base,
    ),
    strokePath('M-78,-40H78V40H-78ZM-52,-40V40M52,-40V40', dark, { width: 4 }),
    fillPath(createStar({ radius: 29 }), dark),
  );
