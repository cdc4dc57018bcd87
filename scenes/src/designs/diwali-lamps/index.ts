import {
  CANVAS_WIDTH,
  createBlob,
  createDots,
  createDryBrush,
  createGroup,
  createRandom,
  drawGlow,
  drawTwinkle,
  fillPath,
  intersectPaths,
  mapRange,
  mirrorPath,
  samplePath,
  scatterPoints,
  stampPath,
  strokePath,
  transformPath,
  type DesignSource,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawLotus, drawStrand, drawToran } from './flowers';
import { drawDiya, drawEmbers, drawLantern, drawSmallDiyas } from './lamps';
import { drawHalo, drawRangoli } from './mandalas';
import { CLAY, CREAM, GOLD, ORANGE, PLUM, YELLOW } from './palette';

const mirrorAcrossCanvas = (data: string): string => mirrorPath(data, { axisX: CANVAS_WIDTH / 2 });

function drawArch(): SceneNode[] {
  const random = createRandom('arch');
  const archLine =
    'M540,122C520,156 480,158 440,176C390,130 300,140 276,196C204,170 140,220 154,292C92,310 72,390 112,436C76,470 76,530 108,560L106,1190';
  const archHalf = archLine + 'H-10V-10H546V124Z';
  const printPoints = [...mapRange(7, (index) => [index % 2 ? 62 : 30, 770 + index * 60]), [108, 214]];
  const createPrint = (data: string): string =>
    mirrorAcrossCanvas(
      printPoints.map(([x, y]) => transformPath(data, { x, y, rotation: random.getJitter(8) })).join(''),
    );
  return [
    fillPath(mirrorAcrossCanvas(archHalf), '#9c1c4c'),
    fillPath(
      mirrorAcrossCanvas(createDryBrush('M50,100V1180', { spread: 70, count: 26, length: 160, width: 6 })),
      '#b42c58',
    ),
    strokePath(mirrorAcrossCanvas(archLine), GOLD, { width: 30 }),
    strokePath(mirrorAcrossCanvas(archLine), '#0f6a6c', { width: 21 }),
    strokePath(mirrorAcrossCanvas(createDots(samplePath(archLine, { count: 72 }))), CREAM, { width: 7 }),
    fillPath(
      createPrint(
        'M0,2Q-11,-10 0,-24Q11,-10 0,2ZM0,8Q-16,8 -19,-8Q-4,-6 0,8ZM0,8Q16,8 19,-8Q4,-6 0,8ZM0,10Q-5,16 0,22Q5,16 0,10Z',
      ),
      GOLD,
      { opacity: 0.9 },
    ),
  ];
}

function drawFloor(): SceneNode[] {
  return [
    fillPath('M0,1176Q540,1166 1080,1178V1620H0Z', PLUM),
    fillPath(
      intersectPaths(createBlob({ x: 540, y: 1356, radius: 490, radiusY: 256, error: 0.01 }), 'M0,1178H1080V1620H0Z') +
        createDryBrush('M40,1280C0,1720 1080,1720 1040,1280', { spread: 50, count: 40, length: 150, width: 7 }),
      '#541646',
    ),
    ...[ORANGE[1], YELLOW[1]].map((color) =>
      fillPath(
        stampPath(
          'M-9,0Q0,-9 10,-4Q8,0 10,4Q0,8 -9,0Z',
          scatterPoints(
            'M10,1260H90V1440L10,1480ZM1070,1260H990V1440L1070,1480ZM240,1560L420,1610H240ZM840,1560L660,1610H840Z',
            { count: 11, minDistance: 40, seed: color },
          ),
        ),
        color,
      ),
    ),
  ];
}

function drawStars(): SceneNode[] {
  const positions = [
    [300, 560],
    [392, 606],
    [730, 620],
    [790, 540],
    [176, 940],
    [910, 900],
  ];
  return positions.map(([x, y], index) => drawTwinkle({ x, y, radius: 9 + (index % 3) * 2, color: YELLOW[2] }));
}

function drawScene(): SceneChild[] {
  const lotus = drawLotus();
  return [
    fillPath(
      createDryBrush(createBlob({ x: 540, y: 976, radius: 466, error: 0.01 }), {
        spread: 40,
        count: 50,
        length: 200,
        width: 9,
      }),
      '#2b1750',
    ),
    createGroup({ x: 540, y: 976, enter: { delay: 44, duration: 76, scale: 0.4, rotation: -20 } }, drawHalo()),
    drawLantern(190, 660, 0.1),
    drawLantern(892, 620, 0.6),
    drawArch(),
    drawFloor(),
    drawStars(),
    drawEmbers(),
    createGroup(
      { x: 540, y: 1352, scaleY: 0.39, scaleX: 0.7, enter: { delay: 0, duration: 100, rotation: -30, scale: 0.7 } },
      drawRangoli(),
    ),
    createGroup(
      { x: 540, y: 1150, scale: 1.14, enter: { delay: 12, y: 40 } },
      drawGlow({ y: -140, radius: 150, color: '#ff9a3a', opacity: 0.6 }),
      drawDiya(CLAY, { index: 0, isDetailed: true }),
    ),
    createGroup(
      { enter: { delay: 30, y: 60 } },
      createGroup({ x: 120, y: 1222, rotation: 8, scale: 1.02 }, lotus),
      createGroup({ x: 962, y: 1220, rotation: -9, scale: 1.06 }, lotus),
    ),
    drawSmallDiyas(),
    drawStrand(44, 0),
    drawStrand(1036, 0.5),
    drawToran(),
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
