import {
  brushPath,
  createCrescent,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createTrimSweep,
  drawBrushedShape,
  drawShadedShape,
  fillPath,
  intersectPaths,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type Keyframe,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { CHAMPAGNE, EMERALD, GOLD, IVORY, SATIN } from './palette';

const TABLE_Y = 1450;
const TIER_HEIGHT = 152;
const COUPE_PITCH = 168;
const TIER_COUNT = 4;
const TOP_Y = TABLE_Y - TIER_COUNT * TIER_HEIGHT;
const BOWL = 'M-80,-152H80C80,-104 44,-84 0,-82C-44,-84 -80,-104 -80,-152Z';

function drawTier(tier: number): SceneNode {
  const coupes = mapRange(tier + 1, (index) => ({ x: (index - tier / 2) * COUPE_PITCH }));
  const wine = 'M-79,-146H79C76,-104 42,-86 0,-84C-42,-86 -76,-104 -79,-146Z';
  const repeat = (data: string): string => repeatPath(data, coupes);
  return createGroup(
    {
      x: 540,
      y: TOP_Y + (tier + 1) * TIER_HEIGHT,
      enter: { delay: 8 + (TIER_COUNT - tier) * 11, duration: 26, y: -70 },
    },
    fillPath(repeat(BOWL), CHAMPAGNE[2]),
    fillPath(repeat(wine), CHAMPAGNE[1]),
    fillPath(repeat(createCrescent(wine, { x: -24, y: -9 })), CHAMPAGNE[0]),
    fillPath(repeat(createEllipse({ y: -149, radius: 79, radiusY: 12 })), CHAMPAGNE[2]),
    brushPath(repeat('M-66,-132Q-58,-102 -24,-94'), '#ffffff', { width: 8 }),
    strokePath(repeat('M-20,-122h1M4,-106h1M16,-126h1M38,-114h1'), CHAMPAGNE[2], { width: 7 }),
    fillPath(
      repeat(
        'M-16,-85Q-4,-76 -4,-58Q-13,-50 -4,-42V-18Q-8,-6 -46,-2V3H46V-2Q8,-6 4,-18V-42Q13,-50 4,-58Q4,-76 16,-85Z',
      ),
      IVORY,
    ),
    strokePath(
      repeat(
        `M80,-152C80,-104 44,-84 0,-82C-44,-84 -80,-104 -80,-152${createEllipse({ y: -152, radius: 80, radiusY: 10 })}`,
      ),
      IVORY,
      { width: 4 },
    ),
  );
}

/** Overflow from the outer rims of each tier into the coupes below. */
const drawCascades = (): SceneNode[] =>
  mapRange(TIER_COUNT - 1, (tier) =>
    [-1, 1].map((side) =>
      strokePath(
        `M${540 + side * (tier * 84 + 70)},${TOP_Y + tier * TIER_HEIGHT + 2}q${side * 36},-6 ${side * 40},152`,
        CHAMPAGNE[1],
        {
          width: 10,
          trim: { keyframes: createTrimSweep({ startFrame: 56 + tier * 22, duration: 136, travelRatio: 0.16 }) },
        },
      ),
    ),
  ).flat();

/** The mouth is at the origin and the bottle extends along +x. */
function drawBottle(): SceneChild[] {
  const glass = 'M0,-17H90C150,-20 160,-56 220,-56H400Q414,-56 414,-40V40Q414,56 400,56H220C160,56 150,20 90,17H0Z';
  return [
    drawBrushedShape(glass, { tones: EMERALD, shadeWidth: 18 }),
    drawShadedShape(intersectPaths('M10,-60H126L156,0L126,60H10Z', glass), {
      tones: GOLD,
      shadeWidth: 9,
      highlight: 'M20,-8H120',
    }),
    strokePath('M4,-17V17', GOLD[2], { width: 12 }),
    fillPath('M228,-56H324V56H228Q204,0 228,-56Z', IVORY),
    strokePath('M236,-44H314V44H236Q218,0 236,-44Z', GOLD[0], { width: 3 }),
    fillPath(transformPath(repeatRadially('M0,0Q14,-9 30,0Q14,9 0,0Z', { count: 8, error: 0 }), { x: 270 }), GOLD[0]),
  ];
}

function drawGlovedHand(): SceneChild[] {
  const glove =
    'M372,-44C400,-70 440,-56 462,-22C520,10 640,40 780,70L760,160C620,110 520,56 452,36C430,62 396,66 372,50Z';
  const fingers = 'M392,54Q366,50 350,22M410,36Q378,26 356,-2M416,10Q388,0 366,-22';
  return [
    drawBrushedShape(glove, { tones: SATIN, shadeWidth: 12 }),
    strokePath(`${fingers}M424,-42Q390,-68 342,-60`, SATIN[0], { width: 23 }),
    strokePath(transformPath(`${fingers}M424,-42Q390,-68 342,-60`, { y: -2 }), SATIN[1], { width: 17 }),
    strokePath('M486,-8Q486,20 470,42', GOLD[1], { width: 22 }),
    strokePath(createDots(samplePath('M486,-6Q486,20 471,40', { count: 4 })), IVORY, { width: 11 }),
  ];
}

function drawPour(): SceneNode[] {
  const keyframes: Keyframe[] = [
    { frame: 0, rotation: 22 },
    { frame: 36, rotation: 0 },
    { frame: 170, rotation: 0 },
    { frame: 210, rotation: 22 },
  ];
  return [
    strokePath(`M596,724Q546,736 540,${TOP_Y + 4}`, CHAMPAGNE[1], {
      width: 14,
      trim: { keyframes: createTrimSweep({ startFrame: 30, duration: 156, travelRatio: 0.12 }) },
    }),
    createGroup(
      { x: 596, y: 724, enter: { delay: 60, duration: 56, x: 600, fade: false }, timeline: { keyframes } },
      createGroup({ rotation: -16, scale: 0.94 }, drawBottle(), drawGlovedHand()),
    ),
  ];
}

const drawBubbles = (): SceneNode[] =>
  [
    [420, 900],
    [660, 960],
    [320, 1060],
    [770, 1120],
    [470, 820],
    [240, 1220],
    [850, 1240],
  ].map(([x, y], index) =>
    createGroup(
      {
        x,
        y,
        timeline: {
          keyframes: createDrift({ x: (x - 540) * 0.15, y: -150, vanish: 'scale' }),
          delay: (index * 103) % 240,
          playsInIntro: true,
        },
      },
      strokePath(createEllipse({ radius: 12 }) + createEllipse({ x: -24, y: -38, radius: 7 }), GOLD[2], { width: 3.5 }),
      strokePath('M16,-58h1M-10,34h1', GOLD[1], { width: 8 }),
    ),
  );

export const drawTower = (): SceneChild[] => [
  mapRange(TIER_COUNT, (index) => drawTier(TIER_COUNT - 1 - index)),
  drawCascades(),
  drawBubbles(),
  drawPour(),
];
