import { describeLogisticsChange } from './guestUpdate';

const before = { startAt: '2027-07-17T22:00:00.000Z', endAt: null, place: 'Home' };

describe('describeLogisticsChange', () => {
  it.each([
    [{ endAt: '2027-07-18T01:00:00.000Z' }, 'time'],
    [{ place: 'The park' }, 'place'],
    [{ startAt: '2027-07-18T22:00:00.000Z', place: 'The park' }, 'time and place'],
    [{ place: 'Home ' }, null],
  ])('describes %j as %j', (changes, expected) => {
    expect(describeLogisticsChange(before, { ...before, ...changes })).toBe(expected);
  });
});
