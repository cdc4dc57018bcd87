import { parseColor } from '../kit/color';
import { getContours, type Placement } from '../kit/geometry/path';
import type { FillNode, SceneNode, StrokeNode } from '../kit/nodes';
import { compileTrim } from './compileMotion';
import { createStatic, createTransform, roundTo } from './properties';
import type { FillShape, GradientShape, GroupShape, PathShape, Shape, StrokeShape, Transform } from './types';

const compileColor = (color: string): number[] => parseColor(color).map((channel) => roundTo(channel / 255, 3));

/** Lottie requires the transform to be the last item of a group. */
const createGroupShape = (items: Shape[], transform?: Partial<Transform>): GroupShape => ({
  ty: 'gr',
  it: [...items, { ty: 'tr', ...createTransform(transform) }],
});

function compileContours(data: string, winding?: 'clockwise' | 'counterclockwise'): PathShape[] {
  if (/NaN|undefined/.test(data)) throw new TypeError(`path data contains NaN or undefined: ${data.slice(0, 80)}`);
  return getContours(data)
    .filter((contour) => contour.segments.length > 1)
    .map((contour) => {
      if (winding) contour.clockwise = winding === 'clockwise';
      const [i, o, v] = (['handleIn', 'handleOut', 'point'] as const).map((key) =>
        contour.segments.map((segment) => [roundTo(segment[key].x), roundTo(segment[key].y)]),
      );
      return { ty: 'sh', ks: createStatic({ c: contour.closed, i, o, v }) };
    });
}

function compilePaint({ paint, opacity = 1, fillRule }: FillNode): FillShape | GradientShape {
  const common = { r: fillRule === 'evenodd' ? 2 : 1, o: createStatic(roundTo(opacity * 100)) } as const;
  if (typeof paint === 'string') return { ty: 'fl', ...common, c: createStatic([...compileColor(paint), 1]) };
  const { type, start, end, stops } = paint;
  const colorStops = stops.flatMap(([offset, color]) => [offset, ...compileColor(color)]);
  const hasAlpha = stops.some(([, , alpha]) => alpha !== undefined);
  const alphaStops = hasAlpha ? stops.flatMap(([offset, , alpha = 1]) => [offset, roundTo(alpha, 3)]) : [];
  return {
    ty: 'gf',
    ...common,
    t: type === 'linear' ? 1 : 2,
    s: createStatic(start),
    e: createStatic(end),
    h: createStatic(0),
    a: createStatic(0),
    g: { p: stops.length, k: createStatic([...colorStops, ...alphaStops]) },
  };
}

function compileFill(node: FillNode): GroupShape[] {
  // Opposite windings cancel under the nonzero rule, so only holes may run counterclockwise.
  const contours = [
    ...compileContours(node.data, 'clockwise'),
    ...compileContours(node.holes ?? '', 'counterclockwise'),
  ];
  return contours.length > 0 ? [createGroupShape([...contours, compilePaint(node)])] : [];
}

function compileStroke(node: StrokeNode): GroupShape[] {
  const contours = compileContours(node.data);
  const trim = compileTrim(node);
  const stroke: StrokeShape = {
    ty: 'st',
    lc: node.cap === 'butt' ? 1 : 2,
    lj: 2,
    o: createStatic(roundTo((node.opacity ?? 1) * 100)),
    w: createStatic(roundTo(node.width, 1)),
    c: createStatic([...compileColor(node.color), 1]),
  };
  // Players disagree on how one trim applies to several contours.
  if (trim) return contours.map((contour) => createGroupShape([contour, trim, stroke]));
  return contours.length > 0 ? [createGroupShape([...contours, stroke])] : [];
}

/** Returns undefined for the identity. */
export function compilePlacement({
  x = 0,
  y = 0,
  rotation = 0,
  scale = 1,
  scaleX = 1,
  scaleY = 1,
}: Placement): Partial<Transform> | undefined {
  if (x === 0 && y === 0 && rotation === 0 && scale * scaleX === 1 && scale * scaleY === 1) return undefined;
  return {
    p: createStatic([roundTo(x), roundTo(y)]),
    r: createStatic(roundTo(rotation, 1)),
    s: createStatic([roundTo(scale * scaleX * 100), roundTo(scale * scaleY * 100)]),
  };
}

function compileNode(node: SceneNode): GroupShape[] {
  if (node.kind === 'fill') return compileFill(node);
  if (node.kind === 'stroke') return compileStroke(node);
  const shapes = compileShapes(node.children);
  const placement = compilePlacement(node.options);
  return placement && shapes.length > 0 ? [createGroupShape(shapes, placement)] : shapes;
}

/** Compiles nodes without group motion. The result runs from front to back, which is Lottie's order. */
export const compileShapes = (nodes: SceneNode[]): GroupShape[] => nodes.toReversed().flatMap(compileNode);
