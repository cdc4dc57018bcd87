import {
  createDryBrush,
  createGroup,
  drawCloudBank,
  drawDaisy,
  drawFlorets,
  drawFlutteringButterfly,
  drawLeaves,
  drawPaintedBand,
  drawSpike,
  fillPath,
  scatterPoints,
  stampPath,
  strokePath,
  type DesignSource,
  type Placement,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';
import { drawDuckFamily } from './ducks';
import { drawLaundry } from './laundry';
import { BLUE, CREAM, PEACH, SAGE, SKY, YOLK } from './palette';
import { drawQuilt } from './quilt';

function drawMeadow(): SceneChild[] {
  const ground = 'M150,1180H930V1470H150Z';
  return [
    drawPaintedBand('M-20,600Q540,540 1100,590', { color: '#bcdcea' }),
    drawPaintedBand('M-20,800Q540,840 1100,780', { color: '#9ccae2' }),
    createGroup(
      { oscillate: { x: 16 } },
      drawCloudBank('M100,960Q220,920 340,990', { count: 5, radius: 60, tones: [SKY, CREAM, '#ffffff'] }),
      drawCloudBank('M780,970Q880,900 1000,920', { count: 6, radius: 54, tones: [SKY, CREAM, '#ffffff'] }),
    ),
    drawPaintedBand('M-20,1010C300,960 600,1080 1100,950', { color: SAGE[2], markCount: 12 }),
    drawCloudBank('M100,1090Q540,1170 980,1060', { count: 13, radius: 62, tones: ['#376c54', SAGE[0], SAGE[1]] }),
    drawLeaves(
      scatterPoints('M140,1050Q540,1130 940,1030V1150H140Z', { count: 60, minDistance: 26 }).map(([x, y]) => ({
        x,
        y,
        rotation: -90 + Math.sin(x) * 70,
        scale: 0.42,
      })),
      { tones: ['#376c54', '#62986c', SAGE[2]], width: 30 },
    ),
    drawPaintedBand('M-20,1160Q540,1190 1100,1150', { color: SAGE[1], markCount: 20 }),
    fillPath(createDryBrush('M200,1340H900M340,1456H680', { spread: 30, count: 16, length: 150, width: 9 }), SAGE[0]),
    strokePath(
      stampPath('M-10,-14L-3,0L0,-20L4,0L12,-14', scatterPoints(ground, { count: 36, minDistance: 56 }), {
        rotationError: 10,
      }),
      SAGE[2],
      { width: 3 },
    ),
    drawFlorets(scatterPoints('M150,1060H930V1140H150Z', { count: 16, minDistance: 44 }), {
      radius: 12,
      color: PEACH[2],
      centerColor: PEACH[0],
    }),
  ];
}

function drawButterfly(placement: Placement, tones: Tones): SceneNode {
  return createGroup(
    { ...placement, enter: { delay: 70, scale: 0 }, oscillate: { x: 12, y: 16, cycles: 2 } },
    drawFlutteringButterfly(tones),
  );
}

function drawDaisyClump(placement: Placement): SceneNode {
  const daisy = drawDaisy({ petalColor: CREAM, centerColor: YOLK[1], shadeColor: YOLK[0] });
  return createGroup(
    { ...placement, enter: { delay: 14, scale: 0 }, oscillate: { rotation: 3 } },
    drawSpike('M10,0Q0,-120 20,-230', { rowCount: 9, floretLength: 30, tones: BLUE, stemColor: SAGE[0] }),
    drawLeaves(
      [-110, -70, -40, -14].map((rotation) => ({ rotation, scale: 1.3 })),
      { tones: ['#2c5c48', SAGE[0], SAGE[2]], width: 18 },
    ),
    createGroup({ x: 44, y: -84, scale: 0.42 }, daisy),
    createGroup({ x: 104, y: -30, scale: 0.32 }, daisy),
  );
}

export const design: DesignSource = {
  occasionId: 'baby-shower',
  name: 'Nearly hatched',
  description:
    'Tiny clothes dry on a line inside a patchwork quilt, while a duck and her ducklings watch an egg hatch in the laundry basket.',
  titleColor: '#2f5486',
  accentColor: '#a04434',
  backgroundColor: SKY,
  focusY: 900,
  drawScene: () => [
    drawMeadow(),
    drawLaundry(),
    drawDuckFamily(),
    drawButterfly({ x: 820, y: 850, rotation: -20, scale: 0.6 }, PEACH),
    drawButterfly({ x: 290, y: 840, rotation: 24, scale: 0.5 }, YOLK),
    drawDaisyClump({ x: 160, y: 1486 }),
    drawDaisyClump({ x: 930, y: 1490, scaleX: -1, scale: 0.85 }),
    drawQuilt(),
  ],
};
