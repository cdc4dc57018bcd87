/** Child process of build.ts. Builds the designs whose IDs are its arguments. */
import sharp from 'sharp';
import { loadDesign } from './discovery';
import { writeFileAtomically } from './files';
import { getOutputPath, type OutputKind } from './paths';
import { computeSourceHash, writeRecord } from './records';
import { createCatalogDesign, renderOutputs } from './renderOutputs';
import { runStep } from './runStep';

async function buildDesign(designId: string): Promise<void> {
  const sourceHash = await computeSourceHash(designId);
  const source = await loadDesign(designId);
  for (const [kind, content] of Object.entries(await renderOutputs(designId, source))) {
    writeFileAtomically(getOutputPath(designId, kind as OutputKind), content);
  }
  writeRecord({ sourceHash, isCover: source.isCover ?? false, design: createCatalogDesign(designId, source) });
}

// There is one worker per core.
sharp.concurrency(1);
for (const designId of process.argv.slice(2)) await runStep(designId, () => buildDesign(designId));
