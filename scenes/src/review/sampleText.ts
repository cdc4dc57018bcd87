import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import type { Design } from '../catalogTypes';
import { CANVAS_WIDTH, TITLE_ZONE } from '../format';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/fraunces/500Medium_Italic/Fraunces_500Medium_Italic.ttf',
);

interface TextOptions {
  color: string;
  fontSize: number;
  centerX: number;
  centerY: number;
  maxWidth?: number;
}

export async function createTextOverlay(
  text: string,
  { color, fontSize, centerX, centerY, maxWidth }: TextOptions,
): Promise<OverlayOptions> {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}" line_height="0.85">${escapedText}</span>`,
      font: `Fraunces Medium Italic ${fontSize}`,
      fontfile: FONT_PATH,
      width: maxWidth,
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, left: Math.round(centerX - info.width / 2), top: Math.round(centerY - info.height / 2) };
}

/** Approximates the live text of an invitation on a poster that is `posterWidth` pixels wide. */
export function createTitleOverlays(
  title: string,
  { titleColor, accentColor }: Pick<Design, 'titleColor' | 'accentColor'>,
  posterWidth: number,
): Promise<OverlayOptions[]> {
  const scale = posterWidth / CANVAS_WIDTH;
  const createLine = (text: string, color: string, fontSize: number, offsetY: number): Promise<OverlayOptions> =>
    createTextOverlay(text, {
      color,
      fontSize: Math.round(fontSize * scale),
      centerX: posterWidth / 2,
      centerY: (TITLE_ZONE.y + offsetY) * scale,
      maxWidth: Math.round(TITLE_ZONE.width * scale),
    });
  return Promise.all([
    createLine('YOU’RE INVITED', accentColor, 28, 22),
    createLine(title, titleColor, 86, TITLE_ZONE.height / 2),
    createLine('SATURDAY, JUNE 14 · 7 PM', accentColor, 28, TITLE_ZONE.height - 22),
  ]);
}
