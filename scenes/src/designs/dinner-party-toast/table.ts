import {
  brushPath,
  createBlob,
  createDrift,
  createDryBrush,
  createGroup,
  createPolygon,
  createPopIn,
  createWobble,
  drawFlame,
  drawFlorets,
  drawLeaves,
  drawPeony,
  drawRose,
  drawShadedShape,
  drawSprig,
  fillPath,
  mapRange,
  mirrorPath,
  strokePath,
  toPoint,
  type Placement,
  type SceneNode,
} from '../../kit';
import { getTablePlacement } from './toast';
import { drawFig, drawGrapes, drawPear } from './harvest';
import { BLUSH, CORAL, CREAM, GOLD, GRAPE, SAGE, TEAL, VINE } from './palette';

function createTableStrip(fromOffset: number, toOffset: number): string {
  const corners = [
    getTablePlacement(0.29, fromOffset),
    getTablePlacement(0.29, toOffset),
    getTablePlacement(1.01, toOffset),
    getTablePlacement(1.01, fromOffset),
  ];
  return createPolygon(corners.map(toPoint));
}

export const drawCloth = (): SceneNode[] => [
  fillPath('M360,1010H720L1170,1630H-90Z', '#c89878'),
  fillPath(createTableStrip(-1, 1), CREAM),
  fillPath(
    createDryBrush('M400,1130H680M260,1300H820M120,1520H960', { spread: 70, count: 14, length: 150, width: 5 }),
    '#f0d4b0',
  ),
  fillPath(createTableStrip(-0.27, 0.27), BLUSH[1]),
  fillPath(createTableStrip(-0.24, -0.21) + createTableStrip(0.21, 0.24), CORAL[1]),
];

export const drawCenterpiece = (): SceneNode =>
  createGroup(
    { x: 540, y: 1250, scale: 0.9, enter: createPopIn(30) },
    drawLeaves(
      mapRange(11, (index) => ({ y: -20, rotation: index * 24 - 210, scale: index % 2 ? 1.3 : 1.05 })),
      { tones: VINE, width: 18 },
    ),
    createGroup({ y: -70, scale: 0.56 }, drawPeony({ tones: BLUSH, centerColor: GOLD[2] })),
    createGroup({ x: -46, y: -6, scale: 0.46 }, drawRose({ tones: CORAL, centerColor: GOLD[2] })),
    createGroup({ x: 44, y: -4, scale: 0.44 }, drawRose({ tones: GOLD, centerColor: CORAL[0] })),
  );

export function drawTaper(placement: Placement & { x: number }, height: number): SceneNode {
  const { x } = placement;
  const holder =
    'M-26,-130H26Q26,-106 9,-100Q24,-82 9,-66V-36Q16,-16 52,-8V4H-52V-8Q-16,-16 -9,-36V-66Q-24,-82 -9,-100Q-26,-106 -26,-130Z';
  return createGroup(
    placement,
    drawShadedShape(`M-15,-128L-10,${-height}H10L15,-128Z`, { tones: TEAL, shadeWidth: 7 }),
    drawShadedShape(holder, { tones: GOLD, shadeWidth: 8 }),
    createGroup(
      {
        y: -height - 6,
        scale: 0.72,
        enter: { delay: 60 + x / 40, duration: 26, scale: 0 },
        oscillate: { rotation: 6, scaleY: 0.08, cycles: 3, phase: x / 400 },
      },
      fillPath(createBlob({ y: -42, radius: 62, radiusY: 74, error: 0.03 }), GOLD[1], { opacity: 0.25 }),
      drawFlame([CORAL[2], GOLD[2], '#ffffff']),
    ),
  );
}

export function drawRoast(): SceneNode {
  const pot = 'M-170,-130H170L158,-24Q154,6 120,6H-120Q-154,6 -158,-24Z';
  const steam = [-110, 120].map((x, index) =>
    createGroup(
      {
        x,
        y: -176,
        timeline: {
          keyframes: createDrift({ y: -60, x: x / 6, duration: 120 }),
          cycles: 2,
          delay: index * 60,
          playsInIntro: true,
        },
      },
      brushPath('M0,0c-26,-26 26,-44 0,-76', CREAM, { width: 13 }),
    ),
  );
  return createGroup(
    { x: 540, y: 1550, scale: 0.98, enter: createPopIn(16) },
    steam,
    strokePath(mirrorPath('M160,-104h44v22h-44'), TEAL[0], { width: 13 }),
    drawShadedShape(pot, { tones: TEAL, shadeWidth: 24, highlight: 'M-146,-110L-136,-20' }),
    drawFlorets(
      [
        [-84, -62],
        [0, -58],
        [84, -62],
      ],
      { radius: 26, color: CREAM, centerColor: CORAL[1] },
    ),
    strokePath('M-42,-60h1M42,-60h1', GOLD[1], { width: 10 }),
    createGroup(
      { y: -130, timeline: { keyframes: createWobble({ startFrame: 140, duration: 60, rotation: 4 }) } },
      strokePath('M-14,-66h28', GOLD[1], { width: 22 }),
      drawShadedShape('M-176,0C-150,-76 150,-76 176,0Z', {
        tones: TEAL,
        shadeWidth: 12,
        highlight: 'M-130,-18Q-70,-48 10,-44',
      }),
      strokePath('M-176,0H176', GOLD[1], { width: 11 }),
    ),
  );
}

export function drawCornerArrangements(): SceneNode {
  const drawFoliage = (stems: string[]): SceneNode[][] =>
    stems.map((stem, index) => drawSprig(stem, { leafCount: 8, leafLength: 92, tones: index % 2 ? SAGE : VINE }));
  return createGroup(
    { enter: { delay: 12, duration: 60, y: 380, fade: false } },
    drawFoliage([
      'M0,1600Q10,1460 50,1360',
      'M100,1640Q260,1570 400,1610',
      'M1080,1600Q1070,1460 1030,1380',
      'M980,1640Q820,1580 690,1616',
    ]),
    drawPear({ x: 270, y: 1620, rotation: 10 }),
    createGroup({ x: 50, y: 1560, scale: 1.05, rotation: 16 }, drawPeony({ tones: BLUSH, centerColor: GOLD[2] })),
    createGroup({ x: 170, y: 1620, scale: 0.7 }, drawRose({ tones: CORAL, centerColor: GOLD[2] })),
    drawGrapes({ x: 980, y: 1540, rotation: 70 }, GRAPE),
    createGroup({ x: 1030, y: 1570, scale: 0.95 }, drawRose({ tones: CORAL, centerColor: GOLD[2] })),
    drawFig({ x: 830, y: 1630, rotation: -14 }),
  );
}
