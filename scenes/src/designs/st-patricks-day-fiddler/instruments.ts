import {
  brushPath,
  createEllipse,
  createGroup,
  createPopIn,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  mirrorPath,
  repeatRadially,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, GOLD, GREEN, INK } from '../st-patricks-day-shared/palette';
import { drawShamrocks } from '../st-patricks-day-shared/motifs';

const VARNISH: Tones = ['#9c3812', '#d86a22', '#ffb860'];
const WALNUT: Tones = ['#4a1e10', '#7c3a1a', '#b8703c'];
const BODY =
  'M0,-290C90,-296 168,-250 164,-160C162,-120 140,-104 152,-76C96,-76 92,36 170,44C160,80 204,110 204,180C204,280 100,316 0,312C-100,316 -204,280 -204,180C-204,110 -160,80 -170,44C-92,36 -96,-76 -152,-76C-140,-104 -162,-120 -164,-160C-168,-250 -90,-296 0,-290Z';

/** The origin is the waist of the body, and the neck points up. */
const drawFiddle = (): SceneChild[] => [
  fillPath(transformPath(BODY, { x: 24, y: 14 }), WALNUT[0]),
  drawBrushedShape(BODY, { tones: VARNISH, shadeWidth: 30 }),
  strokePath(transformPath(BODY, { scaleX: 0.93, scaleY: 0.96 }), WALNUT[0], { width: 3 }),
  strokePath(BODY, VARNISH[2], { width: 5 }),
  brushPath(mirrorPath('M56,-30C84,-56 66,40 80,76S116,124 116,100'), WALNUT[0], { width: 15 }),
  strokePath(mirrorPath('M54,-26h1M113,100h1'), WALNUT[0], { width: 18 }),
  strokePath('M-58,-470H0M58,-492H0M-58,-520H0M58,-540H0', INK, { width: 9 }),
  strokePath('M-58,-474v8M58,-496v8M-58,-524v8M58,-544v8', INK, { width: 26 }),
  drawShadedShape('M-27,-440L-21,-570H21L27,-440Z', { tones: VARNISH, shadeWidth: 9 }),
  drawShadedShape(createEllipse({ x: 8, y: -586, radius: 42 }), { tones: VARNISH, shadeWidth: 7 }),
  strokePath('M-20,-560C-44,-620 40,-632 36,-584C32,-556 -4,-564 0,-586Q6,-600 16,-588', WALNUT[0], { width: 5 }),
  fillPath('M-22,-450H22L36,-50Q0,-38 -36,-50ZM-38,130Q0,112 38,130L14,304H-14Z', INK),
  fillPath('M-48,48Q0,34 48,48V64H-48Z', GOLD[2]),
  strokePath(
    [-3, -1, 1, 3].map((offset) => `M${offset * 5},-450L${offset * 10},46L${offset * 7},140`).join(''),
    CREAM,
    { width: 2.5 },
  ),
  drawShamrocks([{ y: 190, scale: 0.22 }], GOLD),
];

const drawBow = (): SceneNode[] => [
  strokePath('M-370,0H350', CREAM, { width: 8 }),
  strokePath('M-372,-24Q0,-8 400,-34', WALNUT[0], { width: 12 }),
  fillPath('M-392,4Q-384,-24 -362,-32V4ZM310,-30H370V6H296Q318,-8 310,-30Z', INK),
  strokePath('M230,-25l56,-3M392,-33h12M344,-10h1', GOLD[1], { width: 14 }),
];

export function drawPlayingFiddle(): SceneNode {
  const bowStrokes: Keyframe[] = [
    { frame: 0, x: 50, rotation: 0 },
    { frame: 40, x: -110, rotation: -5 },
    { frame: 58, x: -10, rotation: 0 },
    { frame: 76, x: -90, rotation: 4 },
    { frame: 120, x: 50, rotation: 0 },
  ];
  return createGroup(
    { x: 510, y: 1140, rotation: 20, enter: createPopIn(14), oscillate: { rotation: 2.5, cycles: 2 } },
    drawFiddle(),
    createGroup(
      {
        y: -8,
        rotation: -7,
        enter: { delay: 60, x: 900, fade: false },
        timeline: { keyframes: bowStrokes, cycles: 2 },
      },
      drawBow(),
    ),
  );
}

/** Frame drum with a radius of 170. */
export const drawBodhran = (): SceneChild[] => [
  drawBrushedShape(createEllipse({ x: 18, y: 10, radius: 170 }), { tones: WALNUT, shadeWidth: 12 }),
  drawBrushedShape(createEllipse({ radius: 160 }), { tones: ['#e0c088', '#f8e8bc', CREAM], shadeWidth: 16 }),
  strokePath(repeatRadially('M146,0h1', { count: 28, error: 0 }), GOLD[0], { width: 9 }),
  strokePath(createEllipse({ radius: 62 }), GOLD[0], { width: 10 }),
  strokePath(repeatRadially('M-90,52A92,92 0 0 1 90,52', { count: 3, error: 0 }), GREEN[0], { width: 13 }),
];

export const drawPint = (): SceneNode[] => [
  ...drawBrushedShape('M-84,0Q-112,-90 -84,-180H84Q112,-90 84,0Z', {
    tones: ['#6c3418', '#b46c34', '#e0a060'],
    shadeWidth: 18,
    pattern: [
      strokePath('M-44,0Q-58,-90 -44,-180M0,0V-180M44,0Q58,-90 44,-180', '#6c3418', { width: 4 }),
      strokePath('M-94,-40Q0,-24 94,-40M-94,-142Q0,-126 94,-142', INK, { width: 15, cap: 'butt' }),
    ],
  }),
  fillPath(createEllipse({ y: -180, radius: 84, radiusY: 15 }), '#e0a060'),
  fillPath('M-30,-180Q-30,-230 -42,-264V-306H42V-264Q30,-230 30,-180Z', '#2c1810'),
  fillPath('M-43,-284V-310Q0,-326 43,-310V-284Z', CREAM),
  brushPath('M-28,-274Q-20,-230 -18,-190', '#a4745c', { width: 7 }),
  ...drawShamrocks([{ x: 4, y: -244, scale: 0.19 }], GOLD),
];
