import { createRandom, type Seeded } from '../random';
import { mapRange } from '../range';
import { createSpline, getPolarPoint, toPoint, transformPath, type PathSample, type Point } from './path';

interface Centered {
  x?: number;
  y?: number;
}

export interface EllipseOptions extends Centered {
  radius: number;
  /** Defaults to `radius`. */
  radiusY?: number;
}

export function createEllipse({ x = 0, y = 0, radius, radiusY = radius }: EllipseOptions): string {
  const arc = `A${radius},${radiusY} 0 0 1`;
  return `M${x - radius},${y}${arc} ${x + radius},${y}${arc} ${x - radius},${y}Z`;
}

export interface RectangleOptions {
  /** Top left corner. */
  x?: number;
  y?: number;
  width: number;
  height: number;
  cornerRadius?: number;
}

export function createRectangle({ x = 0, y = 0, width, height, cornerRadius = 0 }: RectangleOptions): string {
  const right = x + width;
  const bottom = y + height;
  if (cornerRadius === 0) return `M${x},${y}H${right}V${bottom}H${x}Z`;
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const arc = `A${radius},${radius} 0 0 1 `;
  return (
    `M${x + radius},${y}H${right - radius}${arc}${right},${y + radius}V${bottom - radius}${arc}${right - radius},${bottom}` +
    `H${x + radius}${arc}${x},${bottom - radius}V${y + radius}${arc}${x + radius},${y}Z`
  );
}

export const createPolygon = (points: Point[]): string => `M${points.join('L')}Z`;

export interface StarOptions extends Centered {
  radius: number;
  pointCount?: number;
  /** Inner radius as a fraction of `radius`. */
  innerRatio?: number;
  rotation?: number;
}

export function createStar({
  x = 0,
  y = 0,
  radius,
  pointCount = 5,
  innerRatio = 0.46,
  rotation = 0,
}: StarOptions): string {
  const vertices = mapRange(pointCount * 2, (index) =>
    getPolarPoint(index % 2 ? radius * innerRatio : radius, (index * 180) / pointCount - 90),
  );
  return transformPath(createPolygon(vertices), { x, y, rotation });
}

export const createHeart = ({
  x = 0,
  y = 0,
  radius,
  rotation = 0,
}: Centered & { radius: number; rotation?: number }): string =>
  transformPath('M0,-48C22,-104 100,-90 100,-26C100,26 40,62 0,96C-40,62 -100,26 -100,-26C-100,-90 -22,-104 0,-48Z', {
    x,
    y,
    rotation,
    scale: radius / 100,
  });

export const createSparkle = ({ x = 0, y = 0, radius }: Centered & { radius: number }): string =>
  transformPath('M0,-13Q1,-2 9,0Q2,2 0,14Q-2,2 -9,1Q-1,-2 0,-13Z', {
    x,
    y,
    scale: radius / 13,
    rotation: createRandom(x, y, radius).getJitter(12),
  });

export interface BlobOptions extends EllipseOptions, Seeded {
  /** Largest radial error of a vertex, as a fraction of the radius. */
  error?: number;
}

/** Hand-drawn ellipse. */
export function createBlob(options: BlobOptions): string {
  const { x = 0, y = 0, radius, radiusY = radius, error = 0.08 } = options;
  const random = createRandom(options);
  const phase = random.getBetween(0, 360);
  const vertexCount = radius < 14 ? 5 : 8;
  return createSpline(
    mapRange(vertexCount, (index) => {
      const [unitX, unitY] = getPolarPoint(1 + random.getJitter(error), phase + (index * 360) / vertexCount);
      return [x + unitX * radius, y + unitY * radiusY];
    }),
  );
}

export interface ScallopOptions extends Centered, Seeded {
  radius: number;
  lobeCount: number;
  /** Lobe height as a fraction of `radius`. */
  depth: number;
  error?: number;
}

/** Closed outline of convex lobes: a flower, a cloud, a doily. */
export function createScallop(options: ScallopOptions): string {
  const { x, y, radius, lobeCount, depth, error = 0.08 } = options;
  const random = createRandom(options);
  const step = 360 / lobeCount;
  const phase = random.getBetween(0, 360);
  const vertices = mapRange(lobeCount, (index) => {
    const angle = phase + step * (index + random.getJitter(error * 2.5));
    return { angle, point: getPolarPoint(radius * (1 - depth) * (1 + random.getJitter(error)), angle) };
  });
  const lobes = vertices.map(({ angle }, index) => {
    const next = vertices[(index + 1) % lobeCount];
    const handleRadius = (radius * (1 + depth * 0.4 + random.getJitter(error))) / Math.cos((step * Math.PI) / 540);
    return `C${getPolarPoint(handleRadius, angle + step * 0.1)} ${getPolarPoint(handleRadius, next.angle - step * 0.1)} ${next.point}`;
  });
  return transformPath(`M${vertices[0].point}${lobes.join('')}Z`, { x, y });
}

/** Short segments that a round-capped stroke draws as dots. The length is non-zero so that every renderer draws the caps. */
export const createDots = (points: (Point | PathSample)[], { deltaX = 1, deltaY = 0 } = {}): string =>
  points
    .map(toPoint)
    .map(([x, y]) => `M${Math.round(x)},${Math.round(y)}l${deltaX},${deltaY}`)
    .join('');
