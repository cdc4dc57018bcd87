import paper from 'paper';
import { createRandom, type Seeded } from '../random';
import { joinRange, mapRange } from '../range';
import { getPolarPoint, intersectPaths, parsePath, toPoint, transformPath, type PathSample, type Point } from './path';
import { createRectangle } from './shapes';

const ATTEMPTS_PER_POINT = 60;
const GOLDEN_ANGLE = 137.5;

export interface ScatterOptions extends Seeded {
  count: number;
  minDistance?: number;
  /** Maps bounding-box coordinates (0 to 1) to a probability. */
  getDensity?: (u: number, v: number) => number;
}

/** Rejection-samples up to `count` points inside `region`, sorted from top to bottom. */
export function scatterPoints(
  region: string,
  { count, minDistance = 0, getDensity = () => 1, seed }: ScatterOptions,
): Point[] {
  const random = createRandom(region, seed);
  const item = parsePath(region);
  const { bounds } = item;
  const points: Point[] = [];
  for (let attempt = 0; attempt < count * ATTEMPTS_PER_POINT && points.length < count; attempt++) {
    const u = random.getBetween(0, 1);
    const v = random.getBetween(0, 1);
    const x = bounds.x + u * bounds.width;
    const y = bounds.y + v * bounds.height;
    const isAccepted =
      random.getBetween(0, 1) < getDensity(u, v) &&
      points.every((point) => Math.hypot(point[0] - x, point[1] - y) >= minDistance) &&
      item.contains(new paper.Point(x, y));
    if (isAccepted) points.push([x, y]);
  }
  return points.sort((first, second) => first[1] - second[1]);
}

export interface RadialOptions extends Seeded {
  count: number;
  /** Rotation of the first copy in degrees. */
  phase?: number;
  /** Largest angular error of a copy in degrees. */
  error?: number;
}

/** Copies of `data` rotated around the origin. */
export function repeatRadially(data: string, { count, phase = 0, error = 1, seed }: RadialOptions): string {
  const random = createRandom(data, seed);
  return joinRange(count, (index) =>
    transformPath(data, {
      rotation: phase + (index * 360) / count + random.getJitter(error),
      scale: 1 + random.getJitter(error * 0.008),
    }),
  );
}

export interface StampOptions extends Seeded {
  rotation?: number;
  rotationError?: number;
  scale?: number;
}

/** Copies of `motif` at `points`, each with a random rotation and size. */
export function stampPath(
  motif: string,
  points: (Point | PathSample)[],
  { rotation = 0, rotationError = 180, scale = 1, seed }: StampOptions = {},
): string {
  return points
    .map(toPoint)
    .map(([x, y]) => {
      const random = createRandom(Math.round(x), Math.round(y), seed);
      return transformPath(motif, {
        x,
        y,
        rotation: rotation + random.getJitter(rotationError),
        scale: scale * random.getBetween(0.7, 1.25),
      });
    })
    .join('');
}

export interface StripeOptions {
  width: number;
  /** Defaults to `width`. */
  gap?: number;
  /** 0 gives vertical stripes. */
  rotation?: number;
}

/** Parallel stripes clipped to `region`. Two translucent sets at a right angle make gingham. */
export function createStripes(region: string, { width, gap = width, rotation = 0 }: StripeOptions): string {
  const { center, size } = parsePath(region).bounds;
  const diagonal = Math.hypot(size.width, size.height);
  const stripes = joinRange(Math.ceil(diagonal / (width + gap)), (index) =>
    createRectangle({ x: index * (width + gap) - diagonal / 2, y: -diagonal / 2, width, height: diagonal }),
  );
  return intersectPaths(transformPath(stripes, { x: center.x, y: center.y, rotation }), region);
}

/** Points that fill a disc evenly, like the seeds of a sunflower. A `firstRing` of 1 leaves the centre empty. */
export const getSpiralPoints = (
  count: number,
  { spacing, firstRing = 0 }: { spacing: number; firstRing?: number },
): Point[] => mapRange(count, (index) => getPolarPoint(spacing * Math.sqrt(index + firstRing), index * GOLDEN_ANGLE));
