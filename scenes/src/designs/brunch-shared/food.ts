import {
  brushPath,
  createCrescent,
  createDots,
  createDrift,
  createEllipse,
  createGroup,
  createHeart,
  createStar,
  drawBrushedShape,
  fillPath,
  mirrorPath,
  repeatPath,
  repeatRadially,
  samplePath,
  strokePath,
  transformPath,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { BLUE, CREAM, CRUMB, CRUST, LEAF, ORANGE, RED, YELLOW } from './palette';

export const drawStrawberries = (placements: Placement[]): SceneNode[] => {
  const outline = 'M0,-36C50,-52 56,14 0,50C-56,14 -50,-52 0,-36Z';
  return [
    fillPath(repeatPath(outline, placements), RED[1]),
    fillPath(repeatPath(createCrescent(outline, { x: -10, y: -5 }), placements), RED[0]),
    strokePath(
      repeatPath(
        createDots(
          [
            [-22, -12],
            [0, -10],
            [20, -12],
            [-12, 8],
            [10, 8],
            [0, 28],
          ],
          { deltaX: 0, deltaY: 4 },
        ),
        placements,
      ),
      YELLOW[2],
      { width: 4 },
    ),
    fillPath(
      repeatPath('M-4,-42L0,-60L6,-42L32,-46L18,-34L26,-20L6,-28L-2,-16L-10,-28L-30,-22L-20,-36L-32,-48Z', placements),
      LEAF[1],
    ),
  ];
};

export const drawBlueberries = (points: Point[]): SceneNode[] => [
  strokePath(createDots(points), BLUE[0], { width: 42 }),
  strokePath(createDots(points.map(([x, y]) => [x - 3, y - 3])), '#4c6cc8', { width: 32 }),
  fillPath(points.map(([x, y]) => createStar({ x: x - 3, y: y - 7, radius: 8 })).join(''), BLUE[0]),
];

/** Steam that rises from the origin. */
export const drawSteam = (color: string): SceneNode[] =>
  [0, 1].map((index) =>
    createGroup(
      {
        x: index * 40 - 20,
        timeline: { keyframes: createDrift({ y: -60 }), delay: 60 + index * 100, playsInIntro: false },
      },
      brushPath('M0,0C-40,-40 36,-70 0,-130', color, { width: 14 }),
    ),
  );

/** Cup on a saucer, with the origin on the table. */
export function drawCoffeeCup([dark, base, light]: Tones): SceneNode[] {
  return [
    fillPath(createEllipse({ y: 8, radius: 132, radiusY: 30 }), dark),
    fillPath(createEllipse({ radius: 134, radiusY: 28 }), CREAM),
    strokePath(createEllipse({ radius: 114, radiusY: 20 }), base, { width: 5 }),
    strokePath('M88,-104C160,-120 146,-40 66,-42', dark, { width: 17 }),
    ...drawBrushedShape('M-98,-126H98C98,-50 70,4 0,4C-70,4 -98,-50 -98,-126Z', {
      tones: [dark, base, light],
      shadeWidth: 16,
    }),
    strokePath(
      createDots([
        ...samplePath('M-74,-80Q0,-54 74,-80', { count: 6 }),
        ...samplePath('M-46,-40Q0,-26 46,-40', { count: 4 }),
      ]),
      CREAM,
      { width: 13 },
    ),
    fillPath(createEllipse({ y: -126, radius: 98, radiusY: 28 }), CREAM),
    fillPath(createEllipse({ y: -124, radius: 85, radiusY: 21 }), CRUST[0]),
    fillPath(transformPath(createHeart({ radius: 42 }), { y: -124, scaleY: 0.36 }), CRUMB[2]),
  ];
}

export function drawCroissant(): SceneNode[] {
  const lobes = [
    mirrorPath('M80,-14Q150,-6 146,66Q104,62 66,34Z'),
    mirrorPath('M36,-54Q96,-56 116,-6Q100,34 66,44L26,34Z'),
    'M-56,-56Q0,-86 56,-56Q56,10 26,46Q0,54 -26,46Q-56,10 -56,-56Z',
  ];
  return lobes
    .flatMap((lobe) => [fillPath(transformPath(lobe, { y: 9, scaleX: 1.06 }), CRUST[0]), fillPath(lobe, CRUST[1])])
    .concat(
      brushPath(
        'M-36,-52Q-36,-10 -18,24M-12,-60Q-12,-30 -4,-4M-96,-16Q-84,10 -66,22M66,-36Q72,-10 56,18M-130,30l20,14M118,14l10,26',
        CRUST[2],
        { width: 9 },
      ),
    );
}

export const drawOrangeHalf = (): SceneNode[] => [
  fillPath(createEllipse({ x: 6, y: 10, radius: 80 }), ORANGE[0]),
  fillPath(createEllipse({ radius: 78 }), ORANGE[1]),
  fillPath(createEllipse({ radius: 69 }), CRUMB[2]),
  fillPath(repeatRadially('M8,0L58,-17Q68,0 58,17Z', { count: 9 }), ORANGE[1]),
  strokePath(repeatRadially('M36,-2L52,-6', { count: 9 }), ORANGE[2], { width: 4 }),
];
