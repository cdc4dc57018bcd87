import { getReuseDates } from './reuseDates';

const timezone = 'America/New_York';
// The fourth Friday of February, 19:00 to 23:00.
const gameNight = { startAt: '2027-02-27T00:00:00Z', endAt: '2027-02-27T04:00:00Z', timezone };

function findDate(kind: string, startAt: string, now: string) {
  return getReuseDates({ startAt, endAt: null, timezone }, new Date(now)).find((date) => date.kind === kind);
}

describe('getReuseDates', () => {
  it('offers the next week, month and year', () => {
    expect(getReuseDates(gameNight, new Date('2027-03-01T12:00:00Z')).map(({ label }) => label)).toEqual([
      'Next Friday',
      '4th Friday of the month',
      'Same date in 2028',
    ]);
  });

  it('keeps the wall-clock time and duration across a daylight-saving change', () => {
    expect(getReuseDates(gameNight, new Date('2027-03-01T12:00:00Z'))[1]).toMatchObject({
      startAt: '2027-03-26T23:00:00.000Z',
      endAt: '2027-03-27T03:00:00.000Z',
    });
  });

  it('offers only future dates for an old event', () => {
    const now = new Date('2030-06-01T12:00:00Z');
    expect(getReuseDates(gameNight, now).map(({ startAt }) => new Date(startAt) > now)).toEqual([true, true, true]);
  });

  it('maps a fifth weekday to the last one of a shorter month', () => {
    expect(findDate('month', '2027-01-29T17:00:00Z', '2027-01-30')?.startAt).toBe('2027-02-26T17:00:00.000Z');
  });

  it('maps February 29 to February 28', () => {
    expect(findDate('year', '2028-02-29T17:00:00Z', '2028-03-01')?.startAt).toBe('2029-02-28T17:00:00.000Z');
  });

  it('lists a day once when the weekly and monthly repetitions coincide', () => {
    expect(getReuseDates(gameNight, new Date('2027-03-22T12:00:00Z')).map(({ kind }) => kind)).toEqual([
      'week',
      'year',
    ]);
  });

  it('offers nothing for an event without a start', () => {
    expect(getReuseDates({ startAt: null, endAt: null, timezone }, new Date())).toEqual([]);
  });
});
