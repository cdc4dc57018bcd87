import {
  brushPath,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createPopIn,
  createPoseHold,
  createRectangle,
  createScallop,
  createWobble,
  drawBlinkingEyes,
  drawBrushedShape,
  drawLeaves,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  intersectPaths,
  joinRange,
  mixColors,
  repeatPath,
  strokePath,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE_BIRD, CREAM, GOLD, GREEN_BIRD, INK, LEAF, PALE_WISTERIA, ROSE, WISTERIA, WOOD } from './palette';

const KISS_FRAME = 60;
const BODY =
  'M20,-400C90,-400 126,-346 120,-280C150,-170 116,-20 10,-6C-40,0 -100,10 -136,10C-150,-110 -100,-210 -84,-290C-76,-360 -40,-400 20,-400Z';

interface BirdOptions {
  tones: Tones;
  faceColor: string;
  breastColor: string;
  beakColor: string;
  blinkFrame: number;
}

function drawWing([dark, base, light]: Tones): SceneNode {
  const coverts = [
    [-40, -196],
    [-4, -192],
    [-62, -160],
    [-26, -156],
    [8, -154],
    [-78, -122],
    [-44, -118],
    [-10, -116],
  ].map(([x, y]) => ({ x, y, rotation: 22 }));
  return createGroup(
    {
      pivot: [-20, -230],
      timeline: { keyframes: createWobble({ startFrame: KISS_FRAME + 40, duration: 60, rotation: 14 }) },
    },
    fillPath(
      repeatPath('M0,-22C70,-30 150,-20 190,0C150,20 70,30 0,22Z', [
        { x: -70, y: -130, rotation: 122 },
        { x: -40, y: -120, rotation: 126, scale: 0.95 },
        { x: -8, y: -110, rotation: 130, scale: 0.8 },
      ]),
      mixColors(dark, INK, 0.35),
    ),
    fillPath(
      'M-30,-246C50,-246 60,-140 10,-84Q-6,-56 -26,-66Q-44,-36 -64,-54Q-90,-30 -104,-56C-134,-100 -100,-240 -30,-246Z',
      dark,
    ),
    strokePath(repeatPath('M-14,0C-14,22 14,22 14,0', coverts), light, { width: 4 }),
    brushPath('M-50,-50L-110,20M-84,-40L-150,20', base, { width: 5 }),
  );
}

/** Faces right, with its feet at the origin. `children` move with the beak. */
function drawBird(
  placement: Placement,
  { tones, faceColor, breastColor, beakColor, blinkFrame }: BirdOptions,
  ...children: SceneChild[]
): SceneNode {
  return createGroup(
    placement,
    createGroup(
      {
        enter: createPopIn(40),
        timeline: { keyframes: createPoseHold({ startFrame: KISS_FRAME - 30, duration: 140, rotation: 6.5 }) },
      },
      fillPath('M110,-340C160,-344 172,-296 146,-262Q140,-282 112,-282Z', beakColor),
      drawBrushedShape(BODY, { tones, shadeWidth: 18 }),
      fillPath(
        intersectPaths(createScallop({ x: 66, y: -290, radius: 150, lobeCount: 20, depth: 0.07, error: 0.02 }), BODY),
        breastColor,
      ),
      fillPath(
        intersectPaths(createScallop({ x: 76, y: -334, radius: 102, lobeCount: 16, depth: 0.07, error: 0.02 }), BODY),
        faceColor,
      ),
      fillPath(
        createDryBrush('M20,-220Q60,-170 112,-190M-50,-300Q-44,-350 -10,-376', { spread: 28, count: 8, length: 36 }),
        faceColor,
      ),
      strokePath(
        repeatPath('M-9,0Q0,14 9,0', [
          { x: 60, y: -110 },
          { x: 90, y: -116 },
          { x: 44, y: -76 },
          { x: 74, y: -80 },
          { x: 24, y: -44 },
        ]),
        tones[2],
        { width: 4 },
      ),
      strokePath('M52,-288h4', ROSE[0], { width: 34, opacity: 0.5 }),
      drawBlinkingEyes([[66, -330]], { diameter: 26, color: INK, startFrame: blinkFrame }),
      drawWing(tones),
      ...children,
    ),
    createGroup(
      { enter: { delay: 40, duration: 20, scale: 0 } },
      strokePath('M-8,-8q-8,14 -2,26M8,-8q2,14 0,28M44,-14q-2,18 2,32M56,-18q10,16 6,34', '#e08c74', { width: 10 }),
    ),
  );
}

function drawTail(placement: Placement, tones: Tones): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 40, duration: 40, scale: 0 } },
    drawLeaves(
      [128, 104, 116].map((rotation, index) => ({ x: -84, y: -40, rotation, scale: 2 + index * 0.25 })),
      { tones, width: 11 },
    ),
  );
}

function drawOfferedRing(): SceneNode {
  return createGroup(
    { x: 150, y: -272, rotation: -12, scale: 1.2, oscillate: { rotation: 9, cycles: 2 } },
    strokePath('M0,0V42', WISTERIA[0], { width: 5 }),
    strokePath(createEllipse({ y: 96, radius: 30 }), GOLD[0], { width: 12 }),
    strokePath(createEllipse({ x: -1, y: 95, radius: 30 }), GOLD[1], { width: 7 }),
    fillPath('M-16,34H16L28,48L0,72L-28,48Z', '#ffffff'),
    strokePath('M-16,34H16L28,48L0,72L-28,48ZM-28,48H28M-10,48L0,72L10,48L0,34Z', BLUE_BIRD[1], { width: 3 }),
  );
}

function drawRope(x: number): SceneNode[] {
  const vine = `M${x},1230q40,-70 0,-140t0,-140t0,-140t0,-140`;
  return [
    strokePath(`M${x},0V1250`, WOOD[2], { width: 13 }),
    strokePath(
      joinRange(56, (index) => `M${x - 5},${index * 22 + 8}l10,-8`),
      WOOD[1],
      { width: 3 },
    ),
    ...drawSprig(vine, { leafCount: 13, leafLength: 60, tones: LEAF, width: 30 }),
    ...[
      [10, 1170, 0.44],
      [-12, 1010, 0.34],
      [12, 860, 0.27],
    ].map(([offsetX, y, scale]) =>
      createGroup({ x: x + offsetX, y, scale }, drawRose({ tones: ROSE, centerColor: CREAM })),
    ),
  ];
}

export function drawSwing(): SceneNode {
  const left = { x: 334, y: 1210, scale: 1.08 };
  const right = { x: 738, y: 1210, scaleX: -1, scale: 1.04 };
  return createGroup(
    { pivot: [540, 0], enter: { delay: 0, duration: 90, rotation: 7 }, oscillate: { rotation: 0.9 } },
    drawTail(left, GREEN_BIRD),
    drawTail(right, BLUE_BIRD),
    drawBrushedShape(createRectangle({ x: 96, y: 1208, width: 888, height: 46, cornerRadius: 12 }), {
      tones: WOOD,
      shadeWidth: 16,
    }),
    drawRope(136),
    drawRope(944),
    drawBird(right, {
      tones: BLUE_BIRD,
      faceColor: '#f0e6fa',
      beakColor: GOLD[1],
      breastColor: PALE_WISTERIA[0],
      blinkFrame: KISS_FRAME + 10,
    }),
    drawBird(
      left,
      { tones: GREEN_BIRD, faceColor: '#f8845c', beakColor: '#e4503c', breastColor: '#fcd058', blinkFrame: 200 },
      drawOfferedRing(),
    ),
    [-220, 0, 220].map((x, index) =>
      createGroup(
        {
          x: 540,
          y: 800,
          timeline: {
            keyframes: createDrift({ startFrame: KISS_FRAME + index * 4, duration: 130, x, y: -230, vanish: 'scale' }),
          },
        },
        drawShadedShape(createHeart({ radius: index === 1 ? 44 : 28, rotation: x / 10 }), {
          tones: [ROSE[0], '#e86478', ROSE[2]],
          shadeWidth: 7,
        }),
      ),
    ),
  );
}
