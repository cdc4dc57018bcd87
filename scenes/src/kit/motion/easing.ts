import createBezierEasing from 'bezier-easing';

export type BezierHandles = readonly [x1: number, y1: number, x2: number, y2: number];

export const EASING_HANDLES = {
  linear: [0.33, 0.33, 0.67, 0.67],
  in: [0.33, 0, 0.67, 0.33],
  out: [0.33, 0.67, 0.67, 1],
  inOut: [0.37, 0, 0.63, 1],
  settle: [0.2, 0.7, 0.35, 1],
  overshoot: [0.34, 1.56, 0.64, 1],
} as const satisfies Record<string, BezierHandles>;

/** 'in' and 'out' are parabolas, as under gravity. 'hold' keeps the value until the next keyframe. */
export type Easing = keyof typeof EASING_HANDLES | 'hold';

export const applyBezier = (handles: BezierHandles, progress: number): number =>
  createBezierEasing(...handles)(progress);

export const applyEasing = (easing: Easing, progress: number): number =>
  easing === 'hold' ? Math.floor(progress) : applyBezier(EASING_HANDLES[easing], progress);
