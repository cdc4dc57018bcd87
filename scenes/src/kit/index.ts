/** Public API of the drawing kit; docs/scenes.md describes it. */
export { CANVAS_HEIGHT, CANVAS_WIDTH, LOOP_FRAME_COUNT } from '../format';
export * from './color';
export * from './geometry/path';
export * from './geometry/patterns';
export * from './geometry/shapes';
export * from './geometry/texture';
export * from './motifs/evergreen';
export * from './motifs/flowers';
export * from './motifs/foliage';
export * from './motifs/light';
export * from './motifs/paint';
export * from './motion/beats';
export * from './nodes';
export * from './random';
export * from './range';
export type { Easing } from './motion/easing';
export type * from './motion/types';
export type * from './sources';
