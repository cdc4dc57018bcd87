import {
  createEllipse,
  createGroup,
  drawFirBough,
  drawHollyLeaves,
  fillPath,
  mapRange,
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
