import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createDryBrush,
  createGroup,
  createRandom,
  fillPath,
  intersectPaths,
  joinRange,
  roughenPath,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type SceneNode,
} from '../../kit';
import { drawCandles } from './candles';
import { ANEMONE, DAISY, drawLargeLeaves, RED_ROSE } from './flowers';
import { CREAM, FOREST, GOLD, JADE, PINK, RED, YELLOW } from './palette';

/** Tier silhouette with the origin at the centre of its top face. */
const createTier = (radius: number, height: number): string =>
  `M${-radius},6C${-radius},${-radius * 0.17} ${radius},${-radius * 0.19} ${radius + 1},3C${radius + 6},${height * 0.4} ${radius - 2},${height * 0.7} ${radius + 4},${height}C${radius * 0.8},${height + radius * 0.2} ${-radius * 0.8},${height + radius * 0.21} ${-radius - 5},${height + 2}C${-radius + 1},${height * 0.6} ${-radius - 6},${height * 0.3} ${-radius},6Z`;
const createRim = (radius: number, y: number): string =>
  `M${-radius},${y}C${-radius * 0.8},${y + radius * 0.2} ${radius * 0.8},${y + radius * 0.2} ${radius},${y - 2}`;

interface PipingOptions {
  count: number;
  size: number;
  color: string;
  shadeColor: string;
}

/** Bead border of round-capped segments; three paths regardless of `count`. */
function drawPiping(path: string, { count, size, color, shadeColor }: PipingOptions): SceneNode[] {
  const samples = samplePath(path, { count });
  const createBeads = (offsetX: number, offsetY: number): string =>
    createDots(
      samples.map(({ x, y }) => [x + offsetX - 1, y + offsetY - 1]),
      { deltaX: 3, deltaY: 2 },
    );
  return [
    strokePath(createBeads(1, 3), shadeColor, { width: size * 1.9 }),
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
  const createSwags = (drop: number): string[] =>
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
    ...drawPiping(createRim(248, 178), { count: 17, size: 18, color: CREAM, shadeColor: '#e6b9a2' }),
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
    ...drawPiping(createRim(180, 150), { count: 15, size: 14, color: RED[1], shadeColor: RED[0] }),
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
    ...drawPiping(createRim(122, 122), { count: 12, size: 12, color: PINK[1], shadeColor: PINK[0] }),
  ];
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

export function drawCake(): SceneNode {
  const strawberry = drawStrawberry();
  return createGroup(
    { x: -43, y: -40, scale: 1.08 },
    createGroup({ x: 540, y: 1216, enter: { delay: 0, y: 40 } }, drawStand()),
    createGroup({ x: 540, y: 1030, enter: { delay: 10, duration: 36, y: -70 } }, drawBottomTier()),
    createGroup(
      { x: 537, y: 876, rotation: -1.2, enter: { delay: 22, duration: 36, y: -70 } },
      drawMiddleTier(),
      createGroup({ x: -214, y: 168, scale: 1, rotation: -14 }, strawberry),
      drawLargeLeaves([
        { x: 190, y: 150, rotation: -62, scale: 0.8 },
        { x: 200, y: 160, rotation: 20, scale: 0.8 },
        { x: 150, y: 180, rotation: 170, scale: 0.7 },
      ]),
      createGroup({ x: 196, y: 146, scale: 0.5, rotation: 20 }, RED_ROSE),
      createGroup({ x: 140, y: 178, scale: 0.3 }, DAISY),
    ),
    createGroup(
      { x: 542, y: 752, rotation: 1.4, enter: { delay: 34, duration: 36, y: -70, scale: 0 } },
      drawTopTier(),
      createGroup({ x: 150, y: 130, scale: 0.85, rotation: 14 }, strawberry),
      drawLargeLeaves([
        { x: -146, y: 116, rotation: -124, scale: 0.7 },
        { x: -146, y: 124, rotation: 160, scale: 0.66 },
      ]),
      createGroup({ x: -140, y: 116, scale: 0.46 }, ANEMONE),
      drawCandles(),
    ),
  );
}
