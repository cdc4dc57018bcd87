/** Checks that the preview command prints and the tests enforce. Each returns a list of failure messages. */
import { gzipSync } from 'node:zlib';
import { renderFrame } from '../build/stills';
import { CANVAS_WIDTH, INTRO_FRAME_COUNT, LAST_FRAME, LOOP_FRAME_COUNT, TITLE_ZONE } from '../format';
import { parseColor } from '../kit/color';
import { mapRange } from '../kit/range';
import type { DesignSource } from '../kit/sources';
import type { Animation } from '../lottie/types';
import { findContrastFailures, getLuminance, getLuminanceRatio, MIN_CONTRAST } from './contrast';

export const BUDGET = { gzipByteCount: 40_000, pathCount: 330, animatedPropertyCount: 75 };
export type Cost = typeof BUDGET;

const CHECK_WIDTH = 216;
/** Fraction of the title zone that may have low contrast: a star or a corner of the frame, not an object. */
const MAX_LOW_CONTRAST_RATIO = 0.03;
const MAX_SEAM_RATIO = 0.0005;
const CHANNEL_TOLERANCE = 48;

export function measureCost(animation: Animation): Cost {
  const json = JSON.stringify(animation);
  const countMatches = (pattern: RegExp): number => json.match(pattern)?.length ?? 0;
  return {
    gzipByteCount: gzipSync(json, { level: 9 }).length,
    pathCount: countMatches(/"ty":"(fl|gf|st)"/g),
    animatedPropertyCount: countMatches(/"a":1/g),
  };
}

export const findBudgetFailures = (cost: Cost): string[] =>
  (Object.keys(BUDGET) as (keyof Cost)[])
    .filter((key) => cost[key] > BUDGET[key])
    .map((key) => `${key}=${cost[key]} exceeds ${BUDGET[key]}`);

/** Returns the fraction of pixels that visibly differ between two RGB buffers. */
export function getDifferenceRatio(first: Uint8Array, second: Uint8Array): number {
  let differentCount = 0;
  for (let offset = 0; offset < first.length; offset += 3) {
    if ([0, 1, 2].some((channel) => Math.abs(first[offset + channel] - second[offset + channel]) > CHANNEL_TOLERANCE))
      differentCount++;
  }
  return differentCount / (first.length / 3);
}

export async function compareFrames(animation: Animation, firstFrame: number, secondFrame: number): Promise<number> {
  const [first, second] = await Promise.all(
    [firstFrame, secondFrame].map((frame) => renderFrame(animation, frame, CHECK_WIDTH).raw().toBuffer()),
  );
  return getDifferenceRatio(first, second);
}

export async function findSeamFailures(animation: Animation): Promise<string[]> {
  // Just before the last frame, a track that jumps back still has its final value.
  const ratio = await compareFrames(animation, INTRO_FRAME_COUNT, LAST_FRAME - 0.05);
  return ratio > MAX_SEAM_RATIO ? [`${(ratio * 100).toFixed(2)}% of the pixels jump when the loop restarts`] : [];
}

async function readTitleZoneLuminances(animation: Animation, frame: number): Promise<number[]> {
  const [left, top, width, height] = [TITLE_ZONE.x, TITLE_ZONE.y, TITLE_ZONE.width, TITLE_ZONE.height].map((value) =>
    Math.round((value * CHECK_WIDTH) / CANVAS_WIDTH),
  );
  const pixels = await renderFrame(animation, frame, CHECK_WIDTH)
    .extract({ left, top, width, height })
    .raw()
    .toBuffer();
  return mapRange(width * height, (index) => getLuminance(pixels.subarray(index * 3, index * 3 + 3)));
}

export async function findTitleFailures(animation: Animation, source: DesignSource): Promise<string[]> {
  const frames = mapRange(
    3,
    (index) => INTRO_FRAME_COUNT + (((source.posterFrame ?? 0) + (index * LOOP_FRAME_COUNT) / 3) % LOOP_FRAME_COUNT),
  );
  const zones = await Promise.all(frames.map((frame) => readTitleZoneLuminances(animation, frame)));
  return (['titleColor', 'accentColor'] as const).flatMap((key) => {
    const label = `${key}=${source[key]}`;
    const textLuminance = getLuminance(parseColor(source[key]));
    const ratio = Math.max(
      ...zones.map(
        (zone) =>
          zone.filter((luminance) => getLuminanceRatio(luminance, textLuminance) < MIN_CONTRAST).length / zone.length,
      ),
    );
    const zoneFailures =
      ratio > MAX_LOW_CONTRAST_RATIO
        ? [`${label} has contrast below ${MIN_CONTRAST} on ${(ratio * 100).toFixed(1)}% of the title zone`]
        : [];
    return [...findContrastFailures(label, source[key], source.backgroundColor), ...zoneFailures];
  });
}
