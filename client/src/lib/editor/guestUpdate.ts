import type { EventFields } from '@/api/types';

type LogisticsFields = Pick<EventFields, 'startAt' | 'endAt' | 'place'>;

/** Names the changes that guests should be told about, or returns null when there are none. */
export function describeLogisticsChange(before: LogisticsFields, after: LogisticsFields): string | null {
  const isTimeChanged = before.startAt !== after.startAt || before.endAt !== after.endAt;
  const isPlaceChanged = before.place.trim() !== after.place.trim();
  if (isTimeChanged) return isPlaceChanged ? 'time and place' : 'time';
  return isPlaceChanged ? 'place' : null;
}
