import {
  brushPath,
  createBlob,
  createBrush,
  createCrescent,
  createDots,
  createDryBrush,
  createGroup,
  createRandom,
  createScallop,
  createSparkle,
  drawAnemone,
  drawDaisy,
  drawLeaves,
  drawPaintedBand,
  drawSpike,
  drawSprig,
  fillPath,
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

const INK = '#12222e';
const CREAM = '#fff0d2';
const AMBER = '#ffc45e';
const RED: Tones = ['#9c2a2c', '#dc4632', '#ff9466'];
const NIGHT_LEAF: Tones = ['#0c2530', '#12343c', '#2c5c58'];
const LEAF: Tones = ['#1d4f48', '#2f7058', '#86b27a'];
const LIT_LEAF: Tones = ['#4c8658', '#7fab66', '#d6dc92'];

/** Kettle grill with the origin at the centre of the grate. */
function drawGrill(): SceneNode[] {
  const bowl = 'M-190,0C-194,104 -112,178 0,178C116,178 194,100 191,-2Z';
  const grate = createBlob({ y: -2, radius: 178, radiusY: 44, error: 0.005 });
  const drawSausage = (x: number, y: number, rotation: number) =>
    createGroup(
      { x, y, rotation },
      strokePath('M-36,0Q0,14 36,-2', '#7a2c1c', { width: 25 }),
      strokePath('M-36,-3Q0,10 36,-5', '#cf6a38', { width: 18 }),
      strokePath('M-22,-5l-5,12M-4,-2l-5,13M14,-3l-5,13M30,-8l-4,11', '#58200f', { width: 3.5 }),
    );
  const corn = 'M-48,0C-46,-20 30,-20 54,-2C34,18 -44,20 -48,0Z';
  return [
    fillPath(createDryBrush('M-220,396Q0,410 250,388', { spread: 44, count: 44, length: 170, width: 10 }), INK, {
      opacity: 0.5,
    }),
    strokePath('M10,160L22,366', '#31424c', { width: 12 }),
    strokePath('M-84,150L-146,392M88,150L146,380', '#d9cdb6', { width: 14 }),
    strokePath('M-80,160L-141,390M93,160L150,378', '#8a8f8c', { width: 5 }),
    strokePath('M-122,306Q0,330 126,304M-122,306L19,286L126,304', '#b5b0a2', { width: 6 }),
    fillPath(createBlob({ x: 148, y: 368, radius: 42, radiusY: 44, error: 0.02 }), INK),
    createGroup(
      { x: 147, y: 367 },
      strokePath(
        createBlob({ radius: 27, radiusY: 28, error: 0.01 }) + repeatRadially('M0,0H26', { count: 7 }),
        '#d9cdb6',
        { width: 3.5 },
      ),
      fillPath(createBlob({ radius: 8 }), RED[1]),
    ),
    strokePath('M-143,382l-4,16', INK, { width: 19 }),
    strokePath('M-186,40H-236M186,38H236', '#b5b0a2', { width: 9 }),
    strokePath('M-246,40h26M220,38h26', '#d99a58', { width: 19 }),
    strokePath('M-208,40V170', '#d9cdb6', { width: 6 }),
    strokePath('M-208,58V108', '#d99a58', { width: 13 }),
    fillPath('M-220,160H-196L-188,212H-228Z', '#d9cdb6'),
    strokePath('M-217,176v26M-208,176v26M-199,176v26', LEAF[0], { width: 3 }),
    fillPath('M-44,170L-34,204Q0,214 36,204L46,170Z', INK),
    fillPath(roughenPath(bowl, { amplitude: 1.3 }), RED[1]),
    fillPath(
      roughenPath(createCrescent(bowl, { x: 26, y: -26 }), { amplitude: 2, step: 9 }) +
        createDryBrush('M-156,50Q-110,156 70,140', { spread: 40, count: 36, length: 90, width: 6 }),
      RED[0],
    ),
    fillPath(createDryBrush('M164,50Q146,110 76,134', { spread: 30, count: 16, length: 70, width: 6 }), RED[2]),
    fillPath(createBlob({ radius: 196, radiusY: 55, error: 0.005 }), '#f0dcc0'),
    fillPath(grate, '#35181c'),
    strokePath(
      createDots(scatterPoints(createBlob({ y: 4, radius: 150, radiusY: 26 }), { count: 34, minDistance: 15 }), {
        deltaX: 5,
        deltaY: 0,
      }),
      '#f2682a',
      { width: 14 },
    ),
    strokePath(
      intersectPaths(
        joinRange(15, (index) => `M${index * 25 - 160},-60h2l-34,120h-2Z`),
        grate,
      ),
      '#b9a08e',
      { width: 1.6 },
    ),
    ...[
      [-70, -16, 1],
      [54, -18, -0.8],
    ].map(([x, y, scale], index) =>
      createGroup(
        {
          x,
          y,
          scaleX: scale,
          scaleY: Math.abs(scale),
          enter: { delay: 50 + index * 8, duration: 30, scale: 0 },
          oscillate: { rotation: 3, scaleY: 0.13, cycles: 4 - index, phase: index * 0.3 },
        },
        (
          [
            [1, '#e8502a'],
            [0.7, '#ffa636'],
            [0.38, '#fff0b8'],
          ] as const
        ).map(([size, color]) =>
          fillPath(
            transformPath(
              'M-56,0C-76,-24 -58,-44 -62,-68C-46,-58 -40,-46 -34,-38C-40,-76 -2,-92 -8,-136C26,-108 28,-78 24,-52C36,-58 44,-72 44,-88C70,-58 76,-22 56,0Z',
              { scale: size },
            ),
            color,
          ),
        ),
      ),
    ),
    drawSausage(-112, -6, -14),
    drawSausage(-72, 16, -8),
    createGroup(
      { x: 112, y: 0, rotation: -14 },
      fillPath(corn, '#f9c63e'),
      strokePath(
        createDots(mapRange(24, (index) => [(index % 8) * 10 - 36, Math.floor(index / 8) * 8 - 8])),
        '#cf8420',
        { width: 4 },
      ),
      drawLeaves(
        [
          { x: 46, rotation: -30, scale: 0.6 },
          { x: 46, rotation: 12, scale: 0.66 },
        ],
        { tones: LIT_LEAF, width: 18 },
      ),
    ),
    ...[
      [14, -8],
      [24, 20],
    ].flatMap(([x, y]) => [
      fillPath(createBlob({ x, y: y + 5, radius: 40, radiusY: 16, error: 0.04 }), '#54241a'),
      fillPath(createBlob({ x, y: y - 2, radius: 39, radiusY: 14, error: 0.04 }), '#9c5230'),
      strokePath(`M${x - 14},${y - 10}l-9,14m26,-16l-11,18m27,-16l-9,15`, '#451c12', { width: 3.5 }),
    ]),
  ];
}
function drawTable(): SceneNode[] {
  const cloth =
    'M-170,-26L150,-28L186,14C190,50 196,80 200,104C140,92 110,112 50,102C-20,92 -70,114 -120,102C-160,96 -190,108 -212,104C-208,70 -202,44 -200,16Z';
  const pitcher = 'M-34,-118Q0,-110 30,-118C20,-90 44,-64 40,-24Q38,0 0,0Q-38,0 -40,-24C-42,-64 -20,-84 -46,-112Z';
  const drawMelon = (x: number, y: number, rotation: number) =>
    createGroup(
      { x, y, rotation },
      fillPath('M0,-66L42,-8Q0,12 -42,-8Z', LEAF[1]),
      fillPath('M0,-66L38,-14Q0,4 -38,-14Z', CREAM),
      fillPath('M0,-66L34,-19Q0,-3 -34,-19Z', '#f25a58'),
      strokePath('M0,-44v4M-12,-28l-1,4M11,-28l1,4', INK, { width: 4 }),
    );
  return [
    fillPath(createBlob({ y: 226, radius: 220, radiusY: 20 }), INK, { opacity: 0.35 }),
    strokePath('M-150,90L-90,222M-90,90L-156,222M140,90L80,222M80,90L146,222', '#4a3436', { width: 15 }),
    fillPath(cloth, '#fbdfbe'),
    fillPath(
      intersectPaths(
        joinRange(9, (index) => {
          const x = index * 46 - 196;
          return `M${x * 0.84 - 2},-32h20L${x + 23},15L${x * 1.07 + 24},120h-24L${x},15Z`;
        }),
        cloth,
      ),
      RED[1],
      { opacity: 0.5 },
    ),
    fillPath(
      intersectPaths(
        'M-220,-18H220v10H-220ZM-220,3H220v12H-220ZM-220,36q220,8 440,-2v22q-220,10 -440,2ZM-220,80q220,8 440,-2v22q-220,10 -440,2Z',
        cloth,
      ),
      RED[1],
      { opacity: 0.5 },
    ),
    fillPath(intersectPaths('M-230,16L230,14V130H-230Z', cloth), '#8a2848', { opacity: 0.16 }),
    createGroup(
      { x: -40, y: -4 },
      strokePath('M28,-100C76,-108 72,-44 38,-36', '#e2efe0', { width: 7 }),
      fillPath(pitcher, '#eef3e2'),
      fillPath(intersectPaths('M-60,-80Q0,-72 60,-82V10H-60Z', pitcher), '#fbd04c'),
      strokePath(
        createDots([
          [-8, -52],
          [14, -26],
        ]),
        '#fff5bd',
        { width: 27 },
      ),
      strokePath(
        createDots([
          [-8, -52],
          [14, -26],
        ]),
        '#f4b52c',
        { width: 17 },
      ),
      brushPath('M-24,-86Q-36,-44 -28,-16', '#ffffff', { width: 6 }),
    ),
    drawMelon(-132, 2, -8),
    drawMelon(70, 2, 6),
  ];
}
function drawLights(path: string, count: number, scale: number, delay: number): SceneNode {
  const random = createRandom('lights');
  const halo = [
    fillPath(createBlob({ y: 36, radius: 44, error: 0.05 }), AMBER, { opacity: 0.17 }),
    fillPath(createBlob({ y: 36, radius: 29, error: 0.05 }), AMBER, { opacity: 0.3 }),
  ];
  const bulb = [
    fillPath('M-6,14C-8,22 -15,26 -15,37C-15,56 15,56 15,37C15,26 8,22 6,14Z', '#ffdf8e'),
    fillPath(createBlob({ x: -1, y: 37, radius: 8, radiusY: 10 }), '#fffdf0'),
  ];
  const anchors = samplePath(path, { count, start: 0.06, end: 0.94 }).map(({ x, y }) => ({
    x,
    y,
    scale,
    rotation: random.getJitter(10),
  }));
  return createGroup(
    {},
    strokePath(path, INK, { width: 4 * scale }),
    mapRange(2, (parity) =>
      createGroup(
        { enter: { delay: delay + parity * 14, duration: 40 }, oscillate: { opacity: 0.6, phase: parity / 2 } },
        anchors.filter((_, index) => index % 2 === parity).map((placement) => createGroup(placement, halo)),
      ),
    ),
    anchors.map((placement) => createGroup(placement, bulb)),
    fillPath(anchors.map((placement) => transformPath('M-6,-2H6L8,17H-8Z', placement)).join(''), INK),
  );
}
/** Seated dog facing left with the origin on the ground below its chest. */
function drawDog(): SceneNode[] {
  const body =
    'M-34,-176C-50,-140 -52,-110 -40,-76L-38,-18C-58,-16 -60,2 -40,2H-14L-6,-52L8,-20C-14,-16 -12,2 4,2H84C122,-6 120,-60 92,-96C66,-130 42,-150 34,-200Z';
  const head =
    'M34,-6C40,-44 6,-62 -22,-50C-34,-45 -38,-36 -48,-34L-86,-30C-98,-26 -94,0 -76,6C-56,14 -40,14 -30,34L32,26Z';
  return [
    fillPath(createDryBrush('M-80,4H160', { spread: 20, count: 18, length: 120, width: 8 }), INK, { opacity: 0.5 }),
    createGroup(
      { x: 100, y: -20, oscillate: { rotation: 13, cycles: 6 } },
      fillPath('M-8,10C40,14 72,-24 62,-82C50,-44 28,-20 -10,-16Z', '#c9803e'),
    ),
    fillPath(roughenPath(body, { amplitude: 1.2, step: 10 }), '#f6e2c0'),
    fillPath(intersectPaths('M20,-170C6,-120 30,-84 66,-80C90,-70 100,-40 130,-44V-180Z', body), '#c9803e'),
    fillPath(createDryBrush('M-30,-150Q-40,-110 -24,-70', { spread: 18, count: 9, length: 34, width: 4 }), '#d2ab88'),
    brushPath('M72,-76C30,-84 10,-50 26,-20M-8,-90L-13,-6M-46,0v-9M2,0v-9', '#8a5a3c', { width: 4 }),
    createGroup(
      { x: 0, y: -192, rotation: 24, oscillate: { rotation: 3 } },
      fillPath(head, '#c9803e'),
      fillPath(intersectPaths('M-40,-50C-46,-20 -20,-6 -10,40H-110V-50Z', head), '#f6e2c0'),
      fillPath(
        createBlob({ x: -88, y: -23, radius: 11, radiusY: 9 }) + createBlob({ x: -27, y: -29, radius: 5, radiusY: 6 }),
        INK,
      ),
      strokePath('M-29,-32h1', CREAM, { width: 3 }),
      brushPath('M-80,-2Q-58,6 -42,-8M-36,-42q8,-6 17,-2', '#5a3020', { width: 4 }),
      fillPath('M0,-48C28,-58 48,-26 50,8C52,40 18,46 8,20C0,0 -10,-34 0,-48Z', '#6e3a24'),
    ),
    fillPath('M-42,-166Q0,-150 42,-168L46,-152Q10,-140 -10,-140L-44,-112Q-52,-140 -42,-166Z', RED[1]),
  ];
}
function drawHouse(): SceneNode[] {
  const random = createRandom('house');
  const windows = 'M826,880h52v76h-52ZM1000,878h52v76h-52ZM918,818V790C918,764 960,764 960,790V818Z';
  return [
    fillPath(
      roughenPath('M1010,790V716H1044V820ZM784,1060V850L940,716L1100,850V1060Z', { amplitude: 1.4, step: 20 }),
      '#4d4068',
    ),
    strokePath(
      joinRange(7, (index) => `M788,${864 + index * 26}L1080,${862 + index * 26 + random.getJitter(2)}`),
      '#62507c',
      { width: 3 },
    ),
    strokePath('M766,864L940,714L1110,860', '#2a2c4c', { width: 17 }),
    strokePath(windows, '#2a2c4c', { width: 10 }),
    fillPath(windows, '#ffd27a'),
    fillPath(
      'M826,880h22q-4,34 -22,48ZM878,880h-22q4,34 22,48ZM1000,878h22q-4,34 -22,48ZM1052,878h-22q4,34 22,48Z',
      '#f09a54',
    ),
    strokePath('M852,880v76M826,920h52M1026,878v76M1000,918h52M939,772v46M918,796h42', '#2a2c4c', { width: 3.5 }),
  ];
}
function drawTreeMass(circles: number[][], color: string, leafColor: string, leafCount: number): SceneNode[] {
  const outlines = circles.map(([x, y, radiusX, radiusY]) =>
    createBlob({ x, y, radius: radiusX, radiusY, error: 0.1 }),
  );
  const leaf = 'M-13,0Q0,-12 13,0Q0,12 -13,0Z';
  const edgePoints = outlines.flatMap((outline, index) =>
    samplePath(outline, { count: Math.round(circles[index][2] / 2.6) })
      .filter(({ x, y }) => y < circles[index][1] + 20 && x > 0 && x < 1080)
      .map(({ x, y }): [number, number] => [x, y]),
  );
  return [
    fillPath(outlines.join('') + stampPath(leaf, edgePoints, { rotation: -80, rotationError: 60, scale: 1.25 }), color),
    fillPath(
      stampPath(
        leaf,
        outlines.flatMap((outline) =>
          scatterPoints(outline, { count: leafCount, getDensity: (_, v) => (v < 0.55 ? 1 : 0), minDistance: 22 }),
        ),
        { rotation: -60, rotationError: 40, scale: 0.8 },
      ),
      leafColor,
    ),
  ];
}
function drawScene(): SceneChild[] {
  const random = createRandom('createscene');
  const daisy = drawDaisy({ petalColor: CREAM, centerColor: AMBER, shadeColor: '#c97c22' });
  const poppy = drawAnemone({ tones: ['#b8323a', '#e8604e', '#f88a68'], centerColor: INK, stamenColor: AMBER });
  const fence = joinRange(25, (index) =>
    transformPath('M-18,190L-17,16L0,-4L17,16L18,190Z', {
      x: index * 45,
      y: 1016 + random.getJitter(6),
      rotation: random.getJitter(1.6),
    }),
  );
  const skyBands: [string, string][] = [
    ['M-20,540Q500,570 1100,520', '#424478'],
    ['M-20,660Q600,680 1100,630', '#80598a'],
    ['M-20,750Q500,720 1100,750', '#c46e84'],
    ['M-20,820Q600,840 1100,810', '#ef9272'],
    ['M-20,920Q500,890 1100,910', '#ffc283'],
  ];
  const drawFlowers = (motif: SceneChild, ...rows: number[][]) =>
    rows.map(([x, y, scale]) =>
      createGroup({ x, y, scale, scaleY: random.getBetween(0.75, 1), rotation: random.getJitter(40) }, motif),
    );
  const drawLargeLeaves = (...rows: number[][]) =>
    drawLeaves(
      rows.map(([x, y, rotation, scale]) => ({ x, y, rotation, scale })),
      { tones: LEAF, width: 25, veinCount: 4 },
    );
  const fireflies = scatterPoints('M120,1220H1000V1540H120Z', { count: 14, minDistance: 110 });
  const tuft = 'M-6,0Q-8,-12 -17,-22Q-4,-14 -1,-4Q-2,-20 2,-34Q5,-18 4,-4Q8,-14 18,-19Q9,-10 8,0Z';
  const lupinTones: Tones = ['#6a5aa8', '#9a84cc', '#d6c2ec'];
  const pinkTones: Tones = ['#c2557a', '#ea8496', '#ffc6bc'];
  return [
    createGroup(
      {},
      fillPath('M0,0H1080V1620H0Z', '#223462'),
      skyBands.map(([edge, color]) => drawPaintedBand(edge, { bottom: 1100, color, markCount: 30 })),
      fillPath('M930,150A50,50 0 1 0 978,226A42,42 0 0 1 930,150Z', CREAM),
      fillPath(
        scatterPoints('M620,30H1050V110H850V170H620ZM900,290H1050V470H900Z', { count: 9, minDistance: 76 })
          .map(([x, y]) => createSparkle({ x, y, radius: random.getBetween(5, 12) }))
          .join(''),
        CREAM,
        { opacity: 0.85 },
      ),
      drawTreeMass(
        [
          [100, 930, 110, 130],
          [220, 1010, 90, 70],
          [760, 940, 84, 110],
          [660, 1010, 80, 66],
        ],
        '#6c4c74',
        '#94608a',
        9,
      ),
      drawHouse(),
      drawTreeMass(
        [
          [40, 1020, 130, 90],
          [400, 1040, 210, 70],
        ],
        '#2c3c56',
        '#46587a',
        10,
      ),
      fillPath('M0,1030H1080V1200H0Z', '#2c3c56'),
      strokePath('M0,1066H1080M0,1140H1080', '#55486a', { width: 16 }),
      fillPath(fence, '#a87c8c'),
      fillPath(
        intersectPaths(
          joinRange(25, (index) => `M${index * 45 + 9},1000h12v200h-14Z`),
          fence,
        ),
        '#d9a094',
        { opacity: 0.6 },
      ),
      fillPath(
        roughenPath('M-20,1176Q400,1156 1100,1180', { amplitude: 3, step: 30 }) +
          'V1620H-20Z' +
          stampPath(
            tuft,
            samplePath('M0,1180Q400,1160 1080,1184', { count: 30 }).map(({ x, y }) => [x, y]),
            { rotation: 0, rotationError: 14, scale: 1.2 },
          ),
        '#1f4a48',
      ),
      (
        [
          ['M-20,1300C200,1250 420,1310 640,1290S960,1250 1100,1290', '#2a5a4b'],
          ['M-20,1440C200,1370 420,1380 620,1410S940,1440 1100,1400', '#3b6f4e'],
        ] as const
      ).map(([edge, color]) =>
        fillPath(
          edge +
            'V1620H-20Z' +
            stampPath(
              tuft,
              samplePath(edge, { count: 34 }).map(({ x, y }) => [x + random.getJitter(12), y + 4]),
              { rotation: 0, rotationError: 14 },
            ),
          color,
        ),
      ),
      fillPath(
        stampPath(tuft, scatterPoints('M0,1190H1080V1600H0Z', { count: 30, minDistance: 80 }), {
          rotation: 0,
          rotationError: 12,
          scale: 0.8,
        }),
        '#7fab66',
        { opacity: 0.55 },
      ),
    ),
    createGroup(
      { enter: { delay: 20, duration: 40 } },
      drawLights('M50,650Q480,850 940,716', 9, 0.72, 56),
      drawLights('M60,540Q560,720 1090,500', 9, 1.05, 40),
    ),
    createGroup({ x: 900, y: 1090, scale: 0.8, enter: { delay: 20, x: 80 } }, drawTable()),
    ...[0, 1].map((parity) => {
      const dots = createDots(fireflies.filter((_, index) => index % 2 === parity));
      return createGroup(
        {
          enter: { delay: 84, duration: 36 },
          oscillate: { opacity: 0.6, y: 10, x: parity ? 8 : -8, phase: parity * 0.4 },
        },
        strokePath(dots, '#e8e060', { width: 22, opacity: 0.2 }),
        strokePath(dots, '#fff3a0', { width: 8 }),
      );
    }),
    ...[
      'M-30,0C-60,-60 40,-70 16,-120C0,-156 40,-184 90,-190',
      'M20,0C30,-40 100,-40 92,-84C86,-120 130,-140 170,-140',
    ].map((curl, index) =>
      createGroup(
        {
          x: 440,
          y: 1010 + index * 14,
          enter: { delay: 70, duration: 48, y: 40 },
          oscillate: { rotation: 4, y: 8, opacity: 0.3, phase: index * 0.35 },
        },
        fillPath(
          createBrush(curl, { width: 24, peak: 0.5 }) +
            createDryBrush(curl, { spread: 44, count: 12, length: 46, width: 3 }),
          '#fff6e4',
          { opacity: 0.75 },
        ),
      ),
    ),
    createGroup({ x: 430, y: 1076, scale: 1.1, enter: { delay: 8, y: 50 } }, drawGrill()),
    createGroup({ x: 770, y: 1486, scale: 1.02, enter: { delay: 40, x: 60 } }, drawDog()),
    createGroup(
      { enter: { delay: 0, duration: 70, x: -60 } },
      fillPath(
        roughenPath(
          'M-10,1230L110,1226C40,1170 44,900 58,700C64,560 70,420 130,250L210,110L190,100L84,280L70,60H30L24,420L-10,380Z',
          { amplitude: 2, step: 20 },
        ),
        '#16262f',
      ),
      fillPath(
        createDryBrush('M26,1160C20,900 34,640 52,440', { spread: 32, count: 22, length: 110, width: 4 }),
        '#4a4458',
      ),
      fillPath(createScallop({ radius: 210, lobeCount: 15, depth: 0.09 }), NIGHT_LEAF[0]),
      ['M0,20Q260,0 520,50', 'M0,140Q50,300 20,480', 'M60,40Q200,90 330,120'].flatMap((stem) =>
        drawSprig(stem, { leafCount: 13, leafLength: 92, tones: NIGHT_LEAF, width: 27 }),
      ),
      createGroup(
        { oscillate: { rotation: 1.4 } },
        drawSprig('M-10,80Q130,200 120,420', { leafCount: 12, leafLength: 78, tones: LEAF, width: 25 }),
        drawSprig('M60,-10Q230,90 420,84', { leafCount: 12, leafLength: 74, tones: LEAF, width: 25 }),
        drawSprig('M10,20Q130,80 176,210', { leafCount: 9, leafLength: 64, tones: LIT_LEAF, width: 24 }),
      ),
    ),
    createGroup(
      { enter: { delay: 16, duration: 70, y: 120 } },
      drawSprig('M120,1650Q300,1580 500,1606', { leafCount: 13, leafLength: 90, tones: NIGHT_LEAF }),
      drawLeaves(
        [-170, -135, -100, -70, -40, -12].map((rotation) => ({
          x: 44,
          y: 1250,
          rotation,
          scale: random.getBetween(0.9, 1.2),
        })),
        { tones: LEAF, width: 15 },
      ),
      drawSprig('M10,1600Q-10,1420 30,1280', { leafCount: 9, leafLength: 100, tones: NIGHT_LEAF }),
      createGroup(
        { pivot: [60, 1620], oscillate: { rotation: 1.3, phase: 0.2 } },
        drawSpike('M50,1600Q40,1360 74,1150', {
          rowCount: 13,
          floretLength: 44,
          tones: lupinTones,
          stemColor: LEAF[1],
        }),
        drawSpike('M100,1620Q130,1440 166,1290', {
          rowCount: 11,
          floretLength: 38,
          tones: pinkTones,
          stemColor: LEAF[1],
        }),
      ),
      drawLargeLeaves([30, 1580, -80, 1.8], [120, 1630, -34, 1.9], [70, 1600, -52, 1.6]),
      drawFlowers(poppy, [74, 1552, 0.72]),
      drawFlowers(daisy, [196, 1586, 0.44], [284, 1560, 0.3]),
    ),
    createGroup(
      { enter: { delay: 24, duration: 70, y: 120 } },
      drawSprig('M1080,1620Q1090,1440 1040,1290', { leafCount: 11, leafLength: 100, tones: NIGHT_LEAF }),
      drawSprig('M960,1650Q800,1590 640,1610', { leafCount: 11, leafLength: 90, tones: NIGHT_LEAF }),
      drawSprig('M1030,1640Q990,1520 1000,1390', { leafCount: 11, leafLength: 70, tones: LIT_LEAF, width: 18 }),
      drawLargeLeaves([1040, 1630, -150, 1.8], [1080, 1580, -110, 1.5]),
      drawFlowers(poppy, [1040, 1490, 0.48], [960, 1584, 0.56]),
      drawFlowers(daisy, [1056, 1596, 0.38], [862, 1600, 0.28]),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'barbecue',
  name: 'Dusk in the yard',
  description: 'A dog watches a red kettle grill under string lights as the sun sets behind a picket fence.',
  titleColor: CREAM,
  accentColor: '#ffcf8a',
  backgroundColor: '#223462',
  isCover: true,
  focusY: 1080,
  drawScene,
};
