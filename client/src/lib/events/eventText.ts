import { getOccasion } from '@/lib/catalog';
import { isStartInPast } from '@/lib/dates/schedule';
import { joinWords } from '@/lib/text';

import type { EventListing } from './eventListing';

/** An untitled event goes by its occasion's name. */
export function getEventTitle({ title, occasionId }: Pick<EventListing, 'title' | 'occasionId'>): string {
  return title.trim() || getOccasion(occasionId).name;
}

export function getEventSearchText(event: EventListing): string {
  return [event.title, getOccasion(event.occasionId).name, event.place, event.hostName].join(' ');
}

/** Says what a draft lacks before it can be sent, or returns null when it is ready. */
export function describeMissingDetails(draft: EventListing, now: Date): string | null {
  const missingDetails = [
    draft.title.trim() === '' && 'a title',
    draft.startAt === null && 'a date',
    isStartInPast(draft, now) && 'a new date',
    draft.guestCount === 0 && !draft.groupLinkEnabled && 'guests',
  ].filter((detail) => detail !== false);
  return missingDetails.length === 0 ? null : `Needs ${joinWords(missingDetails)}`;
}

export function describeCarriedOverDetails({ place, message, potluck, dishes }: EventListing): string {
  const details = [
    'design',
    place.trim() !== '' && 'place',
    message.trim() !== '' && 'message',
    potluck && dishes.length > 0 && 'dishes',
  ];
  return `Keeps the ${joinWords(details.filter((detail) => detail !== false))}`;
}
