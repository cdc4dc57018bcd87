import path from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import { ASSET_DIRECTORY, ASSET_URL_PREFIX, PACKAGE_DIRECTORY, writeAsset } from './output';

const SHARED_OPTIONS = {
  absWorkingDir: PACKAGE_DIRECTORY,
  outdir: ASSET_DIRECTORY,
  publicPath: ASSET_URL_PREFIX,
  bundle: true,
  minify: true,
  write: false,
  target: ['safari16', 'chrome111', 'firefox121'],
} satisfies BuildOptions;

/** Writes the bundle's files and returns the URL of the one named `entryName`. */
async function writeBundle(entryName: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({ ...options, ...SHARED_OPTIONS, entryNames: `${entryName}-[hash]` });
  const urls = await Promise.all(outputFiles.map((file) => writeAsset(path.basename(file.path), () => file.contents)));
  const entryUrl = urls.find((url) => url.startsWith(`${ASSET_URL_PREFIX}/${entryName}-`));
  if (!entryUrl) throw new Error(`entryName=${entryName} is not among the output files: ${urls.join(', ')}`);
  return entryUrl;
}

/** Two builds in place of code splitting, whose shared chunk of helpers would cost the script a round trip. */
export async function buildScript(): Promise<string> {
  const playerUrl = await writeBundle('player', { entryPoints: ['src/player.ts'], format: 'esm' });
  const externalPlayer: Plugin = {
    name: 'external-player',
    setup: ({ onResolve }) => onResolve({ filter: /^\.\/player$/ }, () => ({ path: playerUrl, external: true })),
  };
  return writeBundle('page', { entryPoints: ['src/main.ts'], format: 'esm', plugins: [externalPlayer] });
}

export function buildStylesheet(generatedCss: string): Promise<string> {
  return writeBundle('page', {
    stdin: {
      contents: `@import './src/styles/index.css';\n${generatedCss}`,
      resolveDir: PACKAGE_DIRECTORY,
      loader: 'css',
    },
    loader: { '.woff2': 'file', '.woff': 'file' },
    external: [`${ASSET_URL_PREFIX}/*`],
  });
}
