import {
  brushPath,
  createBlink,
  createBlob,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createScallop,
  createStripes,
  createWobble,
  drawBrushedShape,
  drawDaisy,
  drawLeaves,
  drawShadedShape,
  fillPath,
  intersectPaths,
  mapRange,
  samplePath,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CORAL, CREAM, createEggBand, EGG, INK, LEAF, LILAC, MINT, PINK, YELLOW } from '../easter-shared/spring';

const FUR: Tones = ['#b0764c', '#dca474', '#f8d8ac'];
const EGG_PLACEMENT = { x: 746, y: 1100, scale: 2.9 };

function drawEar(rotation: number, tones: Tones): SceneNode {
  return createGroup(
    {
      x: -24 + rotation * 0.3,
      y: -84,
      rotation,
      timeline: { keyframes: createWobble({ startFrame: 170 + rotation, duration: 50, rotation: 9 }) },
    },
    drawBrushedShape('M-18,10C-62,-70 -50,-190 -4,-236C46,-180 52,-70 20,10Z', { tones, shadeWidth: 8 }),
    fillPath('M0,-10C-30,-70 -26,-150 -4,-196C22,-150 24,-70 0,-10Z', PINK[1]),
    brushPath('M0,-20Q-6,-90 -4,-150', PINK[0], { width: 9 }),
  );
}

function drawHead(): SceneNode {
  const head =
    'M-20,-104C50,-110 96,-50 124,-6C140,34 100,78 20,84C-60,90 -116,50 -112,-14C-108,-70 -70,-100 -20,-104Z';
  return createGroup(
    { x: 20, y: -470, rotation: 4, oscillate: { rotation: 3, cycles: 2 } },
    drawEar(4, [FUR[0], FUR[0], FUR[1]]),
    drawEar(-26, FUR),
    drawBrushedShape(head, { tones: FUR, shadeWidth: 14 }),
    fillPath(
      intersectPaths('M140,-20C70,-20 60,20 0,36Q-30,60 0,100H150Z', head) +
        createEllipse({ x: 34, y: -24, radius: 22, radiusY: 26 }),
      CREAM,
    ),
    strokePath('M-8,22h8', PINK[1], { width: 40, opacity: 0.8 }),
    createGroup(
      { x: 37, y: -23, timeline: { keyframes: createBlink({ startFrame: 200 }) } },
      strokePath('M0,-3v6', INK, { width: 27 }),
      strokePath('M4,-8h1', '#ffffff', { width: 9 }),
    ),
    fillPath('M104,-14Q124,-22 132,-6Q130,10 120,12Q106,4 104,-14Z', PINK[0]),
    strokePath('M120,10Q116,42 84,40', INK, { width: 4 }),
    strokePath('M76,18L14,44M80,26L30,68', FUR[0], { width: 2.5 }),
  );
}

function drawPaintingArm(): SceneNode {
  const strokes = mapRange(7, (index) => ({ frame: 20 + index * 22, rotation: index % 2 ? 16 : -8 }));
  return createGroup(
    {
      x: 30,
      y: -320,
      timeline: {
        keyframes: [{ frame: 0, rotation: 0 }, ...strokes, { frame: 190, rotation: -14 }, { frame: 240, rotation: 0 }],
      },
    },
    strokePath('M96,60L226,-14', BLUE[0], { width: 14 }),
    strokePath('M216,-8L240,-22', YELLOW[1], { width: 19, cap: 'butt' }),
    fillPath('M234,-32C256,-56 280,-46 304,-66C300,-26 274,0 246,-12Z', CORAL[1]),
    drawShadedShape(createBlob({ x: 146, y: 32, radius: 34, radiusY: 29 }), { tones: FUR, shadeWidth: 7 }),
    strokePath('M0,4Q40,66 100,50', BLUE[0], { width: 68 }),
    strokePath('M0,0Q40,60 100,45', BLUE[1], { width: 56 }),
    strokePath('M108,16L122,72', CREAM, { width: 16 }),
  );
}

export function drawRabbit(): SceneNode {
  const smock = 'M-50,-400H80C130,-330 150,-220 150,-140Q0,-90 -150,-150C-140,-250 -110,-340 -50,-400Z';
  return createGroup(
    { x: 340, y: 1400, scale: 1.08, enter: { delay: 30, duration: 50, x: -520, y: -120, fade: false } },
    drawShadedShape(createScallop({ x: -146, y: -96, radius: 50, lobeCount: 9, depth: 0.2 }), {
      tones: ['#e8c8b8', '#ffffff', CREAM],
      shadeWidth: 10,
    }),
    strokePath('M40,-22H150', FUR[0], { width: 46 }),
    drawBrushedShape(createBlob({ x: -4, y: -120, radius: 144, radiusY: 120, error: 0.02 }), {
      tones: FUR,
      shadeWidth: 20,
    }),
    drawShadedShape('M-70,10C-90,-40 -20,-50 50,-44C120,-40 124,10 90,10Z', { tones: FUR, shadeWidth: 8 }),
    strokePath('M76,8q4,-14 -4,-24M52,8q4,-14 -4,-24', FUR[0], { width: 4 }),
    drawShadedShape(smock, { tones: BLUE, shadeWidth: 18 }),
    [0, 90].map((rotation) =>
      fillPath(createStripes(smock, { width: 20, rotation: rotation + 8 }), CREAM, { opacity: 0.35 }),
    ),
    strokePath(createDots(samplePath('M-144,-146Q0,-88 144,-136', { count: 12 })), CREAM, { width: 26 }),
    drawLeaves(
      [-124, -96, -70].map((rotation) => ({ x: -62, y: -252, rotation, scale: 0.46 })),
      { tones: LEAF },
    ),
    strokePath('M-62,-244L-58,-214', '#f88830', { width: 26 }),
    fillPath('M-96,-230L-20,-222L-24,-170Q-66,-150 -102,-180Z', CREAM),
    strokePath('M-92,-214L-26,-207', CORAL[1], { width: 6 }),
    strokePath('M84,-196h1M92,-152h1', CORAL[1], { width: 15 }),
    drawHead(),
    fillPath('M50,-382L4,-408Q-8,-376 4,-352ZM50,-382L100,-402Q108,-372 94,-350Z', CORAL[1]),
    strokePath('M50,-380h1', CORAL[0], { width: 24 }),
    drawPaintingArm(),
  );
}

/** The paint is wiped at the start of the loop and returns while the brush moves. */
function drawGarland(): SceneNode[] {
  const wave = 'M-68,-14Q-60,-26 -52,-13T-34,-9T-17,-7T0,-7T17,-7T34,-9T52,-13T64,-17';
  const blooms = [-50, -17, 17, 50].map((x, index) =>
    createGroup(
      {
        x,
        y: 34 - Math.abs(x) * 0.1,
        timeline: {
          keyframes: [
            { frame: 4, scale: 1 },
            { frame: 18, scale: 0 },
            { frame: 44 + index * 26, scale: 0, easing: 'overshoot' },
            { frame: 64 + index * 26, scale: 1 },
          ],
        },
      },
      createGroup(
        { scale: 0.16 },
        drawDaisy({ petalColor: index % 2 ? CORAL[1] : LILAC[0], centerColor: YELLOW[1], shadeColor: YELLOW[0] }),
      ),
    ),
  );
  return [
    strokePath(wave, PINK[0], {
      width: 5,
      trim: {
        keyframes: [
          { frame: 0, end: 1 },
          { frame: 18, end: 0, easing: 'linear' },
          { frame: 150, end: 1 },
        ],
      },
    }),
    ...blooms,
  ];
}

export function drawGiantEgg(): SceneNode {
  const scallops = samplePath('M-48,-54Q0,-39 48,-54', { count: 8 });
  return createGroup(
    {
      x: EGG_PLACEMENT.x,
      y: EGG_PLACEMENT.y,
      enter: { delay: 10, duration: 50, scale: 0, y: 260, easing: 'overshoot' },
    },
    createGroup(
      { scale: EGG_PLACEMENT.scale },
      fillPath(EGG, CREAM),
      fillPath(createEggBand(-120, 66) + createEggBand(72, 50), PINK[1]),
      strokePath(createDots(scallops), PINK[1], { width: 14 }),
      strokePath(createDots(scallops) + 'M0,-84h1M-20,-74h1M20,-74h1M0,-64h1M-24,86h1M0,90h1M24,86h1', CREAM, {
        width: 6,
      }),
      fillPath(createEggBand(-36, 9), YELLOW[1]),
      fillPath(createEggBand(4, 6) + createEggBand(52, 16), MINT[1]),
      strokePath(createDots(samplePath('M-56,61Q0,73 56,61', { count: 9 })), MINT[0], { width: 6 }),
      drawGarland(),
      fillPath(createCrescent(EGG, { x: -11, y: -7 }), LILAC[0], { opacity: 0.3 }),
    ),
    fillPath(
      createDryBrush('M-50,-240Q-130,-190 -160,-90', { spread: 24, count: 10, length: 80, width: 5 }),
      '#ffffff',
    ),
  );
}
