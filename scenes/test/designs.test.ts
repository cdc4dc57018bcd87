import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { listDesignIds, loadDesign } from '../src/build/discovery';
import { getOutputPath } from '../src/build/paths';
import { INTRO_FRAME_COUNT } from '../src/format';
import { compileDesign } from '../src/lottie/compileScene';
import type { Animation } from '../src/lottie/types';
import {
  compareFrames,
  findBudgetFailures,
  findSeamFailures,
  findTitleFailures,
  measureCost,
} from '../src/review/checks';
import { findSubsetViolations } from './portableSubset';

test('the subset check rejects a repeater', () => {
  assert.deepEqual(findSubsetViolations('{"layers":[{"ty":4,"shapes":[{"ty":"rp"}]}]}'), ['ty=rp is not portable']);
});

for (const designId of listDesignIds()) {
  describe(designId, () => {
    const json = readFileSync(getOutputPath(designId, 'json'), 'utf8');
    const parseAnimation = (): Animation => JSON.parse(json);

    test('uses only the portable subset', () => assert.deepEqual(findSubsetViolations(json), []));

    test('stays within the budget', () => assert.deepEqual(findBudgetFailures(measureCost(parseAnimation())), []));

    test('has the intro and loop markers', () => {
      assert.deepEqual(parseAnimation().markers, [
        { cm: 'intro', tm: 0, dr: 120 },
        { cm: 'loop', tm: 120, dr: 240 },
      ]);
    });

    test('has an entrance', async () =>
      assert.ok((await compareFrames(parseAnimation(), 0, INTRO_FRAME_COUNT)) > 0.05));

    test('moves during the loop', async () => {
      assert.ok((await compareFrames(parseAnimation(), INTRO_FRAME_COUNT, INTRO_FRAME_COUNT + 100)) > 0.001);
    });

    test('loops without a visible jump', async () => assert.deepEqual(await findSeamFailures(parseAnimation()), []));

    test('keeps the title legible', async () => {
      assert.deepEqual(await findTitleFailures(parseAnimation(), await loadDesign(designId)), []);
    });

    test('compiles to the bytes that the build wrote', async () => {
      assert.ok(
        JSON.stringify(compileDesign(designId, await loadDesign(designId))) === json,
        'the Lottie JSON differs',
      );
    });
  });
}
