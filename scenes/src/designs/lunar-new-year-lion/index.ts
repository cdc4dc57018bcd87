import {
  createBurst,
  createDots,
  createDryBrush,
  createEllipse,
  createGroup,
  createStar,
  drawPaintedShape,
  fillPath,
  mapRange,
  mirrorPath,
  repeatPath,
  repeatRadially,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type SceneNode,
} from '../../kit';
import {
  CREAM,
  drawLuckyCloud,
  drawMandarins,
  drawRedEnvelope,
  GOLD,
  JADE,
  RED,
} from '../lunar-new-year-shared/motifs';
import { drawLion } from './lion';

const CRIMSON = '#7e101c';

function drawCourt(): SceneNode[] {
  const confetti = scatterPoints('M0,1430H1080V1620H0Z', { count: 50, minDistance: 40 });
  const cloud = drawLuckyCloud(RED[0], GOLD[0]);
  return [
    createGroup(
      { x: 540, y: 1010, enter: { delay: 20, scale: 0 } },
      drawPaintedShape(createEllipse({ radius: 456 }), { color: '#b01a22' }),
      createGroup({ spin: 15 }, fillPath(repeatRadially('M0,0L-30,-446H30Z', { count: 24, error: 0 }), RED[1])),
    ),
    createGroup({ x: 260, y: 570, scale: 0.7, oscillate: { x: 12 } }, cloud),
    createGroup({ x: 820, y: 566, scale: 0.62, scaleX: -1, oscillate: { x: 12, phase: 0.4 } }, cloud),
    fillPath('M0,1420H1080V1620H0Z', '#4c0c18'),
    fillPath(createDryBrush('M200,1570H880', { spread: 50, count: 26, length: 200, width: 10 }), '#2c0810'),
    ...[GOLD[1], RED[1]].map((color, tone) =>
      fillPath(
        stampPath(
          'M-9,-4H9V4H-9Z',
          confetti.filter((_, index) => index % 2 === tone),
        ),
        color,
      ),
    ),
  ];
}

function drawGate(): SceneNode[] {
  const eave = 'M-20,10Q60,110 260,104H820Q1020,110 1100,10';
  const tileEnds = samplePath(eave, { count: 27 });
  const fret = repeatPath(
    'M0,14V-12H30V6H14V-2M0,14H44',
    mapRange(25, (index) => ({ x: index * 44, y: 150 })),
  );
  return [
    fillPath(mirrorPath('M0,0H64V1440H0Z', { axisX: 540 }), RED[1]),
    fillPath('M46,0H64V1440H46ZM1062,0H1080V1440H1062Z', RED[0]),
    fillPath(createDryBrush('M18,200V1400M1032,200V1400', { spread: 20, count: 16, length: 170, width: 5 }), RED[2]),
    fillPath(
      'M0,0H1080V178H0Z' + mirrorPath('M60,176H200Q200,206 166,204Q166,244 124,236Q120,290 60,286Z', { axisX: 540 }),
      JADE[0],
    ),
    strokePath(
      fret +
        mirrorPath(
          'M200,180Q200,206 166,204Q166,244 124,236Q120,290 64,286M84,250C70,200 140,186 136,210Q120,224 108,210',
          { axisX: 540 },
        ) +
        'M0,178H1080',
      GOLD[1],
      { width: 5 },
    ),
    fillPath(`${eave}V-10H-20Z`, GOLD[0]),
    strokePath(tileEnds.map(({ x, y }) => `M${540 + (x - 540) * 0.9},-20L${x},${y}`).join(''), GOLD[1], { width: 26 }),
    strokePath(createDots(tileEnds), GOLD[2], { width: 36 }),
    strokePath(createDots(tileEnds), RED[1], { width: 18 }),
  ];
}

function drawFirecrackers(pairCount: number, delay: number): SceneNode[] {
  const crackers = mapRange(pairCount * 2, (index) => ({ y: 150 + index * 21, rotation: index % 2 ? 36 : 144 }));
  const fuseY = 200 + pairCount * 42;
  return [
    strokePath(`M0,0V${fuseY}`, GOLD[0], { width: 5 }),
    fillPath('M0,30L50,80L0,130L-50,80Z', GOLD[1]),
    fillPath('M0,44L36,80L0,116L-36,80Z', RED[1], {
      holes: createStar({ y: 80, radius: 18, pointCount: 8, innerRatio: 0.6 }),
    }),
    fillPath(repeatPath('M2,-13H62V13H2Z', crackers), '#f2422e'),
    fillPath(repeatPath('M2,5H62V13H2Z', crackers), RED[0], { opacity: 0.6 }),
    strokePath(repeatPath('M12,-13V13M55,-13V13', crackers), GOLD[1], { width: 7, cap: 'butt' }),
    ...mapRange(2, (index) =>
      createGroup(
        {
          x: index * 30 - 15,
          y: fuseY - index * 14,
          timeline: { keyframes: createBurst({ duration: 50 }), cycles: 4, delay: delay + index * 30 },
        },
        fillPath(createStar({ radius: 66, pointCount: 10, innerRatio: 0.42 }), GOLD[1]),
        fillPath(
          createStar({ radius: 34, pointCount: 8 }) + repeatRadially('M-5,-76h10v-16h-10Z', { count: 7, error: 14 }),
          CREAM,
        ),
      ),
    ),
  ];
}

function drawScene(): SceneNode[] {
  const envelope = drawRedEnvelope();
  return [
    ...drawCourt(),
    ...drawGate(),
    ...[
      [104, 11],
      [976, 13],
    ].map(([x, pairCount], index) =>
      createGroup(
        {
          x,
          y: 270,
          enter: { delay: 4 + index * 8, scaleY: 0, fade: false },
          oscillate: { rotation: 1.2, cycles: 2, phase: index / 2 },
        },
        drawFirecrackers(pairCount, index * 15),
      ),
    ),
    ...drawLion(),
    createGroup(
      { enter: { delay: 40, y: 300, fade: false } },
      createGroup({ x: 70, y: 1460, rotation: -10 }, envelope),
      createGroup({ x: 170, y: 1500, rotation: 22 }, envelope),
      drawMandarins([
        { x: 40, y: 1580, scale: 1.2 },
        { x: 160, y: 1600, rotation: 20 },
        { x: 1030, y: 1440, rotation: -50 },
        { x: 940, y: 1510, rotation: -30 },
        { x: 1046, y: 1550, scale: 1.25, rotation: -70 },
        { x: 880, y: 1596, rotation: -90 },
        { x: 980, y: 1620 },
      ]),
    ),
  ];
}

export const design: DesignSource = {
  occasionId: 'lunar-new-year',
  name: 'Lion dance',
  description:
    'A golden lion dances between strings of firecrackers, blinks and unrolls a New Year scroll from its mouth.',
  titleColor: GOLD[2],
  accentColor: '#ffd0b0',
  backgroundColor: CRIMSON,
  isCover: true,
  focusY: 1020,
  posterFrame: 122,
  drawScene,
};
