import {
  createBlob,
  createBrush,
  createCrescent,
  createDots,
  createDryBrush,
  createGroup,
  createPoseHold,
  drawLeaves,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  repeatRadially,
  roughenPath,
  scatterPoints,
  strokePath,
  transformPath,
  type Keyframe,
  type Placement,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { INK, LEAF, LIT_LEAF, RED } from './palette';

export const FLIP_FRAME = 40;
const LANDING_FRAME = 110;

function drawStand(): SceneNode[] {
  return [
    fillPath(createDryBrush('M-220,396Q0,410 250,388', { spread: 44, count: 44, length: 170, width: 10 }), INK, {
      opacity: 0.5,
    }),
    strokePath('M10,160L22,366', '#31424c', { width: 12 }),
    strokePath('M-84,150L-146,392M88,150L146,380', '#d9cdb6', { width: 14 }),
    strokePath('M-80,160L-141,390M93,160L150,378', '#8a8f8c', { width: 5 }),
    strokePath('M-122,306Q0,330 126,304M-122,306L19,286L126,304', '#b5b0a2', { width: 6 }),
    fillPath(createBlob({ x: 148, y: 368, radius: 42, radiusY: 44, error: 0.02 }), INK),
    createGroup(
      { x: 147, y: 367 },
      strokePath(
        createBlob({ radius: 27, radiusY: 28, error: 0.01 }) + repeatRadially('M0,0H26', { count: 7 }),
        '#d9cdb6',
        { width: 3.5 },
      ),
      fillPath(createBlob({ radius: 8 }), RED[1]),
    ),
    strokePath('M-143,382l-4,16', INK, { width: 19 }),
    strokePath('M-186,40H-236M186,38H236', '#b5b0a2', { width: 9 }),
    strokePath('M-246,40h26M220,38h26', '#d99a58', { width: 19 }),
    strokePath('M-208,40V170', '#d9cdb6', { width: 6 }),
    strokePath('M-208,58V108', '#d99a58', { width: 13 }),
    fillPath('M-220,160H-196L-188,212H-228Z', '#d9cdb6'),
    strokePath('M-217,176v26M-208,176v26M-199,176v26', LEAF[0], { width: 3 }),
    fillPath('M-44,170L-34,204Q0,214 36,204L46,170Z', INK),
  ];
}

function drawBowl(): SceneNode[] {
  const bowl = 'M-190,0C-194,104 -112,178 0,178C116,178 194,100 191,-2Z';
  const grate = createBlob({ y: -2, radius: 178, radiusY: 44, error: 0.005 });
  return [
    fillPath(roughenPath(bowl, { amplitude: 1.3 }), RED[1]),
    fillPath(
      roughenPath(createCrescent(bowl, { x: 26, y: -26 }), { amplitude: 2, step: 9 }) +
        createDryBrush('M-156,50Q-110,156 70,140', { spread: 40, count: 36, length: 90, width: 6 }),
      RED[0],
    ),
    fillPath(createDryBrush('M164,50Q146,110 76,134', { spread: 30, count: 16, length: 70, width: 6 }), RED[2]),
    fillPath(createBlob({ radius: 196, radiusY: 55, error: 0.005 }), '#f0dcc0'),
    fillPath(grate, '#35181c'),
    strokePath(
      createDots(scatterPoints(createBlob({ y: 4, radius: 150, radiusY: 26 }), { count: 34, minDistance: 15 }), {
        deltaX: 5,
        deltaY: 0,
      }),
      '#f2682a',
      { width: 14 },
    ),
    strokePath(
      intersectPaths(
        joinRange(15, (index) => `M${index * 25 - 160},-60h2l-34,120h-2Z`),
        grate,
      ),
      '#b9a08e',
      { width: 1.6 },
    ),
  ];
}

function drawFire(): SceneNode[] {
  const outline =
    'M-56,0C-76,-24 -58,-44 -62,-68C-46,-58 -40,-46 -34,-38C-40,-76 -2,-92 -8,-136C26,-108 28,-78 24,-52C36,-58 44,-72 44,-88C70,-58 76,-22 56,0Z';
  const flame = ['#e8502a', '#ffa636', '#fff0b8'].map((color, index) =>
    fillPath(transformPath(outline, { scale: 1 - index * 0.31 }), color),
  );
  const placements = [
    { x: -70, y: -16 },
    { x: 54, y: -18, scale: 0.8, scaleX: -1 },
  ];
  return placements.map((placement, index) =>
    createGroup(
      {
        ...placement,
        enter: { delay: 50 + index * 8, duration: 30, scale: 0 },
        timeline: { keyframes: createPoseHold({ startFrame: LANDING_FRAME, duration: 50, scale: 1.35 }) },
        oscillate: { rotation: 3, scaleY: 0.13, cycles: 4 - index, phase: index * 0.3 },
      },
      flame,
    ),
  );
}

function drawSausage(placement: Placement): SceneNode {
  return createGroup(
    placement,
    strokePath('M-36,0Q0,14 36,-2', '#7a2c1c', { width: 25 }),
    strokePath('M-36,-3Q0,10 36,-5', '#cf6a38', { width: 18 }),
    strokePath('M-22,-5l-5,12M-4,-2l-5,13M14,-3l-5,13M30,-8l-4,11', '#58200f', { width: 3.5 }),
  );
}

function drawCorn(): SceneNode {
  const corn = 'M-48,0C-46,-20 30,-20 54,-2C34,18 -44,20 -48,0Z';
  return createGroup(
    { x: 112, y: 0, rotation: -14 },
    fillPath(corn, '#f9c63e'),
    strokePath(createDots(mapRange(24, (index) => [(index % 8) * 10 - 36, Math.floor(index / 8) * 8 - 8])), '#cf8420', {
      width: 4,
    }),
    drawLeaves(
      [
        { x: 46, rotation: -30, scale: 0.6 },
        { x: 46, rotation: 12, scale: 0.66 },
      ],
      { tones: LIT_LEAF, width: 18 },
    ),
  );
}

function drawPatty(): SceneNode[] {
  return [
    fillPath(createBlob({ y: 5, radius: 40, radiusY: 16, error: 0.04 }), '#54241a'),
    fillPath(createBlob({ y: -2, radius: 39, radiusY: 14, error: 0.04 }), '#9c5230'),
    strokePath('M-14,-10l-9,14m26,-16l-11,18m27,-16l-9,15', '#451c12', { width: 3.5 }),
  ];
}

function drawFlippingPatty(): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: FLIP_FRAME, rotation: 0, easing: 'linear' },
    { frame: FLIP_FRAME, y: 0, scale: 1, easing: 'out' },
    { frame: (FLIP_FRAME + LANDING_FRAME) / 2, y: -250, scale: 1.35, easing: 'in' },
    { frame: LANDING_FRAME, y: 0, scale: 1, rotation: 360 },
  ];
  return createGroup({ x: 24, y: 20, timeline: { keyframes } }, drawPatty());
}

/** Kettle grill with the origin at the centre of the grate. */
export function drawGrill(): SceneChild[] {
  return [
    drawStand(),
    drawBowl(),
    drawFire(),
    drawSausage({ x: -112, y: -6, rotation: -14 }),
    drawSausage({ x: -72, y: 16, rotation: -8 }),
    drawCorn(),
    createGroup({ x: 14, y: -8 }, drawPatty()),
    drawFlippingPatty(),
  ];
}

export function drawSmoke(): SceneNode[] {
  const curls = [
    'M-30,0C-60,-60 40,-70 16,-120C0,-156 40,-184 90,-190',
    'M20,0C30,-40 100,-40 92,-84C86,-120 130,-140 170,-140',
  ];
  return curls.map((curl, index) =>
    createGroup(
      {
        x: 440,
        y: 1010 + index * 14,
        enter: { delay: 70, duration: 48, y: 40 },
        oscillate: { rotation: 4, y: 8, opacity: 0.3, phase: index * 0.35 },
      },
      fillPath(
        createBrush(curl, { width: 24, peak: 0.5 }) +
          createDryBrush(curl, { spread: 44, count: 12, length: 46, width: 3 }),
        '#fff6e4',
        { opacity: 0.75 },
      ),
    ),
  );
}
