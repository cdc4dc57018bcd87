/** Geometry functions accept and return SVG path data; concatenating path data yields a compound path. */
import paper from 'paper';
import { mapRange } from '../range';

paper.setup(new paper.Size(1, 1));
paper.settings.insertItems = false;

export type Point = [x: number, y: number];

/** Applied in the order scale, rotation (degrees, clockwise), translation. */
export interface Placement {
  x?: number;
  y?: number;
  rotation?: number;
  scale?: number;
  scaleX?: number;
  scaleY?: number;
}

export interface PathSample {
  x: number;
  y: number;
  /** Direction of the tangent in degrees. */
  angle: number;
  /** 0 at the first sample and 1 at the last. */
  t: number;
  index: number;
}

export const parsePath = (data: string): paper.CompoundPath => new paper.CompoundPath(data);
export const getContours = (data: string): paper.Path[] => parsePath(data).children as paper.Path[];

/** Serializes per contour so that each one starts with an absolute moveto. */
const serializePath = (item: paper.PathItem): string =>
  ((item.children ?? [item]) as paper.Path[]).map((contour) => contour.pathData).join('');

export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export const toPoint = (point: Point | { x: number; y: number }): Point =>
  Array.isArray(point) ? point : [point.x, point.y];

export function transformPath(data: string, placement: Placement): string {
  const { x = 0, y = 0, rotation = 0, scale = 1, scaleX = 1, scaleY = 1 } = placement;
  const item = parsePath(data);
  item.transform(
    new paper.Matrix()
      .translate(x, y)
      .rotate(rotation, 0, 0)
      .scale(scale * scaleX, scale * scaleY),
  );
  return serializePath(item);
}

/** Returns one copy of `data` per placement. */
export const repeatPath = (data: string, placements: Placement[]): string =>
  placements.map((placement) => transformPath(data, placement)).join('');

/** Returns `data` and its reflection in the vertical line at `axisX`. */
export const mirrorPath = (data: string, { axisX = 0 } = {}): string =>
  data + transformPath(data, { x: 2 * axisX, scaleX: -1 });

/** Clips each closed contour of `subject` to `clip`. */
export function intersectPaths(subject: string, clip: string): string {
  const clipItem = parsePath(clip);
  return getContours(subject)
    .map((contour) => serializePath(contour.intersect(clipItem)))
    .join('');
}

/** Keeps the parts of the lines in `subject` that lie inside `clip`; the result is for strokes. */
export function clipLines(subject: string, clip: string): string {
  const clipItem = parsePath(clip);
  return getContours(subject)
    .map((contour) => serializePath(contour.intersect(clipItem, { trace: false })))
    .join('');
}

/** A result that encloses a hole must be filled with `fillRule: 'evenodd'`. */
export const subtractPaths = (subject: string, clip: string): string =>
  serializePath(parsePath(subject).subtract(parsePath(clip)));

/** Merges overlapping contours into one outline. */
export const unitePaths = (data: string): string =>
  serializePath(getContours(data).reduce<paper.PathItem>((union, contour) => union.unite(contour), new paper.Path()));

/** Region of `data` not covered by a copy shifted by `offset`; used for shade and rim light. */
export const createCrescent = (data: string, offset: { x?: number; y?: number }): string =>
  subtractPaths(data, transformPath(data, offset));

export function createSpline(points: Point[], { closed = true } = {}): string {
  const path = new paper.Path({ segments: points, closed });
  path.smooth({ type: 'catmull-rom', factor: 0.5 });
  return path.pathData;
}

export interface SampleOptions {
  count: number;
  /** Fractions of the length between which the samples lie. */
  start?: number;
  end?: number;
}

/** Returns samples of the first contour, equally spaced by arc length. */
export function samplePath(data: string, { count, start = 0, end = 1 }: SampleOptions): PathSample[] {
  const [path] = getContours(data);
  return mapRange(count, (index) => {
    const t = count === 1 ? 0 : index / (count - 1);
    // Paper.js has no tangent at an end point whose handle has zero length.
    const fraction = Math.min(0.9999, Math.max(0.0001, start + (end - start) * t));
    const { point, tangent } = path.getLocationAt(fraction * path.length);
    return { x: point.x, y: point.y, angle: tangent.angle, t, index };
  });
}
