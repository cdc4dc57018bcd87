import { join } from 'node:path';

export const PACKAGE_DIRECTORY = join(import.meta.dirname, '../..');
export const DESIGN_DIRECTORY = join(PACKAGE_DIRECTORY, 'src/designs');
export const OCCASION_DIRECTORY = join(PACKAGE_DIRECTORY, 'src/occasions');
export const OUTPUT_DIRECTORY = join(PACKAGE_DIRECTORY, 'dist');
export const RECORD_DIRECTORY = join(OUTPUT_DIRECTORY, '.records');
export const REVIEW_DIRECTORY = join(PACKAGE_DIRECTORY, '../output/scenes');

export const OUTPUT_SUFFIXES = {
  json: '.json',
  animation: '.lottie',
  poster: '.poster.webp',
  smallPoster: '.poster-small.webp',
  thumbnail: '.thumbnail.webp',
  preview: '.preview.jpg',
} as const;

export type OutputKind = keyof typeof OUTPUT_SUFFIXES;

export const getOutputPath = (designId: string, kind: OutputKind): string =>
  join(OUTPUT_DIRECTORY, designId + OUTPUT_SUFFIXES[kind]);
export const getOutputPaths = (designId: string): string[] =>
  Object.values(OUTPUT_SUFFIXES).map((suffix) => join(OUTPUT_DIRECTORY, designId + suffix));
