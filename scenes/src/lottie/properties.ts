import { LAST_FRAME } from '../format';
import { applyBezier, EASING_HANDLES, type Easing } from '../kit/motion/easing';
import type { LottieKeyframe, Property, StaticProperty, Transform } from './types';

export function roundTo(value: number, digitCount = 0): number {
  if (!Number.isFinite(value)) throw new RangeError(`value=${value} is not a finite number`);
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(digitCount)) + 0;
}

export const createStatic = <Value>(value: Value): StaticProperty<Value> => ({ a: 0, k: value });

export const createTransform = (overrides: Partial<Transform> = {}): Transform => ({
  a: createStatic([0, 0]),
  p: createStatic([0, 0]),
  s: createStatic([100, 100]),
  r: createStatic(0),
  o: createStatic(100),
  ...overrides,
});

export function createKeyframe(frame: number, value: number[], easing: Easing): LottieKeyframe {
  const keyframe = { t: roundTo(frame, 2), s: value.map((component) => roundTo(component, 1)) };
  if (easing === 'hold') return { ...keyframe, h: 1 };
  const [outX, outY, inX, inY] = EASING_HANDLES[easing];
  return { ...keyframe, o: { x: outX, y: outY }, i: { x: inX, y: inY } };
}

export const areValuesEqual = (first: number[], second: number[]): boolean =>
  first.every((value, index) => value === second[index]);

/** Drops keyframes that change nothing, and returns a static property when no value changes. */
export function createProperty(keyframes: LottieKeyframe[]): Property {
  const significant = keyframes.filter(({ s }, index) =>
    [keyframes[index - 1], keyframes[index + 1]].some((neighbor) => neighbor && !areValuesEqual(neighbor.s, s)),
  );
  const last = significant.pop();
  if (last) return { a: 1, k: [...significant, { t: last.t, s: last.s }] };
  const [{ s }] = keyframes;
  return createStatic(s.length === 1 ? s[0] : s);
}

export function evaluateProperty(property: Property, frame: number): number[] {
  if (property.a === 0) return [property.k].flat();
  const index = property.k.findLastIndex(({ t }) => t <= frame);
  if (index === -1) return property.k[0].s;
  const { t, s, o, i } = property.k[index];
  if (!o || !i) return s;
  const next = property.k[index + 1];
  const progress = applyBezier([o.x, o.y, i.x, i.y], (frame - t) / (next.t - t));
  return s.map((value, axis) => value + (next.s[axis] - value) * progress);
}

/** Returns a keyframe at `from` whose easing passes through `getValue` at one and two thirds of the way to `to`. */
function fitKeyframe(getValue: (frame: number) => number[], from: number, to: number): LottieKeyframe {
  const start = getValue(from);
  const deltas = getValue(to).map((value, axis) => value - start[axis]);
  const axis = Math.abs(deltas[1] ?? 0) > Math.abs(deltas[0]) ? 1 : 0;
  const [early, late] = [1 / 3, 2 / 3].map(
    (ratio) => (getValue(from + (to - from) * ratio)[axis] - start[axis]) / deltas[axis],
  );
  if (Math.abs(deltas[axis]) < 0.05 || (early === 0 && late === 0)) return createKeyframe(from, start, 'hold');
  // Solves the cubic Bezier equation at t = 1/3 and t = 2/3 for its two inner control values.
  const outY = 3 * early - 1.5 * late + 1 / 3;
  const inY = 3 * late - 1.5 * early - 5 / 6;
  return {
    ...createKeyframe(from, start, 'linear'),
    o: { x: 0.33, y: roundTo(outY, 2) },
    i: { x: 0.67, y: roundTo(inY, 2) },
  };
}

/** Cuts the segments that cross frame 0 or LAST_FRAME, because Core Animation takes no key time outside the animation. */
export function clipKeyframes(keyframes: LottieKeyframe[]): LottieKeyframe[] {
  const property = createProperty(keyframes);
  const getValue = (frame: number): number[] => evaluateProperty(property, frame);
  const frames = [...new Set(keyframes.map(({ t }) => Math.min(LAST_FRAME, Math.max(0, t))))];
  return frames.map((frame, index) => {
    if (index === frames.length - 1) return createKeyframe(frame, getValue(frame), 'hold');
    const sourceIndex = keyframes.findIndex(({ t }) => t === frame);
    const isIntact = sourceIndex !== -1 && keyframes[sourceIndex + 1].t === frames[index + 1];
    return isIntact ? keyframes[sourceIndex] : fitKeyframe(getValue, frame, frames[index + 1]);
  });
}

/** Returns the product of two opacity properties; an absent property counts as opaque. */
export function multiplyOpacity(first: Property | undefined, second: Property | undefined): Property | undefined {
  if (!first || !second) return first ?? second;
  const getValue = (frame: number): number[] => [
    (evaluateProperty(first, frame)[0] * evaluateProperty(second, frame)[0]) / 100,
  ];
  const keyframes = [first, second].flatMap((property) => (property.a === 1 ? property.k : []));
  const frames = [...new Set([0, ...keyframes.map(({ t }) => t)])].sort((left, right) => left - right);
  return createProperty(frames.map((frame, index) => fitKeyframe(getValue, frame, frames[index + 1] ?? frame)));
}
