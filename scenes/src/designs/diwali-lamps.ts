import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createDryBrush,
  createGroup,
  createRandom,
  drawFlame,
  drawGlow,
  drawLeaves,
  drawMarigold,
  drawTwinkle,
  fillPath,
  getPolarPoint,
  intersectPaths,
  joinRange,
  mapRange,
  repeatRadially,
  roughenPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../kit';

const CREAM = '#fff0d0';
const GOLD = '#f2b544';
const MAGENTA = '#d62f6c';
const TEAL = '#12837f';
const PLUM = '#3a1038';
const ORANGE: Tones = ['#c2410f', '#f07818', '#ffab38'];
const YELLOW: Tones = ['#dd8a12', '#f9bc28', '#ffe27a'];
const LEAF: Tones = ['#1b5c45', '#36875a', '#a9cf7e'];
const CLAY: Tones = ['#8a2c1e', '#c9532a', '#ef8c48'];
const PEACOCK: Tones = ['#0b4f58', '#14807f', '#54bba8'];

function drawBell(): SceneNode[] {
  const body = 'M0,16C20,16 20,40 23,56C25,66 32,68 33,75Q0,86 -33,75C-32,68 -25,66 -23,56C-20,40 -20,16 0,16Z';
  return [
    strokePath('M0,-10V90', GOLD, { width: 4 }),
    fillPath(createBlob({ y: 88, radius: 8 }), YELLOW[0]),
    fillPath(body, GOLD),
    fillPath(createCrescent(body, { x: -12 }), '#bd7420'),
    brushPath('M-24,62Q0,70 24,62M-20,53Q0,60 20,53', '#8a4a18', { width: 3 }),
    brushPath('M-6,23Q-15,32 -15,48', CREAM, { width: 5 }),
  ];
}
/** Diya with a pinched spout at (0, -74), the origin at the centre of its rim and a half-width of 210. */
function drawDiya([dark, base, light]: Tones, index: number, isDetailed: boolean): SceneNode[] {
  const bowl = 'M-208,-6C-196,92 -112,158 0,159C116,158 198,88 210,-10Z';
  const petals = samplePath('M-184,44C-116,102 116,102 186,42', { count: 9, start: 0.05, end: 0.95 }).map(
    ({ x, y, angle }) => ({
      x,
      y,
      rotation: angle * 0.6 + x * 0.2,
      scale: 1 - Math.abs(x) / 480,
    }),
  );
  const createPetals = (data: string) =>
    intersectPaths(petals.map((placement) => transformPath(data, placement)).join(''), bowl);
  return [
    fillPath(createBlob({ y: 172, radius: 112, radiusY: 22, error: 0.03 }), '#2a0a2c'),
    fillPath('M-66,138L-84,170Q0,192 84,170L66,138Z', dark),
    fillPath(bowl, base),
    fillPath(
      createCrescent(bowl, { x: -14, y: -34 }) +
        (isDetailed ? createDryBrush('M-150,70Q0,180 170,56', { spread: 36, count: 30, length: 80, width: 5 }) : ''),
      dark,
      { opacity: 0.75 },
    ),
    ...(isDetailed
      ? [
          fillPath(createPetals('M-22,0C-28,32 -8,44 0,62C8,44 28,32 22,0Q0,-6 -22,0Z'), GOLD),
          fillPath(createPetals('M-13,4C-17,26 -5,34 0,46C5,34 17,26 13,4Z'), TEAL),
          strokePath(createDots(petals.map(({ x, y }) => [x * 0.95, y + 15])), CREAM, { width: 8 }),
          brushPath('M-192,36C-120,100 120,100 194,34', GOLD, { width: 10 }),
          brushPath('M-80,168Q0,188 80,168', GOLD, { width: 7 }),
        ]
      : [brushPath('M-170,68Q0,176 170,66', GOLD, { width: 15 })]),
    strokePath(createDots(samplePath('M-190,22C-120,78 120,78 192,20', { count: isDetailed ? 25 : 10 })), CREAM, {
      width: isDetailed ? 7 : 15,
    }),
    fillPath('M-214,-10C-200,-50 -70,-36 0,-84C70,-38 200,-54 216,-14C204,62 -200,64 -214,-10Z', light),
    fillPath('M-188,-10C-160,-36 -62,-22 0,-66C62,-24 164,-40 190,-13C160,38 -156,40 -188,-10Z', dark),
    fillPath('M-158,4C-110,-20 -50,-12 0,-42C50,-14 114,-22 160,2C100,34 -96,34 -158,4Z', '#e99a2c'),
    fillPath(
      createDryBrush('M-100,0Q0,10 100,0', { spread: 24, count: isDetailed ? 14 : 4, length: 90, width: 6 }),
      YELLOW[2],
    ),
    brushPath('M-204,2C-150,58 150,56 206,-2', GOLD, { width: 9 }),
    isDetailed
      ? fillPath(
          createDryBrush('M-196,-18C-160,-42 -70,-34 -12,-70M12,-70C70,-36 160,-46 198,-22', {
            spread: 9,
            count: 7,
            length: 60,
            width: 4,
          }),
          '#ffcf86',
        )
      : brushPath('M-170,-28Q-70,-34 -12,-68', '#bff0dc', { width: 8 }),
    brushPath('M-26,4Q2,-16 0,-76', CREAM, { width: 16 }),
    createGroup(
      {
        y: -56,
        scaleX: 1.9,
        scaleY: 2.2,
        enter: { delay: 50 + index * 8, duration: 30, scale: 0 },
        oscillate: { rotation: isDetailed ? 2.5 : 5, scaleY: 0.06, cycles: 2 + (index % 2), phase: (index * 0.27) % 1 },
      },
      drawFlame(['#f9a02a', '#ffd65a', '#fffbe2']),
      isDetailed
        ? [
            fillPath(
              'M-17,-14Q-26,-34 -8,-60Q-21,-34 -17,-14ZM22,-18Q27,-46 9,-74Q23,-46 22,-18ZM1,-62Q4,-74 4,-86Q8,-72 1,-62Z',
              '#ffe9a0',
            ),
          ]
        : [],
    ),
    brushPath('M1,-50Q0,-66 4,-88', '#5a2010', { width: 9 }),
  ];
}
function drawRangoli(): SceneNode[] {
  const random = createRandom('rangoli');
  const createPetalRing = (radius: number, length: number, width: number, count: number, phase = 0) =>
    repeatRadially(
      `M${radius},${-width}C${radius + length * 0.6},${-width * 1.35} ${radius + length * 0.62},${-width * 0.25} ${radius + length},0C${radius + length * 0.62},${width * 0.25} ${radius + length * 0.6},${width * 1.35} ${radius},${width}Z`,
      { count, phase, error: 0.4 },
    );
  const createDotRing = (radius: number, count: number, phase = 0) =>
    createDots(mapRange(count, (index) => getPolarPoint(radius + random.getJitter(2), phase + (index * 360) / count)));
  const outerPetals = createPetalRing(410, 160, 76, 16);
  const innerPetals = createPetalRing(250, 128, 46, 16, 11.25);
  return [
    fillPath(createPetalRing(440, 150, 50, 16, 11.25), ORANGE[1]),
    strokePath(
      createDots(mapRange(19, (index) => getPolarPoint(index % 2 ? 598 : 612, index * 11.25 - 11.25))),
      CREAM,
      { width: 17 },
    ),
    strokePath(createDotRing(535, 16, 11.25), YELLOW[2], { width: 20 }),
    fillPath(outerPetals, MAGENTA),
    strokePath(outerPetals, CREAM, { width: 7 }),
    fillPath(createPetalRing(420, 98, 42, 16), '#ff8fa3'),
    fillPath(createPetalRing(420, 56, 19, 16), PLUM),
    fillPath(createBlob({ radius: 430, error: 0.004 }), YELLOW[1]),
    fillPath(createBlob({ radius: 392, error: 0.004 }), TEAL),
    strokePath(createDotRing(410, 64), '#a3203f', { width: 14 }),
    strokePath(createDotRing(358, 16), CREAM, { width: 20 }),
    fillPath(innerPetals, ORANGE[1]),
    strokePath(innerPetals, CREAM, { width: 6 }),
    fillPath(createPetalRing(255, 72, 22, 16, 11.25), YELLOW[2]),
    fillPath(createBlob({ radius: 262, error: 0.005 }), '#7c1746'),
    fillPath(createPetalRing(110, 120, 30, 16), '#ff8fa3'),
    fillPath(createPetalRing(130, 62, 13, 16), MAGENTA),
    strokePath(createDotRing(244, 40), CREAM, { width: 12 }),
  ];
}
/** Concentric painted rings with a line mandala, centred on the main flame. */
function drawHalo(): SceneNode[] {
  const rings: [number, string][] = [
    [440, '#381657'],
    [362, '#571a5e'],
    [284, '#751c60'],
    [206, '#9c2259'],
    [138, '#c5344f'],
  ];
  const createPetals = (radius: number, length: number, width: number, count: number, phase: number) =>
    repeatRadially(
      `M${radius},${-width}C${radius + length * 0.6},${-width * 1.1} ${radius + length * 0.6},${-width * 0.2} ${radius + length},0C${radius + length * 0.6},${width * 0.2} ${radius + length * 0.6},${width * 1.1} ${radius},${width}`,
      { count, phase, error: 0.3 },
    );
  const innerPetals = createPetals(175, 78, 33, 16, 0);
  const outerPetals = createPetals(226, 98, 42, 16, 11.25);
  return [
    ...rings.map(([radius, color]) => {
      const ring = createBlob({ radius, error: 0.012 });
      return fillPath(
        roughenPath(ring, { amplitude: 2.5, step: 18 }) +
          createDryBrush(createBlob({ radius: radius + 12, error: 0.01 }), {
            spread: 30,
            count: Math.round(radius / 7),
            length: 100,
            width: 7,
          }),
        color,
      );
    }),
    fillPath(outerPetals, '#4a1458', { opacity: 0.55 }),
    strokePath(outerPetals, GOLD, { width: 3 }),
    fillPath(innerPetals, '#c42a5c'),
    strokePath(innerPetals + createBlob({ radius: 178, error: 0.004 }), GOLD, { width: 3.5 }),
    fillPath(
      repeatRadially('M188,0Q204,-13 226,0Q204,13 188,0Z', { count: 16 }) +
        repeatRadially('M252,0Q270,-15 296,0Q270,15 252,0Z', { count: 16, phase: 11.25 }),
      GOLD,
    ),
    strokePath(
      createDots([
        ...mapRange(48, (index) => getPolarPoint(163, index * 7.5)),
        ...mapRange(32, (index) => getPolarPoint(index % 2 ? 342 : 306, index * 11.25)),
      ]),
      YELLOW[2],
      { width: 6 },
    ),
  ];
}
function drawLotus(): SceneNode[] {
  const createPetals = (rotations: number[], scale: number, data: string) =>
    rotations.map((rotation) => transformPath(data, { rotation, scale })).join('');
  const petal = 'M0,0C-46,-24 -38,-80 2,-122C38,-80 46,-24 0,0Z';
  const veins =
    'M0,-14Q-20,-50 -10,-84Q-16,-50 0,-14ZM1,-16Q-3,-60 2,-100Q4,-60 1,-16ZM2,-14Q22,-50 13,-84Q17,-50 2,-14Z';
  return [
    ...drawLeaves(
      [
        { rotation: -172, scale: 1.6 },
        { rotation: -6, scale: 1.6 },
      ],
      { tones: PEACOCK, width: 24, veinCount: 4 },
    ),
    ...(
      [
        [[-72, -24, 24, 72], 1.04, MAGENTA],
        [[-48, 48], 0.96, '#f56f93'],
        [[0], 1, '#ffb3bb'],
      ] as [number[], number, string][]
    ).flatMap(([rotations, scale, color]) => [
      fillPath(createPetals(rotations, scale, petal), color),
      fillPath(createPetals(rotations, scale, veins), color === '#ffb3bb' ? MAGENTA : '#ffd0cc', { opacity: 0.8 }),
    ]),
  ];
}
/** Akash kandil (paper lantern) centred on (x, y); the cord ends behind the arch. */
function drawLantern(x: number, y: number, phase: number): SceneNode {
  const random = createRandom('lantern');
  const tassels = (parity: number) =>
    joinRange(
      4 - parity,
      (index) =>
        `M${index * 16 - 24 + parity * 8},46q${random.getJitter(7)},40 ${random.getJitter(6)},${random.getBetween(70, 100)}`,
    );
  return createGroup(
    { x, y, pivot: [0, 200 - y], enter: { delay: 40, duration: 60, y: -80 }, oscillate: { rotation: 1.2, phase } },
    strokePath(`M0,${210 - y}V-40`, GOLD, { width: 2, opacity: 0.8 }),
    drawGlow({ radius: 110, color: '#ff7a38', opacity: 0.5 }),
    strokePath(tassels(0), '#f56f93', { width: 6 }),
    strokePath(tassels(1), YELLOW[1], { width: 6 }),
    fillPath('M-27,-42H27L50,0L27,42H-27L-50,0Z', MAGENTA),
    fillPath('M-50,0L-27,-42L-29,0L-27,42ZM50,0L27,-42L29,0L27,42Z', ORANGE[1]),
    fillPath('M0,-40L30,0L0,40L-30,0Z', YELLOW[2]),
    fillPath(repeatRadially('M2,0Q10,-7 18,0Q10,7 2,0Z', { count: 8 }), ORANGE[1]),
    strokePath('M-27,-45H27M-27,45H27', GOLD, { width: 9 }),
  );
}
function drawScene(): SceneChild[] {
  const random = createRandom('createscene');
  const marigolds = [drawMarigold(ORANGE), drawMarigold(YELLOW)];
  const bell = drawBell();
  const lotus = drawLotus();
  const drawGarland = (path: string, count: number, scale: number, runLength: number) =>
    samplePath(path, { count }).map(({ x, y, index }) =>
      createGroup(
        { x: x + random.getJitter(2), y, scale: scale * random.getBetween(0.92, 1.1), rotation: random.getJitter(50) },
        marigolds[Math.floor(index / runLength) % 2],
      ),
    );
  const drawStrand = (x: number, length: number, phase: number) =>
    createGroup(
      {
        x,
        y: 70,
        enter: { delay: 16 + Math.round(phase * 20), duration: 70, y: -160 },
        oscillate: { rotation: 0.9, phase },
      },
      createGroup({ y: length + 18 }, bell),
      drawGarland(`M0,${length}V0`, Math.round(length / 42), 0.86, 3),
    );
  const archLine =
    'M540,122C520,156 480,158 440,176C390,130 300,140 276,196C204,170 140,220 154,292C92,310 72,390 112,436C76,470 76,530 108,560L106,1190';
  const archHalf = archLine + 'H-10V-10H546V124Z';
  const mirrorPath = (data: string) => data + transformPath(data, { x: 1080, scaleX: -1 });
  const swags = ['M-10,10Q130,150 300,0', 'M290,0Q540,110 790,0', 'M780,0Q950,150 1090,10'];
  const printPoints = [...mapRange(7, (index) => [index % 2 ? 62 : 30, 770 + index * 60]), [108, 214]];
  const createPrint = (data: string) =>
    mirrorPath(printPoints.map(([x, y]) => transformPath(data, { x, y, rotation: random.getJitter(8) })).join(''));
  const stars = [
    [300, 560],
    [392, 606],
    [470, 540],
    [640, 566],
    [730, 620],
    [790, 540],
    [176, 940],
    [910, 900],
  ];
  return [
    createGroup(
      {},
      fillPath('M0,0H1080V1620H0Z', '#211446'),
      fillPath(
        createDryBrush(createBlob({ x: 540, y: 976, radius: 466, error: 0.01 }), {
          spread: 40,
          count: 50,
          length: 200,
          width: 9,
        }),
        '#2b1750',
      ),
    ),
    createGroup({ x: 540, y: 976, enter: { delay: 44, duration: 76, scale: 0.4, rotation: -20 } }, drawHalo()),
    drawLantern(190, 660, 0.1),
    drawLantern(892, 620, 0.6),
    createGroup(
      {},
      fillPath(mirrorPath(archHalf), '#9c1c4c'),
      fillPath(mirrorPath(createDryBrush('M50,100V1180', { spread: 70, count: 26, length: 160, width: 6 })), '#b42c58'),
      strokePath(mirrorPath(archLine), GOLD, { width: 30 }),
      strokePath(mirrorPath(archLine), '#0f6a6c', { width: 21 }),
      strokePath(mirrorPath(createDots(samplePath(archLine, { count: 72 }))), CREAM, { width: 7 }),
      fillPath(
        createPrint(
          'M0,2Q-11,-10 0,-24Q11,-10 0,2ZM0,8Q-16,8 -19,-8Q-4,-6 0,8ZM0,8Q16,8 19,-8Q4,-6 0,8ZM0,10Q-5,16 0,22Q5,16 0,10Z',
        ),
        GOLD,
        { opacity: 0.9 },
      ),
      fillPath('M0,1176Q540,1166 1080,1178V1620H0Z', PLUM),
      fillPath(
        intersectPaths(
          createBlob({ x: 540, y: 1356, radius: 490, radiusY: 256, error: 0.01 }),
          'M0,1178H1080V1620H0Z',
        ) + createDryBrush('M40,1280C0,1720 1080,1720 1040,1280', { spread: 50, count: 40, length: 150, width: 7 }),
        '#541646',
      ),
      ...[ORANGE[1], YELLOW[1]].map((color) =>
        fillPath(
          stampPath(
            'M-9,0Q0,-9 10,-4Q8,0 10,4Q0,8 -9,0Z',
            scatterPoints(
              'M10,1260H90V1440L10,1480ZM1070,1260H990V1440L1070,1480ZM240,1560L420,1610H240ZM840,1560L660,1610H840Z',
              { count: 11, minDistance: 40 },
            ),
          ),
          color,
        ),
      ),
    ),
    createGroup(
      { enter: { delay: 80, duration: 40 } },
      stars.map(([x, y]) => drawTwinkle({ x, y, radius: random.getBetween(8, 14), color: YELLOW[2] })),
    ),
    createGroup(
      { x: 540, y: 1352, scaleY: 0.39, scaleX: 0.7, enter: { delay: 0, duration: 100, rotation: -30, scale: 0.7 } },
      drawRangoli(),
    ),
    createGroup(
      { x: 540, y: 1150, scale: 1.14, enter: { delay: 12, y: 40 } },
      drawGlow({ y: -140, radius: 150, color: '#ff9a3a', opacity: 0.6 }),
      drawDiya(CLAY, 0, true),
    ),
    createGroup(
      { enter: { delay: 30, y: 60 } },
      createGroup({ x: 120, y: 1222, rotation: 8, scale: 1.02 }, lotus),
      createGroup({ x: 962, y: 1220, rotation: -9, scale: 1.06 }, lotus),
    ),
    ...[
      [142, 1512, 0.43],
      [940, 1516, 0.43],
    ].map(([x, y, scale], index) =>
      createGroup(
        { x, y, scale, enter: { delay: 24 + index * 6, y: 60 } },
        drawGlow({ y: -150, radius: 260, color: '#ff7a38', opacity: 0.55 }),
        drawDiya(PEACOCK, index + 1, false),
      ),
    ),
    drawStrand(44, 540, 0),
    drawStrand(1036, 540, 0.5),
    createGroup(
      { enter: { delay: 6, duration: 60, y: -140 } },
      drawLeaves(
        swags.flatMap((swag) =>
          samplePath(swag, { count: 6, start: 0.1, end: 0.9 }).map(({ x, y, angle }) => ({
            x,
            y,
            rotation: 90 + angle * 0.3 + random.getJitter(8),
            scale: random.getBetween(0.85, 1.05) * (Math.abs(x - 540) < 160 ? 0.78 : 1),
          })),
        ),
        { tones: LEAF, width: 19, veinCount: 3 },
      ),
      swags.flatMap((swag, index) => drawGarland(swag, index === 1 ? 12 : 9, 1, 2)),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'diwali',
  name: 'Glowing diya',
  description: 'A clay diya burns on a rangoli under an arch hung with marigolds and paper lanterns.',
  titleColor: '#ffe3a1',
  accentColor: '#f6b9a6',
  backgroundColor: '#211446',
  isCover: true,
  focusY: 1080,
  drawScene,
};
