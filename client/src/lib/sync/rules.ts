import type { EventFields, EventMetadata, Guest, ListEntry } from '@/api/types';
import { mergeDuplicateGuests } from '@/lib/guests/mergeDuplicateGuests';

import type { DocumentRules } from './document';
import { mergeContent, type FieldGroups } from './mergeContent';

export interface GuestsContent {
  guests: Guest[];
}

export interface ListContent {
  name: string;
  entries: ListEntry[];
}

const EVENT_FIELD_GROUPS: FieldGroups = [
  ['designId', 'occasionId'],
  ['startAt', 'endAt', 'timezone'],
];

export const eventRules: DocumentRules<EventFields, EventMetadata> = {
  mergeVersions: (input) => mergeContent(input, EVENT_FIELD_GROUPS),
  shouldHoldEdits: (metadata) => Boolean(metadata?.linksIssuedAt),
};

export const guestsRules: DocumentRules<GuestsContent, null> = {
  mergeVersions(input) {
    const { content, conflicts } = mergeContent(input);
    return { content: { guests: mergeAddedDuplicates(content.guests, input.remote.guests) }, conflicts };
  },
  shouldHoldEdits: () => false,
};

export const listRules: DocumentRules<ListContent, null> = {
  mergeVersions(input) {
    const { content, conflicts } = mergeContent(input);
    return { content: { ...content, entries: mergeDuplicateGuests(content.entries).guests }, conflicts };
  },
  shouldHoldEdits: () => false,
};

/**
 * Merges local additions into the guests that they duplicate. A guest on the server may already have a link, so it
 * keeps its row and its contact details; a guest who joined by the group link is never merged automatically.
 */
function mergeAddedDuplicates(guests: Guest[], remoteGuests: Guest[]): Guest[] {
  const remoteIds = new Set(remoteGuests.map(({ id }) => id));
  const invitedGuests = guests.filter(({ source }) => source !== 'group');
  const result = mergeDuplicateGuests(invitedGuests, { isProtected: ({ id }) => remoteIds.has(id) });
  const keptById = new Map(result.merges.map(({ kept }) => [kept.id, kept]));
  const duplicateIds = new Set(result.merges.map(({ duplicate }) => duplicate.id));
  return guests.filter(({ id }) => !duplicateIds.has(id)).map((guest) => keptById.get(guest.id) ?? guest);
}
