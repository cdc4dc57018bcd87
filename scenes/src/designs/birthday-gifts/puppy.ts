import {
  brushPath,
  createBlink,
  createCrescent,
  createDots,
  createDryBrush,
  createGroup,
  createScallop,
  createStripes,
  createWobble,
  fillPath,
  intersectPaths,
  mirrorPath,
  roughenPath,
  samplePath,
  strokePath,
  type Keyframe,
  type SceneNode,
} from '../../kit';
import { COBALT, CREAM, FUR, GREEN, INK, TOMATO } from './palette';

export const POP_FRAME = 130;
const HEAD = 'M0,-126C78,-126 112,-80 118,-14C124,60 82,124 0,128C-82,124 -124,60 -118,-14C-112,-80 -78,-126 0,-126Z';

function drawEar(side: 1 | -1): SceneNode {
  const ear = 'M-14,-10C40,-34 86,30 98,110C108,180 50,206 20,168C-6,130 6,60 -14,-10Z';
  return createGroup(
    {
      x: side * 84,
      y: -92,
      scaleX: side,
      timeline: { keyframes: createWobble({ startFrame: POP_FRAME + 6, duration: 70, rotation: -42, swingCount: 4 }) },
    },
    fillPath(roughenPath(ear, { amplitude: 2 }), FUR[0]),
    fillPath(createDryBrush('M24,10Q66,70 64,164', { spread: 44, count: 12, length: 60, width: 5 }), '#a65a2c'),
  );
}

function drawFace(): SceneNode[] {
  return [
    fillPath(roughenPath(HEAD), FUR[1]),
    fillPath(
      createDryBrush('M-84,-40Q-70,-96 -20,-108M84,-40Q70,-96 20,-108', { spread: 22, count: 7, length: 40 }),
      FUR[2],
    ),
    fillPath(
      intersectPaths(
        'M-10,-130C-10,-60 -14,-20 -44,10C-100,40 -96,130 0,134C96,130 100,40 44,10C14,-20 10,-60 10,-130Z',
        HEAD,
      ),
      CREAM,
    ),
    fillPath('M-44,72Q0,84 44,72Q34,114 0,114Q-34,114 -44,72Z', '#6e1f2c'),
    fillPath('M-21,88Q0,80 21,88C28,144 -28,144 -21,88Z', '#f47c8c'),
    strokePath('M0,46V64M-56,60Q-30,92 0,64Q30,92 56,60', INK, { width: 5 }),
    fillPath('M-27,22Q0,10 27,22Q28,44 0,54Q-28,44 -27,22Z', INK),
    brushPath('M-14,24Q-4,19 8,22M-68,-56Q-54,-68 -36,-62M68,-56Q54,-68 36,-62', CREAM, { width: 7 }),
    createGroup(
      { y: -20, timeline: { keyframes: [...createBlink({ startFrame: 24 }), ...createBlink({ startFrame: 200 })] } },
      strokePath('M-52,-2v4M52,-2v4', INK, { width: 31 }),
      strokePath('M-57,-7h1M47,-7h1', CREAM, { width: 10 }),
    ),
  ];
}

function drawHat(): SceneNode[] {
  const cone = 'M-62,0L0,-170L62,0Q0,24 -62,0Z';
  return [
    fillPath(cone, CREAM),
    fillPath(createStripes(cone, { width: 20, rotation: 62 }), TOMATO[1]),
    fillPath(createCrescent(cone, { x: -18 }), TOMATO[0], { opacity: 0.35 }),
    strokePath(createDots(samplePath('M-58,2Q0,24 58,2', { count: 7 })), GREEN[1], { width: 24 }),
    fillPath(createScallop({ y: -174, radius: 25, lobeCount: 9, depth: 0.3 }), COBALT[1]),
  ];
}

/** The origin is the centre of the box's rim. The puppy ducks until only its hat shows, then pops up. */
export function drawPuppy(): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 56, y: 0 },
    { frame: 84, y: 340 },
    { frame: POP_FRAME, y: 340, easing: 'overshoot' },
    { frame: POP_FRAME + 26, y: 0 },
  ];
  return createGroup(
    {
      timeline: { keyframes },
      intro: [
        { frame: 70, y: 340, easing: 'overshoot' },
        { frame: 100, y: 0 },
      ],
    },
    fillPath('M-84,-110Q-112,-40 -108,6H108Q112,-40 84,-110Z', FUR[1]),
    fillPath(
      createDryBrush('M-80,-70Q-96,-30 -90,0M80,-70Q96,-30 90,0', { spread: 24, count: 6, length: 40 }),
      FUR[0],
      { opacity: 0.6 },
    ),
    fillPath('M-44,-80Q-60,-30 -44,6H44Q60,-30 44,-80Z', CREAM),
    strokePath('M-84,-76Q0,-14 84,-76', GREEN[1], { width: 22 }),
    createGroup(
      { y: -196, scale: 1.14, pivot: [0, 90], rotation: -6, oscillate: { rotation: 4 } },
      drawFace(),
      drawEar(-1),
      drawEar(1),
      createGroup({ x: 20, y: -108, rotation: 12, scale: 0.86 }, drawHat()),
    ),
  );
}

export function drawPaws(): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 56, scaleY: 1 },
    { frame: 66, scaleY: 0 },
    { frame: POP_FRAME + 10, scaleY: 0, easing: 'overshoot' },
    { frame: POP_FRAME + 24, scaleY: 1 },
  ];
  return createGroup(
    { enter: { delay: 84, duration: 16, scaleY: 0 }, timeline: { keyframes } },
    fillPath(mirrorPath('M62,10C56,-42 146,-42 142,10C144,56 62,56 62,10Z'), CREAM),
    strokePath(mirrorPath('M90,20v20M116,20v20'), FUR[1], { width: 4 }),
  );
}
