import {
  clipLines,
  createCrescent,
  createDots,
  createEllipse,
  createGroup,
  createHop,
  createScallop,
  createStar,
  createWobble,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type Keyframe,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { COPPER, CREAM, GOLD, INK, MIDNIGHT, STONE, STRIKE_FRAME } from './palette';

const NUMERALS = ['XII', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const GLYPHS: Record<string, { data: string; width: number }> = {
  I: { data: 'M6,-22V22', width: 12 },
  V: { data: 'M4,-22L13,22L22,-22', width: 26 },
  X: { data: 'M4,-22L22,22M22,-22L4,22', width: 26 },
};

function createNumeral(numeral: string): string {
  let width = 0;
  let strokes = '';
  for (const letter of numeral) {
    strokes += transformPath(GLYPHS[letter].data, { x: width });
    width += GLYPHS[letter].width;
  }
  return transformPath(`${strokes}M0,-22H${width}M0,22H${width}`, { x: -width / 2, y: -166 });
}

function drawHands(): SceneNode[] {
  const ticks: Keyframe[] = [
    { frame: 6, rotation: -18, easing: 'overshoot' },
    { frame: 18, rotation: -12 },
    { frame: 30, rotation: -12, easing: 'overshoot' },
    { frame: 42, rotation: -6 },
    { frame: STRIKE_FRAME - 10, rotation: -6, easing: 'overshoot' },
    { frame: STRIKE_FRAME, rotation: 0 },
    { frame: 190, rotation: 0 },
    { frame: 240, rotation: 342 },
  ];
  return [
    fillPath('M-9,30L-8,-60L-28,-80L0,-128L28,-80L8,-60L9,30Z', '#c82c5c'),
    createGroup(
      { enter: { delay: 40, duration: 76, rotation: -360, fade: false }, timeline: { keyframes: ticks } },
      fillPath('M0,64L-14,44L-6,24L-5,-120L-11,-128L0,-150L11,-128L5,-120L6,24L14,44Z', INK),
    ),
    strokePath('M0,0h1', INK, { width: 38 }),
    strokePath('M0,0h1', GOLD[1], { width: 18 }),
  ];
}

function drawClock(): SceneNode {
  const dial = createEllipse({ radius: 216 });
  return createGroup(
    { y: -590 },
    fillPath(createEllipse({ x: 8, y: 14, radius: 268 }), STONE[0]),
    strokePath(createDots(mapRange(40, (index) => getPolarPoint(254, index * 9))), GOLD[0], { width: 36 }),
    drawBrushedShape(createEllipse({ radius: 254 }), { tones: GOLD, shadeWidth: 12 }),
    strokePath(createDots(mapRange(40, (index) => getPolarPoint(237, index * 9))), CREAM, { width: 10 }),
    drawBrushedShape(dial, { tones: [GOLD[2], CREAM, '#ffffff'], shadeWidth: 24 }),
    fillPath(repeatRadially('M0,0Q60,-34 122,0Q60,34 0,0Z', { count: 12, error: 0 }), '#fcd8a0'),
    strokePath(
      repeatRadially('M0,0Q60,-34 122,0Q60,34 0,0', { count: 12, error: 0 }) + createEllipse({ radius: 126 }),
      GOLD[1],
      { width: 3 },
    ),
    strokePath(dial + repeatRadially('M202,0H214', { count: 60, error: 0 }), MIDNIGHT, { width: 4 }),
    strokePath(
      NUMERALS.map((numeral, hour) => transformPath(createNumeral(numeral), { rotation: hour * 30 })).join(''),
      MIDNIGHT,
      { width: 5 },
    ),
    drawHands(),
  );
}

function drawBelfry(): SceneChild[] {
  const roof = 'M-250,-850C-230,-940 -120,-930 -90,-1010H90C120,-930 230,-940 250,-850Z';
  const shingles = joinRange(6, (row) => `M${-272 + (row % 2) * 17},${-990 + row * 24}${'q17,24 34,0'.repeat(16)}`);
  return [
    drawBrushedShape(roof, {
      tones: COPPER,
      shadeWidth: 24,
      pattern: [strokePath(clipLines(shingles, roof), COPPER[0], { width: 3 })],
    }),
    strokePath('M-100,-1010H100M0,-1010V-1040', GOLD[1], { width: 14 }),
    fillPath(createStar({ y: -1052, radius: 32 }), GOLD[2]),
    fillPath('M-52,-860V-930A52,52 0 0 1 52,-930V-860Z', INK),
    strokePath('M-52,-860V-930A52,52 0 0 1 52,-930V-860', GOLD[1], { width: 8 }),
    createGroup(
      {
        y: -962,
        timeline: { keyframes: createWobble({ startFrame: STRIKE_FRAME, duration: 130, rotation: 24, swingCount: 7 }) },
      },
      strokePath('M0,70h1', GOLD[0], { width: 16 }),
      drawShadedShape('M0,0C30,0 20,46 38,66H-38C-20,46 -30,0 0,0Z', { tones: GOLD, shadeWidth: 9 }),
    ),
  ];
}

/** Silhouette in profile that faces +x and raises a glass when the clock strikes. */
function drawReveler({
  outfit,
  hair,
  color,
  ...placement
}: Placement & { outfit: string; hair: string; color: string }): SceneNode {
  return createGroup(
    {
      ...placement,
      timeline: { keyframes: createHop({ startFrame: STRIKE_FRAME, height: 14, duration: 32, squash: 0.03 }) },
    },
    fillPath(
      `${createEllipse({ y: -132, radius: 16, radiusY: 19 })}M13,-138l8,11l-8,3ZM-6,-118H6V-100H-6Z${hair}`,
      INK,
    ),
    fillPath(outfit, color),
    fillPath('M-14,-146L-8,-180L10,-150Z', COPPER[1]),
    createGroup(
      {
        x: 4,
        y: -96,
        timeline: {
          keyframes: [
            { frame: STRIKE_FRAME - 10, rotation: 40 },
            { frame: STRIKE_FRAME + 16, rotation: 0 },
            { frame: 196, rotation: 0 },
            { frame: 230, rotation: 40 },
          ],
        },
      },
      strokePath('M0,0L26,8L46,-20', color, { width: 11 }),
      strokePath('M47,-22h1', INK, { width: 12 }),
      fillPath('M42,-60H58Q57,-40 51,-36L49,-14H46L47,-36Q41,-40 42,-60Z', GOLD[0]),
    ),
  );
}

function drawBalcony(): SceneChild[] {
  const archway = repeatPath('M-104,-80V-190A104,104 0 0 1 104,-190V-80Z', [{ x: -122 }, { x: 122 }]);
  const balusters = repeatPath(
    'M-6,-100Q-18,-64 -5,-50V-40H5V-50Q18,-64 6,-100Z',
    mapRange(19, (index) => ({ x: (index - 9) * 33 })),
  );
  const gown = 'M-12,-106H10Q22,-84 10,-64Q30,-30 34,0H-36Q-30,-36 -12,-64Z';
  const suit = 'M-18,-106H12Q22,-90 20,0H-22Q-26,-80 -18,-106Z';
  const lights = mapRange(4, (index) => samplePath(`M${index * 156 - 312},-30q78,44 156,0`, { count: 7 })).flat();
  return [
    strokePath(archway, CREAM, { width: 18 }),
    fillPath(archway, GOLD[2]),
    fillPath(createCrescent(archway, { x: 10, y: 16 }), GOLD[1]),
    drawReveler({ x: -182, y: -82, outfit: suit, hair: '', color: MIDNIGHT }),
    drawReveler({
      x: -64,
      y: -76,
      scaleX: -1,
      outfit: gown,
      hair: createEllipse({ x: -18, y: -130, radius: 11 }),
      color: '#c82c5c',
    }),
    drawReveler({
      x: 64,
      y: -76,
      outfit: gown,
      hair: createScallop({ x: -7, y: -136, radius: 24, lobeCount: 8, depth: 0.15 }),
      color: COPPER[0],
    }),
    drawReveler({ x: 182, y: -82, scaleX: -1, outfit: suit, hair: '', color: '#50409c' }),
    fillPath('M-310,-100H310V-30H-310Z', STONE[0]),
    fillPath(balusters, STONE[2]),
    fillPath('M-300,-30H300V20H-300Z', STONE[0]),
    strokePath('M-316,-100H316M-316,-36H316', CREAM, { width: 14 }),
    strokePath(`M-312,-30${'q78,44 156,0'.repeat(4)}`, INK, { width: 3 }),
    strokePath(createDots(lights), GOLD[2], { width: 12 }),
  ];
}

const drawTurret = (x: number): SceneNode =>
  createGroup(
    { x },
    drawBrushedShape('M-30,-860H30V-320H-30Z', {
      tones: STONE,
      shadeWidth: 10,
      pattern: [
        strokePath(
          joinRange(12, (row) => `M-30,${-830 + row * 44}h60`),
          STONE[2],
          { width: 16, cap: 'butt' },
        ),
      ],
    }),
    drawShadedShape('M-40,-860Q-10,-910 0,-980Q10,-910 40,-860Z', { tones: COPPER, shadeWidth: 10 }),
    strokePath('M-36,-856H36M-36,-318H36', CREAM, { width: 16 }),
    strokePath('M0,-982h1', GOLD[1], { width: 18 }),
  );

export function drawClockTower(): SceneNode {
  const shaft = 'M-270,60V-850H270V60Z';
  const bricks = createDots(
    scatterPoints(shaft, { count: 90, minDistance: 40 }).map(([x, y]): Point => [
      x * 0.86 - 14,
      Math.round(y / 20) * 20,
    ]),
    { deltaX: 28 },
  );
  return createGroup(
    { x: 540, y: 1610, enter: { delay: 0, duration: 60, y: 1100, fade: false } },
    drawBelfry(),
    drawBrushedShape(shaft, {
      tones: STONE,
      shadeWidth: 26,
      pattern: [strokePath(bricks, STONE[2], { width: 11, cap: 'butt' })],
    }),
    strokePath('M-290,-852H290M-284,-316H284', CREAM, { width: 20 }),
    strokePath(
      joinRange(19, (index) => `M${(index - 9) * 29},-842v18`),
      CREAM,
      { width: 13, cap: 'butt' },
    ),
    drawTurret(-276),
    drawTurret(276),
    drawBalcony(),
    drawClock(),
  );
}
