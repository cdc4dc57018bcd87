import type { EventFields, EventMetadata } from '@/api/types';
import { getSavedContent, type SyncDocument } from '@/lib/sync/document';

import { getEventStatus, type EventStatus } from './eventStatus';

type EventDocument = SyncDocument<EventFields, EventMetadata>;

/** An event as lists and overviews show it: the details that guests see, with its counts. */
export interface EventListing extends EventFields {
  id: string;
  status: EventStatus;
  guestCount: number;
  sentCount: number;
  repliedCount: number;
  yesCount: number;
  headcount: number;
  attendeeNames: string[];
  hasLinks: boolean;
  hasHeldEdits: boolean;
  isThanked: boolean;
  updateTime: number;
}

export interface EventListings {
  upcoming: EventListing[];
  drafts: EventListing[];
  past: EventListing[];
}

/** The later of the last edit on this device and the last change on the server, in milliseconds. */
export function getUpdateTime({ base, edits, editedAt }: EventDocument): number {
  return Date.parse(edits === null && base.metadata ? base.metadata.updatedAt : editedAt);
}

/** `localGuestCount` is the size of the device's guest list, which includes unsynced guests. */
export function createEventListing(
  document: EventDocument,
  localGuestCount: number | undefined,
  now: Date,
): EventListing {
  const fields = getSavedContent(document);
  const { metadata } = document.base;
  return {
    ...fields,
    id: document.id,
    status: getEventStatus(metadata?.status ?? 'draft', fields, now),
    guestCount: localGuestCount ?? metadata?.guestCount ?? 0,
    sentCount: metadata?.sentCount ?? 0,
    repliedCount: metadata?.repliedCount ?? 0,
    yesCount: metadata?.yesCount ?? 0,
    headcount: metadata?.headcount ?? 0,
    attendeeNames: metadata?.attendeeNames ?? [],
    hasLinks: Boolean(metadata?.linksIssuedAt),
    hasHeldEdits: document.heldEdits !== null,
    isThanked: Boolean(metadata?.thankYouSentAt),
    updateTime: getUpdateTime(document),
  };
}

/** Upcoming events are soonest first, drafts last edited first, and past events newest first. */
export function groupEventListings(listings: EventListing[]): EventListings {
  const filterByStatus = (status: EventStatus): EventListing[] =>
    listings.filter((listing) => listing.status === status);
  const getStartTime = ({ startAt }: EventListing): number => (startAt === null ? 0 : Date.parse(startAt));
  return {
    upcoming: filterByStatus('sent').sort((first, second) => getStartTime(first) - getStartTime(second)),
    drafts: filterByStatus('draft').sort((first, second) => second.updateTime - first.updateTime),
    past: filterByStatus('past').sort((first, second) => getStartTime(second) - getStartTime(first)),
  };
}
