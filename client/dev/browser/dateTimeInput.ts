import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

import type { DateTimeRequest } from '@/device/dateTimePicker';

export function formatInputValue(date: Date, mode: DateTimeRequest['mode'], timeZone: string): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', { in: tz(timeZone) });
}

/** Replaces the day or the time of the request's value with that of an HTML date or time input. */
export function applyInputValue(inputValue: string, { mode, value, timeZone }: DateTimeRequest): Date {
  const [first = 0, second = 0, third = 0] = inputValue.split(/[-:]/).map(Number);
  const fields = mode === 'date' ? { year: first, month: second - 1, date: third } : { hours: first, minutes: second };
  return new Date(set(value, fields, { in: tz(timeZone) }).getTime());
}
