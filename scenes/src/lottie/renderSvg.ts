/** Renders one frame of a compiled animation, so that stills need no browser and show exactly what ships. */
import { formatColor } from '../kit/color';
import { parsePath } from '../kit/geometry/path';
import { mapRange } from '../kit/range';
import { evaluateProperty } from './properties';
import type { Animation, GradientShape, GroupShape, Layer, PathShape, Shape, Transform, TrimShape } from './types';

const renderColor = (channels: number[]): string => formatColor(channels.slice(0, 3).map((channel) => channel * 255));

function renderContour({
  ks: {
    k: { c: isClosed, i: inHandles, o: outHandles, v: vertices },
  },
}: PathShape): string {
  const curves = mapRange(isClosed ? vertices.length : vertices.length - 1, (from) => {
    const to = (from + 1) % vertices.length;
    const addHandle = (index: number, handles: number[][]): number[] =>
      vertices[index].map((value, axis) => value + handles[index][axis]);
    return `C${addHandle(from, outHandles)} ${addHandle(to, inHandles)} ${vertices[to]}`;
  });
  return `M${vertices[0]}${curves.join('')}${isClosed ? 'Z' : ''}`;
}

function renderTransform(transform: Transform, frame: number): string {
  const [anchor, position, scale, rotation] = (['a', 'p', 's', 'r'] as const).map((key) =>
    evaluateProperty(transform[key], frame),
  );
  return `translate(${position}) rotate(${rotation}) scale(${scale.map((percent) => percent / 100)}) translate(${anchor.map((value) => -value)})`;
}

function renderGradient(
  id: string,
  {
    t: type,
    s: start,
    e: end,
    g: {
      p: stopCount,
      k: { k: values },
    },
  }: GradientShape,
): string {
  const stops = mapRange(stopCount, (index) => {
    const [offset, ...channels] = values.slice(index * 4, index * 4 + 4);
    const alpha = values[stopCount * 4 + index * 2 + 1] ?? 1;
    return `<stop offset="${offset}" stop-color="${renderColor(channels)}" stop-opacity="${alpha}"/>`;
  }).join('');
  const [[x1, y1], [x2, y2]] = [start.k, end.k];
  const attributes = `id="${id}" gradientUnits="userSpaceOnUse"`;
  return type === 1
    ? `<linearGradient ${attributes} x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stops}</linearGradient>`
    : `<radialGradient ${attributes} cx="${x1}" cy="${y1}" r="${Math.hypot(x2 - x1, y2 - y1)}">${stops}</radialGradient>`;
}

function renderTrim(data: string, trim: TrimShape, frame: number): string {
  const { length } = parsePath(data);
  const [start, end] = [trim.s, trim.e].map((property) => (evaluateProperty(property, frame)[0] / 100) * length);
  if (start === end) return 'visibility="hidden"';
  return `stroke-dasharray="${Math.abs(end - start)} ${length * 2}" stroke-dashoffset="${-Math.min(start, end)}"`;
}

export function renderSvg(animation: Animation, frame: number, width = animation.w): string {
  const layersByIndex = new Map(animation.layers.map((layer) => [layer.ind, layer]));
  let gradientCount = 0;

  function renderItem(item: Shape, siblings: Shape[]): string {
    if (item.ty === 'gr') return renderGroup(item);
    if (item.ty === 'sh' || item.ty === 'tm' || item.ty === 'tr') return '';
    const data = siblings.map((shape) => (shape.ty === 'sh' ? renderContour(shape) : '')).join('');
    const opacity = item.o.k / 100;
    if (item.ty === 'st') {
      const trim = siblings.find((shape) => shape.ty === 'tm');
      const style = `stroke-width="${item.w.k}" stroke-linecap="${item.lc === 1 ? 'butt' : 'round'}" stroke-linejoin="round"`;
      return `<path d="${data}" fill="none" stroke="${renderColor(item.c.k)}" stroke-opacity="${opacity}" ${style} ${trim ? renderTrim(data, trim, frame) : ''}/>`;
    }
    const style = `fill-opacity="${opacity}" fill-rule="${item.r === 1 ? 'nonzero' : 'evenodd'}"`;
    if (item.ty === 'fl') return `<path d="${data}" fill="${renderColor(item.c.k)}" ${style}/>`;
    const id = `gradient${gradientCount++}`;
    return `${renderGradient(id, item)}<path d="${data}" fill="url(#${id})" ${style}/>`;
  }

  function renderGroup({ it: items }: GroupShape): string {
    const transform = items.find((item) => item.ty === 'tr');
    const content = items.toReversed().map((item) => renderItem(item, items));
    return `<g transform="${transform ? renderTransform(transform, frame) : ''}">${content.join('')}</g>`;
  }

  function getAncestry(layer: Layer | undefined): Layer[] {
    return layer ? [...getAncestry(layersByIndex.get(layer.parent ?? 0)), layer] : [];
  }

  function renderLayer(layer: Layer): string {
    const ancestry = getAncestry(layer);
    const opacity = evaluateProperty(layer.ks.o, frame)[0] / 100;
    // librsvg rejects a transform that is not invertible.
    const isCollapsed = ancestry.some(({ ks }) =>
      evaluateProperty(ks.s, frame).some((percent) => Math.abs(percent) < 0.1),
    );
    if (!layer.shapes || opacity <= 0 || isCollapsed) return '';
    const transform = ancestry.map(({ ks }) => renderTransform(ks, frame)).join(' ');
    return `<g transform="${transform}" opacity="${opacity}">${layer.shapes.toReversed().map(renderGroup).join('')}</g>`;
  }

  const size = `width="${width}" height="${Math.round((width * animation.h) / animation.w)}" viewBox="0 0 ${animation.w} ${animation.h}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${animation.layers.toReversed().map(renderLayer).join('')}</svg>`;
}
