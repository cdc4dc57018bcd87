import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGroup, fillPath, mapRange, type DesignSource } from '../src/kit';
import { findBudgetFailures, findSeamFailures, findTitleFailures, measureCost } from '../src/review/checks';
import { getContrast } from '../src/review/contrast';
import { BLACK, compileOnWhite, createSquare, WHITE } from './pixels';

test('black on white has a contrast of 21', () => {
  assert.equal(getContrast(BLACK, WHITE), 21);
});

test('a scene with too many paths fails the budget', () => {
  const animation = compileOnWhite(mapRange(330, () => fillPath(createSquare(10), BLACK)));
  assert.deepEqual(findBudgetFailures(measureCost(animation)), ['pathCount=331 exceeds 330']);
});

test('a visible jump fails the seam check', async () => {
  const animation = compileOnWhite(createGroup({ x: 500, y: 900, spin: 45 }, fillPath(createSquare(200), BLACK)));
  assert.equal((await findSeamFailures(animation)).length, 1);
});

test('a dark object behind dark text fails the title check', async () => {
  const animation = compileOnWhite(createGroup({ x: 540, y: 350 }, fillPath(createSquare(200), BLACK)));
  const source = { titleColor: BLACK, accentColor: BLACK, backgroundColor: WHITE } as DesignSource;
  assert.match((await findTitleFailures(animation, source))[0], /titleColor=#000000 has contrast below 4.5/);
});
