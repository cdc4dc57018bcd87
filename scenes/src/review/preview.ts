/** Usage: npm run preview -w scenes -- <designId>... Writes one review sheet per design to output/scenes/. */
import { join } from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { loadDesign, loadOccasion } from '../build/discovery';
import { writeFileAtomically } from '../build/files';
import { REVIEW_DIRECTORY } from '../build/paths';
import { runStep } from '../build/runStep';
import { cropPoster, renderFrame, renderPoster } from '../build/stills';
import { INTRO_FRAME_COUNT } from '../format';
import { mapRange } from '../kit/range';
import type { DesignSource } from '../kit/sources';
import { compileDesign } from '../lottie/compileScene';
import type { Animation } from '../lottie/types';
import { BUDGET, findBudgetFailures, findSeamFailures, findTitleFailures, measureCost } from './checks';
import { findWashFailures } from './contrast';
import { createTextOverlay, createTitleOverlays } from './sampleText';

const POSTER = { width: 700, height: 1050 };
const CELL = { width: 188, height: 282, pitchX: 194, pitchY: 304 };
const COLUMN_COUNT = 4;
const STRIP_LEFT = POSTER.width + 8;
const FRAMES = [15, 40, 65, 90, ...mapRange(8, (index) => INTRO_FRAME_COUNT + index * 30)];

async function createFrameOverlays(animation: Animation, frame: number, index: number): Promise<OverlayOptions[]> {
  const left = STRIP_LEFT + (index % COLUMN_COUNT) * CELL.pitchX;
  const top = Math.floor(index / COLUMN_COUNT) * CELL.pitchY;
  const label = frame < INTRO_FRAME_COUNT ? `intro ${frame}` : `loop ${frame - INTRO_FRAME_COUNT}`;
  return [
    { input: await renderFrame(animation, frame, CELL.width).png({ compressionLevel: 0 }).toBuffer(), left, top },
    await createTextOverlay(label, {
      color: '#222222',
      fontSize: 13,
      centerX: left + CELL.width / 2,
      centerY: top + CELL.height + 10,
    }),
  ];
}

async function renderSheet(animation: Animation, source: DesignSource, title: string): Promise<Buffer> {
  const poster = await renderPoster(animation, source);
  const top = 3 * CELL.pitchY + 6;
  const overlays: OverlayOptions[] = [
    { input: await poster.clone().resize(POSTER.width).png({ compressionLevel: 0 }).toBuffer(), left: 0, top: 0 },
    ...(await createTitleOverlays(title, source, POSTER.width)),
    ...(await Promise.all(FRAMES.map((frame, index) => createFrameOverlays(animation, frame, index)))).flat(),
    { input: await cropPoster(poster, source, { width: 96, height: 96 }).png().toBuffer(), left: STRIP_LEFT, top },
    {
      input: await cropPoster(poster, source, { width: 240, height: 126 }).png().toBuffer(),
      left: STRIP_LEFT + 110,
      top,
    },
  ];
  const size = { width: STRIP_LEFT + COLUMN_COUNT * CELL.pitchX, height: POSTER.height };
  return sharp({ create: { ...size, channels: 3, background: '#f2f0ea' } })
    .composite(overlays)
    .png({ compressionLevel: 2 })
    .toBuffer();
}

async function previewDesign(designId: string): Promise<void> {
  const source = await loadDesign(designId);
  const occasion = await loadOccasion(source.occasionId);
  const animation = compileDesign(designId, source);
  const path = join(REVIEW_DIRECTORY, `${designId}.png`);
  writeFileAtomically(path, await renderSheet(animation, source, occasion.suggestedTitles[0]));

  const cost = measureCost(animation);
  console.log(
    `${path}: ${cost.gzipByteCount}/${BUDGET.gzipByteCount} bytes, ${cost.pathCount}/${BUDGET.pathCount} paths, ` +
      `${cost.animatedPropertyCount}/${BUDGET.animatedPropertyCount} animated properties`,
  );
  const failures = [
    ...findBudgetFailures(cost),
    ...(await findTitleFailures(animation, source)),
    ...(await findSeamFailures(animation)),
    ...findWashFailures(occasion),
  ];
  for (const failure of failures) console.log(`  FAIL ${failure}`);
}

const designIds = process.argv.slice(2);
if (designIds.length === 0)
  throw new Error('No design ID was given. Usage: npm run preview -w scenes -- <designId>...');
for (const designId of designIds) await runStep(designId, () => previewDesign(designId));
