import {
  brushPath,
  createBlink,
  createDryBrush,
  createEllipse,
  createGroup,
  createPoseHold,
  fillPath,
  intersectPaths,
  mirrorPath,
  roughenPath,
  strokePath,
  type Keyframe,
  type SceneNode,
} from '../../kit';
import { CREAM, GOLD, INK, PINK, RED, TAP_FRAME } from './palette';

function drawEyes(): SceneNode {
  const eyes = mirrorPath('M20,2C26,-30 70,-34 82,-10C74,22 34,26 20,2Z');
  const glance: Keyframe[] = [
    { frame: 116, x: 0 },
    { frame: 126, x: 14 },
    { frame: 200, x: 14 },
    { frame: 212, x: 0 },
  ];
  return createGroup(
    { x: -10, timeline: { keyframes: createBlink({ startFrame: 150, duration: 26 }) } },
    fillPath(eyes, GOLD[1]),
    createGroup(
      { x: -12, timeline: { keyframes: glance } },
      fillPath(mirrorPath(createEllipse({ x: 51, y: -5, radius: 10, radiusY: 19 })), INK[0]),
      strokePath('M-55,-14h1M47,-14h1', CREAM, { width: 7 }),
    ),
  );
}

function drawHead(): SceneNode[] {
  const head =
    'M-104,-50C-116,-90 -116,-130 -104,-164C-74,-150 -52,-128 -36,-100Q0,-108 36,-100C52,-128 74,-150 104,-164C116,-130 116,-90 104,-50C122,-20 126,10 134,30C110,84 56,100 0,100C-56,100 -110,84 -134,30C-126,10 -122,-20 -104,-50Z';
  return [
    fillPath(roughenPath(head), INK[1]),
    fillPath(mirrorPath('M94,-74Q102,-108 96,-138Q70,-122 58,-96Z'), PINK),
    fillPath(createDryBrush('M-60,-66Q0,-96 60,-66', { spread: 26, count: 9, length: 44 }), INK[2]),
    fillPath(
      intersectPaths(
        'M-10,-30C-14,10 -24,26 -50,36C-80,54 -60,110 -10,110C40,110 60,54 30,36C4,26 -6,10 -10,-30Z',
        head,
      ),
      CREAM,
    ),
    drawEyes(),
    fillPath('M-25,34H5L-10,51Z', PINK),
    strokePath('M-10,50V58M-36,62Q-20,74 -10,58Q0,74 16,62', INK[1], { width: 4 }),
    brushPath('M-50,50Q-110,30 -176,40M-50,60Q-110,58 -168,82M32,50Q100,30 166,40M32,60Q100,58 158,82', INK[2], {
      width: 4,
      peak: 0.2,
    }),
  ];
}

/** The foreleg hangs from the shoulder at the origin, and swings up to tap the cards. */
function drawForeleg(): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 14, rotation: 22 },
    { frame: 50, rotation: 50 },
    { frame: TAP_FRAME - 12, rotation: 56, easing: 'in' },
    { frame: TAP_FRAME, rotation: -4, easing: 'out' },
    { frame: TAP_FRAME + 14, rotation: 14 },
    { frame: 150, rotation: 40 },
    { frame: 200, rotation: 40 },
    { frame: 240, rotation: 22 },
  ];
  const leg = 'M30,-44C-30,-50 -90,-30 -150,-56C-196,-76 -216,-20 -180,2C-120,40 -40,56 30,50Z';
  return createGroup(
    { x: -50, y: -330, timeline: { keyframes } },
    fillPath(leg, INK[1]),
    fillPath(intersectPaths('M-130,-80Q-116,-20 -146,40H-230V-80Z', leg), CREAM),
    strokePath(leg.replace(/Z$/, ''), INK[1], { width: 4 }),
    strokePath('M-194,-38l22,8M-194,-16l20,6', INK[1], { width: 3.5 }),
  );
}

export function drawCat(): SceneNode {
  const body =
    'M-70,-430C-110,-350 -104,-270 -84,-190L-76,-34C-110,-30 -112,6 -80,6H110C176,0 186,-90 160,-180C138,-260 96,-330 76,-430Z';
  return createGroup(
    { x: 858, y: 1420, scale: 1.08, enter: { delay: 40, duration: 60, x: 460, fade: false } },
    createGroup(
      { x: 130, y: -30, oscillate: { rotation: 7, cycles: 2 } },
      strokePath('M0,0C70,30 60,96 -30,96S-150,70 -180,96', INK[1], { width: 44 }),
      strokePath('M-160,86Q-172,88 -180,96', CREAM, { width: 44 }),
    ),
    drawForeleg(),
    fillPath(roughenPath(body), INK[1]),
    fillPath(createDryBrush('M80,-340Q150,-220 146,-70', { spread: 50, count: 26, length: 70, width: 4 }), INK[2]),
    fillPath(
      roughenPath('M-60,-400C-84,-330 -60,-250 -22,-196C20,-260 40,-330 26,-400Z', { amplitude: 3, step: 9 }),
      CREAM,
    ),
    fillPath('M-76,-40C-112,-32 -114,6 -80,6H-20Q-10,-22 -22,-44ZM20,-30C-4,-26 -6,6 18,6H70Q76,-34 20,-30Z', CREAM),
    brushPath('M-16,-170L-18,-40M110,-170C40,-170 20,-90 50,-36', INK[2], { width: 6 }),
    createGroup(
      {
        x: -8,
        y: -480,
        rotation: -9,
        pivot: [0, 70],
        timeline: { keyframes: createPoseHold({ startFrame: 112, duration: 110, rotation: 18 }) },
      },
      drawHead(),
    ),
    fillPath('M-18,-376L-70,-402V-346ZM-18,-376L36,-404V-348Z', RED[1]),
    strokePath('M-18,-376h1', RED[0], { width: 24 }),
  );
}
