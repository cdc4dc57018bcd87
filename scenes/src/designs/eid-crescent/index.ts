import {
  brushPath,
  createBurst,
  createCrescent,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createRandom,
  createSparkle,
  createStar,
  drawFlame,
  drawPaintedBand,
  drawShadedShape,
  fillPath,
  intersectPaths,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  subtractPaths,
  transformPath,
  type DesignSource,
  type SceneNode,
  type Tones,
} from '../../kit';
import { ARCH, DOME, drawMosque } from './mosque';
import { CORAL, GOLD, IVORY, JADE, LAMP_LIGHT, NIGHT } from './palette';

const MOON = { x: 520, y: 970, radius: 410 };
const MOON_CUTOUT = { x: 604, y: 862, radius: 342 };

function drawSky(): SceneNode[] {
  const stars = scatterPoints('M0,150H200V540H880V150H1080V1200H0Z', { count: 70, minDistance: 62 });
  return [
    drawPaintedBand('M-20,760Q540,700 1100,760', { color: '#0d434a' }),
    drawPaintedBand('M-20,1010Q540,960 1100,1020', { color: '#125c5c' }),
    drawPaintedBand('M-20,1230Q540,1180 1100,1220', { color: '#2a8474' }),
    drawPaintedBand('M-20,1380Q540,1340 1100,1370', { color: '#7db88c' }),
    fillPath(stampPath(createSparkle({ radius: 8 }), stars, { rotationError: 0 }), GOLD[2]),
  ];
}

function drawCrescentMoon(): SceneNode {
  const crescent = subtractPaths(createEllipse(MOON), createEllipse(MOON_CUTOUT));
  const spine = 'M372,608C90,760 150,1240 470,1282C660,1310 840,1230 912,1030';
  const rosettes = samplePath(spine, { count: 13, start: 0.1, end: 0.9 }).map(({ x, y, t }) => ({
    x,
    y,
    scale: 0.3 + 0.74 * Math.sin(Math.PI * (0.04 + t * 0.92)),
  }));
  const createRosette = (radius: number, innerRatio: number): string =>
    repeatPath(createStar({ radius, pointCount: 8, innerRatio }), rosettes);
  const rim = samplePath(crescent, { count: 150 });
  return createGroup(
    { pivot: [MOON.x, MOON.y], enter: { delay: 0, duration: 70, rotation: -50, y: 120 } },
    strokePath(createDots(rim), GOLD[0], { width: 26 }),
    fillPath(crescent, GOLD[1]),
    fillPath(createCrescent(crescent, { x: 12, y: -16 }), GOLD[0], { opacity: 0.55 }),
    fillPath(
      intersectPaths(
        createDryBrush(createEllipse({ ...MOON_CUTOUT, radius: 356 }), {
          spread: 26,
          count: 60,
          length: 130,
          width: 7,
        }),
        crescent,
      ),
      GOLD[2],
    ),
    fillPath(createRosette(54, 0.76), JADE[0]),
    fillPath(createRosette(44, 0.5), IVORY[2]),
    fillPath(createRosette(19, 0.76), CORAL[1]),
    strokePath(createDots(rim), GOLD[2], { width: 7 }),
  );
}

/** A fanous that hangs from the origin by a beaded cord of `length`. */
function drawLantern(glass: Tones, length: number, order: number): SceneNode[] {
  return [
    strokePath(`M0,0V${length}`, GOLD[0], { width: 4 }),
    strokePath(createDots(samplePath(`M0,0V${length - 20}`, { count: Math.round(length / 44) })), GOLD[1], {
      width: 10,
    }),
    createGroup(
      { y: length },
      fillPath('M-52,84H52L66,110L44,210H-44L-66,110Z', glass[1]),
      fillPath('M22,84H52L66,110L44,210H18L28,110Z', glass[0]),
      createGroup(
        {
          y: 190,
          enter: { delay: 60 + order * 9, duration: 24, scale: 0 },
          oscillate: { scale: 0.07, cycles: 3, phase: order * 0.3 },
        },
        fillPath('M-52,-76H52L38,12H-38Z', glass[2], { opacity: 0.8 }),
        createGroup({ scale: 0.62 }, drawFlame(['#f9a030', LAMP_LIGHT, IVORY[2]])),
      ),
      strokePath(
        'M-52,84H52L66,110L44,210H-44L-66,110ZM-66,110H66M-22,84L-28,110L-18,210M22,84L28,110L18,210' +
          createEllipse({ y: 6, radius: 11 }),
        GOLD[1],
        { width: 6 },
      ),
      drawShadedShape(transformPath(DOME, { y: 84, scaleX: 0.86, scaleY: 0.64 }), { tones: GOLD, shadeWidth: 10 }),
      fillPath('M-44,208H44L56,236Q40,226 28,238Q14,226 0,240Q-14,226 -28,238Q-40,226 -56,236Z', GOLD[1]),
      strokePath('M-24,66h1M-8,66h1M8,66h1M24,66h1M-12,50h1M4,50h1', NIGHT, { width: 6 }),
    ),
  ];
}

function drawFirework({ x, y, color, delay }: { x: number; y: number; color: string; delay: number }): SceneNode {
  return createGroup(
    { x, y, timeline: { keyframes: createBurst({ duration: 130, y: 16 }), delay } },
    fillPath(repeatRadially('M0,-30L-5,-84Q0,-96 5,-84Z', { count: 14 }), color),
    strokePath(repeatRadially('M0,-104h1', { count: 14, phase: 13 }), GOLD[2], { width: 7 }),
  );
}

function drawHouseRow({
  roofY,
  offset,
  colors,
}: {
  roofY: number;
  offset: number;
  colors: [wall: string, shade: string];
}): SceneNode[] {
  const random = createRandom('houses', roofY);
  const houses = mapRange(9, (index) => ({
    x: index * 140 + offset,
    y: roofY + (index % 2) * 40 + random.getJitter(12),
  }));
  const repeatOnEveryThird = (path: string, remainder: number): string =>
    repeatPath(
      path,
      houses.filter((_, index) => index % 3 === remainder),
    );
  const roofs =
    repeatOnEveryThird(transformPath(DOME, { y: 2, scale: 0.8 }), 0) +
    repeatOnEveryThird(
      joinRange(5, (index) => `M${index * 28 - 70},2v-10l14,-14l14,14v10Z`),
      1,
    ) +
    repeatOnEveryThird('M20,2V-60h-6v-10h10v-26l10,-24l10,24v26h10v10h-6V2Z', 2);
  return [
    fillPath(repeatPath('M-71,300V0H71V300Z', houses) + roofs, colors[0]),
    fillPath(repeatPath('M54,300V0H71V300ZM-71,10H71v5H-71Z', houses), colors[1]),
    fillPath(
      repeatPath(
        repeatPath(
          ARCH,
          [-40, -8, 24].map((x) => ({ x, y: 62, scale: 0.17 })),
        ),
        houses,
      ),
      LAMP_LIGHT,
    ),
  ];
}

function drawClouds(): SceneNode[] {
  const cloud =
    'M-190,40C-200,0 -150,-16 -120,2C-120,-60 -30,-76 0,-24C36,-56 100,-34 96,6C140,-8 186,10 190,40Q0,60 -190,40Z';
  const nodes = [
    fillPath(cloud, IVORY[2]),
    fillPath(createCrescent(cloud, { x: -8, y: -22 }), JADE[2]),
    brushPath('M-118,4q20,0 30,18M0,-22q10,14 6,34', JADE[2], { width: 6 }),
  ];
  return [
    createGroup(
      { x: 230, y: 1290, scale: 0.9, enter: { delay: 30, x: -500, fade: false }, oscillate: { x: 16 } },
      nodes,
    ),
    createGroup(
      {
        x: 860,
        y: 1250,
        scale: 0.8,
        scaleX: -1,
        enter: { delay: 36, x: -560, fade: false },
        oscillate: { x: 16, phase: 0.3 },
      },
      nodes,
    ),
  ];
}

/** A quarter of each medallion shows in a top corner. */
function drawMedallion(): SceneNode[] {
  const petal = 'M0,-110C-44,-140 -30,-180 0,-214C30,-180 44,-140 0,-110Z';
  return [
    fillPath(repeatRadially(petal, { count: 16, phase: 11.25, error: 0 }), JADE[0]),
    fillPath(repeatRadially(transformPath(petal, { scale: 0.88 }), { count: 16, error: 0 }), GOLD[1]),
    fillPath(repeatRadially(transformPath(petal, { y: -62, scale: 0.48 }), { count: 16, error: 0 }), CORAL[1]),
    fillPath(createStar({ radius: 124, pointCount: 16, innerRatio: 0.8 }), NIGHT),
    strokePath(repeatPath('M-66,-66H66V66H-66Z', [{}, { rotation: 45 }]), GOLD[1], { width: 5 }),
    fillPath(createStar({ radius: 54, pointCount: 8, innerRatio: 0.6 }), JADE[1]),
  ];
}

function drawScene(): SceneNode[] {
  const lanterns: [x: number, length: number, scale: number, glass: Tones][] = [
    [54, 760, 0.76, JADE],
    [140, 300, 1, CORAL],
    [1030, 1000, 0.7, CORAL],
    [940, 300, 1.05, JADE],
  ];
  const medallion = drawMedallion();
  const valance = mapRange(10, (index) => ({ x: 198 + index * 76, scaleY: -0.5, scaleX: 0.72 }));
  return [
    ...drawSky(),
    drawFirework({ x: 800, y: 630, color: CORAL[2], delay: 0 }),
    drawFirework({ x: 70, y: 1140, color: GOLD[1], delay: 20 }),
    drawFirework({ x: 1000, y: 1130, color: IVORY[2], delay: 110 }),
    drawFirework({ x: 230, y: 620, color: JADE[2], delay: 140 }),
    ...drawHouseRow({ roofY: 1410, offset: 10, colors: ['#17706a', '#125c5c'] }),
    ...drawHouseRow({ roofY: 1510, offset: -60, colors: ['#0d434a', NIGHT] }),
    createGroup({ x: 610, y: 1192 }, drawMosque()),
    drawCrescentMoon(),
    ...drawClouds(),
    ...lanterns.map(([x, length, scale, glass], order) =>
      createGroup(
        {
          x,
          scale,
          enter: { delay: 10 + order * 7, duration: 60, y: -length - 260, fade: false },
          oscillate: { rotation: 500 / length, phase: order * 0.3 },
        },
        drawLantern(glass, length, order),
      ),
    ),
    fillPath(repeatPath(ARCH, valance), JADE[0]),
    strokePath(repeatPath(ARCH, valance), GOLD[1], { width: 4 }),
    fillPath(
      valance
        .map(
          ({ x }) =>
            createStar({ x, y: 40, radius: 19, pointCount: 8, innerRatio: 0.55 }) +
            createEllipse({ x, y: 106, radius: 6 }),
        )
        .join(''),
      GOLD[1],
    ),
    ...[20, 1060].map((x) => createGroup({ x, y: 20, spin: x < 540 ? 45 : -45 }, medallion)),
  ];
}

export const design: DesignSource = {
  occasionId: 'eid',
  name: 'Crescent moon',
  description: 'A mosque rests in a golden crescent moon above a lamplit town, with hanging lanterns and fireworks.',
  titleColor: GOLD[2],
  accentColor: '#a8e6cc',
  backgroundColor: NIGHT,
  isCover: true,
  focusY: 930,
  posterFrame: 70,
  drawScene,
};
