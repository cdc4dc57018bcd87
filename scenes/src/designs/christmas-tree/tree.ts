import {
  createDots,
  createDryBrush,
  createGroup,
  createPopIn,
  createRandom,
  createStar,
  fillPath,
  intersectPaths,
  mapRange,
  repeatRadially,
  samplePath,
  scatterPoints,
  strokePath,
  transformPath,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { drawBaubles } from '../christmas-shared/ornaments';
import { CREAM, FIR, GOLD, LIT_FIR, PINK, RED } from '../christmas-shared/palette';

const TIERS = [
  { top: 1030, bottom: 1290, halfWidth: 400 },
  { top: 910, bottom: 1146, halfWidth: 332 },
  { top: 800, bottom: 1006, halfWidth: 260 },
  { top: 710, bottom: 880, halfWidth: 186 },
  { top: 626, bottom: 768, halfWidth: 112 },
];

function drawTier({ top, bottom, halfWidth }: (typeof TIERS)[number]): SceneNode[] {
  const random = createRandom(top);
  const tips = samplePath(`M${halfWidth},${bottom - 26}Q0,${bottom + halfWidth * 0.3} ${-halfWidth},${bottom - 26}`, {
    count: Math.round(halfWidth / 26) + 2,
  });
  const hem = tips.slice(1).map(({ x, y }, index) => {
    const notchX = (x + tips[index].x) * 0.46;
    const notchY = y - random.getBetween(24, 40);
    return `Q${notchX + 10},${y - 6} ${notchX},${notchY}Q${notchX - 8},${y - 6} ${x},${y}`;
  });
  const outline = `M0,${top - 24}Q${halfWidth * 0.42},${bottom - 60} ${halfWidth},${bottom - 26}${hem.join('')}Q${-halfWidth * 0.42},${bottom - 60} 0,${top - 24}Z`;
  const bristles = tips
    .map(({ x, y }) => `M${x * 0.66},${y - 70}Q${x * 0.74},${y - 40} ${x * 0.94},${y - 12}`)
    .join('');
  return [
    fillPath(transformPath(outline, { y: 26 + bottom * 0.06, scale: 0.94 }), FIR[0]),
    fillPath(outline, FIR[1]),
    fillPath(
      intersectPaths(createDryBrush(bristles, { spread: 34, count: 6, length: 60, width: 7 }), outline),
      LIT_FIR[1],
    ),
  ];
}

function drawDecorations(): SceneChild[] {
  const swags = [
    'M-60,780Q10,830 88,812',
    'M-116,916Q-10,960 112,896',
    'M-150,1024Q30,1106 206,1054',
    'M-270,1194Q0,1250 204,1140',
  ];
  const lights = scatterPoints('M0,670L360,1290H-360Z', { count: 66, minDistance: 46 });
  const createPlacements = (points: Point[]): Placement[] =>
    points.map(([x, y]) => ({ x: x * 1.18, y, scale: 0.38 + (y - 600) / 2000 }));
  return [
    createGroup(
      { enter: { delay: 44, duration: 30 } },
      strokePath(
        swags
          .map((swag, index) => createDots(samplePath(transformPath(swag, { scaleX: 1.2 }), { count: 11 + index * 7 })))
          .join(''),
        CREAM,
        {
          width: 13,
        },
      ),
    ),
    mapRange(3, (phase) => {
      const dots = createDots(lights.filter((_, index) => index % 3 === phase));
      return createGroup(
        { enter: { delay: 66 + phase * 10, duration: 20 }, oscillate: { opacity: 0.55, cycles: 2, phase: phase / 3 } },
        strokePath(dots, GOLD[1], { width: 28, opacity: 0.35 }),
        strokePath(dots, GOLD[2], { width: 15 }),
      );
    }),
    createGroup(
      { enter: { delay: 48, y: -40, easing: 'overshoot' } },
      drawBaubles(
        createPlacements([
          [26, 748],
          [-84, 862],
          [96, 982],
          [-130, 1116],
          [44, 1268],
          [-272, 1244],
        ]),
        RED,
      ),
      drawBaubles(
        createPlacements([
          [70, 862],
          [-40, 1000],
          [130, 1126],
          [-90, 1270],
        ]),
        GOLD,
      ),
      drawBaubles(
        createPlacements([
          [-36, 736],
          [-4, 884],
          [-160, 984],
          [4, 1146],
          [-228, 1124],
          [180, 986],
        ]),
        PINK,
      ),
    ),
  ];
}

export function drawTree(): SceneNode {
  const star = createStar({ radius: 76, innerRatio: 0.5 });
  return createGroup(
    { x: 530 },
    fillPath('M-34,1240H34V1380H-34Z', '#5a3024'),
    TIERS.map((tier, index) =>
      createGroup({ pivot: [0, tier.bottom], enter: createPopIn(6 + index * 7, { duration: 36 }) }, drawTier(tier)),
    ),
    drawDecorations(),
    createGroup(
      { y: 612, enter: { delay: 76, duration: 40, scale: 0, rotation: -140 }, oscillate: { scale: 0.05, cycles: 2 } },
      strokePath(repeatRadially('M0,58V84', { count: 5, error: 0 }), GOLD[2], { width: 5 }),
      fillPath(star, GOLD[1]),
      fillPath(repeatRadially('M0,0V-76L22,-31Z', { count: 5, error: 0 }), GOLD[0]),
    ),
  );
}
