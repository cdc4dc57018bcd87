import { createDateFormat, formatRelativeDay } from './dateFormat';

const ZONE = 'America/New_York';
const START = '2027-07-17T22:00:00Z';
const american = createDateFormat({ languageTag: 'en-US', uses24HourClock: false });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('createDateFormat', () => {
  it('formats the card line in the zone of the event', () => {
    expect(american.formatCardLine(START, ZONE)).toBe('Sat, July 17 · 6 PM');
  });

  it('keeps minutes that are not zero', () => {
    expect(american.formatShortTime('2027-07-17T22:30:00Z', ZONE)).toBe('6:30 PM');
  });

  it('follows the locale', () => {
    const german = createDateFormat({ languageTag: 'de-DE', uses24HourClock: true });
    expect(german.formatCardLine(START, ZONE)).toBe('Sa., 17. Juli · 18:00');
  });

  it('shows the hour after midnight as 00 on a 24-hour clock', () => {
    const format = createDateFormat({ languageTag: 'en-US', uses24HourClock: true });
    expect(format.formatTime('2027-07-01T12:30:00Z', 'Pacific/Auckland')).toBe('00:30');
  });

  it('names a year other than the current one', () => {
    expect(american.formatShortDate('2028-07-17T22:00:00Z', ZONE)).toBe('Mon, Jul 17, 2028');
  });

  it('omits the year from a month and day', () => {
    expect(american.formatMonthDay('2028-07-17T22:00:00Z', ZONE)).toBe('Jul 17');
  });

  it('names the day of an end after midnight', () => {
    expect(american.formatTimeRange(START, '2027-07-18T05:00:00Z', ZONE)).toBe('6 PM – Sun, Jul 18 at 1 AM');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-11T04:00:00Z', 'Today'],
    ['2027-01-11T06:00:00Z', 'Tomorrow'],
    ['2027-01-22T20:00:00Z', 'In 12 days'],
    ['2027-05-10T20:00:00Z', 'In 4 months'],
    ['2026-12-13T20:00:00Z', '4 weeks ago'],
    ['2026-01-01T20:00:00Z', '1 year ago'],
  ])('describes %s as "%s"', (instant, expected) => {
    expect(formatRelativeDay(instant, ZONE, new Date())).toBe(expected);
  });
});
