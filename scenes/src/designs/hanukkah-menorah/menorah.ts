import {
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createPopIn,
  createPoseHold,
  createRectangle,
  createScallop,
  createStripes,
  drawFlame,
  drawLeaves,
  drawShadedShape,
  fillPath,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  type Keyframe,
  type Placement,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, createStarOfDavid, GOLD, ICE, NAVY } from '../hanukkah-shared/symbols';

const FLAME: Tones = ['#f5922a', '#ffcf52', '#fffbe6'];
const ARM_SPACING = 80;
const CUP_Y = 880;
const SHAMASH_RISE = 76;
const CANDLE_HEIGHT = 128;
const CANDLE_XS = [-4, -3, -2, -1, 1, 2, 3, 4].map((position) => position * ARM_SPACING);

function drawCandles(placements: Placement[]): SceneNode[] {
  const candle = createRectangle({ x: -12, y: -CANDLE_HEIGHT, width: 24, height: CANDLE_HEIGHT });
  return [
    strokePath(repeatPath(`M0,${-CANDLE_HEIGHT}v-12`, placements), ICE[0], { width: 3 }),
    fillPath(repeatPath(candle, placements), CREAM),
    fillPath(repeatPath(createStripes(candle, { width: 9, gap: 12, rotation: 52 }), placements), BLUE[2]),
    strokePath(repeatPath(`M9,0V${-CANDLE_HEIGHT}`, placements), BLUE[0], { width: 6, opacity: 0.3, cap: 'butt' }),
  ];
}

/** `order` sets when the flame lights in the intro and when it flares in the loop. */
function drawCandleFlame(placement: Placement, { delay, order }: { delay: number; order: number }): SceneNode {
  return createGroup(
    {
      ...placement,
      enter: createPopIn(delay, { duration: 14 }),
      timeline: { keyframes: createPoseHold({ startFrame: 20 + order * 16, duration: 50, scale: 1.3 }) },
      oscillate: { rotation: 5, cycles: 3 + (order % 2), phase: order * 0.37 },
    },
    fillPath(createBlob({ y: -32, radius: 36, radiusY: 46, error: 0.04 }), BLUE[1], { opacity: 0.75 }),
    createGroup({ scale: 0.7 }, drawFlame(FLAME)),
  );
}

function drawBranches(): SceneNode[] {
  const arms = mapRange(4, (index) => {
    const radius = (index + 1) * ARM_SPACING;
    return `M${-radius},${CUP_Y + 30}A${radius},${radius * 0.92} 0 0 0 ${radius},${CUP_Y + 30}`;
  });
  const stem = `M0,${CUP_Y - SHAMASH_RISE + 20}V1340`;
  const cups = [...CANDLE_XS.map((x) => ({ x, y: CUP_Y })), { y: CUP_Y - SHAMASH_RISE }];
  const leaves = arms.slice(1).flatMap((arm, armIndex) =>
    samplePath(arm, { count: 6 + armIndex * 4, start: 0.09, end: 0.91 }).map(({ x, y, angle }) => ({
      x,
      y,
      rotation: angle + (x < 0 ? -128 : -52),
      scale: 0.56,
    })),
  );
  return [
    ...drawLeaves(leaves, { tones: GOLD, width: 22 }),
    strokePath(arms.join('') + stem, GOLD[0], { width: 25 }),
    createGroup({ x: -3, y: -3 }, strokePath(arms.join('') + stem, GOLD[1], { width: 17 })),
    strokePath(
      arms
        .map((arm, index) => createDots(samplePath(arm, { count: 10 + index * 10 }).map(({ x, y }) => [x - 3, y - 3])))
        .join(''),
      GOLD[2],
      { width: 7 },
    ),
    fillPath(
      repeatPath(
        'M-30,-8L-14,-2L0,-12L14,-2L30,-8C28,16 18,24 8,28C22,34 20,50 0,52C-20,50 -22,34 -8,28C-18,24 -28,16 -30,-8Z',
        cups,
      ),
      GOLD[1],
    ),
    fillPath(repeatPath('M30,-8C28,16 18,24 8,28C22,34 20,50 0,52C12,42 8,34 -8,28Q14,20 14,-2Z', cups), GOLD[0]),
    strokePath(repeatPath('M-19,4q3,9 9,13', cups), GOLD[2], { width: 4 }),
  ];
}

function drawFoot(): SceneNode[] {
  const foot =
    'M-18,1300H18C22,1360 70,1380 128,1396Q150,1404 152,1428Q0,1462 -152,1428Q-150,1404 -128,1396C-70,1380 -22,1360 -18,1300Z';
  return [
    fillPath(createDryBrush('M-190,1446H230', { spread: 30, count: 20, length: 170, width: 10 }), BLUE[1]),
    ...drawShadedShape(foot, { tones: GOLD, shadeWidth: 14, highlight: 'M-8,1330Q-30,1380 -100,1400' }),
    strokePath(createDots(samplePath('M-130,1416Q0,1444 126,1416', { count: 12 })), BLUE[1], { width: 11 }),
    createGroup(
      { y: 1262 },
      fillPath(createScallop({ radius: 68, lobeCount: 18, depth: 0.1, error: 0 }), GOLD[1]),
      fillPath(createEllipse({ radius: 52 }), NAVY),
      strokePath(createStarOfDavid(42), GOLD[2], { width: 6 }),
    ),
  ];
}

/** The shamash stands above the other eight and lights them from left to right. */
export function drawMenorah(): SceneNode {
  const wickY = -CANDLE_HEIGHT - 6;
  const shamashPath: Keyframe[] = [
    { frame: 10, x: 0, y: 0, rotation: 0 },
    { frame: 20, x: 0, y: -70, rotation: 0 },
    { frame: 38, x: -196, y: -62, rotation: -78, easing: 'linear' },
    { frame: 94, x: 444, y: -62, rotation: -78 },
    { frame: 110, x: 0, y: -70, rotation: 0 },
    { frame: 120, x: 0, y: 0 },
  ];
  return createGroup(
    { x: 540 },
    drawCandles(CANDLE_XS.map((x) => ({ x, y: CUP_Y }))),
    CANDLE_XS.map((x, order) => drawCandleFlame({ x, y: CUP_Y + wickY }, { delay: 66 + (x / ARM_SPACING) * 7, order })),
    createGroup(
      { y: CUP_Y - SHAMASH_RISE, intro: shamashPath },
      drawCandles([{}]),
      createGroup(
        { y: wickY, intro: shamashPath.map(({ frame, rotation = 0 }) => ({ frame, rotation: -rotation })) },
        drawCandleFlame({}, { delay: 0, order: 9 }),
      ),
    ),
    drawBranches(),
    drawFoot(),
  );
}
