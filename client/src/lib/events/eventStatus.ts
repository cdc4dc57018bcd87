import { addHours } from 'date-fns/addHours';

import type { EventFields, EventSummary } from '@/api/types';

export type EventStatus = EventSummary['status'];
type Schedule = Pick<EventFields, 'startAt' | 'endAt'>;

const HOURS_UNTIL_PAST = 6;

/** When a sent event becomes past, in milliseconds. The default duration is elapsed time, whatever the clocks do. */
function getEventEndTime({ startAt, endAt }: Schedule): number | null {
  if (endAt !== null) return Date.parse(endAt);
  return startAt === null ? null : addHours(startAt, HOURS_UNTIL_PAST).getTime();
}

/** Recomputes `past` on the device, since the cached `serverStatus` may be older than the event's end. */
export function getEventStatus(serverStatus: EventStatus, schedule: Schedule, now: Date): EventStatus {
  if (serverStatus === 'draft') return 'draft';
  const endTime = getEventEndTime(schedule);
  return endTime !== null && endTime <= now.getTime() ? 'past' : 'sent';
}
