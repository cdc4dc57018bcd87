import {
  brushPath,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createHop,
  createPoseHold,
  createScallop,
  createStar,
  drawShadedShape,
  fillPath,
  getContours,
  joinRange,
  mirrorPath,
  repeatPath,
  repeatRadially,
  samplePath,
  stampPath,
  strokePath,
  transformPath,
  unitePaths,
  type SceneNode,
  type Timeline,
} from '../../kit';
import { CREAM, GOLD, INK, JADE, RED, SPRING_CHARACTER } from '../lunar-new-year-shared/motifs';

const FUR_SHADE = '#ecc8a0';
const ORANGE = '#f2842a';
const JAW_TIMELINE: Timeline = { keyframes: createPoseHold({ startFrame: 70, duration: 150, y: 56 }) };

/** A band of tufts along each contour of `line`. */
function drawFur(line: string, width: number): SceneNode[] {
  const tufts = getContours(line).map(({ pathData, length }) => {
    const samples = samplePath(pathData, { count: Math.round(length / (width * 0.42)) + 1 });
    return stampPath(createStar({ radius: width * 0.62, pointCount: 7, innerRatio: 0.72 }), samples);
  });
  return [
    createGroup({ y: width * 0.16 }, strokePath(line, FUR_SHADE, { width: width * 1.02 })),
    fillPath(unitePaths(tufts.join('')), CREAM),
    fillPath(createDryBrush(line, { spread: width * 0.7, count: 7, length: width * 0.7, width: 4 }), FUR_SHADE),
  ];
}

/** The right eye, centred on the origin. */
function drawEye(): SceneNode[] {
  const eye = createEllipse({ radius: 82, radiusY: 70 });
  return [
    fillPath(createEllipse({ radius: 112, radiusY: 98 }), JADE[1]),
    strokePath(createDots(samplePath(createEllipse({ radius: 98, radiusY: 85 }), { count: 22 })), GOLD[2], {
      width: 9,
    }),
    fillPath(eye, '#ffffff'),
    strokePath('M-8,2h1', RED[1], { width: 124 }),
    strokePath('M-8,2h1', GOLD[1], { width: 110 }),
    strokePath('M-8,2h1', INK, { width: 94 }),
    strokePath('M2,-16h1', '#ffffff', { width: 26 }),
    strokePath(eye, INK, { width: 7 }),
    createGroup(
      {
        y: -72,
        timeline: {
          keyframes: [20, 44].flatMap((frame) => [
            { frame, scaleY: 0 },
            { frame: frame + 9, scaleY: 1 },
            { frame: frame + 20, scaleY: 0 },
          ]),
        },
      },
      fillPath(createEllipse({ y: 72, radius: 86, radiusY: 74 }), RED[1]),
      strokePath('M-76,100Q0,172 76,100', CREAM, { width: 18 }),
    ),
    ...drawFur('M-92,-76C-50,-146 70,-144 132,-60', 50),
  ];
}

function drawEar(): SceneNode[] {
  const ear = 'M-56,30C-70,-50 -10,-100 40,-120C84,-60 80,10 40,50Z';
  return [
    createGroup(
      { x: 236, y: -216, rotation: 24, oscillate: { rotation: 7, cycles: 4 } },
      fillPath(ear, RED[1]),
      fillPath(transformPath(ear, { scale: 0.5 }), JADE[1]),
      drawFur('M-56,20C-70,-50 -10,-100 40,-120C84,-60 80,10 50,40', 30),
    ),
  ];
}

function drawJaw(): SceneNode {
  return createGroup(
    { timeline: JAW_TIMELINE },
    drawShadedShape(
      'M-170,250C-160,330 -100,350 -90,392Q-66,376 -50,420Q-24,396 0,446Q24,396 50,420Q66,376 90,392C100,350 160,330 170,250Z',
      { tones: [FUR_SHADE, CREAM, FUR_SHADE], shadeWidth: 10 },
    ),
    brushPath('M-100,310L-76,366M-48,320L-38,390M0,324V410M48,320L38,390M100,310L76,366', FUR_SHADE, { width: 7 }),
    fillPath('M-270,60H270L250,150C240,250 130,290 0,290C-130,290 -240,250 -250,150Z', '#560c18'),
    fillPath('M-110,270C-110,190 -20,190 0,212C20,190 110,190 110,270Z', '#f2707a'),
    strokePath('M-262,100C-246,262 -120,286 0,286C120,286 246,262 262,100', RED[1], { width: 62 }),
    drawFur('M-286,110C-266,280 -120,308 0,308C120,308 266,280 286,110', 44),
  );
}

function drawHead(): SceneNode[] {
  const skull =
    'M0,-290C170,-290 270,-200 296,-70C340,0 340,110 280,170Q140,130 0,160Q-140,130 -280,170C-340,110 -340,0 -296,-70C-270,-200 -170,-290 0,-290Z';
  const curl = 'M-18,10C-24,-22 22,-26 20,2C18,16 -2,14 0,2';
  const mirrorNodes = (nodes: SceneNode[]): SceneNode[] => [-1, 1].map((scaleX) => createGroup({ scaleX }, nodes));
  return [
    ...mirrorNodes(drawEar()),
    drawJaw(),
    ...drawFur(
      'M-300,140C-370,70 -350,-20 -308,-80C-280,-210 -170,-298 0,-298C170,-298 280,-210 308,-80C350,-20 370,70 300,140',
      50,
    ),
    ...drawShadedShape(skull, { tones: [ORANGE, GOLD[1], GOLD[2]], shadeWidth: 20 }),
    fillPath(
      transformPath(repeatRadially('M0,-74C-30,-100 -14,-124 0,-146C14,-124 30,-100 0,-74Z', { count: 12, error: 0 }), {
        y: -170,
        scaleX: 1.3,
        scaleY: 0.8,
      }),
      RED[1],
    ),
    strokePath(
      mirrorPath(
        repeatPath(curl, [
          { x: 278, y: 60, scale: 1.2 },
          { x: 220, y: 76 },
          { x: 290, y: 8, scale: 0.8 },
        ]),
      ),
      RED[1],
      { width: 7 },
    ),
    ...drawShadedShape('M-44,-256C-40,-310 -20,-350 14,-384C10,-340 40,-310 44,-256Q0,-236 -44,-256Z', {
      tones: JADE,
      shadeWidth: 10,
      highlight: 'M-26,-266Q-20,-320 0,-350',
    }),
    strokePath('M-38,-284Q0,-268 38,-284M-26,-320Q0,-308 24,-320', GOLD[1], { width: 7 }),
    fillPath(createScallop({ y: -176, radius: 62, lobeCount: 14, depth: 0.12, error: 0 }), JADE[1]),
    ...drawShadedShape(createEllipse({ y: -176, radius: 42 }), {
      tones: ['#a8d0d8', '#e4f4f4', '#ffffff'],
      shadeWidth: 10,
    }),
    ...mirrorNodes([createGroup({ x: 152, y: -46, rotation: 3 }, drawEye())]),
    fillPath(
      joinRange(8, (index) => `M${index * 42 - 166},150h38v38q-19,20 -38,0Z`),
      '#ffffff',
    ),
    ...drawFur('M-290,150C-220,170 -150,110 -70,140Q0,164 70,140C150,110 220,170 290,150', 52),
    ...drawShadedShape(
      'M0,-10C40,-10 50,20 54,36C110,30 110,110 54,106Q0,136 -54,106C-110,110 -110,30 -54,36C-50,20 -40,-10 0,-10Z',
      { tones: RED, shadeWidth: 11, highlight: 'M-30,40Q-26,6 4,6' },
    ),
    strokePath(mirrorPath(transformPath(curl, { x: 56, y: 74 })), GOLD[1], { width: 6 }),
    ...[-1, 1].map((side) =>
      createGroup(
        { x: side * 130, y: 84, oscillate: { y: 9, cycles: 8, phase: side / 4 } },
        fillPath(createScallop({ radius: 35, lobeCount: 13, depth: 0.14 }), '#e8487c'),
        fillPath(createScallop({ x: -5, y: -6, radius: 22, lobeCount: 9, depth: 0.2 }), '#fb8cac'),
      ),
    ),
  ];
}

/** Unrolls from the open mouth. */
const drawScroll = (): SceneNode =>
  createGroup(
    {
      y: 250,
      timeline: {
        keyframes: [
          { frame: 96, scaleY: 0, easing: 'overshoot' },
          { frame: 122, scaleY: 1 },
          { frame: 178, scaleY: 1 },
          { frame: 196, scaleY: 0 },
        ],
      },
    },
    fillPath('M-64,0H64V270H-64Z', RED[1]),
    strokePath('M-54,0V258H54V0', GOLD[1], { width: 4 }),
    createGroup({ y: 150, scale: 0.48 }, strokePath(SPRING_CHARACTER, GOLD[2], { width: 14 })),
    strokePath('M-76,272H76', GOLD[1], { width: 16 }),
  );

function drawLeg(): SceneNode[] {
  return [
    fillPath('M-62,-230H62C76,-150 66,-90 46,-40H-46C-66,-90 -76,-150 -62,-230Z', GOLD[1]),
    strokePath('M-60,-140Q0,-116 60,-140M-50,-74Q0,-52 50,-74', ORANGE, { width: 22 }),
    fillPath('M-70,6C-80,-70 80,-70 70,6Z', JADE[1]),
    strokePath('M-46,-6v10M-16,-4v12M16,-4v12M46,-6v10', CREAM, { width: 20 }),
    ...drawFur('M-62,-176Q0,-150 62,-176M-58,-112Q0,-88 58,-112M-46,-52Q0,-32 46,-52', 24),
  ];
}

export function drawLion(): SceneNode[] {
  const leg = drawLeg();
  const capeRows = [1330, 1250, 1170].map(
    (y, index) => `M${150 + index * 14},${y - 70}Q540,${y + 110} ${930 - index * 14},${y - 70}`,
  );
  return [
    createGroup(
      { enter: { delay: 10, duration: 50, y: 1100, easing: 'overshoot', fade: false } },
      [380, 700].map((x, index) =>
        createGroup(
          {
            x,
            y: 1560,
            rotation: index ? -5 : 5,
            timeline: {
              keyframes: createHop({ startFrame: index * 60, duration: 56, height: 44, squash: 0 }),
              cycles: 2,
            },
          },
          leg,
        ),
      ),
      createGroup(
        { pivot: [540, 1000], oscillate: { rotation: 1.5, cycles: 2, phase: 0.15 } },
        fillPath('M260,960H820L930,1260Q540,1440 150,1260Z', ORANGE),
        capeRows.map((row, index) => {
          const scales = createDots(samplePath(row, { count: 13 }));
          return [
            strokePath(scales, CREAM, { width: 92 }),
            strokePath(scales, [JADE[1], RED[1], GOLD[1]][index], { width: 72 }),
            strokePath(scales, GOLD[2], { width: 16 }),
          ];
        }),
      ),
      createGroup(
        { x: 540, y: 950, scale: 1.02, oscillate: { rotation: 5, y: 8, cycles: 2 } },
        drawHead(),
        drawScroll(),
      ),
    ),
  ];
}
