import {
  createBlob,
  createEllipse,
  createGroup,
  drawFirBough,
  drawHollyLeaves,
  fillPath,
  mapRange,
  mirrorPath,
  repeatPath,
  type Placement,
  type Point,
  type SceneNode,
  type Tones,
} from '../../kit';
import { GOLD } from './palette';

export type BoughPlacement = [x: number, y: number, rotation: number, scale: number];

export function drawBoughs(placements: BoughPlacement[], tones: Tones): SceneNode[] {
  const bough = drawFirBough(tones);
  return placements.map(([x, y, rotation, scale]) => createGroup({ x, y, rotation, scale }, bough));
}

/** Three holly leaves around each point. */
export const drawHollySprigs = (points: Point[], tones: Tones, scale = 0.9): SceneNode[] =>
  drawHollyLeaves(
    points.flatMap(([x, y]) => mapRange(3, (index) => ({ x, y, scale, rotation: x + y + index * 112 }))),
    tones,
  );

/** Baubles of one colour, each centred on its placement with a radius of 50 at scale 1. */
export function drawBaubles(placements: Placement[], [dark, base, light]: Tones): SceneNode[] {
  return [
    fillPath(repeatPath('M-11,-62H11V-44H-11Z', placements), GOLD[1]),
    fillPath(repeatPath(createEllipse({ radius: 50 }), placements), dark),
    fillPath(repeatPath(createEllipse({ x: -5, y: -5, radius: 43 }), placements), base),
    fillPath(repeatPath('M-49,-6Q0,14 49,-6V8Q0,28 -49,8ZM-33,-16Q-28,-36 -6,-39Q-20,-28 -24,-12Z', placements), light),
  ];
}

/** Ribbon bow with its knot at the origin and a width of 200. */
export const drawRibbonBow = ([dark, base, light]: Tones): SceneNode[] => [
  fillPath(
    'M-4,0C-30,30 -50,60 -76,84L-48,82L-40,108C-20,70 -4,40 6,4C20,40 30,70 52,100L60,74L86,74C60,50 34,24 10,-2Z',
    dark,
  ),
  fillPath(mirrorPath('M0,0C-20,-44 -78,-74 -96,-42C-112,0 -70,36 0,6Z'), base),
  fillPath(mirrorPath('M-8,2C-36,-16 -68,-22 -78,-6C-66,10 -36,8 -8,2Z'), dark),
  fillPath(mirrorPath('M-26,-22Q-60,-58 -86,-40Q-58,-44 -26,-22Z') + createBlob({ radius: 16, radiusY: 19 }), light),
];
