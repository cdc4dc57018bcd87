import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { computeHash, writeAsset } from './output';

interface FontFace {
  packageName: string;
  family: string;
  weight: number;
  style: 'normal' | 'italic';
}

export interface BuiltFonts {
  urls: string[];
  css: string;
}

const FONT_FACES: FontFace[] = [
  { packageName: 'fraunces', family: 'Fraunces', weight: 500, style: 'italic' },
  { packageName: 'fraunces', family: 'Fraunces', weight: 500, style: 'normal' },
  { packageName: 'dm-sans', family: 'DM Sans', weight: 400, style: 'normal' },
  { packageName: 'dm-sans', family: 'DM Sans', weight: 700, style: 'normal' },
];

const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 0x20 + index));
const EXTRA_CHARACTERS = '\u00a0·–—‘’“”…×';
const UNICODE_RANGE = ['U+20-7E', ...[...EXTRA_CHARACTERS].map((text) => `U+${text.charCodeAt(0).toString(16)}`)];

const require = createRequire(import.meta.url);

async function buildFontFace({ packageName, family, weight, style }: FontFace): Promise<{ url: string; css: string }> {
  const source = await readFile(
    require.resolve(`@fontsource/${packageName}/files/${packageName}-latin-${weight}-${style}.woff2`),
  );
  const characters = PRINTABLE_ASCII + EXTRA_CHARACTERS;
  const url = await writeAsset(`${packageName}-${weight}-${style}-${computeHash(source, characters)}.woff2`, () =>
    subsetFont(source, characters, { targetFormat: 'woff2' }),
  );
  const css = `@font-face {
    font-family: '${family}'; font-weight: ${weight}; font-style: ${style}; font-display: block;
    src: url(${url}) format('woff2'); unicode-range: ${UNICODE_RANGE.join(',')};
  }`;
  return { url, css };
}

/**
 * Builds a small English subset of each face, which the page preloads and waits for, so that no text moves.
 * The rules come after Fontsource's and so take
 * precedence; a browser fetches Fontsource's larger files only for a page that has accented letters.
 */
export async function buildFonts(): Promise<BuiltFonts> {
  const faces = await Promise.all(FONT_FACES.map(buildFontFace));
  return { urls: faces.map(({ url }) => url), css: faces.map(({ css }) => css).join('\n') };
}
