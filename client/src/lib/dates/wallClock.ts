import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getOffsetMinutes } from './timeZones';

/** What a calendar and a clock show in some time zone: `day` is YYYY-MM-DD and `time` is HH:mm. */
export interface WallClock {
  day: string;
  time: string;
}

/** Returns a Date whose UTC fields equal the wall clock, so that arithmetic and formatting ignore the device's zone. */
export function encodeWallClock({ day, time }: WallClock): Date {
  return new Date(`${day}T${time}:00.000Z`);
}

/** The inverse of `encodeWallClock`. */
export function decodeWallClock(date: Date): WallClock {
  const isoString = date.toISOString();
  return { day: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

export function toWallClock(instant: string | Date, timeZone: string): WallClock {
  const timestamp = new Date(instant).getTime();
  return decodeWallClock(new Date(timestamp + getOffsetMinutes(timeZone, timestamp) * millisecondsInMinute));
}

/**
 * Returns the ISO instant at which clocks in `timeZone` show `wallClock`. As in RFC 5545, a time inside a
 * daylight-saving gap moves forward by the length of the gap, and a time that occurs twice is its first occurrence.
 */
export function toInstant(wallClock: WallClock, timeZone: string): string {
  const wallTimestamp = encodeWallClock(wallClock).getTime();
  const offsetBefore = getOffsetMinutes(timeZone, wallTimestamp - millisecondsInDay);
  const offsetAfter = getOffsetMinutes(timeZone, wallTimestamp + millisecondsInDay);
  const subtractOffset = (offset: number): number => wallTimestamp - offset * millisecondsInMinute;
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMinutes(timeZone, subtractOffset(offset)) === offset,
  );
  return new Date(subtractOffset(validOffset ?? offsetBefore)).toISOString();
}

export function isInDaylightSavingGap(wallClock: WallClock, timeZone: string): boolean {
  return toWallClock(toInstant(wallClock, timeZone), timeZone).time !== wallClock.time;
}

function encodeDay(day: string): Date {
  return encodeWallClock({ day, time: '00:00' });
}

export function addDays(day: string, dayCount: number): string {
  return decodeWallClock(new Date(encodeDay(day).getTime() + dayCount * millisecondsInDay)).day;
}

export function countDaysBetween(firstDay: string, lastDay: string): number {
  return (encodeDay(lastDay).getTime() - encodeDay(firstDay).getTime()) / millisecondsInDay;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(day: string): number {
  return encodeDay(day).getUTCDay();
}

/** Returns the first day on or after `day` that falls on `weekdayIndex`. */
export function getNextWeekday(day: string, weekdayIndex: number): string {
  return addDays(day, (weekdayIndex - getWeekdayIndex(day) + 7) % 7);
}
