import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clipLines, createBlob, createStripes, getContours, parsePath, scatterPoints, unitePaths } from '../src/kit';

const SQUARE = 'M0,0H100V100H0Z';

test('a random shape does not depend on the shapes drawn before it', () => {
  const expected = createBlob({ radius: 50 });
  createBlob({ radius: 70 });
  assert.equal(createBlob({ radius: 50 }), expected);
});

test('another seed gives another variation', () => {
  assert.notEqual(createBlob({ radius: 50, seed: 1 }), createBlob({ radius: 50, seed: 2 }));
});

test('scattered points keep minDistance', () => {
  const points = scatterPoints(SQUARE, { count: 10, minDistance: 20 });
  const distances = points.flatMap(([x, y], index) =>
    points.slice(index + 1).map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)),
  );
  assert.equal(points.length, 10);
  assert.ok(Math.min(...distances) >= 20);
});

test('stripes with an equal gap cover half of the region', () => {
  const area = getContours(createStripes(SQUARE, { width: 5 })).reduce((sum, stripe) => sum + Math.abs(stripe.area), 0);
  assert.equal(Math.round(area), 5000);
});

test('clipLines keeps the part of a line inside the clip', () => {
  assert.equal(Math.round(parsePath(clipLines('M-50,50H150', SQUARE)).length), 100);
});

test('unitePaths merges overlapping contours into one', () => {
  assert.equal(getContours(unitePaths(`${SQUARE}M50,50H150V150H50Z`)).length, 1);
});
