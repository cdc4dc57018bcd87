import { createPolygon, getPolarPoint, mapRange, type Tones } from '../../kit';

export const NAVY = '#122456';
export const CREAM = '#fff6e2';
export const GOLD: Tones = ['#b87a24', '#eab546', '#ffe9a8'];
export const BLUE: Tones = ['#1c428e', '#2f68c4', '#7fb0ea'];
export const OLIVE: Tones = ['#3f7a6c', '#7fae8c', '#d0e2b4'];
export const ICE: Tones = ['#8fb4dc', '#d3e5f6', '#ffffff'];

/** Two triangles, for a stroke. */
export const createStarOfDavid = (radius: number): string =>
  [-90, 90].map((phase) => createPolygon(mapRange(3, (index) => getPolarPoint(radius, phase + index * 120)))).join('');
