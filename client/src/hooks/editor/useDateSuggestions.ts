import { useEventMetadata, useEventSelector } from '@/hooks/events/useEvent';
import { getOccasion } from '@/lib/catalog';
import { getQuickPicks } from '@/lib/dates/quickPicks';
import { getReuseDates } from '@/lib/dates/reuseDates';
import { changeTimeZone, moveStart, type Schedule } from '@/lib/dates/schedule';
import { toInstant } from '@/lib/dates/wallClock';

import { useEventSchedule } from './useEventSchedule';

export interface DateSuggestion {
  label: string;
  startAt: string;
  endAt: string | null;
}

/** One-tap dates: the repetitions of the original for a reused draft, and the quick picks for any other event. */
export function useDateSuggestions(eventId: string, schedule: Schedule, now: Date): DateSuggestion[] {
  const occasionId = useEventSelector(eventId, (fields) => fields.occasionId) ?? '';
  const originalId = useEventMetadata(eventId, (metadata) => metadata?.reusedFromId);
  const original = useEventSchedule(originalId ?? '');

  if (original?.startAt) return getReuseDates(changeTimeZone(original, schedule.timezone), now);
  return getQuickPicks(getOccasion(occasionId), schedule.timezone, now).map(({ label, start }) => ({
    label,
    startAt: toInstant(start, schedule.timezone),
    endAt: moveStart(schedule, start).endAt,
  }));
}
