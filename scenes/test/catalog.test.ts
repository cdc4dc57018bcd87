import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDesignIds, listOccasionIds, loadOccasion } from '../src/build/discovery';
import { occasions } from '../src/catalog';
import { findWashFailures } from '../src/review/contrast';

const designs = occasions.flatMap((occasion) => occasion.designs);
const findDuplicates = <Item>(items: Item[]) => items.filter((item, index) => items.indexOf(item) !== index);

test('the catalog lists every design once', () => {
  assert.deepEqual(designs.map(({ id }) => id).sort(), listDesignIds());
});

test('every occasion has a design', () => {
  assert.deepEqual(occasions.map(({ id }) => id).sort(), listOccasionIds());
});

test('IDs are kebab-case', () => {
  for (const { id } of [...occasions, ...designs]) assert.match(id, /^[a-z0-9]+(-[a-z0-9]+)*$/);
});

test('sortOrder is unique', async () => {
  const sources = await Promise.all(listOccasionIds().map(loadOccasion));
  assert.deepEqual(findDuplicates(sources.map(({ sortOrder }) => sortOrder)), []);
});

for (const occasion of occasions) {
  describe(occasion.id, () => {
    test('has five palette colours', () => assert.match(occasion.palette.join(' '), /^(#[0-9a-f]{6} ?){5}$/i));

    test('keeps text legible on its wash', () => assert.deepEqual(findWashFailures(occasion), []));

    test('has keywords and suggestions without duplicates', () => {
      for (const key of ['keywords', 'suggestedTitles', 'suggestedMessages', 'suggestedDishes'] as const) {
        assert.ok(occasion[key].length > 0, `${key} is empty`);
        assert.deepEqual(findDuplicates(occasion[key]), []);
      }
    });

    test('gives each design a distinct name and a description', () => {
      assert.deepEqual(findDuplicates(occasion.designs.map(({ name }) => name)), []);
      assert.ok(occasion.designs.every(({ name, description }) => name !== '' && description !== ''));
    });

    test('has valid dates in ascending order', () => {
      const normalizedDates = occasion.dates.map((date) => new Date(date).toISOString().slice(0, 10));
      assert.deepEqual(occasion.dates, [...new Set(normalizedDates)].sort());
    });

    if (occasion.group === 'holiday') {
      test('has a date in each year from 2026 to 2036', () => {
        const years = new Set(occasion.dates.map((date) => Number(date.slice(0, 4))));
        assert.deepEqual([...years], [2026, 2027, 2028, 2029, 2030, 2031, 2032, 2033, 2034, 2035, 2036]);
      });
    }

    const { season } = occasion;
    if (season) {
      test('has a season within months 1 to 12', () => {
        assert.ok([season.startMonth, season.endMonth].every((month) => month >= 1 && month <= 12));
      });
    }
  });
}
