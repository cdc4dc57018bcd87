import { createEventRows } from './eventRows';

function describeRows(events, columnCount) {
  return createEventRows(events, columnCount).map((row) =>
    row.kind === 'year' ? row.year : row.events.map(({ id }) => id),
  );
}

function createPastEvent(id, startAt) {
  return { id, startAt, status: 'past', timezone: 'America/New_York' };
}

test('events fill rows of the given column count', () => {
  const events = ['a', 'b', 'c'].map((id) => ({ id, status: 'sent' }));
  expect(describeRows(events, 2)).toEqual([['a', 'b'], ['c']]);
});

test('past events start a new row under each year', () => {
  const events = [createPastEvent('a', '2026-06-01T22:00:00Z'), createPastEvent('b', '2025-06-01T22:00:00Z')];
  expect(describeRows(events, 2)).toEqual(['2026', ['a'], '2025', ['b']]);
});

test('the year is the one in the event’s zone', () => {
  expect(describeRows([createPastEvent('a', '2027-01-01T02:00:00Z')], 1)).toEqual(['2026', ['a']]);
});
