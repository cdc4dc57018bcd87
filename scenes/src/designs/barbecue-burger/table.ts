import {
  createDots,
  createEllipse,
  createGroup,
  createPopIn,
  createPoseHold,
  createRectangle,
  createScallop,
  createStar,
  createTrimSweep,
  drawLeaves,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  LOOP_FRAME_COUNT,
  mapRange,
  repeatPath,
  repeatRadially,
  roughenPath,
  samplePath,
  strokePath,
  type Keyframe,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { LIFT_FRAME } from './burger';
import { BLUE, BUN, CREAM, INK, LEAF, LETTUCE, RED, YELLOW } from './palette';

export function drawCloth(): SceneNode[] {
  const columns = joinRange(
    13,
    (index) => `M${540 + (index - 6) * 100 - 25},1170h50L${540 + (index - 6) * 170 + 42},1620h-85Z`,
  );
  const rows = joinRange(5, (index) =>
    createRectangle({ x: -10, y: 1186 + index * (58 + index * 9), width: 1100, height: 28 + index * 9 }),
  );
  return [
    fillPath('M0,1170H1080V1620H0Z', CREAM),
    ...[columns, rows].map((data) =>
      fillPath(roughenPath(data, { step: 60, amplitude: 2 }), RED[1], { opacity: 0.45 }),
    ),
  ];
}

export function drawPlate(): SceneNode[] {
  return [
    fillPath(createEllipse({ x: 14, y: 24, radius: 346, radiusY: 88 }), RED[0], { opacity: 0.35 }),
    fillPath(createEllipse({ radius: 340, radiusY: 90 }), BLUE[1]),
    strokePath(createDots(samplePath(createEllipse({ radius: 320, radiusY: 77 }), { count: 50 })), CREAM, { width: 7 }),
    fillPath(createEllipse({ y: -4, radius: 298, radiusY: 66 }), CREAM),
    fillPath(createEllipse({ x: 14, y: 4, radius: 240, radiusY: 36 }), '#e6d2b0'),
  ];
}

export function drawBottle(tones: Tones): SceneNode[] {
  return [
    fillPath('M-16,-262L-5,-336H5L16,-262Z', tones[1]),
    ...drawShadedShape('M-56,-20V-196Q-56,-236 -28,-240H28Q56,-236 56,-196V-20Q56,4 0,4Q-56,4 -56,-20Z', {
      tones,
      shadeWidth: 16,
      highlight: 'M-38,-30V-210',
    }),
    fillPath(createRectangle({ x: -38, y: -270, width: 76, height: 34, cornerRadius: 7 }), CREAM),
    strokePath(
      joinRange(6, (index) => `M${index * 11 - 27},-262v18`),
      BUN[2],
      { width: 3 },
    ),
    fillPath(createScallop({ y: -116, radius: 42, lobeCount: 12, depth: 0.12, error: 0.01 }), CREAM),
    fillPath(createStar({ y: -116, radius: 25 }), tones[0]),
  ];
}

export function drawMustard(): SceneNode[] {
  const stream = 'M808,846C760,810 720,830 690,880q-30,40 -66,6t-68,0t-68,0t-68,4t-60,4';
  const trim = { keyframes: createTrimSweep({ startFrame: 68, duration: 62, travelRatio: 0.4 }) };
  return [
    strokePath(stream, YELLOW[0], { width: 22, trim }),
    strokePath(stream, YELLOW[1], { width: 14, trim }),
    createGroup(
      {
        x: 944,
        y: 1290,
        enter: createPopIn(50, { duration: 36 }),
        timeline: {
          keyframes: createPoseHold({ startFrame: LIFT_FRAME + 4, duration: 130, x: 120, y: -230, rotation: -50 }),
        },
      },
      drawBottle(YELLOW),
    ),
  ];
}

export function drawWatermelon(): SceneNode[] {
  const createSlice = (radius: number): string => `M${-radius},0A${radius},${radius} 0 0 0 ${radius},0Z`;
  return [
    fillPath(createSlice(160), LEAF[1]),
    fillPath(createSlice(146), LETTUCE[2]),
    ...drawShadedShape(createSlice(132), {
      tones: ['#dc3c4c', '#f8606a', '#ffa8a0'],
      shadeWidth: 10,
      highlight: 'M-110,16H60',
    }),
    fillPath(
      repeatPath(
        'M0,-10Q12,10 0,11Q-12,10 0,-10Z',
        mapRange(7, (index) => {
          const [x, y] = getPolarPoint(index % 2 ? 66 : 96, 24 + index * 22);
          return { x, y, rotation: index * 22 - 66 };
        }),
      ),
      INK,
    ),
  ];
}

export function drawCorn(): SceneNode[] {
  const kernels = mapRange(44, (index): Point => [
    (index % 11) * 23 - 110 + (Math.floor(index / 11) % 2) * 6,
    Math.floor(index / 11) * 20 - 30,
  ]);
  return [
    fillPath(createRectangle({ x: -136, y: -46, width: 286, height: 92, cornerRadius: 44 }), YELLOW[0]),
    strokePath(createDots(kernels, { deltaX: 3 }), YELLOW[1], { width: 18 }),
    strokePath(createDots(kernels.map(([x, y]) => [x - 2, y - 3])), YELLOW[2], { width: 6 }),
    ...drawLeaves(
      [-140, 140, -10, 24].map((rotation) => ({ x: 140, rotation, scale: 1.1 })),
      { tones: LETTUCE, width: 20 },
    ),
  ];
}

function drawAnt(load: SceneNode[], index: number): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 0, x: 0, easing: 'linear' },
    { frame: LOOP_FRAME_COUNT, x: 750 },
  ];
  return createGroup(
    {
      x: 100,
      y: 1590,
      scale: 1.2,
      timeline: { keyframes, delay: index * 80 + 56, playsInIntro: true },
      oscillate: { rotation: 5, cycles: 10 },
    },
    createGroup({ y: -56 }, load),
    strokePath('M-2,-14l-16,8l-4,12M0,-14l2,20M2,-14l14,8l4,12M4,-18l8,-20M-2,-18l-8,-20M26,-26l10,-12', INK, {
      width: 3.5,
    }),
    fillPath(
      createEllipse({ x: -25, y: -16, radius: 17, radiusY: 12 }) +
        createEllipse({ y: -16, radius: 10, radiusY: 8 }) +
        createEllipse({ x: 20, y: -21, radius: 11 }),
      INK,
    ),
  );
}

/** The ants enter and leave behind the watermelon and the corn. */
export function drawAnts(): SceneNode[] {
  const tomato = [
    ...drawShadedShape(createEllipse({ radius: 24 }), { tones: RED, shadeWidth: 7 }),
    fillPath(createStar({ y: -19, radius: 13 }), LEAF[1]),
  ];
  const pickle = [
    fillPath(createScallop({ radius: 26, lobeCount: 11, depth: 0.1 }), LEAF[1]),
    fillPath(createEllipse({ radius: 18 }), LETTUCE[2]),
    strokePath(repeatRadially('M6,0h4', { count: 5 }), LEAF[1], { width: 4 }),
  ];
  return [tomato, pickle, [createGroup({ scale: 0.24, y: -18 }, drawWatermelon())]].map(drawAnt);
}
