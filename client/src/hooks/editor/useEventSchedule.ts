import { useEventSelector } from '@/hooks/events/useEvent';
import { isStartInPast, type Schedule } from '@/lib/dates/schedule';
import { eventStore } from '@/store/events';

/** Undefined when the event does not exist. */
export function useEventSchedule(eventId: string): Schedule | undefined {
  return useEventSelector(eventId, ({ startAt, endAt, timezone }) => ({ startAt, endAt, timezone }));
}

/** True for a start in the past, except that of a sent event which has simply begun. */
export function useNeedsNewStart(eventId: string, schedule: Schedule, now: Date): boolean {
  const sentStartAt = eventStore.useRecords((records) => {
    const base = records[eventId]?.base;
    return base?.metadata && base.metadata.status !== 'draft' ? base.content.startAt : null;
  });
  return isStartInPast(schedule, now) && schedule.startAt !== sentStartAt;
}
