import {
  createBlob,
  createGroup,
  drawAnemone,
  drawBerrySprig,
  drawDaisy,
  drawFlorets,
  drawLeaves,
  drawPeony,
  drawRose,
  drawSprig,
  scatterPoints,
  type Placement,
  type SceneNode,
} from '../../kit';
import { BLUE, CREAM, FOREST, GOLD, NAVY, PINK, RED, SAGE, YELLOW } from './palette';

export const RED_ROSE = drawRose({ tones: RED, centerColor: YELLOW[2] });
const YELLOW_ROSE = drawRose({ tones: YELLOW, centerColor: RED[0] });
const PINK_PEONY = drawPeony({ tones: PINK, centerColor: YELLOW[2] });
const RED_PEONY = drawPeony({ tones: RED, centerColor: YELLOW[2] });
export const ANEMONE = drawAnemone({ tones: ['#df8f8a', '#f8dcc8', '#fffcf3'], centerColor: NAVY });
export const DAISY = drawDaisy({ petalColor: '#fffcf3', centerColor: YELLOW[1], shadeColor: YELLOW[0] });

export const drawLargeLeaves = (placements: Placement[]): SceneNode[] =>
  drawLeaves(placements, { tones: FOREST, width: 25, veinCount: 4 });

const drawFloretCluster = (x: number, y: number): SceneNode[] =>
  drawFlorets(scatterPoints(createBlob({ x, y, radius: 50, radiusY: 56 }), { count: 7, minDistance: 30 }), {
    radius: 19,
    color: BLUE,
    centerColor: CREAM,
  });

export function drawLeftBorder(): SceneNode {
  return createGroup(
    { pivot: [0, 1500], enter: { delay: 12, duration: 70, x: -330, fade: false } },
    drawSprig('M0,1140C80,860 10,640 84,430', { leafCount: 15, leafLength: 100, tones: SAGE, width: 21 }),
    createGroup(
      { pivot: [30, 1250], oscillate: { rotation: 1.5 } },
      drawSprig('M30,1250C60,1060 110,960 128,820', { leafCount: 5, leafLength: 96, tones: FOREST, width: 18 }),
      createGroup({ x: 134, y: 780, scale: 0.66, rotation: 12 }, RED_PEONY),
      drawBerrySprig('M40,1240C130,1160 180,1080 190,990', { berryCount: 8, stemColor: FOREST[0], color: GOLD }),
    ),
    drawLargeLeaves([
      { x: 50, y: 1250, rotation: -46, scale: 1.5 },
      { x: 40, y: 1250, rotation: 170, scale: 1 },
      { x: 120, y: 1440, rotation: -2, scale: 1.9 },
      { x: 30, y: 1200, rotation: -70, scale: 1.5 },
      { x: 170, y: 1590, rotation: 6, scale: 1.8 },
      { x: 60, y: 1480, rotation: 110, scale: 1.6 },
    ]),
    drawFloretCluster(60, 1060),
    createGroup({ x: 66, y: 1226, scale: 0.86 }, ANEMONE),
    createGroup({ x: 118, y: 1410, scale: 1.34, rotation: 18 }, PINK_PEONY),
    createGroup({ x: 50, y: 1586, scale: 0.8 }, YELLOW_ROSE),
    createGroup({ x: 204, y: 1580, scale: 0.74 }, RED_ROSE),
    drawFloretCluster(290, 1604),
  );
}

export function drawRightBorder(): SceneNode {
  return createGroup(
    { pivot: [1080, 1500], enter: { delay: 22, duration: 70, x: 350, fade: false } },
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
      createGroup({ x: 954, y: 884, scale: 0.7, rotation: -16 }, PINK_PEONY),
    ),
    drawLargeLeaves([
      { x: 1010, y: 1420, rotation: -160, scale: 1.5 },
      { x: 960, y: 1500, rotation: -170, scale: 1.6 },
      { x: 1050, y: 1300, rotation: -100, scale: 1.6 },
      { x: 960, y: 1560, rotation: -140, scale: 1.5 },
      { x: 900, y: 1610, rotation: 184, scale: 1.6 },
      { x: 1040, y: 1540, rotation: 100, scale: 1.3 },
    ]),
    createGroup({ x: 1030, y: 1130, scale: 0.62 }, YELLOW_ROSE),
    drawFloretCluster(1020, 1260),
    createGroup({ x: 1000, y: 1420, scale: 1.1, rotation: -20 }, RED_ROSE),
    createGroup({ x: 920, y: 1566, scale: 0.8 }, ANEMONE),
    createGroup({ x: 1056, y: 1590, scale: 0.7, rotation: -30 }, YELLOW_ROSE),
    createGroup({ x: 868, y: 1448, scale: 0.4 }, DAISY),
  );
}

export function drawTopCorners(): SceneNode[] {
  return [
    createGroup(
      { enter: { delay: 26, duration: 70, x: -60, y: -60 } },
      drawSprig('M30,80C10,180 80,260 60,350', { leafCount: 8, leafLength: 84, tones: FOREST }),
      drawBerrySprig('M60,100Q140,150 150,240', { berryCount: 7, stemColor: FOREST[0], color: RED[1], diameter: 18 }),
      drawLargeLeaves([
        { x: 60, y: 60, rotation: 22, scale: 1.6 },
        { x: 30, y: 100, rotation: 100, scale: 1.3 },
      ]),
      createGroup({ x: 56, y: 60, scale: 0.86 }, YELLOW_ROSE),
    ),
    createGroup(
      { enter: { delay: 34, duration: 70, x: 60, y: -60 } },
      drawSprig('M1050,80C1070,220 980,330 1016,470', { leafCount: 11, leafLength: 88, tones: SAGE, width: 20 }),
      drawLargeLeaves([
        { x: 1020, y: 50, rotation: 176, scale: 1.8 },
        { x: 1020, y: 90, rotation: 120, scale: 1.7 },
        { x: 1060, y: 120, rotation: 86, scale: 1.5 },
      ]),
      createGroup({ x: 1016, y: 66, scale: 0.98, rotation: -140 }, RED_PEONY),
      createGroup({ x: 1030, y: 214, scale: 0.44 }, DAISY),
    ),
  ];
}
