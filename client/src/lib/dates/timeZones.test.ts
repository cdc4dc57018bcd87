import { formatOffset, getOffsetMinutes, getTimeZoneName, searchTimeZones } from './timeZones';

// Hermes on iOS rejects this spelling, and tzOffset then returns NaN.
jest.mock('@date-fns/tz', () => {
  const { tzOffset } = jest.requireActual('@date-fns/tz');
  return { tzOffset: (timeZone: string, date: Date) => (timeZone === 'Europe/Kyiv' ? NaN : tzOffset(timeZone, date)) };
});

const searchIds = (query: string) => searchTimeZones(query, 'America/Chicago').map(({ id }) => id);

describe('getOffsetMinutes', () => {
  it('reads daylight-saving time from an alias when the runtime rejects the zone', () => {
    expect(getOffsetMinutes('Europe/Kyiv', Date.parse('2027-07-01T00:00:00Z'))).toBe(180);
  });
});

describe('getTimeZoneName', () => {
  it.each([
    ['America/New_York', 'Eastern Time'],
    ['Asia/Calcutta', 'India Time'],
    ['Etc/UTC', 'UTC'],
    ['Mars/Olympus_Mons', 'Mars/Olympus Mons'],
  ])('names %s "%s"', (timeZone, expected) => {
    expect(getTimeZoneName(timeZone)).toBe(expected);
  });
});

describe('formatOffset', () => {
  it.each([
    ['Asia/Kolkata', 'GMT+5:30'],
    ['America/New_York', 'GMT−4'],
    ['UTC', 'GMT'],
  ])('formats %s in July as %s', (timeZone, expected) => {
    expect(formatOffset(timeZone, '2027-07-01T00:00:00Z')).toBe(expected);
  });
});

describe('searchTimeZones', () => {
  it('lists the device zone first', () => {
    expect(searchIds('')[0]).toBe('America/Chicago');
  });

  it.each([
    ['mumbai', 'Asia/Kolkata'],
    [' SAO  paulo ', 'America/Sao_Paulo'],
    ['Pacific/Auckland', 'Pacific/Auckland'],
    ['pst', 'America/Los_Angeles'],
    ['eastern', 'America/New_York'],
  ])('ranks the best match for "%s" first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });
});
