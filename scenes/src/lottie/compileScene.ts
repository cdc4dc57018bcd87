import { CANVAS_HEIGHT, CANVAS_WIDTH, FRAME_RATE, LAST_FRAME, MARKERS } from '../format';
import { createRectangle } from '../kit/geometry/shapes';
import { fillPath, flattenNodes, type GroupNode, type SceneChild, type SceneNode } from '../kit/nodes';
import type { DesignSource } from '../kit/sources';
import { compileMotions } from './compileMotion';
import { compilePlacement, compileShapes } from './compileShapes';
import { createTransform, multiplyOpacity } from './properties';
import {
  NULL_LAYER,
  SHAPE_LAYER,
  type Animation,
  type GroupShape,
  type Layer,
  type Property,
  type Transform,
} from './types';

interface LayerContext {
  parent?: number;
  /** Opacity is not inherited through parenting, so it is copied to each shape layer. */
  opacity?: Property;
}

function hasMotion(node: SceneNode): boolean {
  if (node.kind !== 'group') return false;
  const { enter, intro, timeline, oscillate, spin } = node.options;
  return Boolean(enter || intro || timeline || oscillate || spin) || node.children.some(hasMotion);
}

function isIdentity(transform: Partial<Transform>): boolean {
  const { a, p, s, r } = createTransform(transform);
  return JSON.stringify([p.k, s.k, r.k]) === JSON.stringify([a.k, [100, 100], 0]);
}

/** Motion becomes parented layers, because lottie-web revisits every contour below an animated shape group on each frame. */
function compileLayers(rootNodes: SceneNode[]): Layer[] {
  const layers: Layer[] = [];

  function addLayer(parent: number | undefined, transform: Partial<Transform>, shapes?: GroupShape[]): number {
    const ind = layers.length + 1;
    layers.push({
      ty: shapes ? SHAPE_LAYER : NULL_LAYER,
      ind,
      parent,
      ip: 0,
      op: LAST_FRAME + 1,
      st: 0,
      sr: 1,
      ks: createTransform(transform),
      shapes,
    });
    return ind;
  }

  function addGroup({ options, children }: GroupNode, { parent, opacity }: LayerContext): void {
    for (const { o, ...transform } of [compilePlacement(options) ?? {}, ...compileMotions(options)]) {
      if (!isIdentity(transform)) parent = addLayer(parent, transform);
      opacity = multiplyOpacity(opacity, o);
    }
    addNodes(children, { parent, opacity });
  }

  function addNodes(nodes: SceneNode[], context: LayerContext): void {
    let staticNodes: SceneNode[] = [];
    const flushStaticNodes = (): void => {
      const shapes = compileShapes(staticNodes);
      if (shapes.length > 0) addLayer(context.parent, context.opacity ? { o: context.opacity } : {}, shapes);
      staticNodes = [];
    };
    for (const node of nodes) {
      if (node.kind === 'group' && hasMotion(node)) {
        flushStaticNodes();
        addGroup(node, context);
      } else {
        staticNodes.push(node);
      }
    }
    flushStaticNodes();
  }

  addNodes(rootNodes, {});
  return layers.reverse();
}

export const compileScene = (name: string, nodes: SceneChild[]): Animation => ({
  v: '5.12.0',
  nm: name,
  fr: FRAME_RATE,
  ip: 0,
  op: LAST_FRAME + 1,
  w: CANVAS_WIDTH,
  h: CANVAS_HEIGHT,
  assets: [],
  layers: compileLayers(flattenNodes(nodes)),
  markers: Object.values(MARKERS).map(({ name: cm, startFrame, endFrame }) => ({
    cm,
    tm: startFrame,
    dr: endFrame - startFrame,
  })),
});

export const compileDesign = (designId: string, { backgroundColor, drawScene }: DesignSource): Animation =>
  compileScene(designId, [
    fillPath(createRectangle({ width: CANVAS_WIDTH, height: CANVAS_HEIGHT }), backgroundColor),
    drawScene(),
  ]);
