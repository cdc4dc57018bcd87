import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { loadDesign } from '../src/build/discovery';
import { getOutputPath, type OutputKind } from '../src/build/paths';
import { computeSourceHash, readRecord } from '../src/build/records';
import { renderOutputs } from '../src/build/renderOutputs';

const DESIGN_ID = 'birthday-cake';
const readOutput = (kind: OutputKind) => readFileSync(getOutputPath(DESIGN_ID, kind));

test('a second render reproduces every output byte for byte', async () => {
  const outputs = await renderOutputs(DESIGN_ID, await loadDesign(DESIGN_ID));
  const differingKinds = (Object.keys(outputs) as OutputKind[]).filter(
    (kind) => !readOutput(kind).equals(outputs[kind]),
  );
  assert.deepEqual(differingKinds, []);
});

test('an unchanged design has the recorded source hash', async () => {
  assert.equal(await computeSourceHash(DESIGN_ID), readRecord(DESIGN_ID)?.sourceHash);
});

test('the source hash depends on the design', async () => {
  assert.notEqual(await computeSourceHash(DESIGN_ID), await computeSourceHash('diwali-lamps'));
});

test('the dotLottie manifest names an entry that holds the Lottie JSON', () => {
  const entries = unzipSync(readOutput('animation'));
  const [{ id }] = JSON.parse(strFromU8(entries['manifest.json'])).animations;
  assert.ok(readOutput('json').equals(entries[`animations/${id}.json`]));
});

for (const [kind, expected] of [
  ['poster', '900x1350'],
  ['smallPoster', '300x450'],
  ['thumbnail', '420x420'],
  ['preview', '1200x630'],
] as const) {
  test(`the ${kind} is ${expected}`, async () => {
    const { width, height } = await sharp(readOutput(kind)).metadata();
    assert.equal(`${width}x${height}`, expected);
  });
}
