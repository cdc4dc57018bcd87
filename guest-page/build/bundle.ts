import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { ASSET_DIRECTORY, ASSET_URL_PREFIX, PACKAGE_DIRECTORY, writeAsset } from './output';

const SHARED_OPTIONS = {
  absWorkingDir: PACKAGE_DIRECTORY,
  outdir: ASSET_DIRECTORY,
  publicPath: ASSET_URL_PREFIX,
  entryNames: 'page-[hash]',
  bundle: true,
  minify: true,
  write: false,
  target: ['safari16', 'chrome111', 'firefox121'],
} satisfies BuildOptions;

/** Writes the bundle's files and returns the URL of its entry point. */
async function writeBundle(options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({ ...options, ...SHARED_OPTIONS });
  const urls = await Promise.all(outputFiles.map((file) => writeAsset(path.basename(file.path), () => file.contents)));
  const entryUrl = urls.find((url) => url.startsWith(`${ASSET_URL_PREFIX}/page-`));
  if (!entryUrl) throw new Error(`No entry point among outputFiles: ${urls.join(', ')}`);
  return entryUrl;
}

export function buildScript(): Promise<string> {
  return writeBundle({ entryPoints: ['src/main.ts'], format: 'esm', splitting: true });
}

export function buildStylesheet(generatedCss: string): Promise<string> {
  return writeBundle({
    stdin: {
      contents: `@import './src/styles/index.css';\n${generatedCss}`,
      resolveDir: PACKAGE_DIRECTORY,
      loader: 'css',
    },
    loader: { '.svg': 'dataurl', '.woff2': 'file', '.woff': 'file' },
    external: [`${ASSET_URL_PREFIX}/*`],
  });
}
