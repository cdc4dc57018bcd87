import type { Tones } from '../color';
import { createRectangle, createSparkle } from '../geometry/shapes';
import { createGroup, fillPath, type SceneNode } from '../nodes';
import { createRandom } from '../random';

export interface LightOptions {
  x?: number;
  y?: number;
  radius: number;
  color: string;
}

/** Flame with its base at the origin and a height of 100. */
export const drawFlame = ([outer, middle, core]: Tones): SceneNode[] => [
  fillPath('M0,2C-24,0 -30,-26 -19,-48C-11,-65 2,-76 3,-100C14,-80 28,-56 27,-30C26,-10 15,2 0,2Z', outer),
  fillPath('M0,0C-17,-2 -20,-22 -12,-38C-6,-51 3,-58 4,-75C12,-58 20,-44 19,-26C18,-10 11,0 0,0Z', middle),
  fillPath('M0,-2C-10,-4 -11,-16 -6,-26C-3,-33 2,-38 3,-47C8,-36 12,-28 11,-18C10,-8 6,-2 0,-2Z', core),
];

export const drawGlow = ({ x = 0, y = 0, radius, color, opacity }: LightOptions & { opacity: number }): SceneNode =>
  fillPath(createRectangle({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }), {
    type: 'radial',
    start: [x, y],
    end: [x + radius, y],
    stops: [
      [0, color, opacity],
      [0.3, color, opacity * 0.5],
      [0.65, color, opacity * 0.14],
      [1, color, 0],
    ],
  });

/** Sparkle that pulses in scale. An opacity pulse turns warm colours grey on a dark background. */
export const drawTwinkle = ({ x, y, radius, color }: LightOptions): SceneNode =>
  createGroup(
    { x, y, oscillate: { scale: 0.35, cycles: 2, phase: createRandom(x, y).getBetween(0, 1) } },
    fillPath(createSparkle({ radius }), color),
  );
