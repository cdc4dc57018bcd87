import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';

import { addDays, decodeWallClock, encodeWallClock, toInstant, toWallClock, type WallClock } from './wallClock';

/** The fields of an event that say when it takes place. */
export interface Schedule {
  startAt: string | null;
  endAt: string | null;
  timezone: string;
}

export const DEFAULT_START_TIME = '18:00';
const DEFAULT_DURATION_HOURS = 3;

/** Moves the start to `start`. The end keeps its distance on the wall clock, so 7 to 11 PM stays 7 to 11 PM. */
export function moveStart(schedule: Schedule, start: WallClock): Schedule {
  const { timezone } = schedule;
  const startAt = toInstant(start, timezone);
  if (schedule.startAt === null || schedule.endAt === null) return { startAt, endAt: null, timezone };

  const getWallTimestamp = (instant: string): number => encodeWallClock(toWallClock(instant, timezone)).getTime();
  const duration = getWallTimestamp(schedule.endAt) - getWallTimestamp(schedule.startAt);
  const end = decodeWallClock(new Date(getWallTimestamp(startAt) + duration));
  return { startAt, endAt: toInstant(end, timezone), timezone };
}

/** Changes the zone and keeps what the clocks show: 7 PM in New York becomes 7 PM in Chicago. */
export function changeTimeZone(schedule: Schedule, timezone: string): Schedule {
  const convertInstant = (instant: string | null): string | null =>
    instant === null ? null : toInstant(toWallClock(instant, schedule.timezone), timezone);
  return { startAt: convertInstant(schedule.startAt), endAt: convertInstant(schedule.endAt), timezone };
}

/** The value that the start pickers open on: this evening, or tomorrow evening once that has passed. */
export function getDefaultStart(timeZone: string, now: Date): WallClock {
  const { day, time } = toWallClock(now, timeZone);
  return { day: time < DEFAULT_START_TIME ? day : addDays(day, 1), time: DEFAULT_START_TIME };
}

export function getDefaultEnd(startAt: string, timeZone: string): WallClock {
  return toWallClock(addHours(startAt, DEFAULT_DURATION_HOURS), timeZone);
}

/**
 * Returns the end after its time is set to `time`. An event shorter than a day ends at the next such time after
 * its start, which may be past midnight; a longer event keeps its last day.
 */
export function getEndForTime(start: WallClock, currentEnd: WallClock, time: string): WallClock {
  const dayAfterStart = addDays(start.day, 1);
  const lastsFullDay = !isAfter(encodeWallClock({ ...start, day: dayAfterStart }), encodeWallClock(currentEnd));
  if (lastsFullDay) return { day: currentEnd.day, time };
  return { day: time < start.time ? dayAfterStart : start.day, time };
}

export function isStartInPast({ startAt }: Pick<Schedule, 'startAt'>, now: Date): boolean {
  return startAt !== null && !isAfter(startAt, now);
}

export function isEndBeforeStart({ startAt, endAt }: Pick<Schedule, 'startAt' | 'endAt'>): boolean {
  return startAt !== null && endAt !== null && !isAfter(endAt, startAt);
}
