/** Usage: npm run gallery -w scenes [-- --docs] Tiles the posters of all built designs into one picture. */
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import { writeFileAtomically } from '../build/files';
import { getOutputPath, PACKAGE_DIRECTORY, REVIEW_DIRECTORY } from '../build/paths';
import { occasions, type Design, type Occasion } from '../catalog';
import { createTextOverlay, createTitleOverlays } from './sampleText';

const POSTER = { width: 240, height: 360 };
const GAP = 12;
const LABEL_HEIGHT = 22;
const PITCH_X = POSTER.width + GAP;
const PITCH_Y = POSTER.height + LABEL_HEIGHT + GAP;
const COLUMN_COUNT = 11;

async function createTile(
  { design, title }: { design: Design; title: string },
  index: number,
): Promise<OverlayOptions[]> {
  const left = GAP + (index % COLUMN_COUNT) * PITCH_X;
  const top = GAP + Math.floor(index / COLUMN_COUNT) * PITCH_Y;
  const titleOverlays = await createTitleOverlays(title, design, POSTER.width);
  const input = await sharp(getOutputPath(design.id, 'poster'))
    .resize(POSTER)
    .composite(titleOverlays)
    .png()
    .toBuffer();
  const labelCenter = { centerX: left + POSTER.width / 2, centerY: top + POSTER.height + LABEL_HEIGHT / 2 + 2 };
  return [{ input, left, top }, await createTextOverlay(design.id, { color: '#222222', fontSize: 15, ...labelCenter })];
}

const listEntries = ({ designs, suggestedTitles }: Occasion): { design: Design; title: string }[] =>
  designs.map((design, index) => ({ design, title: suggestedTitles[index % suggestedTitles.length] }));

const { values } = parseArgs({ options: { docs: { type: 'boolean' } } });
const entries = occasions.flatMap(listEntries);
const size = { width: GAP + COLUMN_COUNT * PITCH_X, height: GAP + Math.ceil(entries.length / COLUMN_COUNT) * PITCH_Y };
const sheet = sharp({ create: { ...size, channels: 3, background: '#f2f0ea' } }).composite(
  (await Promise.all(entries.map(createTile))).flat(),
);
const path = join(values.docs ? join(PACKAGE_DIRECTORY, '../docs/images') : REVIEW_DIRECTORY, 'gallery.jpg');
writeFileAtomically(path, await sheet.jpeg({ quality: 55, mozjpeg: true }).toBuffer());
console.log(`${path}: ${entries.length} designs`);
