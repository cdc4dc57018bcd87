import {
  createEllipse,
  createGroup,
  createPolygon,
  createScallop,
  fillPath,
  getPolarPoint,
  strokePath,
  transformPath,
  unitePaths,
  type Placement,
  type Point,
  type SceneChild,
  type SceneNode,
  type Tones,
} from '../../kit';

export type Joint = [x: number, y: number, radius: number];

interface Hairstyle {
  back: string;
  front: string;
}

export interface Appearance {
  skin: Tones;
  hairColor: string;
  hairstyle: keyof typeof HAIRSTYLES;
}

export const LIGHT_SKIN: Tones = ['#d89070', '#f4bc98', '#f49484'];
export const TAN_SKIN: Tones = ['#a8603c', '#d08c5c', '#dc7058'];
export const DARK_SKIN: Tones = ['#70402c', '#a06440', '#bc5c48'];

const FEATURE_COLOR = '#2c1820';
const PARTED_FRINGE = 'M-44,-70C-58,-146 62,-152 50,-80Q38,-92 28,-108Q6,-84 -28,-80L-32,-68Z';
const HAIRSTYLES = {
  long: {
    back: 'M40,-110C66,-70 56,-30 30,-10L-20,0Q-40,36 -72,18Q-112,30 -122,-8C-84,-4 -92,-40 -72,-56C-52,-76 -64,-124 -10,-130Z',
    front: PARTED_FRINGE,
  },
  bun: { back: 'M-40,-104C-90,-110 -76,-172 -34,-158Q-12,-148 -18,-120Z', front: PARTED_FRINGE },
  curls: {
    back: createScallop({ x: -4, y: -92, radius: 68, lobeCount: 12, depth: 0.12 }),
    front: 'M-44,-76C-50,-146 56,-146 50,-88Q38,-88 32,-100Q18,-90 8,-101Q-4,-88 -16,-96Q-22,-76 -44,-76Z',
  },
  short: {
    back: 'M-40,-90Q-54,-60 -24,-38Z',
    front: 'M-42,-74C-62,-120 -20,-140 10,-134Q40,-148 56,-132C62,-100 20,-96 -18,-102Q-22,-84 -30,-70Z',
  },
} satisfies Record<string, Hairstyle>;

const getAngle = (from: Point | Joint, to: Point | Joint): number =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

/** Outline through `joints` whose half-width at each joint is its radius. */
export function createLimb(joints: Joint[]): string {
  const segments = joints.slice(1).map((end, index) => {
    const start = joints[index];
    const getCorner = ([x, y, radius]: Joint, degrees: number): Point => {
      const [offsetX, offsetY] = getPolarPoint(radius, getAngle(start, end) + degrees);
      return [x + offsetX, y + offsetY];
    };
    return createPolygon([getCorner(start, -90), getCorner(end, -90), getCorner(end, 90), getCorner(start, 90)]);
  });
  return unitePaths([...segments, ...joints.map(([x, y, radius]) => createEllipse({ x, y, radius }))].join(''));
}

/** Laughing face turned towards +x, 135 high, with the origin at the base of the neck. */
export function drawHead(
  { skin, hairColor, hairstyle }: Appearance,
  placement: Placement,
  ...accessories: SceneChild[]
): SceneNode {
  return createGroup(
    placement,
    fillPath(HAIRSTYLES[hairstyle].back, hairColor),
    fillPath('M-13,-40H15L19,4Q2,26 -18,4Z', skin[0]),
    fillPath(
      'M-40,-84C-40,-130 46,-132 47,-84Q51,-68 47,-58C42,-34 26,-24 10,-25Q-22,-27 -34,-56C-52,-54 -54,-78 -40,-78Z',
      skin[1],
    ),
    strokePath('M-12,-56h2M40,-59h1', skin[2], { width: 14 }),
    fillPath(HAIRSTYLES[hairstyle].front, hairColor),
    strokePath('M-7,-73q7,-9 14,0M26,-75q6,-9 13,0', FEATURE_COLOR, { width: 4 }),
    strokePath('M19,-69q8,9 -1,11', skin[0], { width: 3.5 }),
    fillPath('M2,-51Q17,-48 32,-53C30,-30 7,-29 2,-51Z', '#8c2034'),
    fillPath('M6,-49L29,-51Q20,-39 6,-49Z', '#ffffff'),
    ...accessories,
  );
}

/** Origin at the waist, shoulders at (±42, -108), base of the neck at (0, -128). */
export const TORSO = 'M-40,8C-34,-30 -56,-70 -54,-112Q-40,-128 0,-132Q40,-128 54,-112C58,-70 36,-30 42,8Z';

interface ArmOptions {
  joints: [shoulder: Point, elbow: Point, wrist: Point];
  skin: Tones;
  sleeveColor: string;
}

export function drawArm({ joints: [shoulder, elbow, wrist], skin, sleeveColor }: ArmOptions): SceneNode[] {
  const hand = transformPath('M-4,-8Q6,-12 12,-23Q21,-24 18,-12C44,-14 44,10 24,12Q8,14 -4,8Z', {
    x: wrist[0],
    y: wrist[1],
    rotation: getAngle(elbow, wrist),
  });
  return [
    fillPath(
      createLimb([
        [...elbow, 14],
        [...wrist, 9],
      ]) + hand,
      skin[1],
    ),
    fillPath(
      createLimb([
        [...shoulder, 19],
        [...elbow, 17],
      ]),
      sleeveColor,
    ),
  ];
}
