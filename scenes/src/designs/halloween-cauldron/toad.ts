import {
  createBlink,
  createEllipse,
  createGroup,
  createHop,
  createPathMotion,
  createRectangle,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  mirrorPath,
  strokePath,
  type Keyframe,
  type SceneNode,
} from '../../kit';
import { CANDLELIGHT, ORANGE } from '../halloween-shared/motifs';
import { BONE, INK, PINK, TOAD, VIOLET } from './palette';

const SNAP_FRAME = 120;

function drawBooks(): SceneNode[] {
  return [VIOLET, PINK, ORANGE].map(([dark, base], index) =>
    createGroup(
      { x: (index % 2) * 18, y: 150 - index * 56, rotation: index % 2 ? 2 : -1 },
      fillPath(
        createRectangle({ x: -150 + index * 10, y: -28, width: 300 - index * 24, height: 56, cornerRadius: 12 }),
        base,
      ),
      fillPath(`M${-144 + index * 10},14h${288 - index * 24}v12h${-288 + index * 24}Z`, dark),
      strokePath('M-100,-24V24M-86,-24V24M86,-24V24M100,-24V24M-40,-4H40', CANDLELIGHT[1], { width: 5 }),
    ),
  );
}

function drawToadHat(): SceneNode {
  return createGroup(
    {
      x: 6,
      y: -214,
      scale: 0.9,
      rotation: 7,
      timeline: { keyframes: createHop({ startFrame: SNAP_FRAME + 20, height: 40 }) },
    },
    drawShadedShape(
      'M-110,6Q-80,-18 -52,-20Q-36,-110 10,-160Q60,-170 86,-124Q52,-136 40,-116Q40,-60 56,-20Q90,-16 110,6Q0,30 -110,6Z',
      { tones: VIOLET, shadeWidth: 12, highlight: 'M-30,-50Q-20,-110 14,-146' },
    ),
    fillPath('M-52,-18L-46,-46Q0,-36 48,-46L56,-18Q0,-6 -52,-18Z', INK),
    strokePath('M-14,-42h28v30h-28Z', CANDLELIGHT[1], { width: 6 }),
  );
}

export function drawToad(): SceneNode {
  const body =
    'M-104,-120C-110,-150 -96,-160 -92,-166C-96,-216 -30,-220 -24,-180H20C26,-220 92,-216 88,-166C110,-140 104,-120 100,-104C130,-40 90,10 0,10S-130,-40 -104,-120Z';
  return createGroup(
    { x: 880, y: 1400, scale: 1.14, enter: { delay: 40, duration: 50, x: 400, fade: false } },
    drawBooks(),
    fillPath(mirrorPath('M70,-60C130,-110 170,-40 124,-4L156,10H70Z'), TOAD[0]),
    drawBrushedShape(body, { tones: TOAD, shadeWidth: 14 }),
    createGroup(
      { y: -56, oscillate: { scale: 0.07, cycles: 4 } },
      fillPath(createEllipse({ radius: 68, radiusY: 56 }), '#f0eca8'),
    ),
    strokePath(
      'M-72,-62Q-80,-20 -56,4l-22,8m22,-8l0,12m0,-12l20,8M72,-62Q80,-20 56,4l22,8m-22,-8l0,12m0,-12l-20,8',
      TOAD[1],
      { width: 15 },
    ),
    strokePath('M-94,-84h1M96,-74h1M122,-52h1M-126,-48h1M-112,-64h1M-10,-150h1M8,-150h1', TOAD[2], { width: 9 }),
    createGroup(
      { y: -176, timeline: { keyframes: createBlink({ startFrame: SNAP_FRAME + 24, duration: 24 }) } },
      strokePath('M-58,0h1M54,0h1', CANDLELIGHT[1], { width: 44 }),
      strokePath('M-64,-4v4M48,-4v4', INK, { width: 24 }),
      strokePath('M-68,-9h1M44,-9h1', '#ffffff', { width: 8 }),
    ),
    strokePath('M-84,-132Q0,-92 80,-132', INK, { width: 6 }),
    strokePath('M-30,-116Q-110,-170 -130,-330', PINK[1], {
      width: 13,
      trim: {
        keyframes: [
          { frame: SNAP_FRAME - 10, end: 0 },
          { frame: SNAP_FRAME, end: 1 },
          { frame: SNAP_FRAME + 6, end: 1 },
          { frame: SNAP_FRAME + 20, end: 0 },
        ],
      },
    }),
    drawToadHat(),
    drawMoth(),
  );
}

function drawMoth(): SceneNode {
  const keyframes: Keyframe[] = [
    ...createPathMotion('M-300,-520C-100,-640 0,-460 -120,-440S-220,-350 -130,-330', {
      duration: SNAP_FRAME,
      sampleCount: 12,
    }),
    { frame: SNAP_FRAME + 6, x: -130, y: -330 },
    { frame: SNAP_FRAME + 20, x: -30, y: -116 },
    { frame: 0, scale: 0 },
    { frame: 16, scale: 1 },
    { frame: SNAP_FRAME + 12, scale: 1 },
    { frame: SNAP_FRAME + 20, scale: 0 },
  ];
  return createGroup(
    { timeline: { keyframes } },
    createGroup(
      { rotation: -20, oscillate: { scaleX: 0.3, cycles: 10 } },
      fillPath(mirrorPath('M0,0Q16,26 28,20T24,-4Z'), ORANGE[1]),
      fillPath(mirrorPath('M0,-10Q30,-34 50,-26Q44,4 0,4Z'), ORANGE[2]),
      strokePath('M-29,-15h1M28,-15h1', VIOLET[0], { width: 10 }),
      strokePath('M0,14V-14M0,-14l-10,-18M0,-14l10,-18', BONE, { width: 5 }),
    ),
  );
}
