import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

export const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'dist');
export const ASSET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'assets');
export const ASSET_URL_PREFIX = '/assets';

const COMPRESSIBLE_EXTENSIONS = new Set(['.css', '.js', '.json', '.svg']);
// Quality 11 saves 4% more and takes a second per scene.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

export function computeHash(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  parts.forEach((part) => hash.update(part));
  return hash.digest('hex').slice(0, 10);
}

/** A running server never reads a partial file, and an interrupted build leaves none. */
export async function writeFileAtomically(filePath: string, content: string | Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

/**
 * Writes an asset and its precompressed variants, and returns its URL. `fileName` holds a hash of the asset's inputs,
 * so `createContent` runs only when no such file exists. Older assets stay, because open pages still refer to them.
 */
export async function writeAsset(
  fileName: string,
  createContent: () => Uint8Array | Promise<Uint8Array>,
): Promise<string> {
  const filePath = path.join(ASSET_DIRECTORY, fileName);
  if (!existsSync(filePath)) {
    const content = await createContent();
    if (COMPRESSIBLE_EXTENSIONS.has(path.extname(fileName))) {
      await writeFileAtomically(`${filePath}.br`, await compressBrotli(content, BROTLI_OPTIONS));
      await writeFileAtomically(`${filePath}.gz`, await compressGzip(content, { level: 9 }));
    }
    await writeFileAtomically(filePath, content);
  }
  return `${ASSET_URL_PREFIX}/${fileName}`;
}
