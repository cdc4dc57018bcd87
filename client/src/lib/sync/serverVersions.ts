import type { EventFields, EventMetadata, EventSummary, GuestList, Schemas } from '@/api/types';

import type { ServerVersion } from './document';
import type { GuestsContent, ListContent } from './rules';

export function toEventVersion(summary: EventSummary): ServerVersion<EventFields, EventMetadata> {
  const {
    id: _id,
    revision,
    occasionId,
    designId,
    title,
    hostName,
    startAt,
    endAt,
    timezone,
    place,
    message,
    potluck,
    showAttendees,
    groupLinkEnabled,
    emailRemindersEnabled,
    dishes,
    ...metadata
  } = summary;
  const content: EventFields = {
    occasionId,
    designId,
    title,
    hostName,
    startAt,
    endAt,
    timezone,
    place,
    message,
    potluck,
    showAttendees,
    groupLinkEnabled,
    emailRemindersEnabled,
    dishes,
  };
  return { revision, content, metadata };
}

export function toGuestsVersion({ revision, guests }: Schemas['EventGuests']): ServerVersion<GuestsContent, null> {
  return { revision, content: { guests }, metadata: null };
}

export function toListVersion({ revision, name, entries }: GuestList): ServerVersion<ListContent, null> {
  return { revision, content: { name, entries }, metadata: null };
}
