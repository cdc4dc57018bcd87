import {
  createEllipse,
  createHeart,
  createRectangle,
  createScallop,
  createStar,
  createStripes,
  fillPath,
  joinRange,
  mapRange,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  type Point,
  type SceneNode,
} from '../../kit';
import { BLUE, CREAM, PEACH, SAGE, WOOD, YOLK } from './palette';

const PATCH_SIZE = 135;
const SQUARE = 'M-68,-68H68V68H-68Z';
const BORDER_CELLS: Point[] = [
  ...mapRange(7, (index): Point => [index, 0]),
  ...mapRange(11, (index): Point => [7, index]),
  ...mapRange(7, (index): Point => [7 - index, 11]),
  ...mapRange(11, (index): Point => [0, 11 - index]),
];

/** Each patch is a list of layers: path data around the origin, colour and opacity. */
const PATCHES: [data: string, color: string, opacity?: number][][] = [
  [
    [SQUARE, PEACH[1]],
    [createHeart({ y: 2, radius: 44 }), CREAM],
    [createHeart({ y: 2, radius: 22 }), PEACH[0]],
  ],
  [
    [SQUARE, CREAM],
    [joinRange(3, (index) => `M${index * 45 - 56},-68h22V68h-22Z`), SAGE[1], 0.6],
    [joinRange(3, (index) => `M-68,${index * 45 - 56}H68v22H-68Z`), SAGE[1], 0.6],
  ],
  [
    [SQUARE, BLUE[1]],
    [createStar({ radius: 62, pointCount: 8, innerRatio: 0.56 }), CREAM],
    [createStar({ radius: 26, pointCount: 4, innerRatio: 0.7 }), YOLK[1]],
  ],
  [
    [SQUARE, YOLK[1]],
    [
      joinRange(9, (index) =>
        createEllipse({ x: (index % 3) * 42 - 42, y: Math.floor(index / 3) * 42 - 42, radius: 9 }),
      ),
      CREAM,
    ],
  ],
  [
    [SQUARE, PEACH[2]],
    [repeatRadially('M0,0V-68H68Z', { count: 4, error: 0 }), PEACH[0]],
  ],
  [
    [SQUARE, SAGE[1]],
    [createScallop({ radius: 46, lobeCount: 7, depth: 0.5, error: 0.02 }), CREAM],
    [createEllipse({ radius: 14 }), YOLK[0]],
  ],
  [
    [SQUARE, CREAM],
    [createStripes(SQUARE, { width: 13, rotation: 45 }), BLUE[1]],
  ],
];

/** The last cell adjoins the first, which the plain sequence would give the same patch. */
const getPatchIndex = (cellIndex: number): number =>
  cellIndex === BORDER_CELLS.length - 1 ? 3 : cellIndex % PATCHES.length;

export function drawQuilt(): SceneNode[] {
  const centers = BORDER_CELLS.map(([column, row]) => ({
    x: (column + 0.5) * PATCH_SIZE,
    y: (row + 0.5) * PATCH_SIZE,
  }));
  const binding = createRectangle({ x: 135, y: 135, width: 810, height: 1350, cornerRadius: 8 });
  const stitches = samplePath(binding, { count: 150 }).map(({ x, y, angle }) => ({ x, y, rotation: angle }));
  return [
    ...PATCHES.flatMap((layers, patchIndex) =>
      layers.map(([data, color, opacity]) =>
        fillPath(
          repeatPath(
            data,
            centers.filter((_, index) => getPatchIndex(index) === patchIndex),
          ),
          color,
          { opacity },
        ),
      ),
    ),
    fillPath(repeatPath('M68,-68V68H-68Q58,62 58,52Q62,40 68,-68Z', centers), WOOD[0], { opacity: 0.2 }),
    strokePath(
      repeatPath(
        joinRange(5, (index) => `M${index * 27 - 60},-63v-10l12,10M-63,${index * 27 - 60}h-10l10,12`),
        centers,
      ),
      WOOD[0],
      { width: 2.5, opacity: 0.7 },
    ),
    strokePath(binding, CREAM, { width: 26 }),
    strokePath(repeatPath('M-6,0H6', stitches), PEACH[0], { width: 4 }),
  ];
}
