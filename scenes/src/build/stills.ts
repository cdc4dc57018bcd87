import sharp, { type Sharp } from 'sharp';
import { CANVAS_HEIGHT, CANVAS_WIDTH, INTRO_FRAME_COUNT } from '../format';
import type { DesignSource } from '../kit/sources';
import { renderSvg } from '../lottie/renderSvg';
import type { Animation } from '../lottie/types';

const DEFAULT_FOCUS_Y = 1000;

export const getPosterFrame = ({ posterFrame = 0 }: DesignSource): number => INTRO_FRAME_COUNT + posterFrame;

export const renderFrame = (animation: Animation, frame: number, width: number): Sharp =>
  sharp(Buffer.from(renderSvg(animation, frame, width))).removeAlpha();

/** Rasterizes the poster once; the returned image can be cloned for each size. */
export async function renderPoster(animation: Animation, source: DesignSource): Promise<Sharp> {
  const { data, info } = await renderFrame(animation, getPosterFrame(source), CANVAS_WIDTH)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Crops a full-width band of the poster around the design's `focusY` and resizes it to `size`. */
export function cropPoster(
  poster: Sharp,
  { focusY = DEFAULT_FOCUS_Y }: DesignSource,
  size: { width: number; height: number },
): Sharp {
  const height = Math.round((CANVAS_WIDTH * size.height) / size.width);
  const top = Math.max(0, Math.min(CANVAS_HEIGHT - height, Math.round(focusY - height / 2)));
  return poster.clone().extract({ left: 0, top, width: CANVAS_WIDTH, height }).resize(size);
}
