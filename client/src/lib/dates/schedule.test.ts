import { changeTimeZone, getEndForTime, isEndBeforeStart, isStartInPast, moveStart } from './schedule';

const schedule = {
  startAt: '2027-02-21T00:00:00.000Z',
  endAt: '2027-02-21T04:00:00.000Z',
  timezone: 'America/New_York',
};

describe('moveStart', () => {
  it('keeps the duration', () => {
    expect(moveStart(schedule, { day: '2027-03-20', time: '22:00' })).toMatchObject({
      startAt: '2027-03-21T02:00:00.000Z',
      endAt: '2027-03-21T06:00:00.000Z',
    });
  });

  it('adds no end to an event without one', () => {
    expect(moveStart({ ...schedule, endAt: null }, { day: '2027-03-20', time: '22:00' }).endAt).toBeNull();
  });
});

describe('changeTimeZone', () => {
  it('keeps the wall-clock times', () => {
    expect(changeTimeZone(schedule, 'America/Chicago')).toEqual({
      startAt: '2027-02-21T01:00:00.000Z',
      endAt: '2027-02-21T05:00:00.000Z',
      timezone: 'America/Chicago',
    });
  });
});

describe('getEndForTime', () => {
  const start = { day: '2027-07-17', time: '20:00' };

  it('passes midnight when the time is earlier than the start', () => {
    expect(getEndForTime(start, { day: '2027-07-17', time: '23:00' }, '01:00').day).toBe('2027-07-18');
  });

  it('returns to the start day when the time is later than the start', () => {
    expect(getEndForTime(start, { day: '2027-07-18', time: '01:00' }, '23:00').day).toBe('2027-07-17');
  });

  it('keeps the last day of an event of several days', () => {
    expect(getEndForTime(start, { day: '2027-07-19', time: '12:00' }, '23:00').day).toBe('2027-07-19');
  });
});

describe('isStartInPast', () => {
  it('is false later today', () => {
    expect(isStartInPast(schedule, new Date('2027-02-20T23:59:00Z'))).toBe(false);
  });

  it('is true earlier today', () => {
    expect(isStartInPast(schedule, new Date('2027-02-21T00:01:00Z'))).toBe(true);
  });
});

describe('isEndBeforeStart', () => {
  it('is true for an end equal to the start', () => {
    expect(isEndBeforeStart({ ...schedule, endAt: schedule.startAt })).toBe(true);
  });
});
