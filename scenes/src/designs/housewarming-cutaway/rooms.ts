import {
  brushPath,
  createBlob,
  createCrescent,
  createDots,
  createDrift,
  createDryBrush,
  createEllipse,
  createGroup,
  createHeart,
  createRectangle,
  createStripes,
  createWobble,
  drawBrushedShape,
  drawFlorets,
  drawShadedShape,
  fillPath,
  joinRange,
  mapRange,
  mirrorPath,
  samplePath,
  strokePath,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
} from '../../kit';
import { BLUE, BLUSH, CREAM, INK, MUSTARD, ROOF, TEAL, WOOD } from './palette';
import { drawChild, drawPainter } from './people';
import { drawHouseplant, drawMovingBox } from '../housewarming-shared/belongings';

const LEAF_PAINT = '#5c9060';

/** Every room has its origin at the left end of its floor and is 290 high. */
export const createWall = (width: number): string => createRectangle({ y: -290, width, height: 290 });

const drawPendant = (x: number, color: string): SceneNode[] => [
  fillPath(`M${x - 26},-226L${x - 90},-60H${x + 90}L${x + 26},-226Z`, '#ffffff', { opacity: 0.24 }),
  strokePath(`M${x},-290v40`, INK, { width: 3 }),
  fillPath(`M${x - 34},-224C${x - 30},-268 ${x + 30},-268 ${x + 34},-224Z`, color),
];

function drawPicture(placement: Placement, color: string): SceneNode {
  return createGroup(
    placement,
    fillPath('M-34,0H34V76H-34Z', CREAM),
    fillPath(`M-26,68L-8,36L6,54L14,44L26,68Z${createEllipse({ x: 12, y: 22, radius: 8 })}`, color),
    strokePath('M-34,0H34V76H-34ZM-14,0L0,-16L14,0', WOOD[0], { width: 5 }),
  );
}

export const drawLivingRoom = (): SceneChild[] => [
  fillPath(createWall(420), MUSTARD[1]),
  fillPath(createStripes(createWall(420), { width: 18 }), '#fad470'),
  drawPicture({ x: 100, y: -250 }, ROOF[1]),
  createGroup(
    { x: 190, y: -256, timeline: { keyframes: createWobble({ startFrame: 140, duration: 80, rotation: 16 }) } },
    drawPicture({ y: 16, scale: 0.8 }, TEAL[1]),
  ),
  drawBrushedShape(createRectangle({ x: 36, y: -146, width: 220, height: 100, cornerRadius: 30 }), {
    tones: TEAL,
    shadeWidth: 10,
  }),
  strokePath('M32,-88V-38H260V-88', TEAL[0], { width: 34 }),
  strokePath('M66,-62H138M160,-62H228', TEAL[2], { width: 22 }),
  strokePath('M46,-20L40,0M246,-20L252,0', WOOD[0], { width: 9 }),
  fillPath('M62,-124L112,-130L116,-76L66,-74Z', BLUSH[1]),
  fillPath(createHeart({ x: 204, y: -102, radius: 30, rotation: 10 }), ROOF[1]),
  createGroup(
    {
      x: 346,
      y: -80,
      timeline: {
        keyframes: [
          { frame: 10, scale: 1 },
          { frame: 34, scale: 0 },
          { frame: 70, scale: 0, easing: 'overshoot' },
          { frame: 104, scale: 1 },
        ],
      },
    },
    strokePath('M0,20V-110', INK, { width: 6 }),
    drawShadedShape('M-28,-176H28L48,-106H-48Z', { tones: ROOF, shadeWidth: 12 }),
    strokePath(createDots(samplePath('M-44,-102H44', { count: 7 })), CREAM, { width: 9 }),
  ),
  fillPath('M290,-88l-22,-26h40l14,26ZM402,-88l14,-28h-36l-10,28Z', WOOD[1]),
  createGroup({ x: 346, scale: 0.64 }, drawMovingBox()),
];

export const drawKitchen = (): SceneChild[] => [
  fillPath(createWall(300), '#c4e4d0'),
  strokePath(
    joinRange(10, (index) => `M${index * 30 + 15},-190V-100`) + joinRange(3, (index) => `M0,${index * 30 - 190}H300`),
    CREAM,
    { width: 3 },
  ),
  drawPendant(84, ROOF[1]),
  strokePath('M170,-216H284', WOOD[1], { width: 8 }),
  strokePath('M190,-220v-34M256,-220v-26', MUSTARD[0], { width: 24, cap: 'butt' }),
  strokePath('M223,-220v-44', BLUE[1], { width: 22, cap: 'butt' }),
  fillPath('M0,-104H300V0H0Z', BLUE[0]),
  strokePath('M14,-86h60v72h-60ZM88,-86h60v72h-60ZM62,-56v10M100,-56v10', BLUE[1], { width: 4 }),
  fillPath('M168,-110H286V0H168ZM0,-112H168V-100H0Z', CREAM),
  fillPath(createRectangle({ x: 184, y: -72, width: 86, height: 54, cornerRadius: 8 }), MUSTARD[0]),
  strokePath('M192,-92h1M216,-92h1M240,-92h1M262,-92h1', INK, { width: 10 }),
  strokePath('M40,-146h1M66,-152h1M90,-146h1', '#f08c2c', { width: 28 }),
  fillPath('M18,-142H112Q104,-112 65,-112T18,-142Z', TEAL[1]),
  createGroup(
    {
      x: 228,
      y: -110,
      timeline: { keyframes: createWobble({ startFrame: 30, duration: 70, rotation: 7, swingCount: 8 }) },
    },
    strokePath('M-20,-40C-24,-80 24,-80 20,-40M-26,-18L-48,-42', ROOF[0], { width: 7 }),
    drawShadedShape('M-34,0C-42,-64 42,-64 34,0Z', { tones: ROOF, shadeWidth: 8 }),
  ),
  createGroup(
    { x: 172, y: -160, timeline: { keyframes: createDrift({ x: -20, y: -60, duration: 120 }), cycles: 2, delay: 60 } },
    brushPath('M0,0q-16,-16 -2,-30t-6,-30', '#ffffff', { width: 12 }),
  ),
];

export function drawBedroom(): SceneChild[] {
  const quilt = 'M110,-108H316Q330,-108 330,-90V-26H110Z';
  return [
    fillPath(createWall(400), BLUSH[1]),
    drawFlorets(
      mapRange(24, (index): Point => [
        30 + (index % 6) * 62 + (Math.floor(index / 6) % 2) * 30,
        -262 + Math.floor(index / 6) * 54,
      ]),
      { radius: 10, color: CREAM, centerColor: BLUSH[0] },
    ),
    fillPath('M150,-256H270V-150H150Z', BLUE[0]),
    fillPath(createCrescent(createEllipse({ x: 212, y: -226, radius: 18 }), { x: -9, y: -6 }), MUSTARD[2]),
    strokePath('M150,-256H270V-150H150ZM150,-196H270M210,-196V-150', CREAM, { width: 6 }),
    fillPath(mirrorPath('M126,-266H172Q168,-214 144,-194L154,-138H126Z', { axisX: 210 }), TEAL[1]),
    strokePath('M32,-2V-170M336,-2V-116M32,-36H336', WOOD[0], { width: 14 }),
    fillPath('M40,-96H140V-40H40Z' + createBlob({ x: 80, y: -112, radius: 42, radiusY: 22 }), CREAM),
    createGroup({ x: 290, y: -98 }, drawChild()),
    fillPath(quilt, CREAM),
    ...[0, 90].map((rotation) => fillPath(createStripes(quilt, { width: 16, rotation }), ROOF[1], { opacity: 0.6 })),
    createGroup({ x: 368, scale: 0.5 }, drawHouseplant(BLUE)),
  ];
}

export const drawStudy = (): SceneChild[] => [
  fillPath(createWall(320), BLUE[2]),
  fillPath(
    `M0,-290H170V0H0Z${createDryBrush('M180,-280V-10', { spread: 50, count: 18, length: 120, width: 9 })}`,
    '#94b884',
  ),

  createGroup({ x: 256 }, drawPainter()),
  fillPath('M20,-230H130V0H20Z', WOOD[0]),
  ...[ROOF[1], MUSTARD[1], CREAM, TEAL[1]].map((color, colorIndex) =>
    strokePath(
      joinRange(
        6,
        (index) =>
          `M${38 + ((colorIndex + index * 3) % 4) * 12 + (index % 2) * 42},${-160 + Math.floor(index / 2) * 74}v${-42 - ((colorIndex * 5) % 14)}`,
      ),
      color,
      { width: 10, cap: 'butt' },
    ),
  ),
  strokePath('M20,-156H130M20,-82H130M20,-8H130', WOOD[2], { width: 7, cap: 'butt' }),
  fillPath('M150,-44H196V0H150Z', CREAM),
  fillPath('M150,-44H196V-30q-8,16 -14,0q-8,24 -16,0H150Z', LEAF_PAINT),
];
