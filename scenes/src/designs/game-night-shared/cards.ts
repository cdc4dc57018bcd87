import {
  clipLines,
  createEllipse,
  createHeart,
  createRectangle,
  createScallop,
  createStar,
  fillPath,
  joinRange,
  repeatPath,
  strokePath,
  type SceneNode,
  type Tones,
} from '../../kit';

export interface Suit {
  /** Symbol with a radius of 100 around the origin. */
  data: string;
  color: string;
}

const RED = '#d8382e';
const BLACK = '#1c2034';
const PAPER = '#fffaec';
const STEM = 'M0,10Q-6,76 -36,100H36Q6,76 0,10Z';

export const HEART: Suit = { data: createHeart({ radius: 92 }), color: RED };
export const DIAMOND: Suit = { data: 'M0,-104Q30,-44 76,0Q30,44 0,104Q-30,44 -76,0Q-30,-44 0,-104Z', color: RED };
export const SPADE: Suit = { data: createHeart({ y: -18, radius: 88, rotation: 180 }) + STEM, color: BLACK };
export const CLUB: Suit = {
  data:
    [
      [0, -54],
      [-48, 16],
      [48, 16],
      [0, 0],
    ]
      .map(([x, y]) => createEllipse({ x, y, radius: 44 }))
      .join('') + STEM,
  color: BLACK,
};

/** Card of 180 by 260 around the origin. */
function drawBlankCard(): SceneNode[] {
  const outline = createRectangle({ x: -90, y: -130, width: 180, height: 260, cornerRadius: 16 });
  return [strokePath(outline, BLACK, { width: 8, opacity: 0.25 }), fillPath(outline, PAPER)];
}

export function drawPlayingCard({ data, color }: Suit): SceneNode[] {
  return [
    ...drawBlankCard(),
    strokePath(createRectangle({ x: -42, y: -84, width: 84, height: 168, cornerRadius: 8 }), '#e0a838', { width: 3 }),
    fillPath(
      repeatPath(data, [
        { scale: 0.37 },
        { x: -65, y: -96, scale: 0.19 },
        { x: 65, y: 96, scale: 0.19, rotation: 180 },
      ]),
      color,
    ),
  ];
}

export function drawCardBack([dark, base, light]: Tones): SceneNode[] {
  const panel = createRectangle({ x: -78, y: -118, width: 156, height: 236, cornerRadius: 8 });
  const lattice = joinRange(12, (index) => `M-80,${index * 32 - 256}l160,160M80,${index * 32 - 256}l-160,160`);
  return [
    ...drawBlankCard(),
    fillPath(panel, base),
    strokePath(clipLines(lattice, panel), light, { width: 3, cap: 'butt' }),
    fillPath(createScallop({ radius: 46, lobeCount: 12, depth: 0.12, error: 0 }), dark),
    fillPath(createStar({ radius: 32, pointCount: 8 }), PAPER),
  ];
}
