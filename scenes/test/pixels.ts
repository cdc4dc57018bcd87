import { renderFrame } from '../src/build/stills';
import { CANVAS_WIDTH, createRectangle, fillPath, formatColor, type Point, type SceneChild } from '../src/kit';
import { compileScene } from '../src/lottie/compileScene';
import type { Animation } from '../src/lottie/types';

export const WHITE = '#ffffff';
export const BLACK = '#000000';
export const RED = '#ff0000';

export const createSquare = (size: number): string =>
  createRectangle({ x: -size / 2, y: -size / 2, width: size, height: size });

export const compileOnWhite = (...nodes: SceneChild[]): Animation =>
  compileScene('test', [fillPath('M0,0H1080V1620H0Z', WHITE), nodes]);

export async function readColor(nodes: SceneChild, [left, top]: Point, frame = 0): Promise<string> {
  const pixel = renderFrame(compileOnWhite(nodes), frame, CANVAS_WIDTH).extract({ left, top, width: 1, height: 1 });
  return formatColor([...(await pixel.raw().toBuffer())]);
}
