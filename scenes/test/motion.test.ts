import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INTRO_FRAME_COUNT as LOOP_START, LAST_FRAME } from '../src/format';
import { createEllipse, createHop, createPathMotion, mapRange, type GroupOptions } from '../src/kit';
import { compileMotions } from '../src/lottie/compileMotion';
import { createTransform, evaluateProperty, multiplyOpacity } from '../src/lottie/properties';

const compileTransform = (options: GroupOptions) => createTransform(compileMotions(options)[0]);
const getValue = (options: GroupOptions, key: 'p' | 's' | 'r' | 'o', frame: number) =>
  evaluateProperty(compileTransform(options)[key], frame);

function assertClose(actual: number, expected: number, tolerance: number) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `actual=${actual} differs from expected=${expected}`);
}

test('an entrance runs from its offset to the pivot', () => {
  const options: GroupOptions = { pivot: [10, 20], enter: { delay: 30, duration: 40, y: -100 } };
  assert.deepEqual(getValue(options, 'p', 30), [10, -80]);
  assert.deepEqual(getValue(options, 'p', 70), [10, 20]);
});

test('an entrance that ends after the intro is rejected', () => {
  assert.throws(() => compileMotions({ enter: { delay: 100, duration: 40 } }), /frame=140 is outside 0 to 120/);
});

test('an entrance from scale 0 has no fade', () => {
  assert.equal(compileTransform({ enter: { delay: 0, scale: 0 } }).o.a, 0);
});

test('an oscillation follows a cosine from the first frame to the last', () => {
  const options = { oscillate: { rotation: 100, cycles: 2, phase: 0.3 } };
  for (const frame of mapRange(37, (index) => index * 10)) {
    assertClose(getValue(options, 'r', frame)[0], 100 * Math.cos(2 * Math.PI * (frame / 120 - 0.3)), 2);
  }
});

test('a timeline holds its first pose during the intro', () => {
  assert.deepEqual(getValue({ timeline: { keyframes: createHop({ startFrame: 120, height: 50 }) } }, 'p', 20), [0, 0]);
});

test('a timeline with playsInIntro is periodic from frame 0', () => {
  const options = { timeline: { keyframes: createHop({ startFrame: 120, height: 50 }), playsInIntro: true } };
  assertClose(getValue(options, 'p', 260)[1], -50, 1);
  assertClose(getValue(options, 'p', 20)[1], -50, 1);
});

test('a delayed timeline has equal values at both ends of the loop', () => {
  for (const delay of [-50, 7, 100, 215, 239, 500]) {
    const options = { timeline: { keyframes: createHop({ duration: 200, height: 300 }), delay } };
    assertClose(getValue(options, 'p', LAST_FRAME)[1], getValue(options, 'p', LOOP_START)[1], 0.1);
  }
});

test('a track that ends on another value jumps back at the end of its cycle', () => {
  const options = {
    timeline: {
      keyframes: [
        { frame: 0, x: 0 },
        { frame: 120, x: 100 },
      ],
      cycles: 2,
    },
  };
  assert.deepEqual(getValue(options, 'p', LOOP_START + 119.9), [100, 0]);
  assert.deepEqual(getValue(options, 'p', LOOP_START + 120), [0, 0]);
});

test('an omitted axis keeps its previous value', () => {
  const options = {
    intro: [
      { frame: 0, x: 5, y: 7 },
      { frame: 10, x: 50 },
    ],
  };
  assert.deepEqual(getValue(options, 'p', 10), [50, 7]);
});

test('a keyframe beyond the cycle is rejected', () => {
  assert.throws(() => compileMotions({ timeline: { keyframes: [{ frame: 130, x: 1 }], cycles: 2 } }), /frame=130/);
});

test('a fractional cycle count is rejected', () => {
  assert.throws(() => compileMotions({ oscillate: { x: 1, cycles: 1.5 } }), /cycles=1.5/);
});

test('spin turns by its angle during one loop', () => {
  assertClose(getValue({ spin: 90 }, 'r', LAST_FRAME)[0] - getValue({ spin: 90 }, 'r', LOOP_START)[0], 90, 0.01);
});

test('nested opacity tracks multiply', () => {
  const fade = compileTransform({ enter: { delay: 10, duration: 100 } }).o;
  const pulse = compileTransform({ oscillate: { opacity: 0.6, cycles: 3, phase: 0.2 } }).o;
  const product = multiplyOpacity(fade, pulse)!;
  for (const frame of mapRange(73, (index) => index * 5)) {
    const expected = (evaluateProperty(fade, frame)[0] * evaluateProperty(pulse, frame)[0]) / 100;
    assertClose(evaluateProperty(product, frame)[0], expected, 3);
  }
});

test('oriented path motion turns once around a circle without reversing', () => {
  const rotations = createPathMotion(createEllipse({ radius: 100 }), { orient: true }).map(({ rotation }) => rotation!);
  assert.deepEqual(
    rotations,
    rotations.toSorted((first, second) => first - second),
  );
  assertClose(rotations.at(-1)! - rotations[0], 360, 1);
});
