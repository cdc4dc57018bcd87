import { INTRO_FRAME_COUNT, LAST_FRAME, LOOP_FRAME_COUNT } from '../format';
import type { Point } from '../kit/geometry/path';
import type { Entrance, Keyframe, Oscillation, TimedKeyframe, Timeline } from '../kit/motion/types';
import type { GroupOptions, StrokeOptions } from '../kit/nodes';
import { areValuesEqual, clipKeyframes, createKeyframe, createProperty, createStatic, roundTo } from './properties';
import type { LottieKeyframe, Property, Transform, TrimShape } from './types';

/** Players need strictly increasing keyframe times, so a jump takes this many frames. */
const JUMP_DURATION = 0.1;

type Schedule = (keyframes: LottieKeyframe[]) => LottieKeyframe[];
/** Returns the track's value at `keyframe`, or undefined when the keyframe does not name the track. */
type ValueReader<Frame> = (keyframe: Frame, previous: number[] | undefined) => number[] | undefined;

function assertFramesInRange(keyframes: LottieKeyframe[], lastFrame: number): void {
  const invalid = keyframes.find(({ t }) => t < 0 || t > roundTo(lastFrame, 2));
  if (invalid) throw new RangeError(`frame=${invalid.t} is outside 0 to ${lastFrame}`);
}

/** Of two keyframes at one frame, the first ends JUMP_DURATION early; it is dropped when both have the same value. */
const separateJumps: Schedule = (keyframes) =>
  keyframes.flatMap((keyframe, index): LottieKeyframe[] => {
    const next = keyframes[index + 1];
    if (!next || next.t - keyframe.t >= JUMP_DURATION) return [keyframe];
    return areValuesEqual(keyframe.s, next.s) ? [] : [createKeyframe(next.t - JUMP_DURATION, keyframe.s, 'hold')];
  });

const scheduleIntro: Schedule = (keyframes) => {
  assertFramesInRange(keyframes, INTRO_FRAME_COUNT);
  return separateJumps(keyframes);
};

/** Repeats one cycle over the animation, so that the loop's first and last frames are equal at any delay. */
function createLoopSchedule({ cycles = 1, delay = 0, playsInIntro = false }: Omit<Timeline, 'keyframes'>): Schedule {
  if (!Number.isInteger(cycles) || cycles < 1) throw new RangeError(`cycles=${cycles} is not a positive integer`);
  const period = LOOP_FRAME_COUNT / cycles;
  return (keyframes) => {
    assertFramesInRange(keyframes, period);
    const first = keyframes[0];
    const last = keyframes[keyframes.length - 1];
    const cycle = [
      ...(first.t > 0 ? [createKeyframe(0, first.s, 'linear')] : []),
      ...keyframes,
      ...(last.t < roundTo(period, 2) ? [createKeyframe(period, last.s, 'linear')] : []),
    ];
    const repeated: LottieKeyframe[] = [];
    for (
      let start = INTRO_FRAME_COUNT + (delay % period) - 2 * LOOP_FRAME_COUNT;
      start <= LAST_FRAME + period;
      start += period
    ) {
      repeated.push(...cycle.map((keyframe) => ({ ...keyframe, t: roundTo(start + keyframe.t, 2) })));
    }
    const track = separateJumps(repeated);
    const firstFrame = playsInIntro ? 0 : INTRO_FRAME_COUNT;
    return clipKeyframes(track.slice(track.findLastIndex(({ t }) => t <= firstFrame)));
  };
}

function compileTrack<Frame extends TimedKeyframe>(
  keyframes: Frame[],
  readValue: ValueReader<Frame>,
  schedule: Schedule,
): Property | undefined {
  const track: LottieKeyframe[] = [];
  for (const keyframe of keyframes.toSorted((first, second) => first.frame - second.frame)) {
    const value = readValue(keyframe, track.at(-1)?.s);
    if (value) track.push(createKeyframe(keyframe.frame, value, keyframe.easing ?? 'inOut'));
  }
  return track.length > 0 ? createProperty(schedule(track)) : undefined;
}

const readPercent = (fraction: number | undefined): number[] | undefined =>
  fraction === undefined ? undefined : [fraction * 100];

const readScale: ValueReader<Keyframe> = ({ scale, scaleX = scale, scaleY = scale }, previous = [100, 100]) =>
  scaleX === undefined && scaleY === undefined
    ? undefined
    : [scaleX, scaleY].map((value, axis) => (value === undefined ? previous[axis] : value * 100));

function compileKeyframes(keyframes: Keyframe[], pivot: Point, schedule: Schedule): Partial<Transform> {
  const readPosition: ValueReader<Keyframe> = ({ x, y }, previous = pivot) =>
    x === undefined && y === undefined
      ? undefined
      : [x, y].map((value, axis) => (value === undefined ? previous[axis] : pivot[axis] + value));
  const p = compileTrack(keyframes, readPosition, schedule) ?? createStatic(pivot);
  const s = compileTrack(keyframes, readScale, schedule);
  const r = compileTrack(keyframes, ({ rotation }) => (rotation === undefined ? undefined : [rotation]), schedule);
  const o = compileTrack(keyframes, ({ opacity }) => readPercent(opacity), schedule);
  return { a: createStatic(pivot), p, ...(s && { s }), ...(r && { r }), ...(o && { o }) };
}

function createEntranceKeyframes(entrance: Entrance): Keyframe[] {
  const {
    delay,
    duration = 50,
    easing = 'settle',
    fade = true,
    x = 0,
    y = 0,
    rotation = 0,
    scale = 1,
    scaleX = scale,
    scaleY = scale,
  } = entrance;
  const fadeIn: Keyframe[] = [
    { frame: delay, opacity: 0, easing: 'settle' },
    { frame: delay + duration / 2, opacity: 1 },
  ];
  // An object that grows from nothing needs no fade, which would cost an animated property per shape layer.
  const needsFade = fade && scaleX !== 0 && scaleY !== 0;
  return [
    { frame: delay, x, y, rotation, scaleX, scaleY, easing },
    { frame: delay + duration, x: 0, y: 0, rotation: 0, scale: 1 },
    ...(needsFade ? fadeIn : []),
  ];
}

function createOscillationTimeline(oscillation: Oscillation): Timeline {
  const {
    x = 0,
    y = 0,
    rotation = 0,
    scale = 0,
    scaleX = scale,
    scaleY = scale,
    opacity = 0,
    cycles = 1,
    phase = 0,
  } = oscillation;
  const period = LOOP_FRAME_COUNT / cycles;
  const keyframes = [1, -1, 1].map((sign, index) => ({
    frame: (index * period) / 2,
    x: sign * x,
    y: sign * y,
    rotation: sign * rotation,
    scaleX: 1 + sign * scaleX,
    scaleY: 1 + sign * scaleY,
    ...(opacity !== 0 && { opacity: sign === 1 ? 1 : 1 - opacity }),
  }));
  return { keyframes, cycles, delay: Math.round(phase * period), playsInIntro: true };
}

function createSpinKeyframes(degreesPerLoop: number): Keyframe[] {
  return [
    { frame: 0, rotation: (-degreesPerLoop * INTRO_FRAME_COUNT) / LOOP_FRAME_COUNT, easing: 'linear' },
    { frame: LAST_FRAME, rotation: degreesPerLoop },
  ];
}

/** Returns one transform per motion of the group, from the outermost to the innermost. */
export function compileMotions({
  pivot = [0, 0],
  enter,
  intro,
  timeline,
  oscillate,
  spin,
}: GroupOptions): Partial<Transform>[] {
  const compileTimeline = (source: Timeline): Partial<Transform> =>
    compileKeyframes(source.keyframes, pivot, createLoopSchedule(source));
  return [
    enter && compileKeyframes(createEntranceKeyframes(enter), pivot, scheduleIntro),
    intro && compileKeyframes(intro, pivot, scheduleIntro),
    timeline && compileTimeline(timeline),
    oscillate && compileTimeline(createOscillationTimeline(oscillate)),
    spin ? compileKeyframes(createSpinKeyframes(spin), pivot, separateJumps) : undefined,
  ].filter((transform) => transform !== undefined);
}

export function compileTrim({ drawOn, trim }: StrokeOptions): TrimShape | undefined {
  if (drawOn && trim) throw new TypeError('drawOn and trim are both set; a stroke takes one of them');
  if (!drawOn && !trim) return undefined;
  const { delay = 0, duration = 50, easing } = drawOn ?? {};
  const keyframes = trim?.keyframes ?? [
    { frame: delay, end: 0, easing },
    { frame: delay + duration, end: 1 },
  ];
  const schedule = trim ? createLoopSchedule(trim) : scheduleIntro;
  return {
    ty: 'tm',
    m: 1,
    s: compileTrack(keyframes, ({ start }) => readPercent(start), schedule) ?? createStatic(0),
    e: compileTrack(keyframes, ({ end }) => readPercent(end), schedule) ?? createStatic(100),
    o: createStatic(0),
  };
}
