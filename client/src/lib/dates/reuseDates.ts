import { isAfter } from 'date-fns/isAfter';

import { moveStart, type Schedule } from './schedule';
import { addDays, decodeWallClock, getNextWeekday, getWeekdayIndex, toInstant, toWallClock } from './wallClock';

export interface ReuseDate {
  kind: 'week' | 'month' | 'year';
  /** How the date relates to the original: "Next Friday", "2nd Friday of the month", "Same date in 2028". */
  label: string;
  startAt: string;
  endAt: string | null;
}

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEK_ORDINALS = ['1st', '2nd', '3rd', '4th', 'Last'];

/** Returns the first day of the month that is `monthCount` months after the month of `day`. */
function getMonthStart(day: string, monthCount: number): string {
  const date = new Date(day);
  return decodeWallClock(new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthCount, 1))).day;
}

function getDayIndex(day: string): number {
  return new Date(day).getUTCDate() - 1;
}

function getWeekIndex(day: string): number {
  return Math.floor(getDayIndex(day) / 7);
}

/** A fifth Friday becomes the last Friday of a month that has only four. */
function addMonthsKeepingWeekday(day: string, monthCount: number): string {
  const firstMatch = getNextWeekday(getMonthStart(day, monthCount), getWeekdayIndex(day));
  const match = addDays(firstMatch, getWeekIndex(day) * 7);
  return match < getMonthStart(day, monthCount + 1) ? match : addDays(match, -7);
}

/** February 29 becomes February 28 outside leap years. */
function addYears(day: string, yearCount: number): string {
  const match = addDays(getMonthStart(day, yearCount * 12), getDayIndex(day));
  return match < getMonthStart(day, yearCount * 12 + 1) ? match : addDays(match, -1);
}

/**
 * Returns the next weekly, monthly and yearly repetition of `original` after `now`, at the same wall-clock time and
 * duration. Repetitions that fall on one day are listed once, and an original without a start has none.
 */
export function getReuseDates(original: Schedule, now: Date): ReuseDate[] {
  if (original.startAt === null) return [];
  const { day: originalDay, time } = toWallClock(original.startAt, original.timezone);
  const weekdayName = WEEKDAY_NAMES[getWeekdayIndex(originalDay)];

  function findFutureDay(getRepetition: (day: string, count: number) => string): string {
    for (let count = 1; ; count += 1) {
      const day = getRepetition(originalDay, count);
      if (isAfter(toInstant({ day, time }, original.timezone), now)) return day;
    }
  }

  const yearlyDay = findFutureDay(addYears);
  const repetitions = [
    {
      kind: 'week',
      label: isAfter(original.startAt, now) ? 'A week later' : `Next ${weekdayName}`,
      day: findFutureDay((day, count) => addDays(day, count * 7)),
    },
    {
      kind: 'month',
      label: `${WEEK_ORDINALS[getWeekIndex(originalDay)]} ${weekdayName} of the month`,
      day: findFutureDay(addMonthsKeepingWeekday),
    },
    { kind: 'year', label: `Same date in ${yearlyDay.slice(0, 4)}`, day: yearlyDay },
  ] as const;

  return repetitions
    .filter(({ day }, index) => repetitions.findIndex((other) => other.day === day) === index)
    .map(({ kind, label, day }) => ({
      kind,
      label,
      startAt: toInstant({ day, time }, original.timezone),
      endAt: moveStart(original, { day, time }).endAt,
    }));
}
