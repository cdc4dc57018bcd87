import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createDryBrush,
  createGroup,
  createRandom,
  drawAnemone,
  drawBerrySprig,
  drawDaisy,
  drawFlame,
  drawFlorets,
  drawLeaves,
  drawPeony,
  drawRose,
  drawSprig,
  drawTwinkle,
  fillPath,
  intersectPaths,
  joinRange,
  roughenPath,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../kit';

const CREAM = '#fff7e8';
const GOLD = '#e3a236';
const NAVY = '#24384f';
const BLUE = '#5c86c0';
const RED: Tones = ['#a92b36', '#dd4b42', '#f58f74'];
const PINK: Tones = ['#d9586a', '#f29a9a', '#fdd3c8'];
const YELLOW: Tones = ['#c97c22', '#eeb040', '#fbdc8c'];
const FOREST: Tones = ['#1c463c', '#2c6450', '#8fb596'];
const SAGE: Tones = ['#5c8a62', '#86ac76', '#dbe6c4'];
const JADE: Tones = ['#1d5550', '#2f7d70', '#8cc4ac'];

/** Tier silhouette with the origin at the centre of its top face. */
const createTier = (radius: number, height: number): string =>
  `M${-radius},6C${-radius},${-radius * 0.17} ${radius},${-radius * 0.19} ${radius + 1},3C${radius + 6},${height * 0.4} ${radius - 2},${height * 0.7} ${radius + 4},${height}C${radius * 0.8},${height + radius * 0.2} ${-radius * 0.8},${height + radius * 0.21} ${-radius - 5},${height + 2}C${-radius + 1},${height * 0.6} ${-radius - 6},${height * 0.3} ${-radius},6Z`;
const createRim = (radius: number, y: number): string =>
  `M${-radius},${y}C${-radius * 0.8},${y + radius * 0.2} ${radius * 0.8},${y + radius * 0.2} ${radius},${y - 2}`;

/** Bead border of round-capped segments; three paths regardless of `count`. */
function drawPiping(path: string, count: number, size: number, color: string, shade: string): SceneNode[] {
  const samples = samplePath(path, { count });
  const createBeads = (offsetX: number, offsetY: number) =>
    createDots(
      samples.map(({ x, y }) => [x + offsetX - 1, y + offsetY - 1]),
      { deltaX: 3, deltaY: 2 },
    );
  return [
    strokePath(createBeads(1, 3), shade, { width: size * 1.9 }),
    strokePath(createBeads(-1, -1), color, { width: size * 1.6 }),
    strokePath(createBeads(-5, -5), '#ffffff', { width: size * 0.34, opacity: 0.7 }),
  ];
}
function drawStrawberry(): SceneNode {
  const body = 'M0,-58C16,-56 32,-26 29,-10C26,6 -24,8 -29,-9C-33,-26 -14,-57 0,-58Z';
  return createGroup(
    {},
    fillPath(body, RED[1]),
    fillPath(createCrescent(body, { x: -10, y: -3 }), RED[0]),
    strokePath(
      createDots(scatterPoints('M0,-50L20,-8H-20Z', { count: 9, minDistance: 11 }), { deltaX: 0, deltaY: 3 }),
      YELLOW[2],
      { width: 3 },
    ),
    brushPath('M-8,-48Q-20,-34 -21,-18', RED[2], { width: 6 }),
    fillPath('M0,4L-26,6L-15,-2L-21,-10L-6,-5L1,-14L7,-4L22,-9L16,0L27,6Z', FOREST[1]),
  );
}
function drawBottomTier(): SceneNode[] {
  const body = createTier(252, 178);
  const anchors = samplePath(createRim(250, 34), { count: 6 });
  const createSwags = (drop: number) =>
    anchors.slice(1).map((end, index) => {
      const start = anchors[index];
      return `M${start.x},${start.y}C${start.x + 12},${start.y + drop} ${end.x - 12},${end.y + drop} ${end.x},${end.y}`;
    });
  return [
    fillPath(roughenPath(body), PINK[1]),
    fillPath(
      roughenPath(createCrescent(body, { x: -34, y: -8 }), { amplitude: 3, step: 9 }) +
        createDryBrush('M120,130Q200,120 250,104', { spread: 110, count: 34, length: 90, width: 6 }),
      PINK[0],
      { opacity: 0.5 },
    ),
    fillPath(createDryBrush('M-246,124Q-170,160 20,166', { spread: 62, count: 26, length: 100, width: 6 }), PINK[2], {
      opacity: 0.7,
    }),
    fillPath(createBlob({ y: 4, radius: 250, radiusY: 33, error: 0.01 }), PINK[2]),
    brushPath(transformPath(createSwags(66).join(''), { x: 3, y: 7 }), PINK[0], { width: 18, opacity: 0.6 }),
    brushPath(createSwags(66).join(''), CREAM, { width: 18 }),
    brushPath(createSwags(36).join(''), RED[1], { width: 7 }),
    strokePath(
      createDots(createSwags(104).flatMap((swag) => samplePath(swag, { count: 9, start: 0.2, end: 0.8 }))),
      CREAM,
      { width: 7 },
    ),
    brushPath(createRim(252, 14), CREAM, { width: 13 }),
    ...drawPiping(createRim(248, 178), 17, 18, CREAM, '#e6b9a2'),
  ];
}
function drawMiddleTier(): SceneNode[] {
  const random = createRandom('middletier');
  const body = createTier(182, 150);
  const stripes = joinRange(9, (index) => {
    const x = Math.sin((index - 4) * 0.3) * 184;
    const width = 13 * Math.cos((index - 4) * 0.28);
    return `M${x - width},0q${random.getJitter(6)},100 ${random.getJitter(3)},200h${width * 2}q${random.getJitter(6)},-100 0,-200Z`;
  });
  return [
    fillPath(body, CREAM),
    fillPath(roughenPath(intersectPaths(stripes, body), { amplitude: 1.7, step: 11 }), YELLOW[1]),
    fillPath(createDryBrush('M-4,30V160', { spread: 230, count: 36, length: 60, width: 3 }), CREAM, { opacity: 0.7 }),
    fillPath(roughenPath(createCrescent(body, { x: -36, y: -6 }), { amplitude: 3, step: 9 }), '#b9683c', {
      opacity: 0.25,
    }),
    fillPath(createBlob({ y: 3, radius: 182, radiusY: 26, error: 0.01 }), '#fffcf3'),
    brushPath(createRim(182, 6), '#fffcf3', { width: 16 }),
    ...drawPiping(createRim(180, 150), 15, 14, RED[1], RED[0]),
  ];
}
function drawTopTier(): SceneNode[] {
  const body = createTier(124, 122);
  const glaze =
    'M-127,6C-128,-24 126,-27 128,3C131,24 131,48 124,56C114,62 114,36 104,36C92,38 100,88 84,90C66,92 76,46 62,45C50,45 54,68 40,68C26,68 30,48 18,48C4,50 14,104 -6,104C-26,104 -14,52 -30,50C-42,48 -38,74 -53,73C-68,72 -60,42 -73,41C-86,40 -80,84 -96,83C-112,82 -102,36 -113,33C-120,33 -119,48 -126,46C-132,40 -129,20 -127,6Z';
  return [
    fillPath(roughenPath(body), PINK[2]),
    fillPath(
      createCrescent(body, { x: -22, y: -5 }) +
        createDryBrush('M40,104Q90,100 124,88', { spread: 44, count: 12, length: 60, width: 5 }),
      PINK[1],
      { opacity: 0.8 },
    ),
    fillPath(intersectPaths(transformPath(glaze, { x: 4, y: 7 }), body), PINK[1]),
    fillPath(glaze, '#c23445'),
    fillPath(createBlob({ x: -2, y: 1, radius: 116, radiusY: 16, error: 0.02 }), RED[1]),
    brushPath('M-112,16Q-70,32 -10,31M-100,50Q-101,66 -98,75M-10,66Q-13,84 -9,96M80,60Q79,74 82,82', RED[2], {
      width: 6,
    }),
    ...drawPiping(createRim(122, 122), 12, 12, PINK[1], PINK[0]),
  ];
}
function drawCandle(x: number, index: number): SceneNode {
  const random = createRandom('candle');
  const height = [104, 132, 116, 138, 102][index];
  const body = `M-8,0L-7,${-height}Q0,${-height - 5} 7,${-height - 1}L8,0Q0,5 -8,0Z`;
  return createGroup(
    {
      x,
      y: index % 2 ? -4 : 7,
      rotation: (index - 2) * 3 + random.getJitter(1.5),
      enter: { delay: 44 + index * 4, duration: 26, y: -40 },
    },
    fillPath(body, [JADE[0], GOLD, NAVY, PINK[0], JADE[0]][index]),
    fillPath(
      intersectPaths(
        joinRange(6, (row) => `M-12,${-row * 23 - 4}l24,-14v-8l-24,14Z`),
        body,
      ),
      CREAM,
    ),
    strokePath(`M0,${-height}l1,-13`, NAVY, { width: 3 }),
    createGroup(
      {
        y: -height - 9,
        scale: 0.58,
        enter: { delay: 72 + index * 5, duration: 24, scale: 0 },
        oscillate: { rotation: 6, scaleY: 0.1, cycles: 3 + (index % 2), phase: index * 0.21 },
      },
      fillPath(createBlob({ x: 2, y: -40, radius: 56, radiusY: 66, error: 0.04 }), '#fff6cf', { opacity: 0.6 }),
      drawFlame(['#f0803a', '#fbc54d', '#fffbe6']),
    ),
  );
}
function drawStand(): SceneNode[] {
  const pedestal =
    'M-84,30C-40,56 -24,76 -30,98C-50,104 -50,126 -28,132C-30,172 -86,190 -140,206C-168,218 -150,236 0,240C150,236 170,216 138,205C86,190 32,172 29,132C50,126 50,104 30,98C24,76 42,56 84,30Z';
  const rim = samplePath(createRim(312, 8), { count: 15 });
  const skirt =
    `M-312,0L${rim[0].x},${rim[0].y + 10}` +
    rim
      .slice(1)
      .map(
        (end, index) => `C${rim[index].x + 2},${rim[index].y + 46} ${end.x - 2},${end.y + 46} ${end.x},${end.y + 10}`,
      )
      .join('') +
    'L312,0Z';
  return [
    fillPath(createDryBrush('M-150,232Q40,250 250,222', { spread: 40, count: 34, length: 150, width: 7 }), '#b5606a', {
      opacity: 0.5,
    }),
    fillPath(pedestal, JADE[1]),
    fillPath(createCrescent(pedestal, { x: -22, y: -6 }), JADE[0]),
    fillPath(intersectPaths(createBlob({ y: 50, radius: 120, radiusY: 52 }), pedestal), JADE[0]),
    brushPath('M-14,140Q-26,190 -104,214M-4,150Q-10,196 -48,224M-30,110Q-14,120 8,117', JADE[2], { width: 8 }),
    brushPath('M10,152Q16,196 44,224', JADE[0], { width: 6 }),
    fillPath(skirt, JADE[1]),
    strokePath(createDots(samplePath(createRim(312, 26), { count: 14, start: 0.036, end: 0.964 })), JADE[2], {
      width: 8,
    }),
    fillPath('M-316,2C-300,-56 300,-56 316,0C270,66 -270,68 -316,2Z', JADE[2]),
    brushPath(createRim(316, 4), GOLD, { width: 9 }),
    brushPath('M-150,220Q0,256 150,220', GOLD, { width: 8 }),
  ];
}
/** Two swags of pennants; each swag oscillates as one group. */
function drawBunting(): SceneNode[] {
  const random = createRandom('bunting');
  const colors = [RED[1], BLUE, YELLOW[1], PINK[1], JADE[1]];
  return ['M120,-10Q350,130 550,-8', 'M540,-8Q740,124 950,-14'].map((cord, swagIndex) => {
    const anchors = samplePath(cord, { count: 6, start: 0.14, end: 0.9 }).map(({ x, y, angle }) => ({
      x,
      y,
      rotation: angle + random.getJitter(3),
    }));
    return createGroup(
      { pivot: [540, 0], oscillate: { scaleY: 0.04, phase: swagIndex * 0.3 } },
      anchors.map((placement, index) =>
        fillPath(
          roughenPath(transformPath('M-29,0H29Q16,40 1,76Q-16,40 -29,0Z', placement), { amplitude: 1.1, step: 14 }),
          colors[(index + swagIndex) % 5],
        ),
      ),
      fillPath(
        anchors.map((placement) => transformPath('M14,0H29Q16,40 1,76Q12,36 14,0Z', placement)).join(''),
        RED[0],
        { opacity: 0.16 },
      ),
      strokePath(cord, FOREST[0], { width: 3 }),
    );
  });
}
function drawScene(): SceneChild[] {
  const random = createRandom('createscene');
  const strawberry = drawStrawberry();
  const redRose = drawRose({ tones: RED, centerColor: YELLOW[2] });
  const yellowRose = drawRose({ tones: YELLOW, centerColor: RED[0] });
  const pinkPeony = drawPeony({ tones: PINK, centerColor: YELLOW[2] });
  const redPeony = drawPeony({ tones: RED, centerColor: YELLOW[2] });
  const anemone = drawAnemone({ tones: ['#df8f8a', '#f8dcc8', '#fffcf3'], centerColor: NAVY, stamenColor: NAVY });
  const daisy = drawDaisy({ petalColor: '#fffcf3', centerColor: YELLOW[1], shadeColor: YELLOW[0] });
  const positionMotif = (motif: SceneChild, x: number, y: number, scale: number, rotation = 0) =>
    createGroup({ x, y, scale, rotation }, motif);
  const drawLargeLeaves = (...rows: number[][]) =>
    drawLeaves(
      rows.map(([x, y, rotation, scale]) => ({ x, y, rotation, scale })),
      { tones: FOREST, width: 25, veinCount: 4 },
    );
  const drawFloretCluster = (x: number, y: number) =>
    drawFlorets(scatterPoints(createBlob({ x, y, radius: 50, radiusY: 56 }), { count: 7, minDistance: 30 }), {
      radius: 19,
      color: BLUE,
      centerColor: CREAM,
    });
  const table = 'M-9,1378Q540,1362 1089,1382V1630H-9Z';
  const panel =
    'M130,1480C120,1000 124,800 128,560C134,290 310,130 540,130C770,130 950,290 954,560C958,800 960,1000 950,1480Z';
  const confetti = [
    [250, 600],
    [346, 668],
    [300, 790],
    [830, 590],
    [742, 660],
    [800, 760],
  ];
  return [
    createGroup(
      {},
      fillPath('M0,0H1080V1620H0Z', '#fbe9d4'),
      fillPath(
        roughenPath(panel, { amplitude: 3, step: 30 }) +
          createDryBrush(panel, { spread: 34, count: 70, length: 170, width: 7 }),
        '#bfdcda',
      ),
      fillPath(table, '#fffaf0'),
      fillPath(
        roughenPath(
          intersectPaths(
            joinRange(13, (index) => {
              const x = (index - 6) * 96;
              return `M${540 + x - 22},1300h44L${540 + x * 1.5 + 34},1640h-68Z`;
            }),
            table,
          ),
          { amplitude: 2.4, step: 40 },
        ),
        PINK[1],
        { opacity: 0.7 },
      ),
    ),
    createGroup({ enter: { delay: 30, duration: 60, y: -100 } }, drawBunting()),
    createGroup(
      { x: -43, y: -40, scale: 1.08 },
      createGroup({ x: 540, y: 1216, enter: { delay: 0, y: 40 } }, drawStand()),
      createGroup({ x: 540, y: 1030, enter: { delay: 10, duration: 36, y: -70 } }, drawBottomTier()),
      createGroup(
        { x: 537, y: 876, rotation: -1.2, enter: { delay: 22, duration: 36, y: -70 } },
        drawMiddleTier(),
        positionMotif(strawberry, -214, 168, 1, -14),
        drawLargeLeaves([190, 150, -62, 0.8], [200, 160, 20, 0.8], [150, 180, 170, 0.7]),
        positionMotif(redRose, 196, 146, 0.5, 20),
        positionMotif(daisy, 140, 178, 0.3),
      ),
      createGroup(
        { x: 542, y: 752, rotation: 1.4, enter: { delay: 34, duration: 36, y: -70 } },
        drawTopTier(),
        positionMotif(strawberry, 150, 130, 0.85, 14),
        drawLargeLeaves([-146, 116, -124, 0.7], [-146, 124, 160, 0.66]),
        positionMotif(anemone, -140, 116, 0.46),
        [-84, -44, 0, 44, 84].map(drawCandle),
      ),
    ),
    createGroup(
      { enter: { delay: 80, duration: 36 } },
      strokePath(
        createDots([
          [300, 560],
          [214, 700],
          [370, 590],
          [330, 736],
          [262, 900],
          [772, 560],
          [868, 690],
          [736, 780],
          [812, 880],
        ]),
        CREAM,
        { width: 8 },
      ),
      confetti.map(([x, y], index) =>
        drawTwinkle({ x, y, radius: random.getBetween(15, 22), color: index % 2 ? GOLD : CREAM }),
      ),
    ),
    createGroup(
      { pivot: [0, 1500], enter: { delay: 12, duration: 70, x: -90, rotation: -6 } },
      drawSprig('M0,1140C80,860 10,640 84,430', { leafCount: 15, leafLength: 100, tones: SAGE, width: 21 }),
      createGroup(
        { pivot: [30, 1250], oscillate: { rotation: 1.5 } },
        drawSprig('M30,1250C60,1060 110,960 128,820', { leafCount: 5, leafLength: 96, tones: FOREST, width: 18 }),
        positionMotif(redPeony, 134, 780, 0.66, 12),
        drawBerrySprig('M40,1240C130,1160 180,1080 190,990', { berryCount: 8, stemColor: FOREST[0], color: GOLD }),
      ),
      drawLargeLeaves(
        [50, 1250, -46, 1.5],
        [40, 1250, 170, 1],
        [120, 1440, -2, 1.9],
        [30, 1200, -70, 1.5],
        [170, 1590, 6, 1.8],
        [60, 1480, 110, 1.6],
      ),
      drawFloretCluster(60, 1060),
      positionMotif(anemone, 66, 1226, 0.86),
      positionMotif(pinkPeony, 118, 1410, 1.34, 18),
      positionMotif(yellowRose, 50, 1586, 0.8),
      positionMotif(redRose, 204, 1580, 0.74),
      drawFloretCluster(290, 1604),
    ),
    createGroup(
      { pivot: [1080, 1500], enter: { delay: 22, duration: 70, x: 90, rotation: 6 } },
      drawSprig('M1090,1100C990,900 1080,760 1010,560', {
        leafCount: 11,
        leafLength: 104,
        tones: FOREST,
        width: 24,
        veinCount: 3,
      }),
      drawSprig('M1070,1340C980,1240 930,1130 920,1020', { leafCount: 9, leafLength: 86, tones: SAGE }),
      createGroup(
        { pivot: [1060, 1250], oscillate: { rotation: 1.5, phase: 0.3 } },
        drawSprig('M1060,1250C1030,1100 980,1020 962,920', { leafCount: 4, leafLength: 90, tones: SAGE, width: 18 }),
        positionMotif(pinkPeony, 954, 884, 0.7, -16),
      ),
      drawLargeLeaves(
        [1010, 1420, -160, 1.5],
        [960, 1500, -170, 1.6],
        [1050, 1300, -100, 1.6],
        [960, 1560, -140, 1.5],
        [900, 1610, 184, 1.6],
        [1040, 1540, 100, 1.3],
      ),
      positionMotif(yellowRose, 1030, 1130, 0.62),
      drawFloretCluster(1020, 1260),
      positionMotif(redRose, 1000, 1420, 1.1, -20),
      positionMotif(anemone, 920, 1566, 0.8),
      positionMotif(yellowRose, 1056, 1590, 0.7, -30),
      positionMotif(daisy, 868, 1448, 0.4),
    ),
    createGroup(
      { enter: { delay: 26, duration: 70, x: -60, y: -60 } },
      drawSprig('M30,80C10,180 80,260 60,350', { leafCount: 8, leafLength: 84, tones: FOREST }),
      drawBerrySprig('M60,100Q140,150 150,240', { berryCount: 7, stemColor: FOREST[0], color: RED[1], diameter: 18 }),
      drawLargeLeaves([60, 60, 22, 1.6], [30, 100, 100, 1.3]),
      positionMotif(yellowRose, 56, 60, 0.86),
    ),
    createGroup(
      { enter: { delay: 34, duration: 70, x: 60, y: -60 } },
      drawSprig('M1050,80C1070,220 980,330 1016,470', { leafCount: 11, leafLength: 88, tones: SAGE, width: 20 }),
      drawLargeLeaves([1020, 50, 176, 1.8], [1020, 90, 120, 1.7], [1060, 120, 86, 1.5]),
      positionMotif(redPeony, 1016, 66, 0.98, -140),
      positionMotif(daisy, 1030, 214, 0.44),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'birthday',
  name: 'Garden cake',
  description: 'A three-tier cake with lit candles on a green stand, framed by roses, peonies and bunting.',
  titleColor: '#9e2635',
  accentColor: FOREST[0],
  backgroundColor: '#bfdcda',
  isCover: true,
  focusY: 900,
  drawScene,
};
