import fc from 'fast-check';

import { isInDaylightSavingGap, toInstant, toWallClock } from './wallClock';

describe('toInstant', () => {
  it('uses the offset of the given day, not of today', () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
    expect(toInstant({ day: '2027-03-20', time: '19:00' }, 'America/New_York')).toBe('2027-03-20T23:00:00.000Z');
    jest.useRealTimers();
  });

  it('moves a time inside a daylight-saving gap forward', () => {
    const instant = toInstant({ day: '2027-03-14', time: '02:30' }, 'America/New_York');
    expect(toWallClock(instant, 'America/New_York')).toEqual({ day: '2027-03-14', time: '03:30' });
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(toInstant({ day: '2027-11-07', time: '01:30' }, 'America/New_York')).toBe('2027-11-07T05:30:00.000Z');
  });

  it('inverts toWallClock in every zone', () => {
    const timeZones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Europe/London');
    const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(timeZones, instants, (timeZone, instant) => {
        const wallClock = toWallClock(instant, timeZone);
        expect(toWallClock(toInstant(wallClock, timeZone), timeZone)).toEqual(wallClock);
      }),
      { seed: 1 },
    );
  });
});

describe('toWallClock', () => {
  it('returns the day in the given zone when UTC is still on the previous day', () => {
    expect(toWallClock('2027-07-01T12:30:00Z', 'Pacific/Auckland')).toEqual({ day: '2027-07-02', time: '00:30' });
  });
});

describe('isInDaylightSavingGap', () => {
  it.each([
    ['01:59', false],
    ['02:00', true],
    ['03:00', false],
  ])('for %s on the day that clocks go forward is %s', (time, expected) => {
    expect(isInDaylightSavingGap({ day: '2027-03-14', time }, 'America/New_York')).toBe(expected);
  });
});
