import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGroup, fillPath, strokePath } from '../src/kit';
import { compileScene } from '../src/lottie/compileScene';
import { BLACK, createSquare, readColor, RED, WHITE } from './pixels';

const OUTER = 'M0,0H100V100H0Z';
const INNER = 'M40,40H60V60H40Z';

test('a later node is painted over an earlier one', async () => {
  assert.equal(await readColor([fillPath(OUTER, BLACK), fillPath(OUTER, RED)], [50, 50]), RED);
});

test('a static node is painted over an earlier animated group', async () => {
  const group = createGroup({ oscillate: { x: 2 } }, fillPath(OUTER, BLACK));
  assert.equal(await readColor([group, fillPath(OUTER, RED)], [50, 50]), RED);
});

test('overlapping contours of opposite winding leave no hole', async () => {
  assert.equal(await readColor(fillPath(`${OUTER}M40,40V60H60V40Z`, BLACK), [50, 50]), BLACK);
});

test('holes show what lies behind the fill', async () => {
  assert.equal(await readColor(fillPath(OUTER, BLACK, { holes: INNER }), [50, 50]), WHITE);
});

test('fillRule evenodd cancels an overlap', async () => {
  assert.equal(await readColor(fillPath(OUTER + INNER, BLACK, { fillRule: 'evenodd' }), [50, 50]), WHITE);
});

test('a placement scales, then rotates, then translates', async () => {
  const group = createGroup({ x: 300, y: 300, rotation: 90, scaleX: 10 }, fillPath(createSquare(20), BLACK));
  assert.equal(await readColor(group, [300, 390]), BLACK);
  assert.equal(await readColor(group, [390, 300]), WHITE);
});

test('drawOn reveals a stroke from its start', async () => {
  const stroke = strokePath('M0,50H1000', BLACK, { width: 20, drawOn: { delay: 0, duration: 100, easing: 'linear' } });
  assert.equal(await readColor(stroke, [450, 50], 50), BLACK);
  assert.equal(await readColor(stroke, [550, 50], 50), WHITE);
});

test('a fade applies to the shapes of a nested animated group', async () => {
  const group = createGroup({ enter: { delay: 40 } }, createGroup({ oscillate: { x: 2 } }, fillPath(OUTER, BLACK)));
  assert.equal(await readColor(group, [50, 50], 20), WHITE);
  assert.equal(await readColor(group, [50, 50], 120), BLACK);
});

test('empty path data produces no layer', () => {
  assert.deepEqual(compileScene('test', [fillPath('', BLACK)]).layers, []);
});

test('a colour that is not #rrggbb is rejected', () => {
  assert.throws(() => compileScene('test', [fillPath(OUTER, '#fff')]), /color=#fff/);
});

test('path data with NaN is rejected', () => {
  assert.throws(() => compileScene('test', [fillPath(`M0,0L${NaN},5L9,9Z`, BLACK)]), /contains NaN/);
});
