/** Exports the production iOS and Android bundles, and fails when one holds dev tooling or an inlined scene. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const CLIENT_DIRECTORY = path.resolve('client');
const OUTPUT_DIRECTORY = path.resolve('output/bundles');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /(^|\/)client\/(dev|test)\/|^\/?(dev|test)\/|scenes\/dist\/(?!catalog)[^/]+\.json$/;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: CLIENT_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: 'https://festoon.example.com', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.js.map'));
  if (!mapName) throw new Error(`No source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => source.endsWith('src/registerApp.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/registerApp.tsx, so its paths cannot be checked`);
  }
  const forbiddenSources = sources.filter(
    (source) => !source.includes('node_modules/') && FORBIDDEN_SOURCE.test(source),
  );
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
