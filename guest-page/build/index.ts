import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { buildScript, buildStylesheet } from './bundle';
import { buildDesigns, SCENE_DIRECTORY } from './designs';
import { buildFonts } from './fonts';
import { buildIconSymbols } from './icons';
import {
  ASSET_DIRECTORY,
  computeHash,
  OUTPUT_DIRECTORY,
  PACKAGE_DIRECTORY,
  writeAsset,
  writeFileAtomically,
} from './output';

const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'manifest.json');
const LOCK_FILE_PATH = path.resolve(PACKAGE_DIRECTORY, '../package-lock.json');
const INPUT_DIRECTORIES = [path.join(PACKAGE_DIRECTORY, 'build'), path.join(PACKAGE_DIRECTORY, 'src'), SCENE_DIRECTORY];

async function listFiles(directory: string): Promise<string[]> {
  const names = await readdir(directory, { recursive: true });
  return names.sort().map((name) => path.join(directory, name));
}

async function computeInputHash(): Promise<string> {
  const filePaths = [LOCK_FILE_PATH, ...(await Promise.all(INPUT_DIRECTORIES.map(listFiles))).flat()];
  const versions = await Promise.all(
    filePaths.map(async (filePath) => `${filePath}:${(await stat(filePath)).mtimeMs}`),
  );
  return computeHash(...versions);
}

async function isBuildCurrent(inputHash: string): Promise<boolean> {
  return existsSync(MANIFEST_PATH) && JSON.parse(await readFile(MANIFEST_PATH, 'utf8')).inputHash === inputHash;
}

async function buildFavicon(): Promise<string> {
  const source = await readFile(path.join(PACKAGE_DIRECTORY, 'src/favicon.svg'));
  return writeAsset(`favicon-${computeHash(source)}.svg`, () => source);
}

async function buildGuestPage(): Promise<void> {
  const inputHash = await computeInputHash();
  if (await isBuildCurrent(inputHash)) {
    console.log('The guest page is up to date.');
    return;
  }

  await mkdir(ASSET_DIRECTORY, { recursive: true });
  const [fonts, designs] = await Promise.all([buildFonts(), buildDesigns()]);
  const manifest = {
    inputHash,
    scriptUrl: await buildScript(),
    stylesheetUrl: await buildStylesheet(fonts.css + designs.css),
    faviconUrl: await buildFavicon(),
    iconSymbols: await buildIconSymbols(),
    fontUrls: fonts.urls,
    designs: designs.assets,
  };
  await writeFileAtomically(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  console.log(`Built the guest page with ${manifest.designs.length} designs.`);
}

if (existsSync(path.join(SCENE_DIRECTORY, 'catalog.json'))) {
  await buildGuestPage();
} else {
  console.error('scenes/dist/catalog.json does not exist. Run `npm run build:scenes` first.');
  process.exitCode = 1;
}
