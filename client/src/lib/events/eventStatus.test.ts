import { getEventStatus } from './eventStatus';

const evening = { startAt: '2027-07-17T22:00:00.000Z', endAt: '2027-07-18T01:00:00.000Z' };

test('a sent event is upcoming until its end', () => {
  expect(getEventStatus('sent', evening, new Date('2027-07-18T00:59:59Z'))).toBe('sent');
});

test('a sent event is past from its end', () => {
  expect(getEventStatus('sent', evening, new Date('2027-07-18T01:00:00Z'))).toBe('past');
});

test('a draft whose date has passed stays a draft', () => {
  expect(getEventStatus('draft', evening, new Date('2028-01-01T00:00:00Z'))).toBe('draft');
});

test('a past event that was moved to a later date is upcoming again', () => {
  expect(getEventStatus('past', evening, new Date('2027-07-01T00:00:00Z'))).toBe('sent');
});

test.each([
  ['2027-03-14T08:59:00Z', 'sent'],
  ['2027-03-14T09:00:00Z', 'past'],
])('with no end, six elapsed hours count across a daylight-saving change: %s is %s', (now, expectedStatus) => {
  // 22:00 in New York, four hours before the clocks go forward.
  const schedule = { startAt: '2027-03-14T03:00:00.000Z', endAt: null };
  expect(getEventStatus('sent', schedule, new Date(now))).toBe(expectedStatus);
});
