import {
  brushPath,
  createBurst,
  createCrescent,
  createEllipse,
  createGroup,
  createStripes,
  createWobble,
  drawFlorets,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  intersectPaths,
  joinRange,
  scatterPoints,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CORAL, CREAM, DARK_SKIN, GOLD, LIGHT_SKIN, RED_WINE, TEAL, WHITE_WINE } from './palette';

export const CLINK_FRAME = 70;
const BOWL = 'M-72,-330C-104,-250 -116,-130 -8,-96H8C116,-130 104,-250 72,-330Z';

/** The origin is where the hand holds the stem. */
function drawGlass(wine: Tones): SceneNode[] {
  const liquid = intersectPaths('M-130,-212L130,-250V-60H-130Z', transformPath(BOWL, { scale: 0.92, y: -16 }));
  return [
    fillPath(BOWL, CREAM, { opacity: 0.5 }),
    ...drawShadedShape(liquid, { tones: wine, shadeWidth: 16 }),
    createGroup(
      {
        y: -231,
        rotation: -8,
        timeline: { keyframes: createWobble({ startFrame: CLINK_FRAME, duration: 80, rotation: 7 }) },
      },
      fillPath(createEllipse({ radius: 84, radiusY: 15 }), wine[2]),
    ),
    strokePath(BOWL.replace(/Z$/, '') + createEllipse({ y: -330, radius: 72, radiusY: 11 }), CREAM, { width: 5 }),
    brushPath('M-60,-296Q-86,-200 -52,-146', '#ffffff', { width: 12, opacity: 0.85 }),
    fillPath('M-20,-100Q-6,-86 -5,-50V86Q-8,106 -66,116Q0,134 66,116Q8,106 5,86V-50Q6,-86 20,-100Z', CREAM),
  ];
}

/** A hand around the stem at the origin; the arm leaves to the lower left. */
function drawHand([dark, base, light]: Tones): { back: SceneNode[]; front: SceneNode[] } {
  const palm = 'M-300,150L-136,20C-120,-20 -90,-52 -50,-58L-20,-30L-24,60C-50,84 -80,84 -104,88L-260,250Z';
  const fingers = ['M-64,-34Q-20,-54 22,-34', 'M-62,-4Q-16,-22 26,-4', 'M-60,26Q-20,10 20,26', 'M-60,54Q-30,42 4,54'];
  return {
    back: [
      strokePath('M-84,-20Q-50,-76 -4,-72', dark, { width: 30 }),
      fillPath(palm, base),
      fillPath(createCrescent(palm, { x: -6, y: -16 }), dark, { opacity: 0.6 }),
    ],
    front: [
      strokePath(fingers.join(''), base, { width: 30 }),
      brushPath('M-40,-24Q-6,-32 32,-18M-40,6Q-6,-2 30,12M-40,36Q-14,30 16,42', dark, { width: 4.5 }),
      brushPath('M-126,24Q-108,-22 -66,-42', light, { width: 8 }),
    ],
  };
}

function drawSleeve(tones: Tones, drawPattern: (outline: string) => SceneNode[]): SceneNode[] {
  const outline = 'M-176,34C-260,60 -380,130 -560,250L-470,440C-330,340 -200,230 -124,124Z';
  return [
    ...drawShadedShape(outline, { tones, shadeWidth: 22 }),
    ...drawPattern(outline),
    fillPath('M-158,20Q-126,58 -106,110L-132,140Q-152,80 -188,38Z', CREAM),
    strokePath('M-132,106h1', GOLD[0], { width: 11 }),
  ];
}

function drawArm(side: 1 | -1, { skin, wine, sleeve }: { skin: Tones; wine: Tones; sleeve: SceneNode[] }): SceneNode {
  const { back, front } = drawHand(skin);
  const keyframes: Keyframe[] = [
    { frame: 0, x: -6, y: 0, rotation: -2 },
    { frame: 44, x: -50, y: 20, rotation: -7, easing: 'in' },
    { frame: CLINK_FRAME, x: 8, y: -14, rotation: 0 },
    { frame: 86, x: 6, y: -18, rotation: 0 },
    { frame: 116, x: -26, y: -40, rotation: -4 },
    { frame: 180, x: -26, y: -40, rotation: -4 },
    { frame: 240, x: -6, y: 0, rotation: -2 },
  ];
  return createGroup(
    {
      x: 540 - side * 166,
      y: 1050,
      scale: 1.16,
      scaleX: side,
      enter: { delay: 30, duration: 70, x: -560, y: 200, fade: false },
      timeline: { keyframes },
    },
    createGroup({ rotation: 11 }, back, sleeve, drawGlass(wine), front),
  );
}

export function drawToast(): SceneNode[] {
  const striped = drawSleeve(TEAL, (outline) => [
    fillPath(createStripes(outline, { width: 6, gap: 24, rotation: 56 }), TEAL[2]),
  ]);
  const floral = drawSleeve(GOLD, (outline) =>
    drawFlorets(scatterPoints(transformPath(outline, { scale: 0.8, x: -64, y: 38 }), { count: 14, minDistance: 48 }), {
      radius: 18,
      color: CREAM,
      centerColor: CORAL[0],
    }),
  );
  return [
    drawArm(1, { skin: DARK_SKIN, wine: RED_WINE, sleeve: floral }),
    drawArm(-1, { skin: LIGHT_SKIN, wine: WHITE_WINE, sleeve: striped }),
    createGroup(
      { x: 540, y: 652, timeline: { keyframes: createBurst({ startFrame: CLINK_FRAME - 2, duration: 60 }) } },
      brushPath(
        joinRange(
          5,
          (index) =>
            `M${getPolarPoint(64, index * 28 - 146)}L${getPolarPoint(index % 2 ? 120 : 150, index * 28 - 146)}`,
        ),
        CREAM,
        { width: 11 },
      ),
    ),
  ];
}
