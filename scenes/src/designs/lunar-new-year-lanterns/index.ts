import {
  createBrush,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  createScallop,
  drawPaintedBand,
  drawPaintedShape,
  drawShadedShape,
  fillPath,
  getContours,
  getPolarPoint,
  joinRange,
  repeatRadially,
  samplePath,
  stampPath,
  strokePath,
  unitePaths,
  type DesignSource,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, drawLuckyCloud, GOLD, JADE, RED, SPRING_CHARACTER } from '../lunar-new-year-shared/motifs';
import { drawHills, drawPond } from './pond';

const PAPER = '#fdeed2';
const BARK: Tones = ['#3c1c1c', '#5e3028', '#9a6248'];
const BLOSSOM: Tones = ['#d8345c', '#f47c92', '#fdc4c8'];
const TRUNK = 'M-30,1500C80,1160 0,900 60,700C100,560 30,400 70,240C90,150 140,100 240,76';
const BRANCHES = [
  'M50,720C140,640 220,620 320,600C420,570 520,600 620,584C720,570 800,620 900,600',
  'M120,130C260,50 380,100 500,60C600,30 680,70 760,50',
  'M1110,60C1000,70 940,120 820,110',
  'M1110,120C1020,200 1050,320 990,440',
];
const TWIGS =
  'M60,420L150,350L164,290M70,250L10,170M200,630L170,560M320,600L290,670M780,598L830,556M900,600L980,570L1040,590M380,80L420,130M300,76L330,16M620,50L660,110M940,100L900,30M1040,260L960,230M1030,340L1076,400M40,960L110,1010M30,1120L120,1130M40,60L130,120M200,90L180,10L90,20M480,64L500,4M760,50L830,10M1080,30L980,0M1080,180L980,150M1080,470L1030,520M60,520L10,470M40,840L10,780';

function drawSky(): SceneNode[] {
  const cloud = drawLuckyCloud(CREAM, GOLD[0]);
  return [
    drawPaintedBand('M-20,900Q540,840 1100,900', { color: '#fbdcb4' }),
    createGroup(
      { x: 550, y: 930, enter: { delay: 0, duration: 70, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 340 }), { color: '#8ccab4' }),
      strokePath(createDots(samplePath(createEllipse({ radius: 312 }), { count: 80 })), CREAM, { width: 8 }),
    ),
    ...drawHills(),
    createGroup({ x: 290, y: 1150, scale: 0.85, oscillate: { x: 16 } }, cloud),
    createGroup({ x: 790, y: 1130, scale: 0.62, scaleX: -1, oscillate: { x: 16, phase: 0.5 } }, cloud),
  ];
}

/** Hangs from the origin; the body is 440 wide and centred at y 250. */
function drawLantern(
  [dark, base, light]: Tones,
  { hasCharacter, delay }: { hasCharacter: boolean; delay: number },
): SceneChild[] {
  const createBody = (radius: number): string => createEllipse({ y: 250, radius, radiusY: 172 });
  const trim =
    createDots(samplePath('M-104,104Q0,130 104,104', { count: 8 })) +
    createDots(samplePath('M-104,398Q0,384 104,398', { count: 8 }));
  return [
    strokePath('M0,-30V80M0,420V500', dark, { width: 7 }),
    fillPath(createBody(220), dark),
    createGroup(
      { enter: { delay, duration: 30 } },
      fillPath(createEllipse({ x: -10, y: 244, radius: 204, radiusY: 162 }), base),
      fillPath(createEllipse({ x: -6, y: 250, radius: 136, radiusY: 146 }), light, { opacity: 0.5 }),
      fillPath(createDryBrush('M-110,130Q-210,220 -160,330', { spread: 50, count: 18, length: 100, width: 6 }), light),
    ),
    strokePath([182, 130, 68].map(createBody).join('') + 'M0,80V420', GOLD[1], { width: 3.5 }),
    strokePath(trim, GOLD[1], { width: 32 }),
    ...drawShadedShape('M-86,58Q0,46 86,58V100H-86Z', { tones: GOLD, shadeWidth: 12 }),
    strokePath(
      joinRange(15, (index) => `M${index * 11 - 77},430v48`),
      GOLD[0],
      { width: 6 },
    ),
    ...drawShadedShape('M-86,402H86V436Q0,450 -86,436Z', { tones: GOLD, shadeWidth: 12 }),
    strokePath(trim, dark, { width: 9 }),
    hasCharacter
      ? createGroup(
          { y: 252 },
          fillPath(createScallop({ radius: 106, lobeCount: 20, depth: 0.06, error: 0 }), GOLD[1]),
          fillPath(createEllipse({ radius: 91 }), dark),
          createGroup({ scale: 0.72 }, strokePath(SPRING_CHARACTER, GOLD[2], { width: 13 })),
        )
      : drawBlossoms([[0, 250]], 84, CREAM),
    createGroup(
      { y: 490, oscillate: { rotation: 6, phase: delay / 100 } },
      fillPath('M-14,20H14L28,130Q0,142 -28,130Z', RED[1]),
      strokePath('M-8,44L-14,126M8,44L14,126', RED[0], { width: 4 }),
      strokePath('M0,8h1', JADE[1], { width: 32 }),
      strokePath('M-13,32H13', GOLD[1], { width: 11 }),
    ),
  ];
}

function drawBlossoms(points: Point[], radius: number, color: string): SceneNode[] {
  const petals = joinRange(5, (index) => {
    const [x, y] = getPolarPoint(radius * 0.56, index * 72 - 90);
    return createEllipse({ x, y, radius: radius * 0.44 });
  });
  const stamens = repeatRadially(`M0,0V${-radius * 0.42}`, { count: 5, phase: 36, error: 0 });
  return [
    fillPath(stampPath(unitePaths(petals + createEllipse({ radius: radius / 2 })), points), color),
    strokePath(stampPath(stamens, points), RED[0], { width: 2.5 }),
    strokePath(createDots(points), GOLD[1], { width: radius * 0.3 }),
  ];
}

function drawPlumTree(): SceneNode[] {
  const random = createRandom('blossoms');
  const points = getContours(BRANCHES.join('') + TWIGS)
    .flatMap(({ pathData, length }) => samplePath(pathData, { count: Math.ceil(length / 50), start: 1, end: 0.2 }))
    .map(({ x, y }): Point => [x + random.getJitter(28), y + random.getJitter(26)]);
  return [
    strokePath(TWIGS + BRANCHES.join(''), BARK[1], { width: 9 }),
    fillPath(
      createBrush(TRUNK, { width: 74, peak: 0.2 }) + createBrush(BRANCHES.join(''), { width: 27, peak: 0.15 }),
      BARK[1],
    ),
    fillPath(createDryBrush(TRUNK, { spread: 34, count: 30, length: 100, width: 5 }), BARK[2]),
    strokePath(createDots(points.map(([x, y]) => [x + random.getJitter(44), y + random.getJitter(30)])), BLOSSOM[0], {
      width: 14,
    }),
    ...BLOSSOM.map((color, tone) =>
      createGroup(
        { enter: { delay: 20 + tone * 16, duration: 30 } },
        drawBlossoms(
          points.filter((_, index) => index % 3 === tone),
          28 + tone * 2,
          color,
        ),
      ),
    ),
  ];
}

function drawScene(): SceneNode[] {
  const lanterns: [x: number, y: number, scale: number, tones: Tones][] = [
    [196, 660, 0.46, ['#c85a14', '#f2902a', '#ffc860']],
    [910, 630, 0.52, ['#b82450', '#e85074', '#fb9ca4']],
    [548, 606, 1.06, RED],
  ];
  return [
    ...drawSky(),
    ...lanterns.map(([x, y, scale, tones], index) =>
      createGroup(
        {
          x,
          y,
          scale,
          enter: { delay: 10 + index * 8, scale: 0, rotation: 24, easing: 'overshoot' },
          oscillate: { rotation: 4 - scale * 2, phase: index * 0.3 },
        },
        drawLantern(tones, { hasCharacter: tones === RED, delay: 60 + index * 12 }),
      ),
    ),
    ...drawPlumTree(),
    ...drawPond(),
    ...[
      [120, 760],
      [300, 680],
      [790, 640],
      [1010, 620],
      [1000, 860],
    ].map(([x, y], index) =>
      createGroup(
        {
          x,
          y,
          timeline: { keyframes: createDrift({ x: 50, y: 380, rotation: 260, vanish: 'scale' }), delay: index * 48 },
        },
        fillPath('M0,14C-22,-2 -10,-18 0,-12C10,-18 22,-2 0,14Z', BLOSSOM[1]),
      ),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'lunar-new-year',
  name: 'Plum blossom lanterns',
  description: 'Red lanterns light up on a flowering plum tree while two koi leap from jade waves.',
  titleColor: RED[0],
  accentColor: JADE[0],
  backgroundColor: PAPER,
  focusY: 920,
  posterFrame: 86,
  drawScene,
};
