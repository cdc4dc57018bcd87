import {
  brushPath,
  createBlob,
  createBurst,
  createDrift,
  createGroup,
  createRandom,
  drawFlame,
  fillPath,
  intersectPaths,
  joinRange,
  scatterPoints,
  stampPath,
  strokePath,
  type Keyframe,
  type SceneNode,
} from '../../kit';
import { BLUE, CREAM, GOLD, JADE, NAVY, PINK, RED } from './palette';

const BLOW_FRAME = 60;

/** The flame leans, goes out and is lit again. */
function createBlowOut(candleIndex: number): Keyframe[] {
  const outFrame = BLOW_FRAME + candleIndex * 3;
  const relightFrame = 150 + candleIndex * 12;
  return [
    { frame: outFrame - 22, rotation: 0 },
    { frame: outFrame - 6, rotation: 62, scale: 1 },
    { frame: outFrame + 4, rotation: 80, scale: 0 },
    { frame: relightFrame, rotation: 0, scale: 0, easing: 'overshoot' },
    { frame: relightFrame + 20, scale: 1 },
  ];
}

function drawCandle(x: number, index: number): SceneNode {
  const random = createRandom('candle');
  const height = [104, 132, 116, 138, 102][index];
  const body = `M-8,0L-7,${-height}Q0,${-height - 5} 7,${-height - 1}L8,0Q0,5 -8,0Z`;
  return createGroup(
    {
      x,
      y: index % 2 ? -4 : 7,
      rotation: (index - 2) * 3 + random.getJitter(1.5),
      enter: { delay: 44 + index * 4, duration: 26, y: -40, scale: 0 },
    },
    fillPath(body, [JADE[0], GOLD, NAVY, PINK[0], JADE[0]][index]),
    fillPath(
      intersectPaths(
        joinRange(6, (row) => `M-12,${-row * 23 - 4}l24,-14v-8l-24,14Z`),
        body,
      ),
      CREAM,
    ),
    strokePath(`M0,${-height}l1,-13`, NAVY, { width: 3 }),
    createGroup(
      {
        y: -height - 9,
        scale: 0.58,
        enter: { delay: 72 + index * 5, duration: 24, scale: 0 },
        timeline: { keyframes: createBlowOut(index) },
        oscillate: { rotation: 7, cycles: 3 + (index % 2), phase: index * 0.21 },
      },
      fillPath(createBlob({ x: 2, y: -40, radius: 56, radiusY: 66, error: 0.04 }), '#fff6cf', { opacity: 0.6 }),
      drawFlame(['#f0803a', '#fbc54d', '#fffbe6']),
    ),
  );
}

function drawSmoke(): SceneNode {
  const wisps = [
    [-96, -112],
    [-48, -152],
    [0, -126],
    [50, -158],
    [96, -110],
  ].map(([x, y]) => `M${x},${y}c-14,-18 18,-28 6,-46s6,-24 14,-30`);
  return createGroup(
    { timeline: { keyframes: createDrift({ startFrame: BLOW_FRAME + 8, duration: 80, x: 8, y: -22 }) } },
    brushPath(wisps.join(''), CREAM, { width: 8 }),
  );
}

export function drawCandles(): SceneNode[] {
  return [...[-84, -44, 0, 44, 84].map(drawCandle), drawSmoke()];
}

export function drawConfettiBurst(): SceneNode {
  const points = scatterPoints('M-340,160C-380,-200 380,-200 340,160L200,60C160,-60 -160,-60 -200,60Z', {
    count: 32,
    minDistance: 38,
  });
  const colors = [RED[1], GOLD, BLUE, CREAM];
  return createGroup(
    {
      x: 540,
      y: 660,
      pivot: [0, 120],
      timeline: { keyframes: createBurst({ startFrame: BLOW_FRAME + 14, duration: 110, y: 110 }) },
    },
    colors.map((color, colorIndex) =>
      fillPath(
        stampPath(
          'M-11,-5H11V5H-11Z',
          points.filter((_, index) => index % colors.length === colorIndex),
        ),
        color,
      ),
    ),
  );
}
