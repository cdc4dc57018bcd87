import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { getOccasion } from '@/lib/catalog';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';

export interface EventCardProps {
  event: EventListing;
  width: number;
  now: Date;
  onOpen: (event: EventListing) => void;
  onOpenMenu: (event: EventListing) => void;
  onReuse: (event: EventListing) => void;
}

/** The accessible name of an event's card: title, occasion, date and yes-count. */
export function useEventCardLabel(event: EventListing): string {
  const { formatLongDateTime } = useDateFormat();
  const parts = new Set([
    getEventTitle(event),
    getOccasion(event.occasionId).name,
    event.startAt === null ? 'no date yet' : formatLongDateTime(event.startAt, event.timezone),
    event.status === 'draft' ? 'draft' : `${event.yesCount} yes`,
  ]);
  return [...parts].join(', ');
}
