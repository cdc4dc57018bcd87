import type { Placement, Point } from './geometry/path';
import { createBrush, type BrushOptions } from './geometry/texture';
import type { Entrance, Keyframe, Oscillation, Timeline, TrimKeyframe } from './motion/types';

export type GradientStop = [offset: number, color: string, alpha?: number];

export interface Gradient {
  type: 'linear' | 'radial';
  /** The centre of a radial gradient. */
  start: Point;
  end: Point;
  stops: GradientStop[];
}

export interface FillOptions {
  opacity?: number;
  /** Path data to cut out of the fill. It must lie inside the filled outline. */
  holes?: string;
  /** By default overlapping contours merge; with 'evenodd' they cancel. */
  fillRule?: 'nonzero' | 'evenodd';
}

export interface StrokeOptions {
  width: number;
  opacity?: number;
  cap?: 'round' | 'butt';
  /** Draws the stroke from start to end during the intro. Costs one animated property per contour. */
  drawOn?: Pick<Entrance, 'delay' | 'duration' | 'easing'>;
  /** Animates the visible part during the loop. Excludes `drawOn`. */
  trim?: Timeline<TrimKeyframe>;
}

/** Motions compose from the outside in, in the order of these fields, and all act around `pivot`. */
export interface GroupOptions extends Placement {
  /** In the coordinates of the children. Default [0, 0]. */
  pivot?: Point;
  enter?: Entrance;
  /** Keyframes from frame 0 to 120 for an entrance that `enter` cannot express. The last pose stays. */
  intro?: Keyframe[];
  timeline?: Timeline;
  oscillate?: Oscillation;
  /** Degrees per loop at constant speed: 360, or a multiple of the shape's angle of symmetry. */
  spin?: number;
}

export type FillNode = { kind: 'fill'; data: string; paint: string | Gradient } & FillOptions;
export type StrokeNode = { kind: 'stroke'; data: string; color: string } & StrokeOptions;
export type GroupNode = { kind: 'group'; children: SceneNode[]; options: GroupOptions };
export type SceneNode = FillNode | StrokeNode | GroupNode;
export type SceneChild = SceneNode | SceneChild[];

export const flattenNodes = (children: SceneChild[]): SceneNode[] =>
  children.flatMap((child) => (Array.isArray(child) ? flattenNodes(child) : [child]));

export const fillPath = (data: string, paint: string | Gradient, options: FillOptions = {}): SceneNode => ({
  kind: 'fill',
  data,
  paint,
  ...options,
});

export const strokePath = (data: string, color: string, options: StrokeOptions): SceneNode => ({
  kind: 'stroke',
  data,
  color,
  ...options,
});

/** Tapered brush stroke along each contour. */
export const brushPath = (
  data: string,
  color: string,
  { opacity, ...options }: BrushOptions & { opacity?: number },
): SceneNode => fillPath(createBrush(data, options), color, { opacity });

/** Children are painted in order, from back to front; nested arrays are flattened. */
export const createGroup = (options: GroupOptions, ...children: SceneChild[]): SceneNode => ({
  kind: 'group',
  options,
  children: flattenNodes(children),
});
