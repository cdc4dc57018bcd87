import { countDaysBetween, encodeWallClock, toWallClock, type WallClock } from './wallClock';

export interface DateLocale {
  languageTag: string;
  uses24HourClock: boolean;
}

type InstantFormatter = (instant: string, timeZone: string) => string;

/** Each function shows the instant as clocks in `timeZone` do. Dates name their year unless it is the current one. */
export interface DateFormat {
  /** "Sat, July 17 · 6 PM"; the card draws it in capitals. */
  formatCardLine: InstantFormatter;
  /** "Sat, Jul 17" */
  formatShortDate: InstantFormatter;
  /** "Saturday, July 17" */
  formatLongDate: InstantFormatter;
  /** "Sat" */
  formatWeekday: InstantFormatter;
  /** "Jul 17", never with the year. */
  formatMonthDay: InstantFormatter;
  /** "6:00 PM" */
  formatTime: InstantFormatter;
  /** "6 PM", "6:30 PM" or "18:00" */
  formatShortTime: InstantFormatter;
  /** "Sat, Jul 17 at 6 PM" */
  formatShortDateTime: InstantFormatter;
  /** "Saturday, July 17 at 6 PM" */
  formatLongDateTime: InstantFormatter;
  /** "6 PM – 9 PM"; the end's date is included when it is not the start's. */
  formatTimeRange: (startAt: string, endAt: string | null, timeZone: string) => string;
  /** "Fri, October 29" for a YYYY-MM-DD day. */
  formatDay: (day: string) => string;
}

const SHORT_DATE: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' };
const MEDIUM_DATE: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'long', day: 'numeric' };
const LONG_DATE: Intl.DateTimeFormatOptions = { weekday: 'long', month: 'long', day: 'numeric' };
const HOUR: Intl.DateTimeFormatOptions = { hour: 'numeric', hourCycle: 'h12' };

// Constructing an Intl.DateTimeFormat crosses into Java on Android, which is too slow for every list row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatWallClock(wallClock: WallClock, languageTag: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify([languageTag, options]);
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  // ICU puts U+202F before "PM", which is outside GSM-7 and would halve the capacity of a text message.
  return formatter.format(encodeWallClock(wallClock)).replace(/[\u202f\u00a0]/g, ' ');
}

export function createDateFormat({ languageTag, uses24HourClock }: DateLocale): DateFormat {
  function formatDate(instant: string, timeZone: string, options: Intl.DateTimeFormatOptions): string {
    const wallClock = toWallClock(instant, timeZone);
    const isCurrentYear = wallClock.day.slice(0, 4) === toWallClock(new Date(), timeZone).day.slice(0, 4);
    return formatWallClock(wallClock, languageTag, isCurrentYear ? options : { ...options, year: 'numeric' });
  }

  const formatShortDate: InstantFormatter = (instant, timeZone) => formatDate(instant, timeZone, SHORT_DATE);
  const formatLongDate: InstantFormatter = (instant, timeZone) => formatDate(instant, timeZone, LONG_DATE);
  const formatTime: InstantFormatter = (instant, timeZone) => {
    const wallClock = toWallClock(instant, timeZone);
    // Hermes on Android treats `hourCycle: 'h23'` as 'h24', and would show 00:30 as 24:30.
    return uses24HourClock ? wallClock.time : formatWallClock(wallClock, languageTag, { ...HOUR, minute: '2-digit' });
  };

  const formatShortTime: InstantFormatter = (instant, timeZone) => {
    const wallClock = toWallClock(instant, timeZone);
    const omitsMinutes = !uses24HourClock && wallClock.time.endsWith(':00');
    return omitsMinutes ? formatWallClock(wallClock, languageTag, HOUR) : formatTime(instant, timeZone);
  };

  const formatShortDateTime: InstantFormatter = (instant, timeZone) =>
    `${formatShortDate(instant, timeZone)} at ${formatShortTime(instant, timeZone)}`;

  return {
    formatShortDate,
    formatLongDate,
    formatTime,
    formatShortTime,
    formatShortDateTime,
    formatLongDateTime: (instant, timeZone) =>
      `${formatLongDate(instant, timeZone)} at ${formatShortTime(instant, timeZone)}`,
    formatWeekday: (instant, timeZone) =>
      formatWallClock(toWallClock(instant, timeZone), languageTag, { weekday: 'short' }),
    formatMonthDay: (instant, timeZone) =>
      formatWallClock(toWallClock(instant, timeZone), languageTag, { month: 'short', day: 'numeric' }),
    formatCardLine: (instant, timeZone) => {
      const date = formatWallClock(toWallClock(instant, timeZone), languageTag, MEDIUM_DATE);
      return `${date} · ${formatShortTime(instant, timeZone)}`;
    },
    formatTimeRange: (startAt, endAt, timeZone) => {
      const start = formatShortTime(startAt, timeZone);
      if (endAt === null) return start;
      const endsOnStartDay = toWallClock(startAt, timeZone).day === toWallClock(endAt, timeZone).day;
      return `${start} – ${(endsOnStartDay ? formatShortTime : formatShortDateTime)(endAt, timeZone)}`;
    },
    formatDay: (day) => formatWallClock({ day, time: '12:00' }, languageTag, MEDIUM_DATE),
  };
}

const AVERAGE_DAYS_IN_MONTH = 30.44;
const AVERAGE_DAYS_IN_YEAR = 365.25;

function formatDayCount(dayCount: number): string {
  if (dayCount < 21) return `${dayCount} days`;
  if (dayCount < 60) return `${Math.round(dayCount / 7)} weeks`;
  if (dayCount < 350) return `${Math.round(dayCount / AVERAGE_DAYS_IN_MONTH)} months`;
  const yearCount = Math.round(dayCount / AVERAGE_DAYS_IN_YEAR);
  return yearCount === 1 ? '1 year' : `${yearCount} years`;
}

/** Returns "Today", "In 12 days" or "3 weeks ago", counting calendar days in `timeZone`. Hermes has no RelativeTimeFormat. */
export function formatRelativeDay(instant: string, timeZone: string, now: Date): string {
  const dayCount = countDaysBetween(toWallClock(now, timeZone).day, toWallClock(instant, timeZone).day);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0 ? `In ${formatDayCount(dayCount)}` : `${formatDayCount(-dayCount)} ago`;
}
