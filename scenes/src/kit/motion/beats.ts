/** Keyframe generators for common story beats. Their results can be concatenated into one timeline. */
import { LOOP_FRAME_COUNT } from '../../format';
import { samplePath } from '../geometry/path';
import { mapRange } from '../range';
import { applyEasing, type Easing } from './easing';
import type { Entrance, Keyframe, TrimKeyframe } from './types';

export interface BeatTiming {
  startFrame?: number;
  duration?: number;
}

/** Converts keyframes whose `frame` is a fraction of the beat to frames of the cycle. */
const scheduleBeat = <Frame extends { frame: number }>(
  startFrame: number,
  duration: number,
  keyframes: Frame[],
): Frame[] => keyframes.map((keyframe) => ({ ...keyframe, frame: startFrame + keyframe.frame * duration }));

export interface PathMotionOptions extends BeatTiming {
  easing?: Easing;
  /** Rotates the group so that its +x axis follows the tangent. */
  orient?: boolean;
  sampleCount?: number;
}

/** Moves the group's origin along `path`. The path is sampled because players disagree on spatial tangents and auto-orient. */
export function createPathMotion(path: string, options: PathMotionOptions = {}): Keyframe[] {
  const { startFrame = 0, duration = LOOP_FRAME_COUNT, easing = 'linear', orient = false, sampleCount = 24 } = options;
  let rotation = 0;
  const keyframes = mapRange(sampleCount + 1, (index): Keyframe => {
    const frame = index / sampleCount;
    const [{ x, y, angle }] = samplePath(path, { count: 1, start: applyEasing(easing, frame) });
    // The tangent angle wraps at 180 degrees; the nearest equivalent angle avoids a reverse spin.
    rotation = angle + 360 * Math.round((rotation - angle) / 360);
    return { frame, x, y, easing: 'linear', ...(orient && { rotation }) };
  });
  return scheduleBeat(startFrame, duration, keyframes);
}

/** Crouches, jumps by `height` and lands. The pivot belongs at the base of the object. */
export const createHop = ({
  startFrame = 0,
  duration = 44,
  height,
  squash = 0.1,
}: BeatTiming & { height: number; squash?: number }): Keyframe[] =>
  scheduleBeat<Keyframe>(startFrame, duration, [
    { frame: 0, scale: 1 },
    { frame: 0.14, y: 0, scaleX: 1 + squash, scaleY: 1 - squash, easing: 'out' },
    { frame: 0.46, y: -height, scaleX: 1 - squash / 2, scaleY: 1 + squash / 2, easing: 'in' },
    { frame: 0.78, y: 0, scale: 1, easing: 'out' },
    { frame: 0.87, scaleX: 1 + squash, scaleY: 1 - squash },
    { frame: 1, scale: 1 },
  ]);

export interface DriftOptions extends BeatTiming {
  x?: number;
  y?: number;
  rotation?: number;
  /** 'scale' suits bright objects on a dark background, which look grey when translucent. */
  vanish?: 'opacity' | 'scale';
}

/** Appears, travels by (`x`, `y`) and vanishes: rising steam, a bubble, a falling petal. */
export const createDrift = ({
  startFrame = 0,
  duration = LOOP_FRAME_COUNT,
  x = 0,
  y = 0,
  rotation = 0,
  vanish = 'opacity',
}: DriftOptions): Keyframe[] =>
  scheduleBeat<Keyframe>(startFrame, duration, [
    { frame: 0, x: 0, y: 0, rotation: 0, [vanish]: 0, easing: 'linear' },
    { frame: 0.15, [vanish]: 1 },
    { frame: 0.7, [vanish]: 1 },
    { frame: 1, x, y, rotation, [vanish]: 0 },
  ]);

/** Closes and opens an eye. The pivot belongs at its centre. */
export const createBlink = ({ startFrame = 0, duration = 14 }: BeatTiming = {}): Keyframe[] =>
  scheduleBeat(startFrame, duration, [
    { frame: 0, scaleY: 1 },
    { frame: 0.45, scaleY: 0.08 },
    { frame: 1, scaleY: 1 },
  ]);

/** Moves to a pose, stays there and returns: a pour, a toast, a peek. */
export function createPoseHold({
  startFrame = 0,
  duration = 120,
  x = 0,
  y = 0,
  rotation = 0,
  scale = 1,
}: BeatTiming & Pick<Keyframe, 'x' | 'y' | 'rotation' | 'scale'>): Keyframe[] {
  const restPose = { x: 0, y: 0, rotation: 0, scale: 1 };
  const pose = { x, y, rotation, scale };
  return scheduleBeat(startFrame, duration, [
    { frame: 0, ...restPose },
    { frame: 0.25, ...pose },
    { frame: 0.75, ...pose },
    { frame: 1, ...restPose },
  ]);
}

/** Rocks with a decaying amplitude: a rung bell, a shaken gift. */
export const createWobble = ({
  startFrame = 0,
  duration = 60,
  rotation,
  swingCount = 5,
}: BeatTiming & { rotation: number; swingCount?: number }): Keyframe[] =>
  scheduleBeat(startFrame, duration, [
    { frame: 0, rotation: 0 },
    ...mapRange(swingCount, (index) => ({
      frame: (index + 0.5) / swingCount,
      rotation: rotation * (-1) ** index * (1 - index / swingCount),
    })),
    { frame: 1, rotation: 0 },
  ]);

/** Expands from the pivot, sinks by `y` and fades: a firework, a ripple, a puff of confetti. */
export const createBurst = ({ startFrame = 0, duration = 70, y = 0 }: BeatTiming & { y?: number } = {}): Keyframe[] =>
  scheduleBeat<Keyframe>(startFrame, duration, [
    { frame: 0, scale: 0, easing: 'settle' },
    { frame: 0, y: 0, easing: 'in' },
    { frame: 0.7, opacity: 1 },
    { frame: 1, scale: 1, y, opacity: 0 },
  ]);

/** For a stroke's `trim`: the head runs to the end, then the tail follows. A poured stream, a rocket's trail. */
export const createTrimSweep = ({
  startFrame = 0,
  duration = 90,
  travelRatio = 0.3,
}: BeatTiming & { travelRatio?: number } = {}): TrimKeyframe[] =>
  scheduleBeat<TrimKeyframe>(startFrame, duration, [
    { frame: 0, end: 0, easing: 'linear' },
    { frame: travelRatio, end: 1 },
    { frame: 1 - travelRatio, start: 0, easing: 'linear' },
    { frame: 1, start: 1 },
  ]);

/** Entrance that grows from nothing and overshoots. */
export const createPopIn = (delay: number, { duration = 40 } = {}): Entrance => ({
  delay,
  duration,
  scale: 0,
  easing: 'overshoot',
});
