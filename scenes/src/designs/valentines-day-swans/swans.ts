import {
  brushPath,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPoseHold,
  createTaper,
  drawBrushedShape,
  drawFlorets,
  drawLeaves,
  drawShadedShape,
  fillPath,
  mapRange,
  mirrorPath,
  strokePath,
  transformPath,
  unitePaths,
  type Keyframe,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CREAM, GOLD, INK, LEAF, PINK, PLUMAGE } from './palette';

export const KISS_FRAME = 70;
const WATERLINE_Y = 1310;

function drawWing(): SceneChild[] {
  const feather = 'M0,0C-40,-50 -150,-50 -230,-24C-180,30 -60,44 0,0Z';
  const rows = [
    { count: 5, scale: 1.16 },
    { count: 4, scale: 0.78 },
    { count: 3, scale: 0.44 },
  ];
  return rows.map(({ count, scale }, row) =>
    mapRange(count, (index) => {
      const placement = { scale: scale * (1 - index * 0.04), rotation: 54 - (index * 54) / (count - 1) };
      return [
        fillPath(transformPath(feather, { ...placement, x: 3, y: 5, rotation: placement.rotation + 2.5 }), PLUMAGE[0]),
        fillPath(transformPath(feather, placement), [PINK[2], '#fee6e0', PLUMAGE[1]][row]),
        brushPath(transformPath('M-90,-6Q-150,-8 -200,-20', placement), PLUMAGE[0], { width: 4 }),
      ];
    }),
  );
}

/** Faces right. The origin is on the waterline under the point where the two beaks meet. */
function drawSwan(): SceneChild[] {
  const neck = 'M-64,-80C-66,-170 -236,-250 -226,-400C-218,-520 -90,-524 -52,-430';
  const body = 'M-70,10C-10,-10 -10,-100 -80,-170C-150,-170 -330,-90 -452,-180C-450,-70 -400,10 -330,10Z';
  const figure = unitePaths(
    body +
      createTaper(neck, { startWidth: 84, endWidth: 50 }) +
      transformPath(createEllipse({ radius: 54, radiusY: 38 }), { x: -50, y: -428, rotation: 60 }),
  );
  return [
    drawBrushedShape(figure, { tones: PLUMAGE, shadeWidth: 14 }),
    brushPath('M-436,-144Q-400,-90 -340,-76M-428,-96Q-396,-54 -344,-44M-404,-46Q-370,-18 -310,-14', PLUMAGE[0], {
      width: 6,
    }),
    fillPath('M-46,-388L-10,-408Q6,-366 16,-330Q-18,-346 -46,-388Z', '#f8903c'),
    fillPath('M-48,-386Q-52,-404 -46,-424Q-24,-412 -10,-420L-8,-398Q-30,-398 -44,-380Z', INK),
    strokePath('M-68,-440q2,14 18,14', INK, { width: 4.5 }),
    strokePath('M-70,-410h1', PINK[1], { width: 19 }),
    createGroup(
      {
        x: -150,
        y: -44,
        timeline: {
          keyframes: createPoseHold({ startFrame: KISS_FRAME - 10, duration: 150, rotation: 10, scale: 1.06 }),
        },
      },
      drawWing(),
    ),
  ];
}

const drawBowTie = (): SceneNode[] => [
  strokePath('M-244,-322Q-210,-320 -182,-342', LEAF[0], { width: 11, cap: 'butt' }),
  createGroup(
    { x: -204, y: -328, rotation: -18 },
    fillPath(mirrorPath('M0,0L34,-20Q42,0 34,20Z'), LEAF[1]),
    strokePath('M0,0h1', LEAF[0], { width: 18 }),
  ),
];

const drawFlowerCollar = (): SceneNode[] => [
  ...drawLeaves(
    [
      { x: -238, y: -324, rotation: 160, scale: 0.44 },
      { x: -196, y: -340, rotation: 10, scale: 0.36 },
    ],
    { tones: LEAF },
  ),
  ...drawFlorets(
    [
      [-240, -322],
      [-214, -326],
      [-190, -342],
    ],
    { radius: 19, color: PINK[0], centerColor: GOLD },
  ),
];

export function drawSwans(): SceneNode[] {
  const approach: Keyframe[] = [
    { frame: 0, x: -60 },
    { frame: KISS_FRAME, x: -16 },
    { frame: 180, x: -16 },
    { frame: 240, x: -60 },
  ];
  const swan = drawSwan();
  return [1, -1].map((side) =>
    createGroup(
      { x: 540, y: WATERLINE_Y, scaleX: side, scaleY: 1.1 },
      createGroup(
        {
          enter: { delay: 20, duration: 96, x: -560, fade: false },
          timeline: { keyframes: approach },
          oscillate: { y: 3, cycles: 2 },
        },
        swan,
        side === 1 ? drawBowTie() : drawFlowerCollar(),
        fillPath(createDryBrush('M-420,14H-20', { spread: 16, count: 14, length: 200, width: 9, seed: side }), PINK[2]),
        fillPath(
          createDryBrush('M-400,46H-30M-340,80H-40M-220,116H-70M-240,156H-110', {
            spread: 36,
            count: 7,
            length: 150,
            width: 5,
            seed: side,
          }),
          PINK[1],
        ),
      ),
    ),
  );
}

export const drawRisingHearts = (): SceneNode[] =>
  [
    { x: 0, y: -150, radius: 58 },
    { x: -200, y: -150, radius: 30 },
    { x: 210, y: -190, radius: 34 },
  ].map(({ radius, ...offset }, index) =>
    createGroup(
      {
        x: 540,
        y: 760,
        timeline: {
          keyframes: createDrift({
            ...offset,
            startFrame: KISS_FRAME + index * 10,
            duration: 140,
            rotation: offset.x / 6,
            vanish: 'scale',
          }),
        },
      },
      drawShadedShape(createHeart({ radius }), {
        tones: index ? PINK : ['#e89c40', GOLD, CREAM],
        shadeWidth: radius / 5,
      }),
    ),
  );
