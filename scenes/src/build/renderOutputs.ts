import { strToU8, zipSync } from 'fflate';
import type { Design } from '../catalogTypes';
import type { DesignSource } from '../kit/sources';
import { compileDesign } from '../lottie/compileScene';
import { OUTPUT_SUFFIXES, type OutputKind } from './paths';
import { cropPoster, renderPoster } from './stills';

/** Zip archives store local time, so a local date gives the same bytes in every time zone. */
const ARCHIVE_DATE = new Date(2026, 0, 1);

function createDotLottie(designId: string, json: Uint8Array): Uint8Array {
  const manifest = { version: '1', generator: 'festoon', animations: [{ id: designId }] };
  return zipSync(
    { 'manifest.json': strToU8(JSON.stringify(manifest)), [`animations/${designId}.json`]: json },
    { level: 9, mtime: ARCHIVE_DATE },
  );
}

export function createCatalogDesign(id: string, source: DesignSource): Design {
  const { occasionId, name, description, titleColor, accentColor, backgroundColor } = source;
  return {
    id,
    occasionId,
    name,
    description,
    sceneAsset: id + OUTPUT_SUFFIXES.json,
    freePreview: true,
    titleColor,
    accentColor,
    backgroundColor,
  };
}

export async function renderOutputs(designId: string, source: DesignSource): Promise<Record<OutputKind, Uint8Array>> {
  const animation = compileDesign(designId, source);
  const json = Buffer.from(JSON.stringify(animation));
  const image = await renderPoster(animation, source);
  return {
    json,
    animation: createDotLottie(designId, json),
    poster: await image.clone().resize(900).webp({ quality: 80, effort: 2 }).toBuffer(),
    smallPoster: await image.clone().resize(300).webp({ quality: 45 }).toBuffer(),
    thumbnail: await cropPoster(image, source, { width: 420, height: 420 }).webp({ quality: 80, effort: 2 }).toBuffer(),
    preview: await cropPoster(image, source, { width: 1200, height: 630 }).jpeg({ quality: 82 }).toBuffer(),
  };
}
