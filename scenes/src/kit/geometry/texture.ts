import { createRandom, type Seeded } from '../random';
import { joinRange, mapRange } from '../range';
import { createSpline, getContours, getPolarPoint, samplePath, type Point } from './path';

export interface BrushOptions extends Seeded {
  width: number;
  /** Fraction of the length at which the width is largest. */
  peak?: number;
}

/** Tapered brush outline for each contour in `data`. */
export function createBrush(data: string, { width, peak = 0.45, seed }: BrushOptions): string {
  const random = createRandom(data, seed);
  const createOutline = (contour: paper.Path): string => {
    const count = Math.max(3, Math.min(22, Math.round(contour.length / 55) + contour.curves.length * 2 + 1));
    const leftEdge: Point[] = [];
    const rightEdge: Point[] = [];
    for (const { x, y, angle, t } of samplePath(contour.pathData, { count })) {
      const pressure = Math.sin(Math.PI * t ** (Math.log(0.5) / Math.log(peak))) ** 0.7;
      const [offsetX, offsetY] = getPolarPoint((width / 2) * pressure * (1 + random.getJitter(0.16)), angle + 90);
      leftEdge.push([x + offsetX, y + offsetY]);
      rightEdge.unshift([x - offsetX, y - offsetY]);
    }
    const rightCurves = createSpline(rightEdge, { closed: false }).replace(/^M[^a-zA-Z]*/, '');
    return `${createSpline(leftEdge, { closed: false })}${rightCurves}Z`;
  };
  return getContours(data).map(createOutline).join('');
}

export interface RoughenOptions extends Seeded {
  /** Largest displacement along the normal. */
  amplitude?: number;
  /** Distance between vertices. */
  step?: number;
}

/** Resamples contours as polygons with a cut-paper edge. Corners are preserved. */
export function roughenPath(data: string, { amplitude = 1.6, step = 12, seed }: RoughenOptions = {}): string {
  const random = createRandom(data, seed);
  const sampleCurve = (curve: paper.Curve): string[] => {
    const count = Math.max(1, Math.round(curve.length / step));
    return mapRange(count, (index) => {
      const location = curve.getLocationAt(index ? (curve.length * (index + random.getJitter(0.35))) / count : 0);
      const point = location.point.add(location.normal.multiply(random.getJitter(amplitude)));
      return `${point.x.toFixed(1)},${point.y.toFixed(1)}`;
    });
  };
  return getContours(data)
    .map(
      ({ curves, closed, lastSegment: { point } }) =>
        `M${curves.flatMap(sampleCurve).join('L')}${closed ? 'Z' : `L${point.x},${point.y}`}`,
    )
    .join('');
}

export interface DryBrushOptions extends Seeded {
  /** Width of the band around the contour. */
  spread: number;
  /** Number of bristle marks per contour. */
  count: number;
  length?: number;
  width?: number;
}

/** Bristle marks parallel to each contour. */
export function createDryBrush(data: string, { spread, count, length = 90, width = 4, seed }: DryBrushOptions): string {
  const random = createRandom(data, seed);
  const createMark = (contour: paper.Path): string => {
    const span = Math.min(contour.length * 0.9, length * random.getBetween(0.3, 1.3));
    const start = random.getBetween(0, contour.length - span);
    const offset = (random.getJitter(spread) + random.getJitter(spread)) / 3;
    const thickness = width * random.getBetween(0.2, 0.7);
    const getPoint = (t: number, bulge = 0): paper.Point => {
      const location = contour.getLocationAt(start + span * t);
      return location.point.add(location.normal.multiply(offset + bulge));
    };
    const first = getPoint(0);
    const last = getPoint(1);
    const [upper, lower] = [thickness, -thickness].map((bulge) =>
      getPoint(0.5, bulge).multiply(2).subtract(first.add(last).divide(2)),
    );
    return `M${first.x},${first.y}Q${upper.x},${upper.y} ${last.x},${last.y}Q${lower.x},${lower.y} ${first.x},${first.y}Z`;
  };
  return getContours(data)
    .map((contour) => joinRange(count, () => createMark(contour)))
    .join('');
}
