import {
  brushPath,
  clipLines,
  createBlob,
  createDots,
  createDryBrush,
  createGroup,
  createPopIn,
  createRectangle,
  createStripes,
  drawFlorets,
  fillPath,
  joinRange,
  mapRange,
  roughenPath,
  scatterPoints,
  strokePath,
  transformPath,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { COBALT, CREAM, GOLD, GREEN, INK, PINK, TOMATO } from './palette';

interface BoxOptions {
  width: number;
  height: number;
  tones: Tones;
  ribbon: Tones;
  drawPattern: (outline: string) => SceneNode;
}

export function drawBow([dark, base, light]: Tones): SceneNode[] {
  return [
    fillPath('M-4,0Q-40,30 -74,62L-52,62L-44,84Q-14,44 6,4ZM4,0Q44,22 84,48L62,54L58,76Q22,44 -4,6Z', dark),
    fillPath('M0,0C-30,-70 -104,-96 -108,-46C-110,-4 -50,10 0,0ZM0,0C26,-76 100,-104 108,-54C114,-10 50,10 0,0Z', base),
    fillPath('M-8,-4C-36,-34 -80,-44 -84,-24C-76,-6 -40,-2 -8,-4ZM8,-4C34,-38 78,-50 84,-30C78,-10 40,-2 8,-4Z', dark),
    brushPath('M-36,-44Q-70,-74 -94,-62M34,-48Q64,-80 92,-70', light, { width: 8 }),
    fillPath(createBlob({ y: -6, radius: 20, radiusY: 18 }), base),
  ];
}

/** The origin is the centre of the bottom edge. */
export function drawOpenBox({ width, height, tones, ribbon, drawPattern }: BoxOptions): SceneNode[] {
  const outline = createRectangle({ x: -width / 2, y: -height, width, height });
  const shade = createRectangle({ x: width * 0.36, y: -height, width: width * 0.14, height });
  return [
    fillPath(roughenPath(outline, { step: 30 }), tones[1]),
    drawPattern(outline),
    fillPath(
      shade +
        createDryBrush(`M${width * 0.34},${-height}V0`, { spread: width / 8, count: 12, length: height / 2, width: 6 }),
      tones[0],
      { opacity: 0.5 },
    ),
    strokePath(`M0,0V${-height}`, ribbon[1], { width: width / 7, cap: 'butt' }),
    strokePath(`M${-width / 20},0V${-height}M${width / 20},0V${-height}`, ribbon[2], { width: 3, cap: 'butt' }),
  ];
}

function drawGift(options: BoxOptions): SceneNode[] {
  const { width, height, tones, ribbon } = options;
  return [
    ...drawOpenBox(options),
    strokePath(`M${-width / 2},${34 - height}h${width}`, INK, { width: 18, opacity: 0.2, cap: 'butt' }),
    fillPath(
      createRectangle({ x: -width / 2 - 10, y: -height - 8, width: width + 20, height: 42, cornerRadius: 4 }),
      tones[1],
    ),
    strokePath(`M0,${-height - 8}v42`, ribbon[1], { width: width / 7, cap: 'butt' }),
    createGroup({ y: -height - 10, scale: width / 280 }, drawBow(ribbon)),
  ];
}

const drawStripedPaper = (outline: string): SceneNode =>
  fillPath(createStripes(outline, { width: 20, gap: 24, rotation: 40 }), CREAM);

function drawDottedPaper(outline: string): SceneNode {
  return strokePath(
    createDots(scatterPoints(transformPath(outline, { scale: 0.86, y: -10 }), { count: 30, minDistance: 40 })),
    CREAM,
    { width: 16 },
  );
}

function drawPlaidPaper(outline: string): SceneNode {
  return strokePath(
    clipLines(
      joinRange(7, (index) => `M${index * 44 - 132},10V-400M-200,${-index * 44 - 20}H200`),
      outline,
    ),
    CREAM,
    { width: 5, opacity: 0.8, cap: 'butt' },
  );
}

export function drawFloralPaper(): SceneNode {
  const points = mapRange(16, (index): Point => [
    [-176, -84, 84, 176][index % 4],
    -300 + Math.floor(index / 4) * 78 + (index % 2) * 34,
  ]);
  return createGroup({}, drawFlorets(points, { radius: 25, color: CREAM, centerColor: TOMATO[1] }));
}

export function drawGiftPiles(): SceneNode[] {
  const gifts: [Placement, BoxOptions][] = [
    [
      { x: 190, y: 1440 },
      { width: 250, height: 220, tones: GREEN, ribbon: PINK, drawPattern: drawPlaidPaper },
    ],
    [
      { x: 900, y: 1450 },
      { width: 220, height: 300, tones: TOMATO, ribbon: GOLD, drawPattern: drawStripedPaper },
    ],
    [
      { x: 84, y: 1630, rotation: -6 },
      { width: 240, height: 170, tones: GOLD, ribbon: COBALT, drawPattern: drawStripedPaper },
    ],
    [
      { x: 1010, y: 1640, rotation: 7 },
      { width: 230, height: 160, tones: COBALT, ribbon: PINK, drawPattern: drawDottedPaper },
    ],
    [
      { x: 770, y: 1570, rotation: -4 },
      { width: 170, height: 130, tones: PINK, ribbon: GREEN, drawPattern: drawDottedPaper },
    ],
  ];
  return gifts.map(([placement, options], index) =>
    createGroup({ ...placement, enter: createPopIn(20 + index * 7, { duration: 32 }) }, drawGift(options)),
  );
}
