import {
  createBlob,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createHop,
  createPopIn,
  createRectangle,
  createWobble,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  mirrorPath,
  repeatRadially,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, CRUMB, CRUST, INK, RED, YELLOW } from '../brunch-shared/palette';
import { drawBlueberries, drawSteam, drawStrawberries } from '../brunch-shared/food';

const CORAL: Tones = ['#c4343c', '#f45c50', '#ffb49c'];
const STEEL: Tones = ['#7888ac', '#c4d0e4', '#ffffff'];
const SLICE = 'M-92,100V-40C-140,-70 -110,-134 0,-134C110,-134 140,-70 92,-40V100Z';

function drawToast(side: number): SceneNode {
  const keyframes: Keyframe[] = [
    { frame: 0, y: 0, rotation: 0 },
    { frame: 24, y: 90 },
    { frame: 70 + side * 3, x: 0, y: 90, rotation: 0, easing: 'settle' },
    { frame: 116, x: side * -8, y: -186 - side * 50, rotation: side * 15 },
    { frame: 146, x: side * -8, y: -176 - side * 50, rotation: side * 18, easing: 'in' },
    { frame: 176 + side * 4, x: 0, y: 16, rotation: 0 },
    { frame: 196, y: 0 },
  ];
  return createGroup(
    {
      x: side * 108,
      y: -400,
      scale: 0.98,
      enter: { delay: 70 + side * 5, duration: 36, y: 170, fade: false, easing: 'overshoot' },
      timeline: { keyframes },
    },
    fillPath(transformPath(SLICE, { x: 12, y: 4 }), '#7c3814'),
    fillPath(SLICE, CRUST[0]),
    fillPath(transformPath(SLICE, { scale: 0.87, y: -2 }), CRUMB[1]),
    fillPath(createDryBrush('M-60,70L60,-90', { spread: 90, count: 20, width: 8 }), CRUMB[0]),
    side < 0
      ? drawShadedShape(createHeart({ y: -24, radius: 60 }), {
          tones: RED,
          shadeWidth: 9,
          highlight: 'M-44,-34Q-40,-62 -18,-54',
        })
      : [
          fillPath(createBlob({ y: -16, radius: 68, radiusY: 78, error: 0.12 }), CREAM),
          ...drawStrawberries([{ x: -16, y: -44, rotation: -24, scale: 0.85 }]),
          ...drawBlueberries([
            [36, -10],
            [-26, 22],
            [16, 30],
          ]),
        ],
  );
}

/** The origin is on the counter. */
export function drawToaster(): SceneNode {
  const lever: Keyframe[] = [
    { frame: 0, y: 0 },
    { frame: 24, y: 130 },
    { frame: 68, y: 130, easing: 'overshoot' },
    { frame: 80, y: 0 },
  ];
  return createGroup(
    {
      x: 540,
      y: 1410,
      enter: createPopIn(20, { duration: 44 }),
      timeline: {
        keyframes: [
          ...createWobble({ startFrame: 28, duration: 30, rotation: 1.5, swingCount: 7 }),
          ...createHop({ startFrame: 62, duration: 36, height: 22, squash: 0.05 }),
        ],
      },
    },
    [1, -1].map(drawToast),
    fillPath(mirrorPath(createRectangle({ x: 140, y: -30, width: 70, height: 34, cornerRadius: 12 })), INK),
    createGroup(
      { timeline: { keyframes: lever } },
      fillPath(createRectangle({ x: 230, y: -260, width: 84, height: 32, cornerRadius: 16 }), INK),
    ),
    fillPath(mirrorPath(createRectangle({ x: 10, y: -384, width: 192, height: 40, cornerRadius: 14 })), STEEL[1]),
    drawBrushedShape('M-262,-50V-250Q-262,-370 -150,-370H150Q262,-370 262,-250V-50Z', { tones: CORAL, shadeWidth: 34 }),
    strokePath(mirrorPath('M84,-214H214M90,-186H214M84,-158H214'), CREAM, { width: 9 }),
    drawShadedShape(createRectangle({ x: -274, y: -72, width: 548, height: 52, cornerRadius: 22 }), {
      tones: STEEL,
      shadeWidth: 18,
      highlight: 'M-240,-58H180',
    }),
    createGroup(
      { y: -186 },
      fillPath(createEllipse({ x: 4, y: 6, radius: 68 }), CORAL[0]),
      fillPath(createEllipse({ radius: 66 }), CREAM),
      strokePath(repeatRadially('M48,0h8', { count: 12, error: 0 }), BLUE[1], { width: 5 }),
      createGroup(
        {
          timeline: {
            keyframes: [
              { frame: 0, rotation: 0 },
              { frame: 22, rotation: 140, easing: 'linear' },
              { frame: 68, rotation: 0 },
            ],
          },
        },
        drawShadedShape(createEllipse({ radius: 38 }), { tones: STEEL, shadeWidth: 7 }),
        strokePath('M0,8V-28', INK, { width: 10 }),
      ),
    ),
  );
}

export const drawMokaPot = (): SceneNode[] => [
  strokePath('M-70,-290H-118L-128,-196', INK, { width: 22 }),
  fillPath('M-76,-300L0,-344L76,-300H112L74,-250L54,-166L84,0H-84L-54,-166Z', '#2c9c84'),
  fillPath('M0,-344L76,-300H112L74,-250L54,-166L84,0H36L22,-166L32,-300Z', '#14685c'),
  fillPath('M0,-344L-32,-300L-22,-166L-36,0H-62L-40,-166L-58,-300Z', '#8ce0c0'),
  strokePath('M-76,-300H78M-54,-166H54M-56,-148H56', YELLOW[1], { width: 8 }),
  strokePath(createDots([[0, -354]]), INK, { width: 26 }),
  createGroup({ x: 84, y: -320, scale: 0.8 }, drawSteam(BLUE[2])),
];

export const drawEggCup = (): SceneNode[] => [
  ...drawBrushedShape('M0,-250C50,-250 72,-160 66,-120H-66C-72,-160 -50,-250 0,-250Z', {
    tones: ['#d89c6c', '#f4c89c', CREAM],
    shadeWidth: 14,
  }),
  ...drawBrushedShape(
    'M-72,-144H72C72,-80 44,-56 16,-46Q14,-20 54,-6Q0,16 -54,-6Q-14,-20 -16,-46C-44,-56 -72,-80 -72,-144Z',
    {
      tones: [BLUE[1], CREAM, '#ffffff'],
      shadeWidth: 12,
      pattern: [strokePath('M-66,-126H66M-58,-100H58M-40,-74H40', BLUE[1], { width: 12 })],
    },
  ),
];
