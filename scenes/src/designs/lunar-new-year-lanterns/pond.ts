import {
  createBlob,
  createDryBrush,
  createGroup,
  createPathMotion,
  fillPath,
  intersectPaths,
  mapRange,
  mixColors,
  repeatPath,
  strokePath,
  type GroupOptions,
  type SceneNode,
  type Tones,
} from '../../kit';
import { CREAM, GOLD, INK, JADE, RED } from '../lunar-new-year-shared/motifs';

const WATER: Tones = ['#0e5a54', '#1f8f7a', '#bfe6cc'];

/** One row of the traditional overlapping wave pattern. */
function drawWaveRow(row: number): SceneNode {
  const centers = mapRange(8, (index) => ({ x: index * 180 - 90 - (row % 2) * 90, y: 1420 + row * 62 }));
  const createArcs = (radii: number[]): string =>
    repeatPath(radii.map((radius) => `M${-radius},0A${radius},${radius} 0 0 1 ${radius},0`).join(''), centers);
  return createGroup(
    { enter: { delay: row * 5, y: 320, fade: false }, oscillate: { x: row % 2 ? 14 : -14 } },
    fillPath(repeatPath('M-98,0A98,98 0 0 1 98,0V70H-98Z', centers), mixColors('#4cb098', WATER[0], row / 4)),
    strokePath(createArcs([72, 50, 28]), WATER[2], { width: 4, opacity: 0.8 }),
    strokePath(repeatPath('M-90,-38A98,98 0 0 1 90,-38', centers), GOLD[2], { width: 7 }),
  );
}

/** Faces right. */
function drawKoi([dark, base, light]: Tones): SceneNode[] {
  const body = 'M130,6C110,-46 10,-66 -60,-30Q-100,-8 -126,24Q-80,10 -44,22C20,54 100,52 130,6Z';
  const scales = mapRange(12, (index) => ({
    x: 44 - Math.floor(index / 3) * 26,
    y: (index % 3) * 21 - 26 + (Math.floor(index / 3) % 2) * 6,
  }));
  return [
    createGroup(
      { x: -112, y: 16, oscillate: { rotation: 14, cycles: 6 } },
      fillPath('M6,-6C-30,-30 -70,-30 -100,-6C-70,0 -56,12 -50,24C-56,44 -50,70 -36,88C-10,64 4,30 6,-6Z', dark),
      strokePath('M-6,0Q-40,-16 -74,-8M-6,6L-40,20M-6,12Q-26,36 -32,62', light, { width: 3.5 }),
    ),
    fillPath('M56,-30C20,-92 -30,-84 -56,-20ZM56,36C44,76 14,90 -10,86Q14,60 14,36Z', dark),
    fillPath(body, CREAM),
    fillPath(
      intersectPaths(
        createBlob({ x: 10, y: -24, radius: 62, radiusY: 50 }) +
          createBlob({ x: -84, y: -6, radius: 26 }) +
          createBlob({ x: 106, y: -30, radius: 24 }),
        body,
      ),
      base,
    ),
    strokePath(repeatPath('M0,-9Q-14,0 0,9', scales) + 'M74,-30Q58,2 74,34M128,10q12,18 -4,30', light, { width: 3.5 }),
    strokePath('M100,2h1', INK, { width: 11 }),
  ];
}

export function drawPond(): SceneNode[] {
  const createLeap = (path: string, delay: number): GroupOptions => ({
    timeline: { keyframes: createPathMotion(path, { duration: 170, orient: true, sampleCount: 16 }), delay },
  });
  return [
    drawWaveRow(0),
    drawWaveRow(1),
    createGroup(
      createLeap('M40,1880C100,1150 560,1150 620,1880', 0),
      createGroup({ scale: 1.25 }, drawKoi([RED[0], RED[1], GOLD[1]])),
    ),
    createGroup(
      createLeap('M1040,1860C1000,1200 620,1200 560,1860', 6),
      createGroup({ scale: 1, scaleY: -1 }, drawKoi(['#f2842a', GOLD[1], RED[2]])),
    ),
    drawWaveRow(2),
    drawWaveRow(3),
    drawWaveRow(4),
  ];
}

export function drawHills(): SceneNode[] {
  const roof = 'M-70,-12Q-40,-6 -26,-30H26Q40,-6 70,-12Q60,6 40,6H-40Q-60,6 -70,-12Z';
  const storeys = mapRange(4, (index) => ({ x: 930, y: 1190 - index * 50, scale: 1.1 - index * 0.14 }));
  return [
    fillPath(
      'M0,1130C40,1020 110,1020 150,1120C190,1060 250,1090 290,1190C400,1150 460,1220 560,1230C660,1100 720,1100 780,1180C860,1000 1000,960 1080,1090V1420H0Z',
      '#f2c4a0',
    ),
    fillPath(repeatPath('M-30,0H30V46H-30Z', storeys), RED[1]),
    fillPath(repeatPath('M-8,40V18Q0,8 8,18V40Z', storeys), GOLD[2]),
    fillPath(repeatPath(roof, storeys) + 'M920,1022L930,972L940,1022Z', JADE[0]),
    fillPath(
      'M0,1240C80,1160 160,1180 230,1270Q420,1250 600,1320C720,1290 800,1226 930,1232Q1020,1230 1080,1270V1440H0Z',
      '#a8cca8',
    ),
    fillPath(
      createDryBrush('M20,1260Q110,1190 200,1280M700,1316Q900,1230 1060,1290', {
        spread: 44,
        count: 16,
        length: 100,
        width: 6,
      }),
      '#74b094',
    ),
  ];
}
