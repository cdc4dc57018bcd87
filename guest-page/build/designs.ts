import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Design, Occasion } from '@festoon/scenes/catalog';
import sharp from 'sharp';
import { computeHash, PACKAGE_DIRECTORY, writeAsset } from './output';

export const SCENE_DIRECTORY = path.resolve(PACKAGE_DIRECTORY, '../scenes/dist');

const PLACEHOLDER_OPTIONS = { width: 120, quality: 40 };
const POSTER_OPTIONS = { width: 720, quality: 68 };

interface DesignAssets {
  id: string;
  occasionId: string;
  description: string;
  themeColor: string;
  sceneUrl: string;
  placeholderUrl: string;
  posterUrl: string;
  previewUrl: string;
}

export interface BuiltDesigns {
  assets: DesignAssets[];
  css: string;
}

async function copySceneFile(design: Design, extension: string): Promise<string> {
  const source = await readFile(path.join(SCENE_DIRECTORY, `${design.id}.${extension}`));
  return writeAsset(`${design.id}-${computeHash(source)}.${extension}`, () => source);
}

async function resizePoster(design: Design, { width, quality }: typeof POSTER_OPTIONS): Promise<string> {
  const source = await readFile(path.join(SCENE_DIRECTORY, `${design.id}.poster.webp`));
  return writeAsset(`${design.id}-${computeHash(source, `${width}:${quality}`)}.webp`, () =>
    sharp(source).resize({ width }).webp({ quality }).toBuffer(),
  );
}

async function buildDesignAssets(occasion: Occasion, design: Design): Promise<DesignAssets> {
  return {
    id: design.id,
    occasionId: occasion.id,
    description: design.description,
    themeColor: occasion.wash[0],
    sceneUrl: await copySceneFile(design, 'json'),
    placeholderUrl: await resizePoster(design, PLACEHOLDER_OPTIONS),
    posterUrl: await resizePoster(design, POSTER_OPTIONS),
    previewUrl: await copySceneFile(design, 'preview.jpg'),
  };
}

/** The colours are stylesheet rules because the Content-Security-Policy allows no inline styles. */
function createThemeCss({ wash, accent, palette, designs }: Occasion): string {
  const occasionRule = `${designs.map(({ id }) => `[data-design='${id}']`).join(',')} {
    --wash-top: ${wash[0]}; --wash-middle: ${wash[1]}; --wash-bottom: ${wash[2]}; --accent: ${accent};
    ${palette.map((color, index) => `--palette-${index}: ${color};`).join(' ')}
  }`;
  const designRules = designs.map(
    ({ id, titleColor, accentColor, backgroundColor }) =>
      `[data-design='${id}'] { --card-title: ${titleColor}; --card-accent: ${accentColor}; --card-fill: ${backgroundColor}; }`,
  );
  return [occasionRule, ...designRules].join('\n');
}

export async function buildDesigns(): Promise<BuiltDesigns> {
  const occasions: Occasion[] = JSON.parse(await readFile(path.join(SCENE_DIRECTORY, 'catalog.json'), 'utf8'));
  const assets = await Promise.all(
    occasions.flatMap((occasion) => occasion.designs.map((design) => buildDesignAssets(occasion, design))),
  );
  return { assets, css: occasions.map(createThemeCss).join('\n') };
}
