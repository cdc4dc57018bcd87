import {
  createBlink,
  createCrescent,
  createDots,
  createGroup,
  createPopIn,
  createScallop,
  createWobble,
  drawBrushedShape,
  drawFlorets,
  drawShadedShape,
  fillPath,
  intersectPaths,
  samplePath,
  strokePath,
  type Keyframe,
  type Placement,
  type SceneNode,
} from '../../kit';
import { BLUE, CORAL, CREAM, createEggBand, EGG, INK, PINK, YELLOW } from '../easter-shared/spring';

const CRACK = 'M-90,-24L-60,-6L-44,-26L-24,-2L-4,-26L16,-2L38,-26L58,-4L90,-24';
const LOWER_SHELL = intersectPaths(`${CRACK}V120H-90Z`, EGG);
const UPPER_SHELL = intersectPaths(`${CRACK}V-120H-90Z`, EGG);
const SHELL_SCALE = 2.7;

/** The loop starts hatched: the chick ducks, the egg rocks, and the chick bursts out again. */
const createHatching = (openPose: Placement, closedPose: Placement): Keyframe[] => [
  { frame: 40, ...openPose },
  { frame: 64, ...closedPose },
  { frame: 136, ...closedPose, easing: 'overshoot' },
  { frame: 162, ...openPose },
];

function drawChick(): SceneNode {
  const body =
    'M0,-346C100,-346 160,-280 160,-206C160,-160 140,-140 130,-126C200,-30 120,60 0,60S-200,-30 -130,-126C-140,-140 -160,-160 -160,-206C-160,-280 -100,-346 0,-346Z';
  const wing = 'M0,20C20,-30 70,-60 124,-70Q124,-46 108,-36Q126,-34 128,-22Q116,-4 96,0Q104,8 102,18C70,54 20,60 0,20Z';
  return createGroup(
    {
      timeline: { keyframes: createHatching({ y: 0, scale: 1 }, { y: 130, scale: 0.6 }) },
      enter: { delay: 84, duration: 30, y: 130, scale: 0.5, fade: false, easing: 'overshoot' },
    },
    [1, -1].map((side) =>
      createGroup(
        {
          x: side * 120,
          y: -100,
          scale: 1.2,
          rotation: side * -14,
          scaleX: side,
          oscillate: { rotation: 12, cycles: 6 },
        },
        drawShadedShape(wing, { tones: YELLOW, shadeWidth: 12 }),
      ),
    ),
    drawBrushedShape(body, { tones: YELLOW, shadeWidth: 20 }),
    fillPath(createScallop({ y: -26, radius: 92, lobeCount: 12, depth: 0.12 }), YELLOW[2]),
    strokePath('M-92,-168h8M84,-168h8', '#fca078', { width: 38 }),
    createGroup(
      { y: -208, timeline: { keyframes: createBlink({ startFrame: 204 }) } },
      strokePath('M-58,-3v6M58,-3v6', INK, { width: 29 }),
      strokePath('M-62,-9h1M54,-9h1', '#ffffff', { width: 10 }),
    ),
    fillPath('M-24,-178Q0,-122 24,-178Z', CORAL[0]),
    fillPath('M-32,-182Q0,-216 32,-182Q0,-160 -32,-182Z', '#f88830'),
  );
}

function drawShell(outline: string, pattern: SceneNode[]): SceneNode {
  return createGroup(
    { scale: SHELL_SCALE },
    fillPath(outline, PINK[1]),
    pattern,
    fillPath(intersectPaths(createCrescent(EGG, { x: -12, y: -8 }), outline), PINK[0], { opacity: 0.6 }),
  );
}

export function drawHatchingEgg(): SceneNode {
  const cap = drawShell(UPPER_SHELL, [
    fillPath(createEggBand(-66, 18), CREAM),
    strokePath(createDots(samplePath('M-42,-55Q0,-46 42,-55', { count: 6 })), BLUE[0], { width: 8 }),
    strokePath('M0,-82h1M-20,-76h1M20,-76h1', YELLOW[2], { width: 8 }),
  ]);
  const cup = drawShell(LOWER_SHELL, [
    fillPath(createEggBand(8, 36), CREAM),
    ...drawFlorets(
      [
        [-54, 25],
        [-19, 31],
        [19, 31],
        [54, 25],
      ],
      { radius: 14, color: BLUE[0], centerColor: YELLOW[1] },
    ),
    fillPath(createEggBand(50, 7), YELLOW[1]),
  ]);
  return createGroup(
    {
      x: 540,
      y: 1040,
      pivot: [0, 220],
      enter: createPopIn(30, { duration: 44 }),
      timeline: { keyframes: createWobble({ startFrame: 76, duration: 56, rotation: 7 }) },
    },
    drawChick(),
    cup,
    createGroup(
      {
        pivot: [0, -280],
        enter: { delay: 84, duration: 30, y: 280, scale: 1.31, rotation: -13, fade: false, easing: 'overshoot' },
      },
      createGroup(
        {
          timeline: {
            keyframes: createHatching(
              { x: 0, y: -280, rotation: 13, scale: 0.76 },
              { x: 0, y: 0, rotation: 0, scale: 1 },
            ),
          },
        },
        cap,
      ),
    ),
  );
}
