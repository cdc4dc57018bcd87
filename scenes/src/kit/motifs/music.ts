import { createEllipse } from '../geometry/shapes';

/** Eighth note with its head at the origin and a height of 64. */
export const createEighthNote = (): string =>
  createEllipse({ radius: 17, radiusY: 13 }) + 'M10,0V-64Q44,-52 38,-22Q32,-40 17,-42V0Z';

/** Two beamed notes around the origin with a height of 74. */
export const createBeamedNotes = (): string =>
  createEllipse({ x: -14, radius: 17, radiusY: 13 }) +
  createEllipse({ x: 32, y: -10, radius: 17, radiusY: 13 }) +
  'M-3,0V-62L49,-74V-10H43V-56L3,-47V0Z';
