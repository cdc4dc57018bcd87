import {
  createBlink,
  createBlob,
  createDots,
  createGroup,
  createPoseHold,
  drawFlorets,
  drawShadedShape,
  fillPath,
  getPolarPoint,
  mapRange,
  repeatPath,
  samplePath,
  strokePath,
  transformPath,
  type SceneNode,
  type Tones,
} from '../../kit';
import { EMERALD, GOLD, INK, IVORY, LIME, ROSE, SAFFRON, SAPPHIRE, TURQUOISE } from './palette';

interface FeatherRow {
  radius: number;
  count: number;
  scale: number;
  tones: Tones;
}

const FEATHER_ROWS: FeatherRow[] = [
  { radius: 516, count: 13, scale: 1, tones: EMERALD },
  { radius: 392, count: 10, scale: 0.88, tones: TURQUOISE },
];

/** Feather that points up, with its eye at the origin. */
const FEATHER = 'M0,-104C26,-76 72,-56 70,6C68,70 30,150 0,270C-30,150 -68,70 -70,6C-72,-56 -26,-76 0,-104Z';
const EYE = 'M0,-72C18,-50 46,-32 46,4C46,58 -46,58 -46,4C-46,-32 -18,-50 0,-72Z';
const EYE_FLAME = 'M0,16C-22,14 -18,-10 -8,-22Q0,-32 1,-44C10,-28 18,-16 17,-2C16,10 8,16 0,16Z';

/** Each eye is a small diya. A wave of light runs through the rows from the inside out. */
function drawFeatherRow({ radius, count, scale, tones }: FeatherRow, rowIndex: number): SceneNode {
  const placements = mapRange(count, (index) => {
    const rotation = (index / (count - 1) - 0.5) * 168;
    const [x, y] = getPolarPoint(radius, rotation - 90);
    return { x: x * 0.84, y: y * 1.08, rotation: rotation * 0.9, scale };
  });
  const repeat = (data: string): string => repeatPath(data, placements);
  const startFrame = 70 - rowIndex * 20;
  return createGroup(
    {
      enter: { delay: 44 - rowIndex * 12, duration: 56, scale: 0 },
      timeline: {
        keyframes: [
          { frame: startFrame, scale: 1 },
          { frame: startFrame + 40, scale: 0.84, easing: 'overshoot' },
          { frame: startFrame + 84, scale: 1 },
        ],
      },
      oscillate: { rotation: 1.2, phase: rowIndex * 0.3 },
    },
    strokePath(repeat(FEATHER), GOLD[2], { width: 8 }),
    fillPath(repeat(FEATHER), tones[1]),
    fillPath(repeat('M0,-104C26,-76 72,-56 70,6C66,70 20,120 0,200Z'), tones[0]),
    strokePath(repeat('M0,50V200M-34,58L0,88L34,58M-26,92L0,116L26,92'), tones[2], { width: 3 }),
    fillPath(repeat(EYE), SAPPHIRE[0]),
    strokePath(repeat(EYE), GOLD[1], { width: 7 }),
    fillPath(repeat(EYE_FLAME), SAFFRON[1]),
    createGroup(
      { oscillate: { opacity: 0.7, cycles: 3, phase: -rowIndex * 0.2 } },
      fillPath(repeat(transformPath(EYE_FLAME, { scale: 0.7, y: 4 })), GOLD[2]),
    ),
    fillPath(repeat('M-33,14H33C26,42 -26,42 -33,14Z'), ROSE[1]),
    strokePath(repeat('M-31,14H31'), ROSE[2], { width: 4 }),
  );
}

function drawHead(): SceneNode[] {
  const crest = mapRange(5, (index) => getPolarPoint(74, -142 + index * 17));
  return [
    createGroup(
      { x: -4, y: -34 },
      strokePath(crest.map((tip) => `M0,0L${tip}`).join(''), SAPPHIRE[0], { width: 4 }),
      strokePath(createDots(crest), IVORY, { width: 25 }),
      strokePath(createDots(crest), ROSE[1], { width: 16 }),
    ),
    fillPath('M36,-14Q72,-10 92,14Q60,10 34,16Z', SAFFRON[1]),
    fillPath(createBlob({ radius: 48, radiusY: 41, error: 0.02 }), SAPPHIRE[1]),
    fillPath('M-20,-2Q6,-30 42,-6Q14,22 -20,-2Z', IVORY),
    createGroup(
      { x: 13, y: -5, timeline: { keyframes: createBlink({ startFrame: 180 }) } },
      strokePath('M0,0h1', INK, { width: 18 }),
      strokePath('M3,-3h1', IVORY, { width: 5 }),
    ),
  ];
}

function drawBody(): SceneNode[] {
  const body =
    'M-22,-330C-52,-260 -6,-220 -22,-160C-36,-112 -104,-80 -106,0C-106,76 -50,120 6,120C76,120 124,66 120,-8C116,-90 66,-130 52,-200C44,-244 40,-280 60,-316Z';
  const scales = mapRange(14, (index) => ({
    x: 14 + (index % 4) * 24 - (Math.floor(index / 4) % 2) * 12,
    y: -60 + Math.floor(index / 4) * 32,
  }));
  const wing = 'M-30,-84C30,-60 20,50 -30,92C-70,124 -130,130 -176,116C-150,60 -124,-96 -30,-84Z';
  return [
    strokePath('M-14,110L-20,186l-28,12M-20,186l22,14M40,106L46,186l-22,14M46,186l30,10', GOLD[1], { width: 10 }),
    ...drawShadedShape(body, { tones: SAPPHIRE, shadeWidth: 16, highlight: 'M-8,-290C-14,-240 14,-200 -4,-140' }),
    strokePath(repeatPath('M-10,0Q0,18 10,0', scales), TURQUOISE[2], { width: 3.5 }),
    fillPath(wing, TURQUOISE[0]),
    strokePath(wing, GOLD[2], { width: 5 }),
    fillPath(
      repeatPath('M0,0C-16,20 -22,56 -12,92C12,62 18,24 0,0Z', [
        { x: -84, y: 26, rotation: 34 },
        { x: -54, y: 32, rotation: 30, scale: 0.9 },
        { x: -24, y: 26, rotation: 26, scale: 0.72 },
      ]),
      TURQUOISE[2],
    ),
    ...drawFlorets([[-54, -22]], { radius: 42, color: GOLD[2], centerColor: ROSE[1] }),
    strokePath('M-16,-168Q22,-142 60,-174', GOLD[1], { width: 9 }),
    strokePath(createDots(samplePath('M-22,-148Q24,-112 68,-154', { count: 7 })), IVORY, { width: 11 }),
    createGroup(
      {
        x: 20,
        y: -334,
        pivot: [0, 26],
        timeline: { keyframes: createPoseHold({ startFrame: 40, duration: 130, rotation: 16 }) },
      },
      drawHead(),
    ),
  ];
}

/** Fans of short pale feathers, against which the neck stands out. */
function drawCoverts(): SceneNode[] {
  const [dark, base, light] = LIME;
  const rings: [radius: number, count: number][] = [
    [372, 17],
    [312, 14],
    [246, 11],
    [176, 9],
  ];
  return rings.flatMap(([radius, count]) => {
    const placements = mapRange(count, (index) => ({ rotation: (index / (count - 1) - 0.5) * 170 }));
    const repeat = (data: string): string =>
      transformPath(repeatPath(transformPath(data, { y: -radius }), placements), { scaleX: 0.66, y: 24 });
    const feathers = repeat(`M0,${radius}L-34,46Q-34,14 0,0Q34,14 34,46Z`);
    return [
      strokePath(feathers, dark, { width: 7 }),
      fillPath(feathers, base),
      fillPath(repeat('M0,18Q20,42 0,64Q-20,42 0,18Z'), light),
    ];
  });
}

export function drawPeacock(): SceneNode {
  return createGroup(
    { x: 540, y: 1220 },
    FEATHER_ROWS.map(drawFeatherRow),
    createGroup(
      { enter: { delay: 6, duration: 44, scale: 0 } },
      drawCoverts(),
      createGroup({ y: 44, scale: 0.86 }, drawBody()),
    ),
  );
}
