import type { DateTimeRequest } from '@/device/dateTimePicker';
import { toInstant, toWallClock } from '@/lib/dates/wallClock';

const FIELD_BY_MODE = { date: 'day', time: 'time' } as const;

export function formatInputValue(date: Date, mode: DateTimeRequest['mode'], timeZone: string): string {
  return toWallClock(date, timeZone)[FIELD_BY_MODE[mode]];
}

/** Replaces the day or the time of the request's value with that of an HTML date or time input. */
export function applyInputValue(inputValue: string, { mode, value, timeZone }: DateTimeRequest): Date {
  return new Date(toInstant({ ...toWallClock(value, timeZone), [FIELD_BY_MODE[mode]]: inputValue }, timeZone));
}
