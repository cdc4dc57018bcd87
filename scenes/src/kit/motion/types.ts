import type { Placement } from '../geometry/path';
import type { Easing } from './easing';

/** Values from which a group arrives at its placement. Times are in frames; `delay + duration` is at most 120. */
export interface Entrance extends Placement {
  delay: number;
  /** Default 50. */
  duration?: number;
  /** Default 'settle'. */
  easing?: Easing;
  /** Default true. */
  fade?: boolean;
}

/** Amplitudes of a sinusoid that runs from frame 0. `opacity: 0.6` oscillates between 0.4 and 1. */
export interface Oscillation extends Placement {
  opacity?: number;
  /** Integer count of cycles per loop. */
  cycles?: number;
  /** Fraction of one cycle. */
  phase?: number;
}

export interface TimedKeyframe {
  frame: number;
  /** Easing towards the next keyframe. Default 'inOut'. */
  easing?: Easing;
}

/**
 * Pose relative to the group's placement. Position, scale, rotation and opacity are separate tracks: each interpolates
 * between the keyframes that name it and holds before the first and after the last. An omitted axis keeps its previous value.
 */
export interface Keyframe extends TimedKeyframe, Placement {
  opacity?: number;
}

/** Visible part of a stroke, as fractions of its length. */
export interface TrimKeyframe extends TimedKeyframe {
  start?: number;
  end?: number;
}

/** Keyframes of one cycle. A track whose last value differs from its first jumps back when the cycle ends. */
export interface Timeline<Frame extends TimedKeyframe = Keyframe> {
  /** Frames run from 0 to 240 / `cycles`. */
  keyframes: Frame[];
  /** Integer count of cycles per loop. */
  cycles?: number;
  /** Shift in frames; what passes the end of the loop wraps to its start. */
  delay?: number;
  /** Runs from frame 0, as snow or steam does. By default the timeline starts with the loop. */
  playsInIntro?: boolean;
}
